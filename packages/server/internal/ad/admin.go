package ad

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/account"
	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
)

// ErrNotFound is returned for an unknown ad id.
var ErrNotFound = apperror.NotFound("ad_not_found", "That ad no longer exists.")

// CreateAd validates input and stores it as a new ad.
func (s *Service) CreateAd(ctx context.Context, input api.AdInput) (api.Ad, error) {
	row := Ad{ID: uuid.New()}
	if err := row.applyInput(input, s.networks.Current()); err != nil {
		return api.Ad{}, err
	}
	return s.finishWrite(row, s.db.WithContext(ctx).Create(&row))
}

// FindAd returns an ad with its targets.
func (s *Service) FindAd(ctx context.Context, adID uuid.UUID) (api.Ad, error) {
	row, err := findAd(s.db.WithContext(ctx), adID)
	return row.toAPI(s.clock.Now()), err
}

// UpdateAd validates input and replaces the ad with it. The ad keeps its results.
func (s *Service) UpdateAd(ctx context.Context, adID uuid.UUID, input api.AdInput) (api.Ad, error) {
	db := s.db.WithContext(ctx)
	row, err := findAd(db, adID)
	if err != nil {
		return api.Ad{}, err
	}
	if err := row.applyInput(input, s.networks.Current()); err != nil {
		return api.Ad{}, err
	}
	return s.finishWrite(row, db.Select("*").Updates(&row))
}

// SetActive pauses or resumes an ad.
func (s *Service) SetActive(ctx context.Context, adID uuid.UUID, isActive bool) (api.Ad, error) {
	if err := s.db.WithContext(ctx).Model(&Ad{}).Where("id = ?", adID).Update("active", isActive).Error; err != nil {
		return api.Ad{}, fmt.Errorf("set ad %s active: %w", adID, err)
	}
	return s.FindAd(ctx, adID)
}

// DuplicateAd stores a copy that is paused, so it cannot run before it is edited.
func (s *Service) DuplicateAd(ctx context.Context, adID uuid.UUID) (api.Ad, error) {
	db := s.db.WithContext(ctx)
	row, err := findAd(db, adID)
	if err != nil {
		return api.Ad{}, err
	}
	row.ID, row.Active, row.CreatedAt = uuid.New(), false, s.clock.Now()
	return s.finishWrite(row, db.Create(&row))
}

// DeleteAd deletes an ad with its deliveries and results. Reservations of the ad would wait for that
// to finish, so it is paused first.
func (s *Service) DeleteAd(ctx context.Context, adID uuid.UUID) error {
	if _, err := s.SetActive(ctx, adID, false); err != nil {
		return err
	}
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := account.BlockDeletions(tx); err != nil {
			return err
		}
		_, err := s.finishWrite(Ad{ID: adID}, tx.Delete(&Ad{}, "id = ?", adID))
		return err
	})
}

// DeleteUnusedImages deletes old uploads that no ad refers to.
func (s *Service) DeleteUnusedImages(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec(`DELETE FROM ad_images
		WHERE created_at < ? AND NOT EXISTS (SELECT FROM ads WHERE image_id = ad_images.id)`,
		s.clock.Now().Add(-unusedImageLifetime)).Error
}

// finishWrite converts the result of writing row to the reply.
func (s *Service) finishWrite(row Ad, result *gorm.DB) (api.Ad, error) {
	switch {
	case errors.Is(result.Error, gorm.ErrForeignKeyViolated):
		return api.Ad{}, apperror.InvalidField("imageUrl", messageUploadImage)
	case result.Error != nil:
		return api.Ad{}, fmt.Errorf("write ad %s: %w", row.ID, result.Error)
	case result.RowsAffected == 0:
		return api.Ad{}, ErrNotFound
	}
	return row.toAPI(s.clock.Now()), nil
}

func findAd(db *gorm.DB, adID uuid.UUID) (Ad, error) {
	var row Ad
	err := db.Take(&row, "id = ?", adID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Ad{}, ErrNotFound
	}
	return row, err
}
