package source

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/change"
	"nocturn/server/internal/collector"
	"nocturn/server/internal/connector"
	"nocturn/server/internal/database"
	"nocturn/server/internal/zabbix"
)

const (
	// PollLeaseDuration is the time after which another replica takes over the poll of a replica that died.
	PollLeaseDuration = 15 * time.Second
	// failedPollRetryDelay applies when it is shorter than the poll interval.
	failedPollRetryDelay = 15 * time.Second
	// inventoryInterval is below the default poll interval, so that each such poll refreshes host names and groups.
	inventoryInterval = 45 * time.Second
	// eventClockTolerance covers a wrong clock in Zabbix, and events that a Zabbix proxy delivers late.
	eventClockTolerance = 24 * time.Hour
)

// ErrPollLeaseLost means that the server was edited or removed, or that another poll has taken over.
var ErrPollLeaseLost = errors.New("the poll lease was lost")

// Poll is the exclusive right to poll one server.
type Poll struct {
	Source
	leaseID uuid.UUID
}

// RequestPoll makes a poll of serverID due now. When one is running, another follows it.
func (s *Service) RequestPoll(ctx context.Context, serverID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Model(&Server{ID: serverID}).Update("next_poll_at", s.now()).Error; err != nil {
		return fmt.Errorf("request a poll of server %s: %w", serverID, err)
	}
	s.signalPoll()
	return nil
}

// ClaimDuePolls leases the servers whose poll is due or whose lease has expired, and schedules their next poll.
func (s *Service) ClaimDuePolls(ctx context.Context, limit int) ([]Poll, error) {
	now, leaseID := s.now(), uuid.New()
	var serverIDs []uuid.UUID
	err := s.db.WithContext(ctx).Raw(`
		WITH due AS MATERIALIZED (
			SELECT id FROM monitoring_servers
			WHERE coalesce(poll_lease_expires_at, next_poll_at) <= ?
				AND (mode = 'direct' OR id IN (SELECT server_id FROM connectors))
			ORDER BY next_poll_at LIMIT ? FOR NO KEY UPDATE SKIP LOCKED)
		UPDATE monitoring_servers
		SET poll_lease_id = ?, poll_lease_expires_at = ?, next_poll_at = ?::timestamptz + make_interval(secs => poll_interval_seconds)
		WHERE id IN (SELECT id FROM due) RETURNING id`,
		now, limit, leaseID, now.Add(PollLeaseDuration), now).Scan(&serverIDs).Error
	if err != nil {
		return nil, fmt.Errorf("claim due polls: %w", err)
	}
	if len(serverIDs) == 0 {
		return nil, nil
	}
	sources, err := listSources(s.selectSources(ctx).Where("sources.id = ANY(?)", database.Array[uuid.UUID](serverIDs)))
	polls := make([]Poll, len(sources))
	for index, source := range sources {
		polls[index] = Poll{Source: source, leaseID: leaseID}
	}
	return polls, err
}

// Collect runs the collector for poll, here or in the server's connector.
func (s *Service) Collect(ctx context.Context, poll Poll, known change.KnownProblems, resolved change.ResolvedProblems) (result collector.Result, err error) {
	state := s.getCollectorState(poll.Server)
	state.KnownProblems, state.ResolvedProblems = known, resolved
	if poll.Server.Mode == ModeDirect {
		caller, err := s.newCaller(poll.Server)
		if err != nil {
			return result, err
		}
		return collector.Poll(ctx, caller, state)
	}
	caller, err := s.newConnectorCaller(poll.Server)
	if err != nil {
		return result, err
	}
	encodedResult, err := caller.send(ctx, connector.Call{Poll: &state})
	if err != nil {
		return result, err
	}
	err = json.Unmarshal(encodedResult, &result)
	return result, err
}

