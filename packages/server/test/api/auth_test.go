package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/test/harness"
)

const (
	accountEmail    = "commuter@covey.test"
	accountPassword = "correct horse"
)

func signUp(server *harness.Server) api.Session {
	return harness.Decode[api.Session](postSignUp(server, accountEmail, accountPassword))
}

func postSignUp(server *harness.Server, email, password string) *harness.Response {
	return server.Anonymous().Post("/auth/signup", api.SignUpRequest{Email: email, Password: password})
}

func postLogin(server *harness.Server, email, password string) *harness.Response {
	return server.Anonymous().Post("/auth/login", api.LoginRequest{Email: email, Password: password})
}

func logIn(server *harness.Server) api.Session {
	return harness.Decode[api.Session](postLogin(server, accountEmail, accountPassword))
}

func TestSignUpCreatesADriverWithDefaultSettings(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	session := harness.Decode[api.Session](server.Anonymous().Post("/auth/signup", harness.Object{
		"email": " Commuter@Covey.TEST ", "password": accountPassword, "displayName": " First  Name ", "role": "moderator",
	}))

	expected := api.User{
		ID: session.User.ID, Email: accountEmail, DisplayName: "First Name", Role: api.RoleDriver,
		AudioEnabled: true, AlertDistanceMi: 2, NotificationsEnabled: true, HasPassword: true, Trust: 50,
		CreatedAt: server.Clock.Now(),
	}
	assert.Equal(t, expected, session.User)
	assert.Equal(t, expected, harness.Decode[api.User](server.WithToken(session.AccessToken).Get("/me")))
}

func TestSignUpRefusesATakenAddressInAnyCase(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	signUp(server)

	problem := postSignUp(server, strings.ToUpper(accountEmail), "another password").RequireProblem(http.StatusConflict, "email_taken")

	assert.Contains(t, *problem.FieldErrors, "email")
}

func TestSignUpRefusesMalformedAddresses(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	for _, email := range []string{
		"", "commuter", "commuter@localhost", "a b@covey.test", "Name <a@covey.test>",
		"a@covey.test\r\nBcc: b@covey.test", strings.Repeat("a", 250) + "@covey.test",
	} {
		postSignUp(server, email, accountPassword).RequireFieldError("email")
	}
}

func TestSignUpRefusesPasswordsOutsideTheLimits(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	for _, password := range []string{"1234567", strings.Repeat("a", 73), strings.Repeat("é", 37)} {
		postSignUp(server, accountEmail, password).RequireFieldError("password")
	}
}

func TestLoginIgnoresCaseAndSpacesInTheAddress(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	expected := signUp(server).User

	actual := harness.Decode[api.Session](postLogin(server, " COMMUTER@covey.test\n", accountPassword)).User

	assert.Equal(t, expected, actual)
}

func TestLoginDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	signUp(server)

	expected := postLogin(server, accountEmail, "wrong password").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
	actual := postLogin(server, "unknown@covey.test", "wrong password").RequireProblem(http.StatusUnauthorized, "invalid_credentials")

	assert.Equal(t, expected, actual)
}

func TestLoginRefusesAnEmptyPasswordForAnAccountWithoutOne(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	postLogin(server, server.CreateDriver().User.Email, "").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestLoginRefusesTextAppendedToALongestPassword(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	password := strings.Repeat("a", 72)
	postSignUp(server, accountEmail, password).RequireStatus(http.StatusCreated)

	postLogin(server, accountEmail, password+"b").RequireProblem(http.StatusUnauthorized, "invalid_credentials")
}

func TestWrongPasswordsLockAnAddressUntilTheWindowEnds(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	signUp(server)
	for range account.MaxPasswordAttempts {
		postLogin(server, accountEmail, "wrong password").RequireStatus(http.StatusUnauthorized)
	}

	problem := postLogin(server, accountEmail, accountPassword).RequireProblem(http.StatusTooManyRequests, "rate_limited")

	server.Clock.Advance(time.Duration(*problem.RetryAfterSeconds) * time.Second)
	postLogin(server, accountEmail, accountPassword).RequireStatus(http.StatusOK)
}

func TestCorrectPasswordsDoNotLockAnAddress(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	signUp(server)
	for range account.MaxPasswordAttempts + 1 {
		postLogin(server, accountEmail, accountPassword).RequireStatus(http.StatusOK)
	}
}

func redeemFrom(server *harness.Server, forwardedFor ...string) *harness.Response {
	header := http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": forwardedFor}
	return server.Anonymous().SendBytes(http.MethodPost, "/auth/magic/redeem", header, []byte(`{"token":"unknown"}`))
}

func TestAuthRateLimitIsSharedByNodesAndIgnoresAnUntrustedHeader(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, harness.Environment{"AUTH_RATE_LIMIT_PER_MINUTE": "1"})
	redeemFrom(server, "192.0.2.1").RequireStatus(http.StatusUnauthorized)

	response := redeemFrom(server.StartNode(), "192.0.2.2")

	response.RequireProblem(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "60", response.Header.Get("Retry-After"))
}

func TestAuthRateLimitCountsTheAddressThatATrustedProxyAppended(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, harness.Environment{"AUTH_RATE_LIMIT_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	redeemFrom(server, "192.0.2.1").RequireStatus(http.StatusUnauthorized)

	redeemFrom(server, "192.0.2.2").RequireStatus(http.StatusUnauthorized)
	redeemFrom(server, "192.0.2.99, 192.0.2.1").RequireStatus(http.StatusTooManyRequests)
}

func TestAuthRateLimitIgnoresWhatAClientPutsBeforeTheProxysEntry(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, harness.Environment{"AUTH_RATE_LIMIT_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.0/8"})
	redeemFrom(server, "192.0.2.1").RequireStatus(http.StatusUnauthorized)

	for _, headerLines := range [][]string{{"192.0.2.99", "192.0.2.1"}, {"unknown, 192.0.2.1"}, {"127.0.0.2, 192.0.2.1, 127.0.0.3"}} {
		redeemFrom(server, headerLines...).RequireStatus(http.StatusTooManyRequests)
	}
}

func TestAuthRateLimitCountsAnIPv6NetworkAsOneClient(t *testing.T) {
	t.Parallel()
	server := harness.Start(t, harness.Environment{"AUTH_RATE_LIMIT_PER_MINUTE": "1", "TRUSTED_PROXIES": "127.0.0.1"})
	redeemFrom(server, "2001:db8::1").RequireStatus(http.StatusUnauthorized)

	redeemFrom(server, "2001:db8::2").RequireStatus(http.StatusTooManyRequests)
	redeemFrom(server, "2001:db8:0:1::1").RequireStatus(http.StatusUnauthorized)
}
