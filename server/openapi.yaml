openapi: 3.0.3
info:
  title: Awning API
  version: 1.0.0
  description: |
    Sign-in, record sync and photo storage for the Awning app.

    Amounts are integers in the minor unit of the account's currency. Their
    limits are stated in major units and scale with the currency's ISO 4217
    minor unit. Text lengths count Unicode code points after trimming, and text
    must not contain U+0000. Optional fields are always present and nullable.

    JSON responses of 1 kB or more are gzipped for clients that accept it.

paths:
  /auth/code:
    post:
      operationId: requestCode
      summary: Send a six-digit sign-in code, valid once and for 10 minutes
      description: A new code replaces the previous one, unless it cannot be mailed.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CodeRequest'}
      responses:
        '204':
          description: Sent. The same for known and unknown addresses.
        '400': {$ref: '#/components/responses/BadRequest'}
        '413': {$ref: '#/components/responses/TooLarge'}
        '429': {$ref: '#/components/responses/TooManyRequests'}
        '503': {$ref: '#/components/responses/Unavailable'}
        '500': {$ref: '#/components/responses/InternalError'}

  /auth/verify:
    post:
      operationId: verifyCode
      summary: Exchange a sign-in code for a token that lasts a year
      description: |
        Creates the account if the address has none. Five failures lock the
        address for 10 minutes.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/VerifyRequest'}
      responses:
        '200':
          description: Signed in.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/VerifyResponse'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401':
          description: '`invalid_code`: the code is wrong, expired or used.'
          headers:
            Retry-After:
              description: Only on the fifth failure. Seconds until the lock ends.
              schema: {type: integer}
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Error'}
        '413': {$ref: '#/components/responses/TooLarge'}
        '429': {$ref: '#/components/responses/TooManyRequests'}
        '503': {$ref: '#/components/responses/Unavailable'}
        '500': {$ref: '#/components/responses/InternalError'}

  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revoke the request's token
      security: [{bearerAuth: []}]
      responses:
        '204':
          description: Revoked.
        '401': {$ref: '#/components/responses/Unauthorized'}
        '503': {$ref: '#/components/responses/Unavailable'}
        '500': {$ref: '#/components/responses/InternalError'}

  /account:
    delete:
      operationId: deleteAccount
      summary: Delete the account with every record, photo and token
      security: [{bearerAuth: []}]
      responses:
        '204':
          description: Deleted.
        '401': {$ref: '#/components/responses/Unauthorized'}
        '503': {$ref: '#/components/responses/Unavailable'}
        '500': {$ref: '#/components/responses/InternalError'}

  /sync/push:
    post:
      operationId: pushRecords
      summary: Store the records that are new or strictly newer
      description: |
        Root records are products, events, sales, expenses, and `restock` and
        `adjust` moves. A sale travels with all of its lines and moves, which
        replace the stored ones when the sale wins. An invalid record is listed
        in `rejectedRecords` and does not block the others.

        A request holds at most 500 root records and 8 MiB after decoding. It
        may use `Content-Encoding: gzip`.
      security: [{bearerAuth: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/PushRequest'}
      responses:
        '200':
          description: '`user` and every valid record are stored or superseded.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PushResponse'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '409':
          description: |
            `currency_mismatch`: nothing is stored. The currency can change only
            if the account never had a sale and the pushed `user` is newer. A
            pull returns the account's currency.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Error'}
        '413': {$ref: '#/components/responses/TooLarge'}
        '426':
          description: '`unsupported_schema_version`: the app needs an update.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Error'}
        '503': {$ref: '#/components/responses/Unavailable'}
        '500': {$ref: '#/components/responses/InternalError'}

  /sync/pull:
    get:
      operationId: pullRecords
      summary: Get the next page of changes
      description: |
        A page is one database snapshot of at most 500 root records and
        tombstones. It is shorter when its sales have many lines, so only
        `hasMore` tells whether another follows. `stockMoves` includes the moves
        of the page's sales and sale tombstones.
      security: [{bearerAuth: []}]
      parameters:
        - name: since
          in: query
          description: The `syncedAt` of the previous page. Omit it on a first pull.
          schema: {$ref: '#/components/schemas/Cursor'}
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/PullResponse'}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '503': {$ref: '#/components/responses/Unavailable'}
        '500': {$ref: '#/components/responses/InternalError'}

  /sync/live:
    get:
      operationId: openLiveSocket
      summary: Open a WebSocket that signals changes
      description: |
        The client sends one `LiveAuthentication` within 5 seconds and nothing
        after it. The server answers with a `LiveSignal` that holds the current
        cursor, then sends one whenever a push advances it. Signals in quick
        succession may be merged into the last.

        Close code 4401 means that the token is invalid or was revoked. After
        any other close the client should reconnect.
      responses:
        '101':
          description: Upgraded.
        '426':
          description: The request is not a WebSocket handshake.

  /photos/{id}:
    parameters:
      - name: id
        in: path
        required: true
        schema: {$ref: '#/components/schemas/Id'}
    put:
      operationId: putPhoto
      summary: Store a JPEG or PNG of at most 2 MiB
      description: |
        Idempotent. The type is read from the bytes, not from `Content-Type`.
      security: [{bearerAuth: []}]
      requestBody:
        required: true
        content:
          image/jpeg:
            schema: {type: string, format: binary}
          image/png:
            schema: {type: string, format: binary}
      responses:
        '204':
          description: Stored.
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '413': {$ref: '#/components/responses/TooLarge'}
        '415':
          description: '`unsupported_photo_type`: the body is not a JPEG or PNG.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Error'}
        '503': {$ref: '#/components/responses/Unavailable'}
        '507':
          description: '`photo_quota_exceeded`: the quota is 2 GiB an account.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Error'}
        '500': {$ref: '#/components/responses/InternalError'}
    get:
      operationId: getPhoto
      summary: Get a photo of this account
      security: [{bearerAuth: []}]
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: {type: string, format: binary}
            image/png:
              schema: {type: string, format: binary}
        '400': {$ref: '#/components/responses/BadRequest'}
        '401': {$ref: '#/components/responses/Unauthorized'}
        '404':
          description: '`not_found`: this account has no such photo yet.'
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Error'}
        '503': {$ref: '#/components/responses/Unavailable'}
        '500': {$ref: '#/components/responses/InternalError'}

  /healthz:
    get:
      operationId: getHealth
      summary: Liveness check
      responses:
        '200':
          description: The process is serving requests.

  /readyz:
    get:
      operationId: getReadiness
      summary: Readiness check
      responses:
        '200':
          description: PostgreSQL answers.
        '503': {$ref: '#/components/responses/Unavailable'}

