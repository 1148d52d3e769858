import { act, screen } from '@testing-library/react-native';

import { buildStateChange } from '../../../test/builders';
import { renderApp } from '../../../test/render';

const NOTHING_IN_STOCK = 'Nothing in stock – mark some flavors';

const buildStock = (flavorIds) => flavorIds.map((id) => buildStateChange(id, { inStock: true }));
const openPick = (flavorIds) => renderApp({ path: 'pick', changes: buildStock(flavorIds) });
const getButton = (name) => screen.getByRole('button', { name });

test('says so when nothing is in stock', async () => {
  await openPick([]);
  expect(screen.getByRole('heading', { name: NOTHING_IN_STOCK })).toBeOnTheScreen();
});

test('picks as soon as stock arrives', async () => {
  const { runtime } = await openPick([]);
  await act(() => void runtime.records.write(buildStock(['lipton-peach'])));
  expect(getButton(/^The dice say: Peach/)).toBeOnTheScreen();
});

test('Pick again picks another flavor', async () => {
  const { user } = await openPick(['lipton-peach', 'lipton-lemon']);
  expect(getButton(/^The dice say: Peach/)).toBeOnTheScreen();
  await user.press(getButton('Pick again'));
  expect(getButton(/^The dice say: Lemon/)).toBeOnTheScreen();
});

test('Rate opens the rating sheet', async () => {
  const { user } = await openPick(['lipton-peach']);
  await user.press(getButton('Rate'));
  expect(getButton('Save rating')).toBeOnTheScreen();
});

test('Finished it takes the flavor out of stock', async () => {
  const { user } = await openPick(['lipton-peach']);
  await user.press(getButton('Finished it'));
  await user.press(getButton('Pick again'));
  expect(screen.getByRole('heading', { name: NOTHING_IN_STOCK })).toBeOnTheScreen();
});

test('Undo puts a finished flavor back in stock', async () => {
  const { user } = await openPick(['lipton-peach']);
  await user.press(getButton('Finished it'));
  await user.press(getButton('Undo'));
  expect(getButton(/^The dice say: Peach.*In stock$/)).toBeOnTheScreen();
});
