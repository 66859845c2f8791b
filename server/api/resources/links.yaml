paths:
  /links/invitation/{token}:
    get:
      operationId: getInvitationPage
      summary: Lead to nocturn://invitation/{token}?server=URL
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,200}$' } }
      responses:
        '200': { $ref: '#/components/responses/LinkPage' }
        default: { $ref: '#/components/responses/Problem' }
  /links/password-reset/{token}:
    get:
      operationId: getPasswordResetPage
      summary: Lead to nocturn://password-reset/{token}?server=URL
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, pattern: '^[A-Za-z0-9_-]{1,200}$' } }
      responses:
        '200': { $ref: '#/components/responses/LinkPage' }
        default: { $ref: '#/components/responses/Problem' }
  /links/incidents/{id}:
    get:
      operationId: getIncidentPage
      summary: Lead to nocturn://incidents/{id}
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/LinkPage' }
        default: { $ref: '#/components/responses/Problem' }
  /links/servers/{id}/hosts/{hostId}:
    get:
      operationId: getHostPage
      summary: Lead to nocturn://servers/{id}/hosts/{hostId}
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: hostId, in: path, required: true, schema: { type: string, pattern: '^[0-9]{1,20}$' } }
      responses:
        '200': { $ref: '#/components/responses/LinkPage' }
        default: { $ref: '#/components/responses/Problem' }
  /links/servers/{id}/items/{itemId}:
    get:
      operationId: getChartPage
      summary: Lead to nocturn://servers/{id}/items/{itemId}, keeping from and to
      security: []
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: itemId, in: path, required: true, schema: { type: string, pattern: '^[0-9]{1,20}$' } }
        - { name: from, in: query, schema: { type: string, maxLength: 40 } }
        - { name: to, in: query, schema: { type: string, maxLength: 40 } }
      responses:
        '200': { $ref: '#/components/responses/LinkPage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  responses:
    LinkPage:
      description: A page that opens the app. It is built from the address alone, so it reveals nothing.
      content:
        text/html: {}
