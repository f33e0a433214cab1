package trafficmap

import (
	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

// run is a part of a chain that is drawn in one color.
type run struct {
	segments []*roadgraph.Segment
	class    api.RoadClass
	color    api.TrafficColor
	lengthMi float64
}

// appendRuns colors the part of chain inside bounds in steps of at least stepMi, and joins
// neighboring steps of one color. Only freeways are drawn when they are grey.
func appendRuns(runs []run, chain *chain, speeds traffic.Speeds, bounds geo.Bounds, stepMi float64) []run {
	isVisible := func(index int) bool {
		return index < len(chain.segments) && bounds.Contains(chain.segments[index].Geometry[0])
	}
	runStart, runEnd := 0, -1
	for start := 0; start < len(chain.segments); {
		if !isVisible(start) {
			start++
			continue
		}
		end, lengthMi := start, 0.0
		for ; isVisible(end) && lengthMi < stepMi; end++ {
			lengthMi += chain.segments[end].LengthMi
		}
		color := getAverageColor(chain.segments[start:end], lengthMi, speeds)
		if color != api.TrafficColorGrey || chain.class == api.RoadClassFreeway {
			if runEnd != start || runs[len(runs)-1].color != color {
				runStart, runs = start, append(runs, run{class: chain.class, color: color})
			}
			runEnd = end
			runs[len(runs)-1].segments = chain.segments[runStart:runEnd]
			runs[len(runs)-1].lengthMi += lengthMi
		}
		start = end
	}
	return runs
}

// getAverageColor compares the current and free-flow times of the segments that have a speed.
// It is grey when they make up less than half of lengthMi.
func getAverageColor(segments []*roadgraph.Segment, lengthMi float64, speeds traffic.Speeds) api.TrafficColor {
	var knownMi, currentHours, freeFlowHours float64
	for _, segment := range segments {
		if speed, isKnown := speeds.Get(segment.ID); isKnown {
			knownMi += segment.LengthMi
			currentHours += segment.LengthMi / speed.Mph
			freeFlowHours += segment.LengthMi / segment.FreeFlowMph
		}
	}
	if knownMi == 0 || knownMi < lengthMi/2 {
		return api.TrafficColorGrey
	}
	return traffic.GetColor(knownMi/currentHours, knownMi/freeFlowHours)
}
