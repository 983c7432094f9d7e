package api_test

import (
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/api"
	"frischweg.de/server/internal/apitypes"
)

// openSocketWithManualHeartbeat returns a socket and the function that triggers its next heartbeat.
func openSocketWithManualHeartbeat(t *testing.T, server *apitest.Server, client *apitest.Client) (*apitest.Socket, func()) {
	t.Helper()
	heartbeats := make(chan time.Time, 1)
	handler := api.Handler{Accounts: server.App.Accounts, Events: server.App.Events}
	socketServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if connection, err := new(websocket.Upgrader).Upgrade(writer, request, nil); assert.NoError(t, err) {
			handler.ServeEventStream(request.Context(), connection, heartbeats)
		}
	}))
	t.Cleanup(socketServer.Close)
	return client.WithBaseURL(socketServer.URL).OpenSocket(), func() { heartbeats <- time.Now() }
}

func TestSocketWithInvalidTokenClosesAsUnauthorized(t *testing.T) {
	assert.Equal(t, apitest.CloseCodeUnauthorized, apitest.NewServer(t).Guest.WithToken("token").DialSocket().WaitForClose())
}

func TestSocketAcceptsOwnAndAllowedOrigins(t *testing.T) {
	server := apitest.NewServer(t, apitest.WithSetting("ALLOWED_ORIGINS", allowedOrigin))
	customer := server.NewCustomer()

	for _, origin := range []string{server.URL, allowedOrigin} {
		assert.Equal(t, apitypes.ServerEventTypeReady, customer.WithHeader("Origin", origin).DialSocket().ReadEvent().Type)
	}
}

func TestSocketRejectsOtherOrigin(t *testing.T) {
	client := apitest.NewServer(t).Guest.WithHeader("Origin", "https://other.example").
		WithHeader("Connection", "Upgrade").WithHeader("Upgrade", "websocket").WithHeader("Sec-WebSocket-Version", "13")

	client.Get("/events").RequireError(apitypes.ErrorCodeForbidden)
}

func TestSocketStaysOpenAcrossHeartbeats(t *testing.T) {
	server := apitest.NewServer(t)
	socket, triggerHeartbeat := openSocketWithManualHeartbeat(t, server, server.NewCustomer())

	for range 2 {
		triggerHeartbeat()
		assert.Equal(t, apitypes.ServerEventTypeHeartbeat, socket.ReadEvent().Type)
	}
}

func TestHeartbeatClosesSocketOfExpiredSession(t *testing.T) {
	server := apitest.NewServer(t)
	socket, triggerHeartbeat := openSocketWithManualHeartbeat(t, server, server.NewCustomer())
	server.ExpireRows("sessions")

	triggerHeartbeat()

	assert.Equal(t, apitest.CloseCodeUnauthorized, socket.WaitForClose())
}

func TestHeartbeatClosesSocketThatMissedRoleChange(t *testing.T) {
	server := apitest.NewServer(t)
	socket, triggerHeartbeat := openSocketWithManualHeartbeat(t, server, server.NewOperator())
	require.NoError(t, server.DB.Exec("UPDATE profiles SET role = 'customer'").Error)

	triggerHeartbeat()

	assert.Equal(t, websocket.CloseTryAgainLater, socket.WaitForClose())
}
