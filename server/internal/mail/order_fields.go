package mail

import (
	"fmt"
	"strings"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/model"
)

// formatOrderName omits the number of an order that was never paid, which has none.
func formatOrderName(to recipient, order model.Order) string {
	if order.OrderNumber == nil {
		return to.Translate("Bestellung bei %s", "Order at %s", order.Branch.Name)
	}
	return to.Translate("Bestellung Nr. %d bei %s", "Order no. %d at %s", *order.OrderNumber, order.Branch.Name)
}

func buildOrderDetails(to recipient, order model.Order) []field {
	dueLabel := to.Translate("Abholung", "Pickup")
	if order.Mode == apitypes.OrderModeDelivery {
		dueLabel = to.Translate("Lieferung", "Delivery")
	}
	branch := order.Branch
	details := []field{
		{Label: dueLabel, Value: to.FormatDateTime(order.DueAt)},
		{
			Label: to.Translate("Filiale", "Branch"),
			Value: fmt.Sprintf("%s, %s, %s %s", branch.Name, branch.Street, branch.Postcode, branch.Town.Name),
		},
	}
	if order.OrderNumber != nil {
		details = append(details,
			field{Label: to.Translate("Bestellnummer", "Order number"), Value: fmt.Sprint(*order.OrderNumber)})
	}
	return details
}

// buildOrderFooter names the seller and the order's id, which support can search for.
func buildOrderFooter(to recipient, order model.Order) []string {
	shop := order.Branch.Shop
	seller := to.Translate("Verkäufer: %s, %s, %s %s", "Seller: %s, %s, %s %s",
		shop.LegalName, shop.Street, shop.Postcode, shop.City)
	if shop.VatID != nil {
		seller += to.Translate(", USt-IdNr. %s", ", VAT ID %s", *shop.VatID)
	}
	return []string{seller, to.Translate("Bestell-ID: %s", "Order ID: %s", order.ID)}
}

func buildBillLine(to recipient, line model.OrderLine, qty int) field {
	var componentNames, descriptions []string
	for _, component := range line.Components {
		componentNames = append(componentNames, component.Name)
	}
	if len(componentNames) > 0 {
		descriptions = append(descriptions, strings.Join(componentNames, ", "))
	}
	if qty > 1 {
		descriptions = append(descriptions, to.Translate("je %s", "%s each", to.FormatPrice(line.UnitCents)))
	}
	descriptions = append(descriptions, formatVatRate(to, line.VatPercent))
	return field{
		Label:       fmt.Sprintf("%d × %s", qty, line.Name),
		Value:       to.FormatPrice(qty * line.UnitCents),
		Description: strings.Join(descriptions, " · "),
	}
}

func buildServiceFeeLine(to recipient, feeCents int) field {
	return field{
		Label:       to.Translate("Servicegebühr Frischweg", "Frischweg service fee"),
		Value:       to.FormatPrice(feeCents),
		Description: formatVatRate(to, apitypes.VatPercentStandard),
	}
}

func formatVatRate(to recipient, rate apitypes.VatPercent) string {
	return to.Translate("%d\u00a0%%\u00a0MwSt.", "%d%%\u00a0VAT", rate)
}

// buildTaxes lists the VAT that split includes. The service fee has the standard rate.
func buildTaxes(to recipient, split model.AmountSplit) []field {
	var taxes []field
	addTax := func(rate apitypes.VatPercent, grossCents int) {
		if grossCents > 0 {
			taxes = append(taxes, field{
				Label: to.Translate("%s, enthalten in %s", "%s, included in %s",
					formatVatRate(to, rate), to.FormatPrice(grossCents)),
				Value: to.FormatPrice(calculateIncludedVat(grossCents, int(rate))),
			})
		}
	}
	addTax(apitypes.VatPercentReduced, split.ReducedVatCents)
	addTax(apitypes.VatPercentStandard, split.StandardVatCents+split.ServiceFeeCents)
	return taxes
}

// calculateIncludedVat returns the VAT in grossCents, rounded to the nearest cent.
func calculateIncludedVat(grossCents, vatPercent int) int {
	divisor := 100 + vatPercent
	return (grossCents*vatPercent + divisor/2) / divisor
}
