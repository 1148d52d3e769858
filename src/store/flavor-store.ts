import { createStore } from 'zustand/vanilla';

import type { CatalogStore } from './catalog-store';
import type { RecordStore } from './record-store';
import { indexById, type Brand, type Catalog } from '../domain/catalog';
import {
  createCatalogFlavors,
  createCustomFlavors,
  type Flavor,
  type TagsById,
} from '../domain/flavor';
import { compareText, foldText } from '../domain/text';

export interface FlavorIndex {
  /** Catalog and custom flavors, discontinued ones included, in no particular order. */
  flavors: readonly Flavor[];
  flavorsById: ReadonlyMap<string, Flavor>;
  /** The active brands, by name. */
  brands: Brand[];
  tagsById: TagsById;
}

export type FlavorStore = ReturnType<typeof createFlavorStore>;

function indexCatalog(catalog: Catalog) {
  return {
    catalogFlavors: createCatalogFlavors(catalog),
    tagsById: indexById(catalog.tags),
    brands: catalog.brands
      .filter((brand) => brand.active)
      .sort((left, right) => compareText(foldText(left.name), foldText(right.name))),
  };
}

/** Derives the flavors that screens show from the catalog and the custom flavors. */
export function createFlavorStore(catalogStore: CatalogStore, records: RecordStore) {
  let catalogIndex = indexCatalog(catalogStore.getState().catalog);

  function createIndex(): FlavorIndex {
    const { catalogFlavors, brands, tagsById } = catalogIndex;
    const customFlavors = createCustomFlavors(records.getState().customFlavor, brands, tagsById);
    const flavors = [...catalogFlavors, ...customFlavors];
    return { flavors, flavorsById: indexById(flavors), brands, tagsById };
  }

  const store = createStore(createIndex);

  catalogStore.subscribe(({ catalog }, { catalog: previous }) => {
    const tables = ['flavors', 'brands', 'tags'] as const;
    if (tables.every((table) => catalog[table] === previous[table])) return;
    catalogIndex = indexCatalog(catalog);
    store.setState(createIndex());
  });
  records.subscribe((state, previous) => {
    if (state.customFlavor !== previous.customFlavor) store.setState(createIndex());
  });

  return store;
}
