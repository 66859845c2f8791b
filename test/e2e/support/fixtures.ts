import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { type Account, TestServer } from './server';

export { expect };
export { ADMIN, LEAD, OPERATOR } from './server';

interface PhoneOptions {
  /** The app starts signed in as this account; without it, at sign-in. */
  account?: Account;
  deviceName?: string;
  /** Initial localStorage entries, which steer the preview's stand-ins. */
  storage?: Record<string, string>;
  /** Runs before the app loads, to install routes or listeners. */
  prepare?: (page: Page) => Promise<unknown>;
}

interface Fixtures {
  /** False leaves the demo company with its members only. */
  hasDemoData: boolean;
  server: TestServer;
  /** Opens the app on a new phone with its own storage and session. */
  openPhone: (options?: PhoneOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  hasDemoData: [false, { option: true }],

  server: async ({ hasDemoData }, provide, testInfo) => {
    let log = '';
    try {
      const server = await TestServer.start(hasDemoData, (text) => (log += text));
      await provide(server);
      await server.stop();
    } catch (error) {
      throw new Error(`The server failed. Its log:\n${log}`, { cause: error });
    }
    if (testInfo.status !== testInfo.expectedStatus) await testInfo.attach('server log', { body: log.slice(-4000) });
  },

  openPhone: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];
    await provide(async (options = {}) => {
      const localStorage = Object.entries(await buildStorage(server, options)).map(([name, value]) => ({
        name,
        value,
      }));
      const context = await browser.newContext({
        baseURL: server.url,
        permissions: ['clipboard-read', 'clipboard-write'],
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
      await options.prepare?.(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },
});

async function buildStorage(server: TestServer, options: PhoneOptions): Promise<Record<string, string>> {
  const storage: Record<string, string> = { serverUrl: server.url, ...options.storage };
  if (options.deviceName) storage['preview.deviceName'] = options.deviceName;
  if (options.account) {
    const { accessToken, refreshToken } = await server.createSession(options.account, options.deviceName);
    storage.session = JSON.stringify({ storageId: 'test', serverUrl: server.url, accessToken, refreshToken });
  }
  return storage;
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByTestId('tab-bar').getByRole('tab', { name }).click();
}

/** Opens a deep link such as nocturn://incidents/ID in the running app. */
export async function openLink(page: Page, url: string): Promise<void> {
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('preview:link', { detail })), url);
}
