import { act, screen } from '@testing-library/react-native';

import { CARD_CHECK_DELAY_MS } from './CardUnlockHost';
import { buildRatingChange, NOW } from '../../../test/builders';
import { buildCard } from '../../../test/card-builders';
import { buildSmallCatalog } from '../../../test/catalogs';
import { createFakeServices } from '../../../test/fakes/services';
import { advanceTime, renderApp } from '../../../test/render';
import { INTRODUCTION_SEEN } from '../../store/preferences';

const RATING = buildRatingChange('monster-mango-loco', 9);
const OPENER = buildCard('Opener', { type: 'rated', count: 1 });
const FINALE = buildCard('Finale', { type: 'tried', count: 1 }, { rarity: 'legendary' });

/** Opens the app with `cards` in the catalog, writes `changes` and waits for the rule check. */
async function writeWithCards(cards, changes = [RATING], options = {}) {
  const services = createFakeServices({ catalog: buildSmallCatalog({ cards }) });
  const app = await renderApp({ services, ...options });
  await advanceTime(CARD_CHECK_DELAY_MS);
  await act(() => void app.runtime.records.write(changes));
  await advanceTime(CARD_CHECK_DELAY_MS);
  return app;
}

const queryOverlay = () => screen.queryByRole('heading', { name: 'New card!' });
const getButton = (name) => screen.getByRole('button', { name });

test('a rating that meets a rule presents the card', async () => {
  await writeWithCards([OPENER]);
  expect(screen.getByText('Lore of Opener')).toBeOnTheScreen();
});

test('the reveal plays a haptic', async () => {
  const { services } = await writeWithCards([OPENER]);
  await advanceTime(2000);
  expect(services.device.playHaptic).toHaveBeenCalledWith('success');
});

test('a dismissed card is not presented again', async () => {
  const { user } = await writeWithCards([OPENER]);
  await user.press(getButton('Add to collection'));
  await advanceTime(2 * CARD_CHECK_DELAY_MS);
  expect(queryOverlay()).toBeNull();
});

test('a single card has no Skip', async () => {
  await writeWithCards([OPENER]);
  expect(screen.queryByRole('button', { name: 'Skip' })).toBeNull();
});

test('several cards are presented one after another, the rarest last', async () => {
  const { user } = await writeWithCards([FINALE, OPENER]);
  await user.press(getButton('Add to collection'));
  expect(screen.getByText('Lore of Finale')).toBeOnTheScreen();
});

test('Skip ends the sequence and keeps every card', async () => {
  const { user, runtime } = await writeWithCards([FINALE, OPENER]);
  await user.press(getButton('Skip'));
  expect(queryOverlay()).toBeNull();
  expect([...runtime.records.getState().cardUnlock.keys()]).toEqual(['Opener', 'Finale']);
});

test('a card that a catalog refresh adds is checked', async () => {
  const { runtime, services } = await writeWithCards([]);
  services.api.catalog = buildSmallCatalog({ cards: [OPENER] });
  await act(() => runtime.catalog.refresh());
  await advanceTime(CARD_CHECK_DELAY_MS);
  expect(queryOverlay()).toBeOnTheScreen();
});

test('an unlock that arrives as a record is not presented', async () => {
  const unlock = { kind: 'cardUnlock', id: OPENER.id, values: { unlockedAt: NOW } };
  await writeWithCards([OPENER], [RATING, unlock]);
  expect(queryOverlay()).toBeNull();
});

test('a card waits until the introduction ends', async () => {
  const { runtime } = await writeWithCards([OPENER], [RATING], { isIntroductionSeen: false });
  expect(queryOverlay()).toBeNull();
  await act(() => runtime.deviceValues.set(INTRODUCTION_SEEN, true));
  await advanceTime(CARD_CHECK_DELAY_MS);
  expect(queryOverlay()).toBeOnTheScreen();
});
