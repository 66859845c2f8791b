package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/internal/account"
	"nocturn/server/internal/push"
)

const maxTestsPerMinute = 20

// ChatMessage is a mention, direct message or call-out to notify RecipientIDs of.
type ChatMessage struct {
	Kind           Kind
	ConversationID uuid.UUID
	// SourceID is set for a war room. A recipient needs `view` on it at send time.
	SourceID     *uuid.UUID
	RecipientIDs []uuid.UUID
	Title        string
	Body         string
}

// EnqueueChat stores the notifications of message in tx. Call SignalDelivery after the commit.
func (s *Service) EnqueueChat(tx *gorm.DB, message ChatMessage) error {
	urgency := push.UrgencyNormal
	if message.Kind == KindCallOut {
		urgency = push.UrgencyHigh
	}
	drafts := make([]Draft, len(message.RecipientIDs))
	for index, userID := range message.RecipientIDs {
		draft := newDraft(userID, message.Kind, urgency)
		draft.ConversationID, draft.SourceID = &message.ConversationID, message.SourceID
		draft.Title, draft.Body = truncateText(message.Title, maxTitleLength), truncateText(message.Body, maxBodyLength)
		drafts[index] = draft
	}
	return s.enqueueDrafts(tx, drafts...)
}

// Gap is the start or the end of a gap in the collection of one source's data.
type Gap struct {
	CompanyID  uuid.UUID
	SourceID   uuid.UUID
	SourceName string
	HasEnded   bool
}

// EnqueueGap stores, in tx, a notice for the integration admins and for every user with an active
// listener that covers the source. Call SignalDelivery after the commit.
func (s *Service) EnqueueGap(tx *gorm.DB, gap Gap) error {
	principals, err := account.ListPrincipals(tx.Statement.Context, tx, gap.CompanyID)
	if err != nil {
		return err
	}
	ruleSet, err := s.rules.LoadRuleSet(tx, gap.CompanyID)
	if err != nil {
		return err
	}
	// A retry of an earlier notice would replace this one on the phone, under the same collapse id.
	err = tx.Exec(`
		UPDATE notifications SET status = 'obsolete'
		WHERE status = 'pending' AND attempt_count > 0 AND kind IN ('gap_start', 'gap_end') AND source_id = ?`, gap.SourceID).Error
	if err != nil {
		return fmt.Errorf("cancel retries of gap notices of source %s: %w", gap.SourceID, err)
	}
	isListening := s.collectActiveUsers(ruleSet.IterateCovering(gap.SourceID))

	var drafts []Draft
	for _, principal := range principals {
		if isListening[principal.UserID] || principal.Has(account.PermissionAdminIntegrations) {
			drafts = append(drafts, gap.buildDraft(principal.UserID))
		}
	}
	return s.enqueueDrafts(tx, drafts...)
}

func (g Gap) buildDraft(userID uuid.UUID) Draft {
	draft := newDraft(userID, KindGapStart, push.UrgencyHigh)
	draft.Title = "Possible gap in data from " + g.SourceName
	draft.Body = "New incidents from this source may not reach you until it is back."
	if g.HasEnded {
		draft = newDraft(userID, KindGapEnd, push.UrgencyNormal)
		draft.Title = g.SourceName + " is reporting again"
		draft.Body = "The gap in its data has ended."
	}
	draft.SourceID = &g.SourceID
	return draft
}

// SendTest queues a notification to principal that takes the same path as an incident's.
func (s *Service) SendTest(ctx context.Context, principal account.Principal, urgency push.Urgency, tone push.Tone) error {
	if err := s.dependencies.Limiter.Allow(ctx, "notification-test:"+principal.UserID.String(), maxTestsPerMinute, time.Minute); err != nil {
		return err
	}
	draft := newDraft(principal.UserID, KindTest, urgency)
	draft.Tone = tone
	draft.Title = "Test alert"
	draft.Body = fmt.Sprintf("This is how an alert with %s urgency reaches you.", urgency)
	if err := s.enqueueDrafts(s.getDB(ctx), draft); err != nil {
		return err
	}
	s.SignalDelivery()
	return nil
}

func (s *Service) enqueueDrafts(tx *gorm.DB, drafts ...Draft) error {
	now := s.getTime()
	return insertDrafts(tx, drafts, now, now)
}
