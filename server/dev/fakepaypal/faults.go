package fakepaypal

import (
	"cmp"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
)

// Fault is the result of one call.
type Fault string

const (
	// FaultUnavailable answers 503 and changes nothing.
	FaultUnavailable Fault = "unavailable"
	// FaultDeclined answers 422 and moves no money.
	FaultDeclined Fault = "declined"
	// FaultFailed answers 201 with a capture that is DECLINED or a refund that is FAILED.
	FaultFailed Fault = "failed"
	// FaultPending answers 201 with a capture or refund that is PENDING until SettlePending.
	FaultPending Fault = "pending"
	// FaultLostResponse moves the money and closes the connection without a response.
	FaultLostResponse Fault = "lost_response"
	// FaultWrongAmount captures one cent less than the order's amount.
	FaultWrongAmount Fault = "wrong_amount"
)

// WebhookMode says which events are sent. By default, only SettlePending and RefundAtPayPal send
// events, so that a test decides whether a webhook competes with a request.
type WebhookMode string

const (
	// WebhookEarly sends every event before the response to the request that caused it.
	WebhookEarly WebhookMode = "early"
	// WebhookTwice is WebhookEarly with every event sent twice.
	WebhookTwice WebhookMode = "twice"
	// WebhookDropped sends no event.
	WebhookDropped WebhookMode = "dropped"
)

// Faults holds the results of the next calls. Each Fault applies once; Webhook stays set.
type Faults struct {
	// OrderID limits the faults to one Frischweg order. It is optional.
	OrderID uuid.UUID   `json:"orderId"`
	Create  Fault       `json:"create"`
	Read    Fault       `json:"read"`
	Capture Fault       `json:"capture"`
	Refund  Fault       `json:"refund"`
	Webhook WebhookMode `json:"webhook"`
}

// SetFaults adds faults to those already set. The zero value clears all faults.
func (s *Server) SetFaults(faults Faults) error {
	refundFaults := []Fault{FaultUnavailable, FaultDeclined, FaultFailed, FaultPending, FaultLostResponse}
	if err := errors.Join(
		validateOption("create", faults.Create, FaultUnavailable),
		validateOption("read", faults.Read, FaultUnavailable),
		validateOption("capture", faults.Capture, append(refundFaults, FaultWrongAmount)...),
		validateOption("refund", faults.Refund, refundFaults...),
		validateOption("webhook", faults.Webhook, WebhookEarly, WebhookTwice, WebhookDropped),
	); err != nil {
		return err
	}

	s.mutex.Lock()
	defer s.mutex.Unlock()
	if faults == (Faults{}) {
		clear(s.faults)
		return nil
	}
	previous := cmp.Or(s.faults[faults.OrderID], &Faults{})
	s.faults[faults.OrderID] = &Faults{
		Create:  cmp.Or(faults.Create, previous.Create),
		Read:    cmp.Or(faults.Read, previous.Read),
		Capture: cmp.Or(faults.Capture, previous.Capture),
		Refund:  cmp.Or(faults.Refund, previous.Refund),
		Webhook: cmp.Or(faults.Webhook, previous.Webhook),
	}
	return nil
}

func validateOption[Option ~string](field string, value Option, allowed ...Option) error {
	if value != "" && !slices.Contains(allowed, value) {
		return fmt.Errorf("%s is %q, expected one of %q", field, value, allowed)
	}
	return nil
}

// getFaults returns the faults of one Frischweg order if it has any, or else the global ones.
func (s *Server) getFaults(invoiceID uuid.UUID) *Faults {
	if faults := s.faults[invoiceID]; faults != nil && *faults != (Faults{}) {
		return faults
	}
	return cmp.Or(s.faults[uuid.Nil], &Faults{})
}

func consumeFault(fault *Fault) Fault {
	consumed := *fault
	*fault = ""
	return consumed
}
