package ad

import (
	"math"
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// tapRadiusMi is how far from a road a tap on the map may be.
	tapRadiusMi = 0.4
	// tapToleranceMi is how much farther than the nearest road a road may be and still be meant.
	tapToleranceMi = 0.1
	// maxTurnGapMi is the widest gap, such as an interchange, between two roads that meet.
	maxTurnGapMi = 0.5
	// A section's cost is the taps' distance from it, plus these terms.
	turnCostMi        = 0.1
	costPerSectionMi  = 0.02
	maxSectionMi      = 60
	fieldSectionStart = "from"
	fieldSectionEnd   = "to"
)

var (
	errNoRoadAtTap = apperror.Unprocessable("no_road_nearby", "There’s no main road there. Tap closer to one.")
	errRoadsApart  = apperror.Unprocessable("roads_not_connected", "Those roads don’t meet. Tap once on each road along the way.")
)

// FindTargetsBetween returns the section from one map tap to the next, which is on
// the same road or on a road that meets it. The order of the taps is the direction.
func (s *Service) FindTargetsBetween(from, to geo.Point) ([]api.AdTarget, error) {
	network := s.networks.Current()
	starts, ends := findTappedRoads(network, from), findTappedRoads(network, to)
	if len(starts) == 0 {
		return nil, errNoRoadAtTap.WithField(fieldSectionStart)
	}
	if len(ends) == 0 {
		return nil, errNoRoadAtTap.WithField(fieldSectionEnd)
	}

	var best roadLine
	bestCostMi := math.Inf(1)
	for _, start := range starts {
		for _, end := range ends {
			section, gapMi := connectPositions(network, start, end)
			costMi := start.DistanceMi + end.DistanceMi + gapMi + costPerSectionMi*section.getLengthMi()
			if len(section) > 0 && costMi < bestCostMi {
				best, bestCostMi = section, costMi
			}
		}
	}
	if best == nil {
		return nil, errRoadsApart.WithField(fieldSectionEnd)
	}
	return buildRoadTargets(network, best), nil
}

// findTappedRoads returns the nearest position on each side of each road that the tap can mean.
func findTappedRoads(network *roadgraph.Network, tap geo.Point) []roadgraph.Position {
	var positions []roadgraph.Position
	for _, position := range network.FindNearby(tap, tapRadiusMi) {
		if len(positions) > 0 && position.DistanceMi > positions[0].DistanceMi+tapToleranceMi {
			break
		}
		isListed := slices.ContainsFunc(positions, func(other roadgraph.Position) bool {
			return formatRoadLabel(other.Segment.Road) == formatRoadLabel(position.Segment.Road)
		})
		if isMainRoad(position.Segment) && !isListed {
			positions = append(positions, position)
		}
	}
	return positions
}

// connectPositions returns the segments from start to end with at most one turn, or nil.
// gapMi is the cost of that turn.
func connectPositions(network *roadgraph.Network, start, end roadgraph.Position) (section roadLine, gapMi float64) {
	forward := followNamedRoad(network, start.Segment, false)
	if start.Segment.Road.Name == end.Segment.Road.Name {
		index := slices.Index(forward, end.Segment)
		if index < 0 || (index == 0 && end.OffsetMi < start.OffsetMi) {
			return nil, 0
		}
		return trimSection(forward[:index+1], start, end), 0
	}

	backward := followNamedRoad(network, end.Segment, true)
	gapMi = maxTurnGapMi
	for forwardIndex, before := range forward {
		for backwardIndex, after := range backward {
			if distanceMi := geo.DistanceMi(before.Geometry[len(before.Geometry)-1], after.Geometry[0]); distanceMi < gapMi {
				secondRoad := slices.Clone(backward[:backwardIndex+1])
				slices.Reverse(secondRoad)
				section, gapMi = slices.Concat(forward[:forwardIndex+1], secondRoad), distanceMi
			}
		}
	}
	return trimSection(section, start, end), gapMi + turnCostMi
}

func followNamedRoad(network *roadgraph.Network, start *roadgraph.Segment, isBackward bool) roadLine {
	line := followRoad(network, start, isBackward, func(segment *roadgraph.Segment) bool {
		return isMainRoad(segment) && segment.Road.Name == start.Road.Name
	})
	lengthMi := 0.0
	for index, segment := range line {
		if lengthMi += segment.LengthMi; lengthMi > maxSectionMi {
			return line[:index]
		}
	}
	return line
}

// trimSection drops an end segment when less than half of it lies between the taps.
func trimSection(section roadLine, start, end roadgraph.Position) roadLine {
	if len(section) > 1 && start.OffsetMi > start.Segment.LengthMi/2 {
		section = section[1:]
	}
	if len(section) > 1 && end.OffsetMi < end.Segment.LengthMi/2 {
		section = section[:len(section)-1]
	}
	return section
}
