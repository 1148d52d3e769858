import type { Flavor } from './flavor';
import { FLAVOR_SORTS, sortFlavors } from './flavor-sort';
import { getFlavorState, hasStatus, type FlavorStates, type Status } from './flavor-state';

export const COLLECTION_SORTS = ['triedAt', ...FLAVOR_SORTS] as const;

export type CollectionSort = (typeof COLLECTION_SORTS)[number];

/** The flavors that have `status`. A state whose flavor is unknown on this device is omitted. */
export function getFlavorsWithStatus(
  flavorsById: ReadonlyMap<string, Flavor>,
  states: FlavorStates,
  status: Status,
): Flavor[] {
  return [...states].flatMap(([id, state]) =>
    hasStatus(state, status) ? (flavorsById.get(id) ?? []) : [],
  );
}

/** `triedAt` puts the most recently tried flavor first, and untried flavors last by name. */
export function sortCollection(
  flavors: readonly Flavor[],
  sort: CollectionSort,
  states: FlavorStates,
): Flavor[] {
  if (sort !== 'triedAt') return sortFlavors(flavors, sort, states);
  const getTriedAt = (flavor: Flavor) => getFlavorState(states, flavor.id).triedAt ?? 0;
  return sortFlavors(flavors, 'name', states).sort(
    (left, right) => getTriedAt(right) - getTriedAt(left),
  );
}
