import { createStore } from 'zustand/vanilla';

import { createCloudExchange } from './cloud-exchange';
import { watchServerDeletion } from './incoming-records';
import { isSyncOff, LAST_SYNC, type SyncRuntime, type SyncStatus } from './sync-state';
import type { RecordsByKey } from '../../domain/records/merge';
import { CloudError } from '../../services/cloud';
import type { Unsubscribe } from '../../services/device';
import { combineSubscriptions, subscribeDebounced } from '../subscriptions';

/** Also the delay after the launch, which keeps the first sync away from the first screen. */
export const SYNC_DELAY_MS = 3_000;
export const INITIAL_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 300_000;

export type SyncEngine = ReturnType<typeof createSyncEngine>;

export function createSyncEngine(runtime: SyncRuntime) {
  const { records, deviceValues, services } = runtime;
  const status = createStore<SyncStatus>(() => ({
    isSyncing: false,
    outcome: null,
    skipReasons: [],
  }));
  const exchangeRecords = createCloudExchange(runtime);
  let syncedRecords: RecordsByKey | null = null;
  let lastRun = Promise.resolve();
  let isRunWaiting = false;
  let isStarted = false;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function attemptSync(): Promise<Omit<SyncStatus, 'isSyncing'>> {
    try {
      const { storedRecords, resetAt, skipReasons } = await exchangeRecords();
      const previousResetAt = deviceValues.get(LAST_SYNC)?.resetAt ?? 0;
      deviceValues.set(LAST_SYNC, {
        syncedAt: services.clock.now(),
        resetAt: skipReasons.includes('notDownloaded') ? previousResetAt : resetAt,
      });
      syncedRecords = storedRecords;
      return { outcome: 'synced', skipReasons };
    } catch (error) {
      const outcome = error instanceof CloudError ? error.reason : 'unreachable';
      return { outcome, skipReasons: [] };
    }
  }

  async function runSync(): Promise<void> {
    isRunWaiting = false;
    clearTimeout(retryTimer);
    status.setState({ isSyncing: true });
    const { outcome, skipReasons } = await attemptSync();
    status.setState({ isSyncing: false, outcome, skipReasons });

    const isComplete = outcome === 'synced' && !skipReasons.includes('notDownloaded');
    if (isComplete || isSyncOff(outcome) || !isStarted) {
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      return;
    }
    retryTimer = setTimeout(() => void syncNow(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  /** Syncs once the running sync has ended. Never rejects: `status` has the outcome. */
  function syncNow(): Promise<void> {
    if (!isRunWaiting) lastRun = lastRun.then(runSync);
    isRunWaiting = true;
    return lastRun;
  }

  function syncChanges(): void {
    if (records.getState().storedRecords !== syncedRecords) void syncNow();
  }

  /** Starts automatic syncs and returns the function that stops them. */
  function start(): Unsubscribe {
    isStarted = true;
    return combineSubscriptions([
      subscribeDebounced([records], SYNC_DELAY_MS, syncChanges),
      services.device.subscribeToForeground((isForeground) =>
        isForeground ? void syncNow() : syncChanges(),
      ),
      watchServerDeletion(runtime),
      () => {
        isStarted = false;
        clearTimeout(retryTimer);
      },
    ]);
  }

  return { status, syncNow, start };
}
