package ad

import (
	"slices"
	"strings"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// maxBendDeg separates a road's continuation from a turn or a U-turn.
const maxBendDeg = 75

// roadLine is connected segments in driving order.
type roadLine []*roadgraph.Segment

// isMainRoad reports whether the target picker offers segment.
func isMainRoad(segment *roadgraph.Segment) bool {
	road := segment.Road
	return road.Name != "" && road.Class != api.RoadClassResidential && road.Class != api.RoadClassRamp
}

// formatRoadLabel returns "Loop 101 North".
func formatRoadLabel(road roadgraph.Road) string {
	if road.Name == "" {
		return "Unnamed road"
	}
	direction := string(road.Direction)
	return road.Name + " " + strings.ToUpper(direction[:1]) + direction[1:]
}

// followRoad returns start and its straightest continuations among the segments
// that canUse accepts. With isBackward the result runs against the traffic.
func followRoad(network *roadgraph.Network, start *roadgraph.Segment, isBackward bool, canUse func(*roadgraph.Segment) bool) roadLine {
	var line roadLine
	isVisited := map[*roadgraph.Segment]bool{}
	for current := start; current != nil; {
		line, isVisited[current] = append(line, current), true
		neighbors := network.Outgoing(current.To)
		if isBackward {
			neighbors = network.Incoming(current.From)
		}
		headingDeg, bestBendDeg := current.HeadingDeg(), float64(maxBendDeg)
		current = nil
		for _, index := range neighbors {
			next := network.Segment(index)
			bendDeg := geo.HeadingDifferenceDeg(headingDeg, next.HeadingDeg())
			if bendDeg < bestBendDeg && !isVisited[next] && canUse(next) {
				current, bestBendDeg = next, bendDeg
			}
		}
	}
	return line
}

// joinIntoLines partitions segments into lines.
func joinIntoLines(network *roadgraph.Network, segments []*roadgraph.Segment) []roadLine {
	isUnused := make(map[*roadgraph.Segment]bool, len(segments))
	for _, segment := range segments {
		isUnused[segment] = true
	}
	canUse := func(segment *roadgraph.Segment) bool { return isUnused[segment] }
	var lines []roadLine
	for _, segment := range segments {
		for isUnused[segment] {
			before := followRoad(network, segment, true, canUse)
			line := followRoad(network, before[len(before)-1], false, canUse)
			for _, member := range line {
				delete(isUnused, member)
			}
			lines = append(lines, line)
		}
	}
	return lines
}

func (l roadLine) listIDs() []string {
	ids := make([]string, len(l))
	for index, segment := range l {
		ids[index] = segment.ID
	}
	return ids
}

func (l roadLine) getLengthMi() float64 {
	lengthMi := 0.0
	for _, segment := range l {
		lengthMi += segment.LengthMi
	}
	return lengthMi
}

func (l roadLine) encodeGeometry() string {
	var points []geo.Point
	for _, segment := range l {
		points = append(points, segment.Geometry...)
	}
	return geo.EncodePolyline(slices.Compact(points))
}

// groupSegments groups segments by key, in order of first appearance.
func groupSegments(segments []*roadgraph.Segment, getKey func(roadgraph.Road) string) [][]*roadgraph.Segment {
	var groups [][]*roadgraph.Segment
	indexByKey := map[string]int{}
	for _, segment := range segments {
		key := getKey(segment.Road)
		if _, exists := indexByKey[key]; !exists {
			indexByKey[key], groups = len(groups), append(groups, nil)
		}
		groups[indexByKey[key]] = append(groups[indexByKey[key]], segment)
	}
	return groups
}
