openapi: 3.0.3
info:
  title: Tappet API
  version: 1.0.0
  description: The contract between the app and the server. `npm run generate` writes the Go and TypeScript types from it.
security:
  - sessionToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the database answers.
      security: []
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Email a sign-in code. Known and unknown addresses get the same response.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange an emailed code for a session. The fifth wrong code voids it and answers 429.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/google:
    post:
      operationId: signInWithGoogle
      summary: Exchange a Google ID token for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GoogleSignInRequest' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        '202':
          description: Google is not authoritative for the address, so a code was emailed. Send it with the ID token to /auth/verify.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInCodeRequest' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: signOut
      summary: End this session and its push token.
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getUser
      summary: Read the account.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      summary: Set the account's time zone.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteUser
      summary: Delete the account and all of its rows.
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    put:
      operationId: setPushToken
      summary: Set or clear this session's push token.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushTokenUpdate' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /sync:
    get:
      operationId: pullChanges
      summary: Read up to 1,000 changes after a cursor. A cursor that the database does not know answers 409 `cursor_unknown`.
      parameters:
        - { name: since, in: query, schema: { type: string } }
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: pushChanges
      summary: Apply queued changes. Each applied or superseded record, or its tombstone, comes again in the next pull.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result per change.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Error' }
  /sync/live:
    get:
      operationId: openLiveUpdates
      summary: Open a WebSocket. The client sends LiveAuthentication first, then receives LiveSignal. Close code 4401 means that the session is not valid.
      security: []
      responses:
        '101': { description: Switching protocols. }
        default: { $ref: '#/components/responses/Error' }
  /schedules:
    get:
      operationId: getScheduleCatalog
      summary: Read the manufacturers' schedules.
      security: []
      parameters:
        - { name: If-None-Match, in: header, schema: { type: string } }
      responses:
        '200':
          description: The catalog.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScheduleCatalog' }
        '304': { description: The cached catalog is current. }
        default: { $ref: '#/components/responses/Error' }
  /bikes/{id}/links:
    post:
      operationId: createShareLink
      summary: Create a share link. A repeated link id returns the existing link.
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShareLinkRequest' }
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Error' }
  /links/{id}/revoke:
    post:
      operationId: revokeShareLink
      summary: Revoke a share link permanently.
      parameters:
        - { name: id, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShareLink' }
        default: { $ref: '#/components/responses/Error' }
  /public/{token}:
    get:
      operationId: getPublicHistory
      summary: Read a shared history. Revoked, unknown and deleted links all answer 404.
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The history.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PublicHistory' }
        default: { $ref: '#/components/responses/Error' }
  /appointments:
    post:
      operationId: sendAppointmentRequest
      summary: Email a synced appointment request to its shop, at most once. An SMTP failure answers 200 with status `failed`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AppointmentEmail' }
      responses:
        '200':
          description: The request with its new status.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AppointmentRequest' }
        default: { $ref: '#/components/responses/Error' }
  /unsubscribe/{token}:
    get:
      operationId: getUnsubscribePage
      summary: Show a confirmation page. It changes nothing.
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The confirmation page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: unsubscribeFromEmails
      summary: Turn reminder emails off (RFC 8058).
      security: []
      parameters:
        - { name: token, in: path, required: true, schema: { type: string } }
      responses:
        '200':
          description: The result page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }
  responses:
    Error:
      description: Any failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          invalid_field,
          body_too_large,
          too_many_changes,
          record_limit_reached,
          rate_limited,
          code_invalid,
          code_expired,
          code_attempts_exceeded,
          google_token_invalid,
          session_expired,
          account_deleted,
          not_found,
          parent_missing,
          clock_ahead,
          cursor_unknown,
          shop_email_missing,
          appointment_limit_reached,
          mail_unavailable,
          service_unavailable,
          internal_error,
        ]
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          {
            type: string,
            description: 'Technical English. The app shows its own text for the code.',
          }
        field: { type: string, description: 'The invalid property.' }
        limit: { type: integer, description: 'The value of the exceeded limit.' }
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ApiError' }
    DistanceUnit:
      type: string
      enum: [mi, km]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=mi km' }
    FinalDrive:
      type: string
      enum: [chain, belt, shaft, scooter]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=chain belt shaft scooter' }
    CoolingType:
      type: string
      enum: [liquid, air]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=liquid air' }
    EngineType:
      type: string
      enum: [four_stroke, two_stroke, electric]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=four_stroke two_stroke electric' }
    MeterType:
      type: string
      description: The meters that a bike tracks.
      enum: [distance, hours, both]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=distance hours both' }
    RepairKind:
      type: string
      enum: [repair, upgrade]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=repair upgrade' }
    RepairStatus:
      type: string
      enum: [planned, estimated, done, cancelled]
      x-oapi-codegen-extra-tags: { validate: 'omitnil,oneof=planned estimated done cancelled' }
    AppointmentStatus:
      type: string
      description: Set by the server and ignored in a push. It is `confirmed` while confirmedAt is set.
      enum: [draft, sent, failed, confirmed]
    EntityName:
      type: string
      description: Synced entities, parents first.
      enum:
        [
          bikes,
          shops,
          odometerReadings,
          jobs,
          serviceLogs,
          repairItems,
          appointmentRequests,
          storageSessions,
          batteryChecks,
          reminderPrefs,
          shareLinks,
        ]
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 254 }
    AccountDefaults:
      type: object
      description: The device's locale settings, used only when the sign-in creates the account.
      required: [timeZone, unitDefault, currencyDefault]
      properties:
        timeZone: { type: string, maxLength: 200, description: 'An IANA name.' }
        unitDefault: { $ref: '#/components/schemas/DistanceUnit' }
        currencyDefault: { type: string, pattern: '^[A-Z]{3}$' }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 254 }
        code: { type: string, pattern: '^\d{6}$' }
        googleIdToken:
          {
            type: string,
            description: 'Links this Google account, which must have the same address.',
          }
        defaults: { $ref: '#/components/schemas/AccountDefaults' }
    GoogleSignInRequest:
      type: object
      required: [idToken]
      properties:
        idToken: { type: string }
        defaults: { $ref: '#/components/schemas/AccountDefaults' }
    User:
      type: object
      required: [id, email, timeZone, createdAt, publicUrl, isPushDeliveryEnabled]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        timeZone: { type: string }
        createdAt: { type: string, format: date-time }
        publicUrl:
          {
            type: string,
            description: 'The origin of the web app. A share link is publicUrl/history/token.',
          }
        isPushDeliveryEnabled:
          { type: boolean, description: 'Whether the server has a push sender.' }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    UserUpdate:
      type: object
      required: [timeZone]
      properties:
        timeZone: { type: string, maxLength: 200, description: 'An IANA name.' }
    PushTokenUpdate:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 2000, nullable: true }
    Bike:
      type: object
      description: All distances of a bike's records are stored in its `unit`, with three decimals.
      required:
        [
          id,
          createdAt,
          updatedAt,
          make,
          model,
          year,
          nickname,
          unit,
          displayUnit,
          meterType,
          purchaseDate,
          finalDrive,
          coolingType,
          engineType,
          templateId,
          archived,
        ]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        make:
          {
            type: string,
            minLength: 1,
            maxLength: 200,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=200' },
          }
        model:
          {
            type: string,
            minLength: 1,
            maxLength: 200,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=200' },
          }
        year:
          {
            type: integer,
            minimum: 1900,
            description: 'At most next year.',
            x-oapi-codegen-extra-tags: { validate: 'min=1900' },
          }
        nickname:
          { type: string, maxLength: 200, x-oapi-codegen-extra-tags: { validate: 'max=200' } }
        unit: { $ref: '#/components/schemas/DistanceUnit' }
        displayUnit: { $ref: '#/components/schemas/DistanceUnit' }
        meterType: { $ref: '#/components/schemas/MeterType' }
        purchaseDate: { type: string, format: date, nullable: true }
        finalDrive: { $ref: '#/components/schemas/FinalDrive' }
        coolingType: { $ref: '#/components/schemas/CoolingType' }
        engineType: { $ref: '#/components/schemas/EngineType' }
        templateId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: 'The schedule that the jobs came from, or null for the general checklist. Not a foreign key.',
          }
        archived: { type: boolean }
    Shop:
      type: object
      required: [id, createdAt, updatedAt, name, phone, email, notes]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        name:
          {
            type: string,
            minLength: 1,
            maxLength: 200,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=200' },
          }
        phone: { type: string, maxLength: 200, x-oapi-codegen-extra-tags: { validate: 'max=200' } }
        email:
          {
            type: string,
            maxLength: 254,
            description: 'Empty, or one address.',
            x-oapi-codegen-extra-tags: { validate: 'omitempty,max=254,email' },
          }
        notes:
          { type: string, maxLength: 10000, x-oapi-codegen-extra-tags: { validate: 'max=10000' } }
    OdometerReading:
      type: object
      description: What the dash showed. At least one of odometer and engineHours is set.
      required:
        [
          id,
          createdAt,
          updatedAt,
          bikeId,
          date,
          odometer,
          odometerOffset,
          engineHours,
          engineHoursOffset,
        ]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        bikeId: { type: string, format: uuid }
        date: { type: string, format: date }
        odometer:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 2000000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=2000000' },
          }
        odometerOffset:
          {
            type: number,
            format: double,
            minimum: -2000000,
            maximum: 2000000,
            description: 'The final value of a replaced odometer minus this reading, otherwise 0.',
            x-oapi-codegen-extra-tags: { validate: 'min=-2000000,max=2000000' },
          }
        engineHours:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 100000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=100000' },
          }
        engineHoursOffset:
          {
            type: number,
            format: double,
            minimum: -100000,
            maximum: 100000,
            description: 'As odometerOffset, for a replaced hour meter.',
            x-oapi-codegen-extra-tags: { validate: 'min=-100000,max=100000' },
          }
        importId:
          {
            type: string,
            format: uuid,
            description: 'Set on the records of one import, as in ServiceLog.',
          }
    MaintenanceJob:
      type: object
      description: At least one interval is set. The lastDone fields hold only what the rider typed for work before the logs.
      required:
        [
          id,
          createdAt,
          updatedAt,
          bikeId,
          name,
          key,
          distanceInterval,
          monthInterval,
          hourInterval,
          groupTag,
          note,
          active,
          custom,
          isRecurring,
          isLastDoneUnknown,
          lastDoneDate,
          lastDoneOdometer,
          lastDoneEngineHours,
          baselineDate,
          baselineOdometer,
          baselineEngineHours,
        ]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        bikeId: { type: string, format: uuid }
        name:
          {
            type: string,
            minLength: 1,
            maxLength: 200,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=200' },
          }
        key:
          {
            type: string,
            maxLength: 200,
            nullable: true,
            description: 'The kind of job, such as engine_oil. Null for a custom job.',
            x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' },
          }
        distanceInterval:
          {
            type: number,
            format: double,
            minimum: 0.621,
            maximum: 321868.8,
            nullable: true,
            description: '1 to 200,000 in either unit.',
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0.621,max=321868.8' },
          }
        monthInterval:
          {
            type: integer,
            minimum: 1,
            maximum: 120,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=1,max=120' },
          }
        hourInterval:
          {
            type: number,
            format: double,
            minimum: 0.1,
            maximum: 10000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0.1,max=10000' },
          }
        groupTag:
          {
            type: string,
            maxLength: 200,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' },
          }
        note:
          { type: string, maxLength: 10000, x-oapi-codegen-extra-tags: { validate: 'max=10000' } }
        active: { type: boolean }
        custom: { type: boolean }
        isRecurring: { type: boolean }
        isLastDoneUnknown: { type: boolean }
        lastDoneDate: { type: string, format: date, nullable: true }
        lastDoneOdometer:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 2000000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=2000000' },
          }
        lastDoneEngineHours:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 100000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=100000' },
          }
        baselineDate: { type: string, format: date }
        baselineOdometer:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 2000000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=2000000' },
          }
        baselineEngineHours:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 100000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=100000' },
          }
    ServiceLog:
      type: object
      required:
        [
          id,
          createdAt,
          updatedAt,
          bikeId,
          date,
          odometer,
          engineHours,
          jobIds,
          title,
          cost,
          currency,
          shopId,
          shopName,
          placeText,
          notes,
          privateNotes,
          importId,
          importFingerprint,
        ]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        bikeId: { type: string, format: uuid }
        date: { type: string, format: date }
        odometer:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 2000000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=2000000' },
          }
        engineHours:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 100000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=100000' },
          }
        jobIds:
          {
            type: array,
            maxItems: 500,
            items: { type: string, format: uuid },
            x-oapi-codegen-extra-tags: { validate: 'max=500,dive,required' },
          }
        title:
          {
            type: string,
            maxLength: 200,
            description: 'Work that is not a job.',
            x-oapi-codegen-extra-tags: { validate: 'max=200' },
          }
        cost:
          {
            type: string,
            pattern: '^\d{1,12}(\.\d{1,3})?$',
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,money' },
          }
        currency:
          {
            type: string,
            pattern: '^[A-Z]{3}$',
            x-oapi-codegen-extra-tags: { validate: 'currency' },
          }
        shopId: { type: string, format: uuid, nullable: true }
        shopName:
          {
            type: string,
            maxLength: 200,
            description: 'A copy that outlives the shop.',
            x-oapi-codegen-extra-tags: { validate: 'max=200' },
          }
        placeText:
          {
            type: string,
            maxLength: 200,
            description: 'Never shared, because it may be a home address.',
            x-oapi-codegen-extra-tags: { validate: 'max=200' },
          }
        notes:
          { type: string, maxLength: 10000, x-oapi-codegen-extra-tags: { validate: 'max=10000' } }
        privateNotes: { type: boolean }
        importId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: 'Shared by the logs of one import.',
          }
        importFingerprint:
          {
            type: string,
            maxLength: 200,
            nullable: true,
            description: 'Identifies the source row, so that a second import skips it.',
            x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' },
          }
    RepairItem:
      type: object
      required:
        [
          id,
          createdAt,
          updatedAt,
          bikeId,
          kind,
          title,
          status,
          estimate,
          actualCost,
          currency,
          links,
          notes,
          logId,
          completedDate,
        ]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        bikeId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/RepairKind' }
        title:
          {
            type: string,
            minLength: 1,
            maxLength: 200,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=200' },
          }
        status: { $ref: '#/components/schemas/RepairStatus' }
        estimate:
          {
            type: string,
            pattern: '^\d{1,12}(\.\d{1,3})?$',
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,money' },
          }
        actualCost:
          {
            type: string,
            pattern: '^\d{1,12}(\.\d{1,3})?$',
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,money' },
          }
        currency:
          {
            type: string,
            pattern: '^[A-Z]{3}$',
            x-oapi-codegen-extra-tags: { validate: 'currency' },
          }
        links:
          {
            type: array,
            maxItems: 20,
            items: { type: string, maxLength: 2000, description: 'An http or https URL.' },
            x-oapi-codegen-extra-tags: { validate: 'max=20,dive,max=2000,http_url' },
          }
        notes:
          { type: string, maxLength: 10000, x-oapi-codegen-extra-tags: { validate: 'max=10000' } }
        logId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: 'The log that carries the cost.',
          }
        completedDate: { type: string, format: date, nullable: true }
        importId:
          {
            type: string,
            format: uuid,
            description: 'Set on the records of one import, as in ServiceLog.',
          }
    AppointmentRequest:
      type: object
      required:
        [
          id,
          createdAt,
          updatedAt,
          bikeId,
          shopId,
          shopName,
          preferredDates,
          jobIds,
          message,
          status,
          scheduledAt,
          confirmedAt,
          calendarEventId,
        ]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        bikeId: { type: string, format: uuid }
        shopId: { type: string, format: uuid, nullable: true }
        shopName:
          {
            type: string,
            maxLength: 200,
            description: 'A copy that outlives the shop.',
            x-oapi-codegen-extra-tags: { validate: 'max=200' },
          }
        preferredDates:
          {
            type: array,
            maxItems: 10,
            items: { type: string, format: date },
            x-oapi-codegen-extra-tags: { validate: 'max=10,dive,required' },
          }
        jobIds:
          {
            type: array,
            maxItems: 500,
            items: { type: string, format: uuid },
            x-oapi-codegen-extra-tags: { validate: 'max=500,dive,required' },
          }
        message:
          { type: string, maxLength: 10000, x-oapi-codegen-extra-tags: { validate: 'max=10000' } }
        status: { $ref: '#/components/schemas/AppointmentStatus' }
        scheduledAt: { type: string, format: date-time, nullable: true }
        confirmedAt: { type: string, format: date-time, nullable: true }
        calendarEventId:
          {
            type: string,
            maxLength: 200,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,max=200' },
          }
    StorageSession:
      type: object
      required: [id, createdAt, updatedAt, bikeId, startedAt, endedAt, checklistState]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        bikeId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        checklistState:
          {
            type: object,
            maxProperties: 100,
            additionalProperties: { type: boolean },
            x-oapi-codegen-extra-tags: { validate: 'max=100,dive,keys,max=200,endkeys' },
          }
    BatteryCheck:
      type: object
      required: [id, createdAt, updatedAt, bikeId, sessionId, date, voltage, note]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        bikeId: { type: string, format: uuid }
        sessionId: { type: string, format: uuid }
        date: { type: string, format: date }
        voltage:
          {
            type: number,
            format: double,
            minimum: 0,
            maximum: 1000,
            nullable: true,
            x-oapi-codegen-extra-tags: { validate: 'omitnil,min=0,max=1000' },
          }
        note:
          { type: string, maxLength: 10000, x-oapi-codegen-extra-tags: { validate: 'max=10000' } }
    ReminderPrefs:
      type: object
      description: The account's one preferences record. Its id is the user's id, and it cannot be deleted.
      required:
        [
          id,
          createdAt,
          updatedAt,
          push,
          email,
          soonDistance,
          soonDistanceUnit,
          soonDays,
          odoCheckDays,
          batteryCheckDays,
          unitDefault,
          currencyDefault,
        ]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        push: { type: boolean }
        email: { type: boolean }
        soonDistance:
          {
            type: integer,
            minimum: 1,
            maximum: 200000,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=200000' },
          }
        soonDistanceUnit: { $ref: '#/components/schemas/DistanceUnit' }
        soonDays:
          {
            type: integer,
            minimum: 1,
            maximum: 365,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=365' },
          }
        odoCheckDays:
          {
            type: integer,
            minimum: 1,
            maximum: 365,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=365' },
          }
        batteryCheckDays:
          {
            type: integer,
            minimum: 1,
            maximum: 365,
            x-oapi-codegen-extra-tags: { validate: 'min=1,max=365' },
          }
        unitDefault: { $ref: '#/components/schemas/DistanceUnit' }
        currencyDefault:
          {
            type: string,
            pattern: '^[A-Z]{3}$',
            x-oapi-codegen-extra-tags: { validate: 'currency' },
          }
    ShareLink:
      type: object
      description: Changed only through its own endpoints. A push of one is rejected.
      required: [id, createdAt, updatedAt, bikeId, token, hideCosts, active, revokedAt]
      properties:
        id: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
        bikeId: { type: string, format: uuid }
        token: { type: string, minLength: 32, maxLength: 32 }
        hideCosts: { type: boolean }
        active: { type: boolean }
        revokedAt: { type: string, format: date-time, nullable: true }
    Deletion:
      type: object
      required: [entity, id, updatedAt]
      properties:
        entity: { $ref: '#/components/schemas/EntityName' }
        id: { type: string, format: uuid }
        updatedAt: { type: string, format: date-time }
    Changes:
      type: object
      properties:
        bikes: { type: array, items: { $ref: '#/components/schemas/Bike' } }
        shops: { type: array, items: { $ref: '#/components/schemas/Shop' } }
        odometerReadings: { type: array, items: { $ref: '#/components/schemas/OdometerReading' } }
        jobs: { type: array, items: { $ref: '#/components/schemas/MaintenanceJob' } }
        serviceLogs: { type: array, items: { $ref: '#/components/schemas/ServiceLog' } }
        repairItems: { type: array, items: { $ref: '#/components/schemas/RepairItem' } }
        appointmentRequests:
          { type: array, items: { $ref: '#/components/schemas/AppointmentRequest' } }
        storageSessions: { type: array, items: { $ref: '#/components/schemas/StorageSession' } }
        batteryChecks: { type: array, items: { $ref: '#/components/schemas/BatteryCheck' } }
        reminderPrefs: { type: array, items: { $ref: '#/components/schemas/ReminderPrefs' } }
        shareLinks: { type: array, items: { $ref: '#/components/schemas/ShareLink' } }
        deletions: { type: array, items: { $ref: '#/components/schemas/Deletion' } }
    PushRequest:
      type: object
      required: [changes]
      properties:
        changes: { $ref: '#/components/schemas/Changes' }
    PushResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string }
        status: { type: string, enum: [applied, superseded, rejected] }
        error: { $ref: '#/components/schemas/ApiError' }
    PushResponse:
      type: object
      required: [results, serverTime]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PushResult' } }
        serverTime: { type: string, format: date-time }
    PullResponse:
      type: object
      required: [changes, cursor, hasMore, serverTime]
      properties:
        changes: { $ref: '#/components/schemas/Changes' }
        cursor: { type: string }
        hasMore: { type: boolean }
        serverTime: { type: string, format: date-time }
    LiveAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    LiveSignal:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, changed] }
    ScheduleCatalog:
      type: object
      required: [templates]
      properties:
        templates: { type: array, items: { $ref: '#/components/schemas/ScheduleTemplate' } }
    ScheduleTemplate:
      type: object
      description: One manufacturer's maintenance chart. The years are null for an undated manual.
      required:
        [
          id,
          make,
          model,
          aliases,
          isFamilyChart,
          yearFrom,
          yearTo,
          market,
          finalDrive,
          engineType,
          sourceTitle,
          note,
          jobs,
        ]
      properties:
        id: { type: string, format: uuid }
        make: { type: string }
        model: { type: string }
        aliases:
          {
            type: array,
            items: { type: string },
            description: 'Other spellings, and models on the same chart.',
          }
        isFamilyChart: { type: boolean, description: 'Offered for any model of the make.' }
        yearFrom: { type: integer, nullable: true }
        yearTo: { type: integer, nullable: true }
        market: { type: string, nullable: true, description: 'A country code, EU or non-EU.' }
        finalDrive: { $ref: '#/components/schemas/FinalDrive' }
        coolingType: { $ref: '#/components/schemas/CoolingType' }
        engineType: { $ref: '#/components/schemas/EngineType' }
        sourceTitle: { type: string }
        note: { type: string, description: 'For the rider.' }
        jobs: { type: array, items: { $ref: '#/components/schemas/TemplateJob' } }
    TemplateJob:
      type: object
      description: Holds only the figures that the manual states. A job without an interval occurs once, at its firstAt point, counted from new.
      required: [key, name]
      properties:
        key: { type: string, description: 'The kind of job, unique within its template.' }
        name: { type: string }
        intervalMiles: { type: integer }
        intervalKilometers: { type: integer }
        intervalMonths: { type: integer }
        intervalHours: { type: number, format: double }
        firstAtMiles: { type: integer }
        firstAtKilometers: { type: integer }
        firstAtMonths: { type: number, format: double }
        firstAtHours: { type: number, format: double }
        note: { type: string, description: 'For the rider.' }
    ShareLinkRequest:
      type: object
      required: [id, hideCosts]
      properties:
        id: { type: string, format: uuid }
        hideCosts: { type: boolean }
    AppointmentEmail:
      type: object
      required: [id, subject, body]
      properties:
        id: { type: string, format: uuid, description: 'The appointment request.' }
        subject: { type: string, minLength: 1, maxLength: 200 }
        body:
          {
            type: string,
            minLength: 1,
            maxLength: 20000,
            description: 'The plain text that the rider previewed.',
          }
    Money:
      type: object
      required: [amount, currency]
      properties:
        amount: { type: string, pattern: '^\d{1,12}(\.\d{1,3})?$' }
        currency: { type: string, pattern: '^[A-Z]{3}$' }
    PublicHistory:
      type: object
      description: Every field that a viewer may see. Distances are in `bike.unit`, and lists are newest first.
      required: [bike, meterReplacements, services, repairs]
      properties:
        bike: { $ref: '#/components/schemas/PublicBike' }
        meterReplacements:
          { type: array, items: { $ref: '#/components/schemas/PublicMeterReplacement' } }
        services: { type: array, items: { $ref: '#/components/schemas/PublicService' } }
        repairs: { type: array, items: { $ref: '#/components/schemas/PublicRepair' } }
    PublicBike:
      type: object
      required: [make, model, year, unit, odometer, totalDistance, engineHours, totalEngineHours]
      properties:
        make: { type: string }
        model: { type: string }
        year: { type: integer }
        unit: { $ref: '#/components/schemas/DistanceUnit' }
        odometer: { type: number, format: double, nullable: true }
        totalDistance: { type: number, format: double, nullable: true }
        engineHours: { type: number, format: double, nullable: true }
        totalEngineHours: { type: number, format: double, nullable: true }
    PublicMeterReplacement:
      type: object
      required: [date, meter, finalValue, initialValue]
      properties:
        date: { type: string, format: date }
        meter: { type: string, enum: [distance, hours] }
        finalValue: { type: number, format: double }
        initialValue: { type: number, format: double }
    PublicService:
      type: object
      required: [date, odometer, totalDistance, engineHours, title, jobNames, shopName, notes]
      properties:
        date: { type: string, format: date }
        odometer: { type: number, format: double, nullable: true }
        totalDistance: { type: number, format: double, nullable: true }
        engineHours: { type: number, format: double, nullable: true }
        title: { type: string }
        jobNames: { type: array, items: { type: string } }
        shopName: { type: string }
        notes: { type: string, description: 'Empty when private.' }
        cost: { $ref: '#/components/schemas/Money' }
    PublicRepair:
      type: object
      description: The cost is absent when a service carries it.
      required: [kind, title, completedDate]
      properties:
        kind: { $ref: '#/components/schemas/RepairKind' }
        title: { type: string }
        completedDate: { type: string, format: date, nullable: true }
        cost: { $ref: '#/components/schemas/Money' }
