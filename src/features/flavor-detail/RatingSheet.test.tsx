import { screen } from '@testing-library/react-native';

import { buildRatingChange } from '../../../test/builders';
import { renderApp } from '../../../test/render';

const FLAVOR_ID = 'monster-mango-loco';

async function openSheet({ savedScore } = {}) {
  const changes = savedScore === undefined ? [] : [buildRatingChange(FLAVOR_ID, savedScore)];
  const app = await renderApp({ path: `flavors/${FLAVOR_ID}`, changes });
  await app.user.press(screen.getByRole('button', { name: /^(Rate|Edit rating)$/ }));
  return app;
}

const getChoice = (name) => screen.getByRole('radio', { name });

test('the score follows the choices before they are saved', async () => {
  const { user } = await openSheet();
  await user.press(getChoice('Taste: Thumbs up'));
  await user.press(getChoice('Sourness: Too much'));
  expect(screen.getByLabelText('Score 7.5')).toBeOnTheScreen();
});

test('opens with the saved choices', async () => {
  await openSheet({ savedScore: 5 });
  expect(getChoice('Aroma: Thumbs down')).toBeChecked();
});

test('pressing the selected choice clears it', async () => {
  const { user } = await openSheet({ savedScore: 10 });
  await user.press(getChoice('Taste: Thumbs up'));
  expect(screen.getByLabelText('No score yet')).toBeOnTheScreen();
});

test('a rating without a choice cannot be saved', async () => {
  await openSheet();
  expect(screen.getByRole('button', { name: 'Save rating' })).toBeDisabled();
});

test('closing discards the choices', async () => {
  const { user } = await openSheet({ savedScore: 10 });
  await user.press(getChoice('Taste: Thumbs down'));
  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.getByLabelText(/^Your score 10/)).toBeOnTheScreen();
});

test('Remove rating removes the score', async () => {
  const { user } = await openSheet({ savedScore: 9 });
  await user.press(screen.getByRole('button', { name: 'Remove rating' }));
  expect(screen.getByLabelText(/Not rated yet/)).toBeOnTheScreen();
});

test('Undo restores a removed rating', async () => {
  const { user } = await openSheet({ savedScore: 9 });
  await user.press(screen.getByRole('button', { name: 'Remove rating' }));
  await user.press(screen.getByRole('button', { name: 'Undo' }));
  expect(screen.getByLabelText(/^Your score 9.0/)).toBeOnTheScreen();
});
