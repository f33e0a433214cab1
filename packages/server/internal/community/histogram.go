package community

// maxHistogramMph is the highest speed that a probe can have.
const maxHistogramMph = 120

// speedHistogram counts drivers by whole mph, which gives a median without sorting.
type speedHistogram struct {
	driverCount int
	countsByMph [maxHistogramMph + 1]uint16
}

func (h *speedHistogram) addDriver(mph float64) {
	h.driverCount++
	h.countsByMph[min(roundMph(mph), maxHistogramMph)]++
}

func (h *speedHistogram) addHistogram(other *speedHistogram) {
	h.driverCount += other.driverCount
	for mph := range h.countsByMph {
		h.countsByMph[mph] += other.countsByMph[mph]
	}
}

func (h *speedHistogram) getMedianMph() int {
	return roundMph(float64(h.findMph((h.driverCount-1)/2)+h.findMph(h.driverCount/2)) / 2)
}

// findMph returns the speed at index in the sorted list of the drivers' speeds.
func (h *speedHistogram) findMph(index int) int {
	for mph := range maxHistogramMph {
		if index -= int(h.countsByMph[mph]); index < 0 {
			return mph
		}
	}
	return maxHistogramMph
}
