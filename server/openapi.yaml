openapi: 3.0.3
info:
  title: Evenpace API
  version: 0.1.0
  description: Accounts and the coach. The server stores no health logs.
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether the server can reach its database
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [status]
                properties:
                  status:
                    type: string
                    enum: [ok]
        default:
          $ref: '#/components/responses/Error'
components:
  responses:
    Error:
      description: The request failed. Clients branch on `error.code`.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorResponse'
  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - not_found
        - method_not_allowed
        - payload_too_large
        - unsupported_media_type
        - service_unavailable
        - internal_error
    ErrorResponse:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          required: [code, message]
          properties:
            code:
              $ref: '#/components/schemas/ErrorCode'
            message:
              type: string
