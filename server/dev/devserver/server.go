// Package devserver builds the production server with local fakes as its external systems, and adds
// the control routes for tests. Every HTTP fake lies under /dev/ on the server's own port, so a
// phone needs only that port.
package devserver

import (
	"context"
	"errors"
	"maps"
	"net/http"

	"frischweg.de/server/internal/app"
	"frischweg.de/server/internal/config"
)

// Server is the API with its fakes and control routes.
type Server struct {
	URL     string
	Handler http.Handler
	App     *app.App
	Fakes   *Fakes
	Clock   *Clock
	// Settings is the environment that configures App. It also points cmd/server at the same fakes.
	Settings map[string]string
}

// New builds a Server whose Handler the caller serves at publicURL. overrides replaces default
// settings, and must contain DATABASE_URL.
func New(ctx context.Context, publicURL string, overrides map[string]string) (*Server, error) {
	server := &Server{URL: publicURL, Fakes: &Fakes{}, Clock: &Clock{}}
	if err := server.buildHandler(ctx, overrides); err != nil {
		return nil, errors.Join(err, server.Fakes.closeServers())
	}
	return server, nil
}

// Close stops the application and the fakes.
func (s *Server) Close() error {
	return errors.Join(s.App.Close(), s.Fakes.closeServers())
}

func (s *Server) buildHandler(ctx context.Context, overrides map[string]string) error {
	if err := s.Fakes.startServers(s.URL, s.Clock, overrides); err != nil {
		return err
	}
	s.Settings = buildDefaultSettings(s.URL)
	maps.Copy(s.Settings, s.Fakes.buildSettings(s.URL))
	maps.Copy(s.Settings, overrides)
	cfg, err := config.Load(s.Settings)
	if err != nil {
		return err
	}
	if s.App, err = app.New(ctx, cfg, s.Clock.Now); err != nil {
		return err
	}

	mux := http.NewServeMux()
	mux.Handle("/", s.App.Handler)
	s.Fakes.registerRoutes(mux)
	s.registerControlRoutes(mux)
	s.Handler = mux
	return nil
}

func buildDefaultSettings(publicURL string) map[string]string {
	return map[string]string{
		"PUBLIC_URL":        publicURL,
		"SESSION_SECRET":    "session-secret-for-development-only",
		"ENCRYPTION_SECRET": "encryption-secret-for-development-only",
		"LEGAL_NOTICE_URL":  publicURL + "/dev/legal/LEGAL_NOTICE_URL",
		"TERMS_URL":         publicURL + "/dev/legal/TERMS_URL",
		"PRIVACY_URL":       publicURL + "/dev/legal/PRIVACY_URL",
		"SUPPORT_EMAIL":     "hilfe@frischweg.test",
		// Tests send all their requests from one address.
		"RATE_LIMIT_PER_SECOND": "1000000",
		"RATE_LIMIT_BURST":      "1000000",
	}
}
