import type { Schemas } from '../../api';

interface WebhookFormat {
  label: string;
  description: string;
  /** Says where the configuration goes. */
  instruction: string;
  buildConfiguration: (url: string, secret: string) => string;
}

export const WEBHOOK_FORMAT_NAMES = ['alertmanager', 'grafana', 'uptime_kuma', 'events_v2'] as const;

export const WEBHOOK_FORMATS: Record<Schemas['WebhookFormat'], WebhookFormat> = {
  alertmanager: {
    label: 'Alertmanager',
    description: 'Alerts from Prometheus',
    instruction: 'Add this receiver to alertmanager.yml, then route alerts to it.',
    buildConfiguration: (url, secret) =>
      [
        'receivers:',
        '- name: nocturn',
        '  webhook_configs:',
        `  - url: ${url}`,
        '    send_resolved: true',
        '    http_config:',
        '      authorization:',
        `        credentials: "${secret}"`,
      ].join('\n'),
  },
  grafana: {
    label: 'Grafana',
    description: 'Grafana Alerting',
    instruction: 'Add a Webhook contact point with these values, or provision it with this file.',
    buildConfiguration: (url, secret) =>
      [
        'apiVersion: 1',
        'contactPoints:',
        '- name: Nocturn',
        '  receivers:',
        '  - uid: nocturn',
        '    type: webhook',
        '    settings:',
        `      url: ${url}`,
        '      authorization_scheme: Bearer',
        `      authorization_credentials: "${secret}"`,
      ].join('\n'),
  },
  uptime_kuma: {
    label: 'Uptime Kuma',
    description: 'Uptime checks',
    instruction: 'Add a Webhook notification with this address, the application/json preset and these extra headers.',
    buildConfiguration: (_url, secret) => `{ "Authorization": "Bearer ${secret}" }`,
  },
  events_v2: {
    label: 'Events API v2',
    description: 'Scripts, and tools that can page PagerDuty',
    instruction: 'Use the secret as the routing key. This command opens a test incident.',
    buildConfiguration: (url, secret) =>
      [
        `curl ${url} --data '{`,
        `  "routing_key": "${secret}",`,
        '  "event_action": "trigger",',
        '  "dedup_key": "first-event",',
        '  "payload": {',
        '    "summary": "First event",',
        '    "source": "my-host",',
        '    "severity": "info"',
        '  }',
        "}'",
      ].join('\n'),
  },
};
