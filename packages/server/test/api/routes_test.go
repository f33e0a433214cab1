package api_test

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/route"
	"covey.app/server/test/harness"
)

func getRoutePath(saved api.Route) string { return "/routes/" + saved.ID.String() }

func fetchRoute(driver *harness.Client, saved api.Route) api.Route {
	return harness.Decode[api.Route](driver.Get(getRoutePath(saved)))
}

func TestSavedRouteIsListedWithItsPath(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	input := driver.PlanRoute("Commute")
	driver.Post("/routes", input).RequireStatus(http.StatusCreated)

	routes := harness.DecodeItems[api.Route](driver.Get("/routes"))

	require.Len(t, routes, 1)
	require.Equal(t, input.Geometry, routes[0].Geometry)
	require.Equal(t, input.SegmentIds, routes[0].SegmentIds)
	require.InDelta(t, 23, routes[0].LengthMi, 2)
}

func TestNewAccountHasNoRoutes(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	server.CreateDriver().CreateRoute("Commute")

	require.Empty(t, harness.DecodeItems[api.Route](server.CreateDriver().Get("/routes")))
}

func TestRouteNameIsTrimmed(t *testing.T) {
	t.Parallel()
	require.Equal(t, "Back roads", harness.Start(t).CreateDriver().CreateRoute("  Back   roads ").Name)
}

func TestRouteNameHasOneToFortyCharacters(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	driver.Post("/routes", driver.PlanRoute("  ")).RequireFieldError("name")
	driver.Post("/routes", driver.PlanRoute(strings.Repeat("ñ", 41))).RequireFieldError("name")
	driver.Post("/routes", driver.PlanRoute(strings.Repeat("ñ", 40))).RequireStatus(http.StatusCreated)
}

func TestRouteNameIsUniqueWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	driver.CreateRoute("Commute")

	driver.Post("/routes", driver.PlanRoute(" commute")).RequireProblem(http.StatusConflict, "route_name_taken")
}

func TestRouteLimitHoldsUnderConcurrentRequests(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	input := driver.PlanRoute("One more")

	var requests sync.WaitGroup
	for index := range route.MaxRouteCount + 5 {
		named := input
		named.Name = fmt.Sprint("Route ", index)
		requests.Go(func() { driver.Post("/routes", named) })
	}
	requests.Wait()

	require.Len(t, harness.DecodeItems[api.Route](driver.Get("/routes")), route.MaxRouteCount)
	driver.Post("/routes", input).RequireProblem(http.StatusUnprocessableEntity, "route_limit_reached")
}

func TestPlannedRouteWithMissingSegmentsIsRefused(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	input := driver.PlanRoute("Commute")
	input.SegmentIds = slices.Delete(input.SegmentIds, 10, 14)

	driver.Post("/routes", input).RequireProblem(http.StatusUnprocessableEntity, "segments_disconnected")
}

func TestRecordedRouteKeepsASectionOffTheNetwork(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	input := driver.PlanRoute("Commute")
	input.Mode = api.RouteModeRecorded
	input.SegmentIds = slices.Delete(input.SegmentIds, 10, 14)
	saved := harness.Decode[api.Route](driver.Post("/routes", input))

	segments := harness.DecodeItems[api.RouteSegment](driver.Get(getRoutePath(saved) + "/segments"))

	require.Nil(t, segments[10].SegmentID)
	require.Equal(t, 25.0, segments[10].FreeFlowMph)
}

func TestRouteWithUnreadableGeometryIsRefused(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	input := driver.PlanRoute("Commute")
	input.Geometry = "not a polyline"

	driver.Post("/routes", input).RequireFieldError("geometry")
}

func TestRouteOutsideCoverageIsRefused(t *testing.T) {
	t.Parallel()
	tucson := geo.Point{Lat: 32.22, Lng: -110.97}
	input := api.RouteInput{
		Name: "Tucson", Color: "#0761E0", Mode: api.RouteModeRecorded, SegmentIds: []string{},
		Geometry: geo.EncodePolyline([]geo.Point{tucson, tucson.Translate(1, 0)}),
	}

	harness.Start(t).CreateDriver().Post("/routes", input).RequireProblem(http.StatusUnprocessableEntity, "outside_coverage")
}

func TestRouteOverTheLengthLimitIsRefused(t *testing.T) {
	t.Parallel()
	start := geo.Point(harness.Downtown)
	input := api.RouteInput{
		Name: "North", Color: "#0761E0", Mode: api.RouteModeRecorded, SegmentIds: []string{},
		Geometry: geo.EncodePolyline([]geo.Point{start, start.Translate(0, route.MaxLengthMi+1)}),
	}

	harness.Start(t).CreateDriver().Post("/routes", input).RequireProblem(http.StatusUnprocessableEntity, "route_too_long")
}

func TestRouteSegmentsCoverItsLength(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")

	segments := harness.DecodeItems[api.RouteSegment](driver.Get(getRoutePath(saved) + "/segments"))

	last := segments[len(segments)-1]
	require.Len(t, segments, len(saved.SegmentIds))
	require.InDelta(t, saved.LengthMi, last.OffsetMi+last.LengthMi, 0.001)
}

func TestUpdateReplacesNameAndPath(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")
	input := driver.PlanRoute("Home again", harness.Downtown, harness.Chandler)

	driver.Put(getRoutePath(saved), input).RequireStatus(http.StatusOK)

	actual := fetchRoute(driver, saved)
	require.Equal(t, "Home again", actual.Name)
	require.Equal(t, input.SegmentIds, actual.SegmentIds)
}

func TestAnotherUsersRouteIsNotFound(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	saved := server.CreateDriver().CreateRoute("Commute")

	server.CreateDriver().Delete(getRoutePath(saved)).RequireProblem(http.StatusNotFound, "route_not_found")
}
