openapi: 3.0.3
info:
  title: Fleetline results API
  version: 1.0.0
  description: |
    Publishes an event's scoreboard to the results site and sends it by email.

    ## Access

    There are no accounts. The client creates a random token of 16 to 256 characters for each event and sends it as
    `Authorization: Bearer`. The first request for an event stores the token's SHA-256 hash; any other token then
    gets 403. The API uses no cookies and accepts cross-origin requests from any origin.

    ## Limits

    | Limit | Value | Error code |
    | --- | --- | --- |
    | Request body | 5 MB (5,242,880 bytes) | `body_too_large` |
    | Scoreboard | 500,000 elements, 512 deep; 5,000 headings and tables; 5 MB of escaped text | `invalid_scoreboard` |
    | Recipients of one email | 20 | `invalid_request` |
    | Requests for one event | burst of 120, then 2 a second | `rate_limited` |
    | Requests from one client address | burst of 600, then 10 a second | `rate_limited` |
    | Email recipients for one event | burst of 500, then 500 an hour | `rate_limited` |
    | Email recipients from one client address | burst of 1,000, then 1,000 an hour | `rate_limited` |

    ## Ordering

    `deviceId` identifies a phone. `revision` is that phone's own counter: it increases for every new upload and every
    take-down, and stays the same when a request is repeated. The server keeps the highest accepted revision of each
    phone for each event, so a delayed or repeated request never replaces newer results. A refused request uses up no
    revision. Uploads without `deviceId` count as one further phone; requests without `revision` are not ordered.

    ## Markup contract

    A scoreboard is a UTF-8 HTML document or fragment. The server keeps the markup below and puts it in its own
    template. `title`, `style`, `script`, `iframe` and `object` are dropped with their content. Any other element
    (links, forms and images included) is dropped and its text is kept.

    - Elements: `header section div h1 h2 h3 h4 h5 h6 p br span ul ol li table caption thead tbody tfoot tr th td`.
    - Attributes: `class`; `colspan` and `rowspan` (1 to 99) on cells.
    - Classes: `event club status as-of boat-class summary rules notice standings series rank sail-id name race total
      net discarded coded code note tie-note running-race finishers race-times races code-key`. A `class` attribute
      that has any other name is dropped.

    ```html
    <header class="event">
      <h1>Spring Cup</h1>
      <p class="club">Westhaven Sailing Club</p>
      <p class="status">Provisional</p>
      <p class="as-of">Results as of 9 Jan 2027, 13:34 (UTC+01:00)</p>
    </header>
    <section class="boat-class">
      <h2>ILCA 6</h2>
      <p class="summary">4 races sailed · 1 deduction · 24 entries</p>
      <p class="rules">Optional: the class's non-default rules.</p>
      <!-- The class table, then one per division. With no closed race: <p class="notice">No races sailed yet.</p> -->
      <section class="standings">
        <h3>Overall</h3>
        <table class="series">
          <thead>
            <tr>
              <th class="rank">Rank</th><th class="sail-id">Sail ID</th><th class="name">Name</th>
              <th class="race">R1</th><th class="race">R2</th><th class="race">R3</th>
              <th class="total">Total</th><th class="net">Net</th>
            </tr>
          </thead>
          <tbody>
            <tr>
              <td class="rank">1</td><td class="sail-id">NED 2141</td>
              <td class="name">Femke de Wit <span class="note">optional remark, such as: moved</span></td>
              <td>1</td><td class="discarded">(5)</td><td class="discarded coded">(25) <span class="code">OCS</span></td>
              <td class="total">31</td><td class="net">1</td>
            </tr>
          </tbody>
        </table>
        <p class="tie-note">Zero or more.</p>
      </section>
      <section class="running-race">
        <h3>Race 5: still racing</h3>
        <table class="finishers"><!-- thead and tbody; columns rank (the place so far), sail-id, name --></table>
      </section>
      <section class="race-times">
        <h3>Races</h3>
        <table class="races"><!-- thead and tbody; columns Race, State, Start, First finish, Duration --></table>
      </section>
    </section>
    <section class="code-key">
      <h2>Scoring codes</h2>
      <p><span class="code">OCS</span> On the course side at the start</p>
    </section>
    ```

    Plain headings and tables without these classes are also shown. A scoreboard with no text is refused.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Identify the server and report whether it can accept uploads
      security: []
      responses:
        '200':
          description: The server accepts uploads.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
        default:
          $ref: '#/components/responses/Failure'
  /events/{id}/publication:
    parameters:
      - $ref: '#/components/parameters/EventId'
    put:
      operationId: putPublication
      summary: Publish or replace the event's scoreboard
      description: |
        The response is sent once the file and its record are durable. An event keeps its public code for good, also
        across a take-down, and links with an earlier file name keep working. The checks, in order:

        1. An identical repeat of the upload that is on the site gets the same response as the first time.
        2. A `revision` that is not above this phone's highest accepted one gets 409 `stale_revision`.
        3. If another phone made the last change, the upload gets 409 `other_device_published` unless it has `overwrite`.
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PublicationUpload'
      responses:
        '200':
          description: The scoreboard is on the site.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicationReceipt'
        default:
          $ref: '#/components/responses/Failure'
    delete:
      operationId: deletePublication
      summary: Take the results down and remove their files
      description: |
        Succeeds whenever nothing is published, so it can be repeated. Any phone that has the token may take the results
        down. Send a new `revision`, so that an earlier upload that is still on its way is refused. While results are
        published, a `revision` that is not above this phone's highest accepted one gets 409 `stale_revision`.
      parameters:
        - name: deviceId
          in: query
          schema:
            $ref: '#/components/schemas/DeviceId'
        - name: revision
          in: query
          schema:
            $ref: '#/components/schemas/Revision'
      responses:
        '204':
          description: Nothing is published for the event.
        default:
          $ref: '#/components/responses/Failure'
  /events/{id}/email:
    parameters:
      - $ref: '#/components/parameters/EventId'
    post:
      operationId: sendEmail
      summary: Email the scoreboard, one message per recipient
      description: |
        The response is sent once the request is stored; delivery follows and is retried for 24 hours. If any recipient
        is not allowed, nothing is sent. An address that is listed twice gets one message.
      parameters:
        - name: Idempotency-Key
          in: header
          description: |
            A repeat with the same key and body sends nothing and returns the first request's current state. The same
            key with another body gets 409 `idempotency_key_reused`. Keys are scoped to the event.
          schema:
            type: string
            pattern: '^[!-~]{1,128}$'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailRequest'
      responses:
        '202':
          description: The email is stored and will be sent.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailReport'
        default:
          $ref: '#/components/responses/Failure'
  /events/{id}/email/{emailId}:
    parameters:
      - $ref: '#/components/parameters/EventId'
      - name: emailId
        in: path
        required: true
        description: The `id` that `sendEmail` returned.
        schema:
          type: string
          format: uuid
    get:
      operationId: getEmail
      summary: Report the delivery state of each recipient
      description: An email and its idempotency key are kept for 30 days.
      responses:
        '200':
          description: The current delivery state.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/EmailReport'
        default:
          $ref: '#/components/responses/Failure'
