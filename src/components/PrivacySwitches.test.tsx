import { screen } from '@testing-library/react-native';

import { buildRatingChange } from '../../test/builders';
import { advanceTime, renderApp } from '../../test/render';
import { STATS_ENABLED } from '../store/preferences';

const RATINGS = [buildRatingChange('lipton-peach', 9), buildRatingChange('lipton-lemon', 5)];

const getCommunitySwitch = () => screen.getByRole('switch', { name: /^Community/ });

test('without scores, Community turns on at once', async () => {
  const { user } = await renderApp({ path: 'more' });
  await user.press(getCommunitySwitch());
  expect(getCommunitySwitch()).toBeChecked();
});

test('existing scores are sent after a notice that counts them', async () => {
  const { user, services } = await renderApp({ path: 'more', changes: RATINGS });
  await user.press(getCommunitySwitch());
  expect(screen.getByText(/^Your 2 existing scores will be shared/)).toBeOnTheScreen();
  expect(services.api.putRating).not.toHaveBeenCalled();
  await user.press(screen.getByRole('button', { name: 'Turn on and share' }));
  await advanceTime();
  expect(services.api.putRating).toHaveBeenCalledTimes(2);
});

test('Cancel leaves Community off', async () => {
  const { user } = await renderApp({ path: 'more', changes: RATINGS });
  await user.press(getCommunitySwitch());
  await user.press(screen.getByRole('button', { name: 'Cancel' }));
  expect(getCommunitySwitch()).not.toBeChecked();
});

test('an opt-out is pending until the server confirms it', async () => {
  const { user, services } = await renderApp({ path: 'more' });
  await user.press(getCommunitySwitch());
  services.api.isOffline = true;
  await user.press(getCommunitySwitch());
  expect(getCommunitySwitch()).toHaveAccessibleName(/Deletion pending/);
  services.api.isOffline = false;
  await advanceTime(2_000);
  expect(getCommunitySwitch()).not.toHaveAccessibleName(/Deletion pending/);
});

test('Usage statistics turns on', async () => {
  const { user, runtime } = await renderApp({ path: 'more' });
  await user.press(screen.getByRole('switch', { name: /^Usage statistics/ }));
  expect(runtime.deviceValues.get(STATS_ENABLED)).toBe(true);
});
