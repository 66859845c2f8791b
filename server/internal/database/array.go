package database

import (
	"database/sql/driver"
	"strings"
	"sync"

	"github.com/jackc/pgx/v5/pgtype"
)

// Array is a PostgreSQL array. GORM expands a plain slice into a list of parameters,
// so array columns, ANY(?) and unnest(?) need this type.
type Array[T any] []T

// typeMaps holds pgtype maps, which cache scan plans and are not safe for concurrent use.
var typeMaps = sync.Pool{New: func() any { return pgtype.NewMap() }}

// Value passes the elements to pgx as one parameter.
func (a Array[T]) Value() (driver.Value, error) {
	return a.ToSlice(), nil
}

// ToSlice never returns nil, which pgx would write as NULL.
func (a Array[T]) ToSlice() []T {
	if a == nil {
		return []T{}
	}
	return a
}

// Scan reads an array column.
func (a *Array[T]) Scan(source any) error {
	if elements, isText := any(a).(*Array[string]); isText {
		if literal, isString := source.(string); isString && isPlainLiteral(literal) {
			*elements = strings.FieldsFunc(literal[1:len(literal)-1], func(character rune) bool { return character == ',' })
			return nil
		}
	}
	typeMap := typeMaps.Get().(*pgtype.Map)
	defer typeMaps.Put(typeMap)
	elements := (*[]T)(a)
	if _, isKnownType := typeMap.TypeForValue(elements); isKnownType {
		return typeMap.SQLScanner(elements).Scan(source)
	}
	// UUIDs and named string types scan from the text of each element.
	text, _ := source.(string)
	if text == "" {
		*a = nil
		return nil
	}
	return typeMap.Scan(pgtype.TextArrayOID, pgtype.TextFormatCode, []byte(text), elements)
}

// isPlainLiteral reports whether an array literal is one list of unquoted elements. Most are, and
// splitting one is far cheaper than pgtype's parser.
func isPlainLiteral(literal string) bool {
	return strings.LastIndexByte(literal, '{') == 0 && !strings.Contains(literal, `"`) && !strings.Contains(literal, "NULL")
}

// GormDataType makes GORM map the field to a column.
func (Array[T]) GormDataType() string {
	return "array"
}
