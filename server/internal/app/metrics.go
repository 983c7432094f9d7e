package app

import (
	"context"
	"net"
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// ServeMetrics serves GET /metrics on listener until ctx is cancelled.
func (a *App) ServeMetrics(ctx context.Context, listener net.Listener) error {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(a.Metrics, promhttp.HandlerOpts{}))
	return serveHTTP(ctx, listener, mux)
}

func (a *App) registerMetrics() error {
	pool, err := a.DB.DB()
	if err != nil {
		return err
	}
	a.Metrics.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "frischweg"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "frischweg_open_sockets", Help: "Number of authenticated WebSocket connections."},
			func() float64 { return float64(a.Events.CountSubscriptions()) },
		),
	)
	return nil
}
