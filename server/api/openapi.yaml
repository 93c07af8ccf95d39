openapi: 3.0.3
info:
  title: Arribo API
  version: 1.0.0
  description: >-
    Exchange rates, DHL tracking and seller stores for the Arribo app. Money is a decimal string,
    except in exchange rate records. Every failure has the Error shape.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Error' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that PostgreSQL is reachable and the replica accepts traffic.
      responses:
        '200': { $ref: '#/components/responses/Health' }
        default: { $ref: '#/components/responses/Error' }
  /rates/latest:
    get:
      operationId: getLatestRate
      summary: Returns SUNAT's newest USD/PEN rate.
      responses:
        '200':
          description: The newest stored rate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rate' }
        default: { $ref: '#/components/responses/Error' }
  /rates/history:
    get:
      operationId: getRateHistory
      summary: Returns the stored rates of the last days in Lima, oldest first.
      parameters:
        - name: days
          in: query
          schema: { type: integer, minimum: 1, maximum: 366, default: 30 }
      responses:
        '200':
          description: One record for each day that has a rate.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RateHistory' }
        default: { $ref: '#/components/responses/Error' }
  /shipments/{trackingNumber}:
    get:
      operationId: getShipment
      summary: Looks up a DHL shipment, from the cache when it is recent enough.
      parameters:
        - name: trackingNumber
          in: path
          required: true
          description: 10 to 39 alphanumerics, after spaces and hyphens are removed.
          schema: { type: string, maxLength: 100 }
        - name: language
          in: query
          schema: { $ref: '#/components/schemas/Language' }
        - name: mode
          in: query
          schema: { $ref: '#/components/schemas/LookupMode' }
      responses:
        '200':
          description: The shipment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shipment' }
        default: { $ref: '#/components/responses/Error' }
  /auth/request:
    post:
      operationId: requestSignInCode
      summary: Emails a six-digit sign-in code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The mail server accepted the message. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a sign-in code for a session token.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: The new session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/session:
    delete:
      operationId: deleteSession
      summary: Revokes the session of the bearer token.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The session is revoked. }
        default: { $ref: '#/components/responses/Error' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Deletes the account with its sessions, store, products and photos.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /usernames/{name}:
    get:
      operationId: getUsernameAvailability
      summary: Reports whether a username is free. With a token, the caller's own name is free.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: name
          in: path
          required: true
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: The availability, with free alternatives for a name that is not available.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UsernameAvailability' }
        default: { $ref: '#/components/responses/Error' }
  /store:
    get:
      operationId: getStore
      summary: Returns the caller's store.
      security: [{ bearerAuth: [] }]
      responses:
        '200': { $ref: '#/components/responses/Store' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: saveStore
      summary: Creates or replaces the caller's store. A taken username is a 409.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StoreInput' }
      responses:
        '200': { $ref: '#/components/responses/Store' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStore
      summary: Deletes the caller's store and its products.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The store is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /products:
    get:
      operationId: listProducts
      summary: Returns all products of the caller's store, newest first.
      security: [{ bearerAuth: [] }]
      responses:
        '200':
          description: At most 500 products.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProduct
      summary: Adds a product to the caller's store.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: Idempotency-Key
          in: header
          description: A repeated key returns the product that its first request created.
          schema: { type: string, minLength: 1, maxLength: 100, pattern: '^[ -~]+$' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductInput' }
      responses:
        '201': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }
  /products/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    patch:
      operationId: updateProduct
      summary: Changes the fields that the body holds.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProductChanges' }
      responses:
        '200': { $ref: '#/components/responses/Product' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteProduct
      summary: Deletes a product.
      security: [{ bearerAuth: [] }]
      responses:
        '204': { description: The product is deleted. }
        default: { $ref: '#/components/responses/Error' }
  /photos:
    post:
      operationId: uploadPhoto
      summary: Stores a photo of up to 10 MB and 50 megapixels.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: The stored photo. It is removed unless a product or store takes it.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}/{size}:
    get:
      operationId: getPhoto
      summary: Returns a photo. One that no public page shows is served to its owner alone.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: size
          in: path
          required: true
          schema: { $ref: '#/components/schemas/PhotoSize' }
      responses:
        '200':
          description: The image.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { type: string, format: uuid }
  responses:
    Error:
      description: A failure.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    Health:
      description: The check passed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Health' }
    Store:
      description: The store.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Store' }
    Product:
      description: The product.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Product' }
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string, description: English text for developers. Clients translate code. }
        fields:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
        retryAfterSeconds: { type: integer, description: The value of the Retry-After header. }
        photoFormat: { type: string, description: The detected format of an unsupported photo. }
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthorized
        - not_found
        - method_not_allowed
        - payload_too_large
        - rate_limited
        - internal
        - service_unavailable
        - rate_unavailable
        - shipment_not_found
        - tracking_busy
        - tracking_quota_exceeded
        - tracking_unavailable
        - tracking_not_configured
        - invalid_sign_in_code
        - mail_unavailable
        - store_not_found
        - username_taken
        - username_locked
        - product_limit_reached
        - photo_quota_exceeded
        - photo_too_large
        - unsupported_photo_format
        - invalid_photo
        - storage_unavailable
    FieldError:
      type: object
      required: [field, code]
      properties:
        field: { type: string }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          too_short,
          too_long,
          out_of_range,
          taken,
          reserved,
          locked,
          price_required,
        ]
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Language:
      type: string
      enum: [es, en]
    Rate:
      type: object
      required: [pair, rate, buy, sell, date, source, fetchedAt]
      properties:
        pair: { type: string, enum: [USDPEN] }
        rate: { type: number, x-go-type: json.Number, description: The sell rate. }
        buy: { type: number, x-go-type: json.Number }
        sell: { type: number, x-go-type: json.Number }
        date: { type: string, format: date, description: The day for which SUNAT published it. }
        source: { type: string }
        fetchedAt: { type: string, format: date-time, description: When the server last read it. }
    RateHistory:
      type: object
      required: [rates]
      properties:
        rates:
          type: array
          items: { $ref: '#/components/schemas/Rate' }
    LookupMode:
      type: string
      description: The accepted age of cached data is 30 minutes, 2 minutes and 6 hours, in this order.
      enum: [standard, refresh, background]
    ShipmentStatus:
      type: string
      enum: [pre-transit, transit, delivered, failure, unknown]
    CustomsStage:
      type: string
      enum: [in-customs, payment-due, released]
    CarrierTimestamp:
      type: string
      description: >-
        An instant with an offset (2027-01-07T22:40:00+08:00), a local time at the event
        (2027-01-07T22:40:00) or a date (2027-01-07).
    Shipment:
      type: object
      required: [carrier, trackingNumber, status, events, lastCheckedAt]
      properties:
        carrier: { type: string, enum: [DHL] }
        trackingNumber: { type: string }
        status: { $ref: '#/components/schemas/ShipmentStatus' }
        statusDescription: { type: string }
        remark: { type: string }
        nextSteps: { type: string }
        customsStage: { $ref: '#/components/schemas/CustomsStage' }
        origin: { type: string }
        destination: { type: string }
        estimatedDelivery: { $ref: '#/components/schemas/CarrierTimestamp' }
        service: { type: string }
        weightKg: { type: string }
        pieces: { type: integer }
        events:
          type: array
          description: Newest first.
          items: { $ref: '#/components/schemas/ShipmentEvent' }
        lastCheckedAt:
          { type: string, format: date-time, description: When DHL returned this data. }
        staleReason: { $ref: '#/components/schemas/ErrorCode' }
      description: staleReason is set when the cache is served because DHL could not be asked.
    ShipmentEvent:
      type: object
      required: [description, statusCode]
      properties:
        timestamp: { $ref: '#/components/schemas/CarrierTimestamp' }
        location: { type: string }
        description: { type: string }
        statusCode: { $ref: '#/components/schemas/ShipmentStatus' }
    RealtimeSubscription:
      type: object
      description: A client's message on the WebSocket at GET /ws. It replaces the previous one.
      required: [type, trackingNumbers, language]
      properties:
        type: { type: string, enum: [subscribe] }
        trackingNumbers:
          type: array
          maxItems: 50
          items: { type: string }
        language: { $ref: '#/components/schemas/Language' }
    RealtimeUpdate:
      type: object
      description: The server's message on the WebSocket. It holds the property that type names.
      required: [type]
      properties:
        type: { type: string, enum: [rate, shipment] }
        rate: { $ref: '#/components/schemas/Rate' }
        shipment: { $ref: '#/components/schemas/Shipment' }
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        language: { $ref: '#/components/schemas/Language' }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, maxLength: 20 }
    Session:
      type: object
      required: [token]
      properties:
        token: { type: string }
    UsernameAvailability:
      type: object
      required: [username, available, suggestions]
      properties:
        username: { type: string }
        available: { type: boolean }
        reason: { $ref: '#/components/schemas/FieldErrorCode' }
        suggestions:
          type: array
          items: { type: string }
    PaymentMethod:
      type: string
      enum: [yape, plin, transfer, cash]
    StoreInput:
      type: object
      required: [username, name, contactNumber]
      properties:
        username: { type: string, maxLength: 100, description: '3 to 30 of a-z, 0-9 and hyphen.' }
        name: { type: string, minLength: 1, maxLength: 60 }
        contactNumber:
          { type: string, maxLength: 40, description: Peruvian unless it has a country code. }
        description: { type: string, maxLength: 160 }
        paymentMethods:
          type: array
          uniqueItems: true
          items: { $ref: '#/components/schemas/PaymentMethod' }
        complaintsBookUrl: { type: string, maxLength: 500, description: An https URL. }
        logoPhotoId: { type: string, format: uuid }
        published: { type: boolean }
    Store:
      type: object
      required:
        [
          id,
          ownerId,
          username,
          name,
          initials,
          contactNumber,
          description,
          paymentMethods,
          published,
          usernameLocked,
          suspended,
          url,
        ]
      properties:
        id: { type: string, format: uuid }
        ownerId: { type: string, format: uuid }
        username: { type: string }
        name: { type: string }
        initials:
          type: string
          description: Shown when there is no logo. Up to two characters, or empty if name has no letter or digit.
        contactNumber: { type: string, description: E.164. }
        description: { type: string }
        paymentMethods:
          type: array
          items: { $ref: '#/components/schemas/PaymentMethod' }
        complaintsBookUrl: { type: string }
        logoPhotoId: { type: string, format: uuid }
        logoUri: { type: string }
        published: { type: boolean }
        usernameLocked: { type: boolean }
        suspended: { type: boolean, description: The operator took the page down. }
        supportEmail:
          type: string
          description: The operator's contact address. Present while the store is suspended, if the operator set one.
        url: { type: string, description: The address of the public page. }
    Price:
      type: string
      pattern: '^\d{1,8}(\.\d{1,2})?$'
    PhotoIds:
      type: array
      description: The first photo is the cover.
      maxItems: 5
      uniqueItems: true
      items: { type: string, format: uuid }
    ProductInput:
      type: object
      required: [name, pricePen]
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        description: { type: string, maxLength: 1000 }
        pricePen: { $ref: '#/components/schemas/Price' }
        stock: { type: integer, minimum: 0, maximum: 1000000 }
        photos: { $ref: '#/components/schemas/PhotoIds' }
        visible: { type: boolean }
        sourceQuoteId: { type: string, format: uuid }
    ProductChanges:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 80 }
        description: { type: string, maxLength: 1000 }
        pricePen: { $ref: '#/components/schemas/Price' }
        stock: { type: integer, minimum: 0, maximum: 1000000 }
        photos: { $ref: '#/components/schemas/PhotoIds' }
        visible: { type: boolean }
        sourceQuoteId: { type: string, format: uuid, nullable: true }
    Product:
      type: object
      required: [id, storeId, name, description, pricePen, stock, photos, visible]
      properties:
        id: { type: string, format: uuid }
        storeId: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        pricePen: { $ref: '#/components/schemas/Price' }
        stock: { type: integer }
        photos: { $ref: '#/components/schemas/PhotoIds' }
        visible: { type: boolean }
        sourceQuoteId: { type: string, format: uuid }
    ProductList:
      type: object
      required: [products]
      properties:
        products:
          type: array
          items: { $ref: '#/components/schemas/Product' }
    PhotoSize:
      type: string
      enum: [thumbnail, medium, large, preview]
    Photo:
      type: object
      required: [id, url]
      properties:
        id: { type: string, format: uuid }
        url: { type: string, description: The address of the large size. }
