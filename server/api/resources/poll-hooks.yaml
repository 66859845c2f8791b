paths:
  /servers/{id}/poll-hook:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: createPollHook
      summary: Create or replace the secret with which Zabbix's media type requests a poll
      x-permission: admin_integrations
      responses:
        '201':
          description: The two parameters of the media type. The secret is shown once.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PollHook' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deletePollHook
      summary: Turn instant events off
      x-permission: admin_integrations
      responses:
        '204': { description: The secret is no longer accepted }
        default: { $ref: '#/components/responses/Problem' }
  /poll-hooks/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: requestPoll
      summary: Request a poll of a server now, with the hook's secret as the Bearer token
      security: []
      responses:
        '202': { description: A poll is due; requests that arrive before it starts share it }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PollHook:
      type: object
      required: [url, secret]
      properties:
        url: { type: string }
        secret: { type: string }
