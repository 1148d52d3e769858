import type { RecordState } from './record-store';
import type { Runtime } from './runtime';
import { trackEvent } from './usage-events';
import {
  getFlavorState,
  getRatingUpdate,
  getStatusUpdate,
  type Status,
} from '../domain/flavor-state';
import type { Rating } from '../domain/rating';
import type { FlavorState } from '../domain/records/record-kinds';
import { getRecordKey, type RecordChange } from '../domain/records/stored-record';

function updateFlavorState(
  { records, services }: Runtime,
  flavorId: string,
  getUpdate: (state: FlavorState, now: number) => Partial<FlavorState>,
): RecordChange[] {
  const state = getFlavorState(records.getState().flavorState, flavorId);
  const values = getUpdate(state, services.clock.now());
  return records.write([{ kind: 'flavorState', id: flavorId, values }]);
}

export function setStatus(runtime: Runtime, flavorId: string, status: Status, isEnabled: boolean) {
  return updateFlavorState(runtime, flavorId, (state, now) =>
    getStatusUpdate(state, status, isEnabled, now),
  );
}

export function saveRating(runtime: Runtime, flavorId: string, rating: Rating): void {
  updateFlavorState(runtime, flavorId, (state, now) => getRatingUpdate(state, rating, now));
  trackEvent(runtime, 'flavor_rated');
}

/** The undo includes `triedAt`, so that it never restores a rating on an untried flavor. */
export function removeRating(runtime: Runtime, flavorId: string): RecordChange[] {
  const { rating, triedAt } = getFlavorState(runtime.records.getState().flavorState, flavorId);
  if (rating === null) return [];
  updateFlavorState(runtime, flavorId, () => ({ rating: null }));
  return [{ kind: 'flavorState', id: flavorId, values: { rating, triedAt } }];
}

export function saveNote(runtime: Runtime, flavorId: string, note: string): void {
  updateFlavorState(runtime, flavorId, () => ({ note }));
}

/** The newest timestamp of the fields that `changes` would write. */
function getLatestFieldTimestamp({ storedRecords }: RecordState, changes: RecordChange[]): number {
  const timestamps = changes.flatMap((change) => {
    const fields = storedRecords.get(getRecordKey(change))?.fields ?? {};
    const fieldNames = [...Object.keys(change.values ?? fields), 'deleted'];
    return fieldNames.map((name) => fields[name]?.[0]?.updatedAt ?? 0);
  });
  return Math.max(...timestamps);
}

/**
 * Shows `message` with an Undo button that writes `undoChanges`. The toast expires as soon as Undo
 * would overwrite a newer edit. Without changes, as after a double tap, the current toast stays.
 */
export function offerUndo(
  { records, toasts }: Runtime,
  message: string,
  undoChanges: RecordChange[],
  onExpire?: () => void,
): void {
  if (undoChanges.length === 0) return;
  const offeredTimestamp = getLatestFieldTimestamp(records.getState(), undoChanges);
  const unsubscribe = records.subscribe((state) => {
    if (getLatestFieldTimestamp(state, undoChanges) !== offeredTimestamp) toasts.expire();
  });
  toasts.show({
    message,
    onUndo() {
      unsubscribe();
      records.write(undoChanges);
    },
    onExpire() {
      unsubscribe();
      onExpire?.();
    },
  });
}
