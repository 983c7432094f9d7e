openapi: 3.0.3
info:
  title: Frischweg API
  version: 1.0.0
  description: |
    Money is integer cents. Instants are RFC 3339; dates and clock times are local to Europe/Berlin.

    `x-minimum-role` is the lowest role that may call an operation: guest, customer, staff, operator.
    Staff reach only their own branch. `x-error-code` is the code for a value that breaks its schema,
    in place of `validation_failed`.

    A JSON body with an undeclared property is refused.
    In a PATCH body an absent property is unchanged and `null` clears it.
security:
  - sessionToken: []

paths:
  /config:
    get:
      operationId: getConfig
      tags: [system]
      summary: Get the settings that the app needs
      x-minimum-role: guest
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Config' }
        default: { $ref: '#/components/responses/Failure' }

  /events:
    get:
      operationId: openEventStream
      tags: [system]
      summary: Open the WebSocket for live updates
      description: >-
        The client sends `{"token": "<session token>"}` as its first message. The server answers
        with a `ready` event, then sends a `heartbeat` event every 25 seconds. Close code 4401
        means that the session is invalid or has ended.
      x-minimum-role: guest
      security: []
      responses:
        '101':
          description: Each message is one event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerEvent' }
        default: { $ref: '#/components/responses/Failure' }

  /health:
    get:
      operationId: getHealth
      tags: [infrastructure]
      summary: Report that the process runs
      x-minimum-role: guest
      security: []
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /ready:
    get:
      operationId: getReadiness
      tags: [infrastructure]
      summary: Report that the database is reachable
      x-minimum-role: guest
      security: []
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /auth/start:
    get:
      operationId: startSignIn
      tags: [infrastructure]
      summary: Redirect the system browser to a sign-in provider
      x-minimum-role: guest
      security: []
      parameters:
        - name: provider
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Token' }
        - name: state
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Token' }
        - name: codeChallenge
          in: query
          required: true
          schema: { type: string, pattern: '^[A-Za-z0-9_-]{43}$' }
        - name: returnUrl
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Url' }
      responses:
        '302':
          description: Found
          headers:
            Location: { required: true, schema: { type: string } }
        default: { $ref: '#/components/responses/Failure' }

  /auth/callback:
    get:
      operationId: completeSignIn
      tags: [infrastructure]
      summary: Receive the provider's redirect
      description: >-
        Redirects to the app's `returnUrl` with its `state`, and either a one-time `code` or an
        `error` (`cancelled` or `failed`).
      x-minimum-role: guest
      security: []
      parameters:
        - name: state
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Token' }
        - name: code
          in: query
          schema: { $ref: '#/components/schemas/Token' }
        - name: error
          in: query
          schema: { $ref: '#/components/schemas/Token' }
      responses:
        '302':
          description: Found
          headers:
            Location: { required: true, schema: { type: string } }
        '410':
          description: A page that leads back to the app, because `state` is unknown or used.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: completeSignInByForm
      tags: [infrastructure]
      summary: Receive the provider's form post
      x-minimum-role: guest
      security: []
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema: { $ref: '#/components/schemas/SignInCallbackForm' }
      responses:
        '302':
          description: Found
          headers:
            Location: { required: true, schema: { type: string } }
        '410':
          description: A page that leads back to the app, because `state` is unknown or used.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /payments/return:
    get:
      operationId: getPaymentReturnPage
      tags: [infrastructure]
      summary: Show the page that follows an approved payment
      x-minimum-role: guest
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /payments/cancel:
    get:
      operationId: getPaymentCancelPage
      tags: [infrastructure]
      summary: Show the page that follows a cancelled payment
      x-minimum-role: guest
      security: []
      responses:
        '200':
          description: OK
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }

  /webhooks/paypal:
    post:
      operationId: receivePayPalWebhook
      tags: [infrastructure]
      summary: Receive a PayPal event
      description: >-
        PayPal verifies the signature over the unchanged body. The event is only a reason to
        read the payment from PayPal.
      x-minimum-role: guest
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { type: object }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /auth/session:
    post:
      operationId: createSession
      tags: [account]
      summary: Exchange a one-time code for a session
      x-minimum-role: guest
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewSession' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: renewSession
      tags: [account]
      summary: Extend the session and get a new token
      x-minimum-role: customer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteSession
      tags: [account]
      summary: Sign out
      x-minimum-role: customer
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /profile:
    get:
      operationId: getProfile
      tags: [account]
      summary: Get the caller's profile
      x-minimum-role: customer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateProfile
      tags: [account]
      summary: Change the caller's profile
      x-minimum-role: customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProfilePatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteProfile
      tags: [account]
      summary: Delete the account and anonymise its orders
      x-minimum-role: customer
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /profile/export:
    post:
      operationId: exportProfile
      tags: [account]
      summary: Mail a copy of the caller's data
      x-minimum-role: customer
      responses:
        '202': { description: The mail is in the outbox. }
        default: { $ref: '#/components/responses/Failure' }

  /profile/invitation:
    post:
      operationId: acceptInvitation
      tags: [account]
      summary: Take the role of an invitation code
      x-minimum-role: customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeEntry' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Failure' }

  /favorites:
    get:
      operationId: listFavorites
      tags: [account]
      summary: List favorite branches in all towns
      x-minimum-role: customer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BranchList' }
        default: { $ref: '#/components/responses/Failure' }

  /favorites/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: addFavorite
      tags: [account]
      summary: Add a branch to the favorites
      x-minimum-role: customer
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: removeFavorite
      tags: [account]
      summary: Remove a branch from the favorites
      x-minimum-role: customer
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /addresses:
    get:
      operationId: listAddresses
      tags: [account]
      summary: List the caller's delivery addresses
      x-minimum-role: customer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createAddress
      tags: [account]
      summary: Create a delivery address
      x-minimum-role: customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewAddress' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Failure' }

  /addresses/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateAddress
      tags: [account]
      summary: Change a delivery address
      x-minimum-role: customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AddressPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteAddress
      tags: [account]
      summary: Delete a delivery address
      x-minimum-role: customer
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /members:
    get:
      operationId: listMembers
      tags: [account]
      summary: List a branch's staff, or the operators without `branchId`
      x-minimum-role: operator
      parameters:
        - name: branchId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Failure' }

  /members/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    delete:
      operationId: removeMember
      tags: [account]
      summary: Make a staff member or operator a customer again
      x-minimum-role: operator
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /invitations:
    get:
      operationId: listInvitations
      tags: [account]
      summary: List a branch's open invitations, or the operators' without `branchId`
      x-minimum-role: operator
      parameters:
        - name: branchId
          in: query
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/InvitationList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createInvitation
      tags: [account]
      summary: Create a single-use invitation code
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewInvitation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Failure' }

  /invitations/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    delete:
      operationId: revokeInvitation
      tags: [account]
      summary: Revoke an invitation
      x-minimum-role: operator
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /recommendations:
    get:
      operationId: listRecommendations
      tags: [account]
      summary: List shop recommendations, newest first
      x-minimum-role: operator
      parameters:
        - name: status
          in: query
          schema: { $ref: '#/components/schemas/RecommendationStatus' }
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecommendationList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createRecommendation
      tags: [account]
      summary: Recommend a shop
      x-minimum-role: customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewRecommendation' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recommendation' }
        default: { $ref: '#/components/responses/Failure' }

  /recommendations/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateRecommendation
      tags: [account]
      summary: Change a recommendation
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecommendationPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Recommendation' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRecommendation
      tags: [account]
      summary: Delete a recommendation
      x-minimum-role: operator
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /towns:
    get:
      operationId: listTowns
      tags: [catalog]
      summary: List active towns
      x-minimum-role: guest
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TownList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createTown
      tags: [catalog]
      summary: Create a town
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewTown' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Town' }
        default: { $ref: '#/components/responses/Failure' }

  /towns/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateTown
      tags: [catalog]
      summary: Change a town
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TownPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Town' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteTown
      tags: [catalog]
      summary: Delete a town, or deactivate it while it is referenced
      x-minimum-role: operator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deletion' }
        default: { $ref: '#/components/responses/Failure' }

  /operator/towns:
    get:
      operationId: listAllTowns
      tags: [catalog]
      summary: List all towns
      x-minimum-role: operator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TownList' }
        default: { $ref: '#/components/responses/Failure' }

  /shops:
    get:
      operationId: listShops
      tags: [catalog]
      summary: List all shops
      x-minimum-role: operator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShopList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createShop
      tags: [catalog]
      summary: Create a shop
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewShop' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shop' }
        default: { $ref: '#/components/responses/Failure' }

  /shops/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateShop
      tags: [catalog]
      summary: Change a shop
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ShopPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Shop' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteShop
      tags: [catalog]
      summary: Delete a shop, or deactivate it while it is referenced
      x-minimum-role: operator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deletion' }
        default: { $ref: '#/components/responses/Failure' }

  /branches:
    get:
      operationId: listBranches
      tags: [catalog]
      summary: List a town's active branches
      x-minimum-role: guest
      security: []
      parameters:
        - name: townId
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Id' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BranchList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createBranch
      tags: [catalog]
      summary: Create a branch
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewBranch' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Branch' }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getBranch
      tags: [catalog]
      summary: Get a branch
      description: >-
        Only its staff and operators see a branch that is inactive, or whose shop or town is.
        Others get `branch_inactive`.
      x-minimum-role: guest
      security: [{}, sessionToken: []]
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Branch' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateBranch
      tags: [catalog]
      summary: Change a branch
      description: >-
        Staff may send only `prepMinutes`, `slotCapacity`, `maxAdvanceDays`, `pausedUntil`,
        `openingHours` and `hoursOverrides`.
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BranchPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Branch' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteBranch
      tags: [catalog]
      summary: Delete a branch, or deactivate it while it is referenced
      x-minimum-role: operator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Deletion' }
        default: { $ref: '#/components/responses/Failure' }

  /operator/branches:
    get:
      operationId: listAllBranches
      tags: [catalog]
      summary: List all branches with their setup state
      x-minimum-role: operator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BranchOverviewList' }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}/menu:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getMenu
      tags: [catalog]
      summary: Get a branch's whole menu
      description: >-
        The `ETag` follows `menuVersion`; a matching `If-None-Match` gets 304.
      x-minimum-role: guest
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Menu' }
        '304': { description: Not Modified }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}/menu/sort:
    parameters:
      - $ref: '#/components/parameters/PathId'
    put:
      operationId: sortMenu
      tags: [catalog]
      summary: Set the order of sibling menu entries
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MenuSort' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}/menu/copy:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: copyMenu
      tags: [catalog]
      summary: Copy another branch's menu into an empty menu
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MenuCopy' }
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /categories:
    post:
      operationId: createCategory
      tags: [catalog]
      summary: Create a category
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCategory' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Failure' }

  /categories/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateCategory
      tags: [catalog]
      summary: Change a category
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CategoryPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Category' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCategory
      tags: [catalog]
      summary: Delete a category with its items
      x-minimum-role: staff
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /items:
    post:
      operationId: createItem
      tags: [catalog]
      summary: Create an item
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewItem' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Failure' }

  /items/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateItem
      tags: [catalog]
      summary: Change an item
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ItemPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Item' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteItem
      tags: [catalog]
      summary: Delete an item
      x-minimum-role: staff
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /component-groups:
    post:
      operationId: createComponentGroup
      tags: [catalog]
      summary: Create a component group
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewComponentGroup' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ComponentGroup' }
        default: { $ref: '#/components/responses/Failure' }

  /component-groups/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateComponentGroup
      tags: [catalog]
      summary: Change a component group
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ComponentGroupPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ComponentGroup' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteComponentGroup
      tags: [catalog]
      summary: Delete a component group with its components
      x-minimum-role: staff
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /components:
    post:
      operationId: createComponent
      tags: [catalog]
      summary: Create a component
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewComponent' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Component' }
        default: { $ref: '#/components/responses/Failure' }

  /components/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateComponent
      tags: [catalog]
      summary: Change a component
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ComponentPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Component' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteComponent
      tags: [catalog]
      summary: Delete a component
      x-minimum-role: staff
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /images:
    post:
      operationId: uploadImage
      tags: [catalog]
      summary: Upload a photo
      description: >-
        JPEG, PNG or WebP, at most 15 MB and 50 megapixels.
      x-minimum-role: staff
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
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UploadedImage' }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}/slots:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listSlots
      tags: [ordering]
      summary: List one date's slots for a cart
      description: >-
        Without `date`, the first date that has a free slot. The caller's own draft takes no capacity.
      x-minimum-role: guest
      security: [{}, sessionToken: []]
      parameters:
        - name: mode
          in: query
          required: true
          schema: { $ref: '#/components/schemas/OrderMode' }
        - name: date
          in: query
          schema: { $ref: '#/components/schemas/LocalDate' }
        - name: itemIds
          in: query
          explode: false
          schema:
            {
              type: array,
              maxItems: 200,
              items: { $ref: '#/components/schemas/Id' },
            }
        - name: componentIds
          in: query
          explode: false
          schema:
            {
              type: array,
              maxItems: 200,
              items: { $ref: '#/components/schemas/Id' },
            }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SlotList' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/quote:
    post:
      operationId: quoteOrder
      tags: [ordering]
      summary: Price a cart and list its problems
      x-minimum-role: guest
      security: [{}, sessionToken: []]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/QuoteRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Failure' }

  /orders:
    get:
      operationId: listOrders
      tags: [ordering]
      summary: List the caller's paid orders
      description: >-
        `open` is complete and sorted by due time. Otherwise the list is paged, newest first.
      x-minimum-role: customer
      parameters:
        - name: scope
          in: query
          schema: { type: string, enum: [open, past] }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createOrder
      tags: [ordering]
      summary: Create a draft order
      description: >-
        The same request again returns the same order.
      x-minimum-role: customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewOrder' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getOrder
      tags: [ordering]
      summary: Get one of the caller's orders, after reconciling its payment and refund
      x-minimum-role: customer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: cancelOrder
      tags: [ordering]
      summary: Cancel a paid order for a full refund
      x-minimum-role: customer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Failure' }

  /payments/paypal:
    post:
      operationId: createPayment
      tags: [ordering]
      summary: Start the payment of a draft
      x-minimum-role: customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewPayment' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PaymentApproval' }
        default: { $ref: '#/components/responses/Failure' }

  /payments/{id}/capture:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: capturePayment
      tags: [ordering]
      summary: Capture an approved payment
      description: >-
        While the result is unknown, the order is a `draft` with `paymentStatus` `pending`.
      x-minimum-role: customer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Order' }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}/queue:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getQueue
      tags: [counter]
      summary: List a branch's open orders by due time
      x-minimum-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrderList' }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}/orders:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: searchBranchOrders
      tags: [counter]
      summary: Find a branch's recent orders by number or name, latest due time first
      x-minimum-role: staff
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrderList' }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}/affected-orders:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: listAffectedOrders
      tags: [counter]
      summary: List open orders that conflict with the current hours, pause or availability
      x-minimum-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AffectedOrderList' }
        default: { $ref: '#/components/responses/Failure' }

  /branches/{id}/production:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getProductionList
      tags: [counter]
      summary: Sum the items and components due on a date
      x-minimum-role: staff
      parameters:
        - name: date
          in: query
          required: true
          schema: { $ref: '#/components/schemas/LocalDate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductionList' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/accept:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: acceptOrder
      tags: [counter]
      summary: Accept a paid order
      x-minimum-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/ready:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: markOrderReady
      tags: [counter]
      summary: Mark a pickup order ready
      x-minimum-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/collect:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: collectOrder
      tags: [counter]
      summary: Hand an order over without its code
      x-minimum-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/dispatch:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: dispatchOrder
      tags: [counter]
      summary: Send a delivery order out
      x-minimum-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/deliver:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: markOrderDelivered
      tags: [counter]
      summary: Mark an order delivered
      x-minimum-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/not-collected:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: markOrderNotCollected
      tags: [counter]
      summary: Close an order that nobody took, without a refund
      x-minimum-role: staff
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/reject:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: rejectOrder
      tags: [counter]
      summary: Reject an open order for a full refund
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/line-refunds:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: refundOrderLine
      tags: [counter]
      summary: Refund missing units of one line
      description: >-
        The same `id` again refunds nothing more.
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewLineRefund' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /handover:
    post:
      operationId: handOverOrder
      tags: [counter]
      summary: Hand over the order that has a pickup code
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/HandoverRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /operator/orders:
    get:
      operationId: searchOrders
      tags: [support]
      summary: Find orders by id, number, customer name, email or PayPal reference
      x-minimum-role: operator
      parameters:
        - $ref: '#/components/parameters/Search'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderSummaryList' }
        default: { $ref: '#/components/responses/Failure' }

  /operator/orders/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    get:
      operationId: getOrderHistory
      tags: [support]
      summary: Get an order with its events, payments and refunds
      x-minimum-role: operator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OrderHistory' }
        default: { $ref: '#/components/responses/Failure' }

  /orders/{id}/refund:
    parameters:
      - $ref: '#/components/parameters/PathId'
    post:
      operationId: refundOrder
      tags: [support]
      summary: Refund any order that was paid
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefundRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffOrder' }
        default: { $ref: '#/components/responses/Failure' }

  /operator/incidents:
    get:
      operationId: listIncidents
      tags: [support]
      summary: List stuck orders, payments and refunds, oldest first
      x-minimum-role: operator
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/IncidentList' }
        default: { $ref: '#/components/responses/Failure' }

  /settlement:
    get:
      operationId: getSettlement
      tags: [support]
      summary: Get a month's settlement
      x-minimum-role: operator
      parameters:
        - name: month
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Month' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Settlement' }
        default: { $ref: '#/components/responses/Failure' }

  /settlement/mail:
    post:
      operationId: mailSettlement
      tags: [support]
      summary: Mail a month's settlement to the caller as CSV
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SettlementMailRequest' }
      responses:
        '202': { description: The mail is in the outbox. }
        default: { $ref: '#/components/responses/Failure' }

  /rewards:
    get:
      operationId: listRewards
      tags: [bonus]
      summary: List active rewards by cost
      x-minimum-role: guest
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RewardList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createReward
      tags: [bonus]
      summary: Create a reward
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewReward' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reward' }
        default: { $ref: '#/components/responses/Failure' }

  /rewards/{id}:
    parameters:
      - $ref: '#/components/parameters/PathId'
    patch:
      operationId: updateReward
      tags: [bonus]
      summary: Change a reward
      x-minimum-role: operator
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RewardPatch' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Reward' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteReward
      tags: [bonus]
      summary: Delete a reward
      x-minimum-role: operator
      responses:
        '204': { description: No Content }
        default: { $ref: '#/components/responses/Failure' }

  /operator/rewards:
    get:
      operationId: listAllRewards
      tags: [bonus]
      summary: List all rewards
      x-minimum-role: operator
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RewardList' }
        default: { $ref: '#/components/responses/Failure' }

  /redemptions:
    get:
      operationId: listVouchers
      tags: [bonus]
      summary: List the caller's unused vouchers
      x-minimum-role: customer
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RedemptionList' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: redeemReward
      tags: [bonus]
      summary: Exchange points for a voucher
      description: >-
        The same `id` again returns the same voucher.
      x-minimum-role: customer
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewRedemption' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Redemption' }
        default: { $ref: '#/components/responses/Failure' }

  /point-entries:
    get:
      operationId: listPointEntries
      tags: [bonus]
      summary: List the caller's point changes, newest first
      x-minimum-role: customer
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PointEntryList' }
        default: { $ref: '#/components/responses/Failure' }

  /vouchers/check:
    post:
      operationId: checkVoucher
      tags: [bonus]
      summary: Look a voucher up without using it
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CodeEntry' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Redemption' }
        default: { $ref: '#/components/responses/Failure' }

  /vouchers/use:
    post:
      operationId: markVoucherUsed
      tags: [bonus]
      summary: Mark a voucher used
      x-minimum-role: staff
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoucherUse' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Redemption' }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    sessionToken: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    PathId:
      name: id
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The previous page's `nextCursor`.
      schema: { type: string, maxLength: 200 }
    Search:
      name: search
      in: query
      schema: { type: string, maxLength: 100 }

  responses:
    Failure:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }

  schemas:
    # Values. The app's form limits are generated from these.

    Id: { type: string, format: uuid }
    Instant: { type: string, format: date-time }
    LocalDate: { type: string, format: date }
    Month: { type: string, pattern: '^20\d\d-(0[1-9]|1[0-2])$' }
    ClockTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
    Name:
      type: string
      minLength: 1
      maxLength: 80
      # Go's \s is ASCII only, so the pattern also lists the Unicode and zero-width spaces.
      pattern: &nonBlankPattern '[^\s\v\u0085\u00A0\u1680\u2000-\u200D\u2028\u2029\u202F\u205F\u3000\uFEFF]'
    Description: { type: string, maxLength: 500 }
    Note: { type: string, maxLength: 140, x-error-code: note_too_long }
    Reason:
      { type: string, minLength: 1, maxLength: 200, pattern: *nonBlankPattern }
    Email:
      type: string
      format: mail-address
      maxLength: 254
      pattern: '^[^@\s]+@[^@\s]+\.[^@\s]+$'
    Phone: { type: string, maxLength: 30, pattern: '^[+(]*\d[\d ()/.-]{4,}$' }
    Postcode: { type: string, pattern: '^\d{5}$' }
    VatId: { type: string, pattern: '^[A-Z]{2}[A-Z0-9]{2,12}$' }
    Url: { type: string, minLength: 1, maxLength: 500 }
    Token: { type: string, minLength: 1, maxLength: 2048 }
    TypedCode:
      description: A pickup, voucher or invitation code. Case, spaces and hyphens are ignored.
      type: string
      minLength: 1
      maxLength: 40
    IllustrationKey:
      description: Names artwork that is bundled with the app.
      type: string
      pattern: '^[a-z-]{1,40}$'
    PriceCents: { type: integer, minimum: 0, maximum: 99999 }
    Quantity:
      { type: integer, minimum: 1, maximum: 99, x-error-code: invalid_quantity }
    SortIndex: { type: integer, minimum: 0, maximum: 100000 }
    PickCount: { type: integer, minimum: 0, maximum: 20 }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    PrepMinutes: { type: integer, minimum: 1, maximum: 240 }
    MaxAdvanceDays: { type: integer, minimum: 0, maximum: 60 }
    SlotCapacity: { type: integer, minimum: 1, maximum: 1000 }
    LeadTimeHours: { type: integer, minimum: 0, maximum: 336 }
    NetAmount: { type: integer, minimum: 1, maximum: 100000 }
    PointCost: { type: integer, minimum: 1, maximum: 100000 }
    Stock: { type: integer, minimum: 0, maximum: 1000000 }

    Role: { type: string, enum: [customer, staff, operator] }
    Language: { type: string, enum: [de, en] }
    FederalState:
      {
        type: string,
        enum: [BW, BY, BE, BB, HB, HH, HE, MV, NI, NW, RP, SL, SN, ST, SH, TH],
      }
    ShopType: { type: string, enum: [bakery, butcher] }
    VatPercent:
      { type: integer, enum: [7, 19], x-enum-varnames: [Reduced, Standard] }
    Diet: { type: string, enum: [none, vegetarian, vegan] }
    Allergen:
      type: string
      enum:
        [
          wheat,
          spelt,
          khorasan,
          rye,
          barley,
          oats,
          crustaceans,
          eggs,
          fish,
          peanuts,
          soy,
          milk,
          almonds,
          hazelnuts,
          walnuts,
          cashews,
          pecans,
          brazil_nuts,
          pistachios,
          macadamias,
          celery,
          mustard,
          sesame,
          sulphites,
          lupin,
          molluscs,
        ]
    Additive:
      type: string
      enum:
        [
          colouring,
          preservative,
          antioxidant,
          nitrite_curing_salt,
          nitrate,
          flavour_enhancer,
          blackened,
          waxed,
          phosphate,
          sweetener,
          phenylalanine,
          laxative,
        ]
    Allergens:
      {
        type: array,
        uniqueItems: true,
        maxItems: 26,
        items: { $ref: '#/components/schemas/Allergen' },
      }
    Additives:
      {
        type: array,
        uniqueItems: true,
        maxItems: 12,
        items: { $ref: '#/components/schemas/Additive' },
      }
    OrderMode: { type: string, enum: [pickup, delivery] }
    OrderStatus:
      type: string
      enum:
        [
          draft,
          paid,
          accepted,
          ready,
          out_for_delivery,
          collected,
          delivered,
          cancelled,
          refunded,
        ]
    OrderAction:
      type: string
      enum:
        [
          cancel,
          accept,
          ready,
          collect,
          dispatch,
          deliver,
          not_collected,
          reject,
          refund_line,
          refund,
        ]
    Actor: { type: string, enum: [customer, staff, operator, system] }
    PaymentMethod: { type: string, enum: [paypal, card] }
    PaymentStatus:
      description: '`created` awaits approval; `pending` is a capture whose result is unknown.'
      type: string
      enum: [created, pending, completed, failed]
    RefundStatus: { type: string, enum: [pending, completed, failed] }
    RecommendationStatus: { type: string, enum: [new, contacted, closed] }

    # Errors

    ErrorCode:
      type: string
      enum:
        # Any request
        - validation_failed
        - unauthorized
        - forbidden
        - not_found
        - body_too_large
        - rate_limited
        - limit_exceeded
        - id_conflict
        - internal_error
        - service_unavailable
        # Account
        - sign_in_failed
        - invitation_invalid
        - last_operator
        - profile_incomplete
        - account_has_open_orders
        # Catalog
        - name_taken
        - invalid_opening_hours
        - invalid_pick_limits
        - configurable_item_exists
        - menu_not_empty
        - branch_has_sales
        - image_invalid
        - image_too_large
        # Cart
        - empty_order
        - too_many_lines
        - invalid_quantity
        - note_too_long
        - item_unavailable
        - item_sold_out
        - component_unavailable
        - component_sold_out
        - components_not_allowed
        - duplicate_component
        - too_few_components
        - too_many_components
        - price_changed
        # Due time and delivery
        - branch_inactive
        - branch_closed
        - branch_paused
        - outside_opening_hours
        - not_a_slot
        - pickup_too_soon
        - delivery_too_soon
        - item_lead_time
        - too_far_ahead
        - slot_full
        - due_time_required
        - delivery_not_offered
        - address_required
        - postcode_not_served
        # Payment and order status
        - order_expired
        - payment_pending
        - payment_not_approved
        - payment_declined
        - payment_provider_unavailable
        - refund_pending
        - refund_failed
        - refund_exceeds_quantity
        - refund_empties_order
        - invalid_transition
        - pickup_code_unknown
        - order_not_ready
        # Bonus
        - insufficient_points
        - reward_out_of_stock
        - reward_unavailable
        - reward_cost_changed
        - voucher_unknown
        - voucher_already_used
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          {
            type: string,
            description: Technical English. The app shows its own text for `code`.,
          }
        details: { $ref: '#/components/schemas/ErrorDetails' }
    ErrorDetails:
      type: object
      properties:
        field: { type: string, description: The invalid property or parameter. }
        problems:
          type: array
          items: { $ref: '#/components/schemas/Problem' }
        totalCents:
          { type: integer, description: 'The new total, with `price_changed`.' }
        nextOpeningAt: { $ref: '#/components/schemas/Instant' }
        order: { $ref: '#/components/schemas/StaffOrder' }
        voucher: { $ref: '#/components/schemas/Redemption' }
    Problem:
      description: >-
        One reason why a cart cannot be ordered.
      type: object
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        lineIndex: { type: integer }
        componentId: { $ref: '#/components/schemas/Id' }
        groupId: { $ref: '#/components/schemas/Id' }
    Deletion:
      type: object
      required: [outcome]
      properties:
        outcome: { type: string, enum: [deleted, deactivated] }

    # System

    Config:
      type: object
      required:
        [
          feeCents,
          signInProviders,
          legalNoticeUrl,
          termsUrl,
          privacyUrl,
          supportEmail,
        ]
      properties:
        feeCents: { type: integer }
        signInProviders:
          type: array
          items: { $ref: '#/components/schemas/SignInProvider' }
        legalNoticeUrl: { type: string }
        termsUrl: { type: string }
        privacyUrl: { type: string }
        supportEmail: { type: string }
    SignInProvider:
      type: object
      required: [id, name]
      properties:
        id: { type: string, enum: [apple, google, oidc] }
        name: { type: string }
    ServerEvent:
      description: >-
        Names what changed, so that the app refetches it. `order_changed` and `profile_changed`
        reach the owner; `order_received` and `queue_changed` the branch's staff and the
        operators; `menu_changed` and `branch_changed` everyone.
      type: object
      required: [type]
      properties:
        type:
          {
            type: string,
            enum:
              [
                ready,
                heartbeat,
                order_changed,
                profile_changed,
                order_received,
                queue_changed,
                menu_changed,
                branch_changed,
              ],
          }
        branchId: { $ref: '#/components/schemas/Id' }
        orderId: { $ref: '#/components/schemas/Id' }
        orderNumber: { type: integer }
        status: { $ref: '#/components/schemas/OrderStatus' }
        dueAt: { $ref: '#/components/schemas/Instant' }

    # Account

    SignInCallbackForm:
      type: object
      required: [state]
      properties:
        state: { $ref: '#/components/schemas/Token' }
        code: { $ref: '#/components/schemas/Token' }
        error: { $ref: '#/components/schemas/Token' }
        user:
          {
            type: string,
            maxLength: 2048,
            description: "Apple's JSON with the name, on the first sign-in.",
          }
    NewSession:
      type: object
      additionalProperties: false
      required: [code, codeVerifier]
      properties:
        code: { $ref: '#/components/schemas/Token' }
        codeVerifier: { $ref: '#/components/schemas/Token' }
        language: { $ref: '#/components/schemas/Language' }
    Session:
      type: object
      required: [token, expiresAt, profile]
      properties:
        token: { type: string }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        profile: { $ref: '#/components/schemas/Profile' }
    Profile:
      type: object
      required:
        [
          id,
          displayName,
          role,
          pointBalance,
          pushEnabled,
          language,
          orderCount,
          createdAt,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName:
          {
            type: string,
            description: Empty until the provider or the person gives one.,
          }
        email: { type: string }
        townId: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/Role' }
        branchId: { $ref: '#/components/schemas/Id' }
        pointBalance: { type: integer }
        pushEnabled: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
        orderCount: { type: integer }
        createdAt: { $ref: '#/components/schemas/Instant' }
    ProfilePatch:
      type: object
      additionalProperties: false
      properties:
        displayName: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        townId: { $ref: '#/components/schemas/Id' }
        pushEnabled: { type: boolean }
        language: { $ref: '#/components/schemas/Language' }
    CodeEntry:
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/TypedCode' }
    Address:
      type: object
      required: [id, street, postcode, city, phone]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        street: { type: string }
        postcode: { type: string }
        city: { type: string }
        phone: { type: string }
        note: { type: string }
    AddressList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Address' }
    NewAddress:
      type: object
      additionalProperties: false
      required: [street, postcode, city, phone]
      properties: &addressProperties
        street: { $ref: '#/components/schemas/Name' }
        postcode: { $ref: '#/components/schemas/Postcode' }
        city: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/Phone' }
        note:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Note' }]
    AddressPatch:
      type: object
      additionalProperties: false
      properties: *addressProperties
    Member:
      type: object
      required: [id, displayName, role]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
    MemberList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Member' }
    Invitation:
      type: object
      required: [id, role, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/Role' }
        branchId: { $ref: '#/components/schemas/Id' }
        code:
          {
            type: string,
            description: Present only in the response that creates it.,
          }
        expiresAt: { $ref: '#/components/schemas/Instant' }
    InvitationList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Invitation' }
    NewInvitation:
      description: >-
        `staff` needs `branchId`; `operator` takes none.
      type: object
      additionalProperties: false
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/Role' }
        branchId: { $ref: '#/components/schemas/Id' }
    Recommendation:
      type: object
      required: [id, shopName, townName, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        shopName: { type: string }
        townName: { type: string }
        note: { type: string }
        status: { $ref: '#/components/schemas/RecommendationStatus' }
        createdAt: { $ref: '#/components/schemas/Instant' }
    RecommendationList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Recommendation' }
        nextCursor: { type: string }
    NewRecommendation:
      type: object
      additionalProperties: false
      required: [shopName, townName]
      properties:
        shopName: { $ref: '#/components/schemas/Name' }
        townName: { $ref: '#/components/schemas/Name' }
        note: { $ref: '#/components/schemas/Description' }
    RecommendationPatch:
      type: object
      additionalProperties: false
      properties:
        shopName: { $ref: '#/components/schemas/Name' }
        townName: { $ref: '#/components/schemas/Name' }
        note:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Description' }]
        status: { $ref: '#/components/schemas/RecommendationStatus' }

    # Towns, shops and branches

    Town:
      type: object
      required: [id, name, federalState, active, branchCount]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        federalState: { $ref: '#/components/schemas/FederalState' }
        active: { type: boolean }
        branchCount:
          { type: integer, description: Active branches of active shops. }
    TownList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Town' }
    NewTown:
      type: object
      additionalProperties: false
      required: [name, federalState]
      properties: &townProperties
        name: { $ref: '#/components/schemas/Name' }
        federalState: { $ref: '#/components/schemas/FederalState' }
        active: { type: boolean }
    TownPatch:
      type: object
      additionalProperties: false
      properties: *townProperties
    Shop:
      type: object
      required:
        [id, name, shopType, legalName, street, postcode, city, email, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        shopType: { $ref: '#/components/schemas/ShopType' }
        legalName: { type: string }
        street: { type: string }
        postcode: { type: string }
        city: { type: string }
        email: { type: string }
        vatId: { type: string }
        active: { type: boolean }
    ShopList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Shop' }
    NewShop:
      type: object
      additionalProperties: false
      required: [name, shopType, legalName, street, postcode, city, email]
      properties: &shopProperties
        name: { $ref: '#/components/schemas/Name' }
        shopType: { $ref: '#/components/schemas/ShopType' }
        legalName: { $ref: '#/components/schemas/Name' }
        street: { $ref: '#/components/schemas/Name' }
        postcode: { $ref: '#/components/schemas/Postcode' }
        city: { $ref: '#/components/schemas/Name' }
        email: { $ref: '#/components/schemas/Email' }
        vatId:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/VatId' }]
        active: { type: boolean }
    ShopPatch:
      type: object
      additionalProperties: false
      properties: *shopProperties
    OpeningRange:
      description: '`[open, close]`. A `close` at or before `open` lies on the next day.'
      type: array
      minItems: 2
      maxItems: 2
      items: { $ref: '#/components/schemas/ClockTime' }
    OpeningRanges:
      {
        type: array,
        maxItems: 4,
        items: { $ref: '#/components/schemas/OpeningRange' },
      }
    OpeningHours:
      description: >-
        A day without a range is closed.
      type: object
      additionalProperties: false
      properties:
        mon: { $ref: '#/components/schemas/OpeningRanges' }
        tue: { $ref: '#/components/schemas/OpeningRanges' }
        wed: { $ref: '#/components/schemas/OpeningRanges' }
        thu: { $ref: '#/components/schemas/OpeningRanges' }
        fri: { $ref: '#/components/schemas/OpeningRanges' }
        sat: { $ref: '#/components/schemas/OpeningRanges' }
        sun: { $ref: '#/components/schemas/OpeningRanges' }
        holiday: { $ref: '#/components/schemas/OpeningRanges' }
    HoursOverride:
      type: object
      additionalProperties: false
      required: [date, ranges]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        ranges: { $ref: '#/components/schemas/OpeningRanges' }
    Branch:
      type: object
      required:
        [
          id,
          townId,
          townName,
          shopId,
          shop,
          name,
          street,
          postcode,
          phone,
          lat,
          lng,
          openingHours,
          hoursOverrides,
          offersDelivery,
          deliveryPostcodes,
          prepMinutes,
          maxAdvanceDays,
          active,
          menuVersion,
          hasConfigurator,
          isOpen,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        townId: { $ref: '#/components/schemas/Id' }
        townName: { type: string }
        shopId: { $ref: '#/components/schemas/Id' }
        shop: { $ref: '#/components/schemas/Shop' }
        name: { type: string }
        street: { type: string }
        postcode: { type: string }
        phone: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        imageUrl: { type: string }
        illustrationKey: { type: string }
        openingHours: { $ref: '#/components/schemas/OpeningHours' }
        hoursOverrides:
          type: array
          items: { $ref: '#/components/schemas/HoursOverride' }
        offersDelivery: { type: boolean }
        deliveryPostcodes:
          type: array
          items: { $ref: '#/components/schemas/Postcode' }
        prepMinutes: { type: integer }
        slotCapacity: { type: integer }
        maxAdvanceDays: { type: integer }
        pausedUntil:
          {
            type: string,
            format: date-time,
            description: Present only while the pause lasts.,
          }
        active: { type: boolean }
        menuVersion: { type: integer }
        hasConfigurator: { type: boolean }
        isOpen: { type: boolean }
        closesAt:
          {
            type: string,
            format: date-time,
            description: Present when open and closing within 24 hours.,
          }
        nextOpeningAt:
          {
            type: string,
            format: date-time,
            description: Present when closed and an opening lies ahead.,
          }
    BranchList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Branch' }
    NewBranch:
      type: object
      additionalProperties: false
      required: [townId, shopId, name, street, postcode, phone, lat, lng]
      properties: &branchProperties
        townId: { $ref: '#/components/schemas/Id' }
        shopId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        street: { $ref: '#/components/schemas/Name' }
        postcode: { $ref: '#/components/schemas/Postcode' }
        phone: { $ref: '#/components/schemas/Phone' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        imageUrl:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Url' }]
        illustrationKey:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/IllustrationKey' }]
        openingHours: { $ref: '#/components/schemas/OpeningHours' }
        hoursOverrides:
          {
            type: array,
            maxItems: 100,
            items: { $ref: '#/components/schemas/HoursOverride' },
          }
        offersDelivery: { type: boolean }
        deliveryPostcodes:
          {
            type: array,
            maxItems: 500,
            items: { $ref: '#/components/schemas/Postcode' },
          }
        prepMinutes: { $ref: '#/components/schemas/PrepMinutes' }
        slotCapacity:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/SlotCapacity' }]
        maxAdvanceDays: { $ref: '#/components/schemas/MaxAdvanceDays' }
        pausedUntil:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Instant' }]
        active: { type: boolean }
    BranchPatch:
      type: object
      additionalProperties: false
      properties: *branchProperties
    SetupStep:
      type: string
      enum:
        [
          opening_hours,
          menu,
          staff,
          delivery_postcodes,
          branch_active,
          shop_active,
          town_active,
        ]
    BranchOverview:
      type: object
      required:
        [
          id,
          name,
          street,
          townName,
          shopId,
          active,
          staffCount,
          itemCount,
          missingSetupSteps,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        street: { type: string }
        townName: { type: string }
        shopId: { $ref: '#/components/schemas/Id' }
        imageUrl: { type: string }
        illustrationKey: { type: string }
        active: { type: boolean }
        staffCount: { type: integer }
        itemCount: { type: integer }
        missingSetupSteps:
          type: array
          items: { $ref: '#/components/schemas/SetupStep' }
    BranchOverviewList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/BranchOverview' }

    # Menu

    Menu:
      type: object
      required: [branchId, menuVersion, categories, componentGroups]
      properties:
        branchId: { $ref: '#/components/schemas/Id' }
        menuVersion: { type: integer }
        categories:
          type: array
          items: { $ref: '#/components/schemas/Category' }
        componentGroups:
          type: array
          items: { $ref: '#/components/schemas/ComponentGroup' }
    MenuSort:
      type: object
      additionalProperties: false
      required: [kind, ids]
      properties:
        kind:
          {
            type: string,
            enum: [categories, items, component_groups, components],
          }
        ids:
          {
            type: array,
            uniqueItems: true,
            minItems: 1,
            maxItems: 2000,
            items: { $ref: '#/components/schemas/Id' },
          }
    MenuCopy:
      type: object
      additionalProperties: false
      required: [sourceBranchId]
      properties:
        sourceBranchId: { $ref: '#/components/schemas/Id' }
    Category:
      type: object
      required: [id, branchId, name, sort, items]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        branchId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        sort: { type: integer }
        items:
          type: array
          items: { $ref: '#/components/schemas/Item' }
    NewCategory:
      type: object
      additionalProperties: false
      required: [branchId, name]
      properties:
        branchId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        sort: { $ref: '#/components/schemas/SortIndex' }
    CategoryPatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        sort: { $ref: '#/components/schemas/SortIndex' }
    NetQuantity:
      type: object
      additionalProperties: false
      required: [amount, unit]
      properties:
        amount: { $ref: '#/components/schemas/NetAmount' }
        unit: { type: string, enum: [g, ml] }
    Item:
      type: object
      required:
        [
          id,
          categoryId,
          name,
          description,
          priceCents,
          available,
          allergens,
          additives,
          diet,
          vatPercent,
          leadTimeHours,
          isConfigurable,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        categoryId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        description: { type: string }
        priceCents: { type: integer }
        imageUrl: { type: string }
        illustrationKey: { type: string }
        available: { type: boolean }
        soldOutDate: { $ref: '#/components/schemas/LocalDate' }
        allergens: { $ref: '#/components/schemas/Allergens' }
        additives: { $ref: '#/components/schemas/Additives' }
        diet: { $ref: '#/components/schemas/Diet' }
        vatPercent: { $ref: '#/components/schemas/VatPercent' }
        netQuantity: { $ref: '#/components/schemas/NetQuantity' }
        countryOfOrigin: { type: string }
        leadTimeHours: { type: integer }
        isConfigurable: { type: boolean }
    NewItem:
      type: object
      additionalProperties: false
      required:
        [categoryId, name, priceCents, allergens, additives, diet, vatPercent]
      properties: &itemProperties
        categoryId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/Description' }
        priceCents: { $ref: '#/components/schemas/PriceCents' }
        imageUrl:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Url' }]
        illustrationKey:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/IllustrationKey' }]
        available: { type: boolean }
        soldOutDate:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/LocalDate' }]
        allergens: { $ref: '#/components/schemas/Allergens' }
        additives: { $ref: '#/components/schemas/Additives' }
        diet: { $ref: '#/components/schemas/Diet' }
        vatPercent: { $ref: '#/components/schemas/VatPercent' }
        netQuantity:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/NetQuantity' }]
        countryOfOrigin:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Name' }]
        leadTimeHours: { $ref: '#/components/schemas/LeadTimeHours' }
        isConfigurable: { type: boolean }
    ItemPatch:
      type: object
      additionalProperties: false
      properties: *itemProperties
    ComponentGroup:
      type: object
      required: [id, branchId, name, minPick, maxPick, sort, components]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        branchId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        minPick: { type: integer }
        maxPick: { type: integer }
        sort: { type: integer }
        components:
          type: array
          items: { $ref: '#/components/schemas/Component' }
    NewComponentGroup:
      type: object
      additionalProperties: false
      required: [branchId, name, minPick, maxPick]
      properties:
        branchId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        minPick: { $ref: '#/components/schemas/PickCount' }
        maxPick: { $ref: '#/components/schemas/PickCount' }
        sort: { $ref: '#/components/schemas/SortIndex' }
    ComponentGroupPatch:
      type: object
      additionalProperties: false
      properties:
        name: { $ref: '#/components/schemas/Name' }
        minPick: { $ref: '#/components/schemas/PickCount' }
        maxPick: { $ref: '#/components/schemas/PickCount' }
        sort: { $ref: '#/components/schemas/SortIndex' }
    Component:
      type: object
      required:
        [id, groupId, name, priceCents, available, allergens, additives, diet]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        groupId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        priceCents: { type: integer }
        illustrationKey:
          {
            type: string,
            description: 'A snack layer, such as `layer-ham`, or `layer-wheat` for both halves of a roll.',
          }
        available: { type: boolean }
        soldOutDate: { $ref: '#/components/schemas/LocalDate' }
        allergens: { $ref: '#/components/schemas/Allergens' }
        additives: { $ref: '#/components/schemas/Additives' }
        diet: { $ref: '#/components/schemas/Diet' }
    NewComponent:
      type: object
      additionalProperties: false
      required: [groupId, name, priceCents, allergens, additives, diet]
      properties: &componentProperties
        groupId: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        priceCents: { $ref: '#/components/schemas/PriceCents' }
        illustrationKey:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/IllustrationKey' }]
        available: { type: boolean }
        soldOutDate:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/LocalDate' }]
        allergens: { $ref: '#/components/schemas/Allergens' }
        additives: { $ref: '#/components/schemas/Additives' }
        diet: { $ref: '#/components/schemas/Diet' }
    ComponentPatch:
      type: object
      additionalProperties: false
      properties: *componentProperties
    UploadedImage:
      type: object
      required: [imageUrl]
      properties:
        imageUrl: { type: string }

    # Slots and quotes

    Slot:
      description: >-
        A slot with a `reason` cannot be chosen.
      type: object
      required: [dueAt]
      properties:
        dueAt: { $ref: '#/components/schemas/Instant' }
        reason: { $ref: '#/components/schemas/ErrorCode' }
    SlotDay:
      type: object
      required: [date, isOpen]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        isOpen: { type: boolean }
    SlotList:
      type: object
      required: [date, openingRanges, days, data]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        openingRanges: { $ref: '#/components/schemas/OpeningRanges' }
        days:
          type: array
          items: { $ref: '#/components/schemas/SlotDay' }
        data:
          type: array
          items: { $ref: '#/components/schemas/Slot' }
    LineRequest:
      type: object
      additionalProperties: false
      required: [itemId, qty]
      properties:
        itemId: { $ref: '#/components/schemas/Id' }
        qty: { $ref: '#/components/schemas/Quantity' }
        componentIds:
          {
            type: array,
            maxItems: 100,
            x-error-code: too_many_components,
            items: { $ref: '#/components/schemas/Id' },
          }
        note: { $ref: '#/components/schemas/Note' }
    LineRequests:
      {
        type: array,
        maxItems: 30,
        x-error-code: too_many_lines,
        items: { $ref: '#/components/schemas/LineRequest' },
      }
    QuoteRequest:
      description: >-
        No `dueAt` means as soon as possible.
      type: object
      additionalProperties: false
      required: [branchId, mode, lines]
      properties:
        branchId: { $ref: '#/components/schemas/Id' }
        mode: { $ref: '#/components/schemas/OrderMode' }
        dueAt: { $ref: '#/components/schemas/Instant' }
        addressId: { $ref: '#/components/schemas/Id' }
        lines: { $ref: '#/components/schemas/LineRequests' }
    QuoteLine:
      description: >-
        The line at the same index of the request. A deleted item has no price.
      type: object
      required: [allergens, additives, diet]
      properties:
        unitCents: { type: integer }
        allergens: { $ref: '#/components/schemas/Allergens' }
        additives: { $ref: '#/components/schemas/Additives' }
        diet: { $ref: '#/components/schemas/Diet' }
    Quote:
      type: object
      required: [lines, itemsCents, feeCents, totalCents, points, problems]
      properties:
        lines:
          type: array
          items: { $ref: '#/components/schemas/QuoteLine' }
        itemsCents: { type: integer }
        feeCents: { type: integer }
        totalCents: { type: integer }
        points: { type: integer }
        asapAt:
          {
            type: string,
            format: date-time,
            description: Present when pickup as soon as possible can be ordered.,
          }
        nextFreeSlotAt:
          {
            type: string,
            format: date-time,
            description: Present when the requested time is refused and a slot is free.,
          }
        nextOpeningAt: { $ref: '#/components/schemas/Instant' }
        problems:
          type: array
          items: { $ref: '#/components/schemas/Problem' }

    # Orders and payments

    NewOrder:
      description: >-
        No `dueAt` means as soon as possible.
      type: object
      additionalProperties: false
      required: [id, branchId, mode, expectedTotalCents, lines]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        branchId: { $ref: '#/components/schemas/Id' }
        mode: { $ref: '#/components/schemas/OrderMode' }
        dueAt: { $ref: '#/components/schemas/Instant' }
        addressId: { $ref: '#/components/schemas/Id' }
        expectedTotalCents: { type: integer, minimum: 0, maximum: 1000000000 }
        lines: { $ref: '#/components/schemas/LineRequests' }
    AddressSnapshot:
      type: object
      required: [street, postcode, city, phone]
      properties:
        street: { type: string }
        postcode: { type: string }
        city: { type: string }
        phone: { type: string }
        note: { type: string }
    OrderLineComponent:
      type: object
      required: [componentId, name, priceCents]
      properties:
        componentId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        priceCents: { type: integer }
        illustrationKey: { type: string }
    OrderLine:
      type: object
      required:
        [
          id,
          name,
          qty,
          refundedQty,
          unitCents,
          components,
          vatPercent,
          allergens,
          additives,
          diet,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        itemId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        qty: { type: integer }
        refundedQty: { type: integer }
        unitCents: { type: integer }
        components:
          type: array
          items: { $ref: '#/components/schemas/OrderLineComponent' }
        note: { type: string }
        vatPercent: { $ref: '#/components/schemas/VatPercent' }
        allergens: { $ref: '#/components/schemas/Allergens' }
        additives: { $ref: '#/components/schemas/Additives' }
        diet: { $ref: '#/components/schemas/Diet' }
        imageUrl: { type: string }
        illustrationKey: { type: string }
    OrderEventCause:
      type: string
      enum:
        [
          expired,
          replaced,
          without_code,
          not_collected,
          line_refunded,
          customer_cancelled,
          rejected,
          not_accepted,
          operator_refund,
          late_capture,
          amount_mismatch,
          provider_refund,
        ]
    OrderEvent:
      type: object
      required: [status, actor, createdAt]
      properties:
        status: { $ref: '#/components/schemas/OrderStatus' }
        actor: { $ref: '#/components/schemas/Actor' }
        cause: { $ref: '#/components/schemas/OrderEventCause' }
        reason: { type: string, description: Typed by staff or the operator. }
        createdAt: { $ref: '#/components/schemas/Instant' }
    OrderBranch:
      type: object
      required: [name, street, phone]
      properties:
        name: { type: string }
        street: { type: string }
        phone: { type: string }
        imageUrl: { type: string }
        illustrationKey: { type: string }
    Order:
      description: >-
        An order as its customer sees it.
      type: object
      required:
        [
          id,
          branchId,
          branch,
          mode,
          status,
          dueAt,
          expiresAt,
          createdAt,
          lines,
          itemsCents,
          feeCents,
          totalCents,
          refundedCents,
          pointsAwarded,
          pointsExpected,
          isRefundPending,
          isAcceptanceLate,
          events,
          allowedActions,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        branchId: { $ref: '#/components/schemas/Id' }
        branch: { $ref: '#/components/schemas/OrderBranch' }
        mode: { $ref: '#/components/schemas/OrderMode' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        dueAt: { $ref: '#/components/schemas/Instant' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        orderNumber: { type: integer }
        pickupCode: { type: string }
        addressSnapshot: { $ref: '#/components/schemas/AddressSnapshot' }
        lines:
          type: array
          items: { $ref: '#/components/schemas/OrderLine' }
        itemsCents: { type: integer }
        feeCents: { type: integer }
        totalCents: { type: integer }
        refundedCents: { type: integer }
        pointsAwarded: { type: integer }
        pointsExpected:
          { type: integer, description: Points that the handover will award. }
        paymentRef: { type: string }
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        paymentStatus: { $ref: '#/components/schemas/PaymentStatus' }
        isRefundPending: { type: boolean }
        isFullRefundPending:
          { type: boolean, description: The pending refund ends the order. }
        isAcceptanceLate:
          { type: boolean, description: Still `paid` at `dueAt`. }
        events:
          type: array
          items: { $ref: '#/components/schemas/OrderEvent' }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/OrderAction' }
    OrderList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Order' }
        nextCursor: { type: string }
    NewPayment:
      type: object
      additionalProperties: false
      required: [orderId, paymentMethod]
      properties:
        orderId: { $ref: '#/components/schemas/Id' }
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
    PaymentApproval:
      description: >-
        The approval page ends by navigating to `returnUrl` or `cancelUrl`, with a query string.
      type: object
      required: [id, approvalUrl, returnUrl, cancelUrl]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        approvalUrl: { type: string }
        returnUrl: { type: string }
        cancelUrl: { type: string }

    # Counter

    StaffOrder:
      description: >-
        An order as staff see it, without its pickup code.
      type: object
      required:
        [
          id,
          branchId,
          orderNumber,
          customerName,
          mode,
          status,
          dueAt,
          lines,
          itemsCents,
          feeCents,
          totalCents,
          refundedCents,
          isOverdue,
          isRefundPending,
          allowedActions,
        ]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        branchId: { $ref: '#/components/schemas/Id' }
        orderNumber: { type: integer }
        customerName:
          { type: string, description: Empty after account deletion. }
        mode: { $ref: '#/components/schemas/OrderMode' }
        status: { $ref: '#/components/schemas/OrderStatus' }
        dueAt: { $ref: '#/components/schemas/Instant' }
        addressSnapshot: { $ref: '#/components/schemas/AddressSnapshot' }
        lines:
          type: array
          items: { $ref: '#/components/schemas/OrderLine' }
        itemsCents: { type: integer }
        feeCents: { type: integer }
        totalCents: { type: integer }
        refundedCents: { type: integer }
        isOverdue: { type: boolean }
        isRefundPending: { type: boolean }
        allowedActions:
          type: array
          items: { $ref: '#/components/schemas/OrderAction' }
    StaffOrderList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/StaffOrder' }
        nextCursor: { type: string }
    AffectedOrder:
      type: object
      required: [order, problems]
      properties:
        order: { $ref: '#/components/schemas/StaffOrder' }
        problems:
          type: array
          items: { $ref: '#/components/schemas/Problem' }
    AffectedOrderList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/AffectedOrder' }
    ProductionEntry:
      type: object
      required: [name, qty, openQty]
      properties:
        name: { type: string }
        qty: { type: integer }
        openQty:
          {
            type: integer,
            description: Units in orders that are `paid` or `accepted`.,
          }
        imageUrl: { type: string }
        illustrationKey: { type: string }
    ProductionList:
      type: object
      required: [date, orderCount, items, components]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        orderCount: { type: integer }
        items:
          type: array
          items: { $ref: '#/components/schemas/ProductionEntry' }
        components:
          type: array
          items: { $ref: '#/components/schemas/ProductionEntry' }
    RefundRequest:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/Reason' }
    NewLineRefund:
      type: object
      additionalProperties: false
      required: [id, lineId, qty]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        lineId: { $ref: '#/components/schemas/Id' }
        qty: { $ref: '#/components/schemas/Quantity' }
    HandoverRequest:
      description: >-
        `branchId` defaults to the caller's branch. Without `completeMissingSteps`, an order
        that is not ready gets `order_not_ready`. A request that repeats the `attemptId`, branch
        and code of a handover succeeds again and changes nothing.
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/TypedCode' }
        branchId: { $ref: '#/components/schemas/Id' }
        completeMissingSteps: { type: boolean }
        attemptId: { $ref: '#/components/schemas/Id' }

    # Support and settlement

    OrderSummary:
      type: object
      required: [id, branchName, customerName, status, dueAt, totalCents]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        orderNumber: { type: integer }
        branchName: { type: string }
        customerName: { type: string }
        status: { $ref: '#/components/schemas/OrderStatus' }
        dueAt: { $ref: '#/components/schemas/Instant' }
        totalCents: { type: integer }
    OrderSummaryList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/OrderSummary' }
        nextCursor: { type: string }
    PaymentRecord:
      type: object
      required: [id, status, paymentMethod, amountCents, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        paymentMethod: { $ref: '#/components/schemas/PaymentMethod' }
        amountCents: { type: integer }
        reference: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    RefundRecord:
      type: object
      required: [id, status, amountCents, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/RefundStatus' }
        amountCents: { type: integer }
        reference: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
    OrderHistory:
      type: object
      required: [order, branch, events, payments, refunds]
      properties:
        order: { $ref: '#/components/schemas/StaffOrder' }
        branch: { $ref: '#/components/schemas/OrderBranch' }
        customerEmail: { type: string }
        events:
          type: array
          items: { $ref: '#/components/schemas/OrderEvent' }
        payments:
          type: array
          items: { $ref: '#/components/schemas/PaymentRecord' }
        refunds:
          type: array
          items: { $ref: '#/components/schemas/RefundRecord' }
    Incident:
      type: object
      required: [kind, since, order]
      properties:
        kind:
          {
            type: string,
            enum: [order_open, payment_pending, refund_pending, refund_failed],
          }
        since: { $ref: '#/components/schemas/Instant' }
        order: { $ref: '#/components/schemas/OrderSummary' }
    IncidentList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Incident' }
        nextCursor: { type: string }
    SettlementTotals:
      description: >-
        `owedCents` is item sales, less refunded item sales, plus `voucherCents`.
      type: object
      required:
        [
          orderCount,
          capturedCents,
          reducedVatSalesCents,
          standardVatSalesCents,
          reducedVatRefundsCents,
          standardVatRefundsCents,
          refundedCents,
          serviceFeeCents,
          providerFeeCents,
          voucherCents,
          owedCents,
        ]
      properties:
        orderCount: { type: integer }
        capturedCents: { type: integer }
        reducedVatSalesCents: { type: integer }
        standardVatSalesCents: { type: integer }
        reducedVatRefundsCents: { type: integer }
        standardVatRefundsCents: { type: integer }
        refundedCents:
          { type: integer, description: 'All refunds, service fees included.' }
        serviceFeeCents:
          {
            type: integer,
            description: 'Service fees captured, less those refunded.',
          }
        providerFeeCents: { type: integer }
        voucherCents: { type: integer }
        owedCents: { type: integer }
    BranchSettlement:
      type: object
      required: [branchId, name, totals]
      properties:
        branchId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        totals: { $ref: '#/components/schemas/SettlementTotals' }
    ShopSettlement:
      type: object
      required: [shopId, name, totals, branches]
      properties:
        shopId: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        totals: { $ref: '#/components/schemas/SettlementTotals' }
        branches:
          type: array
          items: { $ref: '#/components/schemas/BranchSettlement' }
    DailySales:
      type: object
      required: [date, salesCents]
      properties:
        date: { $ref: '#/components/schemas/LocalDate' }
        salesCents: { type: integer }
    Settlement:
      type: object
      required: [month, totals, shops, days]
      properties:
        month: { $ref: '#/components/schemas/Month' }
        totals: { $ref: '#/components/schemas/SettlementTotals' }
        shops:
          type: array
          items: { $ref: '#/components/schemas/ShopSettlement' }
        days:
          type: array
          items: { $ref: '#/components/schemas/DailySales' }
    SettlementMailRequest:
      type: object
      additionalProperties: false
      required: [month]
      properties:
        month: { $ref: '#/components/schemas/Month' }

    # Bonus

    Reward:
      type: object
      required: [id, name, description, pointCost, valueCents, active]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string }
        description: { type: string }
        pointCost: { type: integer }
        valueCents: { type: integer }
        active: { type: boolean }
        stock: { type: integer }
        imageUrl: { type: string }
        illustrationKey: { type: string }
    RewardList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Reward' }
    NewReward:
      type: object
      additionalProperties: false
      required: [name, pointCost, valueCents]
      properties: &rewardProperties
        name: { $ref: '#/components/schemas/Name' }
        description: { $ref: '#/components/schemas/Description' }
        pointCost: { $ref: '#/components/schemas/PointCost' }
        valueCents: { $ref: '#/components/schemas/PriceCents' }
        active: { type: boolean }
        stock:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Stock' }]
        imageUrl:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/Url' }]
        illustrationKey:
          nullable: true
          allOf: [{ $ref: '#/components/schemas/IllustrationKey' }]
    RewardPatch:
      type: object
      additionalProperties: false
      properties: *rewardProperties
    Redemption:
      type: object
      required: [id, rewardName, pointCost, code, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rewardId: { $ref: '#/components/schemas/Id' }
        rewardName: { type: string }
        pointCost: { type: integer }
        code: { type: string }
        status: { type: string, enum: [issued, used] }
        imageUrl: { type: string }
        illustrationKey: { type: string }
        createdAt: { $ref: '#/components/schemas/Instant' }
        usedAt: { $ref: '#/components/schemas/Instant' }
        branchName:
          { type: string, description: The branch that took the voucher. }
    RedemptionList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/Redemption' }
    NewRedemption:
      type: object
      additionalProperties: false
      required: [id, rewardId]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        rewardId: { $ref: '#/components/schemas/Id' }
        expectedPointCost: { $ref: '#/components/schemas/PointCost' }
    VoucherUse:
      description: >-
        `branchId` defaults to the caller's branch. A request that repeats the `attemptId`, branch
        and code of a use succeeds again and changes nothing.
      type: object
      additionalProperties: false
      required: [code]
      properties:
        code: { $ref: '#/components/schemas/TypedCode' }
        branchId: { $ref: '#/components/schemas/Id' }
        attemptId: { $ref: '#/components/schemas/Id' }
    PointEntry:
      type: object
      required: [id, delta, reason, refId, label, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        delta: { type: integer }
        reason: { type: string, enum: [order, redeem, reversal] }
        refId: { $ref: '#/components/schemas/Id' }
        label:
          {
            type: string,
            description: The name of the order's branch or of the reward.,
          }
        createdAt: { $ref: '#/components/schemas/Instant' }
    PointEntryList:
      type: object
      required: [data]
      properties:
        data:
          type: array
          items: { $ref: '#/components/schemas/PointEntry' }
        nextCursor: { type: string }
