import type { ChartItem } from './ChartRow';
import type { Flavor } from '../../domain/flavor';
import { sortByScore } from '../../domain/flavor-sort';
import type { FlavorStates } from '../../domain/flavor-state';
import type { RatedFlavor } from '../../domain/recommendations';
import type { Chart, ChartFilter } from '../../services/api/api';

const CHART_LENGTH = 50;

export function createOwnItems(
  ratedFlavors: readonly RatedFlavor[],
  states: FlavorStates,
  { brandId, category }: ChartFilter,
): ChartItem[] {
  const flavors = ratedFlavors
    .map(({ flavor }) => flavor)
    .filter((flavor) => brandId === undefined || flavor.brandId === brandId)
    .filter((flavor) => category === undefined || flavor.category === category);
  return sortByScore(flavors, states)
    .slice(0, CHART_LENGTH)
    .map((flavor, index) => ({ rank: index + 1, flavor }));
}

/** Skips a flavor that the cached catalog lacks; the others keep the server's ranks. */
export function createCommunityItems(
  entries: Chart['entries'],
  flavorsById: ReadonlyMap<string, Flavor>,
): ChartItem[] {
  return entries.flatMap(({ flavorId, average, count }, index) => {
    const flavor = flavorsById.get(flavorId);
    return flavor ? { rank: index + 1, flavor, community: { average, count } } : [];
  });
}
