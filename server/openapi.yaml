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
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /auth/visitor:
    post:
      operationId: createVisitorToken
      summary: Issues an access token that can only call the coach
      description: >-
        Fails with `rate_limited`. There is no refresh token, so call it again after a 401.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitorRequest' }
      responses:
        '200':
          description: A token for this installation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitorToken' }
        default: { $ref: '#/components/responses/Error' }
  /auth/register:
    post:
      operationId: register
      summary: Creates an account and signs in to it
      description: >-
        Fails with `invalid_email`, `password_too_common`, `email_taken` or `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RegisterRequest' }
      responses:
        '201':
          description: The account was created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      summary: Signs in with a password
      description: >-
        Fails with `invalid_email`, `invalid_credentials` or `rate_limited`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/email-link:
    post:
      operationId: sendEmailLink
      summary: Emails a sign-in link and an 8-digit code
      description: >-
        The response is the same whether or not the address has an account. The link leads to a page
        whose button opens `evenpace://auth/verify?token=<token>`.
        Fails with `invalid_email`, `rate_limited` or `email_unavailable`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailLinkRequest' }
      responses:
        '202':
          description: The mail server accepted the email.
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyEmailLink
      summary: Signs in with an emailed token or code, creating the account if there is none
      description: >-
        The first email sign-in to an account removes its password and its other sessions.
        Fails with `invalid_link` for a token, and `invalid_email` or `invalid_code` for a code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchanges a refresh token for new tokens
      description: >-
        It can be repeated when the response was lost. Fails with `unauthorized`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          description: The new tokens.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Ends the session of a refresh token
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204':
          description: The session has ended, or did not exist.
        default: { $ref: '#/components/responses/Error' }
  /account:
    get:
      operationId: getAccount
      summary: Returns the signed-in user and their entitlement
      security: [accessToken: []]
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAccount
      summary: Deletes the account and every row about it
      security: [accessToken: []]
      responses:
        '204':
          description: The account was deleted.
        default: { $ref: '#/components/responses/Error' }
  /account/password:
    put:
      operationId: setPassword
      summary: Sets the password and ends the account's other sessions
      description: >-
        Fails with `password_too_common`, `current_password_required`, `invalid_credentials` or
        `rate_limited`.
      security: [accessToken: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordRequest' }
      responses:
        '204':
          description: The password was set.
        default: { $ref: '#/components/responses/Error' }
  /entitlements/{userId}:
    put:
      operationId: setEntitlement
      summary: Records a subscription, for a store integration
      description: >-
        Fails with `invalid_billing_key`, or `not_found` for an unknown user.
      security: [billingKey: []]
      parameters:
        - name: userId
          in: path
          required: true
          schema: { $ref: '#/components/schemas/Uuid' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntitlementRequest' }
      responses:
        '204':
          description: The entitlement was stored.
        default: { $ref: '#/components/responses/Error' }
  /coach:
    post:
      operationId: sendCoachMessage
      summary: Answers one message from a visitor or a user
      description: >-
        Fails with `visitor_limit_reached`, `free_limit_reached` or `pro_limit_reached`.
        A referral to a clinician, and the reply about a missed day, are returned even past the limit.
      security: [accessToken: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CoachRequest' }
      responses:
        '200':
          description: The reply.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CoachReply' }
        default: { $ref: '#/components/responses/Error' }
  /workouts/generate:
    post:
      operationId: generateWorkout
      summary: Asks the language model to build a workout from the given exercises
      description: >-
        Fails with `pro_required`, `rate_limited` or `model_unavailable`.
      security: [accessToken: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WorkoutRequest' }
      responses:
        '200':
          description: The workout.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GeneratedWorkout' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    accessToken:
      type: http
      scheme: bearer
      description: Valid for 15 minutes.
    billingKey:
      type: http
      scheme: bearer
      description: The server's BILLING_API_KEY.
  responses:
    Error:
      description: The request failed. Clients branch on `error.code`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request # 400
        - invalid_email # 400
        - password_too_common # 400
        - unauthorized # 401: the access or refresh token is missing, invalid or expired
        - invalid_credentials # 403: wrong email address or password
        - invalid_code # 403: wrong, used or expired
        - invalid_link # 403: wrong, used or expired
        - current_password_required # 403
        - account_required # 403: a visitor called a route for users
        - pro_required # 403
        - invalid_billing_key # 403
        - not_found # 404
        - method_not_allowed # 405
        - email_taken # 409
        - payload_too_large # 413
        - unsupported_media_type # 415
        - rate_limited # 429, with `resetsAt`
        - visitor_limit_reached # 429
        - free_limit_reached # 429, with `resetsAt`
        - pro_limit_reached # 429, with `resetsAt`
        - internal_error # 500
        - service_unavailable # 503: no database, or overloaded
        - email_unavailable # 503: the mail server did not accept the email
        - model_unavailable # 503: no language model, or no valid reply from it
    ErrorResponse:
      type: object
      additionalProperties: false
      required: [error]
      properties:
        error:
          type: object
          additionalProperties: false
          required: [code, message]
          properties:
            code: { $ref: '#/components/schemas/ErrorCode' }
            message:
              type: string
              description: For programmers, not for display.
            resetsAt:
              type: string
              format: date-time
              description: When the limit behind a 429 resets.
    Health:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [ok] }
    Uuid:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    Email:
      type: string
      maxLength: 254
      description: Trimmed and compared without case.
    NewPassword:
      type: string
      minLength: 8
      maxLength: 128
    CurrentPassword:
      type: string
      minLength: 1
      maxLength: 128
    OpaqueToken:
      type: string
      minLength: 1
      maxLength: 256
    VisitorRequest:
      type: object
      additionalProperties: false
      required: [installationId]
      properties:
        installationId: { $ref: '#/components/schemas/Uuid' }
    VisitorToken:
      type: object
      additionalProperties: false
      required: [accessToken]
      properties:
        accessToken: { type: string }
    RegisterRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
    LoginRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/CurrentPassword' }
    EmailLinkRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    VerifyRequest:
      oneOf:
        - $ref: '#/components/schemas/VerifyTokenRequest'
        - $ref: '#/components/schemas/VerifyCodeRequest'
    VerifyTokenRequest:
      type: object
      additionalProperties: false
      required: [token]
      properties:
        token: { $ref: '#/components/schemas/OpaqueToken' }
    VerifyCodeRequest:
      type: object
      additionalProperties: false
      required: [email, code]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, pattern: '^[0-9]{8}$' }
    RefreshTokenRequest:
      type: object
      additionalProperties: false
      required: [refreshToken]
      properties:
        refreshToken: { $ref: '#/components/schemas/OpaqueToken' }
    Tokens:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
    Session:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string }
        refreshToken: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      additionalProperties: false
      required: [id, email, hasPassword]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        email: { type: string }
        hasPassword: { type: boolean }
    Account:
      type: object
      additionalProperties: false
      required: [user, entitlement]
      properties:
        user: { $ref: '#/components/schemas/User' }
        entitlement: { $ref: '#/components/schemas/Entitlement' }
    PasswordRequest:
      type: object
      description: >-
        `currentPassword` is required unless the account has no password, or the session began with an
        email sign-in in the last 15 minutes.
      additionalProperties: false
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/NewPassword' }
        currentPassword: { $ref: '#/components/schemas/CurrentPassword' }
    Entitlement:
      type: object
      description: An account that never subscribed has `expiresAt` null and `source` "none".
      additionalProperties: false
      required: [pro, expiresAt, source]
      properties:
        pro: { type: boolean }
        expiresAt: { type: string, format: date-time, nullable: true }
        source: { type: string }
    EntitlementRequest:
      type: object
      additionalProperties: false
      required: [expiresAt, source]
      properties:
        expiresAt:
          type: string
          format: date-time
          description: A past instant ends Pro.
        source:
          type: string
          maxLength: 64
          pattern: '^[^\x00]+$' # PostgreSQL cannot store NUL
    Goal:
      type: string
      enum: [weight_loss, strength, habits]
    CoachRequest:
      type: object
      additionalProperties: false
      required: [text, timeZone]
      properties:
        text: { type: string, minLength: 1, maxLength: 1000, pattern: '\S' }
        timeZone:
          type: string
          maxLength: 64
          description: An IANA name, such as Europe/London.
        history:
          type: array
          maxItems: 20
          description: Oldest first. The server uses the last 6 turns unless the user has Pro.
          items: { $ref: '#/components/schemas/CoachTurn' }
        summary: { $ref: '#/components/schemas/CoachSummary' }
    CoachTurn:
      type: object
      additionalProperties: false
      required: [role, text]
      properties:
        role: { type: string, enum: [user, coach] }
        text: { type: string, maxLength: 2000 }
    CoachSummary:
      type: object
      description: Sent only after the user has approved it.
      additionalProperties: false
      required:
        [
          periodDays,
          loggedDayCount,
          goal,
          units,
          targets,
          averages,
          weightChangeKg,
          strengthSessionCount,
          symptoms,
        ]
      properties:
        periodDays: { type: integer, enum: [7, 28] }
        loggedDayCount: { type: integer, minimum: 0, maximum: 28 }
        goal: { $ref: '#/components/schemas/Goal' }
        units:
          type: object
          additionalProperties: false
          required: [weight, water]
          properties:
            weight: { type: string, enum: [kg, lb, st] }
            water: { type: string, enum: [ml, fl_oz] }
        targets:
          type: object
          description: Per day. Null means that the app sets no such target for this user.
          additionalProperties: false
          required: [kcal, proteinG, waterMl, moveMin]
          properties:
            kcal: { type: integer, minimum: 0, nullable: true }
            proteinG: { type: integer, minimum: 0, nullable: true }
            waterMl: { type: integer, minimum: 0, nullable: true }
            moveMin: { type: integer, minimum: 0, nullable: true }
        averages:
          type: object
          description: Per logged day. Null means that nothing was logged.
          additionalProperties: false
          required: [kcal, proteinG, waterMl, moveMin, mood, energy]
          properties:
            kcal: { type: number, minimum: 0, nullable: true }
            proteinG: { type: number, minimum: 0, nullable: true }
            waterMl: { type: number, minimum: 0, nullable: true }
            moveMin: { type: number, minimum: 0, nullable: true }
            mood: { type: number, minimum: 1, maximum: 5, nullable: true }
            energy: { type: number, minimum: 1, maximum: 5, nullable: true }
        weightChangeKg:
          type: number
          nullable: true
          description: The change of the trend over the period. Negative is a loss.
        strengthSessionCount: { type: integer, minimum: 0 }
        symptoms:
          type: array
          maxItems: 11
          items: { $ref: '#/components/schemas/Symptom' }
    Symptom:
      type: string
      enum:
        - nausea
        - vomiting
        - diarrhoea
        - constipation
        - stomach_pain
        - heartburn
        - burping
        - bloating
        - headache
        - tiredness
        - dizziness
    CoachReply:
      type: object
      additionalProperties: false
      required: [text, source, actions, usage]
      properties:
        text: { type: string, maxLength: 2000 }
        source: { type: string, enum: [model, library, safety] }
        actions:
          type: array
          maxItems: 2
          items: { $ref: '#/components/schemas/CoachAction' }
        usage: { $ref: '#/components/schemas/CoachUsage' }
        alternative: { $ref: '#/components/schemas/CoachAlternative' }
    CoachAlternative:
      type: object
      description: >-
        Present when the request has no summary and the reply's `text` urges weight loss, protein or fluids.
        The app shows this text instead to a user who has no target for one of `urgedTargets`. It still sends
        the reply's `text` as history, so that the choice stays on the phone.
      additionalProperties: false
      required: [urgedTargets, text]
      properties:
        urgedTargets:
          type: array
          minItems: 1
          items: { type: string, enum: [kcal, proteinG, waterMl] }
        text: { type: string, maxLength: 2000 }
    CoachAction:
      type: string
      enum:
        - log_meal
        - add_water
        - log_movement
        - check_in
        - start_workout
        - start_lighter_workout
        - view_trend
        - add_reminder
    CoachUsage:
      type: object
      additionalProperties: false
      required: [count, limit, resetsAt]
      properties:
        count:
          type: integer
          description: Messages used, this one included. Never above `limit`.
        limit: { type: integer }
        resetsAt:
          type: string
          format: date-time
          nullable: true
          description: Null for a visitor, whose limit never resets.
    WorkoutRequest:
      type: object
      additionalProperties: false
      required: [goal, experience, minutesPerSession, candidateExercises]
      properties:
        goal: { $ref: '#/components/schemas/Goal' }
        experience: { type: string, enum: [new, some] }
        minutesPerSession: { type: integer, minimum: 10, maximum: 60 }
        candidateExercises:
          type: array
          minItems: 1
          maxItems: 100
          items: { $ref: '#/components/schemas/CandidateExercise' }
    CandidateExercise:
      type: object
      additionalProperties: false
      required: [id, name, category, measure]
      properties:
        id: { type: string, minLength: 1, maxLength: 64 }
        name: { type: string, minLength: 1, maxLength: 80 }
        category:
          type: string
          enum: [warm_up, squat, hinge, push, pull, core, carry_balance, cool_down]
        measure: { type: string, enum: [reps, seconds] }
    GeneratedWorkout:
      type: object
      additionalProperties: false
      required: [title, exercises]
      properties:
        title: { type: string, minLength: 1, maxLength: 40 }
        exercises:
          type: array
          minItems: 1
          maxItems: 16
          items: { $ref: '#/components/schemas/GeneratedExercise' }
    GeneratedExercise:
      type: object
      description: Has either `reps` or `seconds`, following the candidate's `measure`.
      additionalProperties: false
      required: [exerciseId, sets, restSec]
      properties:
        exerciseId: { type: string }
        sets: { type: integer, minimum: 1, maximum: 4 }
        reps: { type: integer, minimum: 1, maximum: 50 }
        seconds: { type: integer, minimum: 10, maximum: 180 }
        restSec: { type: integer, minimum: 0, maximum: 180 }
