paths:
  /webhook-sources:
    get:
      operationId: listWebhookSources
      summary: List the company's webhook sources
      x-permission: admin_integrations
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The sources, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebhookSourceList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createWebhookSource
      summary: Add a webhook source
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateWebhookSourceRequest' }
      responses:
        '201':
          description: The new source's secret, shown once
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebhookSecret' }
        default: { $ref: '#/components/responses/Problem' }
  /webhook-sources/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getWebhookSource
      summary: Get a webhook source with its last 20 requests
      x-permission: admin_integrations
      responses:
        '200':
          description: The source
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebhookSource' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateWebhookSource
      summary: Replace the settings of a webhook source
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WebhookSettings' }
      responses:
        '204': { description: Saved }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteWebhookSource
      summary: Remove a webhook source with its incidents
      x-permission: admin_integrations
      responses:
        '204': { description: Removed }
        default: { $ref: '#/components/responses/Problem' }
  /webhook-sources/{id}/secret:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: rotateWebhookSecret
      summary: Issue a new secret; the previous one works for 24 more hours
      x-permission: admin_integrations
      responses:
        '201':
          description: The new secret, shown once
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WebhookSecret' }
        default: { $ref: '#/components/responses/Problem' }
  /webhook-sources/{id}/previous-secret:
    parameters:
      - $ref: '#/components/parameters/Id'
    delete:
      operationId: deletePreviousWebhookSecret
      summary: Stop accepting every earlier secret now
      x-permission: admin_integrations
      responses:
        '204': { description: Ended }
        default: { $ref: '#/components/responses/Problem' }
  /webhooks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: receiveWebhook
      summary: Receive events in the source's format
      description: >-
        The secret is a Bearer token, a Basic password or, for events_v2, the routing_key.
        Answers 400 for a malformed body, 401 for a wrong secret, 413 above 8 MiB and 503 on overload.
      security: []
      x-raw-body: true
      x-max-body-bytes: 8388608
      responses:
        '202': { $ref: '#/components/responses/WebhookAccepted' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: receiveWebhookByPut
      summary: The same as POST, for senders configured to use PUT
      security: []
      x-raw-body: true
      x-max-body-bytes: 8388608
      responses:
        '202': { $ref: '#/components/responses/WebhookAccepted' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    WebhookAccepted:
      description: The events are committed
      content:
        application/json:
          schema:
            type: object
            required: [status, message]
            properties:
              status: { type: string, description: Always "success" }
              message: { type: string, description: 'What was applied, and any alert that was skipped' }
              dedup_key: { type: string, description: For events_v2 only }
  schemas:
    WebhookFormat:
      type: string
      enum: [alertmanager, grafana, events_v2, uptime_kuma]
    WebhookSettings:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        defaultSeverity:
          type: integer
          minimum: 0
          maximum: 5
          default: 4
          description: For an alert without a known severity
        expectedIntervalSeconds:
          type: integer
          minimum: 60
          maximum: 2592000
          description: Silence for longer than this is a collection gap. Absent for a sender that may stay silent.
    CreateWebhookSourceRequest:
      allOf:
        - $ref: '#/components/schemas/WebhookSettings'
        - type: object
          required: [format]
          properties:
            format: { $ref: '#/components/schemas/WebhookFormat' }
    WebhookSecret:
      type: object
      required: [id, url, secret]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        secret: { type: string }
    WebhookSourceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WebhookSource' } }
        nextCursor: { type: string, nullable: true }
    WebhookSource:
      type: object
      required: [id, name, format, url, defaultSeverity, secretCreatedAt, lastEventAt, recentRequests]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        format: { $ref: '#/components/schemas/WebhookFormat' }
        url: { type: string }
        defaultSeverity: { type: integer }
        expectedIntervalSeconds: { type: integer }
        secretCreatedAt: { type: string, format: date-time }
        previousSecretExpiresAt: { type: string, format: date-time, description: Present while an earlier secret works }
        lastEventAt: { type: string, format: date-time, nullable: true }
        recentRequests:
          type: array
          description: The last 20, newest first
          items: { $ref: '#/components/schemas/WebhookRequest' }
    WebhookRequest:
      type: object
      required: [at, outcome, detail]
      properties:
        at: { type: string, format: date-time }
        outcome: { type: string, enum: [accepted, partial, rejected] }
        detail: { type: string }
