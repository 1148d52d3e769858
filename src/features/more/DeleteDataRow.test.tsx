import { act, screen } from '@testing-library/react-native';

import { buildRatingChange } from '../../../test/builders';
import { buildLinkChange, createSyncedServices } from '../../../test/devices';
import { advanceTime, renderApp } from '../../../test/render';

const getButton = (name) => screen.getByRole('button', { name });

async function openConfirmation(services) {
  const changes = [buildRatingChange('monster-mango-loco', 9), buildLinkChange('link')];
  const app = await renderApp({ path: 'more', changes, services });
  await app.user.press(getButton('Delete my data'));
  return app;
}

test('Cancel deletes nothing', async () => {
  const { user, runtime } = await openConfirmation();
  await user.press(getButton('Cancel'));
  expect(runtime.records.getState().flavorState.size).toBe(1);
});

test('confirming deletes the records', async () => {
  const { user, runtime } = await openConfirmation();
  await user.press(getButton('Delete everything'));
  expect(runtime.records.getState().flavorState.size).toBe(0);
});

test('the deletion is pending until the server confirms', async () => {
  const { user, services } = await openConfirmation();
  services.api.isOffline = true;
  await user.press(getButton('Delete everything'));
  expect(getButton(/Pending: community scores and links/)).toBeOnTheScreen();
  services.api.isOffline = false;
  await advanceTime(5_000);
  expect(getButton('Delete my data')).toBeOnTheScreen();
});

test('the deletion is pending until the cloud is reached', async () => {
  const { user, services, runtime } = await openConfirmation(createSyncedServices(new Map()));
  services.cloud.failure = 'unreachable';
  await user.press(getButton('Delete everything'));
  expect(getButton(/Pending: your cloud/)).toBeOnTheScreen();
  services.cloud.failure = null;
  await act(runtime.sync.syncNow);
  expect(getButton('Delete my data')).toBeOnTheScreen();
});
