import * as fc from 'fast-check';

import { indexById } from './catalog';
import { getEpochDay, listDailyCandidates, selectFlavorOfTheDay } from './flavor-of-the-day';
import { buildFlavor, buildStates, NOW } from '../../test/builders';

const FLAVORS_BY_ID = indexById(['apple', 'kiwi', 'mango'].map((id) => buildFlavor(id)));

function listCandidateIds(statesById) {
  return listDailyCandidates(FLAVORS_BY_ID, buildStates(statesById)).map(({ id }) => id);
}

describe('listDailyCandidates', () => {
  test('prefers favorites to tried flavors', () => {
    const states = { apple: { triedAt: NOW }, kiwi: { favorite: true } };
    expect(listCandidateIds(states)).toEqual(['kiwi']);
  });

  test('falls back to tried flavors', () => {
    const states = { apple: { triedAt: NOW }, kiwi: { wishlist: true } };
    expect(listCandidateIds(states)).toEqual(['apple']);
  });

  test('ignores a favorite that is not in the catalog', () => {
    const states = { unknown: { favorite: true }, apple: { triedAt: NOW } };
    expect(listCandidateIds(states)).toEqual(['apple']);
  });

  test('does not depend on the order of the records', () => {
    const states = { mango: { favorite: true }, apple: { favorite: true } };
    expect(listCandidateIds(states)).toEqual(['apple', 'mango']);
  });
});

describe('selectFlavorOfTheDay', () => {
  test('selects nothing without candidates', () => {
    expect(selectFlavorOfTheDay([], 20_000)).toBeUndefined();
  });

  test('selects every candidate once before repeating any', () => {
    const property = fc.property(fc.integer({ min: 1, max: 40 }), fc.nat(50_000), (count, day) => {
      const candidates = Array.from({ length: count }, (_, index) => buildFlavor(`id-${index}`));
      const selected = candidates.map((_, offset) =>
        selectFlavorOfTheDay(candidates, day + offset),
      );
      expect(new Set(selected)).toEqual(new Set(candidates));
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

test('getEpochDay advances at local midnight', () => {
  const midnight = new Date(2027, 3, 9).getTime();
  expect([getEpochDay(midnight - 1), getEpochDay(midnight)]).toEqual([20_916, 20_917]);
});
