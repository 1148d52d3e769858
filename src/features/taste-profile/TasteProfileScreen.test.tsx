import { screen } from '@testing-library/react-native';

import { buildRatingChange } from '../../../test/builders';
import { renderApp } from '../../../test/render';

const RATINGS = [
  buildRatingChange('monster-green-apple', 10),
  buildRatingChange('holy-apple-alligator', 9),
  buildRatingChange('lipton-lemon', 2),
];

test('without ratings, it leads to the catalog', async () => {
  const { user } = await renderApp({ path: 'taste-profile' });
  await user.press(screen.getByRole('button', { name: 'Find a flavor to rate' }));
  expect(screen.getByRole('tab', { name: 'Catalog' })).toBeSelected();
});

test('the row on More names the leading tags and opens the profile', async () => {
  const { user } = await renderApp({ path: 'more', changes: RATINGS });
  await user.press(
    screen.getByRole('button', { name: 'Your taste profile, Apple and sour flavors lead' }),
  );
  expect(screen.getByRole('heading', { name: 'What you like' })).toBeOnTheScreen();
});

test('every chart has a text alternative', async () => {
  await renderApp({ path: 'taste-profile', changes: RATINGS });
  const labels = screen.getAllByRole('img').map((chart) => chart.props['aria-label']);
  expect(labels).toEqual(
    expect.arrayContaining([
      'Average score: 7.0',
      'Apple: +9 points',
      'Lemon: −3 points',
      'S tier: 2 flavors',
      'Sourness, Too little: 2, Just right: 0, Too much: 0',
      'Iced tea: 1 of 2 tried',
      'Monster: 1 of 3 tried',
    ]),
  );
});
