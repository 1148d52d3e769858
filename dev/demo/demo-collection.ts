import type { Catalog } from '../../src/domain/catalog';
import { calculateScore, type Rating } from '../../src/domain/rating';
import type { RecordChange } from '../../src/domain/records/stored-record';
import { getTierForScore, TIERS } from '../../src/domain/tier';

interface DemoSize {
  ratingCount: number;
  /** The number of flavors in each tier list. */
  tierListSizes: number[];
}

export const DEMO_SIZES: Record<string, DemoSize> = {
  collection: { ratingCount: 48, tierListSizes: [9, 14, 6] },
  collector: { ratingCount: 500, tierListSizes: [150, ...Array<number>(19).fill(30)] },
};

const DAY_MS = 24 * 60 * 60 * 1000;
const WISHLIST_COUNT = 12;
const TIER_LIST_NAMES = ['Summer 2027', 'Road trip picks', 'Late-night gaming'];

/** Coprime with the size of the starter catalog, so that stepping by it repeats no flavor. */
const STRIDE = 139;

const RATINGS: Rating[] = [
  { taste: 'up', aroma: 'up', value: 'up', sweet: 'high', sour: 'right' },
  { taste: 'up', aroma: 'up', value: 'down', sweet: 'right', sour: 'right' },
  { taste: 'up', aroma: 'up', value: 'up', sweet: 'right', sour: 'right' },
  { taste: 'up', aroma: 'down', value: null, sweet: 'right', sour: null },
  { taste: 'down', aroma: 'up', value: null, sweet: 'high', sour: 'low' },
  { taste: 'up', aroma: 'up', value: 'down', sweet: 'high', sour: 'right' },
  { taste: 'up', aroma: null, value: null, sweet: 'high', sour: null },
  { taste: 'down', aroma: 'down', value: 'up', sweet: 'high', sour: 'low' },
  { taste: 'down', aroma: 'down', value: 'down', sweet: 'high', sour: 'high' },
];

/** The records of an invented collector. The tier lists have the ids demo-1, demo-2 and so on. */
export function createDemoCollection(catalog: Catalog, size: DemoSize, now: number) {
  const allIds = catalog.flavors.map((flavor) => flavor.id).sort();
  const startIndex = Math.max(0, allIds.indexOf('monster-mango-loco'));
  const flavorIds = allIds.map(
    (_, index) => allIds[(startIndex + index * STRIDE) % allIds.length]!,
  );
  const rated = flavorIds
    .slice(0, size.ratingCount)
    .map((id, index) => ({ id, rating: RATINGS[index % RATINGS.length]! }));

  const ratings = rated.map(({ id, rating }, index): RecordChange => ({
    kind: 'flavorState',
    id,
    values: {
      rating,
      triedAt: now - index * DAY_MS,
      inStock: index % 7 === 0,
      favorite: index % 9 === 0 || index % 18 === 2,
      note: index === 0 ? 'Best ice cold. A bit heavy after half a can.' : '',
    },
  }));

  const wishlist = flavorIds
    .slice(size.ratingCount, size.ratingCount + WISHLIST_COUNT)
    .map((id): RecordChange => ({ kind: 'flavorState', id, values: { wishlist: true } }));

  const tierLists = size.tierListSizes.map((flavorCount, index): RecordChange => {
    const placed = rated.slice(index * 9, index * 9 + flavorCount);
    const rows = TIERS.map((tier) => ({
      tier,
      flavorIds: placed
        .filter(({ rating }) => getTierForScore(calculateScore(rating) ?? 0) === tier)
        .map(({ id }) => id),
    }));
    const name = TIER_LIST_NAMES[index] ?? `Tasting ${index + 1}`;
    const values = { name, rows, createdAt: now - index * DAY_MS };
    return { kind: 'tierList', id: `demo-${index + 1}`, values };
  });

  return [...ratings, ...wishlist, ...tierLists];
}
