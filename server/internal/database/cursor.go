package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"nocturn/server/internal/apierror"
)

var errInvalidCursor = apierror.NewInvalid("cursor", "cursor must be the nextCursor of a previous page.")

// EncodeCursor returns an opaque page cursor. position is a struct of sort keys.
func EncodeCursor(position any) string {
	encoded, err := json.Marshal(position)
	if err != nil {
		panic(fmt.Sprintf("cursor position of type %T is not JSON-encodable: %v", position, err))
	}
	return base64.RawURLEncoding.EncodeToString(encoded)
}

// DecodeCursor reads a result of EncodeCursor into position, a pointer.
func DecodeCursor(cursor string, position any) error {
	encoded, err := base64.RawURLEncoding.DecodeString(cursor)
	if err != nil || json.Unmarshal(encoded, position) != nil {
		return errInvalidCursor
	}
	return nil
}
