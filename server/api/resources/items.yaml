paths:
  /servers/{id}/items:
    get:
      operationId: searchItems
      summary: Search monitored items by their name, their key or the name of their host
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Items with their latest values.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemPage' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/hosts/{hostId}/items:
    get:
      operationId: listHostItems
      summary: List or search a host's monitored items
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/HostId'
        - $ref: '#/components/parameters/SearchQuery'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Items with their latest values.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemPage' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/items/{itemId}:
    get:
      operationId: getItem
      summary: Get an item; 404 when Zabbix no longer has it
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ItemId'
      responses:
        '200':
          description: The item.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    ItemId:
      name: itemId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/ZabbixId' }
  schemas:
    Item:
      type: object
      required:
        - id
        - hostId
        - hostName
        - name
        - key
        - units
        - valueType
        - lastValue
        - lastValueAt
        - error
        - hasProblem
        - valueMappings
      properties:
        id: { type: string }
        hostId: { type: string }
        hostName: { type: string }
        name: { type: string }
        key: { type: string }
        units: { type: string }
        valueType: { type: string, enum: [float, character, log, unsigned, text, other] }
        lastValue:
          type: string
          nullable: true
          description: As Zabbix stores it, since a JSON number cannot hold every 64-bit integer.
        lastValueAt: { type: string, format: date-time, nullable: true }
        error: { type: string, nullable: true, description: Why the item is unsupported; otherwise null. }
        hasProblem: { type: boolean, description: A trigger of the item is in the problem state. }
        valueMappings:
          type: array
          items: { $ref: '#/components/schemas/ValueMapping' }
    ValueMapping:
      type: object
      required: [type, value, label]
      properties:
        type: { type: string, enum: [equal, atLeast, atMost, range, pattern, default] }
        value: { type: string }
        label: { type: string }
    ItemPage:
      type: object
      required: [items, nextCursor, totalCount, isTruncated]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Item' }
        nextCursor: { type: string, nullable: true }
        totalCount: { type: integer }
        isTruncated: { type: boolean, description: More matched than totalCount; narrow the query. }
