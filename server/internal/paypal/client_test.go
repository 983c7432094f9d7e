package paypal_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/testlog"
	"frischweg.de/server/internal/paypal"
)

// stubServer answers with literal JSON, so these tests do not depend on the fake PayPal.
type stubServer struct {
	client               *paypal.Client
	tokenLifetimeSeconds atomic.Int32
	tokenRequestCount    atomic.Int32
	apiRequestCount      atomic.Int32
	lastRequest          atomic.Pointer[recordedRequest]
}

type recordedRequest struct {
	path   string
	header http.Header
	body   string
}

func newStubServer(t *testing.T, status int, body string) *stubServer {
	return newStubServerWithHandler(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		fmt.Fprint(writer, body)
	})
}

func newStubServerWithHandler(t *testing.T, handle http.HandlerFunc) *stubServer {
	testlog.Capture(t)
	stub := &stubServer{}
	stub.tokenLifetimeSeconds.Store(32400)
	mux := http.NewServeMux()
	mux.HandleFunc("POST /v1/oauth2/token", func(writer http.ResponseWriter, _ *http.Request) {
		writer.Header().Set("Content-Type", "application/json")
		fmt.Fprintf(writer, `{"access_token":"token-%d","token_type":"Bearer","expires_in":%d}`,
			stub.tokenRequestCount.Add(1), stub.tokenLifetimeSeconds.Load())
	})
	mux.HandleFunc("/", func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		stub.apiRequestCount.Add(1)
		stub.lastRequest.Store(&recordedRequest{path: request.URL.Path, header: request.Header, body: string(body)})
		handle(writer, request)
	})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)
	stub.client = paypal.NewClient(paypal.Config{BaseURL: server.URL, ClientID: "id", ClientSecret: "secret", WebhookID: "HOOK"})
	return stub
}

func TestConcurrentCallsShareOneToken(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, `{}`)

	var group sync.WaitGroup
	for range 20 {
		group.Go(func() {
			_, err := stub.client.GetOrder(t.Context(), "ORDER")
			assert.NoError(t, err)
		})
	}
	group.Wait()

	assert.EqualValues(t, 1, stub.tokenRequestCount.Load())
}

func TestTokenIsRenewedInItsLastMinute(t *testing.T) {
	stub := newStubServer(t, http.StatusOK, `{}`)
	stub.tokenLifetimeSeconds.Store(59)

	for range 2 {
		_, err := stub.client.GetOrder(t.Context(), "ORDER")
		require.NoError(t, err)
	}

	assert.EqualValues(t, 2, stub.tokenRequestCount.Load())
}

func TestUnauthorizedCallIsRepeatedOnceWithNewToken(t *testing.T) {
	stub := newStubServer(t, http.StatusUnauthorized, `{"error":"invalid_token"}`)

	_, err := stub.client.GetOrder(t.Context(), "ORDER")

	require.Error(t, err)
	assert.EqualValues(t, 2, stub.apiRequestCount.Load())
	assert.Equal(t, "Bearer token-2", stub.lastRequest.Load().header.Get("Authorization"))
}

func TestCaptureWithoutResponseBeforeCancellationIsUndecided(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	defer cancel()
	stub := newStubServerWithHandler(t, func(_ http.ResponseWriter, request *http.Request) {
		cancel()
		<-request.Context().Done()
	})

	capture := stub.client.CaptureOrder(ctx, "ORDER", uuid.New())

	assert.Equal(t, paypal.OutcomeUndecided, capture.Outcome)
}

func TestErrorNamesDebugIDAndOmitsRejectedValue(t *testing.T) {
	stub := newStubServer(t, http.StatusUnprocessableEntity,
		`{"debug_id":"f0a1","details":[{"issue":"PAYER_CANNOT_PAY","value":"payer@example.com"}]}`)

	_, err := stub.client.GetOrder(t.Context(), "ORDER")

	require.ErrorContains(t, err, "f0a1")
	assert.NotContains(t, err.Error(), "payer@example.com")
}
