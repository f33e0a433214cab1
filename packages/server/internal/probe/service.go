// Package probe decides which of a driver's speed measurements reach the traffic engine.
package probe

import (
	"context"
	"slices"
	"sync"

	"github.com/jonboulle/clockwork"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/route"
	"covey.app/server/internal/traffic"
	"covey.app/server/internal/trip"
)

// homeRadiusMi is the distance from a route's ends within which residential streets are discarded.
const homeRadiusMi = 0.25

var (
	errSharingDisabled = apperror.Forbidden("sharing_disabled", "Sharing is off for this account.")
	errNoActiveTrip    = apperror.Conflict("no_active_trip", "A probe needs an active trip.")
)

// Input is a probe as the app sends it, with either SegmentIDs or Position.
type Input struct {
	Mph        float64
	SegmentIDs []string
	Position   *api.ProbePosition
}

// Service checks probes. It is safe for concurrent use.
type Service struct {
	Clock   clockwork.Clock
	Roads   *roadgraph.Store
	Routes  *route.Service
	Trips   *trip.Service
	Traffic *traffic.Service

	// mutex makes the check against a driver's previous probe and the queueing one step.
	mutex sync.Mutex
}

// Accept queues a probe of user, or returns the *apperror.Error that refuses it.
func (s *Service) Accept(ctx context.Context, user account.User, input Input) error {
	if user.Suspended {
		return account.ErrSuspended
	}
	if !user.SharingEnabled {
		return errSharingDisabled
	}
	network := s.Roads.Current()
	segments, err := resolveSegments(network, input)
	if err != nil {
		return err
	}
	activeTrip, isActive, err := s.Trips.FindActive(ctx, user.ID)
	if err != nil {
		return err
	}
	if !isActive {
		return errNoActiveTrip
	}
	segmentIDs, err := s.listStoredSegmentIDs(ctx, activeTrip, segments)
	if err != nil {
		return err
	}
	driver, err := s.Traffic.GetPseudonym(ctx, user.ID)
	if err != nil {
		return err
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	now := s.Clock.Now()
	if err := checkMovement(segments, input.Mph, s.findPrevious(network, driver, activeTrip)); err != nil {
		return err
	}
	return s.Traffic.QueueProbe(traffic.Probe{Driver: driver, SegmentIDs: segmentIDs, Mph: input.Mph, RecordedAt: now})
}

func (s *Service) findPrevious(network *roadgraph.Network, driver traffic.Pseudonym, activeTrip trip.Trip) previousProbe {
	last, isFound := s.Traffic.GetLastProbe(driver)
	if !isFound {
		return previousProbe{age: traffic.ProbeWindow}
	}
	previous := previousProbe{age: s.Clock.Since(last.RecordedAt)}
	if last.RecordedAt.After(activeTrip.StartedAt) {
		previous.segment, _ = network.FindSegment(last.GetCurrentSegmentID())
	}
	return previous
}

// listStoredSegmentIDs leaves out the residential segments near the ends of the trip's route.
func (s *Service) listStoredSegmentIDs(ctx context.Context, activeTrip trip.Trip, segments []*roadgraph.Segment) ([]string, error) {
	var routeEnds []geo.Point
	if slices.ContainsFunc(segments, isResidential) {
		path, err := s.Routes.FindPath(ctx, activeTrip.UserID, activeTrip.RouteID)
		if err != nil {
			return nil, err
		}
		routeEnds = []geo.Point{path.Geometry[0], path.Geometry[len(path.Geometry)-1]}
	}
	var segmentIDs []string
	for _, segment := range segments {
		isNear := func(end geo.Point) bool { return geo.Project(segment.Geometry, end).DistanceMi <= homeRadiusMi }
		if !isResidential(segment) || !slices.ContainsFunc(routeEnds, isNear) {
			segmentIDs = append(segmentIDs, segment.ID)
		}
	}
	return segmentIDs, nil
}

func isResidential(segment *roadgraph.Segment) bool {
	return segment.Road.Class == api.RoadClassResidential
}
