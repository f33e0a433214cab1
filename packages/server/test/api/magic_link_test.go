package api_test

import (
	"net/http"
	"net/url"
	"slices"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/test/harness"
	"covey.app/server/test/smtpsink"
)

const replacementPassword = "battery staple"

// requestMagicLink returns the token in the e-mail to accountEmail.
func requestMagicLink(t *testing.T, server *harness.Server, purpose api.MagicLinkPurpose) string {
	t.Helper()
	server.Anonymous().Post("/auth/magic", api.MagicLinkRequest{Email: accountEmail, Purpose: &purpose}).RequireStatus(http.StatusNoContent)
	message, isFound := server.Mail.FindLastMessage(accountEmail)
	require.True(t, isFound)
	link, err := url.Parse(smtpsink.FindLink(message))
	require.NoError(t, err)
	return link.Query().Get("token")
}

func postRedemption(server *harness.Server, token string) *harness.Response {
	return server.Anonymous().Post("/auth/magic/redeem", api.MagicLinkRedemption{Token: token})
}

func signInByMagicLink(t *testing.T, server *harness.Server, purpose api.MagicLinkPurpose) api.Session {
	t.Helper()
	return harness.Decode[api.Session](postRedemption(server, requestMagicLink(t, server, purpose)))
}

func putPassword(server *harness.Server, session api.Session, update api.PasswordUpdate) *harness.Response {
	return server.WithToken(session.AccessToken).Put("/me/password", update)
}

// createVerifiedAccount returns a session of an account with a verified address and accountPassword.
func createVerifiedAccount(t *testing.T, server *harness.Server) api.Session {
	t.Helper()
	session := signInByMagicLink(t, server, api.MagicLinkPurposeSignIn)
	putPassword(server, session, api.PasswordUpdate{Password: accountPassword}).RequireStatus(http.StatusOK)
	return session
}

func TestMagicLinkEmailHasTheLinkInBothBodies(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	expectedURL := "https://covey.test/auth/magic/open?token=" + requestMagicLink(t, server, api.MagicLinkPurposeResetPassword)

	message, _ := server.Mail.FindLastMessage(accountEmail)
	assert.Equal(t, "Reset your Covey password", message.Subject)
	assert.Contains(t, message.Text, expectedURL)
	assert.Contains(t, message.HTML, `href="`+expectedURL+`"`)
}

func TestMagicLinkCreatesTheAccountOfANewAddress(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	session := signInByMagicLink(t, server, api.MagicLinkPurposeSignIn)

	assert.Equal(t, accountEmail, session.User.Email)
	assert.False(t, *session.ShouldSetPassword)
	requireSessionAccepted(server, session)
}

func TestMagicLinkWorksOnceEvenWhenRedeemedConcurrently(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	token := requestMagicLink(t, server, api.MagicLinkPurposeSignIn)

	statuses := make([]int, 4)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = postRedemption(server, token).Status })
	}
	group.Wait()

	slices.Sort(statuses)
	assert.Equal(t, []int{200, 401, 401, 401}, statuses)
}

func TestRedeemingAMagicLinkUsesUpTheOthersOfItsAddress(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	older := requestMagicLink(t, server, api.MagicLinkPurposeSignIn)
	newer := requestMagicLink(t, server, api.MagicLinkPurposeSignIn)

	postRedemption(server, older).RequireStatus(http.StatusOK)

	postRedemption(server, newer).RequireProblem(http.StatusUnauthorized, "invalid_magic_link")
}

func TestMagicLinkExpires(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	token := requestMagicLink(t, server, api.MagicLinkPurposeSignIn)

	server.Clock.Advance(account.MagicLinkLifetime)

	postRedemption(server, token).RequireProblem(http.StatusUnauthorized, "invalid_magic_link")
}

func TestLandingPageOpensTheAppWithoutUsingUpTheLink(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	token := requestMagicLink(t, server, api.MagicLinkPurposeSignIn)

	page := server.Anonymous().Get("/auth/magic/open?token=" + token).RequireStatus(http.StatusOK)

	assert.Contains(t, string(page.Body), `href="covey://magic?token=`+token+`"`)
	postRedemption(server, token).RequireStatus(http.StatusOK)
}

func TestLandingPageOfAnUnknownLinkSaysSoAndOmitsItsToken(t *testing.T) {
	t.Parallel()

	page := harness.Start(t).Anonymous().Get("/auth/magic/open?token=" + url.QueryEscape("<b>unknown</b>"))

	assert.Contains(t, string(page.Body), "This link has expired")
	assert.NotContains(t, string(page.Body), "unknown")
}

func TestFirstMagicLinkEndsTheSessionsAndPasswordOfAnUnverifiedAccount(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	unverified := signUp(server)

	session := signInByMagicLink(t, server, api.MagicLinkPurposeSignIn)

	assert.Equal(t, unverified.User.ID, session.User.ID)
	assert.True(t, *session.ShouldSetPassword)
	requireSessionRevoked(server, unverified)
	postLogin(server, accountEmail, accountPassword).RequireStatus(http.StatusUnauthorized)
}

func TestMagicLinkKeepsTheSessionsAndPasswordOfAVerifiedAccount(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	existing := createVerifiedAccount(t, server)

	session := signInByMagicLink(t, server, api.MagicLinkPurposeSignIn)

	assert.False(t, *session.ShouldSetPassword)
	requireSessionAccepted(server, existing)
	postLogin(server, accountEmail, accountPassword).RequireStatus(http.StatusOK)
}

func TestMagicLinksAreLimitedPerAddress(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	for range account.MaxMagicLinks {
		requestMagicLink(t, server, api.MagicLinkPurposeSignIn)
	}

	server.Anonymous().Post("/auth/magic", api.MagicLinkRequest{Email: " COMMUTER@covey.test"}).
		RequireProblem(http.StatusTooManyRequests, "rate_limited")
}

func TestMagicLinkReportsAFailedDelivery(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	server.Mail.RefuseMessages()

	server.Anonymous().Post("/auth/magic", api.MagicLinkRequest{Email: accountEmail}).
		RequireProblem(http.StatusServiceUnavailable, "mail_unavailable")
}

func TestPasswordResetReplacesThePasswordAndEndsOtherSessions(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	other := createVerifiedAccount(t, server)
	session := signInByMagicLink(t, server, api.MagicLinkPurposeResetPassword)
	require.True(t, *session.ShouldSetPassword)

	putPassword(server, session, api.PasswordUpdate{Password: replacementPassword}).RequireStatus(http.StatusOK)

	requireSessionAccepted(server, session)
	requireSessionRevoked(server, other)
	postLogin(server, accountEmail, accountPassword).RequireStatus(http.StatusUnauthorized)
	postLogin(server, accountEmail, replacementPassword).RequireStatus(http.StatusOK)
}

func TestPasswordResetWindowEnds(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	createVerifiedAccount(t, server)
	session := signInByMagicLink(t, server, api.MagicLinkPurposeResetPassword)

	server.Clock.Advance(account.PasswordResetWindow)

	putPassword(server, refreshSession(server, session), api.PasswordUpdate{Password: replacementPassword}).
		RequireProblem(http.StatusBadRequest, "wrong_password")
}

func TestPasswordChangeNeedsTheCurrentPassword(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	session := signUp(server)

	putPassword(server, session, api.PasswordUpdate{Password: replacementPassword, CurrentPassword: new("wrong password")}).
		RequireProblem(http.StatusBadRequest, "wrong_password")
	putPassword(server, session, api.PasswordUpdate{Password: replacementPassword, CurrentPassword: new(accountPassword)}).
		RequireStatus(http.StatusOK)
}
