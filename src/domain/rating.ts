import { z } from 'zod';

export const LEVELS = ['low', 'right', 'high'] as const;

const thumbSchema = z.enum(['up', 'down']).nullable();
const levelSchema = z.enum(LEVELS).nullable();

export const ratingSchema = z.object({
  taste: thumbSchema,
  aroma: thumbSchema,
  value: thumbSchema,
  sweet: levelSchema,
  sour: levelSchema,
});

export type Rating = z.infer<typeof ratingSchema>;

export const MAX_SCORE = 10;

export const EMPTY_RATING: Rating = {
  taste: null,
  aroma: null,
  value: null,
  sweet: null,
  sour: null,
};

const POINTS = { up: 1, down: 0, right: 1, low: 0.5, high: 0.5 };

export function getChoices(rating: Rating) {
  return Object.values(rating).filter((choice) => choice !== null);
}

/** The mean of the set components on a scale of 0 to 10, rounded half up to one decimal. */
export function calculateScore(rating: Rating | null): number | null {
  const choices = rating ? getChoices(rating) : [];
  if (choices.length === 0) return null;
  const points = choices.reduce((sum, choice) => sum + POINTS[choice], 0);
  return Math.round((100 * points) / choices.length) / 10;
}
