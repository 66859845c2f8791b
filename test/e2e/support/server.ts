import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../../src/api/schema.gen';
import { DEV_SERVER_PATH, PREVIEW_DIRECTORY } from './buildProduct';

const DEMO_PASSWORD = 'nocturn-demo';

export interface Account {
  email: string;
  password: string;
}

export const ADMIN: Account = { email: 'maya.okafor@halden.example', password: DEMO_PASSWORD };
export const LEAD: Account = { email: 'priya.nair@halden.example', password: DEMO_PASSWORD };
export const OPERATOR: Account = { email: 'tomas.reyes@halden.example', password: DEMO_PASSWORD };

interface Tokens {
  accessToken: string;
  refreshToken: string;
}

/** The real server on its own database and port, with the stand-ins of server/dev. */
export class TestServer {
  private constructor(
    readonly url: string,
    readonly stop: () => Promise<void>,
  ) {}

  static async start(hasDemoData: boolean, appendLog: (text: string) => void): Promise<TestServer> {
    const flags = ['-ephemeral', '-listen=127.0.0.1:0', `-demo-data=${hasDemoData}`];
    const child = spawn(DEV_SERVER_PATH, [...flags, `-preview-directory=${PREVIEW_DIRECTORY}`]);
    const exit = once(child, 'close');
    child.stderr.setEncoding('utf8').on('data', appendLog);

    for await (const line of createInterface(child.stdout)) {
      const url = /ready at (\S+)/.exec(line)?.[1];
      if (!url) continue;
      child.stdout.resume();
      return new TestServer(url, async () => {
        child.kill();
        await exit;
      });
    }
    await exit;
    throw new Error(`${DEV_SERVER_PATH} exited with code ${child.exitCode} before it was ready`);
  }

  /** Calls a control route under /dev: POST with a body, GET without one. */
  async control<Result = void>(path: string, body?: object): Promise<Result> {
    return this.request<Result>(`/dev${path}`, body);
  }

  async advanceClock(seconds: number): Promise<void> {
    await this.control('/clock/advance', { seconds });
  }

  async createSession(account: Account, deviceName = 'iPhone 16 Pro'): Promise<Tokens> {
    return this.request<Tokens>('/auth/login', { ...account, deviceName, platform: 'ios' });
  }

  /** Returns an API client in a new session of account. It throws on a failed request. */
  async createApiClient(account: Account): Promise<Client<paths>> {
    const { accessToken } = await this.createSession(account, 'API client');
    const client = createClient<paths>({ baseUrl: this.url, headers: { Authorization: `Bearer ${accessToken}` } });
    client.use({ onResponse: ({ response }) => requireSuccess(response) });
    return client;
  }

  private async request<Result>(path: string, body?: object): Promise<Result> {
    const init = body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    };
    const response = await fetch(this.url + path, init);
    await requireSuccess(response);
    const text = await response.text();
    return (text === '' ? undefined : JSON.parse(text)) as Result;
  }
}

async function requireSuccess(response: Response): Promise<void> {
  if (!response.ok) throw new Error(`${response.url} answered ${response.status}: ${await response.text()}`);
}
