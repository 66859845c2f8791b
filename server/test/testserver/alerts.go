package testserver

import (
	"testing"

	"nocturn/server/api"
)

// RegisterPushDevice makes Server.Push record the user's notifications, and returns the token.
func (u *User) RegisterPushDevice(t testing.TB) (token string) {
	t.Helper()
	token = "token-" + u.SessionID.String()
	u.Put(t, "/push-device", api.PushDeviceInput{Platform: api.PushDeviceInputPlatformAndroid, Token: token}).RequireSuccess(t)
	return token
}

// CreateListener creates a listener. An empty name or urgency in input gets a default.
func (u *User) CreateListener(t testing.TB, input api.ListenerInput) api.Listener {
	t.Helper()
	if input.Name == "" {
		input.Name = "Everything"
	}
	if input.Urgency == "" {
		input.Urgency = api.UrgencyNormal
	}
	return Decode[api.Listener](t, u.Post(t, "/listeners", input))
}
