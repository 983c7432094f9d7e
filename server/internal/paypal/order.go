package paypal

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"

	"github.com/google/uuid"
)

const brandName = "Frischweg"

// NewOrder describes the payment that a customer is asked to approve.
type NewOrder struct {
	IdempotencyKey uuid.UUID
	// PaymentID is sent as custom_id and returns in webhook events.
	PaymentID uuid.UUID
	// OrderID is sent as invoice_id, so PayPal refuses a second payment of the same order.
	OrderID    uuid.UUID
	ItemsCents int
	FeeCents   int
	// IsCard opens PayPal's card form instead of its login form.
	IsCard bool
	// Language is "de" or "en".
	Language  string
	ReturnURL string
	CancelURL string
}

// CreatedOrder is a PayPal order that awaits approval.
type CreatedOrder struct {
	ID          string
	ApprovalURL string
}

// Order is the state of a PayPal order.
type Order struct {
	// IsApproved means that the payer approved the order and it has not been captured.
	IsApproved bool
	// Capture is nil until PayPal has processed a capture request.
	Capture *Capture
}

type orderRequest struct {
	Intent        string                `json:"intent"`
	PurchaseUnits []purchaseUnitRequest `json:"purchase_units"`
	PaymentSource struct {
		PayPal struct {
			ExperienceContext experienceContext `json:"experience_context"`
		} `json:"paypal"`
	} `json:"payment_source"`
}

type purchaseUnitRequest struct {
	CustomID  uuid.UUID           `json:"custom_id"`
	InvoiceID uuid.UUID           `json:"invoice_id"`
	Amount    amountWithBreakdown `json:"amount"`
}

type amountWithBreakdown struct {
	Money
	Breakdown amountBreakdown `json:"breakdown"`
}

type amountBreakdown struct {
	ItemTotal Money `json:"item_total"`
	Handling  Money `json:"handling"`
}

type experienceContext struct {
	BrandName               string `json:"brand_name"`
	Locale                  string `json:"locale"`
	LandingPage             string `json:"landing_page"`
	UserAction              string `json:"user_action"`
	ShippingPreference      string `json:"shipping_preference"`
	PaymentMethodPreference string `json:"payment_method_preference"`
	ReturnURL               string `json:"return_url"`
	CancelURL               string `json:"cancel_url"`
}

type orderResponse struct {
	ID            string `json:"id"`
	Status        string `json:"status"`
	Links         []link `json:"links"`
	PurchaseUnits []struct {
		Payments struct {
			Captures []captureResponse `json:"captures"`
			Refunds  []refundResponse  `json:"refunds"`
		} `json:"payments"`
	} `json:"purchase_units"`
}

// CreateOrder creates a PayPal order. It moves no money, so a failed call can be repeated.
func (c *Client) CreateOrder(ctx context.Context, order NewOrder) (CreatedOrder, error) {
	body, err := json.Marshal(buildOrderRequest(order))
	if err != nil {
		return CreatedOrder{}, fmt.Errorf("encode PayPal order for payment %s: %w", order.PaymentID, err)
	}
	var response orderResponse
	err = c.callAPI(ctx, apiRequest{
		method:         http.MethodPost,
		path:           "/v2/checkout/orders",
		idempotencyKey: order.IdempotencyKey,
		body:           body,
	}, &response)
	if err != nil {
		return CreatedOrder{}, err
	}

	approvalURL := cmp.Or(findLink(response.Links, "payer-action"), findLink(response.Links, "approve"))
	if response.ID == "" || approvalURL == "" {
		return CreatedOrder{}, fmt.Errorf(
			"no approval link in PayPal order %q with status %q", response.ID, response.Status)
	}
	return CreatedOrder{ID: response.ID, ApprovalURL: approvalURL}, nil
}

// GetOrder reads a PayPal order. The error matches ErrNotFound if PayPal does not know the id.
func (c *Client) GetOrder(ctx context.Context, providerOrderID string) (Order, error) {
	var response orderResponse
	request := apiRequest{method: http.MethodGet, path: buildOrderPath(providerOrderID)}
	if err := c.callAPI(ctx, request, &response); err != nil {
		return Order{}, err
	}
	return Order{IsApproved: response.Status == "APPROVED", Capture: response.findCapture()}, nil
}

func buildOrderPath(providerOrderID string) string {
	return "/v2/checkout/orders/" + url.PathEscape(providerOrderID)
}

func buildOrderRequest(order NewOrder) orderRequest {
	experience := experienceContext{
		BrandName:               brandName,
		Locale:                  "de-DE",
		LandingPage:             "LOGIN",
		UserAction:              "PAY_NOW",
		ShippingPreference:      "NO_SHIPPING",
		PaymentMethodPreference: "IMMEDIATE_PAYMENT_REQUIRED",
		ReturnURL:               order.ReturnURL,
		CancelURL:               order.CancelURL,
	}
	if order.Language == "en" {
		experience.Locale = "en-US"
	}
	if order.IsCard {
		experience.LandingPage = "GUEST_CHECKOUT"
	}

	request := orderRequest{
		Intent: "CAPTURE",
		PurchaseUnits: []purchaseUnitRequest{{
			CustomID:  order.PaymentID,
			InvoiceID: order.OrderID,
			Amount: amountWithBreakdown{
				Money: NewMoney(order.ItemsCents + order.FeeCents),
				Breakdown: amountBreakdown{
					ItemTotal: NewMoney(order.ItemsCents),
					Handling:  NewMoney(order.FeeCents),
				},
			},
		}},
	}
	request.PaymentSource.PayPal.ExperienceContext = experience
	return request
}
