package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"billwren/internal/apperror"
)

const defaultPageLimit = 30

// PageRequest selects one page of a keyset-paged list. The zero value is the first page.
type PageRequest struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. Items is never nil, and NextCursor is nil on the last page.
type Page[T any] struct {
	Items      []T
	NextCursor *string
}

// GetLimit returns the page size.
func (r PageRequest) GetLimit() int {
	if r.Limit <= 0 {
		return defaultPageLimit
	}
	return r.Limit
}

// DecodeCursor reads the previous page's last sort key into key, and reports whether there is one.
func (r PageRequest) DecodeCursor(key any) (bool, error) {
	if r.Cursor == "" {
		return false, nil
	}
	encodedKey, err := base64.RawURLEncoding.DecodeString(r.Cursor)
	if err != nil || json.Unmarshal(encodedKey, key) != nil {
		return false, apperror.NewInvalidField("cursor", "This list is out of date. Refresh it and try again.")
	}
	return true, nil
}

// BuildPage makes a page from rows queried with a limit of GetLimit()+1: the extra row shows that
// another page follows. getKey returns a row's JSON-encodable sort key.
func BuildPage[T any](rows []T, request PageRequest, getKey func(row T) any) Page[T] {
	limit := request.GetLimit()
	if len(rows) <= limit {
		return Page[T]{Items: append([]T{}, rows...)}
	}
	encodedKey, err := json.Marshal(getKey(rows[limit-1]))
	if err != nil {
		panic(fmt.Errorf("getKey returned a sort key that is not JSON-encodable: %w", err))
	}
	cursor := base64.RawURLEncoding.EncodeToString(encodedKey)
	return Page[T]{Items: rows[:limit], NextCursor: &cursor}
}
