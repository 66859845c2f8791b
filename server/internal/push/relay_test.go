package push_test

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"nocturn/server/internal/push"
)

var (
	iPhone        = push.Device{ID: uuid.MustParse("00000000-0000-0000-0000-00000000000a"), Platform: push.PlatformIOS, Token: "ab12", AllowsCriticalAlerts: true}
	androidPhone  = push.Device{ID: uuid.MustParse("00000000-0000-0000-0000-00000000000b"), Platform: push.PlatformAndroid, Token: "fcm:token", Slot: 7}
	criticalAlert = push.Payload{
		NotificationID: uuid.Nil, Kind: "incident", Title: "Disk full", Body: "db-01", Urgency: push.UrgencyCritical,
		Tone: "siren", CanAcknowledge: true, CollapseID: "incident-1", BadgeCount: 3,
	}
)

const (
	acceptedResponse  = `{"success": "ok", "counts": 1, "logs": []}`
	criticalAlertData = `{"notificationId": "00000000-0000-0000-0000-000000000000", "kind": "incident", "title": "Disk full",
		"body": "db-01", "urgency": "critical", "tone": "siren", "canAcknowledge": true}`
)

type exchange struct {
	requestBody []byte
	result      push.Result
	err         error
}

func sendThroughRelay(t *testing.T, status int, responseBody string, payload push.Payload, devices ...push.Device) exchange {
	requestBodies := make(chan []byte, 1)
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		requestBodies <- body
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, responseBody)
	}))
	defer server.Close()
	result, err := push.NewRelay(server.URL, "app.example").Send(t.Context(), push.Recipient{Devices: devices}, payload)
	return exchange{requestBody: <-requestBodies, result: result, err: err}
}

func formatFailure(device push.Device, reason string) string {
	return fmt.Sprintf(`{"success": "ok", "counts": 2, "logs": [{"notif_id": %q, "type": "failed-push", "error": %q}]}`, device.ID, reason)
}

func TestRelaySendsCriticalAlertToIOS(t *testing.T) {
	sent := sendThroughRelay(t, http.StatusOK, acceptedResponse, criticalAlert, iPhone)

	require.JSONEq(t, `{"notifications": [{
		"notif_id": "00000000-0000-0000-0000-00000000000a", "platform": 1, "tokens": ["ab12"], "topic": "app.example",
		"title": "Disk full", "message": "db-01", "priority": "high", "push_type": "alert", "badge": 3,
		"sound": {"critical": 1, "name": "tone_siren.wav", "volume": 1}, "interruption_level": "critical",
		"category": "incident", "collapse_id": "incident-1", "data": {"body": `+criticalAlertData+`}}]}`, string(sent.requestBody))
}

func TestRelaySendsTimeSensitiveAlertToIOSWithoutCriticalAlerts(t *testing.T) {
	device := iPhone
	device.AllowsCriticalAlerts = false

	sent := sendThroughRelay(t, http.StatusOK, acceptedResponse, criticalAlert, device)

	require.Contains(t, string(sent.requestBody), `"interruption_level":"time-sensitive"`)
	require.Contains(t, string(sent.requestBody), `"sound":"tone_siren.wav"`)
}

func TestRelaySendsDataOnlyMessageToAndroid(t *testing.T) {
	sent := sendThroughRelay(t, http.StatusOK, acceptedResponse, criticalAlert, androidPhone)

	require.JSONEq(t, `{"notifications": [{
		"notif_id": "00000000-0000-0000-0000-00000000000b", "platform": 2, "tokens": ["fcm:token"], "priority": "high",
		"android": {"priority": "high"},
		"data": {"title": "Disk full", "message": "db-01", "channelId": "critical_siren", "categoryId": "incident",
			"tag": "slot-7", "body": `+criticalAlertData+`}}]}`, string(sent.requestBody))
}

func TestRelayMapsUrgencyToSoundAndInterruptionLevel(t *testing.T) {
	type presentation struct {
		Sound string `json:"sound"`
		Level string `json:"interruption_level"`
	}
	for urgency, expected := range map[push.Urgency]presentation{
		push.UrgencyLow:    {Level: "passive"},
		push.UrgencyNormal: {Level: "active", Sound: "tone_pulse.wav"},
		push.UrgencyHigh:   {Level: "time-sensitive", Sound: "tone_pulse.wav"},
	} {
		sent := sendThroughRelay(t, http.StatusOK, acceptedResponse, push.Payload{Urgency: urgency, Tone: "pulse"}, iPhone)

		var request struct{ Notifications []presentation }
		require.NoError(t, json.Unmarshal(sent.requestBody, &request))
		require.Equal(t, []presentation{expected}, request.Notifications)
	}
}

func TestRelayReportsUnregisteredToken(t *testing.T) {
	for device, reason := range map[push.Device]string{iPhone: "Unregistered", androidPhone: "Requested entity was not found."} {
		sent := sendThroughRelay(t, http.StatusOK, formatFailure(device, reason), criticalAlert, device)

		require.NoError(t, sent.err)
		require.Equal(t, push.Result{UnregisteredTokens: []string{device.Token}}, sent.result)
	}
}

func TestRelayFailsWhenOneOfTwoDevicesFails(t *testing.T) {
	iPad := push.Device{ID: uuid.New(), Platform: push.PlatformIOS, Token: "cd34"}

	sent := sendThroughRelay(t, http.StatusOK, formatFailure(iPhone, "TooManyRequests"), criticalAlert, iPhone, iPad)

	require.ErrorContains(t, sent.err, "TooManyRequests")
	require.Equal(t, push.Result{AcceptedDeviceIDs: []uuid.UUID{iPad.ID}}, sent.result)
}

func TestRelayFailsWhenOneOfTwoPlatformsIsDisabled(t *testing.T) {
	androidOnlyRelay := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		_, _ = fmt.Fprintf(writer, `{"counts": %d}`, bytes.Count(body, []byte(androidPhone.Token)))
	}))
	defer androidOnlyRelay.Close()
	recipient := push.Recipient{Devices: []push.Device{iPhone, androidPhone}}

	result, err := push.NewRelay(androidOnlyRelay.URL, "app.example").Send(t.Context(), recipient, criticalAlert)

	require.ErrorContains(t, err, "platform is disabled")
	require.Equal(t, push.Result{AcceptedDeviceIDs: []uuid.UUID{androidPhone.ID}}, result)
}

func TestRelayTreatsOtherFailuresAsTemporary(t *testing.T) {
	cases := map[string]struct {
		status int
		body   string
	}{
		"wrong APNs environment": {http.StatusOK, formatFailure(iPhone, "BadDeviceToken")},
		"disabled platform":      {http.StatusOK, `{"success": "ok", "counts": 0, "logs": []}`},
		"truncated body":         {http.StatusOK, `{"success": "o`},
		"server error":           {http.StatusBadGateway, ""},
	}
	for name, response := range cases {
		t.Run(name, func(t *testing.T) {
			sent := sendThroughRelay(t, response.status, response.body, criticalAlert, iPhone)

			require.Error(t, sent.err)
			require.Equal(t, push.Result{}, sent.result)
		})
	}
}

func TestRelayRegistersOnlyTokensInThePlatformFormat(t *testing.T) {
	relay := push.NewRelay("", "")

	require.NoError(t, relay.Register(t.Context(), iPhone))
	require.NoError(t, relay.Register(t.Context(), androidPhone))
	require.ErrorIs(t, relay.Register(t.Context(), push.Device{Platform: push.PlatformIOS, Token: "fcm:token"}), push.ErrMalformedToken)
}
