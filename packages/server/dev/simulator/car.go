package simulator

import (
	"math/rand/v2"
	"sort"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
	"covey.app/server/test/fakefeed"
)

const probeInterval = 30 * time.Second

// queue is the slow traffic behind an incident: mph at the incident, easing off over lengthMi.
type queue struct{ lengthMi, mph float64 }

var queuesByIncidentType = map[api.IncidentType]queue{
	api.IncidentTypeCrash:          {lengthMi: 2.5, mph: 7},
	api.IncidentTypeHeavySlowdown:  {lengthMi: 1.5, mph: 14},
	api.IncidentTypeStalledVehicle: {lengthMi: 1, mph: 22},
	api.IncidentTypeRoadwork:       {lengthMi: 1, mph: 30},
}

// car is a position along a path.
type car struct {
	path     roadgraph.Path
	offsetMi float64
	// speedFactor is this driver's speed relative to the traffic around.
	speedFactor float64
}

func newCar(path roadgraph.Path, offsetMi float64) car {
	return car{path: path, offsetMi: offsetMi, speedFactor: 0.96 + 0.08*rand.Float64()}
}

func (c *car) hasArrived() bool {
	last := c.path.Spans[len(c.path.Spans)-1]
	return c.offsetMi >= last.OffsetMi+last.LengthMi
}

// advance drives for one probeInterval that ends at now, and returns its probe without a driver.
func (c *car) advance(now time.Time, incidents []api.Incident) traffic.Probe {
	firstIndex := findSpanIndex(c.path, c.offsetMi)
	mph := c.speedFactor * getTrafficMph(c.path.Spans[firstIndex], c.offsetMi, now, incidents)
	c.offsetMi += mph * probeInterval.Hours()
	driven := roadgraph.Path{Spans: c.path.Spans[firstIndex : findSpanIndex(c.path, c.offsetMi)+1]}
	return traffic.Probe{SegmentIDs: driven.SegmentIDs(), Mph: mph, RecordedAt: now}
}

func findSpanIndex(path roadgraph.Path, offsetMi float64) int {
	return sort.Search(len(path.Spans), func(index int) bool { return path.Spans[index].OffsetMi > offsetMi }) - 1
}

// getTrafficMph returns the speed of the time of day at offsetMi, or of a queue if that is slower.
func getTrafficMph(span roadgraph.Span, offsetMi float64, now time.Time, incidents []api.Incident) float64 {
	flowMph := getUsualMph(span.Segment, now)
	mph := flowMph
	for _, incident := range incidents {
		queue := queuesByIncidentType[incident.Type]
		if distanceMi := *incident.OffsetMi - offsetMi; incident.IsSpoken && distanceMi > 0 && distanceMi < queue.lengthMi {
			share := distanceMi / queue.lengthMi
			mph = min(mph, queue.mph+(flowMph-queue.mph)*share*share*share)
		}
	}
	return mph
}

// getUsualMph agrees with the fake speed feed on freeways. Surface streets slow down half as much.
func getUsualMph(segment *roadgraph.Segment, now time.Time) float64 {
	ratio := fakefeed.GetSpeedRatio(segment, now)
	if !segment.Road.IsFreewayOrRamp() {
		ratio = (1 + ratio) / 2
	}
	return segment.FreeFlowMph * ratio
}
