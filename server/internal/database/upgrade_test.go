package database_test

import (
	_ "embed"
	"encoding/json"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/apitypes"
	"frischweg.de/server/internal/database"
	"frischweg.de/server/internal/model"
	"frischweg.de/server/migrations"
)

//go:embed testdata/version_7.sql
var version7SQL string

// newVersion7Server returns a server whose database is filled and still at migration 00007.
func newVersion7Server(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t, apitest.WithSetting("DATABASE_URL", apitest.CreateEmptyDatabase(t)))
	pool, err := server.DB.DB()
	require.NoError(t, err)
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), 7)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), version7SQL)
	require.NoError(t, err)
	return server
}

// upgradeVersion7Server returns the migrated server and its only customer.
func upgradeVersion7Server(t *testing.T) (*apitest.Server, *apitest.Client) {
	t.Helper()
	server := newVersion7Server(t)
	require.NoError(t, database.Migrate(t.Context(), server.DB))
	var profile model.Profile
	require.NoError(t, server.DB.Take(&profile).Error)
	token, err := server.App.Accounts.StartSession(server.DB, profile.ID)
	require.NoError(t, err)
	return server, server.Guest.WithToken(token.Value)
}

func readRows(t *testing.T, server *apitest.Server, tableName string) []map[string]any {
	t.Helper()
	var rows []map[string]any
	const query = "SELECT coalesce(jsonb_agg(record ORDER BY record::text), '[]') FROM ? AS record"
	var encodedRows string
	require.NoError(t, server.DB.Raw(query, clause.Table{Name: tableName}).Scan(&encodedRows).Error)
	require.NoError(t, json.Unmarshal([]byte(encodedRows), &rows))
	return rows
}

func TestUpgradeKeepsEveryStoredValue(t *testing.T) {
	server := newVersion7Server(t)
	rowsByTable := map[string][]map[string]any{}
	for tableName := range server.DumpTables() {
		rowsByTable[tableName] = readRows(t, server, tableName)
		require.NotEmpty(t, rowsByTable[tableName], tableName)
	}
	delete(rowsByTable, goose.DefaultTablename)

	require.NoError(t, database.Migrate(t.Context(), server.DB))

	for tableName, expected := range rowsByTable {
		actual := readRows(t, server, tableName)
		require.Len(t, actual, len(expected), tableName)
		for index := range expected {
			assert.Subset(t, actual[index], expected[index], tableName)
		}
	}
}

func TestUpgradedDatabaseServesStoredOrder(t *testing.T) {
	_, customer := upgradeVersion7Server(t)

	orders := apitest.Decode[apitypes.OrderList](customer.Get("/orders")).Data

	require.Len(t, orders, 1)
	assert.Equal(t, "Gouda", orders[0].Lines[0].Components[0].Name)
}

func TestUpgradedDatabaseServesStoredMenu(t *testing.T) {
	_, customer := upgradeVersion7Server(t)
	branch := apitest.Decode[apitypes.BranchList](customer.Get("/favorites")).Data[0]

	menu := apitest.Decode[apitypes.Menu](customer.Get("/branches/" + branch.ID.String() + "/menu"))

	assert.Equal(t, "Dein Snack", menu.Categories[0].Items[0].Name)
}

func TestUpgradedDatabaseSettlesStoredSale(t *testing.T) {
	server, _ := upgradeVersion7Server(t)

	settlement := apitest.Decode[apitypes.Settlement](server.NewOperator().Get("/settlement?month=2027-02"))

	assert.Equal(t, 500, settlement.Totals.OwedCents)
}

func TestUpgradedDatabaseSendsPendingMail(t *testing.T) {
	server, _ := upgradeVersion7Server(t)

	assert.Equal(t, "lena@example.test", server.ReceiveLatestMail().To)
}
