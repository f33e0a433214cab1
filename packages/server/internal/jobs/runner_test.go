package jobs_test

import (
	"context"
	"errors"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/jobs"
	"covey.app/server/test/testenv"
)

func TestPeriodicTaskRunsAgainAfterAFailure(t *testing.T) {
	client, prefix := testenv.OpenRedis(t)
	runner := jobs.NewRunner(client, prefix, testenv.NewLogger(t))
	var runCount atomic.Int32
	runner.Register("count", time.Second, func(context.Context) error {
		runCount.Add(1)
		return errors.New("expected failure")
	})

	require.NoError(t, runner.Start())
	defer runner.Stop()

	testenv.WaitUntil(t, func() bool { return runCount.Load() >= 2 })
}
