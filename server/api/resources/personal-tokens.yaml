paths:
  /personal-tokens:
    get:
      operationId: listPersonalTokens
      summary: List each monitoring server that the user may view, with the state of their own Zabbix token
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One item per server, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonalTokenList' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/personal-token:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: linkPersonalToken
      summary: Test and save the user's own Zabbix API token
      description: A failure answers 400 with its cause.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkPersonalTokenRequest' }
      responses:
        '200':
          description: The linked account
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonalToken' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unlinkPersonalToken
      summary: Erase the user's own Zabbix API token
      responses:
        '204': { description: Erased }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/personal-token/test:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: testPersonalToken
      summary: Test the user's saved Zabbix API token
      description: An unreachable Zabbix answers 400 with the cause.
      responses:
        '200':
          description: The account, with the status linked or unauthorised
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PersonalToken' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PersonalTokenList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PersonalToken' } }
        nextCursor: { type: string, nullable: true }
    PersonalToken:
      type: object
      required: [serverId, serverName, status, username, checkedAt]
      properties:
        serverId: { type: string, format: uuid }
        serverName: { type: string }
        status: { type: string, enum: [not_linked, linked, unauthorised] }
        username: { type: string, description: The Zabbix user; empty when not linked or when Zabbix does not tell }
        checkedAt: { type: string, format: date-time, nullable: true }
    LinkPersonalTokenRequest:
      type: object
      required: [apiToken]
      properties:
        apiToken: { type: string, minLength: 1, maxLength: 512 }
