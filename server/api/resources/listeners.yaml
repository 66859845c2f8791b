paths:
  /listeners:
    get:
      operationId: listListeners
      summary: List the caller's own listeners and those shared with them
      x-watch: true
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Every listener, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ListenerList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createListener
      summary: Create a listener, switched on for its owner
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListenerInput' }
      responses:
        '201':
          description: The listener.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listener' }
        default: { $ref: '#/components/responses/Problem' }
  /listeners/{id}:
    put:
      operationId: updateListener
      summary: Replace the settings of one's own listener
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListenerInput' }
      responses:
        '200':
          description: The listener.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listener' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteListener
      summary: Delete one's own listener
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The listener is deleted.
        default: { $ref: '#/components/responses/Problem' }
  /listeners/{id}/subscription:
    patch:
      operationId: updateListenerSubscription
      summary: Switch a listener on or off, pause it or override its urgency, for the caller only
      x-watch: true
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ListenerSubscriptionChange' }
      responses:
        '200':
          description: The listener.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Listener' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Urgency:
      type: string
      enum: [low, normal, high, critical]
    Tone:
      type: string
      enum: [drop, chime, ripple, pulse, beacon, siren]
    ListenerState:
      description: Whether the listener alerts the caller at this moment.
      type: string
      enum: [listening, 'off', paused, outside_hours]
    ListenerRule:
      description: A subset of the incident filter. An absent or empty field matches any.
      type: object
      required: [minSeverity]
      properties:
        minSeverity: { $ref: '#/components/schemas/Severity' }
        sourceIds: { $ref: '#/components/schemas/IncidentFilterSourceIds' }
        hostGroups: { $ref: '#/components/schemas/IncidentFilterHostGroups' }
        hosts: { $ref: '#/components/schemas/IncidentFilterObjectKeys' }
        tags: { $ref: '#/components/schemas/IncidentFilterTags' }
    ActiveHours:
      description: >-
        A wall-clock window that starts on each of `weekdays`. It ends on the next day when
        `endMinute` is not after `startMinute`.
      type: object
      required: [timeZone, weekdays, startMinute, endMinute]
      properties:
        timeZone: { type: string, maxLength: 64, description: An IANA name such as Europe/Oslo. }
        weekdays:
          description: 0 is Sunday.
          type: array
          minItems: 1
          maxItems: 7
          items: { type: integer, minimum: 0, maximum: 6 }
        startMinute: { type: integer, minimum: 0, maximum: 1439 }
        endMinute: { type: integer, minimum: 0, maximum: 1439 }
    ListenerReminders:
      type: object
      required: [intervalMinutes, count]
      properties:
        intervalMinutes: { type: integer, minimum: 1, maximum: 1440 }
        count: { type: integer, minimum: 1, maximum: 10 }
    EscalationStep:
      description: Names either `userId` or `teamId`. Anyone but the owner requires `call_team`.
      type: object
      required: [delayMinutes]
      properties:
        delayMinutes:
          description: Counted from the previous step, the last reminder or the first notification.
          type: integer
          minimum: 1
          maximum: 1440
        userId: { type: string, format: uuid }
        teamId: { type: string, format: uuid }
    ListenerInput:
      type: object
      required: [name, rule, urgency]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        rule: { $ref: '#/components/schemas/ListenerRule' }
        urgency: { $ref: '#/components/schemas/Urgency' }
        tone: { $ref: '#/components/schemas/Tone' }
        notifyOnResolve: { type: boolean }
        bundleStorms: { type: boolean }
        scope: { $ref: '#/components/schemas/SharingScope' }
        teamId: { type: string, format: uuid, description: Required for the scope `team`. }
        activeHours: { $ref: '#/components/schemas/ActiveHours' }
        reminders: { $ref: '#/components/schemas/ListenerReminders' }
        escalationSteps:
          type: array
          maxItems: 3
          items: { $ref: '#/components/schemas/EscalationStep' }
    ListenerSubscriptionChange:
      description: An absent field keeps its value.
      type: object
      properties:
        active: { type: boolean, description: Either value also ends a pause. }
        pausedUntil:
          description: At most 30 days ahead. The listener is on again from then.
          type: string
          format: date-time
        urgency: { $ref: '#/components/schemas/Urgency' }
    Listener:
      type: object
      required:
        - id
        - ownerId
        - ownerName
        - isOwner
        - name
        - rule
        - ruleSummary
        - urgency
        - tone
        - notifyOnResolve
        - bundleStorms
        - scope
        - escalationSteps
        - active
        - state
        - effectiveUrgency
        - effectiveTone
        - subscriberNames
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        ownerName: { type: string }
        isOwner: { type: boolean }
        name: { type: string }
        rule: { $ref: '#/components/schemas/ListenerRule' }
        ruleSummary: { type: string, description: 'For example "High and up · Databases".' }
        urgency: { $ref: '#/components/schemas/Urgency' }
        tone: { $ref: '#/components/schemas/Tone' }
        notifyOnResolve: { type: boolean }
        bundleStorms: { type: boolean }
        scope: { $ref: '#/components/schemas/SharingScope' }
        teamId: { type: string, format: uuid }
        activeHours: { $ref: '#/components/schemas/ActiveHours' }
        reminders: { $ref: '#/components/schemas/ListenerReminders' }
        escalationSteps: { type: array, items: { $ref: '#/components/schemas/EscalationStep' } }
        active: { type: boolean, description: The caller has it switched on and not paused. }
        state: { $ref: '#/components/schemas/ListenerState' }
        pausedUntil: { type: string, format: date-time }
        effectiveUrgency: { $ref: '#/components/schemas/Urgency' }
        effectiveTone: { $ref: '#/components/schemas/Tone' }
        subscriberNames:
          description: The colleagues who have it switched on. Empty unless the caller is the owner.
          type: array
          items: { type: string }
    ListenerList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Listener' } }
        nextCursor: { type: string, nullable: true }
