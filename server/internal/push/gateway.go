// Package push defines the gateway to the platforms' push services and
// implements it on a relay that the company runs.
package push

import (
	"context"
	"errors"

	"github.com/google/uuid"
)

// ErrMalformedToken is returned by Gateway.Register for a token that the platform cannot have issued.
var ErrMalformedToken = errors.New("malformed push token")

// Gateway delivers notifications to phones. It holds no state: the caller stores the devices.
type Gateway interface {
	// Register returns an error when the gateway cannot address device.
	Register(ctx context.Context, device Device) error
	// Send returns an error when a device has not accepted payload and a retry may succeed.
	// Result is valid together with an error.
	Send(ctx context.Context, recipient Recipient, payload Payload) (Result, error)
}

// Platform selects APNs or FCM.
type Platform string

// The supported platforms.
const (
	PlatformIOS     Platform = "ios"
	PlatformAndroid Platform = "android"
)

// Device is one installation of the app.
type Device struct {
	ID       uuid.UUID
	Platform Platform
	Token    string
	// AllowsCriticalAlerts is false on an iPhone without the entitlement or the user's permission.
	AllowsCriticalAlerts bool
	// Slot is used instead of Payload.CollapseID on Android: a notification replaces the one in the same slot.
	Slot int
}

// Recipient is a user with at least one device.
type Recipient struct {
	UserID  uuid.UUID
	Devices []Device
}

// Result is the outcome of Gateway.Send.
type Result struct {
	AcceptedDeviceIDs []uuid.UUID
	// UnregisteredTokens will never be accepted again and must be deleted.
	UnregisteredTokens []string
}
