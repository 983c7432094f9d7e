package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/dev/operationtable"
)

func assertNoOperationFails(t *testing.T, server *apitest.Server) {
	t.Helper()
	for _, operation := range operationtable.ListOperations(t) {
		f := operationtable.NewFixture(t, server)
		response := operation.Send(operation.SelectClient(f), operation.BuildInput(f))
		assert.Less(t, response.Status, http.StatusInternalServerError, operation.OperationID)
	}
}

func TestRunningServerToleratesMigrationThatAddsColumns(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	assertNoOperationFails(t, server) // Prepares the statements.

	for tableName := range server.DumpTables() {
		require.NoError(t, server.DB.Exec("ALTER TABLE ? ADD COLUMN added_later text", clause.Table{Name: tableName}).Error)
	}

	assertNoOperationFails(t, server)
	// A sign-in callback logs its error and responds with a redirect.
	assert.NotContains(t, server.ReadLog(), "cached plan must not change result type")
}
