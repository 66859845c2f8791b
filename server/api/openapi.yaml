# Generated from resources/ by `npm run generate`. Do not edit.
openapi: 3.0.3
info:
  title: Nocturn API
  version: 1.0.0
security:
  - bearerAuth: []
paths:
  /incidents/ack:
    post:
      operationId: acknowledgeIncidents
      summary: Acknowledge up to 100 incidents, with a result for each
      x-watch: true
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AcknowledgeRequest"
      responses:
        "200":
          description: One result per distinct id, in request order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AcknowledgeResponse"
        default:
          $ref: "#/components/responses/Problem"
  /incidents/{id}/actions:
    post:
      operationId: performIncidentAction
      summary: Unacknowledge, add a message to, close or change the severity of an incident
      description: A refusal has status 403, 404 or 409 and an `ActionResultCode` as its code.
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/IncidentActionRequest"
      responses:
        "200":
          description: The incident after the action.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Incident"
        default:
          $ref: "#/components/responses/Problem"
  /conversations/{id}/attachments:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: uploadAttachment
      summary: Upload a file of at most 25 MB, to be sent in a message
      x-raw-body: true
      x-max-body-bytes: 26214400
      parameters:
        - name: fileName
          in: query
          required: true
          schema:
            type: string
            minLength: 1
            maxLength: 255
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        "201":
          description: The stored file. It is erased if no message uses it within 7 days.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Attachment"
        default:
          $ref: "#/components/responses/Problem"
  /attachments/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: downloadAttachment
      summary: Download a message's file, whole or by range
      responses:
        "200":
          description: The file.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        "206":
          description: The requested range.
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
        default:
          $ref: "#/components/responses/Problem"
  /instance:
    get:
      operationId: getInstance
      summary: Identify the server before credentials are sent
      security: []
      responses:
        "200":
          description: The server is a Nocturn server.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Instance"
        default:
          $ref: "#/components/responses/Problem"
  /auth/login:
    post:
      operationId: signInWithPassword
      summary: Sign in with a password
      description: Fails with 401 invalid_credentials, 403 no_authorised_company, 403 corporate_sign_in_required or 429.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordSignInRequest"
      responses:
        "200":
          description: The session's tokens, or a two-step challenge.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          $ref: "#/components/responses/Problem"
  /auth/totp:
    post:
      operationId: signInWithTotp
      summary: Finish a sign-in with a two-step code or a recovery code
      description: Fails with 400 invalid_code (try again), or 401 totp_challenge_expired after 5 minutes or 5 wrong codes
        (start again).
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TotpSignInRequest"
      responses:
        "200":
          description: The session's tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          $ref: "#/components/responses/Problem"
  /auth/refresh:
    post:
      operationId: refreshTokens
      summary: Exchange a refresh token for new tokens
      description: The previous refresh token returns the same successor; an older one revokes the session. Fails with 401, or
        403 no_authorised_company.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/RefreshRequest"
      responses:
        "200":
          description: The new tokens.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TokenPair"
        default:
          $ref: "#/components/responses/Problem"
  /auth/logout:
    post:
      operationId: signOut
      summary: End the current session and its watch
      x-watch: true
      responses:
        "204":
          description: The session has ended.
        default:
          $ref: "#/components/responses/Problem"
  /auth/step-up:
    post:
      operationId: createStepUpToken
      summary: Confirm a security action
      description: Send exactly one proof. A wrong one fails with 403 confirmation_failed.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/StepUpRequest"
      responses:
        "200":
          description: A token for this session, valid for 5 minutes.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/StepUpResult"
        default:
          $ref: "#/components/responses/Problem"
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mail a password reset link
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetRequest"
      responses:
        "202":
          description: The same answer for a known and an unknown address.
        default:
          $ref: "#/components/responses/Problem"
  /auth/password-reset/confirm:
    post:
      operationId: resetPassword
      summary: Set a password with a reset link and end every session
      description: Fails with 410 link_expired when the link is unknown, used or expired.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PasswordResetConfirmation"
      responses:
        "204":
          description: The password is set. The user signs in next.
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/connector:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: createConnectorEnrolment
      summary: Create the single-use token with which a connector enrols for a server in connector mode
      description: An enrolled connector keeps working until another enrols with this token.
      x-permission: admin_integrations
      responses:
        "201":
          description: The token, shown once
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConnectorEnrolment"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteConnector
      summary: Revoke the server's connector and any unused enrolment token
      x-permission: admin_integrations
      responses:
        "204":
          description: Revoked
        default:
          $ref: "#/components/responses/Problem"
  /connector/enrol:
    post:
      operationId: enrolConnector
      summary: Register a connector's credential, sent as the Bearer token, with an enrolment token
      description: The connector generates and stores the credential first, so a lost response is harmless.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/EnrolConnectorRequest"
      responses:
        "204":
          description: Enrolled
        default:
          $ref: "#/components/responses/Problem"
  /connector/heartbeat:
    post:
      operationId: recordConnectorHeartbeat
      summary: Record a heartbeat, with the connector's credential as the Bearer token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConnectorIdentity"
      responses:
        "204":
          description: Recorded
        default:
          $ref: "#/components/responses/Problem"
  /connector/calls/claim:
    post:
      operationId: claimConnectorCalls
      summary: Wait up to 20 s for calls to run, with the connector's credential as the Bearer token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ClaimConnectorCallsRequest"
      responses:
        "200":
          description: The claimed calls; none after the wait
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConnectorCallList"
        default:
          $ref: "#/components/responses/Problem"
  /connector/calls/{id}/result:
    parameters:
      - $ref: "#/components/parameters/Id"
    put:
      operationId: completeConnectorCall
      summary: Deliver the gzip-compressed JSON result of a call, with the connector's credential as the Bearer token
      security: []
      x-raw-body: true
      x-max-body-bytes: 33554432
      requestBody:
        required: true
        content:
          application/gzip:
            schema:
              type: string
              format: binary
      responses:
        "204":
          description: Delivered, or discarded because the caller no longer waits
        default:
          $ref: "#/components/responses/Problem"
  /conversations:
    get:
      operationId: listConversations
      summary: List the caller's conversations, most recently active first
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of conversations.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConversationList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createConversation
      summary: Create a group, or open the one direct conversation with a colleague
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConversationInput"
      responses:
        "200":
          description: The new or existing conversation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Conversation"
        default:
          $ref: "#/components/responses/Problem"
  /conversations/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getConversation
      summary: Get a conversation with its members
      responses:
        "200":
          description: The conversation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Conversation"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateConversation
      summary: Rename a conversation, or mute it for the caller
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConversationPatch"
      responses:
        "200":
          description: The updated conversation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Conversation"
        default:
          $ref: "#/components/responses/Problem"
  /conversations/{id}/members:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: addConversationMembers
      summary: Add colleagues to a group or war room
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required:
                - memberIds
              properties:
                memberIds:
                  $ref: "#/components/schemas/ConversationMemberIds"
      responses:
        "200":
          description: The updated conversation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Conversation"
        default:
          $ref: "#/components/responses/Problem"
  /conversations/{id}/members/{userId}:
    parameters:
      - $ref: "#/components/parameters/Id"
      - name: userId
        in: path
        required: true
        schema:
          type: string
          format: uuid
    delete:
      operationId: removeConversationMember
      summary: Remove a member from a group or war room; the caller's own id leaves it
      responses:
        "204":
          description: The user is no longer a member.
        default:
          $ref: "#/components/responses/Problem"
  /incidents/{id}/war-room:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: openWarRoom
      summary: Join the incident's war room, creating it with the host's followers if there is none
      responses:
        "200":
          description: The war room.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Conversation"
        default:
          $ref: "#/components/responses/Problem"
  /auth/corporate:
    post:
      operationId: startCorporateSignIn
      summary: Start a sign-in at the company's OIDC provider
      description: Fails with 400 corporate_sign_in_unavailable when the address has no provider.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CorporateSignInStart"
      responses:
        "200":
          description: The address to open in the system browser.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorporateFlow"
        default:
          $ref: "#/components/responses/Problem"
  /auth/corporate/callback:
    get:
      operationId: returnFromCorporateSignIn
      summary: Redirect the browser from the provider to the app
      security: []
      parameters:
        - name: code
          in: query
          schema:
            type: string
            maxLength: 8000
        - name: state
          in: query
          schema:
            type: string
            maxLength: 200
        - name: error
          in: query
          schema:
            type: string
            maxLength: 200
      responses:
        "302":
          description: Redirects to nocturn://auth/corporate with code and state, or error.
          headers:
            Location:
              required: true
              schema:
                type: string
        default:
          $ref: "#/components/responses/Problem"
  /auth/corporate/exchange:
    post:
      operationId: finishCorporateSignIn
      summary: Exchange the provider's code for a session
      description: Fails with 403 corporate_sign_in_failed, invitation_pending or no_authorised_company.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CorporateSignInRequest"
      responses:
        "200":
          description: The session's tokens, or a two-step challenge.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInResult"
        default:
          $ref: "#/components/responses/Problem"
  /auth/step-up/corporate:
    post:
      operationId: startCorporateStepUp
      summary: Start a new corporate sign-in as a security confirmation
      description: Finish it at /auth/step-up. That also links the identity of a member who has none yet.
      responses:
        "200":
          description: The address to open in the system browser.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CorporateFlow"
        default:
          $ref: "#/components/responses/Problem"
  /company/sign-in:
    get:
      operationId: getSignInSettings
      summary: Get the company's sign-in settings
      x-permission: admin_members
      responses:
        "200":
          description: The settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInSettings"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateSignInSettings
      summary: Change the company's sign-in settings
      description: Fails with 409 lockout_prevented unless the admin is known to be able to sign in afterwards.
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/StepUpToken"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInSettingsRequest"
      responses:
        "200":
          description: The new settings.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SignInSettings"
        default:
          $ref: "#/components/responses/Problem"
  /dashboard:
    get:
      operationId: getDashboard
      summary: Summarise the open, unsuppressed incidents that the caller may view
      responses:
        "200":
          description: The dashboard.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Dashboard"
        default:
          $ref: "#/components/responses/Problem"
  /handover:
    get:
      operationId: getHandoverSummary
      summary: Summarize a period for the next shift, over the sources that the caller may view
      parameters:
        - name: periodSeconds
          in: query
          description: A range that ends now. Ignored when `from` is given; the default is 12 hours.
          schema:
            type: integer
            minimum: 60
            maximum: 7776000
        - $ref: "#/components/parameters/RangeFrom"
        - $ref: "#/components/parameters/RangeTo"
      responses:
        "200":
          description: The summary.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HandoverSummary"
        default:
          $ref: "#/components/responses/Problem"
  /incidents/{id}/timeline:
    get:
      operationId: getIncidentTimeline
      summary: Export an incident's timeline; war room messages only for the room's members
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: timeZone
          in: query
          description: The IANA time zone of the times in `markdown`; the default is UTC.
          schema:
            type: string
            maxLength: 64
        - name: includeWarRoom
          in: query
          description: False leaves the war room messages out. The default is true.
          schema:
            type: boolean
      responses:
        "200":
          description: The timeline.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Timeline"
        default:
          $ref: "#/components/responses/Problem"
  /healthz:
    get:
      operationId: getHealth
      summary: Report that this is a running Nocturn server
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Health"
        default:
          $ref: "#/components/responses/Problem"
  /readyz:
    get:
      operationId: getReplicaReadiness
      summary: Report whether this replica can serve requests
      description: Answers 503 without PostgreSQL. The replica keeps working without Redis, and reports it.
      security: []
      responses:
        "200":
          description: PostgreSQL is reachable.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReplicaReadiness"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/overview:
    get:
      operationId: getServerOverview
      summary: Count a server's hosts and list the caller's followed and recent ones
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The overview.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServerOverview"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/hosts:
    get:
      operationId: searchHosts
      summary: Search monitored hosts by name or IP address
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/SearchQuery"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Hosts, ordered by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HostPage"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/hosts/{hostId}:
    get:
      operationId: getHost
      summary: Get a host; 404 when Zabbix no longer has it
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/HostId"
      responses:
        "200":
          description: The host.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Host"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/hosts/{hostId}/followers:
    get:
      operationId: listHostFollowers
      summary: List a host's followers, without calling Zabbix
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/HostId"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Followers who may view the server, the caller first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HostFollowers"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/hosts/{hostId}/follow:
    put:
      operationId: followHost
      summary: Follow a host
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/HostId"
      responses:
        "204":
          description: The caller follows the host.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: unfollowHost
      summary: Stop following a host
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/HostId"
      responses:
        "204":
          description: The caller does not follow the host.
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/hosts/{hostId}/visit:
    put:
      operationId: recordHostVisit
      summary: Move a host to the top of the caller's recent hosts
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/HostId"
      responses:
        "204":
          description: The visit is recorded.
        default:
          $ref: "#/components/responses/Problem"
  /incidents/{id}/context:
    get:
      operationId: getIncidentContext
      summary: Get an incident's related problems and earlier occurrences, without calling Zabbix
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The context.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IncidentContext"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/items/{itemId}/incidents:
    get:
      operationId: listItemIncidents
      summary: List the incidents of an item's triggers that overlap a range
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/ItemId"
        - $ref: "#/components/parameters/RangePeriod"
        - $ref: "#/components/parameters/RangeFrom"
        - $ref: "#/components/parameters/RangeTo"
      responses:
        "200":
          description: The newest 100 incidents, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemIncidents"
        default:
          $ref: "#/components/responses/Problem"
  /incident-filter-options:
    get:
      operationId: listFilterOptions
      summary: Search the host groups, hosts or triggers that a filter can name
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: "#/components/schemas/FilterOptionKind"
        - name: text
          in: query
          schema:
            $ref: "#/components/schemas/IncidentFilterText"
        - $ref: "#/components/parameters/FilterSourceIds"
        - name: keys
          in: query
          description: Returns only these options, to show the names of a stored filter.
          schema:
            type: array
            maxItems: 200
            items:
              type: string
              maxLength: 300
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of options, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FilterOptionPage"
        default:
          $ref: "#/components/responses/Problem"
  /incidents:
    get:
      operationId: listIncidents
      summary: List the incidents that match a filter, by severity and then newest first
      x-watch: true
      parameters:
        - $ref: "#/components/parameters/FilterAcknowledged"
        - $ref: "#/components/parameters/FilterFrom"
        - $ref: "#/components/parameters/FilterHostGroups"
        - $ref: "#/components/parameters/FilterHosts"
        - $ref: "#/components/parameters/FilterIncludeSuppressed"
        - $ref: "#/components/parameters/FilterPeriodSeconds"
        - $ref: "#/components/parameters/FilterSeverities"
        - $ref: "#/components/parameters/FilterSourceIds"
        - $ref: "#/components/parameters/FilterStatus"
        - $ref: "#/components/parameters/FilterTags"
        - $ref: "#/components/parameters/FilterText"
        - $ref: "#/components/parameters/FilterTo"
        - $ref: "#/components/parameters/FilterTriggers"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of incidents.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IncidentPage"
        default:
          $ref: "#/components/responses/Problem"
  /incidents/count:
    get:
      operationId: countIncidents
      summary: Count the incidents that match a filter
      x-watch: true
      parameters:
        - $ref: "#/components/parameters/FilterAcknowledged"
        - $ref: "#/components/parameters/FilterFrom"
        - $ref: "#/components/parameters/FilterHostGroups"
        - $ref: "#/components/parameters/FilterHosts"
        - $ref: "#/components/parameters/FilterIncludeSuppressed"
        - $ref: "#/components/parameters/FilterPeriodSeconds"
        - $ref: "#/components/parameters/FilterSeverities"
        - $ref: "#/components/parameters/FilterSourceIds"
        - $ref: "#/components/parameters/FilterStatus"
        - $ref: "#/components/parameters/FilterTags"
        - $ref: "#/components/parameters/FilterText"
        - $ref: "#/components/parameters/FilterTo"
        - $ref: "#/components/parameters/FilterTriggers"
      responses:
        "200":
          description: The counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IncidentCounts"
        default:
          $ref: "#/components/responses/Problem"
  /incidents/ids:
    get:
      operationId: listIncidentIds
      summary: List the ids of the incidents that match a filter, to act on all of them
      parameters:
        - $ref: "#/components/parameters/FilterAcknowledged"
        - $ref: "#/components/parameters/FilterFrom"
        - $ref: "#/components/parameters/FilterHostGroups"
        - $ref: "#/components/parameters/FilterHosts"
        - $ref: "#/components/parameters/FilterIncludeSuppressed"
        - $ref: "#/components/parameters/FilterPeriodSeconds"
        - $ref: "#/components/parameters/FilterSeverities"
        - $ref: "#/components/parameters/FilterSourceIds"
        - $ref: "#/components/parameters/FilterStatus"
        - $ref: "#/components/parameters/FilterTags"
        - $ref: "#/components/parameters/FilterText"
        - $ref: "#/components/parameters/FilterTo"
        - $ref: "#/components/parameters/FilterTriggers"
      responses:
        "200":
          description: At most 10,000 ids, in list order.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/IncidentIdList"
        default:
          $ref: "#/components/responses/Problem"
  /incidents/{id}:
    get:
      operationId: getIncident
      summary: Get one incident, also when it is hidden
      x-watch: true
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The incident.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Incident"
        default:
          $ref: "#/components/responses/Problem"
  /incidents/{id}/history:
    get:
      operationId: listIncidentHistory
      summary: List the actions taken on an incident, newest first
      x-watch: true
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of history entries.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HistoryEntryPage"
        default:
          $ref: "#/components/responses/Problem"
  /invitations:
    get:
      operationId: listInvitations
      summary: List the invitations that have not been accepted
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Every open invitation, expired ones included, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createInvitation
      summary: Invite a person, replacing an earlier invitation of the address
      description: Fails with 409 already_member or mail_not_configured, or with 400 when a link is requested for an address
        outside the company's domain.
      x-permission: admin_members
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationRequest"
      responses:
        "201":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CreatedInvitation"
        default:
          $ref: "#/components/responses/Problem"
  /invitations/{id}:
    delete:
      operationId: revokeInvitation
      summary: Revoke an invitation
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The link no longer works.
        default:
          $ref: "#/components/responses/Problem"
  /invitations/preview:
    post:
      operationId: previewInvitation
      summary: Read an invitation without using it
      description: Fails with 410 link_expired when the link is unknown, used or expired.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationToken"
      responses:
        "200":
          description: The invitation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationPreview"
        default:
          $ref: "#/components/responses/Problem"
  /invitations/accept:
    post:
      operationId: acceptInvitation
      summary: Create an account from an invitation
      description: Fails with 410 link_expired or 409 email_taken.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/InvitationAcceptance"
      responses:
        "200":
          description: The account exists. The user signs in next.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/InvitationPreview"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/items:
    get:
      operationId: searchItems
      summary: Search monitored items by their name, their key or the name of their host
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/SearchQuery"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Items with their latest values.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemPage"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/hosts/{hostId}/items:
    get:
      operationId: listHostItems
      summary: List or search a host's monitored items
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/HostId"
        - $ref: "#/components/parameters/SearchQuery"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Items with their latest values.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemPage"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/items/{itemId}:
    get:
      operationId: getItem
      summary: Get an item; 404 when Zabbix no longer has it
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/ItemId"
      responses:
        "200":
          description: The item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Item"
        default:
          $ref: "#/components/responses/Problem"
  /links/invitation/{token}:
    get:
      operationId: getInvitationPage
      summary: Lead to nocturn://invitation/{token}?server=URL
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            pattern: ^[A-Za-z0-9_-]{1,200}$
      responses:
        "200":
          $ref: "#/components/responses/LinkPage"
        default:
          $ref: "#/components/responses/Problem"
  /links/password-reset/{token}:
    get:
      operationId: getPasswordResetPage
      summary: Lead to nocturn://password-reset/{token}?server=URL
      security: []
      parameters:
        - name: token
          in: path
          required: true
          schema:
            type: string
            pattern: ^[A-Za-z0-9_-]{1,200}$
      responses:
        "200":
          $ref: "#/components/responses/LinkPage"
        default:
          $ref: "#/components/responses/Problem"
  /links/incidents/{id}:
    get:
      operationId: getIncidentPage
      summary: Lead to nocturn://incidents/{id}
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          $ref: "#/components/responses/LinkPage"
        default:
          $ref: "#/components/responses/Problem"
  /links/servers/{id}/hosts/{hostId}:
    get:
      operationId: getHostPage
      summary: Lead to nocturn://servers/{id}/hosts/{hostId}
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: hostId
          in: path
          required: true
          schema:
            type: string
            pattern: ^[0-9]{1,20}$
      responses:
        "200":
          $ref: "#/components/responses/LinkPage"
        default:
          $ref: "#/components/responses/Problem"
  /links/servers/{id}/items/{itemId}:
    get:
      operationId: getChartPage
      summary: Lead to nocturn://servers/{id}/items/{itemId}, keeping from and to
      security: []
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: itemId
          in: path
          required: true
          schema:
            type: string
            pattern: ^[0-9]{1,20}$
        - name: from
          in: query
          schema:
            type: string
            maxLength: 40
        - name: to
          in: query
          schema:
            type: string
            maxLength: 40
      responses:
        "200":
          $ref: "#/components/responses/LinkPage"
        default:
          $ref: "#/components/responses/Problem"
  /listeners:
    get:
      operationId: listListeners
      summary: List the caller's own listeners and those shared with them
      x-watch: true
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Every listener, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListenerList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createListener
      summary: Create a listener, switched on for its owner
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ListenerInput"
      responses:
        "201":
          description: The listener.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Listener"
        default:
          $ref: "#/components/responses/Problem"
  /listeners/{id}:
    put:
      operationId: updateListener
      summary: Replace the settings of one's own listener
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ListenerInput"
      responses:
        "200":
          description: The listener.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Listener"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteListener
      summary: Delete one's own listener
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The listener is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /listeners/{id}/subscription:
    patch:
      operationId: updateListenerSubscription
      summary: Switch a listener on or off, pause it or override its urgency, for the caller only
      x-watch: true
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ListenerSubscriptionChange"
      responses:
        "200":
          description: The listener.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Listener"
        default:
          $ref: "#/components/responses/Problem"
  /me:
    get:
      operationId: getMe
      summary: Get the signed-in member
      responses:
        "200":
          description: The member, with their company and permissions.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateMe
      summary: Change the display name
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateMeRequest"
      responses:
        "200":
          description: The updated member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Me"
        default:
          $ref: "#/components/responses/Problem"
  /me/password:
    put:
      operationId: changePassword
      summary: Set the password and end the member's other sessions
      parameters:
        - $ref: "#/components/parameters/StepUpToken"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ChangePasswordRequest"
      responses:
        "204":
          description: The password is set.
        default:
          $ref: "#/components/responses/Problem"
  /me/confirmation-secret:
    post:
      operationId: rotateConfirmationSecret
      summary: Replace this session's secret for biometric confirmation
      parameters:
        - $ref: "#/components/parameters/StepUpToken"
      responses:
        "200":
          description: The new secret.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConfirmationSecret"
        default:
          $ref: "#/components/responses/Problem"
  /me/totp:
    post:
      operationId: startTotpEnrollment
      summary: Create a key for an authenticator app
      parameters:
        - $ref: "#/components/parameters/StepUpToken"
      responses:
        "200":
          description: The key. Two-step sign-in stays off until it is confirmed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TotpEnrollment"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: disableTotp
      summary: Turn two-step sign-in off
      parameters:
        - $ref: "#/components/parameters/StepUpToken"
      responses:
        "204":
          description: Two-step sign-in is off.
        default:
          $ref: "#/components/responses/Problem"
  /me/totp/confirm:
    post:
      operationId: confirmTotpEnrollment
      summary: Turn two-step sign-in on with a first code
      description: A wrong code fails with 400 invalid_code.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TotpConfirmation"
      responses:
        "200":
          description: Ten single-use recovery codes, shown once.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecoveryCodes"
        default:
          $ref: "#/components/responses/Problem"
  /colleagues:
    get:
      operationId: listColleagues
      summary: List the company's members, as every member sees them
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Every active member by name, the caller included.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ColleagueList"
        default:
          $ref: "#/components/responses/Problem"
  /members:
    get:
      operationId: listMembers
      summary: Search the company's members
      x-permission: admin_members
      parameters:
        - name: search
          in: query
          schema:
            type: string
            maxLength: 200
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of members whose name or address contains the search text, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberList"
        default:
          $ref: "#/components/responses/Problem"
  /members/{id}:
    get:
      operationId: getMember
      summary: Get a member
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "200":
          description: The member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateMember
      summary: Change a member's role, permissions or teams
      description: Fails with 409 last_admin. The member's open apps receive access.changed.
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateMemberRequest"
      responses:
        "200":
          description: The updated member.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Member"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: removeMember
      summary: Remove a member and end their sessions
      description: Fails with 409 last_admin.
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The member is removed.
        default:
          $ref: "#/components/responses/Problem"
  /members/{id}/totp:
    delete:
      operationId: resetMemberTotp
      summary: Turn another member's two-step sign-in off
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: Two-step sign-in is off.
        default:
          $ref: "#/components/responses/Problem"
  /roles:
    get:
      operationId: listRolePresets
      summary: List the permissions that each role starts with
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The three presets.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RolePresetList"
        default:
          $ref: "#/components/responses/Problem"
  /audit-log:
    get:
      operationId: listAuditEntries
      summary: List admin and security actions
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of entries, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AuditEntryList"
        default:
          $ref: "#/components/responses/Problem"
  /conversations/{id}/messages:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listMessages
      summary: List a conversation's messages, newest first
      parameters:
        - $ref: "#/components/parameters/Limit"
        - name: cursor
          in: query
          description: A message id, such as `nextCursor`. The page holds older messages.
          schema:
            type: string
            format: uuid
        - name: kind
          in: query
          description: Lists only messages of this kind that are not deleted.
          schema:
            $ref: "#/components/schemas/MessageKind"
      responses:
        "200":
          description: One page of messages.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessageList"
        default:
          $ref: "#/components/responses/Problem"
  /messages/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    delete:
      operationId: deleteMessage
      summary: Erase the content and attachment of the caller's own message
      responses:
        "200":
          description: The message without its content.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          $ref: "#/components/responses/Problem"
  /messages/{id}/changes:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listMessageChanges
      summary: Resume a conversation from the last message that the client has
      parameters:
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: What changed in the conversation since the message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessageChanges"
        default:
          $ref: "#/components/responses/Problem"
  /messages/{id}/receipts:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: listReceipts
      summary: List the furthest receipt state of each recipient that has one
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The receipts, oldest first.
          content:
            application/json:
              schema:
                type: object
                required:
                  - items
                  - nextCursor
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Receipt"
                  nextCursor:
                    type: string
                    nullable: true
        default:
          $ref: "#/components/responses/Problem"
  /mutes:
    get:
      operationId: listMutes
      summary: List the caller's current mutes
      parameters:
        - name: incidentId
          in: query
          description: Keeps only the mutes that cover this incident.
          schema:
            type: string
            format: uuid
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Every mute, the one that ends first at the top.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MuteList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createMute
      summary: Mute an incident, its trigger or its host for the caller
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MuteInput"
      responses:
        "201":
          description: The mute. It replaces an earlier mute of the same target.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Mute"
        default:
          $ref: "#/components/responses/Problem"
  /mutes/{id}:
    delete:
      operationId: endMute
      summary: End a mute early
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The mute has ended. Its open, unacknowledged incidents notify.
        default:
          $ref: "#/components/responses/Problem"
  /push-device:
    put:
      operationId: registerPushDevice
      summary: Register the push token of the caller's session
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PushDeviceInput"
      responses:
        "204":
          description: The token receives pushes while the session is active.
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: unregisterPushDevice
      summary: Remove the push token of the caller's session
      responses:
        "204":
          description: The session has no token.
        default:
          $ref: "#/components/responses/Problem"
  /notifications/test:
    post:
      operationId: sendTestNotification
      summary: Send the caller a test through the queue and the push gateway
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TestNotificationInput"
      responses:
        "204":
          description: The test is queued.
        default:
          $ref: "#/components/responses/Problem"
  /notifications/{id}/receipt:
    put:
      operationId: confirmNotificationReceipt
      summary: Report that a notification reached the phone by push
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The time is recorded.
        default:
          $ref: "#/components/responses/Problem"
  /notifications/unanswered:
    get:
      operationId: getUnansweredAlerts
      summary: Count the open, unacknowledged incidents that alerted the caller
      parameters:
        - name: incidentIds
          in: query
          description: The incidents whose notifications the phone shows.
          schema:
            type: array
            maxItems: 100
            items:
              type: string
              format: uuid
      responses:
        "200":
          description: The badge count, and the notifications to clear.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/UnansweredAlerts"
        default:
          $ref: "#/components/responses/Problem"
  /incidents/{id}/deliveries:
    get:
      operationId: getDeliveryLog
      summary: List who was notified of an incident, and why the caller was not
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One page of notifications, oldest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DeliveryLog"
        default:
          $ref: "#/components/responses/Problem"
  /personal-tokens:
    get:
      operationId: listPersonalTokens
      summary: List each monitoring server that the user may view, with the state of their own Zabbix token
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: One item per server, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonalTokenList"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/personal-token:
    parameters:
      - $ref: "#/components/parameters/Id"
    put:
      operationId: linkPersonalToken
      summary: Test and save the user's own Zabbix API token
      description: A failure answers 400 with its cause.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/LinkPersonalTokenRequest"
      responses:
        "200":
          description: The linked account
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonalToken"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: unlinkPersonalToken
      summary: Erase the user's own Zabbix API token
      responses:
        "204":
          description: Erased
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/personal-token/test:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: testPersonalToken
      summary: Test the user's saved Zabbix API token
      description: An unreachable Zabbix answers 400 with the cause.
      responses:
        "200":
          description: The account, with the status linked or unauthorised
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PersonalToken"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/poll-hook:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: createPollHook
      summary: Create or replace the secret with which Zabbix's media type requests a poll
      x-permission: admin_integrations
      responses:
        "201":
          description: The two parameters of the media type. The secret is shown once.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PollHook"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deletePollHook
      summary: Turn instant events off
      x-permission: admin_integrations
      responses:
        "204":
          description: The secret is no longer accepted
        default:
          $ref: "#/components/responses/Problem"
  /poll-hooks/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: requestPoll
      summary: Request a poll of a server now, with the hook's secret as the Bearer token
      security: []
      responses:
        "202":
          description: A poll is due; requests that arrive before it starts share it
        default:
          $ref: "#/components/responses/Problem"
  /alert-readiness:
    get:
      operationId: getAlertReadiness
      summary: Check the server's part of the path from an incident to the caller's phone
      responses:
        "200":
          description: The state of each part.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AlertReadiness"
        default:
          $ref: "#/components/responses/Problem"
  /alert-readiness/team:
    get:
      operationId: listTeamReadiness
      summary: List whether the members of the caller's teams can be reached
      description: A caller with `admin_members` gets the whole company.
      x-permission: call_team
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Every member except the caller, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MemberReadinessList"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/items/{itemId}/series:
    get:
      operationId: getItemSeries
      summary: Get a numeric item's history, reduced to at most 500 points
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/ItemId"
        - $ref: "#/components/parameters/RangePeriod"
        - $ref: "#/components/parameters/RangeFrom"
        - $ref: "#/components/parameters/RangeTo"
      responses:
        "200":
          description: The series.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Series"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/items/{itemId}/values:
    get:
      operationId: listItemValues
      summary: List an item's newest raw values in a range
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/ItemId"
        - $ref: "#/components/parameters/RangePeriod"
        - $ref: "#/components/parameters/RangeFrom"
        - $ref: "#/components/parameters/RangeTo"
      responses:
        "200":
          description: At most 500 values, newest first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ItemValues"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/sparklines:
    get:
      operationId: listSparklines
      summary: Get the last hour of several numeric items
      parameters:
        - $ref: "#/components/parameters/Id"
        - name: itemIds
          in: query
          required: true
          schema:
            type: array
            minItems: 1
            maxItems: 50
            items:
              $ref: "#/components/schemas/ZabbixId"
      responses:
        "200":
          description: One entry for each item that has values.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Sparklines"
        default:
          $ref: "#/components/responses/Problem"
  /servers:
    get:
      operationId: listServers
      summary: List the company's monitoring servers with their settings
      x-permission: admin_integrations
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The servers, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MonitoringServerList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createServer
      summary: Add a monitoring server
      description: In direct mode the connection is tested first; a failure answers 400 and names the field.
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateServerRequest"
      responses:
        "201":
          description: The new server, whose first poll has been requested
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MonitoringServer"
        default:
          $ref: "#/components/responses/Problem"
  /connection-tests:
    post:
      operationId: testConnection
      summary: Test direct-mode settings without saving them
      description: A failure answers 400 and names the field.
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TestConnectionRequest"
      responses:
        "200":
          description: Zabbix accepted the token
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConnectionTest"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getServer
      summary: Get a monitoring server with its settings
      x-permission: admin_integrations
      responses:
        "200":
          description: The server
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MonitoringServer"
        default:
          $ref: "#/components/responses/Problem"
    patch:
      operationId: updateServer
      summary: Edit a monitoring server
      description: An absent field keeps its value. Changed connection settings are tested first. A new url needs apiToken
        again, and a new url or mode erases every personal token of the server.
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UpdateServerRequest"
      responses:
        "200":
          description: The edited server, whose next poll has been requested
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MonitoringServer"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteServer
      summary: Remove a monitoring server with its incidents
      x-permission: admin_integrations
      responses:
        "204":
          description: Removed
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/test:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: testServer
      summary: Test the saved connection of a server in either mode, and request a poll
      description: A failure answers 400 with its cause.
      x-permission: admin_integrations
      responses:
        "200":
          description: Zabbix accepted the token
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConnectionTest"
        default:
          $ref: "#/components/responses/Problem"
  /sessions:
    get:
      operationId: listSessions
      summary: List the member's signed-in devices
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Every active session, the current one first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SessionList"
        default:
          $ref: "#/components/responses/Problem"
  /sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Sign a device out
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/StepUpToken"
      responses:
        "204":
          description: The session and its watch have ended.
        default:
          $ref: "#/components/responses/Problem"
  /socket:
    get:
      operationId: openSocket
      summary: Open the WebSocket
      description: The access token goes in the Authorization header, or in the subprotocols ["bearer", token]. Every frame is
        a SocketFrame. The server sends heartbeat on connect and every 30 seconds, and resync when events may have been
        lost. It answers a frame that has a requestId with a reply frame.
      responses:
        "101":
          description: The connection is upgraded.
        default:
          $ref: "#/components/responses/Problem"
  /sources:
    get:
      operationId: listSources
      summary: List every source that the user may view or administer, with its link status and collection gap
      x-watch: true
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The sources, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SourceList"
        default:
          $ref: "#/components/responses/Problem"
  /teams:
    get:
      operationId: listTeams
      summary: List the company's teams
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Every team, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TeamList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createTeam
      summary: Create a team
      x-permission: admin_members
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeamRequest"
      responses:
        "201":
          description: The team.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
        default:
          $ref: "#/components/responses/Problem"
  /teams/{id}:
    put:
      operationId: updateTeam
      summary: Rename a team or replace its members
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TeamRequest"
      responses:
        "200":
          description: The updated team.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Team"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteTeam
      summary: Delete a team
      x-permission: admin_members
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: What was shared with the team is now visible to its owner only.
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/triggers:
    get:
      operationId: searchTriggers
      summary: Search monitored triggers by their name or the name of their host
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/SearchQuery"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Triggers, those in the problem state first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TriggerPage"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/hosts/{hostId}/triggers:
    get:
      operationId: listHostTriggers
      summary: List or search a host's monitored triggers
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/HostId"
        - $ref: "#/components/parameters/SearchQuery"
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Triggers, those in the problem state first.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TriggerPage"
        default:
          $ref: "#/components/responses/Problem"
  /servers/{id}/triggers/{triggerId}:
    get:
      operationId: getTrigger
      summary: Get a trigger; 404 when Zabbix no longer has it
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/TriggerId"
      responses:
        "200":
          description: The trigger.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Trigger"
        default:
          $ref: "#/components/responses/Problem"
  /views:
    get:
      operationId: listViews
      summary: List the caller's own and shared views with their active counts
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: Every view, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedViewList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createView
      summary: Save a filter as a view
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SavedViewInput"
      responses:
        "201":
          description: The view.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedView"
        default:
          $ref: "#/components/responses/Problem"
  /views/{id}:
    put:
      operationId: updateView
      summary: Replace the name, filter and scope of one's own view
      parameters:
        - $ref: "#/components/parameters/Id"
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SavedViewInput"
      responses:
        "200":
          description: The view.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/SavedView"
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteView
      summary: Delete one's own view
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The view is deleted.
        default:
          $ref: "#/components/responses/Problem"
  /watch:
    get:
      operationId: getWatchStatus
      summary: Get the watch and the unfinished pairing of the current session
      responses:
        "200":
          description: The status. DELETE /sessions/{id} unpairs the watch.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WatchStatus"
        default:
          $ref: "#/components/responses/Problem"
  /watch/pairings:
    post:
      operationId: createWatchPairing
      summary: Start a pairing, replacing the session's earlier one
      responses:
        "201":
          description: The secret that the phone passes to the watch.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WatchPairingOffer"
        default:
          $ref: "#/components/responses/Problem"
  /watch/pairings/{id}:
    delete:
      operationId: rejectWatchPairing
      summary: Reject or cancel a pairing
      parameters:
        - $ref: "#/components/parameters/Id"
      responses:
        "204":
          description: The secret no longer works.
        default:
          $ref: "#/components/responses/Problem"
  /watch/pairings/{id}/confirm:
    post:
      operationId: confirmWatchPairing
      summary: Confirm that the watch shows the same code
      description: Fails with 410 pairing_ended unless a watch has claimed the pairing and it has not expired.
      parameters:
        - $ref: "#/components/parameters/Id"
        - $ref: "#/components/parameters/StepUpToken"
      responses:
        "204":
          description: The watch receives its tokens with its next claim.
        default:
          $ref: "#/components/responses/Problem"
  /watch/claim:
    post:
      operationId: claimWatchPairing
      summary: Claim a pairing from the watch, and poll for its confirmation
      description: Fails with 410 pairing_ended when the pairing is unknown, expired, rejected or claimed by another watch. A
        repeated request returns the same session until its first token refresh.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WatchClaimRequest"
      responses:
        "200":
          description: The code to show, and the tokens once the phone has confirmed.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WatchClaim"
        default:
          $ref: "#/components/responses/Problem"
  /webhook-sources:
    get:
      operationId: listWebhookSources
      summary: List the company's webhook sources
      x-permission: admin_integrations
      parameters:
        - $ref: "#/components/parameters/Limit"
        - $ref: "#/components/parameters/Cursor"
      responses:
        "200":
          description: The sources, by name.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WebhookSourceList"
        default:
          $ref: "#/components/responses/Problem"
    post:
      operationId: createWebhookSource
      summary: Add a webhook source
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/CreateWebhookSourceRequest"
      responses:
        "201":
          description: The new source's secret, shown once
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WebhookSecret"
        default:
          $ref: "#/components/responses/Problem"
  /webhook-sources/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    get:
      operationId: getWebhookSource
      summary: Get a webhook source with its last 20 requests
      x-permission: admin_integrations
      responses:
        "200":
          description: The source
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WebhookSource"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: updateWebhookSource
      summary: Replace the settings of a webhook source
      x-permission: admin_integrations
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/WebhookSettings"
      responses:
        "204":
          description: Saved
        default:
          $ref: "#/components/responses/Problem"
    delete:
      operationId: deleteWebhookSource
      summary: Remove a webhook source with its incidents
      x-permission: admin_integrations
      responses:
        "204":
          description: Removed
        default:
          $ref: "#/components/responses/Problem"
  /webhook-sources/{id}/secret:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: rotateWebhookSecret
      summary: Issue a new secret; the previous one works for 24 more hours
      x-permission: admin_integrations
      responses:
        "201":
          description: The new secret, shown once
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/WebhookSecret"
        default:
          $ref: "#/components/responses/Problem"
  /webhook-sources/{id}/previous-secret:
    parameters:
      - $ref: "#/components/parameters/Id"
    delete:
      operationId: deletePreviousWebhookSecret
      summary: Stop accepting every earlier secret now
      x-permission: admin_integrations
      responses:
        "204":
          description: Ended
        default:
          $ref: "#/components/responses/Problem"
  /webhooks/{id}:
    parameters:
      - $ref: "#/components/parameters/Id"
    post:
      operationId: receiveWebhook
      summary: Receive events in the source's format
      description: The secret is a Bearer token, a Basic password or, for events_v2, the routing_key. Answers 400 for a
        malformed body, 401 for a wrong secret, 413 above 8 MiB and 503 on overload.
      security: []
      x-raw-body: true
      x-max-body-bytes: 8388608
      responses:
        "202":
          $ref: "#/components/responses/WebhookAccepted"
        default:
          $ref: "#/components/responses/Problem"
    put:
      operationId: receiveWebhookByPut
      summary: The same as POST, for senders configured to use PUT
      security: []
      x-raw-body: true
      x-max-body-bytes: 8388608
      responses:
        "202":
          $ref: "#/components/responses/WebhookAccepted"
        default:
          $ref: "#/components/responses/Problem"
