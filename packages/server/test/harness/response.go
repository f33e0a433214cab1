package harness

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
)

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t       testing.TB
	request string
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	require.Equal(response.t, 2, response.Status/100, "%s: %d %s", response.request, response.Status, response.Body)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// DecodeItems is Decode for a list reply, {items: [...]}.
func DecodeItems[Item any](response *Response) []Item {
	response.t.Helper()
	items := Decode[struct{ Items []Item }](response).Items
	require.NotNil(response.t, items, "%s: items is null", response.request)
	return items
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) *Response {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "%s: %s", r.request, r.Body)
	return r
}

// RequireProblem fails the test unless the response is an error with this status and code.
func (r *Response) RequireProblem(expectedStatus int, expectedCode string) api.Problem {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	require.Contains(r.t, r.Header.Get("Content-Type"), "application/problem+json")
	var problem api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &problem))
	require.Equal(r.t, expectedCode, problem.Code, "%s: %s", r.request, r.Body)
	require.Equal(r.t, expectedStatus, problem.Status)
	require.NotEmpty(r.t, problem.Title)
	return problem
}

// RequireFieldError fails the test unless the response is a 400 that names field, and returns its message.
func (r *Response) RequireFieldError(field string) string {
	r.t.Helper()
	problem := r.RequireProblem(http.StatusBadRequest, "invalid_request")
	require.NotNil(r.t, problem.FieldErrors, "%s: %s", r.request, r.Body)
	require.Contains(r.t, *problem.FieldErrors, field)
	return (*problem.FieldErrors)[field]
}
