openapi: 3.1.0
info:
  title: Luckpenny API
  version: 1.0.0
  description: |-
    Accounts and cloud backup for the Luckpenny app. Instants are UTC with milliseconds, and lengths count Unicode code points.

    The WebSocket `/sync/live` takes the same `Authorization` header as the other routes, and sends `{ "cursor": string }` after each change to the backup. It closes with code 4401 when the token is invalid or expires.
paths:
  /account:
    delete:
      operationId: deleteAccount
      description: Deletes the account with its records and its export.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /account/exports:
    post:
      operationId: startAccountExport
      description: Starts an export that replaces the previous one, or returns the
        one in progress.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /account/exports/{id}:
    get:
      operationId: getAccountExport
      description: Reports an export's progress.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /account/exports/{id}/file:
    get:
      operationId: downloadAccountExport
      description: Serves a ZIP of account.json, entry-events.json, wins.json and
        links.json.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`not_found`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`export_not_ready`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/login:
    post:
      operationId: login
      description: Signs in. The email address is case-insensitive.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_credentials`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: Mails a link to the reset page. The response is the same for an
        unknown address.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/refresh:
    post:
      operationId: refreshTokens
      description: Issues new tokens. The old refresh token stays valid until it expires.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /auth/register:
    post:
      operationId: register
      description: Creates an account and signs it in. A weak password is listed in
        `fieldErrors`.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/Credentials'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`email_taken`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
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
  /sync/data:
    delete:
      operationId: deleteCloudData
      description: Deletes every record and the export. Earlier cursors then get `backup_deleted`.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /sync/pull:
    get:
      operationId: pullRecords
      description: Returns up to 2,000 records written after `since`, tombstones included.
      parameters:
      - in: query
        name: since
        schema:
          type: string
        description: A cursor. Empty or absent for the first page.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PullResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`backup_deleted` or `resync_required`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /sync/push:
    post:
      operationId: pushRecords
      description: Stores up to 1,000 records. An invalid record is rejected and the
        rest are stored.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResponse'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`quota_exceeded`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`backup_deleted` or `resync_required`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`request_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
  /sync/status:
    get:
      operationId: getSyncStatus
      description: Summarises what the backup holds.
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncStatus'
          description: ''
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`invalid_token`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`throttled`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiError'
          description: '`service_unavailable`'
