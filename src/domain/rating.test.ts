import * as fc from 'fast-check';

import { calculateScore, EMPTY_RATING } from './rating';
import { assertProperty } from '../../test/properties';

const thumb = fc.constantFrom('up', 'down', null);
const level = fc.constantFrom('low', 'right', 'high', null);
const rating = fc.record({ taste: thumb, aroma: thumb, value: thumb, sweet: level, sour: level });

test.each([
  ['no component', {}, null],
  ['a single thumb down', { taste: 'down' }, 0],
  ['too much sweetness', { sweet: 'high' }, 5],
  ['two thirds', { taste: 'up', aroma: 'down', sweet: 'right' }, 6.7],
  ['6.25, rounded half up', { taste: 'up', aroma: 'up', value: 'down', sour: 'low' }, 6.3],
])('the score for %s', (_, choices, expected) => {
  expect(calculateScore({ ...EMPTY_RATING, ...choices })).toBe(expected);
});

test('a score is between 0 and 10', () => {
  assertProperty(
    fc.property(rating, (choices) => {
      const score = calculateScore({ ...choices, taste: choices.taste ?? 'up' });
      return score >= 0 && score <= 10;
    }),
  );
});

test('turning a thumb up raises the score', () => {
  assertProperty(
    fc.property(
      rating,
      (choices) =>
        calculateScore({ ...choices, taste: 'up' }) > calculateScore({ ...choices, taste: 'down' }),
    ),
  );
});
