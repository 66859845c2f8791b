paths:
  /auth/corporate:
    post:
      operationId: startCorporateSignIn
      summary: Start a sign-in at the company's OIDC provider
      description: >-
        Fails with 400 corporate_sign_in_unavailable when the address has no provider.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorporateSignInStart' }
      responses:
        '200':
          description: The address to open in the system browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorporateFlow' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/corporate/callback:
    get:
      operationId: returnFromCorporateSignIn
      summary: Redirect the browser from the provider to the app
      security: []
      parameters:
        - { name: code, in: query, schema: { type: string, maxLength: 8000 } }
        - { name: state, in: query, schema: { type: string, maxLength: 200 } }
        - { name: error, in: query, schema: { type: string, maxLength: 200 } }
      responses:
        '302':
          description: Redirects to nocturn://auth/corporate with code and state, or error.
          headers:
            Location:
              required: true
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /auth/corporate/exchange:
    post:
      operationId: finishCorporateSignIn
      summary: Exchange the provider's code for a session
      description: >-
        Fails with 403 corporate_sign_in_failed, invitation_pending or no_authorised_company.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorporateSignInRequest' }
      responses:
        '200':
          description: The session's tokens, or a two-step challenge.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/step-up/corporate:
    post:
      operationId: startCorporateStepUp
      summary: Start a new corporate sign-in as a security confirmation
      description: >-
        Finish it at /auth/step-up. That also links the identity of a member who has none yet.
      responses:
        '200':
          description: The address to open in the system browser.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorporateFlow' }
        default: { $ref: '#/components/responses/Problem' }
  /company/sign-in:
    get:
      operationId: getSignInSettings
      summary: Get the company's sign-in settings
      x-permission: admin_members
      responses:
        '200':
          description: The settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInSettings' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateSignInSettings
      summary: Change the company's sign-in settings
      description: >-
        Fails with 409 lockout_prevented unless the admin is known to be able to sign in afterwards.
      x-permission: admin_members
      parameters:
        - $ref: '#/components/parameters/StepUpToken'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInSettingsRequest' }
      responses:
        '200':
          description: The new settings.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInSettings' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    AllowedSignIn:
      type: string
      enum: [local, corporate, both]
    CorporateSignInStart:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    CorporateFlow:
      type: object
      required: [authorizationUrl, flowToken]
      properties:
        authorizationUrl: { type: string }
        flowToken:
          type: string
          description: Stays in the app, and is valid for 10 minutes.
    CorporateProof:
      type: object
      required: [flowToken, code, state]
      properties:
        flowToken: { type: string, maxLength: 2000 }
        code: { type: string, maxLength: 8000 }
        state: { type: string, maxLength: 200 }
    CorporateSignInRequest:
      type: object
      required: [corporate, deviceName, platform]
      properties:
        corporate: { $ref: '#/components/schemas/CorporateProof' }
        deviceName: { type: string, maxLength: 200 }
        platform:
          type: string
          maxLength: 40
          description: Shown in the device list, for example ios, ipados or android.
    SignInSettings:
      type: object
      required: [allowedSignIn, issuer, clientId, hasClientSecret, redirectUri, verified]
      properties:
        allowedSignIn: { $ref: '#/components/schemas/AllowedSignIn' }
        issuer: { type: string }
        clientId: { type: string }
        hasClientSecret: { type: boolean }
        redirectUri:
          type: string
          description: The address to register at the provider.
        verified:
          type: boolean
          description: True once a corporate sign-in has succeeded with these settings.
    SignInSettingsRequest:
      type: object
      description: An omitted property keeps its value. A new issuer erases the stored secret.
      required: [allowedSignIn]
      properties:
        allowedSignIn: { $ref: '#/components/schemas/AllowedSignIn' }
        issuer: { type: string, maxLength: 500 }
        clientId: { type: string, maxLength: 500 }
        clientSecret: { type: string, maxLength: 2000 }
