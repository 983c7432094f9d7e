package paypal_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/paypal"
)

func TestCentsEncodeWithTwoDecimalPlaces(t *testing.T) {
	for cents, expected := range map[paypal.Cents]string{5: "0.05", 779: "7.79", 420000: "4200.00"} {
		actual, err := cents.MarshalText()

		require.NoError(t, err)
		assert.Equal(t, expected, string(actual))
	}
}

func TestCentsDecodeEveryFormatThatPayPalAllows(t *testing.T) {
	for text, expected := range map[string]paypal.Cents{"7.79": 779, "0": 0, "12": 1200, "1.5": 150, ".29": 29, "-2.51": 251} {
		var actual paypal.Cents

		require.NoError(t, actual.UnmarshalText([]byte(text)))
		assert.Equal(t, expected, actual, text)
	}
}

func TestCentsRejectMalformedAmount(t *testing.T) {
	for _, text := range []string{"", ".", "7,79", "7.795", "1e3", "99999999999"} {
		assert.Error(t, new(paypal.Cents).UnmarshalText([]byte(text)), text)
	}
}
