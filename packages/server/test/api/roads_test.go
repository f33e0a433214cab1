package api_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/mapmatch"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/harness"
	"covey.app/server/test/roadenv"
	"covey.app/server/test/testenv"
)

var commuteWaypoints = []api.Point{harness.Chandler, harness.Downtown}

func suggestCommutePath(client *harness.Client) api.SuggestedPath {
	return harness.Decode[api.SuggestedPath](client.Post("/routes/suggest", api.SuggestInput{Waypoints: commuteWaypoints}))
}

// recordGridDrive returns a recording of lengthMi along Baseline Rd on the test grid.
func recordGridDrive(t *testing.T, network *roadgraph.Network, lengthMi float64) api.MatchInput {
	path := roadgraphtest.TracePath(t, network, roadgraphtest.At(0.2, 0), roadgraphtest.At(0.2+lengthMi, 0))
	var input api.MatchInput
	for _, fix := range roadenv.SimulateDrive(path, 5, rand.New(rand.NewPCG(1, 1))) {
		input.Fixes = append(input.Fixes, api.Fix{Lat: fix.Lat, Lng: fix.Lng, AccuracyM: fix.AccuracyM, RecordedAt: fix.RecordedAt})
	}
	return input
}

func TestSuggestedCommuteIsMostlyOnFreeways(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)

	suggested := suggestCommutePath(server.CreateDriver())

	geometry, err := geo.DecodePolyline(suggested.Geometry)
	require.NoError(t, err)
	path, err := server.App.Roads.Current().AlignPath(geometry, suggested.SegmentIds)
	require.NoError(t, err)
	freewayMi := 0.0
	for _, section := range path.SplitSections() {
		if section.Road.Class == api.RoadClassFreeway {
			freewayMi += section.LengthMi
		}
	}
	require.InDelta(t, 23, suggested.LengthMi, 2)
	require.Greater(t, freewayMi, suggested.LengthMi/2)
	require.InDelta(t, 27, suggested.EstimateMin, 6)
	require.True(t, slices.ContainsFunc(suggested.MainRoads, func(road api.Road) bool {
		return road.Name == "I-10" && *road.Direction == api.DirectionWest
	}))
}

func TestSuggestedPathAvoidsLiveCongestion(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	usual := suggestCommutePath(driver).SegmentIds
	congestedID := usual[len(usual)/2]

	require.NoError(t, server.App.Traffic.StorePublicSpeeds(t.Context(), []traffic.PublicSpeed{
		{SegmentID: congestedID, Mph: 1, UpdatedAt: server.Clock.Now()},
	}))

	testenv.WaitUntil(t, func() bool { return !slices.Contains(suggestCommutePath(driver).SegmentIds, congestedID) })
}

func TestSuggestedPathAvoidsAFullClosure(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver, network := server.CreateDriver(), server.App.Roads.Current()
	usual := suggestCommutePath(driver).SegmentIds
	closed, _ := network.FindSegment(usual[len(usual)/2])
	position := roadgraph.Position{Segment: closed, Projection: geo.Project(closed.Geometry, closed.Midpoint())}

	require.NoError(t, server.App.Incidents.SyncPublic(t.Context(), []incident.PublicIncident{{
		FeedID: "closure", Checksum: "1", Type: api.IncidentTypeRoadwork, IsClosure: true,
		Origin: position.Point, Positions: []roadgraph.Position{position}, StartedAt: server.Clock.Now(),
	}}, network.Version))

	testenv.WaitUntil(t, func() bool { return !slices.Contains(suggestCommutePath(driver).SegmentIds, closed.ID) })
}

func TestSuggestedAlternateDiffersOnlyFromTheCallersRoutes(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	route := driver.CreateRoute("Commute")
	input := api.SuggestInput{Waypoints: commuteWaypoints, AvoidRouteIds: &[]uuid.UUID{route.ID}}

	alternate := harness.Decode[api.SuggestedPath](driver.Post("/routes/suggest", input))
	otherUsersPath := harness.Decode[api.SuggestedPath](server.CreateDriver().Post("/routes/suggest", input))

	ownIDs := slices.DeleteFunc(slices.Clone(alternate.SegmentIds), func(id string) bool { return slices.Contains(route.SegmentIds, id) })
	require.Greater(t, len(ownIDs), len(alternate.SegmentIds)/3)
	require.Equal(t, route.SegmentIds, otherUsersPath.SegmentIds)
}

