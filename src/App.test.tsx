import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from './App';
import { buildRatingChange } from '../test/builders';
import { createFakeServices } from '../test/fakes/services';
import { advanceTime, renderApp } from '../test/render';

const DETAIL_PATH = 'flavors/monster-mango-loco';

test('Try again recovers from unreadable storage', async () => {
  const services = createFakeServices();
  jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('disk I/O error'));
  await render(<App services={services} />);
  await advanceTime();
  await userEvent
    .setup({ advanceTimers: advanceTime })
    .press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();
  expect(screen.getByRole('heading', { name: 'Never forget a flavor' })).toBeOnTheScreen();
});

test('Try again recovers from a rendering error', async () => {
  const services = createFakeServices();
  services.device.setAppearance.mockImplementationOnce(() => {
    throw new Error('native module failed');
  });
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  const { user } = await renderApp({ services });
  await user.press(screen.getByRole('button', { name: 'Try again' }));
  await advanceTime();
  expect(screen.getByRole('heading', { name: '8 flavors' })).toBeOnTheScreen();
});

test('a failed write is shown, and Retry stores it', async () => {
  const { user, services } = await renderApp({ path: DETAIL_PATH });
  services.storage.isFull = true;
  await user.press(screen.getByRole('checkbox', { name: 'Favorite' }));
  services.storage.isFull = false;
  await user.press(screen.getByRole('button', { name: 'Retry' }));
  expect(services.storage.entries.has('record:flavorState:monster-mango-loco')).toBe(true);
});

test('an unreadable record is reported', async () => {
  const services = createFakeServices();
  services.storage.entries.set('record:flavorState:cola', '{"formatV');
  await renderApp({ services });
  expect(screen.getByRole('heading', { name: '1 saved item can’t be read' })).toBeOnTheScreen();
});

test('the back button closes a sheet', async () => {
  const { user, services } = await renderApp({ path: DETAIL_PATH });
  await user.press(screen.getByRole('button', { name: 'Rate' }));
  await act(services.device.pressBackButton);
  expect(screen.queryByRole('button', { name: 'Save rating' })).not.toBeOnTheScreen();
});

test('an open sheet hides the screen behind it from screen readers', async () => {
  const { user } = await renderApp({ path: DETAIL_PATH });
  await user.press(screen.getByRole('button', { name: 'Rate' }));
  expect(screen.queryByRole('checkbox', { name: 'Favorite' })).not.toBeOnTheScreen();
});

test('switching language offline translates tags, dates and scores', async () => {
  const services = createFakeServices();
  services.device.languageTags = ['de-DE'];
  const changes = [buildRatingChange('monster-green-apple', 9)];
  changes[0].values.rating = {
    taste: 'up',
    aroma: 'down',
    value: null,
    sweet: 'right',
    sour: null,
  };
  const { runtime } = await renderApp({ services, changes, path: 'flavors/monster-green-apple' });
  expect(screen.getByText('Apfel')).toBeOnTheScreen();
  expect(screen.getByText(/April/)).toBeOnTheScreen();

  services.api.isOffline = true;
  await act(() => runtime.records.writeSettings({ language: 'ca' }));

  expect(screen.getByText('Poma')).toBeOnTheScreen();
  expect(screen.getByText(/abril/)).toBeOnTheScreen();
  expect(screen.getByText('6,7')).toBeOnTheScreen();
});
