package httpapi

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/getkin/kin-openapi/openapi3filter"

	"nocturn/server/api"
	"nocturn/server/internal/account"
	"nocturn/server/internal/chat"
	"nocturn/server/internal/socket"
)

// RegisterFrames adds the handlers of the chat's client events to hub.
func (h *ChatHandler) RegisterFrames(hub *socket.Hub) {
	hub.Handle("message.send", handleCommand(func(ctx context.Context, principal account.Principal, command api.MessageSendCommand) (any, error) {
		return h.Chat.SendMessage(ctx, principal, command)
	}))
	hub.Handle("typing", handleCommand(func(ctx context.Context, principal account.Principal, command api.TypingCommand) (any, error) {
		return nil, h.Chat.SignalTyping(ctx, principal, command.ConversationID)
	}))
	hub.Handle("receipt.delivered", handleReceipt(h.Chat, api.ReceiptStateDelivered))
	hub.Handle("receipt.read", handleReceipt(h.Chat, api.ReceiptStateRead))
	hub.Handle("receipt.ack", handleReceipt(h.Chat, api.ReceiptStateAcknowledged))
}

func handleReceipt(service *chat.Service, state api.ReceiptState) socket.FrameHandler {
	return handleCommand(func(ctx context.Context, principal account.Principal, command api.ReceiptCommand) (any, error) {
		return nil, service.RecordReceipt(ctx, principal, command.MessageID, state)
	})
}

// handleCommand validates a frame's data against the contract's schema that Command is generated from.
func handleCommand[Command any](handle func(context.Context, account.Principal, Command) (any, error)) socket.FrameHandler {
	schemaName := reflect.TypeFor[Command]().Name()
	return func(ctx context.Context, principal account.Principal, data json.RawMessage) (any, error) {
		var command Command
		if json.Unmarshal(data, &command) != nil {
			return nil, errMalformedRequest
		}
		// Decoding ignores the case of keys, so the decoded command is validated, not data.
		if err := validateAgainstSchema(schemaName, command); err != nil {
			return nil, err
		}
		return handle(ctx, principal, command)
	}
}

func validateAgainstSchema(schemaName string, command any) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	encoded, err := json.Marshal(command)
	if err != nil {
		return errMalformedRequest
	}
	var value any
	if err := json.Unmarshal(encoded, &value); err != nil {
		return fmt.Errorf("decode %s: %w", schemaName, err)
	}
	if err := contract.Components.Schemas[schemaName].Value.VisitJSON(value); err != nil {
		return describeValidationError(&openapi3filter.RequestError{Err: err})
	}
	return nil
}
