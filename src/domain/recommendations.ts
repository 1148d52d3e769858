import { compareByName, type Flavor } from './flavor';
import { getFlavorState, hasStatus, type FlavorStates } from './flavor-state';
import { calculateScore, type Rating } from './rating';

export const MIN_RATING_COUNT = 3;

const MAX_SUGGESTIONS = 10;
const NEUTRAL_SCORE = 5;

export interface RatedFlavor {
  flavor: Flavor;
  rating: Rating;
  score: number;
}

export interface Recommendation {
  flavor: Flavor;
  reasonTagId: string;
}

export function getRatedFlavors(flavorsById: ReadonlyMap<string, Flavor>, states: FlavorStates) {
  const ratedFlavors: RatedFlavor[] = [];
  states.forEach(({ rating }, flavorId) => {
    const flavor = flavorsById.get(flavorId);
    const score = calculateScore(rating);
    if (flavor && rating && score !== null) ratedFlavors.push({ flavor, rating, score });
  });
  return ratedFlavors;
}

/** Each tag's sum of (score − 5), in integer tenths, so that opposite scores cancel exactly. */
export function calculateTagWeights(ratedFlavors: readonly RatedFlavor[]): Map<string, number> {
  const weights = new Map<string, number>();
  for (const { flavor, score } of ratedFlavors) {
    const tenths = Math.round((score - NEUTRAL_SCORE) * 10);
    for (const tagId of flavor.tags) weights.set(tagId, (weights.get(tagId) ?? 0) + tenths);
  }
  return weights;
}

/** The untried, active catalog flavors with the highest positive relevance; ties go by name. */
function selectSuggestions(
  flavors: readonly Flavor[],
  states: FlavorStates,
  getRelevance: (flavor: Flavor) => number,
): Flavor[] {
  const top: { flavor: Flavor; relevance: number }[] = [];
  // Rises once `top` is full, so that most flavors cost one comparison and are never sorted.
  let minRelevance = Number.MIN_VALUE;
  flavors.forEach((flavor) => {
    const relevance = getRelevance(flavor);
    if (relevance < minRelevance || !flavor.active || flavor.isCustom) return;
    if (hasStatus(getFlavorState(states, flavor.id), 'tried')) return;
    const index = top.findIndex(
      (other) => (other.relevance - relevance || compareByName(flavor, other.flavor)) < 0,
    );
    top.splice(index === -1 ? top.length : index, 0, { flavor, relevance });
    top.splice(MAX_SUGGESTIONS);
    minRelevance = top[MAX_SUGGESTIONS - 1]?.relevance ?? minRelevance;
  });
  return top.map(({ flavor }) => flavor);
}

/** Ranks by the sum of tag weights. The reason is the flavor's tag with the highest weight. */
export function recommendFlavors(
  flavors: readonly Flavor[],
  states: FlavorStates,
  ratedFlavors: readonly RatedFlavor[],
): Recommendation[] {
  if (ratedFlavors.length < MIN_RATING_COUNT) return [];
  const weights = calculateTagWeights(ratedFlavors);
  const getWeight = (tagId: string) => weights.get(tagId) ?? 0;
  const addWeight = (sum: number, tagId: string) => sum + (weights.get(tagId) ?? 0);
  const suggestions = selectSuggestions(flavors, states, ({ tags }) => tags.reduce(addWeight, 0));
  return suggestions.map((flavor) => ({
    flavor,
    reasonTagId: flavor.tags.reduce((best, tagId) =>
      getWeight(tagId) > getWeight(best) ? tagId : best,
    ),
  }));
}

/** Ranks by the Jaccard index of the tags, so that a flavor with many tags has no advantage. */
export function findSimilarFlavors(
  { id, tags }: Flavor,
  flavors: readonly Flavor[],
  states: FlavorStates,
): Flavor[] {
  const countShared = (count: number, tagId: string) => count + Number(tags.includes(tagId));
  return selectSuggestions(flavors, states, (other) => {
    const sharedCount = other.id === id ? 0 : other.tags.reduce(countShared, 0);
    return sharedCount === 0 ? 0 : sharedCount / (tags.length + other.tags.length - sharedCount);
  });
}
