import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render';

test('choosing a language translates the app at once', async () => {
  const { user } = await renderApp({ path: 'more' });
  await user.press(screen.getByRole('button', { name: 'Language, System (English)' }));
  await user.press(screen.getByRole('radio', { name: 'Deutsch' }));
  expect(screen.getByRole('tab', { name: 'Sammlung' })).toBeOnTheScreen();
});

test('choosing an appearance applies it to the system UI', async () => {
  const { user, services } = await renderApp({ path: 'more' });
  await user.press(screen.getByRole('button', { name: 'Appearance, System' }));
  await user.press(screen.getByRole('radio', { name: 'Dark' }));
  expect(services.device.setAppearance).toHaveBeenLastCalledWith('dark');
});

test.each([/Version 1\.2\.3/, /Open Food Facts/, /Fluent Emoji/, /ML Kit/])(
  'About shows %s',
  async (text) => {
    const { user } = await renderApp({ path: 'more' });
    await user.press(screen.getByRole('button', { name: 'About' }));
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);
