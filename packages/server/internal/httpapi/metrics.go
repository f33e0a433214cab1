package httpapi

import (
	"cmp"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type operationIDKey struct{}

func getOperationID(c fiber.Ctx) string {
	return cmp.Or(fiber.Locals[string](c, operationIDKey{}), "unknown")
}

func newMetricsMiddleware(registerer prometheus.Registerer) fiber.Handler {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "covey_http_request_duration_seconds",
		Help:    "Time to answer a request, by OpenAPI operation and status.",
		Buckets: []float64{.001, .0025, .005, .01, .025, .05, .1, .25, 1, 5},
	}, []string{"operation", "status"})
	return func(c fiber.Ctx) error {
		startedAt := time.Now()
		err := c.Next()
		status := c.Response().StatusCode()
		if err != nil {
			status = convertError(err).Status
		}
		durations.WithLabelValues(getOperationID(c), strconv.Itoa(status)).Observe(time.Since(startedAt).Seconds())
		return err
	}
}
