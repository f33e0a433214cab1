package incident

import (
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
)

// sighting is what decides whether two descriptions are of the same incident.
type sighting struct {
	incidentType api.IncidentType
	origin       geo.Point
	road         api.Road
	isClosure    bool
	isSpoken     bool
}

func (r *record) getSighting() sighting {
	return sighting{r.Type, r.Origin, r.Road, r.IsClosure, r.IsSpoken}
}

// isDuplicateOf applies the merge rule with two exceptions. A silent permit point merges with
// nothing, or a driver's report beside it would never be spoken. A closure merges only along its
// own side of its own road, or it would close the other one.
func (s sighting) isDuplicateOf(other sighting) bool {
	if s.incidentType != other.incidentType || !s.isSpoken || !other.isSpoken {
		return false
	}
	if (s.isClosure || other.isClosure) && !isSameCarriageway(s.road, other.road) {
		return false
	}
	return geo.DistanceMi(s.origin, other.origin) <= MergeRadiusMi
}

func isSameCarriageway(a, b api.Road) bool {
	return a.Name == b.Name && a.RoadClass == b.RoadClass &&
		a.Direction != nil && b.Direction != nil && *a.Direction == *b.Direction
}

// findDuplicate returns the nearest active candidate that duplicates s, or nil.
func findDuplicate(s sighting, candidates []*record, now time.Time) *record {
	var nearest *record
	for _, candidate := range candidates {
		if !candidate.isActive(now) || !s.isDuplicateOf(candidate.getSighting()) {
			continue
		}
		if nearest == nil || geo.DistanceMi(s.origin, candidate.Origin) < geo.DistanceMi(s.origin, nearest.Origin) {
			nearest = candidate
		}
	}
	return nearest
}
