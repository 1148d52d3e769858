import { z } from 'zod';

import type { CloudFailure } from '../../services/cloud';
import { defineDeviceValue } from '../device-values';
import type { Runtime } from '../runtime';

/** The runtime as the sync engine sees it, which is created before the runtime is complete. */
export type SyncRuntime = Omit<Runtime, 'sync'>;

export type SkipReason = 'notDownloaded' | 'newerFormat' | 'damaged';

export interface SyncStatus {
  isSyncing: boolean;
  /** The result of the last sync since the launch. */
  outcome: 'synced' | CloudFailure | null;
  /** Why the last successful sync left out files. */
  skipReasons: SkipReason[];
}

/** The last successful sync, and the newest reset that is known to be complete in the cloud. */
export const LAST_SYNC = defineDeviceValue(
  'lastSync',
  z.object({ syncedAt: z.number(), resetAt: z.number() }).nullable(),
  null,
);

export function isSyncOff(outcome: SyncStatus['outcome']) {
  return outcome === 'noAccount' || outcome === 'noConsent';
}
