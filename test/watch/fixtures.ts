import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { test as base } from '../e2e/support/fixtures';

/** Sends one command to watch/Tests/WatchDriver, and returns its line of output. */
export type RunOnWatch = (command: string, ...commandArguments: string[]) => Promise<string>;

export const test = base.extend<{ runOnWatch: RunOnWatch }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern.
  runOnWatch: async ({}, provide) => {
    const driver = spawn('scripts/runSwift.sh', ['watch/.build/debug/WatchDriver'], {
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    const exit = once(driver, 'close');
    const lines = createInterface(driver.stdout)[Symbol.asyncIterator]();

    await provide(async (...fields) => {
      driver.stdin.write(`${fields.join('\t')}\n`);
      const line = await lines.next();
      if (line.done) throw new Error(`WatchDriver exited during ${fields[0]}`);
      return line.value;
    });
    driver.stdin.end();
    await exit;
  },
});
