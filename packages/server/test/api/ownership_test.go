package api_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/test/harness"
)

// foreignRequest is a valid request that names something of another user.
type foreignRequest struct {
	id    any
	query string
	body  any
	// expectedBody is the reply when the foreign id is ignored. Nil expects a 404.
	expectedBody []byte
}

func listForeignRequests(server *harness.Server, data personalData, stranger *harness.Client) map[string][]foreignRequest {
	ownRoute, ownAlternate := stranger.CreateRoute("Own"), stranger.CreateRoute("Own alternate")
	ownGroupBody := harness.Object{"routeIds": []any{ownRoute.ID, ownAlternate.ID}}
	ownGroup := harness.Decode[api.RouteGroup](stranger.Post("/route-groups", ownGroupBody))
	ownReminder := harness.Decode[api.DepartureReminder](stranger.Post("/reminders", createReminderBody(ownRoute)))
	routeBody := stranger.PlanRoute("Renamed")
	alternateBody := routeBody
	alternateBody.AlternateOfRouteID = &data.route.ID
	mixedGroupBody := harness.Object{"routeIds": []any{ownRoute.ID, data.route.ID}}
	routeQuery, tripQuery := "routeId="+data.route.ID.String(), "tripId="+data.trip.ID.String()
	waypoints := []api.Point{harness.Chandler, harness.Downtown}
	fastestPath := stranger.Post("/routes/suggest", harness.Object{"waypoints": waypoints}).Body
	foreignRoute := []foreignRequest{{id: data.route.ID}}

	return map[string][]foreignRequest{
		"deletePlace":       {{id: data.place.ID}},
		"suggestPath":       {{body: harness.Object{"waypoints": waypoints, "avoidRouteIds": []any{data.route.ID}}, expectedBody: fastestPath}},
		"createRoute":       {{body: alternateBody}},
		"updateRoute":       {{id: data.route.ID, body: routeBody}, {id: ownRoute.ID, body: alternateBody}},
		"getRoute":          foreignRoute,
		"deleteRoute":       foreignRoute,
		"listRouteSegments": foreignRoute,
		"getRouteForecast":  foreignRoute,
		"getRouteSpeeds":    foreignRoute,
		"getRouteCommunity": foreignRoute,
		"listRouteTrips":    foreignRoute,
		"listIncidents":     {{query: routeQuery}},
		"createRouteGroup":  {{body: mixedGroupBody}},
		"updateRouteGroup":  {{id: data.group.ID, body: ownGroupBody}, {id: ownGroup.ID, body: mixedGroupBody}},
		"deleteRouteGroup":  {{id: data.group.ID}},
		"createReminder":    {{body: createReminderBody(data.route)}},
		"updateReminder":    {{id: data.reminder.ID, body: createReminderBody(ownRoute)}, {id: ownReminder.ID, body: createReminderBody(data.route)}},
		"deleteReminder":    {{id: data.reminder.ID}},
		"getTrip":           {{id: data.trip.ID}},
		"saveTrip": {
			{id: data.trip.ID, body: api.TripInput{RouteID: ownRoute.ID, StartedAt: server.Clock.Now()}},
			{id: uuid.New(), body: api.TripInput{RouteID: data.route.ID, StartedAt: server.Clock.Now()}},
		},
		"getNextAd":          {{query: "kind=banner&" + routeQuery}, {query: "kind=audio&" + tripQuery, expectedBody: []byte{}}},
		"recordAdImpression": {{body: harness.Object{"deliveryId": data.deliveryID}}},
		"recordAdOutcome":    {{id: data.heardDeliveryID, body: harness.Object{"outcome": "completed"}}},
		"recordAdTap":        {{id: data.heardDeliveryID}},
		"listHeardAds":       {{query: tripQuery, expectedBody: []byte(`{"items":[]}`)}},
	}
}

func TestAnotherUsersIDsRevealAndChangeNothing(t *testing.T) {
	t.Parallel()
	server, operations := harness.Start(t), loadOperations(t)
	stranger := server.CreateDriver()
	requests := listForeignRequests(server, createPersonalData(t, server), stranger)
	require.ElementsMatch(t, operationIDsByAccess[accessOwner], slices.Collect(maps.Keys(requests)))
	expectedTables := dumpTables(t, server)

	for operationID, variants := range requests {
		for _, request := range variants {
			path := strings.ReplaceAll(operations[operationID].path, "{id}", fmt.Sprint(request.id)) + "?" + request.query
			response := stranger.Send(operations[operationID].method, path, request.body)
			if request.expectedBody == nil {
				assert.Equal(t, http.StatusNotFound, response.Status, "%s %s: %s", operationID, path, response.Body)
			} else {
				assert.Equal(t, string(request.expectedBody), string(response.Body), operationID)
			}
		}
	}
	assert.Equal(t, expectedTables, dumpTables(t, server))
}

func TestListsOmitAnotherUsersData(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	createPersonalData(t, server)
	stranger := server.CreateDriver()

	for _, path := range []string{"/places", "/routes", "/route-groups", "/reminders"} {
		assert.Empty(t, harness.DecodeItems[any](stranger.Get(path)), path)
	}
}

func TestReportWithAnotherUsersIDsLeavesTheirTripUnchanged(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	data := createPersonalData(t, server)
	tripPath := "/trips/" + data.trip.ID.String()
	expected := harness.Decode[any](data.owner.Get(tripPath))
	data.report.Type = api.IncidentTypeDebris

	result := harness.Decode[api.ReportResult](server.CreateDriver().Post("/reports", data.report))

	assert.NotEqual(t, data.incident.ID, result.Incident.ID)
	assert.Equal(t, expected, harness.Decode[any](data.owner.Get(tripPath)))
}
