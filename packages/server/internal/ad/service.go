package ad

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"covey.app/server/internal/roadgraph"
	"covey.app/server/internal/roadsearch"
	"covey.app/server/internal/route"
	"covey.app/server/internal/traffic"
	"covey.app/server/internal/trip"
)

// ProgressSource tells where a sharing driver is, from the probes that the server already has.
type ProgressSource interface {
	// FindLastProbe returns false when the user has sent no recent probe after since.
	FindLastProbe(ctx context.Context, userID uuid.UUID, since time.Time) (traffic.Probe, bool, error)
}

// Service manages, serves and counts ads.
type Service struct {
	db         *gorm.DB
	clock      clockwork.Clock
	networks   *roadgraph.Store
	roadSearch *roadsearch.Service
	routes     *route.Service
	trips      *trip.Service
	progress   ProgressSource

	catalogs catalogCache
	rotation *rotation
}

// NewService returns a service that loads its ads on first use.
func NewService(db *gorm.DB, clock clockwork.Clock, networks *roadgraph.Store, roadSearch *roadsearch.Service,
	routes *route.Service, trips *trip.Service, progress ProgressSource,
) *Service {
	return &Service{
		db: db, clock: clock, networks: networks, roadSearch: roadSearch,
		routes: routes, trips: trips, progress: progress, rotation: newRotation(),
	}
}
