package paypal

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"slices"
	"strings"

	"github.com/google/uuid"
)

// ErrInvalidWebhook means that a webhook request is malformed or was not signed by PayPal.
var ErrInvalidWebhook = errors.New("invalid PayPal webhook")

// EventKind groups PayPal's event types by the resource that changed.
type EventKind string

const (
	// EventKindApproval means that the payer approved the order ProviderOrderID.
	EventKindApproval EventKind = "approval"
	// EventKindCapture means that the capture CaptureID of the order ProviderOrderID changed.
	EventKindCapture EventKind = "capture"
	// EventKindRefund means that the capture CaptureID was refunded or reversed.
	EventKindRefund EventKind = "refund"
	// EventKindOther is an event type that needs no action.
	EventKindOther EventKind = "other"
)

// Event names a resource that changed. It has no status, because events arrive late, repeatedly
// and out of order: the receiver reads the current state from PayPal.
type Event struct {
	Kind            EventKind
	ProviderOrderID string
	CaptureID       string
	// CustomID is the payment's id, or the refund's id for a refund that this server requested.
	CustomID uuid.UUID
}

var signatureHeaderByField = map[string]string{
	"auth_algo":         "PayPal-Auth-Algo",
	"cert_url":          "PayPal-Cert-Url",
	"transmission_id":   "PayPal-Transmission-Id",
	"transmission_sig":  "PayPal-Transmission-Sig",
	"transmission_time": "PayPal-Transmission-Time",
}

type eventBody struct {
	EventType string `json:"event_type"`
	Resource  struct {
		ID                string `json:"id"`
		CustomID          string `json:"custom_id"`
		Links             []link `json:"links"`
		SupplementaryData struct {
			RelatedIDs struct {
				OrderID string `json:"order_id"`
			} `json:"related_ids"`
		} `json:"supplementary_data"`
		PurchaseUnits []struct {
			CustomID string `json:"custom_id"`
		} `json:"purchase_units"`
	} `json:"resource"`
}

// VerifyWebhook has PayPal verify the signature of a webhook request and returns its event. body
// must be the bytes as received. An error that does not match ErrInvalidWebhook is temporary.
func (c *Client) VerifyWebhook(ctx context.Context, header http.Header, body []byte) (Event, error) {
	var event eventBody
	if err := json.Unmarshal(body, &event); err != nil {
		return Event{}, fmt.Errorf("%w: body is not a JSON event", ErrInvalidWebhook)
	}
	requestBody, err := c.buildVerificationBody(header, body)
	if err != nil {
		return Event{}, err
	}

	var response struct {
		VerificationStatus string `json:"verification_status"`
	}
	err = c.callAPI(ctx, apiRequest{
		method: http.MethodPost,
		path:   "/v1/notifications/verify-webhook-signature",
		body:   requestBody,
	}, &response)
	switch {
	case hasStatus(err, http.StatusBadRequest):
		return Event{}, fmt.Errorf("%w: %w", ErrInvalidWebhook, err)
	case err != nil:
		return Event{}, err
	case response.VerificationStatus != "SUCCESS":
		return Event{}, fmt.Errorf("%w: verification_status is %q", ErrInvalidWebhook, response.VerificationStatus)
	}
	return convertEvent(event), nil
}

// buildVerificationBody appends the event by hand: the signature covers its exact bytes, and
// json.Marshal compacts and escapes even a json.RawMessage.
func (c *Client) buildVerificationBody(header http.Header, event []byte) ([]byte, error) {
	fields := map[string]string{"webhook_id": c.webhookID}
	for field, headerName := range signatureHeaderByField {
		fields[field] = header.Get(headerName)
		if fields[field] == "" {
			return nil, fmt.Errorf("%w: header %s is missing", ErrInvalidWebhook, headerName)
		}
	}
	object, err := json.Marshal(fields)
	if err != nil {
		return nil, fmt.Errorf("encode webhook signature: %w", err)
	}
	return slices.Concat(bytes.TrimSuffix(object, []byte("}")), []byte(`,"webhook_event":`), event, []byte("}")), nil
}

func convertEvent(body eventBody) Event {
	resource := body.Resource
	event := Event{Kind: EventKindOther, CustomID: parseCustomID(resource.CustomID)}
	switch body.EventType {
	case "CHECKOUT.ORDER.APPROVED":
		event.Kind = EventKindApproval
		event.ProviderOrderID = resource.ID
		if len(resource.PurchaseUnits) > 0 {
			event.CustomID = parseCustomID(resource.PurchaseUnits[0].CustomID)
		}
	case "PAYMENT.CAPTURE.COMPLETED", "PAYMENT.CAPTURE.PENDING", "PAYMENT.CAPTURE.DECLINED", "PAYMENT.CAPTURE.DENIED":
		event.Kind = EventKindCapture
		event.ProviderOrderID = resource.SupplementaryData.RelatedIDs.OrderID
		event.CaptureID = resource.ID
	case "PAYMENT.CAPTURE.REFUNDED", "PAYMENT.CAPTURE.REVERSED":
		event.Kind = EventKindRefund
		_, event.CaptureID, _ = strings.Cut(findLink(resource.Links, "up"), "/captures/")
	}
	return event
}
