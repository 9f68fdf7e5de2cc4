package database

import (
	"fmt"
	"strings"

	"gorm.io/gorm"
)

// Batch sends several statements in one round trip, as the parts of one WITH statement. The parts share
// a snapshot: none sees the rows that another writes, and no two may write the same row.
type Batch struct {
	parts       []string
	queryCounts []string
	arguments   []any
}

// Add appends an INSERT, UPDATE or DELETE.
func (b *Batch) Add(statement string, arguments ...any) {
	b.parts = append(b.parts, fmt.Sprintf("part_%d AS (%s)", len(b.parts), statement))
	b.arguments = append(b.arguments, arguments...)
}

// AddQuery appends a SELECT that is run for its side effect. PostgreSQL skips an unreferenced SELECT,
// so the final statement counts its rows.
func (b *Batch) AddQuery(query string, arguments ...any) {
	b.queryCounts = append(b.queryCounts, fmt.Sprintf("(SELECT count(*) FROM part_%d)", len(b.parts)))
	b.Add(query, arguments...)
}

// Exec runs the batch. An empty batch sends nothing.
func (b *Batch) Exec(tx *gorm.DB) error {
	if len(b.parts) == 0 {
		return nil
	}
	statement := "WITH " + strings.Join(b.parts, ",\n") + "\nSELECT " + strings.Join(b.queryCounts, ", ")
	return tx.Exec(statement, b.arguments...).Error
}
