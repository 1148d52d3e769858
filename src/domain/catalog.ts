import type { components } from '../services/api/schema.gen';

type Schemas = components['schemas'];

export type Brand = Schemas['Brand'];
export type Tag = Schemas['Tag'];
export type Card = Schemas['Card'];
export type Category = Schemas['Category'];
export type CatalogChanges = Schemas['CatalogChanges'];

/** Every catalog row that this device has received, with the cursor for the next request. */
export type Catalog = Omit<CatalogChanges, 'complete'>;

export const CATEGORIES = [
  'energy',
  'hydration',
  'icedtea',
  'vitamin',
  'milkshake',
  'syrup',
  'booster',
] as const satisfies Category[];

export const EMPTY_CATALOG: Catalog = {
  brands: [],
  tags: [],
  flavors: [],
  samplerBoxes: [],
  cards: [],
  nextCursor: '',
};

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}

/**
 * Upserts `changes` into `catalog`. No row is ever removed, because user records refer to them:
 * a row that a complete response lacks becomes inactive. Unchanged arrays keep their identity.
 */
export function applyCatalogChanges(catalog: Catalog, changes: CatalogChanges): Catalog {
  function upsertRows<Row extends { id: string; active: boolean }>(cached: Row[], changed: Row[]) {
    if (changed.length === 0 && !changes.complete) return cached;
    const retained = changes.complete ? cached.map((row) => ({ ...row, active: false })) : cached;
    return [...indexById([...retained, ...changed]).values()];
  }

  return {
    brands: upsertRows(catalog.brands, changes.brands),
    tags: upsertRows(catalog.tags, changes.tags),
    flavors: upsertRows(catalog.flavors, changes.flavors),
    samplerBoxes: upsertRows(catalog.samplerBoxes, changes.samplerBoxes),
    cards: upsertRows(catalog.cards, changes.cards),
    nextCursor: changes.nextCursor,
  };
}
