import { createStore } from 'zustand';

import { RetryTimer } from './backoff';

export interface ConnectivityState {
  isOnline: boolean;
  /** When the server last answered, in epoch milliseconds; null before the first answer or restored cache. */
  lastContactAt: number | null;
}

/** Tracks whether the server is reachable. One failed request proves little, so a probe decides. */
export class Connectivity {
  readonly store = createStore<ConnectivityState>(() => ({ isOnline: true, lastContactAt: null }));
  private readonly retryTimer = new RetryTimer();
  private latestProbeId = 0;
  private isProbing = false;
  private isRunning = false;

  constructor(private readonly probeServer: () => Promise<unknown>) {}

  start(): void {
    this.isRunning = true;
  }

  stop(): void {
    this.isRunning = false;
    this.retryTimer.reset();
  }

  /** Also discards the result of a running probe, which is older evidence. */
  reportContact(): void {
    this.latestProbeId++;
    this.isProbing = false;
    this.retryTimer.reset();
    this.store.setState({ isOnline: true, lastContactAt: Date.now() });
  }

  reportFailure(): void {
    if (this.store.getState().isOnline && !this.isProbing) void this.checkNow();
  }

  reportNoNetwork(): void {
    this.markOffline();
  }

  /** Probes the server. The newest probe supersedes one that still waits on a network that has since changed. */
  async checkNow(): Promise<void> {
    const probeId = ++this.latestProbeId;
    this.isProbing = true;
    const isReachable = await this.probeServer().then(
      () => true,
      () => false,
    );
    if (probeId !== this.latestProbeId) return;

    this.isProbing = false;
    if (isReachable) this.store.setState({ isOnline: true });
    else this.markOffline();
  }

  private markOffline(): void {
    this.store.setState({ isOnline: false });
    if (this.isRunning) this.retryTimer.schedule(() => void this.checkNow());
  }
}
