// Package trip records drives and derives a route's typical driving time from them.
package trip

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
)

const (
	// IdleTimeout is how long a trip stays active after the app last saved it.
	IdleTimeout = 30 * time.Minute
	// MinCompleteShare is the share of its route that a trip covers to count toward the typical time.
	MinCompleteShare = 0.9
	// HistoryTripCount is the number of a route's latest trips that are listed and that give its typical time.
	HistoryTripCount = 10
	// MaxDuration is the longest trip that is accepted.
	MaxDuration = 24 * time.Hour
)

// ErrRouteNotFound reports a route that does not exist or is another user's. Package route returns it too.
var ErrRouteNotFound = apperror.NotFound("route_not_found", "This route no longer exists.")

var (
	errTripNotFound    = apperror.NotFound("trip_not_found", "This trip no longer exists.")
	errInvalidDuration = apperror.InvalidField("endedAt", "A trip ends after it starts, and within 24 hours.")
)

// Trip is one drive of a user. The anonymous trips of deleted routes and accounts are never read.
type Trip struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	RouteID      uuid.UUID
	StartedAt    time.Time
	LastActiveAt time.Time
	EndedAt      *time.Time
	// ActualMin is nil unless the app ended the trip.
	ActualMin  *float64
	DistanceMi float64
	IsComplete bool
	// ReportsMade is read from incident_reports by selectWithReportCount.
	ReportsMade int `gorm:"->"`
}

// ToAPI converts the trip to its API model.
func (t Trip) ToAPI() api.Trip {
	return api.Trip{
		ID:          t.ID,
		RouteID:     t.RouteID,
		StartedAt:   t.StartedAt,
		EndedAt:     t.EndedAt,
		ActualMin:   t.ActualMin,
		DistanceMi:  t.DistanceMi,
		IsComplete:  t.IsComplete,
		ReportsMade: t.ReportsMade,
	}
}

// Service serves each user's own trips.
type Service struct {
	db    *gorm.DB
	clock clockwork.Clock
}

// NewService returns a trip service.
func NewService(db *gorm.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// FindTrip returns one of the user's trips.
func (s *Service) FindTrip(ctx context.Context, userID, tripID uuid.UUID) (Trip, error) {
	var trip Trip
	err := selectWithReportCount(s.db.WithContext(ctx)).Take(&trip, "id = ? AND user_id = ?", tripID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Trip{}, errTripNotFound
	}
	return trip, err
}

// FindActive returns the ids and the start of the trip that the user is driving, or false when there is none.
func (s *Service) FindActive(ctx context.Context, userID uuid.UUID) (Trip, bool, error) {
	trip := Trip{UserID: userID}
	err := s.db.WithContext(ctx).
		Raw("SELECT id, route_id, started_at FROM trips WHERE user_id = ? AND ended_at IS NULL AND last_active_at > ?",
			userID, s.clock.Now().Add(-IdleTimeout)).
		Row().Scan(&trip.ID, &trip.RouteID, &trip.StartedAt)
	if errors.Is(err, sql.ErrNoRows) {
		return Trip{}, false, nil
	}
	return trip, err == nil, err
}

// CloseIdleTrips ends each open trip that was not saved within IdleTimeout.
func (s *Service) CloseIdleTrips(ctx context.Context) error {
	return closeOpenTrips(s.db.WithContext(ctx).Where("last_active_at <= ?", s.clock.Now().Add(-IdleTimeout)))
}

// AnonymizeRouteTrips detaches a route's trips from the route, its user and the user's reports.
func AnonymizeRouteTrips(tx *gorm.DB, userID, routeID uuid.UUID) error {
	// The expiry of incidents locks reports in the same order, which avoids a deadlock.
	err := tx.Exec(`
		UPDATE incident_reports SET trip_id = NULL WHERE (user_id, client_report_id) IN (
			SELECT user_id, client_report_id FROM incident_reports
			WHERE user_id = ? AND trip_id IN (SELECT id FROM trips WHERE route_id = ?)
			ORDER BY user_id, client_report_id FOR UPDATE)`, userID, routeID).Error
	if err != nil {
		return err
	}
	return tx.Model(&Trip{}).Where("route_id = ?", routeID).Updates(map[string]any{"user_id": nil, "route_id": nil}).Error
}

// closeOpenTrips ends the open trips that query selects, at the time they were last saved.
func closeOpenTrips(query *gorm.DB) error {
	return query.Model(&Trip{}).Where("ended_at IS NULL").Update("ended_at", gorm.Expr("last_active_at")).Error
}

const columnsWithReportCountSQL = `trips.*, (
	SELECT count(*) FROM incident_reports WHERE user_id = trips.user_id AND trip_id = trips.id
) AS reports_made`

func selectWithReportCount(db *gorm.DB) *gorm.DB { return db.Select(columnsWithReportCountSQL) }
