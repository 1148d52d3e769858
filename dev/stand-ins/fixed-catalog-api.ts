import type { CatalogApi } from '../../src/services/api/api';

/** Serves a fixed JSON file, for working on screens without a server. */
export const fixedCatalogApi: CatalogApi = {
  getCatalog: async () => (await fetch('/fixed-catalog.json')).json(),
};
