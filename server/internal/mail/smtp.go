package mail

import (
	"errors"
	"fmt"
	"net/url"
	"strconv"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const smtpTimeout = 10 * time.Second

func newSMTPClient(smtpURL string) (*gomail.Client, error) {
	address, err := url.Parse(smtpURL)
	if err != nil {
		// The parser's error quotes the URL, which contains the password.
		return nil, errors.New("value is not a URL")
	}
	port, err := strconv.Atoi(address.Port())
	if err != nil {
		return nil, errors.New("port is missing")
	}

	options := []gomail.Option{gomail.WithPort(port), gomail.WithTimeout(smtpTimeout)}
	switch address.Scheme {
	case "smtp":
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case "smtps":
		options = append(options, gomail.WithSSL())
	case "smtp+insecure":
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		return nil, fmt.Errorf("scheme is %q, expected smtp, smtps or smtp+insecure", address.Scheme)
	}
	if password, hasPassword := address.User.Password(); hasPassword {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(address.User.Username()),
			gomail.WithPassword(password),
		)
	}
	return gomail.NewClient(address.Hostname(), options...)
}
