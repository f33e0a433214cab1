package roadsearch

import (
	"cmp"
	"regexp"
	"slices"
	"strings"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// MaxResultCount limits a reply.
	MaxResultCount = 10
	// maxMatchCount limits the names that are located for one side of a query.
	maxMatchCount = 60
	// maxSplitWordCount limits the queries that are tried as two streets without a separator.
	maxSplitWordCount = 6
	// duplicateRadiusMi merges the junctions of divided roads and of one interchange.
	duplicateRadiusMi = 1
	overpassMarginMi  = 0.05
)

var separatorPattern = regexp.MustCompile(`(?i)[&@/,+]|\s(?:and|at|near)(?:\s|$)`)

type streetMatch struct {
	*street
	penalty int
}

type result struct {
	api.SearchResult
	penalty    int
	distanceMi float64
}

// Search returns the streets and intersections that query names, best match
// first, then nearest to near, which defaults to the center of the coverage area.
func (x *Index) Search(query string, near *geo.Point) []api.SearchResult {
	origin := x.network.Coverage.Center()
	if near != nil {
		origin = *near
	}
	words := splitWords(query)
	var results []result
	if parts := separatorPattern.Split(query, -1); len(parts) > 1 {
		first := splitWords(parts[0])
		results = x.findIntersections(first, splitWords(parts[1]), origin)
		if len(results) == 0 && len(x.matchStreets(words)) == 0 {
			// The rest is a city, or a second street that is not typed yet.
			words = first
		}
	}
	if len(results) == 0 {
		results = x.findStreets(words, origin)
	}
	for split := 1; len(results) == 0 && split < len(words) && len(words) <= maxSplitWordCount; split++ {
		results = x.findIntersections(words[:split], words[split:], origin)
	}
	return selectBest(results)
}

// matchStreets returns the streets that query matches, best first.
func (x *Index) matchStreets(query []word) []streetMatch {
	var matches []streetMatch
	for _, street := range x.streets {
		if penalty, isMatch := matchStreet(query, street); isMatch {
			matches = append(matches, streetMatch{street, penalty})
		}
	}
	slices.SortFunc(matches, func(a, b streetMatch) int {
		return cmp.Or(a.penalty-b.penalty, len(b.segments)-len(a.segments), strings.Compare(a.name, b.name))
	})
	return matches
}

// findStreets locates each matching street at its segment nearest to origin.
func (x *Index) findStreets(query []word, origin geo.Point) []result {
	matches := x.matchStreets(query)
	var results []result
	for _, match := range matches[:min(len(matches), maxMatchCount)] {
		var nearest *roadgraph.Segment
		var nearestMi float64
		for _, index := range match.segments {
			segment := x.network.Segment(index)
			distanceMi := geo.DistanceMi(origin, segment.Geometry[0])
			if segment.Road.Class != api.RoadClassRamp && (nearest == nil || distanceMi < nearestMi) {
				nearest, nearestMi = segment, distanceMi
			}
		}
		if nearest == nil {
			continue
		}
		found := newResult(api.SearchResultKindStreet, match.name, nearest.Midpoint(), match.penalty, origin)
		if crossStreet := nearest.Road.CrossStreet; crossStreet != "" {
			found.Detail = new("Near " + crossStreet)
		}
		results = append(results, found)
	}
	return results
}

// findIntersections returns the points at which two streets meet.
func (x *Index) findIntersections(firstQuery, secondQuery []word, origin geo.Point) []result {
	firstMatches, secondMatches := x.matchStreets(firstQuery), x.matchStreets(secondQuery)
	if len(firstMatches) == 0 || len(secondMatches) == 0 {
		return nil
	}
	if secondMatches[0].isFreeway && !firstMatches[0].isFreeway {
		firstMatches, secondMatches = secondMatches, firstMatches
	}
	secondPenalties := map[string]int{}
	for _, match := range secondMatches {
		secondPenalties[match.name] = match.penalty
	}
	var results []result
	for _, first := range firstMatches[:min(len(firstMatches), maxMatchCount)] {
		for _, index := range first.segments {
			segment := x.network.Segment(index)
			x.visitCrossings(segment, func(name string, point geo.Point) {
				if penalty, isMatch := secondPenalties[name]; isMatch && name != first.name {
					label := formatIntersection(first.name, name)
					results = append(results, newResult(api.SearchResultKindIntersection, label, point, first.penalty+penalty, origin))
				}
			})
		}
	}
	return results
}

// visitCrossings calls visit with the name and position of each road that meets
// an end of segment. A freeway has no junction with a street, so it meets the
// streets that pass over or under it.
func (x *Index) visitCrossings(segment *roadgraph.Segment, visit func(name string, point geo.Point)) {
	if segment.Road.Class == api.RoadClassFreeway {
		for _, position := range x.network.FindNearby(segment.Midpoint(), segment.LengthMi/2+overpassMarginMi) {
			if geo.Project(segment.Geometry, position.Point).DistanceMi < overpassMarginMi && roadgraph.IsCrossing(segment.HeadingDeg(), position.HeadingDeg) {
				visit(position.Segment.Road.Name, position.Point)
			}
		}
		return
	}
	for _, index := range x.network.Incoming(segment.From) {
		visit(x.network.Segment(index).Road.Name, segment.Geometry[0])
	}
	for _, index := range x.network.Outgoing(segment.To) {
		visit(x.network.Segment(index).Road.Name, segment.Geometry[len(segment.Geometry)-1])
	}
}

func newResult(kind api.SearchResultKind, label string, point geo.Point, penalty int, origin geo.Point) result {
	point = point.Round()
	return result{
		SearchResult: api.SearchResult{Kind: kind, Label: label, Lat: point.Lat, Lng: point.Lng},
		penalty:      penalty,
		distanceMi:   geo.DistanceMi(origin, point),
	}
}

func selectBest(results []result) []api.SearchResult {
	slices.SortStableFunc(results, func(a, b result) int {
		return cmp.Or(a.penalty-b.penalty, cmp.Compare(a.distanceMi, b.distanceMi))
	})
	best := []api.SearchResult{}
	for _, candidate := range results {
		isDuplicate := slices.ContainsFunc(best, func(other api.SearchResult) bool {
			return other.Label == candidate.Label &&
				geo.DistanceMi(geo.Point{Lat: other.Lat, Lng: other.Lng}, geo.Point{Lat: candidate.Lat, Lng: candidate.Lng}) < duplicateRadiusMi
		})
		if !isDuplicate {
			best = append(best, candidate.SearchResult)
		}
		if len(best) == MaxResultCount {
			break
		}
	}
	return best
}
