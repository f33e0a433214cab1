package ad

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/lib/pq"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
	"covey.app/server/internal/trip"
)

// ReserveNextAd chooses the best eligible ad for user and reserves one impression
// of it. It returns nil when no ad fits.
func (s *Service) ReserveNextAd(ctx context.Context, user account.User, request api.GetNextAdParams) (*api.AdDelivery, error) {
	now := s.clock.Now()
	matches, err := s.rankUserSegments(ctx, user, request, now)
	if err != nil || len(matches) == 0 {
		return nil, err
	}
	ads, err := s.catalogs.getCatalog(ctx, s.db, now)
	if err != nil {
		return nil, err
	}
	candidates := ads.findCandidates(matches, now)
	if isEmpty(candidates) {
		return nil, nil
	}
	return s.reserveBest(ctx, ads, candidates, user.ID, request.Kind, now)
}

// rankUserSegments returns the segments that an ad may target in this request.
func (s *Service) rankUserSegments(ctx context.Context, user account.User, request api.GetNextAdParams, now time.Time) ([]rankedSegments, error) {
	isAudio := request.Kind == api.AdKindAudio
	if isAudio && !user.AudioEnabled {
		return nil, nil
	}
	if isAudio || request.TripID != nil {
		activeTrip, isDriving, err := s.trips.FindActive(ctx, user.ID)
		switch {
		case err != nil:
			return nil, err
		case isAudio && isDriving && now.Sub(activeTrip.StartedAt) < AudioStartDelay:
			return nil, nil
		case request.TripID != nil && (!isDriving || activeTrip.ID != *request.TripID):
			return nil, nil
		case request.TripID != nil:
			return s.rankDrive(ctx, user, activeTrip, now)
		}
	}
	if request.RouteID != nil {
		routeName, path, err := s.routes.FindNamedPath(ctx, user.ID, *request.RouteID)
		return rankRoute(routeName, path), err
	}
	return s.rankSavedRoutes(ctx, user.ID, now)
}

func (s *Service) rankDrive(ctx context.Context, user account.User, activeTrip trip.Trip, now time.Time) ([]rankedSegments, error) {
	routeName, path, err := s.routes.FindNamedPath(ctx, user.ID, activeTrip.RouteID)
	if err != nil || !user.SharingEnabled {
		return rankRoute(routeName, path), err
	}
	probe, hasProbe, err := s.progress.FindLastProbe(ctx, user.ID, activeTrip.StartedAt)
	if err != nil {
		return nil, err
	}
	spans, silence := path.Spans, now.Sub(activeTrip.StartedAt)
	if hasProbe {
		spans, silence = listSpansAfter(spans, probe.GetCurrentSegmentID()), now.Sub(probe.RecordedAt)
	}
	// An older probe is no longer in memory, so the driver can be anywhere on the route.
	if silence > traffic.ProbeWindow {
		return nil, nil
	}
	return rankAhead(routeName, skipReachableSpans(spans, silence)), nil
}

// savedRoutesSQL reads only what ranking needs; a route's geometry is most of its row.
const savedRoutesSQL = `
SELECT name, array_to_string(segment_ids, ' ') AS segment_ids, ARRAY (
	SELECT extract(epoch FROM started_at)::bigint FROM trips WHERE route_id = routes.id AND started_at > ?
) AS trip_starts FROM routes WHERE user_id = ? ORDER BY created_at, name`

func (s *Service) rankSavedRoutes(ctx context.Context, userID uuid.UUID, now time.Time) ([]rankedSegments, error) {
	var routes []struct {
		Name       string
		SegmentIDs string        `gorm:"column:segment_ids"`
		TripStarts pq.Int64Array `gorm:"type:bigint[]"`
	}
	if err := s.db.WithContext(ctx).Raw(savedRoutesSQL, now.Add(-habitHistory), userID).Scan(&routes).Error; err != nil {
		return nil, fmt.Errorf("read routes and trips for ad ranking: %w", err)
	}
	matches := make([]rankedSegments, len(routes))
	for index, savedRoute := range routes {
		var tripStarts []time.Time
		for _, unixSeconds := range savedRoute.TripStarts {
			tripStarts = append(tripStarts, time.Unix(unixSeconds, 0))
		}
		matches[index] = rankByHabit(savedRoute.Name, strings.Fields(savedRoute.SegmentIDs), tripStarts, now)
	}
	return matches, nil
}

func (s *Service) explainChoice(chosen candidate) api.AdReason {
	var road roadgraph.Road
	if segment, isFound := s.networks.Current().FindSegment(chosen.segmentID); isFound {
		road = segment.Road
	}
	return api.AdReason{
		Basis: chosen.match.basis, RoadLabel: formatRoadLabel(road),
		RouteName: chosen.match.routeName, TargetOffsetMi: chosen.match.offsetMi,
	}
}
