import Bugsnag, { type Breadcrumb, type Config } from '@bugsnag/expo';

import { startCrashReporter } from './crashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn() }));

const bugsnag = jest.mocked(Bugsnag);

function getStartConfig(): Config {
  startCrashReporter('api-key');
  return bugsnag.start.mock.calls[0]?.[0] as Config;
}

beforeEach(() => jest.clearAllMocks());

test('does not start Bugsnag without an API key', () => {
  startCrashReporter('');

  expect(bugsnag.start.mock.calls).toEqual([]);
});

test('records no console output and no requests', () => {
  expect(getStartConfig().enabledBreadcrumbTypes).toEqual(['state', 'error']);
});

test('removes the metadata of a breadcrumb', () => {
  const breadcrumb = { metadata: { body: 'Restarting the database' } } as unknown as Breadcrumb;
  const onBreadcrumb = getStartConfig().onBreadcrumb as (breadcrumb: Breadcrumb) => void;

  onBreadcrumb(breadcrumb);

  expect(breadcrumb.metadata).toEqual({});
});

test('reports an error', () => {
  startCrashReporter('api-key').reportError(new Error('Render failed'));

  expect(bugsnag.notify.mock.calls).toEqual([[new Error('Render failed')]]);
});
