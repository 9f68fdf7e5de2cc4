package database_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"billwren/internal/calendar"
	"billwren/internal/database"
	"billwren/internal/database/databasetest"
)

func TestRowSetSelectsTheAppendedRows(t *testing.T) {
	t.Parallel()
	type row struct {
		ID      uuid.UUID
		Name    string
		DueDate *calendar.Date
	}
	db := databasetest.Open(t)
	rows := []row{{database.NewID(), `O'Brien "?" {a,b}`, nil}, {database.NewID(), "NULL", new(calendar.Date("2027-01-18"))}}

	for _, expected := range [][]row{{}, rows[:1], rows[1:], rows} {
		rowSet := database.NewRowSet("id uuid, name text, due_date date")
		for _, r := range expected {
			rowSet.Append(r.ID, r.Name, r.DueDate)
		}

		var actual []row
		require.NoError(t, db.Raw("SELECT * FROM ?", rowSet).Find(&actual).Error)

		assert.Equal(t, expected, actual)
	}
}

func TestJoinWithALargeRowSetUsesTheKeyIndex(t *testing.T) {
	t.Parallel()
	db := databasetest.Open(t)
	require.NoError(t, db.Exec(`
		CREATE TABLE items (id integer PRIMARY KEY, quantity integer);
		INSERT INTO items SELECT id, 0 FROM generate_series(1, 20000) AS id;
		ANALYZE items`).Error)
	rowSet := database.NewRowSet("id integer, quantity integer")
	for id := range 1000 {
		rowSet.Append(id, 1)
	}

	var planLines []string
	err := db.Raw("EXPLAIN UPDATE items SET quantity = row_set.quantity FROM ? WHERE items.id = row_set.id", rowSet).Scan(&planLines).Error

	require.NoError(t, err)
	assert.Contains(t, strings.Join(planLines, "\n"), "Index Scan using items_pkey")
}
