paths:
  /teams:
    get:
      operationId: listTeams
      summary: List the company's teams
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Every team, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TeamList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createTeam
      summary: Create a team
      x-permission: admin_members
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamRequest' }
      responses:
        '201':
          description: The team.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Problem' }
  /teams/{id}:
    put:
      operationId: updateTeam
      summary: Rename a team or replace its members
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TeamRequest' }
      responses:
        '200':
          description: The updated team.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Team' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteTeam
      summary: Delete a team
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: What was shared with the team is now visible to its owner only.
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Team:
      type: object
      required: [id, name, memberIds]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        memberIds:
          type: array
          items: { type: string, format: uuid }
    TeamList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Team' }
        nextCursor: { type: string, nullable: true }
    TeamRequest:
      type: object
      description: Omitted memberIds keep the current members.
      required: [name]
      properties:
        name: { type: string, maxLength: 60 }
        memberIds:
          type: array
          maxItems: 5000
          items: { type: string, format: uuid }
