paths:
  /incidents:
    get:
      operationId: listIncidents
      summary: List the incidents that match a filter, by severity and then newest first
      x-watch: true
      parameters:
        - $ref: '#/components/parameters/FilterAcknowledged'
        - $ref: '#/components/parameters/FilterFrom'
        - $ref: '#/components/parameters/FilterHostGroups'
        - $ref: '#/components/parameters/FilterHosts'
        - $ref: '#/components/parameters/FilterIncludeSuppressed'
        - $ref: '#/components/parameters/FilterPeriodSeconds'
        - $ref: '#/components/parameters/FilterSeverities'
        - $ref: '#/components/parameters/FilterSourceIds'
        - $ref: '#/components/parameters/FilterStatus'
        - $ref: '#/components/parameters/FilterTags'
        - $ref: '#/components/parameters/FilterText'
        - $ref: '#/components/parameters/FilterTo'
        - $ref: '#/components/parameters/FilterTriggers'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of incidents.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentPage' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/count:
    get:
      operationId: countIncidents
      summary: Count the incidents that match a filter
      x-watch: true
      parameters:
        - $ref: '#/components/parameters/FilterAcknowledged'
        - $ref: '#/components/parameters/FilterFrom'
        - $ref: '#/components/parameters/FilterHostGroups'
        - $ref: '#/components/parameters/FilterHosts'
        - $ref: '#/components/parameters/FilterIncludeSuppressed'
        - $ref: '#/components/parameters/FilterPeriodSeconds'
        - $ref: '#/components/parameters/FilterSeverities'
        - $ref: '#/components/parameters/FilterSourceIds'
        - $ref: '#/components/parameters/FilterStatus'
        - $ref: '#/components/parameters/FilterTags'
        - $ref: '#/components/parameters/FilterText'
        - $ref: '#/components/parameters/FilterTo'
        - $ref: '#/components/parameters/FilterTriggers'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/ids:
    get:
      operationId: listIncidentIds
      summary: List the ids of the incidents that match a filter, to act on all of them
      parameters:
        - $ref: '#/components/parameters/FilterAcknowledged'
        - $ref: '#/components/parameters/FilterFrom'
        - $ref: '#/components/parameters/FilterHostGroups'
        - $ref: '#/components/parameters/FilterHosts'
        - $ref: '#/components/parameters/FilterIncludeSuppressed'
        - $ref: '#/components/parameters/FilterPeriodSeconds'
        - $ref: '#/components/parameters/FilterSeverities'
        - $ref: '#/components/parameters/FilterSourceIds'
        - $ref: '#/components/parameters/FilterStatus'
        - $ref: '#/components/parameters/FilterTags'
        - $ref: '#/components/parameters/FilterText'
        - $ref: '#/components/parameters/FilterTo'
        - $ref: '#/components/parameters/FilterTriggers'
      responses:
        '200':
          description: At most 10,000 ids, in list order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentIdList' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/{id}:
    get:
      operationId: getIncident
      summary: Get one incident, also when it is hidden
      x-watch: true
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The incident.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Incident' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/{id}/history:
    get:
      operationId: listIncidentHistory
      summary: List the actions taken on an incident, newest first
      x-watch: true
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of history entries.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HistoryEntryPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Severity:
      description: 0 not classified, 1 information, 2 warning, 3 average, 4 high, 5 disaster.
      type: integer
      minimum: 0
      maximum: 5
    SeverityCounts:
      description: Incident counts, indexed by severity.
      type: array
      minItems: 6
      maxItems: 6
      items: { type: integer }
    IncidentStatus:
      type: string
      enum: [problem, resolved]
    IncidentSource:
      type: string
      enum: [monitor, webhook]
    IncidentHiddenReason:
      description: >-
        Why the incident is not listed or counted: its host, item or trigger is `disabled`, it is
        `dependent` on or a `symptom` of another problem, or it was `removed` from Zabbix.
      type: string
      enum: [disabled, dependent, symptom, removed]
    IncidentHost:
      type: object
      required: [id, name]
      properties:
        id: { type: string, description: The Zabbix host id; for a webhook the host name. }
        name: { type: string }
    IncidentTag:
      type: object
      required: [key, value]
      properties:
        key: { type: string }
        value: { type: string }
    IncidentLink:
      type: object
      required: [title, url]
      properties:
        title: { type: string }
        url: { type: string, description: Always http or https. }
    Incident:
      type: object
      required:
        - id
        - source
        - sourceId
        - sourceName
        - externalEventId
        - name
        - description
        - severity
        - initialSeverity
        - hostName
        - hosts
        - hostGroups
        - tags
        - links
        - details
        - status
        - acknowledged
        - suppressed
        - isStale
        - startedAt
        - canAcknowledge
        - canClose
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/IncidentSource' }
        sourceId: { type: string, format: uuid }
        sourceName: { type: string }
        serverId: { type: string, format: uuid, description: Equals sourceId; absent for a webhook. }
        externalEventId: { type: string, description: The Zabbix event id or the dedup key. }
        name: { type: string }
        description: { type: string }
        severity: { $ref: '#/components/schemas/Severity' }
        initialSeverity: { $ref: '#/components/schemas/Severity' }
        hostId: { type: string, description: The first host; absent for a webhook. }
        hostName: { type: string }
        hosts: { type: array, items: { $ref: '#/components/schemas/IncidentHost' } }
        hostGroups: { type: array, items: { type: string } }
        triggerId: { type: string }
        tags: { type: array, items: { $ref: '#/components/schemas/IncidentTag' } }
        links: { type: array, items: { $ref: '#/components/schemas/IncidentLink' } }
        details:
          description: Annotations and custom details of a webhook sender.
          type: array
          items: { $ref: '#/components/schemas/IncidentTag' }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        acknowledged: { type: boolean }
        acknowledgedAt: { type: string, format: date-time, description: The first acknowledgment. }
        suppressed: { type: boolean, description: The host is in maintenance. }
        hiddenReason: { $ref: '#/components/schemas/IncidentHiddenReason' }
        isStale: { type: boolean, description: An open webhook incident with no update for 24 h. }
        startedAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
        warRoomId: { type: string, format: uuid }
        canAcknowledge:
          description: The caller has `ack` for the source, which every action requires.
          type: boolean
        canClose:
          description: The caller can act, the incident is open and its trigger allows manual close.
          type: boolean
    IncidentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Incident' } }
        nextCursor: { type: string, nullable: true }
    IncidentCounts:
      type: object
      required: [totalCount, unacknowledgedCount, severityCounts]
      properties:
        totalCount: { type: integer }
        unacknowledgedCount: { type: integer }
        severityCounts: { $ref: '#/components/schemas/SeverityCounts' }
    IncidentIdList:
      type: object
      required: [ids, isTruncated]
      properties:
        ids: { type: array, items: { type: string, format: uuid } }
        isTruncated: { type: boolean, description: More than 10000 incidents match. }
    HistoryAction:
      type: string
      enum: [ack, unack, message, close, severity_change]
    HistorySyncStatus:
      description: >-
        `pending`: not yet in Zabbix. `failed`: Zabbix refused the action and it was reverted.
        `synced`: nothing is left to write.
      type: string
      enum: [pending, synced, failed]
    HistoryEntry:
      type: object
      required: [id, incidentId, authorName, isFromSource, action, message, at, syncStatus]
      properties:
        id: { type: string, format: uuid }
        incidentId: { type: string, format: uuid }
        userId: { type: string, format: uuid, description: Absent when isFromSource is true. }
        authorName: { type: string }
        isFromSource: { type: boolean, description: The action was made in Zabbix or by a sender. }
        clientId: { type: string }
        action: { $ref: '#/components/schemas/HistoryAction' }
        message: { type: string }
        oldSeverity: { $ref: '#/components/schemas/Severity' }
        newSeverity: { $ref: '#/components/schemas/Severity' }
        at: { type: string, format: date-time }
        syncStatus: { $ref: '#/components/schemas/HistorySyncStatus' }
        failureReason: { type: string }
    HistoryEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/HistoryEntry' } }
        nextCursor: { type: string, nullable: true }
    IncidentState:
      description: The fields of an incident that a list row shows and that can change.
      type: object
      required: [id, isNew, name, hostName, severity, status, acknowledged, suppressed, startedAt]
      properties:
        id: { type: string, format: uuid }
        isNew: { type: boolean }
        name: { type: string }
        hostName: { type: string }
        severity: { $ref: '#/components/schemas/Severity' }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        acknowledged: { type: boolean }
        suppressed: { type: boolean }
        hiddenReason: { $ref: '#/components/schemas/IncidentHiddenReason' }
        startedAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
        warRoomId: { type: string, format: uuid }
    IncidentUpdateEvent:
      description: Data of the socket event `incident.update`; incidents or their history changed.
      type: object
      required: [sourceId, incidents, isTruncated]
      properties:
        sourceId: { type: string, format: uuid }
        incidents: { type: array, items: { $ref: '#/components/schemas/IncidentState' } }
        isTruncated:
          description: More than 200 incidents changed; `incidents` is empty and the client refetches.
          type: boolean
