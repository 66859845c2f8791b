paths:
  /servers/{id}/triggers:
    get:
      operationId: searchTriggers
      summary: Search monitored triggers by their name or the name of their host
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Triggers, those in the problem state first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TriggerPage' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/hosts/{hostId}/triggers:
    get:
      operationId: listHostTriggers
      summary: List or search a host's monitored triggers
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/HostId'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Triggers, those in the problem state first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TriggerPage' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/triggers/{triggerId}:
    get:
      operationId: getTrigger
      summary: Get a trigger; 404 when Zabbix no longer has it
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/TriggerId'
      responses:
        '200':
          description: The trigger.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Trigger' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    TriggerId:
      name: triggerId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ZabbixId' }
  schemas:
    Trigger:
      type: object
      required: [id, name, severity, state, changedAt, expression, hostId, hostName, metricItemId]
      properties:
        id: { type: string }
        name: { type: string }
        severity: { type: integer }
        state: { type: string, enum: [ok, problem, unknown, disabled] }
        changedAt: { type: string, format: date-time, nullable: true }
        expression: { type: string }
        hostId: { type: string }
        hostName: { type: string }
        metricItemId:
          type: string
          nullable: true
          description: The numeric item to chart, preferably one with a threshold; null without one.
    TriggerPage:
      type: object
      required: [items, nextCursor, totalCount, isTruncated]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Trigger' }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }
        isTruncated: { type: boolean, description: More matched than totalCount; narrow the query. }
