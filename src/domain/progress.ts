import type { Flavor } from './flavor';
import { getFlavorState, hasStatus, type FlavorStates } from './flavor-state';

export interface Progress {
  triedCount: number;
  totalCount: number;
}

/** Tried and total flavors among `flavors`, counting active catalog flavors only. */
export function calculateProgress(flavors: readonly Flavor[], states: FlavorStates): Progress {
  const counted = flavors.filter((flavor) => flavor.active && !flavor.isCustom);
  const tried = counted.filter((flavor) => hasStatus(getFlavorState(states, flavor.id), 'tried'));
  return { triedCount: tried.length, totalCount: counted.length };
}
