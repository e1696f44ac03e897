openapi: 3.0.3
info:
  title: Saturday Five API
  version: 1.0.0
  description: Timestamps are UTC. Errors are application/problem+json with a stable code.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether PostgreSQL answers a ping
      security: []
      responses:
        '200':
          description: PostgreSQL answered.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/link:
    post:
      operationId: linkAthlete
      summary: Link an athlete number and issue a 30-day token
      description: >-
        Without deviceKey, creates an account and a key. With deviceKey, returns that device's account for
        the number, or creates one under the same key. An unknown number gives 404 and a malformed one 422.
        When the provider cannot be asked and nothing is stored, gives 503 unless allowUnverified is set.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LinkRequest' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code:
    post:
      operationId: redeemDeviceCode
      summary: Open an existing account with a single-use code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RedeemCodeRequest' }
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/recovery:
    post:
      operationId: requestRecoveryCode
      summary: Mail a single-use code to a verified recovery address
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '202':
          description: The same response whether or not the address is known.
        default: { $ref: '#/components/responses/Problem' }
  /auth/methods:
    post:
      operationId: getAuthMethods
      summary: List the optional sign-in methods of this deployment
      security: []
      responses:
        '200':
          description: The methods.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuthMethods' }
        default: { $ref: '#/components/responses/Problem' }
  /athletes/{id}:
    get:
      operationId: getAthlete
      summary: Read an athlete
      parameters:
        - $ref: '#/components/parameters/AthleteIdPath'
      responses:
        '200':
          description: The athlete as this account sees it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Athlete' }
        default: { $ref: '#/components/responses/Problem' }
  /athletes/{id}/results:
    get:
      operationId: listResults
      summary: Read an athlete's complete history, newest first
      description: >-
        With stored data the response never waits for the provider, and a provider failure is reported in
        providerStatus. Without stored data a provider failure gives 503.
      parameters:
        - $ref: '#/components/parameters/AthleteIdPath'
      responses:
        '200':
          description: The history as this account sees it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ResultHistory' }
        '304':
          description: The If-None-Match header matches the current ETag.
        default: { $ref: '#/components/responses/Problem' }
  /athletes/{id}/results/{resultId}/activity-type:
    put:
      operationId: setActivityType
      summary: Mark one of the linked athlete's results as a run, walk or jog
      parameters:
        - $ref: '#/components/parameters/AthleteIdPath'
        - $ref: '#/components/parameters/ResultIdPath'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ActivityTypeRequest' }
      responses:
        '204':
          description: Stored for this account only.
        default: { $ref: '#/components/responses/Problem' }
  /athletes/{id}/imports:
    post:
      operationId: importResults
      summary: Import a saved copy of an athlete's full results page
      parameters:
        - $ref: '#/components/parameters/AthleteIdPath'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportRequest' }
      responses:
        '200':
          description: Stored for this account only.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportSummary' }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    get:
      operationId: listEvents
      summary: Read the active catalogue
      responses:
        '200':
          description: The catalogue.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventList' }
        '304':
          description: The If-None-Match header matches the current ETag.
        default: { $ref: '#/components/responses/Problem' }
  /events/{id}:
    get:
      operationId: getEvent
      summary: Read one active or closed event
      parameters:
        - $ref: '#/components/parameters/EventIdPath'
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventDetail' }
        default: { $ref: '#/components/responses/Problem' }
  /cancellations:
    get:
      operationId: listCancellations
      summary: Read the cancellations from today to 7 days ahead, in each event's time zone
      responses:
        '200':
          description: The cancellations, earliest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CancellationList' }
        default: { $ref: '#/components/responses/Problem' }
  /milestones:
    get:
      operationId: listMilestones
      summary: Read the milestone thresholds
      responses:
        '200':
          description: The thresholds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MilestoneList' }
        default: { $ref: '#/components/responses/Problem' }
  /follows:
    get:
      operationId: listFollows
      summary: Read the followed athletes with their latest results
      responses:
        '200':
          description: The follows, oldest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/FollowList' }
        '304':
          description: The If-None-Match header matches the current ETag.
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createFollow
      summary: Follow an athlete
      description: >-
        A duplicate gives 409, an unknown number 404, and the linked athlete or a 101st follow 422.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CreateFollowRequest' }
      responses:
        '201':
          description: The new follow.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Follow' }
        default: { $ref: '#/components/responses/Problem' }
  /follows/{id}:
    put:
      operationId: updateFollow
      summary: Set a follow's nickname and family flag
      parameters:
        - $ref: '#/components/parameters/AthleteIdPath'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateFollowRequest' }
      responses:
        '200':
          description: The follow.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Follow' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteFollow
      summary: Stop following an athlete
      parameters:
        - $ref: '#/components/parameters/AthleteIdPath'
      responses:
        '204':
          description: The follow does not exist any more.
        default: { $ref: '#/components/responses/Problem' }
  /profile:
    get:
      operationId: getProfile
      summary: Read the profile
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateProfile
      summary: Change the profile fields that the body contains
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UpdateProfileRequest' }
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    delete:
      operationId: deleteAccount
      summary: Delete the account and everything that belongs to it
      responses:
        '204':
          description: Deleted.
        default: { $ref: '#/components/responses/Problem' }
  /me/device-codes:
    post:
      operationId: createDeviceCode
      summary: Create a single-use code that opens this account on another device
      responses:
        '201':
          description: The code. It replaces any earlier one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceCode' }
        default: { $ref: '#/components/responses/Problem' }
  /me/recovery-email:
    put:
      operationId: setRecoveryEmail
      summary: Mail a verification code to a new recovery address
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '202':
          description: The address takes effect once verified.
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteRecoveryEmail
      summary: Remove the recovery address
      responses:
        '204':
          description: Removed.
        default: { $ref: '#/components/responses/Problem' }
  /me/recovery-email/verification:
    post:
      operationId: verifyRecoveryEmail
      summary: Confirm the recovery address with the mailed code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyEmailRequest' }
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications:
    get:
      operationId: listNotifications
      summary: Read the account's notifications of the last 7 days
      responses:
        '200':
          description: At most 100, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Problem' }
  /live:
    get:
      operationId: openLiveUpdates
      summary: Open a WebSocket that names the data to read again
      description: >-
        Each text frame is one LiveMessage. A client that cannot set the Authorization header offers the two
        subprotocols "bearer" and the token; the server selects "bearer".
      responses:
        '101':
          description: The WebSocket is open.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveMessage' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    AthleteIdPath: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/AthleteId' } }
    ResultIdPath: { name: resultId, in: path, required: true, schema: { type: string, maxLength: 150 } }
    EventIdPath: { name: id, in: path, required: true, schema: { type: string, maxLength: 100 } }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    AthleteId:
      type: string
      description: Leading zeros are dropped, so A000123 and A123 are one athlete.
      pattern: '^A\d{1,9}$'
    CalendarDate:
      type: string
      description: YYYY-MM-DD, with no time zone.
      pattern: '^\d{4}-\d{2}-\d{2}$'
    ActivityType:
      type: string
      enum: [run, walk, jog]
    ProviderStatus:
      type: string
      description: The outcome of the latest request to the results website.
      enum: [ok, refused, unavailable]
    MilestoneCategory:
      type: string
      enum: [run, walk, jog, volunteer, junior]
    ProblemCode:
      type: string
      enum: [invalid_request, unauthorized, forbidden, not_found, method_not_allowed, payload_too_large, rate_limited, internal_error, service_unavailable, athlete_not_found, provider_refused, provider_unavailable, already_following, self_follow, follow_limit_reached, invalid_code, mail_not_configured, mail_unavailable, import_wrong_page, import_wrong_athlete, import_incomplete, import_ambiguous_dates, storage_unavailable]
    Problem:
      type: object
      required: [status, code, title]
      properties:
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        title: { type: string }
        detail: { type: string }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    LinkRequest:
      type: object
      required: [athleteId]
      properties:
        athleteId: { $ref: '#/components/schemas/AthleteId' }
        deviceKey: { type: string, minLength: 32, maxLength: 128 }
        allowUnverified: { type: boolean }
    RedeemCodeRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 32, description: 'Case, spaces and hyphens are ignored.' }
        deviceKey: { type: string, minLength: 32, maxLength: 128 }
    EmailRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, minLength: 3, maxLength: 254 }
    VerifyEmailRequest:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 32, description: 'Case, spaces and hyphens are ignored.' }
    AuthMethods:
      type: object
      required: [isEmailRecoveryAvailable]
      properties:
        isEmailRecoveryAvailable: { type: boolean }
    Session:
      type: object
      required: [token, userId, athlete, deviceKey]
      properties:
        token: { type: string }
        userId: { type: string }
        athlete: { $ref: '#/components/schemas/Athlete' }
        deviceKey: { type: string }
    DeviceCode:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string, description: 'Eight characters, as XXXX-XXXX.' }
        expiresAt: { type: string, format: date-time }
    Athlete:
      type: object
      required: [id, firstName, lastNameInitial, isJunior, homeEventId, clubName, lastSyncedAt, volunteerCount, volunteerDates]
      properties:
        id: { $ref: '#/components/schemas/AthleteId' }
        firstName: { type: string, description: 'Empty until the athlete is verified.' }
        lastNameInitial: { type: string }
        isJunior: { type: boolean }
        homeEventId: { type: string, nullable: true, description: 'For the linked athlete, the account''s choice; otherwise the most frequent event.' }
        clubName: { type: string, nullable: true }
        lastSyncedAt: { type: string, format: date-time, nullable: true, description: 'Null until a history is fetched or imported.' }
        volunteerCount: { type: integer }
        volunteerDates: { type: array, items: { $ref: '#/components/schemas/CalendarDate' }, description: 'Distinct dates, oldest first. Empty when the provider gives only a total.' }
    Result:
      type: object
      required: [id, athleteId, eventId, eventShortName, isJunior, runDate, runNumber, timeSeconds, position, genderPosition, ageGrade, ageCategory, isPB, activityType]
      properties:
        id: { type: string, description: 'Stable across syncs and imports; safe in a URL path.' }
        athleteId: { $ref: '#/components/schemas/AthleteId' }
        eventId: { type: string }
        eventShortName: { type: string }
        isJunior: { type: boolean }
        runDate: { $ref: '#/components/schemas/CalendarDate' }
        runNumber: { type: integer, description: 'The event''s occurrence number.' }
        timeSeconds: { type: integer }
        position: { type: integer }
        genderPosition: { type: integer, nullable: true }
        ageGrade: { type: number, format: double, nullable: true, description: 'Percent.' }
        ageCategory: { type: string, nullable: true }
        isPB: { type: boolean, description: 'True for one result per series (5k, junior).' }
        activityType: { $ref: '#/components/schemas/ActivityType' }
    ResultHistory:
      type: object
      required: [results, lastSyncedAt, providerStatus]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/Result' } }
        lastSyncedAt: { type: string, format: date-time }
        providerStatus: { $ref: '#/components/schemas/ProviderStatus' }
    ActivityTypeRequest:
      type: object
      required: [activityType]
      properties:
        activityType: { $ref: '#/components/schemas/ActivityType' }
    ImportRequest:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: 'HTML of at most 5 MB.' }
    ImportSummary:
      type: object
      required: [resultCount]
      properties:
        resultCount: { type: integer }
    Event:
      type: object
      required: [id, name, shortName, country, lat, lng, isJunior, startTime, timeZone, location]
      properties:
        id: { type: string }
        name: { type: string }
        shortName: { type: string }
        country: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        isJunior: { type: boolean }
        startTime: { type: string, nullable: true, description: 'The region''s usual local start time as HH:MM.' }
        timeZone: { type: string }
        location: { type: string, description: 'The catalogue''s location text; can be empty.' }
    EventList:
      type: object
      required: [events]
      properties:
        events: { type: array, items: { $ref: '#/components/schemas/Event' } }
    EventDetail:
      type: object
      required: [id, name, shortName, country, lat, lng, isJunior, startTime, timeZone, location, isActive, courseNote, pageUrl]
      properties:
        id: { type: string }
        name: { type: string }
        shortName: { type: string }
        country: { type: string }
        lat: { type: number, format: double, nullable: true }
        lng: { type: number, format: double, nullable: true }
        isJunior: { type: boolean }
        startTime: { type: string, nullable: true, description: 'The region''s usual local start time as HH:MM.' }
        timeZone: { type: string, nullable: true }
        location: { type: string, description: 'The catalogue''s location text; can be empty.' }
        isActive: { type: boolean }
        courseNote: { type: string, nullable: true, description: 'Null until the course page has been fetched.' }
        pageUrl: { type: string, nullable: true }
    Cancellation:
      type: object
      required: [id, eventId, eventShortName, country, timeZone, date, reason, fetchedAt]
      properties:
        id: { type: string }
        eventId: { type: string }
        eventShortName: { type: string }
        country: { type: string }
        timeZone: { type: string }
        date: { $ref: '#/components/schemas/CalendarDate' }
        reason: { type: string }
        fetchedAt: { type: string, format: date-time }
    CancellationList:
      type: object
      required: [cancellations, fetchedAt, providerStatus]
      properties:
        cancellations: { type: array, items: { $ref: '#/components/schemas/Cancellation' } }
        fetchedAt: { type: string, format: date-time, nullable: true, description: 'The last successful refresh; null when there has been none.' }
        providerStatus: { $ref: '#/components/schemas/ProviderStatus' }
    MilestoneDef:
      type: object
      required: [category, threshold]
      properties:
        category: { $ref: '#/components/schemas/MilestoneCategory' }
        threshold: { type: integer }
    MilestoneList:
      type: object
      required: [milestones]
      properties:
        milestones: { type: array, items: { $ref: '#/components/schemas/MilestoneDef' } }
    Follow:
      type: object
      required: [athleteId, nickname, isFamily, addedAt, athlete, latestResult, runCount, juniorRunCount]
      properties:
        athleteId: { $ref: '#/components/schemas/AthleteId' }
        nickname: { type: string, nullable: true }
        isFamily: { type: boolean }
        addedAt: { type: string, format: date-time }
        athlete: { $ref: '#/components/schemas/Athlete' }
        latestResult: { nullable: true, allOf: [{ $ref: '#/components/schemas/Result' }] }
        runCount: { type: integer, description: '5k results.' }
        juniorRunCount: { type: integer }
    FollowList:
      type: object
      required: [follows]
      properties:
        follows: { type: array, items: { $ref: '#/components/schemas/Follow' } }
    CreateFollowRequest:
      type: object
      required: [athleteId]
      properties:
        athleteId: { $ref: '#/components/schemas/AthleteId' }
        nickname: { type: string, maxLength: 40, nullable: true }
        isFamily: { type: boolean }
        allowUnverified: { type: boolean, description: 'Follow the number although the provider cannot be asked.' }
    UpdateFollowRequest:
      type: object
      required: [nickname, isFamily]
      properties:
        nickname: { type: string, maxLength: 40, nullable: true }
        isFamily: { type: boolean }
    Profile:
      type: object
      required: [userId, linkedAthleteId, homeEventId, notifyResults, notifyCancellations, pushToken, recoveryEmail, createdAt]
      properties:
        userId: { type: string }
        linkedAthleteId: { $ref: '#/components/schemas/AthleteId' }
        homeEventId: { type: string, nullable: true, description: 'The account''s choice; null selects the most frequent event.' }
        notifyResults: { type: boolean }
        notifyCancellations: { type: boolean }
        pushToken: { type: string, nullable: true }
        recoveryEmail: { type: string, nullable: true, description: 'The verified address.' }
        createdAt: { type: string, format: date-time }
    UpdateProfileRequest:
      type: object
      description: An absent field is unchanged and null clears it. A new linkedAthleteId keeps the follows, except one of that number.
      properties:
        linkedAthleteId: { $ref: '#/components/schemas/AthleteId' }
        allowUnverified: { type: boolean, description: 'Accept linkedAthleteId although the provider cannot be asked.' }
        homeEventId:
          type: string
          maxLength: 100
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
        notifyResults: { type: boolean }
        notifyCancellations: { type: boolean }
        pushToken:
          type: string
          maxLength: 512
          nullable: true
          x-go-type: nullable.Nullable[string]
          x-go-type-import: { path: github.com/oapi-codegen/nullable }
          x-go-type-skip-optional-pointer: true
    NotificationKind:
      type: string
      enum: [result, cancellation]
    Notification:
      type: object
      required: [id, kind, title, body, athleteId, resultId, eventId, createdAt]
      properties:
        id: { type: string }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        title: { type: string }
        body: { type: string }
        athleteId: { type: string, nullable: true }
        resultId: { type: string, nullable: true }
        eventId: { type: string, nullable: true }
        createdAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [notifications]
      properties:
        notifications: { type: array, items: { $ref: '#/components/schemas/Notification' } }
    LiveTopic:
      type: string
      description: 'The topic "athlete" covers the athlete, the history and the follow entry of athleteId.'
      enum: [athlete, follows, profile, events, cancellations, notifications]
    LiveMessage:
      type: object
      required: [topic]
      properties:
        topic: { $ref: '#/components/schemas/LiveTopic' }
        athleteId: { $ref: '#/components/schemas/AthleteId' }
