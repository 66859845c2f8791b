import Bugsnag from '@bugsnag/expo';

import type { CrashReporter } from '../types';

/** Starts Bugsnag when `apiKey` is set. Reports hold no message bodies, request URLs or console output. */
export function startCrashReporter(apiKey: string | undefined): CrashReporter {
  // eslint-disable-next-line no-console -- without Bugsnag, the device log is the only record
  if (!apiKey) return { reportError: (error) => console.error(error) };

  Bugsnag.start({
    apiKey,
    enabledBreadcrumbTypes: ['state', 'error'],
    redactedKeys: [/token|secret|password|body|message/i],
    onBreadcrumb: (breadcrumb) => {
      breadcrumb.metadata = {};
    },
  });
  return { reportError: (error) => Bugsnag.notify(error instanceof Error ? error : new Error(String(error))) };
}
