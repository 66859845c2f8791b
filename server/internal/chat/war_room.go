package chat

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/event"
	"nocturn/server/internal/incident"
)

const maxTitleLength = 80

// OpenWarRoom joins the incident's war room. The first caller creates it, with the followers of the incident's hosts.
func (s *Service) OpenWarRoom(ctx context.Context, principal account.Principal, incidentID uuid.UUID) (api.Conversation, error) {
	target, err := incident.Load(ctx, s.db, principal, incidentID)
	if err != nil {
		return api.Conversation{}, err
	}
	var state *conversationState
	err = s.runTransaction(ctx, func(tx *gorm.DB) (_ *conversationState, err error) {
		// The incident's lock makes concurrent callers agree on one room. ObserveIncidents locks in the same order.
		var locked incident.Incident
		if err := tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Select("war_room_id").Take(&locked, "id = ?", incidentID).Error; err != nil {
			return nil, fmt.Errorf("lock incident %s: %w", incidentID, err)
		}
		if locked.WarRoomID == nil {
			state, err = s.createWarRoom(tx, principal, target)
		} else {
			state, err = s.joinWarRoom(tx, principal, *locked.WarRoomID)
		}
		return state, err
	})
	if err != nil {
		return api.Conversation{}, err
	}
	if target.WarRoomID == nil {
		if target, err = incident.Load(ctx, s.db, principal, incidentID); err != nil {
			return api.Conversation{}, err
		}
		incident.PublishUpdate(ctx, s.events, target)
	}
	return s.GetConversation(ctx, principal, state.ID)
}

func (s *Service) createWarRoom(tx *gorm.DB, principal account.Principal, target *incident.Incident) (*conversationState, error) {
	memberIDs, err := listFollowerIDs(tx, target)
	if err != nil {
		return nil, err
	}
	conversation := s.newConversation(principal, api.ConversationTypeWarroom, buildWarRoomTitle(target))
	conversation.IncidentID, conversation.SourceID = &target.ID, &target.SourceID
	state, err := insertConversation(tx, conversation, append(memberIDs, principal.UserID))
	if err != nil {
		return nil, err
	}
	if err := tx.Exec("UPDATE incidents SET war_room_id = ? WHERE id = ?", state.ID, target.ID).Error; err != nil {
		return nil, fmt.Errorf("link incident %s to its war room: %w", target.ID, err)
	}
	return state, s.appendEventMessage(state, api.MessageEventTypeMembership, principal.DisplayName+" opened the war room")
}

func (s *Service) joinWarRoom(tx *gorm.DB, principal account.Principal, conversationID uuid.UUID) (*conversationState, error) {
	state, err := lockState(tx, conversationID)
	if err != nil {
		return nil, err
	}
	if _, isMember := state.findParticipant(principal.UserID); isMember {
		return state, nil
	}
	if err := state.insertMembers([]uuid.UUID{principal.UserID}); err != nil {
		return nil, err
	}
	state.queueConversationUpdate()
	return state, s.appendEventMessage(state, api.MessageEventTypeMembership, principal.DisplayName+" joined")
}

// listFollowerIDs returns the active users who follow one of the incident's hosts and may view its source.
func listFollowerIDs(tx *gorm.DB, target *incident.Incident) ([]uuid.UUID, error) {
	followerIDs := tx.Table("host_follows").Select("user_id").Where("server_id = ? AND host_id = ANY(?)", target.SourceID, target.HostIDs)
	followers, err := account.ListPrincipals(tx.Statement.Context, tx.Where("users.id IN (?)", followerIDs), target.CompanyID)
	if err != nil {
		return nil, fmt.Errorf("list followers of incident %s: %w", target.ID, err)
	}
	var userIDs []uuid.UUID
	for _, follower := range followers {
		if follower.HasForSource(account.PermissionView, target.SourceID) {
			userIDs = append(userIDs, follower.UserID)
		}
	}
	return userIDs, nil
}

func buildWarRoomTitle(target *incident.Incident) string {
	title := target.Name
	if hostName := target.GetHostName(); hostName != "" {
		title = hostName + " · " + title
	}
	return fmt.Sprintf("%.*s", maxTitleLength, title)
}

// ObserveIncidents is an incident.Observer that writes acknowledgments and resolutions into war rooms.
func (s *Service) ObserveIncidents(tx *gorm.DB, changes incident.Changes) (func(context.Context), error) {
	var events []event.Event
	for _, transition := range changes.Transitions {
		if transition.Incident.WarRoomID == nil {
			continue
		}
		eventType, body := describeTransition(transition)
		if body == "" {
			continue
		}
		state, err := lockState(tx, *transition.Incident.WarRoomID)
		if err != nil {
			return nil, err
		}
		if err := s.appendEventMessage(state, eventType, body); err != nil {
			return nil, err
		}
		events = append(events, state.events...)
	}
	return func(ctx context.Context) { s.publishAll(ctx, events) }, nil
}

// describeTransition returns an empty body for a transition that the thread does not show.
func describeTransition(transition incident.Transition) (eventType api.MessageEventType, body string) {
	switch transition.Kind {
	case incident.TransitionAcknowledged:
		return api.MessageEventTypeAcknowledged, describeAction("acknowledged", transition.Entry)
	case incident.TransitionUnacknowledged:
		return api.MessageEventTypeUnacknowledged, describeAction("unacknowledged", transition.Entry)
	case incident.TransitionResolved:
		return api.MessageEventTypeResolved, "The incident is resolved"
	default:
		return "", ""
	}
}

func describeAction(verb string, entry *incident.HistoryEntry) string {
	if entry == nil || entry.AuthorName == "" {
		return "The incident was " + verb
	}
	description := entry.AuthorName + " " + verb + " the incident"
	if entry.Message == "" {
		return description
	}
	return description + ": " + entry.Message
}
