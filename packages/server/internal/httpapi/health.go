package httpapi

import (
	"context"
	"time"

	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"covey.app/server/internal/apperror"
)

const healthCheckTimeout = 3 * time.Second

var errNotReady = apperror.Unavailable("not_ready", "Covey isn’t available right now. Try again in a moment.")

// HealthHandlers serves the readiness check.
type HealthHandlers struct {
	DB    *gorm.DB
	Redis *redis.Client
}

func (h HealthHandlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, healthCheckTimeout)
	defer cancel()
	if h.DB.WithContext(ctx).Exec("SELECT 1").Error != nil || h.Redis.Ping(ctx).Err() != nil {
		return nil, errNotReady
	}
	return GetHealth200Response{}, nil
}
