import { z } from 'zod';

import type { Schemas } from '../../api';
import { nameSchema } from '../../utils/nameSchema';
import { WEBHOOK_FORMAT_NAMES } from './webhookFormats';

const INTERVAL_ERROR = 'Enter a number from 1 to 43200 (30 days), or leave it empty.';

export const webhookFormSchema = z.object({
  name: nameSchema,
  format: z.enum(WEBHOOK_FORMAT_NAMES),
  defaultSeverity: z.number(),
  expectedIntervalMinutes: z
    .string()
    .trim()
    .transform((text) => (text === '' ? undefined : Number(text)))
    .pipe(z.number(INTERVAL_ERROR).min(1, INTERVAL_ERROR).max(43_200, INTERVAL_ERROR).optional()),
});

export function getWebhookFormValues(webhook?: Schemas['WebhookSource']): z.input<typeof webhookFormSchema> {
  return {
    name: webhook?.name ?? '',
    format: webhook?.format ?? 'alertmanager',
    defaultSeverity: webhook?.defaultSeverity ?? 4,
    expectedIntervalMinutes: webhook?.expectedIntervalSeconds ? String(webhook.expectedIntervalSeconds / 60) : '',
  };
}
