package incident

import (
	"cmp"
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// ListOnPath returns the active incidents that path passes, in order and once each. OffsetMi is the
// first pass, and Road is the side of the road that path drives.
func (x *Index) ListOnPath(path roadgraph.Path) []api.Incident {
	now := x.clock.Now()
	x.mutex.RLock()
	defer x.mutex.RUnlock()

	incidents := []api.Incident{}
	for _, span := range path.Spans {
		if span.Segment == nil {
			continue
		}
		for _, e := range x.bySegment[span.Segment.ID] {
			isListed := slices.ContainsFunc(incidents, func(listed api.Incident) bool { return listed.ID == e.Incident.ID })
			if isListed || hasExpired(e.Incident.ExpiresAt, now) {
				continue
			}
			anchorIndex := slices.Index(e.Incident.SegmentIds, span.Segment.ID)
			if offsetsMi := path.FindOffsets(span.Segment.ID, e.Anchors[anchorIndex].Point); len(offsetsMi) > 0 {
				incident := e.Incident
				incident.OffsetMi, incident.Road = &offsetsMi[0], span.Segment.Road.ToAPI()
				incidents = append(incidents, incident)
			}
		}
	}
	slices.SortStableFunc(incidents, func(a, b api.Incident) int { return cmp.Compare(*a.OffsetMi, *b.OffsetMi) })
	return incidents
}

// ListInBounds returns at most MaxListCount active incidents: the spoken ones, then the silent
// ones, each newest first. Nil bounds mean everywhere.
func (x *Index) ListInBounds(bounds *geo.Bounds) []api.Incident {
	var spoken, silent []api.Incident
	x.visitActive(func(incident *api.Incident) {
		switch {
		case bounds != nil && !bounds.Contains(geo.Point{Lat: incident.Lat, Lng: incident.Lng}):
		case incident.IsSpoken:
			spoken = append(spoken, *incident)
		default:
			silent = append(silent, *incident)
		}
	})

	incidents := []api.Incident{}
	for _, group := range [][]api.Incident{spoken, silent} {
		slices.SortFunc(group, func(a, b api.Incident) int {
			return cmp.Or(b.CreatedAt.Compare(a.CreatedAt), slices.Compare(a.ID[:], b.ID[:]))
		})
		incidents = append(incidents, group...)
	}
	return incidents[:min(len(incidents), MaxListCount)]
}

// ListClosedSegmentIDs returns the segments of the active full closures, sorted.
func (x *Index) ListClosedSegmentIDs() []string {
	var segmentIDs []string
	x.visitActive(func(incident *api.Incident) {
		if incident.IsClosure {
			segmentIDs = append(segmentIDs, incident.SegmentIds...)
		}
	})
	slices.Sort(segmentIDs)
	return slices.Compact(segmentIDs)
}

func (x *Index) visitActive(visit func(*api.Incident)) {
	now := x.clock.Now()
	x.mutex.RLock()
	defer x.mutex.RUnlock()
	for _, e := range x.byID {
		if !hasExpired(e.Incident.ExpiresAt, now) {
			visit(&e.Incident)
		}
	}
}
