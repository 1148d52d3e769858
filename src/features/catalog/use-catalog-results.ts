import { useMemo } from 'react';

import { filterFlavors, omitDiscontinued, type FlavorFilters } from '../../domain/flavor-filter';
import { sortFlavors, type FlavorSort } from '../../domain/flavor-sort';
import type { FlavorStates } from '../../domain/flavor-state';
import { useFlavorIndex, useRecords } from '../../store/hooks';
import { useFlavorSearch } from '../../store/use-flavor-search';

const NO_STATES: FlavorStates = new Map();

/** Subscribes to the flavor states only if `isNeeded`, so that most edits leave the list alone. */
function useStatesIf(isNeeded: boolean): FlavorStates {
  return useRecords((state) => (isNeeded ? state.flavorState : NO_STATES));
}

export function useCatalogResults(query: string, filters: FlavorFilters, sort: FlavorSort) {
  const { flavors } = useFlavorIndex();
  const isSearching = query !== '';
  const hasDiscontinued = useMemo(() => flavors.some((flavor) => !flavor.active), [flavors]);
  const sortStates = useStatesIf(sort === 'score');
  const filterStates = useStatesIf(filters.isUntried || hasDiscontinued);

  const sorted = useMemo(() => sortFlavors(flavors, sort, sortStates), [flavors, sort, sortStates]);
  const matches = useFlavorSearch(query, sorted);
  return useMemo(() => {
    const listed = isSearching ? matches : omitDiscontinued(matches, filterStates);
    const results = filterFlavors(listed, filters, filterStates);
    return { results, hasHiddenMatches: results.length < listed.length };
  }, [isSearching, matches, filters, filterStates]);
}
