package mail

import (
	"bytes"
	_ "embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"
	"golang.org/x/net/idna"

	"frischweg.de/server/internal/locale"
)

var (
	//go:embed layout.gohtml
	htmlLayoutSource string
	//go:embed layout.txt
	textLayoutSource string

	htmlLayout = htmltemplate.Must(
		htmltemplate.New("html").Funcs(htmltemplate.FuncMap{"split": strings.Split}).Parse(htmlLayoutSource))
	textLayout = texttemplate.Must(texttemplate.New("text").Parse(textLayoutSource))
)

// document is the content of one mail. Both layouts omit the parts that are empty.
type document struct {
	Recipient recipient
	Subject   string
	Title     string
	Intro     string
	// Code is shown as one square per character.
	Code    *field
	Details []field
	Bill    *bill
	Outro   string
	// Footer holds the paragraphs in small print.
	Footer         []string
	AttachmentName string
	AttachmentType gomail.ContentType
}

type recipient struct {
	Address string
	locale.Locale
}

type field struct {
	Label string
	Value string
	// Description is a second line below Label, used in a bill.
	Description string
}

type bill struct {
	Lines []field
	Total field
	Taxes []field
}

func (s *Sender) buildMessage(content document, attachment []byte) (*gomail.Msg, error) {
	content.Footer = append(content.Footer, content.Recipient.Translate(
		"Fragen? Antworte einfach auf diese E-Mail oder schreib an %s.",
		"Questions? Just reply to this email or write to %s.", s.config.SupportEmail))

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(content.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	err := errors.Join(
		message.From(s.config.From),
		message.ReplyTo(s.config.SupportEmail),
		message.SetBodyTextTemplate(textLayout, content),
		message.AddAlternativeHTMLTemplate(htmlLayout, content),
	)
	if err != nil {
		return nil, err
	}
	if setRecipient(message, content.Recipient.Address) != nil {
		// The error quotes the address, which must stay out of the log.
		return nil, errors.New("recipient address is invalid")
	}
	if content.AttachmentName != "" {
		message.AttachReadSeeker(
			content.AttachmentName, bytes.NewReader(attachment), gomail.WithFileContentType(content.AttachmentType))
	}
	return message, nil
}

// setRecipient encodes the domain as Punycode, because an SMTP server without SMTPUTF8 rejects umlauts.
func setRecipient(message *gomail.Msg, address string) error {
	localPart, domain, _ := strings.Cut(address, "@")
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	if err != nil {
		return err
	}
	return message.To(localPart + "@" + asciiDomain)
}
