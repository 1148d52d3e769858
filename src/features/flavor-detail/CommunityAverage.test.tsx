import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../test/render';

async function openFlavor({ community = true, average = { average: 8.44, count: 212 } } = {}) {
  const services = createFakeServices();
  const sockets = [];
  services.api.getAverage.mockResolvedValue(average);
  services.api.watchAverage.mockImplementation((flavorId, listeners) => {
    const socket = { flavorId, ...listeners, isOpen: true };
    sockets.push(socket);
    return () => (socket.isOpen = false);
  });
  const changes = [{ kind: 'settings', id: 'shared', values: { community } }];
  const app = await renderApp({ services, changes, path: 'flavors/monster-mango-loco' });
  const getWatchedIds = () => sockets.filter(({ isOpen }) => isOpen).map((item) => item.flavorId);
  return { ...app, api: services.api, sockets, getWatchedIds };
}

const queryAverage = () => screen.queryByLabelText(/^Community average/);

test('shows the average and its count', async () => {
  await openFlavor();
  expect(queryAverage()).toHaveAccessibleName('Community average 8.4, 212 ratings');
});

test('requests nothing while community is off', async () => {
  const { api } = await openFlavor({ community: false });
  expect(api.getAverage).not.toHaveBeenCalled();
  expect(api.watchAverage).not.toHaveBeenCalled();
});

test('is hidden below 3 ratings', async () => {
  await openFlavor({ average: { average: null, count: 2 } });
  expect(queryAverage()).toBeNull();
});

test('follows the socket', async () => {
  const { sockets } = await openFlavor();
  await act(() => sockets[0].onAverage({ average: 7, count: 213 }));
  expect(queryAverage()).toHaveAccessibleName('Community average 7.0, 213 ratings');
});

test('reconnects after the socket closes', async () => {
  const { sockets } = await openFlavor();
  sockets[0].onClose();
  await advanceTime(1_000);
  expect(sockets.map(({ isOpen }) => isOpen)).toEqual([false, true]);
});

test('is hidden once it cannot be loaded', async () => {
  const { api, sockets } = await openFlavor();
  api.getAverage.mockRejectedValue(new Error('Network Error'));
  sockets[0].onClose();
  await advanceTime(1_000);
  expect(queryAverage()).toBeNull();
});

test('the socket is open only in the foreground', async () => {
  const { services, getWatchedIds } = await openFlavor();
  await act(() => services.device.setForeground(false));
  expect(getWatchedIds()).toEqual([]);
  await act(() => services.device.setForeground(true));
  expect(getWatchedIds()).toEqual(['monster-mango-loco']);
});

test('opening a similar flavor moves the socket to it', async () => {
  const { user, getWatchedIds } = await openFlavor();
  await user.press(screen.getByRole('button', { name: /^Pipeline Punch/ }));
  expect(getWatchedIds()).toEqual(['monster-pipeline-punch']);
});

test('opting out cancels a scheduled reconnection', async () => {
  const { runtime, sockets } = await openFlavor();
  sockets[0].onClose();
  await act(() => runtime.records.writeSettings({ community: false }));
  await advanceTime(2_000);
  expect(sockets).toHaveLength(1);
});
