package account_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/fakeissuer"
)

var expiringTables = []string{"sessions", "sign_in_attempts", "invitations"}

func newServerWithExpiringRows(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	inviteOperator(server.NewOperator())
	server.AuthorizeAtIssuer("google", fakeissuer.Customer.Subject)
	return server
}

func TestJobDeletesExpiredRows(t *testing.T) {
	server := newServerWithExpiringRows(t)
	server.ExpireRows("sessions")
	require.NoError(t, server.DB.Exec("UPDATE sign_in_attempts SET expires_at = now() - interval '1 hour'").Error)
	server.Clock.Advance(7 * 24 * time.Hour)

	server.RunJobs()

	for _, tableName := range expiringTables {
		assert.Empty(t, server.DumpTables()[tableName], tableName)
	}
}

func TestJobKeepsUnexpiredRows(t *testing.T) {
	server := newServerWithExpiringRows(t)

	server.RunJobs()

	for _, tableName := range expiringTables {
		assert.NotEmpty(t, server.DumpTables()[tableName], tableName)
	}
}
