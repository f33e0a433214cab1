paths:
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
  schemas:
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
