import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';

import { buildRatingChange, buildStateChange, NOW } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/render';
import { buildTierListChange } from '../../../test/tier-lists';

const MANGO = 'monster-mango-loco';
const PEACH = 'lipton-peach';
const LEMON = 'lipton-lemon';

const getButton = (name) => screen.getByRole('button', { name });
const queryButton = (name) => screen.queryByRole('button', { name });
const getRadio = (name) => screen.getByRole('radio', { name });

function openEditor(idsByTier = {}, changes = []) {
  const tierList = buildTierListChange('list', idsByTier);
  return renderApp({ path: 'tiers/list', changes: [tierList, ...changes] });
}

test('Auto-fill places scores of 9, 6 and 2 in S, B and F', async () => {
  const { user } = await openEditor({}, [
    buildRatingChange(MANGO, 9),
    buildRatingChange(PEACH, 6),
    buildRatingChange(LEMON, 2),
  ]);
  await user.press(getButton('Auto-fill'));
  expect(getButton(/^Mango Loco, .* S tier/)).toBeOnTheScreen();
  expect(getButton(/^Peach, .* B tier/)).toBeOnTheScreen();
  expect(getButton(/^Lemon, .* F tier/)).toBeOnTheScreen();
});

test('Auto-fill explains that it needs scores', async () => {
  const { user } = await openEditor({}, [buildStateChange(MANGO, { triedAt: NOW })]);
  await user.press(getButton('Auto-fill'));
  expect(screen.getByText(/Rate these flavors first/)).toBeOnTheScreen();
});

test('Re-sort all moves a manual placement to the tier of its score', async () => {
  const { user } = await openEditor({ F: [MANGO] }, [buildRatingChange(MANGO, 9)]);
  await user.press(getButton('Options for list'));
  await user.press(getButton('Re-sort all'));
  expect(getButton(/^Mango Loco, .* S tier/)).toBeOnTheScreen();
});

describe('Move to…', () => {
  async function openSheet() {
    const app = await openEditor({ A: [MANGO, PEACH, LEMON], C: ['monster-green-apple'] });
    await app.user.press(getButton(/^Peach/));
    return app;
  }

  test('appends to the chosen tier', async () => {
    const { user } = await openSheet();
    await user.press(getRadio('C tier'));
    expect(getButton('Peach, Lipton, C tier, position 2')).toBeOnTheScreen();
  });

  test.each([
    ['Move to first', 1],
    ['Move earlier', 1],
    ['Move later', 3],
    ['Move to last', 3],
  ])('%s gives position %d', async (buttonName, expectedPosition) => {
    const { user } = await openSheet();
    await user.press(getButton(buttonName));
    expect(screen.getByText(`Position ${expectedPosition} of 3`)).toBeOnTheScreen();
  });

  test('announces the new position', async () => {
    const { user } = await openSheet();
    await user.press(getButton('Move later'));
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Peach: A tier, position 3',
    );
  });

  test('returns an untried flavor to the pool', async () => {
    const { user } = await openSheet();
    await user.press(getButton('Back to Unplaced'));
    expect(getButton('Peach, Lipton, unplaced')).toBeOnTheScreen();
  });

  test('removes an untried flavor from the list', async () => {
    const { user } = await openSheet();
    await user.press(getButton('Remove from list'));
    expect(queryButton(/^Peach/)).toBeNull();
  });

  test('can be undone', async () => {
    const { user } = await openSheet();
    await user.press(getRadio('C tier'));
    await user.press(getButton('Undo move'));
    expect(getButton('Peach, Lipton, A tier, position 2')).toBeOnTheScreen();
  });
});

describe('a drag from the pool to the top of the board', () => {
  async function startDrag() {
    const app = await openEditor({}, [buildRatingChange(PEACH, 6)]);
    const layout = { x: 0, y: 0, width: 390, height: 500 };
    await fireEvent(screen.getByTestId('tier-board'), 'layout', { nativeEvent: { layout } });
    const gesture = createGestureController('drag-pool');
    await act(() => {
      gesture.begin();
      gesture.activate({ x: 40, y: 30, absoluteX: 40, absoluteY: 630 });
      gesture.update({ absoluteX: 100, absoluteY: 140 });
    });
    await advanceTime();
    return { ...app, gesture };
  }

  test('places the flavor although a search has removed its tile', async () => {
    const { user, gesture } = await startDrag();
    await user.paste(screen.getByLabelText('Find a flavor'), 'xyzzy');
    await act(() => gesture.end());
    await advanceTime(500);
    expect(getButton('Peach, Lipton, S tier, position 1')).toBeOnTheScreen();
  });

  test('changes nothing when the system cancels it', async () => {
    const { gesture } = await startDrag();
    await act(() => gesture.cancel());
    await advanceTime(500);
    expect(getButton('Peach, Lipton, unplaced')).toBeOnTheScreen();
  });
});

test('the pool is searchable', async () => {
  const { user } = await openEditor({}, [buildRatingChange(MANGO, 9), buildRatingChange(PEACH, 6)]);
  await user.paste(screen.getByLabelText('Find a flavor'), 'peach');
  expect(getButton(/unplaced$/)).toHaveAccessibleName('Peach, Lipton, unplaced');
});

test('an untried flavor can be added to the pool', async () => {
  const { user } = await openEditor();
  await user.press(getButton('Add a flavor'));
  await user.press(getButton(/^Apple Alligator/));
  expect(getButton(/^Apple Alligator, .* unplaced$/)).toBeOnTheScreen();
});

test('an unknown id takes no position', async () => {
  await openEditor({ S: ['unknown', PEACH] });
  expect(getButton('Peach, Lipton, S tier, position 1')).toBeOnTheScreen();
});

test('deleting the list leaves the editor', async () => {
  const { user } = await openEditor();
  await user.press(getButton('Options for list'));
  await user.press(getButton('Delete'));
  expect(screen.getByRole('tab', { name: 'Tiers' })).toBeOnTheScreen();
});

test('a link to an unknown list says so', async () => {
  await renderApp({ path: 'tiers/unknown' });
  expect(screen.getByText('Tier list not found')).toBeOnTheScreen();
});

test('a flavor can be found, rated and tiered by roles and accessibility actions alone', async () => {
  const { user } = await renderApp({ changes: [buildTierListChange('Summer')] });
  await user.type(screen.getByRole('searchbox'), 'peach');
  await user.press(getButton(/^Peach, Lipton/));
  await user.press(getButton('Rate'));
  await user.press(getRadio('Taste: Thumbs up'));
  await user.press(getButton('Save rating'));
  await user.press(getButton('Back'));
  await user.press(screen.getByRole('tab', { name: 'Tiers' }));
  await user.press(getButton(/^Summer/));

  const tile = getButton('Peach, Lipton, unplaced');
  const action = tile.props.accessibilityActions.find(({ label }) => label === 'Move to A tier');
  await fireEvent(tile, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
  await advanceTime();
  expect(getButton('Peach, Lipton, A tier, position 1')).toBeOnTheScreen();
});
