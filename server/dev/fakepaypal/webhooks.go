package fakepaypal

import (
	"bytes"
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"fmt"
	"hash/crc32"
	"log/slog"
	"net/http"
	"time"

	"github.com/google/uuid"
)

const webhookTimeout = 20 * time.Second

type event struct {
	ID           string `json:"id"`
	EventType    string `json:"event_type"`
	ResourceType string `json:"resource_type"`
	Resource     object `json:"resource"`
}

func newEvent(eventType, resourceType string, resource object) event {
	return event{ID: "WH-" + newID(), EventType: eventType, ResourceType: resourceType, Resource: resource}
}

func (s *Server) newApprovalEvent(approved *order) event {
	return newEvent("CHECKOUT.ORDER.APPROVED", "checkout-order", s.renderOrder(approved))
}

func (s *Server) newCaptureEvent(captured *order) event {
	resource := s.renderCapture(captured)
	resource["supplementary_data"] = object{"related_ids": object{"order_id": captured.ID}}
	return newEvent("PAYMENT.CAPTURE."+captured.Capture.Status, "capture", resource)
}

func (s *Server) newRefundEvent(captured *order, refund *transaction) event {
	return newEvent("PAYMENT.CAPTURE.REFUNDED", "refund", s.renderRefund(captured, refund))
}

// selectEvents returns as many copies of an event as the order's WebhookMode sends.
func (s *Server) selectEvents(subject *order, selected event) []event {
	switch s.getFaults(subject.InvoiceID).Webhook {
	case WebhookDropped:
		return nil
	case WebhookTwice:
		return []event{selected, selected}
	default:
		return []event{selected}
	}
}

// selectEarlyEvents is selectEvents for a change that a request caused, which by default sends none.
func (s *Server) selectEarlyEvents(subject *order, buildEvent func(*order) event) []event {
	if s.getFaults(subject.InvoiceID).Webhook == "" {
		return nil
	}
	return s.selectEvents(subject, buildEvent(subject))
}

// sendEvents must be called without Server.mutex, because the receiver calls the Server back.
func (s *Server) sendEvents(events []event) {
	if s.config.WebhookURL == "" {
		return
	}
	for _, outgoing := range events {
		err := s.sendEvent(outgoing)
		if err != nil {
			// PayPal also repeats an event that was not acknowledged.
			err = s.sendEvent(outgoing)
		}
		if err != nil {
			slog.Warn("fake PayPal could not deliver a webhook", "event_type", outgoing.EventType, "error", err)
		}
	}
}

func (s *Server) sendEvent(outgoing event) error {
	// The indentation makes the signature fail for a receiver that encodes the body again.
	body, err := json.MarshalIndent(outgoing, "", " ")
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), webhookTimeout)
	defer cancel()
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.config.WebhookURL, bytes.NewReader(body))
	if err != nil {
		return err
	}
	transmissionID, transmissionTime := uuid.NewString(), time.Now().UTC().Format(time.RFC3339)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("PayPal-Auth-Algo", "HmacSHA256")
	request.Header.Set("PayPal-Cert-Url", s.config.Origin+PathPrefix+"/v1/notifications/certs/unused")
	request.Header.Set("PayPal-Transmission-Id", transmissionID)
	request.Header.Set("PayPal-Transmission-Time", transmissionTime)
	request.Header.Set("PayPal-Transmission-Sig", signEvent(transmissionID, transmissionTime, WebhookID, body))

	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("receiver answered with status %d", response.StatusCode)
	}
	return nil
}

// signEvent signs the same fields as PayPal, with an HMAC instead of a certificate.
func signEvent(transmissionID, transmissionTime, webhookID string, body []byte) string {
	signature := hmac.New(sha256.New, []byte(ClientSecret))
	signature.Write(fmt.Appendf(nil, "%s|%s|%s|%d", transmissionID, transmissionTime, webhookID, crc32.ChecksumIEEE(body)))
	return hex.EncodeToString(signature.Sum(nil))
}

func verifySignature(_ *http.Request, body []byte) result {
	var input struct {
		AuthAlgo         string          `json:"auth_algo"`
		CertURL          string          `json:"cert_url"`
		TransmissionID   string          `json:"transmission_id"`
		TransmissionSig  string          `json:"transmission_sig"`
		TransmissionTime string          `json:"transmission_time"`
		WebhookID        string          `json:"webhook_id"`
		WebhookEvent     json.RawMessage `json:"webhook_event"`
	}
	if err := json.Unmarshal(body, &input); err != nil || input.AuthAlgo == "" || input.CertURL == "" {
		return resultMalformed
	}
	status := "FAILURE"
	if input.TransmissionSig == signEvent(input.TransmissionID, input.TransmissionTime, input.WebhookID, input.WebhookEvent) {
		status = "SUCCESS"
	}
	return result{status: http.StatusOK, body: object{"verification_status": status}}
}
