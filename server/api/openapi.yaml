openapi: 3.0.3
info:
  title: Beres API
  version: 1.0.0
  description: >-
    The API of the Beres app. Amounts are rupiah x 100. The OAuth and MCP endpoints follow their
    own standards and are described in docs/connector.md.
security:
  - session: []

paths:
  /health/live:
    get:
      operationId: getLiveness
      summary: Report that the process is running
      security: []
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /health/ready:
    get:
      operationId: getReadiness
      summary: Report that the database is reachable
      security: []
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Email a six-digit code that is valid for 10 minutes
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Start a session, creating the account on first sign-in
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/session:
    delete:
      operationId: endSession
      summary: End the calling session
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /account:
    delete:
      operationId: deleteAccount
      summary: Destroy the data key, sessions and linked clients, and free the email
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /account/export:
    get:
      operationId: exportAccount
      summary: Return every record of the user
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AccountExport' }
        default: { $ref: '#/components/responses/Failure' }
  /sync:
    get:
      operationId: pullChanges
      summary: Return one page of the records changed after a cursor
      parameters:
        - name: since
          in: query
          description: The cursor of the previous page. Omitted for a full sync.
          schema: { type: string }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: pushMutations
      summary: Apply queued edits in order
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /events:
    get:
      operationId: streamEvents
      summary: Open a WebSocket with the subprotocols "beres" and the session token
      responses:
        '101':
          description: Each text frame is one event
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ServerEvent' }
        default: { $ref: '#/components/responses/Failure' }
  /statements:
    post:
      operationId: uploadStatement
      summary: Read a statement file of at most 10 MB
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/StatementUpload' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /statements/{id}:
    delete:
      operationId: deleteStatement
      summary: Discard a preview or undo an import
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /statements/{id}/preview:
    post:
      operationId: previewStatement
      summary: Read an uploaded statement again with other options
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatementOptions' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StatementPreview' }
        default: { $ref: '#/components/responses/Failure' }
  /statements/{id}/confirm:
    post:
      operationId: confirmStatement
      summary: Store the new rows as transactions. Repeating the call changes nothing
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatementConfirmation' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Statement' }
        default: { $ref: '#/components/responses/Failure' }
  /ai/key/test:
    post:
      operationId: testAiKey
      summary: Check a provider key with one call and, if it works, save and select it
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AiKeyRequest' }
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /ai/key:
    delete:
      operationId: deleteAiKey
      summary: Remove the saved provider key
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /routines/check:
    post:
      operationId: checkRoutine
      summary: Check that the assistant can carry out an instruction
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoutineCheckRequest' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutineCheckResponse' }
        default: { $ref: '#/components/responses/Failure' }
  /routines/{id}/run:
    post:
      operationId: runRoutine
      summary: Run a routine now
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /proposals/{id}/approve:
    post:
      operationId: approveProposal
      summary: Apply all changes of a pending proposal, once
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /proposals/{id}/reject:
    post:
      operationId: rejectProposal
      summary: Reject a pending proposal
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /connection-requests/lookup:
    post:
      operationId: lookUpConnectionRequest
      summary: Find the link request that shows a code
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConnectionCode' }
      responses:
        '200':
          description: Success
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConnectionRequest' }
        default: { $ref: '#/components/responses/Failure' }
  /connection-requests/{id}/approve:
    post:
      operationId: approveConnectionRequest
      summary: Approve a link request that this user looked up
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /connection-requests/{id}/deny:
    post:
      operationId: denyConnectionRequest
      summary: Deny a link request that this user looked up
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }
  /connections/{id}:
    delete:
      operationId: revokeConnection
      summary: Revoke a linked client
      parameters: [{ $ref: '#/components/parameters/PathId' }]
      responses:
        '204': { description: Success }
        default: { $ref: '#/components/responses/Failure' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathId: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    Failure:
      description: The request failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }

  schemas:
    # Values
    Id: { type: string, format: uuid }
    NullableId: { type: string, format: uuid, nullable: true }
    Instant: { type: string, format: date-time }
    NullableInstant: { type: string, format: date-time, nullable: true }
    CalendarDate: { type: string, format: date }
    NullableCalendarDate: { type: string, format: date, nullable: true }
    CalendarMonth: { type: string, pattern: '^\d{4}-(0[1-9]|1[0-2])$' }
    TimeOfDay: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$' }
    TimeZone: { type: string, minLength: 1, maxLength: 64, description: An IANA time zone name. }
    Title: { type: string, minLength: 1, maxLength: 200 }
    Notes: { type: string, maxLength: 2000, nullable: true }
    Instruction: { type: string, minLength: 1, maxLength: 500 }
    PositiveAmount: { type: integer, minimum: 1, maximum: 100000000000000, x-go-type: int64 }
    SignedAmount:
      { type: integer, minimum: -100000000000000, maximum: 100000000000000, x-go-type: int64 }
    Currency:
      type: string
      enum: [IDR]
    Locale:
      type: string
      enum: [en, id]
    AiMode:
      type: string
      enum: [builtin, ownKey, connector]
    AiProvider:
      type: string
      enum: [gemini, claude, openrouter]
    ItemType:
      type: string
      enum: [task, grocery, appointment]
    ItemStatus:
      type: string
      enum: [open, done, cancelled]
    Repeat:
      type: string
      enum: [none, daily, weekdays, weekly, monthly, yearly]
    GoalStatus:
      type: string
      enum: [active, achieved, dropped]
    MemoryKind:
      type: string
      enum: [person, thing]
    MessageRole:
      type: string
      enum: [user, assistant]
    MessageStatus:
      type: string
      enum: [queued, parsing, parsed, failed]
    FallbackReason:
      type: string
      description: Why the built-in model read a message in place of the user's own.
      nullable: true
      enum: [keyRejected, noCredit, rateLimited, providerUnavailable, null]
    ParsedItemStatus:
      type: string
      enum: [pending, saved, dropped]
    CardWarning:
      type: string
      enum: [unsupportedRepeat, impossibleDate]
    Category:
      type: string
      enum: [food, groceries, transport, shopping, bills, housing, health, education, entertainment, travel, giving, personalCare, fees, cash, income, transfer, other]
    StatementFormat:
      type: string
      enum: [csv, xlsx, pdf]
    StatementStatus:
      type: string
      enum: [preview, imported, failed]
    SummarySource:
      type: string
      enum: [app, checkin]
    ProposalStatus:
      type: string
      enum: [pending, approved, rejected, expired]
    ClientStatus:
      type: string
      enum: [active, revoked]
    Scope:
      type: string
      enum: ['summary:read', 'proposals:create']
    Entity:
      type: string
      description: The synced record types, each after the types that it references.
      enum: [profile, message, parsedItem, goal, item, memoryEntry, savingsGoal, savingsDeposit, bill, billPayment, receivable, repayment, bankAccount, statement, categoryRule, transaction, routine, connectedClient, proposal, summary]

    # Records
    SavedAiKey:
      type: object
      nullable: true
      required: [provider, last4]
      properties:
        provider: { $ref: '#/components/schemas/AiProvider' }
        last4: { type: string }
    Profile:
      type: object
      description: The user's settings. Its id is the user id.
      required: [id, email, timeZone, locale, summaryTime, aiMode, aiKey, onboardedAt, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        email: { type: string }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        locale: { $ref: '#/components/schemas/Locale' }
        summaryTime: { $ref: '#/components/schemas/TimeOfDay' }
        aiMode: { $ref: '#/components/schemas/AiMode' }
        aiKey: { $ref: '#/components/schemas/SavedAiKey' }
        onboardedAt: { $ref: '#/components/schemas/NullableInstant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Message:
      type: object
      description: The server parses a user message whenever its status is written as queued.
      required: [id, role, text, status, typedAt, timeZone, replyToId, fallbackReason, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        role: { $ref: '#/components/schemas/MessageRole' }
        text: { type: string, minLength: 1, maxLength: 2000 }
        status: { $ref: '#/components/schemas/MessageStatus' }
        # Relative dates in the text count from typedAt in timeZone.
        typedAt: { $ref: '#/components/schemas/Instant' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        # The user message that an assistant message answers.
        replyToId: { $ref: '#/components/schemas/NullableId' }
        fallbackReason: { $ref: '#/components/schemas/FallbackReason' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    ParsedItem:
      type: object
      description: A chat card. Its createdAt equals that of its message.
      required: [id, messageId, position, status, change, choices, warnings, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        messageId: { $ref: '#/components/schemas/Id' }
        position: { type: integer }
        status: { $ref: '#/components/schemas/ParsedItemStatus' }
        change: { $ref: '#/components/schemas/RecordChange' }
        # When several records match, one change for each; otherwise empty.
        choices: { type: array, items: { $ref: '#/components/schemas/RecordChange' } }
        warnings: { type: array, items: { $ref: '#/components/schemas/CardWarning' } }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Goal:
      type: object
      required: [id, title, deadline, notes, status, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Title' }
        deadline: { $ref: '#/components/schemas/NullableCalendarDate' }
        notes: { $ref: '#/components/schemas/Notes' }
        status: { $ref: '#/components/schemas/GoalStatus' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Series:
      type: object
      description: A recurrence in local time. Every occurrence counts from the start.
      required: [repeat, startDate, startTime]
      properties:
        repeat: { $ref: '#/components/schemas/Repeat' }
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        # Null for a series of dates with no time.
        startTime: { type: string, pattern: '^([01]\d|2[0-3]):[0-5]\d$', nullable: true }
    Recurrence:
      type: object
      nullable: true
      required: [series, seriesId, occurrenceDate, timeZone]
      properties:
        series: { $ref: '#/components/schemas/Series' }
        # Shared by all occurrences of the series.
        seriesId: { $ref: '#/components/schemas/Id' }
        # This occurrence's date in the series, unchanged by a snooze or a move.
        occurrenceDate: { $ref: '#/components/schemas/CalendarDate' }
        # The zone in which dueAt and endAt were set. They keep their local time in another zone.
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    Reminder:
      type: object
      nullable: true
      required: [leadMinutes]
      properties:
        leadMinutes: { type: integer, minimum: 0, maximum: 10080 }
    Item:
      type: object
      required: [id, type, title, notes, dueAt, dueDate, endAt, recurrence, reminder, status, completedAt, goalId, messageId, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        type: { $ref: '#/components/schemas/ItemType' }
        title: { $ref: '#/components/schemas/Title' }
        notes: { $ref: '#/components/schemas/Notes' }
        # An item has dueAt or dueDate, never both.
        dueAt: { $ref: '#/components/schemas/NullableInstant' }
        dueDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        endAt: { $ref: '#/components/schemas/NullableInstant' }
        # Null for a one-time item.
        recurrence: { $ref: '#/components/schemas/Recurrence' }
        # Null when no notification is scheduled.
        reminder: { $ref: '#/components/schemas/Reminder' }
        status: { $ref: '#/components/schemas/ItemStatus' }
        completedAt: { $ref: '#/components/schemas/NullableInstant' }
        goalId: { $ref: '#/components/schemas/NullableId' }
        messageId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    MemoryEntry:
      type: object
      required: [id, kind, name, facts, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        kind: { $ref: '#/components/schemas/MemoryKind' }
        name: { $ref: '#/components/schemas/Title' }
        facts: { type: string, maxLength: 1000 }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    SavingsGoal:
      type: object
      description: The saved amount is the sum of its deposits.
      required: [id, name, targetMinor, currency, deadline, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Title' }
        targetMinor: { $ref: '#/components/schemas/PositiveAmount' }
        currency: { $ref: '#/components/schemas/Currency' }
        deadline: { $ref: '#/components/schemas/NullableCalendarDate' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    SavingsDeposit:
      type: object
      required: [id, savingsGoalId, date, amountMinor, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        savingsGoalId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        # Negative for a withdrawal.
        amountMinor: { $ref: '#/components/schemas/SignedAmount' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Bill:
      type: object
      required: [id, name, amountMinor, currency, dueDay, startMonth, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Title' }
        amountMinor: { $ref: '#/components/schemas/PositiveAmount' }
        currency: { $ref: '#/components/schemas/Currency' }
        dueDay: { type: integer, minimum: 1, maximum: 31 }
        startMonth: { $ref: '#/components/schemas/CalendarMonth' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    BillPayment:
      type: object
      description: Its id is the UUIDv5 of month in the namespace billId.
      required: [id, billId, month, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        billId: { $ref: '#/components/schemas/Id' }
        month: { $ref: '#/components/schemas/CalendarMonth' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Receivable:
      type: object
      required: [id, personId, personName, purpose, amountMinor, dueDate, settled, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        personId: { $ref: '#/components/schemas/NullableId' }
        personName: { $ref: '#/components/schemas/Title' }
        purpose: { type: string, maxLength: 200 }
        amountMinor: { $ref: '#/components/schemas/PositiveAmount' }
        dueDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        settled: { type: boolean }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Repayment:
      type: object
      required: [id, receivableId, date, amountMinor, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        receivableId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        amountMinor: { $ref: '#/components/schemas/PositiveAmount' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    BankAccount:
      type: object
      required: [id, name, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Title' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Statement:
      type: object
      required: [id, bankAccountId, fileName, format, status, rowCount, startDate, endDate, error, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        bankAccountId: { $ref: '#/components/schemas/NullableId' }
        fileName: { $ref: '#/components/schemas/Title' }
        format: { $ref: '#/components/schemas/StatementFormat' }
        status: { $ref: '#/components/schemas/StatementStatus' }
        rowCount: { type: integer }
        startDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        endDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        # The error code of a failed statement.
        error: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    CategoryRule:
      type: object
      required: [id, merchant, category, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        # A merchant key, or a description from which the server derives one.
        merchant: { type: string, minLength: 1, maxLength: 500 }
        category: { $ref: '#/components/schemas/Category' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Transaction:
      type: object
      required: [id, statementId, date, description, amountMinor, category, merchant, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        statementId: { $ref: '#/components/schemas/NullableId' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        description: { type: string, maxLength: 500 }
        # Negative for spending.
        amountMinor: { $ref: '#/components/schemas/SignedAmount' }
        # The server assigns a category where it is null.
        category: { nullable: true, allOf: [{ $ref: '#/components/schemas/Category' }] }
        merchant: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Routine:
      type: object
      required: [id, instruction, schedule, enabled, lastRunAt, lastResult, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        instruction: { $ref: '#/components/schemas/Instruction' }
        schedule: { $ref: '#/components/schemas/Series' }
        enabled: { type: boolean }
        lastRunAt: { $ref: '#/components/schemas/NullableInstant' }
        lastResult: { type: string, nullable: true }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    ConnectedClient:
      type: object
      required: [id, name, redirectHost, scopes, status, lastUsedAt, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Title' }
        redirectHost: { type: string }
        scopes: { type: array, items: { $ref: '#/components/schemas/Scope' } }
        status: { $ref: '#/components/schemas/ClientStatus' }
        lastUsedAt: { $ref: '#/components/schemas/NullableInstant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Proposal:
      type: object
      required: [id, clientId, routineId, proposerName, summary, idea, changes, status, expiresAt, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientId: { $ref: '#/components/schemas/NullableId' }
        routineId: { $ref: '#/components/schemas/NullableId' }
        # The client's name or the routine's instruction.
        proposerName: { type: string }
        summary: { type: string }
        idea: { type: string, nullable: true }
        changes: { type: array, items: { $ref: '#/components/schemas/RecordChange' } }
        status: { $ref: '#/components/schemas/ProposalStatus' }
        expiresAt: { $ref: '#/components/schemas/Instant' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    Summary:
      type: object
      required: [id, date, source, body, clientName, idea, proposalId, createdAt, deletedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        source: { $ref: '#/components/schemas/SummarySource' }
        body: { type: string }
        clientName: { type: string, nullable: true }
        idea: { type: string, nullable: true }
        proposalId: { $ref: '#/components/schemas/NullableId' }
        createdAt: { $ref: '#/components/schemas/Instant' }
        deletedAt: { $ref: '#/components/schemas/NullableInstant' }
    RecordSet:
      type: object
      description: Records by entity.
      properties:
        profile: { type: array, items: { $ref: '#/components/schemas/Profile' } }
        message: { type: array, items: { $ref: '#/components/schemas/Message' } }
        parsedItem: { type: array, items: { $ref: '#/components/schemas/ParsedItem' } }
        goal: { type: array, items: { $ref: '#/components/schemas/Goal' } }
        item: { type: array, items: { $ref: '#/components/schemas/Item' } }
        memoryEntry: { type: array, items: { $ref: '#/components/schemas/MemoryEntry' } }
        savingsGoal: { type: array, items: { $ref: '#/components/schemas/SavingsGoal' } }
        savingsDeposit: { type: array, items: { $ref: '#/components/schemas/SavingsDeposit' } }
        bill: { type: array, items: { $ref: '#/components/schemas/Bill' } }
        billPayment: { type: array, items: { $ref: '#/components/schemas/BillPayment' } }
        receivable: { type: array, items: { $ref: '#/components/schemas/Receivable' } }
        repayment: { type: array, items: { $ref: '#/components/schemas/Repayment' } }
        bankAccount: { type: array, items: { $ref: '#/components/schemas/BankAccount' } }
        statement: { type: array, items: { $ref: '#/components/schemas/Statement' } }
        categoryRule: { type: array, items: { $ref: '#/components/schemas/CategoryRule' } }
        transaction: { type: array, items: { $ref: '#/components/schemas/Transaction' } }
        routine: { type: array, items: { $ref: '#/components/schemas/Routine' } }
        connectedClient: { type: array, items: { $ref: '#/components/schemas/ConnectedClient' } }
        proposal: { type: array, items: { $ref: '#/components/schemas/Proposal' } }
        summary: { type: array, items: { $ref: '#/components/schemas/Summary' } }

    # Changes that wait for the user: chat cards and the actions of proposals
    Operation:
      type: string
      enum: [create, update]
    RecordChange:
      description: >-
        record is the whole record after the change. An update also has the names of the changed
        fields and, as previous, the record that it was computed from.
      oneOf:
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [item] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/Item' }
            previous: { $ref: '#/components/schemas/Item' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [goal] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/Goal' }
            previous: { $ref: '#/components/schemas/Goal' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [memoryEntry] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/MemoryEntry' }
            previous: { $ref: '#/components/schemas/MemoryEntry' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [savingsGoal] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/SavingsGoal' }
            previous: { $ref: '#/components/schemas/SavingsGoal' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [savingsDeposit] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/SavingsDeposit' }
            previous: { $ref: '#/components/schemas/SavingsDeposit' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [bill] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/Bill' }
            previous: { $ref: '#/components/schemas/Bill' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [billPayment] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/BillPayment' }
            previous: { $ref: '#/components/schemas/BillPayment' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [receivable] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/Receivable' }
            previous: { $ref: '#/components/schemas/Receivable' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [repayment] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/Repayment' }
            previous: { $ref: '#/components/schemas/Repayment' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [transaction] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/Transaction' }
            previous: { $ref: '#/components/schemas/Transaction' }
            fields: { $ref: '#/components/schemas/FieldNames' }
        - type: object
          required: [entity, operation, record, fields]
          properties:
            entity: { type: string, enum: [routine] }
            operation: { $ref: '#/components/schemas/Operation' }
            record: { $ref: '#/components/schemas/Routine' }
            previous: { $ref: '#/components/schemas/Routine' }
            fields: { $ref: '#/components/schemas/FieldNames' }
    FieldNames: { type: array, items: { type: string } }

    # Sync
    Mutation:
      type: object
      required: [id, entity, operation, record, fields, changedAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entity: { $ref: '#/components/schemas/Entity' }
        # A create never overwrites a record. An update of a missing record creates it.
        operation: { $ref: '#/components/schemas/Operation' }
        # Checked against the entity's schema one mutation at a time, so that one invalid
        # mutation does not fail the request.
        record: { type: object, x-go-type: json.RawMessage }
        fields: { $ref: '#/components/schemas/FieldNames' }
        changedAt: { $ref: '#/components/schemas/Instant' }
    PushRequest:
      type: object
      required: [sentAt, mutations]
      properties:
        # The device's clock, from which the server corrects each changedAt.
        sentAt: { type: string, format: date-time, x-oapi-codegen-extra-tags: { binding: 'required' } }
        mutations: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Mutation' }, x-oapi-codegen-extra-tags: { binding: 'required,max=200' } }
    Rejection:
      type: object
      required: [mutationId, error]
      properties:
        mutationId: { $ref: '#/components/schemas/Id' }
        error: { $ref: '#/components/schemas/ApiError' }
    PushResponse:
      type: object
      required: [records, rejections]
      properties:
        # The merged state of the mutated records, and the records that they caused.
        records: { $ref: '#/components/schemas/RecordSet' }
        rejections: { type: array, items: { $ref: '#/components/schemas/Rejection' } }
    RecordKey:
      type: object
      required: [entity, id]
      properties:
        entity: { $ref: '#/components/schemas/Entity' }
        id: { $ref: '#/components/schemas/Id' }
    PullResponse:
      type: object
      required: [records, erased, cursor, hasMore]
      properties:
        records: { $ref: '#/components/schemas/RecordSet' }
        # Records deleted more than 30 days ago, whose content is gone.
        erased: { type: array, items: { $ref: '#/components/schemas/RecordKey' } }
        cursor: { type: string }
        hasMore: { type: boolean }
    EventType:
      type: string
      enum: [changed, proposal.created, session.ended]
    ServerEvent:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/EventType' }

    # Account
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, format: email, maxLength: 254, x-go-type: string, x-oapi-codegen-extra-tags: { binding: 'required,email,max=254' } }
        locale: { $ref: '#/components/schemas/Locale' }
    SignInRequest:
      type: object
      description: locale and timeZone initialize a new account.
      required: [email, code]
      properties:
        email: { type: string, format: email, maxLength: 254, x-go-type: string, x-oapi-codegen-extra-tags: { binding: 'required,email,max=254' } }
        code: { type: string, pattern: '^\d{6}$', x-oapi-codegen-extra-tags: { binding: 'required,number,len=6' } }
        locale: { $ref: '#/components/schemas/Locale' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
    Session:
      type: object
      required: [token, userId]
      properties:
        token: { type: string }
        userId: { $ref: '#/components/schemas/Id' }
    AccountExport:
      type: object
      required: [exportedAt, records]
      properties:
        exportedAt: { $ref: '#/components/schemas/Instant' }
        records: { $ref: '#/components/schemas/RecordSet' }

    # Statement import
    StatementUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }
        password: { type: string, maxLength: 200 }
    ColumnMapping:
      type: object
      description: Zero-based column indexes. It needs amount, or debit and credit.
      required: [date, description, amount, debit, credit, direction, balance]
      properties:
        date: { type: integer, minimum: 0, nullable: true }
        description: { type: array, items: { type: integer, minimum: 0 } }
        amount: { type: integer, minimum: 0, nullable: true }
        debit: { type: integer, minimum: 0, nullable: true }
        credit: { type: integer, minimum: 0, nullable: true }
        # A column of marks such as DB and CR.
        direction: { type: integer, minimum: 0, nullable: true }
        balance: { type: integer, minimum: 0, nullable: true }
    DateOrder:
      type: string
      enum: [dayFirst, monthFirst]
    StatementOptions:
      type: object
      description: What is omitted is detected.
      properties:
        # Names an existing bank account, ignoring case, or a new one.
        bankAccountName: { $ref: '#/components/schemas/Title' }
        mapping: { $ref: '#/components/schemas/ColumnMapping' }
        dateOrder: { $ref: '#/components/schemas/DateOrder' }
        # The year of the latest row.
        year: { type: integer, minimum: 1990, maximum: 2100 }
        # Swaps money in and money out.
        invertSigns: { type: boolean }
    StatementQuestion:
      type: string
      description: The option that the user must supply before the rows can be read.
      nullable: true
      enum: [mapping, dateOrder, year, null]
    StatementColumn:
      type: object
      required: [header, samples]
      properties:
        header: { type: string }
        samples: { type: array, items: { type: string } }
    StatementRow:
      type: object
      required: [date, description, amountMinor, category, isDuplicate]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        description: { type: string }
        amountMinor: { $ref: '#/components/schemas/SignedAmount' }
        category: { $ref: '#/components/schemas/Category' }
        isDuplicate: { type: boolean }
    SkipReason:
      type: string
      enum: [unreadable, pending, excluded]
    SkippedRow:
      type: object
      required: [reason, text]
      properties:
        reason: { $ref: '#/components/schemas/SkipReason' }
        text: { type: string }
    MergeOffer:
      type: object
      description: A new row that matches spending already typed by hand.
      required: [row, transaction]
      properties:
        row: { $ref: '#/components/schemas/StatementRow' }
        transaction: { $ref: '#/components/schemas/Transaction' }
    ReconciliationStatus:
      type: string
      enum: [matched, mismatched, unavailable]
    StatementPreview:
      type: object
      required: [statement, question, bankAccountName, columns, mapping, newCount, duplicateCount, unreadableCount, pendingCount, excludedCount, moneyInMinor, moneyOutMinor, reconciliation, differenceMinor, sampleRows, skippedRows, mergeOffers]
      properties:
        statement: { $ref: '#/components/schemas/Statement' }
        question: { $ref: '#/components/schemas/StatementQuestion' }
        bankAccountName: { type: string }
        # Empty for a PDF.
        columns: { type: array, items: { $ref: '#/components/schemas/StatementColumn' } }
        mapping: { $ref: '#/components/schemas/ColumnMapping' }
        newCount: { type: integer }
        duplicateCount: { type: integer }
        unreadableCount: { type: integer }
        pendingCount: { type: integer }
        # Failed, cancelled, reward-point and foreign-currency rows.
        excludedCount: { type: integer }
        moneyInMinor: { type: integer, x-go-type: int64 }
        # Zero or positive.
        moneyOutMinor: { type: integer, x-go-type: int64 }
        reconciliation: { $ref: '#/components/schemas/ReconciliationStatus' }
        # The gap between the rows and the file's balances or totals.
        differenceMinor: { type: integer, x-go-type: int64 }
        sampleRows: { type: array, items: { $ref: '#/components/schemas/StatementRow' } }
        skippedRows: { type: array, items: { $ref: '#/components/schemas/SkippedRow' } }
        mergeOffers: { type: array, items: { $ref: '#/components/schemas/MergeOffer' } }
    StatementConfirmation:
      type: object
      required: [options, mergeTransactionIds]
      properties:
        options: { $ref: '#/components/schemas/StatementOptions' }
        # The transactions of the accepted merge offers.
        mergeTransactionIds: { type: array, items: { $ref: '#/components/schemas/Id' } }

    # Assistant
    AiKeyRequest:
      type: object
      required: [provider, key]
      properties:
        provider: { $ref: '#/components/schemas/AiProvider' }
        key: { type: string, minLength: 1, maxLength: 500, x-oapi-codegen-extra-tags: { binding: 'required,max=500' } }
    RoutineCheckResponse:
      type: object
      required: [schedules]
      properties:
        # The schedules that the instruction itself states, as in "every Friday list unpaid bills".
        schedules: { type: array, items: { $ref: '#/components/schemas/Series' } }

    RoutineCheckRequest:
      type: object
      required: [instruction]
      properties:
        instruction: { type: string, minLength: 1, maxLength: 500, x-oapi-codegen-extra-tags: { binding: 'required,max=500' } }
    ConnectionCode:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 20, x-oapi-codegen-extra-tags: { binding: 'required,max=20' } }
    ConnectionRequest:
      type: object
      required: [id, clientName, redirectHost, isLoopback, scopes, expiresAt]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        clientName: { type: string }
        redirectHost: { type: string }
        # True when the client runs on the user's computer, where any program can claim its name.
        isLoopback: { type: boolean }
        scopes: { type: array, items: { $ref: '#/components/schemas/Scope' } }
        expiresAt: { $ref: '#/components/schemas/Instant' }

    # Errors
    ErrorCode:
      type: string
      enum: [internal, unavailable, invalid_request, not_found, too_large, rate_limited, unauthorized, account_deleted, code_invalid, code_expired, mail_failed, cursor_expired, invalid_record, read_only, unknown_reference, no_readable_text, password_required, wrong_password, missing_column, ambiguous_date_order, ambiguous_year, no_transactions, unsupported_format, key_rejected, no_credit, provider_unavailable, unsupported_instruction, proposal_closed, proposal_outdated, too_many_proposals, checkin_exists]
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        # Technical English for developers. The app shows its own text for each code.
        message: { type: string }
