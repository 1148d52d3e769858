import { getFlavorsWithStatus } from './collection';
import { compareByName, type Flavor } from './flavor';
import type { FlavorStates } from './flavor-state';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** The local date at `timestamp`, as the number of days since 1970-01-01. */
export function getEpochDay(timestamp: number): number {
  const date = new Date(timestamp);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MILLISECONDS_PER_DAY;
}

/** The favorites or, if there are none, the tried flavors, by name. */
export function listDailyCandidates(
  flavorsById: ReadonlyMap<string, Flavor>,
  states: FlavorStates,
): Flavor[] {
  const favorites = getFlavorsWithStatus(flavorsById, states, 'favorite');
  const candidates =
    favorites.length > 0 ? favorites : getFlavorsWithStatus(flavorsById, states, 'tried');
  return candidates.sort(compareByName);
}

/** Rotates through `candidates`, so that each is chosen once before any is repeated. */
export function selectFlavorOfTheDay(candidates: Flavor[], epochDay: number): Flavor | undefined {
  return candidates[epochDay % candidates.length];
}
