package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/test/apiclient"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

// privateMarker is in every text that createPersonalData stores.
const privateMarker = "Confidential"

// personalData is one of everything that a driver can own.
type personalData struct {
	owner    *harness.Client
	place    api.Place
	route    api.Route
	group    api.RouteGroup
	reminder api.DepartureReminder
	trip     api.Trip
	report   api.ReportInput
	incident api.Incident
	adID     string
	// deliveryID is not counted yet; heardDeliveryID is.
	deliveryID      string
	heardDeliveryID any
}

func createPersonalData(t *testing.T, server *harness.Server) personalData {
	owner := server.CreateDriver()
	data := personalData{owner: owner}
	owner.Patch("/me", api.UserUpdate{DisplayName: new(privateMarker)}).RequireStatus(http.StatusOK)
	data.place = harness.Decode[api.Place](owner.Post("/places", api.PlaceInput{Label: privateMarker, Lat: 33.3012345, Lng: -111.8591234}))
	data.route = owner.CreateRoute(privateMarker)
	routeIDs := []any{data.route.ID, owner.CreateRoute(privateMarker + " alternate").ID}
	data.group = harness.Decode[api.RouteGroup](owner.Post("/route-groups", harness.Object{"name": privateMarker, "routeIds": routeIDs}))
	data.reminder = harness.Decode[api.DepartureReminder](owner.Post("/reminders", createReminderBody(data.route)))
	data.trip = owner.StartTrip(data.route)
	server.Clock.Advance(3 * time.Minute)

	probe := harness.Object{"type": "probe", "mph": 60, "segmentIds": data.route.SegmentIds[30:31]}
	require.NoError(t, openRawSocket(t, server, owner.AccessToken()).Send(t.Context(), probe))
	testenv.WaitUntil(t, func() bool {
		tables := dumpTables(t, server)
		return tables["probes"] != "" && tables["daily_visits"] != ""
	})

	data.report = api.ReportInput{
		ClientReportID: "report-1", Type: api.IncidentTypeCrash, Lat: 33.3561234, Lng: -111.9711234,
		Note: new(privateMarker), TripID: &data.trip.ID,
	}
	data.incident = harness.Decode[api.ReportResult](owner.Post("/reports", data.report)).Incident

	data.adID = harness.Decode[struct{ ID string }](server.CreateUser(api.RoleAdOperator).Post("/admin/ads", harness.Object{
		"title": "Coffee", "audioText": "Coffee ahead", "segmentIds": data.route.SegmentIds, "active": true,
		"startsAt": server.Clock.Now().Add(-time.Hour), "endsAt": server.Clock.Now().Add(time.Hour),
	})).ID
	data.deliveryID = harness.Decode[struct{ DeliveryID string }](owner.Get("/ads/next?kind=banner")).DeliveryID
	audioDelivery := harness.Decode[harness.Object](owner.Get("/ads/next?kind=audio&tripId=" + data.trip.ID.String()))
	owner.Post("/ads/impression", harness.Object{"deliveryId": audioDelivery["deliveryId"]}).RequireStatus(http.StatusNoContent)
	data.heardDeliveryID = audioDelivery["deliveryId"]
	return data
}

func createReminderBody(route api.Route) harness.Object {
	return harness.Object{"routeId": route.ID, "weekdays": []int{1}, "time": "06:45"}
}

func openRawSocket(t *testing.T, server *harness.Server, accessToken string) *apiclient.Socket {
	t.Helper()
	socket, err := apiclient.Client{HTTP: http.DefaultClient, BaseURL: server.URL, AccessToken: accessToken}.OpenSocket(t.Context(), nil)
	require.NoError(t, err)
	t.Cleanup(socket.Close)
	return socket
}

// dumpTables returns the text of every row, by table.
func dumpTables(t *testing.T, server *harness.Server) map[string]string {
	t.Helper()
	tables, err := server.App.DB.Migrator().GetTables()
	require.NoError(t, err)
	dump := map[string]string{}
	for _, table := range tables {
		var rows string
		err := server.App.DB.Table(table + " AS stored").Select("coalesce(string_agg(stored::text, E'\\n' ORDER BY stored::text), '')").Scan(&rows).Error
		require.NoError(t, err)
		dump[table] = rows
	}
	return dump
}
