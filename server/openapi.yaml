openapi: 3.0.3
info:
  title: Luckpenny API
  version: 1.0.0
  description: Accounts and cloud backup for the Luckpenny app.
paths:
  /health:
    get:
      operationId: getHealth
      description: Reports whether the database answers.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: ''
components:
  schemas:
    ApiError:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
          description: Technical English, not for display.
      required:
      - code
      - message
    Health:
      type: object
      properties:
        status:
          type: string
          description: Always `ok`.
      required:
      - status
