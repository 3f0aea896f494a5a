openapi: 3.0.3
info:
  title: Brackish API
  version: 0.1.0
  description: >
    Each operation declares its caller in `x-access`: `public`, any signed-in `user`, a `member`

    of the farm, or its `owner`. The farm is the `farmId` of the path or body; under /reports it is

    the farm of `parameter`. Other callers get 401 `unauthorized`, 403 `not_member` or 403
    `owner_only`.


    A list of items is validated in order, each item seeing the earlier ones, and stored whole or

    not at all. An item whose id is already stored counts as done. A 422 names every rejected item.

    An item's `at` may be up to 5 minutes ahead of the server's clock.
security:
  - bearerAuth: []
paths:
  /auth/signup:
    post:
      operationId: signUp
      tags: [Accounts]
      summary: Create an account and mail its code
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyEmail
      tags: [Accounts]
      summary: Verify an e-mail address
      description: A wrong or expired code answers 422 `invalid_code`.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/resend-code:
    post:
      operationId: resendCode
      tags: [Accounts]
      summary: Mail a new verification code
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/login:
    post:
      operationId: signIn
      tags: [Accounts]
      summary: Sign in
      description: Answers 401 `invalid_credentials`, or 403 `unverified` when the password is right.
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags: [Accounts]
      summary: Rotate the tokens
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TokenPair' }
        default: { $ref: '#/components/responses/Error' }
  /auth/logout:
    post:
      operationId: signOut
      tags: [Accounts]
      summary: End the session of a refresh token
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RefreshRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset-code:
    post:
      operationId: requestPasswordReset
      tags: [Accounts]
      summary: Mail a password reset code
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EmailRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: resetPassword
      tags: [Accounts]
      summary: Set a new password and end every session
      x-access: public
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getUser
      tags: [Accounts]
      summary: Get the caller's account
      x-access: user
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      tags: [Accounts]
      summary: Update the caller's account
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    post:
      operationId: changePassword
      tags: [Accounts]
      summary: Change the password and end every other session
      description: A wrong currentPassword answers 422 `wrong_password`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChange' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    post:
      operationId: deleteUser
      tags: [Accounts]
      summary: Delete the caller's account
      description: Answers 422 `wrong_password` or `owns_farm`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AccountDeletion' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms:
    get:
      operationId: listFarms
      tags: [Farms]
      summary: List the caller's farms
      x-access: user
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Farm' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createFarm
      tags: [Farms]
      summary: Create a farm with its defaults
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FarmInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Farm' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}:
    patch:
      operationId: updateFarm
      tags: [Farms]
      summary: Update a farm
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FarmUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Farm' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/deletion:
    post:
      operationId: deleteFarm
      tags: [Farms]
      summary: Delete a farm and its records
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/FarmDeletion' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/ownership:
    post:
      operationId: transferOwnership
      tags: [Farms]
      summary: Make a member the owner; the caller becomes a worker
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OwnershipTransfer' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/snapshot:
    get:
      operationId: getSnapshot
      tags: [Farms]
      summary: Get the current state of a farm
      description:
        The reply is full when sinceRevision is absent or later than the farm's revision, or
        when epoch is given and differs.
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - name: sinceRevision
          in: query
          description: Limits `boxes` to those changed after this revision.
          schema: { type: integer, format: int64, minimum: 0 }
        - name: epoch
          in: query
          description: The epoch of the cached snapshot.
          schema: { type: string, maxLength: 100 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Snapshot' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/live:
    get:
      operationId: openLiveUpdates
      tags: [Farms]
      summary: Open a WebSocket that announces revisions
      description:
        'Offer the subprotocols `bearer` and the access token; the server selects `bearer`. It
        sends `{"revision": n}` on connecting and after each write, and closes when the membership
        or session ends.'
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      responses:
        '101': { description: Switching protocols. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/export:
    get:
      operationId: exportFarm
      tags: [Farms]
      summary: Export every record as CSV files in a ZIP archive
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      responses:
        '200':
          description: The file, as a stream.
          content:
            application/zip:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/members:
    get:
      operationId: listMembers
      tags: [Members]
      summary: List the members
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/members/{userId}:
    delete:
      operationId: removeMember
      tags: [Members]
      summary: Remove a worker
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/UserIdPath' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/membership:
    delete:
      operationId: leaveFarm
      tags: [Members]
      summary: Leave a farm
      description: Answers 422 `owns_farm` to the owner.
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/invites:
    get:
      operationId: listInvites
      tags: [Members]
      summary: List the unused, unexpired invites
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvite
      tags: [Members]
      summary: Create an invite for one worker, valid for 7 days
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invite' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/invites/{code}:
    delete:
      operationId: revokeInvite
      tags: [Members]
      summary: Revoke an invite
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/CodePath' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /invite-acceptances:
    post:
      operationId: acceptInvite
      tags: [Members]
      summary: Join a farm
      description: Answers 422 `invalid_invite` or `already_member`.
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InviteAcceptance' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Farm' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/rows:
    post:
      operationId: createRow
      tags: [Layout]
      summary: Add a row
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RowInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Row' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/rows/{rowId}:
    put:
      operationId: updateRow
      tags: [Layout]
      summary: Update a row
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/RowIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RowUpdate' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Row' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteRow
      tags: [Layout]
      summary: Delete a row that has no boxes
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/RowIdPath' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/row-order:
    put:
      operationId: reorderRows
      tags: [Layout]
      summary: Reorder the rows
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SortOrder' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/rows/{rowId}/boxes:
    post:
      operationId: createBoxes
      tags: [Layout]
      summary: Append boxes to a row
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/RowIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BoxCreation' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/box-moves:
    post:
      operationId: moveBoxes
      tags: [Layout]
      summary: Move boxes to a row
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BoxMove' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/box-deletions:
    post:
      operationId: deleteBoxes
      tags: [Layout]
      summary: Delete empty boxes
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BoxDeletion' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/statuses:
    post:
      operationId: createStatus
      tags: [Statuses]
      summary: Add a status
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrabStatusInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CrabStatus' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/statuses/{statusId}:
    put:
      operationId: updateStatus
      tags: [Statuses]
      summary: Update, archive or restore a status
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/StatusIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrabStatusInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CrabStatus' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteStatus
      tags: [Statuses]
      summary: Delete a status that was never used
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/StatusIdPath' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/status-order:
    put:
      operationId: reorderStatuses
      tags: [Statuses]
      summary: Reorder the statuses
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SortOrder' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/symptoms:
    put:
      operationId: replaceSymptoms
      tags: [Statuses]
      summary: Replace the symptom list
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SymptomList' }
      responses:
        '204': { description: Success. }
        default: { $ref: '#/components/responses/Error' }
  /crabs:
    post:
      operationId: stockCrabs
      tags: [Items]
      summary: Stock crabs
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StockingBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /status-events:
    post:
      operationId: recordStatusEvents
      tags: [Items]
      summary: Record status changes
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatusEventBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /activities:
    post:
      operationId: recordActivities
      tags: [Items]
      summary: Record activities
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ActivityBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /issues:
    post:
      operationId: recordIssues
      tags: [Items]
      summary: Open issues
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IssueBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /treatments:
    post:
      operationId: recordTreatments
      tags: [Items]
      summary: Record treatments
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TreatmentBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /issue-state-changes:
    post:
      operationId: changeIssueStates
      tags: [Items]
      summary: Resolve or reopen issues
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/IssueStateChangeBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /crab-removals:
    post:
      operationId: removeCrabs
      tags: [Items]
      summary: Record harvests and deaths
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrabRemovalBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /crab-transfers:
    post:
      operationId: transferCrabs
      tags: [Items]
      summary: Move crabs to other boxes
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CrabTransferBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /readings:
    post:
      operationId: recordReadings
      tags: [Items]
      summary: Record water readings
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadingBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /reading-voids:
    post:
      operationId: voidReadings
      tags: [Items]
      summary: Void readings, as their author or the owner
      x-access: member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadingVoidBatch' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RevisionReply' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/timeline:
    get:
      operationId: getTimeline
      tags: [History]
      summary: Get a page of the timeline of a box or a crab
      description: Give boxId for every crab the box has held, or crabId for one crab, including its
        history before transfers.
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - name: boxId
          in: query
          schema: { type: string, format: uuid }
        - name: crabId
          in: query
          schema: { type: string, format: uuid }
        - name: type
          in: query
          description: Repeat the parameter for several types.
          schema:
            type: array
            items: { $ref: '#/components/schemas/TimelineEntryType' }
            maxItems: 20
        - name: cursor
          in: query
          description: The nextCursor of the previous page.
          schema: { type: string, maxLength: 200 }
        - name: limit
          in: query
          description: Defaults to 50.
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimelinePage' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/boxes/{boxId}/crabs:
    get:
      operationId: listBoxCrabs
      tags: [History]
      summary: List the crabs that a box has held, newest first
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/BoxIdPath' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/CrabSummary' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/crabs/{crabId}:
    get:
      operationId: getCrabRecord
      tags: [History]
      summary: Get a crab with its weights and issues
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/CrabIdPath' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CrabRecord' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/issues/{issueId}:
    get:
      operationId: getIssue
      tags: [History]
      summary: Get an issue with its treatments
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/IssueIdPath' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Issue' }
        default: { $ref: '#/components/responses/Error' }
  /parameter-presets:
    get:
      operationId: listParameterPresets
      tags: [Water]
      summary: List the parameter presets
      x-access: user
      parameters:
        - name: language
          in: query
          schema: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: array
                items: { $ref: '#/components/schemas/WaterParameterInput' }
        default: { $ref: '#/components/responses/Error' }
  /warning-limits:
    post:
      operationId: previewWarningLimits
      tags: [Water]
      summary: Compute the warning limits of targets without saving them
      x-access: user
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Targets' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WarningLimits' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/parameters:
    post:
      operationId: createParameter
      tags: [Water]
      summary: Add a parameter
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WaterParameterInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterParameter' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/parameters/{parameterId}:
    put:
      operationId: updateParameter
      tags: [Water]
      summary: Update, archive or restore a parameter
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/ParameterIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WaterParameterInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterParameter' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/systems:
    post:
      operationId: createSystem
      tags: [Water]
      summary: Add a water system
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WaterSystemInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterSystem' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/systems/{systemId}:
    put:
      operationId: updateSystem
      tags: [Water]
      summary: Rename, archive or restore a water system
      x-access: owner
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - { $ref: '#/components/parameters/SystemIdPath' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/WaterSystemInput' }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterSystem' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/readings:
    get:
      operationId: listReadings
      tags: [Water]
      summary: Get a page of a parameter's readings, voided ones included
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - name: parameter
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: system
          in: query
          description: Absent for the whole farm.
          schema: { type: string, format: uuid }
        - name: cursor
          in: query
          description: The nextCursor of the previous page.
          schema: { type: string, maxLength: 200 }
        - name: limit
          in: query
          description: Defaults to 50.
          schema: { type: integer, minimum: 1, maximum: 200 }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ReadingPage' }
        default: { $ref: '#/components/responses/Error' }
  /reports:
    get:
      operationId: getWaterReport
      tags: [Reports]
      summary: Get the water report of a period
      x-access: member
      parameters:
        - name: parameter
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: system
          in: query
          description: Absent for the whole farm.
          schema: { type: string, format: uuid }
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ReportPeriod' }
        - name: date
          in: query
          required: true
          description: Any day of the period, in the farm's time zone.
          schema: { type: string, format: date }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterReport' }
        default: { $ref: '#/components/responses/Error' }
  /reports/export:
    get:
      operationId: exportWaterReport
      tags: [Reports]
      summary: Export the report's table
      x-access: member
      parameters:
        - name: parameter
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: system
          in: query
          description: Absent for the whole farm.
          schema: { type: string, format: uuid }
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ReportPeriod' }
        - name: date
          in: query
          required: true
          description: Any day of the period, in the farm's time zone.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The file, as a stream.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /reports/readings-export:
    get:
      operationId: exportReadings
      tags: [Reports]
      summary: Export the period's readings
      x-access: member
      parameters:
        - name: parameter
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: system
          in: query
          description: Absent for the whole farm.
          schema: { type: string, format: uuid }
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ReportPeriod' }
        - name: date
          in: query
          required: true
          description: Any day of the period, in the farm's time zone.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The file, as a stream.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/production:
    get:
      operationId: getProductionReport
      tags: [Reports]
      summary: Get the production report of a period
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ProductionPeriod' }
        - name: date
          in: query
          required: true
          description: Any day of the period, in the farm's time zone.
          schema: { type: string, format: date }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProductionReport' }
        default: { $ref: '#/components/responses/Error' }
  /farms/{farmId}/production/export:
    get:
      operationId: exportProductionReport
      tags: [Reports]
      summary: Export the production report
      x-access: member
      parameters:
        - { $ref: '#/components/parameters/FarmIdPath' }
        - name: period
          in: query
          required: true
          schema: { $ref: '#/components/schemas/ProductionPeriod' }
        - name: date
          in: query
          required: true
          description: Any day of the period, in the farm's time zone.
          schema: { type: string, format: date }
      responses:
        '200':
          description: The file, as a stream.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /healthz:
    get:
      operationId: checkHealth
      tags: [Operations]
      summary: Answer 200 while the database answers
      x-access: public
      security: []
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    FarmIdPath:
      name: farmId
      in: path
      required: true
      schema: { type: string, format: uuid }
    UserIdPath:
      name: userId
      in: path
      required: true
      schema: { type: string, format: uuid }
    CodePath:
      name: code
      in: path
      required: true
      schema: { type: string }
    RowIdPath:
      name: rowId
      in: path
      required: true
      schema: { type: string, format: uuid }
    StatusIdPath:
      name: statusId
      in: path
      required: true
      schema: { type: string, format: uuid }
    BoxIdPath:
      name: boxId
      in: path
      required: true
      schema: { type: string, format: uuid }
    CrabIdPath:
      name: crabId
      in: path
      required: true
      schema: { type: string, format: uuid }
    IssueIdPath:
      name: issueId
      in: path
      required: true
      schema: { type: string, format: uuid }
    ParameterIdPath:
      name: parameterId
      in: path
      required: true
      schema: { type: string, format: uuid }
    SystemIdPath:
      name: systemId
      in: path
      required: true
      schema: { type: string, format: uuid }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorCode:
      type: string
      enum:
        [
          invalid_request,
          unauthorized,
          invalid_credentials,
          unverified,
          not_member,
          owner_only,
          not_found,
          body_too_large,
          validation_failed,
          rate_limited,
          unavailable,
          internal,
        ]
    FieldErrorCode:
      type: string
      enum:
        [
          required,
          invalid,
          too_short,
          too_long,
          out_of_range,
          too_many_decimals,
          limit_reached,
          not_found,
          duplicate_name,
          archived,
          future_time,
          future_date,
          before_start,
          box_occupied,
          crab_not_active,
          invalid_code,
          wrong_password,
          invalid_invite,
          already_member,
          owns_farm,
          name_mismatch,
          row_not_empty,
          status_in_use,
          last_active,
          unit_fixed,
          outside_valid_range,
          low_above_high,
          not_author,
        ]
    FieldError:
      type: object
      required: [field, code, message]
      properties:
        itemId:
          type: string
          description: The id of the rejected item, as it was sent.
        field: { type: string }
        code: { $ref: '#/components/schemas/FieldErrorCode' }
        message: { type: string }
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          type: string
          description: Technical English. Clients choose their wording by code.
        fields:
          type: array
          items: { $ref: '#/components/schemas/FieldError' }
    Language:
      type: string
      enum: [en, vi, id]
    Role:
      type: string
      enum: [owner, worker]
    Sex:
      type: string
      enum: [male, female, unknown]
    Severity:
      type: string
      enum: [low, medium, high]
    CrabState:
      type: string
      enum: [active, harvested, dead, transferred]
    IssueState:
      type: string
      enum: [open, resolved]
    RevisionReply:
      type: object
      required: [revision]
      properties:
        revision:
          type: integer
          format: int64
          description: A snapshot at or past this revision holds the change.
    SignUpRequest:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          description: Letter case and surrounding spaces are ignored.
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: From 8 characters to 72 bytes.
        displayName: { type: string, maxLength: 60 }
        language: { $ref: '#/components/schemas/Language' }
    EmailRequest:
      type: object
      required: [email]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          description: Letter case and surrounding spaces are ignored.
    VerifyRequest:
      type: object
      required: [email, code]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          description: Letter case and surrounding spaces are ignored.
        code:
          type: string
          minLength: 1
          maxLength: 20
          description: The 6 digits from the e-mail.
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: >
            Becomes the password of an account that is not verified yet. Send it: anyone can replace
            that password by signing up with the same address.
    SignInRequest:
      type: object
      required: [email, password]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          description: Letter case and surrounding spaces are ignored.
        password: { type: string, minLength: 1, maxLength: 1000 }
    RefreshRequest:
      type: object
      required: [refreshToken]
      properties:
        refreshToken: { type: string, minLength: 1, maxLength: 2000 }
    PasswordResetRequest:
      type: object
      required: [email, code, password]
      properties:
        email:
          type: string
          minLength: 3
          maxLength: 254
          description: Letter case and surrounding spaces are ignored.
        code:
          type: string
          minLength: 1
          maxLength: 20
          description: The 6 digits from the e-mail.
        password:
          type: string
          minLength: 8
          maxLength: 72
          description: From 8 characters to 72 bytes.
    TokenPair:
      type: object
      required: [accessToken, refreshToken]
      properties:
        accessToken: { type: string, description: A JWT whose `sub` is the user id. }
        refreshToken: { type: string }
    User:
      type: object
      required: [id, email, displayName, language, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName:
          type: string
          description: Defaults to the local part of the e-mail address.
        language: { $ref: '#/components/schemas/Language' }
        createdAt: { type: string, format: date-time }
    UserUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 60 }
        language: { $ref: '#/components/schemas/Language' }
    PasswordChange:
      type: object
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { type: string, minLength: 1, maxLength: 1000 }
        newPassword:
          type: string
          minLength: 8
          maxLength: 72
          description: From 8 characters to 72 bytes.
    AccountDeletion:
      type: object
      required: [password]
      properties:
        password: { type: string, minLength: 1, maxLength: 1000 }
    Farm:
      type: object
      description: "`role` is the caller's."
      required: [id, name, timezone, ownerId, role, alertEmailsEnabled, createdAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        ownerId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/Role' }
        alertEmailsEnabled: { type: boolean }
        createdAt: { type: string, format: date-time }
    FarmInput:
      type: object
      description: '`language` selects the names of the default statuses, symptoms, parameters and system.'
      required: [name, timezone]
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        timezone:
          type: string
          minLength: 1
          maxLength: 64
          description: An IANA zone name.
        language: { $ref: '#/components/schemas/Language' }
    FarmUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 60 }
        timezone: { type: string, minLength: 1, maxLength: 64 }
        alertEmailsEnabled: { type: boolean }
    FarmDeletion:
      type: object
      required: [name]
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
          description: Must equal the farm's name.
    OwnershipTransfer:
      type: object
      required: [userId]
      properties:
        userId: { type: string, format: uuid }
    Member:
      type: object
      required: [userId, displayName, email, role, joinedAt]
      properties:
        userId: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        joinedAt: { type: string, format: date-time }
    Invite:
      type: object
      required: [code, expiresAt]
      properties:
        code: { type: string }
        expiresAt: { type: string, format: date-time }
    InviteAcceptance:
      type: object
      required: [code]
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 20
          description: Letter case and spaces are ignored.
    Row:
      type: object
      required: [id, name, sortIndex]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        sortIndex: { type: integer }
        waterSystemId: { type: string, format: uuid }
        columnCount: { type: integer }
    RowInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 30 }
        waterSystemId: { type: string, format: uuid }
        columnCount: { type: integer, minimum: 1, maximum: 50 }
        boxCount:
          type: integer
          minimum: 1
          maximum: 200
          description: Creates boxes in the same transaction.
    RowUpdate:
      type: object
      description: An absent field is cleared.
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 30 }
        waterSystemId: { type: string, format: uuid }
        columnCount: { type: integer, minimum: 1, maximum: 50 }
    SortOrder:
      type: object
      required: [ids]
      properties:
        ids:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 1000
          description: In the new order. Records that are not listed follow, in their current order.
    BoxCreation:
      type: object
      required: [boxCount]
      properties:
        boxCount: { type: integer, minimum: 1, maximum: 200 }
    BoxMove:
      type: object
      required: [boxIds, rowId]
      properties:
        boxIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 500
        rowId:
          type: string
          format: uuid
          description: The boxes are appended to this row.
    BoxDeletion:
      type: object
      required: [boxIds]
      properties:
        boxIds:
          type: array
          items: { type: string, format: uuid }
          minItems: 1
          maxItems: 500
    TimeLimitBasis:
      type: string
      description:
        '`status_change` counts from statusAt; `last_check` from the later of statusAt and
        lastCheckedAt.'
      enum: [status_change, last_check]
    CrabStatus:
      type: object
      required: [id, name, colour, countsAlive, sortIndex, archived, timeLimitBasis]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        colour: { type: string }
        countsAlive: { type: boolean }
        sortIndex: { type: integer }
        archived: { type: boolean }
        timeLimitMinutes: { type: integer }
        timeLimitBasis: { $ref: '#/components/schemas/TimeLimitBasis' }
    CrabStatusInput:
      type: object
      description: Replaces every field. An absent field is cleared.
      required: [name, colour, countsAlive]
      properties:
        name: { type: string, minLength: 1, maxLength: 24 }
        colour: { type: string, pattern: '^#[0-9A-Fa-f]{6}$' }
        countsAlive: { type: boolean }
        archived: { type: boolean }
        timeLimitMinutes: { type: integer, minimum: 1, maximum: 43200 }
        timeLimitBasis: { $ref: '#/components/schemas/TimeLimitBasis' }
    SymptomList:
      type: object
      required: [symptoms]
      properties:
        symptoms:
          type: array
          items: { type: string, minLength: 1, maxLength: 60 }
          maxItems: 100
    OpenIssue:
      type: object
      required: [id, title, severity, startedAt, treatmentCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        symptom: { type: string }
        severity: { $ref: '#/components/schemas/Severity' }
        startedAt: { type: string, format: date }
        treatmentCount: { type: integer }
    Crab:
      type: object
      description: The active crab of a box.
      required: [id, statusId, statusAt, stockedAt, sex]
      properties:
        id: { type: string, format: uuid }
        statusId: { type: string, format: uuid }
        statusAt: { type: string, format: date-time }
        stockedAt:
          type: string
          format: date
          description: The day the crab came to the farm. A transfer keeps it.
        sex: { $ref: '#/components/schemas/Sex' }
        weightG: { type: number, format: double }
        stockedWeightG: { type: number, format: double }
        weighedAt:
          type: string
          format: date-time
          description: The time of the stocking or weighing that set weightG.
        lastFedAt: { type: string, format: date-time }
        lastCheckedAt:
          type: string
          format: date-time
          description: The time of the latest moult check.
        lot: { type: string }
        previousCrabId: { type: string, format: uuid }
        openIssues:
          type: array
          items: { $ref: '#/components/schemas/OpenIssue' }
    Box:
      type: object
      required: [id, rowId, code, position, qrToken, crab]
      properties:
        id: { type: string, format: uuid }
        rowId: { type: string, format: uuid }
        code: { type: string }
        position: { type: integer }
        qrToken: { type: string }
        crab:
          allOf:
            - { $ref: '#/components/schemas/Crab' }
          nullable: true
    WaterSystem:
      type: object
      required: [id, name, archived]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        archived: { type: boolean }
    WaterSystemInput:
      type: object
      required: [name]
      properties:
        name: { type: string, minLength: 1, maxLength: 40 }
        archived: { type: boolean }
    ParameterType:
      type: string
      enum:
        [
          salinity,
          ph,
          temperature,
          dissolved_oxygen,
          total_ammonia,
          nitrite,
          nitrate,
          alkalinity,
          calcium,
          magnesium,
        ]
    WaterParameter:
      type: object
      required: [id, name, unit, decimals, validMin, validMax, archived, hasReadings]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        unit: { type: string }
        decimals: { type: integer }
        validMin: { type: number, format: double }
        validMax: { type: number, format: double }
        targetLow: { type: number, format: double }
        targetHigh: { type: number, format: double }
        warningMargin: { type: number, format: double }
        warningLow:
          type: number
          format: double
          description: Present with targetLow. A lower value is out of range.
        warningHigh:
          type: number
          format: double
          description: Present with targetHigh. A higher value is out of range.
        parameterType: { $ref: '#/components/schemas/ParameterType' }
        adviceLow: { type: string }
        adviceHigh: { type: string }
        archived: { type: boolean }
        hasReadings: { type: boolean }
    WaterParameterInput:
      type: object
      description: Replaces every field. An absent field is cleared.
      required: [name, unit, decimals, validMin, validMax]
      properties:
        name: { type: string, minLength: 1, maxLength: 40 }
        unit: { type: string, maxLength: 20 }
        decimals: { type: integer, minimum: 0, maximum: 3 }
        validMin:
          type: number
          format: double
          minimum: -1000000000
          maximum: 1000000000
        validMax:
          type: number
          format: double
          minimum: -1000000000
          maximum: 1000000000
        targetLow:
          type: number
          format: double
          minimum: -1000000000
          maximum: 1000000000
        targetHigh:
          type: number
          format: double
          minimum: -1000000000
          maximum: 1000000000
        warningMargin:
          type: number
          format: double
          minimum: 0
          maximum: 1000000000
          description: 'Unset: 10% of the target span, or of the absolute value of a single target.'
        parameterType: { $ref: '#/components/schemas/ParameterType' }
        adviceLow: { type: string, maxLength: 2000 }
        adviceHigh: { type: string, maxLength: 2000 }
        archived: { type: boolean }
    Targets:
      type: object
      properties:
        targetLow:
          type: number
          format: double
          minimum: -1000000000
          maximum: 1000000000
        targetHigh:
          type: number
          format: double
          minimum: -1000000000
          maximum: 1000000000
        warningMargin:
          type: number
          format: double
          minimum: 0
          maximum: 1000000000
          description: 'Unset: 10% of the target span, or of the absolute value of a single target.'
    WarningLimits:
      type: object
      properties:
        warningLow: { type: number, format: double }
        warningHigh: { type: number, format: double }
    TrendPoint:
      type: object
      required: [value, at]
      properties:
        value: { type: number, format: double }
        at: { type: string, format: date-time }
    LatestReading:
      type: object
      required: [id, systemId, parameterId, value, at, earlierReadings]
      properties:
        id: { type: string, format: uuid }
        systemId: { type: string, format: uuid }
        parameterId: { type: string, format: uuid }
        value: { type: number, format: double }
        at: { type: string, format: date-time }
        earlierReadings:
          type: array
          items: { $ref: '#/components/schemas/TrendPoint' }
          description: Up to 9 readings before this one, newest first.
    Snapshot:
      type: object
      required:
        [
          revision,
          epoch,
          isFull,
          serverTime,
          farm,
          rows,
          statuses,
          symptoms,
          parameters,
          systems,
          latestReadings,
          boxes,
          deletedBoxIds,
        ]
      properties:
        revision: { type: integer, format: int64 }
        epoch:
          type: string
          description: Opaque. Changes when the database is restored from a backup.
        isFull:
          type: boolean
          description: True when `boxes` holds every box and replaces the cached ones.
        serverTime: { type: string, format: date-time }
        farm: { $ref: '#/components/schemas/Farm' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/Row' }
          description: By sortIndex.
        statuses:
          type: array
          items: { $ref: '#/components/schemas/CrabStatus' }
          description: By sortIndex, archived ones included.
        symptoms:
          type: array
          items: { type: string }
        parameters:
          type: array
          items: { $ref: '#/components/schemas/WaterParameter' }
          description: In order of creation, archived ones included.
        systems:
          type: array
          items: { $ref: '#/components/schemas/WaterSystem' }
          description: In order of creation, archived ones included.
        latestReadings:
          type: array
          items: { $ref: '#/components/schemas/LatestReading' }
          description: One for each active system and parameter that has a reading.
        boxes:
          type: array
          items: { $ref: '#/components/schemas/Box' }
        deletedBoxIds:
          type: array
          items: { type: string, format: uuid }
    StockingItem:
      type: object
      description:
        "`id` becomes the crab's id and the id of its `stock` timeline entry. The crab gets the
        first active status."
      required: [id, at, boxId]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        boxId: { type: string, format: uuid }
        stockedAt:
          type: string
          format: date
          description: Defaults to the day of `at` in the farm's time zone.
        sex: { $ref: '#/components/schemas/Sex' }
        weightG:
          type: number
          format: double
          minimum: 0.1
          maximum: 20000
          description: Grams, with at most 1 decimal place.
        lot: { type: string, maxLength: 60 }
    StatusEventItem:
      type: object
      required: [id, at, crabId, statusId]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        crabId: { type: string, format: uuid }
        statusId: { type: string, format: uuid }
        note: { type: string, maxLength: 2000 }
    ActivityType:
      type: string
      enum: [feeding, weighing, moult_check, note]
    ActivityItem:
      type: object
      required: [id, at, type]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        type: { $ref: '#/components/schemas/ActivityType' }
        crabId:
          type: string
          format: uuid
          description: Required, except for a note on an empty box.
        boxId:
          type: string
          format: uuid
          description: Only for a note without crabId.
        value:
          type: number
          format: double
          minimum: 0
          maximum: 20000
          description: Grams of feed, or the weight in grams (required, above 0), with at most 1 decimal place.
        text: { type: string, maxLength: 2000, description: Required for a note. }
    IssueItem:
      type: object
      required: [id, at, crabId, title, severity, startedAt]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        crabId: { type: string, format: uuid }
        title: { type: string, minLength: 1, maxLength: 120 }
        symptom: { type: string, maxLength: 60 }
        severity: { $ref: '#/components/schemas/Severity' }
        startedAt: { type: string, format: date }
    TreatmentItem:
      type: object
      required: [id, at, issueId, action]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        issueId: { type: string, format: uuid }
        action: { type: string, minLength: 1, maxLength: 200 }
        dose: { type: string, maxLength: 120 }
    IssueStateChangeItem:
      type: object
      description: The latest `at` decides the state.
      required: [id, at, issueId, state]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        issueId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/IssueState' }
        resolvedAt:
          type: string
          format: date
          description: Required when state is resolved; not before startedAt.
    RemovalState:
      type: string
      enum: [harvested, dead]
    CrabRemovalItem:
      type: object
      required: [id, at, crabId, state]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        crabId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/RemovalState' }
        endedAt:
          type: string
          format: date
          description: Defaults to the day of `at` in the farm's time zone.
        weightG:
          type: number
          format: double
          minimum: 0.1
          maximum: 20000
          description: Grams, with at most 1 decimal place.
        grade: { type: string, maxLength: 30 }
        cause: { type: string, maxLength: 60 }
        note: { type: string, maxLength: 2000 }
    CrabTransferItem:
      type: object
      description: The `remove` timeline entry has the id of this item, and the `stock` entry has newCrabId.
      required: [id, at, crabId, toBoxId, newCrabId]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        crabId: { type: string, format: uuid }
        toBoxId: { type: string, format: uuid }
        newCrabId: { type: string, format: uuid }
        note: { type: string, maxLength: 2000 }
    ReadingItem:
      type: object
      required: [id, at, systemId, parameterId, value]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        systemId: { type: string, format: uuid }
        parameterId: { type: string, format: uuid }
        value:
          type: number
          format: double
          minimum: -1000000000
          maximum: 1000000000
        createdOffline: { type: boolean }
    ReadingVoidItem:
      type: object
      required: [id, at, readingId]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        readingId: { type: string, format: uuid }
    StockingBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/StockingItem' }
          minItems: 1
          maxItems: 500
    StatusEventBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/StatusEventItem' }
          minItems: 1
          maxItems: 500
    ActivityBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/ActivityItem' }
          minItems: 1
          maxItems: 500
    IssueBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/IssueItem' }
          minItems: 1
          maxItems: 500
    TreatmentBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/TreatmentItem' }
          minItems: 1
          maxItems: 500
    IssueStateChangeBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/IssueStateChangeItem' }
          minItems: 1
          maxItems: 500
    CrabRemovalBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/CrabRemovalItem' }
          minItems: 1
          maxItems: 500
    CrabTransferBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/CrabTransferItem' }
          minItems: 1
          maxItems: 500
    ReadingBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/ReadingItem' }
          minItems: 1
          maxItems: 500
    ReadingVoidBatch:
      type: object
      required: [farmId, items]
      properties:
        farmId: { type: string, format: uuid }
        items:
          type: array
          items: { $ref: '#/components/schemas/ReadingVoidItem' }
          minItems: 1
          maxItems: 500
    TimelineEntryType:
      type: string
      enum:
        [
          stock,
          remove,
          status,
          feeding,
          weighing,
          moult_check,
          note,
          issue_opened,
          issue_resolved,
          issue_reopened,
          treatment,
        ]
    TimelineEntry:
      type: object
      required: [id, type, at, boxId, byUserId]
      properties:
        id:
          type: string
          format: uuid
          description: The id of the item that created the entry.
        type: { $ref: '#/components/schemas/TimelineEntryType' }
        at: { type: string, format: date-time }
        boxId: { type: string, format: uuid }
        crabId: { type: string, format: uuid }
        byUserId:
          type: string
          format: uuid
          nullable: true
          description: Null after the author deleted their account.
        byName:
          type: string
          description: The author's display name. Absent when byUserId is null.
        value:
          type: number
          format: double
          description: 'Grams: the feed, or the weight at stocking, weighing or harvest.'
        text:
          type: string
          description: The note, the issue's title or the treatment's action.
        detail:
          type: string
          description:
            The lot of a stocking, the grade of a harvest, the cause of a death or the dose of a
            treatment.
        statusId: { type: string, format: uuid }
        previousStatusId: { type: string, format: uuid }
        crabState: { $ref: '#/components/schemas/CrabState' }
        transferBoxCode:
          type: string
          description: The other box of a transfer, on its `stock` and `remove` entries.
        issueId: { type: string, format: uuid }
    TimelinePage:
      type: object
      required: [entries]
      properties:
        entries:
          type: array
          items: { $ref: '#/components/schemas/TimelineEntry' }
          description: Newest first.
        nextCursor: { type: string }
    Treatment:
      type: object
      required: [id, action, at, byUserId]
      properties:
        id: { type: string, format: uuid }
        action: { type: string }
        dose: { type: string }
        at: { type: string, format: date-time }
        byUserId:
          type: string
          format: uuid
          nullable: true
          description: Null after the author deleted their account.
        byName:
          type: string
          description: The author's display name. Absent when byUserId is null.
    Issue:
      type: object
      required: [id, title, severity, startedAt, crabId, boxId, state, treatments]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        symptom: { type: string }
        severity: { $ref: '#/components/schemas/Severity' }
        startedAt: { type: string, format: date }
        crabId:
          type: string
          format: uuid
          description: The crab that has the issue now, after any transfer.
        boxId: { type: string, format: uuid }
        state: { $ref: '#/components/schemas/IssueState' }
        resolvedAt: { type: string, format: date }
        treatments:
          type: array
          items: { $ref: '#/components/schemas/Treatment' }
          description: Newest first.
    CrabSummary:
      type: object
      required: [id, boxId, boxCode, state, statusId, sex, stockedAt]
      properties:
        id: { type: string, format: uuid }
        boxId: { type: string, format: uuid }
        boxCode: { type: string }
        state: { $ref: '#/components/schemas/CrabState' }
        statusId: { type: string, format: uuid }
        sex: { $ref: '#/components/schemas/Sex' }
        stockedAt: { type: string, format: date }
        endedAt: { type: string, format: date }
        weightG: { type: number, format: double }
        stockedWeightG: { type: number, format: double }
        lot: { type: string }
        grade: { type: string }
        cause: { type: string }
        previousCrabId: { type: string, format: uuid }
        nextCrabId: { type: string, format: uuid }
    WeightPoint:
      type: object
      required: [id, at, weightG]
      properties:
        id: { type: string, format: uuid }
        at: { type: string, format: date-time }
        weightG: { type: number, format: double }
    CrabRecord:
      type: object
      required: [crab, weights, issues]
      properties:
        crab: { $ref: '#/components/schemas/CrabSummary' }
        weights:
          type: array
          items: { $ref: '#/components/schemas/WeightPoint' }
          description: Oldest first, across transfers.
        issues:
          type: array
          items: { $ref: '#/components/schemas/Issue' }
          description: Open and resolved, newest first, across transfers.
    ReadingVoid:
      type: object
      required: [at, byUserId]
      properties:
        at: { type: string, format: date-time }
        byUserId:
          type: string
          format: uuid
          nullable: true
          description: Null after the author deleted their account.
        byName:
          type: string
          description: The author's display name. Absent when byUserId is null.
    Reading:
      type: object
      required: [id, systemId, parameterId, value, at, createdOffline, byUserId]
      properties:
        id: { type: string, format: uuid }
        systemId: { type: string, format: uuid }
        parameterId: { type: string, format: uuid }
        value: { type: number, format: double }
        at: { type: string, format: date-time }
        createdOffline: { type: boolean }
        byUserId:
          type: string
          format: uuid
          nullable: true
          description: Null after the author deleted their account.
        byName:
          type: string
          description: The author's display name. Absent when byUserId is null.
        voided: { $ref: '#/components/schemas/ReadingVoid' }
    ReadingPage:
      type: object
      required: [readings]
      properties:
        readings:
          type: array
          items: { $ref: '#/components/schemas/Reading' }
          description: Newest first.
        nextCursor: { type: string }
    ReportPeriod:
      type: string
      enum: [day, month, year]
    ReportSummary:
      type: object
      required: [min, max, mean, readingCount, outOfRangeCount]
      properties:
        min: { type: number, format: double, nullable: true }
        max: { type: number, format: double, nullable: true }
        mean:
          type: number
          format: double
          nullable: true
          description: Rounded half away from zero to 4 decimal places.
        readingCount: { type: integer }
        outOfRangeCount: { type: integer, description: Excludes warnings. }
    ReportBucket:
      type: object
      required: [startAt, label, min, max, mean, readingCount, outOfRangeCount]
      properties:
        startAt: { type: string, format: date-time }
        label:
          type: string
          description:
            "In the farm's time zone: `HH:mm` in a day (a repeated hour is followed by a space and
            its UTC offset), `YYYY-MM-DD` in a month, `YYYY-MM` in a year."
        min: { type: number, format: double, nullable: true }
        max: { type: number, format: double, nullable: true }
        mean:
          type: number
          format: double
          nullable: true
          description: Rounded half away from zero to 4 decimal places.
        readingCount: { type: integer }
        outOfRangeCount: { type: integer, description: Excludes warnings. }
    WaterReport:
      type: object
      required: [summary, buckets]
      properties:
        summary: { $ref: '#/components/schemas/ReportSummary' }
        buckets:
          type: array
          items: { $ref: '#/components/schemas/ReportBucket' }
    ProductionPeriod:
      type: string
      enum: [month, year]
    ProductionFigures:
      type: object
      description: Figures of the period. A transfer is neither a stocking nor a loss.
      required: [stockedCount, harvestedCount, harvestedKg, diedCount, feedKg]
      properties:
        stockedCount: { type: integer }
        harvestedCount: { type: integer }
        harvestedKg:
          type: number
          format: double
          description: The sum of harvest weights; the last known weight where a harvest has none.
        diedCount: { type: integer }
        survivalPercent:
          type: number
          format: double
          description: harvested / (harvested + died), to 1 decimal place. Absent without a harvest.
        meanDaysOnFarm:
          type: number
          format: double
          description: From stocking to harvest, over the harvested crabs.
        meanWeightGainG:
          type: number
          format: double
          description: Over the harvested crabs that have a stocking weight and a later weight.
        feedKg: { type: number, format: double }
    LotProduction:
      type: object
      required: [figures]
      properties:
        lot: { type: string }
        figures: { $ref: '#/components/schemas/ProductionFigures' }
    RowProduction:
      type: object
      required: [rowId, rowName, figures]
      properties:
        rowId: { type: string, format: uuid }
        rowName: { type: string }
        figures: { $ref: '#/components/schemas/ProductionFigures' }
    DeathCause:
      type: object
      required: [diedCount]
      properties:
        cause: { type: string }
        diedCount: { type: integer }
    ProductionBucket:
      type: object
      required: [label, diedCount, outOfRangeDayCount]
      properties:
        label:
          type: string
          description: '`YYYY-MM-DD` in a month, `YYYY-MM` in a year.'
        diedCount: { type: integer }
        outOfRangeDayCount:
          type: integer
          description: Days with at least one out-of-range reading.
    ProductionReport:
      type: object
      required: [summary, lots, rows, deathCauses, buckets]
      properties:
        summary: { $ref: '#/components/schemas/ProductionFigures' }
        lots:
          type: array
          items: { $ref: '#/components/schemas/LotProduction' }
        rows:
          type: array
          items: { $ref: '#/components/schemas/RowProduction' }
        deathCauses:
          type: array
          items: { $ref: '#/components/schemas/DeathCause' }
        buckets:
          type: array
          items: { $ref: '#/components/schemas/ProductionBucket' }
