package feed

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"gorm.io/gorm"

	"covey.app/server/internal/pubsub"
)

// minPollGap lets a node's next scheduled run claim a poll even if it comes slightly early.
const minPollGap = PollInterval - 5*time.Second

// freshness is a feed's name and the data_at of its row.
type freshness struct {
	Name   string
	DataAt time.Time
}

// Dependencies holds what a Service needs.
type Dependencies struct {
	DB      *gorm.DB
	Clock   clockwork.Clock
	Logger  *slog.Logger
	Bus     *pubsub.Bus
	Metrics prometheus.Registerer
}

// Service polls the configured feeds, each on one node at a time, and tracks the age of their data.
type Service struct {
	Dependencies
	feeds        []PublicFeed
	updates      *pubsub.Topic[freshness]
	pollCounts   *prometheus.CounterVec
	recordCounts *prometheus.CounterVec

	mutex sync.RWMutex
	// dataAt has an entry for each feed that a node has tried to poll.
	dataAt    map[string]time.Time
	startedAt time.Time
}

// NewService returns a service for feeds, which may be empty. Call Load before serving.
func NewService(dependencies Dependencies, feeds []PublicFeed) *Service {
	s := &Service{
		Dependencies: dependencies,
		feeds:        feeds,
		updates:      pubsub.NewTopic[freshness](dependencies.Bus, "feed_freshness"),
		pollCounts: prometheus.NewCounterVec(prometheus.CounterOpts{
			Name: "covey_feed_polls_total", Help: "Polls of each feed, by result.",
		}, []string{"feed", "result"}),
		recordCounts: prometheus.NewCounterVec(prometheus.CounterOpts{
			Name: "covey_feed_records_total", Help: "Records in successful polls, by outcome.",
		}, []string{"feed", "outcome"}),
		dataAt:    map[string]time.Time{},
		startedAt: dependencies.Clock.Now(),
	}
	s.Metrics.MustRegister(s.pollCounts, s.recordCounts)
	s.updates.Subscribe(s.setFreshness)
	s.Bus.OnReconnect(s.Load)
	return s
}

// Load reads the age of each feed's data.
func (s *Service) Load(ctx context.Context) error {
	var rows []freshness
	if err := s.DB.WithContext(ctx).Table("feeds").Find(&rows).Error; err != nil {
		return fmt.Errorf("load feed state: %w", err)
	}
	for _, row := range rows {
		s.setFreshness(row)
	}
	return nil
}

func (s *Service) setFreshness(update freshness) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.dataAt[update.Name] = update.DataAt
}

// IsOfficialDataDelayed reports whether a configured feed's data is older than MaxDataAge.
// It makes no query.
func (s *Service) IsOfficialDataDelayed() bool {
	s.mutex.RLock()
	defer s.mutex.RUnlock()
	for _, feed := range s.feeds {
		dataAt, isKnown := s.dataAt[feed.Name()]
		if !isKnown {
			dataAt = s.startedAt
		}
		if s.Clock.Since(dataAt) > MaxDataAge {
			return true
		}
	}
	return false
}

// PollDue polls each feed that no node has polled within PollInterval. The feeds are polled
// concurrently, so that a stalled one does not delay another.
func (s *Service) PollDue(ctx context.Context) error {
	failures := make([]error, len(s.feeds))
	var group sync.WaitGroup
	for i, feed := range s.feeds {
		group.Go(func() {
			if err := s.pollIfDue(ctx, feed); err != nil {
				failures[i] = fmt.Errorf("poll feed %q: %w", feed.Name(), err)
			}
		})
	}
	group.Wait()
	return errors.Join(failures...)
}

func (s *Service) pollIfDue(ctx context.Context, feed PublicFeed) error {
	isClaimed, err := s.claimPoll(ctx, feed.Name())
	if err != nil || !isClaimed {
		return err
	}
	result, err := feed.Poll(ctx)
	if err != nil {
		s.pollCounts.WithLabelValues(feed.Name(), "failed").Inc()
		return err
	}

	s.pollCounts.WithLabelValues(feed.Name(), "succeeded").Inc()
	for outcome, count := range result.RecordCounts {
		s.recordCounts.WithLabelValues(feed.Name(), string(outcome)).Add(float64(count))
	}
	if rejectedCount := result.RecordCounts[OutcomeRejected]; rejectedCount > 0 {
		s.Logger.Warn("skipped malformed feed records", "feed", feed.Name(), "count", rejectedCount)
	}
	if result.DataAt.IsZero() {
		return nil
	}
	if err := s.DB.WithContext(ctx).Exec("UPDATE feeds SET data_at = ? WHERE name = ?", result.DataAt, feed.Name()).Error; err != nil {
		return err
	}
	s.updates.Publish(ctx, freshness{feed.Name(), result.DataAt})
	return nil
}

// claimPoll succeeds for one caller per minPollGap. A claim far in the future, left by a wrong
// clock, does not block polling.
func (s *Service) claimPoll(ctx context.Context, name string) (bool, error) {
	now := s.Clock.Now()
	result := s.DB.WithContext(ctx).Exec(`
		INSERT INTO feeds (name, claimed_at, data_at) VALUES (?, ?, ?)
		ON CONFLICT (name) DO UPDATE SET claimed_at = excluded.claimed_at
		WHERE feeds.claimed_at <= ? OR feeds.claimed_at > ?`,
		name, now, now, now.Add(-minPollGap), now.Add(MaxDataAge))
	return result.RowsAffected > 0, result.Error
}