security:
  - eventToken: []
components:
  securitySchemes:
    eventToken:
      type: http
      scheme: bearer
  parameters:
    EventId:
      name: id
      in: path
      required: true
      description: The event's ID. It never appears in a public URL.
      schema:
        type: string
        format: uuid
  responses:
    Failure:
      description: Any status from 400 up. `ErrorCode` lists the status of each code.
      headers:
        Retry-After:
          description: With `rate_limited`, the number of seconds to wait.
          schema:
            type: integer
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/Error'
  schemas:
    DeviceId:
      type: string
      description: A random ID that is constant for one installation of the app.
      pattern: '^[!-~]{1,128}$'
    Revision:
      type: integer
      format: int64
      description: The phone's own increasing counter.
      minimum: 0
      maximum: 9007199254740991
    PublicationUpload:
      type: object
      required: [file]
      properties:
        file:
          type: string
          format: binary
          description: |
            The scoreboard, as `text/html` in UTF-8. The part's `filename` is the last segment of the public URL: 1 to
            80 characters that end in `.html` or `.htm`, with no control character or backslash. Write it as a quoted
            string in raw UTF-8, not percent-encoded, with a backslash before any `"`. A directory prefix is ignored.
        deviceId:
          $ref: '#/components/schemas/DeviceId'
        revision:
          $ref: '#/components/schemas/Revision'
        overwrite:
          type: boolean
          description: Take over from the phone that made the last change.
    PublicationReceipt:
      type: object
      required: [publishedAt, url, tvUrl]
      properties:
        publishedAt:
          type: string
          format: date-time
        url:
          type: string
          description: The public results page.
          example: https://results.club.example/r/K7M4XQ/results.html
        tvUrl:
          type: string
          description: The short address of the TV display.
          example: https://results.club.example/tv/K7M4XQ
    EmailRequest:
      type: object
      required: [to, subject, html]
      properties:
        to:
          type: array
          minItems: 1
          maxItems: 20
          items:
            type: string
            description: A bare ASCII address, with no display name.
            maxLength: 254
            pattern: '^[!-~]+@[!-~]+$'
        subject:
          type: string
          description: One line, with no control character.
          minLength: 1
          maxLength: 200
          pattern: '^[^\x00-\x1F\x7F-\x9F]*$'
        html:
          type: string
          description: The scoreboard; see the markup contract.
          minLength: 1
    EmailReport:
      type: object
      required: [id, status, recipients]
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/DeliveryStatus'
        recipients:
          type: array
          items:
            $ref: '#/components/schemas/RecipientReport'
    RecipientReport:
      type: object
      required: [address, status]
      properties:
        address:
          type: string
        status:
          $ref: '#/components/schemas/DeliveryStatus'
        failureReason:
          $ref: '#/components/schemas/FailureReason'
    DeliveryStatus:
      type: string
      description: |
        `sent` means that the mail server accepted the message. An email as a whole is `pending` while any recipient is,
        then `failed` if any recipient failed, and otherwise `sent`.
      enum: [pending, sent, failed]
    FailureReason:
      type: string
      description: |
        Present when the status is `failed`. `rejected`: the mail server refused the message for good. `expired`: the
        mail server did not accept it within 24 hours.
      enum: [rejected, expired]
    Health:
      type: object
      required: [service, status, emailEnabled]
      properties:
        service:
          type: string
          enum: [fleetline]
        status:
          type: string
          description: '`degraded`: Redis is unreachable. Uploads work, and email is stored and sent later.'
          enum: [ok, degraded]
        emailEnabled:
          type: boolean
    Error:
      type: object
      required: [code, message]
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
          description: A description for programmers. It may change; match on `code`.
        latestRevision:
          type: integer
          format: int64
          description: |
            With `stale_revision`: this phone's highest accepted revision. A phone whose counter is behind it, after a
            restore from a backup, continues above this value.
        recipients:
          type: array
          description: With `recipient_not_allowed` and `invalid_recipient`, the refused addresses.
          items:
            type: string
    ErrorCode:
      type: string
      description: |
        | Code | Status | Meaning |
        | --- | --- | --- |
        | `invalid_request` | 400 | The request does not match this document. |
        | `invalid_file_name` | 400 | The upload's file name breaks its rules. |
        | `invalid_scoreboard` | 400 | The HTML is not UTF-8, has no text, or exceeds a limit. |
        | `invalid_recipient` | 400 | A recipient is not an email address. |
        | `token_required` | 401 | The bearer token is missing, or its length is out of range. |
        | `token_mismatch` | 403 | The event belongs to another token. |
        | `not_found` | 404 | No such route, or no such email for this event. |
        | `method_not_allowed` | 405 | The route does not have this method. |
        | `stale_revision` | 409 | This phone has already sent this revision or a later one. |
        | `other_device_published` | 409 | Another phone made the last change; `overwrite` takes over. |
        | `idempotency_key_reused` | 409 | The key was used with another body. |
        | `body_too_large` | 413 | The body exceeds 5 MB. |
        | `recipient_not_allowed` | 422 | A recipient is outside the server's allowed list. |
        | `email_not_configured` | 422 | This server sends no email. |
        | `rate_limited` | 429 | Repeat the request after `Retry-After`. |
        | `internal_error` | 500 | The outcome is unknown; repeat the request. |
        | `unavailable` | 503 | The health check cannot reach PostgreSQL. |
      enum:
        - invalid_request
        - invalid_file_name
        - invalid_scoreboard
        - invalid_recipient
        - token_required
        - token_mismatch
        - not_found
        - method_not_allowed
        - stale_revision
        - other_device_published
        - idempotency_key_reused
        - body_too_large
        - recipient_not_allowed
        - email_not_configured
        - rate_limited
        - internal_error
        - unavailable
