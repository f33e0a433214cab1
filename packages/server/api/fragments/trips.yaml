paths:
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
components:
  schemas:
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
