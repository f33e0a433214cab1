paths:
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
      description: 'Error codes: `route_name_taken`, `route_limit_reached`, `outside_coverage`, `unknown_segment`, `segments_disconnected`, `geometry_mismatch`.'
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
components:
  schemas:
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
