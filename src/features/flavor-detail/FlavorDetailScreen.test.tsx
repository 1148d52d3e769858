import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRatingChange, buildStateChange } from '../../../test/builders';
import { advanceTime, renderApp } from '../../../test/render';

const FLAVOR_ID = 'monster-mango-loco';

const renderDetail = (changes = []) => renderApp({ path: `flavors/${FLAVOR_ID}`, changes });
const getToggle = (name) => screen.getByRole('checkbox', { name });
const getSavedNote = (runtime) => runtime.records.getState().flavorState.get(FLAVOR_ID)?.note;
const typeNote = (text) => fireEvent.changeText(screen.getByLabelText('Private note'), text);

test.each(['Tried', 'Wishlist', 'In stock', 'Favorite'])('%s can be switched on', async (name) => {
  const { user } = await renderDetail();
  await user.press(getToggle(name));
  expect(getToggle(name)).toBeChecked();
});

test('Tried takes the flavor off the wishlist', async () => {
  const { user } = await renderDetail([buildStateChange(FLAVOR_ID, { wishlist: true })]);
  await user.press(getToggle('Tried'));
  expect(getToggle('Wishlist')).not.toBeChecked();
});

test.each([
  ['Cancel', /^Your score 9.0/],
  ['Remove rating', /Not rated yet/],
])('switching Tried off on a rated flavor asks, and honors %s', async (answer, expected) => {
  const { user } = await renderDetail([buildRatingChange(FLAVOR_ID, 9)]);
  await user.press(getToggle('Tried'));
  await user.press(screen.getByRole('button', { name: answer }));
  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

describe('the note is saved', () => {
  test('after a pause in typing', async () => {
    const { runtime } = await renderDetail();
    await typeNote('Best ice cold');
    await advanceTime(400);
    expect(getSavedNote(runtime)).toBe('Best ice cold');
  });

  test('when the app goes to the background', async () => {
    const { runtime, services } = await renderDetail();
    await typeNote('Best ice cold');
    await act(() => services.device.setForeground(false));
    expect(getSavedNote(runtime)).toBe('Best ice cold');
  });

  test('when the screen closes', async () => {
    const { runtime, unmount } = await renderDetail();
    await typeNote('Best ice cold');
    await unmount();
    expect(getSavedNote(runtime)).toBe('Best ice cold');
  });
});

test('a counter appears near the length limit of the note', async () => {
  await renderDetail();
  await typeNote('a'.repeat(1900));
  expect(screen.getByText('1,900 of 2,000 characters')).toBeOnTheScreen();
});

test('a link to an unknown flavor explains itself', async () => {
  await renderApp({ path: 'flavors/unknown' });
  expect(screen.getByRole('heading', { name: 'Flavor not found' })).toBeOnTheScreen();
});
