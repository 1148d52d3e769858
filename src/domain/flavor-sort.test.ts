import { sortFlavors } from './flavor-sort';
import { EMPTY_RATING } from './rating';
import { buildFlavor, buildStates, RATINGS_BY_SCORE } from '../../test/builders';

const getIds = (flavors) => flavors.map((flavor) => flavor.id);
const rate = (choices) => ({ rating: { ...EMPTY_RATING, ...choices } });

test('names sort without regard to case and accents', () => {
  const flavors = ['Zitrone', 'Äpfel', 'berry'].map((name) => buildFlavor(name));
  expect(getIds(sortFlavors(flavors, 'name', new Map()))).toEqual(['Äpfel', 'berry', 'Zitrone']);
});

test('newest sorts by creation time, then name', () => {
  const flavors = [
    buildFlavor('b', { createdAt: 1 }),
    buildFlavor('c', { createdAt: 2 }),
    buildFlavor('a', { createdAt: 1 }),
  ];
  expect(getIds(sortFlavors(flavors, 'newest', new Map()))).toEqual(['c', 'a', 'b']);
});

test.each([
  ['a higher score', { rating: RATINGS_BY_SCORE[6] }, { rating: RATINGS_BY_SCORE[9] }],
  ['a score of 0 over no score', {}, { rating: RATINGS_BY_SCORE[0] }],
  ['taste up', rate({ aroma: 'up', value: 'up' }), rate({ taste: 'up' })],
  ['more components', rate({ taste: 'up' }), rate({ taste: 'up', aroma: 'up' })],
  ['a favorite', rate({ taste: 'up' }), { ...rate({ taste: 'up' }), favorite: true }],
])('the score order prefers %s', (_, a, b) => {
  const sorted = sortFlavors([buildFlavor('a'), buildFlavor('b')], 'score', buildStates({ a, b }));
  expect(getIds(sorted)).toEqual(['b', 'a']);
});
