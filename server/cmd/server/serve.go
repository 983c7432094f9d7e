package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"strconv"
	"time"

	"golang.org/x/sync/errgroup"

	"frischweg.de/server/internal/api"
	"frischweg.de/server/internal/app"
	"frischweg.de/server/internal/config"
	"frischweg.de/server/internal/database"
)

func serveAPI(ctx context.Context, environment map[string]string) error {
	cfg, err := config.Load(environment)
	if err != nil {
		return err
	}
	jsonHandler := slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: cfg.LogLevel})
	slog.SetDefault(slog.New(api.RequestIDLogHandler{Handler: jsonHandler}))

	application, err := app.New(ctx, cfg, func() time.Time { return time.Now().UTC() })
	if err != nil {
		return err
	}
	defer application.Close()
	if err := database.Migrate(ctx, application.DB); err != nil {
		return err
	}

	listener, err := listenOnPort(cfg.ListenHost, cfg.Port)
	if err != nil {
		return fmt.Errorf("PORT: %w", err)
	}
	metricsListener, err := listenOnPort(cfg.ListenHost, cfg.MetricsPort)
	if err != nil {
		return fmt.Errorf("METRICS_PORT: %w", err)
	}
	slog.InfoContext(ctx, "server started", "address", listener.Addr().String(), "metrics_address", metricsListener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return application.Serve(ctx, listener, application.Handler) })
	group.Go(func() error { return application.ServeMetrics(ctx, metricsListener) })
	return group.Wait()
}

func listenOnPort(host string, port uint16) (net.Listener, error) {
	return net.Listen("tcp", net.JoinHostPort(host, strconv.Itoa(int(port))))
}
