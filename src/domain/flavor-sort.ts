import { compareByName, type Flavor } from './flavor';
import { getFlavorState, type FlavorStates } from './flavor-state';
import { calculateScore, getChoices } from './rating';

export const FLAVOR_SORTS = ['newest', 'name', 'score'] as const;

export type FlavorSort = (typeof FLAVOR_SORTS)[number];

/** Highest score first; ties go to taste up, more components, favorite, then name. Unrated last. */
export function sortByScore(flavors: readonly Flavor[], states: FlavorStates): Flavor[] {
  const entries = flavors.map((flavor) => {
    const { rating, favorite } = getFlavorState(states, flavor.id);
    return {
      flavor,
      score: calculateScore(rating) ?? -1,
      tasteUp: Number(rating?.taste === 'up'),
      choiceCount: rating ? getChoices(rating).length : 0,
      favorite: Number(favorite),
    };
  });
  entries.sort(
    (left, right) =>
      right.score - left.score ||
      right.tasteUp - left.tasteUp ||
      right.choiceCount - left.choiceCount ||
      right.favorite - left.favorite ||
      compareByName(left.flavor, right.flavor),
  );
  return entries.map((entry) => entry.flavor);
}

export function sortFlavors(
  flavors: readonly Flavor[],
  sort: FlavorSort,
  states: FlavorStates,
): Flavor[] {
  switch (sort) {
    case 'name':
      return [...flavors].sort(compareByName);
    case 'newest':
      return [...flavors].sort(
        (left, right) => right.createdAt - left.createdAt || compareByName(left, right),
      );
    case 'score':
      return sortByScore(flavors, states);
  }
}
