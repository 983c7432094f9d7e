package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"frischweg.de/server/dev/apitest"
	"frischweg.de/server/internal/database"
)

func TestConcurrentMigrationsApplyEachFileOnce(t *testing.T) {
	db, err := database.Open(t.Context(), apitest.CreateEmptyDatabase(t), 4)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	var group errgroup.Group
	for range 2 {
		group.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	require.NoError(t, group.Wait())
	var townCount int64
	require.NoError(t, db.Table("towns").Count(&townCount).Error)
	assert.EqualValues(t, 18, townCount)
}
