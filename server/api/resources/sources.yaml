paths:
  /sources:
    get:
      operationId: listSources
      summary: List every source that the user may view or administer, with its link status and collection gap
      x-watch: true
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The sources, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SourceList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SourceList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Source' } }
        nextCursor: { type: string, nullable: true }
    Source:
      type: object
      required: [id, kind, name, linkStatus, lastPollAt, lastEventAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/SourceKind' }
        name: { type: string }
        mode: { $ref: '#/components/schemas/ServerMode' }
        linkStatus: { $ref: '#/components/schemas/LinkStatus' }
        linkIssue: { $ref: '#/components/schemas/LinkIssue' }
        gap: { $ref: '#/components/schemas/CollectionGap' }
        connector: { $ref: '#/components/schemas/Connector' }
        lastPollAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: The last successful poll of a monitoring server,
          }
        lastEventAt:
          { type: string, format: date-time, nullable: true, description: The last request to a webhook source }
        intervalSeconds:
          { type: integer, description: The poll interval or the expected interval between webhook requests }
    SourceKind:
      type: string
      enum: [monitor, webhook]
    LinkStatus:
      type: string
      enum: [ok, degraded, down, unauthorised]
    LinkIssue:
      type: object
      description: Why the link status is not ok. Absent when it is.
      required: [code, summary, detail]
      properties:
        code:
          type: string
          description: first_poll_pending and connector_not_enrolled are steps of the set-up, not faults.
          enum:
            - first_poll_pending
            - connector_not_enrolled
            - connector_silent
            - poll_overdue
            - unauthorised
            - refused
            - unreachable
            - certificate
            - not_api
            - server_fault
            - unsupported_version
            - no_hosts
            - zabbix_server_stopped
            - webhook_silent
            - webhook_truncated
        summary: { type: string, description: 'A few words for a list row, such as "API token rejected"' }
        detail: { type: string, description: The cause and what an admin can do }
    CollectionGap:
      type: object
      description: Present while incidents may be missing. linkIssue has the cause.
      required: [since]
      properties:
        since: { type: string, format: date-time }
    SourceUpdateEvent:
      type: object
      description: The data of the socket event source.update, sent when a source is added, edited or removed, or changes status.
      required: [sourceId]
      properties:
        sourceId: { type: string, format: uuid }
