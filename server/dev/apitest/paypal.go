package apitest

import (
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/fakepaypal"
)

// SetPayPalFaults sets the results of the next calls to the fake PayPal.
func (s *Server) SetPayPalFaults(faults fakepaypal.Faults) {
	s.t.Helper()
	require.NoError(s.t, s.Fakes.PayPal.SetFaults(faults))
}
