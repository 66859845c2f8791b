package httpapi

import (
	"cmp"
	"time"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/listener"
	"nocturn/server/internal/push"
)

func toListenerSettings(input *api.ListenerInput) (listener.Settings, error) {
	settings := listener.Settings{
		Name:            input.Name,
		Rule:            toListenerRule(input.Rule),
		Urgency:         push.Urgency(input.Urgency),
		Tone:            push.Tone(getValueOrZero(input.Tone)),
		NotifyOnResolve: getValueOrZero(input.NotifyOnResolve),
		BundleStorms:    getValueOrZero(input.BundleStorms),
		Sharing:         account.Sharing{Scope: cmp.Or(account.Scope(getValueOrZero(input.Scope)), account.ScopePrivate), TeamID: input.TeamID},
		EscalationSteps: convertEach(getValueOrZero(input.EscalationSteps), func(step api.EscalationStep) listener.EscalationStep {
			return listener.EscalationStep{DelayMinutes: step.DelayMinutes, UserID: step.UserID, TeamID: step.TeamID}
		}),
	}
	if input.Reminders != nil {
		settings.Reminders = &listener.Reminders{IntervalMinutes: input.Reminders.IntervalMinutes, Count: input.Reminders.Count}
	}
	if input.ActiveHours == nil {
		return settings, nil
	}
	hours, err := toActiveHours(input.ActiveHours)
	settings.ActiveHours = &hours
	return settings, err
}

func toListenerRule(rule api.ListenerRule) listener.Rule {
	return listener.Rule{
		MinSeverity: rule.MinSeverity,
		SourceIDs:   getValueOrZero(rule.SourceIds),
		HostGroups:  getValueOrZero(rule.HostGroups),
		Hosts:       convertEach(getValueOrZero(rule.Hosts), func(key string) incident.ObjectKey { return incident.ObjectKey(key) }),
		Tags:        getValueOrZero(rule.Tags),
	}
}

func toActiveHours(hours *api.ActiveHours) (listener.ActiveHours, error) {
	timeZone, err := listener.ParseTimeZone(hours.TimeZone)
	if err != nil {
		return listener.ActiveHours{}, apierror.NewInvalid("activeHours", "Choose a time zone such as Europe/Oslo.")
	}
	return listener.ActiveHours{
		TimeZone:    timeZone,
		Weekdays:    convertEach(hours.Weekdays, func(weekday int) time.Weekday { return time.Weekday(weekday) }),
		StartMinute: hours.StartMinute,
		EndMinute:   hours.EndMinute,
	}, nil
}

func (h *AlertHandler) toAPIListener(entry listener.Entry) api.Listener {
	source, now := entry.Listener, h.GetTime()
	result := api.Listener{
		ID:              source.ID,
		OwnerID:         source.OwnerID,
		OwnerName:       source.OwnerName,
		IsOwner:         entry.IsOwner(),
		Name:            source.Name,
		Rule:            toAPIListenerRule(source.Rule),
		RuleSummary:     source.Rule.FormatSummary(),
		Urgency:         api.Urgency(source.Urgency),
		Tone:            api.Tone(source.Tone),
		NotifyOnResolve: source.NotifyOnResolve,
		BundleStorms:    source.BundleStorms,
		Scope:           api.SharingScope(source.Scope),
		TeamID:          source.TeamID,
		ActiveHours:     toAPIActiveHours(source.ActiveHours),
		EscalationSteps: convertEach(source.EscalationSteps, func(step listener.EscalationStep) api.EscalationStep {
			return api.EscalationStep{DelayMinutes: step.DelayMinutes, UserID: step.UserID, TeamID: step.TeamID}
		}),
		Active:           entry.IsActive(now),
		State:            api.ListenerState(entry.GetState(now)),
		EffectiveUrgency: api.Urgency(entry.GetUrgency()),
		EffectiveTone:    api.Tone(entry.GetTone()),
		SubscriberNames:  append([]string{}, entry.SubscriberNames...),
	}
	if source.Reminders != nil {
		result.Reminders = &api.ListenerReminders{IntervalMinutes: source.Reminders.IntervalMinutes, Count: source.Reminders.Count}
	}
	if result.State == api.ListenerStatePaused {
		result.PausedUntil = entry.PausedUntil
	}
	return result
}

func toAPIListenerRule(rule listener.Rule) api.ListenerRule {
	filter := toAPIIncidentFilter(rule.ToFilter())
	return api.ListenerRule{
		MinSeverity: rule.MinSeverity,
		SourceIds:   filter.SourceIds,
		HostGroups:  filter.HostGroups,
		Hosts:       filter.Hosts,
		Tags:        filter.Tags,
	}
}

func toAPIActiveHours(hours *listener.ActiveHours) *api.ActiveHours {
	if hours == nil {
		return nil
	}
	return &api.ActiveHours{
		TimeZone:    hours.TimeZone.Location.String(),
		Weekdays:    convertEach(hours.Weekdays, func(weekday time.Weekday) int { return int(weekday) }),
		StartMinute: hours.StartMinute,
		EndMinute:   hours.EndMinute,
	}
}
