paths:
  /incidents/ack:
    post:
      operationId: acknowledgeIncidents
      summary: Acknowledge up to 100 incidents, with a result for each
      x-watch: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AcknowledgeRequest' }
      responses:
        '200':
          description: One result per distinct id, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AcknowledgeResponse' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/{id}/actions:
    post:
      operationId: performIncidentAction
      summary: Unacknowledge, add a message to, close or change the severity of an incident
      description: A refusal has status 403, 404 or 409 and an `ActionResultCode` as its code.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IncidentActionRequest' }
      responses:
        '200':
          description: The incident after the action.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Incident' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ActionClientId:
      description: Chosen by the client per action; a replay with the same value applies once.
      type: string
      minLength: 1
      maxLength: 64
    ActionMessage:
      type: string
      maxLength: 2000
    AcknowledgeRequest:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          minItems: 1
          maxItems: 100
          items: { type: string, format: uuid }
        message: { $ref: '#/components/schemas/ActionMessage' }
        close: { type: boolean, description: Also close each incident whose trigger allows it. }
        clientId: { $ref: '#/components/schemas/ActionClientId' }
    ActionResultCode:
      type: string
      enum: [not_found, forbidden, already_resolved, close_not_allowed]
    AcknowledgeResult:
      description: >-
        `ok` tells whether the incident was acknowledged. With `close_not_allowed` it was, but
        stays open. With `already_resolved` the message is kept.
      type: object
      required: [id, ok, reason]
      properties:
        id: { type: string, format: uuid }
        ok: { type: boolean }
        code: { $ref: '#/components/schemas/ActionResultCode' }
        reason: { type: string, nullable: true, description: Text for the user. }
    AcknowledgeResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/AcknowledgeResult' } }
    IncidentActionKind:
      type: string
      enum: [unack, message, close, severity_change]
    IncidentActionRequest:
      description: The action `message` requires `message`; `severity_change` requires `severity`.
      type: object
      required: [action]
      properties:
        action: { $ref: '#/components/schemas/IncidentActionKind' }
        message: { $ref: '#/components/schemas/ActionMessage' }
        severity: { $ref: '#/components/schemas/Severity' }
        clientId: { $ref: '#/components/schemas/ActionClientId' }
    IncidentActionFailedEvent:
      description: >-
        Data of the socket event `incident.action_failed`, sent to the author of an action that
        Zabbix refused and that was reverted.
      type: object
      required: [incidentId, incidentName, action, reason]
      properties:
        incidentId: { type: string, format: uuid }
        incidentName: { type: string }
        action: { $ref: '#/components/schemas/HistoryAction' }
        reason: { type: string }
