package ad

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"covey.app/server/internal/api"
)

// An impression stores no trip id, which would identify the anonymous trips of a deleted route.
const heardAdsSQL = `
SELECT ads.id, title, offer_text, audio_text, link_url, image_id,
	impression.id AS delivery_id, road_label, routes.name AS route_name
FROM trips
JOIN routes ON routes.id = trips.route_id
JOIN ad_impressions AS impression ON impression.user_id = trips.user_id AND kind = 'audio'
	AND at >= started_at AND (ended_at IS NULL OR at <= ended_at)
JOIN ads ON ads.id = impression.ad_id
WHERE trips.id = ? AND trips.user_id = ?
	AND NOT EXISTS (SELECT FROM hidden_ads WHERE user_id = trips.user_id AND ad_id = ads.id)
ORDER BY at`

// ListHeardAds returns each audio ad that started during the user's trip, once. An unknown trip has none.
func (s *Service) ListHeardAds(ctx context.Context, userID, tripID uuid.UUID) ([]api.SponsoredAd, error) {
	var rows []struct {
		Ad
		DeliveryID uuid.UUID
		RoadLabel  string
		RouteName  string
	}
	if err := s.db.WithContext(ctx).Raw(heardAdsSQL, tripID, userID).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("list ads heard on trip %s: %w", tripID, err)
	}
	heard, isListed := []api.SponsoredAd{}, map[uuid.UUID]bool{}
	for _, row := range rows {
		if !isListed[row.ID] {
			heard = append(heard, api.SponsoredAd{
				DeliveryID: row.DeliveryID, Ad: row.toCreative(),
				Reason: api.AdReason{Basis: api.AdReasonBasisSavedRoute, RoadLabel: row.RoadLabel, RouteName: row.RouteName},
			})
		}
		isListed[row.ID] = true
	}
	return heard, nil
}

// HideAd stops serving an ad to the user.
func (s *Service) HideAd(ctx context.Context, userID, adID uuid.UUID) error {
	err := s.db.WithContext(ctx).Exec(`INSERT INTO hidden_ads (user_id, ad_id) VALUES (?, ?) ON CONFLICT DO NOTHING`, userID, adID).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return ErrNotFound
	}
	return err
}
