package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/httpapi"
	"covey.app/server/test/harness"
)

func TestHealthNeedsNoToken(t *testing.T) {
	t.Parallel()
	harness.Start(t).Anonymous().Get("/health").RequireStatus(http.StatusOK)
}

func TestExpiredTokenIsReportedBeforeAnInvalidBody(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	client := server.WithToken(server.CreateDriver().AccessToken())
	server.Clock.Advance(account.AccessTokenLifetime)

	client.Post("/places", harness.Object{"lat": "north"}).RequireProblem(http.StatusUnauthorized, "invalid_token")
}

func TestUnknownPathAndMethodUseTheErrorFormat(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	driver.Get("/unknown").RequireProblem(http.StatusNotFound, "not_found")
	driver.Delete("/health").RequireProblem(http.StatusMethodNotAllowed, "method_not_allowed")
}

func TestEveryInvalidFieldIsNamed(t *testing.T) {
	t.Parallel()

	problem := harness.Start(t).CreateDriver().Post("/places", harness.Object{"label": strings.Repeat("a", 41), "lat": 91}).
		RequireProblem(http.StatusBadRequest, "invalid_request")

	expected := map[string]string{"label": "Use at most 40 characters.", "lat": "Must be at most 90.", "lng": "This is required."}
	assert.Equal(t, expected, *problem.FieldErrors)
}

func TestTextThatPostgreSQLRefusesIsAFieldError(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	driver.Patch("/me", api.UserUpdate{DisplayName: new("a\x00b")}).RequireFieldError("displayName")
	driver.Post("/reports", harness.Object{"clientReportId": "1", "type": "crash", "lat": 33.4, "lng": -112, "note": "\x00"}).
		RequireFieldError("note")
	driver.Get("/auth/magic/open?token=%00").RequireFieldError("token")
	driver.Get("/auth/magic/open?token=%ff").RequireFieldError("token")
}

func TestTimeThatAReplyCannotEncodeIsAFieldError(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	routeID := driver.CreateRoute("Commute").ID
	for _, startedAt := range []string{"9999-12-31T23:59:59-07:00", "0000-01-01T00:00:00+07:00", "2027-02-30T00:00:00Z"} {
		driver.Put("/trips/"+uuid.NewString(), harness.Object{"routeId": routeID, "startedAt": startedAt}).RequireFieldError("startedAt")
	}
}

func TestFieldNameInAnotherCaseDoesNotBypassValidation(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	actual := postCrashReport(driver, harness.Object{"Note": strings.Repeat("a", 1000)})

	assert.Empty(t, actual.Incident.Note)
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	for _, body := range []string{"", "{", "null", "[]", `"text"`, `{"label":"Home","lat":1e999,"lng":0}`} {
		driver.SendBytes(http.MethodPost, "/places", http.Header{"Content-Type": {"application/json"}}, []byte(body)).
			RequireProblem(http.StatusBadRequest, "invalid_request")
	}
}

func TestMalformedIDIsRefused(t *testing.T) {
	t.Parallel()
	harness.Start(t).CreateDriver().Delete("/places/1").RequireProblem(http.StatusBadRequest, "invalid_request")
}

func TestCompressedRequestBodyIsRefused(t *testing.T) {
	t.Parallel()
	header := http.Header{"Content-Type": {"application/json"}, "Content-Encoding": {"gzip"}}

	harness.Start(t).CreateDriver().SendBytes(http.MethodPatch, "/me", header, []byte("{}")).
		RequireProblem(http.StatusUnsupportedMediaType, "invalid_request")
}

func TestAnonymousBodyOverItsLimitIsRefused(t *testing.T) {
	t.Parallel()

	postLogin(harness.Start(t), accountEmail, strings.Repeat("a", httpapi.MaxAnonymousBodyBytes)).
		RequireProblem(http.StatusRequestEntityTooLarge, "request_too_large")
}

func TestLargeRepliesAreCompressed(t *testing.T) {
	t.Parallel()

	response := harness.Start(t).Anonymous().SendBytes(http.MethodGet, "/auth/magic/open", http.Header{"Accept-Encoding": {"gzip"}}, nil)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestInternalErrorWithholdsItsCause(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	require.NoError(t, server.App.DB.Exec("DROP TABLE places").Error)

	response := server.CreateDriver().Get("/places")

	response.RequireProblem(http.StatusInternalServerError, "internal_error")
	assert.NotContains(t, string(response.Body), "places")
}
