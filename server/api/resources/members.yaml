paths:
  /colleagues:
    get:
      operationId: listColleagues
      summary: List the company's members, as every member sees them
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Every active member by name, the caller included.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ColleagueList' }
        default: { $ref: '#/components/responses/Problem' }
  /members:
    get:
      operationId: listMembers
      summary: Search the company's members
      x-permission: admin_members
      parameters:
        - { name: search, in: query, schema: { type: string, maxLength: 200 } }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of members whose name or address contains the search text, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}:
    get:
      operationId: getMember
      summary: Get a member
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMember
      summary: Change a member's role, permissions or teams
      description: >-
        Fails with 409 last_admin. The member's open apps receive access.changed.
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMemberRequest' }
      responses:
        '200':
          description: The updated member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeMember
      summary: Remove a member and end their sessions
      description: >-
        Fails with 409 last_admin.
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The member is removed.
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/totp:
    delete:
      operationId: resetMemberTotp
      summary: Turn another member's two-step sign-in off
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Two-step sign-in is off.
        default: { $ref: '#/components/responses/Problem' }
  /roles:
    get:
      operationId: listRolePresets
      summary: List the permissions that each role starts with
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The three presets.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RolePresetList' }
        default: { $ref: '#/components/responses/Problem' }
  /audit-log:
    get:
      operationId: listAuditEntries
      summary: List admin and security actions
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of entries, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEntryList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Colleague:
      type: object
      required: [id, displayName, email, role, teamIds]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        teamIds:
          type: array
          items: { type: string, format: uuid }
    ColleagueList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Colleague' }
        nextCursor: { type: string, nullable: true }
    Member:
      type: object
      required: [id, displayName, email, role, permissions, teamIds, totpEnabled, corporateLinked, lastSeenAt]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        permissions:
          type: array
          items: { $ref: '#/components/schemas/Permission' }
        teamIds:
          type: array
          items: { type: string, format: uuid }
        totpEnabled: { type: boolean }
        corporateLinked: { type: boolean }
        lastSeenAt: { type: string, format: date-time, nullable: true }
    MemberList:
      type: object
      required: [items, nextCursor, totalCount]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Member' }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }
    UpdateMemberRequest:
      type: object
      description: An omitted property keeps its value, but a new role without permissions applies its preset.
      properties:
        role: { $ref: '#/components/schemas/Role' }
        permissions:
          type: array
          maxItems: 6
          items: { $ref: '#/components/schemas/Permission' }
        teamIds:
          type: array
          maxItems: 200
          items: { type: string, format: uuid }
    RolePreset:
      type: object
      required: [role, permissions]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        permissions:
          type: array
          items: { $ref: '#/components/schemas/Permission' }
    RolePresetList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/RolePreset' }
        nextCursor: { type: string, nullable: true }
    AuditEntry:
      type: object
      required: [id, actorName, action, summary, at]
      properties:
        id: { type: string }
        actorName:
          type: string
          nullable: true
          description: Null for a command run on the server.
        action:
          type: string
          description: A stable code, such as member.removed.
        summary:
          type: string
          description: The sentence to show.
        at: { type: string, format: date-time }
    AuditEntryList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/AuditEntry' }
        nextCursor: { type: string, nullable: true }
