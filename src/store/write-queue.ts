import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '../services/storage';

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/**
 * Serializes writes to `storage`. The writes of one synchronous block share one `multiSet`.
 * A failed batch stays queued and is sent again by the next `flush`.
 */
export function createWriteQueue(storage: KeyValueStorage) {
  const pending = new Map<string, string | null>();
  const status = createStore(() => ({ hasFailed: false }));
  let lastFlush = Promise.resolve(true);
  let isFlushWaiting = false;

  async function writePending(): Promise<boolean> {
    isFlushWaiting = false;
    const batch = [...pending];
    const updates = batch.filter((entry): entry is [string, string] => entry[1] !== null);
    const removedKeys = batch.filter(([, value]) => value === null).map(([key]) => key);
    try {
      if (updates.length > 0) await storage.multiSet(updates);
      if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    } catch {
      status.setState({ hasFailed: true });
      return false;
    }
    for (const [key, value] of batch) {
      if (pending.get(key) === value) pending.delete(key);
    }
    if (status.getState().hasFailed) status.setState({ hasFailed: false });
    return true;
  }

  /** Resolves to whether everything queued so far is stored. */
  function flush(): Promise<boolean> {
    if (!isFlushWaiting) lastFlush = lastFlush.then(writePending);
    isFlushWaiting = true;
    return lastFlush;
  }

  /** Queues `value` for `key`; null removes the key. */
  function enqueue(key: string, value: string | null): void {
    pending.set(key, value);
    void flush();
  }

  return { status, enqueue, flush };
}
