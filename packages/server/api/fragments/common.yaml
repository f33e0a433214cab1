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
