paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates a driver account and signs it in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          {
            description: The new session.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Session' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: logIn
      summary: Signs in with an e-mail address and a password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LoginRequest' }
      responses:
        '200':
          {
            description: The new session.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Session' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshSession
      summary: Exchanges a refresh token for new tokens.
      description: A refresh token can be sent again until its successor has been used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '200':
          {
            description: The session.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Session' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Revokes the session of a refresh token and closes its sockets.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshTokenRequest' }
      responses:
        '204': { description: The session does not exist any more. }
        default: { $ref: '#/components/responses/Error' }
  /auth/magic:
    post:
      operationId: sendMagicLink
      summary: E-mails a single-use sign-in link, whether or not the address has an account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MagicLinkRequest' }
      responses:
        '204': { description: The mail server accepted the e-mail. }
        default: { $ref: '#/components/responses/Error' }
  /auth/magic/open:
    get:
      operationId: getMagicLinkPage
      summary: Serves the page that opens `covey://magic?token=` in the app. It does not use up the link.
      security: []
      parameters:
        - { name: token, in: query, schema: { type: string, maxLength: 512 } }
      responses:
        '200':
          {
            description: The landing page.,
            content: { text/html: { schema: { type: string } } },
          }
        default: { $ref: '#/components/responses/Error' }
  /auth/magic/redeem:
    post:
      operationId: redeemMagicLink
      summary: Uses up a magic link and signs in, creating the account if the address has none.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MagicLinkRedemption' }
      responses:
        '200':
          {
            description: The new session.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Session' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the signed-in user.
      responses:
        '200':
          {
            description: The user.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/User' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      summary: Changes the given settings.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          {
            description: The user.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/User' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteCurrentUser
      summary: Deletes the account and its personal data, and anonymizes the rest.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: setPassword
      summary: Sets the password and revokes the user's other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordUpdate' }
      responses:
        '200':
          {
            description: The user.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/User' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /places:
    get:
      operationId: listPlaces
      summary: Lists the user's saved places by label.
      responses:
        '200':
          {
            description: The places.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/PlaceList' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: savePlace
      summary: Saves a place, replacing the one with the same label. A user has at most 20.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlaceInput' }
      responses:
        '200':
          {
            description: The place.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/Place' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /places/{id}:
    delete:
      operationId: deletePlace
      summary: Deletes a saved place.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: The place is deleted. }
        default: { $ref: '#/components/responses/Error' }
components:
  schemas:
    Role:
      type: string
      enum: [driver, moderator, adOperator]
    EmailAddress:
      type: string
      description: Case and surrounding spaces are ignored.
      maxLength: 320
    NewPassword:
      type: string
      description: At most 72 bytes of UTF-8.
      minLength: 8
      maxLength: 72
    DisplayName:
      type: string
      description: A first name, or empty. Only the user and moderators see it.
      maxLength: 40
    AlertDistance:
      type: number
      format: double
      minimum: 0.5
      maximum: 5
    User:
      type: object
      required:
        [
          id,
          email,
          displayName,
          role,
          audioEnabled,
          alertDistanceMi,
          sharingEnabled,
          notificationsEnabled,
          isOnboarded,
          hasPassword,
          suspended,
          trust,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { $ref: '#/components/schemas/DisplayName' }
        role: { $ref: '#/components/schemas/Role' }
        audioEnabled: { type: boolean }
        alertDistanceMi: { $ref: '#/components/schemas/AlertDistance' }
        sharingEnabled:
          { type: boolean, description: Off until the user turns it on. }
        notificationsEnabled: { type: boolean }
        isOnboarded: { type: boolean }
        hasPassword: { type: boolean }
        suspended: { type: boolean }
        trust: { type: integer, minimum: 0, maximum: 100 }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        displayName: { $ref: '#/components/schemas/DisplayName' }
        audioEnabled: { type: boolean }
        alertDistanceMi: { $ref: '#/components/schemas/AlertDistance' }
        sharingEnabled: { type: boolean }
        notificationsEnabled: { type: boolean }
        isOnboarded: { type: boolean }
    Session:
      type: object
      required: [accessToken, refreshToken, user]
      properties:
        accessToken: { type: string, description: Valid for 15 minutes. }
        refreshToken: { type: string, description: Valid for 90 days. }
        user: { $ref: '#/components/schemas/User' }
        shouldSetPassword:
          type: boolean
          description: True when a magic link was for a password reset or removed an unverified password.
    SignUpRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { $ref: '#/components/schemas/NewPassword' }
        displayName: { $ref: '#/components/schemas/DisplayName' }
    LoginRequest:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        password: { type: string, maxLength: 256 }
    RefreshTokenRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, maxLength: 1024 }
    MagicLinkPurpose:
      type: string
      enum: [signIn, resetPassword]
    MagicLinkRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/EmailAddress' }
        purpose: { $ref: '#/components/schemas/MagicLinkPurpose' }
    MagicLinkRedemption:
      type: object
      required: [token]
      properties:
        token: { type: string, maxLength: 512 }
    PasswordUpdate:
      type: object
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/NewPassword' }
        currentPassword:
          type: string
          maxLength: 256
          description: Not needed for 30 minutes after a magic link, or when the account has no password.
    PlaceInput:
      type: object
      required: [label, lat, lng]
      properties:
        label:
          {
            type: string,
            minLength: 1,
            maxLength: 40,
            description: 'The app uses `Home` and `Work`.',
          }
        address:
          {
            type: string,
            maxLength: 200,
            description: The street or intersection.,
          }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    Place:
      type: object
      required: [id, label, address, lat, lng]
      properties:
        id: { type: string, format: uuid }
        label: { type: string }
        address: { type: string }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    PlaceList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Place' }
