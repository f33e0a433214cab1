// Package route stores users' routes, their groups of alternates and their
// departure reminders, and estimates driving times.
package route

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/lib/pq"
	"gorm.io/gorm"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/incident"
	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/traffic"
	"covey.app/server/internal/trip"
)

// Route is a saved path.
type Route struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	GroupID    *uuid.UUID
	Name       string
	Color      string
	Mode       api.RouteMode
	SegmentIDs pq.StringArray `gorm:"column:segment_ids;type:text[]"`
	Geometry   string
	// SavedGeometry is Geometry as the user saved it; every rematch starts from it.
	SavedGeometry string
	Waypoints     []api.Waypoint `gorm:"serializer:json"`
	LengthMi      float64
	// NetworkVersion is the road network that SegmentIDs belong to.
	NetworkVersion int64
	PathChangedAt  time.Time
	CreatedAt      time.Time
	UpdatedAt      time.Time
}

// Dependencies are the collaborators of a Service.
type Dependencies struct {
	DB        *gorm.DB
	Clock     clockwork.Clock
	Roads     *roadgraph.Store
	Traffic   *traffic.Service
	Incidents *incident.Service
	Trips     *trip.Service
	// CountDriversToday returns the size of a path's community, or nil when it is too small to show.
	CountDriversToday func(roadgraph.Path) *int
}

// Service serves each user's own routes. Another user's id is reported as not found.
type Service struct{ deps Dependencies }

// NewService returns a route service.
func NewService(deps Dependencies) *Service { return &Service{deps: deps} }

// FindRoute returns one of the user's routes as stored, without SavedGeometry.
func (s *Service) FindRoute(ctx context.Context, userID, routeID uuid.UUID) (Route, error) {
	return findRoute(s.deps.DB.WithContext(ctx).Omit("saved_geometry"), userID, routeID)
}

// ListRoutes returns the user's routes as stored, without SavedGeometry, oldest first.
func (s *Service) ListRoutes(ctx context.Context, userID uuid.UUID) ([]Route, error) {
	var routes []Route
	err := s.deps.DB.WithContext(ctx).Omit("saved_geometry").Order("created_at, name").Find(&routes, "user_id = ?", userID).Error
	return routes, err
}

func findRoute(db *gorm.DB, userID, routeID uuid.UUID) (Route, error) {
	var route Route
	err := db.Take(&route, "id = ? AND user_id = ?", routeID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Route{}, trip.ErrRouteNotFound
	}
	return route, err
}

// runUserTransaction runs change while no other transaction changes the user's routes, so that
// the limits hold under concurrent requests.
func (s *Service) runUserTransaction(ctx context.Context, userID uuid.UUID, change func(tx *gorm.DB) error) error {
	return s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, userID); err != nil {
			return err
		}
		return change(tx)
	})
}
