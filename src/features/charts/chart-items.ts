import type { Flavor } from '../../domain/flavor';
import { sortByScore } from '../../domain/flavor-sort';
import type { FlavorStates } from '../../domain/flavor-state';
import type { RatedFlavor } from '../../domain/recommendations';
import type { Chart, ChartFilter } from '../../services/api/api';

const CHART_LENGTH = 50;

export interface ChartItem {
  rank: number;
  flavor: Flavor;
  score: number;
  /** The number of community ratings behind `score`; null for the user's own score. */
  ratingCount: number | null;
}

export function createOwnItems(
  ratedFlavors: readonly RatedFlavor[],
  states: FlavorStates,
  { brandId, category }: ChartFilter,
): ChartItem[] {
  const flavors = ratedFlavors
    .map(({ flavor }) => flavor)
    .filter((flavor) => brandId === undefined || flavor.brandId === brandId)
    .filter((flavor) => category === undefined || flavor.category === category);
  const scoresById = new Map(ratedFlavors.map(({ flavor, score }) => [flavor.id, score]));
  return sortByScore(flavors, states)
    .slice(0, CHART_LENGTH)
    .map((flavor, index) => ({
      rank: index + 1,
      flavor,
      score: scoresById.get(flavor.id)!,
      ratingCount: null,
    }));
}

/** Skips a flavor that the cached catalog lacks; the others keep the server's ranks. */
export function createCommunityItems(
  entries: Chart['entries'],
  flavorsById: ReadonlyMap<string, Flavor>,
): ChartItem[] {
  return entries.flatMap(({ flavorId, average, count }, index) => {
    const flavor = flavorsById.get(flavorId);
    return flavor ? { rank: index + 1, flavor, score: average, ratingCount: count } : [];
  });
}
