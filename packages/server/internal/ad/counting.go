package ad

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"covey.app/server/internal/api"
	"covey.app/server/internal/apperror"
)

// ErrDeliveryNotFound is returned for a forged or expired delivery id, and for another user's.
var ErrDeliveryNotFound = apperror.NotFound("delivery_not_found", "That ad is no longer available.")

// countDeliverySQL is one statement, so a concurrent reader sees the delivery
// or its impression but never both or neither. Deleting the delivery is what
// makes its id single-use. It locks the ad and the user before the delivery,
// as a deletion of either does.
const countDeliverySQL = `
WITH delivery AS (
	DELETE FROM ad_deliveries WHERE expires_at > @now AND id = (
		SELECT pending.id FROM ad_deliveries AS pending JOIN ads ON ads.id = ad_id JOIN users ON users.id = user_id
		WHERE pending.id = @id AND user_id = @user_id FOR KEY SHARE OF ads, users)
	RETURNING *
), impression AS (
	INSERT INTO ad_impressions (id, ad_id, user_id, kind, day, road_label, at)
	SELECT id, ad_id, user_id, kind, day, road_label, @now FROM delivery
), first_of_day AS (
	INSERT INTO ad_drivers (ad_id, user_id, last_day) SELECT ad_id, user_id, day FROM delivery
	ON CONFLICT (user_id, ad_id) DO UPDATE SET last_day = excluded.last_day
	WHERE ad_drivers.last_day < excluded.last_day
	RETURNING 1
)
INSERT INTO ad_daily_results AS result (ad_id, day, banner_count, audio_count, driver_count)
SELECT ad_id, day, (kind = 'banner')::int, (kind = 'audio')::int, (SELECT count(*) FROM first_of_day) FROM delivery
ON CONFLICT (ad_id, day) DO UPDATE SET
	banner_count = result.banner_count + excluded.banner_count,
	audio_count = result.audio_count + excluded.audio_count,
	driver_count = result.driver_count + excluded.driver_count`

const recordOutcomeSQL = `
WITH impression AS (
	UPDATE ad_impressions SET outcome = @outcome
	WHERE id = @id AND user_id = @user_id AND kind = 'audio' AND outcome IS NULL RETURNING *
)
UPDATE ad_daily_results AS result SET
	completed_count = completed_count + (outcome = 'completed')::int,
	interrupted_count = interrupted_count + (outcome = 'interrupted')::int
FROM impression WHERE result.ad_id = impression.ad_id AND result.day = impression.day`

const recordTapSQL = `
WITH impression AS (
	UPDATE ad_impressions SET is_tapped = true WHERE id = @id AND user_id = @user_id AND NOT is_tapped RETURNING *
)
UPDATE ad_daily_results AS result SET tap_count = tap_count + 1
FROM impression WHERE result.ad_id = impression.ad_id AND result.day = impression.day`

// RecordImpression counts a delivery on the day on which it was reserved.
func (s *Service) RecordImpression(ctx context.Context, userID, deliveryID uuid.UUID) error {
	return s.recordOnce(ctx, countDeliverySQL, map[string]any{"id": deliveryID, "user_id": userID, "now": s.clock.Now()})
}

// RecordOutcome records how a counted audio ad ended. The first outcome stands.
func (s *Service) RecordOutcome(ctx context.Context, userID, deliveryID uuid.UUID, outcome api.AdOutcome) error {
	return s.recordOnce(ctx, recordOutcomeSQL, map[string]any{"id": deliveryID, "user_id": userID, "outcome": string(outcome)})
}

// RecordTap records that the user opened the offer of a counted delivery.
func (s *Service) RecordTap(ctx context.Context, userID, deliveryID uuid.UUID) error {
	return s.recordOnce(ctx, recordTapSQL, map[string]any{"id": deliveryID, "user_id": userID})
}

// DeleteOldImpressions deletes the impressions past ImpressionRetention. Reports keep their counts.
// It skips locked rows, so it cannot deadlock with an account deletion.
func (s *Service) DeleteOldImpressions(ctx context.Context) error {
	return s.db.WithContext(ctx).Exec(
		"DELETE FROM ad_impressions WHERE id = ANY (ARRAY (SELECT id FROM ad_impressions WHERE at < ? FOR UPDATE SKIP LOCKED))",
		s.clock.Now().Add(-ImpressionRetention)).Error
}

// recordOnce runs a statement that changes a row only the first time. A repeat
// succeeds when the impression named by the parameters id and user_id exists.
func (s *Service) recordOnce(ctx context.Context, statement string, parameters map[string]any) error {
	db := s.db.WithContext(ctx)
	result := db.Exec(statement, parameters)
	if result.Error != nil {
		return fmt.Errorf("record event of delivery %s: %w", parameters["id"], result.Error)
	}
	if result.RowsAffected > 0 {
		return nil
	}
	var isCounted bool
	err := db.Raw(`SELECT EXISTS (SELECT FROM ad_impressions WHERE id = @id AND user_id = @user_id)`, parameters).
		Scan(&isCounted).Error
	if err != nil {
		return fmt.Errorf("find impression %s: %w", parameters["id"], err)
	}
	if !isCounted {
		return ErrDeliveryNotFound
	}
	return nil
}
