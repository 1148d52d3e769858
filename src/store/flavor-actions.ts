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
import type { RecordChange } from '../domain/records/stored-record';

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

export function removeRating(runtime: Runtime, flavorId: string) {
  return updateFlavorState(runtime, flavorId, () => ({ rating: null }));
}

export function saveNote(runtime: Runtime, flavorId: string, note: string): void {
  updateFlavorState(runtime, flavorId, () => ({ note }));
}

/** Shows `message` with an Undo button that writes `undoChanges`. */
export function offerUndo(
  { records, toasts }: Runtime,
  message: string,
  undoChanges: RecordChange[],
  onExpire?: () => void,
): void {
  toasts.show({ message, onUndo: () => records.write(undoChanges), onExpire });
}
