import { useMemo } from 'react';

import { useFlavorIndex, useRecords } from './hooks';
import type { Flavor } from '../domain/flavor';
import { createFlavorSearch } from '../domain/search';
import { useLanguage } from '../i18n/hooks';

/** The `candidates` that match `query`, best first; all of them for an empty query. */
export function useFlavorSearch(query: string, candidates: readonly Flavor[]): readonly Flavor[] {
  const { tagsById } = useFlavorIndex();
  const language = useLanguage();
  const localBarcodes = useRecords((state) => state.barcode);
  const search = useMemo(
    () => createFlavorSearch({ tagsById, language, localBarcodes }),
    [tagsById, language, localBarcodes],
  );
  return useMemo(() => search(query, candidates), [search, query, candidates]);
}
