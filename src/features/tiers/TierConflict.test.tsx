import { act, screen } from '@testing-library/react-native';

import { openDeepLink } from '../../../test/deep-link';
import {
  buildCreation,
  buildRows,
  createSyncedDevices,
  createSyncedServices,
  syncInOrder,
} from '../../../test/devices';
import { renderApp } from '../../../test/render';

const PHONE_ROWS = buildRows({ S: ['monster-mango-loco'] });
const TABLET_ROWS = buildRows({ F: ['monster-mango-loco'] });

/** The list's editor, while another device's concurrent rows wait in the cloud. */
async function renderBeforeSync() {
  const {
    files,
    devices: [tablet],
  } = await createSyncedDevices(1);
  tablet.records.write([buildCreation('tierList', 'list', { rows: TABLET_ROWS })]);
  await syncInOrder(tablet);
  return renderApp({
    path: 'tiers/list',
    services: createSyncedServices(files),
    changes: [buildCreation('tierList', 'list', { rows: PHONE_ROWS })],
  });
}

async function renderConflict() {
  const app = await renderBeforeSync();
  await act(app.runtime.sync.syncNow);
  return app;
}

test.each([
  ['This device', PHONE_ROWS],
  ['Other device', TABLET_ROWS],
])('keeping the version of "%s" ends the conflict with its rows', async (origin, expected) => {
  const { user, runtime } = await renderConflict();
  await user.press(
    screen.getByRole('button', { name: new RegExp(`Keep this version: ${origin}`) }),
  );
  expect(runtime.records.getState().tierList.get('list').rows).toEqual(expected);
  expect(screen.queryByText('This list was edited on two devices')).toBeNull();
});

test('closing the sheet keeps both versions', async () => {
  const { user, runtime } = await renderConflict();
  await user.press(screen.getByRole('button', { name: 'Close' }));
  expect(runtime.records.getState().storedRecords.get('tierList:list').fields.rows).toHaveLength(2);
  expect(screen.queryByText('This list was edited on two devices')).toBeNull();
});

test('the sheet does not cover another screen', async () => {
  const { runtime } = await renderBeforeSync();
  await openDeepLink('backup');
  await act(runtime.sync.syncNow);
  expect(screen.queryByText('This list was edited on two devices')).toBeNull();
});
