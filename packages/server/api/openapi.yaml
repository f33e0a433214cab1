openapi: 3.0.3
info:
  title: Covey API
  version: 1.0.0
  description: |
    Times are UTC; days, weekdays and times of day are in America/Phoenix.
    Distances are miles. A `geometry` is an encoded polyline of precision 5.
    The scopes of `bearerAuth` are the roles that may call an operation.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports whether this node is ready to serve.
      security: []
      responses:
        '200': { description: The node is ready. }
        default: { $ref: '#/components/responses/Error' }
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
  /routes/suggest:
    post:
      operationId: suggestPath
      summary: Finds the fastest path through the waypoints at current speeds.
      description: |
        Refusals (422): `outside_coverage` and `no_road_nearby`, each with a
        field error for `waypoints.N`; `waypoints_too_close`; `no_path`; and
        `no_different_path` when `avoidRouteIds` leaves no reasonable alternate.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SuggestInput' }
      responses:
        '200':
          description: The path.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestedPath' }
        default: { $ref: '#/components/responses/Error' }
  /routes/match:
    post:
      operationId: matchRecording
      summary: Matches a recorded drive to the roads, as it was driven.
      description: |
        Refusals (422): `recording_too_short`, `recording_too_long`,
        `recording_unordered` and `outside_coverage`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MatchInput' }
      responses:
        '200':
          description: The path.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SuggestedPath' }
        default: { $ref: '#/components/responses/Error' }
  /roads/search:
    get:
      operationId: searchRoads
      summary: Finds up to 10 streets and intersections, best match first.
      parameters:
        - name: q
          in: query
          required: true
          description: A street, or two streets, such as `Ray Rd & Dobson`.
          schema: { type: string, maxLength: 100 }
        - name: lat
          in: query
          description: With `lng`, the point that results should be near.
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lng
          in: query
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: The matches.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items: { $ref: '#/components/schemas/SearchResult' }
        default: { $ref: '#/components/responses/Error' }
  /roads/label:
    get:
      operationId: getPointLabel
      summary: Names a point by its nearest street and cross street.
      description: 'Refusals (422): `outside_coverage` and `no_road_nearby`.'
      parameters:
        - name: lat
          in: query
          required: true
          schema: { type: number, format: double, minimum: -90, maximum: 90 }
        - name: lng
          in: query
          required: true
          schema: { type: number, format: double, minimum: -180, maximum: 180 }
      responses:
        '200':
          description: The label.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointLabel' }
        default: { $ref: '#/components/responses/Error' }
  /roads/network:
    get:
      operationId: getRoadNetwork
      summary: Describes the current road network.
      responses:
        '200':
          description: The network.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoadNetwork' }
        default: { $ref: '#/components/responses/Error' }
  /routes:
    get:
      operationId: listRoutes
      summary: Lists the user's routes, oldest first, with their current conditions.
      responses:
        '200':
          description: The routes.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/RouteList' } },
            }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRoute
      summary: Saves a route.
      description: 'Error codes: `route_name_taken`, `route_limit_reached`, `route_too_long`, `outside_coverage`, `unknown_segment`, `segments_disconnected`, `geometry_mismatch`.'
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/RouteInput' } },
          }
      responses:
        '201':
          description: The route.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/Route' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: getRoute
      summary: Returns a route with its current conditions.
      responses:
        '200':
          description: The route.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/Route' } },
            }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateRoute
      summary: Replaces a route's name, color and path.
      description: After a change of path, earlier trips no longer count toward `typicalMin`.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/RouteInput' } },
          }
      responses:
        '200':
          description: The route.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/Route' } },
            }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRoute
      summary: Deletes a route with its reminders and makes its trips anonymous.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/segments:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: listRouteSegments
      summary: Lists a route's segments in driving order. They change only with the route's `updatedAt`.
      responses:
        '200':
          description: The segments.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/RouteSegmentList' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/forecast:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: getRouteForecast
      summary: Estimates the driving time for a departure in 30 and in 60 minutes.
      responses:
        '200':
          description: The estimates.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/RouteForecast' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /route-groups:
    get:
      operationId: listRouteGroups
      summary: Lists the user's groups of alternates.
      responses:
        '200':
          description: The groups.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/RouteGroupList' } },
            }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRouteGroup
      summary: Groups routes as alternates. A route leaves the group that it was in.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/RouteGroupInput' } },
          }
      responses:
        '201':
          description: The group.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/RouteGroup' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /route-groups/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: updateRouteGroup
      summary: Replaces a group's routes and, when given, its name.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/RouteGroupInput' } },
          }
      responses:
        '200':
          description: The group.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/RouteGroup' } },
            }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRouteGroup
      summary: Deletes a group and keeps its routes.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /reminders:
    get:
      operationId: listReminders
      summary: Lists the departure reminders of all the user's routes.
      responses:
        '200':
          description: The reminders.
          content:
            {
              application/json:
                {
                  schema:
                    { $ref: '#/components/schemas/DepartureReminderList' },
                },
            }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createReminder
      summary: Adds a departure reminder to a route.
      description: 'Error codes: `reminder_limit_reached` (3 per route).'
      requestBody:
        required: true
        content:
          {
            application/json:
              {
                schema: { $ref: '#/components/schemas/DepartureReminderInput' },
              },
          }
      responses:
        '201':
          description: The reminder.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/DepartureReminder' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /reminders/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: updateReminder
      summary: Replaces a departure reminder.
      requestBody:
        required: true
        content:
          {
            application/json:
              {
                schema: { $ref: '#/components/schemas/DepartureReminderInput' },
              },
          }
      responses:
        '200':
          description: The reminder.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/DepartureReminder' } },
            }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteReminder
      summary: Deletes a departure reminder.
      responses:
        '204': { description: Deleted. }
        default: { $ref: '#/components/responses/Error' }
  /trips/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    put:
      operationId: saveTrip
      summary: Registers, renews, reroutes or ends a trip whose id the app generated.
      description: |
        The call can be repeated. The app repeats it every 10 minutes of a
        drive: the server closes a trip after 30 minutes without one, and when
        the user starts another. A later call reopens or ends such a trip. A
        trip that the app ended no longer changes.
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/TripInput' } },
          }
      responses:
        '200':
          description: The trip.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/Trip' } },
            }
        default: { $ref: '#/components/responses/Error' }
    get:
      operationId: getTrip
      summary: Returns a trip with the effect of the user's reports.
      responses:
        '200':
          description: The trip.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/TripDetail' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/trips:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: listRouteTrips
      summary: Lists the last 10 trips that the user ended on a route, newest first.
      responses:
        '200':
          description: The trips.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/TripList' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    post:
      operationId: createReport
      summary: Reports an incident, or confirms an active one of that type within 0.2 miles.
      description: |
        A retry with the same `clientReportId` returns the first result and changes nothing.
        Refusals: 429 `report_rate_limited` (with `retryAfterSeconds`), 422 `report_too_old`,
        422 `outside_coverage`, 422 `no_road_nearby`, 403 `account_suspended`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '200':
          description: The new or confirmed incident.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReportResult' }
        default: { $ref: '#/components/responses/Error' }
  /incidents:
    get:
      operationId: listIncidents
      summary: Lists active incidents.
      description: |
        With `routeId`, the incidents on that route in route order, each once and with `offsetMi`.
        Otherwise at most 2,000: spoken ones first, then the newest.
      parameters:
        - name: routeId
          in: query
          schema: { type: string, format: uuid }
        - name: bbox
          in: query
          description: '`west,south,east,north` in degrees.'
          schema: { type: string, maxLength: 120 }
      responses:
        '200':
          description: The active incidents.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentList' }
        default: { $ref: '#/components/responses/Error' }
  /incidents/{id}:
    get:
      operationId: getIncident
      summary: Returns an active or cleared incident with the caller's own vote, flag and authorship.
      description: A hidden or removed incident is 404 `incident_not_found`.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The incident.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentDetail' }
        default: { $ref: '#/components/responses/Error' }
  /incidents/{id}/vote:
    put:
      operationId: voteOnIncident
      summary: Sets or changes the caller's one vote.
      description: |
        Refusals: 409 `incident_ended`, 429 `rate_limited`, 403 `account_suspended`.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [vote]
              properties:
                vote: { $ref: '#/components/schemas/Vote' }
      responses:
        '200':
          description: The incident after the vote.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentDetail' }
        default: { $ref: '#/components/responses/Error' }
  /incidents/{id}/flags:
    post:
      operationId: flagIncident
      summary: Flags a community report for the moderators. A repeated flag changes nothing.
      description: |
        Refusals: 422 `incident_not_flaggable` (a public incident), 429 `rate_limited`,
        403 `account_suspended`.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [reason]
              properties:
                reason: { $ref: '#/components/schemas/FlagReason' }
      responses:
        '204': { description: The flag is stored. }
        default: { $ref: '#/components/responses/Error' }
  /incidents/{id}/alerts:
    post:
      operationId: acknowledgeIncidentAlert
      summary: Counts the caller, once, as warned by this incident.
      description: Nothing is stored for a caller with sharing off.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: The alert is acknowledged. }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/speeds:
    get:
      operationId: getRouteSpeeds
      summary: Returns the current speeds on a route. A segment that is not listed is grey.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          description: The speeds.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteSpeeds' }
        default: { $ref: '#/components/responses/Error' }
  /traffic/map:
    get:
      operationId: getTrafficMap
      summary: Returns at most 400 colored lines for a map viewport.
      parameters:
        - name: bbox
          in: query
          required: true
          description: '`west,south,east,north` in degrees.'
          schema: { type: string, maxLength: 120 }
        - name: zoom
          in: query
          required: true
          description: The web Mercator zoom level, with tiles of 256 points. It selects the road classes and the detail.
          schema: { type: number, format: double, minimum: 0, maximum: 22 }
      responses:
        '200':
          description: The lines, in drawing order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TrafficMap' }
        default: { $ref: '#/components/responses/Error' }
  /routes/{id}/community:
    get:
      operationId: getRouteCommunity
      summary: Returns today's drivers on a route, their speeds and their reports, as aggregates.
      parameters:
        - $ref: '#/components/parameters/ResourceId'
        - name: includeDetails
          in: query
          description: False leaves `sections` and `reports` empty, which is much cheaper.
          schema: { type: boolean, default: true }
      responses:
        '200':
          description: The community.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteCommunity' }
        default: { $ref: '#/components/responses/Error' }
  /ads/next:
    get:
      operationId: getNextAd
      summary: Chooses an ad for the caller and reserves one impression of it.
      description: Takes no position. In a drive, progress comes from the trip's last probe.
      parameters:
        - {
            name: kind,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/AdKind' },
          }
        - name: tripId
          in: query
          description: The active trip. Only targets still ahead on its route qualify.
          schema: { type: string, format: uuid }
        - name: routeId
          in: query
          description: Only targets on this route qualify.
          schema: { type: string, format: uuid }
      responses:
        '200':
          description: The ad, with a single-use delivery id.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/AdDelivery' } },
            }
        '204': { description: No ad fits. }
        default: { $ref: '#/components/responses/Error' }
  /ads/impression:
    post:
      operationId: recordAdImpression
      summary: Counts a delivery, once. An unknown or expired id is a 404.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [deliveryId]
              properties:
                deliveryId: { type: string, format: uuid }
      responses:
        '204': { description: The delivery is counted. }
        default: { $ref: '#/components/responses/Error' }
  /ads/deliveries/{id}/outcome:
    put:
      operationId: recordAdOutcome
      summary: Records how a counted audio ad ended. The first outcome stands.
      parameters: [{ $ref: '#/components/parameters/ResourceId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [outcome]
              properties:
                outcome: { $ref: '#/components/schemas/AdOutcome' }
      responses:
        '204': { description: The outcome is recorded. }
        default: { $ref: '#/components/responses/Error' }
  /ads/deliveries/{id}/tap:
    put:
      operationId: recordAdTap
      summary: Records, once, that the driver opened the offer of a counted delivery.
      parameters: [{ $ref: '#/components/parameters/ResourceId' }]
      responses:
        '204': { description: The tap is recorded. }
        default: { $ref: '#/components/responses/Error' }
  /ads/heard:
    get:
      operationId: listHeardAds
      summary: Lists the audio ads that started during one of the caller's trips.
      parameters:
        - {
            name: tripId,
            in: query,
            required: true,
            schema: { type: string, format: uuid },
          }
      responses:
        '200':
          description: The ads in the order heard, without hidden ones.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/SponsoredAd' },
                    }
        default: { $ref: '#/components/responses/Error' }
  /ads/hidden/{id}:
    put:
      operationId: hideAd
      summary: Stops serving an ad to the caller.
      parameters: [{ $ref: '#/components/parameters/ResourceId' }]
      responses:
        '204': { description: The ad is hidden. }
        default: { $ref: '#/components/responses/Error' }
  /ad-images/{id}:
    get:
      operationId: getAdImage
      summary: Returns an uploaded ad image.
      security: []
      parameters: [{ $ref: '#/components/parameters/ResourceId' }]
      responses:
        '200':
          description: The image, which never changes.
          headers:
            Cache-Control: { required: true, schema: { type: string } }
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/ads:
    get:
      operationId: listAds
      summary: Lists ads, newest first.
      security: [{ bearerAuth: [adOperator] }]
      parameters:
        - {
            name: status,
            in: query,
            schema: { $ref: '#/components/schemas/AdStatus' },
          }
        - name: search
          in: query
          description: Words to find in the title, the offer or a target's label.
          schema: { type: string, maxLength: 100 }
        - {
            name: offset,
            in: query,
            schema: { type: integer, minimum: 0, maximum: 1000000 },
          }
      responses:
        '200':
          description: Up to 50 ads.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/AdPage' } },
            }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createAd
      summary: Creates an ad.
      security: [{ bearerAuth: [adOperator] }]
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/AdInput' } },
          }
      responses:
        '201':
          description: The ad.
          content:
            {
              application/json: { schema: { $ref: '#/components/schemas/Ad' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /admin/ads/{id}:
    parameters: [{ $ref: '#/components/parameters/ResourceId' }]
    get:
      operationId: getAd
      summary: Returns an ad.
      security: [{ bearerAuth: [adOperator] }]
      responses:
        '200':
          description: The ad.
          content:
            {
              application/json: { schema: { $ref: '#/components/schemas/Ad' } },
            }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateAd
      summary: Replaces an ad's content, target, schedule and limits.
      security: [{ bearerAuth: [adOperator] }]
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/AdInput' } },
          }
      responses:
        '200':
          description: The ad.
          content:
            {
              application/json: { schema: { $ref: '#/components/schemas/Ad' } },
            }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteAd
      summary: Deletes an ad and its results.
      security: [{ bearerAuth: [adOperator] }]
      responses:
        '204': { description: The ad is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /admin/ads/{id}/active:
    put:
      operationId: setAdActive
      summary: Pauses or resumes an ad.
      security: [{ bearerAuth: [adOperator] }]
      parameters: [{ $ref: '#/components/parameters/ResourceId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [active]
              properties:
                active: { type: boolean }
      responses:
        '200':
          description: The ad.
          content:
            {
              application/json: { schema: { $ref: '#/components/schemas/Ad' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /admin/ads/{id}/duplicate:
    post:
      operationId: duplicateAd
      summary: Creates a paused copy of an ad, without its results.
      security: [{ bearerAuth: [adOperator] }]
      parameters: [{ $ref: '#/components/parameters/ResourceId' }]
      responses:
        '201':
          description: The copy.
          content:
            {
              application/json: { schema: { $ref: '#/components/schemas/Ad' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /admin/ads/{id}/report:
    get:
      operationId: getAdReport
      summary: Returns an ad's daily results.
      security: [{ bearerAuth: [adOperator] }]
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - {
            name: dayCount,
            in: query,
            schema: { $ref: '#/components/schemas/AdReportDayCount' },
          }
      responses:
        '200':
          description: The report.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/AdReport' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /admin/ads/{id}/report.csv:
    get:
      operationId: exportAdReport
      summary: Returns an ad's daily results as CSV.
      security: [{ bearerAuth: [adOperator] }]
      parameters:
        - { $ref: '#/components/parameters/ResourceId' }
        - {
            name: dayCount,
            in: query,
            schema: { $ref: '#/components/schemas/AdReportDayCount' },
          }
      responses:
        '200':
          description: One row per day, then the total.
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /admin/ad-images:
    post:
      operationId: uploadAdImage
      summary: Re-encodes and stores a JPEG, PNG or WebP image of at most 2.5 MB and 25 megapixels.
      security: [{ bearerAuth: [adOperator] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [image]
              properties:
                image: { type: string, description: The file in base64. }
      responses:
        '201':
          description: The value for an ad's `imageUrl`.
          content:
            application/json:
              schema:
                type: object
                required: [imageUrl]
                properties:
                  imageUrl: { type: string }
        default: { $ref: '#/components/responses/Error' }
  /admin/ad-targets/section:
    post:
      operationId: findAdTargetsBetween
      summary: Returns the roads that lead from one map point to another, one target per road.
      security: [{ bearerAuth: [adOperator] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [from, to]
              properties:
                from: { $ref: '#/components/schemas/Point' }
                to: { $ref: '#/components/schemas/Point' }
      responses:
        '200':
          description: The targets in driving order.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/AdTargetList' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /admin/ad-targets/radius:
    post:
      operationId: findAdTargetAround
      summary: Returns the main roads within a radius, as one target.
      security: [{ bearerAuth: [adOperator] }]
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/AdCircle' } },
          }
      responses:
        '200':
          description: One target.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/AdTargetList' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /admin/ad-targets/roads:
    get:
      operationId: searchAdRoads
      summary: Finds main roads by name, one result per direction and continuous length.
      security: [{ bearerAuth: [adOperator] }]
      parameters:
        - {
            name: search,
            in: query,
            required: true,
            schema: { type: string, minLength: 1, maxLength: 100 },
          }
      responses:
        '200':
          description: Up to 12 roads.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/AdRoad' },
                    }
        default: { $ref: '#/components/responses/Error' }
  /admin/ad-targets/segments:
    post:
      operationId: describeAdSegments
      summary: Returns segments as targets, one per road and direction.
      security: [{ bearerAuth: [adOperator] }]
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/AdSegmentSelection' } },
          }
      responses:
        '200':
          description: The targets.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/AdTargetList' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /admin/ad-targets/audience:
    post:
      operationId: getAdAudience
      summary: Counts the drivers with a saved route on any of the segments.
      security: [{ bearerAuth: [adOperator] }]
      requestBody:
        required: true
        content:
          {
            application/json:
              { schema: { $ref: '#/components/schemas/AdSegmentSelection' } },
          }
      responses:
        '200':
          description: The audience.
          content:
            {
              application/json:
                { schema: { $ref: '#/components/schemas/AdAudience' } },
            }
        default: { $ref: '#/components/responses/Error' }
  /moderation/queue:
    get:
      operationId: listModerationCases
      summary: Lists up to 200 flagged and disputed reports, hidden ones first.
      security: [{ bearerAuth: [moderator] }]
      responses:
        '200':
          {
            description: The queue.,
            content:
              {
                application/json:
                  {
                    schema: { $ref: '#/components/schemas/ModerationCaseList' },
                  },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /moderation/incidents/{id}:
    get:
      operationId: getModerationCase
      summary: Returns the evidence on any incident, with its reporter's recent reports.
      security: [{ bearerAuth: [moderator] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '200':
          {
            description: The case.,
            content:
              {
                application/json:
                  {
                    schema:
                      { $ref: '#/components/schemas/ModerationCaseDetail' },
                  },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /moderation/incidents/{id}/decisions:
    post:
      operationId: decideModerationCase
      summary: Keeps, removes or clears an incident, and resolves its flags.
      security: [{ bearerAuth: [moderator] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CaseDecisionInput' }
      responses:
        '204': { description: The decision is applied and logged. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions:
    get:
      operationId: listSuspendedUsers
      summary: Lists suspended users, 50 at a time, in the order of their ids.
      security: [{ bearerAuth: [moderator] }]
      parameters:
        - {
            name: after,
            in: query,
            description: The `nextCursor` of the previous page.,
            schema: { type: string, format: uuid },
          }
      responses:
        '200':
          {
            description: One page.,
            content:
              {
                application/json:
                  { schema: { $ref: '#/components/schemas/ReporterPage' } },
              },
          }
        default: { $ref: '#/components/responses/Error' }
  /moderation/suspensions/{id}:
    put:
      operationId: suspendUser
      summary: Stops a user from reporting, voting, flagging and sharing speeds. A moderator cannot be suspended.
      security: [{ bearerAuth: [moderator] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: The user is suspended. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: reinstateUser
      summary: Ends a suspension.
      security: [{ bearerAuth: [moderator] }]
      parameters:
        - $ref: '#/components/parameters/ResourceId'
      responses:
        '204': { description: The user is not suspended. }
        default: { $ref: '#/components/responses/Error' }
  /moderation/log:
    get:
      operationId: listModerationLog
      summary: Lists decisions, 50 at a time, newest first.
      security: [{ bearerAuth: [moderator] }]
      parameters:
        - {
            name: before,
            in: query,
            description: The `nextCursor` of the previous page.,
            schema: { type: integer, format: int64, minimum: 1 },
          }
      responses:
        '200':
          {
            description: One page.,
            content:
              {
                application/json:
                  {
                    schema: { $ref: '#/components/schemas/ModerationLogPage' },
                  },
              },
          }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ResourceId:
      {
        name: id,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
  responses:
    Error:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [status, code, title]
      properties:
        status: { type: integer }
        code:
          {
            type: string,
            description: 'Stable identifier, such as `route_name_taken`.',
          }
        title:
          {
            type: string,
            description: A sentence that the app can show to the user.,
          }
        fieldErrors:
          type: object
          description: One sentence per invalid field, by the field's dotted path.
          additionalProperties: { type: string }
        retryAfterSeconds: { type: integer }
    Point:
      type: object
      required: [lat, lng]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
    Bounds:
      type: object
      required: [south, west, north, east]
      properties:
        south: { type: number, format: double }
        west: { type: number, format: double }
        north: { type: number, format: double }
        east: { type: number, format: double }
    RoadClass:
      type: string
      enum: [freeway, ramp, arterial, collector, residential]
    Direction:
      type: string
      description: The signed direction of a freeway, or the compass direction of a street.
      enum: [north, south, east, west]
    Road:
      type: object
      description: What a driver calls one side of a road.
      required: [name, roadClass]
      properties:
        name:
          type: string
          description: '`I-10`, `Loop 202` or `Baseline Rd`. A ramp has the name of its freeway. Empty for an unnamed road.'
        ref:
          {
            type: string,
            description: 'The route number on the shield: `I-10`, `US 60`, `SR 51` or `Loop 202`.',
          }
        direction: { $ref: '#/components/schemas/Direction' }
        roadClass: { $ref: '#/components/schemas/RoadClass' }
        crossStreet: { type: string, description: The nearest cross street. }
    TrafficColor:
      type: string
      enum: [green, yellow, red, darkRed, grey]
    DriverCount:
      type: integer
      minimum: 3
      description: A number of drivers. The field is absent when there are fewer than 3.
    Weekdays:
      type: array
      description: 0 is Sunday.
      minItems: 1
      maxItems: 7
      uniqueItems: true
      items: { type: integer, minimum: 0, maximum: 6 }
    TimeOfDay:
      type: string
      description: '`HH:mm` in America/Phoenix.'
      pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$'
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
    SuggestInput:
      type: object
      required: [waypoints]
      properties:
        waypoints:
          type: array
          description: The start, any stops, and the end.
          minItems: 2
          maxItems: 10
          items: { $ref: '#/components/schemas/Point' }
        avoidRouteIds:
          type: array
          description: The caller's routes that the path must differ from.
          maxItems: 20
          items: { type: string, format: uuid }
    Fix:
      type: object
      required: [lat, lng, accuracyM, recordedAt]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        accuracyM:
          type: number
          format: double
          description: A fix is dropped when this is over 50 or negative.
        recordedAt: { type: string, format: date-time }
    MatchInput:
      type: object
      required: [fixes]
      properties:
        fixes:
          type: array
          description: Oldest first. More than 14,400 (four hours at 1 Hz) gives `recording_too_long`.
          items: { $ref: '#/components/schemas/Fix' }
    SuggestedPath:
      type: object
      required:
        [geometry, segmentIds, lengthMi, estimateMin, mainRoads, offNetworkMi]
      properties:
        geometry: { type: string }
        segmentIds:
          type: array
          items: { type: string }
        lengthMi: { type: number, format: double }
        estimateMin: { type: number, format: double }
        mainRoads:
          type: array
          description: Up to three roads that cover most of the path, in driving order.
          items: { $ref: '#/components/schemas/Road' }
        offNetworkMi:
          type: number
          format: double
          description: The length of a recording that follows no known road.
    SearchResult:
      type: object
      required: [kind, label, lat, lng]
      properties:
        kind: { type: string, enum: [street, intersection] }
        label:
          type: string
          description: '`Ray Rd` or `Ray Rd & Dobson Rd`.'
        detail:
          type: string
          description: Where it is, such as `Near Price Rd`.
        lat: { type: number, format: double }
        lng: { type: number, format: double }
    PointLabel:
      type: object
      required: [label]
      properties:
        label: { type: string }
    RoadNetwork:
      type: object
      required: [version, name, coverage, segmentCount]
      properties:
        version:
          type: integer
          format: int64
          description: Increases with each import; 0 before the first.
        name: { type: string }
        attribution:
          type: string
          description: The credit to show wherever roads from this network are drawn.
        coverage: { $ref: '#/components/schemas/Bounds' }
        segmentCount: { type: integer }
    RouteMode:
      type: string
      enum: [planned, recorded]
    Waypoint:
      type: object
      required: [lat, lng, label]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        label: { type: string, maxLength: 120 }
    RouteInput:
      type: object
      required: [name, color, mode, geometry, segmentIds]
      properties:
        name:
          type: string
          maxLength: 200
          description: 1 to 40 characters after trimming; unique per user without regard to case.
        color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
        mode: { $ref: '#/components/schemas/RouteMode' }
        geometry: { type: string, minLength: 2, maxLength: 200000 }
        segmentIds:
          type: array
          maxItems: 5000
          items: { type: string, maxLength: 64 }
        waypoints:
          type: array
          description: Start, stops and end. Without it, the ends of `geometry`, labeled with their roads.
          minItems: 2
          maxItems: 25
          items: { $ref: '#/components/schemas/Waypoint' }
        alternateOfRouteId:
          type: string
          format: uuid
          description: Puts the route in that route's group, which is created when there is none.
    TrafficRun:
      type: object
      description: Consecutive segments of one color.
      required: [color, lengthMi]
      properties:
        color: { $ref: '#/components/schemas/TrafficColor' }
        lengthMi: { type: number, format: double }
    Route:
      type: object
      required:
        [
          id,
          name,
          color,
          mode,
          geometry,
          segmentIds,
          networkVersion,
          waypoints,
          lengthMi,
          mainRoads,
          regions,
          typicalMin,
          estimateMin,
          delayMin,
          incidentCount,
          isClosed,
          liveShare,
          trafficRuns,
          createdAt,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        color: { type: string }
        mode: { $ref: '#/components/schemas/RouteMode' }
        groupId: { type: string, format: uuid }
        geometry: { type: string }
        segmentIds: { type: array, items: { type: string } }
        networkVersion:
          type: integer
          format: int64
          description: The road network that `segmentIds` belong to.
        waypoints:
          { type: array, items: { $ref: '#/components/schemas/Waypoint' } }
        lengthMi: { type: number, format: double }
        mainRoads:
          type: array
          description: The roads that carry most of the route, in driving order.
          items: { $ref: '#/components/schemas/Road' }
        regions:
          type: array
          description: The regions of the `incidents:{region}` channels that the route crosses.
          items: { type: string }
        typicalMin: { type: number, format: double }
        estimateMin: { type: number, format: double }
        delayMin:
          {
            type: number,
            format: double,
            description: '`estimateMin` less `typicalMin`; negative when faster than usual.',
          }
        incidentCount: { type: integer }
        isClosed:
          { type: boolean, description: A full closure is on the route. }
        liveShare:
          {
            type: number,
            format: double,
            description: 'The share of the length that has a live speed, from 0 to 1.',
          }
        trafficRuns:
          { type: array, items: { $ref: '#/components/schemas/TrafficRun' } }
        driversToday: { $ref: '#/components/schemas/DriverCount' }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    RouteList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Route' } }
    RouteSegment:
      type: object
      description: The part of one segment that a route covers, or a section off the road network.
      required: [offsetMi, lengthMi, freeFlowMph, road, isTunnel]
      properties:
        segmentId: { type: string, description: Absent off the road network. }
        offsetMi:
          {
            type: number,
            format: double,
            description: Where it starts along the route's `geometry`.,
          }
        lengthMi: { type: number, format: double }
        freeFlowMph: { type: number, format: double }
        road: { $ref: '#/components/schemas/Road' }
        isTunnel: { type: boolean }
    RouteSegmentList:
      type: object
      required: [items, regions]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/RouteSegment' } }
        regions: { type: array, items: { type: string } }
    RouteForecast:
      type: object
      description: A field is absent when there is no history for that hour.
      properties:
        in30Min: { type: number, format: double }
        in60Min: { type: number, format: double }
    RouteGroupInput:
      type: object
      required: [routeIds]
      properties:
        name:
          type: string
          maxLength: 200
          description: 1 to 40 characters after trimming. A new group is named after the first route's destination by default.
        routeIds:
          type: array
          minItems: 1
          maxItems: 20
          uniqueItems: true
          items: { type: string, format: uuid }
    RouteGroup:
      type: object
      description: Alternates of one trip. A group is deleted when its last route leaves.
      required: [id, name, routeIds]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        routeIds: { type: array, items: { type: string, format: uuid } }
    RouteGroupList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/RouteGroup' } }
    DepartureReminderInput:
      type: object
      required: [routeId, weekdays, time]
      properties:
        routeId: { type: string, format: uuid }
        weekdays: { $ref: '#/components/schemas/Weekdays' }
        time: { $ref: '#/components/schemas/TimeOfDay' }
    DepartureReminder:
      type: object
      required: [id, routeId, weekdays, time]
      properties:
        id: { type: string, format: uuid }
        routeId: { type: string, format: uuid }
        weekdays: { $ref: '#/components/schemas/Weekdays' }
        time: { $ref: '#/components/schemas/TimeOfDay' }
    DepartureReminderList:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/DepartureReminder' },
          }
    TripInput:
      type: object
      required: [routeId, startedAt]
      properties:
        routeId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt:
          { type: string, format: date-time, description: Ends the trip. }
        distanceMi: { type: number, format: double, minimum: 0, maximum: 2000 }
        coveredShare:
          type: number
          format: double
          minimum: 0
          maximum: 1
          description: The share of the route that was driven. From 0.9, the trip counts toward `typicalMin`.
    Trip:
      type: object
      required: [id, routeId, startedAt, distanceMi, isComplete, reportsMade]
      properties:
        id: { type: string, format: uuid }
        routeId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        actualMin: { type: number, format: double }
        distanceMi: { type: number, format: double }
        isComplete:
          { type: boolean, description: The trip counts toward `typicalMin`. }
        reportsMade: { type: integer }
    TripList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Trip' } }
    TripReport:
      type: object
      required: [incident]
      properties:
        incident: { $ref: '#/components/schemas/Incident' }
        warnedCount: { $ref: '#/components/schemas/DriverCount' }
    TripDetail:
      type: object
      required: [trip, reports]
      properties:
        trip: { $ref: '#/components/schemas/Trip' }
        reports:
          { type: array, items: { $ref: '#/components/schemas/TripReport' } }
    IncidentType:
      type: string
      enum:
        - crash
        - stalledVehicle
        - debris
        - roadwork
        - police
        - heavySlowdown
        - weatherHazard
    IncidentSource:
      type: string
      enum: [public, community]
    IncidentStatus:
      type: string
      description: An expired incident is `cleared`; one hidden by flags is `removed`.
      enum: [active, cleared, removed]
    Vote:
      type: string
      enum: [still, gone]
    FlagReason:
      type: string
      enum: [inaccurate, offensive, spam, other]
    Incident:
      type: object
      required:
        - id
        - type
        - source
        - lat
        - lng
        - segmentId
        - segmentIds
        - road
        - note
        - confirms
        - dismisses
        - status
        - isClosure
        - isSpoken
        - version
        - createdAt
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/IncidentType' }
        source: { $ref: '#/components/schemas/IncidentSource' }
        lat: { type: number, format: double }
        lng: { type: number, format: double }
        segmentId:
          type: string
          description: The segment that `lat` and `lng` lie on.
        segmentIds:
          type: array
          description: Every affected segment, `segmentId` first. The incident is on a route that has any of them.
          items: { type: string }
        road: { $ref: '#/components/schemas/Road' }
        note:
          type: string
          description: The reporter's note, or a public incident's lane status. May be empty. Never spoken.
        confirms: { type: integer }
        dismisses: { type: integer }
        status: { $ref: '#/components/schemas/IncidentStatus' }
        isClosure:
          type: boolean
          description: The road, or the ramp if `road.roadClass` is `ramp`, is fully closed.
        isSpoken:
          type: boolean
          description: False for city permit points, which are shown on maps but never alert.
        version:
          type: integer
          description: Rises with every change. Keep the copy with the highest version.
        createdAt: { type: string, format: date-time }
        expiresAt:
          type: string
          format: date-time
          description: Absent on a public incident without a planned end.
        offsetMi:
          type: number
          format: double
          description: Miles from the route's start to the first pass. Present only in a route's incidents, where `road` is the side that the route drives.
    IncidentList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/Incident' }
    IncidentViewer:
      type: object
      description: The caller's own relation to an incident.
      required: [isReporter, hasFlagged]
      properties:
        isReporter: { type: boolean }
        hasFlagged: { type: boolean }
        vote: { $ref: '#/components/schemas/Vote' }
    IncidentDetail:
      allOf:
        - $ref: '#/components/schemas/Incident'
        - type: object
          required: [viewer]
          properties:
            viewer: { $ref: '#/components/schemas/IncidentViewer' }
    ReportInput:
      type: object
      required: [clientReportId, type, lat, lng]
      properties:
        clientReportId:
          type: string
          description: Chosen by the app, unique per user; a UUID suits.
          minLength: 1
          maxLength: 64
          pattern: '^[A-Za-z0-9._:-]+$'
        type: { $ref: '#/components/schemas/IncidentType' }
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        headingDeg:
          type: number
          format: double
          description: Selects the side of the road. Without it, a two-way street is marked in both directions.
          minimum: 0
          maximum: 360
        note: { type: string, maxLength: 140 }
        ageSeconds:
          type: number
          format: double
          description: Seconds since the capture. A report older than 600 is refused.
          minimum: 0
          maximum: 31536000
        tripId:
          type: string
          format: uuid
          description: The trip during which the report was made. It need not be registered yet.
    ReportResult:
      type: object
      required: [incident, isMerged]
      properties:
        incident: { $ref: '#/components/schemas/Incident' }
        isMerged:
          type: boolean
          description: The report confirmed an incident that already existed.
    SpeedSource:
      type: string
      enum: [public, community, blended]
    SegmentSpeed:
      type: object
      description: A grey segment has only `segmentId` and `color`.
      required: [segmentId, color]
      properties:
        segmentId: { type: string }
        color: { $ref: '#/components/schemas/TrafficColor' }
        mph: { type: number, format: double, minimum: 1 }
        source: { $ref: '#/components/schemas/SpeedSource' }
        updatedAt:
          type: string
          format: date-time
          description: The time of the newest measurement, truncated to the minute.
    RouteSpeeds:
      type: object
      required: [items, asOf, isOfficialDataDelayed]
      properties:
        items:
          type: array
          items: { $ref: '#/components/schemas/SegmentSpeed' }
        asOf: { type: string, format: date-time }
        isOfficialDataDelayed: { type: boolean }
    TrafficLine:
      type: object
      description: Consecutive segments of one road, direction and color, moved to the right so that both directions show at the requested zoom.
      required: [geometry, color, roadClass]
      properties:
        geometry: { type: string }
        color: { $ref: '#/components/schemas/TrafficColor' }
        roadClass: { $ref: '#/components/schemas/RoadClass' }
    TrafficMap:
      type: object
      description: '`regionBounds` is the area of `regions`, for `GET /incidents`.'
      required: [lines, regions, regionBounds, asOf, isOfficialDataDelayed]
      properties:
        lines:
          type: array
          maxItems: 400
          items: { $ref: '#/components/schemas/TrafficLine' }
        regions:
          type: array
          description: The regions of the viewport, for `incidents:{region}`. Empty outside the coverage area.
          items: { type: string }
        regionBounds: { $ref: '#/components/schemas/Bounds' }
        asOf: { type: string, format: date-time }
        isOfficialDataDelayed: { type: boolean }
    RouteCommunity:
      type: object
      required: [daily, ahead, sections, reports, asOf]
      properties:
        daily: { $ref: '#/components/schemas/DailyCounts' }
        ahead:
          type: array
          items: { $ref: '#/components/schemas/DriversAhead' }
        sections:
          type: array
          items: { $ref: '#/components/schemas/CommunitySection' }
        reports:
          type: array
          description: Today's community reports on the route, cleared ones included, newest first.
          maxItems: 50
          items: { $ref: '#/components/schemas/CommunityReport' }
        asOf: { type: string, format: date-time }
    DailyCounts:
      type: object
      required: [quarterHours]
      properties:
        driversToday: { $ref: '#/components/schemas/DriverCount' }
        driversNow: { $ref: '#/components/schemas/DriverCount' }
        quarterHours:
          type: array
          description: Every quarter hour from the first with 3 drivers to the current one. Empty when none had 3.
          maxItems: 96
          items: { $ref: '#/components/schemas/QuarterHourCount' }
    QuarterHourCount:
      type: object
      required: [startsAt]
      properties:
        startsAt: { type: string, format: date-time }
        drivers: { $ref: '#/components/schemas/DriverCount' }
    DriversAhead:
      type: object
      description: The other drivers in the 5 miles after a whole mile of the route. The app picks the entry for its own offset, so it sends no position. A mile with fewer than 3 drivers ahead has no entry.
      required: [offsetMi, drivers, mph]
      properties:
        offsetMi: { type: integer }
        drivers: { $ref: '#/components/schemas/DriverCount' }
        mph: { type: integer, description: Their median speed. }
    SpeedTrend:
      type: string
      description: The last 5 minutes against the 5 before.
      enum: [slowing, steady, improving]
    CommunitySection:
      type: object
      description: A stretch of one road, with its drivers of the last 10 minutes. With fewer than 3 it is grey and has no `drivers`, `mph` or `trend`.
      required: [road, offsetMi, lengthMi, color]
      properties:
        road: { $ref: '#/components/schemas/Road' }
        fromStreet: { type: string }
        toStreet: { type: string }
        offsetMi: { type: number, format: double }
        lengthMi: { type: number, format: double }
        color: { $ref: '#/components/schemas/TrafficColor' }
        drivers: { $ref: '#/components/schemas/DriverCount' }
        mph: { type: integer }
        trend: { $ref: '#/components/schemas/SpeedTrend' }
    CommunityReport:
      type: object
      required: [incident, isOwn]
      properties:
        incident: { $ref: '#/components/schemas/Incident' }
        isOwn: { type: boolean, description: Whether the caller reported it. }
        warnedDrivers: { $ref: '#/components/schemas/DriverCount' }
    ClientMessage:
      description: |
        A JSON text message from the app on `GET /ws`, of at most 64 kB. The
        handshake carries the access token as the subprotocol after `bearer`, or
        in an `Authorization` header. Each message is answered, in order, with an
        `ack` or a `refusal` that has its `id`.
      oneOf:
        - $ref: '#/components/schemas/SubscriptionMessage'
        - $ref: '#/components/schemas/ProbeMessage'
        - $ref: '#/components/schemas/PingMessage'
    PingMessage:
      type: object
      description: Tests a silent connection.
      required: [type]
      properties:
        type: { type: string, enum: [ping] }
        id: { type: integer }
    SubscriptionMessage:
      type: object
      required: [type, channel]
      properties:
        type: { type: string, enum: [subscribe, unsubscribe] }
        id: { type: integer }
        channel:
          type: string
          description: '`segments:{ids}` with comma-separated ids, `incidents:{region}` or `community:{routeId}`. A socket holds at most 300 channels and 20,000 segment ids.'
    ProbeMessage:
      type: object
      description: Sent every 30 seconds during the active trip, with `segmentIds` on the route and `position` off it.
      required: [type, mph]
      properties:
        type: { type: string, enum: [probe] }
        id: { type: integer }
        mph:
          type: number
          format: double
          minimum: 0
          maximum: 120
          description: The mean speed since the previous probe, stops included.
        segmentIds:
          type: array
          description: The segments driven since the previous probe, in order, the current one last.
          maxItems: 60
          items: { type: string }
        position: { $ref: '#/components/schemas/ProbePosition' }
    ProbePosition:
      type: object
      required: [lat, lng, headingDeg]
      properties:
        lat: { type: number, format: double, minimum: -90, maximum: 90 }
        lng: { type: number, format: double, minimum: -180, maximum: 180 }
        headingDeg: { type: number, format: double, minimum: 0, maximum: 360 }
    ServerMessage:
      description: |
        A JSON text message from the server on `GET /ws`. Close codes: 1001 the
        node is shutting down, 1009 a message was too large, 4401 the access token
        expired or was revoked, 4408 the client read too slowly, 4429 the account
        has too many sockets.
      oneOf:
        - $ref: '#/components/schemas/AckMessage'
        - $ref: '#/components/schemas/RefusalMessage'
        - $ref: '#/components/schemas/HeartbeatMessage'
        - $ref: '#/components/schemas/SegmentSpeedEvent'
        - $ref: '#/components/schemas/IncidentEvent'
        - $ref: '#/components/schemas/IncidentRemovedEvent'
        - $ref: '#/components/schemas/CommunityUpdateEvent'
    AckMessage:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ack] }
        id: { type: integer }
    RefusalMessage:
      type: object
      description: The message was refused and changed nothing.
      required: [type, code, reason]
      properties:
        type: { type: string, enum: [refusal] }
        id: { type: integer }
        code: { type: string }
        reason: { type: string }
    HeartbeatMessage:
      type: object
      description: Sent on connection and every 20 seconds. It needs no answer.
      required: [type, asOf, isOfficialDataDelayed, networkVersion]
      properties:
        type: { type: string, enum: [heartbeat] }
        asOf: { type: string, format: date-time }
        isOfficialDataDelayed: { type: boolean }
        networkVersion:
          type: integer
          format: int64
          description: The node's road network. A route with a lower `networkVersion` must be fetched again.
    SegmentSpeedEvent:
      type: object
      description: The subscribed segments whose speed changed or aged out.
      required: [type, speeds, asOf]
      properties:
        type: { type: string, enum: [segment_speed] }
        speeds:
          type: array
          items: { $ref: '#/components/schemas/SegmentSpeed' }
        asOf: { type: string, format: date-time }
    IncidentEvent:
      type: object
      required: [type, incident]
      properties:
        type: { type: string, enum: [incident_new, incident_update] }
        incident: { $ref: '#/components/schemas/Incident' }
    IncidentRemovedEvent:
      type: object
      description: The incident was cleared, hidden or removed, or it expired.
      required: [type, incidentId, version]
      properties:
        type: { type: string, enum: [incident_removed] }
        incidentId: { type: string, format: uuid }
        version: { type: integer }
    CommunityUpdateEvent:
      type: object
      description: Carries the parts that changed, `ahead` at most every 5 seconds and `daily` at most once a minute.
      required: [type, routeId]
      properties:
        type: { type: string, enum: [community_update] }
        routeId: { type: string, format: uuid }
        ahead:
          type: array
          items: { $ref: '#/components/schemas/DriversAhead' }
        daily: { $ref: '#/components/schemas/DailyCounts' }
    AdKind: { type: string, enum: [banner, audio] }
    AdOutcome: { type: string, enum: [completed, interrupted] }
    AdStatus: { type: string, enum: [live, scheduled, paused, ended] }
    AdDriverCount:
      type: integer
      minimum: 5
      description: A number of distinct drivers. The field is absent when there are fewer than 5.
    AdReportDayCount:
      type: integer
      minimum: 1
      maximum: 366
      description: The report's length, 14 when absent. It ends today, or on the last day of an ended ad.
    AdSegmentIds:
      type: array
      maxItems: 20000
      items: { type: string, maxLength: 64 }
    AdSegmentSelection:
      type: object
      required: [segmentIds]
      properties:
        segmentIds: { $ref: '#/components/schemas/AdSegmentIds' }
    AdCreative:
      type: object
      description: What a driver sees and hears. Absent parts are empty strings.
      required: [id, title, offerText, audioText, imageUrl, linkUrl]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        offerText: { type: string }
        audioText: { type: string }
        imageUrl: { type: string, description: A path on this server. }
        linkUrl: { type: string }
    AdReason:
      type: object
      description: Why this ad was chosen.
      required: [basis, roadLabel, routeName]
      properties:
        basis: { $ref: '#/components/schemas/AdReasonBasis' }
        roadLabel: { type: string, description: '`Loop 101 North`.' }
        routeName: { type: string }
        targetOffsetMi:
          type: number
          format: double
          description: Where the target starts along the route, when the request named a trip or a route.
    AdReasonBasis:
      type: string
      description: The target is ahead in this drive, on a route usually driven at this time, or on a saved route.
      enum: [ahead, usualRoute, savedRoute]
    SponsoredAd:
      type: object
      required: [deliveryId, ad, reason]
      properties:
        deliveryId: { type: string, format: uuid }
        ad: { $ref: '#/components/schemas/AdCreative' }
        reason: { $ref: '#/components/schemas/AdReason' }
    AdDelivery:
      allOf:
        - $ref: '#/components/schemas/SponsoredAd'
        - type: object
          required: [expiresInSeconds]
          properties:
            expiresInSeconds:
              {
                type: integer,
                description: How long the delivery can be counted.,
              }
    AdCircle:
      type: object
      required: [center, radiusMi]
      properties:
        center: { $ref: '#/components/schemas/Point' }
        radiusMi: { type: number, format: double, minimum: 0.25, maximum: 3 }
    AdTargetInput:
      type: object
      required: [label, segmentIds]
      properties:
        label: { type: string, minLength: 1, maxLength: 120 }
        segmentIds: { $ref: '#/components/schemas/AdSegmentIds' }
        circle: { $ref: '#/components/schemas/AdCircle' }
    AdTarget:
      description: A named part of an ad's target. `segmentIds` is empty when a new road network no longer has it.
      allOf:
        - $ref: '#/components/schemas/AdTargetInput'
        - type: object
          required: [geometries]
          properties:
            geometries:
              type: array
              description: Encoded polylines, in the direction of travel.
              items: { type: string }
    AdTargetList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AdTarget' } }
    AdRoad:
      type: object
      required: [label, road, lengthMi, segmentIds, crossStreets]
      properties:
        label: { type: string }
        road: { $ref: '#/components/schemas/Road' }
        lengthMi: { type: number, format: double }
        segmentIds: { $ref: '#/components/schemas/AdSegmentIds' }
        crossStreets:
          type: array
          description: In driving order, from the road's start to its end.
          items: { $ref: '#/components/schemas/AdCrossStreet' }
    AdCrossStreet:
      type: object
      required: [name, segmentIndex]
      properties:
        name: { type: string }
        segmentIndex:
          {
            type: integer,
            description: How many of the road's segments precede it.,
          }
    AdAudience:
      type: object
      required: [lengthMi]
      properties:
        lengthMi: { type: number, format: double }
        driverCount: { $ref: '#/components/schemas/AdDriverCount' }
    AdTimeWindow:
      type: object
      description: Includes `start` and excludes `end`. An `end` before `start` is on the next day.
      required: [start, end]
      properties:
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
    AdInput:
      type: object
      description: The target is the union of `segmentIds` and `targets`, and must not be empty.
      required: [title, startsAt, endsAt]
      properties:
        title: { type: string, maxLength: 40 }
        offerText: { type: string, maxLength: 60 }
        audioText:
          {
            type: string,
            maxLength: 240,
            description: 'Without it, the ad is a banner only.',
          }
        imageUrl:
          {
            type: string,
            maxLength: 500,
            description: 'From `POST /admin/ad-images`, or empty.',
          }
        linkUrl:
          {
            type: string,
            maxLength: 500,
            description: "The business's website, or empty.",
          }
        segmentIds: { $ref: '#/components/schemas/AdSegmentIds' }
        targets:
          {
            type: array,
            maxItems: 100,
            items: { $ref: '#/components/schemas/AdTargetInput' },
          }
        startsAt: { type: string, format: date-time }
        endsAt:
          {
            type: string,
            format: date-time,
            description: The first instant at which the ad no longer runs.,
          }
        active: { type: boolean, description: True when absent. }
        weekdays: { $ref: '#/components/schemas/Weekdays' }
        timeWindow: { $ref: '#/components/schemas/AdTimeWindow' }
        bannerCap:
          {
            type: integer,
            minimum: 0,
            maximum: 10,
            description: Banners per driver and day; 3 when absent.,
          }
        audioCap:
          {
            type: integer,
            minimum: 0,
            maximum: 5,
            description: Audio plays per driver and day; 1 when absent.,
          }
        dailyLimit:
          {
            type: integer,
            minimum: 1,
            maximum: 1000000,
            description: Impressions per day over all drivers.,
          }
    AdSchedule:
      type: object
      required: [startsAt, endsAt, weekdays, status]
      properties:
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        weekdays: { $ref: '#/components/schemas/Weekdays' }
        timeWindow: { $ref: '#/components/schemas/AdTimeWindow' }
        status: { $ref: '#/components/schemas/AdStatus' }
    Ad:
      allOf:
        - $ref: '#/components/schemas/AdCreative'
        - $ref: '#/components/schemas/AdSchedule'
        - type: object
          required: [active, segmentIds, targets, bannerCap, audioCap]
          properties:
            active: { type: boolean }
            segmentIds: { $ref: '#/components/schemas/AdSegmentIds' }
            targets:
              { type: array, items: { $ref: '#/components/schemas/AdTarget' } }
            bannerCap: { type: integer }
            audioCap: { type: integer }
            dailyLimit: { type: integer }
    AdSummary:
      allOf:
        - $ref: '#/components/schemas/AdCreative'
        - $ref: '#/components/schemas/AdSchedule'
        - type: object
          required: [targetLabels, impressionCount, todayImpressionCount]
          properties:
            targetLabels: { type: array, items: { type: string } }
            impressionCount: { type: integer }
            todayImpressionCount: { type: integer }
            dailyLimit: { type: integer }
    AdStatusCounts:
      type: object
      description: The number of ads that match the search, by status.
      required: [live, scheduled, paused, ended]
      properties:
        live: { type: integer }
        scheduled: { type: integer }
        paused: { type: integer }
        ended: { type: integer }
    AdPage:
      type: object
      required: [items, statusCounts]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/AdSummary' } }
        statusCounts: { $ref: '#/components/schemas/AdStatusCounts' }
        nextOffset: { type: integer, description: Absent on the last page. }
    AdResults:
      type: object
      required:
        [bannerCount, audioCount, completedCount, interruptedCount, tapCount]
      properties:
        bannerCount: { type: integer }
        audioCount: { type: integer }
        completedCount: { type: integer }
        interruptedCount: { type: integer }
        tapCount: { type: integer }
        driverCount: { $ref: '#/components/schemas/AdDriverCount' }
    AdReportDay:
      type: object
      required: [date, results]
      properties:
        date: { type: string, description: '`YYYY-MM-DD` in America/Phoenix.' }
        results: { $ref: '#/components/schemas/AdResults' }
    AdReport:
      type: object
      required: [title, days, total]
      properties:
        title: { type: string }
        days:
          {
            type: array,
            description: 'Oldest first, with no day missing.',
            items: { $ref: '#/components/schemas/AdReportDay' },
          }
        total: { $ref: '#/components/schemas/AdResults' }
    Reporter:
      type: object
      description: A user as moderators see them. The counts cover the incidents that are still stored.
      required:
        [
          id,
          displayName,
          role,
          trust,
          suspended,
          createdAt,
          reportCount,
          removedCount,
        ]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        trust: { type: integer }
        suspended: { type: boolean }
        createdAt: { type: string, format: date-time }
        reportCount: { type: integer }
        removedCount: { type: integer }
    ReporterPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Reporter' } }
        nextCursor: { type: string, format: uuid }
    FlagTally:
      type: object
      required: [reason, count]
      properties:
        reason: { $ref: '#/components/schemas/FlagReason' }
        count: { type: integer }
    ModerationCase:
      type: object
      description: '`reporter` is absent for a public incident and for a deleted account.'
      required: [incident, isHidden, isDisputed, flags]
      properties:
        incident: { $ref: '#/components/schemas/Incident' }
        isHidden: { type: boolean }
        isDisputed: { type: boolean }
        flags:
          type: array
          description: The unresolved flags, most frequent reason first.
          items: { $ref: '#/components/schemas/FlagTally' }
        reporter: { $ref: '#/components/schemas/Reporter' }
    ModerationCaseList:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/ModerationCase' },
          }
    PastReport:
      type: object
      required: [id, type, note, confirms, isRemoved, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/IncidentType' }
        note: { type: string }
        confirms: { type: integer }
        isRemoved: { type: boolean }
        createdAt: { type: string, format: date-time }
    ModerationCaseDetail:
      type: object
      required: [case, otherReports]
      properties:
        case: { $ref: '#/components/schemas/ModerationCase' }
        otherReports:
          type: array
          description: The reporter's five newest other reports.
          items: { $ref: '#/components/schemas/PastReport' }
    CaseDecision:
      type: string
      enum: [keep, remove, clear]
    CaseDecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/CaseDecision' }
    ModerationAction:
      type: string
      enum: [keep, remove, clear, suspend, reinstate]
    ModerationLogEntry:
      type: object
      description: The fields of a deleted account or incident are absent.
      required: [id, action, createdAt]
      properties:
        id: { type: integer, format: int64 }
        action: { $ref: '#/components/schemas/ModerationAction' }
        createdAt: { type: string, format: date-time }
        moderatorEmail: { type: string }
        incidentId: { type: string, format: uuid }
        incidentType: { $ref: '#/components/schemas/IncidentType' }
        userId:
          {
            type: string,
            format: uuid,
            description: 'The reporter, or the suspended or reinstated user.',
          }
        userDisplayName: { type: string }
    ModerationLogPage:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/ModerationLogEntry' },
          }
        nextCursor: { type: integer, format: int64 }
