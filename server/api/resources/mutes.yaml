paths:
  /mutes:
    get:
      operationId: listMutes
      summary: List the caller's current mutes
      parameters:
        - name: incidentId
          in: query
          description: Keeps only the mutes that cover this incident.
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Every mute, the one that ends first at the top.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MuteList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createMute
      summary: Mute an incident, its trigger or its host for the caller
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MuteInput' }
      responses:
        '201':
          description: The mute. It replaces an earlier mute of the same target.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Mute' }
        default: { $ref: '#/components/responses/Problem' }
  /mutes/{id}:
    delete:
      operationId: endMute
      summary: End a mute early
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The mute has ended. Its open, unacknowledged incidents notify.
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    MuteKind:
      type: string
      enum: [incident, trigger, host]
    MuteInput:
      type: object
      required: [incidentId, kind, endsAt]
      properties:
        incidentId: { type: string, format: uuid, description: Supplies the trigger or host. }
        kind: { $ref: '#/components/schemas/MuteKind' }
        endsAt: { type: string, format: date-time, description: At most 30 days ahead. }
    Mute:
      type: object
      required: [id, kind, label, endsAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/MuteKind' }
        label: { type: string }
        endsAt: { type: string, format: date-time }
    MuteList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Mute' } }
        nextCursor: { type: string, nullable: true }
