paths:
  /incident-filter-options:
    get:
      operationId: listFilterOptions
      summary: Search the host groups, hosts or triggers that a filter can name
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: '#/components/schemas/FilterOptionKind' }
        - name: text
          in: query
          schema: { $ref: '#/components/schemas/IncidentFilterText' }
        - $ref: '#/components/parameters/FilterSourceIds'
        - name: keys
          in: query
          description: Returns only these options, to show the names of a stored filter.
          schema:
            type: array
            maxItems: 200
            items: { type: string, maxLength: 300 }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of options, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FilterOptionPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    FilterStatus:
      name: status
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterStatus' }
    FilterAcknowledged:
      name: acknowledged
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterAcknowledged' }
    FilterSeverities:
      name: severities
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterSeverities' }
    FilterSourceIds:
      name: sourceIds
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterSourceIds' }
    FilterHostGroups:
      name: hostGroups
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterHostGroups' }
    FilterHosts:
      name: hosts
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterObjectKeys' }
    FilterTriggers:
      name: triggers
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterObjectKeys' }
    FilterText:
      name: text
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterText' }
    FilterTags:
      name: tags
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterTags' }
    FilterPeriodSeconds:
      name: periodSeconds
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterPeriodSeconds' }
    FilterFrom:
      name: from
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterTime' }
    FilterTo:
      name: to
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterTime' }
    FilterIncludeSuppressed:
      name: includeSuppressed
      in: query
      schema: { $ref: '#/components/schemas/IncidentFilterIncludeSuppressed' }
  schemas:
    IncidentFilter:
      description: >-
        Selects incidents. Every given field must match; an absent or empty field matches any.
        The list routes take the same fields as query parameters.
      type: object
      properties:
        status: { $ref: '#/components/schemas/IncidentFilterStatus' }
        acknowledged: { $ref: '#/components/schemas/IncidentFilterAcknowledged' }
        severities: { $ref: '#/components/schemas/IncidentFilterSeverities' }
        sourceIds: { $ref: '#/components/schemas/IncidentFilterSourceIds' }
        hostGroups: { $ref: '#/components/schemas/IncidentFilterHostGroups' }
        hosts: { $ref: '#/components/schemas/IncidentFilterObjectKeys' }
        triggers: { $ref: '#/components/schemas/IncidentFilterObjectKeys' }
        text: { $ref: '#/components/schemas/IncidentFilterText' }
        tags: { $ref: '#/components/schemas/IncidentFilterTags' }
        periodSeconds: { $ref: '#/components/schemas/IncidentFilterPeriodSeconds' }
        from: { $ref: '#/components/schemas/IncidentFilterTime' }
        to: { $ref: '#/components/schemas/IncidentFilterTime' }
        includeSuppressed: { $ref: '#/components/schemas/IncidentFilterIncludeSuppressed' }
    IncidentFilterStatus:
      description: Absent means `any`.
      type: string
      enum: [problem, resolved, any]
    IncidentFilterAcknowledged:
      type: boolean
    IncidentFilterSeverities:
      type: array
      maxItems: 6
      items: { $ref: '#/components/schemas/Severity' }
    IncidentFilterSourceIds:
      type: array
      maxItems: 200
      items: { type: string, format: uuid }
    IncidentFilterHostGroups:
      description: Host group names.
      type: array
      maxItems: 200
      items: { type: string, maxLength: 255 }
    IncidentFilterObjectKeys:
      description: Hosts or triggers as `SOURCE_ID:ID`, since a Zabbix id is unique only in its server.
      type: array
      maxItems: 200
      items: { type: string, maxLength: 300, pattern: '^[0-9a-f-]{36}:.+$' }
    IncidentFilterText:
      description: Words that must all occur in the name, hosts, groups or tags; ignores case and accents.
      type: string
      maxLength: 200
    IncidentFilterTags:
      description: Comma-separated `key`, `key=value` or `key:value` terms that must all match; ignores case.
      type: string
      maxLength: 500
    IncidentFilterPeriodSeconds:
      description: The incident started at most this long ago.
      type: integer
      minimum: 1
      maximum: 315360000
    IncidentFilterTime:
      description: A bound of the start time; `from` is inclusive and `to` is exclusive.
      type: string
      format: date-time
    IncidentFilterIncludeSuppressed:
      description: Also match incidents in maintenance.
      type: boolean
    FilterOptionKind:
      type: string
      enum: [host_group, host, trigger]
    FilterOption:
      type: object
      required: [key, name, detail]
      properties:
        key: { type: string, description: The value to put in the filter. }
        name: { type: string }
        detail: { type: string, description: The source of a host or the host of a trigger. }
    FilterOptionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/FilterOption' } }
        nextCursor: { type: string, nullable: true }