func (s *Service) getCollectorState(server *Server) collector.State {
	state := collector.State{NeedsInventory: server.LastInventoryAt == nil || s.now().Sub(*server.LastInventoryAt) >= inventoryInterval}
	if server.EventCursor != nil && server.PreviousEventCursor != nil && server.LastPollAt != nil {
		state.Cursors = &collector.Cursors{Current: *server.EventCursor, Previous: *server.PreviousEventCursor}
		state.MinEventClock = server.LastPollAt.Add(-eventClockTolerance).Unix()
	}
	return state
}

// RenewPoll extends the lease by PollLeaseDuration.
func (s *Service) RenewPoll(ctx context.Context, poll Poll) error {
	return s.updateLeasedServer(ctx, poll, map[string]any{"poll_lease_expires_at": s.now().Add(PollLeaseDuration)})
}

// ReleasePoll ends an interrupted poll, which becomes due at once.
func (s *Service) ReleasePoll(ctx context.Context, poll Poll) error {
	return s.updateLeasedServer(ctx, poll, map[string]any{"poll_lease_id": nil, "poll_lease_expires_at": nil, "next_poll_at": s.now()})
}

// CompletePoll stores the cursors of result, whose batch must already be applied.
func (s *Service) CompletePoll(ctx context.Context, poll Poll, result collector.Result) error {
	columns := map[string]any{"last_poll_at": s.now(), "zabbix_version": result.Version}
	if result.HostCount == 0 {
		// A token without permissions sees no events either, so its cursors mean nothing.
		return s.endPoll(ctx, poll, issueNoHosts, "", columns)
	}
	columns["is_imported"], columns["event_cursor"], columns["previous_event_cursor"] = true, result.Cursors.Current, result.Cursors.Previous
	if len(result.Batch.Inventory) > 0 {
		columns["last_inventory_at"] = s.now()
	}
	if result.IsServerStopped {
		return s.endPoll(ctx, poll, issueZabbixServerStopped, "", columns)
	}
	return s.endPoll(ctx, poll, "", "", columns)
}

// FailPoll records cause as the link's issue, and schedules an early retry.
func (s *Service) FailPoll(ctx context.Context, poll Poll, cause error) error {
	code, detail := issueUnreachable, "Nocturn could not finish the poll. The Nocturn server’s log has the cause."
	// A connector of another version can report a kind that this server does not know.
	if failure, isZabbixError := errors.AsType[*zabbix.Error](cause); isZabbixError && issueTexts[IssueCode(failure.Kind)].Summary != "" {
		code, detail = IssueCode(failure.Kind), failure.Detail
	}
	retryAt := gorm.Expr("least(next_poll_at, ?)", s.now().Add(failedPollRetryDelay))
	return s.endPoll(ctx, poll, code, detail, map[string]any{"next_poll_at": retryAt})
}

func (s *Service) endPoll(ctx context.Context, poll Poll, code IssueCode, detail string, columns map[string]any) error {
	columns["poll_lease_id"], columns["poll_lease_expires_at"] = nil, nil
	columns["issue_code"], columns["issue_detail"], columns["issue_since"] = code, detail, nil
	if code != "" {
		columns["issue_since"] = gorm.Expr("coalesce(issue_since, ?)", s.now())
	}
	if err := s.updateLeasedServer(ctx, poll, columns); err != nil {
		return err
	}
	if code != poll.Server.IssueCode || detail != poll.Server.IssueDetail {
		s.PublishUpdate(ctx, poll.CompanyID, poll.ID)
	}
	return nil
}

func (s *Service) updateLeasedServer(ctx context.Context, poll Poll, columns map[string]any) error {
	result := s.db.WithContext(ctx).Model(&Server{ID: poll.ID}).Where("poll_lease_id = ?", poll.leaseID).Updates(columns)
	if result.Error != nil {
		return fmt.Errorf("update the poll of server %s: %w", poll.ID, result.Error)
	}
	if result.RowsAffected == 0 {
		return ErrPollLeaseLost
	}
	return nil
}
