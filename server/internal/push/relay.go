package push

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"regexp"
	"slices"
	"time"
)

const (
	relayTimeout          = 10 * time.Second
	maxRelayResponseBytes = 1 << 20
)

var tokenPatterns = map[Platform]*regexp.Regexp{
	PlatformIOS:     regexp.MustCompile(`^[0-9a-fA-F]+$`),
	PlatformAndroid: regexp.MustCompile(`^[\w:.-]+$`),
}

// unregisteredTokenErrors are the reasons of APNs and FCM that are permanent. BadDeviceToken is
// absent because a relay that is set to the wrong APNs environment causes it too.
var unregisteredTokenErrors = []string{"Unregistered", "Requested entity was not found."}

// Relay is the production Gateway. It posts to the /api/push endpoint of a gorush server.
type Relay struct {
	endpoint string
	bundleID string
	client   *http.Client
}

// NewRelay returns a Relay for the full endpoint URL. bundleID identifies the iOS app to APNs.
func NewRelay(endpoint, bundleID string) *Relay {
	return &Relay{endpoint: endpoint, bundleID: bundleID, client: &http.Client{Timeout: relayTimeout}}
}

// Register checks the token's format; the relay itself keeps no registry.
func (r *Relay) Register(_ context.Context, device Device) error {
	pattern, isKnown := tokenPatterns[device.Platform]
	if !isKnown || !pattern.MatchString(device.Token) {
		return fmt.Errorf("register device %s on platform %q: %w", device.ID, device.Platform, ErrMalformedToken)
	}
	return nil
}

// Send posts one request per platform, because the relay reveals a disabled platform only by a count of 0.
func (r *Relay) Send(ctx context.Context, recipient Recipient, payload Payload) (Result, error) {
	devicesByPlatform := map[Platform][]Device{}
	for _, device := range recipient.Devices {
		devicesByPlatform[device.Platform] = append(devicesByPlatform[device.Platform], device)
	}
	var total Result
	var failures []error
	for _, devices := range devicesByPlatform {
		result, err := r.sendToDevices(ctx, devices, payload)
		total.AcceptedDeviceIDs = append(total.AcceptedDeviceIDs, result.AcceptedDeviceIDs...)
		total.UnregisteredTokens = append(total.UnregisteredTokens, result.UnregisteredTokens...)
		failures = append(failures, err)
	}
	return total, errors.Join(failures...)
}

// sendToDevices posts one relay notification per device, because the relay masks tokens in its failure log.
func (r *Relay) sendToDevices(ctx context.Context, devices []Device, payload Payload) (Result, error) {
	var request relayRequest
	for _, device := range devices {
		request.Notifications = append(request.Notifications, r.buildNotification(device, payload))
	}
	response, err := r.postRequest(ctx, request)
	if err != nil {
		return Result{}, err
	}
	return parseResponse(response, devices)
}

func (r *Relay) postRequest(ctx context.Context, body relayRequest) (relayResponse, error) {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return relayResponse{}, fmt.Errorf("encode relay request: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, r.endpoint, bytes.NewReader(encodedBody))
	if err != nil {
		return relayResponse{}, errors.New("create relay request: PUSH_RELAY_URL is not a valid URL")
	}
	request.Header.Set("Content-Type", "application/json")

	response, err := r.client.Do(request)
	if err != nil {
		return relayResponse{}, fmt.Errorf("post to relay: %w", err)
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode != http.StatusOK {
		return relayResponse{}, fmt.Errorf("post to relay: status %d", response.StatusCode)
	}

	var decoded relayResponse
	if err := json.NewDecoder(io.LimitReader(response.Body, maxRelayResponseBytes)).Decode(&decoded); err != nil {
		return relayResponse{}, fmt.Errorf("decode relay response: %w", err)
	}
	return decoded, nil
}

func parseResponse(response relayResponse, devices []Device) (Result, error) {
	failureReasons := make(map[string]string, len(response.Logs))
	for _, entry := range response.Logs {
		failureReasons[entry.ID] = entry.Error
	}

	var result Result
	var temporaryError error
	for _, device := range devices {
		reason, hasFailed := failureReasons[device.ID.String()]
		switch {
		case !hasFailed:
			result.AcceptedDeviceIDs = append(result.AcceptedDeviceIDs, device.ID)
		case slices.Contains(unregisteredTokenErrors, reason):
			result.UnregisteredTokens = append(result.UnregisteredTokens, device.Token)
		default:
			temporaryError = fmt.Errorf("relay failed for device %s: %s", device.ID, reason)
		}
	}

	if response.Counts == 0 {
		// The relay drops notifications for a disabled platform without a log entry.
		return Result{}, errors.New("relay counted 0 notifications: the device's platform is disabled")
	}
	return result, temporaryError
}
