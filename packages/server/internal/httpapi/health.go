package httpapi

import (
	"context"
	"time"

	"gorm.io/gorm"
)

const healthCheckTimeout = 3 * time.Second

// HealthHandlers serves the readiness check. It ignores Redis, without which a node still serves:
// a Redis outage must not make a load balancer drop every node.
type HealthHandlers struct {
	DB *gorm.DB
}

func (h HealthHandlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if h.DB.WithContext(ctx).Exec("SELECT 1").Error != nil {
		return nil, errNotReady
	}
	return GetHealth200Response{}, nil
}
