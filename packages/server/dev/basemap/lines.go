package basemap

import (
	"github.com/paulmach/orb"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// roadLine is consecutive segments of one road, long enough to carry a label.
type roadLine struct {
	name     string
	class    api.RoadClass
	geometry orb.LineString
	bound    orb.Bound
}

func newRoadLine(road roadgraph.Road, points []geo.Point) roadLine {
	geometry := make(orb.LineString, len(points))
	for index, point := range points {
		geometry[index] = orb.Point{point.Lng, point.Lat}
	}
	return roadLine{name: road.Name, class: road.Class, geometry: geometry, bound: geometry.Bound()}
}

// joinSegments returns every road once, although a two-way road has a segment per direction.
func joinSegments(network *roadgraph.Network) []roadLine {
	segments := network.Segments()
	isJoined := make([]bool, len(segments))
	var lines []roadLine
	for index := range segments {
		if isJoined[index] {
			continue
		}
		segment := &segments[index]
		road := segment.Road
		var points []geo.Point
		for ; segment != nil; segment = findContinuation(network, segment, isJoined) {
			isJoined[segment.Index] = true
			if segment.Reverse != roadgraph.NoSegment {
				isJoined[segment.Reverse] = true
			}
			points = append(points, segment.Geometry...)
		}
		lines = append(lines, newRoadLine(road, points))
	}
	return lines
}

// findContinuation returns an unjoined segment that continues the same road, or nil.
func findContinuation(network *roadgraph.Network, segment *roadgraph.Segment, isJoined []bool) *roadgraph.Segment {
	for _, index := range network.Outgoing(segment.To) {
		next := network.Segment(index)
		if !isJoined[index] && next.Road.Name == segment.Road.Name && next.Road.Class == segment.Road.Class {
			return next
		}
	}
	return nil
}
