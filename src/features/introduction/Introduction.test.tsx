import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render';

const getButton = (name) => screen.getByRole('button', { name });

async function openLastPage(user) {
  await user.press(getButton('Next'));
  await user.press(getButton('Next'));
}

test('both switches are off on the first run', async () => {
  const { user } = await renderApp({ isIntroductionSeen: false });
  await openLastPage(user);
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
});

test('the last page leads to the catalog', async () => {
  const { user } = await renderApp({ isIntroductionSeen: false });
  await openLastPage(user);
  await user.press(getButton('Start collecting'));
  expect(screen.getByRole('tab', { name: 'Catalog' })).toBeSelected();
});

test('Skip leads to the catalog', async () => {
  const { user } = await renderApp({ isIntroductionSeen: false });
  await user.press(getButton('Skip'));
  expect(screen.getByRole('tab', { name: 'Catalog' })).toBeSelected();
});

test('a replay shows the current switches', async () => {
  const { user } = await renderApp({ path: 'more' });
  await user.press(screen.getByRole('switch', { name: /^Usage statistics/ }));
  await user.press(getButton('Show introduction again'));
  await openLastPage(user);
  expect(screen.getByRole('switch', { name: /^Usage statistics/ })).toBeChecked();
});
