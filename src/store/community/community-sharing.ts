import { z } from 'zod';

import { collectContributions, diffMaps, type Contributions } from '../../domain/contributions';
import type { Unsubscribe } from '../../services/device';
import { defineDeviceValue } from '../device-values';
import type { OutboxOperation } from '../outbox';
import { selectSettings, type RecordState } from '../record-store';
import type { Runtime } from '../runtime';
import { combineSubscriptions } from '../subscriptions';

const queuedSchema = z.object({
  deviceKey: z.string(),
  scores: z.array(z.tuple([z.string(), z.number()])),
  barcodes: z.array(z.tuple([z.string(), z.string()])),
});

/** What the server holds for `deviceKey` once the outbox is empty. Null while nothing is shared. */
const QUEUED_CONTRIBUTIONS = defineDeviceValue('contributions', queuedSchema.nullable(), null);

function createOperations(deviceKey: string, previous: Contributions, current: Contributions) {
  const scores = diffMaps(previous.scores, current.scores);
  const barcodes = diffMaps(previous.barcodes, current.barcodes);
  const operations: OutboxOperation[] = [];
  for (const flavorId of scores.removedKeys) {
    operations.push({ type: 'deleteRating', deviceKey, flavorId });
  }
  for (const [flavorId, score] of scores.updatedEntries) {
    operations.push({ type: 'putRating', deviceKey, flavorId, score });
  }
  for (const code of barcodes.removedKeys) {
    operations.push({ type: 'withdrawBarcode', deviceKey, code });
  }
  for (const [code, flavorId] of barcodes.updatedEntries) {
    operations.push({ type: 'submitBarcode', deviceKey, code, flavorId });
  }
  return operations;
}

function withdrawContributions({ outbox, deviceValues }: Runtime, deviceKey: string): void {
  outbox.discard((operation) => 'deviceKey' in operation && operation.deviceKey === deviceKey);
  outbox.enqueue([{ type: 'deleteAllRatings', deviceKey }]);
  deviceValues.set(QUEUED_CONTRIBUTIONS, null);
}

function queueContributions(runtime: Runtime, deviceKey: string): void {
  const { records, flavors, deviceValues, outbox } = runtime;
  const queued = deviceValues.get(QUEUED_CONTRIBUTIONS);
  const previous = { scores: new Map(queued?.scores), barcodes: new Map(queued?.barcodes) };
  const current = collectContributions(
    records.getState(),
    flavors.getState().flavorsById,
    previous,
  );
  const operations = createOperations(deviceKey, previous, current);
  if (queued && operations.length === 0) return;
  outbox.enqueue(operations);
  deviceValues.set(QUEUED_CONTRIBUTIONS, {
    deviceKey,
    scores: [...current.scores],
    barcodes: [...current.barcodes],
  });
}

/** Synchronous, so that the outbox and `QUEUED_CONTRIBUTIONS` are stored in one write. */
function reconcileContributions(runtime: Runtime): void {
  const { records, deviceValues, services } = runtime;
  if (selectSettings(records.getState()).community && !getActiveKey(records.getState())) {
    records.writeSettings({ deviceKey: services.random.createUuid() });
  }
  const activeKey = getActiveKey(records.getState());
  const queuedKey = deviceValues.get(QUEUED_CONTRIBUTIONS)?.deviceKey;
  if (queuedKey && queuedKey !== activeKey) withdrawContributions(runtime, queuedKey);
  if (activeKey) queueContributions(runtime, activeKey);
}

function getActiveKey(state: RecordState): string | null {
  const { community, deviceKey } = selectSettings(state);
  return community ? deviceKey : null;
}

/** Compares references only, because every keystroke in a note changes a flavor state. */
function hasRatingChanged({ flavorState }: RecordState, previous: RecordState): boolean {
  if (flavorState === previous.flavorState) return false;
  let hasChanged = flavorState.size !== previous.flavorState.size;
  flavorState.forEach(({ rating }, flavorId) => {
    hasChanged ||= rating !== previous.flavorState.get(flavorId)?.rating;
  });
  return hasChanged;
}

/**
 * Keeps the server's rows equal to the records. The operations are derived from the records, not
 * queued by actions, so that Undo, import, sync and a reset need no code of their own.
 */
export function startCommunitySharing(runtime: Runtime): Unsubscribe {
  reconcileContributions(runtime);
  return combineSubscriptions([
    runtime.flavors.subscribe(() => reconcileContributions(runtime)),
    runtime.records.subscribe((state, previous) => {
      const hasContributionChanged =
        selectSettings(state).community &&
        (state.barcode !== previous.barcode || hasRatingChanged(state, previous));
      if (hasContributionChanged || state.settings !== previous.settings) {
        reconcileContributions(runtime);
      }
    }),
  ]);
}
