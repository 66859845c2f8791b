# Import under Administration (Alerts from Zabbix 6.4) > Media types. docs/zabbix.md has the set-up.
zabbix_export:
  version: '6.0'
  media_types:
    - name: Nocturn
      type: WEBHOOK
      description: |
        Tells Nocturn to poll this Zabbix now. It sends no event data.
        Copy url and secret from the Nocturn app: Integrations, the server, Instant events.
      max_sessions: '0'
      attempts: '1'
      timeout: 10s
      parameters:
        - name: url
          value: ''
        - name: secret
          value: ''
        - name: http_proxy
          value: ''
      script: |
        var params = JSON.parse(value),
            request = new HttpRequest();

        if (!params.url || !params.secret) {
            throw 'Set the url and secret parameters of the Nocturn media type.';
        }
        if (params.http_proxy) {
            request.setProxy(params.http_proxy);
        }
        request.addHeader('Authorization: Bearer ' + params.secret.trim());
        request.post(params.url.trim(), '');

        if (request.getStatus() === 401) {
            throw 'Nocturn rejected the secret. Create a new one in the app.';
        }
        if (request.getStatus() !== 202) {
            throw 'Nocturn answered HTTP ' + request.getStatus() + '. Check the url parameter.';
        }
        return 'OK';
      message_templates:
        - event_source: TRIGGERS
          operation_mode: PROBLEM
          subject: Problem
          message: '{EVENT.ID}'
        - event_source: TRIGGERS
          operation_mode: RECOVERY
          subject: Recovery
          message: '{EVENT.ID}'
        - event_source: TRIGGERS
          operation_mode: UPDATE
          subject: Update
          message: '{EVENT.ID}'
