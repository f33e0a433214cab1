package route

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/trip"
)

// CreateRoute saves a new route.
func (s *Service) CreateRoute(ctx context.Context, userID uuid.UUID, input api.RouteInput) (Route, error) {
	route := Route{ID: uuid.New(), UserID: userID}
	if err := s.applyInput(&route, input); err != nil {
		return Route{}, err
	}
	err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		var routeCount int64
		if err := tx.Model(&Route{}).Where("user_id = ?", userID).Count(&routeCount).Error; err != nil {
			return err
		}
		if routeCount >= MaxRouteCount {
			return errTooManyRoutes
		}
		return saveRoute(tx, &route, input.AlternateOfRouteID)
	})
	return route, err
}

// UpdateRoute replaces the name, color and path of a route.
func (s *Service) UpdateRoute(ctx context.Context, userID, routeID uuid.UUID, input api.RouteInput) (Route, error) {
	var route Route
	err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) (err error) {
		if route, err = findRoute(tx, userID, routeID); err != nil {
			return err
		}
		if err := s.applyInput(&route, input); err != nil {
			return err
		}
		return saveRoute(tx, &route, input.AlternateOfRouteID)
	})
	return route, err
}

// DeleteRoute deletes a route with its reminders, and keeps its trips as anonymous records.
func (s *Service) DeleteRoute(ctx context.Context, userID, routeID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		route, err := findRoute(tx, userID, routeID)
		if err != nil {
			return err
		}
		if err := trip.AnonymizeRouteTrips(tx, userID, route.ID); err != nil {
			return err
		}
		if err := tx.Delete(&route).Error; err != nil {
			return err
		}
		return deleteEmptyGroups(tx, userID)
	})
}

// applyInput validates input and copies it to route. An unchanged path is not validated again,
// so a route that a network import left partly off the network can still be renamed.
func (s *Service) applyInput(route *Route, input api.RouteInput) (err error) {
	if route.Name, err = parseName(input.Name); err != nil {
		return err
	}
	route.Color = input.Color
	route.Mode = input.Mode
	isPathUnchanged := input.Geometry == route.Geometry && slices.Equal(input.SegmentIds, route.SegmentIDs)
	if !isPathUnchanged {
		network := s.deps.Roads.Current()
		path, err := parsePath(network, input)
		if err != nil {
			return err
		}
		route.setPath(network, path)
		route.SavedGeometry = route.Geometry
		route.PathChangedAt = s.deps.Clock.Now()
		route.Waypoints = labelEnds(path)
	}
	if input.Waypoints != nil {
		route.Waypoints = *input.Waypoints
	}
	return nil
}

func saveRoute(tx *gorm.DB, route *Route, alternateOfRouteID *uuid.UUID) error {
	if alternateOfRouteID != nil {
		groupID, err := findOrCreateGroup(tx, route.UserID, *alternateOfRouteID)
		if err != nil {
			return err
		}
		route.GroupID = &groupID
	}
	err := tx.Save(route).Error
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return errNameTaken
	}
	if err != nil {
		return err
	}
	return deleteEmptyGroups(tx, route.UserID)
}
