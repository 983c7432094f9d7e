package paypal

import (
	"fmt"
	"strconv"
	"strings"
)

// Currency is the currency of every payment.
const Currency = "EUR"

// Money is PayPal's amount object.
type Money struct {
	CurrencyCode string `json:"currency_code"`
	Value        Cents  `json:"value"`
}

// NewMoney returns an amount in Currency.
func NewMoney(cents int) Money {
	return Money{CurrencyCode: Currency, Value: Cents(cents)}
}

// Cents is an unsigned amount that JSON carries as a decimal string, such as "7.79".
type Cents int

// MarshalText implements encoding.TextMarshaler.
func (c Cents) MarshalText() ([]byte, error) {
	if c < 0 {
		return nil, fmt.Errorf("amount of %d cents is negative", c)
	}
	return fmt.Appendf(nil, "%d.%02d", c/100, c%100), nil
}

// UnmarshalText drops a minus sign, because the resource's type already gives the direction.
func (c *Cents) UnmarshalText(text []byte) error {
	whole, fraction, _ := strings.Cut(strings.TrimPrefix(string(text), "-"), ".")
	if whole+fraction == "" || len(fraction) > 2 {
		return fmt.Errorf("amount %q is not a number with at most 2 decimal places", text)
	}
	cents, err := strconv.ParseUint(whole+fraction+strings.Repeat("0", 2-len(fraction)), 10, 31)
	if err != nil {
		return fmt.Errorf("parse amount %q: %w", text, err)
	}
	*c = Cents(cents)
	return nil
}
