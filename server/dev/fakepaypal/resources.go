package fakepaypal

import "frischweg.de/server/internal/paypal"

// PayerEmail appears in the responses for approved orders, so tests can search for leaked payer data.
const PayerEmail = "payer@paypal.example"

func (s *Server) renderOrder(rendered *order) object {
	unit := object{
		"reference_id": "default",
		"custom_id":    rendered.CustomID,
		"invoice_id":   rendered.InvoiceID,
		"amount":       paypal.NewMoney(rendered.AmountCents),
	}
	if rendered.Capture != nil {
		unit["payments"] = s.renderPayments(rendered)
	}
	body := object{"id": rendered.ID, "intent": "CAPTURE", "status": rendered.Status, "purchase_units": []object{unit}}
	links := []object{s.renderLink("self", "/v2/checkout/orders/"+rendered.ID)}
	if rendered.Status == statusPayerActionRequired {
		links = append(links, s.renderLink("payer-action", "/checkout/"+rendered.ID))
	} else {
		body["payer"] = object{"email_address": PayerEmail}
	}
	body["links"] = links
	return body
}

func (s *Server) renderPayments(captured *order) object {
	payments := object{"captures": []object{s.renderCapture(captured)}}
	var refunds []object
	for _, refund := range captured.Refunds {
		refunds = append(refunds, s.renderRefund(captured, refund))
	}
	if len(refunds) > 0 {
		payments["refunds"] = refunds
	}
	return payments
}

func (s *Server) renderCapture(captured *order) object {
	body := renderTransaction(captured.Capture, "seller_receivable_breakdown")
	body["invoice_id"] = captured.InvoiceID
	body["links"] = []object{s.renderLink("up", "/v2/checkout/orders/"+captured.ID)}
	if refundedCents := captured.sumRefunds(statusCompleted); refundedCents == captured.Capture.AmountCents {
		body["status"] = "REFUNDED"
	} else if refundedCents > 0 {
		body["status"] = "PARTIALLY_REFUNDED"
	}
	return body
}

func (s *Server) renderRefund(captured *order, refund *transaction) object {
	body := renderTransaction(refund, "seller_payable_breakdown")
	body["links"] = []object{s.renderLink("up", "/v2/payments/captures/"+captured.Capture.ID)}
	return body
}

// renderTransaction omits the fee until the transaction has completed, as PayPal does.
func renderTransaction(rendered *transaction, breakdownField string) object {
	body := object{
		"id":        rendered.ID,
		"status":    rendered.Status,
		"custom_id": rendered.CustomID,
		"amount":    paypal.NewMoney(rendered.AmountCents),
	}
	if rendered.Status == statusCompleted {
		body[breakdownField] = object{
			"gross_amount": paypal.NewMoney(rendered.AmountCents),
			"paypal_fee":   paypal.NewMoney(rendered.FeeCents),
		}
	}
	return body
}

func (s *Server) renderLink(rel, path string) object {
	return object{"rel": rel, "method": "GET", "href": s.config.Origin + PathPrefix + path}
}
