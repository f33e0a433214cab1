paths:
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
components:
  schemas:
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
