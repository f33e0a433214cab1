package ad

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"covey.app/server/internal/api"
	"covey.app/server/internal/geo"
	"covey.app/server/internal/mapmatch"
	"covey.app/server/internal/roadgraph"
)

const rematchBatchSize = 100

// RematchTargets moves the ads of older road networks to the current one, by
// their geometry. Several nodes can run it at once.
func (s *Service) RematchTargets(ctx context.Context) error {
	network := s.networks.Current()
	db := s.db.WithContext(ctx)
	var batch []Ad
	return db.Select("id", "targets").Where("network_version < ?", network.Version).
		FindInBatches(&batch, rematchBatchSize, func(*gorm.DB, int) error {
			for _, row := range batch {
				if err := rematchAd(db, network, row); err != nil {
					return fmt.Errorf("rematch ad %s: %w", row.ID, err)
				}
			}
			return nil
		}).Error
}

func rematchAd(db *gorm.DB, network *roadgraph.Network, row Ad) error {
	for index := range row.Targets {
		segmentIDs, err := matchTarget(network, row.Targets[index])
		if err != nil {
			return err
		}
		row.Targets[index].SegmentIds = segmentIDs
	}
	row.setTargets(row.Targets, network.Version)
	// The condition keeps an edit that was made on the new network in the meantime.
	return db.Select("targets", "segment_ids", "network_version").
		Where("network_version < ?", network.Version).Updates(&row).Error
}

func matchTarget(network *roadgraph.Network, target api.AdTarget) ([]string, error) {
	if target.Circle != nil {
		return findSegmentsInCircle(network, *target.Circle).listIDs(), nil
	}
	var segmentIDs []string
	for _, geometry := range target.Geometries {
		points, err := geo.DecodePolyline(geometry)
		if err != nil {
			return nil, err
		}
		segmentIDs = append(segmentIDs, mapmatch.Rematch(network, points).SegmentIDs()...)
	}
	return findTargetableSegments(network, segmentIDs).listIDs(), nil
}
