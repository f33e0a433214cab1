package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/route"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/harness"
)

// reportAlongRoute reports an incident 10 miles into the route, heading turnDeg away from it.
func reportAlongRoute(t *testing.T, server *harness.Server, saved api.Route, incidentType api.IncidentType, turnDeg float64) {
	geometry, err := geo.DecodePolyline(saved.Geometry)
	require.NoError(t, err)
	point, headingDeg := geo.Locate(geometry, 10)
	report := harness.Object{
		"clientReportId": uuid.NewString(), "type": incidentType,
		"lat": point.Lat, "lng": point.Lng, "headingDeg": int(headingDeg+turnDeg) % 360,
	}
	harness.Decode[api.ReportResult](server.CreateDriver().Post("/reports", report))
}

func TestRouteWithoutDataIsGreyAndOnTime(t *testing.T) {
	t.Parallel()
	actual := harness.Start(t).CreateDriver().CreateRoute("Commute")

	require.Len(t, actual.TrafficRuns, 1)
	require.Equal(t, api.TrafficColorGrey, actual.TrafficRuns[0].Color)
	require.Zero(t, actual.LiveShare)
	require.Zero(t, actual.DelayMin)
}

func TestEstimateUsesLiveSpeeds(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	var speeds []traffic.PublicSpeed
	for _, segmentID := range saved.SegmentIds {
		speeds = append(speeds, traffic.PublicSpeed{SegmentID: segmentID, Mph: 20, UpdatedAt: server.Clock.Now()})
	}
	require.NoError(t, server.App.Traffic.StorePublicSpeeds(t.Context(), speeds))

	actual := fetchRoute(driver, saved)

	require.InDelta(t, saved.LengthMi/20*60, actual.EstimateMin, 0.01)
	require.InDelta(t, 1, actual.LiveShare, 0.001)
}

func TestOnlyCrashesAndStalledVehiclesAddMinutes(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	for _, incidentType := range []api.IncidentType{api.IncidentTypeCrash, api.IncidentTypeStalledVehicle, api.IncidentTypePolice} {
		reportAlongRoute(t, server, saved, incidentType, 0)
	}

	actual := fetchRoute(driver, saved)

	require.Equal(t, 3, actual.IncidentCount)
	require.InDelta(t, saved.EstimateMin+2*route.BlockingIncidentMin, actual.EstimateMin, 0.001)
}

func TestCrashOnTheOppositeCarriagewayAddsNoMinutes(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	reportAlongRoute(t, server, saved, api.IncidentTypeCrash, 180)

	actual := fetchRoute(driver, saved)

	require.Zero(t, actual.IncidentCount)
	require.Equal(t, saved.EstimateMin, actual.EstimateMin)
}

func TestForecastExistsOnlyForAnHourWithHistory(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	mphBySegmentID := map[string]float64{}
	for _, segmentID := range saved.SegmentIds {
		mphBySegmentID[segmentID] = 30
	}
	yesterdayInOneHour := server.Clock.Now().Add(-23 * time.Hour)
	require.NoError(t, server.App.Traffic.StoreHistory(t.Context(), yesterdayInOneHour, mphBySegmentID))

	actual := harness.Decode[api.RouteForecast](driver.Get(getRoutePath(saved) + "/forecast").RequireStatus(http.StatusOK))

	require.Nil(t, actual.In30Min)
	require.InDelta(t, saved.LengthMi/30*60, *actual.In60Min, 0.01)
}