func TestSuggestRefusesUnusableWaypoints(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	suggest := func(waypoints ...api.Point) *harness.Response {
		return driver.Post("/routes/suggest", api.SuggestInput{Waypoints: waypoints})
	}

	problem := suggest(harness.Chandler, api.Point{Lat: 32.22, Lng: -110.97}).RequireProblem(http.StatusUnprocessableEntity, "outside_coverage")
	require.Equal(t, map[string]string{"waypoints.1": "Outside coverage area"}, *problem.FieldErrors)
	suggest(harness.Chandler, harness.Chandler).RequireProblem(http.StatusUnprocessableEntity, "waypoints_too_close")
	suggest(harness.Chandler).RequireFieldError("waypoints")
	suggest(slices.Repeat(commuteWaypoints, 6)...).RequireFieldError("waypoints")
}

func TestMatchedRecordingCanBeSavedAsARoute(t *testing.T) {
	t.Parallel()
	network := roadgraphtest.NewGrid(t)
	driver := harness.StartOnNetwork(t, network).CreateDriver()

	path := harness.Decode[api.SuggestedPath](driver.Post("/routes/match", recordGridDrive(t, network, 2)))
	route := harness.Decode[api.Route](driver.Post("/routes", api.RouteInput{
		Name: "Back way", Color: "#0761E0", Mode: api.RouteModeRecorded, Geometry: path.Geometry, SegmentIds: path.SegmentIds,
	}))

	require.InDelta(t, 2, route.LengthMi, 0.02)
	require.Equal(t, "Baseline Rd", path.MainRoads[0].Name)
}

func TestEachUnusableRecordingHasItsOwnMessage(t *testing.T) {
	t.Parallel()
	network := roadgraphtest.NewGrid(t)
	driver := harness.StartOnNetwork(t, network).CreateDriver()
	reversed := recordGridDrive(t, network, 1)
	slices.Reverse(reversed.Fixes)
	tooLong := api.MatchInput{Fixes: slices.Repeat(reversed.Fixes[:1], mapmatch.MaxFixCount+1)}

	problem := driver.Post("/routes/match", recordGridDrive(t, network, 0.1)).RequireProblem(http.StatusUnprocessableEntity, "recording_too_short")
	require.Equal(t, "Recording too short", problem.Title)
	driver.Post("/routes/match", reversed).RequireProblem(http.StatusUnprocessableEntity, "recording_unordered")
	driver.Post("/routes/match", tooLong).RequireProblem(http.StatusUnprocessableEntity, "recording_too_long")
}

func TestMatchingIsRateLimited(t *testing.T) {
	t.Parallel()
	driver := harness.StartOnNetwork(t, nil).CreateDriver()
	input := api.MatchInput{Fixes: []api.Fix{}}
	for range 30 {
		driver.Post("/routes/match", input).RequireStatus(http.StatusUnprocessableEntity)
	}

	driver.Post("/routes/match", input).RequireStatus(http.StatusTooManyRequests)
}

func TestSearchedIntersectionHasTheSameLabelAsItsPoint(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	results := harness.DecodeItems[api.SearchResult](driver.Get("/roads/search?q=" + url.QueryEscape("ray road & DOBSON")))

	require.Len(t, results, 1)
	require.Equal(t, "Ray Rd & Dobson Rd", results[0].Label)
	label := harness.Decode[api.PointLabel](driver.Get(fmt.Sprintf("/roads/label?lat=%f&lng=%f", results[0].Lat, results[0].Lng)))
	require.ElementsMatch(t, []string{"Ray Rd", "Dobson Rd"}, strings.Split(label.Label, " & "))
}

func TestRoadQueriesRefuseBadParameters(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()

	driver.Get("/roads/search?q=" + strings.Repeat("a", 101)).RequireFieldError("q")
	driver.Get("/roads/label?lat=91&lng=0").RequireFieldError("lat")
	driver.Get("/roads/label?lat=NaN&lng=NaN").RequireStatus(http.StatusBadRequest)
	driver.Get("/roads/label?lat=40&lng=-74").RequireProblem(http.StatusUnprocessableEntity, "outside_coverage")
}

func TestRunningNodeLoadsAnImportedNetwork(t *testing.T) {
	t.Parallel()
	server := harness.StartOnNetwork(t, nil)
	driver := server.CreateDriver()
	getVersion := func() int64 { return harness.Decode[api.RoadNetwork](driver.Get("/roads/network")).Version }
	require.Zero(t, getVersion())

	version, err := roadgraph.SaveNetwork(t.Context(), server.App.DB, roadgraphtest.NewGrid(t))
	require.NoError(t, err)

	testenv.WaitUntil(t, func() bool { return getVersion() == version })
	testenv.WaitUntil(t, func() bool {
		return len(harness.DecodeItems[api.SearchResult](driver.Get("/roads/search?q=palm"))) == 1
	})
}
