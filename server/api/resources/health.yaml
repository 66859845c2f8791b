paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that this is a running Nocturn server
      security: []
      responses:
        '200':
          description: The process is running.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReplicaReadiness
      summary: Report whether this replica can serve requests
      description: Answers 503 without PostgreSQL. The replica keeps working without Redis, and reports it.
      security: []
      responses:
        '200':
          description: PostgreSQL is reachable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReplicaReadiness' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Health:
      type: object
      required: [service]
      properties:
        service: { type: string, description: Always "nocturn". }
    ReplicaReadiness:
      type: object
      required: [redisReachable]
      properties:
        redisReachable: { type: boolean }
