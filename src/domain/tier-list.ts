import { z } from 'zod';

import { compareByName, type Flavor } from './flavor';
import { getFlavorState, hasStatus, type FlavorStates } from './flavor-state';
import { calculateScore } from './rating';
import type { TierList } from './records/record-kinds';
import { getTierForScore, TIERS, type Tier } from './tier';

export const MAX_TIER_LISTS = 20;
export const MAX_TIER_LIST_NAME_LENGTH = 60;

export const tierListNameSchema = z.string().trim().min(1).max(MAX_TIER_LIST_NAME_LENGTH);

export type TierRows = TierList['rows'];
export type TierScope = TierList['scope'];

/** The fields of a tier list that the editor changes. */
export type Ranking = Pick<TierList, 'rows' | 'extraFlavorIds'>;

export interface FlavorRow {
  tier: Tier;
  flavors: Flavor[];
}

/** The `index` that appends to a tier. */
export const END_INDEX = Infinity;

/** `index` counts the known flavors of the tier, without the flavor that is being moved. */
export interface TierPosition {
  tier: Tier;
  index: number;
}

export type FlavorsById = ReadonlyMap<string, Flavor>;

function getRowIds(rows: TierRows, tier: Tier): string[] {
  return rows.find((row) => row.tier === tier)?.flavorIds ?? [];
}

function mapRows(rows: TierRows, getIds: (flavorIds: string[], tier: Tier) => string[]): TierRows {
  return TIERS.map((tier) => ({ tier, flavorIds: getIds(getRowIds(rows, tier), tier) }));
}

/** All six rows. An id that is not in `flavorsById` stays in the record but is not shown. */
export function resolveRows(rows: TierRows, flavorsById: FlavorsById): FlavorRow[] {
  return TIERS.map((tier) => ({
    tier,
    flavors: getRowIds(rows, tier).flatMap((id) => flavorsById.get(id) ?? []),
  }));
}

export function countFlavors(rows: readonly FlavorRow[]): number {
  return rows.reduce((count, row) => count + row.flavors.length, 0);
}

export function findPosition(rows: readonly FlavorRow[], flavorId: string): TierPosition | null {
  for (const { tier, flavors } of rows) {
    const index = flavors.findIndex((flavor) => flavor.id === flavorId);
    if (index !== -1) return { tier, index };
  }
  return null;
}

export function isInScope(flavor: Flavor, scope: TierScope, states: FlavorStates): boolean {
  if (scope.type === 'brand' && flavor.brandId !== scope.brandId) return false;
  if (scope.type === 'category' && flavor.category !== scope.category) return false;
  return hasStatus(getFlavorState(states, flavor.id), 'tried');
}

/** The unplaced flavors: added ones, newest first, then the tried ones in scope, by name. */
export function getPoolFlavors(
  { rows, scope, extraFlavorIds }: Ranking & Pick<TierList, 'scope'>,
  flavorsById: FlavorsById,
  states: FlavorStates,
): Flavor[] {
  const resolveIds = (ids: string[]) => ids.flatMap((id) => flavorsById.get(id) ?? []);
  const placedIds = new Set(rows.flatMap((row) => row.flavorIds));
  const scopedFlavors = resolveIds([...states.keys()])
    .filter((flavor) => isInScope(flavor, scope, states))
    .sort(compareByName);
  return [...new Set([...resolveIds(extraFlavorIds), ...scopedFlavors])].filter(
    (flavor) => !placedIds.has(flavor.id),
  );
}

export function removeFromRows(rows: TierRows, flavorId: string): TierRows {
  return mapRows(rows, (flavorIds) => flavorIds.filter((id) => id !== flavorId));
}

/** Moves `flavorId` to `position`, or inserts it there. */
export function placeFlavor(
  rows: TierRows,
  flavorId: string,
  position: TierPosition,
  flavorsById: FlavorsById,
): TierRows {
  return mapRows(removeFromRows(rows, flavorId), (flavorIds, tier) => {
    if (tier !== position.tier) return flavorIds;
    const nextId = flavorIds.filter((id) => flavorsById.has(id))[position.index];
    const index = nextId === undefined ? flavorIds.length : flavorIds.indexOf(nextId);
    return [...flavorIds.slice(0, index), flavorId, ...flavorIds.slice(index)];
  });
}

export function removeFlavor({ rows, extraFlavorIds }: Ranking, flavorId: string): Ranking {
  return {
    rows: removeFromRows(rows, flavorId),
    extraFlavorIds: extraFlavorIds.filter((id) => id !== flavorId),
  };
}

/** Moves `flavorId` to the start of the pool, whether or not it is in the list's scope. */
export function moveToPool(ranking: Ranking, flavorId: string): Ranking {
  const { rows, extraFlavorIds } = removeFlavor(ranking, flavorId);
  return { rows, extraFlavorIds: [flavorId, ...extraFlavorIds] };
}

/** The `flavorIds` that have a score, best first; equal scores keep their order. */
function rankByScore(flavorIds: readonly string[], states: FlavorStates) {
  return flavorIds
    .flatMap((id) => {
      const score = calculateScore(getFlavorState(states, id).rating);
      return score === null ? [] : [{ id, score, tier: getTierForScore(score) }];
    })
    .sort((left, right) => right.score - left.score);
}

/** Appends each of `poolIds` that has a score to the tier of that score. */
export function autoFillRows(rows: TierRows, poolIds: string[], states: FlavorStates): TierRows {
  const entries = rankByScore(poolIds, states);
  return mapRows(rows, (flavorIds, tier) => [
    ...flavorIds,
    ...entries.filter((entry) => entry.tier === tier).map((entry) => entry.id),
  ]);
}

/** Sorts the placed flavors by score. One without a score stays in its tier, at the end. */
export function sortRowsByScore(rows: TierRows, states: FlavorStates): TierRows {
  const placedIds = rows.flatMap((row) => row.flavorIds);
  const entries = rankByScore(placedIds, states);
  const scoredIds = new Set(entries.map((entry) => entry.id));
  return mapRows(rows, (flavorIds, tier) => [
    ...entries.filter((entry) => entry.tier === tier).map((entry) => entry.id),
    ...flavorIds.filter((id) => !scoredIds.has(id)),
  ]);
}

/** `formatName(name)`, with `name` shortened by whole characters until the result is valid. */
export function getCopyName(name: string, formatName: (name: string) => string): string {
  const characters = [...name];
  while (formatName(characters.join('')).length > MAX_TIER_LIST_NAME_LENGTH) characters.pop();
  return formatName(characters.join(''));
}
