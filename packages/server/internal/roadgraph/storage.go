package roadgraph

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"gorm.io/gorm"
)

// reloadInterval is how often a node checks for a newer import.
const reloadInterval = 2 * time.Second

// SaveNetwork replaces the stored network in one transaction and returns its version.
func SaveNetwork(ctx context.Context, db *gorm.DB, network *Network) (int64, error) {
	graph, err := encodeNetwork(network)
	if err != nil {
		return 0, fmt.Errorf("encode road network: %w", err)
	}
	var version int64
	err = db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// The lock serializes imports and does not block readers.
		if err := tx.Exec("LOCK TABLE road_networks IN EXCLUSIVE MODE").Error; err != nil {
			return err
		}
		if err := tx.Exec("DELETE FROM road_networks").Error; err != nil {
			return err
		}
		return tx.Raw("INSERT INTO road_networks (name, graph) VALUES (@name, @graph) RETURNING version",
			map[string]any{"name": network.Name, "graph": graph}).Scan(&version).Error
	})
	if err != nil {
		return 0, fmt.Errorf("save road network: %w", err)
	}
	return version, nil
}

// Reload replaces the current network when db holds a newer version.
func (s *Store) Reload(ctx context.Context, db *gorm.DB) error {
	s.reloadMutex.Lock()
	defer s.reloadMutex.Unlock()
	var row struct {
		Version int64
		Graph   []byte
	}
	err := db.WithContext(ctx).Raw("SELECT version, graph FROM road_networks WHERE version > ?", s.Current().Version).Scan(&row).Error
	if err != nil {
		return fmt.Errorf("read road network: %w", err)
	}
	if row.Version == 0 {
		return nil
	}
	network, err := decodeNetwork(row.Graph, row.Version)
	if err != nil {
		return fmt.Errorf("decode road network version %d; run `covey import-roads` again: %w", row.Version, err)
	}
	s.Replace(ctx, network)
	return nil
}

// WatchImports calls Reload periodically until ctx ends.
func (s *Store) WatchImports(ctx context.Context, db *gorm.DB, logger *slog.Logger) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(reloadInterval):
			if err := s.Reload(ctx, db); err != nil && ctx.Err() == nil {
				logger.Error("reload road network", "error", err)
			}
		}
	}
}
