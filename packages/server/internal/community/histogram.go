package community

// maxHistogramMph is the highest speed that a probe can have.
const maxHistogramMph = 120

// speedHistogram counts drivers by whole mph, which gives a median without sorting.
type speedHistogram struct {
	driverCount int
	countsByMph [maxHistogramMph + 1]int
}

// countDriver adds a driver for a change of +1, and removes one for -1.
func (h *speedHistogram) countDriver(mph float64, change int) {
	h.driverCount += change
	h.countsByMph[min(roundMph(mph), maxHistogramMph)] += change
}

func (h *speedHistogram) getMedianMph() int {
	return roundMph(float64(h.findMph((h.driverCount-1)/2)+h.findMph(h.driverCount/2)) / 2)
}

// findMph returns the speed at index in the sorted list of the drivers' speeds.
func (h *speedHistogram) findMph(index int) int {
	for mph := range maxHistogramMph {
		if index -= h.countsByMph[mph]; index < 0 {
			return mph
		}
	}
	return maxHistogramMph
}
