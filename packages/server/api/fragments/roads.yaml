paths:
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
components:
  schemas:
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
