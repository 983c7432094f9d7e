package config

import (
	"errors"
	"fmt"
	"maps"
	"net/mail"
	"net/url"
	"slices"
	"strings"
)

const minSecretLength = 32

// problemList collects the errors of all settings.
// The checks accept an empty value, because the parser has already reported the required ones.
// They never repeat a value, which may contain a password.
type problemList []error

func (p *problemList) addf(format string, args ...any) {
	*p = append(*p, fmt.Errorf(format, args...))
}

func (p *problemList) joinErrors() error {
	if err := errors.Join(*p...); err != nil {
		return fmt.Errorf("invalid configuration:\n%w", err)
	}
	return nil
}

func (p *problemList) checkHTTPURL(name, value string) {
	p.checkURL(name, value, "https", "http")
}

func (p *problemList) checkURL(name, value string, schemes ...string) {
	parsed, err := url.Parse(value)
	if value != "" && (err != nil || parsed.Host == "" || !slices.Contains(schemes, parsed.Scheme)) {
		p.addf("%s must be a URL with the scheme %s", name, strings.Join(schemes, " or "))
	}
}

func (p *problemList) checkSecret(name, value string) {
	if value != "" && len(value) < minSecretLength {
		p.addf("%s must have at least %d characters", name, minSecretLength)
	}
}

func (p *problemList) checkMailAddress(name, value string) {
	if _, err := mail.ParseAddress(value); value != "" && err != nil {
		p.addf("%s must be a mail address", name)
	}
}

func (p *problemList) checkMinimum(name string, value, minimum int) {
	if value < minimum {
		p.addf("%s must be at least %d", name, minimum)
	}
}

func (p *problemList) checkAllOrNone(valuesByName map[string]string) {
	var setNames, missingNames []string
	for _, name := range slices.Sorted(maps.Keys(valuesByName)) {
		if valuesByName[name] == "" {
			missingNames = append(missingNames, name)
		} else {
			setNames = append(setNames, name)
		}
	}
	if len(setNames) > 0 && len(missingNames) > 0 {
		p.addf("%s must be set together with %s", strings.Join(missingNames, ", "), strings.Join(setNames, ", "))
	}
}
