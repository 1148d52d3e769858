openapi: 3.0.3
info:
  title: Sipdex API
  version: 1.0.0
  description: |
    The shared catalog, anonymous community ratings and tier-list links.
    There are no accounts. Every error has the `Error` shape.
paths:
  /catalog:
    get:
      operationId: getCatalog
      summary: Catalog rows changed after a cursor
      parameters:
        - name: since
          in: query
          description: The `nextCursor` of an earlier response. Omit it for the whole catalog.
          schema: { type: string, format: date-time }
        - name: If-None-Match
          in: header
          schema: { type: string }
      responses:
        '200':
          description: The changed rows, active and inactive.
          headers:
            ETag: { required: true, schema: { type: string } }
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CatalogChanges' }
        '304': { description: The response for this ETag is still current. }
        default: { $ref: '#/components/responses/Error' }
  /ratings:
    delete:
      operationId: deleteAllRatings
      summary: Remove every rating and barcode submission of a device key
      parameters: [{ $ref: '#/components/parameters/DeviceKey' }]
      responses:
        '204': { description: No row is left for the device key. }
        default: { $ref: '#/components/responses/Error' }
  /ratings/{flavorId}:
    parameters:
      - $ref: '#/components/parameters/FlavorId'
      - $ref: '#/components/parameters/DeviceKey'
    put:
      operationId: putRating
      summary: Create or replace a device key's score for a flavor
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RatingInput' }
      responses:
        '204': { description: The score is stored. }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRating
      summary: Remove a device key's score for a flavor
      responses:
        '204': { description: No score is left for this flavor and device key. }
        default: { $ref: '#/components/responses/Error' }
  /ratings/{flavorId}/average:
    get:
      operationId: getAverage
      summary: The mean of all scores for a flavor
      parameters: [{ $ref: '#/components/parameters/FlavorId' }]
      responses:
        '200':
          description: The current average.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Average' }
        default: { $ref: '#/components/responses/Error' }
  /ratings/{flavorId}/live:
    get:
      operationId: watchAverage
      summary: WebSocket that sends an `Average` on connection and after each change
      parameters: [{ $ref: '#/components/parameters/FlavorId' }]
      responses:
        '101': { description: The connection is upgraded. }
        default: { $ref: '#/components/responses/Error' }
  /charts:
    get:
      operationId: getChart
      summary: The top 50 active flavors that have at least 3 ratings
      parameters:
        - { name: brandId, in: query, schema: { $ref: '#/components/schemas/Id' } }
        - { name: category, in: query, schema: { $ref: '#/components/schemas/Category' } }
      responses:
        '200':
          description: Entries ordered by average, then count, then flavor id.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Chart' }
        default: { $ref: '#/components/responses/Error' }
  /barcodes:
    post:
      operationId: submitBarcode
      summary: Propose a flavor for a barcode, or change an earlier proposal
      parameters: [{ $ref: '#/components/parameters/DeviceKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BarcodeSubmissionInput' }
      responses:
        '204': { description: The submission is stored. }
        default: { $ref: '#/components/responses/Error' }
  /barcodes/{code}:
    delete:
      operationId: withdrawBarcode
      summary: Withdraw a pending submission
      parameters:
        - { name: code, in: path, required: true, schema: { $ref: '#/components/schemas/Barcode' } }
        - $ref: '#/components/parameters/DeviceKey'
      responses:
        '204': { description: No pending submission is left for this code and device key. }
        default: { $ref: '#/components/responses/Error' }
  /tierlists:
    post:
      operationId: createTierList
      summary: Publish a snapshot of a tier list
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TierListInput' }
      responses:
        '201':
          description: The link.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TierListLink' }
        default: { $ref: '#/components/responses/Error' }
  /tierlists/{slug}:
    parameters: [{ $ref: '#/components/parameters/Slug' }]
    get:
      operationId: getTierList
      summary: A published tier list
      responses:
        '200':
          description: The snapshot.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SharedTierList' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTierList
      summary: Remove a published tier list and its preview
      parameters:
        - name: X-Delete-Token
          in: header
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{16,128}$' }
      responses:
        '204': { description: The link and its preview are gone. }
        default: { $ref: '#/components/responses/Error' }
  /events:
    post:
      operationId: recordEvent
      summary: Add one to today's counter for an event name
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '204': { description: The event is counted. }
        default: { $ref: '#/components/responses/Error' }
  /t/{slug}:
    get:
      operationId: getSharePage
      tags: [web]
      summary: The web page of a published tier list, in the language of `Accept-Language`
      parameters: [{ $ref: '#/components/parameters/Slug' }]
      responses:
        '200': { description: The page., content: { text/html: {} } }
        '404': { description: The page for an unknown or removed link., content: { text/html: {} } }
        '503': { description: The page for a database outage., content: { text/html: {} } }
        default: { $ref: '#/components/responses/Error' }
  /t/{slug}/preview.jpg:
    get:
      operationId: getSharePreview
      tags: [web]
      summary: The 1200 × 630 link preview
      parameters: [{ $ref: '#/components/parameters/Slug' }]
      responses:
        '200': { description: The image., content: { image/jpeg: {} } }
        default: { $ref: '#/components/responses/Error' }
  /logo.png:
    get:
      operationId: getLogo
      tags: [web]
      summary: The logo on the web pages
      responses:
        '200': { description: The image., content: { image/png: {} } }
  /media/{path}:
    get:
      operationId: getMedia
      tags: [web]
      summary: Artwork, a tag icon, a product photo or a logo, at the `MediaUrl` that the catalog gives
      parameters:
        - name: path
          in: path
          required: true
          description: The rest of the `MediaUrl`, slashes included.
          schema: { type: string }
      responses:
        '200': { description: The image., content: { image/webp: {} } }
        '302': { description: The URL is outdated; `Location` has the current one. }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/apple-app-site-association:
    get:
      operationId: getAppleAppSiteAssociation
      tags: [web]
      summary: Claims `/t/*` for the iOS app
      responses:
        '200': { description: The association., content: { application/json: {} } }
        default: { $ref: '#/components/responses/Error' }
  /.well-known/assetlinks.json:
    get:
      operationId: getAssetLinks
      tags: [web]
      summary: Claims `/t/*` for the Android app
      responses:
        '200': { description: The statement list., content: { application/json: {} } }
        default: { $ref: '#/components/responses/Error' }
  /healthz:
    get:
      operationId: getLiveness
      tags: [probe]
      summary: Liveness probe
      responses:
        '200': { description: The process serves requests., content: { text/plain: {} } }
  /readyz:
    get:
      operationId: getReadiness
      tags: [probe]
      summary: Readiness probe
      responses:
        '200': { description: The database answers., content: { text/plain: {} } }
        default: { $ref: '#/components/responses/Error' }
components:
  parameters:
    DeviceKey:
      name: X-Device-Key
      in: header
      required: true
      description: A random UUID that the app generates. The server stores only its hash.
      schema:
        type: string
        pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
    FlavorId: { name: flavorId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    Slug:
      name: slug
      in: path
      required: true
      schema: { type: string, pattern: '^[A-Za-z0-9]{10}$' }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          type: string
          description: |
            A stable identifier of the cause.
            400: `invalid_request`, `invalid_device_key`, `invalid_barcode`, `invalid_tier_list`.
            403: `wrong_delete_token`. 404: `not_found`, `unknown_flavor`.
            405: `method_not_allowed`. 408: `incomplete_body`. 413: `body_too_large`. 429: `rate_limited`.
            500: `internal_error`. 503: `unavailable`.
        message: { type: string, description: The cause in English. }
    Id: { type: string, maxLength: 120, pattern: '^[a-z0-9]+(-[a-z0-9]+)*$' }
    Barcode:
      type: string
      description: A GTIN padded with zeros to 13 digits.
      pattern: '^[0-9]{13}$'
    MediaUrl:
      type: string
      description: A URL relative to this server's root, starting with `/media/`.
    Category:
      type: string
      enum: [energy, hydration, icedtea, vitamin, milkshake, syrup, booster]
    Tier: { type: string, enum: [S, A, B, C, D, F] }
    LocalizedText:
      type: object
      required: [en, de, es, nl, ca]
      properties:
        en: { type: string }
        de: { type: string }
        es: { type: string }
        nl: { type: string }
        ca: { type: string }
    Brand:
      type: object
      required: [id, name, logoUrl, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        logoUrl: { type: string, nullable: true, description: A `MediaUrl`. }
        active: { type: boolean }
    Tag:
      type: object
      required: [id, label, color, iconUrl, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { $ref: '#/components/schemas/LocalizedText' }
        color: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
        iconUrl: { type: string, nullable: true, description: A `MediaUrl`. }
        active: { type: boolean }
    Flavor:
      type: object
      required:
        [id, brandId, name, category, limited, tags, imageUrl, barcodes, active, createdAt, updatedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        brandId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        category: { $ref: '#/components/schemas/Category' }
        limited: { type: boolean }
        tags: { type: array, items: { $ref: '#/components/schemas/Id' } }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
        barcodes: { type: array, items: { $ref: '#/components/schemas/Barcode' } }
        active: { type: boolean }
        createdAt: { type: string, format: date-time }
        updatedAt: { type: string, format: date-time }
    SamplerBox:
      type: object
      required: [id, brandId, name, flavorIds, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        brandId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        flavorIds: { type: array, items: { $ref: '#/components/schemas/Id' } }
        active: { type: boolean }
    UnlockRule:
      type: object
      description: |
        `tried` and `rated` count flavors, of one brand if `brandId` is set. Without `count` and
        `brandId` they apply to the card's `flavorId`. `brandComplete` requires `brandId`.
      required: [type]
      properties:
        type: { type: string, enum: [tried, rated, brandComplete] }
        count: { type: integer, minimum: 1 }
        brandId: { $ref: '#/components/schemas/Id' }
    Card:
      type: object
      required: [id, flavorId, rarity, title, lore, unlockRule, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        flavorId: { type: string, nullable: true }
        rarity: { type: string, enum: [common, rare, epic, legendary] }
        title: { $ref: '#/components/schemas/LocalizedText' }
        lore: { $ref: '#/components/schemas/LocalizedText' }
        unlockRule: { $ref: '#/components/schemas/UnlockRule' }
        active: { type: boolean }
    CatalogChanges:
      type: object
      required: [brands, tags, flavors, samplerBoxes, cards, complete, nextCursor]
      properties:
        brands: { type: array, items: { $ref: '#/components/schemas/Brand' } }
        tags: { type: array, items: { $ref: '#/components/schemas/Tag' } }
        flavors: { type: array, items: { $ref: '#/components/schemas/Flavor' } }
        samplerBoxes: { type: array, items: { $ref: '#/components/schemas/SamplerBox' } }
        cards: { type: array, items: { $ref: '#/components/schemas/Card' } }
        complete:
          type: boolean
          description: |
            True when the response is the whole catalog: `since` was omitted, or the operator forced
            a reload. The client then marks the cached rows that it does not contain as inactive.
        nextCursor: { type: string, description: The `since` of the next request. }
    RatingInput:
      type: object
      additionalProperties: false
      required: [score]
      properties:
        score: { type: number, format: double, minimum: 0, maximum: 10 }
    Average:
      type: object
      required: [average, count]
      properties:
        average: { type: number, format: double, nullable: true, description: Null below 3 ratings. }
        count: { type: integer }
    ChartEntry:
      type: object
      required: [flavorId, average, count]
      properties:
        flavorId: { $ref: '#/components/schemas/Id' }
        average: { type: number, format: double }
        count: { type: integer }
    Chart:
      type: object
      required: [entries]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/ChartEntry' } }
    BarcodeSubmissionInput:
      type: object
      additionalProperties: false
      required: [code, flavorId]
      properties:
        code: { $ref: '#/components/schemas/Barcode' }
        flavorId: { $ref: '#/components/schemas/Id' }
    TierRow:
      type: object
      additionalProperties: false
      required: [tier, flavorIds]
      properties:
        tier: { $ref: '#/components/schemas/Tier' }
        flavorIds: { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/Id' } }
    SharedCustomFlavor:
      type: object
      description: A flavor outside the catalog. Its `id` only connects it to an entry of `rows`.
      additionalProperties: false
      required: [id, name, brand]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, minLength: 1, maxLength: 80 }
        brand: { type: string, maxLength: 60 }
    TierListInput:
      type: object
      description: At most 1,000 entries over all rows. A tier and a flavor each appear at most once.
      additionalProperties: false
      required: [name, rows]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        rows: { type: array, maxItems: 6, items: { $ref: '#/components/schemas/TierRow' } }
        customFlavors:
          { type: array, maxItems: 1000, items: { $ref: '#/components/schemas/SharedCustomFlavor' } }
    TierListLink:
      type: object
      required: [slug, url, deleteToken]
      properties:
        slug: { type: string }
        url: { type: string }
        deleteToken: { type: string }
    SharedTierList:
      type: object
      required: [slug, name, rows, customFlavors, previewImageUrl, createdAt]
      properties:
        slug: { type: string }
        name: { type: string }
        rows: { type: array, items: { $ref: '#/components/schemas/TierRow' } }
        customFlavors: { type: array, items: { $ref: '#/components/schemas/SharedCustomFlavor' } }
        previewImageUrl: { type: string }
        createdAt: { type: string, format: date-time }
    EventName:
      type: string
      enum:
        - app_opened
        - flavor_rated
        - barcode_scanned
        - barcode_assigned
        - custom_flavor_created
        - random_pick_used
        - sampler_box_added
        - card_unlocked
        - tier_list_created
        - tier_list_exported
        - tier_list_shared
        - backup_exported
    EventInput:
      type: object
      additionalProperties: false
      required: [name]
      properties:
        name: { $ref: '#/components/schemas/EventName' }
