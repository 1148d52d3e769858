import { act, screen } from '@testing-library/react-native';

import { buildStateChange, NOW } from '../../../test/builders';
import { openDeepLink } from '../../../test/deep-link';
import { createFakeServices } from '../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../test/render';
import { getEpochDay } from '../../domain/flavor-of-the-day';
import { findDailyFlavor } from '../../domain/widget-snapshot';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;
const FAVORITES = ['lipton-peach', 'monster-green-apple', 'monster-mango-loco'].map((id) =>
  buildStateChange(id, { favorite: true }),
);

test.each([1, 2, 13])(
  'opens the flavor that the widget shows after the app was closed for %i days',
  async (dayCount) => {
    const services = createFakeServices();
    const { unmount } = await renderApp({ services, changes: FAVORITES, path: 'more' });
    await advanceTime(1_000);
    await unmount();

    services.clock.time = NOW + dayCount * MILLISECONDS_PER_DAY;
    const { entries } = services.widgets.displayed.snapshot.flavorOfTheDay;
    const { name } = findDailyFlavor(entries, getEpochDay(services.clock.time));
    await renderApp({ services, path: 'flavor-of-the-day' });

    expect(name).not.toBe(entries[0].flavor.name);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  },
);

test('Back leads from the flavor to the catalog', async () => {
  const { user } = await renderApp({ changes: FAVORITES, path: 'flavor-of-the-day' });
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('leads to the catalog if nothing is a favorite or tried', async () => {
  const { user } = await renderApp({ path: 'flavor-of-the-day' });
  expect(screen.getByRole('heading', { name: 'No flavor of the day yet' })).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Browse the catalog' }));
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});

test('a first favorite does not replace the screen that covers the empty state', async () => {
  const { runtime } = await renderApp({ path: 'flavor-of-the-day' });
  await openDeepLink('backup');
  await act(() => runtime.records.write(FAVORITES));
  expect(screen.getByRole('heading', { name: 'Backup and export' })).toBeOnTheScreen();
});
