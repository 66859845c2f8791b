package acknowledgment

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"nocturn/server/internal/event"
	"nocturn/server/internal/incident"
	"nocturn/server/internal/source"
	"nocturn/server/internal/zabbix"
)

const sendTimeout = 45 * time.Second

var zabbixActions = map[incident.Action]zabbix.Action{
	incident.ActionAck:            zabbix.ActionAcknowledge,
	incident.ActionUnack:          zabbix.ActionUnacknowledge,
	incident.ActionMessage:        zabbix.ActionMessage,
	incident.ActionClose:          zabbix.ActionClose,
	incident.ActionSeverityChange: zabbix.ActionChangeSeverity,
}

// Sender writes pending history entries to Zabbix, each once. It retries until Zabbix accepts or refuses.
type Sender struct {
	DB      *gorm.DB
	Writer  *incident.Writer
	Sources *source.Service
	Events  *event.Bus
	Now     func() time.Time
	// StartedAt is when this replica started.
	StartedAt time.Time
	// busyServers holds the ids of the servers that this replica is writing to. Other runs skip
	// them, so that a server that hangs does not occupy every task worker.
	busyServers sync.Map
}

// SendPending sends every due entry. Servers are written concurrently, so a slow one delays no other.
func (s *Sender) SendPending(ctx context.Context) error {
	var sendErrors []error
	for {
		entries, err := s.claimEntries(ctx)
		if err != nil || len(entries) == 0 {
			return errors.Join(append(sendErrors, err)...)
		}
		var group errgroup.Group
		for _, serverEntries := range groupEntries(entries, func(entry pendingEntry) uuid.UUID { return entry.SourceID }) {
			group.Go(func() error { return s.sendToServer(ctx, serverEntries) })
		}
		sendErrors = append(sendErrors, group.Wait())
	}
}

func (s *Sender) sendToServer(ctx context.Context, entries []pendingEntry) error {
	s.busyServers.Store(entries[0].SourceID, true)
	defer s.busyServers.Delete(entries[0].SourceID)
	sendContext, cancel := context.WithTimeout(ctx, sendTimeout)
	defer cancel()
	var sendErrors []error
	for _, write := range groupEntries(entries, func(entry pendingEntry) string { return entry.WriteID }) {
		sendErrors = append(sendErrors, s.sendWrite(sendContext, write))
	}
	if err := errors.Join(sendErrors...); err != nil {
		retryErr := s.scheduleRetry(context.WithoutCancel(ctx), entries)
		return fmt.Errorf("write to server %s: %w", entries[0].SourceID, errors.Join(err, retryErr))
	}
	return nil
}

// sendWrite sends entries that share a server and a write id, and therefore author, action and message.
func (s *Sender) sendWrite(ctx context.Context, entries []pendingEntry) error {
	serverID, userID := entries[0].SourceID, *entries[0].UserID
	client, isPersonal, err := s.Sources.GetClientForUser(ctx, serverID, userID)
	if err != nil {
		return err
	}
	entries, err = s.skipWrittenEntries(ctx, client, entries)
	if err == nil && len(entries) > 0 {
		err = s.sendEntries(ctx, client, newEventUpdate(entries[0], isPersonal), entries)
	}
	if isPersonal && zabbix.HasKind(err, zabbix.KindUnauthorised) {
		// The retry then uses the company's token.
		return errors.Join(err, s.Sources.RejectPersonalToken(ctx, serverID, userID))
	}
	return err
}

// skipWrittenEntries returns the entries that no earlier attempt wrote. event.acknowledge is not
// idempotent, and an attempt can succeed without its answer arriving.
func (s *Sender) skipWrittenEntries(ctx context.Context, client *zabbix.Client, entries []pendingEntry) ([]pendingEntry, error) {
	if !slices.ContainsFunc(entries, s.mayBeWritten) {
		return entries, nil
	}
	events, err := client.GetEvents(ctx, listEventIDs(entries))
	if err != nil {
		return nil, err
	}
	isWritten := map[string]bool{}
	for _, zabbixEvent := range events {
		isWritten[zabbixEvent.ID] = slices.ContainsFunc(zabbixEvent.History, func(reported zabbix.HistoryEntry) bool {
			return incident.ParseWriteID(reported.Message) == entries[0].WriteID
		})
	}
	partitions := map[bool][]pendingEntry{}
	for _, entry := range entries {
		partitions[isWritten[entry.ExternalEventID]] = append(partitions[isWritten[entry.ExternalEventID]], entry)
	}
	return partitions[false], s.recordSuccess(ctx, partitions[true])
}

// mayBeWritten includes an entry that predates this replica: a restored backup lacks the attempts made after it.
func (s *Sender) mayBeWritten(entry pendingEntry) bool {
	return entry.AttemptCount > 1 || entry.At.Before(s.StartedAt)
}

func (s *Sender) sendEntries(ctx context.Context, client *zabbix.Client, update zabbix.EventUpdate, entries []pendingEntry) error {
	update.EventIDs = listEventIDs(entries)
	err := client.Acknowledge(ctx, update)
	zabbixError, isZabbixError := errors.AsType[*zabbix.Error](err)
	switch {
	case err == nil:
		return s.recordSuccess(ctx, entries)
	case !isZabbixError || zabbixError.Kind != zabbix.KindRefused:
		return err
	case len(entries) == 1:
		return s.recordRefusal(ctx, entries[0], zabbixError.Detail)
	}
	// The call is atomic and does not name the refused event, so each half is tried on its own.
	middleIndex := len(entries) / 2
	if err := s.sendEntries(ctx, client, update, entries[:middleIndex]); err != nil {
		return err
	}
	return s.sendEntries(ctx, client, update, entries[middleIndex:])
}

// newEventUpdate names the author in the message, unless the token is the author's own.
func newEventUpdate(entry pendingEntry, isPersonal bool) zabbix.EventUpdate {
	if isPersonal {
		entry.AuthorName = ""
	}
	update := zabbix.EventUpdate{
		Action:  zabbixActions[entry.Action],
		Message: incident.SignMessage(entry.Message, entry.AuthorName, entry.WriteID),
	}
	if entry.NewSeverity != nil {
		update.Severity = *entry.NewSeverity
	}
	return update
}

func listEventIDs(entries []pendingEntry) []string {
	eventIDs := make([]string, len(entries))
	for index, entry := range entries {
		eventIDs[index] = entry.ExternalEventID
	}
	return eventIDs
}
