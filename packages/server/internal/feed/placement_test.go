package feed_test

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"covey.app/server/internal/feed"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/phoenix"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
	"covey.app/server/test/fakefeed"
)

func listRoads(converted incident.PublicIncident) []string {
	var roads []string
	for _, position := range converted.Positions {
		road := position.Segment.Road
		roads = append(roads, fmt.Sprintf("%s %s %s", road.Name, road.Direction, road.Class))
	}
	return roads
}

func newCrashAt(headline, roadwayName, direction string, point geo.Point) fakefeed.Event {
	return fakefeed.NewADOTEvent(1, "accident", headline, roadwayName, direction, point, startedAt)
}

func newCityCrashAt(location string, point geo.Point) fakefeed.Event {
	return fakefeed.NewCityEvent(1, "accident", location, point, startedAt)
}

func TestEventLandsOnTheNamedRoadAndSide(t *testing.T) {
	const west, east = "I-10 west freeway", "I-10 east freeway"
	for name, c := range map[string]struct {
		event    fakefeed.Event
		expected []string
	}{
		"point on the opposite carriageway": {newCrashAt("Crash", "I-10", "West", at(1.6, roadgraphtest.EastboundNorthMi)), []string{west}},
		"point on a crossing street":        {newCrashAt("Crash", "I-10", "East", at(2, 2.45)), []string{east}},
		"point on a ramp":                   {newCrashAt("Crash", "I-10", "East", at(2.9, 2.44)), []string{east}},
		"documented direction spelling":     {newCrash(fields{"DirectionOfTravel": "Eastbound"}), []string{east}},
		"direction in the road name":        {newCrash(fields{"RoadwayName": "I-10 Eastbound", "DirectionOfTravel": "Unknown"}), []string{east}},
		"both directions":                   {newCrash(fields{"DirectionOfTravel": "Both"}), []string{east, west}},
		"street under a freeway":            {newCrashAt("Crash", "N 3rd St", "South", at(2.002, 2.49)), []string{"N 3rd St south arterial"}},
		"city freeway shorthand":            {newCityCrashAt("I10 @ N 3RD ST WB EO ,PHX", at(2, 2.5)), []string{west}},
		"city shorthand cut from the name":  {fakefeed.Override(newCityCrashAt("I10 W / 3RD WB EO", at(2, 2.5)), fields{"RoadwayName": "I / 3RD WB EO"}), []string{west}},
		"city off-ramp":                     {newCityCrashAt("I10 @ N 4TH ST EB OF ,PHX", at(3, 2.5)), []string{"I-10 east ramp"}},
		"city notice with a direction":      {newCityEvent("BLOCKED: West bound lanes due to a crash."), []string{"McDowell Rd west arterial"}},
		"city intersection": {newCityEvent("accident"), []string{
			"McDowell Rd east arterial", "McDowell Rd west arterial", "N 3rd St north arterial", "N 3rd St south arterial",
		}},
		"intersection at an interchange": {newCrashAt("Crash blocking the intersection", "I-10", "East", at(3, 2.49)), []string{
			"N 4th St north arterial", "N 4th St south arterial",
		}},
	} {
		t.Run(name, func(t *testing.T) { assert.ElementsMatch(t, c.expected, listRoads(requireKept(t, c.event))) })
	}
}

func TestRampEventStaysOnItsOwnRamp(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	exit := roadgraphtest.FindSegment(t, network, at(3.125, 2.555), 290)
	entrance := roadgraphtest.FindSegment(t, network, at(2.875, 2.555), 250)
	for description, expected := range map[string]*roadgraph.Segment{
		"Crash on the exit ramp on I-10 Westbound  near  4th St":             exit,
		"Crash blocking the on ramp on I-10 Westbound  near  4th St":         entrance,
		"Exit ramp closed on  ramp  from I-10 Westbound  to  N 4th St . All": exit,
		"On ramp closed on  ramp  from N 4th St  to  I-10 Westbound":         entrance,
	} {
		t.Run(description, func(t *testing.T) {
			event := fakefeed.Override(newCrashAt("", "I-10", "West", at(3, 2.5)), fields{"Description": description})

			positions := requireKept(t, event).Positions

			require.Len(t, positions, 1)
			assert.Equal(t, expected.ID, positions[0].Segment.ID)
		})
	}
}

func TestEventBesideTheMainlineNeverFallsBackToIt(t *testing.T) {
	for _, headline := range []string{"Exit ramp closed", "Crash blocking the frontage road"} {
		_, outcome := convertAt(t, newCrashAt(headline, "I-10", "West", medianPoint), now)

		assert.Equal(t, feed.OutcomeIgnoredRoad, outcome, headline)
	}
}

func TestClosureAtAnIntersectionClosesOneStreet(t *testing.T) {
	event := fakefeed.Override(newCrashAt("Crash", "3RD ST AND MCDOWELL RD", "", at(2.02, 3)), fields{"IsFullClosure": true})

	assert.ElementsMatch(t, []string{"McDowell Rd east arterial", "McDowell Rd west arterial"}, listRoads(requireKept(t, event)))
}

func TestRangeCoversEverySegmentBetweenItsEnds(t *testing.T) {
	upstream, downstream := at(3.6, roadgraphtest.WestboundNorthMi), at(1.6, roadgraphtest.WestboundNorthMi)
	expected := roadgraphtest.TracePath(t, roadgraphtest.NewGrid(t), upstream, downstream).SegmentIDs()
	withEnd := func(start geo.Point, end fields) fakefeed.Event {
		return fakefeed.Override(newCrashAt("Freeway closed", "I-10", "West", start), end)
	}
	for name, event := range map[string]fakefeed.Event{
		"in driving order": withEnd(upstream, fields{"LatitudeSecondary": downstream.Lat, "LongitudeSecondary": downstream.Lng}),
		"in reverse order": withEnd(downstream, fields{"LatitudeSecondary": upstream.Lat, "LongitudeSecondary": upstream.Lng}),
		"as a polyline":    withEnd(upstream, fields{"EncodedPolyline": geo.EncodePolyline([]geo.Point{upstream, downstream})}),
	} {
		t.Run(name, func(t *testing.T) {
			var actual []string
			for _, position := range requireKept(t, event).Positions {
				actual = append(actual, position.Segment.ID)
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestSignedDirectionOnTheBundledNetwork(t *testing.T) {
	network, err := roadgraph.Build(phoenix.BuildSource())
	require.NoError(t, err)
	for name, c := range map[string]struct {
		event    fakefeed.Event
		expected []string
	}{
		"I-10 West runs north in Tempe": {newCrashAt("Crash", "I-10", "West", geo.Point{Lat: 33.356, Lng: -111.9715}), []string{"I-10 west freeway"}},
		"another axis goes by heading":  {newCrashAt("Crash", "202-LOOP", "East", geo.Point{Lat: 33.325, Lng: -112.1655}), []string{"Loop 202 south freeway"}},
		"an inconclusive heading marks both sides": {
			newCrashAt("Crash", "202-LOOP", "East", geo.Point{Lat: 33.405, Lng: -111.644}), []string{"Loop 202 north freeway", "Loop 202 south freeway"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			converted, _ := feed.ConvertEvent(encodeEvent(t, c.event), network, now)
			assert.ElementsMatch(t, c.expected, listRoads(converted))
		})
	}
}
