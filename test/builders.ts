import { EMPTY_CATALOG } from '../src/domain/catalog';
import { createCatalogFlavors } from '../src/domain/flavor';
import { EMPTY_RATING } from '../src/domain/rating';
import { RECORD_DEFAULTS } from '../src/domain/records/record-kinds';

export const NOW = Date.parse('2027-04-08T12:00:00Z');

/** A rating for each of these scores. */
export const RATINGS_BY_SCORE = {
  10: { ...EMPTY_RATING, taste: 'up' },
  9: { taste: 'up', aroma: 'up', value: 'up', sweet: 'right', sour: 'low' },
  8: { taste: 'up', aroma: 'up', value: 'down', sweet: 'right', sour: 'right' },
  6: { taste: 'up', aroma: 'down', value: 'down', sweet: 'right', sour: 'right' },
  5: { ...EMPTY_RATING, taste: 'up', aroma: 'down' },
  2: { taste: 'down', aroma: 'down', value: 'down', sweet: 'high', sour: 'low' },
  0: { ...EMPTY_RATING, taste: 'down' },
};

export function buildCatalogFlavor(overrides = {}) {
  const id = overrides.id ?? 'monster-mango-loco';
  return {
    id,
    brandId: 'monster',
    name: 'Mango Loco',
    category: 'energy',
    limited: false,
    tags: [],
    imageUrl: `/media/${id}.webp`,
    barcodes: [],
    active: true,
    createdAt: '2027-01-01T00:00:00Z',
    updatedAt: '2027-01-01T00:00:00Z',
    ...overrides,
  };
}

/** A `Flavor` for domain tests. Its name defaults to its id. */
export function buildFlavor(id, overrides = {}) {
  const flavors = [buildCatalogFlavor({ id, name: overrides.name ?? id })];
  return { ...createCatalogFlavors({ ...EMPTY_CATALOG, flavors })[0], ...overrides };
}

/** `FlavorStates` from partial states by flavor id. */
export function buildStates(statesById) {
  const entries = Object.entries(statesById);
  return new Map(entries.map(([id, state]) => [id, { ...RECORD_DEFAULTS.flavorState, ...state }]));
}

/** A `RecordChange` that sets fields of a flavor's state. */
export function buildStateChange(id, values) {
  return { kind: 'flavorState', id, values };
}

/** A `RecordChange` that marks a flavor tried and rates it with `score`. */
export function buildRatingChange(id, score) {
  return buildStateChange(id, { rating: RATINGS_BY_SCORE[score], triedAt: NOW });
}
