// Package paypal is the client for PayPal's Orders, Payments and Webhooks APIs.
//
// Calls that move money return an Outcome instead of an error, because a failed request does not
// show whether money moved. Responses are decoded into types without payer fields, so payer data
// is neither returned nor logged.
package paypal

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	// TotalTimeout is the limit for all calls that serve one API request. It is shorter than the
	// app's 15 s timeout, so the app always receives a response.
	TotalTimeout = 12 * time.Second

	callTimeout        = 10 * time.Second
	maxIdleConnections = 64
	maxResponseBytes   = 1 << 20
)

// Outcome states whether a capture or refund moved money.
type Outcome string

const (
	// OutcomeCompleted means that money moved.
	OutcomeCompleted Outcome = "completed"
	// OutcomeUndecided means that money may have moved or may still move. The caller reads the
	// state later, or repeats the call with the same idempotency key.
	OutcomeUndecided Outcome = "undecided"
	// OutcomeRefused means that no money moved. A new attempt needs a new idempotency key.
	OutcomeRefused Outcome = "refused"
	// OutcomeAlreadyRefunded means that a refund moved no money because earlier refunds returned
	// the whole capture. GetOrder lists those refunds.
	OutcomeAlreadyRefunded Outcome = "already_refunded"
)

// Config holds the address and credentials of a PayPal REST application.
type Config struct {
	BaseURL      string
	ClientID     string
	ClientSecret string
	WebhookID    string
}

// Client calls PayPal. It is safe for concurrent use.
type Client struct {
	baseURL    string
	webhookID  string
	httpClient *http.Client
	tokens     *tokenCache
}

// NewClient returns a Client. It opens no connection before the first call.
func NewClient(config Config) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	httpClient := &http.Client{Transport: transport}
	config.BaseURL = strings.TrimRight(config.BaseURL, "/")
	return &Client{
		baseURL:    config.BaseURL,
		webhookID:  config.WebhookID,
		httpClient: httpClient,
		tokens:     newTokenCache(config, httpClient),
	}
}

type apiRequest struct {
	method         string
	path           string
	idempotencyKey uuid.UUID
	body           []byte
}

// callAPI sends request and decodes a 200 or 201 response into result. Any other status is
// returned as a *statusError.
func (c *Client) callAPI(ctx context.Context, request apiRequest, result any) error {
	ctx, cancel := context.WithTimeout(ctx, callTimeout)
	defer cancel()

	err := c.sendRequest(ctx, request, result)
	if hasStatus(err, http.StatusUnauthorized) {
		err = c.sendRequest(ctx, request, result)
	}
	if err != nil {
		return fmt.Errorf("call PayPal %s %s: %w", request.method, request.path, err)
	}
	return nil
}

func (c *Client) sendRequest(ctx context.Context, request apiRequest, result any) error {
	token, err := c.tokens.getToken(ctx)
	if err != nil {
		return err
	}
	httpRequest, err := http.NewRequestWithContext(
		ctx, request.method, c.baseURL+request.path, bytes.NewReader(request.body))
	if err != nil {
		return fmt.Errorf("build request: %w", err)
	}
	token.SetAuthHeader(httpRequest)
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Prefer", "return=representation")
	if request.idempotencyKey != uuid.Nil {
		httpRequest.Header.Set("PayPal-Request-Id", request.idempotencyKey.String())
	}

	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return fmt.Errorf("send request: %w", err)
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return fmt.Errorf("read response: %w", err)
	}

	if response.StatusCode == http.StatusUnauthorized {
		c.tokens.discardToken(token)
	}
	if response.StatusCode != http.StatusOK && response.StatusCode != http.StatusCreated {
		return newStatusError(response.StatusCode, body)
	}
	if err := json.Unmarshal(body, result); err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	return nil
}

type link struct {
	Href string `json:"href"`
	Rel  string `json:"rel"`
}

// findLink returns the URL of the link with the given relation, or "".
func findLink(links []link, rel string) string {
	for _, candidate := range links {
		if candidate.Rel == rel {
			return candidate.Href
		}
	}
	return ""
}
