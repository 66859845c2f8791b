// Package event signals committed changes to every replica.
package event

import "github.com/google/uuid"

// Event types that also act on the sockets that receive them.
const (
	// TypeSessionRevoked closes the socket.
	TypeSessionRevoked = "session.revoked"
	// TypeAccessChanged reloads the socket's principal.
	TypeAccessChanged = "access.changed"
	// TypeResync tells clients that events may have been lost, so they must refetch.
	TypeResync = "resync"
)

// Event is a signal. It can be lost, so its cause must be readable from PostgreSQL.
// It reaches the sockets of CompanyID that satisfy every restriction that is set.
type Event struct {
	Type      string
	CompanyID uuid.UUID
	// UserIDs restricts the audience unless it is nil; an empty slice reaches nobody.
	UserIDs []uuid.UUID
	// SessionIDs restricts the audience unless it is nil; an empty slice reaches nobody.
	SessionIDs []uuid.UUID
	// SourceID restricts the audience to users who may view that source.
	SourceID *uuid.UUID
	// Internal events reach no socket.
	Internal bool
	// Data is any JSON-encodable value in Publish, and a json.RawMessage in a subscriber.
	Data any
}