components:
  schemas:
    ActionClientId:
      description: Chosen by the client per action; a replay with the same value applies once.
      type: string
      minLength: 1
      maxLength: 64
    ActionMessage:
      type: string
      maxLength: 2000
    AcknowledgeRequest:
      type: object
      required:
        - ids
      properties:
        ids:
          type: array
          minItems: 1
          maxItems: 100
          items:
            type: string
            format: uuid
        message:
          $ref: "#/components/schemas/ActionMessage"
        close:
          type: boolean
          description: Also close each incident whose trigger allows it.
        clientId:
          $ref: "#/components/schemas/ActionClientId"
    ActionResultCode:
      type: string
      enum:
        - not_found
        - forbidden
        - already_resolved
        - close_not_allowed
    AcknowledgeResult:
      description: "`ok` tells whether the incident was acknowledged. With `close_not_allowed` it was, but stays open. With
        `already_resolved` the message is kept."
      type: object
      required:
        - id
        - ok
        - reason
      properties:
        id:
          type: string
          format: uuid
        ok:
          type: boolean
        code:
          $ref: "#/components/schemas/ActionResultCode"
        reason:
          type: string
          nullable: true
          description: Text for the user.
    AcknowledgeResponse:
      type: object
      required:
        - results
      properties:
        results:
          type: array
          items:
            $ref: "#/components/schemas/AcknowledgeResult"
    IncidentActionKind:
      type: string
      enum:
        - unack
        - message
        - close
        - severity_change
    IncidentActionRequest:
      description: The action `message` requires `message`; `severity_change` requires `severity`.
      type: object
      required:
        - action
      properties:
        action:
          $ref: "#/components/schemas/IncidentActionKind"
        message:
          $ref: "#/components/schemas/ActionMessage"
        severity:
          $ref: "#/components/schemas/Severity"
        clientId:
          $ref: "#/components/schemas/ActionClientId"
    IncidentActionFailedEvent:
      description: Data of the socket event `incident.action_failed`, sent to the author of an action that Zabbix refused and
        that was reverted.
      type: object
      required:
        - incidentId
        - incidentName
        - action
        - reason
      properties:
        incidentId:
          type: string
          format: uuid
        incidentName:
          type: string
        action:
          $ref: "#/components/schemas/HistoryAction"
        reason:
          type: string
    Attachment:
      type: object
      required:
        - id
        - fileName
        - contentType
        - sizeBytes
      properties:
        id:
          type: string
          format: uuid
        fileName:
          type: string
        contentType:
          type: string
          description: Detected from the content.
        sizeBytes:
          type: integer
          format: int64
    Instance:
      type: object
      required:
        - product
        - mailConfigured
      properties:
        product:
          type: string
          enum:
            - nocturn
        mailConfigured:
          type: boolean
          description: False when the server cannot mail invitations and password resets.
    PasswordSignInRequest:
      type: object
      required:
        - email
        - password
        - deviceName
        - platform
      properties:
        email:
          type: string
          maxLength: 320
        password:
          type: string
          maxLength: 200
        deviceName:
          type: string
          maxLength: 200
        platform:
          type: string
          maxLength: 40
          description: Shown in the device list, for example ios, ipados or android.
    SignInResult:
      type: object
      description: Holds either totpToken or the other three properties.
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        confirmationSecret:
          type: string
          description: Kept behind biometrics on the device, and exchanged at /auth/step-up.
        totpToken:
          type: string
          description: Accepted by /auth/totp only.
    TotpSignInRequest:
      type: object
      required:
        - totpToken
        - code
      properties:
        totpToken:
          type: string
          maxLength: 2000
        code:
          type: string
          maxLength: 40
          description: Six digits or a recovery code. Case, spaces and hyphens are ignored.
    RefreshRequest:
      type: object
      required:
        - refreshToken
      properties:
        refreshToken:
          type: string
          maxLength: 2000
    TokenPair:
      type: object
      required:
        - accessToken
        - refreshToken
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
    StepUpRequest:
      type: object
      properties:
        password:
          type: string
          maxLength: 200
        confirmationSecret:
          type: string
          maxLength: 2000
        corporate:
          $ref: "#/components/schemas/CorporateProof"
    StepUpResult:
      type: object
      required:
        - stepUpToken
      properties:
        stepUpToken:
          type: string
    PasswordResetRequest:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 320
    PasswordResetConfirmation:
      type: object
      required:
        - token
        - password
      properties:
        token:
          type: string
          maxLength: 2000
        password:
          type: string
          maxLength: 200
          description: At least 10 characters and at most 72 bytes.
    Problem:
      description: RFC 9457 problem details.
      type: object
      required:
        - status
        - code
        - title
        - detail
      properties:
        status:
          type: integer
        code:
          type: string
          description: A stable identifier of the cause.
        title:
          type: string
        detail:
          type: string
          description: An explanation that can be shown to the user.
        field:
          type: string
          description: The request field that was rejected.
    Connector:
      type: object
      description: Absent in direct mode and before the enrolment.
      required:
        - id
        - name
        - version
        - lastHeartbeatAt
        - isSilent
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          description: The host name of its machine
        version:
          type: string
        lastHeartbeatAt:
          type: string
          format: date-time
        isSilent:
          type: boolean
          description: The heartbeat is older than 2 minutes
    ConnectorEnrolment:
      type: object
      required:
        - token
        - expiresAt
        - configuration
      properties:
        token:
          type: string
        expiresAt:
          type: string
          format: date-time
        configuration:
          type: string
          description: The content of /etc/nocturn-connector.env, with the Zabbix lines left to fill in
    ConnectorIdentity:
      type: object
      required:
        - name
        - version
      properties:
        name:
          type: string
          maxLength: 255
        version:
          type: string
          maxLength: 100
    EnrolConnectorRequest:
      type: object
      required:
        - enrolmentToken
        - identity
      properties:
        enrolmentToken:
          type: string
          maxLength: 512
        identity:
          $ref: "#/components/schemas/ConnectorIdentity"
    ClaimConnectorCallsRequest:
      type: object
      required:
        - activeCallIds
      properties:
        activeCallIds:
          type: array
          description: The calls that the connector is running. Any other claimed call was lost.
          maxItems: 1000
          items:
            type: string
            format: uuid
    ConnectorCallList:
      type: object
      required:
        - calls
      properties:
        calls:
          type: array
          items:
            $ref: "#/components/schemas/ConnectorCall"
    ConnectorCall:
      type: object
      required:
        - id
        - timeoutMs
        - payload
      properties:
        id:
          type: string
          format: uuid
        timeoutMs:
          type: integer
        payload:
          type: string
          description: A poll or one Zabbix API call as JSON
    ConversationType:
      type: string
      enum:
        - direct
        - group
        - warroom
    ConversationMemberIds:
      type: array
      minItems: 1
      maxItems: 200
      items:
        type: string
        format: uuid
    ConversationInput:
      type: object
      required:
        - type
        - memberIds
      properties:
        type:
          $ref: "#/components/schemas/ConversationType"
        title:
          type: string
          maxLength: 80
          description: Required for a group.
          x-go-type-skip-optional-pointer: true
        memberIds:
          $ref: "#/components/schemas/ConversationMemberIds"
    ConversationPatch:
      type: object
      properties:
        title:
          type: string
          maxLength: 80
        muted:
          type: boolean
    ConversationMember:
      type: object
      required:
        - userId
        - displayName
        - joinedSequence
        - deliveredSequence
        - readSequence
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        joinedSequence:
          type: integer
          format: int64
          description: The member is a recipient of every message with a higher sequence.
        deliveredSequence:
          type: integer
          format: int64
        readSequence:
          type: integer
          format: int64
    WarRoomIncidentState:
      type: object
      required:
        - severity
        - resolved
      properties:
        severity:
          type: integer
          minimum: 0
          maximum: 5
        resolved:
          type: boolean
    Conversation:
      type: object
      required:
        - id
        - type
        - title
        - memberIds
        - members
        - muted
        - unreadCount
        - mentionCount
        - lastActivityAt
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: "#/components/schemas/ConversationType"
        title:
          type: string
          description: The other user's name in a direct conversation.
        incidentId:
          type: string
          format: uuid
        sourceId:
          type: string
          format: uuid
          description: The source of a war room's incident.
        incidentState:
          $ref: "#/components/schemas/WarRoomIncidentState"
        memberIds:
          type: array
          items:
            type: string
            format: uuid
        members:
          type: array
          items:
            $ref: "#/components/schemas/ConversationMember"
        muted:
          type: boolean
        unreadCount:
          type: integer
          description: Counting stops at 100.
        mentionCount:
          type: integer
          description: Unread mentions and call-outs; counting stops at 100.
        lastMessage:
          $ref: "#/components/schemas/Message"
        lastCardLabel:
          type: string
          description: Names the last message's card, if the caller may view its source.
        lastActivityAt:
          type: string
          format: date-time
    ConversationList:
      type: object
      required:
        - items
        - nextCursor
        - unreadCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Conversation"
        nextCursor:
          type: string
          nullable: true
        unreadCount:
          type: integer
          description: The total over all pages. A muted conversation adds only its mentions and call-outs.
    ConversationUpdateEvent:
      description: Data of the server event `conversation.update`, sent when the title, members or mute setting change.
      type: object
      required:
        - conversationId
      properties:
        conversationId:
          type: string
          format: uuid
    TypingCommand:
      description: Data of the client event `typing`.
      type: object
      required:
        - conversationId
      properties:
        conversationId:
          type: string
          format: uuid
    TypingEvent:
      description: Data of the server event `typing`.
      type: object
      required:
        - conversationId
        - userId
      properties:
        conversationId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
    AllowedSignIn:
      type: string
      enum:
        - local
        - corporate
        - both
    CorporateSignInStart:
      type: object
      required:
        - email
      properties:
        email:
          type: string
          maxLength: 320
    CorporateFlow:
      type: object
      required:
        - authorizationUrl
        - flowToken
      properties:
        authorizationUrl:
          type: string
        flowToken:
          type: string
          description: Stays in the app, and is valid for 10 minutes.
    CorporateProof:
      type: object
      required:
        - flowToken
        - code
        - state
      properties:
        flowToken:
          type: string
          maxLength: 2000
        code:
          type: string
          maxLength: 8000
        state:
          type: string
          maxLength: 200
    CorporateSignInRequest:
      type: object
      required:
        - corporate
        - deviceName
        - platform
      properties:
        corporate:
          $ref: "#/components/schemas/CorporateProof"
        deviceName:
          type: string
          maxLength: 200
        platform:
          type: string
          maxLength: 40
          description: Shown in the device list, for example ios, ipados or android.
    SignInSettings:
      type: object
      required:
        - allowedSignIn
        - issuer
        - clientId
        - hasClientSecret
        - redirectUri
        - verified
      properties:
        allowedSignIn:
          $ref: "#/components/schemas/AllowedSignIn"
        issuer:
          type: string
        clientId:
          type: string
        hasClientSecret:
          type: boolean
        redirectUri:
          type: string
          description: The address to register at the provider.
        verified:
          type: boolean
          description: True once a corporate sign-in has succeeded with these settings.
    SignInSettingsRequest:
      type: object
      description: An omitted property keeps its value. A new issuer erases the stored secret.
      required:
        - allowedSignIn
      properties:
        allowedSignIn:
          $ref: "#/components/schemas/AllowedSignIn"
        issuer:
          type: string
          maxLength: 500
        clientId:
          type: string
          maxLength: 500
        clientSecret:
          type: string
          maxLength: 2000
    Dashboard:
      type: object
      required:
        - totalCount
        - unacknowledgedCount
        - severityCounts
        - hostGroups
        - activity
        - views
      properties:
        totalCount:
          type: integer
        unacknowledgedCount:
          type: integer
        severityCounts:
          $ref: "#/components/schemas/SeverityCounts"
        worstIncident:
          $ref: "#/components/schemas/Incident"
        hostGroups:
          description: The 10 host groups with the most incidents.
          type: array
          items:
            $ref: "#/components/schemas/HostGroupCounts"
        activity:
          description: 24 hours, oldest first; the last one is the current hour.
          type: array
          items:
            $ref: "#/components/schemas/HourlyActivity"
        views:
          type: array
          items:
            $ref: "#/components/schemas/SavedView"
    HostGroupCounts:
      type: object
      required:
        - name
        - totalCount
        - severityCounts
      properties:
        name:
          type: string
        totalCount:
          type: integer
        severityCounts:
          $ref: "#/components/schemas/SeverityCounts"
    HourlyActivity:
      type: object
      required:
        - startsAt
        - openedCount
        - openedHighCount
        - resolvedCount
      properties:
        startsAt:
          type: string
          format: date-time
        openedCount:
          type: integer
        openedHighCount:
          type: integer
          description: The High and Disaster part of openedCount.
        resolvedCount:
          type: integer
    HandoverSummary:
      type: object
      required:
        - from
        - to
        - openCount
        - unacknowledgedCount
        - startedCount
        - resolvedCount
        - openIncidents
        - resolvedIncidents
        - noisyTriggers
      properties:
        from:
          type: string
          format: date-time
        to:
          type: string
          format: date-time
        openCount:
          type: integer
          description: Open now and started before the end of the period.
        unacknowledgedCount:
          type: integer
          description: The unacknowledged part of openCount.
        startedCount:
          type: integer
        resolvedCount:
          type: integer
        medianSecondsToAcknowledge:
          description: Over the incidents that started in the period; absent when none was acknowledged.
          type: integer
        medianSecondsToResolve:
          description: Over the incidents that were resolved in the period; absent without any.
          type: integer
        openIncidents:
          description: At most 10, unacknowledged first and then by severity.
          type: array
          items:
            $ref: "#/components/schemas/Incident"
        resolvedIncidents:
          description: At most 5, by severity.
          type: array
          items:
            $ref: "#/components/schemas/Incident"
        noisyTriggers:
          description: At most 5 triggers or dedup keys that fired more than once.
          type: array
          items:
            $ref: "#/components/schemas/NoisyTrigger"
    NoisyTrigger:
      type: object
      required:
        - latestIncidentId
        - name
        - hostName
        - severity
        - incidentCount
      properties:
        latestIncidentId:
          type: string
          format: uuid
        name:
          type: string
        hostName:
          type: string
        severity:
          $ref: "#/components/schemas/Severity"
        incidentCount:
          type: integer
    Timeline:
      type: object
      required:
        - title
        - entries
        - warRoomAccess
        - isTruncated
        - markdown
      properties:
        title:
          type: string
        entries:
          description: Oldest first.
          type: array
          items:
            $ref: "#/components/schemas/TimelineEntry"
        warRoomAccess:
          type: string
          enum:
            - none
            - member
            - not_member
        isTruncated:
          type: boolean
          description: One kind of entry exceeded 2000.
        markdown:
          type: string
    TimelineEntry:
      type: object
      required:
        - at
        - kind
        - summary
        - message
      properties:
        at:
          type: string
          format: date-time
        kind:
          type: string
          enum:
            - start
            - notification
            - action
            - war_room
            - resolution
        summary:
          type: string
        message:
          type: string
          description: What the person wrote; may be empty.
    Health:
      type: object
      required:
        - service
      properties:
        service:
          type: string
          description: Always "nocturn".
    ReplicaReadiness:
      type: object
      required:
        - redisReachable
      properties:
        redisReachable:
          type: boolean
    ZabbixId:
      type: string
      pattern: ^[1-9][0-9]{0,17}$
      maxLength: 18
    Host:
      type: object
      required:
        - id
        - name
        - address
        - groups
        - availability
        - isMonitored
        - isInMaintenance
        - problemCount
        - highestSeverity
      properties:
        id:
          type: string
        name:
          type: string
        address:
          type: string
          description: IP address or DNS name; empty without an interface.
        groups:
          type: array
          items:
            type: string
        availability:
          type: string
          enum:
            - available
            - unavailable
            - unknown
        isMonitored:
          type: boolean
        isInMaintenance:
          type: boolean
        problemCount:
          type: integer
        highestSeverity:
          type: integer
          nullable: true
          description: Null without a problem.
    HostPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
        - isTruncated
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Host"
        nextCursor:
          type: string
          nullable: true
        totalCount:
          type: integer
        isTruncated:
          type: boolean
          description: More matched than totalCount; narrow the query.
    ServerOverview:
      type: object
      required:
        - hostCount
        - followedHosts
        - missingFollowedHostIds
        - recentHosts
      properties:
        hostCount:
          type: integer
        followedHosts:
          type: array
          items:
            $ref: "#/components/schemas/Host"
        missingFollowedHostIds:
          type: array
          description: Followed hosts that Zabbix no longer returns. They do not count toward the follow limit.
          items:
            type: string
        recentHosts:
          type: array
          description: Newest first, without the followed hosts.
          items:
            $ref: "#/components/schemas/Host"
    HostFollower:
      type: object
      required:
        - userId
        - displayName
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
    HostFollowers:
      type: object
      required:
        - items
        - nextCursor
        - isFollowing
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HostFollower"
        nextCursor:
          type: string
          nullable: true
        isFollowing:
          type: boolean
    IncidentContext:
      type: object
      required:
        - relatedIncidents
        - earlierOccurrences
        - earlierOccurrenceCount
        - isFlapping
      properties:
        relatedIncidents:
          description: At most 20 that began within 5 minutes on the same host or in a shared group.
          type: array
          items:
            $ref: "#/components/schemas/Incident"
        earlierOccurrences:
          description: The newest 10 of the same trigger or dedup key.
          type: array
          items:
            $ref: "#/components/schemas/Occurrence"
        earlierOccurrenceCount:
          type: integer
          format: int64
        isFlapping:
          type: boolean
          description: The incident is one of 3 occurrences in 30 minutes.
    Occurrence:
      type: object
      required:
        - incidentId
        - startedAt
        - notes
      properties:
        incidentId:
          type: string
          format: uuid
        startedAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
        notes:
          type: array
          items:
            $ref: "#/components/schemas/OccurrenceNote"
    OccurrenceNote:
      type: object
      required:
        - authorName
        - message
      properties:
        authorName:
          type: string
        message:
          type: string
    ItemIncidents:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Incident"
    IncidentFilter:
      description: Selects incidents. Every given field must match; an absent or empty field matches any. The list routes take
        the same fields as query parameters.
      type: object
      properties:
        status:
          $ref: "#/components/schemas/IncidentFilterStatus"
        acknowledged:
          $ref: "#/components/schemas/IncidentFilterAcknowledged"
        severities:
          $ref: "#/components/schemas/IncidentFilterSeverities"
        sourceIds:
          $ref: "#/components/schemas/IncidentFilterSourceIds"
        hostGroups:
          $ref: "#/components/schemas/IncidentFilterHostGroups"
        hosts:
          $ref: "#/components/schemas/IncidentFilterObjectKeys"
        triggers:
          $ref: "#/components/schemas/IncidentFilterObjectKeys"
        text:
          $ref: "#/components/schemas/IncidentFilterText"
        tags:
          $ref: "#/components/schemas/IncidentFilterTags"
        periodSeconds:
          $ref: "#/components/schemas/IncidentFilterPeriodSeconds"
        from:
          $ref: "#/components/schemas/IncidentFilterTime"
        to:
          $ref: "#/components/schemas/IncidentFilterTime"
        includeSuppressed:
          $ref: "#/components/schemas/IncidentFilterIncludeSuppressed"
    IncidentFilterStatus:
      description: Absent means `any`.
      type: string
      enum:
        - problem
        - resolved
        - any
    IncidentFilterAcknowledged:
      type: boolean
    IncidentFilterSeverities:
      type: array
      maxItems: 6
      items:
        $ref: "#/components/schemas/Severity"
    IncidentFilterSourceIds:
      type: array
      maxItems: 200
      items:
        type: string
        format: uuid
    IncidentFilterHostGroups:
      description: Host group names.
      type: array
      maxItems: 200
      items:
        type: string
        maxLength: 255
    IncidentFilterObjectKeys:
      description: Hosts or triggers as `SOURCE_ID:ID`, since a Zabbix id is unique only in its server.
      type: array
      maxItems: 200
      items:
        type: string
        maxLength: 300
        pattern: ^[0-9a-f-]{36}:.+$
    IncidentFilterText:
      description: Words that must all occur in the name, hosts, groups or tags; ignores case and accents.
      type: string
      maxLength: 200
    IncidentFilterTags:
      description: Comma-separated `key`, `key=value` or `key:value` terms that must all match; ignores case.
      type: string
      maxLength: 500
    IncidentFilterPeriodSeconds:
      description: The incident started at most this long ago.
      type: integer
      minimum: 1
      maximum: 315360000
    IncidentFilterTime:
      description: A bound of the start time; `from` is inclusive and `to` is exclusive.
      type: string
      format: date-time
    IncidentFilterIncludeSuppressed:
      description: Also match incidents in maintenance.
      type: boolean
    FilterOptionKind:
      type: string
      enum:
        - host_group
        - host
        - trigger
    FilterOption:
      type: object
      required:
        - key
        - name
        - detail
      properties:
        key:
          type: string
          description: The value to put in the filter.
        name:
          type: string
        detail:
          type: string
          description: The source of a host or the host of a trigger.
    FilterOptionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/FilterOption"
        nextCursor:
          type: string
          nullable: true
    Severity:
      description: 0 not classified, 1 information, 2 warning, 3 average, 4 high, 5 disaster.
      type: integer
      minimum: 0
      maximum: 5
    SeverityCounts:
      description: Incident counts, indexed by severity.
      type: array
      minItems: 6
      maxItems: 6
      items:
        type: integer
    IncidentStatus:
      type: string
      enum:
        - problem
        - resolved
    IncidentSource:
      type: string
      enum:
        - monitor
        - webhook
    IncidentHiddenReason:
      description: "Why the incident is not listed or counted: its host, item or trigger is `disabled`, it is `dependent` on
        or a `symptom` of another problem, or it was `removed` from Zabbix."
      type: string
      enum:
        - disabled
        - dependent
        - symptom
        - removed
    IncidentHost:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          description: The Zabbix host id; for a webhook the host name.
        name:
          type: string
    IncidentTag:
      type: object
      required:
        - key
        - value
      properties:
        key:
          type: string
        value:
          type: string
    IncidentLink:
      type: object
      required:
        - title
        - url
      properties:
        title:
          type: string
        url:
          type: string
          description: Always http or https.
    Incident:
      type: object
      required:
        - id
        - source
        - sourceId
        - sourceName
        - externalEventId
        - name
        - description
        - severity
        - initialSeverity
        - hostName
        - hosts
        - hostGroups
        - tags
        - links
        - details
        - status
        - acknowledged
        - suppressed
        - isStale
        - startedAt
        - canAcknowledge
        - canClose
      properties:
        id:
          type: string
          format: uuid
        source:
          $ref: "#/components/schemas/IncidentSource"
        sourceId:
          type: string
          format: uuid
        sourceName:
          type: string
        serverId:
          type: string
          format: uuid
          description: Equals sourceId; absent for a webhook.
        externalEventId:
          type: string
          description: The Zabbix event id or the dedup key.
        name:
          type: string
        description:
          type: string
        severity:
          $ref: "#/components/schemas/Severity"
        initialSeverity:
          $ref: "#/components/schemas/Severity"
        hostId:
          type: string
          description: The first host; absent for a webhook.
        hostName:
          type: string
        hosts:
          type: array
          items:
            $ref: "#/components/schemas/IncidentHost"
        hostGroups:
          type: array
          items:
            type: string
        triggerId:
          type: string
        tags:
          type: array
          items:
            $ref: "#/components/schemas/IncidentTag"
        links:
          type: array
          items:
            $ref: "#/components/schemas/IncidentLink"
        details:
          description: Annotations and custom details of a webhook sender.
          type: array
          items:
            $ref: "#/components/schemas/IncidentTag"
        status:
          $ref: "#/components/schemas/IncidentStatus"
        acknowledged:
          type: boolean
        acknowledgedAt:
          type: string
          format: date-time
          description: The first acknowledgment.
        suppressed:
          type: boolean
          description: The host is in maintenance.
        hiddenReason:
          $ref: "#/components/schemas/IncidentHiddenReason"
        isStale:
          type: boolean
          description: An open webhook incident with no update for 24 h.
        startedAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
        warRoomId:
          type: string
          format: uuid
        canAcknowledge:
          description: The caller has `ack` for the source, which every action requires.
          type: boolean
        canClose:
          description: The caller can act, the incident is open and its trigger allows manual close.
          type: boolean
    IncidentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Incident"
        nextCursor:
          type: string
          nullable: true
    IncidentCounts:
      type: object
      required:
        - totalCount
        - unacknowledgedCount
        - severityCounts
      properties:
        totalCount:
          type: integer
        unacknowledgedCount:
          type: integer
        severityCounts:
          $ref: "#/components/schemas/SeverityCounts"
    IncidentIdList:
      type: object
      required:
        - ids
        - isTruncated
      properties:
        ids:
          type: array
          items:
            type: string
            format: uuid
        isTruncated:
          type: boolean
          description: More than 10000 incidents match.
    HistoryAction:
      type: string
      enum:
        - ack
        - unack
        - message
        - close
        - severity_change
    HistorySyncStatus:
      description: "`pending`: not yet in Zabbix. `failed`: Zabbix refused the action and it was reverted. `synced`: nothing
        is left to write."
      type: string
      enum:
        - pending
        - synced
        - failed
    HistoryEntry:
      type: object
      required:
        - id
        - incidentId
        - authorName
        - isFromSource
        - action
        - message
        - at
        - syncStatus
      properties:
        id:
          type: string
          format: uuid
        incidentId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
          description: Absent when isFromSource is true.
        authorName:
          type: string
        isFromSource:
          type: boolean
          description: The action was made in Zabbix or by a sender.
        clientId:
          type: string
        action:
          $ref: "#/components/schemas/HistoryAction"
        message:
          type: string
        oldSeverity:
          $ref: "#/components/schemas/Severity"
        newSeverity:
          $ref: "#/components/schemas/Severity"
        at:
          type: string
          format: date-time
        syncStatus:
          $ref: "#/components/schemas/HistorySyncStatus"
        failureReason:
          type: string
    HistoryEntryPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/HistoryEntry"
        nextCursor:
          type: string
          nullable: true
    IncidentState:
      description: The fields of an incident that a list row shows and that can change.
      type: object
      required:
        - id
        - isNew
        - name
        - hostName
        - severity
        - status
        - acknowledged
        - suppressed
        - startedAt
      properties:
        id:
          type: string
          format: uuid
        isNew:
          type: boolean
        name:
          type: string
        hostName:
          type: string
        severity:
          $ref: "#/components/schemas/Severity"
        status:
          $ref: "#/components/schemas/IncidentStatus"
        acknowledged:
          type: boolean
        suppressed:
          type: boolean
        hiddenReason:
          $ref: "#/components/schemas/IncidentHiddenReason"
        startedAt:
          type: string
          format: date-time
        resolvedAt:
          type: string
          format: date-time
        warRoomId:
          type: string
          format: uuid
    IncidentUpdateEvent:
      description: Data of the socket event `incident.update`; incidents or their history changed.
      type: object
      required:
        - sourceId
        - incidents
        - isTruncated
      properties:
        sourceId:
          type: string
          format: uuid
        incidents:
          type: array
          items:
            $ref: "#/components/schemas/IncidentState"
        isTruncated:
          description: More than 200 incidents changed; `incidents` is empty and the client refetches.
          type: boolean
    Invitation:
      type: object
      required:
        - id
        - email
        - role
        - createdAt
        - expiresAt
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
    InvitationList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Invitation"
        nextCursor:
          type: string
          nullable: true
    InvitationRequest:
      type: object
      description: Omitted permissions are the role's preset.
      required:
        - email
        - role
        - delivery
      properties:
        email:
          type: string
          maxLength: 320
        role:
          $ref: "#/components/schemas/Role"
        delivery:
          type: string
          enum:
            - mail
            - link
        permissions:
          type: array
          maxItems: 6
          items:
            $ref: "#/components/schemas/Permission"
        teamIds:
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
    CreatedInvitation:
      type: object
      required:
        - invitation
      properties:
        invitation:
          $ref: "#/components/schemas/Invitation"
        link:
          type: string
          description: Present for the delivery link, and never returned again.
    InvitationToken:
      type: object
      required:
        - token
      properties:
        token:
          type: string
          maxLength: 2000
    InvitationPreview:
      type: object
      required:
        - email
        - companyName
        - role
        - allowedSignIn
      properties:
        email:
          type: string
        companyName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        allowedSignIn:
          $ref: "#/components/schemas/AllowedSignIn"
    InvitationAcceptance:
      type: object
      description: The password is required for a local company, and refused for a corporate one.
      required:
        - token
        - displayName
      properties:
        token:
          type: string
          maxLength: 2000
        displayName:
          type: string
          maxLength: 100
        password:
          type: string
          maxLength: 200
          description: At least 10 characters and at most 72 bytes.
    Item:
      type: object
      required:
        - id
        - hostId
        - hostName
        - name
        - key
        - units
        - valueType
        - lastValue
        - lastValueAt
        - error
        - hasProblem
        - valueMappings
      properties:
        id:
          type: string
        hostId:
          type: string
        hostName:
          type: string
        name:
          type: string
        key:
          type: string
        units:
          type: string
        valueType:
          type: string
          enum:
            - float
            - character
            - log
            - unsigned
            - text
            - other
        lastValue:
          type: string
          nullable: true
          description: As Zabbix stores it, since a JSON number cannot hold every 64-bit integer.
        lastValueAt:
          type: string
          format: date-time
          nullable: true
        error:
          type: string
          nullable: true
          description: Why the item is unsupported; otherwise null.
        hasProblem:
          type: boolean
          description: A trigger of the item is in the problem state.
        valueMappings:
          type: array
          items:
            $ref: "#/components/schemas/ValueMapping"
    ValueMapping:
      type: object
      required:
        - type
        - value
        - label
      properties:
        type:
          type: string
          enum:
            - equal
            - atLeast
            - atMost
            - range
            - pattern
            - default
        value:
          type: string
        label:
          type: string
    ItemPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
        - isTruncated
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Item"
        nextCursor:
          type: string
          nullable: true
        totalCount:
          type: integer
        isTruncated:
          type: boolean
          description: More matched than totalCount; narrow the query.
    Urgency:
      type: string
      enum:
        - low
        - normal
        - high
        - critical
    Tone:
      type: string
      enum:
        - drop
        - chime
        - ripple
        - pulse
        - beacon
        - siren
    ListenerState:
      description: Whether the listener alerts the caller at this moment.
      type: string
      enum:
        - listening
        - "off"
        - paused
        - outside_hours
    ListenerRule:
      description: A subset of the incident filter. An absent or empty field matches any.
      type: object
      required:
        - minSeverity
      properties:
        minSeverity:
          $ref: "#/components/schemas/Severity"
        sourceIds:
          $ref: "#/components/schemas/IncidentFilterSourceIds"
        hostGroups:
          $ref: "#/components/schemas/IncidentFilterHostGroups"
        hosts:
          $ref: "#/components/schemas/IncidentFilterObjectKeys"
        tags:
          $ref: "#/components/schemas/IncidentFilterTags"
    ActiveHours:
      description: A wall-clock window that starts on each of `weekdays`. It ends on the next day when `endMinute` is not
        after `startMinute`.
      type: object
      required:
        - timeZone
        - weekdays
        - startMinute
        - endMinute
      properties:
        timeZone:
          type: string
          maxLength: 64
          description: An IANA name such as Europe/Oslo.
        weekdays:
          description: 0 is Sunday.
          type: array
          minItems: 1
          maxItems: 7
          items:
            type: integer
            minimum: 0
            maximum: 6
        startMinute:
          type: integer
          minimum: 0
          maximum: 1439
        endMinute:
          type: integer
          minimum: 0
          maximum: 1439
    ListenerReminders:
      type: object
      required:
        - intervalMinutes
        - count
      properties:
        intervalMinutes:
          type: integer
          minimum: 1
          maximum: 1440
        count:
          type: integer
          minimum: 1
          maximum: 10
    EscalationStep:
      description: Names either `userId` or `teamId`. Anyone but the owner requires `call_team`.
      type: object
      required:
        - delayMinutes
      properties:
        delayMinutes:
          description: Counted from the previous step, the last reminder or the first notification.
          type: integer
          minimum: 1
          maximum: 1440
        userId:
          type: string
          format: uuid
        teamId:
          type: string
          format: uuid
    ListenerInput:
      type: object
      required:
        - name
        - rule
        - urgency
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        rule:
          $ref: "#/components/schemas/ListenerRule"
        urgency:
          $ref: "#/components/schemas/Urgency"
        tone:
          $ref: "#/components/schemas/Tone"
        notifyOnResolve:
          type: boolean
        bundleStorms:
          type: boolean
        scope:
          $ref: "#/components/schemas/SharingScope"
        teamId:
          type: string
          format: uuid
          description: Required for the scope `team`.
        activeHours:
          $ref: "#/components/schemas/ActiveHours"
        reminders:
          $ref: "#/components/schemas/ListenerReminders"
        escalationSteps:
          type: array
          maxItems: 3
          items:
            $ref: "#/components/schemas/EscalationStep"
    ListenerSubscriptionChange:
      description: An absent field keeps its value.
      type: object
      properties:
        active:
          type: boolean
          description: Either value also ends a pause.
        pausedUntil:
          description: At most 30 days ahead. The listener is on again from then.
          type: string
          format: date-time
        urgency:
          $ref: "#/components/schemas/Urgency"
    Listener:
      type: object
      required:
        - id
        - ownerId
        - ownerName
        - isOwner
        - name
        - rule
        - ruleSummary
        - urgency
        - tone
        - notifyOnResolve
        - bundleStorms
        - scope
        - escalationSteps
        - active
        - state
        - effectiveUrgency
        - effectiveTone
        - subscriberNames
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        isOwner:
          type: boolean
        name:
          type: string
        rule:
          $ref: "#/components/schemas/ListenerRule"
        ruleSummary:
          type: string
          description: For example "High and up · Databases".
        urgency:
          $ref: "#/components/schemas/Urgency"
        tone:
          $ref: "#/components/schemas/Tone"
        notifyOnResolve:
          type: boolean
        bundleStorms:
          type: boolean
        scope:
          $ref: "#/components/schemas/SharingScope"
        teamId:
          type: string
          format: uuid
        activeHours:
          $ref: "#/components/schemas/ActiveHours"
        reminders:
          $ref: "#/components/schemas/ListenerReminders"
        escalationSteps:
          type: array
          items:
            $ref: "#/components/schemas/EscalationStep"
        active:
          type: boolean
          description: The caller has it switched on and not paused.
        state:
          $ref: "#/components/schemas/ListenerState"
        pausedUntil:
          type: string
          format: date-time
        effectiveUrgency:
          $ref: "#/components/schemas/Urgency"
        effectiveTone:
          $ref: "#/components/schemas/Tone"
        subscriberNames:
          description: The colleagues who have it switched on. Empty unless the caller is the owner.
          type: array
          items:
            type: string
    ListenerList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Listener"
        nextCursor:
          type: string
          nullable: true
    Role:
      type: string
      enum:
        - operator
        - lead
        - admin
    PermissionKey:
      type: string
      enum:
        - view
        - ack
        - share_company
        - call_team
        - admin_integrations
        - admin_members
    SharingScope:
      type: string
      enum:
        - private
        - team
        - company
    Permission:
      type: object
      description: Only view and ack can be limited to sourceIds. An empty list means no source.
      required:
        - key
        - allSources
        - sourceIds
      properties:
        key:
          $ref: "#/components/schemas/PermissionKey"
        allSources:
          type: boolean
        sourceIds:
          type: array
          maxItems: 1000
          items:
            type: string
            format: uuid
    Company:
      type: object
      required:
        - id
        - name
        - allowedSignIn
        - emailDomain
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        allowedSignIn:
          $ref: "#/components/schemas/AllowedSignIn"
        emailDomain:
          type: string
          description: Invitation links can be copied for addresses in this domain only.
    Me:
      type: object
      required:
        - id
        - sessionId
        - email
        - displayName
        - role
        - company
        - permissions
        - teamIds
        - totpEnabled
        - hasPassword
        - corporateLinked
      properties:
        id:
          type: string
          format: uuid
        sessionId:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        company:
          $ref: "#/components/schemas/Company"
        permissions:
          type: array
          items:
            $ref: "#/components/schemas/Permission"
        teamIds:
          type: array
          items:
            type: string
            format: uuid
        totpEnabled:
          type: boolean
        hasPassword:
          type: boolean
          description: True when the member has a password and the company allows passwords.
        corporateLinked:
          type: boolean
    UpdateMeRequest:
      type: object
      required:
        - displayName
      properties:
        displayName:
          type: string
          maxLength: 100
    ChangePasswordRequest:
      type: object
      required:
        - password
      properties:
        password:
          type: string
          maxLength: 200
          description: At least 10 characters and at most 72 bytes.
    ConfirmationSecret:
      type: object
      required:
        - confirmationSecret
      properties:
        confirmationSecret:
          type: string
    TotpEnrollment:
      type: object
      required:
        - secret
        - otpauthUrl
      properties:
        secret:
          type: string
        otpauthUrl:
          type: string
    TotpConfirmation:
      type: object
      required:
        - code
      properties:
        code:
          type: string
          maxLength: 40
    RecoveryCodes:
      type: object
      required:
        - recoveryCodes
      properties:
        recoveryCodes:
          type: array
          items:
            type: string
    Colleague:
      type: object
      required:
        - id
        - displayName
        - email
        - role
        - teamIds
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        teamIds:
          type: array
          items:
            type: string
            format: uuid
    ColleagueList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Colleague"
        nextCursor:
          type: string
          nullable: true
    Member:
      type: object
      required:
        - id
        - displayName
        - email
        - role
        - permissions
        - teamIds
        - totpEnabled
        - corporateLinked
        - lastSeenAt
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        email:
          type: string
        role:
          $ref: "#/components/schemas/Role"
        permissions:
          type: array
          items:
            $ref: "#/components/schemas/Permission"
        teamIds:
          type: array
          items:
            type: string
            format: uuid
        totpEnabled:
          type: boolean
        corporateLinked:
          type: boolean
        lastSeenAt:
          type: string
          format: date-time
          nullable: true
    MemberList:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Member"
        nextCursor:
          type: string
          nullable: true
        totalCount:
          type: integer
    UpdateMemberRequest:
      type: object
      description: An omitted property keeps its value, but a new role without permissions applies its preset.
      properties:
        role:
          $ref: "#/components/schemas/Role"
        permissions:
          type: array
          maxItems: 6
          items:
            $ref: "#/components/schemas/Permission"
        teamIds:
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
    RolePreset:
      type: object
      required:
        - role
        - permissions
      properties:
        role:
          $ref: "#/components/schemas/Role"
        permissions:
          type: array
          items:
            $ref: "#/components/schemas/Permission"
    RolePresetList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/RolePreset"
        nextCursor:
          type: string
          nullable: true
    AuditEntry:
      type: object
      required:
        - id
        - actorName
        - action
        - summary
        - at
      properties:
        id:
          type: string
        actorName:
          type: string
          nullable: true
          description: Null for a command run on the server.
        action:
          type: string
          description: A stable code, such as member.removed.
        summary:
          type: string
          description: The sentence to show.
        at:
          type: string
          format: date-time
    AuditEntryList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AuditEntry"
        nextCursor:
          type: string
          nullable: true
    MessageKind:
      type: string
      description: Only the server creates an `event`.
      enum:
        - text
        - photo
        - document
        - voice
        - card
        - event
    MessageEventType:
      type: string
      enum:
        - membership
        - renamed
        - acknowledged
        - unacknowledged
        - resolved
    CardType:
      type: string
      enum:
        - incident
        - host
        - trigger
        - chart
    CardRef:
      description: Identifies a card's target. Each viewer fetches the target with their own permissions.
      type: object
      required:
        - type
        - sourceId
        - targetId
      properties:
        type:
          $ref: "#/components/schemas/CardType"
        sourceId:
          type: string
          format: uuid
          description: The monitoring server or webhook source.
        targetId:
          type: string
          maxLength: 36
          description: The incident, host, trigger or item id.
        from:
          type: string
          format: date-time
          description: Start of a chart's range.
        to:
          type: string
          format: date-time
          description: End of a chart's range.
    MediaDetails:
      description: What the sender measured, so that a message has its layout before the download.
      type: object
      properties:
        width:
          type: integer
          minimum: 1
          maximum: 100000
        height:
          type: integer
          minimum: 1
          maximum: 100000
        durationMs:
          type: integer
          minimum: 1
          maximum: 300000
        waveform:
          type: array
          maxItems: 64
          items:
            type: integer
            minimum: 0
            maximum: 100
    Message:
      description: Also the data of the server events `message.new` and `message.update`.
      type: object
      required:
        - id
        - conversationId
        - sequence
        - senderName
        - kind
        - body
        - mentions
        - teamCall
        - acknowledgedBy
        - deleted
        - sentAt
      properties:
        id:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
        sequence:
          type: integer
          format: int64
          description: Starts at 1 in each conversation and has no gaps.
        senderId:
          type: string
          format: uuid
          description: Absent from an event.
        senderName:
          type: string
        kind:
          $ref: "#/components/schemas/MessageKind"
        eventType:
          $ref: "#/components/schemas/MessageEventType"
        body:
          type: string
        attachmentUrl:
          type: string
          description: Relative to the server address.
        attachment:
          $ref: "#/components/schemas/Attachment"
        media:
          $ref: "#/components/schemas/MediaDetails"
        cardRef:
          $ref: "#/components/schemas/CardRef"
        mentions:
          type: array
          items:
            type: string
            format: uuid
        teamCall:
          type: boolean
        acknowledgedBy:
          type: array
          items:
            type: string
            format: uuid
        deleted:
          type: boolean
        sentAt:
          type: string
          format: date-time
    MessageList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Message"
        nextCursor:
          type: string
          format: uuid
          nullable: true
    MessageChanges:
      type: object
      required:
        - items
        - updatedItems
        - nextCursor
      properties:
        items:
          type: array
          description: Later messages, oldest first.
          items:
            $ref: "#/components/schemas/Message"
        updatedItems:
          type: array
          description: Earlier messages that were deleted or acknowledged since.
          items:
            $ref: "#/components/schemas/Message"
        nextCursor:
          type: string
          format: uuid
          nullable: true
          description: The message id to resume from when more messages follow.
    MessageSendCommand:
      description: Data of the client event `message.send`. The reply is the stored Message.
      type: object
      required:
        - id
        - conversationId
        - kind
      properties:
        id:
          type: string
          format: uuid
          description: Chosen by the client; a replay stores nothing.
        conversationId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/MessageKind"
        body:
          type: string
          maxLength: 4000
          x-go-type-skip-optional-pointer: true
        attachmentId:
          type: string
          format: uuid
        media:
          $ref: "#/components/schemas/MediaDetails"
        cardRef:
          $ref: "#/components/schemas/CardRef"
        cardLabel:
          type: string
          maxLength: 200
          x-go-type-skip-optional-pointer: true
        mentions:
          type: array
          maxItems: 200
          items:
            type: string
            format: uuid
          x-go-type-skip-optional-pointer: true
        teamCall:
          type: boolean
          x-go-type-skip-optional-pointer: true
    ReceiptState:
      type: string
      enum:
        - delivered
        - read
        - acknowledged
    Receipt:
      type: object
      required:
        - messageId
        - userId
        - state
        - at
      properties:
        messageId:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        state:
          $ref: "#/components/schemas/ReceiptState"
        at:
          type: string
          format: date-time
    ReceiptCommand:
      description: Data of the client events `receipt.delivered`, `receipt.read` and `receipt.ack`. The first two also cover
        every earlier message.
      type: object
      required:
        - messageId
      properties:
        messageId:
          type: string
          format: uuid
    ReceiptUpdateEvent:
      description: Data of the server event `receipt.update`.
      type: object
      required:
        - conversationId
        - messageId
        - sequence
        - userId
        - state
        - at
      properties:
        conversationId:
          type: string
          format: uuid
        messageId:
          type: string
          format: uuid
        sequence:
          type: integer
          format: int64
        userId:
          type: string
          format: uuid
        state:
          $ref: "#/components/schemas/ReceiptState"
        at:
          type: string
          format: date-time
    MuteKind:
      type: string
      enum:
        - incident
        - trigger
        - host
    MuteInput:
      type: object
      required:
        - incidentId
        - kind
        - endsAt
      properties:
        incidentId:
          type: string
          format: uuid
          description: Supplies the trigger or host.
        kind:
          $ref: "#/components/schemas/MuteKind"
        endsAt:
          type: string
          format: date-time
          description: At most 30 days ahead.
    Mute:
      type: object
      required:
        - id
        - kind
        - label
        - endsAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/MuteKind"
        label:
          type: string
        endsAt:
          type: string
          format: date-time
    MuteList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Mute"
        nextCursor:
          type: string
          nullable: true
    PushDeviceInput:
      type: object
      required:
        - platform
        - token
      properties:
        platform:
          type: string
          enum:
            - ios
            - android
        token:
          type: string
          minLength: 1
          maxLength: 1024
        allowsCriticalAlerts:
          type: boolean
          description: Unless it is true, an iPhone gets critical urgency as a time-sensitive notification.
    TestNotificationInput:
      type: object
      required:
        - urgency
        - tone
      properties:
        urgency:
          $ref: "#/components/schemas/Urgency"
        tone:
          $ref: "#/components/schemas/Tone"
    UnansweredAlerts:
      type: object
      required:
        - count
        - answeredIncidentIds
      properties:
        count:
          type: integer
        answeredIncidentIds:
          description: Those of `incidentIds` that no longer need an answer from the caller.
          type: array
          items:
            type: string
            format: uuid
    NotificationKind:
      type: string
      enum:
        - incident
        - reminder
        - escalation
        - mute_end
        - resolution
        - storm_summary
        - gap_start
        - gap_end
        - mention
        - direct_message
        - call_out
        - test
    NotificationEvent:
      description: Data of the socket event `notification.new`, and `data.body` of a push.
      type: object
      required:
        - notificationId
        - kind
        - title
        - body
        - urgency
        - tone
        - canAcknowledge
      properties:
        notificationId:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/NotificationKind"
        title:
          type: string
        body:
          type: string
        urgency:
          $ref: "#/components/schemas/Urgency"
        tone:
          $ref: "#/components/schemas/Tone"
        incidentId:
          type: string
          format: uuid
        conversationId:
          type: string
          format: uuid
        gapSourceId:
          type: string
          format: uuid
          description: The source of a gap notice.
        bundledCount:
          type: integer
          description: The notifications that a storm summary replaces.
        canAcknowledge:
          type: boolean
    DeliveryStatus:
      description: "`pending`: queued or being retried. `bundled`: counted in a storm summary. `no_access`: the recipient may
        not view the source. `obsolete`: the incident no longer needed it. `failed`: neither push nor e-mail succeeded."
      type: string
      enum:
        - pending
        - sent
        - bundled
        - muted
        - no_access
        - obsolete
        - failed
    Delivery:
      type: object
      required:
        - id
        - userId
        - userName
        - kind
        - listenerName
        - urgency
        - status
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        userId:
          type: string
          format: uuid
        userName:
          type: string
        kind:
          $ref: "#/components/schemas/NotificationKind"
        listenerName:
          type: string
        urgency:
          $ref: "#/components/schemas/Urgency"
        status:
          $ref: "#/components/schemas/DeliveryStatus"
        createdAt:
          type: string
          format: date-time
        pushedAt:
          type: string
          format: date-time
        mailedAt:
          type: string
          format: date-time
        pushFailure:
          $ref: "#/components/schemas/PushFailure"
    PushFailure:
      description: Why the last attempt to push did not reach every device.
      type: string
      enum:
        - no_relay
        - no_device
        - relay_error
    NotAlertedCause:
      description: "`not_evaluated`: a listener matches now, but did not when the rules ran, or the incident came with the
        first import."
      type: string
      enum:
        - no_listener
        - no_match
        - listener_off
        - listener_paused
        - outside_hours
        - muted
        - suppressed
        - not_evaluated
    NotAlertedReason:
      type: object
      required:
        - cause
      properties:
        cause:
          $ref: "#/components/schemas/NotAlertedCause"
        listenerName:
          type: string
    DeliveryLog:
      type: object
      required:
        - items
        - nextCursor
        - notifiedUserCount
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Delivery"
        nextCursor:
          type: string
          nullable: true
        notifiedUserCount:
          type: integer
          description: Users who were sent at least one.
        notAlertedReason:
          $ref: "#/components/schemas/NotAlertedReason"
        nextFollowUpAt:
          description: The time of the next reminder or escalation.
          type: string
          format: date-time
    PersonalTokenList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PersonalToken"
        nextCursor:
          type: string
          nullable: true
    PersonalToken:
      type: object
      required:
        - serverId
        - serverName
        - status
        - username
        - checkedAt
      properties:
        serverId:
          type: string
          format: uuid
        serverName:
          type: string
        status:
          type: string
          enum:
            - not_linked
            - linked
            - unauthorised
        username:
          type: string
          description: The Zabbix user; empty when not linked or when Zabbix does not tell
        checkedAt:
          type: string
          format: date-time
          nullable: true
    LinkPersonalTokenRequest:
      type: object
      required:
        - apiToken
      properties:
        apiToken:
          type: string
          minLength: 1
          maxLength: 512
    PollHook:
      type: object
      required:
        - url
        - secret
      properties:
        url:
          type: string
        secret:
          type: string
    RelayStatus:
      description: "`failing`: the last push to the caller failed in the relay."
      type: string
      enum:
        - ok
        - failing
        - not_configured
    TestResult:
      type: object
      required:
        - sentAt
      properties:
        sentAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
    AlertReadiness:
      type: object
      required:
        - relayStatus
        - isMailConfigured
        - isDeviceRegistered
      properties:
        relayStatus:
          $ref: "#/components/schemas/RelayStatus"
        isMailConfigured:
          type: boolean
        isDeviceRegistered:
          type: boolean
          description: The caller's session has a push token.
        lastTest:
          $ref: "#/components/schemas/TestResult"
    MemberReadiness:
      type: object
      required:
        - userId
        - displayName
        - hasPushDevice
        - hasActiveListener
        - canViewSources
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
        hasPushDevice:
          type: boolean
        hasActiveListener:
          type: boolean
          description: A listener is switched on and not paused.
        canViewSources:
          type: boolean
    MemberReadinessList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MemberReadiness"
        nextCursor:
          type: string
          nullable: true
    ChartPeriod:
      type: string
      enum:
        - 1h
        - 6h
        - 24h
        - 7d
        - 30d
    Series:
      type: object
      required:
        - from
        - to
        - points
        - statistics
        - thresholds
        - isTruncated
      properties:
        from:
          type: string
          format: date-time
        to:
          type: string
          format: date-time
        points:
          type: array
          maxItems: 500
          items:
            $ref: "#/components/schemas/SeriesPoint"
        statistics:
          nullable: true
          allOf:
            - $ref: "#/components/schemas/SeriesStatistics"
        thresholds:
          type: array
          items:
            $ref: "#/components/schemas/Threshold"
        isTruncated:
          type: boolean
          description: The oldest values exceeded the read limit.
    SeriesPoint:
      type: object
      required:
        - at
        - min
        - avg
        - max
        - isAfterGap
      properties:
        at:
          type: string
          format: date-time
        min:
          type: number
          format: double
        avg:
          type: number
          format: double
        max:
          type: number
          format: double
        isAfterGap:
          type: boolean
          description: Values are missing before this point.
    SeriesStatistics:
      type: object
      required:
        - min
        - avg
        - max
      properties:
        min:
          type: number
          format: double
        avg:
          type: number
          format: double
        max:
          type: number
          format: double
    Threshold:
      type: object
      required:
        - triggerId
        - severity
        - operator
        - value
      properties:
        triggerId:
          type: string
        severity:
          type: integer
        operator:
          type: string
          description: The side of the value on which the trigger fires.
          enum:
            - above
            - atLeast
            - below
            - atMost
        value:
          type: number
          format: double
    ItemValue:
      type: object
      required:
        - at
        - value
      properties:
        at:
          type: string
          format: date-time
        value:
          type: string
    ItemValues:
      type: object
      required:
        - from
        - to
        - items
        - isTruncated
      properties:
        from:
          type: string
          format: date-time
        to:
          type: string
          format: date-time
        items:
          type: array
          items:
            $ref: "#/components/schemas/ItemValue"
        isTruncated:
          type: boolean
          description: The range holds older values too.
    Sparkline:
      type: object
      required:
        - itemId
        - values
      properties:
        itemId:
          type: string
        values:
          type: array
          items:
            type: number
            format: double
    Sparklines:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Sparkline"
    ServerMode:
      type: string
      enum:
        - direct
        - connector
    MonitoringServerList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MonitoringServer"
        nextCursor:
          type: string
          nullable: true
    MonitoringServer:
      type: object
      required:
        - id
        - name
        - mode
        - url
        - caCertificate
        - pollIntervalSeconds
        - zabbixVersion
        - linkStatus
        - lastPollAt
        - hasPollHook
        - lastHookAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        mode:
          $ref: "#/components/schemas/ServerMode"
        url:
          type: string
          description: The API endpoint; empty in connector mode
        caCertificate:
          type: string
          description: PEM; empty when the system's authorities apply
        pollIntervalSeconds:
          type: integer
        zabbixVersion:
          type: string
          description: Empty before the first contact
        linkStatus:
          $ref: "#/components/schemas/LinkStatus"
        linkIssue:
          $ref: "#/components/schemas/LinkIssue"
        gap:
          $ref: "#/components/schemas/CollectionGap"
        connector:
          $ref: "#/components/schemas/Connector"
        lastPollAt:
          type: string
          format: date-time
          nullable: true
        hasPollHook:
          type: boolean
        lastHookAt:
          type: string
          format: date-time
          nullable: true
    CreateServerRequest:
      type: object
      description: url and apiToken are required in direct mode, and ignored in connector mode.
      required:
        - name
        - mode
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        mode:
          $ref: "#/components/schemas/ServerMode"
        url:
          type: string
          maxLength: 2048
          description: The API endpoint or any page of Zabbix's web interface
        apiToken:
          type: string
          maxLength: 512
        caCertificate:
          type: string
          maxLength: 65536
        pollIntervalSeconds:
          type: integer
          minimum: 5
          maximum: 3600
          description: 60 when absent
    UpdateServerRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        mode:
          $ref: "#/components/schemas/ServerMode"
        url:
          type: string
          maxLength: 2048
        apiToken:
          type: string
          maxLength: 512
          description: Empty or absent keeps the saved token
        caCertificate:
          type: string
          maxLength: 65536
          description: Empty removes the certificate
        pollIntervalSeconds:
          type: integer
          minimum: 5
          maximum: 3600
    TestConnectionRequest:
      type: object
      required:
        - url
      properties:
        url:
          type: string
          maxLength: 2048
        apiToken:
          type: string
          maxLength: 512
        caCertificate:
          type: string
          maxLength: 65536
        serverId:
          type: string
          format: uuid
          description: The server being edited; its saved token applies when url is unchanged and apiToken is empty
    ConnectionTest:
      type: object
      required:
        - zabbixVersion
        - hostCount
      properties:
        zabbixVersion:
          type: string
        hostCount:
          type: integer
          description: The hosts that the token can read
        warning:
          type: string
          description: Present when the link works but would collect nothing
    Session:
      type: object
      required:
        - id
        - deviceName
        - platform
        - createdAt
        - lastSeenAt
        - isCurrent
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        platform:
          type: string
          description: As sent at sign-in; watchos for a watch.
        createdAt:
          type: string
          format: date-time
        lastSeenAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
    SessionList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Session"
        nextCursor:
          type: string
          nullable: true
    SessionRevokedEvent:
      type: object
      description: The data of the socket event session.revoked.
      required:
        - reason
      properties:
        reason:
          type: string
          enum:
            - revoked
            - password_changed
            - no_authorised_company
    SocketFrame:
      type: object
      required:
        - type
      properties:
        type:
          type: string
        requestId:
          type: string
        data:
          description: The schema depends on type.
        error:
          $ref: "#/components/schemas/Problem"
    SourceList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Source"
        nextCursor:
          type: string
          nullable: true
    Source:
      type: object
      required:
        - id
        - kind
        - name
        - linkStatus
        - lastPollAt
        - lastEventAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: "#/components/schemas/SourceKind"
        name:
          type: string
        mode:
          $ref: "#/components/schemas/ServerMode"
        linkStatus:
          $ref: "#/components/schemas/LinkStatus"
        linkIssue:
          $ref: "#/components/schemas/LinkIssue"
        gap:
          $ref: "#/components/schemas/CollectionGap"
        connector:
          $ref: "#/components/schemas/Connector"
        lastPollAt:
          type: string
          format: date-time
          nullable: true
          description: The last successful poll of a monitoring server
        lastEventAt:
          type: string
          format: date-time
          nullable: true
          description: The last request to a webhook source
        intervalSeconds:
          type: integer
          description: The poll interval or the expected interval between webhook requests
    SourceKind:
      type: string
      enum:
        - monitor
        - webhook
    LinkStatus:
      type: string
      enum:
        - ok
        - degraded
        - down
        - unauthorised
    LinkIssue:
      type: object
      description: Why the link status is not ok. Absent when it is.
      required:
        - code
        - summary
        - detail
      properties:
        code:
          type: string
          description: first_poll_pending and connector_not_enrolled are steps of the set-up, not faults.
          enum:
            - first_poll_pending
            - connector_not_enrolled
            - connector_silent
            - poll_overdue
            - unauthorised
            - refused
            - unreachable
            - certificate
            - not_api
            - server_fault
            - unsupported_version
            - no_hosts
            - zabbix_server_stopped
            - webhook_silent
            - webhook_truncated
        summary:
          type: string
          description: A few words for a list row, such as "API token rejected"
        detail:
          type: string
          description: The cause and what an admin can do
    CollectionGap:
      type: object
      description: Present while incidents may be missing. linkIssue has the cause.
      required:
        - since
      properties:
        since:
          type: string
          format: date-time
    SourceUpdateEvent:
      type: object
      description: The data of the socket event source.update, sent when a source is added, edited or removed, or changes status.
      required:
        - sourceId
      properties:
        sourceId:
          type: string
          format: uuid
    Team:
      type: object
      required:
        - id
        - name
        - memberIds
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        memberIds:
          type: array
          items:
            type: string
            format: uuid
    TeamList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Team"
        nextCursor:
          type: string
          nullable: true
    TeamRequest:
      type: object
      description: Omitted memberIds keep the current members.
      required:
        - name
      properties:
        name:
          type: string
          maxLength: 60
        memberIds:
          type: array
          maxItems: 5000
          items:
            type: string
            format: uuid
    Trigger:
      type: object
      required:
        - id
        - name
        - severity
        - state
        - changedAt
        - expression
        - hostId
        - hostName
        - metricItemId
      properties:
        id:
          type: string
        name:
          type: string
        severity:
          type: integer
        state:
          type: string
          enum:
            - ok
            - problem
            - unknown
            - disabled
        changedAt:
          type: string
          format: date-time
          nullable: true
        expression:
          type: string
        hostId:
          type: string
        hostName:
          type: string
        metricItemId:
          type: string
          nullable: true
          description: The numeric item to chart, preferably one with a threshold; null without one.
    TriggerPage:
      type: object
      required:
        - items
        - nextCursor
        - totalCount
        - isTruncated
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Trigger"
        nextCursor:
          type: string
          nullable: true
        totalCount:
          type: integer
        isTruncated:
          type: boolean
          description: More matched than totalCount; narrow the query.
    SavedViewInput:
      type: object
      required:
        - name
        - filter
        - scope
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        filter:
          $ref: "#/components/schemas/IncidentFilter"
        scope:
          $ref: "#/components/schemas/SharingScope"
        teamId:
          type: string
          format: uuid
          description: Required for the scope `team`.
    SavedView:
      type: object
      required:
        - id
        - ownerId
        - ownerName
        - isOwner
        - name
        - filter
        - scope
        - activeCount
      properties:
        id:
          type: string
          format: uuid
        ownerId:
          type: string
          format: uuid
        ownerName:
          type: string
        isOwner:
          type: boolean
        name:
          type: string
        filter:
          $ref: "#/components/schemas/IncidentFilter"
        scope:
          $ref: "#/components/schemas/SharingScope"
        teamId:
          type: string
          format: uuid
        activeCount:
          description: Open incidents that match the filter and that the caller may view.
          type: integer
        highestSeverity:
          $ref: "#/components/schemas/Severity"
    SavedViewList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/SavedView"
        nextCursor:
          type: string
          nullable: true
    WatchStatus:
      type: object
      properties:
        session:
          $ref: "#/components/schemas/Session"
        pairing:
          $ref: "#/components/schemas/WatchPairing"
    WatchPairingState:
      type: string
      enum:
        - offered
        - claimed
        - confirmed
        - expired
    WatchPairing:
      type: object
      description: code and deviceName are empty until a watch has claimed the pairing.
      required:
        - id
        - state
        - code
        - deviceName
      properties:
        id:
          type: string
          format: uuid
        state:
          $ref: "#/components/schemas/WatchPairingState"
        code:
          type: string
        deviceName:
          type: string
    WatchPairingOffer:
      type: object
      required:
        - id
        - secret
      properties:
        id:
          type: string
          format: uuid
        secret:
          type: string
    WatchClaimRequest:
      type: object
      required:
        - secret
        - claimToken
        - deviceName
      properties:
        secret:
          type: string
          maxLength: 200
        claimToken:
          type: string
          minLength: 32
          maxLength: 200
          description: A random value that the watch generates once per pairing.
        deviceName:
          type: string
          maxLength: 200
    WatchClaim:
      type: object
      required:
        - code
        - expiresInSeconds
        - userId
      properties:
        code:
          type: string
        expiresInSeconds:
          type: integer
        userId:
          type: string
          format: uuid
        tokens:
          $ref: "#/components/schemas/TokenPair"
    WebhookFormat:
      type: string
      enum:
        - alertmanager
        - grafana
        - events_v2
        - uptime_kuma
    WebhookSettings:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        defaultSeverity:
          type: integer
          minimum: 0
          maximum: 5
          default: 4
          description: For an alert without a known severity
        expectedIntervalSeconds:
          type: integer
          minimum: 60
          maximum: 2592000
          description: Silence for longer than this is a collection gap. Absent for a sender that may stay silent.
    CreateWebhookSourceRequest:
      allOf:
        - $ref: "#/components/schemas/WebhookSettings"
        - type: object
          required:
            - format
          properties:
            format:
              $ref: "#/components/schemas/WebhookFormat"
    WebhookSecret:
      type: object
      required:
        - id
        - url
        - secret
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        secret:
          type: string
    WebhookSourceList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/WebhookSource"
        nextCursor:
          type: string
          nullable: true
    WebhookSource:
      type: object
      required:
        - id
        - name
        - format
        - url
        - defaultSeverity
        - secretCreatedAt
        - lastEventAt
        - recentRequests
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        format:
          $ref: "#/components/schemas/WebhookFormat"
        url:
          type: string
        defaultSeverity:
          type: integer
        expectedIntervalSeconds:
          type: integer
        secretCreatedAt:
          type: string
          format: date-time
        previousSecretExpiresAt:
          type: string
          format: date-time
          description: Present while an earlier secret works
        lastEventAt:
          type: string
          format: date-time
          nullable: true
        recentRequests:
          type: array
          description: The last 20, newest first
          items:
            $ref: "#/components/schemas/WebhookRequest"
    WebhookRequest:
      type: object
      required:
        - at
        - outcome
        - detail
      properties:
        at:
          type: string
          format: date-time
        outcome:
          type: string
          enum:
            - accepted
            - partial
            - rejected
        detail:
          type: string
  parameters:
    StepUpToken:
      name: X-Step-Up-Token
      in: header
      description: From /auth/step-up. Without a valid one the operation fails with 403 step_up_required.
      schema:
        type: string
        maxLength: 2000
    Id:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    Limit:
      name: limit
      in: query
      schema:
        type: integer
        minimum: 1
        maximum: 200
        default: 50
    Cursor:
      name: cursor
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
        maxLength: 512
    HostId:
      name: hostId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/ZabbixId"
    SearchQuery:
      name: query
      in: query
      description: Words that must occur in this order, in any letter case.
      schema:
        type: string
        maxLength: 200
    FilterStatus:
      name: status
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterStatus"
    FilterAcknowledged:
      name: acknowledged
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterAcknowledged"
    FilterSeverities:
      name: severities
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterSeverities"
    FilterSourceIds:
      name: sourceIds
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterSourceIds"
    FilterHostGroups:
      name: hostGroups
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterHostGroups"
    FilterHosts:
      name: hosts
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterObjectKeys"
    FilterTriggers:
      name: triggers
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterObjectKeys"
    FilterText:
      name: text
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterText"
    FilterTags:
      name: tags
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterTags"
    FilterPeriodSeconds:
      name: periodSeconds
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterPeriodSeconds"
    FilterFrom:
      name: from
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterTime"
    FilterTo:
      name: to
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterTime"
    FilterIncludeSuppressed:
      name: includeSuppressed
      in: query
      schema:
        $ref: "#/components/schemas/IncidentFilterIncludeSuppressed"
    ItemId:
      name: itemId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/ZabbixId"
    RangePeriod:
      name: period
      in: query
      description: A range that ends now. Ignored when `from` is given; the default is 1h.
      schema:
        $ref: "#/components/schemas/ChartPeriod"
    RangeFrom:
      name: from
      in: query
      description: The start of a range of at most 90 days.
      schema:
        type: string
        format: date-time
    RangeTo:
      name: to
      in: query
      description: The end of the range; the default is now.
      schema:
        type: string
        format: date-time
    TriggerId:
      name: triggerId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/ZabbixId"
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
    LinkPage:
      description: A page that opens the app. It is built from the address alone, so it reveals nothing.
      content:
        text/html: {}
    WebhookAccepted:
      description: The events are committed
      content:
        application/json:
          schema:
            type: object
            required:
              - status
              - message
            properties:
              status:
                type: string
                description: Always "success"
              message:
                type: string
                description: What was applied, and any alert that was skipped
              dedup_key:
                type: string
                description: For events_v2 only
