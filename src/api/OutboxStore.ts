import { z } from 'zod';
import { createStore } from 'zustand';

import type { KeyValueStore } from '../services/types';
import { parseJson } from '../utils/parseJson';
import type { OutboxState } from './outboxEntries';

const STORAGE_KEY = 'outbox';

/** Raise the version, and convert older data in `read`, when the shape of an entry or a payload changes. */
const FORMAT_VERSION = 1;

const entrySchema = z.object({ id: z.string(), kind: z.string(), payload: z.unknown(), createdAt: z.string() });
const storedOutboxSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  entries: z.array(entrySchema),
  failures: z.array(entrySchema.extend({ reason: z.string() })),
});

/** Holds the outbox state. Changes apply one at a time, and become visible only once they are stored. */
export class OutboxStore {
  readonly state = createStore<OutboxState>(() => ({ entries: [], failures: [] }));
  private lastOperation: Promise<unknown> = Promise.resolve();
  private isLoaded = false;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly reportError: (error: unknown) => void,
  ) {}

  load(): Promise<OutboxState> {
    return this.runExclusive(() => this.read());
  }

  update(getNextState: (state: OutboxState) => OutboxState): Promise<void> {
    return this.runExclusive(async () => {
      const nextState = getNextState(await this.read());
      await this.storage.setItem(STORAGE_KEY, JSON.stringify({ version: FORMAT_VERSION, ...nextState }));
      this.state.setState(nextState);
    });
  }

  private runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastOperation.then(operation, operation);
    this.lastOperation = result;
    return result;
  }

  private async read(): Promise<OutboxState> {
    if (this.isLoaded) return this.state.getState();

    const text = await this.storage.getItem(STORAGE_KEY);
    const stored = storedOutboxSchema.safeParse(parseJson(text)).data;
    if (stored) {
      this.state.setState({ entries: stored.entries, failures: stored.failures });
    } else if (text !== null) {
      await this.storage.setItem(`${STORAGE_KEY}.unreadable`, text);
      this.reportError(new Error(`Stored outbox of ${text.length} characters is not in format ${FORMAT_VERSION}`));
    }
    this.isLoaded = true;
    return this.state.getState();
  }
}
