package incident_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/test/testenv"
)

func (n *node) newPublic(feedID string, point geo.Point, headingDeg float64) incident.PublicIncident {
	position, isFound := n.networks.Current().Snap(point, &headingDeg, incident.SnapRadiusMi)
	require.True(n.t, isFound)
	return incident.PublicIncident{
		FeedID: feedID, Checksum: feedID + "-1", Type: api.IncidentTypeCrash, Origin: point,
		Positions: []roadgraph.Position{position}, IsSpoken: true, StartedAt: n.clock.Now(),
	}
}

func (n *node) newPublicCrash() incident.PublicIncident {
	return n.newPublic("a", eastbound(1), headingEast)
}

// sync returns the active incidents after a poll that listed the given ones.
func (n *node) sync(listed ...incident.PublicIncident) []api.Incident {
	n.t.Helper()
	ctx, cancel := context.WithTimeout(n.t.Context(), testenv.WaitTimeout)
	defer cancel()
	require.NoError(n.t, n.SyncPublic(ctx, listed, 0))
	return n.listActive()
}

func TestPublicIncidentFollowsItsRecord(t *testing.T) {
	n := startNode(t)
	crash := n.newPublicCrash()
	crash.EndsAt = new(n.clock.Now().Add(time.Hour))
	n.sync(crash)

	n.clock.Advance(time.Minute)
	n.sync(crash)
	crash.Note, crash.Checksum = "In the median", "a-2"
	n.sync(crash)
	n.sync()
	n.sync()

	assert.Equal(t, []incident.ChangeKind{incident.ChangeNew, incident.ChangeUpdate, incident.ChangeRemoved}, n.listChangeKinds())
}

func TestUnchangedPollTakesNoLock(t *testing.T) {
	n := startNode(t)
	crash := n.newPublicCrash()
	n.sync(crash)
	// A report that waits for this table lock holds the merge lock.
	var reports sync.WaitGroup
	defer reports.Wait()
	defer testenv.HoldLocks(t, n.db, "LOCK incidents IN EXCLUSIVE MODE")()
	reports.Go(func() { n.reportCrash() })
	testenv.WaitForLockWaiters(t, n.db, 1)

	assert.Len(t, n.sync(crash), 1)
}

func TestPollLocksNoUnchangedIncident(t *testing.T) {
	n := startNode(t)
	crash := n.newPublicCrash()
	n.sync(crash)
	defer testenv.HoldLocks(t, n.db, "SELECT FROM incidents FOR UPDATE")()

	assert.Len(t, n.sync(crash, n.newPublic("b", eastbound(3), headingEast)), 2)
}

func TestRecordMissingFromOnePollKeepsItsID(t *testing.T) {
	n := startNode(t)
	before := n.sync(n.newPublicCrash())
	n.sync()

	assert.Equal(t, before[0].ID, n.sync(n.newPublicCrash())[0].ID)
}

func TestIncidentClearedByDriversStaysClearedUntilItsRecordChanges(t *testing.T) {
	n := startNode(t)
	crash := n.newPublicCrash()
	n.vote(n.sync(crash)[0].ID, gone, gone, gone)

	n.clock.Advance(incident.Retention + time.Hour)
	require.NoError(t, n.DeleteOld(t.Context()))
	assert.Empty(t, n.sync(crash))

	crash.Checksum = "a-2"
	restarted := n.sync(crash)
	require.Len(t, restarted, 1)
	assert.Equal(t, 1, n.vote(restarted[0].ID, gone).Dismisses)
}

func TestDuplicateRecordsAreOneIncidentWhicheverIsListed(t *testing.T) {
	n := startNode(t)
	city, state := n.newPublic("city", eastbound(1.1), headingEast), n.newPublic("state", eastbound(1), headingEast)
	expectedID := n.sync(city)[0].ID

	for _, listed := range [][]incident.PublicIncident{{state, city}, {state}} {
		actual := n.sync(listed...)
		require.Len(t, actual, 1)
		assert.Equal(t, expectedID, actual[0].ID)
	}
}

func TestRecordWithoutADirectionDoesNotSpreadItsDuplicate(t *testing.T) {
	n := startNode(t)
	undirected := n.newPublic("city", westbound(1), headingWest)
	undirected.Positions = append(undirected.Positions, n.newPublicCrash().Positions...)

	assert.Len(t, n.sync(n.newPublicCrash(), undirected), 1)
	assert.Empty(t, n.listWestbound())
}

func TestRecordsOnOppositeCarriagewaysStaySeparate(t *testing.T) {
	n := startNode(t)

	assert.Len(t, n.sync(n.newPublicCrash(), n.newPublic("b", westbound(1), headingWest)), 2)
}

func TestFeedTakesOverAnEarlierReportWithItsIDAndVotes(t *testing.T) {
	n := startNode(t)
	reported := n.report(newCrash(eastbound(1.1), headingEast)).Incident
	n.vote(reported.ID, still)

	actual := n.sync(n.newPublicCrash())

	require.Len(t, actual, 1)
	assert.Equal(t, reported.ID, actual[0].ID)
	assert.Equal(t, api.IncidentSourcePublic, actual[0].Source)
	assert.Equal(t, 1, actual[0].Confirms)
	assert.Nil(t, actual[0].ExpiresAt)
}

func TestSegmentGainedFromAReportSurvivesTheNextPoll(t *testing.T) {
	n := startNode(t)
	n.sync(n.newPublicCrash())

	assert.True(t, n.report(newCrash(westbound(1), headingWest)).IsMerged)
	n.sync(n.newPublicCrash())

	assert.Len(t, n.listWestbound(), 1)
}

func TestReportsNeverExtendAClosure(t *testing.T) {
	n := startNode(t)
	closure := n.newPublic("a", eastbound(1.2), headingEast)
	closure.IsClosure = true
	n.sync(closure)

	assert.True(t, n.report(newCrash(eastbound(1.3), headingEast)).IsMerged)
	assert.False(t, n.report(newCrash(westbound(1.2), headingWest)).IsMerged)
	assert.Equal(t, []string{closure.Positions[0].Segment.ID}, n.ListClosedSegmentIDs())
}

func TestReopenedRoadNotifiesClosureListeners(t *testing.T) {
	n := startNode(t)
	var closedCounts []int
	n.OnClosuresChange(func() { closedCounts = append(closedCounts, len(n.ListClosedSegmentIDs())) })
	closure := n.newPublicCrash()
	closure.IsClosure = true

	n.sync(closure)
	n.sync(n.newPublicCrash())
	n.sync()

	assert.Equal(t, []int{1, 0}, closedCounts)
}

func TestReportBesideASilentPermitIsSpoken(t *testing.T) {
	n := startNode(t)
	permit, input := n.newPublicCrash(), newCrash(eastbound(1), headingEast)
	permit.Type, permit.IsSpoken, input.Type = api.IncidentTypeRoadwork, false, api.IncidentTypeRoadwork
	n.sync(permit)

	assert.True(t, n.report(input).Incident.IsSpoken)
}

func TestPublicIncidentCannotBeFlagged(t *testing.T) {
	n := startNode(t)

	err := n.AddFlag(t.Context(), n.createDriver(), n.sync(n.newPublicCrash())[0].ID, api.FlagReasonSpam)

	assert.ErrorIs(t, err, incident.ErrNotFlaggable)
}
