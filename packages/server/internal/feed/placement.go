package feed

import (
	"slices"
	"strings"
	"unicode"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// routeRadiusMi is the greatest distance from an event to the numbered route or ramp it names.
	routeRadiusMi = 0.5
	// streetRadiusMi is the greatest distance from an event to a street it names.
	streetRadiusMi = 0.15
	// unnamedRadiusMi is the greatest distance to a street when the text matches none.
	unnamedRadiusMi = 0.025

	// maxStreetDeviationDeg is the greatest angle between a street and its stated direction.
	maxStreetDeviationDeg = 60
	// minOppositeAngleDeg is the least angle between the two sides of a road.
	minOppositeAngleDeg = 120
)

// placeEvent returns one position per affected segment, or none when no road fits. A closure
// affects only the nearest road, even if the text names its cross street too.
func placeEvent(network *roadgraph.Network, l location, isClosure bool) []roadgraph.Position {
	if l.part == partRamp {
		return placeOnRamp(network, l)
	}
	positions := placePoint(network, l, l.point)
	if isClosure {
		positions = filterPositions(positions, func(p roadgraph.Position) bool { return isSameRoad(p.Segment, positions[0].Segment) })
	}
	if l.end != nil && network.Covers(*l.end) {
		return extendToEnds(network, positions, placePoint(network, l, *l.end))
	}
	return positions
}

func placePoint(network *roadgraph.Network, l location, point geo.Point) []roadgraph.Position {
	if l.routeNumber != "" && l.part == partMainline {
		if positions := placeOnRoute(network, l.carriageway, point); len(positions) > 0 {
			return positions
		}
	}

	streets := filterPositions(network.FindNearby(point, streetRadiusMi), func(p roadgraph.Position) bool {
		return !p.Segment.Road.IsFreewayOrRamp()
	})
	switch {
	case l.part == partFrontageRoad:
		return selectStreetSides(streets, l.direction)
	case l.part == partIntersection:
		if positions := placeOnNamedStreets(streets, l.roadNames, ""); len(positions) > 0 {
			return positions
		}
		return selectBothSides(filterPositions(streets, func(p roadgraph.Position) bool { return p.Segment.Road.Class == api.RoadClassArterial }))
	case l.routeNumber == "":
		if positions := placeOnNamedStreets(streets, l.roadNames, l.direction); len(positions) > 0 {
			return positions
		}
	}
	return selectStreetSides(filterPositions(streets, func(p roadgraph.Position) bool { return p.DistanceMi <= unnamedRadiusMi }), l.direction)
}

// placeOnRoute returns the nearest position on each side that c includes.
func placeOnRoute(network *roadgraph.Network, c carriageway, point geo.Point) []roadgraph.Position {
	candidates := filterPositions(network.FindNearby(point, routeRadiusMi), func(p roadgraph.Position) bool {
		return p.Segment.Road.Class != api.RoadClassRamp && c.includes(p.Segment)
	})
	if len(candidates) > 0 && candidates[0].Segment.Road.Direction == c.direction {
		return candidates[:1]
	}
	return selectBothSides(candidates)
}

// includes compares the signed direction. Where a loop changes its sign, the feed and the network
// can name different axes. The heading then decides, or both sides match if it is inconclusive.
func (c carriageway) includes(segment *roadgraph.Segment) bool {
	road := segment.Road
	if strings.TrimLeftFunc(road.Ref, func(r rune) bool { return !unicode.IsDigit(r) }) != c.routeNumber {
		return false
	}
	if c.direction == "" || c.direction == road.Direction {
		return true
	}
	statedDeg := compassHeadingsDeg[c.direction]
	isOtherAxis := geo.HeadingDifferenceDeg(statedDeg, compassHeadingsDeg[road.Direction]) == 90
	return isOtherAxis && geo.HeadingDifferenceDeg(statedDeg, segment.HeadingDeg()) < minOppositeAngleDeg
}

// placeOnNamedStreets returns the sides of each street that roadNames mentions, nearest first.
func placeOnNamedStreets(streets []roadgraph.Position, roadNames string, direction api.Direction) []roadgraph.Position {
	text := joinWords(splitWords(roadNames))
	var positions []roadgraph.Position
	var placedNames []string
	for _, street := range streets {
		name := getCoreName(street.Segment.Road.Name)
		if name == "" || slices.Contains(placedNames, name) || !strings.Contains(text, name) {
			continue
		}
		placedNames = append(placedNames, name)
		sameName := filterPositions(streets, func(p roadgraph.Position) bool { return getCoreName(p.Segment.Road.Name) == name })
		positions = append(positions, selectStreetSides(sameName, direction)...)
	}
	return positions
}

// getCoreName returns " 43rd " for "N 43rd Ave", since dispatchers abbreviate the rest freely.
func getCoreName(name string) string {
	words := splitWords(name)
	if len(words) > 2 && slices.Contains([]string{"n", "s", "e", "w"}, words[0]) {
		words = words[1:]
	}
	if len(words) > 1 {
		words = words[:len(words)-1]
	}
	if len(words) == 0 {
		return ""
	}
	return joinWords(words)
}

func splitWords(text string) []string {
	return strings.FieldsFunc(strings.ToLower(text), func(r rune) bool { return !unicode.IsLetter(r) && !unicode.IsDigit(r) })
}

// joinWords pads with spaces, so that a substring match is a match of whole words.
func joinWords(words []string) string { return " " + strings.Join(words, " ") + " " }

// selectStreetSides returns the nearest candidate that runs toward direction, or both sides
// without one.
func selectStreetSides(candidates []roadgraph.Position, direction api.Direction) []roadgraph.Position {
	if direction == "" {
		return selectBothSides(candidates)
	}
	candidates = filterPositions(candidates, func(p roadgraph.Position) bool {
		return geo.HeadingDifferenceDeg(p.HeadingDeg, compassHeadingsDeg[direction]) <= maxStreetDeviationDeg
	})
	return selectFirst(candidates)
}

// selectBothSides returns the first candidate and the next one on the other side of its road.
func selectBothSides(candidates []roadgraph.Position) []roadgraph.Position {
	for _, other := range candidates {
		nearest := candidates[0]
		if isSameRoad(other.Segment, nearest.Segment) && geo.HeadingDifferenceDeg(other.HeadingDeg, nearest.HeadingDeg) >= minOppositeAngleDeg {
			return []roadgraph.Position{nearest, other}
		}
	}
	return selectFirst(candidates)
}

func selectFirst(candidates []roadgraph.Position) []roadgraph.Position {
	return candidates[:min(len(candidates), 1)]
}

func isSameRoad(a, b *roadgraph.Segment) bool {
	return a.Road.Name == b.Road.Name && a.Road.IsFreewayOrRamp() == b.Road.IsFreewayOrRamp() &&
		(a.Road.Class == api.RoadClassRamp) == (b.Road.Class == api.RoadClassRamp)
}

func filterPositions(positions []roadgraph.Position, shouldKeep func(roadgraph.Position) bool) []roadgraph.Position {
	var kept []roadgraph.Position
	for _, position := range positions {
		if shouldKeep(position) {
			kept = append(kept, position)
		}
	}
	return kept
}
