paths:
  /socket:
    get:
      operationId: openSocket
      summary: Open the WebSocket
      description: >-
        The access token goes in the Authorization header, or in the subprotocols ["bearer", token].
        Every frame is a SocketFrame. The server sends heartbeat on connect and every 30 seconds, and resync when
        events may have been lost. It answers a frame that has a requestId with a reply frame.
      responses:
        '101':
          description: The connection is upgraded.
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SocketFrame:
      type: object
      required: [type]
      properties:
        type: { type: string }
        requestId: { type: string }
        data: { description: The schema depends on type. }
        error: { $ref: '#/components/schemas/Problem' }
