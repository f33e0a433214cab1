// Package roadgraphtest builds small road networks for tests.
//
// Positions are miles east and north of a fixed origin. The standard grid is
// 6 by 4 miles:
//
//	north 4   Thomas Rd      arterial
//	north 3   McDowell Rd    arterial
//	north 2.5 I-10           freeway; ramps at east 0, 3 and 6; a tunnel from east 4 to 4.5
//	north 2   Van Buren St   arterial
//	north 1   Palm Ln        residential
//	north 0   Baseline Rd    arterial
//
// The arterials N 1st St to N 7th St run north from east 0 to east 6. All streets are two-way.
package roadgraphtest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// EastboundNorthMi and WestboundNorthMi are the positions of I-10's carriageways, 32 m apart.
	EastboundNorthMi = 2.49
	WestboundNorthMi = 2.51

	snapRadiusMi = 0.005
)

// At returns the point eastMi east and northMi north of the origin.
func At(eastMi, northMi float64) geo.Point {
	return geo.Point{Lat: 33.4, Lng: -112}.Translate(eastMi, northMi)
}

// SourceBuilder collects ways, which connect wherever they list the same point.
type SourceBuilder struct {
	Source  roadgraph.Source
	nodeIDs map[geo.Point]int64
}

// NewSourceBuilder returns a builder with no ways.
func NewSourceBuilder() *SourceBuilder {
	return &SourceBuilder{
		Source:  roadgraph.Source{Name: "test", Nodes: map[int64]geo.Point{}},
		nodeIDs: map[geo.Point]int64{},
	}
}

// AddNode returns the id of the node at point, which it creates if necessary.
func (b *SourceBuilder) AddNode(point geo.Point) int64 {
	if b.nodeIDs[point] == 0 {
		b.nodeIDs[point] = int64(len(b.nodeIDs) + 1)
		b.Source.Nodes[b.nodeIDs[point]] = point
	}
	return b.nodeIDs[point]
}

// AddWay adds a way with OpenStreetMap tags and returns its id.
func (b *SourceBuilder) AddWay(tags map[string]string, points ...geo.Point) int64 {
	way := roadgraph.Way{ID: int64(len(b.Source.Ways) + 1), Tags: tags}
	for _, point := range points {
		way.NodeIDs = append(way.NodeIDs, b.AddNode(point))
	}
	b.Source.Ways = append(b.Source.Ways, way)
	return way.ID
}

// Build builds the network.
func (b *SourceBuilder) Build(t testing.TB) *roadgraph.Network {
	t.Helper()
	network, err := roadgraph.Build(b.Source)
	require.NoError(t, err)
	return network
}

// NewGrid returns the standard grid.
func NewGrid(t testing.TB) *roadgraph.Network {
	t.Helper()
	return NewGridBuilder().Build(t)
}

// NewGridBuilder returns a builder that holds the standard grid.
func NewGridBuilder() *SourceBuilder {
	b := NewSourceBuilder()
	for northMi, name := range []string{"East Baseline Road", "East Palm Lane", "East Van Buren Street", "East McDowell Road", "East Thomas Road"} {
		tags := map[string]string{"highway": "secondary", "name": name}
		if northMi == 1 {
			tags["highway"] = "residential"
		}
		var points []geo.Point
		for eastMi := range 7 {
			points = append(points, At(float64(eastMi), float64(northMi)))
		}
		b.AddWay(tags, points...)
	}
	for eastMi, ordinal := range []string{"1st", "2nd", "3rd", "4th", "5th", "6th", "7th"} {
		var points []geo.Point
		for _, northMi := range []float64{0, 1, 2, 2.4, 2.6, 3, 4} {
			points = append(points, At(float64(eastMi), northMi))
		}
		b.AddWay(map[string]string{"highway": "secondary", "name": "North " + ordinal + " Street"}, points...)
	}
	b.addFreeway()
	return b
}

func (b *SourceBuilder) addFreeway() {
	freeway := map[string]string{"highway": "motorway", "ref": "I 10"}
	tunnel := map[string]string{"highway": "motorway", "ref": "I 10", "tunnel": "yes"}
	ramp := map[string]string{"highway": "motorway_link"}
	east := func(eastMi float64) geo.Point { return At(eastMi, EastboundNorthMi) }
	west := func(eastMi float64) geo.Point { return At(eastMi, WestboundNorthMi) }

	b.AddWay(freeway, east(0.25), east(2.75), east(3.25), east(4))
	b.AddWay(tunnel, east(4), east(4.5))
	b.AddWay(freeway, east(4.5), east(5.75))
	b.AddWay(freeway, west(5.75), west(4.5))
	b.AddWay(tunnel, west(4.5), west(4))
	b.AddWay(freeway, west(4), west(3.25), west(2.75), west(0.25))
	for _, eastMi := range []float64{0, 3} {
		b.AddWay(ramp, At(eastMi, 2.4), east(eastMi+0.25))
		b.AddWay(ramp, east(eastMi+2.75), At(eastMi+3, 2.4))
		b.AddWay(ramp, At(eastMi+3, 2.6), west(eastMi+2.75))
		b.AddWay(ramp, west(eastMi+0.25), At(eastMi, 2.6))
	}
}

// FindSegment returns the segment at point that runs toward headingDeg.
func FindSegment(t testing.TB, network *roadgraph.Network, point geo.Point, headingDeg float64) *roadgraph.Segment {
	t.Helper()
	position, isFound := network.Snap(point, &headingDeg, snapRadiusMi)
	require.True(t, isFound, "no segment at %v", point)
	return position.Segment
}

// TracePath returns the path along the straight roads between consecutive corners.
func TracePath(t testing.TB, network *roadgraph.Network, corners ...geo.Point) roadgraph.Path {
	t.Helper()
	var builder roadgraph.PathBuilder
	for index := 1; index < len(corners); index++ {
		leg := corners[index-1 : index+1]
		for offsetMi := 0.0; offsetMi < geo.LengthMi(leg)-snapRadiusMi; {
			point, headingDeg := geo.Locate(leg, offsetMi+snapRadiusMi)
			segment := FindSegment(t, network, point, headingDeg)
			startMi, endMi := geo.Project(segment.Geometry, leg[0]).OffsetMi, geo.Project(segment.Geometry, leg[1]).OffsetMi
			require.Greater(t, endMi, startMi, "no road leads from corner %d to corner %d", index-1, index)
			builder.AddSegment(segment, startMi, endMi)
			offsetMi += endMi - startMi
		}
	}
	return builder.Build()
}
