package community

import (
	"math"
	"sync"
	"time"

	"covey.app/server/internal/api"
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

// positionIndex lists the present drivers by the id of their current segment. It is immutable.
type positionIndex map[string][]position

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
	cache.index, cache.builtAt = positionIndex{}, now
	for _, probe := range s.traffic.ListLastProbes() {
		if segmentID := probe.GetCurrentSegmentID(); now.Sub(probe.RecordedAt) <= presenceWindow {
			cache.index[segmentID] = append(cache.index[segmentID], position{driver: probe.Driver, mph: probe.Mph})
		}
	}
	return cache.index
}

// listDriversAhead counts the drivers other than viewer in the aheadWindowMi after each whole
// mile of route. A driver is placed at the middle of their segment.
func listDriversAhead(route countedRoute, positions positionIndex, viewer traffic.Pseudonym) []api.DriversAhead {
	histograms := make([]speedHistogram, int(route.lengthMi)+1)
	for _, span := range route.spans {
		for _, position := range positions[span.segmentID] {
			if position.driver != viewer {
				histograms[span.mile].addDriver(position.mph)
			}
		}
	}
	windows := []api.DriversAhead{}
	for mile := range histograms {
		var window speedHistogram
		for index := mile; index < min(mile+aheadWindowMi, len(histograms)); index++ {
			window.addHistogram(&histograms[index])
		}
		if window.driverCount >= traffic.MinDriverCount {
			windows = append(windows, api.DriversAhead{OffsetMi: mile, Drivers: window.driverCount, Mph: window.getMedianMph()})
		}
	}
	return windows
}

func roundMph(mph float64) int { return int(math.Round(mph)) }
