import type { KeyValueStore } from '../../services/types';
import { parseJson } from '../../utils/parseJson';

const STORAGE_KEY = 'heldAlertActions';

export interface HeldAction {
  incidentId: string;
  /** A reply; without it, the action is an acknowledgment. */
  message?: string;
}

/** Stores the actions taken on notifications until the app is unlocked, so that a killed app loses none. */
export class HeldActions {
  private lastOperation: Promise<unknown> = Promise.resolve();

  constructor(private readonly storage: KeyValueStore) {}

  holdAction(action: HeldAction): Promise<void> {
    return this.runInOrder((actions) => this.writeActions([...actions, action]));
  }

  /** Passes each action to `submit`, oldest first, and removes it once `submit` has resolved. */
  releaseActions(submit: (action: HeldAction) => Promise<unknown>): Promise<void> {
    return this.runInOrder(async (actions) => {
      for (const [index, action] of actions.entries()) {
        await submit(action);
        await this.writeActions(actions.slice(index + 1));
      }
    });
  }

  private runInOrder(operation: (actions: HeldAction[]) => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(async () =>
      operation((parseJson(await this.storage.getItem(STORAGE_KEY)) ?? []) as HeldAction[]),
    );
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private writeActions(actions: HeldAction[]): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(actions));
  }
}
