paths:
  /instance:
    get:
      operationId: getInstance
      summary: Identify the server before credentials are sent
      security: []
      responses:
        '200':
          description: The server is a Nocturn server.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Instance' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: signInWithPassword
      summary: Sign in with a password
      description: >-
        Fails with 401 invalid_credentials, 403 no_authorised_company, 403 corporate_sign_in_required or 429.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordSignInRequest' }
      responses:
        '200':
          description: The session's tokens, or a two-step challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/totp:
    post:
      operationId: signInWithTotp
      summary: Finish a sign-in with a two-step code or a recovery code
      description: >-
        Fails with 400 invalid_code (try again), or 401 totp_challenge_expired after 5 minutes or
        5 wrong codes (start again).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TotpSignInRequest' }
      responses:
        '200':
          description: The session's tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens
      description: >-
        The previous refresh token returns the same successor; an older one revokes the session.
        Fails with 401, or 403 no_authorised_company.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: signOut
      summary: End the current session and its watch
      x-watch: true
      responses:
        '204':
          description: The session has ended.
        default: { $ref: '#/components/responses/Problem' }
  /auth/step-up:
    post:
      operationId: createStepUpToken
      summary: Confirm a security action
      description: >-
        Send exactly one proof. A wrong one fails with 403 confirmation_failed.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StepUpRequest' }
      responses:
        '200':
          description: A token for this session, valid for 5 minutes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StepUpResult' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a password reset link
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '202':
          description: The same answer for a known and an unknown address.
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      summary: Set a password with a reset link and end every session
      description: >-
        Fails with 410 link_expired when the link is unknown, used or expired.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204':
          description: The password is set. The user signs in next.
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    StepUpToken:
      name: X-Step-Up-Token
      in: header
      description: From /auth/step-up. Without a valid one the operation fails with 403 step_up_required.
      schema: { type: string, maxLength: 2000 }
  schemas:
    Instance:
      type: object
      required: [product, mailConfigured]
      properties:
        product: { type: string, enum: [nocturn] }
        mailConfigured:
          type: boolean
          description: False when the server cannot mail invitations and password resets.
    PasswordSignInRequest:
      type: object
      required: [email, password, deviceName, platform]
      properties:
        email: { type: string, maxLength: 320 }
        password: { type: string, maxLength: 200 }
        deviceName: { type: string, maxLength: 200 }
        platform:
          type: string
          maxLength: 40
          description: Shown in the device list, for example ios, ipados or android.
    SignInResult:
      type: object
      description: Holds either totpToken or the other three properties.
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        confirmationSecret:
          type: string
          description: Kept behind biometrics on the device, and exchanged at /auth/step-up.
        totpToken:
          type: string
          description: Accepted by /auth/totp only.
    TotpSignInRequest:
      type: object
      required: [totpToken, code]
      properties:
        totpToken: { type: string, maxLength: 2000 }
        code:
          type: string
          maxLength: 40
          description: Six digits or a recovery code. Case, spaces and hyphens are ignored.
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 2000 }
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    StepUpRequest:
      type: object
      properties:
        password: { type: string, maxLength: 200 }
        confirmationSecret: { type: string, maxLength: 2000 }
        corporate: { $ref: '#/components/schemas/CorporateProof' }
    StepUpResult:
      type: object
      required: [stepUpToken]
      properties:
        stepUpToken: { type: string }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    PasswordResetConfirmation:
      type: object
      required: [token, password]
      properties:
        token: { type: string, maxLength: 2000 }
        password:
          type: string
          maxLength: 200
          description: At least 10 characters and at most 72 bytes.
