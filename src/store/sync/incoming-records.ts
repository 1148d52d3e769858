import { z } from 'zod';

import type { SyncRuntime } from './sync-state';
import { getResetAt, mergeRecords } from '../../domain/records/merge';
import { findDroppedCredentials, getPartialRecordCleanup } from '../../domain/records/reset';
import { getRestorations } from '../../domain/records/restoration';
import { getRecordKey, type StoredRecord } from '../../domain/records/stored-record';
import type { Unsubscribe } from '../../services/device';
import { getImportsAfterReset, IMPORT_TIMES } from '../backup/import-times';
import { LAST_PICK } from '../collection-actions';
import { defineDeviceValue } from '../device-values';
import { PENDING_OPERATIONS, type OutboxOperation } from '../outbox';
import { removeUnusedPhotos } from '../photo-cleanup';
import { ACKNOWLEDGED_UNREADABLE_COUNT, RECENTLY_VIEWED } from '../preferences';
import { selectSettings } from '../record-store';
import { getShareLinkSlugs, revokeShareLinks } from '../share-links';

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

/** A link can be later than a reset that drops its list, and no screen could revoke it then. */
function revokeLinksOfDroppedLists(runtime: SyncRuntime, knownRecords: StoredRecord[]): void {
  const { storedRecords, shareLink } = runtime.records.getState();
  const slugs = knownRecords
    .filter((record) => record.kind === 'tierList' && !storedRecords.has(getRecordKey(record)))
    .flatMap((list) => getShareLinkSlugs(shareLink, list.id));
  revokeShareLinks(runtime, slugs);
}

async function clearDeviceData(runtime: SyncRuntime): Promise<void> {
  const { records, deviceValues, toasts, services } = runtime;
  // An open Undo would write deleted values back.
  toasts.expire();
  records.removeUnreadableRecords();
  deviceValues.set(ACKNOWLEDGED_UNREADABLE_COUNT, 0);
  deviceValues.set(RECENTLY_VIEWED, []);
  deviceValues.set(LAST_PICK, null);
  deviceValues.set(IMPORT_TIMES, {});

  await services.sharing.removeSharedFiles();
  const failureCount = await removeUnusedPhotos(runtime, await services.photos.listFileNames());
  if (failureCount > 0) throw new Error(`cannot remove ${failureCount} photos`);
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
  const isNewReset = resetAt > previousResetAt;
  const laterImports = isNewReset ? getImportsAfterReset(runtime, resetAt) : [];
  const changedRecords = mergeRecords(previousState.storedRecords, [...incoming, ...laterImports]);
  const knownRecords = [...previousState.storedRecords.values(), ...incoming];
  records.replaceRecords(changedRecords);
  records.write(getRestorations(changedRecords, knownRecords));
  if (resetAt === 0) return;

  records.write(getPartialRecordCleanup(changedRecords));
  revokeLinksOfDroppedLists(runtime, knownRecords);
  const hasQueued = queueServerDeletions(runtime, knownRecords, resetAt);
  if (hasQueued || isNewReset) {
    deviceValues.set(IS_SERVER_DELETION_PENDING, hasQueuedDeletions(runtime));
  }
  if (isNewReset) await clearDeviceData(runtime);
}
