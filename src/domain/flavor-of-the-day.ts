import { compareByName, type Flavor } from './flavor';
import { hasStatus, type FlavorStates, type Status } from './flavor-state';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

type FlavorsById = ReadonlyMap<string, Flavor>;

/** The local date at `timestamp`, as the number of days since 1970-01-01. */
export function getEpochDay(timestamp: number): number {
  const date = new Date(timestamp);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MILLISECONDS_PER_DAY;
}

/** The flavors that have `status`, by name. */
export function listFlavorsByStatus(
  flavorsById: FlavorsById,
  states: FlavorStates,
  status: Status,
): Flavor[] {
  return [...states]
    .filter(([, state]) => hasStatus(state, status))
    .flatMap(([flavorId]) => flavorsById.get(flavorId) ?? [])
    .sort(compareByName);
}

/** The favorites or, if there are none, the tried flavors. */
export function listDailyCandidates(flavorsById: FlavorsById, states: FlavorStates): Flavor[] {
  const favorites = listFlavorsByStatus(flavorsById, states, 'favorite');
  return favorites.length > 0 ? favorites : listFlavorsByStatus(flavorsById, states, 'tried');
}

/** Rotates through `candidates`, so that each is chosen once before any is repeated. */
export function selectFlavorOfTheDay(candidates: Flavor[], epochDay: number): Flavor | undefined {
  return candidates[epochDay % candidates.length];
}
