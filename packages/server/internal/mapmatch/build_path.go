package mapmatch

import (
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

// buildPath joins the position chosen for each observation.
func buildPath(search *localSearch, positions []roadgraph.Position, observations []observation) roadgraph.Path {
	var builder roadgraph.PathBuilder
	// The open span runs from startMi to endMi on segment. It never shrinks, so backward noise adds no distance.
	var segment *roadgraph.Segment
	var startMi, endMi float64
	closeSpan := func() {
		if segment != nil {
			builder.AddSegment(segment, startMi, endMi)
		}
	}

	for index, position := range positions {
		if segment == nil || position.Segment == nil {
			closeSpan()
			if position.Segment == nil {
				builder.AddPoint(position.Point)
			}
			segment, startMi, endMi = position.Segment, position.OffsetMi, position.OffsetMi
			continue
		}
		straightMi := geo.DistanceMi(observations[index-1].point, observations[index].point)
		move, _ := search.findMove(positions[index-1], position, straightMi)
		switch {
		case move.isDirect && move.hasUTurn:
			endMi = max(endMi, segment.LengthMi-position.OffsetMi, findFarthestOffset(segment, observations[index-1:index+1]))
			closeSpan()
			startMi = max(0, segment.LengthMi-endMi)
			segment, endMi = position.Segment, max(startMi, position.OffsetMi)
		case move.isDirect:
			endMi = max(endMi, position.OffsetMi)
		default:
			endMi = segment.LengthMi
			closeSpan()
			for _, between := range search.listSegments(position.Segment.From) {
				builder.AddSegment(between, 0, between.LengthMi)
			}
			segment, startMi, endMi = position.Segment, 0, position.OffsetMi
		}
	}
	closeSpan()
	return builder.Build()
}

// findFarthestOffset returns how far along segment the fixes of a moving car
// reach. Their centroids alone would cut off the tip of a U-turn.
func findFarthestOffset(segment *roadgraph.Segment, observations []observation) float64 {
	farthestMi := 0.0
	for _, observation := range observations {
		if len(observation.fixes) >= parkedWindowSize {
			continue
		}
		for _, fix := range observation.fixes {
			farthestMi = max(farthestMi, geo.Project(segment.Geometry, fix.Point).OffsetMi)
		}
	}
	return farthestMi
}
