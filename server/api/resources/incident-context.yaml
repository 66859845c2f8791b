paths:
  /incidents/{id}/context:
    get:
      operationId: getIncidentContext
      summary: Get an incident's related problems and earlier occurrences, without calling Zabbix
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The context.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentContext' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/items/{itemId}/incidents:
    get:
      operationId: listItemIncidents
      summary: List the incidents of an item's triggers that overlap a range
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ItemId'
        - $ref: '#/components/parameters/RangePeriod'
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
      responses:
        '200':
          description: The newest 100 incidents, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemIncidents' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    IncidentContext:
      type: object
      required: [relatedIncidents, earlierOccurrences, earlierOccurrenceCount, isFlapping]
      properties:
        relatedIncidents:
          description: At most 20 that began within 5 minutes on the same host or in a shared group.
          type: array
          items: { $ref: '#/components/schemas/Incident' }
        earlierOccurrences:
          description: The newest 10 of the same trigger or dedup key.
          type: array
          items: { $ref: '#/components/schemas/Occurrence' }
        earlierOccurrenceCount: { type: integer, format: int64 }
        isFlapping: { type: boolean, description: The incident is one of 3 occurrences in 30 minutes. }
    Occurrence:
      type: object
      required: [incidentId, startedAt, notes]
      properties:
        incidentId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        resolvedAt: { type: string, format: date-time }
        notes:
          type: array
          items: { $ref: '#/components/schemas/OccurrenceNote' }
    OccurrenceNote:
      type: object
      required: [authorName, message]
      properties:
        authorName: { type: string }
        message: { type: string }
    ItemIncidents:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Incident' }
