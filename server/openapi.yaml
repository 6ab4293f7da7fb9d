openapi: 3.1.0
info:
  title: Tintwell API
  version: 1.0.0
  description: The API of the Tintwell app. The server computes every price. Prices exclude tax.
security:
  - { bearerAuth: [] }
paths:
  /health:
    get:
      operationId: getHealth
      summary: Liveness
      security: []
      responses:
        '204': { description: The process is up. }
        default: { $ref: '#/components/responses/CommonError' }
  /ready:
    get:
      operationId: getReadiness
      summary: Readiness
      security: []
      responses:
        '204': { description: The database answers. }
        default: { $ref: '#/components/responses/CommonError' }
  /auth/login:
    post:
      operationId: signIn
      summary: Sign in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, password]
              properties:
                email: { type: string }
                password: { type: string }
      responses:
        '200':
          description: A new session.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Tokens' }
        '401':
          description: '`invalid_credentials`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '403':
          description: '`not_activated`, only with the right password.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '429':
          description: '`rate_limited`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/CommonError' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Rotate the refresh token
      description: A refresh token stays valid until its successor is used.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string }
      responses:
        '200':
          description: New tokens.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Tokens' }
        default: { $ref: '#/components/responses/CommonError' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [refreshToken]
              properties:
                refreshToken: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/CommonError' }
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset link
      description: The response is the same for any e-mail.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/CommonError' }
  /auth/reset:
    get:
      operationId: getResetPage
      summary: The page that a reset or invitation link opens
      security: []
      parameters:
        - name: token
          in: query
          required: true
          schema: { type: string }
      responses:
        '200':
          description: The password form.
          content:
            text/html:
              schema: { type: string }
        '400':
          description: The expired link page.
          content:
            text/html:
              schema: { type: string }
        '503': { $ref: '#/components/responses/UnavailablePage' }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: resetPassword
      summary: Set a password and revoke every session
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [token, password]
              properties:
                token: { type: string }
                password: { type: string, description: 8 characters to 72 bytes. }
      responses:
        '200':
          description: The success page.
          content:
            text/html:
              schema: { type: string }
        '400':
          description: The form with a weak password, or the expired link page.
          content:
            text/html:
              schema: { type: string }
        '503': { $ref: '#/components/responses/UnavailablePage' }
        default: { $ref: '#/components/responses/CommonError' }
  /me:
    get:
      operationId: getAccount
      summary: The signed-in account
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/CommonError' }
    patch:
      operationId: updateAccount
      summary: Edit the profile or notification preferences
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountChanges' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Account' }
        default: { $ref: '#/components/responses/CommonError' }
  /me/push-token:
    put:
      operationId: savePushToken
      summary: Set this session's device token
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [token, platform]
              properties:
                token: { type: string, pattern: "^[\\w:.-]{1,1024}$" }
                platform: { type: string, enum: [ios, android] }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/CommonError' }
  /me/deletion-request:
    post:
      operationId: requestDeletion
      summary: Flag the account for removal and revoke every session
      responses:
        '200': { $ref: '#/components/responses/Done' }
        default: { $ref: '#/components/responses/CommonError' }
  /addresses:
    get:
      operationId: listAddresses
      summary: Addresses, default first
      responses:
        '200':
          description: The addresses.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: array
                    items: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: createAddress
      summary: Add an address
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '201':
          description: The address.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Address' }
        '422':
          description: '`address_limit`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/CommonError' }
  /addresses/{id}:
    put:
      operationId: updateAddress
      summary: Edit an address
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressInput' }
      responses:
        '200':
          description: The address.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Address' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteAddress
      summary: Delete an address
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
  /fan-decks:
    get:
      operationId: listFanDecks
      summary: Fan decks
      responses:
        '200':
          description: The fan decks.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: array
                    items: { $ref: '#/components/schemas/FanDeck' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/CommonError' }
  /shades:
    get:
      operationId: listShades
      summary: Shades, in order of code
      description: At least one filter is required.
      parameters:
        - name: fanDeckId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
        - name: productId
          in: query
          description: Only shades with a formula in this product.
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The shades.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: array
                    items: { $ref: '#/components/schemas/Shade' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/CommonError' }
  /shades/{id}:
    get:
      operationId: getShade
      summary: A shade with its products
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The shade.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/ShadeDetail' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
  /products:
    get:
      operationId: listProducts
      summary: Products that can be ordered
      responses:
        '200':
          description: The products.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: array
                    items: { $ref: '#/components/schemas/Product' }
        '304': { $ref: '#/components/responses/NotModified' }
        default: { $ref: '#/components/responses/CommonError' }
  /formula:
    get:
      operationId: getFormula
      summary: A formula with its live price
      parameters:
        - name: shadeId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: productId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
        - name: packSizeId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: The formula for one pack.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Formula' }
        '404':
          description: '`formula_not_available`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/CommonError' }
  /cart:
    get:
      operationId: getCart
      summary: The cart
      responses:
        '200':
          description: The cart.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Cart' }
        default: { $ref: '#/components/responses/CommonError' }
    put:
      operationId: replaceCart
      summary: Replace the cart's lines
      description: Items with equal pack size and shade merge. A line keeps the price it was added at.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CartInput' }
      responses:
        '200':
          description: The cart at its new version.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Cart' }
        '409':
          description: '`cart_changed`, with the cart.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '422':
          description: '`quantity_limit`, `line_limit` or `item_unavailable`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/CommonError' }
  /orders:
    get:
      operationId: listOrders
      summary: Orders, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/OrderStatus' }
        - name: search
          in: query
          description: Matches the order number, a product or a shade.
          schema: { type: string }
        - name: idempotencyKey
          in: query
          description: Finds what a request with this key created.
          schema: { type: string }
      responses:
        '200':
          description: A page of orders.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: object
                    additionalProperties: false
                    required: [items, nextCursor]
                    properties:
                      items:
                        type: array
                        items: { $ref: '#/components/schemas/OrderSummary' }
                      nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: placeOrder
      summary: Place the cart as an order
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrderInput' }
      responses:
        '200':
          description: The order that this key already placed.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Order' }
        '201':
          description: The new order.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Order' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409':
          description: '`prices_changed` or `cart_changed`, with the cart.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '422':
          description: '`item_unavailable`, `cart_empty`, or `idempotency_key_reused` with the order.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/CommonError' }
  /orders/{id}:
    get:
      operationId: getOrder
      summary: An order with its lines and timeline
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The order.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Order' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
  /orders/{id}/cancel:
    post:
      operationId: cancelOrder
      summary: Cancel a Submitted order
      description: An order that is already Cancelled is returned unchanged, so a retry is safe.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The cancelled order.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Order' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409':
          description: '`not_cancellable`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/CommonError' }
  /orders/{id}/reorder:
    post:
      operationId: addOrderToCart
      summary: Add an order's lines to the cart
      description: 'Not idempotent: each request adds the quantities again.'
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The cart, and the lines that could not be added.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Reorder' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
  /saved-formulas:
    get:
      operationId: listSavedFormulas
      summary: Saved formulas, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: A page of saved formulas.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: object
                    additionalProperties: false
                    required: [items, nextCursor]
                    properties:
                      items:
                        type: array
                        items: { $ref: '#/components/schemas/SavedFormula' }
                      nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: saveFormula
      summary: Save a formula
      description: The same recipe under the same label is saved once.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedFormulaInput' }
      responses:
        '201':
          description: The saved formula.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/SavedFormula' }
        '404':
          description: '`formula_not_available`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/CommonError' }
  /saved-formulas/{id}:
    delete:
      operationId: deleteSavedFormula
      summary: Delete a saved formula
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
  /saved-schemes:
    get:
      operationId: listSchemes
      summary: Saved schemes, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: A page of schemes.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: object
                    additionalProperties: false
                    required: [items, nextCursor]
                    properties:
                      items:
                        type: array
                        items: { $ref: '#/components/schemas/SavedScheme' }
                      nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: saveScheme
      summary: Save a scheme
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SavedSchemeInput' }
      responses:
        '201':
          description: The scheme.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/SavedScheme' }
        default: { $ref: '#/components/responses/CommonError' }
  /saved-schemes/{id}:
    patch:
      operationId: updateScheme
      summary: Rename or edit a scheme
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 40
                roomTemplate: { $ref: '#/components/schemas/RoomTemplate' }
                zoneShades: { $ref: '#/components/schemas/ZoneShades' }
      responses:
        '200':
          description: The scheme.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/SavedScheme' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
    delete:
      operationId: deleteScheme
      summary: Delete a scheme
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200': { $ref: '#/components/responses/Done' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
  /announcements:
    get:
      operationId: listAnnouncements
      summary: Published announcements, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: A page of announcements.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: object
                    additionalProperties: false
                    required: [items, nextCursor]
                    properties:
                      items:
                        type: array
                        items: { $ref: '#/components/schemas/Announcement' }
                      nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/CommonError' }
  /announcements/{id}:
    get:
      operationId: getAnnouncement
      summary: An announcement
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The announcement.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Announcement' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
  /announcements/{id}/read:
    put:
      operationId: markAnnouncementRead
      summary: Mark an announcement read
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: The announcement.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Announcement' }
        '404': { $ref: '#/components/responses/NotFound' }
        default: { $ref: '#/components/responses/CommonError' }
  /gifts:
    get:
      operationId: listGifts
      summary: Gifts
      responses:
        '200':
          description: The gifts.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: array
                    items: { $ref: '#/components/schemas/Gift' }
        default: { $ref: '#/components/responses/CommonError' }
  /redemptions:
    get:
      operationId: listRedemptions
      summary: Redemptions, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
        - name: idempotencyKey
          in: query
          description: Finds what a request with this key created.
          schema: { type: string }
      responses:
        '200':
          description: A page of redemptions.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: object
                    additionalProperties: false
                    required: [items, nextCursor]
                    properties:
                      items:
                        type: array
                        items: { $ref: '#/components/schemas/Redemption' }
                      nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/CommonError' }
    post:
      operationId: redeemGift
      summary: Redeem a gift
      parameters:
        - { $ref: '#/components/parameters/IdempotencyKey' }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [giftId, quantity]
              properties:
                giftId: { $ref: '#/components/schemas/Id' }
                quantity: { type: integer, minimum: 1 }
                expectedPoints:
                  type: integer
                  description: The total that the user confirmed. Any other total is refused.
      responses:
        '200':
          description: The redemption that this key already made.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Redemption' }
        '201':
          description: The new redemption.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data: { $ref: '#/components/schemas/Redemption' }
        '404': { $ref: '#/components/responses/NotFound' }
        '409':
          description: '`points_cost_changed`'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        '422':
          description:
            '`not_enough_points`, `out_of_stock`, `quantity_limit`, or `idempotency_key_reused`
            with the redemption.'
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Error' }
        default: { $ref: '#/components/responses/CommonError' }
  /point-transactions:
    get:
      operationId: listPointTransactions
      summary: The points statement, newest first
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: A page of transactions.
          content:
            application/json:
              schema:
                type: object
                required: [success, data]
                properties:
                  success: { const: true }
                  data:
                    type: object
                    additionalProperties: false
                    required: [items, nextCursor]
                    properties:
                      items:
                        type: array
                        items: { $ref: '#/components/schemas/PointTransaction' }
                      nextCursor: { type: [string, 'null'] }
        default: { $ref: '#/components/responses/CommonError' }
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Id:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string }
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 100
        default: 20
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: Scoped to the account. An error response does not consume it.
      schema: { $ref: '#/components/schemas/Text' }
  responses:
    Done:
      description: Done.
      content:
        application/json:
          schema:
            type: object
            required: [success, data]
            properties:
              success: { const: true }
              data: { type: 'null' }
    UnavailablePage:
      description: A page that asks the user to try again, while the database is unavailable.
      content:
        text/html:
          schema: { type: string }
    NotModified: { description: The ETag in If-None-Match is current. }
    NotFound:
      description: "`not_found`, also for another account's row."
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
    CommonError:
      description: 400 `validation_failed`, 401 `unauthorized`, 403 `not_activated`, 413
        `payload_too_large`, 500 `internal_error` or 503 `service_unavailable`.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
  schemas:
    Id: { type: string, format: uuid }
    Timestamp: { type: string, format: date-time }
    Amount:
      type: string
      description: A decimal with two places.
      pattern: ^\d+\.\d{2}$
      examples: ['439.00']
    Rate:
      type: string
      description: A decimal with four places.
      pattern: ^\d+\.\d{4}$
      examples: ['0.1800']
    Hex: { type: string, pattern: '^#[0-9A-F]{6}$' }
    Text:
      type: string
      description: Trimmed before its length is checked.
      minLength: 1
      maxLength: 200
    ImageUrl:
      type: [string, 'null']
      description: An absolute URL, or a path under the API's URL.
    Error:
      type: object
      additionalProperties: false
      required: [success, code, message]
      properties:
        success: { const: false }
        code:
          type: string
          enum:
            [
              validation_failed,
              invalid_credentials,
              unauthorized,
              not_activated,
              not_found,
              formula_not_available,
              cart_changed,
              prices_changed,
              points_cost_changed,
              not_cancellable,
              payload_too_large,
              address_limit,
              cart_empty,
              idempotency_key_reused,
              item_unavailable,
              line_limit,
              not_enough_points,
              out_of_stock,
              quantity_limit,
              rate_limited,
              internal_error,
              service_unavailable,
            ]
        message: { type: string, description: Written for the user. }
        errors:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [field, message]
            properties:
              field: { type: string }
              message: { type: string }
        data:
          oneOf:
            - { $ref: '#/components/schemas/Cart' }
            - { $ref: '#/components/schemas/Order' }
            - { $ref: '#/components/schemas/Redemption' }
    Tokens:
      type: object
      additionalProperties: false
      required: [accessToken, refreshToken]
      properties:
        accessToken:
          type: string
          description: A JWT that is valid for 15 minutes.
        refreshToken:
          type: string
          description: Valid for 60 days and rotated on use.
    Account:
      type: object
      additionalProperties: false
      required:
        [
          id,
          firmName,
          contactName,
          phone,
          email,
          role,
          customerCode,
          pointsBalance,
          unreadAnnouncementCount,
          notifyOrders,
          notifyAnnouncements,
          company,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        firmName: { type: string }
        contactName: { type: string }
        phone: { type: string }
        email: { type: string }
        role:
          type: string
          enum: [retailer, dealer, distributor]
        customerCode: { type: string }
        pointsBalance: { type: integer }
        unreadAnnouncementCount: { type: integer }
        notifyOrders: { type: boolean }
        notifyAnnouncements: { type: boolean }
        company: { $ref: '#/components/schemas/Company' }
    AccountChanges:
      type: object
      properties:
        contactName: { $ref: '#/components/schemas/Text' }
        firmName: { $ref: '#/components/schemas/Text' }
        phone:
          type: string
          description: Any format with at least 6 digits.
        notifyOrders: { type: boolean }
        notifyAnnouncements: { type: boolean }
    Company:
      type: object
      additionalProperties: false
      required: [name, supportEmail, supportPhone, currency, locale, timeZone, pointsEarnRate]
      properties:
        name: { type: string }
        supportEmail: { type: [string, 'null'] }
        supportPhone: { type: [string, 'null'] }
        currency: { type: string }
        locale: { type: string }
        timeZone: { type: string }
        pointsEarnRate:
          type: string
          description: Points per unit of a delivered order's subtotal.
    Address:
      type: object
      additionalProperties: false
      required: [id, label, lines, city, postcode, isDefault]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { type: string }
        lines: { type: string }
        city: { type: string }
        postcode: { type: string }
        isDefault: { type: boolean }
    AddressInput:
      type: object
      required: [label, lines, city, postcode]
      properties:
        label: { $ref: '#/components/schemas/Text' }
        lines: { $ref: '#/components/schemas/Text' }
        city: { $ref: '#/components/schemas/Text' }
        postcode: { $ref: '#/components/schemas/Text' }
        isDefault:
          type: boolean
          description: True moves the default here. An account with addresses always has one default.
    FanDeck:
      type: object
      additionalProperties: false
      required: [id, name, sortOrder, shadeCount, previewHexes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        sortOrder: { type: integer }
        shadeCount: { type: integer }
        previewHexes:
          type: array
          items: { $ref: '#/components/schemas/Hex' }
          description: Up to 27 shades, sampled evenly.
    Shade:
      type: object
      additionalProperties: false
      required: [id, fanDeckId, code, name, hex, hasFormula]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fanDeckId: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        name: { type: string }
        hex: { $ref: '#/components/schemas/Hex' }
        hasFormula: { type: boolean }
    ShadeDetail:
      type: object
      additionalProperties: false
      required: [id, fanDeckId, code, name, hex, hasFormula, fanDeckName, products]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        fanDeckId: { $ref: '#/components/schemas/Id' }
        code: { type: string }
        name: { type: string }
        hex: { $ref: '#/components/schemas/Hex' }
        hasFormula: { type: boolean }
        fanDeckName: { type: string }
        products:
          type: array
          items: { $ref: '#/components/schemas/Product' }
          description: The products that have a formula for this shade.
    Product:
      type: object
      additionalProperties: false
      required: [id, name, category, imageUrl, tintable, baseName, coverageSqMPerLitre, packSizes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        category: { type: string }
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
        tintable: { type: boolean }
        baseName: { type: [string, 'null'] }
        coverageSqMPerLitre:
          type: [string, 'null']
          description: Square metres per litre for one coat.
        packSizes:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, volumeMl, basePrice, taxRate]
            properties:
              id: { $ref: '#/components/schemas/Id' }
              volumeMl: { type: integer }
              basePrice: { $ref: '#/components/schemas/Amount' }
              taxRate: { $ref: '#/components/schemas/Rate' }
          minItems: 1
    FormulaLine:
      type: object
      additionalProperties: false
      required: [colorantCode, colorantName, colorantHex, mlPerLitre, mlPerPack]
      properties:
        colorantCode: { type: string }
        colorantName: { type: string }
        colorantHex: { type: [string, 'null'] }
        mlPerLitre: { $ref: '#/components/schemas/Rate' }
        mlPerPack: { $ref: '#/components/schemas/Amount' }
    Formula:
      type: object
      additionalProperties: false
      required:
        [
          shadeId,
          productId,
          packSizeId,
          volumeMl,
          baseName,
          lines,
          basePrice,
          colorantCost,
          unitPrice,
          taxRate,
          packPrices,
        ]
      properties:
        shadeId: { $ref: '#/components/schemas/Id' }
        productId: { $ref: '#/components/schemas/Id' }
        packSizeId: { $ref: '#/components/schemas/Id' }
        volumeMl: { type: integer }
        baseName: { type: [string, 'null'] }
        lines:
          type: array
          items: { $ref: '#/components/schemas/FormulaLine' }
        basePrice: { $ref: '#/components/schemas/Amount' }
        colorantCost: { $ref: '#/components/schemas/Amount' }
        unitPrice: { $ref: '#/components/schemas/Amount' }
        taxRate: { $ref: '#/components/schemas/Rate' }
        packPrices:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [packSizeId, volumeMl, unitPrice]
            properties:
              packSizeId: { $ref: '#/components/schemas/Id' }
              volumeMl: { type: integer }
              unitPrice: { $ref: '#/components/schemas/Amount' }
          description: The tinted price of each of the product's pack sizes.
    CartItem:
      type: object
      additionalProperties: false
      required:
        [
          packSizeId,
          shadeId,
          productId,
          productName,
          baseName,
          imageUrl,
          volumeMl,
          shadeCode,
          shadeName,
          shadeHex,
          quantity,
          unitPrice,
          taxRate,
          lineTotal,
          isAvailable,
        ]
      properties:
        packSizeId: { $ref: '#/components/schemas/Id' }
        shadeId: { type: [string, 'null'], format: uuid }
        productId: { $ref: '#/components/schemas/Id' }
        productName: { type: string }
        baseName: { type: [string, 'null'] }
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
        volumeMl: { type: integer }
        shadeCode: { type: [string, 'null'] }
        shadeName: { type: [string, 'null'] }
        shadeHex: { type: [string, 'null'] }
        quantity: { type: integer }
        unitPrice: { $ref: '#/components/schemas/Amount' }
        taxRate: { $ref: '#/components/schemas/Rate' }
        lineTotal: { $ref: '#/components/schemas/Amount' }
        isAvailable: { type: boolean }
    Cart:
      type: object
      additionalProperties: false
      required: [version, items, subtotal, tax, total]
      properties:
        version: { type: integer }
        items:
          type: array
          items: { $ref: '#/components/schemas/CartItem' }
        subtotal: { $ref: '#/components/schemas/Amount' }
        tax: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
    CartInput:
      type: object
      required: [version, items]
      properties:
        version:
          type: integer
          description: The version that this request edits.
        items:
          type: array
          items:
            type: object
            required: [packSizeId, quantity]
            properties:
              packSizeId: { $ref: '#/components/schemas/Id' }
              shadeId: { type: [string, 'null'], format: uuid }
              quantity:
                type: integer
                minimum: 1
                maximum: 999
    OrderStatus:
      type: string
      enum: [Submitted, Confirmed, Dispatched, Delivered, Cancelled]
    OrderInput:
      type: object
      required: [cartVersion, addressId]
      properties:
        cartVersion: { type: integer }
        addressId: { $ref: '#/components/schemas/Id' }
        note: { type: [string, 'null'], maxLength: 500 }
    OrderSummary:
      type: object
      additionalProperties: false
      required: [id, number, status, total, createdAt, lineCount, shadeHexes]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        total: { $ref: '#/components/schemas/Amount' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lineCount: { type: integer }
        shadeHexes:
          type: array
          items: { $ref: '#/components/schemas/Hex' }
          maxItems: 3
    OrderLine:
      type: object
      additionalProperties: false
      required:
        [
          id,
          packSizeId,
          shadeId,
          productName,
          baseName,
          imageUrl,
          volumeMl,
          shadeCode,
          shadeName,
          shadeHex,
          quantity,
          unitPrice,
          taxRate,
          lineTotal,
          formulaSnapshot,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        packSizeId: { type: [string, 'null'], format: uuid }
        shadeId: { type: [string, 'null'], format: uuid }
        productName: { type: string }
        baseName: { type: [string, 'null'] }
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
        volumeMl: { type: integer }
        shadeCode: { type: [string, 'null'] }
        shadeName: { type: [string, 'null'] }
        shadeHex: { type: [string, 'null'] }
        quantity: { type: integer }
        unitPrice: { $ref: '#/components/schemas/Amount' }
        taxRate: { $ref: '#/components/schemas/Rate' }
        lineTotal: { $ref: '#/components/schemas/Amount' }
        formulaSnapshot:
          type: [array, 'null']
          items: { $ref: '#/components/schemas/FormulaLine' }
    Order:
      type: object
      additionalProperties: false
      required:
        [id, number, status, note, subtotal, tax, total, createdAt, addressSnapshot, lines, events]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        number: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        note: { type: [string, 'null'] }
        subtotal: { $ref: '#/components/schemas/Amount' }
        tax: { $ref: '#/components/schemas/Amount' }
        total: { $ref: '#/components/schemas/Amount' }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        addressSnapshot:
          type: object
          additionalProperties: false
          required: [label, lines, city, postcode]
          properties:
            label: { type: string }
            lines: { type: string }
            city: { type: string }
            postcode: { type: string }
        lines:
          type: array
          items: { $ref: '#/components/schemas/OrderLine' }
        events:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [status, at, note]
            properties:
              status: { $ref: '#/components/schemas/OrderStatus' }
              at: { $ref: '#/components/schemas/Timestamp' }
              note: { type: [string, 'null'] }
    Reorder:
      type: object
      additionalProperties: false
      required: [cart, skippedLines]
      properties:
        cart: { $ref: '#/components/schemas/Cart' }
        skippedLines:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [line, reason]
            properties:
              line: { $ref: '#/components/schemas/OrderLine' }
              reason:
                type: string
                enum: [item_unavailable, quantity_limit, line_limit]
    SavedFormula:
      type: object
      additionalProperties: false
      required:
        [id, shadeId, productId, packSizeId, label, createdAt, recipe, isAvailable, isChanged]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        shadeId: { type: [string, 'null'], format: uuid }
        productId: { type: [string, 'null'], format: uuid }
        packSizeId: { type: [string, 'null'], format: uuid }
        label: { type: [string, 'null'] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        recipe:
          type: object
          description: The formula as it was saved.
          additionalProperties: false
          required: [shadeCode, shadeName, shadeHex, productName, baseName, volumeMl, lines]
          properties:
            shadeCode: { type: string }
            shadeName: { type: string }
            shadeHex: { $ref: '#/components/schemas/Hex' }
            productName: { type: string }
            baseName: { type: [string, 'null'] }
            volumeMl: { type: integer }
            lines:
              type: array
              items: { $ref: '#/components/schemas/FormulaLine' }
        isAvailable:
          type: boolean
          description: False once the formula is withdrawn.
        isChanged:
          type: boolean
          description: True when today's formula differs from the recipe.
    SavedFormulaInput:
      type: object
      required: [shadeId, productId, packSizeId]
      properties:
        shadeId: { $ref: '#/components/schemas/Id' }
        productId: { $ref: '#/components/schemas/Id' }
        packSizeId: { $ref: '#/components/schemas/Id' }
        label: { type: [string, 'null'], maxLength: 200 }
    RoomTemplate:
      type: string
      enum: [living-room, bedroom, kitchen, dining-room, study, house-front]
    ZoneShades:
      type: object
      minProperties: 1
      additionalProperties: false
      properties:
        walls: { $ref: '#/components/schemas/Id' }
        trim: { $ref: '#/components/schemas/Id' }
        ceiling: { $ref: '#/components/schemas/Id' }
    SavedScheme:
      type: object
      additionalProperties: false
      required: [id, name, roomTemplate, zoneShades, shades, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        roomTemplate: { type: string }
        zoneShades: { $ref: '#/components/schemas/ZoneShades' }
        shades:
          type: array
          items: { $ref: '#/components/schemas/Shade' }
          description: The shades in zoneShades that still exist.
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    SavedSchemeInput:
      type: object
      required: [name, roomTemplate, zoneShades]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        roomTemplate: { $ref: '#/components/schemas/RoomTemplate' }
        zoneShades: { $ref: '#/components/schemas/ZoneShades' }
    Announcement:
      type: object
      additionalProperties: false
      required: [id, type, title, body, imageUrl, publishedAt, isRead]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type:
          type: string
          enum: [announcement, promotion, product]
        title: { type: string }
        body: { type: string }
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
        publishedAt: { $ref: '#/components/schemas/Timestamp' }
        isRead: { type: boolean }
    Gift:
      type: object
      additionalProperties: false
      required: [id, name, imageUrl, pointsCost, stock, maxPerRedemption]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        imageUrl: { $ref: '#/components/schemas/ImageUrl' }
        pointsCost: { type: integer }
        stock: { type: integer }
        maxPerRedemption: { type: integer }
    Redemption:
      type: object
      additionalProperties: false
      required:
        [id, giftId, giftName, giftImageUrl, quantity, pointsSpent, status, statusNote, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        giftId: { type: [string, 'null'], format: uuid }
        giftName: { type: string }
        giftImageUrl: { $ref: '#/components/schemas/ImageUrl' }
        quantity: { type: integer }
        pointsSpent: { type: integer }
        status:
          type: string
          enum: [Requested, Approved, Dispatched, Rejected]
        statusNote: { type: [string, 'null'] }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
    PointTransaction:
      type: object
      additionalProperties: false
      required: [id, kind, amount, balanceAfter, reason, orderId, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind:
          type: string
          enum: [earned, spent, refunded, adjusted]
        amount:
          type: integer
          description: Negative for a deduction.
        balanceAfter: { type: integer }
        reason:
          type: string
          description: The order number, the gift's name or the operator's reason.
        orderId: { type: [string, 'null'], format: uuid }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
