import { indexById } from './catalog';
import { copySnapshot, createSnapshot, hashSnapshot } from './tier-snapshot';
import { buildFlavor } from '../../test/builders';

const YUZU = { id: 'their-yuzu', name: 'Yuzu', brand: 'Homemade' };

function buildSnapshot(flavorIds, customFlavors = []) {
  return { name: 'Summer', rows: [{ tier: 'S', flavorIds }], customFlavors };
}

function buildOwnFlavor(overrides) {
  return buildFlavor('own-yuzu', {
    name: 'YUZU',
    brandName: 'homemade',
    isCustom: true,
    ...overrides,
  });
}

const copy = (snapshot, ownFlavors = []) =>
  copySnapshot(snapshot, indexById(ownFlavors), () => 'new-id');

test('a custom flavor is published as name and brand only', () => {
  const flavor = buildOwnFlavor({ tags: ['secret'], photoFileNames: ['photo.jpg'] });
  expect(createSnapshot('Summer', [{ tier: 'S', flavors: [flavor] }])).toEqual(
    buildSnapshot(['own-yuzu'], [{ id: 'own-yuzu', name: 'YUZU', brand: 'homemade' }]),
  );
});

test.each([
  ['the name', { name: 'Winter' }],
  ['the order', { rows: [{ tier: 'S', flavorIds: [YUZU.id, 'peach'] }] }],
  ['the tier', { rows: [{ tier: 'A', flavorIds: ['peach', YUZU.id] }] }],
  ['the name of a custom flavor', { customFlavors: [{ ...YUZU, name: 'Yuzu 🍋' }] }],
])('the hash changes with %s', (_description, change) => {
  const snapshot = buildSnapshot(['peach', YUZU.id], [YUZU]);
  expect(hashSnapshot({ ...snapshot, ...change })).not.toBe(hashSnapshot(snapshot));
});

describe('copySnapshot', () => {
  test('creates a custom flavor that the user does not have, under a new id', () => {
    const { rows, customFlavors } = copy(buildSnapshot([YUZU.id], [YUZU]));
    expect(rows[0].flavorIds).toEqual(['new-id']);
    expect(customFlavors.get('new-id')).toMatchObject({ name: 'Yuzu', brand: 'Homemade' });
  });

  test('reuses an own custom flavor with the same brand and name', () => {
    const { rows, customFlavors } = copy(buildSnapshot([YUZU.id], [YUZU]), [buildOwnFlavor()]);
    expect(rows[0].flavorIds).toEqual(['own-yuzu']);
    expect(customFlavors.size).toBe(0);
  });

  test('places an own custom flavor once when two entries have its name', () => {
    const snapshot = buildSnapshot([YUZU.id, 'second'], [YUZU, { ...YUZU, id: 'second' }]);
    expect(copy(snapshot, [buildOwnFlavor()]).rows[0].flavorIds).toEqual(['own-yuzu', 'new-id']);
  });

  test('retains a catalog id that this device does not know', () => {
    expect(copy(buildSnapshot(['unreleased'])).rows[0].flavorIds).toEqual(['unreleased']);
  });
});
