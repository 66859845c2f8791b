package chat

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/apierror"
	"nocturn/server/internal/database"
)

// unreadCountColumns stop at 100, so that the cost of a count does not grow with the conversation.
// With `sender_id <> caller.user_id` and one dominant sender, the planner expects no rows and sorts all unread ones.
const unreadCountColumns = `
	(SELECT count(*) FROM (
		SELECT FROM messages
		WHERE conversation_id = conversations.id AND sequence > caller.read_sequence
			AND nullif(sender_id, caller.user_id) IS NOT NULL AND NOT is_deleted
		ORDER BY sequence LIMIT 100
	) AS unread) AS unread_count,
	(SELECT count(*) FROM (
		SELECT FROM messages
		WHERE conversation_id = conversations.id AND sequence > caller.read_sequence
			AND nullif(sender_id, caller.user_id) IS NOT NULL
			AND (team_call OR mentions <> '{}') AND (team_call OR caller.user_id = ANY(mentions))
		ORDER BY sequence LIMIT 100
	) AS addressed) AS mention_count`

// conversationSummary is a conversation as one participant sees it.
type conversationSummary struct {
	Conversation
	IsMuted          bool
	UnreadCount      int
	MentionCount     int
	IncidentSeverity *int
	IncidentResolved bool
	// OtherUserName names the other user of a direct conversation, who may have left the company.
	OtherUserName string
}

type conversationCursor struct {
	LastActivityAt time.Time
	ID             uuid.UUID
}

// selectOwnConversations joins the caller's membership as "caller".
func selectOwnConversations(db *gorm.DB, principal account.Principal) *gorm.DB {
	return db.Table("conversations").
		Joins("JOIN conversation_participants AS caller ON caller.conversation_id = conversations.id AND caller.user_id = ?", principal.UserID)
}

func selectSummaries(db *gorm.DB, principal account.Principal) *gorm.DB {
	return selectOwnConversations(db, principal).
		Joins("LEFT JOIN incidents ON incidents.id = conversations.incident_id").
		Select(`conversations.*, caller.is_muted,
			incidents.severity AS incident_severity, incidents.resolved_at IS NOT NULL AS incident_resolved,
			COALESCE((
				SELECT display_name FROM users WHERE id = ANY(conversations.direct_user_ids) AND id <> caller.user_id
			), '') AS other_user_name,` + unreadCountColumns)
}

// GetConversation returns ErrNotFound unless principal takes part in the conversation.
func (s *Service) GetConversation(ctx context.Context, principal account.Principal, conversationID uuid.UUID) (api.Conversation, error) {
	db := s.db.WithContext(ctx)
	conversations, err := loadConversations(db, principal, selectSummaries(db, principal).Where("conversations.id = ?", conversationID))
	if err != nil {
		return api.Conversation{}, err
	}
	if len(conversations) == 0 {
		return api.Conversation{}, fmt.Errorf("get conversation %s as user %s: %w", conversationID, principal.UserID, apierror.ErrNotFound)
	}
	return conversations[0], nil
}

// ListConversations returns one page, most recently active first. A direct conversation is listed from its first message.
func (s *Service) ListConversations(ctx context.Context, principal account.Principal, cursor *string, limit int) (api.ConversationList, error) {
	db := s.db.WithContext(ctx)
	selection := selectSummaries(db, principal).Where("conversations.last_sequence > 0").
		Order("conversations.last_activity_at DESC, conversations.id DESC").Limit(limit + 1)
	if cursor != nil {
		var position conversationCursor
		if err := database.DecodeCursor(*cursor, &position); err != nil {
			return api.ConversationList{}, err
		}
		selection = selection.Where("(conversations.last_activity_at, conversations.id) < (?, ?)", position.LastActivityAt, position.ID)
	}
	conversations, err := loadConversations(db, principal, selection)
	if err != nil {
		return api.ConversationList{}, err
	}
	list := api.ConversationList{Items: conversations}
	if len(conversations) > limit {
		last := conversations[limit-1]
		list.Items = conversations[:limit]
		list.NextCursor = new(database.EncodeCursor(conversationCursor{LastActivityAt: last.LastActivityAt, ID: last.ID}))
	}
	list.UnreadCount, err = countUnreadMessages(db, principal)
	return list, err
}

