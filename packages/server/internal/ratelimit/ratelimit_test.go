package ratelimit_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/apperror"
	"covey.app/server/internal/ratelimit"
	"covey.app/server/test/testenv"
)

var rule = ratelimit.Rule{Name: "test", Limit: 1, Window: time.Hour}

// exhaustLimitWithoutRedis returns a limiter that cannot reach Redis and has counted one request by "a".
func exhaustLimitWithoutRedis(t *testing.T) (*ratelimit.Limiter, *clockwork.FakeClock) {
	client, clock := redis.NewClient(&redis.Options{}), testenv.NewClock()
	require.NoError(t, client.Close())
	limiter := ratelimit.NewLimiter(client, "covey", clock, testenv.NewLogger(t))
	require.NoError(t, limiter.CountRequest(t.Context(), rule, "a"))
	return limiter, clock
}

func TestLimitHoldsPerSubjectWithoutRedis(t *testing.T) {
	limiter, _ := exhaustLimitWithoutRedis(t)

	assert.Equal(t, ratelimit.CodeRateLimited, apperror.GetCode(limiter.CountRequest(t.Context(), rule, "a")))
	assert.NoError(t, limiter.CountRequest(t.Context(), rule, "b"))
}

func TestCountEndsWithItsWindowWithoutRedis(t *testing.T) {
	limiter, clock := exhaustLimitWithoutRedis(t)

	clock.Advance(rule.Window)

	assert.NoError(t, limiter.CountRequest(t.Context(), rule, "a"))
}

func TestCountCanBeResetWithoutRedis(t *testing.T) {
	limiter, _ := exhaustLimitWithoutRedis(t)

	limiter.ResetCount(t.Context(), rule, "a")

	assert.NoError(t, limiter.CountRequest(t.Context(), rule, "a"))
}
