import { screen } from '@testing-library/react-native';

import { buildRatingChange, buildStateChange, NOW } from '../../../test/builders';
import { buildCard } from '../../../test/card-builders';
import { buildSmallCatalog } from '../../../test/catalogs';
import { createFakeServices } from '../../../test/fakes/services';
import { renderApp } from '../../../test/render';

const CATALOG = buildSmallCatalog({
  cards: [
    buildCard('Opener', { type: 'rated', count: 1 }),
    buildCard('Secret', { type: 'tried', count: 3, brandId: 'monster' }, { rarity: 'epic' }),
  ],
  samplerBoxes: [
    {
      id: 'tea',
      brandId: 'lipton',
      name: 'Tea Box',
      flavorIds: ['lipton-peach', 'lipton-lemon'],
      active: true,
    },
    { id: 'old', brandId: 'lipton', name: 'Old Box', flavorIds: ['lipton-peach'], active: false },
    { id: 'empty', brandId: 'lipton', name: 'Empty Box', flavorIds: [], active: true },
  ],
});

const CHANGES = [
  buildRatingChange('monster-mango-loco', 9),
  buildStateChange('lipton-peach', { triedAt: NOW + 1, inStock: true }),
  buildStateChange('lipton-lemon', { wishlist: true }),
  { kind: 'cardUnlock', id: 'Opener', values: { unlockedAt: NOW } },
];

function openApp(path, changes = CHANGES) {
  return renderApp({ path, changes, services: createFakeServices({ catalog: CATALOG }) });
}

const getButton = (name) => screen.getByRole('button', { name });
const getTexts = (pattern) => screen.getAllByText(pattern).map((text) => text.props.children);

test('each tab shows its count', async () => {
  await openApp('collection');
  for (const name of [
    'Tried 2',
    'Wishlist 1',
    'In stock 1',
    'Favorites 0',
    'Cards 1',
    'Sampler boxes 1',
  ]) {
    expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
  }
});

test('the header shows the progress through the catalog', async () => {
  await openApp('collection');
  expect(screen.getByText('2 of 8 tried')).toBeOnTheScreen();
});

test.each([
  ['wishlist', 'Wishlist 1'],
  ['unknown', 'Tried 2'],
])('the link collection/%s opens %s', async (tab, name) => {
  await openApp(`collection/${tab}`);
  expect(screen.getByRole('tab', { name })).toBeSelected();
});

test('the search is limited to the tab', async () => {
  const { user } = await openApp('collection');
  await user.paste(screen.getByLabelText('Search flavors or brands'), 'lipton');
  expect(getTexts(/^(Mango Loco|Peach|Lemon)$/)).toEqual(['Peach']);
});

test('the most recently tried flavor is first by default', async () => {
  await openApp('collection');
  expect(getTexts(/^(Mango Loco|Peach)$/)).toEqual(['Peach', 'Mango Loco']);
});

test('sorts by score', async () => {
  const { user } = await openApp('collection');
  await user.press(getButton(/^Sort by/));
  await user.press(screen.getByRole('radio', { name: 'Your score' }));
  expect(getTexts(/^(Mango Loco|Peach)$/)).toEqual(['Mango Loco', 'Peach']);
});

test('an empty In stock tab leads to the sampler boxes', async () => {
  const { user } = await openApp('collection/inStock', []);
  await user.press(getButton('Add a sampler box'));
  expect(screen.getByText('Tea Box')).toBeOnTheScreen();
});

test('an empty tab offers the random pick while something is in stock', async () => {
  const { user } = await openApp('collection/favorite');
  await user.press(getButton(/^What should I drink/));
  expect(getButton(/^The dice say: Peach/)).toBeOnTheScreen();
});

describe('sampler boxes', () => {
  test('an inactive or empty box is not listed', async () => {
    await openApp('collection/boxes');
    expect(getTexts(/ Box$/)).toEqual(['Tea Box']);
  });

  test('Add to stash reports only the flavors that it added', async () => {
    const { user } = await openApp('boxes/tea');
    await user.press(getButton(/^Add to stash/));
    expect(screen.getByText('1 flavor added to your stash')).toBeOnTheScreen();
  });

  test('Undo keeps the flavors that were in stock before', async () => {
    const { user } = await openApp('collection/boxes');
    await user.press(getButton(/^Add to stash/));
    await user.press(getButton('Undo'));
    expect(screen.getByText('1 of 2 in stock')).toBeOnTheScreen();
  });

  test('the search finds a box by one of its flavors', async () => {
    const { user } = await openApp('collection/boxes');
    await user.paste(screen.getByLabelText('Search sampler boxes'), 'lemon');
    expect(screen.getByText('Tea Box')).toBeOnTheScreen();
  });
});

describe('cards', () => {
  test('an unlocked card shows its lore', async () => {
    const { user } = await openApp('collection/cards');
    await user.press(getButton(/^Opener/));
    expect(screen.getByText('Lore of Opener')).toBeOnTheScreen();
  });

  test('a locked card shows its rule and progress, and neither title nor lore', async () => {
    const { user } = await openApp('collection/cards');
    await user.press(getButton('Locked card, Epic, Try 3 Monster flavors, 1 of 3'));
    expect(screen.getByText('1 of 3')).toBeOnTheScreen();
    expect(screen.queryByText(/Secret/)).toBeNull();
  });

  test('the search does not match the title of a locked card', async () => {
    const { user } = await openApp('collection/cards');
    await user.paste(screen.getByLabelText('Search cards'), 'secret');
    expect(screen.getByText('Nothing here matches')).toBeOnTheScreen();
  });

  test('Replay presents the card again', async () => {
    const { user } = await openApp('cards/Opener');
    await user.press(getButton('Replay'));
    expect(screen.getByRole('heading', { name: 'Your card' })).toBeOnTheScreen();
  });

  test('a link to an unknown card says so', async () => {
    await openApp('cards/unknown');
    expect(screen.getByText('Card not found')).toBeOnTheScreen();
  });
});
