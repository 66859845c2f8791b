paths:
  /watch:
    get:
      operationId: getWatchStatus
      summary: Get the watch and the unfinished pairing of the current session
      responses:
        '200':
          description: The status. DELETE /sessions/{id} unpairs the watch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WatchStatus' }
        default: { $ref: '#/components/responses/Problem' }
  /watch/pairings:
    post:
      operationId: createWatchPairing
      summary: Start a pairing, replacing the session's earlier one
      responses:
        '201':
          description: The secret that the phone passes to the watch.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WatchPairingOffer' }
        default: { $ref: '#/components/responses/Problem' }
  /watch/pairings/{id}:
    delete:
      operationId: rejectWatchPairing
      summary: Reject or cancel a pairing
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: The secret no longer works.
        default: { $ref: '#/components/responses/Problem' }
  /watch/pairings/{id}/confirm:
    post:
      operationId: confirmWatchPairing
      summary: Confirm that the watch shows the same code
      description: >-
        Fails with 410 pairing_ended unless a watch has claimed the pairing and it has not expired.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/StepUpToken'
      responses:
        '204':
          description: The watch receives its tokens with its next claim.
        default: { $ref: '#/components/responses/Problem' }
  /watch/claim:
    post:
      operationId: claimWatchPairing
      summary: Claim a pairing from the watch, and poll for its confirmation
      description: >-
        Fails with 410 pairing_ended when the pairing is unknown, expired, rejected or claimed by
        another watch. A repeated request returns the same session until its first token refresh.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WatchClaimRequest' }
      responses:
        '200':
          description: The code to show, and the tokens once the phone has confirmed.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WatchClaim' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    WatchStatus:
      type: object
      properties:
        session: { $ref: '#/components/schemas/Session' }
        pairing: { $ref: '#/components/schemas/WatchPairing' }
    WatchPairingState:
      type: string
      enum: [offered, claimed, confirmed, expired]
    WatchPairing:
      type: object
      description: code and deviceName are empty until a watch has claimed the pairing.
      required: [id, state, code, deviceName]
      properties:
        id: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/WatchPairingState' }
        code: { type: string }
        deviceName: { type: string }
    WatchPairingOffer:
      type: object
      required: [id, secret]
      properties:
        id: { type: string, format: uuid }
        secret: { type: string }
    WatchClaimRequest:
      type: object
      required: [secret, claimToken, deviceName]
      properties:
        secret: { type: string, maxLength: 200 }
        claimToken:
          type: string
          minLength: 32
          maxLength: 200
          description: A random value that the watch generates once per pairing.
        deviceName: { type: string, maxLength: 200 }
    WatchClaim:
      type: object
      required: [code, expiresInSeconds, userId]
      properties:
        code: { type: string }
        expiresInSeconds: { type: integer }
        userId: { type: string, format: uuid }
        tokens: { $ref: '#/components/schemas/TokenPair' }
