package mapmatch

import "covey.app/server/internal/geo"

const (
	// A cluster's radius is clusterRadiusFactor times the accuracy, within these limits.
	clusterRadiusFactor = 2.5
	minClusterRadiusMi  = 20 * meter
	maxClusterRadiusMi  = 80 * meter

	// A car is parked when the centroids of two consecutive windows of fixes are within parkedShiftMi.
	parkedWindowSize = 15
	parkedShiftMi    = 15 * meter
	// parkedRadiusMi covers a parked phone's drift, which often exceeds its stated accuracy.
	parkedRadiusMi = 55 * meter
)

// observation is a position that the model must explain.
type observation struct {
	point      geo.Point
	accuracyMi float64
	// isExact marks a point of a saved geometry, as opposed to a GPS position.
	isExact bool
	fixes   []Fix // the cluster that point is the centroid of, if any
}

// clusterFixes replaces each run of nearby fixes with its centroid, which averages
// out noise and reduces a stop to one observation. The first and last fixes are also kept.
func clusterFixes(fixes []Fix) []observation {
	observations := []observation{computeCentroid(fixes[:1])}
	for remaining := fixes; len(remaining) > 0; {
		size := measureCluster(remaining)
		observations = append(observations, computeCentroid(remaining[:size]))
		remaining = remaining[size:]
	}
	return append(observations, computeCentroid(fixes[len(fixes)-1:]))
}

// measureCluster returns how many leading fixes stay near their running centroid.
// A single outlier does not end the cluster.
func measureCluster(fixes []Fix) int {
	radiusMi := min(maxClusterRadiusMi, max(minClusterRadiusMi, clusterRadiusFactor*fixes[0].AccuracyM*meter))
	if isParked(fixes) {
		radiusMi = max(radiusMi, parkedRadiusMi)
	}
	centroid := fixes[0].Point
	isInside := func(index int) bool {
		return index < len(fixes) && geo.DistanceMi(centroid, fixes[index].Point) <= radiusMi
	}
	size := 1
	for ; isInside(size) || isInside(size+1); size++ {
		centroid = geo.Interpolate(centroid, fixes[size].Point, 1/float64(size+1))
	}
	return size
}

// isParked reports whether the car stands still during the leading fixes.
func isParked(fixes []Fix) bool {
	if len(fixes) < 2*parkedWindowSize {
		return false
	}
	first, second := computeCentroid(fixes[:parkedWindowSize]).point, computeCentroid(fixes[parkedWindowSize:2*parkedWindowSize]).point
	// A U-turn also has equal centroids, but far from its first fix.
	return geo.DistanceMi(first, second) <= parkedShiftMi && geo.DistanceMi(first, fixes[0].Point) <= parkedRadiusMi
}

func computeCentroid(fixes []Fix) observation {
	var sum observation
	for _, fix := range fixes {
		sum.point.Lat += fix.Lat
		sum.point.Lng += fix.Lng
		sum.accuracyMi += fix.AccuracyM * meter
	}
	count := float64(len(fixes))
	return observation{
		point:      geo.Point{Lat: sum.point.Lat / count, Lng: sum.point.Lng / count},
		accuracyMi: sum.accuracyMi / count,
		fixes:      fixes,
	}
}
