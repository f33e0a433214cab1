package testenv

import (
	"log/slog"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/phoenixtime"
)

// WaitTimeout bounds every wait for an asynchronous result.
const WaitTimeout = 20 * time.Second

// NewClock returns a fake clock at 07:00 Phoenix time on Tuesday, January 12, 2027.
func NewClock() *clockwork.FakeClock {
	return clockwork.NewFakeClockAt(time.Date(2027, time.January, 12, 7, 0, 0, 0, phoenixtime.Location).UTC())
}

// NewLogger returns a logger that writes warnings and errors to the test's output.
func NewLogger(t testing.TB) *slog.Logger {
	return slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
}

// WaitUntil polls condition on the test's goroutine and fails the test after WaitTimeout.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	deadline := time.Now().Add(WaitTimeout)
	for !condition() {
		require.True(t, time.Now().Before(deadline), "condition is still false after %s", WaitTimeout)
		time.Sleep(10 * time.Millisecond)
	}
}
