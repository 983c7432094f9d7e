package app

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"time"

	"golang.org/x/sync/errgroup"

	"frischweg.de/server/internal/api"
)

const (
	readHeaderTimeout = 10 * time.Second
	idleTimeout       = 2 * time.Minute
	maxHeaderBytes    = 32 << 10
	// shutdownTimeout exceeds the request timeout, so that running requests finish.
	shutdownTimeout = 20 * time.Second
)

// Serve serves handler on listener, and runs the periodic jobs and the event relay. When ctx is
// cancelled, it finishes the running requests before it stops the relay, which sends their events.
func (a *App) Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	relayCtx, stopRelay := context.WithCancel(context.WithoutCancel(ctx))
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error {
		defer stopRelay()
		defer a.Events.CloseSubscriptions() // http.Server.Shutdown ignores sockets.
		return serveHTTP(ctx, listener, handler)
	})
	group.Go(func() error {
		a.Events.Relay(relayCtx, a.Redis)
		return nil
	})
	group.Go(func() error { return a.RunJobsPeriodically(ctx) })
	return group.Wait()
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       api.UploadTimeout,
		WriteTimeout:      api.UploadTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}

	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("shut down server on %s: %w", listener.Addr(), err)
	}
	return nil
}
