import type { Category } from './catalog';
import type { Flavor } from './flavor';
import { getFlavorState, hasStatus, hasUserData, type FlavorStates } from './flavor-state';

export interface FlavorFilters {
  categories: Category[];
  brandIds: string[];
  isLimited: boolean;
  isUntried: boolean;
}

export const NO_FILTERS: FlavorFilters = {
  categories: [],
  brandIds: [],
  isLimited: false,
  isUntried: false,
};

export function hasFilters({ categories, brandIds, isLimited, isUntried }: FlavorFilters): boolean {
  return categories.length > 0 || brandIds.length > 0 || isLimited || isUntried;
}

/** Values within one filter are alternatives; a flavor has to pass every filter. */
export function filterFlavors(
  flavors: readonly Flavor[],
  filters: FlavorFilters,
  states: FlavorStates,
): readonly Flavor[] {
  if (!hasFilters(filters)) return flavors;
  const { categories, brandIds, isLimited, isUntried } = filters;
  return flavors.filter(
    (flavor) =>
      (categories.length === 0 || categories.includes(flavor.category)) &&
      (brandIds.length === 0 || brandIds.includes(flavor.brandId ?? '')) &&
      (!isLimited || flavor.limited) &&
      (!isUntried || !hasStatus(getFlavorState(states, flavor.id), 'tried')),
  );
}

/** Without a query, a discontinued flavor is listed only if it is in the user's records. */
export function omitDiscontinued(flavors: readonly Flavor[], states: FlavorStates): Flavor[] {
  return flavors.filter(
    (flavor) => flavor.active || hasUserData(getFlavorState(states, flavor.id)),
  );
}

/** Adds `item` to a selection, or removes it if it is there. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}
