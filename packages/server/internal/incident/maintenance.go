package incident

import (
	"context"
	"slices"

	"github.com/lib/pq"

	"covey.app/server/internal/api"
	"covey.app/server/internal/roadgraph"
)

// ClearExpired stores and announces the end of each expired incident. Reads do not depend on it.
func (s *Service) ClearExpired(ctx context.Context) error {
	return s.updateActive(ctx, "expires_at <= ?", s.clock.Now(), func(r *record) {
		r.Status = api.IncidentStatusCleared
	})
}

// Resnap moves the active incidents of older networks onto the current one.
func (s *Service) Resnap(ctx context.Context) error {
	network := s.networks.Current()
	return s.updateActive(ctx, "network_version < ?", network.Version, func(r *record) { r.snapTo(network) })
}

// snapTo keeps an anchor whose segment still exists, and one with no road nearby.
func (r *record) snapTo(network *roadgraph.Network) {
	anchors := slices.Clone(r.Anchors)
	for i, previous := range anchors {
		if _, exists := network.FindSegment(previous.SegmentID); exists {
			continue
		}
		if position, isFound := network.Snap(previous.Point, &previous.HeadingDeg, SnapRadiusMi); isFound {
			anchors[i] = createAnchor(position, previous.IsReported)
		}
	}
	if segment, exists := network.FindSegment(anchors[0].SegmentID); exists {
		r.Road = segment.Road.ToAPI()
	}
	r.setAnchors(anchors)
	r.NetworkVersion = network.Version
}

func (s *Service) updateActive(ctx context.Context, condition string, argument any, update func(*record)) error {
	return s.runExclusively(ctx, func(tx *transaction) error {
		var records []*record
		if err := tx.selectForUpdate().Where("status = 'active'").Where(condition, argument).Find(&records).Error; err != nil {
			return err
		}
		for _, r := range records {
			update(r)
			if err := tx.saveRecord(r); err != nil {
				return err
			}
		}
		return nil
	})
}

// DeleteOld deletes the ended incidents that are past their retention. One that a feed still lists
// stays, so that it stays cleared.
func (s *Service) DeleteOld(ctx context.Context) error {
	return s.runExclusively(ctx, func(tx *transaction) error {
		var expiredIDs []string
		err := tx.db.Raw(`
			SELECT id FROM incidents
			WHERE status <> 'active' AND feed_checksum = '' AND (
				updated_at < ? OR
				updated_at < ? AND source = 'public' AND NOT EXISTS (SELECT FROM incident_reports WHERE incident_id = id))
			FOR UPDATE`,
			tx.now.Add(-Retention), tx.now.Add(-PublicRetention)).Scan(&expiredIDs).Error
		if err != nil {
			return err
		}
		// A route deletion locks reports in the same order, which avoids a deadlock.
		err = tx.db.Exec(`SELECT FROM incident_reports WHERE incident_id = ANY (?::uuid[])
			ORDER BY user_id, client_report_id FOR UPDATE`, pq.StringArray(expiredIDs)).Error
		if err != nil {
			return err
		}
		return tx.db.Exec("DELETE FROM incidents WHERE id = ANY (?::uuid[])", pq.StringArray(expiredIDs)).Error
	})
}
