paths:
  /dashboard:
    get:
      operationId: getDashboard
      summary: Summarise the open, unsuppressed incidents that the caller may view
      responses:
        '200':
          description: The dashboard.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Dashboard' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Dashboard:
      type: object
      required: [totalCount, unacknowledgedCount, severityCounts, hostGroups, activity, views]
      properties:
        totalCount: { type: integer }
        unacknowledgedCount: { type: integer }
        severityCounts: { $ref: '#/components/schemas/SeverityCounts' }
        worstIncident: { $ref: '#/components/schemas/Incident' }
        hostGroups:
          description: The 10 host groups with the most incidents.
          type: array
          items: { $ref: '#/components/schemas/HostGroupCounts' }
        activity:
          description: 24 hours, oldest first; the last one is the current hour.
          type: array
          items: { $ref: '#/components/schemas/HourlyActivity' }
        views: { type: array, items: { $ref: '#/components/schemas/SavedView' } }
    HostGroupCounts:
      type: object
      required: [name, totalCount, severityCounts]
      properties:
        name: { type: string }
        totalCount: { type: integer }
        severityCounts: { $ref: '#/components/schemas/SeverityCounts' }
    HourlyActivity:
      type: object
      required: [startsAt, openedCount, openedHighCount, resolvedCount]
      properties:
        startsAt: { type: string, format: date-time }
        openedCount: { type: integer }
        openedHighCount: { type: integer, description: The High and Disaster part of openedCount. }
        resolvedCount: { type: integer }
