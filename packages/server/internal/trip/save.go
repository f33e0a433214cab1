package trip

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
)

// updateOpenTripSQL renews or ends an open trip that stays on its route. That needs no lock or
// check: the route is the user's, and the user has no other open trip.
const updateOpenTripSQL = `
UPDATE trips SET started_at = @StartedAt, last_active_at = @LastActiveAt, ended_at = @EndedAt,
	actual_min = @ActualMin, distance_mi = @DistanceMi, is_complete = @IsComplete
WHERE id = @ID AND user_id = @UserID AND route_id = @RouteID AND ended_at IS NULL
RETURNING ` + columnsWithReportCountSQL

// SaveTrip registers, renews, reroutes or ends a trip. An open trip closes the user's other open
// trip. A trip that the app has ended is returned unchanged.
func (s *Service) SaveTrip(ctx context.Context, userID, tripID uuid.UUID, input api.TripInput) (Trip, error) {
	trip, err := s.parseTrip(userID, tripID, input)
	if err != nil {
		return Trip{}, err
	}
	var updated Trip
	if result := s.db.WithContext(ctx).Raw(updateOpenTripSQL, trip).Scan(&updated); result.Error != nil || result.RowsAffected > 0 {
		return updated, result.Error
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.LockUser(tx, userID); err != nil {
			return err
		}
		var stored Trip
		// updateOpenTripSQL can end the trip without the user's lock.
		result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Find(&stored, "id = ? AND user_id = ?", tripID, userID)
		if result.Error != nil || stored.ActualMin != nil {
			return result.Error
		}
		if err := checkRouteOwner(tx, userID, trip.RouteID); err != nil {
			return err
		}
		if trip.EndedAt == nil {
			if err := closeOpenTrips(tx.Where("user_id = ? AND id <> ?", userID, tripID)); err != nil {
				return err
			}
		}
		if result.RowsAffected > 0 {
			return tx.Save(&trip).Error
		}
		return tx.Create(&trip).Error
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		// The id belongs to another user's trip or to an anonymous one.
		return Trip{}, errTripNotFound
	}
	if err != nil {
		return Trip{}, err
	}
	return s.FindTrip(ctx, userID, tripID)
}

func (s *Service) parseTrip(userID, tripID uuid.UUID, input api.TripInput) (Trip, error) {
	trip := Trip{
		ID:           tripID,
		UserID:       userID,
		RouteID:      input.RouteID,
		StartedAt:    input.StartedAt.UTC(),
		LastActiveAt: s.clock.Now(),
	}
	if input.DistanceMi != nil {
		trip.DistanceMi = *input.DistanceMi
	}
	if input.EndedAt == nil {
		return trip, nil
	}
	duration := input.EndedAt.Sub(input.StartedAt)
	if duration < 0 || duration > MaxDuration {
		return Trip{}, errInvalidDuration
	}
	trip.EndedAt = new(input.EndedAt.UTC())
	trip.ActualMin = new(duration.Minutes())
	trip.IsComplete = input.CoveredShare != nil && *input.CoveredShare >= MinCompleteShare
	return trip, nil
}

func checkRouteOwner(db *gorm.DB, userID, routeID uuid.UUID) error {
	var routeCount int64
	err := db.Table("routes").Where("id = ? AND user_id = ?", routeID, userID).Count(&routeCount).Error
	if err == nil && routeCount == 0 {
		return ErrRouteNotFound
	}
	return err
}
