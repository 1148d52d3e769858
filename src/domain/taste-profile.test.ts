import {
  calculateBrandProgress,
  calculateCategoryProgress,
  calculateTendency,
  countRatingsByTier,
  getTagPreferences,
} from './taste-profile';
import { buildFlavor, buildStates, NOW } from '../../test/builders';

const buildRated = (score, tags = []) => ({ flavor: buildFlavor('a', { tags }), score });

test('tags split into liked and disliked, the strongest first, without neutral ones', () => {
  const ratedFlavors = [
    buildRated(6.7, ['kiwi']),
    buildRated(10, ['mango']),
    buildRated(5, ['lime']),
    buildRated(2, ['cola']),
  ];
  expect(getTagPreferences(ratedFlavors)).toEqual({
    liked: [
      { tagId: 'mango', points: 5 },
      { tagId: 'kiwi', points: 1.7 },
    ],
    disliked: [{ tagId: 'cola', points: -3 }],
  });
});

test('the distribution has every tier, from S to F', () => {
  const counts = countRatingsByTier([10, 9, 7.5, 0].map((score) => buildRated(score)));
  expect(counts.map(({ count }) => count)).toEqual([2, 1, 0, 0, 0, 1]);
});

test.each([
  [['high', 'high', 'right', null], 'high'],
  [['low', 'high'], null],
  [[null], null],
])('the sweetness choices %j have the prevailing level %s', (levels, expected) => {
  const ratedFlavors = levels.map((sweet) => ({ rating: { sweet } }));
  expect(calculateTendency(ratedFlavors, 'sweet').prevailingLevel).toBe(expected);
});

describe('progress', () => {
  const flavors = [
    buildFlavor('a', { brandId: 'large' }),
    buildFlavor('b', { brandId: 'large' }),
    buildFlavor('c', { brandId: 'small', category: 'syrup' }),
    buildFlavor('d', { brandId: 'small', category: 'syrup', isCustom: true }),
  ];
  const states = buildStates({ c: { triedAt: NOW }, d: { triedAt: NOW } });

  test('brands with flavors are ordered by tried catalog flavors', () => {
    const brands = [{ id: 'empty' }, { id: 'large' }, { id: 'small' }];
    expect(calculateBrandProgress(brands, flavors, states)).toEqual([
      { brand: { id: 'small' }, triedCount: 1, totalCount: 1 },
      { brand: { id: 'large' }, triedCount: 0, totalCount: 2 },
    ]);
  });

  test('categories without flavors are omitted', () => {
    expect(calculateCategoryProgress(flavors, states)).toEqual([
      { category: 'energy', triedCount: 0, totalCount: 2 },
      { category: 'syrup', triedCount: 1, totalCount: 1 },
    ]);
  });
});
