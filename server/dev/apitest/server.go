// Package apitest runs the whole server for one test: the real router on a loopback port, a
// PostgreSQL database of its own, and the fakes of the dev server.
//
//	server := apitest.NewServer(t)
//	customer := server.NewCustomer()
//	profile := apitest.Decode[apitypes.Profile](customer.Get("/profile"))
//	server.Guest.Get("/profile").RequireError(apitypes.ErrorCodeUnauthorized)
package apitest

import (
	"context"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"frischweg.de/server/dev/devdatabase"
	"frischweg.de/server/dev/devserver"
	"frischweg.de/server/dev/testlog"
	"frischweg.de/server/internal/apitypes"
)

// StartTime is the initial value of a Server's clock: Wednesday, 3 February 2027, 10:00 in Berlin.
var StartTime = time.Date(2027, time.February, 3, 9, 0, 0, 0, time.UTC)

// Server is the server of one test. The embedded dev server provides URL, App, Fakes and Clock.
// The clock stands still, and periodic jobs run only when the test calls RunJobs.
type Server struct {
	*devserver.Server

	DB *gorm.DB
	// Guest sends requests without a session token.
	Guest *Client
	// ReadLog returns what was logged since the start. A failed test prints it.
	ReadLog func() string

	t       testing.TB
	queries *queryRecorder
}

// Option changes the settings of a Server.
type Option func(settings map[string]string)

// WithSetting sets the environment variable name for the server only.
func WithSetting(name, value string) Option {
	return func(settings map[string]string) { settings[name] = value }
}

// NewServer starts a Server, and stops it when the test ends.
func NewServer(t testing.TB, options ...Option) *Server {
	t.Helper()
	settings := map[string]string{"DATABASE_MAX_CONNECTIONS": "8"}
	for _, applyOption := range options {
		applyOption(settings)
	}
	if settings["DATABASE_URL"] == "" {
		settings["DATABASE_URL"] = createDatabase(t, devdatabase.CreateScratch)
	}

	httpServer := httptest.NewUnstartedServer(nil)
	devServer, err := devserver.New(t.Context(), "http://"+httpServer.Listener.Addr().String(), settings)
	require.NoError(t, err)
	devServer.Clock.Set(StartTime)
	server := &Server{Server: devServer, DB: devServer.App.DB, t: t, queries: newQueryRecorder(t, devServer.App.DB)}
	server.Guest, server.ReadLog = NewClient(t, devServer.URL), testlog.Capture(t)
	httpServer.Config.Handler = devServer.Handler
	httpServer.Start()
	t.Cleanup(func() {
		httpServer.Close()
		assert.NoError(t, devServer.Close())
	})
	return server
}

// CreateEmptyDatabase returns the URL of a database without tables, and drops it when the test ends.
func CreateEmptyDatabase(t testing.TB) string {
	t.Helper()
	return createDatabase(t, devdatabase.CreateEmptyScratch)
}

func createDatabase(t testing.TB, createScratch func(context.Context, string) (devdatabase.Scratch, error)) string {
	t.Helper()
	scratch, err := createScratch(t.Context(), devdatabase.GetURL())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, scratch.Drop(t.Context())) })
	return scratch.URL
}

// NewCustomer signs in a new customer who has a name and an email address.
func (s *Server) NewCustomer() *Client {
	s.t.Helper()
	return s.SignIn(devserver.SessionRequest{Role: apitypes.RoleCustomer})
}

// NewStaff signs in a new staff member of branchID.
func (s *Server) NewStaff(branchID uuid.UUID) *Client {
	s.t.Helper()
	return s.SignIn(devserver.SessionRequest{Role: apitypes.RoleStaff, BranchID: &branchID})
}

// NewOperator signs in a new operator.
func (s *Server) NewOperator() *Client {
	s.t.Helper()
	return s.SignIn(devserver.SessionRequest{Role: apitypes.RoleOperator})
}

// SignIn creates the profile that request describes and returns its client.
func (s *Server) SignIn(request devserver.SessionRequest) *Client {
	s.t.Helper()
	profile, token, err := s.CreateSession(s.t.Context(), request)
	require.NoError(s.t, err)
	client := s.Guest.WithToken(token)
	client.Profile = profile
	return client
}

// RunJobs runs every periodic job once and requires that none fails.
func (s *Server) RunJobs() {
	s.t.Helper()
	require.NoError(s.t, s.App.RunJobsOnce(s.t.Context()))
}

// WithTest returns a view of the server that reports failures to the subtest t.
func (s *Server) WithTest(t testing.TB) *Server {
	t.Helper()
	server := *s
	server.t, server.Guest = t, s.Guest.WithTest(t)
	return &server
}
