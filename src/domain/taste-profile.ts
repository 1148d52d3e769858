import { CATEGORIES, type Brand } from './catalog';
import type { Flavor } from './flavor';
import type { FlavorStates } from './flavor-state';
import { calculateProgress } from './progress';
import { LEVELS } from './rating';
import { calculateTagWeights, type RatedFlavor } from './recommendations';
import { compareText } from './text';
import { getTierForScore, TIERS } from './tier';

const MAX_TAG_COUNT = 5;

export type Level = (typeof LEVELS)[number];

export interface TagPreference {
  tagId: string;
  /** The sum of (score − 5) over the rated flavors with the tag. */
  points: number;
}

export interface Tendency {
  counts: Record<Level, number>;
  totalCount: number;
  /** Null unless one level was chosen more often than each other. */
  prevailingLevel: Level | null;
}

/** The most liked and the most disliked tags, the strongest first. */
export function getTagPreferences(ratedFlavors: readonly RatedFlavor[]) {
  const preferences = [...calculateTagWeights(ratedFlavors)]
    .map(([tagId, tenths]): TagPreference => ({ tagId, points: tenths / 10 }))
    .sort(
      (left, right) =>
        Math.abs(right.points) - Math.abs(left.points) || compareText(left.tagId, right.tagId),
    );
  return {
    liked: preferences.filter(({ points }) => points > 0).slice(0, MAX_TAG_COUNT),
    disliked: preferences.filter(({ points }) => points < 0).slice(0, MAX_TAG_COUNT),
  };
}

export function calculateAverageScore(ratedFlavors: readonly RatedFlavor[]): number {
  return ratedFlavors.reduce((sum, { score }) => sum + score, 0) / ratedFlavors.length;
}

export function countRatingsByTier(ratedFlavors: readonly RatedFlavor[]) {
  const tiers = ratedFlavors.map(({ score }) => getTierForScore(score));
  return TIERS.map((tier) => ({ tier, count: tiers.filter((other) => other === tier).length }));
}

export function calculateTendency(
  ratedFlavors: readonly RatedFlavor[],
  component: 'sweet' | 'sour',
): Tendency {
  const counts = { low: 0, right: 0, high: 0 };
  for (const { rating } of ratedFlavors) {
    const level = rating[component];
    if (level !== null) counts[level] += 1;
  }
  const prevailingLevel = LEVELS.find((level) =>
    LEVELS.every((other) => other === level || counts[level] > counts[other]),
  );
  const totalCount = counts.low + counts.right + counts.high;
  return { counts, totalCount, prevailingLevel: prevailingLevel ?? null };
}

/** The progress in each category that has flavors. */
export function calculateCategoryProgress(flavors: readonly Flavor[], states: FlavorStates) {
  return CATEGORIES.map((category) => {
    const categoryFlavors = flavors.filter((flavor) => flavor.category === category);
    return { category, ...calculateProgress(categoryFlavors, states) };
  }).filter(({ totalCount }) => totalCount > 0);
}

/** The progress of each brand that has flavors: the most tried first, then the largest. */
export function calculateBrandProgress(
  brands: readonly Brand[],
  flavors: readonly Flavor[],
  states: FlavorStates,
) {
  const flavorsByBrandId = new Map<string | null, Flavor[]>(brands.map(({ id }) => [id, []]));
  for (const flavor of flavors) flavorsByBrandId.get(flavor.brandId)?.push(flavor);
  return brands
    .map((brand) => ({ brand, ...calculateProgress(flavorsByBrandId.get(brand.id) ?? [], states) }))
    .filter(({ totalCount }) => totalCount > 0)
    .sort(
      (left, right) => right.triedCount - left.triedCount || right.totalCount - left.totalCount,
    );
}
