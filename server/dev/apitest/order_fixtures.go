package apitest

import (
	"net/http"
	"net/url"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/fakepaypal"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/internal/ordering"
)

// The order fixtures go through the API, so the fake PayPal's ledger matches their rows.

// NewOrderRequest returns a request for qty units of item, for pickup as soon as possible.
func NewOrderRequest(item model.Item, qty int) apitypes.NewOrder {
	return apitypes.NewOrder{
		ID:                 uuid.New(),
		BranchID:           item.BranchID,
		Mode:               apitypes.OrderModePickup,
		ExpectedTotalCents: qty*item.PriceCents + ordering.FeeCents,
		Lines:              []apitypes.LineRequest{{ItemID: item.ID, Qty: qty}},
	}
}

// NewQuoteRequest returns the cart of order.
func NewQuoteRequest(order apitypes.NewOrder) apitypes.QuoteRequest {
	return apitypes.QuoteRequest{BranchID: order.BranchID, Mode: order.Mode, DueAt: order.DueAt, AddressID: order.AddressID, Lines: order.Lines}
}

// CreateDraft creates an unpaid order.
func (c *Client) CreateDraft(request apitypes.NewOrder) apitypes.Order {
	c.t.Helper()
	return Decode[apitypes.Order](c.Post("/orders", request))
}

// CreatePayment starts a PayPal payment that is not approved yet.
func (c *Client) CreatePayment(orderID uuid.UUID) apitypes.PaymentApproval {
	c.t.Helper()
	request := apitypes.NewPayment{OrderID: orderID, PaymentMethod: apitypes.PaymentMethodPaypal}
	return Decode[apitypes.PaymentApproval](c.Post("/payments/paypal", request))
}

// SubmitApprovalForm sends an outcome, such as fakepaypal.OutcomeApproved, to the approval page.
func (c *Client) SubmitApprovalForm(payment apitypes.PaymentApproval, outcome string) {
	c.t.Helper()
	c.WithBaseURL(payment.ApprovalURL).PostForm("", url.Values{"outcome": {outcome}}).RequireStatus(http.StatusSeeOther)
}

// CreateApprovedPayment starts and approves a payment without capturing it.
func (c *Client) CreateApprovedPayment(orderID uuid.UUID) apitypes.PaymentApproval {
	c.t.Helper()
	payment := c.CreatePayment(orderID)
	c.SubmitApprovalForm(payment, fakepaypal.OutcomeApproved)
	return payment
}

// CapturePayment sends the capture request.
func (c *Client) CapturePayment(paymentID uuid.UUID) *Response {
	c.t.Helper()
	return c.Post("/payments/"+paymentID.String()+"/capture", nil)
}

// CreatePaidOrder runs a whole checkout.
func (c *Client) CreatePaidOrder(request apitypes.NewOrder) apitypes.Order {
	c.t.Helper()
	payment := c.CreateApprovedPayment(c.CreateDraft(request).ID)
	order := Decode[apitypes.Order](c.CapturePayment(payment.ID))
	require.Equal(c.t, apitypes.OrderStatusPaid, order.Status)
	return order
}

// GetOrder reads one of the client's orders, which also reconciles it.
func (c *Client) GetOrder(orderID uuid.UUID) apitypes.Order {
	c.t.Helper()
	return Decode[apitypes.Order](c.Get("/orders/" + orderID.String()))
}

// PostOrderAction sends POST /orders/{orderID}/{action}.
func (c *Client) PostOrderAction(orderID uuid.UUID, action string, body any) *Response {
	c.t.Helper()
	return c.Post("/orders/"+orderID.String()+"/"+action, body)
}

// AdvanceOrder applies actions that have no body, such as "accept", "ready" and "collect".
func (c *Client) AdvanceOrder(orderID uuid.UUID, actions ...string) {
	c.t.Helper()
	for _, action := range actions {
		c.PostOrderAction(orderID, action, nil).RequireSuccess()
	}
}
