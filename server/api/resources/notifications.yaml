paths:
  /push-device:
    put:
      operationId: registerPushDevice
      summary: Register the push token of the caller's session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushDeviceInput' }
      responses:
        '204':
          description: The token receives pushes while the session is active.
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unregisterPushDevice
      summary: Remove the push token of the caller's session
      responses:
        '204':
          description: The session has no token.
        default: { $ref: '#/components/responses/Problem' }
  /notifications/test:
    post:
      operationId: sendTestNotification
      summary: Send the caller a test through the queue and the push gateway
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TestNotificationInput' }
      responses:
        '204':
          description: The test is queued.
        default: { $ref: '#/components/responses/Problem' }
  /notifications/{id}/receipt:
    put:
      operationId: confirmNotificationReceipt
      summary: Report that a notification reached the phone by push
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The time is recorded.
        default: { $ref: '#/components/responses/Problem' }
  /notifications/unanswered:
    get:
      operationId: getUnansweredAlerts
      summary: Count the open, unacknowledged incidents that alerted the caller
      parameters:
        - name: incidentIds
          in: query
          description: The incidents whose notifications the phone shows.
          schema:
            type: array
            maxItems: 100
            items: { type: string, format: uuid }
      responses:
        '200':
          description: The badge count, and the notifications to clear.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnansweredAlerts' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/{id}/deliveries:
    get:
      operationId: getDeliveryLog
      summary: List who was notified of an incident, and why the caller was not
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of notifications, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeliveryLog' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PushDeviceInput:
      type: object
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, minLength: 1, maxLength: 1024 }
        allowsCriticalAlerts:
          type: boolean
          description: Unless it is true, an iPhone gets critical urgency as a time-sensitive notification.
    TestNotificationInput:
      type: object
      required: [urgency, tone]
      properties:
        urgency: { $ref: '#/components/schemas/Urgency' }
        tone: { $ref: '#/components/schemas/Tone' }
    UnansweredAlerts:
      type: object
      required: [count, answeredIncidentIds]
      properties:
        count: { type: integer }
        answeredIncidentIds:
          description: Those of `incidentIds` that no longer need an answer from the caller.
          type: array
          items: { type: string, format: uuid }
    NotificationKind:
      type: string
      enum:
        - incident
        - reminder
        - escalation
        - mute_end
        - resolution
        - storm_summary
        - gap_start
        - gap_end
        - mention
        - direct_message
        - call_out
        - test
    NotificationEvent:
      description: Data of the socket event `notification.new`, and `data.body` of a push.
      type: object
      required: [notificationId, kind, title, body, urgency, tone, canAcknowledge]
      properties:
        notificationId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        urgency: { $ref: '#/components/schemas/Urgency' }
        tone: { $ref: '#/components/schemas/Tone' }
        incidentId: { type: string, format: uuid }
        conversationId: { type: string, format: uuid }
        gapSourceId: { type: string, format: uuid, description: The source of a gap notice. }
        bundledCount: { type: integer, description: The notifications that a storm summary replaces. }
        canAcknowledge: { type: boolean }
    DeliveryStatus:
      description: >-
        `pending`: queued or being retried. `bundled`: counted in a storm summary. `no_access`: the
        recipient may not view the source. `obsolete`: the incident no longer needed it.
        `failed`: neither push nor e-mail succeeded.
      type: string
      enum: [pending, sent, bundled, muted, no_access, obsolete, failed]
    Delivery:
      type: object
      required: [id, userId, userName, kind, listenerName, urgency, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        userName: { type: string }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        listenerName: { type: string }
        urgency: { $ref: '#/components/schemas/Urgency' }
        status: { $ref: '#/components/schemas/DeliveryStatus' }
        createdAt: { type: string, format: date-time }
        pushedAt: { type: string, format: date-time }
        mailedAt: { type: string, format: date-time }
        pushFailure: { $ref: '#/components/schemas/PushFailure' }
    PushFailure:
      description: Why the last attempt to push did not reach every device.
      type: string
      enum: [no_relay, no_device, relay_error]
    NotAlertedCause:
      description: >-
        `not_evaluated`: a listener matches now, but did not when the rules ran, or the incident
        came with the first import.
      type: string
      enum:
        - no_listener
        - no_match
        - listener_off
        - listener_paused
        - outside_hours
        - muted
        - suppressed
        - not_evaluated
    NotAlertedReason:
      type: object
      required: [cause]
      properties:
        cause: { $ref: '#/components/schemas/NotAlertedCause' }
        listenerName: { type: string }
    DeliveryLog:
      type: object
      required: [items, nextCursor, notifiedUserCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Delivery' } }
        nextCursor: { type: string, nullable: true }
        notifiedUserCount: { type: integer, description: Users who were sent at least one. }
        notAlertedReason: { $ref: '#/components/schemas/NotAlertedReason' }
        nextFollowUpAt:
          description: The time of the next reminder or escalation.
          type: string
          format: date-time
