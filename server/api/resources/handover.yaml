paths:
  /handover:
    get:
      operationId: getHandoverSummary
      summary: Summarize a period for the next shift, over the sources that the caller may view
      parameters:
        - name: periodSeconds
          in: query
          description: A range that ends now. Ignored when `from` is given; the default is 12 hours.
          schema: { type: integer, minimum: 60, maximum: 7776000 }
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
      responses:
        '200':
          description: The summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HandoverSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /incidents/{id}/timeline:
    get:
      operationId: getIncidentTimeline
      summary: Export an incident's timeline; war room messages only for the room's members
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: timeZone
          in: query
          description: The IANA time zone of the times in `markdown`; the default is UTC.
          schema: { type: string, maxLength: 64 }
        - name: includeWarRoom
          in: query
          description: False leaves the war room messages out. The default is true.
          schema: { type: boolean }
      responses:
        '200':
          description: The timeline.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timeline' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    HandoverSummary:
      type: object
      required:
        - from
        - to
        - openCount
        - unacknowledgedCount
        - startedCount
        - resolvedCount
        - openIncidents
        - resolvedIncidents
        - noisyTriggers
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        openCount: { type: integer, description: Open now and started before the end of the period. }
        unacknowledgedCount: { type: integer, description: The unacknowledged part of openCount. }
        startedCount: { type: integer }
        resolvedCount: { type: integer }
        medianSecondsToAcknowledge:
          description: Over the incidents that started in the period; absent when none was acknowledged.
          type: integer
        medianSecondsToResolve:
          description: Over the incidents that were resolved in the period; absent without any.
          type: integer
        openIncidents:
          description: At most 10, unacknowledged first and then by severity.
          type: array
          items: { $ref: '#/components/schemas/Incident' }
        resolvedIncidents:
          description: At most 5, by severity.
          type: array
          items: { $ref: '#/components/schemas/Incident' }
        noisyTriggers:
          description: At most 5 triggers or dedup keys that fired more than once.
          type: array
          items: { $ref: '#/components/schemas/NoisyTrigger' }
    NoisyTrigger:
      type: object
      required: [latestIncidentId, name, hostName, severity, incidentCount]
      properties:
        latestIncidentId: { type: string, format: uuid }
        name: { type: string }
        hostName: { type: string }
        severity: { $ref: '#/components/schemas/Severity' }
        incidentCount: { type: integer }
    Timeline:
      type: object
      required: [title, entries, warRoomAccess, isTruncated, markdown]
      properties:
        title: { type: string }
        entries:
          description: Oldest first.
          type: array
          items: { $ref: '#/components/schemas/TimelineEntry' }
        warRoomAccess: { type: string, enum: [none, member, not_member] }
        isTruncated: { type: boolean, description: One kind of entry exceeded 2000. }
        markdown: { type: string }
    TimelineEntry:
      type: object
      required: [at, kind, summary, message]
      properties:
        at: { type: string, format: date-time }
        kind: { type: string, enum: [start, notification, action, war_room, resolution] }
        summary: { type: string }
        message: { type: string, description: What the person wrote; may be empty. }
