package mail

import (
	"fmt"

	"frischweg.de/server/internal/model"
)

func buildOrderConfirmation(to recipient, order model.Order) document {
	content := document{
		Recipient: to,
		Subject:   to.Translate("Bestätigung: %s", "Confirmation: %s", formatOrderName(to, order)),
		Title:     to.Translate("Danke für deine Bestellung!", "Thanks for your order!"),
		Details:   buildOrderDetails(to, order),
		Bill:      buildReceipt(to, order),
		Outro: to.Translate(
			"Bezahlt am %s. Diese E-Mail ist dein Beleg.",
			"Paid on %s. This email is your receipt.", to.FormatDate(*order.PaidAt)),
		Footer: buildOrderFooter(to, order),
	}
	if address := order.AddressSnapshot; address != nil {
		content.Intro = to.Translate(
			"In der App siehst du, wann sie unterwegs ist.",
			"The app shows you when it is on its way.")
		content.Details = append(content.Details, field{
			Label: to.Translate("Lieferadresse", "Delivery address"),
			Value: fmt.Sprintf("%s, %s %s", address.Street, address.Postcode, address.City),
		})
		return content
	}
	content.Intro = to.Translate(
		"Zeig deinen Code an der App-Theke, ganz ohne Anstehen.",
		"Show your code at the app counter and skip the queue.")
	content.Code = &field{Label: to.Translate("Dein Abholcode", "Your pickup code"), Value: *order.PickupCode}
	return content
}

func buildReceipt(to recipient, order model.Order) *bill {
	var lines []field
	for _, line := range order.Lines {
		lines = append(lines, buildBillLine(to, line, line.Qty))
	}
	return &bill{
		Lines: append(lines, buildServiceFeeLine(to, order.FeeCents)),
		Total: field{Label: to.Translate("Gesamt", "Total"), Value: to.FormatPrice(order.TotalCents)},
		Taxes: buildTaxes(to, order.SplitTotal()),
	}
}
