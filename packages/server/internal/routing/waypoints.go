package routing

import (
	"errors"
	"fmt"
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// carriagewayGapMi is how much farther than the nearest road its other carriageway can be.
	carriagewayGapMi = 60 / geo.MetersPerMile
	// tieDistanceMi admits every road of a junction that a waypoint is on.
	tieDistanceMi = 3 / geo.MetersPerMile
	// streetPreferenceMi is how much farther a street can be than a freeway and still take a start or an end.
	streetPreferenceMi = 40 / geo.MetersPerMile
	// interchangeRadiusMi is how much farther than the nearest ramp the other roads of its interchange can be.
	interchangeRadiusMi = 100 / geo.MetersPerMile
	maxCandidateCount   = 12
)

// snapWaypoints returns, for each waypoint, the positions that can stand for it.
func snapWaypoints(network *roadgraph.Network, waypoints []geo.Point) ([][]roadgraph.Position, error) {
	candidates := make([][]roadgraph.Position, len(waypoints))
	for index, waypoint := range waypoints {
		nearest, err := findNearestConnected(network, waypoint)
		if refusal, isRefusal := errors.AsType[*apperror.Error](err); isRefusal {
			return nil, refusal.WithField(fmt.Sprintf("waypoints.%d", index))
		} else if err != nil {
			return nil, err
		}
		isPathEnd := index == 0 || index == len(waypoints)-1
		if !isPathEnd && nearest.Segment.Road.Class == api.RoadClassRamp {
			candidates[index] = listInterchangeCandidates(network, waypoint, nearest)
		} else {
			candidates[index] = listCandidates(network, waypoint, nearest, isPathEnd)
		}
	}
	return candidates, nil
}

// findNearestConnected returns ErrNoPath when the only roads near waypoint are cut off from the rest.
func findNearestConnected(network *roadgraph.Network, waypoint geo.Point) (roadgraph.Position, error) {
	nearest, err := network.FindNearest(waypoint, func(segment *roadgraph.Segment) bool { return segment.IsConnected })
	if errors.Is(err, roadgraph.ErrNoRoadNearby) && len(network.FindNearby(waypoint, roadgraph.MaxRoadDistanceMi)) > 0 {
		return nearest, ErrNoPath
	}
	return nearest, err
}

// listCandidates returns both directions of the nearest road, so that the search picks the side.
func listCandidates(network *roadgraph.Network, waypoint geo.Point, nearest roadgraph.Position, isPathEnd bool) []roadgraph.Position {
	positions := slices.DeleteFunc(network.FindNearby(waypoint, nearest.DistanceMi+carriagewayGapMi), func(position roadgraph.Position) bool {
		return !position.Segment.IsConnected
	})
	if isPathEnd && nearest.DistanceMi > tieDistanceMi {
		// A place beside a freeway is reached from a street.
		street := slices.IndexFunc(positions, func(position roadgraph.Position) bool { return !position.Segment.Road.IsFreewayOrRamp() })
		if street >= 0 && positions[street].DistanceMi <= nearest.DistanceMi+streetPreferenceMi {
			nearest, positions = positions[street], positions[street:]
		}
	}
	positions = slices.DeleteFunc(positions, func(position roadgraph.Position) bool {
		road, nearestRoad := position.Segment.Road, nearest.Segment.Road
		isOtherCarriageway := road.Name == nearestRoad.Name && road.Class == nearestRoad.Class &&
			position.Segment.Reverse == roadgraph.NoSegment &&
			geo.HeadingDifferenceDeg(position.HeadingDeg, nearest.HeadingDeg) > 135
		return !isOtherCarriageway && geo.DistanceMi(position.Point, nearest.Point) > tieDistanceMi
	})
	return positions[:min(len(positions), maxCandidateCount)]
}

// listInterchangeCandidates returns the roads around a stop on a ramp, once per direction. Such a stop
// means the interchange: its nearest ramp may lead the wrong way, and force a turn at the next exit.
func listInterchangeCandidates(network *roadgraph.Network, waypoint geo.Point, nearest roadgraph.Position) []roadgraph.Position {
	var candidates []roadgraph.Position
	for _, position := range network.FindNearby(waypoint, nearest.DistanceMi+interchangeRadiusMi) {
		isListed := slices.ContainsFunc(candidates, func(nearer roadgraph.Position) bool { return isSameRoadway(nearer, position) })
		if !isListed && position.Segment.IsConnected && position.Segment.Road.Class != api.RoadClassResidential {
			candidates = append(candidates, position)
		}
	}
	return candidates[:min(len(candidates), maxCandidateCount)]
}

// isSameRoadway reports whether position is on another segment of the roadway of nearer. Parallel
// ramps share a name and a heading, so a ramp that is nearest between its ends is another roadway.
func isSameRoadway(nearer, position roadgraph.Position) bool {
	road, nearerRoad := position.Segment.Road, nearer.Segment.Road
	isBetweenEnds := position.OffsetMi > tieDistanceMi && position.OffsetMi < position.Segment.LengthMi-tieDistanceMi
	if road.Class == api.RoadClassRamp && isBetweenEnds {
		return false
	}
	return road.Name == nearerRoad.Name && road.Class == nearerRoad.Class &&
		geo.HeadingDifferenceDeg(position.HeadingDeg, nearer.HeadingDeg) < 45
}
