package fakepaypal

import (
	"encoding/json"
	"net/http"
	"slices"

	"github.com/google/uuid"

	"frischweg.de/server/internal/paypal"
)

// The fake's fee per capture. A refund returns the variable part.
const (
	fixedFeeCents          = 35
	variableFeeBasisPoints = 249
)

type experienceContext struct {
	Locale      string `json:"locale"`
	LandingPage string `json:"landing_page"`
	ReturnURL   string `json:"return_url"`
	CancelURL   string `json:"cancel_url"`
}

type orderRequest struct {
	Intent        string `json:"intent"`
	PurchaseUnits []struct {
		CustomID  string    `json:"custom_id"`
		InvoiceID uuid.UUID `json:"invoice_id"`
		Amount    struct {
			paypal.Money
			Breakdown map[string]paypal.Money `json:"breakdown"`
		} `json:"amount"`
	} `json:"purchase_units"`
	PaymentSource struct {
		PayPal struct {
			ExperienceContext experienceContext `json:"experience_context"`
		} `json:"paypal"`
	} `json:"payment_source"`
}

func (s *Server) createOrder(request *http.Request, body []byte) result {
	key := request.Header.Get(idempotencyKeyHeader)
	if key == "" {
		return resultKeyMissing
	}
	if existing := s.ledger.ordersByCreateKey[key]; existing != nil {
		return result{status: http.StatusOK, body: s.renderOrder(existing)}
	}

	var input orderRequest
	if err := json.Unmarshal(body, &input); err != nil || input.Intent != "CAPTURE" || len(input.PurchaseUnits) != 1 {
		return resultMalformed
	}
	unit, experience := input.PurchaseUnits[0], input.PaymentSource.PayPal.ExperienceContext
	if unit.InvoiceID == uuid.Nil || experience.ReturnURL == "" || experience.CancelURL == "" {
		return newErrorResult(http.StatusBadRequest, "MISSING_REQUIRED_PARAMETER")
	}
	if issue := findAmountIssue(unit.Amount.Money, unit.Amount.Breakdown); issue != "" {
		return newUnprocessableResult(issue)
	}
	if consumeFault(&s.getFaults(unit.InvoiceID).Create) == FaultUnavailable {
		return resultUnavailable
	}

	created := &order{
		ID:          newID(),
		Status:      statusPayerActionRequired,
		CustomID:    unit.CustomID,
		InvoiceID:   unit.InvoiceID,
		AmountCents: int(unit.Amount.Value),
		experience:  experience,
	}
	s.ledger.indexOrder(created)
	s.ledger.ordersByCreateKey[key] = created
	return result{status: http.StatusCreated, body: s.renderOrder(created)}
}

// findAmountIssue returns PayPal's issue code for an invalid amount, or "".
func findAmountIssue(amount paypal.Money, breakdown map[string]paypal.Money) string {
	var breakdownTotal paypal.Cents
	for _, part := range breakdown {
		if part.CurrencyCode != amount.CurrencyCode {
			return "MULTI_CURRENCY_ORDER"
		}
		breakdownTotal += part.Value
	}
	switch {
	case amount.CurrencyCode != paypal.Currency:
		return "CURRENCY_NOT_SUPPORTED"
	case amount.Value == 0:
		return "CANNOT_BE_ZERO_OR_NEGATIVE"
	case len(breakdown) > 0 && breakdownTotal != amount.Value:
		return "AMOUNT_MISMATCH"
	}
	return ""
}

func (s *Server) getOrder(request *http.Request, _ []byte) result {
	found := s.ledger.ordersByID[request.PathValue("id")]
	if found == nil {
		return resultNotFound
	}
	if consumeFault(&s.getFaults(found.InvoiceID).Read) == FaultUnavailable {
		return resultUnavailable
	}
	return result{status: http.StatusOK, body: s.renderOrder(found)}
}

func (s *Server) captureOrder(request *http.Request, _ []byte) result {
	key := request.Header.Get(idempotencyKeyHeader)
	found := s.ledger.ordersByID[request.PathValue("id")]
	switch {
	case key == "":
		return resultKeyMissing
	case found == nil:
		return resultNotFound
	case found.Capture != nil && found.Capture.IdempotencyKey == key:
		return result{status: http.StatusOK, body: s.renderOrder(found)}
	case found.Capture != nil:
		return newUnprocessableResult("ORDER_ALREADY_CAPTURED")
	case found.Status != statusApproved:
		return newUnprocessableResult("ORDER_NOT_APPROVED")
	case s.isInvoicePaid(found.InvoiceID):
		return newUnprocessableResult("DUPLICATE_INVOICE_ID")
	}

	fault := consumeFault(&s.getFaults(found.InvoiceID).Capture)
	if fault == FaultUnavailable {
		return resultUnavailable
	}
	if fault == FaultDeclined || found.isInstrumentDeclined {
		// The order stays declined until the payer approves it again.
		found.isInstrumentDeclined = true
		return newUnprocessableResult("INSTRUMENT_DECLINED")
	}

	found.Status = statusCompleted
	found.Capture = s.newCapture(found, key, fault)
	s.ledger.saveOrder(found)
	return result{
		status:         http.StatusCreated,
		body:           s.renderOrder(found),
		events:         s.selectEarlyEvents(found, s.newCaptureEvent),
		isResponseLost: fault == FaultLostResponse,
	}
}

func (s *Server) isInvoicePaid(invoiceID uuid.UUID) bool {
	return slices.ContainsFunc(s.ledger.listOrders(invoiceID), func(candidate *order) bool {
		return candidate.hasCaptureStatus(statusCompleted, statusPending)
	})
}

func (s *Server) newCapture(approved *order, key string, fault Fault) *transaction {
	capture := &transaction{
		ID:             newID(),
		Status:         statusCompleted,
		IdempotencyKey: key,
		CustomID:       approved.CustomID,
		AmountCents:    approved.AmountCents,
		FeeCents:       fixedFeeCents + calculateVariableFee(approved.AmountCents),
		UpdatedAt:      s.config.Now(),
	}
	switch fault {
	case FaultFailed:
		capture.Status = statusDeclined
	case FaultPending:
		capture.Status = statusPending
	case FaultWrongAmount:
		capture.AmountCents--
	}
	return capture
}

func calculateVariableFee(amountCents int) int {
	return amountCents * variableFeeBasisPoints / 10_000
}
