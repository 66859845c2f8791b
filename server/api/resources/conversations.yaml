paths:
  /conversations:
    get:
      operationId: listConversations
      summary: List the caller's conversations, most recently active first
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of conversations.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConversationList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createConversation
      summary: Create a group, or open the one direct conversation with a colleague
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationInput' }
      responses:
        '200':
          description: The new or existing conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Problem' }
  /conversations/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getConversation
      summary: Get a conversation with its members
      responses:
        '200':
          description: The conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateConversation
      summary: Rename a conversation, or mute it for the caller
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConversationPatch' }
      responses:
        '200':
          description: The updated conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Problem' }
  /conversations/{id}/members:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: addConversationMembers
      summary: Add colleagues to a group or war room
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [memberIds]
              properties:
                memberIds: { $ref: '#/components/schemas/ConversationMemberIds' }
      responses:
        '200':
          description: The updated conversation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Problem' }
  /conversations/{id}/members/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
    delete:
      operationId: removeConversationMember
      summary: Remove a member from a group or war room; the caller's own id leaves it
      responses:
        '204': { description: The user is no longer a member. }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/{id}/war-room:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: openWarRoom
      summary: Join the incident's war room, creating it with the host's followers if there is none
      responses:
        '200':
          description: The war room.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conversation' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ConversationType:
      type: string
      enum: [direct, group, warroom]
    ConversationMemberIds:
      type: array
      minItems: 1
      maxItems: 200
      items: { type: string, format: uuid }
    ConversationInput:
      type: object
      required: [type, memberIds]
      properties:
        type: { $ref: '#/components/schemas/ConversationType' }
        title:
          { type: string, maxLength: 80, description: Required for a group., x-go-type-skip-optional-pointer: true }
        memberIds: { $ref: '#/components/schemas/ConversationMemberIds' }
    ConversationPatch:
      type: object
      properties:
        title: { type: string, maxLength: 80 }
        muted: { type: boolean }
    ConversationMember:
      type: object
      required: [userId, displayName, joinedSequence, deliveredSequence, readSequence]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        joinedSequence:
          type: integer
          format: int64
          description: The member is a recipient of every message with a higher sequence.
        deliveredSequence: { type: integer, format: int64 }
        readSequence: { type: integer, format: int64 }
    WarRoomIncidentState:
      type: object
      required: [severity, resolved]
      properties:
        severity: { type: integer, minimum: 0, maximum: 5 }
        resolved: { type: boolean }
    Conversation:
      type: object
      required: [id, type, title, memberIds, members, muted, unreadCount, mentionCount, lastActivityAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/ConversationType' }
        title: { type: string, description: The other user's name in a direct conversation. }
        incidentId: { type: string, format: uuid }
        sourceId: { type: string, format: uuid, description: The source of a war room's incident. }
        incidentState: { $ref: '#/components/schemas/WarRoomIncidentState' }
        memberIds:
          type: array
          items: { type: string, format: uuid }
        members:
          type: array
          items: { $ref: '#/components/schemas/ConversationMember' }
        muted: { type: boolean }
        unreadCount: { type: integer, description: Counting stops at 100. }
        mentionCount: { type: integer, description: Unread mentions and call-outs; counting stops at 100. }
        lastMessage: { $ref: '#/components/schemas/Message' }
        lastCardLabel:
          type: string
          description: Names the last message's card, if the caller may view its source.
        lastActivityAt: { type: string, format: date-time }
    ConversationList:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Conversation' }
        nextCursor: { type: string, nullable: true }
        unreadCount:
          type: integer
          description: The total over all pages. A muted conversation adds only its mentions and call-outs.
    ConversationUpdateEvent:
      description: Data of the server event `conversation.update`, sent when the title, members or mute setting change.
      type: object
      required: [conversationId]
      properties:
        conversationId: { type: string, format: uuid }
    TypingCommand:
      description: Data of the client event `typing`.
      type: object
      required: [conversationId]
      properties:
        conversationId: { type: string, format: uuid }
    TypingEvent:
      description: Data of the server event `typing`.
      type: object
      required: [conversationId, userId]
      properties:
        conversationId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
