package api_test

import (
	"maps"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/jobs"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

var (
	// tempeI10 is between the carriageways of I-10, where West runs north.
	tempeI10 = geo.Point{Lat: 33.356, Lng: -111.9715}
	// rayRoad is beside I-10, about 3 miles before tempeI10 on the way downtown.
	rayRoad = api.Point{Lat: 33.3204, Lng: -111.965}
)

func buildCrashReport(overrides harness.Object) harness.Object {
	body := harness.Object{"clientReportId": uuid.NewString(), "type": "crash", "lat": tempeI10.Lat, "lng": tempeI10.Lng, "headingDeg": 0}
	maps.Copy(body, overrides)
	return body
}

func postCrashReport(driver *harness.Client, overrides harness.Object) api.ReportResult {
	return harness.Decode[api.ReportResult](driver.Post("/reports", buildCrashReport(overrides)))
}

func listActiveIncidents(driver *harness.Client, query string) []api.Incident {
	return harness.DecodeItems[api.Incident](driver.Get("/incidents" + query))
}

func TestNearbyReportConfirmsTheIncident(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	first := postCrashReport(server.CreateDriver(), nil)
	server.Clock.Advance(5 * time.Minute)

	second := postCrashReport(server.CreateDriver(), harness.Object{"lat": tempeI10.Translate(0, 0.1).Lat})

	assert.False(t, first.IsMerged)
	assert.True(t, second.IsMerged)
	assert.Equal(t, 1, second.Incident.Confirms)
	assert.Equal(t, []api.Incident{second.Incident}, listActiveIncidents(server.CreateDriver(), ""))
}

func TestSecondReportWithinTwoMinutesIsRefused(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	postCrashReport(driver, nil)
	server.Clock.Advance(30 * time.Second)

	problem := driver.Post("/reports", buildCrashReport(nil)).RequireProblem(http.StatusTooManyRequests, "report_rate_limited")

	assert.Equal(t, new(90), problem.RetryAfterSeconds)
}

func TestRefusedReportStoresNothingAndSpendsNoAllowance(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	post := func(overrides harness.Object) *harness.Response {
		return driver.Post("/reports", buildCrashReport(overrides))
	}

	post(harness.Object{"lat": 32.22, "lng": -110.97}).RequireProblem(http.StatusUnprocessableEntity, "outside_coverage")
	post(harness.Object{"lat": 33.34, "lng": -112.07}).RequireProblem(http.StatusUnprocessableEntity, "no_road_nearby")
	post(harness.Object{"ageSeconds": 601}).RequireProblem(http.StatusUnprocessableEntity, "report_too_old")
	post(harness.Object{"type": "alien"}).RequireFieldError("type")
	post(harness.Object{"headingDeg": -1}).RequireFieldError("headingDeg")
	post(harness.Object{"note": strings.Repeat("a", 141)}).RequireFieldError("note")
	post(harness.Object{"note": "a\x00b"}).RequireFieldError("note")

	assert.Empty(t, listActiveIncidents(driver, ""))
	post(harness.Object{"ageSeconds": 600, "note": strings.Repeat("é", 140)}).RequireStatus(http.StatusOK)
}

func TestNoteIsStoredAsOneLineOfText(t *testing.T) {
	t.Parallel()

	result := postCrashReport(harness.Start(t).CreateDriver(), harness.Object{"note": "  <b>Left</b>\nlane’s  blocked "})

	assert.Equal(t, "<b>Left</b> lane’s blocked", result.Incident.Note)
}

func TestRouteListsOnlyTheIncidentsOnItsCarriageway(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	query := "?routeId=" + driver.CreateRoute("Commute", rayRoad, harness.Downtown).ID.String()
	ahead := postCrashReport(server.CreateDriver(), nil).Incident
	postCrashReport(server.CreateDriver(), harness.Object{"lat": tempeI10.Translate(0, -1).Lat, "headingDeg": 180})

	actual := listActiveIncidents(driver, query)

	require.Len(t, actual, 1)
	assert.Equal(t, ahead.ID, actual[0].ID)
	assert.InDelta(t, 2.8, *actual[0].OffsetMi, 0.1)
	server.CreateDriver().Get("/incidents" + query).RequireStatus(http.StatusNotFound)
}

func TestIncidentsAreFilteredByBounds(t *testing.T) {
	t.Parallel()
	driver := harness.Start(t).CreateDriver()
	postCrashReport(driver, nil)

	assert.Len(t, listActiveIncidents(driver, "?bbox=-112,33.3,-111.9,33.4"), 1)
	assert.Empty(t, listActiveIncidents(driver, "?bbox=-112,33.4,-111.9,33.5"))
	driver.Get("/incidents?bbox=-112,33.4").RequireFieldError("bbox")
}

func TestDetailShowsOnlyTheCallersOwnRelation(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	reporter, voter := server.CreateDriver(), server.CreateDriver()
	path := "/incidents/" + postCrashReport(reporter, nil).Incident.ID.String()

	voter.Put(path+"/vote", harness.Object{"vote": "gone"}).RequireStatus(http.StatusOK)
	voter.Post(path+"/flags", harness.Object{"reason": "spam"}).RequireStatus(http.StatusNoContent)
	voter.Post(path+"/alerts", nil).RequireStatus(http.StatusNoContent)

	votersView := voter.Get(path)
	assert.Equal(t, api.IncidentViewer{HasFlagged: true, Vote: new(api.VoteGone)}, harness.Decode[api.IncidentDetail](votersView).Viewer)
	assert.Equal(t, api.IncidentViewer{IsReporter: true}, harness.Decode[api.IncidentDetail](reporter.Get(path)).Viewer)
	assert.NotContains(t, string(votersView.Body), reporter.User.ID.String())
}

func TestHiddenIncidentAndItsNoteAreUnavailableToDrivers(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	path := "/incidents/" + postCrashReport(server.CreateDriver(), harness.Object{"note": "Rude words"}).Incident.ID.String()
	confirmer, confirmation := server.CreateDriver(), buildCrashReport(nil)
	confirmer.Post("/reports", confirmation).RequireStatus(http.StatusOK)

	for range 5 {
		server.CreateDriver().Post(path+"/flags", harness.Object{"reason": "offensive"}).RequireStatus(http.StatusNoContent)
	}

	confirmer.Get(path).RequireProblem(http.StatusNotFound, "incident_not_found")
	confirmer.Put(path+"/vote", harness.Object{"vote": "gone"}).RequireProblem(http.StatusNotFound, "incident_not_found")
	assert.Empty(t, harness.Decode[api.ReportResult](confirmer.Post("/reports", confirmation)).Incident.Note)
}

func TestSuspendedDriverReadsButCannotReportVoteOrFlag(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	path := "/incidents/" + postCrashReport(server.CreateDriver(), nil).Incident.ID.String()
	driver := server.CreateDriver()
	require.NoError(t, server.App.DB.Model(&driver.User).Update("suspended", true).Error)

	driver.Post("/reports", buildCrashReport(nil)).RequireProblem(http.StatusForbidden, "account_suspended")
	driver.Put(path+"/vote", harness.Object{"vote": "gone"}).RequireProblem(http.StatusForbidden, "account_suspended")
	driver.Post(path+"/flags", harness.Object{"reason": "spam"}).RequireProblem(http.StatusForbidden, "account_suspended")
	assert.Len(t, listActiveIncidents(driver, ""), 1)
}

func TestExpiredIncidentReadsAsClearedBeforeAndAfterTheJob(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	path := "/incidents/" + postCrashReport(driver, nil).Incident.ID.String()

	server.Clock.Advance(45 * time.Minute)
	before := harness.Decode[api.IncidentDetail](driver.Get(path))
	require.NoError(t, server.App.Jobs.RunTask(t.Context(), jobs.TaskClearExpiredIncidents))
	after := harness.Decode[api.IncidentDetail](driver.Get(path))

	assert.Equal(t, api.IncidentStatusCleared, before.Status)
	assert.Equal(t, api.IncidentStatusCleared, after.Status)
	assert.Greater(t, after.Version, before.Version)
}

func TestReportIsServedByARunningAndARestartedNode(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver, other := server.CreateDriver(), server.StartNode()

	expected := []api.Incident{postCrashReport(driver, nil).Incident}
	testenv.WaitUntil(t, func() bool { return len(listActiveIncidents(driver.OnNode(other), "")) == 1 })
	other.Stop()

	assert.Equal(t, expected, listActiveIncidents(driver.OnNode(server.StartNode()), ""))
}
