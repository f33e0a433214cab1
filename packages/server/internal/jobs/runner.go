// Package jobs runs periodic background tasks with asynq.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"slices"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	workerCount     = 4
	taskTimeout     = 5 * time.Minute
	shutdownTimeout = 5 * time.Second
)

type periodicTask struct {
	name     string
	interval time.Duration
	run      func(context.Context) error
}

// Runner schedules and executes the registered tasks.
type Runner struct {
	client    *redis.Client
	queue     string
	logger    *slog.Logger
	tasks     []periodicTask
	server    *asynq.Server
	scheduler *asynq.Scheduler
}

// NewRunner returns a runner whose asynq queue is named after the deployment's Redis prefix.
func NewRunner(client *redis.Client, prefix string, logger *slog.Logger) *Runner {
	return &Runner{client: client, queue: prefix, logger: logger}
}

// Register adds a task before Start. Every node enqueues its own copy per interval and any node
// may execute it, so run is idempotent or claims its work in PostgreSQL, and keeps no node state.
func (r *Runner) Register(name string, interval time.Duration, run func(context.Context) error) {
	r.tasks = append(r.tasks, periodicTask{name: name, interval: interval, run: run})
}

// RunTask executes one task now, without the queue.
func (r *Runner) RunTask(ctx context.Context, name string) error {
	index := slices.IndexFunc(r.tasks, func(task periodicTask) bool { return task.name == name })
	if index < 0 {
		return fmt.Errorf("task %q is not registered", name)
	}
	if err := r.tasks[index].run(ctx); err != nil {
		return fmt.Errorf("run task %q: %w", name, err)
	}
	return nil
}

// RunAllTasks executes every task now, without the queue.
func (r *Runner) RunAllTasks(ctx context.Context) error {
	var failures []error
	for _, task := range r.tasks {
		failures = append(failures, r.RunTask(ctx, task.name))
	}
	return errors.Join(failures...)
}

// Start starts the scheduler and the workers.
func (r *Runner) Start() error {
	r.scheduler = asynq.NewSchedulerFromRedisClient(r.client, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	for _, task := range r.tasks {
		_, err := r.scheduler.Register("@every "+task.interval.String(), asynq.NewTask(task.name, nil),
			asynq.Queue(r.queue), asynq.MaxRetry(0), asynq.Timeout(taskTimeout), asynq.Unique(task.interval))
		if err != nil {
			return fmt.Errorf("schedule task %q: %w", task.name, err)
		}
	}
	r.server = asynq.NewServerFromRedisClient(r.client, asynq.Config{
		Concurrency:     workerCount,
		Queues:          map[string]int{r.queue: 1},
		ShutdownTimeout: shutdownTimeout,
		Logger:          asynqLogger{r.logger},
		LogLevel:        asynq.WarnLevel,
	})
	return errors.Join(r.server.Start(asynq.HandlerFunc(r.processTask)), r.scheduler.Start())
}

// Stop waits for the running tasks. It follows a successful Start.
func (r *Runner) Stop() {
	r.scheduler.Shutdown()
	r.server.Shutdown()
}

// processTask only logs a failure, because the next interval is the retry.
func (r *Runner) processTask(ctx context.Context, task *asynq.Task) error {
	if err := r.RunTask(ctx, task.Type()); err != nil {
		r.logger.Error("background task failed", "error", err)
	}
	return nil
}
