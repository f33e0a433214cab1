package incident_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/ratelimit"
)

const (
	still = api.VoteStill
	gone  = api.VoteGone
)

func TestThreeMoreGoneThanStillVotesClearAnIncident(t *testing.T) {
	n := startNode(t)
	id := n.reportCrash().ID

	assert.Equal(t, api.IncidentStatusActive, n.vote(id, still, gone, gone, gone).Status)
	assert.Equal(t, api.IncidentStatusCleared, n.vote(id, gone).Status)
	assert.Empty(t, n.listActive())
}

func TestRepeatedVoteCountsOnceAndAChangedVoteMoves(t *testing.T) {
	n := startNode(t)
	crash, driver := n.reportCrash(), n.createDriver()
	setVote := func(vote api.Vote) api.IncidentDetail {
		detail, err := n.SetVote(t.Context(), driver, crash.ID, vote)
		require.NoError(t, err)
		return detail
	}

	first, repeated, changed := setVote(still), setVote(still), setVote(gone)

	assert.Equal(t, first, repeated)
	assert.Equal(t, []int{0, 1}, []int{changed.Confirms, changed.Dismisses})
	assert.Equal(t, crash.ExpiresAt, changed.ExpiresAt)
}

func TestEachStillVoteExtendsTheLifetimeWithoutAnyJob(t *testing.T) {
	n := startNode(t)
	id := n.reportCrash().ID
	n.vote(id, still, still)

	n.clock.Advance(105*time.Minute - time.Second)
	assert.Len(t, n.listEastbound(), 1)
	n.clock.Advance(time.Second)

	assert.Empty(t, n.listEastbound())
	assert.Empty(t, n.listActive())
	_, err := n.SetVote(t.Context(), n.createDriver(), id, still)
	assert.ErrorIs(t, err, incident.ErrEnded)
}

func TestConcurrentVotesOnTwoNodesAllCount(t *testing.T) {
	n := startNode(t)
	id, drivers := n.reportCrash().ID, n.createDrivers(6)

	failures := runConcurrently(n, n.startPeer(), 2*len(drivers), func(n *node, i int) error {
		_, err := n.SetVote(t.Context(), drivers[i/2], id, still)
		return err
	})

	require.Empty(t, failures)
	assert.Equal(t, len(drivers), n.startPeer().listActive()[0].Confirms)
}

func TestVotesAreRateLimited(t *testing.T) {
	n := startNode(t)
	id, driver := n.reportCrash().ID, n.createDriver()
	for range incident.VoteLimit.Limit {
		_, err := n.SetVote(t.Context(), driver, id, still)
		require.NoError(t, err)
	}

	_, err := n.SetVote(t.Context(), driver, id, gone)

	assert.Equal(t, ratelimit.CodeRateLimited, apperror.GetCode(err))
}

func TestFifthFlagHidesAnIncidentAndQueuesItFirst(t *testing.T) {
	n := startNode(t)
	hidden := n.reportCrash()
	n.clock.Advance(time.Minute)
	n.flag(n.report(newCrash(westbound(4), headingWest)).Incident.ID, 1)

	n.flag(hidden.ID, 4)
	assert.Len(t, n.listEastbound(), 1)
	n.flag(hidden.ID, 1)

	assert.Empty(t, n.listEastbound())
	cases, err := n.ListCases(t.Context())
	require.NoError(t, err)
	require.Len(t, cases, 2)
	assert.True(t, cases[0].IsHidden)
	assert.Equal(t, map[api.FlagReason]int{api.FlagReasonSpam: 5}, cases[0].FlagCounts)
}

func TestOneDriversFlagsCountOnce(t *testing.T) {
	n := startNode(t)
	id, driver := n.reportCrash().ID, n.createDriver()

	for range incident.HidingFlagCount {
		require.NoError(t, n.AddFlag(t.Context(), driver, id, api.FlagReasonSpam))
	}

	assert.Len(t, n.listActive(), 1)
}

