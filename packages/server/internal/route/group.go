package route

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/trip"
)

// routeGroup is a set of alternates. Each route names its own group.
type routeGroup struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	Name      string
	CreatedAt time.Time
}

// ListGroups returns the user's groups, oldest first.
func (s *Service) ListGroups(ctx context.Context, userID uuid.UUID) ([]api.RouteGroup, error) {
	var members []struct {
		GroupID, RouteID uuid.UUID
		GroupName        string
	}
	err := s.deps.DB.WithContext(ctx).Raw(`
		SELECT route_groups.id AS group_id, route_groups.name AS group_name, routes.id AS route_id
		FROM route_groups JOIN routes ON routes.group_id = route_groups.id
		WHERE route_groups.user_id = ?
		ORDER BY route_groups.created_at, route_groups.id, routes.created_at, routes.name`, userID).Scan(&members).Error
	groups := []api.RouteGroup{}
	for _, member := range members {
		if len(groups) == 0 || groups[len(groups)-1].ID != member.GroupID {
			groups = append(groups, api.RouteGroup{ID: member.GroupID, Name: member.GroupName})
		}
		group := &groups[len(groups)-1]
		group.RouteIds = append(group.RouteIds, member.RouteID)
	}
	return groups, err
}

// CreateGroup groups routes as alternates. A route leaves the group that it was in.
func (s *Service) CreateGroup(ctx context.Context, userID uuid.UUID, input api.RouteGroupInput) (api.RouteGroup, error) {
	var group routeGroup
	err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		firstRoute, err := findRoute(tx, userID, input.RouteIds[0])
		if err != nil {
			return err
		}
		group = newGroup(firstRoute)
		return saveGroup(tx, &group, input)
	})
	return api.RouteGroup{ID: group.ID, Name: group.Name, RouteIds: input.RouteIds}, err
}

// UpdateGroup replaces a group's routes and, when input has one, its name.
func (s *Service) UpdateGroup(ctx context.Context, userID, groupID uuid.UUID, input api.RouteGroupInput) (api.RouteGroup, error) {
	var group routeGroup
	err := s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		err := tx.Take(&group, "id = ? AND user_id = ?", groupID, userID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errGroupNotFound
		}
		if err != nil {
			return err
		}
		return saveGroup(tx, &group, input)
	})
	return api.RouteGroup{ID: group.ID, Name: group.Name, RouteIds: input.RouteIds}, err
}

// DeleteGroup deletes a group and keeps its routes.
func (s *Service) DeleteGroup(ctx context.Context, userID, groupID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *gorm.DB) error {
		result := tx.Delete(&routeGroup{}, "id = ? AND user_id = ?", groupID, userID)
		if result.Error == nil && result.RowsAffected == 0 {
			return errGroupNotFound
		}
		return result.Error
	})
}

// newGroup returns an unsaved group that is named after the route's destination.
func newGroup(route Route) routeGroup {
	name := []rune("To " + route.Waypoints[len(route.Waypoints)-1].Label)
	return routeGroup{ID: uuid.New(), UserID: route.UserID, Name: string(name[:min(len(name), MaxNameLength)])}
}

// findOrCreateGroup returns the id of the route's group.
func findOrCreateGroup(tx *gorm.DB, userID, routeID uuid.UUID) (uuid.UUID, error) {
	route, err := findRoute(tx, userID, routeID)
	if err != nil {
		return uuid.Nil, err
	}
	if route.GroupID != nil {
		return *route.GroupID, nil
	}
	group := newGroup(route)
	return group.ID, saveGroup(tx, &group, api.RouteGroupInput{RouteIds: []uuid.UUID{routeID}})
}

func saveGroup(tx *gorm.DB, group *routeGroup, input api.RouteGroupInput) (err error) {
	if input.Name != nil {
		if group.Name, err = parseName(*input.Name); err != nil {
			return err
		}
	}
	if err := tx.Save(group).Error; err != nil {
		return err
	}
	if err := tx.Model(&Route{}).Where("group_id = ?", group.ID).UpdateColumn("group_id", nil).Error; err != nil {
		return err
	}
	result := tx.Model(&Route{}).Where("user_id = ? AND id IN ?", group.UserID, input.RouteIds).UpdateColumn("group_id", group.ID)
	if result.Error != nil {
		return result.Error
	}
	if int(result.RowsAffected) != len(input.RouteIds) {
		return trip.ErrRouteNotFound
	}
	return deleteEmptyGroups(tx, group.UserID)
}

func deleteEmptyGroups(tx *gorm.DB, userID uuid.UUID) error {
	return tx.Delete(&routeGroup{},
		"user_id = ? AND NOT EXISTS (SELECT FROM routes WHERE routes.group_id = route_groups.id)", userID).Error
}
