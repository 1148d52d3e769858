import { createCardEntries, findEarnedCards, getCompletion, sortCardEntries } from './cards';
import { indexById } from './catalog';
import { createCatalogFlavors } from './flavor';
import { buildFlavor, buildStates, NOW, RATINGS_BY_SCORE } from '../../test/builders';
import { buildCard, buildStarterCards } from '../../test/card-builders';
import { buildStarterCatalog } from '../../test/catalogs';

const TRIED = { triedAt: NOW };
const RATED = { triedAt: NOW, rating: RATINGS_BY_SCORE[0] };

const FLAVORS = [
  buildFlavor('mango'),
  buildFlavor('punch'),
  buildFlavor('discontinued', { active: false }),
  buildFlavor('custom', { isCustom: true }),
  buildFlavor('peach', { brandId: 'lipton' }),
  buildFlavor('cola', { brandId: 'closed', active: false }),
];

function buildContext(statesById, { flavors = FLAVORS, unlockTimes = {} } = {}) {
  const unlocks = Object.entries(unlockTimes).map(([id, unlockedAt]) => [id, { unlockedAt }]);
  const states = buildStates(statesById);
  return { flavors, flavorsById: indexById(flavors), states, unlocks: new Map(unlocks) };
}

const getIds = (entries) => entries.map((entry) => entry.card.id);

test.each([
  [
    'tried counts tried flavors',
    { type: 'tried', count: 3 },
    { mango: TRIED, peach: RATED },
    [2, 3],
  ],
  [
    'rated counts a score of 0',
    { type: 'rated', count: 3 },
    { mango: TRIED, peach: RATED },
    [1, 3],
  ],
  [
    'a count stops at its target',
    { type: 'tried', count: 1 },
    { mango: TRIED, peach: TRIED },
    [1, 1],
  ],
  [
    'a count includes custom and discontinued flavors',
    { type: 'tried', count: 3 },
    { custom: TRIED, discontinued: TRIED },
    [2, 3],
  ],
  ['a count ignores unknown flavors', { type: 'tried', count: 1 }, { unknown: TRIED }, [0, 1]],
  [
    'a brand count ignores other brands',
    { type: 'tried', count: 2, brandId: 'lipton' },
    { mango: TRIED, peach: TRIED },
    [1, 2],
  ],
  [
    'a brand without a count requires one flavor',
    { type: 'tried', brandId: 'lipton' },
    { mango: TRIED },
    [0, 1],
  ],
  ['a rule without a count applies to the flavor', { type: 'tried' }, { mango: TRIED }, [1, 1]],
  ['a rule for one flavor ignores others', { type: 'tried' }, { punch: TRIED }, [0, 1]],
  ['trying a flavor does not rate it', { type: 'rated' }, { mango: TRIED }, [0, 1]],
  [
    'brandComplete ignores custom and discontinued flavors',
    { type: 'brandComplete', brandId: 'monster' },
    { mango: TRIED, custom: TRIED, discontinued: TRIED },
    [1, 2],
  ],
  [
    'brandComplete requires an active flavor',
    { type: 'brandComplete', brandId: 'closed' },
    { cola: TRIED },
    [0, 1],
  ],
])('%s', (_, rule, states, expected) => {
  const card = buildCard('card', rule, { flavorId: 'mango' });
  const [{ currentCount, targetCount }] = createCardEntries([card], buildContext(states));
  expect([currentCount, targetCount]).toEqual(expected);
});

test('an unlocked card stays complete when its rule is no longer met', () => {
  const context = buildContext({}, { unlockTimes: { card: NOW } });
  const [entry] = createCardEntries([buildCard('card', { type: 'rated', count: 1 })], context);
  expect(getCompletion(entry)).toBe(1);
});

test('an inactive card is listed only if it is unlocked', () => {
  const cards = ['unlocked', 'locked'].map((id) =>
    buildCard(id, { type: 'tried' }, { active: false }),
  );
  const context = buildContext({}, { unlockTimes: { unlocked: NOW } });
  expect(getIds(createCardEntries(cards, context))).toEqual(['unlocked']);
});

test('earned cards are ordered with the rarest last', () => {
  const cards = ['epic', 'legendary', 'common', 'rare'].map((rarity) =>
    buildCard(rarity, { type: 'tried', count: 1 }, { rarity }),
  );
  const earned = findEarnedCards(cards, buildContext({ mango: TRIED }));
  expect(getIds(earned)).toEqual(['common', 'rare', 'epic', 'legendary']);
});

test.each([
  ['progress', ['rare', 'recent', 'near', 'far']],
  ['rarity', ['far', 'rare', 'recent', 'near']],
  ['unlockedAt', ['recent', 'rare', 'near', 'far']],
])('sorts by %s', (sort, expected) => {
  const cards = [
    buildCard('far', { type: 'tried', count: 9 }, { rarity: 'legendary' }),
    buildCard('near', { type: 'tried', count: 2 }),
    buildCard('rare', { type: 'tried', count: 1 }, { rarity: 'rare' }),
    buildCard('recent', { type: 'tried', count: 1 }),
  ];
  const context = buildContext({ mango: TRIED }, { unlockTimes: { recent: 2, rare: 1 } });
  expect(getIds(sortCardEntries(createCardEntries(cards, context), sort))).toEqual(expected);
});

test('every starter card can be earned with the starter catalog', () => {
  const catalog = buildStarterCatalog();
  const cards = buildStarterCards(catalog);
  const flavors = createCatalogFlavors(catalog);
  const context = buildContext(Object.fromEntries(flavors.map(({ id }) => [id, RATED])), {
    flavors,
  });
  expect(findEarnedCards(cards, context)).toHaveLength(cards.length);
});
