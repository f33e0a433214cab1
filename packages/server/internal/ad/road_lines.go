package ad

import (
	"cmp"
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
	return road.Name != "" && !segment.IsRestricted && road.Class != api.RoadClassResidential && road.Class != api.RoadClassRamp
}

// formatRoadLabel returns "Loop 101 North".
func formatRoadLabel(road roadgraph.Road) string {
	if road.Name == "" {
		return "Unnamed road"
	}
	direction := string(road.Direction)
	return road.Name + " " + strings.ToUpper(direction[:1]) + direction[1:]
}

// roadStep is a segment that exploreRoad reached, linked to the way there.
type roadStep struct {
	segment    *roadgraph.Segment
	previous   *roadStep
	distanceMi float64
}

// exploreRoad searches breadth-first from start, without turning, through the segments
// that canUse accepts. It takes both branches of a fork, since the straighter one can be an exit.
func exploreRoad(network *roadgraph.Network, start *roadgraph.Segment, isBackward bool, canUse func(*roadgraph.Segment) bool) []*roadStep {
	steps := []*roadStep{{segment: start, distanceMi: start.LengthMi}}
	isVisited := map[*roadgraph.Segment]bool{start: true}
	for stepIndex := 0; stepIndex < len(steps); stepIndex++ {
		step := steps[stepIndex]
		neighbors := network.Outgoing(step.segment.To)
		if isBackward {
			neighbors = network.Incoming(step.segment.From)
		}
		for _, index := range neighbors {
			next := network.Segment(index)
			if !isVisited[next] && canUse(next) && geo.HeadingDifferenceDeg(step.segment.HeadingDeg(), next.HeadingDeg()) < maxBendDeg {
				isVisited[next] = true
				steps = append(steps, &roadStep{segment: next, previous: step, distanceMi: step.distanceMi + next.LengthMi})
			}
		}
	}
	return steps
}

// traceBack returns the segments from this step back to the start of the search.
func (s *roadStep) traceBack() roadLine {
	var line roadLine
	for step := s; step != nil; step = step.previous {
		line = append(line, step.segment)
	}
	return line
}

// traceForward returns the segments from the start of the search to this step.
func (s *roadStep) traceForward() roadLine {
	line := s.traceBack()
	slices.Reverse(line)
	return line
}

func findFarthestStep(steps []*roadStep) *roadStep {
	return slices.MaxFunc(steps, func(a, b *roadStep) int { return cmp.Compare(a.distanceMi, b.distanceMi) })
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
			first := findFarthestStep(exploreRoad(network, segment, true, canUse)).segment
			line := findFarthestStep(exploreRoad(network, first, false, canUse)).traceForward()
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
