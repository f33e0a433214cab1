paths:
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
components:
  schemas:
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
