package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/trip"
	"covey.app/server/test/harness"
)

func driveTrip(server *harness.Server, driver *harness.Client, saved api.Route, minutes int, coveredShare float64) api.Trip {
	started := driver.StartTrip(saved)
	server.Clock.Advance(time.Duration(minutes) * time.Minute)
	return driver.EndTrip(started, coveredShare)
}

func fetchTrip(driver *harness.Client, saved api.Trip) api.Trip {
	return harness.Decode[api.TripDetail](driver.Get("/trips/" + saved.ID.String())).Trip
}

func TestEndedTripIsListedWithItsDuration(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	driveTrip(server, driver, saved, 31, 1)

	trips := harness.DecodeItems[api.Trip](driver.Get(getRoutePath(saved) + "/trips"))

	require.Len(t, trips, 1)
	require.Equal(t, 31.0, *trips[0].ActualMin)
}

func TestEndedTripNoLongerChanges(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	expected := driveTrip(server, driver, driver.CreateRoute("Commute"), 31, 1)

	lateRenewal := api.TripInput{RouteID: expected.RouteID, StartedAt: expected.StartedAt}
	actual := harness.Decode[api.Trip](driver.Put("/trips/"+expected.ID.String(), lateRenewal))

	require.Equal(t, expected, actual)
}

func TestTripThatEndsBeforeItStartsIsRefused(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	started := driver.StartTrip(driver.CreateRoute("Commute"))

	input := api.TripInput{RouteID: started.RouteID, StartedAt: started.StartedAt, EndedAt: new(started.StartedAt.Add(-time.Second))}

	driver.Put("/trips/"+started.ID.String(), input).RequireFieldError("endedAt")
}

func TestNewTripClosesTheOpenOne(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	saved := driver.CreateRoute("Commute")
	first := driver.StartTrip(saved)

	second := driver.StartTrip(saved)

	require.NotNil(t, fetchTrip(driver, first).EndedAt)
	require.Nil(t, fetchTrip(driver, second).EndedAt)
}

func TestIdleTripIsClosedAndCanStillBeEndedByTheApp(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	started := driver.StartTrip(driver.CreateRoute("Commute"))
	server.Clock.Advance(trip.IdleTimeout)

	require.NoError(t, server.App.Jobs.RunTask(t.Context(), jobs.TaskCloseIdleTrips))

	require.NotNil(t, fetchTrip(driver, started).EndedAt)
	require.Equal(t, trip.IdleTimeout.Minutes(), *driver.EndTrip(started, 1).ActualMin)
}

func TestIdleTripIsInactiveBeforeTheJobRuns(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	driver.StartTrip(driver.CreateRoute("Commute"))
	server.Clock.Advance(trip.IdleTimeout)

	_, isActive, err := server.App.Trips.FindActive(t.Context(), driver.User.ID)

	require.NoError(t, err)
	require.False(t, isActive)
}

func TestAnotherUsersTripCannotBeOverwritten(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	owner, other := server.CreateDriver(), server.CreateDriver()
	started := owner.StartTrip(owner.CreateRoute("Commute"))

	input := api.TripInput{RouteID: other.CreateRoute("Commute").ID, StartedAt: started.StartedAt}

	other.Put("/trips/"+started.ID.String(), input).RequireProblem(http.StatusNotFound, "trip_not_found")
}

func TestTypicalTimeIsTheMedianOfTheLastTenTrips(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	for _, minutes := range []int{90, 90, 21, 22, 23, 24, 25, 26, 27, 28, 29, 80} {
		driveTrip(server, driver, saved, minutes, 1)
	}

	actual := fetchRoute(driver, saved)

	require.Equal(t, 25.5, actual.TypicalMin)
	require.InDelta(t, actual.EstimateMin-25.5, actual.DelayMin, 0.001)
}

func TestTripUnderNinetyPercentDoesNotCountTowardTheTypicalTime(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")

	driveTrip(server, driver, saved, 40, 0.9)
	driveTrip(server, driver, saved, 10, 0.89)

	require.Equal(t, 40.0, fetchRoute(driver, saved).TypicalMin)
}

func TestChangeOfPathResetsTheTypicalTime(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	driveTrip(server, driver, saved, 90, 1)
	server.Clock.Advance(time.Minute)

	actual := harness.Decode[api.Route](driver.Put(getRoutePath(saved), driver.PlanRoute("Commute", harness.Downtown, harness.Chandler)))

	require.Equal(t, actual.EstimateMin, actual.TypicalMin)
}

func TestDeletedRouteKeepsItsTripsAsAnonymousRecords(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	driveTrip(server, driver, saved, 31, 1)

	driver.Delete(getRoutePath(saved)).RequireStatus(http.StatusNoContent)

	var anonymousCount int64
	require.NoError(t, server.App.DB.Table("trips").Where("user_id IS NULL AND route_id IS NULL").Count(&anonymousCount).Error)
	require.EqualValues(t, 1, anonymousCount)
}

func TestReportDoesNotLinkAnAnonymousTripToItsUser(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	postCrashReport(driver, harness.Object{"tripId": driver.StartTrip(saved).ID})

	driver.Delete(getRoutePath(saved)).RequireStatus(http.StatusNoContent)

	var unlinkedCount int64
	require.NoError(t, server.App.DB.Table("incident_reports").Where("trip_id IS NULL").Count(&unlinkedCount).Error)
	require.EqualValues(t, 1, unlinkedCount)
}
