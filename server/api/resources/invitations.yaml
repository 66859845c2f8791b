paths:
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations that have not been accepted
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Every open invitation, expired ones included, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createInvitation
      summary: Invite a person, replacing an earlier invitation of the address
      description: >-
        Fails with 409 already_member or mail_not_configured, or with 400 when a link is requested
        for an address outside the company's domain.
      x-permission: admin_members
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationRequest' }
      responses:
        '201':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CreatedInvitation' }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      summary: Revoke an invitation
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The link no longer works.
        default: { $ref: '#/components/responses/Problem' }
  /invitations/preview:
    post:
      operationId: previewInvitation
      summary: Read an invitation without using it
      description: >-
        Fails with 410 link_expired when the link is unknown, used or expired.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationToken' }
      responses:
        '200':
          description: The invitation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Create an account from an invitation
      description: >-
        Fails with 410 link_expired or 409 email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationAcceptance' }
      responses:
        '200':
          description: The account exists. The user signs in next.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationPreview' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Invitation:
      type: object
      required: [id, email, role, createdAt, expiresAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    InvitationList:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Invitation' }
        nextCursor: { type: string, nullable: true }
    InvitationRequest:
      type: object
      description: Omitted permissions are the role's preset.
      required: [email, role, delivery]
      properties:
        email: { type: string, maxLength: 320 }
        role: { $ref: '#/components/schemas/Role' }
        delivery: { type: string, enum: [mail, link] }
        permissions:
          type: array
          maxItems: 6
          items: { $ref: '#/components/schemas/Permission' }
        teamIds:
          type: array
          maxItems: 200
          items: { type: string, format: uuid }
    CreatedInvitation:
      type: object
      required: [invitation]
      properties:
        invitation: { $ref: '#/components/schemas/Invitation' }
        link:
          type: string
          description: Present for the delivery link, and never returned again.
    InvitationToken:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 2000 }
    InvitationPreview:
      type: object
      required: [email, companyName, role, allowedSignIn]
      properties:
        email: { type: string }
        companyName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        allowedSignIn: { $ref: '#/components/schemas/AllowedSignIn' }
    InvitationAcceptance:
      type: object
      description: The password is required for a local company, and refused for a corporate one.
      required: [token, displayName]
      properties:
        token: { type: string, maxLength: 2000 }
        displayName: { type: string, maxLength: 100 }
        password:
          type: string
          maxLength: 200
          description: At least 10 characters and at most 72 bytes.
