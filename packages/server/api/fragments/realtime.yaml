components:
  schemas:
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
      required: [type, asOf, isOfficialDataDelayed]
      properties:
        type: { type: string, enum: [heartbeat] }
        asOf: { type: string, format: date-time }
        isOfficialDataDelayed: { type: boolean }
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
