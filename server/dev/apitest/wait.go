package apitest

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// Timeout bounds every wait of a test. It is long because a passing test never reaches it.
const Timeout = 60 * time.Second

// WaitUntil polls condition until it is true.
func WaitUntil(t testing.TB, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, 2*Timeout, 10*time.Millisecond)
}
