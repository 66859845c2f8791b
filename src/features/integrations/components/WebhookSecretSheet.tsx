import type { Schemas } from '../../../api';
import { WEBHOOK_FORMATS } from '../webhookFormats';
import { SecretSheet } from './SecretSheet';

interface WebhookSecretSheetProps {
  format: Schemas['WebhookFormat'];
  credentials: Schemas['WebhookSecret'];
  onClose: () => void;
}

export function WebhookSecretSheet({ format, credentials: { url, secret }, onClose }: WebhookSecretSheetProps) {
  const { label, instruction, buildConfiguration } = WEBHOOK_FORMATS[format];
  const values = [
    { label: 'Address', code: url },
    { label: 'Secret', code: secret },
    { label: 'Configuration', code: buildConfiguration(url, secret), hint: instruction },
  ];
  return <SecretSheet title={`Set up ${label}`} values={values} onClose={onClose} />;
}
