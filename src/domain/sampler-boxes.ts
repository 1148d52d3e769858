import { indexById, type Catalog } from './catalog';
import type { Flavor } from './flavor';
import { getFlavorState, type FlavorStates } from './flavor-state';
import { compareText, foldText } from './text';

export const BOX_SORTS = ['brand', 'name', 'flavorCount'] as const;

export type BoxSort = (typeof BOX_SORTS)[number];

export interface BoxEntry {
  id: string;
  name: string;
  brandName: string;
  flavors: Flavor[];
  inStockCount: number;
}

/** The active sampler boxes that have flavors. */
export function createBoxEntries(
  { samplerBoxes, brands }: Pick<Catalog, 'samplerBoxes' | 'brands'>,
  flavorsById: ReadonlyMap<string, Flavor>,
  states: FlavorStates,
): BoxEntry[] {
  const brandsById = indexById(brands);
  return samplerBoxes
    .filter((box) => box.active)
    .map(({ id, name, brandId, flavorIds }) => {
      const flavors = flavorIds.flatMap((flavorId) => flavorsById.get(flavorId) ?? []);
      const inStock = flavors.filter((flavor) => getFlavorState(states, flavor.id).inStock);
      const brandName = brandsById.get(brandId)?.name ?? '';
      return { id, name, brandName, flavors, inStockCount: inStock.length };
    })
    .filter((box) => box.flavors.length > 0);
}

export function sortBoxEntries(boxes: readonly BoxEntry[], sort: BoxSort): BoxEntry[] {
  const getSortKey = ({ name, brandName }: BoxEntry) =>
    foldText(sort === 'name' ? `${name} ${brandName}` : `${brandName} ${name}`);
  return [...boxes].sort(
    (left, right) =>
      (sort === 'flavorCount' ? right.flavors.length - left.flavors.length : 0) ||
      compareText(getSortKey(left), getSortKey(right)),
  );
}
