package push

import "fmt"

const (
	relayPlatformIOS     = 1
	relayPlatformAndroid = 2
	// incidentCategory is the app's notification category with the Acknowledge and Reply actions.
	incidentCategory = "incident"
)

var interruptionLevels = map[Urgency]string{
	UrgencyLow:      "passive",
	UrgencyNormal:   "active",
	UrgencyHigh:     "time-sensitive",
	UrgencyCritical: "critical",
}

type relayRequest struct {
	Notifications []relayNotification `json:"notifications"`
}

type relayNotification struct {
	ID       string         `json:"notif_id"`
	Platform int            `json:"platform"`
	Tokens   []string       `json:"tokens"`
	Priority string         `json:"priority"`
	Data     relayData      `json:"data"`
	Android  *androidConfig `json:"android,omitempty"`
	*apnsFields
}

// androidConfig is passed to FCM as it is. Without the priority "high", Doze delays a data-only message.
type androidConfig struct {
	Priority string `json:"priority"`
}

type apnsFields struct {
	Topic             string `json:"topic"`
	PushType          string `json:"push_type"`
	Title             string `json:"title"`
	Message           string `json:"message"`
	Badge             int    `json:"badge"`
	InterruptionLevel string `json:"interruption_level"`
	CollapseID        string `json:"collapse_id"`
	Category          string `json:"category,omitempty"`
	// Sound is a file name or a criticalSound.
	Sound any `json:"sound,omitempty"`
}

type criticalSound struct {
	Critical int     `json:"critical"`
	Name     string  `json:"name"`
	Volume   float32 `json:"volume"`
}

type relayData struct {
	// Body is the key from which expo-notifications reads the app's data.
	Body Payload `json:"body"`
	*androidFields
}

// androidFields make a data-only message. expo-notifications presents it itself, which is the only
// way for an Android notification to get action buttons.
type androidFields struct {
	Title      string `json:"title"`
	Message    string `json:"message"`
	ChannelID  string `json:"channelId"`
	Tag        string `json:"tag"`
	CategoryID string `json:"categoryId,omitempty"`
}

type relayResponse struct {
	Counts int `json:"counts"`
	// Logs lists failures only.
	Logs []struct {
		ID    string `json:"notif_id"`
		Error string `json:"error"`
	} `json:"logs"`
}

func (r *Relay) buildNotification(device Device, payload Payload) relayNotification {
	notification := relayNotification{
		ID:       device.ID.String(),
		Tokens:   []string{device.Token},
		Priority: "high",
		Data:     relayData{Body: payload},
	}
	if device.Platform == PlatformIOS {
		notification.Platform = relayPlatformIOS
		notification.apnsFields = r.buildAPNSFields(device, payload)
		return notification
	}
	notification.Platform = relayPlatformAndroid
	notification.Android = &androidConfig{Priority: notification.Priority}
	notification.Data.androidFields = buildAndroidFields(device, payload)
	return notification
}

func (r *Relay) buildAPNSFields(device Device, payload Payload) *apnsFields {
	if payload.Urgency == UrgencyCritical && !device.AllowsCriticalAlerts {
		// Time-sensitive is the highest level with which this device passes a Focus.
		payload.Urgency = UrgencyHigh
	}
	return &apnsFields{
		Topic:             r.bundleID,
		PushType:          "alert",
		Title:             payload.Title,
		Message:           payload.Body,
		Badge:             payload.BadgeCount,
		InterruptionLevel: interruptionLevels[payload.Urgency],
		CollapseID:        payload.CollapseID,
		Category:          getCategory(payload),
		Sound:             getAPNSSound(payload),
	}
}

func buildAndroidFields(device Device, payload Payload) *androidFields {
	return &androidFields{
		Title:      payload.Title,
		Message:    payload.Body,
		ChannelID:  getChannelID(payload),
		Tag:        fmt.Sprintf("slot-%d", device.Slot),
		CategoryID: getCategory(payload),
	}
}

func getAPNSSound(payload Payload) any {
	fileName := fmt.Sprintf("tone_%s.wav", payload.Tone)
	switch payload.Urgency {
	case UrgencyLow:
		return nil
	case UrgencyCritical:
		return criticalSound{Critical: 1, Name: fileName, Volume: 1}
	default:
		return fileName
	}
}

// getChannelID returns one of the channels that the app creates. Low urgency is silent, so it has one.
func getChannelID(payload Payload) string {
	if payload.Urgency == UrgencyLow {
		return string(UrgencyLow)
	}
	return fmt.Sprintf("%s_%s", payload.Urgency, payload.Tone)
}

func getCategory(payload Payload) string {
	if payload.CanAcknowledge {
		return incidentCategory
	}
	return ""
}
