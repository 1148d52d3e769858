import type { Runtime } from '../runtime';

export interface SyncEngine {
  start(): () => void;
}

export function createSyncEngine(_runtime: Omit<Runtime, 'sync'>): SyncEngine {
  return { start: () => () => {} };
}
