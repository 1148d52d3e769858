import { z } from 'zod';

import { defineDeviceValue } from './device-values';
import type { RecordState } from './record-store';
import type { Runtime } from './runtime';
import { combineSubscriptions, subscribeDebounced } from './subscriptions';
import { canCreateTierList, createTierList } from './tier-list-actions';
import { UNDO_DURATION_MS } from './toast-store';
import { getRecordKey, isDeleted } from '../domain/records/stored-record';
import { copySnapshot, hashSnapshot, type TierSnapshot } from '../domain/tier-snapshot';
import type { Unsubscribe } from '../services/device';

const CLEANUP_DELAY_MS = UNDO_DURATION_MS + 2_000;

/** Whether the user has confirmed the notice of what a link makes public. */
export const SHARE_NOTICE_ACCEPTED = defineDeviceValue('shareNoticeAccepted', z.boolean(), false);

export function getShareLinkSlugs(links: RecordState['shareLink'], tierListId: string): string[] {
  return [...links].filter(([, link]) => link.tierListId === tierListId).map(([slug]) => slug);
}

/** Resolves to the URL of the list's link to `snapshot`, creating the link if there is none. */
export async function publishSnapshot(
  { records, services }: Runtime,
  tierListId: string,
  snapshot: TierSnapshot,
): Promise<string> {
  const contentHash = hashSnapshot(snapshot);
  const existingLink = [...records.getState().shareLink.values()].find(
    (link) => link.tierListId === tierListId && link.contentHash === contentHash,
  );
  if (existingLink) return existingLink.url;

  const { slug, url, deleteToken } = await services.api.createTierList(snapshot);
  const values = { tierListId, url, deleteToken, contentHash };
  records.write([{ kind: 'shareLink', id: slug, values }]);
  return url;
}

/**
 * Queues the removal of the links `slugs` from the server and deletes their records. The outbox
 * retains each delete token until the server confirms.
 */
export function revokeShareLinks(
  { records, outbox }: Pick<Runtime, 'records' | 'outbox'>,
  slugs: readonly string[],
): void {
  const links = [...records.getState().shareLink].filter(([slug]) => slugs.includes(slug));
  outbox.enqueue(
    links.map(([slug, { deleteToken }]) => ({ type: 'deleteTierList', slug, deleteToken })),
  );
  records.write(links.map(([slug]) => ({ kind: 'shareLink', id: slug, values: null })));
}

/** Only a tombstone counts: a link can arrive through sync before its list. */
function findLinksOfDeletedLists({ shareLink, storedRecords }: RecordState): string[] {
  return [...shareLink].flatMap(([slug, { tierListId }]) => {
    const list = storedRecords.get(getRecordKey({ kind: 'tierList', id: tierListId }));
    return list && isDeleted(list) ? [slug] : [];
  });
}

async function revokeLinksOfDeletedLists(runtime: Runtime): Promise<void> {
  const expiredSlugs = findLinksOfDeletedLists(runtime.records.getState());
  if (expiredSlugs.length === 0) return;
  // The deletion may have been undone on another device.
  await runtime.sync.syncNow();
  const slugs = findLinksOfDeletedLists(runtime.records.getState());
  revokeShareLinks(
    runtime,
    slugs.filter((slug) => expiredSlugs.includes(slug)),
  );
}

/** Revokes the links of deleted lists, after launch and after lists or links have changed. */
export function startShareLinkCleanup(runtime: Runtime): Unsubscribe {
  const subscribe = (listener: () => void) =>
    runtime.records.subscribe((state, previous) => {
      if (state.tierList !== previous.tierList || state.shareLink !== previous.shareLink)
        listener();
    });
  let isPostponed = false;

  // An accessibility setting can keep Undo on screen for longer than the delay.
  function cleanUpUnlessUndoIsOffered() {
    isPostponed = runtime.toasts.getState().toast?.onUndo !== undefined;
    if (!isPostponed) void revokeLinksOfDeletedLists(runtime);
  }

  return combineSubscriptions([
    subscribeDebounced([{ subscribe }], CLEANUP_DELAY_MS, cleanUpUnlessUndoIsOffered),
    runtime.toasts.subscribe(() => {
      if (isPostponed) cleanUpUnlessUndoIsOffered();
    }),
  ]);
}

/** Returns the id of the new list, or null, having changed nothing, if no list can be added. */
export function saveSnapshotCopy(runtime: Runtime, snapshot: TierSnapshot): string | null {
  if (!canCreateTierList(runtime)) return null;
  const { clock, random } = runtime.services;
  const { flavorsById } = runtime.flavors.getState();
  const { rows, customFlavors } = copySnapshot(snapshot, flavorsById, () => random.createUuid());
  runtime.records.write(
    [...customFlavors].map(([id, flavor]) => ({
      kind: 'customFlavor',
      id,
      values: { ...flavor, createdAt: clock.now() },
    })),
  );
  return createTierList(runtime, { name: snapshot.name, rows });
}
