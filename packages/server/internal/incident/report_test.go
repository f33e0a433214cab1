package incident_test

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/roadgraph/roadgraphtest"
)

func TestReportIsSnappedToTheSideThatTheDriverIsOn(t *testing.T) {
	n := startNode(t)

	actual := n.report(newCrash(roadgraphtest.At(1.6, 2.495), headingWest)).Incident

	assert.Equal(t, "I-10", actual.Road.Name)
	assert.Equal(t, api.DirectionWest, *actual.Road.Direction)
	assert.InDelta(t, 0, geo.DistanceMi(westbound(1.6), geo.Point{Lat: actual.Lat, Lng: actual.Lng}), 0.002)
	assert.Len(t, n.listWestbound(), 1)
	assert.Empty(t, n.listEastbound())
}

func TestReportWithoutAHeadingMarksBothSidesOfAStreet(t *testing.T) {
	n := startNode(t)
	input := newCrash(roadgraphtest.At(1.3, 0), 0)
	input.HeadingDeg = nil

	assert.Len(t, n.report(input).Incident.SegmentIds, 2)
}

func TestReportsMergeOnlyWithinTheRadiusAndType(t *testing.T) {
	n := startNode(t)
	first := n.reportCrash()
	debris := newCrash(eastbound(1), headingEast)
	debris.Type = api.IncidentTypeDebris

	near := n.report(newCrash(eastbound(1.19), headingEast))

	assert.Equal(t, first.ID, near.Incident.ID)
	assert.False(t, n.report(newCrash(eastbound(1.21), headingEast)).IsMerged)
	assert.False(t, n.report(debris).IsMerged)
}

func TestReportMergesWithTheNearestIncident(t *testing.T) {
	n := startNode(t)
	n.reportCrash()
	nearer := n.report(newCrash(eastbound(1.3), headingEast)).Incident

	assert.Equal(t, nearer.ID, n.report(newCrash(eastbound(1.17), headingEast)).Incident.ID)
}

func TestMergeCountsAsTheDriversStillVote(t *testing.T) {
	n := startNode(t)
	first, driver := n.reportCrash(), n.createDriver()
	n.reportAs(driver, newCrash(eastbound(1.1), headingEast))

	detail, err := n.SetVote(t.Context(), driver, first.ID, api.VoteStill)

	require.NoError(t, err)
	assert.Equal(t, 1, detail.Confirms)
	assert.Equal(t, first.ExpiresAt.Add(incident.StillVoteExtension), *detail.ExpiresAt)
}

func TestReportsFromOppositeCarriagewaysWarnBothDirectionsOnce(t *testing.T) {
	n := startNode(t)
	n.reportCrash()

	n.report(newCrash(westbound(1.05), headingWest))

	require.Len(t, n.listActive(), 1)
	assert.Equal(t, 1, n.listActive()[0].Confirms)
	require.Len(t, n.listEastbound(), 1)
	require.Len(t, n.listWestbound(), 1)
	assert.Equal(t, api.DirectionWest, *n.listWestbound()[0].Road.Direction)
	assert.InDelta(t, 4.7, *n.listWestbound()[0].OffsetMi, 0.01)
}

func TestExpiredOrHiddenIncidentAbsorbsNoReport(t *testing.T) {
	n := startNode(t)
	n.reportCrash()
	n.clock.Advance(incident.Lifetime)
	second := n.report(newCrash(eastbound(1), headingEast))
	n.flag(second.Incident.ID, incident.HidingFlagCount)

	third := n.report(newCrash(eastbound(1), headingEast))

	assert.False(t, second.IsMerged)
	assert.False(t, third.IsMerged)
}

func TestSecondReportIsAcceptedAfterExactlyTheInterval(t *testing.T) {
	n := startNode(t)
	driver := n.createDriver()
	n.reportAs(driver, newCrash(eastbound(1), headingEast))
	second := newCrash(eastbound(2), headingEast)

	n.clock.Advance(incident.ReportInterval - time.Second)
	_, err := n.CreateReport(t.Context(), driver, second)
	n.clock.Advance(time.Second)

	refusal, isRefusal := errors.AsType[*apperror.Error](err)
	require.True(t, isRefusal)
	assert.Equal(t, time.Second, refusal.RetryAfter)
	assert.False(t, n.reportAs(driver, second).IsMerged)
}

