package httpapi

import (
	"context"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/chat"
)

// ListMessages returns one page of history.
func (h *ChatHandler) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	list, err := h.Chat.ListMessages(ctx, account.GetPrincipal(ctx), chat.MessageQuery{
		ConversationID: request.ID, BeforeID: request.Params.Cursor, Kind: request.Params.Kind, Limit: *request.Params.Limit,
	})
	return api.ListMessages200JSONResponse(list), err
}

// ListMessageChanges resumes a conversation from a message.
func (h *ChatHandler) ListMessageChanges(ctx context.Context, request api.ListMessageChangesRequestObject) (api.ListMessageChangesResponseObject, error) {
	changes, err := h.Chat.ListMessageChanges(ctx, account.GetPrincipal(ctx), request.ID, *request.Params.Limit)
	return api.ListMessageChanges200JSONResponse(changes), err
}

// DeleteMessage erases the caller's own message.
func (h *ChatHandler) DeleteMessage(ctx context.Context, request api.DeleteMessageRequestObject) (api.DeleteMessageResponseObject, error) {
	message, err := h.Chat.DeleteMessage(ctx, account.GetPrincipal(ctx), request.ID)
	return api.DeleteMessage200JSONResponse(message), err
}

// ListReceipts lists a message's receipts.
func (h *ChatHandler) ListReceipts(ctx context.Context, request api.ListReceiptsRequestObject) (api.ListReceiptsResponseObject, error) {
	receipts, err := h.Chat.ListReceipts(ctx, account.GetPrincipal(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	items, nextCursor, err := selectPage(receipts, request.Params.Limit, request.Params.Cursor,
		func(item api.Receipt) api.ID { return item.UserID })
	return api.ListReceipts200JSONResponse{Items: items, NextCursor: nextCursor}, err
}
