paths:
  /servers/{id}/items/{itemId}/series:
    get:
      operationId: getItemSeries
      summary: Get a numeric item's history, reduced to at most 500 points
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ItemId'
        - $ref: '#/components/parameters/RangePeriod'
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
      responses:
        '200':
          description: The series.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Series' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/items/{itemId}/values:
    get:
      operationId: listItemValues
      summary: List an item's newest raw values in a range
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/ItemId'
        - $ref: '#/components/parameters/RangePeriod'
        - $ref: '#/components/parameters/RangeFrom'
        - $ref: '#/components/parameters/RangeTo'
      responses:
        '200':
          description: At most 500 values, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ItemValues' }
        default: { $ref: '#/components/responses/Problem' }
  /servers/{id}/sparklines:
    get:
      operationId: listSparklines
      summary: Get the last hour of several numeric items
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: itemIds
          in: query
          required: true
          schema:
            type: array
            minItems: 1
            maxItems: 50
            items: { $ref: '#/components/schemas/ZabbixId' }
      responses:
        '200':
          description: One entry for each item that has values.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Sparklines' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    RangePeriod:
      name: period
      in: query
      description: A range that ends now. Ignored when `from` is given; the default is 1h.
      schema: { $ref: '#/components/schemas/ChartPeriod' }
    RangeFrom:
      name: from
      in: query
      description: The start of a range of at most 90 days.
      schema: { type: string, format: date-time }
    RangeTo:
      name: to
      in: query
      description: The end of the range; the default is now.
      schema: { type: string, format: date-time }
  schemas:
    ChartPeriod:
      type: string
      enum: [1h, 6h, 24h, 7d, 30d]
    Series:
      type: object
      required: [from, to, points, statistics, thresholds, isTruncated]
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        points:
          type: array
          maxItems: 500
          items: { $ref: '#/components/schemas/SeriesPoint' }
        statistics:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/SeriesStatistics' }]
        thresholds:
          type: array
          items: { $ref: '#/components/schemas/Threshold' }
        isTruncated: { type: boolean, description: The oldest values exceeded the read limit. }
    SeriesPoint:
      type: object
      required: [at, min, avg, max, isAfterGap]
      properties:
        at: { type: string, format: date-time }
        min: { type: number, format: double }
        avg: { type: number, format: double }
        max: { type: number, format: double }
        isAfterGap: { type: boolean, description: Values are missing before this point. }
    SeriesStatistics:
      type: object
      required: [min, avg, max]
      properties:
        min: { type: number, format: double }
        avg: { type: number, format: double }
        max: { type: number, format: double }
    Threshold:
      type: object
      required: [triggerId, severity, operator, value]
      properties:
        triggerId: { type: string }
        severity: { type: integer }
        operator:
          type: string
          description: The side of the value on which the trigger fires.
          enum: [above, atLeast, below, atMost]
        value: { type: number, format: double }
    ItemValue:
      type: object
      required: [at, value]
      properties:
        at: { type: string, format: date-time }
        value: { type: string }
    ItemValues:
      type: object
      required: [from, to, items, isTruncated]
      properties:
        from: { type: string, format: date-time }
        to: { type: string, format: date-time }
        items:
          type: array
          items: { $ref: '#/components/schemas/ItemValue' }
        isTruncated: { type: boolean, description: The range holds older values too. }
    Sparkline:
      type: object
      required: [itemId, values]
      properties:
        itemId: { type: string }
        values:
          type: array
          items: { type: number, format: double }
    Sparklines:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Sparkline' }
