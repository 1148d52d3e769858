import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, renderApp } from '../../test/render';

const querySheetButton = () => screen.queryByRole('button', { name: 'Save rating' });

async function openSheet() {
  const app = await renderApp({ path: 'flavors/monster-mango-loco' });
  await app.user.press(screen.getByRole('button', { name: 'Rate' }));
  await advanceTime(1_000);
  return app;
}

/** A failed write opens a dialog above whatever is open. */
async function openDialogAboveSheet() {
  const app = await openSheet();
  await act(() => app.runtime.writeQueue.status.setState({ hasFailed: true }));
  await advanceTime(1_000);
  return app;
}

test('an overlay hides the screen from screen readers', async () => {
  await openSheet();
  expect(screen.queryByRole('checkbox', { name: 'Tried' })).toBeNull();
});

test('an overlay takes the screen reader focus', async () => {
  const { services } = await openSheet();
  expect(services.device.moveScreenReaderFocus).toHaveBeenCalledTimes(1);
});

test('a second overlay hides the first from screen readers', async () => {
  await openDialogAboveSheet();
  expect(querySheetButton()).toBeNull();
});

test('the back button closes only the top overlay', async () => {
  const { services } = await openDialogAboveSheet();
  await act(() => services.device.pressBackButton());
  expect(querySheetButton()).toBeOnTheScreen();
});

test('an uncovered overlay takes the screen reader focus again', async () => {
  const { services } = await openDialogAboveSheet();
  services.device.moveScreenReaderFocus.mockClear();
  await act(() => services.device.pressBackButton());
  await advanceTime(1_000);
  expect(services.device.moveScreenReaderFocus).toHaveBeenCalledTimes(1);
});

test('a deep link to another screen closes the overlay', async () => {
  await openSheet();
  const [, openUrl] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(() => openUrl({ url: 'sipdex://taste-profile' }));
  expect(screen.getByRole('heading', { name: 'Your taste profile' })).toBeOnTheScreen();
});
