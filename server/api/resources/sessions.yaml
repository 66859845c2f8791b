paths:
  /sessions:
    get:
      operationId: listSessions
      summary: List the member's signed-in devices
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Every active session, the current one first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Problem' }
  /sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Sign a device out
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/StepUpToken'
      responses:
        '204':
          description: The session and its watch have ended.
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Session:
      type: object
      required: [id, deviceName, platform, createdAt, lastSeenAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        platform:
          type: string
          description: As sent at sign-in; watchos for a watch.
        createdAt: { type: string, format: date-time }
        lastSeenAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
    SessionList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Session' }
        nextCursor: { type: string, nullable: true }
    SessionRevokedEvent:
      type: object
      description: The data of the socket event session.revoked.
      required: [reason]
      properties:
        reason: { type: string, enum: [revoked, password_changed, no_authorised_company] }
