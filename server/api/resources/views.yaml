paths:
  /views:
    get:
      operationId: listViews
      summary: List the caller's own and shared views with their active counts
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Every view, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedViewList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createView
      summary: Save a filter as a view
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedViewInput' }
      responses:
        '201':
          description: The view.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedView' }
        default: { $ref: '#/components/responses/Problem' }
  /views/{id}:
    put:
      operationId: updateView
      summary: Replace the name, filter and scope of one's own view
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedViewInput' }
      responses:
        '200':
          description: The view.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedView' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteView
      summary: Delete one's own view
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The view is deleted.
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SavedViewInput:
      type: object
      required: [name, filter, scope]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        filter: { $ref: '#/components/schemas/IncidentFilter' }
        scope: { $ref: '#/components/schemas/SharingScope' }
        teamId: { type: string, format: uuid, description: Required for the scope `team`. }
    SavedView:
      type: object
      required: [id, ownerId, ownerName, isOwner, name, filter, scope, activeCount]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        ownerName: { type: string }
        isOwner: { type: boolean }
        name: { type: string }
        filter: { $ref: '#/components/schemas/IncidentFilter' }
        scope: { $ref: '#/components/schemas/SharingScope' }
        teamId: { type: string, format: uuid }
        activeCount:
          description: Open incidents that match the filter and that the caller may view.
          type: integer
        highestSeverity: { $ref: '#/components/schemas/Severity' }
    SavedViewList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedView' } }
        nextCursor: { type: string, nullable: true }
