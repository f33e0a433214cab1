package api_test

import (
	"bufio"
	"fmt"
	"net"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/httpapi"
	"covey.app/server/test/harness"
)

// listUnlimitedValues returns the path of each string and list in schema whose length has no limit.
func listUnlimitedValues(path string, schema *openapi3.Schema) (paths []string) {
	hasFixedLength := len(schema.Enum) > 0 || schema.Pattern != "" || slices.Contains([]string{"uuid", "date-time"}, schema.Format)
	if schema.Type.Is("string") && schema.MaxLength == nil && !hasFixedLength || schema.Type.Is("array") && schema.MaxItems == nil {
		paths = append(paths, path)
	}
	if schema.Items != nil {
		paths = append(paths, listUnlimitedValues(path+"[]", schema.Items.Value)...)
	}
	for _, part := range slices.Concat(schema.AllOf, schema.OneOf, schema.AnyOf) {
		paths = append(paths, listUnlimitedValues(path, part.Value)...)
	}
	for name, property := range schema.Properties {
		paths = append(paths, listUnlimitedValues(path+"."+name, property.Value)...)
	}
	return paths
}

func TestEveryStringAndListOfARequestHasALimit(t *testing.T) {
	t.Parallel()
	specification, err := httpapi.GetSpec()
	require.NoError(t, err)

	var unlimitedPaths []string
	for path, item := range specification.Paths.Map() {
		for _, operation := range item.Operations() {
			for _, parameter := range slices.Concat(item.Parameters, operation.Parameters) {
				unlimitedPaths = append(unlimitedPaths, listUnlimitedValues(path+"?"+parameter.Value.Name, parameter.Value.Schema.Value)...)
			}
			if operation.RequestBody != nil {
				for _, content := range operation.RequestBody.Value.Content {
					unlimitedPaths = append(unlimitedPaths, listUnlimitedValues(path, content.Schema.Value)...)
				}
			}
		}
	}

	limitedByHandler := []string{"/routes/match.fixes", "/admin/ad-images.image"}
	assert.ElementsMatch(t, limitedByHandler, unlimitedPaths)
}

func TestValidationOfALargeBodyStopsAtItsFirstError(t *testing.T) {
	t.Parallel()
	body := harness.Object{"waypoints": make([]int, httpapi.MaxFullyReportedBodyBytes)}

	problem := harness.Start(t).CreateDriver().Post("/routes/suggest", body).RequireProblem(http.StatusBadRequest, "invalid_request")

	assert.Equal(t, map[string]string{"waypoints": "Choose at most 10."}, *problem.FieldErrors)
}

func TestBodyOverTheLimitIsRefusedByItsDeclaredLength(t *testing.T) {
	t.Parallel()
	connection, err := net.Dial("tcp", harness.Start(t).App.Address())
	require.NoError(t, err)
	defer connection.Close()

	_, err = fmt.Fprintf(connection, "POST /routes HTTP/1.1\r\nHost: covey.test\r\nContent-Length: %d\r\n\r\n", httpapi.MaxBodyBytes+1)
	require.NoError(t, err)

	response, err := http.ReadResponse(bufio.NewReader(connection), nil)
	require.NoError(t, err)
	defer response.Body.Close()
	assert.Equal(t, http.StatusRequestEntityTooLarge, response.StatusCode)
}

func TestHeadersOverTheLimitAreRefused(t *testing.T) {
	t.Parallel()
	header := http.Header{"X-Padding": {strings.Repeat("a", 5000)}}

	harness.Start(t).Anonymous().SendBytes(http.MethodGet, "/health", header, nil).
		RequireProblem(http.StatusRequestHeaderFieldsTooLarge, "invalid_request")
}
