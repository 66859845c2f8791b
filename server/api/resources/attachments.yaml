paths:
  /conversations/{id}/attachments:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: uploadAttachment
      summary: Upload a file of at most 25 MB, to be sent in a message
      x-raw-body: true
      x-max-body-bytes: 26214400
      parameters:
        - name: fileName
          in: query
          required: true
          schema: { type: string, minLength: 1, maxLength: 255 }
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema: { type: string, format: binary }
      responses:
        '201':
          description: The stored file. It is erased if no message uses it within 7 days.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Attachment' }
        default: { $ref: '#/components/responses/Problem' }
  /attachments/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: downloadAttachment
      summary: Download a message's file, whole or by range
      responses:
        '200':
          description: The file.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        '206':
          description: The requested range.
          content:
            application/octet-stream:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Attachment:
      type: object
      required: [id, fileName, contentType, sizeBytes]
      properties:
        id: { type: string, format: uuid }
        fileName: { type: string }
        contentType: { type: string, description: Detected from the content. }
        sizeBytes: { type: integer, format: int64 }
