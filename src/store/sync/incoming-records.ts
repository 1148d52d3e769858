import { z } from 'zod';

import type { SyncRuntime } from './sync-state';
import { getResetAt, mergeRecords } from '../../domain/records/merge';
import { findDroppedCredentials, getPartialRecordCleanup } from '../../domain/records/reset';
import type { StoredRecord } from '../../domain/records/stored-record';
import type { Unsubscribe } from '../../services/device';
import { removeExportedFiles } from '../backup/exported-files';
import { defineDeviceValue } from '../device-values';
import { PENDING_OPERATIONS, type OutboxOperation } from '../outbox';
import { ACKNOWLEDGED_UNREADABLE_COUNT, RECENTLY_VIEWED } from '../preferences';
import { selectSettings } from '../record-store';

/** Whether the outbox still holds deletions that a reset caused. */
export const IS_SERVER_DELETION_PENDING = defineDeviceValue('serverDeletion', z.boolean(), false);

function hasQueuedDeletions({ deviceValues }: SyncRuntime): boolean {
  return deviceValues
    .get(PENDING_OPERATIONS)
    .some(({ type }) => type === 'deleteAllRatings' || type === 'deleteTierList');
}

/** Clears `IS_SERVER_DELETION_PENDING` when the server has confirmed the last deletion. */
export function watchServerDeletion(runtime: SyncRuntime): Unsubscribe {
  const { deviceValues } = runtime;
  return deviceValues.subscribe(() => {
    if (deviceValues.get(IS_SERVER_DELETION_PENDING) && !hasQueuedDeletions(runtime)) {
      deviceValues.set(IS_SERVER_DELETION_PENDING, false);
    }
  });
}

/** `knownRecords` include other devices' records, which may never have been stored on this one. */
function queueServerDeletions(runtime: SyncRuntime, knownRecords: StoredRecord[], resetAt: number) {
  const { deleteTokensBySlug, deviceKeys } = findDroppedCredentials(knownRecords, resetAt);
  const operations: OutboxOperation[] = [];
  deleteTokensBySlug.forEach((deleteToken, slug) =>
    operations.push({ type: 'deleteTierList', slug, deleteToken }),
  );
  deviceKeys.forEach((deviceKey) => operations.push({ type: 'deleteAllRatings', deviceKey }));
  runtime.outbox.enqueue(operations);
  return operations.length > 0;
}

async function clearDeviceData(runtime: SyncRuntime): Promise<void> {
  const { records, deviceValues, toasts, services } = runtime;
  // An open Undo would write deleted values back.
  toasts.expire();
  records.removeUnreadableRecords();
  deviceValues.set(ACKNOWLEDGED_UNREADABLE_COUNT, 0);
  deviceValues.set(RECENTLY_VIEWED, []);

  const customFlavors = [...records.getState().customFlavor.values()];
  const retainedNames = new Set(customFlavors.flatMap((flavor) => flavor.photoFileNames));
  for (const fileName of await services.photos.listFileNames()) {
    if (!retainedNames.has(fileName)) await services.photos.removePhoto(fileName);
  }
  await removeExportedFiles(runtime);
}

/** Merges `incoming` into the store, and carries out a reset that either side holds. */
export async function applyIncomingRecords(
  runtime: SyncRuntime,
  incoming: readonly StoredRecord[],
): Promise<void> {
  const { records, deviceValues } = runtime;
  const previousState = records.getState();
  const previousResetAt = selectSettings(previousState).resetAt;
  const resetAt = Math.max(previousResetAt, getResetAt(incoming));
  const changedRecords = mergeRecords(previousState.storedRecords, incoming);
  records.replaceRecords(changedRecords);
  if (resetAt === 0) return;

  records.write(getPartialRecordCleanup(changedRecords));
  const knownRecords = [...previousState.storedRecords.values(), ...incoming];
  const hasQueued = queueServerDeletions(runtime, knownRecords, resetAt);
  const isNewReset = resetAt > previousResetAt;
  if (hasQueued || isNewReset) {
    deviceValues.set(IS_SERVER_DELETION_PENDING, hasQueuedDeletions(runtime));
  }
  if (isNewReset) await clearDeviceData(runtime);
}
