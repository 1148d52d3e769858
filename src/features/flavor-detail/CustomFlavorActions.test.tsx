import { screen } from '@testing-library/react-native';

import { buildRatingChange, buildStateChange } from '../../../test/builders';
import { buildCustomFlavorChange, CUSTOM_ID } from '../../../test/custom-flavors';
import { renderApp } from '../../../test/render';

const TARGET_ID = 'lipton-peach';

const getButton = (name) => screen.getByRole('button', { name });
const queryHeading = (name) => screen.queryByRole('heading', { name });

function openFlavor(changes = [buildCustomFlavorChange()]) {
  return renderApp({ path: `flavors/${CUSTOM_ID}`, changes });
}

test('the detail shows an edit after Save', async () => {
  const { user } = await openFlavor();
  await user.press(getButton('Edit'));
  await user.paste(screen.getByLabelText('Name'), 'Wild Mint');
  await user.press(getButton('Save'));
  expect(queryHeading('Wild Mint')).toBeOnTheScreen();
});

describe('Delete', () => {
  async function answerConfirmation(answer) {
    const app = await openFlavor();
    await app.user.press(getButton('Delete'));
    await app.user.press(getButton(answer));
    return app;
  }

  test('Cancel keeps the flavor', async () => {
    await answerConfirmation('Cancel');
    expect(queryHeading('Garden Mint')).toBeOnTheScreen();
  });

  test('returns to a catalog without the flavor', async () => {
    await answerConfirmation('Delete flavor');
    expect(queryHeading('8 flavors')).toBeOnTheScreen();
  });

  test('Undo puts the flavor back into the catalog', async () => {
    const { user } = await answerConfirmation('Delete flavor');
    await user.press(getButton('Undo'));
    expect(queryHeading('9 flavors')).toBeOnTheScreen();
  });
});

describe('the merge', () => {
  async function startMerge(changes) {
    const app = await openFlavor([
      buildCustomFlavorChange({ name: 'PEACH', brand: 'lipton' }),
      ...changes,
    ]);
    await app.user.press(getButton('Merge into catalog flavor'));
    return app;
  }

  test('is not offered without a matching catalog flavor', async () => {
    await openFlavor();
    expect(screen.queryByRole('button', { name: 'Merge into catalog flavor' })).toBeNull();
  });

  test('opens the catalog flavor with the rating', async () => {
    const { user } = await startMerge([buildRatingChange(CUSTOM_ID, 9)]);
    await user.press(getButton('Merge'));
    expect(queryHeading('Peach')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Your score 9.0/)).toBeOnTheScreen();
  });

  test.each(['9.0', '6.0'])('keeps the chosen %s when both are rated', async (score) => {
    const ratings = [buildRatingChange(CUSTOM_ID, 9), buildRatingChange(TARGET_ID, 6)];
    const { user } = await startMerge(ratings);
    await user.press(getButton(new RegExp(`^Keep ${score}`)));
    expect(screen.getByLabelText(new RegExp(`^Your score ${score}`))).toBeOnTheScreen();
  });

  test('is refused when the notes would not fit into one', async () => {
    await startMerge([
      buildStateChange(CUSTOM_ID, { note: 'a'.repeat(1500) }),
      buildStateChange(TARGET_ID, { note: 'b'.repeat(1500) }),
    ]);
    expect(queryHeading('The notes don’t fit together')).toBeOnTheScreen();
  });
});
