package api_test

import (
	"context"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/ad"
	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/test/harness"
	"covey.app/server/test/testenv"
)

const lockIncidentsSQL = "SELECT FROM incidents FOR UPDATE"

func deleteAccount(client *harness.Client) { client.Delete("/me").RequireStatus(http.StatusNoContent) }

func (f moderationFixture) putReporterVote() *harness.Response {
	return f.reporter.Put("/incidents/"+f.incident.ID.String()+"/vote", harness.Object{"vote": api.VoteGone})
}

func TestAccountDeletionWaitsForAChangeToItsReport(t *testing.T) {
	t.Parallel()
	changes := map[string]func(moderationFixture) *harness.Response{
		"removal": func(f moderationFixture) *harness.Response { return f.postDecision(api.CaseDecisionRemove) },
		"vote":    moderationFixture.putReporterVote,
		"merge":   func(f moderationFixture) *harness.Response { return f.postReport(api.IncidentTypeCrash) },
	}
	for name, change := range changes {
		t.Run(name, func(t *testing.T) {
			f := newModerationFixture(t)

			testenv.RunInterleaved(t, f.server.App.DB, lockIncidentsSQL,
				func() { assert.Less(t, change(f).Status, http.StatusMultipleChoices) },
				func() { deleteAccount(f.reporter) })
		})
	}
}

func TestAccountDeletionLocksNoRowDuringAFeedSync(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)
	db, network := f.server.App.DB, f.server.App.Roads.Current()
	position, _ := network.Snap(geo.Point(harness.Downtown), nil, incident.SnapRadiusMi)
	listed := []incident.PublicIncident{{
		FeedID: "a", Checksum: "1", Type: api.IncidentTypeCrash, Origin: position.Point, Positions: []roadgraph.Position{position},
	}}
	var operations sync.WaitGroup
	defer operations.Wait()
	defer testenv.HoldLocks(t, db, lockIncidentsSQL)()

	operations.Go(func() { assert.NoError(t, f.server.App.Incidents.SyncPublic(t.Context(), listed, network.Version)) })
	testenv.WaitForLockWaiters(t, db, 1)
	operations.Go(func() { deleteAccount(f.reporter) })
	testenv.WaitForLockWaiters(t, db, 2)

	assert.NoError(t, db.Exec("SELECT FROM users FOR UPDATE NOWAIT").Error)
}

func TestVoteOfAnAccountThatIsDeletedMeanwhileIsUnauthorized(t *testing.T) {
	t.Parallel()
	f := newModerationFixture(t)

	testenv.RunInterleaved(t, f.server.App.DB, lockIncidentsSQL,
		func() { deleteAccount(f.reporter) },
		func() { f.putReporterVote().RequireProblem(http.StatusUnauthorized, "invalid_token") })
}

func TestAccountDeletionWaitsForItsImpression(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)
	delivery := requestAd(f.driver, bannerQuery)

	testenv.RunInterleaved(t, f.App.DB, "SELECT FROM ad_deliveries FOR UPDATE",
		func() { postImpression(f.driver, *delivery).RequireStatus(http.StatusNoContent) },
		func() { deleteAccount(f.driver) })
}

func TestAdDeletionWaitsForItsImpression(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)
	delivery := requestAd(f.driver, bannerQuery)

	testenv.RunInterleaved(t, f.App.DB, "SELECT FROM ad_deliveries FOR UPDATE",
		func() { postImpression(f.driver, *delivery).RequireStatus(http.StatusNoContent) },
		func() { f.operator.Delete(getAdPath(created)).RequireStatus(http.StatusNoContent) })
}

func TestAccountDeletionWaitsForAnAdDeletion(t *testing.T) {
	f := startAdFixture(t)
	created := f.createAd(nil)

	testenv.RunInterleaved(t, f.App.DB, "SELECT FROM ads FOR KEY SHARE",
		func() { f.operator.Delete(getAdPath(created)).RequireStatus(http.StatusNoContent) },
		func() { deleteAccount(f.driver) })
}

// runTaskWithLockedTable returns the error of a task that runs while every row of table is locked.
func runTaskWithLockedTable(t *testing.T, server *harness.Server, task, table string) error {
	defer testenv.HoldLocks(t, server.App.DB, "SELECT FROM "+table+" FOR UPDATE")()
	ctx, cancel := context.WithTimeout(t.Context(), testenv.WaitTimeout)
	defer cancel()
	return server.App.Jobs.RunTask(ctx, task)
}

func TestImpressionExpirySkipsLockedRows(t *testing.T) {
	f := startAdFixture(t)
	f.createAd(nil)
	consumeAd(t, f.driver, bannerQuery)
	f.Clock.Advance(ad.ImpressionRetention + time.Second)

	assert.NoError(t, runTaskWithLockedTable(t, f.Server, jobs.TaskDeleteOldAdImpressions, "ad_impressions"))
}

func TestPseudonymKeyExpirySkipsLockedRows(t *testing.T) {
	f := startTrafficFixture(t)
	f.driveEastbound(1, 60, f.getFirstSegmentID())
	f.Clock.Advance(24 * time.Hour)

	assert.NoError(t, runTaskWithLockedTable(t, f.Server, jobs.TaskDeleteExpiredTraffic, "pseudonym_keys"))
}

func TestRouteDeletionWaitsForTheExpiryOfItsReports(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	db, driver := server.App.DB, server.CreateDriver()
	saved := driver.CreateRoute("Commute")
	tripID := driver.StartTrip(saved).ID
	first := postCrashReport(driver, harness.Object{"tripId": tripID, "clientReportId": "report-1"}).Incident
	server.Clock.Advance(incident.ReportInterval)
	second := postCrashReport(driver, harness.Object{"tripId": tripID, "clientReportId": "report-2", "type": api.IncidentTypeDebris}).Incident
	// The incidents end in the opposite order of their reports.
	for index, ended := range []api.Incident{second, first} {
		endedAt := server.Clock.Now().Add(-2*incident.Retention).AddDate(0, 0, index)
		require.NoError(t, db.Exec("UPDATE incidents SET status = 'cleared', updated_at = ? WHERE id = ?", endedAt, ended.ID).Error)
	}

	testenv.RunInterleaved(t, db, "SELECT FROM incident_reports WHERE client_report_id = 'report-2' FOR UPDATE",
		func() { assert.NoError(t, server.App.Incidents.DeleteOld(t.Context())) },
		func() { driver.Delete(getRoutePath(saved)).RequireStatus(http.StatusNoContent) })
}

func TestConcurrentRerouteDoesNotReopenAnEndedTrip(t *testing.T) {
	t.Parallel()
	server := harness.Start(t)
	driver := server.CreateDriver()
	started := driver.StartTrip(driver.CreateRoute("Commute"))
	reroute := api.TripInput{RouteID: driver.CreateRoute("Detour").ID, StartedAt: started.StartedAt}

	testenv.RunInterleaved(t, server.App.DB, "SELECT FROM trips FOR UPDATE",
		func() { driver.EndTrip(started, 1) },
		func() { driver.Put("/trips/"+started.ID.String(), reroute).RequireStatus(http.StatusOK) })

	assert.NotNil(t, fetchTrip(driver, started).EndedAt)
}
