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
	turnCostMi       = 0.1
	costPerGapMi     = 0.25
	costPerSectionMi = 0.02
	// streetCostMi makes a tap mean a freeway rather than its frontage road.
	streetCostMi = 0.1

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
			section, turnCost := connectPositions(network, start, end)
			costMi := getTapCostMi(start) + getTapCostMi(end) + turnCost + costPerSectionMi*section.getLengthMi()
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

func getTapCostMi(position roadgraph.Position) float64 {
	if position.Segment.Road.Class == api.RoadClassFreeway {
		return position.DistanceMi
	}
	return position.DistanceMi + streetCostMi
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
// costMi is the cost of that turn.
func connectPositions(network *roadgraph.Network, start, end roadgraph.Position) (section roadLine, costMi float64) {
	forward := exploreNamedRoad(network, start.Segment, false)
	if start.Segment.Road.Name == end.Segment.Road.Name {
		index := slices.IndexFunc(forward, func(step *roadStep) bool { return step.segment == end.Segment })
		if index < 0 || (index == 0 && end.OffsetMi < start.OffsetMi) {
			return nil, 0
		}
		return trimSection(forward[index].traceForward(), start, end), 0
	}

	gapMi := maxTurnGapMi
	for _, after := range exploreNamedRoad(network, end.Segment, true) {
		for _, before := range forward {
			turnPoint := before.segment.Geometry[len(before.segment.Geometry)-1]
			if distanceMi := geo.DistanceMi(turnPoint, after.segment.Geometry[0]); distanceMi < gapMi {
				section, gapMi = slices.Concat(before.traceForward(), after.traceBack()), distanceMi
			}
		}
	}
	return trimSection(section, start, end), turnCostMi + costPerGapMi*gapMi
}

func exploreNamedRoad(network *roadgraph.Network, start *roadgraph.Segment, isBackward bool) []*roadStep {
	return exploreRoad(network, start, isBackward, func(segment *roadgraph.Segment) bool {
		return isMainRoad(segment) && segment.Road.Name == start.Road.Name
	})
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
