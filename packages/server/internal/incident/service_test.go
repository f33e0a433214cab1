package incident_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/testenv"
)

func TestPathListsOnlyWhatItPassesInOrder(t *testing.T) {
	n := startNode(t)
	for _, eastMi := range []float64{2, 1.4, 1.0, 2.4} {
		n.report(newCrash(eastbound(eastMi), headingEast))
	}

	actual := n.ListOnPath(n.tracePath(eastbound(1.1), eastbound(2.3)))

	require.Len(t, actual, 2)
	assert.InDelta(t, 0.3, *actual[0].OffsetMi, 0.01)
	assert.InDelta(t, 0.9, *actual[1].OffsetMi, 0.01)
}

func TestLoopListsAnIncidentOnceAtItsFirstPass(t *testing.T) {
	n := startNode(t)
	at := roadgraphtest.At
	n.report(newCrash(at(0.3, 0), headingEast))

	actual := n.ListOnPath(n.tracePath(at(0, 0), at(1, 0), at(1, 1), at(0, 1), at(0, 0), at(1, 0)))

	require.Len(t, actual, 1)
	assert.InDelta(t, 0.3, *actual[0].OffsetMi, 0.01)
}

func TestOtherNodeAnnouncesEveryChangeInOrder(t *testing.T) {
	n := startNode(t)
	peer := n.startPeer()

	n.vote(n.reportCrash().ID, still)
	n.clock.Advance(incident.Lifetime + incident.StillVoteExtension)
	require.NoError(t, n.ClearExpired(t.Context()))

	testenv.WaitUntil(t, func() bool { return len(peer.listChangeKinds()) == 3 })
	assert.Equal(t, []incident.ChangeKind{incident.ChangeNew, incident.ChangeUpdate, incident.ChangeRemoved}, peer.listChangeKinds())
}

func TestReloadRecoversLostEvents(t *testing.T) {
	n := startNode(t)
	cleared := n.reportCrash()
	peer := n.startUnsubscribedPeer()
	n.vote(cleared.ID, gone, gone, gone)
	n.report(newCrash(eastbound(4), headingEast))

	require.NoError(t, peer.Reload(t.Context()))
	require.NoError(t, peer.Reload(t.Context()))

	assert.Equal(t, n.listActive(), peer.listActive())
	assert.ElementsMatch(t, []incident.ChangeKind{incident.ChangeNew, incident.ChangeRemoved, incident.ChangeNew}, peer.listChangeKinds())
}

func TestResnapKeepsAnIncidentOnItsSideOfAMovedRoad(t *testing.T) {
	n := startNode(t)
	before := n.report(newCrash(westbound(1), headingWest)).Incident
	builder := roadgraphtest.NewGridBuilder()
	for id, point := range builder.Source.Nodes {
		builder.Source.Nodes[id] = point.Translate(0, 0.015)
	}
	moved := builder.Build(t)
	moved.Version = 2
	n.networks.Replace(t.Context(), moved)

	require.NoError(t, n.Resnap(t.Context()))

	actual := n.ListOnPath(n.tracePath(westbound(2).Translate(0, 0.015), westbound(0.5).Translate(0, 0.015)))
	require.Len(t, actual, 1)
	assert.Equal(t, before.ID, actual[0].ID)
	assert.NotEqual(t, before.SegmentID, actual[0].SegmentID)
}

func TestEndedIncidentIsDeletedAfterItsRetention(t *testing.T) {
	n := startNode(t)
	id := n.reportCrash().ID
	n.vote(id, gone, gone, gone)
	deleteAfter := func(duration time.Duration) error {
		n.clock.Advance(duration)
		require.NoError(t, n.DeleteOld(t.Context()))
		_, err := n.FindCase(t.Context(), id)
		return err
	}

	assert.NoError(t, deleteAfter(incident.Retention))
	assert.ErrorIs(t, deleteAfter(time.Second), incident.ErrNotFound)
}

func TestDeletedAccountLeavesItsIncidentWithoutTheNote(t *testing.T) {
	n := startNode(t)
	reporter, input := n.createDriver(), newCrash(eastbound(1), headingEast)
	input.Note = new("Behind my red truck")
	n.reportAs(reporter, input)

	require.NoError(t, n.db.Delete(&reporter).Error)
	require.NoError(t, n.Reload(t.Context()))

	require.Len(t, n.listActive(), 1)
	assert.Empty(t, n.listActive()[0].Note)
}

func TestBoundsListPutsSpokenIncidentsFirst(t *testing.T) {
	n := startNode(t)
	crash := n.reportCrash()
	n.report(newCrash(eastbound(5), headingEast))
	n.clock.Advance(time.Minute)
	permit := n.newPublic("permit", eastbound(1.5), headingEast)
	permit.Type, permit.IsSpoken = api.IncidentTypeRoadwork, false
	n.sync(permit)

	actual := n.ListInBounds(new(geo.NewBounds(eastbound(1)).Pad(1)))

	require.Len(t, actual, 2)
	assert.Equal(t, crash.ID, actual[0].ID)
}
