import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '../../test/fakes/services';
import { advanceTime, renderApp } from '../../test/render';
import { UNDO_DURATION_MS } from '../store/toast-store';

const queryUndo = () => screen.queryByRole('button', { name: 'Undo' });

async function showUndo(services = createFakeServices()) {
  const app = await renderApp({ services, path: 'flavors/monster-mango-loco' });
  await act(() => app.runtime.toasts.show({ message: 'Removed', onUndo: jest.fn() }));
  return app;
}

test('Undo expires after its duration', async () => {
  await showUndo();
  await advanceTime(UNDO_DURATION_MS);
  expect(queryUndo()).toBeNull();
});

test('Undo lasts longer when the accessibility settings extend the timeout', async () => {
  const services = createFakeServices();
  services.device.getAccessibleTimeout.mockResolvedValue(2 * UNDO_DURATION_MS);
  await showUndo(services);
  await advanceTime(UNDO_DURATION_MS);
  expect(queryUndo()).toBeOnTheScreen();
});

test('the announcement mentions Undo', async () => {
  await showUndo();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Removed. Undo is available.',
  );
});

test('Undo is hidden while a sheet is open', async () => {
  const { user } = await showUndo();
  await user.press(screen.getByRole('button', { name: 'Rate' }));
  expect(queryUndo()).toBeNull();
});
