package community

import (
	"math"
	"sync"
	"time"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

const (
	// aheadWindowMi is the distance in which drivers count as ahead.
	aheadWindowMi = 5
	// presenceWindow is how long a probe places its driver. A stopped car sends none.
	presenceWindow = 2 * time.Minute
	// maxPositionIndexAge bounds how long a driver outstays presenceWindow.
	maxPositionIndexAge = time.Second
)

type position struct {
	driver traffic.Pseudonym
	mph    float64
}

// positionIndex lists the present drivers by their current segment. It is immutable.
type positionIndex map[roadgraph.SegmentKey][]position

// positionCache shares one index among all routes.
type positionCache struct {
	mutex   sync.Mutex
	index   positionIndex
	builtAt time.Time
}

func (c *positionCache) invalidate() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.index = nil
}

func (s *Service) getPositions() positionIndex {
	cache, now := &s.positions, s.clock.Now()
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	if cache.index != nil && now.Sub(cache.builtAt) <= maxPositionIndexAge {
		return cache.index
	}
	probes := s.traffic.ListLastProbes()
	cache.index, cache.builtAt = make(positionIndex, len(probes)), now
	for _, probe := range probes {
		if now.Sub(probe.RecordedAt) <= presenceWindow {
			segment := roadgraph.NewSegmentKey(probe.GetCurrentSegmentID())
			cache.index[segment] = append(cache.index[segment], position{driver: probe.Driver, mph: probe.Mph})
		}
	}
	return cache.index
}

// listDriversAhead counts the drivers other than viewer in the aheadWindowMi after each whole
// mile of route. A driver is placed at the middle of their segment.
func listDriversAhead(route countedRoute, positions positionIndex, viewer traffic.Pseudonym) []api.DriversAhead {
	// The window slides along the route, and holds the drivers of route.spans[start:end].
	var window speedHistogram
	countDrivers := func(span countedSpan, change int) {
		for _, position := range positions[span.segment] {
			if position.driver != viewer {
				window.countDriver(position.mph, change)
			}
		}
	}
	mileCount := int(route.lengthMi) + 1
	windows := make([]api.DriversAhead, 0, mileCount)
	for mile, start, end := 0, 0, 0; mile < mileCount; mile++ {
		for ; end < len(route.spans) && int(route.spans[end].mile) < mile+aheadWindowMi; end++ {
			countDrivers(route.spans[end], +1)
		}
		for ; start < end && int(route.spans[start].mile) < mile; start++ {
			countDrivers(route.spans[start], -1)
		}
		if window.driverCount >= traffic.MinDriverCount {
			windows = append(windows, api.DriversAhead{OffsetMi: mile, Drivers: window.driverCount, Mph: window.getMedianMph()})
		}
	}
	return windows
}

func roundMph(mph float64) int { return int(math.Round(mph)) }
