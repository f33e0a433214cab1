package ad

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

const (
	maxRoadResultCount = 12
	// minRoadResultMi leaves out stubs, such as turn lanes, that carry a road's name.
	minRoadResultMi = 0.25
)

// directionPattern matches the end of "loop 101 northbound" and of "ray rd w".
var directionPattern = regexp.MustCompile(`\s+(north|south|east|west|[nsew])(bound|b)?$`)

// SearchRoads returns the main roads whose name matches search, longest
// first. A final compass word, as in "loop 101 northbound", selects the direction.
func (s *Service) SearchRoads(search string) []api.AdRoad {
	index := s.roadSearch.GetIndex()
	network := index.Network()
	name, directionPrefix := strings.ToLower(strings.TrimSpace(search)), ""
	if match := directionPattern.FindStringSubmatch(name); match != nil {
		name, directionPrefix = strings.TrimSuffix(name, match[0]), match[1]
	}

	matches := slices.DeleteFunc(index.FindSegments(name), func(segment *roadgraph.Segment) bool { return !isMainRoad(segment) })
	roads := []api.AdRoad{}
	for _, segments := range groupSegments(matches, getContinuousRoadKey) {
		for _, line := range joinIntoLines(network, segments) {
			road := line[len(line)/2].Road
			if line.getLengthMi() < minRoadResultMi || !strings.HasPrefix(string(road.Direction), directionPrefix) {
				continue
			}
			roads = append(roads, api.AdRoad{
				Label: formatRoadLabel(road), Road: road.ToAPI(), LengthMi: line.getLengthMi(),
				SegmentIds: line.listIDs(), CrossStreets: listCrossStreets(network, line),
			})
		}
	}
	slices.SortStableFunc(roads, func(a, b api.AdRoad) int { return cmp.Compare(b.LengthMi, a.LengthMi) })
	return roads[:min(len(roads), maxRoadResultCount)]
}

// getContinuousRoadKey splits a freeway where its signed direction changes. A street's
// compass direction changes at every bend, so it is not part of the key.
func getContinuousRoadKey(road roadgraph.Road) string {
	if road.Class == api.RoadClassFreeway {
		return formatRoadLabel(road)
	}
	return road.Name
}

// listCrossStreets names points along line, always including its start and its end.
func listCrossStreets(network *roadgraph.Network, line roadLine) []api.AdCrossStreet {
	first, last := line[0], line[len(line)-1]
	streets := []api.AdCrossStreet{{Name: cmp.Or(findJunctionStreet(network, first.From, first), first.Road.CrossStreet, "Start")}}
	endName := cmp.Or(findJunctionStreet(network, last.To, last), last.Road.CrossStreet, "End")
	for index := 1; index < len(line); index++ {
		name := findJunctionStreet(network, line[index].From, line[index])
		if line[index].Road.Class == api.RoadClassFreeway {
			name = findOverpassStreet(line, index)
		}
		if name != "" && name != endName && name != streets[len(streets)-1].Name {
			streets = append(streets, api.AdCrossStreet{Name: name, SegmentIndex: index})
		}
	}
	return append(streets, api.AdCrossStreet{Name: endName, SegmentIndex: len(line)})
}

func findJunctionStreet(network *roadgraph.Network, junction roadgraph.JunctionIndex, segment *roadgraph.Segment) string {
	for _, index := range slices.Concat(network.Outgoing(junction), network.Incoming(junction)) {
		if other := network.Segment(index); isMainRoad(other) && other.Road.Name != segment.Road.Name {
			return other.Road.Name
		}
	}
	return ""
}

// findOverpassStreet returns the cross street of line[index] when that segment is the middle
// of those nearest to it. A freeway has no junction with the streets that it crosses.
func findOverpassStreet(line roadLine, index int) string {
	name := line[index].Road.CrossStreet
	start, end := index, index
	for start > 0 && line[start-1].Road.CrossStreet == name {
		start--
	}
	for end < len(line) && line[end].Road.CrossStreet == name {
		end++
	}
	if index != (start+end)/2 {
		return ""
	}
	return name
}
