package api

import (
	"bytes"
	"context"
	_ "embed"
	"html/template"
	"io"
	"strings"
)

//go:embed payment_page.gohtml
var paymentPageHTML string

var paymentPageTemplate = template.Must(template.New("payment_page").Parse(paymentPageHTML))

type paymentPage struct {
	Language, Title, Message, ButtonLabel string
}

// Anyone can open these pages, so they never claim that an order is paid. The app asks the server.
var (
	germanReturnPage = paymentPage{
		Language:    "de",
		Title:       "Fast geschafft",
		Message:     "Geh zurück zur App. Dort siehst du deine Bestellung, sobald die Zahlung bestätigt ist.",
		ButtonLabel: "Zurück zu Frischweg",
	}
	englishReturnPage = paymentPage{
		Language:    "en",
		Title:       "Almost done",
		Message:     "Go back to the app. Your order appears there as soon as the payment is confirmed.",
		ButtonLabel: "Back to Frischweg",
	}
	germanCancelPage = paymentPage{
		Language:    "de",
		Title:       "Zahlung abgebrochen",
		Message:     "Es wurde nichts abgebucht. Dein Warenkorb wartet in der App auf dich.",
		ButtonLabel: "Zurück zu Frischweg",
	}
	englishCancelPage = paymentPage{
		Language:    "en",
		Title:       "Payment cancelled",
		Message:     "You have not been charged. Your cart is waiting for you in the app.",
		ButtonLabel: "Back to Frischweg",
	}
)

func (h *Handler) GetPaymentReturnPage(ctx context.Context, _ GetPaymentReturnPageRequestObject) (GetPaymentReturnPageResponseObject, error) {
	body, err := renderPaymentPage(ctx, germanReturnPage, englishReturnPage)
	return GetPaymentReturnPage200TextHTMLResponse{Body: body}, err
}

func (h *Handler) GetPaymentCancelPage(ctx context.Context, _ GetPaymentCancelPageRequestObject) (GetPaymentCancelPageResponseObject, error) {
	body, err := renderPaymentPage(ctx, germanCancelPage, englishCancelPage)
	return GetPaymentCancelPage200TextHTMLResponse{Body: body}, err
}

// renderPaymentPage uses the English page if English is the browser's first language.
func renderPaymentPage(ctx context.Context, germanPage, englishPage paymentPage) (io.Reader, error) {
	page := germanPage
	if strings.HasPrefix(getRequestHeader(ctx, "Accept-Language"), "en") {
		page = englishPage
	}
	var body bytes.Buffer
	err := paymentPageTemplate.Execute(&body, page)
	return &body, err
}
