package trip

import (
	"context"

	"github.com/google/uuid"
)

// ListRouteTrips returns the latest trips that the user ended on a route, newest first.
func (s *Service) ListRouteTrips(ctx context.Context, userID, routeID uuid.UUID) ([]Trip, error) {
	db := s.db.WithContext(ctx)
	if err := checkRouteOwner(db, userID, routeID); err != nil {
		return nil, err
	}
	var trips []Trip
	err := selectWithReportCount(db).Order("started_at DESC").Limit(HistoryTripCount).
		Find(&trips, "route_id = ? AND actual_min IS NOT NULL", routeID).Error
	return trips, err
}

// GetTypicalMinutes returns, by route id, the median time of the latest complete trips on the
// route's current path. A route without such a trip is absent.
func (s *Service) GetTypicalMinutes(ctx context.Context, routeIDs []uuid.UUID) (map[uuid.UUID]float64, error) {
	var rows []struct {
		RouteID    uuid.UUID
		TypicalMin float64
	}
	err := s.db.WithContext(ctx).Raw(`
		SELECT routes.id AS route_id, percentile_cont(0.5) WITHIN GROUP (ORDER BY latest.actual_min) AS typical_min
		FROM routes, LATERAL (
			SELECT actual_min FROM trips
			WHERE route_id = routes.id AND is_complete AND ended_at >= routes.path_changed_at
			ORDER BY started_at DESC LIMIT ?
		) AS latest
		WHERE routes.id IN ?
		GROUP BY routes.id`, HistoryTripCount, routeIDs).Scan(&rows).Error
	typicalMinByRouteID := make(map[uuid.UUID]float64, len(rows))
	for _, row := range rows {
		typicalMinByRouteID[row.RouteID] = row.TypicalMin
	}
	return typicalMinByRouteID, err
}
