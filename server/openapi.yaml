openapi: 3.0.3
info:
  title: Billwren API
  version: 1.0.0
  description: |
    Amounts are integer cents in AUD. A `date` is an Australia/Sydney calendar date.
    An operation with the `X-Business-Id` header answers 404 unless the user is a member of that business.
    An operation marked `x-requires-approver` answers 403 to a viewer.
    Repeating a request with the same `Idempotency-Key` replays its result; a different request under that key is a 422.
    An action that a payment's state does not allow is a 409: `payment_cancelled`, `payment_failed`, `payment_not_confirmed`, `payment_not_failed` or `payment_started`.
security:
  - bearer: []
paths:
  /health:
    get:
      operationId: getHealth
      security: []
      responses:
        '200': { description: The server is ready. }
        default: { $ref: '#/components/responses/Error' }
    head:
      operationId: headHealth
      security: []
      responses:
        '200': { description: The server is ready. }
        '503': { description: The server is not ready. }
  /auth/code:
    post:
      operationId: requestSignInCode
      description: |
        Emails a 6-digit code and the link `billwren://sign-in?email=EMAIL&code=CODE`.
        The answer is the same for every well-formed address. Errors: `rate_limited` (429).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        '202': { description: The code is on its way. }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: 'Errors: `code_incorrect` and `code_expired` (422), `account_not_found` (403), `rate_limited` (429).'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email, code]
              properties:
                email: { type: string, maxLength: 254 }
                code: { type: string, maxLength: 16 }
      responses:
        '200':
          description: A new session.
          content: { application/json: { schema: { $ref: '#/components/schemas/Session' } } }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revokes the session and its push token.
      responses:
        '204': { description: Signed out. }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getCurrentUser
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateCurrentUser
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [biometricEnabled]
              properties:
                biometricEnabled: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/push-token:
    patch:
      operationId: updatePushToken
      description: A push carries the data `{ notificationId, businessId, kind, targetId }`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [pushToken, platform]
              properties:
                pushToken: { type: string, minLength: 1, maxLength: 4096 }
                platform: { $ref: '#/components/schemas/DevicePlatform' }
      responses:
        '204': { description: Saved. }
        default: { $ref: '#/components/responses/Error' }
  /deletion-requests:
    get:
      operationId: listDeletionRequests
      responses:
        '200':
          description: The user's requests, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DeletionRequest' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createDeletionRequest
      description: Returns the open request when there is one.
      responses:
        '201':
          description: The request.
          content: { application/json: { schema: { $ref: '#/components/schemas/DeletionRequest' } } }
        default: { $ref: '#/components/responses/Error' }
  /businesses:
    get:
      operationId: listBusinesses
      responses:
        '200':
          description: The user's businesses, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Business' } }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: streamEvents
      description: |
        A websocket that authenticates with the subprotocols `['bearer', token]`. Each message is a `ServerEvent`.
        The server closes it when the session or a membership ends.
      responses:
        '101':
          description: The stream.
          content: { application/json: { schema: { $ref: '#/components/schemas/ServerEvent' } } }
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: listNotifications
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: The user's notifications for the business, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor, unreadCount]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
                  nextCursor: { type: string, nullable: true }
                  unreadCount: { type: integer, description: Counted up to 100. }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    post:
      operationId: markAllNotificationsRead
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Error' }
  /notifications/{id}/read:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: markNotificationRead
      responses:
        '204': { description: Marked. }
        default: { $ref: '#/components/responses/Error' }
  /wallet:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: getWallet
      responses:
        '200': { $ref: '#/components/responses/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/low-balance-alert:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    put:
      operationId: updateLowBalanceAlert
      x-requires-approver: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [lowThresholdCents, lowAlertPush, lowAlertEmail]
              properties:
                lowThresholdCents: { type: integer, format: int64, minimum: 0, maximum: 100000000 }
                lowAlertPush: { type: boolean }
                lowAlertEmail: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/auto-refill:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    put:
      operationId: updateAutoRefill
      description: When `autoRefillOn`, a card is required and `refillAmountCents` is at least A$10 and at least `refillTriggerCents`.
      x-requires-approver: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [autoRefillOn, refillTriggerCents, refillAmountCents]
              properties:
                autoRefillOn: { type: boolean }
                refillTriggerCents: { type: integer, format: int64, minimum: 0, maximum: 5000000 }
                refillAmountCents: { type: integer, format: int64, minimum: 0, maximum: 5000000 }
                refillCardId: { type: string, format: uuid, nullable: true }
      responses:
        '200': { $ref: '#/components/responses/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /daily-balances:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: listDailyBalances
      parameters:
        - { name: range, in: query, required: true, schema: { type: integer, enum: [7, 30] } }
      responses:
        '200':
          description: Exactly `range` closing balances, oldest first, ending today.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/DailyBalance' } }
        default: { $ref: '#/components/responses/Error' }
  /ledger-entries:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: listLedgerEntries
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: Entries, newest first. Settled entries are in the order in which they changed the balance.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/LedgerEntry' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
  /statement:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: exportStatement
      parameters:
        - { name: from, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
        - { name: to, in: query, required: true, schema: { $ref: '#/components/schemas/CalendarDate' } }
      responses:
        '200':
          description: The settled entries from `from` to `to` inclusive, oldest first.
          content: { text/csv: { schema: { type: string } } }
        default: { $ref: '#/components/responses/Error' }
  /topups:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    post:
      operationId: createTopup
      description: |
        Charges either `paymentToken`, the encrypted result of the device payment sheet, or the saved card `cardId`.
        The entry stays `pending` until the processor confirms it. Errors: `cards_unavailable` (409).
      x-requires-approver: true
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [amountCents]
              properties:
                amountCents: { type: integer, format: int64, minimum: 1000, maximum: 5000000 }
                paymentToken: { type: string, minLength: 1, maxLength: 20000 }
                cardId: { type: string, format: uuid }
                saveCard: { type: boolean }
      responses:
        '201': { $ref: '#/components/responses/LedgerEntry' }
        default: { $ref: '#/components/responses/Error' }
  /topups/{id}:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    get:
      operationId: getTopup
      responses:
        '200': { $ref: '#/components/responses/LedgerEntry' }
        default: { $ref: '#/components/responses/Error' }
  /cards:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: listCards
      responses:
        '200':
          description: The saved cards, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Card' } }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createCard
      description: 'Saves a card without charging it. Errors: `cards_unavailable` (409), `card_declined` (422).'
      x-requires-approver: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [paymentToken]
              properties:
                paymentToken: { type: string, minLength: 1, maxLength: 20000 }
      responses:
        '201':
          description: The card.
          content: { application/json: { schema: { $ref: '#/components/schemas/Card' } } }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    delete:
      operationId: deleteCard
      description: Removing the refill card switches auto refill off.
      x-requires-approver: true
      responses:
        '204': { description: Removed. }
        default: { $ref: '#/components/responses/Error' }
  /webhooks/card-processor:
    post:
      operationId: receiveCardProcessorEvent
      description: Signed over the raw body; docs/integrations.md gives the format.
      security: []
      parameters: [{ $ref: '#/components/parameters/Signature' }]
      requestBody: { $ref: '#/components/requestBodies/SignedEvent' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
  /webhooks/bank-transfers:
    post:
      operationId: receiveBankTransfer
      description: Signed over the raw body; docs/integrations.md gives the format.
      security: []
      parameters: [{ $ref: '#/components/parameters/Signature' }]
      requestBody: { $ref: '#/components/requestBodies/SignedEvent' }
      responses:
        '204': { description: Stored. }
        default: { $ref: '#/components/responses/Error' }
  /invoices:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: listWaitingInvoices
      parameters: [{ $ref: '#/components/parameters/Cursor' }, { $ref: '#/components/parameters/Limit' }]
      responses:
        '200':
          description: Invoices with no confirmed payment that are neither discarded nor paid elsewhere, by due date, undated ones last.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor, waitingCount, overdueCount]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/InvoiceSummary' } }
                  nextCursor: { type: string, nullable: true }
                  waitingCount: { type: integer, description: Counted up to 100. }
                  overdueCount: { type: integer, description: Counted up to 100. }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createInvoice
      description: |
        A multipart `file` (PDF, JPEG or PNG, up to 10 MiB) starts extraction. A JSON body is a manual entry and must be complete.
        Errors: `file_too_large` (413), `file_type_unsupported` (415).
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
                source: { type: string, enum: [camera, upload] }
          application/json:
            schema: { $ref: '#/components/schemas/InvoiceFields' }
      responses:
        '201': { $ref: '#/components/responses/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoice-checks:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    post:
      operationId: checkInvoice
      description: Compares the values in the review form with the business's history. Changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                invoiceId: { type: string, format: uuid }
                supplierName: { type: string, maxLength: 200 }
                supplierAbn: { type: string, maxLength: 40 }
                bsb: { type: string, maxLength: 40 }
                accountNumber: { type: string, maxLength: 40 }
                invoiceNumber: { type: string, maxLength: 60 }
      responses:
        '200':
          description: The result.
          content: { application/json: { schema: { $ref: '#/components/schemas/InvoiceCheck' } } }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    get:
      operationId: getInvoice
      responses:
        '200': { $ref: '#/components/responses/Invoice' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: reviewInvoice
      description: |
        Stores every value that the user saw and accepted, and makes the invoice `ready`. An extraction result changes only the `untouchedFields`.
        A draft payment follows the new values. Errors: `validation_failed` (422, with `fields`), `invoice_locked` (409).
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/InvoiceFields' } } }
      responses:
        '200': { $ref: '#/components/responses/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/discard:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: discardInvoice
      description: 'Errors: `invoice_locked` (409).'
      responses:
        '200': { $ref: '#/components/responses/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/mark-paid-externally:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: markInvoicePaidExternally
      description: 'Errors: `invoice_locked` (409).'
      responses:
        '200': { $ref: '#/components/responses/Invoice' }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/file:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    get:
      operationId: getInvoiceFile
      responses:
        '200':
          description: The file as it was received.
          content: { '*/*': { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /invoices/{id}/pages/{pageNumber}:
    parameters:
      - { $ref: '#/components/parameters/BusinessId' }
      - { $ref: '#/components/parameters/Id' }
      - { name: pageNumber, in: path, required: true, schema: { type: integer, minimum: 1 } }
    get:
      operationId: getInvoicePage
      responses:
        '200':
          description: The upright page that `fieldLocations` refers to.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: '#/components/responses/Error' }
  /payment-quotes:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    post:
      operationId: createPaymentQuote
      description: Changes nothing. Without `firstDate` the quote uses the default date.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [invoiceId, mode]
              properties:
                invoiceId: { type: string, format: uuid }
                mode: { $ref: '#/components/schemas/PaymentMode' }
                termDays: { $ref: '#/components/schemas/TermDays' }
                firstDate: { $ref: '#/components/schemas/CalendarDate' }
      responses:
        '200':
          description: The quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentQuote' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: listPayments
      parameters:
        - { name: state, in: query, schema: { $ref: '#/components/schemas/PaymentState' } }
        - { name: search, in: query, description: Part of a supplier name., schema: { type: string, maxLength: 200 } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: Failed and draft payments, then scheduled and processing ones, each by earliest `firstDate`; then paid and cancelled ones, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/PaymentSummary' } }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPayment
      description: |
        Confirms the payment, or with `isDraft` saves it for an approver. A viewer can only save a draft.
        When the invoice has a draft payment, this request updates that payment.
        Errors (409): `quote_changed` (`details.quote`), `bank_details_changed`, `instalment_limit_exceeded`, `instalment_overdue`, `invoice_locked`.
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [invoiceId, mode, firstDate, invoiceVersion, totalCents]
              properties:
                invoiceId: { type: string, format: uuid }
                mode: { $ref: '#/components/schemas/PaymentMode' }
                termDays: { $ref: '#/components/schemas/TermDays' }
                firstDate: { $ref: '#/components/schemas/CalendarDate' }
                invoiceVersion: { type: integer }
                totalCents: { type: integer, format: int64 }
                isDraft: { type: boolean }
                acknowledgesBankChange: { type: boolean }
      responses:
        '201': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    get:
      operationId: getPayment
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/confirm:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: confirmPayment
      description: Confirms a draft with its saved options. The errors are those of `createPayment`.
      x-requires-approver: true
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [invoiceVersion, totalCents]
              properties:
                invoiceVersion: { type: integer }
                totalCents: { type: integer, format: int64 }
                acknowledgesBankChange: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/cancel:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: cancelPayment
      x-requires-approver: true
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/date-quote:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    get:
      operationId: getPaymentDateQuote
      description: What rescheduling, or retrying a failed payment, would do on `date` (default the earliest business day).
      parameters:
        - { name: date, in: query, schema: { $ref: '#/components/schemas/CalendarDate' } }
      responses:
        '200':
          description: The quote.
          content: { application/json: { schema: { $ref: '#/components/schemas/PaymentDateQuote' } } }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/reschedule:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: reschedulePayment
      x-requires-approver: true
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [firstDate]
              properties:
                firstDate: { $ref: '#/components/schemas/CalendarDate' }
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/retry:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: retryPayment
      description: |
        `bsb` and `accountNumber` correct the payee after a bank reject.
        Errors (409): `bank_details_changed`, `bank_details_locked`, `instalment_limit_exceeded`.
      x-requires-approver: true
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                date: { $ref: '#/components/schemas/CalendarDate' }
                bsb: { type: string, maxLength: 40 }
                accountNumber: { type: string, maxLength: 40 }
                acknowledgesBankChange: { type: boolean }
      responses:
        '200': { $ref: '#/components/responses/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/pay-remaining:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: payRemainingInstalments
      description: |
        Debits every unpaid instalment, or none. `amountCents` is the sum that the user saw.
        Errors (409): `insufficient_funds` (`details.shortfallCents`), `amount_changed`, `debit_reversed`.
      x-requires-approver: true
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [amountCents]
              properties:
                amountCents: { type: integer, format: int64 }
      responses:
        '200': { $ref: '#/components/responses/DebitResult' }
        default: { $ref: '#/components/responses/Error' }
  /instalments:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: listInstalmentPlans
      description: |
        Confirmed instalment payments, each with all of its instalments. `upcoming` (the default) lists plans with an unpaid
        instalment, failed ones first, then by next due date. `completed` lists fully repaid plans, newest first.
      parameters:
        - { name: status, in: query, schema: { type: string, enum: [upcoming, completed] } }
        - { $ref: '#/components/parameters/Cursor' }
        - { $ref: '#/components/parameters/Limit' }
      responses:
        '200':
          description: The plans.
          content:
            application/json:
              schema:
                type: object
                required: [items, nextCursor, dueIn30DaysCents]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/InstalmentPlan' } }
                  nextCursor: { type: string, nullable: true }
                  dueIn30DaysCents: { type: integer, format: int64, description: Includes overdue instalments. }
        default: { $ref: '#/components/responses/Error' }
  /instalments/next:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }]
    get:
      operationId: listNextInstalments
      responses:
        '200':
          description: The three unpaid plan instalments with the earliest due dates.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/NextInstalment' } }
        default: { $ref: '#/components/responses/Error' }
  /instalments/{id}/pay:
    parameters: [{ $ref: '#/components/parameters/BusinessId' }, { $ref: '#/components/parameters/Id' }]
    post:
      operationId: payInstalment
      description: 'Errors (409): `insufficient_funds` (`details.shortfallCents`), `instalment_already_paid`, `debit_reversed` (a repeat after a bank return).'
      x-requires-approver: true
      parameters: [{ $ref: '#/components/parameters/IdempotencyKey' }]
      responses:
        '200': { $ref: '#/components/responses/DebitResult' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    BusinessId: { name: X-Business-Id, in: header, required: true, schema: { type: string, format: uuid } }
    IdempotencyKey: { name: Idempotency-Key, in: header, required: true, schema: { type: string, minLength: 1, maxLength: 128 } }
    Signature: { name: X-Signature, in: header, schema: { type: string, maxLength: 512 } }
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 512 } }
    Limit: { name: limit, in: query, description: Defaults to 30., schema: { type: integer, minimum: 1, maximum: 100 } }
  requestBodies:
    SignedEvent:
      required: true
      content: { '*/*': { schema: { type: string, format: binary } } }
  responses:
    Error:
      description: A refusal or a failure.
      content: { application/json: { schema: { $ref: '#/components/schemas/Error' } } }
    User:
      description: The signed-in user.
      content: { application/json: { schema: { $ref: '#/components/schemas/User' } } }
    Wallet:
      description: The wallet.
      content: { application/json: { schema: { $ref: '#/components/schemas/Wallet' } } }
    LedgerEntry:
      description: The ledger entry.
      content: { application/json: { schema: { $ref: '#/components/schemas/LedgerEntry' } } }
    Invoice:
      description: The invoice.
      content: { application/json: { schema: { $ref: '#/components/schemas/Invoice' } } }
    Payment:
      description: The payment.
      content: { application/json: { schema: { $ref: '#/components/schemas/Payment' } } }
    DebitResult:
      description: The debit.
      content: { application/json: { schema: { $ref: '#/components/schemas/DebitResult' } } }
  schemas:
    CalendarDate: { type: string, format: date, x-go-type: string }
    Error:
      type: object
      required: [code, message]
      properties:
        code: { type: string }
        message: { type: string, description: Text for the user. }
        fields: { type: object, additionalProperties: { type: string }, description: A message per request field. }
        details: { type: object, additionalProperties: true }
    Role: { type: string, enum: [owner, approver, viewer] }
    DevicePlatform: { type: string, enum: [ios, android] }
    User:
      type: object
      required: [id, email, biometricEnabled, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        biometricEnabled: { type: boolean }
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user, businesses]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
        businesses: { type: array, items: { $ref: '#/components/schemas/Business' } }
    Business:
      type: object
      required: [id, name, abn, role, balanceCents, inboundEmail, virtualBsb, virtualAccount, transferReference]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        abn: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        balanceCents: { type: integer, format: int64 }
        inboundEmail: { type: string }
        virtualBsb: { type: string }
        virtualAccount: { type: string }
        transferReference: { type: string }
    DeletionRequest:
      type: object
      required: [id, status, blockedReason, createdAt]
      properties:
        id: { type: string, format: uuid }
        status: { type: string, enum: [received, processing, done] }
        blockedReason: { type: string, nullable: true, description: Why the request stays in `processing`. }
        createdAt: { type: string, format: date-time }
    ServerEvent:
      type: object
      description: The resource that changed. A `payment` event also covers the wallet, instalments, invoice and notifications that it affected.
      required: [businessId, type, id]
      properties:
        businessId: { type: string, format: uuid }
        type: { type: string, enum: [wallet, invoice, payment, notification] }
        id: { type: string, format: uuid }
    NotificationKind:
      type: string
      enum: [low_balance, review_needed, debit_failed, payment_paid, shortfall_expected, email_rejected]
    Notification:
      type: object
      required: [id, businessId, kind, targetId, title, body, needsAction, readAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        businessId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        targetId:
          type: string
          format: uuid
          description: |
            The invoice for `review_needed`. The payment for `debit_failed`, `payment_paid` and `shortfall_expected`.
            The business for the rest, and for a `debit_failed` that reports a declined refill.
        title: { type: string }
        body: { type: string }
        needsAction: { type: boolean, description: False once the cause is resolved. }
        readAt: { type: string, format: date-time, nullable: true }
        createdAt: { type: string, format: date-time }
    Wallet:
      type: object
      required:
        - businessId
        - currentDate
        - balanceCents
        - pendingCents
        - weekChangeCents
        - monthChangeCents
        - week
        - month
        - forecast
        - lowThresholdCents
        - lowAlertPush
        - lowAlertEmail
        - autoRefillOn
        - refillTriggerCents
        - refillAmountCents
        - refillCardId
        - areCardsAvailable
      properties:
        businessId: { type: string, format: uuid }
        currentDate: { $ref: '#/components/schemas/CalendarDate' }
        balanceCents: { type: integer, format: int64 }
        pendingCents: { type: integer, format: int64 }
        weekChangeCents: { type: integer, format: int64 }
        monthChangeCents: { type: integer, format: int64 }
        week: { $ref: '#/components/schemas/PeriodTotals' }
        month: { $ref: '#/components/schemas/PeriodTotals' }
        forecast: { $ref: '#/components/schemas/Forecast' }
        lowThresholdCents: { type: integer, format: int64 }
        lowAlertPush: { type: boolean }
        lowAlertEmail: { type: boolean }
        autoRefillOn: { type: boolean }
        refillTriggerCents: { type: integer, format: int64 }
        refillAmountCents: { type: integer, format: int64 }
        refillCardId: { type: string, format: uuid, nullable: true }
        areCardsAvailable: { type: boolean, description: False when no card processor is configured. }
    PeriodTotals:
      type: object
      required: [startDate, inCents, outCents]
      properties:
        startDate: { $ref: '#/components/schemas/CalendarDate' }
        inCents: { type: integer, format: int64, minimum: 0 }
        outCents: { type: integer, format: int64, minimum: 0 }
    Forecast:
      type: object
      description: The next 30 days. `shortfall` is absent when every scheduled debit is covered.
      required: [scheduledCents]
      properties:
        scheduledCents: { type: integer, format: int64 }
        shortfall: { $ref: '#/components/schemas/Shortfall' }
    Shortfall:
      type: object
      required: [paymentId, supplierName, date, shortfallCents]
      properties:
        paymentId: { type: string, format: uuid }
        supplierName: { type: string }
        date: { $ref: '#/components/schemas/CalendarDate' }
        shortfallCents: { type: integer, format: int64 }
    DailyBalance:
      type: object
      required: [date, closingCents]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        closingCents: { type: integer, format: int64 }
    LedgerEntry:
      type: object
      required: [id, type, status, amountCents, balanceAfterCents, date, createdAt, settledAt, paymentId, payeeName, description, failureReason]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [topup_card, topup_bank, refill, payment, instalment, fee, reversal, withdrawal] }
        status: { type: string, enum: [pending, settled, failed] }
        amountCents: { type: integer, format: int64, description: Negative for money out. }
        balanceAfterCents: { type: integer, format: int64, nullable: true, description: Null unless settled. }
        date: { $ref: '#/components/schemas/CalendarDate' }
        createdAt: { type: string, format: date-time }
        settledAt: { type: string, format: date-time, nullable: true }
        paymentId: { type: string, format: uuid, nullable: true }
        payeeName: { type: string, nullable: true }
        description: { type: string, description: 'Text for the user, such as "Instalment 2 of 3" or "Card top-up".' }
        failureReason: { type: string, nullable: true }
    Card:
      type: object
      required: [id, brand, last4, expiry]
      properties:
        id: { type: string, format: uuid }
        brand: { type: string, description: 'Text for the user, such as "Visa".' }
        last4: { type: string }
        expiry: { type: string, description: MM/YY }
    InvoiceSource: { type: string, enum: [camera, upload, email, manual] }
    InvoiceStatus: { type: string, enum: [extracting, needs_review, ready, failed, discarded, paid_externally] }
    InvoiceFields:
      type: object
      description: '`supplierAbn`, `bsb` and `accountNumber` may hold spaces and hyphens.'
      additionalProperties: false
      required: [supplierName, bsb, accountNumber, invoiceNumber, amountCents]
      properties:
        supplierName: { type: string, maxLength: 200 }
        supplierAbn: { type: string, maxLength: 40, nullable: true }
        bsb: { type: string, maxLength: 40 }
        accountNumber: { type: string, maxLength: 40 }
        invoiceNumber: { type: string, maxLength: 60 }
        amountCents: { type: integer, format: int64 }
        gstCents: { type: integer, format: int64, nullable: true }
        dueDate: { type: string, format: date, x-go-type: string, nullable: true }
        untouchedFields:
          type: array
          description: |
            The fields that the user did not edit and accepted before seeing the extraction result. Each takes the extracted value
            and its confidence, whether extraction ends before or after this request, unless that value is invalid or is GST above
            the amount. A value from an earlier review also stays. A manual entry ignores this list.
          maxItems: 4
          items: { $ref: '#/components/schemas/UntouchedField' }
    UntouchedField: { type: string, enum: [supplierAbn, invoiceNumber, gstCents, dueDate] }
    InvoiceSummary:
      type: object
      required: [id, source, status, supplierName, invoiceNumber, amountCents, dueDate, isOverdue, paymentId, createdAt]
      properties:
        id: { type: string, format: uuid }
        source: { $ref: '#/components/schemas/InvoiceSource' }
        status: { $ref: '#/components/schemas/InvoiceStatus' }
        supplierName: { type: string, description: Empty when unknown. }
        invoiceNumber: { type: string, description: Empty when unknown. }
        amountCents: { type: integer, format: int64, nullable: true }
        dueDate: { type: string, format: date, x-go-type: string, nullable: true }
        isOverdue: { type: boolean }
        isDuplicate: { type: boolean, description: Present only in the waiting list. }
        paymentId: { type: string, format: uuid, nullable: true, description: The payment that is not cancelled; it may be a draft. }
        createdAt: { type: string, format: date-time }
    Invoice:
      allOf:
        - $ref: '#/components/schemas/InvoiceSummary'
        - type: object
          required:
            - version
            - isLocked
            - isExtractionPending
            - supplierAbn
            - bsb
            - accountNumber
            - gstCents
            - fieldConfidence
            - fieldLocations
            - pages
            - fileUrl
            - senderEmail
            - failureReason
            - warnings
          properties:
            version: { type: integer }
            isLocked: { type: boolean, description: True while a confirmed payment holds the invoice. }
            isExtractionPending:
              type: boolean
              description: |
                True until the file has been read, also after a review has made the invoice `ready`. The result can add values and
                warnings, and then increases `version`, so wait for it before quoting a payment.
            supplierAbn: { type: string, nullable: true }
            bsb: { type: string, description: Empty when unknown. }
            accountNumber: { type: string, description: Empty when unknown. }
            gstCents: { type: integer, format: int64, nullable: true }
            fieldConfidence:
              type: object
              description: From 0 to 1 by field name. A value below 0.8, or without an entry, is flagged. A reviewed field has 1.
              additionalProperties: { type: number, format: double }
            fieldLocations:
              type: object
              additionalProperties: { $ref: '#/components/schemas/FieldLocation' }
            pages: { type: array, items: { $ref: '#/components/schemas/PageSize' } }
            fileUrl: { type: string, nullable: true, description: A path on this API. }
            senderEmail: { type: string, nullable: true }
            failureReason: { type: string, nullable: true }
            warnings: { type: array, items: { $ref: '#/components/schemas/InvoiceWarning' } }
    InvoiceWarning: { type: string, enum: [credit, foreign_currency, already_paid, direct_debit, bpay_only] }
    PageSize:
      type: object
      description: Pixels.
      required: [width, height]
      properties:
        width: { type: integer }
        height: { type: integer }
    FieldLocation:
      type: object
      description: A box in fractions of the page, from its top left corner. `pageNumber` starts at 1.
      required: [pageNumber, left, top, width, height]
      properties:
        pageNumber: { type: integer }
        left: { type: number, format: double }
        top: { type: number, format: double }
        width: { type: number, format: double }
        height: { type: number, format: double }
    InvoiceCheck:
      type: object
      required: [payeeCheck]
      properties:
        payeeCheck: { $ref: '#/components/schemas/PayeeCheck' }
        duplicateOf: { $ref: '#/components/schemas/InvoiceSummary' }
    PayeeCheck:
      type: object
      description: The bank details compared with the last ones paid to this supplier. The `previous` fields are present when `status` is `changed`.
      required: [status]
      properties:
        status: { type: string, enum: [new, same, changed] }
        previousBsb: { type: string }
        previousAccountNumber: { type: string }
    PaymentMode: { type: string, enum: [full, instalments] }
    TermDays: { type: integer, enum: [30, 60, 90, 120] }
    PaymentState: { type: string, enum: [draft, scheduled, processing, paid, failed, cancelled] }
    QuotedInstalment:
      type: object
      required: [seq, dueDate, amountCents]
      properties:
        seq: { type: integer, description: Starts at 1. }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        amountCents: { type: integer, format: int64, description: The first instalment includes the fee. }
        movedFromDate: { $ref: '#/components/schemas/CalendarDate' }
    TermFee:
      type: object
      required: [termDays, feeCents]
      properties:
        termDays: { $ref: '#/components/schemas/TermDays' }
        feeCents: { type: integer, format: int64 }
    PaymentQuote:
      type: object
      required:
        - invoiceVersion
        - principalCents
        - feeCents
        - totalCents
        - requestedDate
        - firstDate
        - minimumDate
        - maximumDate
        - isDebitImmediate
        - instalments
        - termFees
        - shortfallCents
        - instalmentAvailableCents
        - payeeCheck
      properties:
        invoiceVersion: { type: integer }
        principalCents: { type: integer, format: int64 }
        feeCents: { type: integer, format: int64 }
        totalCents: { type: integer, format: int64 }
        requestedDate: { $ref: '#/components/schemas/CalendarDate' }
        firstDate: { $ref: '#/components/schemas/CalendarDate' }
        minimumDate: { $ref: '#/components/schemas/CalendarDate' }
        maximumDate: { $ref: '#/components/schemas/CalendarDate' }
        isDebitImmediate: { type: boolean, description: True when confirming takes the first debit at once. }
        instalments: { type: array, items: { $ref: '#/components/schemas/QuotedInstalment' } }
        termFees: { type: array, items: { $ref: '#/components/schemas/TermFee' } }
        shortfallCents:
          type: integer
          format: int64
          description: What the wallet will lack for the first debit, after the debits scheduled before it.
        instalmentAvailableCents: { type: integer, format: int64, description: The unused part of the instalment limit. }
        refusalMessage: { type: string, description: Present when confirming these options would be refused. }
        payeeCheck: { $ref: '#/components/schemas/PayeeCheck' }
        duplicateOf: { $ref: '#/components/schemas/InvoiceSummary' }
    PaymentDateQuote:
      type: object
      required: [requestedDate, date, minimumDate, maximumDate, isDebitImmediate, debitCents, instalments]
      properties:
        requestedDate: { $ref: '#/components/schemas/CalendarDate' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        minimumDate: { $ref: '#/components/schemas/CalendarDate' }
        maximumDate: { $ref: '#/components/schemas/CalendarDate' }
        isDebitImmediate: { type: boolean }
        debitCents: { type: integer, format: int64, description: The total debited on `date`. }
        instalments: { type: array, description: The unpaid instalments., items: { $ref: '#/components/schemas/QuotedInstalment' } }
    PaymentFailure:
      type: object
      required: [reason, message]
      properties:
        reason: { type: string, enum: [insufficient_funds, bank_rejected] }
        message: { type: string }
        shortfallCents: { type: integer, format: int64 }
    PaymentSummary:
      type: object
      description: '`failure` is present when `state` is `failed`.'
      required:
        - id
        - invoiceId
        - supplierName
        - invoiceNumber
        - mode
        - termDays
        - feeCents
        - totalCents
        - firstDate
        - state
        - instalmentCount
        - paidInstalmentCount
        - updatedAt
      properties:
        id: { type: string, format: uuid }
        invoiceId: { type: string, format: uuid }
        supplierName: { type: string }
        invoiceNumber: { type: string }
        mode: { $ref: '#/components/schemas/PaymentMode' }
        termDays: { type: integer, nullable: true }
        feeCents: { type: integer, format: int64 }
        totalCents: { type: integer, format: int64 }
        firstDate: { $ref: '#/components/schemas/CalendarDate' }
        state: { $ref: '#/components/schemas/PaymentState' }
        instalmentCount: { type: integer }
        paidInstalmentCount: { type: integer }
        failure: { $ref: '#/components/schemas/PaymentFailure' }
        updatedAt: { type: string, format: date-time }
    InstalmentPlan:
      allOf:
        - $ref: '#/components/schemas/PaymentSummary'
        - type: object
          required: [instalments]
          properties:
            instalments: { type: array, items: { $ref: '#/components/schemas/Instalment' } }
    Payment:
      allOf:
        - $ref: '#/components/schemas/InstalmentPlan'
        - type: object
          required: [principalCents, supplierAbn, bsb, accountNumber, createdBy, allowedActions, events]
          properties:
            principalCents: { type: integer, format: int64, description: What the supplier receives. }
            supplierAbn: { type: string, nullable: true }
            bsb: { type: string }
            accountNumber: { type: string }
            createdBy: { type: string, format: uuid }
            allowedActions:
              type: array
              description: What the payment's state allows, whatever the user's role.
              items: { $ref: '#/components/schemas/PaymentAction' }
            payout: { $ref: '#/components/schemas/Payout' }
            events: { type: array, description: Oldest first., items: { $ref: '#/components/schemas/PaymentEvent' } }
    PaymentAction: { type: string, enum: [confirm, reschedule, cancel, retry, pay_now] }
    Payout:
      type: object
      description: The latest transfer to the supplier. Absent before the first debit.
      required: [status, date, createdAt, completedAt]
      properties:
        status: { type: string, enum: [pending, sent, settled, rejected] }
        date: { $ref: '#/components/schemas/CalendarDate' }
        createdAt: { type: string, format: date-time }
        completedAt: { type: string, format: date-time, nullable: true }
    PaymentEvent:
      type: object
      description: '`fromState` equals `toState` for an event that only adds a note. The actor is null for the system.'
      required: [id, toState, at, note, actorId, actorEmail]
      properties:
        id: { type: string }
        fromState: { $ref: '#/components/schemas/PaymentState' }
        toState: { $ref: '#/components/schemas/PaymentState' }
        at: { type: string, format: date-time }
        note: { type: string, description: Text for the user; may be empty. }
        actorId: { type: string, format: uuid, nullable: true }
        actorEmail: { type: string, nullable: true }
    Instalment:
      type: object
      required: [id, paymentId, seq, dueDate, amountCents, state, paidAt, paidEarly]
      properties:
        id: { type: string, format: uuid }
        paymentId: { type: string, format: uuid }
        seq: { type: integer, description: Starts at 1. }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        amountCents: { type: integer, format: int64, description: The first instalment includes the fee. }
        state: { type: string, enum: [upcoming, processing, paid, failed] }
        paidAt: { type: string, format: date-time, nullable: true }
        paidEarly: { type: boolean }
    NextInstalment:
      allOf:
        - $ref: '#/components/schemas/Instalment'
        - type: object
          required: [supplierName, instalmentCount]
          properties:
            supplierName: { type: string }
            instalmentCount: { type: integer }
    DebitResult:
      description: '`instalments` holds the debited instalments.'
      type: object
      required: [paymentId, paymentState, amountCents, balanceCents, instalments]
      properties:
        paymentId: { type: string, format: uuid }
        paymentState: { $ref: '#/components/schemas/PaymentState' }
        amountCents: { type: integer, format: int64 }
        balanceCents: { type: integer, format: int64, description: The balance after the debit. }
        instalments: { type: array, items: { $ref: '#/components/schemas/Instalment' } }