func countUnreadMessages(db *gorm.DB, principal account.Principal) (int, error) {
	counts := selectOwnConversations(db, principal).
		Select("caller.is_muted," + unreadCountColumns).Where("conversations.last_sequence > caller.read_sequence")
	var total int
	err := db.Table("(?) AS counts", counts).
		Select("COALESCE(sum(CASE WHEN is_muted THEN mention_count ELSE unread_count END), 0)::int").Scan(&total).Error
	if err != nil {
		return 0, fmt.Errorf("count unread messages of user %s: %w", principal.UserID, err)
	}
	return total, nil
}

// loadConversations runs a selectSummaries query and adds the members and last messages.
func loadConversations(db *gorm.DB, principal account.Principal, selection *gorm.DB) ([]api.Conversation, error) {
	var summaries []conversationSummary
	if err := selection.Scan(&summaries).Error; err != nil {
		return nil, fmt.Errorf("list conversations of user %s: %w", principal.UserID, err)
	}
	conversations := make([]api.Conversation, len(summaries))
	conversationsByID := make(map[uuid.UUID]*api.Conversation, len(summaries))
	conversationIDs := make(database.Array[uuid.UUID], len(summaries))
	lastSequences := make(database.Array[int64], len(summaries))
	for index, summary := range summaries {
		conversations[index] = summary.toAPI()
		conversationsByID[summary.ID] = &conversations[index]
		conversationIDs[index], lastSequences[index] = summary.ID, summary.LastSequence
	}

	participants, err := listParticipants(db, conversationIDs...)
	if err != nil {
		return nil, err
	}
	for _, member := range participants {
		addMember(conversationsByID[member.ConversationID], member)
	}

	var lastMessages []Message
	err = selectMessages(db).
		Where("(conversation_id, sequence) IN (SELECT * FROM unnest(?::uuid[], ?::bigint[]))", conversationIDs, lastSequences).
		Find(&lastMessages).Error
	if err != nil {
		return nil, fmt.Errorf("load last messages of user %s: %w", principal.UserID, err)
	}
	for _, message := range lastMessages {
		setLastMessage(conversationsByID[message.ConversationID], message, principal)
	}
	return conversations, nil
}

func (c conversationSummary) toAPI() api.Conversation {
	conversation := api.Conversation{
		ID:             c.ID,
		Type:           c.Type,
		Title:          c.Title,
		IncidentID:     c.IncidentID,
		SourceID:       c.SourceID,
		MemberIds:      []uuid.UUID{},
		Members:        []api.ConversationMember{},
		Muted:          c.IsMuted,
		UnreadCount:    c.UnreadCount,
		MentionCount:   c.MentionCount,
		LastActivityAt: c.LastActivityAt,
	}
	if c.Type == api.ConversationTypeDirect {
		conversation.Title = c.OtherUserName
	}
	if c.IncidentSeverity != nil {
		conversation.IncidentState = &api.WarRoomIncidentState{Severity: *c.IncidentSeverity, Resolved: c.IncidentResolved}
	}
	return conversation
}

func addMember(conversation *api.Conversation, member participant) {
	conversation.MemberIds = append(conversation.MemberIds, member.UserID)
	conversation.Members = append(conversation.Members, api.ConversationMember{
		UserID:            member.UserID,
		DisplayName:       member.DisplayName,
		JoinedSequence:    member.JoinedSequence,
		DeliveredSequence: member.DeliveredSequence,
		ReadSequence:      member.ReadSequence,
	})
}

func setLastMessage(conversation *api.Conversation, message Message, principal account.Principal) {
	conversation.LastMessage = new(message.toAPI())
	if message.CardRef != nil && message.CardLabel != "" && principal.HasForSource(account.PermissionView, message.CardRef.SourceID) {
		conversation.LastCardLabel = &message.CardLabel
	}
}
