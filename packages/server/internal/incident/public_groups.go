package incident

import (
	"slices"

	"covey.app/server/internal/roadgraph"
)

// duplicateGroup is the feed records that describe one incident.
type duplicateGroup struct {
	primary   *PublicIncident
	sighting  sighting
	feedIDs   []string
	positions []roadgraph.Position
}

// groupDuplicates joins each incident to the first earlier one that it duplicates. Unlike a
// driver's report, a feed record names its road, so two records must also share a carriageway.
// A group gains the segments of a duplicate only on its primary's carriageway: a record without a
// direction must not spread a crash to the other side.
func groupDuplicates(listed []PublicIncident) []duplicateGroup {
	var groups []duplicateGroup
	for i := range listed {
		incident := &listed[i]
		s := incident.getSighting()
		index := slices.IndexFunc(groups, func(group duplicateGroup) bool {
			return s.isDuplicateOf(group.sighting) && len(group.selectSharedPositions(incident)) > 0
		})
		if index < 0 {
			groups = append(groups, duplicateGroup{incident, s, []string{incident.FeedID}, incident.Positions})
			continue
		}
		group := &groups[index]
		group.feedIDs = append(group.feedIDs, incident.FeedID)
		if incident.IsClosure == group.primary.IsClosure {
			group.positions = slices.Concat(group.positions, group.selectSharedPositions(incident))
		}
	}
	return groups
}

// selectSharedPositions returns the positions of incident on a carriageway of the group's primary.
func (g *duplicateGroup) selectSharedPositions(incident *PublicIncident) []roadgraph.Position {
	var shared []roadgraph.Position
	for _, position := range incident.Positions {
		isShared := slices.ContainsFunc(g.primary.Positions, func(other roadgraph.Position) bool {
			return isSameCarriageway(position.Segment.Road.ToAPI(), other.Segment.Road.ToAPI())
		})
		if isShared {
			shared = append(shared, position)
		}
	}
	return shared
}
