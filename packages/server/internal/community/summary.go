package community

import (
	"math/bits"
	"slices"
	"sync"
	"time"

	"covey.app/server/internal/phoenixtime"
	"covey.app/server/internal/traffic"
)

const (
	quarterHour    = 15 * time.Minute
	quartersPerDay = 96
	// lengthToleranceMi absorbs the rounding of segment lengths.
	lengthToleranceMi = 0.005
)

// dailySummary records which drivers drove which segments in each quarter hour of one date.
// Adding a visit twice has no effect. Drivers and segments are numbered, which keeps a visit at 8 bytes.
type dailySummary struct {
	mutex           sync.RWMutex
	dayStart        time.Time
	driverIndexes   map[traffic.Pseudonym]int32
	segmentIndexes  map[string]int32
	visitsByDriver  [][]visit
	visitsBySegment [][]visit
	// tallyPool holds *[]tally, because a count needs one tally per driver of the day.
	tallyPool sync.Pool
}

// visit has the index of a segment in visitsByDriver, and that of a driver in visitsBySegment.
type visit struct{ index, quarter int32 }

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
		d.driverIndexes, d.segmentIndexes = map[traffic.Pseudonym]int32{}, map[string]int32{}
		d.visitsByDriver, d.visitsBySegment = nil, nil
	}
	for _, probe := range probes {
		if !phoenixtime.StartOfDay(probe.RecordedAt).Equal(d.dayStart) {
			continue
		}
		quarter := int32(getQuarterOfDay(probe.RecordedAt))
		driver := getOrAddIndex(d.driverIndexes, probe.Driver, &d.visitsByDriver)
		for _, segmentID := range probe.SegmentIDs {
			segment := getOrAddIndex(d.segmentIndexes, segmentID, &d.visitsBySegment)
			if !slices.Contains(d.visitsByDriver[driver], visit{segment, quarter}) {
				d.visitsByDriver[driver] = append(d.visitsByDriver[driver], visit{segment, quarter})
				d.visitsBySegment[segment] = append(d.visitsBySegment[segment], visit{driver, quarter})
			}
		}
	}
}

// getOrAddIndex returns the index of key's list in visitLists, and appends an empty list for a new key.
func getOrAddIndex[Key comparable](indexes map[Key]int32, key Key, visitLists *[][]visit) int32 {
	index, isFound := indexes[key]
	if !isFound {
		index = int32(len(*visitLists))
		indexes[key] = index
		*visitLists = append(*visitLists, nil)
	}
	return index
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
		for _, position := range positions[span.segmentID] {
			if driver, isFound := d.driverIndexes[position.driver]; isFound && isMember(&tallies[driver]) {
				counts.now++
			}
		}
	}
	return counts
}

func (d *dailySummary) fillTallies(tallies []tally, route countedRoute) {
	for spanIndex, span := range route.spans {
		segment, isVisited := d.segmentIndexes[span.segmentID]
		if !isVisited {
			continue
		}
		spanNumber := int32(spanIndex + 1)
		for _, visit := range d.visitsBySegment[segment] {
			tally := &tallies[visit.index]
			tally.quarterBits[visit.quarter/32] |= 1 << (visit.quarter % 32)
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
	*buffer = slices.Grow((*buffer)[:0], len(d.visitsByDriver))[:len(d.visitsByDriver)]
	clear(*buffer)
	return buffer
}
