paths:
  /servers/{id}/overview:
    get:
      operationId: getServerOverview
      summary: Count a server's hosts and list the caller's followed and recent ones
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The overview.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerOverview' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/hosts:
    get:
      operationId: searchHosts
      summary: Search monitored hosts by name or IP address
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Hosts, ordered by name.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HostPage' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/hosts/{hostId}:
    get:
      operationId: getHost
      summary: Get a host; 404 when Zabbix no longer has it
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/HostId'
      responses:
        '200':
          description: The host.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Host' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/hosts/{hostId}/followers:
    get:
      operationId: listHostFollowers
      summary: List a host's followers, without calling Zabbix
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/HostId'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Followers who may view the server, the caller first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HostFollowers' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/hosts/{hostId}/follow:
    put:
      operationId: followHost
      summary: Follow a host
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/HostId'
      responses:
        '204':
          description: The caller follows the host.
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: unfollowHost
      summary: Stop following a host
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/HostId'
      responses:
        '204':
          description: The caller does not follow the host.
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/hosts/{hostId}/visit:
    put:
      operationId: recordHostVisit
      summary: Move a host to the top of the caller's recent hosts
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/HostId'
      responses:
        '204':
          description: The visit is recorded.
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    HostId:
      name: hostId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ZabbixId' }
    SearchQuery:
      name: query
      in: query
      description: Words that must occur in this order, in any letter case.
      schema: { type: string, maxLength: 200 }
  schemas:
    ZabbixId:
      type: string
      pattern: '^[1-9][0-9]{0,17}$'
      maxLength: 18
    Host:
      type: object
      required: [id, name, address, groups, availability, isMonitored, isInMaintenance, problemCount, highestSeverity]
      properties:
        id: { type: string }
        name: { type: string }
        address: { type: string, description: IP address or DNS name; empty without an interface. }
        groups:
          type: array
          items: { type: string }
        availability: { type: string, enum: [available, unavailable, unknown] }
        isMonitored: { type: boolean }
        isInMaintenance: { type: boolean }
        problemCount: { type: integer }
        highestSeverity: { type: integer, nullable: true, description: Null without a problem. }
    HostPage:
      type: object
      required: [items, nextCursor, totalCount, isTruncated]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Host' }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }
        isTruncated: { type: boolean, description: More matched than totalCount; narrow the query. }
    ServerOverview:
      type: object
      required: [hostCount, followedHosts, missingFollowedHostIds, recentHosts]
      properties:
        hostCount: { type: integer }
        followedHosts:
          type: array
          items: { $ref: '#/components/schemas/Host' }
        missingFollowedHostIds:
          type: array
          description: Followed hosts that Zabbix no longer returns. They do not count toward the follow limit.
          items: { type: string }
        recentHosts:
          type: array
          description: Newest first, without the followed hosts.
          items: { $ref: '#/components/schemas/Host' }
    HostFollower:
      type: object
      required: [userId, displayName]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
    HostFollowers:
      type: object
      required: [items, nextCursor, isFollowing]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/HostFollower' }
        nextCursor: { type: string, nullable: true }
        isFollowing: { type: boolean }
