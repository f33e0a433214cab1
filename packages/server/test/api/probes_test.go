package api_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/api"
	"covey.app/server/internal/probe"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/harness"
)

func TestAProbeIsStoredOncePerSegment(t *testing.T) {
	f := startTrafficFixture(t)

	f.driveEastbound(1, 65, f.listSegmentIDs(0, 1.5)...)

	assert.Equal(t, f.listSegmentIDs(0, 1.5), f.listStoredSegmentIDs())
}

func TestAProbeOffTheRouteIsSnappedByItsHeading(t *testing.T) {
	f := startTrafficFixture(t)
	point := roadgraphtest.At(1.2, 0.01)

	refusal := f.createCommuter(f.eastbound).socket.Send(harness.Object{
		"type": "probe", "mph": 35, "position": api.ProbePosition{Lat: point.Lat, Lng: point.Lng, HeadingDeg: 268},
	})

	assert.Empty(t, refusal)
	assert.Equal(t, []string{roadgraphtest.FindSegment(t, f.network, roadgraphtest.At(1.2, 0), 270).ID}, f.listStoredSegmentIDs())
}

func TestAProbeNeedsSharingAGoodStandingAndAnActiveTrip(t *testing.T) {
	f := startTrafficFixture(t)
	suspended, arrived := f.createCommuter(f.eastbound), f.createCommuter(f.eastbound)
	require.NoError(t, f.App.DB.Model(&suspended.User).Update("suspended", true).Error)
	arrived.EndTrip(arrived.trip, 1)
	sendProbe := func(sender *commuter) string { return sender.socket.SendProbe(60, f.getFirstSegmentID()) }

	assert.Equal(t, "sharing_disabled", sendProbe(f.createCommuter(f.eastbound).turnSharingOff()))
	assert.Equal(t, "account_suspended", sendProbe(suspended))
	assert.Equal(t, "no_active_trip", sendProbe(f.createViewer(f.eastbound)))
	assert.Equal(t, "no_active_trip", sendProbe(arrived))
	assert.Empty(t, f.listStoredSegmentIDs())
}

func TestABadProbeIsRefusedWithAReasonAndChangesNothing(t *testing.T) {
	f := startTrafficFixture(t)
	socket, segmentIDs := f.createCommuter(f.eastbound).socket, []string{f.getFirstSegmentID()}
	onRoad, offRoad := getEastboundPoint(1), roadgraphtest.At(0.5, 0.5)
	position := api.ProbePosition{Lat: onRoad.Lat, Lng: onRoad.Lng}
	cases := []struct {
		expected string
		message  harness.Object
	}{
		{"invalid_probe", harness.Object{"segmentIds": segmentIDs}},
		{"invalid_probe", harness.Object{"mph": 60}},
		{"invalid_probe", harness.Object{"mph": 60, "segmentIds": segmentIDs, "position": position}},
		{"invalid_probe", harness.Object{"mph": 60, "segmentIds": slices.Repeat(segmentIDs, 61)}},
		{"invalid_probe", harness.Object{"mph": 60, "position": api.Point(onRoad)}},
		{"invalid_probe", harness.Object{"mph": 60, "position": api.ProbePosition{Lat: onRoad.Lat, Lng: onRoad.Lng, HeadingDeg: 361}}},
		{"unknown_segment", harness.Object{"mph": 60, "segmentIds": []string{"no\x00such"}}},
		{"outside_coverage", harness.Object{"mph": 60, "position": api.ProbePosition{Lat: 1e300, Lng: -112}}},
		{"no_road_nearby", harness.Object{"mph": 60, "position": api.ProbePosition{Lat: offRoad.Lat, Lng: offRoad.Lng}}},
		{"implausible_speed", harness.Object{"mph": -1, "segmentIds": segmentIDs}},
		{"implausible_speed", harness.Object{"mph": 121, "segmentIds": segmentIDs}},
		{"implausible_distance", harness.Object{"mph": 60, "segmentIds": f.eastbound.SegmentIDs()}},
	}
	for _, testCase := range cases {
		testCase.message["type"] = "probe"
		assert.Equal(t, testCase.expected, socket.Send(testCase.message), "%v", testCase.message)
	}

	assert.Empty(t, f.listStoredSegmentIDs())
	assert.Empty(t, socket.SendProbe(60, segmentIDs...), "a refused probe must not use up the cadence")
}

func TestAProbeFarFromThePreviousOneIsRefusedUntilANewTrip(t *testing.T) {
	f := startTrafficFixture(t)
	driver := f.createCommuter(f.eastbound)
	f.Clock.Advance(time.Second)
	require.Empty(t, driver.socket.SendProbe(60, f.getFirstSegmentID()))
	f.Clock.Advance(30 * time.Second)

	assert.Equal(t, "implausible_distance", driver.socket.SendProbe(60, f.listSegmentIDs(5, 5.5)...))
	driver.StartTrip(driver.route)
	assert.Empty(t, driver.socket.SendProbe(60, f.listSegmentIDs(5, 5.5)...))
}

func TestTheCadenceHoldsAcrossARestart(t *testing.T) {
	f := startTrafficFixture(t)
	driver := f.driveEastbound(1, 60, f.getFirstSegmentID())[0]
	socket := driver.OnNode(f.StartNode()).OpenSocket()

	f.Clock.Advance(probe.MinInterval - time.Second)
	assert.Equal(t, "probe_too_frequent", socket.SendProbe(60, f.getFirstSegmentID()))
	f.Clock.Advance(time.Second)
	assert.Empty(t, socket.SendProbe(60, f.getFirstSegmentID()))
}

func TestConcurrentProbesOfOneAccountAreAcceptedOnce(t *testing.T) {
	f := startTrafficFixture(t)
	driver := f.createCommuter(f.eastbound)
	message := []byte(`{"type":"probe","mph":60,"segmentIds":["` + f.getFirstSegmentID() + `"]}`)
	sockets := []*harness.Socket{driver.socket, driver.OpenSocket(), driver.OpenSocket(), driver.OpenSocket()}

	var senders sync.WaitGroup
	for _, socket := range sockets {
		senders.Go(func() { assert.NoError(t, socket.Write(message)) })
	}
	senders.Wait()

	var codes []string
	for _, socket := range sockets {
		codes = append(codes, harness.WaitForMessage[api.RefusalMessage](socket, "ack", "refusal").Code)
	}
	assert.ElementsMatch(t, []string{"", "probe_too_frequent", "probe_too_frequent", "probe_too_frequent"}, codes)
}

func TestResidentialStreetsNearTheEndsOfTheRouteAreDiscarded(t *testing.T) {
	f := startTrafficFixture(t)
	palmLane := roadgraphtest.TracePath(t, f.network, roadgraphtest.At(0, 1), roadgraphtest.At(2, 1))

	require.Empty(t, f.createCommuter(palmLane).socket.SendProbe(25, palmLane.SegmentIDs()...))

	var expected []string
	for _, span := range palmLane.Spans {
		if span.OffsetMi > 0.25 && span.OffsetMi+span.LengthMi < 1.75 {
			expected = append(expected, span.Segment.ID)
		}
	}
	require.NotEmpty(t, expected)
	assert.Equal(t, expected, f.listStoredSegmentIDs())
}
