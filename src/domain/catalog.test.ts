import { applyCatalogChanges, EMPTY_CATALOG } from './catalog';
import { buildCatalogFlavor } from '../../test/builders';

const cached = { ...EMPTY_CATALOG, flavors: [buildCatalogFlavor({ id: 'old', name: 'Old' })] };

function applyFlavors(flavors, { complete = false } = {}) {
  return applyCatalogChanges(cached, { ...EMPTY_CATALOG, flavors, complete }).flavors;
}

test('a new row is added to the cached rows', () => {
  expect(applyFlavors([buildCatalogFlavor({ id: 'new' })]).map(({ id }) => id)).toEqual([
    'old',
    'new',
  ]);
});

test('a changed row replaces the cached one', () => {
  expect(applyFlavors([buildCatalogFlavor({ id: 'old', name: 'Renamed' })])).toMatchObject([
    { name: 'Renamed' },
  ]);
});

test('a row that a complete response lacks becomes inactive', () => {
  expect(applyFlavors([], { complete: true })).toMatchObject([{ id: 'old', active: false }]);
});

test('an unchanged table keeps its identity', () => {
  expect(applyFlavors([])).toBe(cached.flavors);
});
