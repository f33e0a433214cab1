package account

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/plaintext"
)

// ListPlaces returns a user's saved places, ordered by label.
func (s *Service) ListPlaces(ctx context.Context, userID uuid.UUID) ([]api.Place, error) {
	places := []api.Place{}
	err := s.deps.DB.WithContext(ctx).Order("lower(label)").Find(&places, "user_id = ?", userID).Error
	return places, err
}

// SavePlace stores a place, replacing the user's place with the same label in any case.
func (s *Service) SavePlace(ctx context.Context, userID uuid.UUID, input api.PlaceInput) (api.Place, error) {
	place := api.Place{Label: plaintext.CollapseSpaces(input.Label), Lat: input.Lat, Lng: input.Lng}
	if place.Label == "" {
		return api.Place{}, errBlankPlaceLabel
	}
	if input.Address != nil {
		place.Address = plaintext.CollapseSpaces(*input.Address)
	}
	err := s.deps.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := LockUser(tx, userID); err != nil {
			return err
		}
		err := tx.Raw(`
			INSERT INTO places (id, user_id, label, address, lat, lng) VALUES (?, ?, ?, ?, ?, ?)
			ON CONFLICT (user_id, lower(label)) DO UPDATE
			SET label = excluded.label, address = excluded.address, lat = excluded.lat, lng = excluded.lng
			RETURNING *`, uuid.New(), userID, place.Label, place.Address, place.Lat, place.Lng).Scan(&place).Error
		if err != nil {
			return err
		}
		var placeCount int64
		if err := tx.Model(&api.Place{}).Where("user_id = ?", userID).Count(&placeCount).Error; err != nil {
			return err
		}
		if placeCount > MaxPlaceCount {
			return errTooManyPlaces
		}
		return nil
	})
	return place, err
}

// DeletePlace deletes one of the user's places.
func (s *Service) DeletePlace(ctx context.Context, userID, placeID uuid.UUID) error {
	result := s.deps.DB.WithContext(ctx).Delete(&api.Place{}, "id = ? AND user_id = ?", placeID, userID)
	if result.Error == nil && result.RowsAffected == 0 {
		return errPlaceNotFound
	}
	return result.Error
}
