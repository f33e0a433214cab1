package community

import (
	"math/bits"
	"slices"
	"sync"
	"time"

	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
)

const (
	quarterHour    = 15 * time.Minute
	quartersPerDay = 96
	// lengthToleranceMi absorbs the rounding of segment lengths.
	lengthToleranceMi = 0.005
)

// dailySummary records which drivers drove which segments in each quarter hour of one date.
// Adding a visit twice has no effect.
type dailySummary struct {
	mutex         sync.RWMutex
	dayStart      time.Time
	driverIndexes map[traffic.Pseudonym]int
	// visitsBySegment has sorted lists.
	visitsBySegment map[roadgraph.SegmentKey][]visit
	// tallyPool holds *[]tally, because a count needs one tally per driver of the day.
	tallyPool sync.Pool
}

// visit is a driver's index times quartersPerDay, plus a quarter hour. A day has millions.
type visit uint32

// tally is what one driver drove of one route.
type tally struct {
	drivenMi float32
	// spanNumber is 1 + the index of the last span added to drivenMi.
	spanNumber int32
	// quarterBits is a bit set of the quarter hours.
	quarterBits [quartersPerDay / 32]uint32
}

type memberCounts struct {
	today, now int
	byQuarter  [quartersPerDay]int
}

func getQuarterOfDay(instant time.Time) int {
	return int(instant.Sub(phoenixtime.StartOfDay(instant)) / quarterHour)
}

// addProbes ignores probes of another date than that of now.
func (d *dailySummary) addProbes(probes []traffic.Probe, now time.Time) {
	d.mutex.Lock()
	defer d.mutex.Unlock()
	if dayStart := phoenixtime.StartOfDay(now); dayStart.After(d.dayStart) {
		d.dayStart = dayStart
		d.driverIndexes, d.visitsBySegment = map[traffic.Pseudonym]int{}, map[roadgraph.SegmentKey][]visit{}
	}
	for _, probe := range probes {
		if !phoenixtime.StartOfDay(probe.RecordedAt).Equal(d.dayStart) {
			continue
		}
		if _, isKnown := d.driverIndexes[probe.Driver]; !isKnown {
			d.driverIndexes[probe.Driver] = len(d.driverIndexes)
		}
		added := visit(d.driverIndexes[probe.Driver]*quartersPerDay + getQuarterOfDay(probe.RecordedAt))
		for _, segmentID := range probe.SegmentIDs {
			segment := roadgraph.NewSegmentKey(segmentID)
			visits := d.visitsBySegment[segment]
			if index, isDuplicate := slices.BinarySearch(visits, added); !isDuplicate {
				d.visitsBySegment[segment] = slices.Insert(visits, index, added)
			}
		}
	}
}

// countMembers counts the drivers who drove route.requiredMi of route on the date of now.
func (d *dailySummary) countMembers(route countedRoute, positions positionIndex, now time.Time) memberCounts {
	d.mutex.RLock()
	defer d.mutex.RUnlock()
	var counts memberCounts
	if !phoenixtime.StartOfDay(now).Equal(d.dayStart) {
		return counts
	}
	buffer := d.acquireTallies()
	defer d.tallyPool.Put(buffer)
	tallies := *buffer
	d.fillTallies(tallies, route)
	isMember := func(tally *tally) bool {
		return tally.spanNumber > 0 && float64(tally.drivenMi) >= route.requiredMi-lengthToleranceMi
	}

	for index := range tallies {
		if !isMember(&tallies[index]) {
			continue
		}
		counts.today++
		for wordIndex, word := range tallies[index].quarterBits {
			for ; word != 0; word &= word - 1 {
				counts.byQuarter[32*wordIndex+bits.TrailingZeros32(word)]++
			}
		}
	}
	for _, span := range route.spans {
		for _, position := range positions[span.segment] {
			if driver, isFound := d.driverIndexes[position.driver]; isFound && isMember(&tallies[driver]) {
				counts.now++
			}
		}
	}
	return counts
}

func (d *dailySummary) fillTallies(tallies []tally, route countedRoute) {
	for spanIndex, span := range route.spans {
		spanNumber := int32(spanIndex + 1)
		for _, visit := range d.visitsBySegment[span.segment] {
			tally, quarter := &tallies[visit/quartersPerDay], visit%quartersPerDay
			tally.quarterBits[quarter/32] |= 1 << (quarter % 32)
			if tally.spanNumber != spanNumber {
				tally.spanNumber = spanNumber
				tally.drivenMi += span.lengthMi
			}
		}
	}
}

// acquireTallies returns one zero tally per driver.
func (d *dailySummary) acquireTallies() *[]tally {
	buffer, isPooled := d.tallyPool.Get().(*[]tally)
	if !isPooled {
		buffer = new([]tally)
	}
	*buffer = slices.Grow((*buffer)[:0], len(d.driverIndexes))[:len(d.driverIndexes)]
	clear(*buffer)
	return buffer
}
