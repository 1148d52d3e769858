import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildStateChange } from '../../../test/builders';
import {
  createSyncedDevices,
  createSyncedServices,
  getState,
  syncInOrder,
} from '../../../test/devices';
import { renderApp } from '../../../test/render';

const FLAVOR_ID = 'monster-mango-loco';

const getNoteField = () => screen.getByLabelText('Private note');

/** The flavor's screen, while another device's concurrent note waits in the cloud. */
async function renderBeforeSync() {
  const {
    files,
    devices: [tablet],
  } = await createSyncedDevices(1);
  tablet.records.write([buildStateChange(FLAVOR_ID, { note: 'From the tablet' })]);
  await syncInOrder(tablet);
  const services = createSyncedServices(files);
  services.clock.time += 1000;
  const changes = [buildStateChange(FLAVOR_ID, { note: 'From the phone' })];
  const app = await renderApp({ path: `flavors/${FLAVOR_ID}`, services, changes });
  return { ...app, tablet };
}

async function renderConflict() {
  const app = await renderBeforeSync();
  await act(app.runtime.sync.syncNow);
  return app;
}

test.each([
  [/Keep this version: This device/, 'From the phone'],
  [/Keep this version: Other device/, 'From the tablet'],
  ['Keep both', 'From the phone\n\nFrom the tablet'],
])('%s leaves the note %j', async (name, expected) => {
  const { user } = await renderConflict();
  await user.press(screen.getByRole('button', { name }));
  expect(getNoteField().props.value).toBe(expected);
});

describe('a choice on the other device', () => {
  async function renderResolvedConflict() {
    const { runtime, tablet } = await renderConflict();
    await syncInOrder(tablet);
    tablet.records.write([buildStateChange(FLAVOR_ID, { note: 'From the tablet' })]);
    await act(() => syncInOrder(tablet, runtime));
    return runtime;
  }

  test('ends the conflict here', async () => {
    await renderResolvedConflict();
    expect(getNoteField().props.value).toBe('From the tablet');
  });

  test('is not asked for again after the next edit', async () => {
    const { records } = await renderResolvedConflict();
    await act(() => records.write([buildStateChange(FLAVOR_ID, { note: 'Edited' })]));
    expect(getNoteField().props.value).toBe('Edited');
  });
});

test('a conflict that arrives during typing offers the draft and the other note', async () => {
  const { runtime } = await renderBeforeSync();
  await fireEvent.changeText(getNoteField(), 'Still typing');
  await act(runtime.sync.syncNow);
  expect(getState(runtime, FLAVOR_ID).note).toBe('Still typing');
  expect(screen.getByText('Still typing')).toBeOnTheScreen();
  expect(screen.getByText('From the tablet')).toBeOnTheScreen();
});
