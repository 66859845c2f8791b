paths:
  /conversations/{id}/messages:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMessages
      summary: List a conversation's messages, newest first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - name: cursor
          in: query
          description: A message id, such as `nextCursor`. The page holds older messages.
          schema: { type: string, format: uuid }
        - name: kind
          in: query
          description: Lists only messages of this kind that are not deleted.
          schema: { $ref: '#/components/schemas/MessageKind' }
      responses:
        '200':
          description: One page of messages.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageList' }
        default: { $ref: '#/components/responses/Problem' }
  /messages/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deleteMessage
      summary: Erase the content and attachment of the caller's own message
      responses:
        '200':
          description: The message without its content.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Message' }
        default: { $ref: '#/components/responses/Problem' }
  /messages/{id}/changes:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listMessageChanges
      summary: Resume a conversation from the last message that the client has
      parameters:
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: What changed in the conversation since the message.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessageChanges' }
        default: { $ref: '#/components/responses/Problem' }
  /messages/{id}/receipts:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listReceipts
      summary: List the furthest receipt state of each recipient that has one
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The receipts, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/Receipt' }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    MessageKind:
      type: string
      description: Only the server creates an `event`.
      enum: [text, photo, document, voice, card, event]
    MessageEventType:
      type: string
      enum: [membership, renamed, acknowledged, unacknowledged, resolved]
    CardType:
      type: string
      enum: [incident, host, trigger, chart]
    CardRef:
      description: Identifies a card's target. Each viewer fetches the target with their own permissions.
      type: object
      required: [type, sourceId, targetId]
      properties:
        type: { $ref: '#/components/schemas/CardType' }
        sourceId: { type: string, format: uuid, description: The monitoring server or webhook source. }
        targetId: { type: string, maxLength: 36, description: 'The incident, host, trigger or item id.' }
        from: { type: string, format: date-time, description: Start of a chart's range. }
        to: { type: string, format: date-time, description: End of a chart's range. }
    MediaDetails:
      description: What the sender measured, so that a message has its layout before the download.
      type: object
      properties:
        width: { type: integer, minimum: 1, maximum: 100000 }
        height: { type: integer, minimum: 1, maximum: 100000 }
        durationMs: { type: integer, minimum: 1, maximum: 300000 }
        waveform:
          type: array
          maxItems: 64
          items: { type: integer, minimum: 0, maximum: 100 }
    Message:
      description: Also the data of the server events `message.new` and `message.update`.
      type: object
      required:
        [id, conversationId, sequence, senderName, kind, body, mentions, teamCall, acknowledgedBy, deleted, sentAt]
      properties:
        id: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        sequence:
          type: integer
          format: int64
          description: Starts at 1 in each conversation and has no gaps.
        senderId: { type: string, format: uuid, description: Absent from an event. }
        senderName: { type: string }
        kind: { $ref: '#/components/schemas/MessageKind' }
        eventType: { $ref: '#/components/schemas/MessageEventType' }
        body: { type: string }
        attachmentUrl: { type: string, description: Relative to the server address. }
        attachment: { $ref: '#/components/schemas/Attachment' }
        media: { $ref: '#/components/schemas/MediaDetails' }
        cardRef: { $ref: '#/components/schemas/CardRef' }
        mentions:
          type: array
          items: { type: string, format: uuid }
        teamCall: { type: boolean }
        acknowledgedBy:
          type: array
          items: { type: string, format: uuid }
        deleted: { type: boolean }
        sentAt: { type: string, format: date-time }
    MessageList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Message' }
        nextCursor: { type: string, format: uuid, nullable: true }
    MessageChanges:
      type: object
      required: [items, updatedItems, nextCursor]
      properties:
        items:
          type: array
          description: Later messages, oldest first.
          items: { $ref: '#/components/schemas/Message' }
        updatedItems:
          type: array
          description: Earlier messages that were deleted or acknowledged since.
          items: { $ref: '#/components/schemas/Message' }
        nextCursor:
          type: string
          format: uuid
          nullable: true
          description: The message id to resume from when more messages follow.
    MessageSendCommand:
      description: Data of the client event `message.send`. The reply is the stored Message.
      type: object
      required: [id, conversationId, kind]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client; a replay stores nothing. }
        conversationId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MessageKind' }
        body: { type: string, maxLength: 4000, x-go-type-skip-optional-pointer: true }
        attachmentId: { type: string, format: uuid }
        media: { $ref: '#/components/schemas/MediaDetails' }
        cardRef: { $ref: '#/components/schemas/CardRef' }
        cardLabel: { type: string, maxLength: 200, x-go-type-skip-optional-pointer: true }
        mentions:
          type: array
          maxItems: 200
          items: { type: string, format: uuid }
          x-go-type-skip-optional-pointer: true
        teamCall: { type: boolean, x-go-type-skip-optional-pointer: true }
    ReceiptState:
      type: string
      enum: [delivered, read, acknowledged]
    Receipt:
      type: object
      required: [messageId, userId, state, at]
      properties:
        messageId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/ReceiptState' }
        at: { type: string, format: date-time }
    ReceiptCommand:
      description: >-
        Data of the client events `receipt.delivered`, `receipt.read` and `receipt.ack`.
        The first two also cover every earlier message.
      type: object
      required: [messageId]
      properties:
        messageId: { type: string, format: uuid }
    ReceiptUpdateEvent:
      description: Data of the server event `receipt.update`.
      type: object
      required: [conversationId, messageId, sequence, userId, state, at]
      properties:
        conversationId: { type: string, format: uuid }
        messageId: { type: string, format: uuid }
        sequence: { type: integer, format: int64 }
        userId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/ReceiptState' }
        at: { type: string, format: date-time }