components:
  schemas:
    AccountExport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/ExportStatus'
        progressPercent:
          type: integer
          maximum: 100
          minimum: 0
        expiresAt:
          type: string
          format: date-time
          description: When the file is deleted.
      required:
      - expiresAt
      - id
      - progressPercent
      - status
    ApiError:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: Technical English, not for display.
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              $ref: '#/components/schemas/FieldError'
          description: 'With `invalid_request`: the errors of each invalid field,
            by its name.'
        cursor:
          type: string
          description: 'With `resync_required`: the cursor to continue from.'
      required:
      - code
      - message
    CategoryId:
      enum:
      - website
      - instagram
      - facebook
      - x_twitter
      - tiktok
      - text
      - phone
      - app
      - raffle
      - email
      - postal
      - youtube
      type: string
    CompLink:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 80
        url:
          type: string
          pattern: ^[Hh][Tt][Tt][Pp][Ss]?://
          maxLength: 2048
        category:
          $ref: '#/components/schemas/CategoryId'
        recurrence:
          $ref: '#/components/schemas/Recurrence'
        startDate:
          type: string
          format: date
        closingDate:
          type:
          - string
          - 'null'
          format: date
        lastEnteredDate:
          type:
          - string
          - 'null'
          format: date
        skippedDate:
          type:
          - string
          - 'null'
          format: date
        archived:
          type: boolean
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - archived
      - category
      - closingDate
      - deleted
      - id
      - lastEnteredDate
      - recurrence
      - skippedDate
      - startDate
      - title
      - updatedAt
      - url
    Credentials:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
        password:
          type: string
      required:
      - email
      - password
    DeliveryStatus:
      enum:
      - pending
      - received
      - not_received
      type: string
    Delta:
      enum:
      - 1
      - -1
      type: integer
    EntryEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dayDate:
          type: string
          format: date
        category:
          $ref: '#/components/schemas/CategoryId'
        delta:
          $ref: '#/components/schemas/Delta'
        createdAt:
          type: string
          format: date-time
        linkId:
          type:
          - string
          - 'null'
          format: uuid
      required:
      - category
      - createdAt
      - dayDate
      - delta
      - id
      - linkId
    ErrorCode:
      enum:
      - invalid_request
      - invalid_credentials
      - invalid_token
      - quota_exceeded
      - not_found
      - method_not_allowed
      - email_taken
      - backup_deleted
      - resync_required
      - export_not_ready
      - request_too_large
      - unsupported_media_type
      - throttled
      - server_error
      - service_unavailable
      type: string
    ExportStatus:
      enum:
      - pending
      - ready
      - failed
      type: string
    FieldError:
      type: object
      properties:
        code:
          type: string
          description: Such as `required`, `blank`, `invalid` or `max_length`. A new
            password can get `password_too_short` (under 8 characters), `password_too_common`,
            `password_entirely_numeric` and `password_too_similar` (to the email address).
        message:
          type: string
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
    NotificationMethod:
      enum:
      - email
      - dm
      - phone
      - text
      - post
      - announced
      - other
      type: string
    NullEnum:
      type: 'null'
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          maxLength: 254
      required:
      - email
    PullResponse:
      type: object
      properties:
        entryEvents:
          type: array
          items:
            $ref: '#/components/schemas/EntryEvent'
        wins:
          type: array
          items:
            $ref: '#/components/schemas/Win'
        links:
          type: array
          items:
            $ref: '#/components/schemas/CompLink'
        cursor:
          type: string
          description: The `since` of the next pull.
        hasMore:
          type: boolean
          description: Can be true for a page without records.
      required:
      - cursor
      - entryEvents
      - hasMore
      - links
      - wins
    PushRequest:
      type: object
      properties:
        entryEvents:
          type: array
          items:
            $ref: '#/components/schemas/EntryEvent'
        wins:
          type: array
          items:
            $ref: '#/components/schemas/Win'
        links:
          type: array
          items:
            $ref: '#/components/schemas/CompLink'
        cursor:
          type: string
          description: From the latest pull, or from a `resync_required` error.
      required:
      - cursor
      - entryEvents
      - links
      - wins
    PushResponse:
      type: object
      properties:
        acceptedIds:
          type: array
          items:
            type: string
            format: uuid
          description: Includes duplicates and versions older than the stored one.
        rejectedRecords:
          type: array
          items:
            $ref: '#/components/schemas/RejectedRecord'
      required:
      - acceptedIds
      - rejectedRecords
    Recurrence:
      enum:
      - daily
      - weekly
      - monthly
      - oneoff
      type: string
    RefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
      required:
      - refreshToken
    RejectedRecord:
      type: object
      properties:
        id:
          type: string
          description: As it was sent, even if it is not a UUID.
        message:
          type: string
          description: Technical English, not for display.
      required:
      - id
      - message
    Session:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        userId:
          type: string
          format: uuid
      required:
      - accessToken
      - refreshToken
      - userId
    SyncStatus:
      type: object
      properties:
        entryCount:
          type: integer
          description: 'Entries that are not undone: the sum of `delta`.'
        winCount:
          type: integer
          description: Without deleted wins.
        linkCount:
          type: integer
          description: Without deleted links.
        lastBackupAt:
          type:
          - string
          - 'null'
          format: date-time
          description: When a push last stored a record. Null while the backup is
            empty.
      required:
      - entryCount
      - lastBackupAt
      - linkCount
      - winCount
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    Win:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dayDate:
          type: string
          format: date
        item:
          type: string
          maxLength: 120
        valuePence:
          type:
          - integer
          - 'null'
          maximum: 100000000
          minimum: 0
        promoter:
          type:
          - string
          - 'null'
          maxLength: 80
        category:
          oneOf:
          - $ref: '#/components/schemas/CategoryId'
          - $ref: '#/components/schemas/NullEnum'
        notifiedBy:
          $ref: '#/components/schemas/NotificationMethod'
        notes:
          type:
          - string
          - 'null'
          maxLength: 500
        deliveryStatus:
          oneOf:
          - $ref: '#/components/schemas/DeliveryStatus'
          - $ref: '#/components/schemas/NullEnum'
        imported:
          type: boolean
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
        deleted:
          type: boolean
      required:
      - category
      - createdAt
      - dayDate
      - deleted
      - deliveryStatus
      - id
      - imported
      - item
      - notes
      - notifiedBy
      - promoter
      - updatedAt
      - valuePence
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
