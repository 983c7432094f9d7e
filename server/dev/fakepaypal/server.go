// Package fakepaypal is a stand-in for PayPal's REST API and approval page, with its own ledger.
//
// Tests control it through the exported methods or through these routes. orderId is the id of a
// Frischweg order; where it is optional, it limits the request to that order.
//
//	POST /dev/paypal/faults   {"create"?, "read"?, "capture"?, "refund"?, "webhook"?, "orderId"?}
//	POST /dev/paypal/settle   {"outcome": "completed"|"refused", "orderId"?}
//	POST /dev/paypal/refunds  {"orderId", "amountCents"?, "isReversal"?}
//	GET  /dev/paypal/totals?orderId=
//
// /faults sets the result of the next call of each named kind, and {} clears all faults:
//
//	create, read  unavailable
//	capture       unavailable, declined, failed, pending, lost_response, wrong_amount
//	refund        unavailable, declined, failed, pending, lost_response
//
// Its "webhook" is early, twice or dropped, and stays set. /settle decides the captures and refunds
// that are pending. /refunds returns money as PayPal's dashboard or a chargeback would.
package fakepaypal

import (
	"crypto/rand"
	"net/http"
	"sync"
	"time"

	"github.com/google/uuid"

	"frischweg.de/server/internal/paypal"
)

// PathPrefix is the path under which a Server must be mounted.
const PathPrefix = "/dev/paypal"

// The credentials that a Server accepts.
const (
	ClientID     = "fake-paypal-client"
	ClientSecret = "fake-paypal-secret"
	WebhookID    = "FAKEPAYPALWEBHOOK"
)

const tokenLifetime = 9 * time.Hour

// Config configures a Server.
type Config struct {
	// Origin is the scheme and host under which a browser reaches the Server.
	Origin string
	// WebhookURL receives the events. No event is sent if it is empty.
	WebhookURL string
	// JournalPath is a file that keeps the ledger across restarts. It is optional.
	JournalPath string
	// Now dates the ledger's entries. The default is time.Now.
	Now func() time.Time
}

// Server is the fake's http.Handler.
type Server struct {
	config Config
	mux    *http.ServeMux

	// mutex guards the fields below and every order in ledger.
	mutex       sync.Mutex
	ledger      *ledger
	faults      map[uuid.UUID]*Faults
	accessToken string
}

// NewServer returns a Server with the ledger that config.JournalPath holds.
func NewServer(config Config) (*Server, error) {
	if config.Now == nil {
		config.Now = time.Now
	}
	ledger, err := openLedger(config.JournalPath)
	if err != nil {
		return nil, err
	}
	s := &Server{
		config:      config,
		mux:         http.NewServeMux(),
		ledger:      ledger,
		faults:      map[uuid.UUID]*Faults{},
		accessToken: rand.Text(),
	}

	s.mux.HandleFunc("POST /v1/oauth2/token", s.serveOperation(s.createToken))
	s.mux.HandleFunc("POST /v2/checkout/orders", s.serveAPIOperation(s.createOrder))
	s.mux.HandleFunc("GET /v2/checkout/orders/{id}", s.serveAPIOperation(s.getOrder))
	s.mux.HandleFunc("POST /v2/checkout/orders/{id}/capture", s.serveAPIOperation(s.captureOrder))
	s.mux.HandleFunc("POST /v2/payments/captures/{id}/refund", s.serveAPIOperation(s.refundCapture))
	s.mux.HandleFunc("GET /v2/payments/refunds/{id}", s.serveAPIOperation(s.getRefund))
	s.mux.HandleFunc("POST /v1/notifications/verify-webhook-signature", s.serveAPIOperation(verifySignature))

	s.mux.HandleFunc("GET /checkout/{id}", s.showApprovalPage)
	s.mux.HandleFunc("POST /checkout/{id}", s.submitApproval)

	s.mux.HandleFunc("POST /faults", serveControl(s.SetFaults))
	s.mux.HandleFunc("POST /settle", serveControl(s.SettlePending))
	s.mux.HandleFunc("POST /refunds", serveControl(s.RefundAtPayPal))
	s.mux.HandleFunc("GET /totals", s.showTotals)
	return s, nil
}

// NewClientConfig returns the client settings for a Server that is mounted at origin.
func NewClientConfig(origin string) paypal.Config {
	return paypal.Config{
		BaseURL:      origin + PathPrefix,
		ClientID:     ClientID,
		ClientSecret: ClientSecret,
		WebhookID:    WebhookID,
	}
}

func (s *Server) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	http.StripPrefix(PathPrefix, s.mux).ServeHTTP(writer, request)
}

// Close closes the journal.
func (s *Server) Close() error {
	return s.ledger.close()
}

// RevokeAccessToken makes the Server answer 401 until the client fetches a new token.
func (s *Server) RevokeAccessToken() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.accessToken = rand.Text()
}

func (s *Server) createToken(request *http.Request, body []byte) result {
	clientID, clientSecret, _ := request.BasicAuth()
	if clientID != ClientID || clientSecret != ClientSecret {
		return result{status: http.StatusUnauthorized, body: object{"error": "invalid_client"}}
	}
	if string(body) != "grant_type=client_credentials" {
		return result{status: http.StatusBadRequest, body: object{"error": "unsupported_grant_type"}}
	}
	return result{status: http.StatusOK, body: object{
		"access_token": s.accessToken,
		"token_type":   "Bearer",
		"expires_in":   tokenLifetime.Seconds(),
	}}
}
