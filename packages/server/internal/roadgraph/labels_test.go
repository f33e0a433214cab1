package roadgraph_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadgraph/roadgraphtest"
)

func TestStreetNamesAreShortened(t *testing.T) {
	for name, expected := range map[string]string{
		"East Baseline Road":         "Baseline Rd",
		"North 7th Street":           "N 7th St",
		"East South Mountain Avenue": "South Mountain Ave",
		"West Drive":                 "West Dr",
		"  West  Parkway Drive ":     "Parkway Dr",
		"Sky Harbor Circle North":    "Sky Harbor Cir North",
		"Broadway":                   "Broadway",
		"":                           "",
	} {
		assert.Equal(t, expected, roadgraph.ShortenStreetName(name))
	}
}

func TestFreewayIsNamedByItsRouteNumber(t *testing.T) {
	for ref, expected := range map[string]string{
		"I 10;US 60":  "I-10",
		"US 60":       "US 60",
		"AZ 51":       "SR 51",
		"AZ 202":      "Loop 202",
		"AZ 101 Loop": "Loop 101",
		"AZ 202 Spur": "Sky Harbor Blvd",
	} {
		builder := roadgraphtest.NewSourceBuilder()
		builder.AddWay(tags{"highway": "motorway", "name": "East Sky Harbor Boulevard", "ref": ref}, at(0, 0), at(0.3, 0))

		assert.Equal(t, expected, builder.Build(t).Segment(0).Road.Name)
	}
}

func TestMissingRefPropagatesOnlyAlongTheSameFreeway(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(tags{"highway": "motorway"}, at(0, 0), at(0.3, 0))
	builder.AddWay(tags{"highway": "motorway", "name": "Papago Freeway", "ref": "I 10"}, at(0.3, 0), at(0.6, 0))
	builder.AddWay(tags{"highway": "motorway", "name": "Papago Freeway"}, at(0.6, 0), at(0.9, 0))
	builder.AddWay(tags{"highway": "motorway", "name": "Northern Parkway"}, at(0.9, 0), at(1.2, 0))

	var names []string
	for _, segment := range builder.Build(t).Segments() {
		names = append(names, segment.Road.Name)
	}

	assert.Equal(t, []string{"I-10", "I-10", "I-10", "Northern Pkwy"}, names)
}

func TestFreewayHasItsSignedDirection(t *testing.T) {
	for name, test := range map[string]struct {
		ref             string
		start           geo.Point
		eastMi, northMi float64
		expected        api.Direction
	}{
		"I-10 northward through Tempe":     {"I 10", geo.Point{Lat: 33.36, Lng: -111.97}, 0, 0.3, "west"},
		"I-17 westward past downtown":      {"I 17", geo.Point{Lat: 33.43, Lng: -112.07}, -0.3, 0, "north"},
		"Loop 101 southward in Chandler":   {"AZ 101", geo.Point{Lat: 33.33, Lng: -111.89}, 0, -0.3, "south"},
		"Loop 101 eastward at Deer Valley": {"AZ 101", geo.Point{Lat: 33.67, Lng: -112.08}, 0.3, 0, "east"},
		"Loop 202 northward in Laveen":     {"AZ 202", geo.Point{Lat: 33.38, Lng: -112.19}, 0, 0.3, "north"},
	} {
		t.Run(name, func(t *testing.T) {
			builder := roadgraphtest.NewSourceBuilder()
			builder.AddWay(tags{"highway": "motorway", "ref": test.ref}, test.start, test.start.Translate(test.eastMi, test.northMi))

			assert.Equal(t, test.expected, builder.Build(t).Segment(0).Road.Direction)
		})
	}
}

func TestFlyoverKeepsTheDirectionOfItsFreeway(t *testing.T) {
	builder := roadgraphtest.NewSourceBuilder()
	builder.AddWay(tags{"highway": "motorway", "ref": "AZ 51"}, at(0, 0), at(0, 2), at(-0.2, 2.1), at(-0.8, 2))

	for _, segment := range builder.Build(t).Segments() {
		assert.Equal(t, api.DirectionNorth, segment.Road.Direction)
	}
}

func TestSegmentKnowsItsRoadAndCrossStreet(t *testing.T) {
	network := roadgraphtest.NewGrid(t)
	for name, test := range map[string]struct {
		point      geo.Point
		headingDeg float64
		expected   roadgraph.Road
	}{
		"freeway":  {at(1.1, roadgraphtest.WestboundNorthMi), 270, roadgraph.Road{Name: "I-10", Ref: "I-10", Class: "freeway", Direction: "west", CrossStreet: "N 2nd St"}},
		"on-ramp":  {at(3.125, 2.445), 70, roadgraph.Road{Name: "I-10", Ref: "I-10", Class: "ramp", Direction: "east", CrossStreet: "N 4th St"}},
		"off-ramp": {at(3.125, 2.555), 290, roadgraph.Road{Name: "I-10", Ref: "I-10", Class: "ramp", Direction: "west", CrossStreet: "N 4th St"}},
		"arterial": {at(2, 0.1), 180, roadgraph.Road{Name: "N 3rd St", Class: "arterial", Direction: "south", CrossStreet: "Baseline Rd"}},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, test.expected, roadgraphtest.FindSegment(t, network, test.point, test.headingDeg).Road)
		})
	}
}
