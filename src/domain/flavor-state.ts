import { calculateScore, type Rating } from './rating';
import { RECORD_DEFAULTS, type FlavorState } from './records/record-kinds';

export type FlavorStates = ReadonlyMap<string, FlavorState>;

export const STATUSES = ['tried', 'wishlist', 'inStock', 'favorite'] as const;

export type Status = (typeof STATUSES)[number];

export function getFlavorState(states: FlavorStates, flavorId: string): FlavorState {
  return states.get(flavorId) ?? RECORD_DEFAULTS.flavorState;
}

export function hasStatus(state: FlavorState, status: Status): boolean {
  return status === 'tried' ? state.triedAt !== null : state[status];
}

/** Whether the user has recorded anything about the flavor. */
export function hasUserData(state: FlavorState): boolean {
  return (
    state.rating !== null || state.note !== '' || STATUSES.some((name) => hasStatus(state, name))
  );
}

/** The fields to write for switching `status`. A flavor that is not tried has no rating. */
export function getStatusUpdate(
  state: FlavorState,
  status: Status,
  isEnabled: boolean,
  now: number,
): Partial<FlavorState> {
  if (status !== 'tried') return { [status]: isEnabled };
  if (!isEnabled) return { triedAt: null, rating: null };
  return state.triedAt === null ? { triedAt: now, wishlist: false } : {};
}

/** The fields to write for saving `rating`. A rating with no component leaves tried unchanged. */
export function getRatingUpdate(
  state: FlavorState,
  rating: Rating,
  now: number,
): Partial<FlavorState> {
  if (calculateScore(rating) === null) return { rating: null };
  return { rating, ...getStatusUpdate(state, 'tried', true, now) };
}
