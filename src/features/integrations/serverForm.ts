import { z } from 'zod';

import type { Schemas } from '../../api';
import { nameSchema } from '../../utils/nameSchema';

const INTERVAL_ERROR = 'Enter a whole number from 5 to 3600.';

/** The server checks the address and the token, by connecting with them. */
export const serverFormSchema = z
  .object({
    name: nameSchema,
    mode: z.enum(['direct', 'connector']),
    url: z.string().trim(),
    apiToken: z.string().trim(),
    caCertificate: z.string().trim(),
    pollIntervalSeconds: z
      .string()
      .transform(Number)
      .pipe(z.int(INTERVAL_ERROR).min(5, INTERVAL_ERROR).max(3600, INTERVAL_ERROR)),
  })
  // A connector keeps the API token, so one that was typed before the mode changed is not sent.
  .transform(({ url, apiToken, caCertificate, ...settings }) =>
    settings.mode === 'direct' ? { ...settings, url, apiToken, caCertificate } : settings,
  );

export type ServerFormValues = z.input<typeof serverFormSchema>;

export function getServerFormValues(server?: Schemas['MonitoringServer']): ServerFormValues {
  return {
    name: server?.name ?? '',
    mode: server?.mode ?? 'direct',
    url: server?.url ?? '',
    apiToken: '',
    caCertificate: server?.caCertificate ?? '',
    pollIntervalSeconds: String(server?.pollIntervalSeconds ?? 60),
  };
}
