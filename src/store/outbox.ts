import { z } from 'zod';

import { defineDeviceValue, type DeviceValueStore } from './device-values';
import type { WriteQueue } from './write-queue';
import { ApiError, type Api } from '../services/api/api';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;
/**
 * Each removal rewrites the stored queue, so finished operations leave it in batches. They are
 * idempotent, and a restart repeats them in their order.
 */
const REMOVAL_BATCH_SIZE = 50;

const deviceKey = z.string();
const flavorId = z.string();
const code = z.string();

const operationSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('putRating'), deviceKey, flavorId, score: z.number() }),
  z.object({ type: z.literal('deleteRating'), deviceKey, flavorId }),
  z.object({ type: z.literal('deleteAllRatings'), deviceKey }),
  z.object({ type: z.literal('submitBarcode'), deviceKey, code, flavorId }),
  z.object({ type: z.literal('withdrawBarcode'), deviceKey, code }),
  z.object({ type: z.literal('deleteTierList'), slug: z.string(), deleteToken: z.string() }),
]);

export type OutboxOperation = z.infer<typeof operationSchema>;
export type Outbox = ReturnType<typeof createOutbox>;

/** The operations that the server has not confirmed, oldest first. */
export const PENDING_OPERATIONS = defineDeviceValue('outbox', z.array(operationSchema), []);

/** Operations with the same target replace each other. */
function getTarget(operation: OutboxOperation): string {
  if ('slug' in operation) return `link:${operation.slug}`;
  if ('code' in operation) return `barcode:${operation.deviceKey}:${operation.code}`;
  if ('flavorId' in operation) return `rating:${operation.deviceKey}:${operation.flavorId}`;
  return `device:${operation.deviceKey}`;
}

function sendOperation(api: Api, operation: OutboxOperation): Promise<void> {
  switch (operation.type) {
    case 'putRating':
      return api.putRating(operation.deviceKey, operation.flavorId, operation.score);
    case 'deleteRating':
      return api.deleteRating(operation.deviceKey, operation.flavorId);
    case 'deleteAllRatings':
      return api.deleteAllRatings(operation.deviceKey);
    case 'submitBarcode':
      return api.submitBarcode(operation.deviceKey, operation.code, operation.flavorId);
    case 'withdrawBarcode':
      return api.withdrawBarcode(operation.deviceKey, operation.code);
    case 'deleteTierList':
      return api.deleteTierList(operation.slug, operation.deleteToken);
  }
}

/** A persistent queue of server writes, sent one at a time and retried with backoff. */
export function createOutbox(api: Api, deviceValues: DeviceValueStore, writeQueue: WriteQueue) {
  let isStarted = false;
  let activeDrain: Promise<void> | null = null;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const getPending = () => deviceValues.get(PENDING_OPERATIONS);

  function discard(shouldDiscard: (operation: OutboxOperation) => boolean): void {
    const remaining = getPending().filter((operation) => !shouldDiscard(operation));
    deviceValues.set(PENDING_OPERATIONS, remaining);
  }

  /** Resolves to whether `operation` is finished: confirmed, or refused for good. */
  async function attemptOperation(operation: OutboxOperation): Promise<boolean> {
    try {
      await sendOperation(api, operation);
      return true;
    } catch (error) {
      // A 4xx can come from a proxy, and an opt-out is pending until the rows are deleted.
      if (operation.type === 'deleteAllRatings') return false;
      return error instanceof ApiError && !error.isRetryable;
    }
  }

  function scheduleRetry(): void {
    retryTimer = setTimeout(() => void flush(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function drain(): Promise<void> {
    const finished = new Set<OutboxOperation>();
    const findNext = () => getPending().find((operation) => !finished.has(operation));
    function removeFinished() {
      if (finished.size > 0) discard((operation) => finished.has(operation));
      finished.clear();
    }

    // A change reaches storage before the server, or a restart could forget what it has to delete.
    while (await writeQueue.flush()) {
      const next = findNext();
      if (!next || !isStarted || !(await attemptOperation(next))) break;
      retryDelayMs = INITIAL_RETRY_DELAY_MS;
      finished.add(next);
      if (finished.size >= REMOVAL_BATCH_SIZE) removeFinished();
    }
    removeFinished();
    if (isStarted && findNext()) scheduleRetry();
    activeDrain = null;
  }

  /** Sends now, without waiting for a retry. Resolves when the queue is empty or a send fails. */
  function flush(): Promise<void> {
    clearTimeout(retryTimer);
    return (activeDrain ??= drain());
  }

  function enqueue(operations: readonly OutboxOperation[]): void {
    if (operations.length === 0) return;
    const targets = new Set(operations.map(getTarget));
    const retained = getPending().filter((operation) => !targets.has(getTarget(operation)));
    deviceValues.set(PENDING_OPERATIONS, [...retained, ...operations]);
    void flush();
  }

  /** Starts sending and returns the function that stops it. */
  function start(): () => void {
    isStarted = true;
    void flush();
    return () => {
      isStarted = false;
      clearTimeout(retryTimer);
    };
  }

  return { enqueue, discard, flush, start };
}
