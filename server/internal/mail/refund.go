package mail

import (
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

func buildRefund(to recipient, order model.Order, refund model.Refund) document {
	amount := to.FormatPrice(refund.AmountCents)
	var details []field
	if refund.Reason != nil {
		details = append(details, field{Label: to.Translate("Grund", "Reason"), Value: *refund.Reason})
	}
	return document{
		Recipient: to,
		Subject:   to.Translate("%s erstattet: %s", "%s refunded: %s", amount, formatOrderName(to, order)),
		Title:     to.Translate("Du bekommst %s zurück", "You are getting %s back", amount),
		Intro:     describeRefundCause(to, refund.Cause),
		Details:   append(details, buildOrderDetails(to, order)...),
		Bill:      buildRefundBill(to, order, refund),
		Outro: to.Translate(
			"Das Geld geht an das Zahlungsmittel zurück, mit dem du bezahlt hast. Je nach Bank dauert das einige Tage.",
			"The money goes back to the payment method you used. Depending on your bank, this takes a few days."),
		Footer: buildOrderFooter(to, order),
	}
}

func buildRefundBill(to recipient, order model.Order, refund model.Refund) *bill {
	var lines []field
	for _, line := range order.Lines {
		if refund.OrderLineID != nil && *refund.OrderLineID == line.ID {
			lines = append(lines, buildBillLine(to, line, refund.Qty))
		}
	}
	if itemsCents := refund.ReducedVatCents + refund.StandardVatCents; refund.OrderLineID == nil && itemsCents > 0 {
		lines = append(lines, field{Label: to.Translate("Artikel", "Items"), Value: to.FormatPrice(itemsCents)})
	}
	if refund.ServiceFeeCents > 0 {
		lines = append(lines, buildServiceFeeLine(to, refund.ServiceFeeCents))
	}
	return &bill{
		Lines: lines,
		Total: field{Label: to.Translate("Erstattet", "Refunded"), Value: to.FormatPrice(refund.AmountCents)},
		Taxes: buildTaxes(to, refund.AmountSplit),
	}
}

func describeRefundCause(to recipient, cause apitypes.OrderEventCause) string {
	switch cause {
	case apitypes.OrderEventCauseCustomerCancelled:
		return to.Translate("Du hast deine Bestellung storniert.", "You cancelled your order.")
	case apitypes.OrderEventCauseRejected:
		return to.Translate(
			"Die Filiale musste deine Bestellung leider ablehnen.",
			"Sorry, the branch had to reject your order.")
	case apitypes.OrderEventCauseNotAccepted:
		return to.Translate(
			"Die Filiale hat deine Bestellung leider nicht rechtzeitig angenommen.",
			"Sorry, the branch did not accept your order in time.")
	case apitypes.OrderEventCauseLineRefunded:
		return to.Translate(
			"Ein Artikel fehlt leider. Der Rest deiner Bestellung bleibt bestehen.",
			"Sorry, an item is missing. The rest of your order stands.")
	case apitypes.OrderEventCauseLateCapture:
		return to.Translate(
			"Deine Zahlung kam zu spät an, deshalb wurde nichts bestellt.",
			"Your payment arrived too late, so nothing was ordered.")
	case apitypes.OrderEventCauseAmountMismatch:
		return to.Translate(
			"Der abgebuchte Betrag passte nicht zu deiner Bestellung, deshalb wurde nichts bestellt.",
			"The amount charged did not match your order, so nothing was ordered.")
	default:
		return to.Translate("Wir haben dir diesen Betrag erstattet.", "We have refunded this amount to you.")
	}
}
