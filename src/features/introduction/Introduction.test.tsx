import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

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

describe('the pager', () => {
  function scrollToPosition(position) {
    const contentOffset = { x: position * Dimensions.get('window').width };
    return fireEvent.scroll(screen.getByTestId('pager'), { nativeEvent: { contentOffset } });
  }

  test('follows a swipe', async () => {
    await renderApp({ isIntroductionSeen: false });
    await scrollToPosition(0.6);
    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('stays on the next page while Next scrolls there', async () => {
    const { user } = await renderApp({ isIntroductionSeen: false });
    await user.press(getButton('Next'));
    await scrollToPosition(0.1);
    expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
  });

  test('follows a swipe that interrupts Next', async () => {
    const { user } = await renderApp({ isIntroductionSeen: false });
    await user.press(getButton('Next'));
    await fireEvent(screen.getByTestId('pager'), 'scrollBeginDrag');
    await scrollToPosition(0.1);
    expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
  });
});
