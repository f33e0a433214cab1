package roadgraph

import (
	"cmp"
	"slices"

	"covey.app/server/internal/api"
)

const (
	maxMainRoadCount = 3
	// minMainRoadShare is the part of a path that a road must cover, unless it is the longest.
	minMainRoadShare = 0.1
)

// RouteSection is consecutive spans of one road.
type RouteSection struct {
	// Road has the direction and cross street at the section's start. Off the
	// network it is an unnamed residential road.
	Road           Road
	EndCrossStreet string
	OffsetMi       float64
	LengthMi       float64
	Spans          []Span
}

// SplitSections groups the path's spans by road.
func (p Path) SplitSections() []RouteSection {
	var sections []RouteSection
	firstSpan := 0
	for index, span := range p.Spans {
		road := Road{Class: api.RoadClassResidential}
		if span.Segment != nil {
			road = span.Segment.Road
		}
		if index == 0 || !isSameRoad(sections[len(sections)-1].Road, road) {
			sections = append(sections, RouteSection{Road: road, OffsetMi: span.OffsetMi})
			firstSpan = index
		}
		section := &sections[len(sections)-1]
		section.EndCrossStreet = road.CrossStreet
		section.LengthMi += span.LengthMi
		section.Spans = p.Spans[firstSpan : index+1]
	}
	return sections
}

// isSameRoad ignores a street's class and compass direction, which change along it.
func isSameRoad(a, b Road) bool {
	if a.IsFreewayOrRamp() || b.IsFreewayOrRamp() {
		return a.Name == b.Name && a.Class == b.Class && a.Direction == b.Direction
	}
	return a.Name == b.Name
}

// FindMainRoads returns the one to three named roads that cover most of the
// path, in driving order. A path on no named road gives an empty slice.
func (p Path) FindMainRoads() []api.Road {
	var totals []RouteSection
	for _, section := range p.SplitSections() {
		if section.Road.Name == "" || section.Road.Class == api.RoadClassRamp {
			continue
		}
		index := slices.IndexFunc(totals, func(total RouteSection) bool { return total.Road.Name == section.Road.Name })
		if index < 0 {
			totals = append(totals, section)
		} else {
			totals[index].LengthMi += section.LengthMi
		}
	}
	slices.SortStableFunc(totals, func(a, b RouteSection) int { return cmp.Compare(b.LengthMi, a.LengthMi) })
	count := min(len(totals), maxMainRoadCount)
	for count > 1 && totals[count-1].LengthMi < minMainRoadShare*p.LengthMi() {
		count--
	}
	totals = totals[:count]
	slices.SortFunc(totals, func(a, b RouteSection) int { return cmp.Compare(a.OffsetMi, b.OffsetMi) })

	roads := make([]api.Road, len(totals))
	for index, total := range totals {
		total.Road.CrossStreet = ""
		roads[index] = total.Road.ToAPI()
	}
	return roads
}
