package api_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/jobs"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/harness"
)

func TestThreeSlowDriversShowRedToADriverWithSharingOffInTheirDirectionOnly(t *testing.T) {
	f := startTrafficFixture(t)
	eastbound := roadgraphtest.TracePath(t, f.network, roadgraphtest.At(6, 0), roadgraphtest.At(8, 0))
	westbound := roadgraphtest.TracePath(t, f.network, roadgraphtest.At(8, 0), roadgraphtest.At(6, 0))
	follower := f.createCommuter(eastbound).turnSharingOff().watchRoute()
	oncoming := f.createViewer(westbound).watchRoute()

	f.driveEastbound(3, 15, eastbound.SegmentIDs()[1])

	expected := []api.SegmentSpeed{{
		SegmentID: eastbound.SegmentIDs()[1], Color: api.TrafficColorRed, Mph: new(15.0),
		Source: new(api.SpeedSourceCommunity), UpdatedAt: new(f.Clock.Now()),
	}}
	assert.Equal(t, expected, follower.waitForSpeeds())
	assert.Equal(t, expected, follower.getSpeeds())
	assert.Empty(t, oncoming.getSpeeds())
	assert.Empty(t, oncoming.socket.ListMessages("segment_speed"))
}

func TestOneAccountThatFloodsProbesDoesNotMoveTheMedian(t *testing.T) {
	f := startTrafficFixture(t)
	flooder, acceptedCount := f.createCommuter(f.eastbound), 0
	for range 99 {
		if flooder.socket.SendProbe(4, f.getFirstSegmentID()) == "" {
			acceptedCount++
		}
		f.Clock.Advance(30 * time.Second / 99)
	}

	f.driveEastbound(3, 60, f.getFirstSegmentID())

	assert.Equal(t, 2, acceptedCount)
	assert.Equal(t, new(60.0), flooder.getSpeeds()[0].Mph)
}

func TestASpeedThatAgesOutIsPushedAsGrey(t *testing.T) {
	f := startTrafficFixture(t)
	viewer := f.createViewer(f.eastbound).watchRoute()
	f.driveEastbound(3, 60, f.getFirstSegmentID())
	viewer.waitForSpeeds()

	f.Clock.Advance(traffic.ProbeWindow + time.Second)

	assert.Empty(t, viewer.getSpeeds())
	assert.Equal(t, []api.SegmentSpeed{{SegmentID: f.getFirstSegmentID(), Color: api.TrafficColorGrey}}, viewer.waitForSpeeds())
}

func TestASlowdownOnOneNodeReachesADriverOnAnother(t *testing.T) {
	f := startTrafficFixture(t)
	viewer := f.onNode(f.StartNode()).createViewer(f.eastbound).watchRoute()

	f.driveEastbound(3, 12, f.getFirstSegmentID())

	assert.Equal(t, api.TrafficColorDarkRed, viewer.waitForSpeeds()[0].Color)
}

func TestARestartedNodeShowsTheSameSpeedsAndCommunity(t *testing.T) {
	f := startTrafficFixture(t)
	viewer := f.createViewer(f.eastbound)
	f.Clock.Advance(1234567 * time.Nanosecond)
	public := traffic.PublicSpeed{SegmentID: f.getFirstSegmentID(), Mph: 50, UpdatedAt: f.Clock.Now()}
	require.NoError(t, f.App.Traffic.StorePublicSpeeds(t.Context(), []traffic.PublicSpeed{public}))
	f.driveEastbound(3, 30, f.listSegmentIDs(0, 1.5)...)
	expectedSpeeds, expectedCommunity := viewer.getSpeeds(), viewer.getCommunity()
	require.Equal(t, new(api.SpeedSourceBlended), expectedSpeeds[0].Source)
	require.Equal(t, new(3), expectedCommunity.Daily.DriversNow)

	f.Stop()
	viewer.Client = viewer.OnNode(f.StartNode())

	assert.Equal(t, expectedSpeeds, viewer.getSpeeds())
	assert.Equal(t, expectedCommunity, viewer.getCommunity())
}

func TestShutdownStoresAcknowledgedProbes(t *testing.T) {
	f := startTrafficFixture(t)
	require.Empty(t, f.createCommuter(f.eastbound).socket.SendProbe(60, f.getFirstSegmentID()))

	f.Stop()

	assert.Len(t, f.onNode(f.StartNode()).listStoredSegmentIDs(), 1)
}

func TestProbesAreKeptFor24Hours(t *testing.T) {
	f := startTrafficFixture(t)
	f.driveEastbound(1, 60, f.getFirstSegmentID())
	countAfter := func(duration time.Duration) int {
		f.Clock.Advance(duration)
		require.NoError(t, f.App.Jobs.RunTask(t.Context(), jobs.TaskDeleteExpiredTraffic))
		return len(f.listStoredSegmentIDs())
	}

	assert.Equal(t, 1, countAfter(24*time.Hour-time.Second))
	assert.Equal(t, 0, countAfter(time.Second))
}

func TestAnotherUsersRouteHasNoSpeedsOrCommunity(t *testing.T) {
	f := startTrafficFixture(t)
	routeID, other := f.createViewer(f.eastbound).route.ID.String(), f.CreateDriver()

	other.Get("/routes/"+routeID+"/speeds").RequireProblem(404, "route_not_found")
	other.Get("/routes/"+routeID+"/community").RequireProblem(404, "route_not_found")
	assert.Equal(t, "route_not_found", other.OpenSocket().Send(harness.Object{"type": "subscribe", "channel": "community:" + routeID}))
}

func TestTheTrafficMapShowsASlowdownWithItsRegions(t *testing.T) {
	f := startTrafficFixture(t)
	driver := f.driveEastbound(3, 20, f.listSegmentIDs(1, 2)...)[0]
	bounds := geo.NewBounds(f.eastbound.Geometry...).Pad(1)

	actual := harness.Decode[api.TrafficMap](driver.Get(
		fmt.Sprintf("/traffic/map?zoom=13&bbox=%f,%f,%f,%f", bounds.West, bounds.South, bounds.East, bounds.North)))

	assert.Equal(t, api.TrafficColorRed, actual.Lines[len(actual.Lines)-1].Color)
	assert.Subset(t, actual.Regions, driver.route.Regions)
	assert.Equal(t, f.Clock.Now(), actual.AsOf)
}

func TestTheTrafficMapRefusesABadViewport(t *testing.T) {
	driver := startTrafficFixture(t).CreateDriver()

	driver.Get("/traffic/map?zoom=10&bbox=-111,33,-112,34").RequireFieldError("bbox")
	driver.Get("/traffic/map?zoom=10&bbox=NaN,33,-111,34").RequireFieldError("bbox")
	driver.Get("/traffic/map?zoom=23&bbox=-112,33,-111,34").RequireFieldError("zoom")
	driver.Get("/traffic/map?zoom=NaN&bbox=-112,33,-111,34").RequireFieldError("zoom")
}
