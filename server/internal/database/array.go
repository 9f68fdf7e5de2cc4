package database

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// NewArray binds elements as one array parameter. GORM would expand a plain slice to a parameter list.
func NewArray[T any](elements []T) any {
	return pgtype.Array[T]{
		Elements: elements,
		Dims:     []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}},
		Valid:    true,
	}
}

// NewUUIDArray binds ids as one uuid[] parameter. pgx encodes [16]byte directly, but uuid.UUID through text.
func NewUUIDArray(ids []uuid.UUID) any {
	elements := make([][16]byte, len(ids))
	for index, id := range ids {
		elements[index] = id
	}
	return NewArray(elements)
}
