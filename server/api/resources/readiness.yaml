paths:
  /alert-readiness:
    get:
      operationId: getAlertReadiness
      summary: Check the server's part of the path from an incident to the caller's phone
      responses:
        '200':
          description: The state of each part.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AlertReadiness' }
        default: { $ref: '#/components/responses/Problem' }
  /alert-readiness/team:
    get:
      operationId: listTeamReadiness
      summary: List whether the members of the caller's teams can be reached
      description: A caller with `admin_members` gets the whole company.
      x-permission: call_team
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Every member except the caller, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberReadinessList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    RelayStatus:
      description: '`failing`: the last push to the caller failed in the relay.'
      type: string
      enum: [ok, failing, not_configured]
    TestResult:
      type: object
      required: [sentAt]
      properties:
        sentAt: { type: string, format: date-time }
        receivedAt: { type: string, format: date-time }
    AlertReadiness:
      type: object
      required: [relayStatus, isMailConfigured, isDeviceRegistered]
      properties:
        relayStatus: { $ref: '#/components/schemas/RelayStatus' }
        isMailConfigured: { type: boolean }
        isDeviceRegistered: { type: boolean, description: The caller's session has a push token. }
        lastTest: { $ref: '#/components/schemas/TestResult' }
    MemberReadiness:
      type: object
      required: [userId, displayName, hasPushDevice, hasActiveListener, canViewSources]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        hasPushDevice: { type: boolean }
        hasActiveListener: { type: boolean, description: A listener is switched on and not paused. }
        canViewSources: { type: boolean }
    MemberReadinessList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberReadiness' } }
        nextCursor: { type: string, nullable: true }
