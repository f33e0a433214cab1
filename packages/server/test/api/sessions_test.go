package api_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/jobs"
	"covey.app/server/test/harness"
)

func postRefresh(server *harness.Server, session api.Session) *harness.Response {
	return server.Anonymous().Post("/auth/refresh", api.RefreshTokenRequest{RefreshToken: session.RefreshToken})
}

func refreshSession(server *harness.Server, session api.Session) api.Session {
	return harness.Decode[api.Session](postRefresh(server, session))
}

func logOut(server *harness.Server, session api.Session) {
	server.Anonymous().Post("/auth/logout", api.RefreshTokenRequest{RefreshToken: session.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func requireSessionAccepted(server *harness.Server, session api.Session) {
	server.WithToken(session.AccessToken).Get("/me").RequireStatus(http.StatusOK)
}

func requireSessionRevoked(server *harness.Server, session api.Session) {
	server.WithToken(session.AccessToken).Get("/me").RequireProblem(http.StatusUnauthorized, "invalid_token")
	postRefresh(server, session).RequireProblem(http.StatusUnauthorized, "invalid_token")
}

func TestRefreshReplacesAnExpiredAccessToken(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	first := signUp(server)
	server.Clock.Advance(account.AccessTokenLifetime)
	server.WithToken(first.AccessToken).Get("/me").RequireProblem(http.StatusUnauthorized, "invalid_token")

	second := refreshSession(server, first)

	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)
	requireSessionAccepted(server, second)
}

func TestRefreshWithALostReplyCanBeRetriedDaysLater(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	first := signUp(server)
	lost := refreshSession(server, first)
	server.Clock.Advance(72 * time.Hour)

	retried := refreshSession(server, first)

	assert.Equal(t, lost.RefreshToken, retried.RefreshToken)
	requireSessionAccepted(server, refreshSession(server, retried))
}

func TestConcurrentRefreshesReturnTheSameRefreshToken(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	first := signUp(server)

	responses := make([]*harness.Response, 8)
	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = postRefresh(server, first) })
	}
	group.Wait()

	expected := harness.Decode[api.Session](responses[0]).RefreshToken
	for _, response := range responses {
		assert.Equal(t, expected, harness.Decode[api.Session](response).RefreshToken)
	}
}

func TestReusingASupersededRefreshTokenRevokesTheSession(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	first := signUp(server)
	third := refreshSession(server, refreshSession(server, first))

	postRefresh(server, first).RequireProblem(http.StatusUnauthorized, "invalid_token")

	requireSessionRevoked(server, third)
}

func TestRefreshTokenExpiresWithoutUse(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	session := signUp(server)

	server.Clock.Advance(account.RefreshTokenLifetime)

	requireSessionRevoked(server, session)
}

func TestAccessAndRefreshTokensAreNotInterchangeable(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	session := signUp(server)

	requireSessionRevoked(server, api.Session{AccessToken: session.RefreshToken, RefreshToken: session.AccessToken})
}

func TestLogoutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	phone, tablet := signUp(server), logIn(server)

	logOut(server, phone)

	requireSessionRevoked(server, phone)
	requireSessionAccepted(server, tablet)
}

func TestListRevokedSessionsLeavesOutLiveOnes(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	identity, err := server.App.Accounts.Authenticate(t.Context(), signUp(server).AccessToken)
	require.NoError(t, err)
	revokedID := uuid.New()

	actual, err := server.App.Accounts.ListRevokedSessions(t.Context(), []uuid.UUID{identity.SessionID, revokedID})

	require.NoError(t, err)
	assert.Equal(t, []uuid.UUID{revokedID}, actual)
}

func TestCleanupTaskDeletesOnlyExpiredCredentials(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	signUp(server)
	requestMagicLink(t, server, api.MagicLinkPurposeSignIn)
	server.Clock.Advance(account.RefreshTokenLifetime)
	current := logIn(server)

	require.NoError(t, server.App.Jobs.RunTask(t.Context(), jobs.TaskDeleteExpiredCredentials))

	var rowCount int
	require.NoError(t, server.App.DB.Raw("SELECT (SELECT count(*) FROM sessions) + (SELECT count(*) FROM magic_links)").Scan(&rowCount).Error)
	assert.Equal(t, 1, rowCount)
	requireSessionAccepted(server, current)
}
