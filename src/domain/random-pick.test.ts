import * as fc from 'fast-check';

import { pickRandom } from './random-pick';

const buildCandidates = (count) =>
  Array.from({ length: count }, (_, index) => ({ id: `${index}` }));

test('picks nothing without candidates', () => {
  expect(pickRandom([], null, 0)).toBeNull();
});

test('repeats the only candidate', () => {
  expect(pickRandom(buildCandidates(1), '0', 0.9)).toEqual({ id: '0' });
});

test('gives every other candidate an equal share of the fractions', () => {
  const fractions = Array.from({ length: 6 }, (_, index) => (index + 0.5) / 6);
  const ids = fractions.map((fraction) => pickRandom(buildCandidates(4), '1', fraction).id);
  expect(ids).toEqual(['0', '0', '2', '2', '3', '3']);
});

test('never repeats a pick with two or more candidates', () => {
  const fraction = fc.double({ min: 0, max: 1, maxExcluded: true, noNaN: true });
  const rounds = fc.array(fc.tuple(fc.integer({ min: 2, max: 9 }), fraction), { minLength: 2 });
  fc.assert(
    fc.property(rounds, (generatedRounds) => {
      let lastId = null;
      for (const [candidateCount, value] of generatedRounds) {
        const { id } = pickRandom(buildCandidates(candidateCount), lastId, value);
        expect(id).not.toBe(lastId);
        lastId = id;
      }
    }),
    { seed: 1 },
  );
});
