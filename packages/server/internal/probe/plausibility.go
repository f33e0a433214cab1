package probe

import (
	"fmt"
	"time"

	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
)

const (
	// MinInterval is the shortest time between a driver's probes. The app sends one every
	// 30 seconds, and the network can delay one more than the next.
	MinInterval = 20 * time.Second

	maxSegmentCount = 60
	maxMph          = 120
	// maxMphOverFreeFlow is the most by which a probe may exceed its fastest segment's free-flow speed.
	maxMphOverFreeFlow = 50
	// maxDistanceMi covers a probe that a tunnel held back for a minute.
	maxDistanceMi = 3
	// A probe may cover distanceFactor times what its speed and interval give, plus distanceSlackMi.
	distanceFactor  = 2
	distanceSlackMi = 0.5
	snapRadiusMi    = 50 / geo.MetersPerMile
)

var (
	errNoLocation     = apperror.Invalid("invalid_probe", "A probe needs either segmentIds or position.")
	errTooManyIDs     = apperror.Invalid("invalid_probe", fmt.Sprintf("segmentIds may have at most %d items.", maxSegmentCount))
	errInvalidHeading = apperror.Invalid("invalid_probe", "position.headingDeg must be from 0 to 360.")
	errNoRoadNearby   = apperror.Unprocessable("no_road_nearby", "position is more than 50 m from any road.")
	errImplausibleMph = apperror.Unprocessable("implausible_speed", "mph is not a plausible speed for these segments.")
	errImplausibleMi  = apperror.Unprocessable("implausible_distance", "These segments cannot be driven in the time since the previous probe.")
)

// previousProbe describes a driver's last accepted probe.
type previousProbe struct {
	age time.Duration
	// segment is where it ended, or nil when that is unknown or was on another trip.
	segment *roadgraph.Segment
}

// resolveSegments returns the one or more segments of input.
func resolveSegments(network *roadgraph.Network, input Input) ([]*roadgraph.Segment, error) {
	if (len(input.SegmentIDs) > 0) == (input.Position != nil) {
		return nil, errNoLocation
	}
	if input.Position != nil {
		return snapPosition(network, geo.Point{Lat: input.Position.Lat, Lng: input.Position.Lng}, input.Position.HeadingDeg)
	}
	if len(input.SegmentIDs) > maxSegmentCount {
		return nil, errTooManyIDs
	}
	segments := make([]*roadgraph.Segment, len(input.SegmentIDs))
	for index, segmentID := range input.SegmentIDs {
		segment, isFound := network.FindSegment(segmentID)
		if !isFound {
			return nil, roadgraph.ErrUnknownSegment
		}
		segments[index] = segment
	}
	return segments, nil
}

func snapPosition(network *roadgraph.Network, point geo.Point, headingDeg float64) ([]*roadgraph.Segment, error) {
	if headingDeg < 0 || headingDeg > 360 {
		return nil, errInvalidHeading
	}
	if !network.Covers(point) {
		return nil, roadgraph.ErrOutsideCoverage
	}
	position, isFound := network.Snap(point, &headingDeg, snapRadiusMi)
	if !isFound {
		return nil, errNoRoadNearby
	}
	return []*roadgraph.Segment{position.Segment}, nil
}

// checkMovement checks the cadence, the speed and the distance of a probe.
func checkMovement(segments []*roadgraph.Segment, mph float64, previous previousProbe) error {
	if previous.age < MinInterval {
		message := fmt.Sprintf("Probes must be at least %s apart.", MinInterval)
		return apperror.RateLimited("probe_too_frequent", message, MinInterval-previous.age)
	}
	freeFlowMph := 0.0
	for _, segment := range segments {
		freeFlowMph = max(freeFlowMph, segment.FreeFlowMph)
	}
	if mph < 0 || mph > min(maxMph, freeFlowMph+maxMphOverFreeFlow) {
		return errImplausibleMph
	}
	if getMinDistanceMi(segments) > min(maxDistanceMi, distanceFactor*mph*previous.age.Hours()+distanceSlackMi) {
		return errImplausibleMi
	}
	// Probes can be lost in between, so the jump is bounded by maxMph and not by mph.
	if previous.segment != nil && getGapMi(previous.segment, segments[0]) > maxMph*previous.age.Hours()+distanceSlackMi {
		return errImplausibleMi
	}
	return nil
}

// getMinDistanceMi returns the distance from the end of the first segment to the start of the last.
func getMinDistanceMi(segments []*roadgraph.Segment) float64 {
	distanceMi := 0.0
	for index := 1; index < len(segments); index++ {
		distanceMi += getGapMi(segments[index-1], segments[index])
		if index < len(segments)-1 {
			distanceMi += segments[index].LengthMi
		}
	}
	return distanceMi
}

// getGapMi returns the straight line from the end of one segment to the start of another.
func getGapMi(from, to *roadgraph.Segment) float64 {
	return geo.DistanceMi(from.Geometry[len(from.Geometry)-1], to.Geometry[0])
}
