paths:
  /servers:
    get:
      operationId: listServers
      summary: List the company's monitoring servers with their settings
      x-permission: admin_integrations
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: The servers, by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonitoringServerList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createServer
      summary: Add a monitoring server
      description: In direct mode the connection is tested first; a failure answers 400 and names the field.
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateServerRequest' }
      responses:
        '201':
          description: The new server, whose first poll has been requested
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonitoringServer' }
        default: { $ref: '#/components/responses/Problem' }
  /connection-tests:
    post:
      operationId: testConnection
      summary: Test direct-mode settings without saving them
      description: A failure answers 400 and names the field.
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TestConnectionRequest' }
      responses:
        '200':
          description: Zabbix accepted the token
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectionTest' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getServer
      summary: Get a monitoring server with its settings
      x-permission: admin_integrations
      responses:
        '200':
          description: The server
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonitoringServer' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateServer
      summary: Edit a monitoring server
      description: >-
        An absent field keeps its value. Changed connection settings are tested first. A new url needs
        apiToken again, and a new url or mode erases every personal token of the server.
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateServerRequest' }
      responses:
        '200':
          description: The edited server, whose next poll has been requested
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonitoringServer' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteServer
      summary: Remove a monitoring server with its incidents
      x-permission: admin_integrations
      responses:
        '204': { description: Removed }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/test:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: testServer
      summary: Test the saved connection of a server in either mode, and request a poll
      description: A failure answers 400 with its cause.
      x-permission: admin_integrations
      responses:
        '200':
          description: Zabbix accepted the token
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectionTest' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ServerMode:
      type: string
      enum: [direct, connector]
    MonitoringServerList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MonitoringServer' } }
        nextCursor: { type: string, nullable: true }
    MonitoringServer:
      type: object
      required:
        [
          id,
          name,
          mode,
          url,
          caCertificate,
          pollIntervalSeconds,
          zabbixVersion,
          linkStatus,
          lastPollAt,
          hasPollHook,
          lastHookAt,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        mode: { $ref: '#/components/schemas/ServerMode' }
        url: { type: string, description: The API endpoint; empty in connector mode }
        caCertificate: { type: string, description: PEM; empty when the system's authorities apply }
        pollIntervalSeconds: { type: integer }
        zabbixVersion: { type: string, description: Empty before the first contact }
        linkStatus: { $ref: '#/components/schemas/LinkStatus' }
        linkIssue: { $ref: '#/components/schemas/LinkIssue' }
        gap: { $ref: '#/components/schemas/CollectionGap' }
        connector: { $ref: '#/components/schemas/Connector' }
        lastPollAt: { type: string, format: date-time, nullable: true }
        hasPollHook: { type: boolean }
        lastHookAt: { type: string, format: date-time, nullable: true }
    CreateServerRequest:
      type: object
      description: url and apiToken are required in direct mode, and ignored in connector mode.
      required: [name, mode]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        mode: { $ref: '#/components/schemas/ServerMode' }
        url: { type: string, maxLength: 2048, description: The API endpoint or any page of Zabbix's web interface }
        apiToken: { type: string, maxLength: 512 }
        caCertificate: { type: string, maxLength: 65536 }
        pollIntervalSeconds: { type: integer, minimum: 5, maximum: 3600, description: 60 when absent }
    UpdateServerRequest:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        mode: { $ref: '#/components/schemas/ServerMode' }
        url: { type: string, maxLength: 2048 }
        apiToken: { type: string, maxLength: 512, description: Empty or absent keeps the saved token }
        caCertificate: { type: string, maxLength: 65536, description: Empty removes the certificate }
        pollIntervalSeconds: { type: integer, minimum: 5, maximum: 3600 }
    TestConnectionRequest:
      type: object
      required: [url]
      properties:
        url: { type: string, maxLength: 2048 }
        apiToken: { type: string, maxLength: 512 }
        caCertificate: { type: string, maxLength: 65536 }
        serverId:
          {
            type: string,
            format: uuid,
            description: The server being edited; its saved token applies when url is unchanged and apiToken is empty,
          }
    ConnectionTest:
      type: object
      required: [zabbixVersion, hostCount]
      properties:
        zabbixVersion: { type: string }
        hostCount: { type: integer, description: The hosts that the token can read }
        warning: { type: string, description: Present when the link works but would collect nothing }
