import type { Card } from './catalog';
import type { Flavor } from './flavor';
import { getFlavorState, type FlavorStates } from './flavor-state';
import { compareText } from './text';

export type Rarity = Card['rarity'];

export const RARITY_RANKS: Record<Rarity, number> = { common: 1, rare: 2, epic: 3, legendary: 4 };

export const CARD_SORTS = ['progress', 'rarity', 'unlockedAt'] as const;

export type CardSort = (typeof CARD_SORTS)[number];

/** An unlock rule with its optional fields resolved. */
export type CardGoal =
  | { scope: 'flavor'; action: 'tried' | 'rated'; flavorId: string }
  | { scope: 'count'; action: 'tried' | 'rated'; count: number; brandId: string | undefined }
  | { scope: 'brand'; brandId: string | undefined };

export interface CardEntry {
  card: Card;
  goal: CardGoal;
  /** At most `targetCount`. */
  currentCount: number;
  targetCount: number;
  /** Null while the card is locked. */
  unlockedAt: number | null;
}

export interface CardContext {
  flavors: readonly Flavor[];
  flavorsById: ReadonlyMap<string, Flavor>;
  states: FlavorStates;
  unlocks: ReadonlyMap<string, { unlockedAt: number }>;
}

interface FlavorCounts {
  tried: number;
  rated: number;
  /** Active catalog flavors, the only ones that `brandComplete` considers. */
  required: number;
  requiredTried: number;
}

const createCounts = (): FlavorCounts => ({ tried: 0, rated: 0, required: 0, requiredTried: 0 });

function getGoal({ unlockRule: { type, count, brandId }, flavorId }: Card): CardGoal {
  if (type === 'brandComplete') return { scope: 'brand', brandId };
  if (flavorId !== null && count === undefined && brandId === undefined) {
    return { scope: 'flavor', action: type, flavorId };
  }
  return { scope: 'count', action: type, count: count ?? 1, brandId };
}

/** One pass over the flavors and one over the states serve all rules. */
function countFlavors({ flavors, flavorsById, states }: CardContext) {
  const total = { tried: 0, rated: 0 };
  const byBrand = new Map<Flavor['brandId'] | undefined, FlavorCounts>();

  flavors.forEach((flavor) => {
    let counts = byBrand.get(flavor.brandId);
    if (!counts) {
      counts = createCounts();
      byBrand.set(flavor.brandId, counts);
    }
    if (flavor.active && !flavor.isCustom) counts.required++;
  });

  states.forEach((state, flavorId) => {
    const flavor = flavorsById.get(flavorId);
    if (!flavor) return;
    const counts = byBrand.get(flavor.brandId)!;
    if (state.rating !== null) {
      total.rated++;
      counts.rated++;
    }
    if (state.triedAt !== null) {
      total.tried++;
      counts.tried++;
      if (flavor.active && !flavor.isCustom) counts.requiredTried++;
    }
  });

  return { total, getBrandCounts: (brandId?: string) => byBrand.get(brandId) ?? createCounts() };
}

/** The progress of every card that the user can see: the active ones and the unlocked ones. */
export function createCardEntries(cards: readonly Card[], context: CardContext): CardEntry[] {
  const { total, getBrandCounts } = countFlavors(context);

  function getProgress(goal: CardGoal): Pick<CardEntry, 'currentCount' | 'targetCount'> {
    switch (goal.scope) {
      case 'flavor': {
        const { triedAt, rating } = getFlavorState(context.states, goal.flavorId);
        const isDone = (goal.action === 'tried' ? triedAt : rating) !== null;
        return { currentCount: Number(isDone), targetCount: 1 };
      }
      case 'count': {
        const counts = goal.brandId === undefined ? total : getBrandCounts(goal.brandId);
        return { currentCount: Math.min(counts[goal.action], goal.count), targetCount: goal.count };
      }
      case 'brand': {
        const { required, requiredTried } = getBrandCounts(goal.brandId);
        // A brand without an active flavor cannot be completed.
        return { currentCount: requiredTried, targetCount: Math.max(required, 1) };
      }
    }
  }

  return cards
    .filter((card) => card.active || context.unlocks.has(card.id))
    .map((card) => {
      const goal = getGoal(card);
      const unlockedAt = context.unlocks.get(card.id)?.unlockedAt ?? null;
      return { card, goal, unlockedAt, ...getProgress(goal) };
    });
}

export function isUnlocked(entry: CardEntry): boolean {
  return entry.unlockedAt !== null;
}

/** From 0 to 1. A card never locks again, so an unlocked card is complete whatever its counts. */
export function getCompletion(entry: CardEntry): number {
  return isUnlocked(entry) ? 1 : entry.currentCount / entry.targetCount;
}

function compareByRarity(left: CardEntry, right: CardEntry): number {
  return RARITY_RANKS[left.card.rarity] - RARITY_RANKS[right.card.rarity];
}

const COMPARATORS: Record<CardSort, (left: CardEntry, right: CardEntry) => number> = {
  // Unlocked cards are all equally complete, so the rarest leads.
  progress: (left, right) =>
    isUnlocked(left) && isUnlocked(right) ? compareByRarity(right, left) : 0,
  rarity: (left, right) => compareByRarity(right, left),
  unlockedAt: (left, right) => (right.unlockedAt ?? 0) - (left.unlockedAt ?? 0),
};

/** Ties go to the more complete card, then to the more common one, then to the easier one. */
export function sortCardEntries(entries: readonly CardEntry[], sort: CardSort): CardEntry[] {
  return [...entries].sort(
    (left, right) =>
      COMPARATORS[sort](left, right) ||
      getCompletion(right) - getCompletion(left) ||
      compareByRarity(left, right) ||
      Number(left.goal.scope === 'flavor') - Number(right.goal.scope === 'flavor') ||
      left.targetCount - right.targetCount ||
      compareText(left.card.id, right.card.id),
  );
}

/** The locked cards whose rule is met, the rarest last. */
export function findEarnedCards(cards: readonly Card[], context: CardContext): CardEntry[] {
  const earned = createCardEntries(cards, context).filter(
    (entry) => !isUnlocked(entry) && getCompletion(entry) === 1,
  );
  return sortCardEntries(earned, 'progress');
}
