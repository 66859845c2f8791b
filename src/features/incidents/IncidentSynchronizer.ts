import { focusManager, timeoutManager, type QueryClient } from '@tanstack/react-query';

import type { Unsubscribe } from '../../services/types';
import { INCIDENT_QUERIES, patchCachedIncidents, type IncidentPatch } from './incidentCache';

const REFRESH_INTERVAL_MS = 1500;
export const POLL_INTERVAL_MS = 60_000;

/**
 * Applies reported changes to the cache at once, then refetches everything that depends on incidents.
 * Changes during a refetch merge into one later refetch. A throttle would cancel the running refetch instead,
 * and never finish one on a slow network.
 */
export class IncidentSynchronizer {
  /** Changes that the responses in flight may predate. */
  private readonly recentPatches = new Map<string, IncidentPatch>();
  private isRefreshing = false;
  private isRefreshRequested = false;

  constructor(private readonly queryClient: QueryClient) {}

  /** Keeps a late response from undoing a recent change, until the returned function is called. */
  watchResponses(): Unsubscribe {
    return this.queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') this.reapplyRecentPatches();
    });
  }

  /**
   * Refetches periodically in the foreground, until the returned function is called. That repairs a lost event
   * and a failed refetch, and follows what changes without an event: period filters, staleness and the activity chart.
   */
  startPolling(): Unsubscribe {
    const timer = setInterval(() => {
      if (focusManager.isFocused()) this.reportChange();
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** The connection invalidates every query, but that keeps a first request, whose response may predate the socket. */
  handleSocketConnected(): void {
    const runningQueries = this.queryClient.getQueryCache().findAll({ ...INCIDENT_QUERIES, fetchStatus: 'fetching' });
    if (runningQueries.some(({ state }) => state.data === undefined)) this.reportChange();
  }

  /** `patches` is empty when the changed incidents are unknown. */
  reportChange(patches: IncidentPatch[] = []): void {
    patches.forEach((patch) => this.recentPatches.set(patch.id, { ...this.recentPatches.get(patch.id), ...patch }));
    patchCachedIncidents(this.queryClient, patches);
    this.isRefreshRequested = true;
    if (!this.isRefreshing) void this.refreshWhileRequested();
  }

  private reapplyRecentPatches(): void {
    patchCachedIncidents(this.queryClient, [...this.recentPatches.values()]);
  }

  private async refreshWhileRequested(): Promise<void> {
    this.isRefreshing = true;
    while (this.isRefreshRequested) {
      this.isRefreshRequested = false;
      // Cancelling restores each query to its state before the request, which also removes the patches.
      await this.queryClient.cancelQueries(INCIDENT_QUERIES);
      this.reapplyRecentPatches();
      this.recentPatches.clear();
      await this.queryClient.invalidateQueries(INCIDENT_QUERIES);
      await new Promise((resolve) => timeoutManager.setTimeout(resolve, REFRESH_INTERVAL_MS));
    }
    this.isRefreshing = false;
  }
}
