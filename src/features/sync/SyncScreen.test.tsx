import { screen } from '@testing-library/react-native';

import { createSyncedServices } from '../../../test/devices';
import { createFakeCloud } from '../../../test/fakes/cloud';
import { createFakeServices } from '../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../test/render';

const getButton = (name) => screen.getByRole('button', { name });
const createDriveServices = () =>
  createFakeServices({ cloud: createFakeCloud({ files: new Map(), needsConsent: true }) });

test('More shows Sync off with the reason when the cloud is unavailable', async () => {
  await renderApp({ path: 'more' });
  expect(getButton(/Sync off · iCloud Drive isn’t available/)).toBeOnTheScreen();
});

test('More shows how long ago the last sync was', async () => {
  const { services } = await renderApp({ path: 'more', services: createSyncedServices(new Map()) });
  services.clock.time += 120_000;
  await advanceTime(60_000);
  expect(getButton('Sync, iCloud · synced 2 minutes ago')).toBeOnTheScreen();
});

test('Sync now reports a failure with its cause', async () => {
  const services = createSyncedServices(new Map());
  const { user } = await renderApp({ path: 'sync', services });
  services.cloud.failure = 'unreachable';
  await user.press(getButton('Sync now'));
  expect(screen.getByText(/iCloud can’t be reached/)).toBeOnTheScreen();
});

test('a file from a newer app asks for an update', async () => {
  const files = new Map([['state-other.json', '{"format":"sipdex-state","formatVersion":99}']]);
  await renderApp({ path: 'sync', services: createSyncedServices(files) });
  expect(screen.getByText(/Another device has a newer Sipdex/)).toBeOnTheScreen();
});

test('Turn on sync asks for consent and syncs', async () => {
  const { user } = await renderApp({ path: 'sync', services: createDriveServices() });
  await user.press(getButton('Turn on sync'));
  expect(screen.getByText('Google Drive · synced just now')).toBeOnTheScreen();
});

test('a failed consent prompt is reported', async () => {
  const { user, services } = await renderApp({ path: 'sync', services: createDriveServices() });
  services.cloud.consent.request.mockRejectedValue(new Error('Play services are missing'));
  await user.press(getButton('Turn on sync'));
  expect(screen.getByText(/Couldn’t reach your Google account/)).toBeOnTheScreen();
});

test('sync can be turned off again', async () => {
  const { user } = await renderApp({ path: 'sync', services: createDriveServices() });
  await user.press(getButton('Turn on sync'));
  await user.press(getButton('Turn off on this device'));
  expect(screen.getByRole('heading', { name: 'Sync off' })).toBeOnTheScreen();
});
