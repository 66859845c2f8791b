paths:
  /servers/{id}/connector:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createConnectorEnrolment
      summary: Create the single-use token with which a connector enrols for a server in connector mode
      description: An enrolled connector keeps working until another enrols with this token.
      x-permission: admin_integrations
      responses:
        '201':
          description: The token, shown once
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectorEnrolment' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteConnector
      summary: Revoke the server's connector and any unused enrolment token
      x-permission: admin_integrations
      responses:
        '204': { description: Revoked }
        default: { $ref: '#/components/responses/Problem' }
  /connector/enrol:
    post:
      operationId: enrolConnector
      summary: Register a connector's credential, sent as the Bearer token, with an enrolment token
      description: The connector generates and stores the credential first, so a lost response is harmless.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EnrolConnectorRequest' }
      responses:
        '204': { description: Enrolled }
        default: { $ref: '#/components/responses/Problem' }
  /connector/heartbeat:
    post:
      operationId: recordConnectorHeartbeat
      summary: Record a heartbeat, with the connector's credential as the Bearer token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConnectorIdentity' }
      responses:
        '204': { description: Recorded }
        default: { $ref: '#/components/responses/Problem' }
  /connector/calls/claim:
    post:
      operationId: claimConnectorCalls
      summary: Wait up to 20 s for calls to run, with the connector's credential as the Bearer token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClaimConnectorCallsRequest' }
      responses:
        '200':
          description: The claimed calls; none after the wait
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectorCallList' }
        default: { $ref: '#/components/responses/Problem' }
  /connector/calls/{id}/result:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: completeConnectorCall
      summary: Deliver the gzip-compressed JSON result of a call, with the connector's credential as the Bearer token
      security: []
      x-raw-body: true
      x-max-body-bytes: 33554432
      requestBody:
        required: true
        content:
          application/gzip:
            schema: { type: string, format: binary }
      responses:
        '204': { description: 'Delivered, or discarded because the caller no longer waits' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Connector:
      type: object
      description: Absent in direct mode and before the enrolment.
      required: [id, name, version, lastHeartbeatAt, isSilent]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, description: The host name of its machine }
        version: { type: string }
        lastHeartbeatAt: { type: string, format: date-time }
        isSilent: { type: boolean, description: The heartbeat is older than 2 minutes }
    ConnectorEnrolment:
      type: object
      required: [token, expiresAt, configuration]
      properties:
        token: { type: string }
        expiresAt: { type: string, format: date-time }
        configuration:
          {
            type: string,
            description: 'The content of /etc/nocturn-connector.env, with the Zabbix lines left to fill in',
          }
    ConnectorIdentity:
      type: object
      required: [name, version]
      properties:
        name: { type: string, maxLength: 255 }
        version: { type: string, maxLength: 100 }
    EnrolConnectorRequest:
      type: object
      required: [enrolmentToken, identity]
      properties:
        enrolmentToken: { type: string, maxLength: 512 }
        identity: { $ref: '#/components/schemas/ConnectorIdentity' }
    ClaimConnectorCallsRequest:
      type: object
      required: [activeCallIds]
      properties:
        activeCallIds:
          type: array
          description: The calls that the connector is running. Any other claimed call was lost.
          maxItems: 1000
          items: { type: string, format: uuid }
    ConnectorCallList:
      type: object
      required: [calls]
      properties:
        calls: { type: array, items: { $ref: '#/components/schemas/ConnectorCall' } }
    ConnectorCall:
      type: object
      required: [id, timeoutMs, payload]
      properties:
        id: { type: string, format: uuid }
        timeoutMs: { type: integer }
        payload: { type: string, description: A poll or one Zabbix API call as JSON }
