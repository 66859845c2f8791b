package notification

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/push"
)

// RelayStatus tells whether pushes to one session get through the relay.
type RelayStatus string

// The relay statuses.
const (
	RelayStatusOK            RelayStatus = "ok"
	RelayStatusFailing       RelayStatus = "failing"
	RelayStatusNotConfigured RelayStatus = "not_configured"
)

// Readiness is the server's part of the path from an incident to one session's phone.
type Readiness struct {
	RelayStatus        RelayStatus
	IsMailConfigured   bool
	IsDeviceRegistered bool
	// LastTest is nil when the user has sent none within the retention of notices.
	LastTest *Notification
}

// MemberReadiness tells whether an alert can reach a member.
type MemberReadiness struct {
	Member            account.Principal
	HasPushDevice     bool
	HasActiveListener bool
}

// GetReadiness checks the path to the phone of principal's session.
func (s *Service) GetReadiness(ctx context.Context, principal account.Principal) (Readiness, error) {
	relayStatus, err := s.getRelayStatus(ctx, principal)
	if err != nil {
		return Readiness{}, err
	}
	devices, err := s.listDevices(ctx, principal.UserID)
	if err != nil {
		return Readiness{}, err
	}
	var tests []*Notification
	err = s.getDB(ctx).Where("user_id = ? AND kind = 'test' AND incident_id IS NULL", principal.UserID).
		Order("position DESC").Limit(1).Find(&tests).Error
	if err != nil {
		return Readiness{}, fmt.Errorf("find last test of user %s: %w", principal.UserID, err)
	}

	readiness := Readiness{
		RelayStatus:        relayStatus,
		IsMailConfigured:   s.dependencies.Mail != nil,
		IsDeviceRegistered: slices.ContainsFunc(devices, func(device push.Device) bool { return device.ID == principal.SessionID }),
	}
	if len(tests) > 0 {
		readiness.LastTest = tests[0]
	}
	return readiness, nil
}

func (s *Service) getRelayStatus(ctx context.Context, principal account.Principal) (RelayStatus, error) {
	if s.dependencies.Push == nil {
		return RelayStatusNotConfigured, nil
	}
	var last Notification
	err := s.getDB(ctx).Where("user_id = ? AND dispatched_at IS NOT NULL AND attempt_count > 0", principal.UserID).
		Order("dispatched_at DESC, position DESC").Limit(1).Find(&last).Error
	if err != nil {
		return "", fmt.Errorf("find last push to user %s: %w", principal.UserID, err)
	}
	if last.PushFailure == PushFailureRelayError && !slices.Contains(last.PushedDeviceIDs, principal.SessionID) {
		return RelayStatusFailing, nil
	}
	return RelayStatusOK, nil
}

// ConfirmReceipt records that principal's phone received the notification by push.
func (s *Service) ConfirmReceipt(ctx context.Context, principal account.Principal, notificationID uuid.UUID) error {
	result := s.getDB(ctx).Exec("UPDATE notifications SET received_at = coalesce(received_at, ?) WHERE id = ? AND user_id = ?",
		s.getTime(), notificationID, principal.UserID)
	if result.Error != nil {
		return fmt.Errorf("confirm receipt of notification %s: %w", notificationID, result.Error)
	}
	if result.RowsAffected == 0 {
		return fmt.Errorf("confirm receipt of notification %s as user %s: %w", notificationID, principal.UserID, apierror.ErrNotFound)
	}
	return nil
}

// ListTeamReadiness returns the other members of principal's teams by name, or of the whole
// company when principal has admin_members.
func (s *Service) ListTeamReadiness(ctx context.Context, principal account.Principal) ([]MemberReadiness, error) {
	members, err := account.ListPrincipals(ctx, s.dependencies.DB, principal.CompanyID)
	if err != nil {
		return nil, err
	}
	var userIDsWithDevice []uuid.UUID
	err = s.selectDevices(ctx).Joins("JOIN users ON users.id = sessions.user_id").
		Where("users.company_id = ?", principal.CompanyID).Distinct().Pluck("users.id", &userIDsWithDevice).Error
	if err != nil {
		return nil, fmt.Errorf("list users of company %s with a push device: %w", principal.CompanyID, err)
	}
	ruleSet, err := s.rules.LoadRuleSet(s.getDB(ctx), principal.CompanyID)
	if err != nil {
		return nil, err
	}
	hasActiveListener := s.collectActiveUsers(ruleSet.IterateAll())

	var results []MemberReadiness
	for _, member := range members {
		if isResponsibleFor(principal, member) {
			results = append(results, MemberReadiness{
				Member:            member,
				HasPushDevice:     slices.Contains(userIDsWithDevice, member.UserID),
				HasActiveListener: hasActiveListener[member.UserID],
			})
		}
	}
	return results, nil
}

func isResponsibleFor(lead, member account.Principal) bool {
	sharesTeam := slices.ContainsFunc(member.TeamIDs, func(teamID uuid.UUID) bool { return slices.Contains(lead.TeamIDs, teamID) })
	return member.UserID != lead.UserID && (sharesTeam || lead.Has(account.PermissionAdminMembers))
}