func TestBackdatingDoesNotEvadeTheInterval(t *testing.T) {
	n := startNode(t)
	driver := n.createDriver()
	n.reportAs(driver, newCrash(eastbound(1), headingEast))

	_, err := n.CreateReport(t.Context(), driver, withAge(newCrash(eastbound(2), headingEast), time.Minute))

	assert.Equal(t, incident.CodeReportRateLimited, apperror.GetCode(err))
}

func TestQueuedReportsAreJudgedByCaptureTimeAndRetriesChangeNothing(t *testing.T) {
	n := startNode(t)
	driver := n.createDriver()
	queue := []api.ReportInput{newCrash(eastbound(1), headingEast), newCrash(eastbound(2), headingEast), newCrash(eastbound(4), headingEast)}
	sendQueue := func(delay time.Duration) []api.ReportResult {
		_, err := n.CreateReport(t.Context(), driver, withAge(queue[0], 11*time.Minute+delay))
		require.ErrorIs(t, err, incident.ErrReportTooOld)
		return []api.ReportResult{
			n.reportAs(driver, withAge(queue[1], 9*time.Minute+delay)),
			n.reportAs(driver, withAge(queue[2], 6*time.Minute+delay)),
		}
	}
	expectedExpiry := n.clock.Now().Add(incident.Lifetime - 9*time.Minute)

	first := sendQueue(0)
	n.clock.Advance(3 * time.Minute)
	retried := sendQueue(3 * time.Minute)

	assert.Equal(t, expectedExpiry, *first[0].Incident.ExpiresAt)
	assert.Equal(t, first, retried)
	assert.Equal(t, []incident.ChangeKind{incident.ChangeNew, incident.ChangeNew}, n.listChangeKinds())
}

func TestConcurrentReportsOnTwoNodesMakeOneIncident(t *testing.T) {
	n := startNode(t)
	drivers := n.createDrivers(12)

	failures := runConcurrently(n, n.startPeer(), len(drivers), func(n *node, i int) error {
		_, err := n.CreateReport(t.Context(), drivers[i], newCrash(eastbound(1+0.01*float64(i)), headingEast))
		return err
	})

	require.Empty(t, failures)
	active := n.startPeer().listActive()
	require.Len(t, active, 1)
	assert.Equal(t, len(drivers)-1, active[0].Confirms)
}

func TestConcurrentReportsOfOneDriverPassTheLimitOnce(t *testing.T) {
	n := startNode(t)
	driver := n.createDriver()

	failures := runConcurrently(n, n.startPeer(), 8, func(n *node, i int) error {
		_, err := n.CreateReport(t.Context(), driver, newCrash(eastbound(1+0.5*float64(i)), headingEast))
		return err
	})

	require.Len(t, failures, 7)
	for _, err := range failures {
		assert.Equal(t, incident.CodeReportRateLimited, apperror.GetCode(err))
	}
}

func TestConcurrentRetriesStoreOneReport(t *testing.T) {
	n := startNode(t)
	driver, input := n.createDriver(), newCrash(eastbound(1), headingEast)

	failures := runConcurrently(n, n.startPeer(), 8, func(n *node, _ int) error {
		_, err := n.CreateReport(t.Context(), driver, input)
		return err
	})

	require.Empty(t, failures)
	active := n.startPeer().listActive()
	require.Len(t, active, 1)
	assert.Zero(t, active[0].Confirms)
}

func TestRetryAnnouncesAReportWhoseEventWasLost(t *testing.T) {
	n := startNode(t)
	driver, input := n.createDriver(), newCrash(eastbound(1), headingEast)
	n.startUnsubscribedPeer().reportAs(driver, input)

	n.reportAs(driver, input)
	n.reportAs(driver, input)

	assert.Equal(t, []incident.ChangeKind{incident.ChangeNew}, n.listChangeKinds())
}
