export const TIERS = ['S', 'A', 'B', 'C', 'D', 'F'] as const;

export type Tier = (typeof TIERS)[number];

const MINIMUM_SCORES: Record<Tier, number> = { S: 9, A: 7.5, B: 6, C: 4.5, D: 3, F: 0 };

export function getTierForScore(score: number): Tier {
  return TIERS.find((tier) => score >= MINIMUM_SCORES[tier]) ?? 'F';
}
