package api_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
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
