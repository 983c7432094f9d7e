package api

import (
	"bytes"
	"context"
	_ "embed"
	"html/template"
	"io"
	"strings"
)

//go:embed browser_page.gohtml
var browserPageHTML string

var browserPageTemplate = template.Must(template.New("browser_page").Parse(browserPageHTML))

// browserPage ends a payment or sign-in in the browser with a link back to the app.
type browserPage struct {
	Language, Title, Message, ButtonLabel string
}

// Anyone can open these pages, so they never claim that an order is paid. The app asks the server.
var (
	germanReturnPage = browserPage{
		Language:    "de",
		Title:       "Fast geschafft",
		Message:     "Geh zurück zur App. Dort siehst du deine Bestellung, sobald die Zahlung bestätigt ist.",
		ButtonLabel: "Zurück zu Frischweg",
	}
	englishReturnPage = browserPage{
		Language:    "en",
		Title:       "Almost done",
		Message:     "Go back to the app. Your order appears there as soon as the payment is confirmed.",
		ButtonLabel: "Back to Frischweg",
	}
	germanCancelPage = browserPage{
		Language:    "de",
		Title:       "Zahlung abgebrochen",
		Message:     "Es wurde nichts abgebucht. Dein Warenkorb wartet in der App auf dich.",
		ButtonLabel: "Zurück zu Frischweg",
	}
	englishCancelPage = browserPage{
		Language:    "en",
		Title:       "Payment cancelled",
		Message:     "You have not been charged. Your cart is waiting for you in the app.",
		ButtonLabel: "Back to Frischweg",
	}
)

var (
	germanSignInExpiredPage = browserPage{
		Language:    "de",
		Title:       "Dieser Link gilt nicht mehr",
		Message:     "Geh zurück zur App. Falls du dort noch nicht angemeldet bist, versuch es noch einmal.",
		ButtonLabel: "Zurück zu Frischweg",
	}
	englishSignInExpiredPage = browserPage{
		Language:    "en",
		Title:       "This link has expired",
		Message:     "Go back to the app. If you are not signed in there yet, try again.",
		ButtonLabel: "Back to Frischweg",
	}
)

func (h *Handler) GetPaymentReturnPage(ctx context.Context, _ GetPaymentReturnPageRequestObject) (GetPaymentReturnPageResponseObject, error) {
	body, err := renderBrowserPage(ctx, germanReturnPage, englishReturnPage)
	return GetPaymentReturnPage200TextHTMLResponse{Body: body}, err
}

func (h *Handler) GetPaymentCancelPage(ctx context.Context, _ GetPaymentCancelPageRequestObject) (GetPaymentCancelPageResponseObject, error) {
	body, err := renderBrowserPage(ctx, germanCancelPage, englishCancelPage)
	return GetPaymentCancelPage200TextHTMLResponse{Body: body}, err
}

// renderBrowserPage uses the English page if English is the browser's first language.
func renderBrowserPage(ctx context.Context, germanPage, englishPage browserPage) (io.Reader, error) {
	page := germanPage
	if strings.HasPrefix(getRequestHeader(ctx, "Accept-Language"), "en") {
		page = englishPage
	}
	var body bytes.Buffer
	err := browserPageTemplate.Execute(&body, page)
	return &body, err
}
