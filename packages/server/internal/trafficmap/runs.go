package trafficmap

import (
	"slices"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/traffic"
)

// stretch is a visible part of a chain.
type stretch struct {
	links []link
	// speedsMph has one speed per link, 0 for a grey one.
	speedsMph []float64
	class     api.RoadClass
}

// run is a part of a stretch that is drawn in one color.
type run struct {
	links    []link
	class    api.RoadClass
	color    api.TrafficColor
	lengthMi float64
}

// appendStretches appends each part of chain that lies inside bounds.
func appendStretches(stretches []stretch, chain chain, speeds traffic.Speeds, bounds geo.Bounds) []stretch {
	for start := 0; start < len(chain.links); start++ {
		end := start
		for end < len(chain.links) && bounds.Contains(chain.links[end].start) {
			end++
		}
		if end > start {
			visible := stretch{links: chain.links[start:end], speedsMph: make([]float64, end-start), class: chain.class}
			for index, link := range visible.links {
				speed, _ := speeds.Get(link.id)
				visible.speedsMph[index] = speed.Mph
			}
			if isDrawnWhenGrey(chain.class) || slices.Max(visible.speedsMph) > 0 {
				stretches = append(stretches, visible)
			}
		}
		start = end
	}
	return stretches
}

func isDrawnWhenGrey(class api.RoadClass) bool { return class == api.RoadClassFreeway }

// appendRuns colors a stretch in steps of at least stepMi, and joins neighboring steps of one color.
func appendRuns(runs []run, visible stretch, stepMi float64) []run {
	var previousColor api.TrafficColor
	for start, end, runStart := 0, 0, 0; start < len(visible.links); start = end {
		lengthMi := 0.0
		for ; end < len(visible.links) && lengthMi < stepMi; end++ {
			lengthMi += visible.links[end].lengthMi
		}
		color := getAverageColor(visible.links[start:end], visible.speedsMph[start:end], lengthMi)
		if color != api.TrafficColorGrey || isDrawnWhenGrey(visible.class) {
			if color != previousColor {
				runStart, runs = start, append(runs, run{class: visible.class, color: color})
			}
			runs[len(runs)-1].links = visible.links[runStart:end]
			runs[len(runs)-1].lengthMi += lengthMi
		}
		previousColor = color
	}
	return runs
}

// getAverageColor compares the current and free-flow times of the links that have a speed.
// It is grey when they make up less than half of lengthMi.
func getAverageColor(links []link, speedsMph []float64, lengthMi float64) api.TrafficColor {
	var knownMi, currentHours, freeFlowHours float64
	for index, mph := range speedsMph {
		if link := &links[index]; mph > 0 {
			knownMi += link.lengthMi
			currentHours += link.lengthMi / mph
			freeFlowHours += link.lengthMi / link.freeFlowMph
		}
	}
	if knownMi == 0 || knownMi < lengthMi/2 {
		return api.TrafficColorGrey
	}
	return traffic.GetColor(knownMi/currentHours, knownMi/freeFlowHours)
}