func TestKeptReportIsRestoredAndLaterFlagsOnlyQueueIt(t *testing.T) {
	n := startNode(t)
	id := n.reportCrash().ID
	n.flag(id, incident.HidingFlagCount)

	require.NoError(t, n.moderate(id, incident.DecisionKeep))
	n.flag(id, incident.HidingFlagCount+1)

	assert.Equal(t, []incident.ChangeKind{incident.ChangeNew, incident.ChangeRemoved, incident.ChangeNew}, n.listChangeKinds())
	cases, err := n.ListCases(t.Context())
	require.NoError(t, err)
	require.Len(t, cases, 1)
	assert.Equal(t, incident.HidingFlagCount+1, cases[0].FlagCounts[api.FlagReasonSpam])
}

func TestDisputedReportIsQueuedUntilADecision(t *testing.T) {
	n := startNode(t)
	id := n.reportCrash().ID
	countCases := func() int {
		cases, err := n.ListCases(t.Context())
		require.NoError(t, err)
		return len(cases)
	}

	n.vote(id, still, still, gone)
	assert.Zero(t, countCases())
	n.vote(id, gone)
	assert.Equal(t, 1, countCases())
	require.NoError(t, n.moderate(id, incident.DecisionClear))
	assert.Zero(t, countCases())
}

func TestConcurrentRemovalsSucceedOnce(t *testing.T) {
	n := startNode(t)
	id := n.reportCrash().ID

	failures := runConcurrently(n, n.startPeer(), 4, func(n *node, _ int) error { return n.moderate(id, incident.DecisionRemove) })

	assert.Equal(t, []error{incident.ErrAlreadyRemoved, incident.ErrAlreadyRemoved, incident.ErrAlreadyRemoved}, failures)
}

func TestFailedDecisionChangesAndAnnouncesNothing(t *testing.T) {
	n := startNode(t)
	id, expected := n.reportCrash().ID, errors.New("log write failed")

	err := n.Moderate(t.Context(), id, incident.DecisionRemove, func(*gorm.DB, *uuid.UUID) error { return expected })

	require.ErrorIs(t, err, expected)
	assert.Len(t, n.startPeer().listActive(), 1)
	assert.Equal(t, []incident.ChangeKind{incident.ChangeNew}, n.listChangeKinds())
}

func TestWarnedCountHoldsEachOtherSharingDriverOnce(t *testing.T) {
	n := startNode(t)
	drivers := n.createDrivers(4)
	reporter := drivers[0]
	drivers[1].SharingEnabled = false
	input := newCrash(eastbound(1), headingEast)
	input.TripID = new(uuid.New())
	id := n.reportAs(reporter, input).Incident.ID

	for _, driver := range append(drivers, drivers...) {
		require.NoError(t, n.AcknowledgeAlert(t.Context(), driver, id))
	}

	summaries, err := n.ListTripReports(t.Context(), reporter.ID, *input.TripID)
	require.NoError(t, err)
	assert.Equal(t, []incident.Summary{{Incident: n.listActive()[0], IsOwn: true, WarnedCount: 2}}, summaries)
}

func TestReportsSinceIncludeClearedButNotHiddenOrEarlierOnes(t *testing.T) {
	n := startNode(t)
	n.reportCrash()
	n.clock.Advance(time.Minute)
	cleared := n.report(newCrash(eastbound(2), headingEast)).Incident
	n.vote(cleared.ID, gone, gone, gone)
	n.flag(n.report(newCrash(eastbound(4), headingEast)).Incident.ID, incident.HidingFlagCount)
	n.report(newCrash(westbound(5), headingWest))

	summaries, err := n.ListReportsSince(t.Context(), uuid.New(), n.tracePath(eastbound(0.25), eastbound(5.75)).SegmentIDs(), n.clock.Now())

	require.NoError(t, err)
	require.Len(t, summaries, 1)
	assert.Equal(t, cleared.ID, summaries[0].Incident.ID)
	assert.Equal(t, api.IncidentStatusCleared, summaries[0].Incident.Status)
}
