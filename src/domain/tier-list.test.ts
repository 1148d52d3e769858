import { indexById } from './catalog';
import {
  autoFillRows,
  END_INDEX,
  getCopyName,
  getPoolFlavors,
  placeFlavor,
  resolveRows,
  sortRowsByScore,
} from './tier-list';
import { buildFlavor, buildStates, NOW, RATINGS_BY_SCORE } from '../../test/builders';
import { buildRows } from '../../test/devices';

const FLAVORS_BY_ID = indexById([
  buildFlavor('apple', { brandId: 'holy', category: 'booster' }),
  buildFlavor('berry'),
  buildFlavor('cola', { category: 'syrup' }),
  buildFlavor('date'),
  buildFlavor('elder'),
]);

const buildRatedState = (score) => ({ triedAt: NOW, rating: RATINGS_BY_SCORE[score] });

const STATES = buildStates({
  cola: buildRatedState(10),
  apple: buildRatedState(9),
  berry: buildRatedState(2),
  date: { triedAt: NOW },
  elder: { wishlist: true },
});

function getPoolIds(overrides) {
  const tierList = {
    rows: buildRows({}),
    scope: { type: 'all' },
    extraFlavorIds: [],
    ...overrides,
  };
  return getPoolFlavors(tierList, FLAVORS_BY_ID, STATES).map((flavor) => flavor.id);
}

describe('getPoolFlavors', () => {
  test.each([
    [{ type: 'all' }, ['apple', 'berry', 'cola', 'date']],
    [{ type: 'brand', brandId: 'holy' }, ['apple']],
    [{ type: 'category', category: 'syrup' }, ['cola']],
  ])('scope %j holds the tried flavors %j', (scope, expectedIds) => {
    expect(getPoolIds({ scope })).toEqual(expectedIds);
  });

  test('omits placed flavors', () => {
    expect(getPoolIds({ rows: buildRows({ S: ['apple'], F: ['date'] }) })).toEqual([
      'berry',
      'cola',
    ]);
  });

  test('lists added flavors first and once', () => {
    const poolIds = getPoolIds({ extraFlavorIds: ['elder', 'cola'] });
    expect(poolIds).toEqual(['elder', 'cola', 'apple', 'berry', 'date']);
  });
});

describe('placeFlavor', () => {
  const rows = buildRows({ A: ['apple', 'berry', 'cola'] });

  test.each([
    ['apple', 1, ['berry', 'apple', 'cola']],
    ['cola', 0, ['cola', 'apple', 'berry']],
    ['apple', END_INDEX, ['berry', 'cola', 'apple']],
    ['date', 2, ['apple', 'berry', 'date', 'cola']],
  ])('%s at index %d gives %j', (flavorId, index, expectedIds) => {
    const actualRows = placeFlavor(rows, flavorId, { tier: 'A', index }, FLAVORS_BY_ID);
    expect(actualRows).toEqual(buildRows({ A: expectedIds }));
  });

  test('removes the flavor from its previous tier', () => {
    const actualRows = placeFlavor(rows, 'berry', { tier: 'F', index: 0 }, FLAVORS_BY_ID);
    expect(actualRows).toEqual(buildRows({ A: ['apple', 'cola'], F: ['berry'] }));
  });

  test('keeps unknown ids and does not count them', () => {
    const mixedRows = buildRows({ A: ['unknown', 'apple', 'berry'] });
    const actualRows = placeFlavor(mixedRows, 'cola', { tier: 'A', index: 1 }, FLAVORS_BY_ID);
    expect(actualRows).toEqual(buildRows({ A: ['unknown', 'apple', 'cola', 'berry'] }));
  });
});

test('resolveRows omits unknown ids', () => {
  const [topRow] = resolveRows(buildRows({ S: ['unknown', 'apple'] }), FLAVORS_BY_ID);
  expect(topRow.flavors).toEqual([FLAVORS_BY_ID.get('apple')]);
});

describe('autoFillRows', () => {
  test('places the flavors that have a score, best first', () => {
    const actualRows = autoFillRows(buildRows({}), ['apple', 'berry', 'cola', 'date'], STATES);
    expect(actualRows).toEqual(buildRows({ S: ['cola', 'apple'], F: ['berry'] }));
  });

  test('leaves manual placements alone', () => {
    const actualRows = autoFillRows(buildRows({ S: ['berry'] }), ['cola'], STATES);
    expect(actualRows).toEqual(buildRows({ S: ['berry', 'cola'] }));
  });
});

describe('sortRowsByScore', () => {
  test('overrides manual placements', () => {
    const actualRows = sortRowsByScore(buildRows({ S: ['berry', 'apple'], D: ['cola'] }), STATES);
    expect(actualRows).toEqual(buildRows({ S: ['cola', 'apple'], F: ['berry'] }));
  });

  test('keeps a flavor without a score at the end of its tier', () => {
    const actualRows = sortRowsByScore(buildRows({ S: ['date', 'apple'] }), STATES);
    expect(actualRows).toEqual(buildRows({ S: ['apple', 'date'] }));
  });
});

test('getCopyName shortens a long name without splitting an emoji', () => {
  expect(getCopyName('🥤'.repeat(30), (name) => `${name} (copy)`)).toBe(
    `${'🥤'.repeat(26)} (copy)`,
  );
});
