paths:
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in member
      responses:
        '200':
          description: The member, with their company and permissions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      summary: Change the display name
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateMeRequest' }
      responses:
        '200':
          description: The updated member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }
  /me/password:
    put:
      operationId: changePassword
      summary: Set the password and end the member's other sessions
      parameters:
        - $ref: '#/components/parameters/StepUpToken'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ChangePasswordRequest' }
      responses:
        '204':
          description: The password is set.
        default: { $ref: '#/components/responses/Problem' }
  /me/confirmation-secret:
    post:
      operationId: rotateConfirmationSecret
      summary: Replace this session's secret for biometric confirmation
      parameters:
        - $ref: '#/components/parameters/StepUpToken'
      responses:
        '200':
          description: The new secret.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConfirmationSecret' }
        default: { $ref: '#/components/responses/Problem' }
  /me/totp:
    post:
      operationId: startTotpEnrollment
      summary: Create a key for an authenticator app
      parameters:
        - $ref: '#/components/parameters/StepUpToken'
      responses:
        '200':
          description: The key. Two-step sign-in stays off until it is confirmed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TotpEnrollment' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: disableTotp
      summary: Turn two-step sign-in off
      parameters:
        - $ref: '#/components/parameters/StepUpToken'
      responses:
        '204':
          description: Two-step sign-in is off.
        default: { $ref: '#/components/responses/Problem' }
  /me/totp/confirm:
    post:
      operationId: confirmTotpEnrollment
      summary: Turn two-step sign-in on with a first code
      description: >-
        A wrong code fails with 400 invalid_code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TotpConfirmation' }
      responses:
        '200':
          description: Ten single-use recovery codes, shown once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecoveryCodes' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Role:
      type: string
      enum: [operator, lead, admin]
    PermissionKey:
      type: string
      enum: [view, ack, share_company, call_team, admin_integrations, admin_members]
    SharingScope:
      type: string
      enum: [private, team, company]
    Permission:
      type: object
      description: Only view and ack can be limited to sourceIds. An empty list means no source.
      required: [key, allSources, sourceIds]
      properties:
        key: { $ref: '#/components/schemas/PermissionKey' }
        allSources: { type: boolean }
        sourceIds:
          type: array
          maxItems: 1000
          items: { type: string, format: uuid }
    Company:
      type: object
      required: [id, name, allowedSignIn, emailDomain]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        allowedSignIn: { $ref: '#/components/schemas/AllowedSignIn' }
        emailDomain:
          type: string
          description: Invitation links can be copied for addresses in this domain only.
    Me:
      type: object
      required:
        [
          id,
          sessionId,
          email,
          displayName,
          role,
          company,
          permissions,
          teamIds,
          totpEnabled,
          hasPassword,
          corporateLinked,
        ]
      properties:
        id: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        company: { $ref: '#/components/schemas/Company' }
        permissions:
          type: array
          items: { $ref: '#/components/schemas/Permission' }
        teamIds:
          type: array
          items: { type: string, format: uuid }
        totpEnabled: { type: boolean }
        hasPassword:
          type: boolean
          description: True when the member has a password and the company allows passwords.
        corporateLinked: { type: boolean }
    UpdateMeRequest:
      type: object
      required: [displayName]
      properties:
        displayName: { type: string, maxLength: 100 }
    ChangePasswordRequest:
      type: object
      required: [password]
      properties:
        password:
          type: string
          maxLength: 200
          description: At least 10 characters and at most 72 bytes.
    ConfirmationSecret:
      type: object
      required: [confirmationSecret]
      properties:
        confirmationSecret: { type: string }
    TotpEnrollment:
      type: object
      required: [secret, otpauthUrl]
      properties:
        secret: { type: string }
        otpauthUrl: { type: string }
    TotpConfirmation:
      type: object
      required: [code]
      properties:
        code: { type: string, maxLength: 40 }
    RecoveryCodes:
      type: object
      required: [recoveryCodes]
      properties:
        recoveryCodes:
          type: array
          items: { type: string }
