import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../../test/render';

test('a double tap on a flavor pushes one screen', async () => {
  const { user } = await renderApp();
  const { onClick } = screen.getByRole('button', { name: /^Mango Loco/ }).props;
  await act(() => {
    onClick({});
    onClick({});
  });
  await user.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
