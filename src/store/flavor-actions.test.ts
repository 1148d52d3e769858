import { offerUndo, removeRating, saveRating, setStatus } from './flavor-actions';
import { buildRatingChange } from '../../test/builders';
import { createTestRuntime } from '../../test/runtime';
import { EMPTY_RATING } from '../domain/rating';

const FLAVOR_ID = 'monster-mango-loco';

const removeWithUndo = (runtime) => offerUndo(runtime, 'Removed', removeRating(runtime, FLAVOR_ID));
const getRating = ({ records }) => records.getState().flavorState.get(FLAVOR_ID).rating;

async function removeSavedRating() {
  const runtime = await createTestRuntime({ changes: [buildRatingChange(FLAVOR_ID, 9)] });
  const removedRating = getRating(runtime);
  removeWithUndo(runtime);
  return { runtime, removedRating };
}

test('Undo still restores a rating that a double tap removed twice', async () => {
  const { runtime, removedRating } = await removeSavedRating();
  removeWithUndo(runtime);
  runtime.toasts.undo();
  expect(getRating(runtime)).toEqual(removedRating);
});

test('Undo survives an edit of an unrelated field', async () => {
  const { runtime, removedRating } = await removeSavedRating();
  setStatus(runtime, FLAVOR_ID, 'favorite', true);
  runtime.toasts.undo();
  expect(getRating(runtime)).toEqual(removedRating);
});

test('Undo expires when the flavor is rated again', async () => {
  const { runtime } = await removeSavedRating();
  saveRating(runtime, FLAVOR_ID, { ...EMPTY_RATING, taste: 'down' });
  expect(runtime.toasts.getState().toast).toBeNull();
});

test('Undo expires when Tried is switched off', async () => {
  const { runtime } = await removeSavedRating();
  setStatus(runtime, FLAVOR_ID, 'tried', false);
  expect(runtime.toasts.getState().toast).toBeNull();
});

test('a replaced Undo does not expire the toast that replaced it', async () => {
  const { runtime } = await removeSavedRating();
  runtime.toasts.show({ message: 'Other' });
  saveRating(runtime, FLAVOR_ID, { ...EMPTY_RATING, taste: 'down' });
  expect(runtime.toasts.getState().toast).toEqual({ message: 'Other' });
});
