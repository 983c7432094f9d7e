package fakepaypal

import (
	_ "embed"
	"html/template"
	"log/slog"
	"net/http"
	"strings"

	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/locale"
)

// The values of the approval form's outcome field.
const (
	OutcomeApproved  = "approved"
	OutcomeCancelled = "cancelled"
	// OutcomeFailed approves the order with an instrument that the capture declines.
	OutcomeFailed = "failed"
)

//go:embed approval.gohtml
var approvalHTML string

var approvalTemplate = template.Must(template.New("approval").Parse(approvalHTML))

type approvalText struct {
	Title, Notice, Total, Recipient, Method, Card, Approve, Cancel, Fail string
}

var approvalTextByLanguage = map[apitypes.Language]approvalText{
	apitypes.LanguageDe: {
		Title:     "Testzahlung",
		Notice:    "Diese Seite ersetzt PayPal während der Entwicklung. Es wird kein Geld abgebucht.",
		Total:     "Zu zahlen",
		Recipient: "Empfänger",
		Method:    "Zahlungsart",
		Card:      "Kreditkarte",
		Approve:   "Zahlung bestätigen",
		Cancel:    "Abbrechen",
		Fail:      "Fehlschlagen lassen",
	},
	apitypes.LanguageEn: {
		Title:     "Test payment",
		Notice:    "This page replaces PayPal during development. No money is charged.",
		Total:     "Amount due",
		Recipient: "Recipient",
		Method:    "Payment method",
		Card:      "Credit card",
		Approve:   "Approve",
		Cancel:    "Cancel",
		Fail:      "Fail",
	},
}

type approvalPage struct {
	Text      approvalText
	Language  apitypes.Language
	Amount    string
	IsCard    bool
	ReturnURL string
	CancelURL string
}

// findApprovableOrder answers 404 and returns nil unless the order was created by this process.
// The fields that the page reads never change, so the caller needs no lock for them.
func (s *Server) findApprovableOrder(writer http.ResponseWriter, request *http.Request) *order {
	s.mutex.Lock()
	found := s.ledger.ordersByID[request.PathValue("id")]
	s.mutex.Unlock()
	if found == nil || found.experience.ReturnURL == "" {
		http.Error(writer, "This test payment does not exist. Start a new payment in the app.", http.StatusNotFound)
		return nil
	}
	return found
}

func (s *Server) showApprovalPage(writer http.ResponseWriter, request *http.Request) {
	found := s.findApprovableOrder(writer, request)
	if found == nil {
		return
	}
	language := apitypes.LanguageDe
	if strings.HasPrefix(found.experience.Locale, "en") {
		language = apitypes.LanguageEn
	}
	writer.Header().Set("Content-Type", "text/html; charset=utf-8")
	if err := approvalTemplate.Execute(writer, approvalPage{
		Text:      approvalTextByLanguage[language],
		Language:  language,
		Amount:    locale.Locale{Language: language}.FormatPrice(found.AmountCents),
		IsCard:    found.experience.LandingPage == "GUEST_CHECKOUT",
		ReturnURL: found.buildReturnURL(),
		CancelURL: found.buildCancelURL(),
	}); err != nil {
		slog.Warn("fake PayPal could not write the approval page", "error", err)
	}
}

func (s *Server) submitApproval(writer http.ResponseWriter, request *http.Request) {
	found := s.findApprovableOrder(writer, request)
	if found == nil {
		return
	}
	switch outcome := request.PostFormValue("outcome"); outcome {
	case OutcomeApproved, OutcomeFailed:
		s.sendEvents(s.approveOrder(found, outcome))
		http.Redirect(writer, request, found.buildReturnURL(), http.StatusSeeOther)
	case OutcomeCancelled:
		http.Redirect(writer, request, found.buildCancelURL(), http.StatusSeeOther)
	default:
		http.Error(writer, "outcome must be approved, cancelled or failed", http.StatusBadRequest)
	}
}

func (s *Server) approveOrder(approved *order, outcome string) []event {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if approved.Capture != nil {
		return nil
	}
	approved.Status = statusApproved
	approved.isInstrumentDeclined = outcome == OutcomeFailed
	return s.selectEarlyEvents(approved, s.newApprovalEvent)
}

func (o *order) buildReturnURL() string {
	return appendQuery(o.experience.ReturnURL, "token="+o.ID+"&PayerID=FAKEPAYER2345")
}

func (o *order) buildCancelURL() string {
	return appendQuery(o.experience.CancelURL, "token="+o.ID)
}

func appendQuery(address, query string) string {
	if strings.Contains(address, "?") {
		return address + "&" + query
	}
	return address + "?" + query
}
