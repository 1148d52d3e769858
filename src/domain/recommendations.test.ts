import * as fc from 'fast-check';

import { indexById } from './catalog';
import { calculateScore } from './rating';
import {
  calculateTagWeights,
  findSimilarFlavors,
  getRatedFlavors,
  recommendFlavors,
} from './recommendations';
import { buildFlavor, buildStates, NOW, RATINGS_BY_SCORE } from '../../test/builders';

/** `entries` are flavor fields plus an optional `score` or `isTried`. Ids default to the index. */
function buildCollection(entries) {
  const flavors = entries.map(({ id, score: _score, isTried: _isTried, ...fields }, index) =>
    buildFlavor(id ?? `flavor-${index}`, fields),
  );
  const stateEntries = entries.map(({ score, isTried = score !== undefined }, index) => [
    flavors[index].id,
    { rating: RATINGS_BY_SCORE[score] ?? null, triedAt: isTried ? NOW : null },
  ]);
  return { flavors, states: buildStates(Object.fromEntries(stateEntries)) };
}

function recommend(entries) {
  const { flavors, states } = buildCollection(entries);
  const ratedFlavors = getRatedFlavors(indexById(flavors), states);
  return recommendFlavors(flavors, states, ratedFlavors).map(({ flavor, reasonTagId }) => [
    flavor.id,
    reasonTagId,
  ]);
}

const RATED = [
  { tags: ['apple'], score: 10 },
  { tags: ['apple', 'kiwi'], score: 8 },
  { tags: ['cola'], score: 0 },
];

describe('recommendFlavors', () => {
  test('needs three ratings', () => {
    expect(recommend([...RATED.slice(0, 2), { tags: ['apple'] }])).toEqual([]);
  });

  test('names the tag with the highest weight', () => {
    expect(recommend([...RATED, { id: 'a', tags: ['kiwi', 'apple'] }])).toEqual([['a', 'apple']]);
  });

  test('a disliked tag can outweigh a liked one', () => {
    expect(recommend([...RATED, { tags: ['kiwi', 'cola'] }])).toEqual([]);
  });

  test('ratings of custom flavors count', () => {
    const rated = RATED.map((entry) => ({ ...entry, isCustom: true }));
    expect(recommend([...rated, { id: 'a', tags: ['kiwi'] }])).toEqual([['a', 'kiwi']]);
  });

  test.each([
    ['tried', { isTried: true }],
    ['discontinued', { active: false }],
    ['custom', { isCustom: true }],
  ])('omits a %s flavor', (_, fields) => {
    expect(recommend([...RATED, { tags: ['apple'], ...fields }])).toEqual([]);
  });

  test('equals a full sort by the sum of tag weights, for any collection', () => {
    const entry = fc.record({
      tags: fc.shuffledSubarray(['apple', 'kiwi', 'cola', 'mango']),
      score: fc.option(fc.constantFrom(0, 2, 5, 8, 9, 10), { nil: undefined, freq: 2 }),
    });
    const property = fc.property(fc.array(entry, { maxLength: 60, size: 'max' }), (generated) => {
      const entries = [...RATED, ...generated].map((fields, index) => ({
        ...fields,
        id: `f${100 + index}`,
      }));
      const sumWeights = (tags) =>
        entries
          .filter(({ score }) => score !== undefined)
          .flatMap((rated) => rated.tags.filter((tag) => tags.includes(tag)).map(() => rated.score))
          .reduce((sum, score) => sum + score - 5, 0);
      const expected = entries
        .filter(({ score, tags }) => score === undefined && sumWeights(tags) > 0)
        .sort((left, right) => sumWeights(right.tags) - sumWeights(left.tags))
        .slice(0, 10);

      const actual = recommend(entries);
      expect(actual.map(([id]) => id)).toEqual(expected.map(({ id }) => id));
      for (const [, reasonTagId] of actual) expect(sumWeights([reasonTagId])).toBeGreaterThan(0);
    });
    fc.assert(property, { seed: 1, numRuns: 100 });
  });
});

test('opposite scores cancel to a weight of exactly 0', () => {
  const flavor = buildFlavor('a', { tags: ['apple'] });
  const scores = ['up', 'down'].map((value) =>
    calculateScore({ taste: 'up', aroma: 'down', value, sweet: null, sour: null }),
  );
  expect(calculateTagWeights(scores.map((score) => ({ flavor, score }))).get('apple')).toBe(0);
});

describe('findSimilarFlavors', () => {
  function findSimilarIds(others) {
    const { flavors, states } = buildCollection([{ tags: ['apple', 'kiwi'] }, ...others]);
    return findSimilarFlavors(flavors[0], flavors, states).map(({ id }) => id);
  }

  test('ranks by the share of common tags', () => {
    expect(
      findSimilarIds([
        { id: 'a', tags: ['apple', 'cola'] },
        { id: 'b', tags: ['apple', 'kiwi', 'cola'] },
        { id: 'c', tags: ['kiwi', 'apple'] },
      ]),
    ).toEqual(['c', 'b', 'a']);
  });

  test.each([
    ['tried', { tags: ['apple'], isTried: true }],
    ['unrelated', { tags: ['cola'] }],
    ['untagged', { tags: [] }],
  ])('omits a flavor that is %s', (_, fields) => {
    expect(findSimilarIds([fields])).toEqual([]);
  });
});
