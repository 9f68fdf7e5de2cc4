package database

import (
	"fmt"
	"reflect"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"
)

// binaryTypes are the column types that pgx encodes directly. Any other, such as an enum or a date, is sent as
// text and cast.
var binaryTypes = map[string]bool{
	"uuid": true, "bigint": true, "integer": true, "boolean": true, "timestamptz": true, "text": true,
}

// RowSet passes any number of rows to one statement, as one parameter per column: an array, or the value itself when
// there is one row. So a statement has two texts to prepare. As a query argument it expands to a table named row_set.
type RowSet struct {
	names   []string
	types   []string
	columns [][]any
}

// NewRowSet returns an empty set with the given column definitions, such as "id uuid, amount_cents bigint".
func NewRowSet(definitions string) *RowSet {
	rows := &RowSet{}
	for definition := range strings.SplitSeq(definitions, ",") {
		name, columnType, _ := strings.Cut(strings.TrimSpace(definition), " ")
		rows.names, rows.types = append(rows.names, name), append(rows.types, columnType)
	}
	rows.columns = make([][]any, len(rows.names))
	return rows
}

// Append adds a row with one value per column. A nil pointer is NULL.
func (r *RowSet) Append(values ...any) {
	if len(values) != len(r.columns) {
		panic(fmt.Sprintf("RowSet.Append: %d values for columns %v", len(values), r.names))
	}
	for index, value := range values {
		r.columns[index] = append(r.columns[index], convertToElement(value))
	}
}

// Build implements clause.Expression.
func (r *RowSet) Build(builder clause.Builder) {
	isSingleRow := len(r.columns[0]) == 1
	parameters, elements := make([]string, len(r.names)), make([]string, len(r.names))
	arguments := make([]any, len(r.names))
	for index, name := range r.names {
		typeSuffix := ""
		if isSingleRow {
			arguments[index] = r.columns[index][0]
		} else {
			arguments[index], typeSuffix = NewArray(r.columns[index]), "[]"
		}
		cast := "::" + r.types[index] + typeSuffix
		if !binaryTypes[r.types[index]] {
			cast = "::text" + typeSuffix + cast
		}
		parameters[index], elements[index] = "?"+cast+" AS "+name, "unnest("+name+") AS "+name
	}
	// OFFSET 0 hides the values from the planner, which then joins by key and keeps one generic plan. If it sees a
	// long array it scans the whole joined table for every batch, and if it sees a short one it plans every execution.
	sql := "(SELECT " + strings.Join(parameters, ", ") + " OFFSET 0)"
	if !isSingleRow {
		// In the select list unnest streams its rows. In FROM it would first copy each array to a tuple store.
		sql = "(SELECT " + strings.Join(elements, ", ") + " FROM " + sql + " AS arrays)"
	}
	clause.Expr{SQL: sql + " AS row_set", Vars: arguments}.Build(builder)
}

// IsEmpty reports whether no row has been appended.
func (r *RowSet) IsEmpty() bool {
	return len(r.columns[0]) == 0
}

// AddInsert appends an INSERT of rows into table, unless rows is empty. conflictClause may be empty.
func (b *Batch) AddInsert(table string, rows *RowSet, conflictClause string) {
	if !rows.IsEmpty() {
		b.Add("INSERT INTO "+table+" ("+strings.Join(rows.names, ", ")+") SELECT * FROM ? "+conflictClause, rows)
	}
}

// AddUpdate appends an UPDATE of table, unless rows is empty. The first column of rows is the key, and the others
// are the new values.
func (b *Batch) AddUpdate(table string, rows *RowSet) {
	if rows.IsEmpty() {
		return
	}
	key, names := rows.names[0], rows.names[1:]
	b.Add(fmt.Sprintf("UPDATE %[1]s SET (%[2]s) = ROW(row_set.%[3]s) FROM ? WHERE %[1]s.%[4]s = row_set.%[4]s",
		table, strings.Join(names, ", "), strings.Join(names, ", row_set."), key), rows)
}

// convertToElement reduces value to a type that pgx encodes without going through driver.Valuer or reflection.
func convertToElement(value any) any {
	switch typed := value.(type) {
	case int64, int, bool, string, time.Time:
		return value
	case uuid.UUID:
		return [16]byte(typed)
	}
	reflected := reflect.ValueOf(value)
	if reflected.Kind() == reflect.String {
		return reflected.String()
	}
	if reflected.Kind() != reflect.Pointer {
		return value
	}
	if reflected.IsNil() {
		return nil
	}
	return convertToElement(reflected.Elem().Interface())
}
