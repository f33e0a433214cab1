package roadsearch

import (
	"slices"

	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// intersectionRadiusMi is how near a second street must be for a point to be at their intersection.
const intersectionRadiusMi = 0.05

// LabelPoint names point by its nearest street: "Ray Rd & Dobson Rd" at an
// intersection, otherwise "Ray Rd near Dobson Rd".
func LabelPoint(network *roadgraph.Network, point geo.Point) (string, error) {
	nearest, err := network.FindNearest(point, func(segment *roadgraph.Segment) bool { return segment.Road.Name != "" })
	if err != nil {
		return "", err
	}
	road := nearest.Segment.Road
	nearby := network.FindNearby(nearest.Point, intersectionRadiusMi)
	crossing := slices.IndexFunc(nearby, func(position roadgraph.Position) bool {
		other := position.Segment.Road
		return other.Name != "" && other.Name != road.Name && roadgraph.IsCrossing(nearest.HeadingDeg, position.HeadingDeg)
	})
	switch {
	case crossing >= 0:
		return formatIntersection(road.Name, nearby[crossing].Segment.Road.Name), nil
	case road.CrossStreet != "":
		return road.Name + " near " + road.CrossStreet, nil
	default:
		return road.Name, nil
	}
}

func formatIntersection(first, second string) string {
	return first + " & " + second
}
