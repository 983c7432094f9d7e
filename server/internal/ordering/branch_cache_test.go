package ordering_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/internal/apitypes"
)

func TestQuoteFollowsDeactivationByAnotherReplica(t *testing.T) {
	for _, tableName := range []string{"branches", "towns", "shops"} {
		t.Run(tableName, func(t *testing.T) {
			f := newOrderFixture(t)
			require.Empty(t, f.getQuote(f.newRequest()).Problems)

			require.NoError(t, f.DB.Exec("UPDATE "+tableName+" SET active = false").Error)

			assert.Equal(t, []apitypes.Problem{{Code: apitypes.ErrorCodeBranchInactive}}, f.getQuote(f.newRequest()).Problems)
		})
	}
}
