package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"covey.app/server/test/harness"
)

// exhaustUserLimit returns a driver who has made every request of this minute.
func exhaustUserLimit(t *testing.T) (*harness.Server, *harness.Client) {
	t.Parallel()
	server := harness.Start(t, harness.Environment{"USER_RATE_LIMIT_PER_MINUTE": "2"})
	driver := server.CreateDriver()
	driver.CreateRoute("Commute")
	return server, driver
}

func TestRequestsBeyondTheUserLimitAreRefusedUntilTheNextMinute(t *testing.T) {
	server, driver := exhaustUserLimit(t)

	problem := driver.Get("/routes").RequireProblem(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, new(60), problem.RetryAfterSeconds)

	server.Clock.Advance(time.Minute)
	driver.Get("/routes").RequireStatus(http.StatusOK)
}

func TestUserLimitCoversTheSocketHandshake(t *testing.T) {
	_, driver := exhaustUserLimit(t)

	driver.Get("/ws").RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestUserLimitLeavesOtherUsersAlone(t *testing.T) {
	server, _ := exhaustUserLimit(t)

	server.CreateDriver().Get("/routes").RequireStatus(http.StatusOK)
}

func TestAddressLimitRefusesOnlyOperationsWithoutAToken(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, harness.Environment{"ADDRESS_RATE_LIMIT_PER_MINUTE": "1"})
	driver := server.CreateDriver()
	refresh := harness.Object{"refreshToken": driver.Session().RefreshToken}
	driver.Post("/auth/refresh", refresh).RequireStatus(http.StatusOK)

	driver.Post("/auth/refresh", refresh).RequireProblem(http.StatusTooManyRequests, "rate_limited")
	driver.Get("/me").RequireStatus(http.StatusOK)
}
