package traffic

import (
	"cmp"
	"time"
)

// Sample is one probe's measurement of one segment. It has no pointer, so the garbage collector
// does not scan the million samples of a rush hour.
type Sample struct {
	Driver          Pseudonym
	Mph             float64
	recordedAtMicro int64
}

func newSample(probe Probe) Sample {
	return Sample{Driver: probe.Driver, Mph: probe.Mph, recordedAtMicro: probe.RecordedAt.UnixMicro()}
}

// GetRecordedAt returns the time of the sample's probe.
func (s Sample) GetRecordedAt() time.Time { return time.UnixMicro(s.recordedAtMicro) }

func compareSampleTimes(a, b Sample) int { return cmp.Compare(a.recordedAtMicro, b.recordedAtMicro) }

// compareSamples orders by driver, then by time.
func compareSamples(a, b Sample) int {
	return cmp.Or(cmp.Compare(a.Driver, b.Driver), compareSampleTimes(a, b))
}

// groupByDriver returns a copy of the samples of lists in which each driver's are adjacent.
// It is a counting sort.
func groupByDriver(lists [][]Sample) []Sample {
	offsets := map[Pseudonym]int{}
	for _, samples := range lists {
		for _, sample := range samples {
			offsets[sample.Driver]++
		}
	}
	sampleCount := 0
	for driver, count := range offsets {
		offsets[driver] = sampleCount
		sampleCount += count
	}
	grouped := make([]Sample, sampleCount)
	for _, samples := range lists {
		for _, sample := range samples {
			grouped[offsets[sample.Driver]] = sample
			offsets[sample.Driver]++
		}
	}
	return grouped
}

// GetMedianOfDrivers returns the median of each driver's own median, so that one car cannot
// outvote the others, and the number of drivers. Each driver's samples must be adjacent.
func GetMedianOfDrivers(samples []Sample) (mph float64, driverCount int) {
	driverMedians := make([]float64, 0, len(samples))
	var driverSpeeds []float64
	for index, sample := range samples {
		driverSpeeds = append(driverSpeeds, sample.Mph)
		if index+1 == len(samples) || samples[index+1].Driver != sample.Driver {
			driverMedians = append(driverMedians, GetMedian(driverSpeeds))
			driverSpeeds = driverSpeeds[:0]
		}
	}
	return GetMedian(driverMedians), len(driverMedians)
}
