package mail

import (
	"time"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/locale"
	"frischweg.de/server/internal/model"
)

func buildNotCollected(to recipient, order model.Order) document {
	title := to.Translate("Nicht abgeholt", "Not collected")
	intro := to.Translate(
		"Deine Bestellung lag bis Ladenschluss für dich bereit.",
		"Your order was waiting for you until closing time.")
	if order.Mode == apitypes.OrderModeDelivery {
		title = to.Translate("Nicht zugestellt", "Not delivered")
		intro = to.Translate(
			"Die Filiale konnte dir deine Bestellung leider nicht übergeben.",
			"Unfortunately, the branch could not hand your order over to you.")
	}
	return document{
		Recipient: to,
		Subject:   title + ": " + formatOrderName(to, order),
		Title:     title,
		Intro:     intro,
		Details:   buildOrderDetails(to, order),
		Outro: to.Translate(
			"Weil alles frisch für dich vorbereitet wurde, können wir den Betrag nicht erstatten. "+
				"Stimmt das nicht? Dann melde dich bei uns.",
			"Because everything was freshly prepared for you, we cannot refund it. "+
				"If this is a mistake, please get in touch."),
		Footer: buildOrderFooter(to, order),
	}
}

// buildUnacceptedOrder is in German, because a shop has no language setting.
func buildUnacceptedOrder(order model.Order) document {
	to := recipient{Address: order.Branch.Shop.Email, Locale: locale.Locale{Language: apitypes.LanguageDe}}
	return document{
		Recipient: to,
		Subject:   "Bitte annehmen: " + formatOrderName(to, order),
		Title:     "Eine Bestellung wartet",
		Intro:     "Sie ist bezahlt und fällig, aber noch nicht angenommen.",
		Details:   buildOrderDetails(to, order),
		Bill:      buildRemainingItemsBill(to, order),
		Outro: "Bitte öffne die Frischweg-App und nimm die Bestellung an oder lehne sie ab. " +
			"Sonst wird sie drei Stunden nach dem Termin automatisch erstattet.",
	}
}

func buildRemainingItemsBill(to recipient, order model.Order) *bill {
	var lines []field
	totalCents := 0
	for _, line := range order.Lines {
		if qty := line.Qty - line.RefundedQty; qty > 0 {
			lines = append(lines, buildBillLine(to, line, qty))
			totalCents += qty * line.UnitCents
		}
	}
	return &bill{Lines: lines, Total: field{Label: "Warenwert", Value: to.FormatPrice(totalCents)}}
}

func buildDataExport(to recipient) document {
	return document{
		Recipient: to,
		Subject:   to.Translate("Deine Daten bei Frischweg", "Your data at Frischweg"),
		Title:     to.Translate("Hier sind deine Daten", "Here is your data"),
		Intro: to.Translate(
			"Du hast in der App eine Kopie angefordert.",
			"You asked for a copy in the app."),
		Outro: to.Translate(
			"Die Datei im Anhang enthält, was wir über dich gespeichert haben. Du kannst sie mit jedem Texteditor öffnen.",
			"The attached file contains what we have stored about you. You can open it in any text editor."),
		AttachmentName: to.Translate("frischweg-daten.json", "frischweg-data.json"),
		AttachmentType: "application/json",
	}
}

func buildSettlement(to recipient, month time.Time) document {
	title := to.Translate("Abrechnung %s", "Settlement for %s", to.FormatMonth(month))
	return document{
		Recipient: to,
		Subject:   title,
		Title:     title,
		Intro: to.Translate(
			"Umsätze, Erstattungen und Auszahlungen je Betrieb und Filiale.",
			"Sales, refunds and amounts owed for each shop and branch."),
		Outro: to.Translate(
			"Die Tabelle im Anhang bucht jede Zahlung und jede Erstattung an dem Tag, an dem sie abgeschlossen wurde.",
			"The attached table books each payment and each refund on the day it was completed."),
		AttachmentName: to.Translate("frischweg-abrechnung-%s.csv", "frischweg-settlement-%s.csv", month.Format("2006-01")),
		AttachmentType: "text/csv",
	}
}
