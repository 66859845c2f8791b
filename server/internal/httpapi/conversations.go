package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
)

// ListConversations lists the caller's conversations.
func (h *ChatHandler) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	list, err := h.Chat.ListConversations(ctx, account.GetPrincipal(ctx), request.Params.Cursor, *request.Params.Limit)
	return api.ListConversations200JSONResponse(list), err
}

// CreateConversation creates a group or opens a direct conversation.
func (h *ChatHandler) CreateConversation(ctx context.Context, request api.CreateConversationRequestObject) (api.CreateConversationResponseObject, error) {
	conversation, err := h.Chat.CreateConversation(ctx, account.GetPrincipal(ctx), *request.Body)
	return api.CreateConversation200JSONResponse(conversation), err
}

// GetConversation returns one conversation.
func (h *ChatHandler) GetConversation(ctx context.Context, request api.GetConversationRequestObject) (api.GetConversationResponseObject, error) {
	conversation, err := h.Chat.GetConversation(ctx, account.GetPrincipal(ctx), request.ID)
	return api.GetConversation200JSONResponse(conversation), err
}

// UpdateConversation renames or mutes a conversation.
func (h *ChatHandler) UpdateConversation(ctx context.Context, request api.UpdateConversationRequestObject) (api.UpdateConversationResponseObject, error) {
	conversation, err := h.Chat.UpdateConversation(ctx, account.GetPrincipal(ctx), request.ID, *request.Body)
	return api.UpdateConversation200JSONResponse(conversation), err
}

// AddConversationMembers adds colleagues to a conversation.
func (h *ChatHandler) AddConversationMembers(ctx context.Context, request api.AddConversationMembersRequestObject) (api.AddConversationMembersResponseObject, error) {
	conversation, err := h.Chat.AddMembers(ctx, account.GetPrincipal(ctx), request.ID, request.Body.MemberIds)
	return api.AddConversationMembers200JSONResponse(conversation), err
}

// RemoveConversationMember removes a member, or leaves.
func (h *ChatHandler) RemoveConversationMember(ctx context.Context, request api.RemoveConversationMemberRequestObject) (api.RemoveConversationMemberResponseObject, error) {
	return api.RemoveConversationMember204Response{}, h.Chat.RemoveMember(ctx, account.GetPrincipal(ctx), request.ID, request.UserID)
}

// OpenWarRoom creates or joins an incident's war room.
func (h *ChatHandler) OpenWarRoom(ctx context.Context, request api.OpenWarRoomRequestObject) (api.OpenWarRoomResponseObject, error) {
	conversation, err := h.Chat.OpenWarRoom(ctx, account.GetPrincipal(ctx), request.ID)
	return api.OpenWarRoom200JSONResponse(conversation), err
}
