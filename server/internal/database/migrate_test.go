package database_test

import (
	"io/fs"
	"sync"
	"testing"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/database"
	"billwren/internal/database/databasetest"
	"billwren/migrations"
)

func TestSimultaneousMigrationsApplyEachFileOnce(t *testing.T) {
	db, err := database.Open(t.Context(), databasetest.CreateEmpty(t), databasetest.MaxConnections, clockwork.NewRealClock())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)

	var group sync.WaitGroup
	appliedCounts := make([]int, 2)
	for index := range appliedCounts {
		group.Go(func() {
			appliedCount, err := database.Migrate(t.Context(), db)
			assert.NoError(t, err)
			appliedCounts[index] = appliedCount
		})
	}
	group.Wait()

	assert.Equal(t, len(fileNames), appliedCounts[0]+appliedCounts[1])
	assert.NoError(t, database.CheckMigrated(t.Context(), db))
}
