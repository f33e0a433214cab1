package api_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/test/harness"
)

// replaceNetworkWithout loads the bundled network without the ways of one route number.
func replaceNetworkWithout(t *testing.T, server *harness.Server, ref string) {
	source := phoenix.BuildSource()
	source.Ways = slices.DeleteFunc(source.Ways, func(way roadgraph.Way) bool { return way.Tags["ref"] == ref })
	network, err := roadgraph.Build(source)
	require.NoError(t, err)
	server.ImportNetwork(network)
}

func TestRouteKeepsItsGeometryWhereANewNetworkHasNoRoad(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")

	replaceNetworkWithout(t, server, "I 10")

	actual := fetchRoute(driver, saved)
	require.Less(t, len(actual.SegmentIds), len(saved.SegmentIds))
	require.InDelta(t, saved.LengthMi, actual.LengthMi, 0.5)
}

func TestHeartbeatNamesTheNetworkThatRoutesAreRematchedTo(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")

	replaceNetworkWithout(t, server, "I 10")

	heartbeat := harness.WaitForMessage[api.HeartbeatMessage](driver.OpenSocket(), "heartbeat")
	require.Greater(t, heartbeat.NetworkVersion, saved.NetworkVersion)
	require.Equal(t, heartbeat.NetworkVersion, fetchRoute(driver, saved).NetworkVersion)
}

func TestRouteRegainsItsSegmentsWhenTheRoadReturns(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	replaceNetworkWithout(t, server, "I 10")
	fetchRoute(driver, saved)

	replaceNetworkWithout(t, server, "AZ 303")

	require.InDelta(t, saved.EstimateMin, fetchRoute(driver, saved).EstimateMin, 0.2)
}

func TestRematchJobUpdatesRoutesThatNobodyOpened(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	replaceNetworkWithout(t, server, "I 10")

	require.NoError(t, server.App.Jobs.RunTask(t.Context(), jobs.TaskRematchRoutes))

	stored, err := server.App.Routes.FindRoute(t.Context(), driver.User.ID, saved.ID)
	require.NoError(t, err)
	require.Equal(t, server.App.Roads.Current().Version, stored.NetworkVersion)
}

func TestRouteThatIsPartlyOffANewNetworkCanBeRenamed(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	replaceNetworkWithout(t, server, "I 10")
	saved = fetchRoute(driver, saved)

	input := api.RouteInput{Name: "Renamed", Color: saved.Color, Mode: saved.Mode, Geometry: saved.Geometry, SegmentIds: saved.SegmentIds}

	driver.Put(getRoutePath(saved), input).RequireStatus(http.StatusOK)
}
