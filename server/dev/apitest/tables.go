package apitest

import (
	"github.com/stretchr/testify/require"
	"gorm.io/gorm/clause"
)

// DumpTables returns the rows of every table as text, by table name.
func (s *Server) DumpTables() map[string]string {
	s.t.Helper()
	tableNames, err := s.DB.Migrator().GetTables()
	require.NoError(s.t, err)

	tx := s.DB.Begin()
	defer tx.Rollback()
	// The escape format keeps text inside binary columns searchable.
	require.NoError(s.t, tx.Exec("SET LOCAL bytea_output = 'escape'").Error)
	rowsByTable := map[string]string{}
	for _, name := range tableNames {
		var rows string
		const query = `SELECT COALESCE(string_agg(record::text, E'\n' ORDER BY record::text), '') FROM ? AS record`
		require.NoError(s.t, tx.Raw(query, clause.Table{Name: name}).Scan(&rows).Error)
		rowsByTable[name] = rows
	}
	return rowsByTable
}

// ExpireRows moves expires_at of every row of tableName into the past of real time.
func (s *Server) ExpireRows(tableName string) {
	s.t.Helper()
	require.NoError(s.t, s.DB.Exec("UPDATE ? SET expires_at = now() - interval '1 second'", clause.Table{Name: tableName}).Error)
}
