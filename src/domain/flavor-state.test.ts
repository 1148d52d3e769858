import { getRatingUpdate, getStatusUpdate } from './flavor-state';
import { EMPTY_RATING } from './rating';
import { RECORD_DEFAULTS } from './records/record-kinds';
import { RATINGS_BY_SCORE } from '../../test/builders';

const untouched = RECORD_DEFAULTS.flavorState;

test('becoming tried records the date and leaves the wishlist', () => {
  const update = getStatusUpdate({ ...untouched, wishlist: true }, 'tried', true, 5);
  expect(update).toEqual({ triedAt: 5, wishlist: false });
});

test('a score of 0 marks the flavor tried', () => {
  expect(getRatingUpdate(untouched, RATINGS_BY_SCORE[0], 5).triedAt).toBe(5);
});

test('rating again keeps the date of the first try', () => {
  expect(getRatingUpdate({ ...untouched, triedAt: 1 }, RATINGS_BY_SCORE[9], 5)).not.toHaveProperty(
    'triedAt',
  );
});

test('a rating without a component leaves tried unchanged', () => {
  expect(getRatingUpdate(untouched, EMPTY_RATING, 5)).toEqual({ rating: null });
});
