paths:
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
components:
  schemas:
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
