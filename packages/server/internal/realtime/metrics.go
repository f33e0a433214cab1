package realtime

import (
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

type metrics struct {
	openSockets    prometheus.Gauge
	acceptedProbes prometheus.Counter
	refusals       *prometheus.CounterVec
	closures       *prometheus.CounterVec
}

func newMetrics(registerer prometheus.Registerer) metrics {
	factory := promauto.With(registerer)
	return metrics{
		openSockets: factory.NewGauge(prometheus.GaugeOpts{
			Name: "covey_sockets_open", Help: "Open WebSockets.",
		}),
		acceptedProbes: factory.NewCounter(prometheus.CounterOpts{
			Name: "covey_probes_accepted_total", Help: "Accepted probe messages.",
		}),
		refusals: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "covey_socket_refusals_total", Help: "Refused socket messages by error code.",
		}, []string{"code"}),
		closures: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "covey_sockets_closed_total", Help: "Closed WebSockets by close code.",
		}, []string{"code"}),
	}
}