components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer, bearerFormat: JWT}

  responses:
    BadRequest:
      description: '`invalid_request` or `invalid_email`.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Unauthorized:
      description: '`unauthorized`: the token is missing, expired or revoked.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    TooLarge:
      description: |
        `request_too_large`: the body or its record count is over the route's
        limit. Sign-in bodies are limited to 4 KiB.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    TooManyRequests:
      description: |
        `code_locked` after five failed codes, or `rate_limited` after too many
        requests for the address or from the client's IP address.
      headers:
        Retry-After:
          required: true
          description: Seconds until the next attempt can succeed.
          schema: {type: integer}
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    Unavailable:
      description: |
        `database_unavailable`, `mail_unavailable` or `storage_unavailable`.
        Retry later.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
    InternalError:
      description: '`internal_error`: the server log has the cause.'
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}

  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {$ref: '#/components/schemas/ErrorCode'}
        message:
          type: string
          description: For developers. The app words its own text from `code`.
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_code
        - unauthorized
        - not_found
        - method_not_allowed
        - currency_mismatch
        - request_too_large
        - unsupported_photo_type
        - unsupported_schema_version
        - code_locked
        - rate_limited
        - photo_quota_exceeded
        - database_unavailable
        - mail_unavailable
        - storage_unavailable
        - internal_error

    # Required numbers and booleans are pointers in Go, so that validation can
    # tell a missing field from 0 or false.
    Id:
      type: string
      format: uuid
    Timestamp:
      type: string
      format: date-time
      description: RFC 3339 in UTC, with milliseconds.
      example: '2026-06-13T02:30:00.000Z'
      x-go-type: Instant
    CalendarDate:
      type: string
      format: date
      example: '2026-06-12'
      x-go-type: string
    Cursor:
      type: string
      description: Opaque to clients.
      example: '2026-06-13T02:30:00.123456Z'
    Flag:
      type: boolean
      x-go-type: '*bool'
    Price:
      type: integer
      minimum: 0
      description: At most 1,000,000 major units.
      x-go-type: '*int64'
    LinePrice:
      type: integer
      minimum: 0
      maximum: 10000000000
      description: >-
        The limit is in minor units and the same in every currency, because a
        line can copy a price that predates a currency change.
      x-go-type: '*int64'
    Amount:
      type: integer
      minimum: 0
      description: At most 1,000,000,000 major units.
      x-go-type: '*int64'

    CodeRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          description: Trimmed and case-insensitive, at most 254 bytes.
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email: {type: string}
        code: {type: string, example: '042917'}
    VerifyResponse:
      type: object
      required: [userId, token, currency]
      properties:
        userId: {$ref: '#/components/schemas/Id'}
        token: {type: string}
        currency:
          type: string
          nullable: true
          description: Null until the account's first push.

    User:
      type: object
      required: [currency, cardFeeBasisPoints, cardFeeFixedMinor, updatedAt]
      properties:
        currency: {type: string, pattern: '^[A-Z]{3}$'}
        cardFeeBasisPoints:
          {type: integer, minimum: 0, maximum: 10000, x-go-type: '*int64'}
        cardFeeFixedMinor: {$ref: '#/components/schemas/Price'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    Product:
      type: object
      required:
        - id
        - name
        - priceMinor
        - unitCostMinor
        - lowStockAt
        - category
        - active
        - archived
        - trackStock
        - iconName
        - photoId
        - createdAt
        - updatedAt
        - deletedAt
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string, minLength: 1, maxLength: 60}
        priceMinor: {$ref: '#/components/schemas/Price'}
        unitCostMinor: {$ref: '#/components/schemas/Price'}
        lowStockAt: {type: integer, minimum: 0, x-go-type: '*int64'}
        category: {type: string, nullable: true, maxLength: 40}
        active: {$ref: '#/components/schemas/Flag'}
        archived: {$ref: '#/components/schemas/Flag'}
        trackStock: {$ref: '#/components/schemas/Flag'}
        iconName: {type: string, nullable: true, maxLength: 60}
        photoId: {type: string, format: uuid, nullable: true}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt:
          {type: string, format: date-time, nullable: true, x-go-type: Instant}

    Event:
      type: object
      description: The three cash fields have the limit of an `Amount`.
      required:
        - id
        - name
        - date
        - endDate
        - location
        - status
        - notes
        - startedAt
        - endedAt
        - openingCashMinor
        - paidOutCashMinor
        - countedCashMinor
        - createdAt
        - updatedAt
        - deletedAt
      properties:
        id: {$ref: '#/components/schemas/Id'}
        name: {type: string, minLength: 1, maxLength: 60}
        date: {$ref: '#/components/schemas/CalendarDate'}
        endDate: {type: string, format: date, nullable: true, x-go-type: string}
        location: {type: string, nullable: true, maxLength: 120}
        status: {type: string, enum: [planned, active, ended]}
        notes: {type: string, nullable: true, maxLength: 1000}
        startedAt:
          {type: string, format: date-time, nullable: true, x-go-type: Instant}
        endedAt:
          {type: string, format: date-time, nullable: true, x-go-type: Instant}
        openingCashMinor:
          {type: integer, format: int64, nullable: true, minimum: 0}
        paidOutCashMinor:
          {type: integer, format: int64, nullable: true, minimum: 0}
        countedCashMinor:
          {type: integer, format: int64, nullable: true, minimum: 0}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt:
          {type: string, format: date-time, nullable: true, x-go-type: Instant}

    Sale:
      type: object
      description: |
        Has 1 to 99 lines, also when deleted. `totalMinor` is the lines' sum
        minus `discountMinor`, and equals `cashMinor` plus `cardMinor`. A cash
        sale has no card part, a card sale no cash part, and a mixed sale both.
        For each product, the sale's moves add up to minus the quantity sold, or
        to zero once the sale is deleted.
      required:
        - id
        - eventId
        - soldAt
        - utcOffsetMinutes
        - method
        - cashMinor
        - cardMinor
        - discountMinor
        - totalMinor
        - cardFeeMinor
        - createdAt
        - updatedAt
        - deletedAt
      properties:
        id: {$ref: '#/components/schemas/Id'}
        eventId: {type: string, format: uuid, nullable: true}
        soldAt: {$ref: '#/components/schemas/Timestamp'}
        utcOffsetMinutes:
          {type: integer, minimum: -1440, maximum: 1440, x-go-type: '*int64'}
        method: {type: string, enum: [cash, card, mixed]}
        cashMinor: {$ref: '#/components/schemas/Amount'}
        cardMinor: {$ref: '#/components/schemas/Amount'}
        discountMinor:
          type: integer
          minimum: 0
          description: At most the sum of the lines.
          x-go-type: '*int64'
        totalMinor: {$ref: '#/components/schemas/Amount'}
        cardFeeMinor:
          type: integer
          minimum: 0
          description: May exceed the total. At most 1,001,000,000 major units.
          x-go-type: '*int64'
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt:
          {type: string, format: date-time, nullable: true, x-go-type: Instant}

    SaleLine:
      type: object
      description: A line without `productId` is a custom amount.
      required:
        - id
        - saleId
        - lineIndex
        - productId
        - description
        - qty
        - unitPriceMinor
        - unitCostMinor
      properties:
        id: {$ref: '#/components/schemas/Id'}
        saleId: {$ref: '#/components/schemas/Id'}
        lineIndex: {type: integer, minimum: 0, x-go-type: '*int64'}
        productId: {type: string, format: uuid, nullable: true}
        description: {type: string, nullable: true, maxLength: 120}
        qty: {type: integer, minimum: 1, maximum: 9999, x-go-type: '*int64'}
        unitPriceMinor: {$ref: '#/components/schemas/LinePrice'}
        unitCostMinor: {$ref: '#/components/schemas/LinePrice'}

    Expense:
      type: object
      description: '`amountMinor` is at least 1.'
      required:
        - id
        - amountMinor
        - category
        - date
        - eventId
        - note
        - includedInUnitCost
        - photoId
        - createdAt
        - updatedAt
        - deletedAt
      properties:
        id: {$ref: '#/components/schemas/Id'}
        amountMinor: {$ref: '#/components/schemas/Amount'}
        category:
          {type: string, enum: [booth_fee, materials, supplies, travel, other]}
        date: {$ref: '#/components/schemas/CalendarDate'}
        eventId: {type: string, format: uuid, nullable: true}
        note: {type: string, nullable: true, maxLength: 1000}
        includedInUnitCost: {$ref: '#/components/schemas/Flag'}
        photoId: {type: string, format: uuid, nullable: true}
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}
        deletedAt:
          {type: string, format: date-time, nullable: true, x-go-type: Instant}

    StockMove:
      type: object
      description: |
        `sale` and `sale_edit` moves have their sale's id in `refId` and travel
        with that sale. `restock` and `adjust` moves are root records with a null
        `refId`. A restock's `delta` is 1 to 9,999. `countedQuantity` is set on
        `adjust` moves and on no others.
      required:
        - id
        - productId
        - delta
        - reason
        - refId
        - countedQuantity
        - createdAt
        - updatedAt
      properties:
        id: {$ref: '#/components/schemas/Id'}
        productId: {$ref: '#/components/schemas/Id'}
        delta: {type: integer, x-go-type: '*int64'}
        reason: {type: string, enum: [sale, sale_edit, restock, adjust]}
        refId: {type: string, format: uuid, nullable: true}
        countedQuantity:
          type: integer
          format: int64
          nullable: true
          minimum: -999999
          maximum: 999999
        createdAt: {$ref: '#/components/schemas/Timestamp'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    Tombstone:
      type: object
      description: What remains of a record 30 days after its delete was stored.
      required: [recordType, id, updatedAt]
      properties:
        recordType: {type: string, enum: [product, event, sale, expense]}
        id: {$ref: '#/components/schemas/Id'}
        updatedAt: {$ref: '#/components/schemas/Timestamp'}

    RecordCollections:
      type: object
      required: [products, events, sales, saleLines, expenses, stockMoves]
      properties:
        products: {type: array, items: {$ref: '#/components/schemas/Product'}}
        events: {type: array, items: {$ref: '#/components/schemas/Event'}}
        sales: {type: array, items: {$ref: '#/components/schemas/Sale'}}
        saleLines: {type: array, items: {$ref: '#/components/schemas/SaleLine'}}
        expenses: {type: array, items: {$ref: '#/components/schemas/Expense'}}
        stockMoves:
          {type: array, items: {$ref: '#/components/schemas/StockMove'}}

    PushRequest:
      allOf:
        - $ref: '#/components/schemas/RecordCollections'
        - type: object
          required: [schemaVersion, user]
          properties:
            schemaVersion: {type: integer, description: Must be 1.}
            user: {$ref: '#/components/schemas/User'}
    PushResponse:
      type: object
      required: [acceptedIds, rejectedRecords]
      properties:
        acceptedIds:
          type: array
          description: Every valid root record, stored or superseded.
          items: {$ref: '#/components/schemas/Id'}
        rejectedRecords:
          type: array
          items: {$ref: '#/components/schemas/RejectedRecord'}
    RejectedRecord:
      type: object
      description: An invalid line or sale move is reported under its sale's id.
      required: [id, reason]
      properties:
        id: {type: string}
        reason: {type: string}

    PullResponse:
      allOf:
        - $ref: '#/components/schemas/RecordCollections'
        - type: object
          required: [user, tombstones, syncedAt, hasMore]
          properties:
            user:
              description: On every page. Null until the account's first push.
              nullable: true
              allOf: [{$ref: '#/components/schemas/User'}]
            tombstones:
              {type: array, items: {$ref: '#/components/schemas/Tombstone'}}
            syncedAt: {$ref: '#/components/schemas/Cursor'}
            hasMore: {type: boolean}

    LiveAuthentication:
      type: object
      required: [token]
      properties:
        token: {type: string}
    LiveSignal:
      type: object
      required: [syncedAt]
      properties:
        syncedAt: {$ref: '#/components/schemas/Cursor'}
