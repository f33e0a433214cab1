paths:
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
components:
  schemas:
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
