import { useMemo } from 'react';

import { createCardEntries } from '../../domain/cards';
import { getFlavorsWithStatus } from '../../domain/collection';
import type { Status } from '../../domain/flavor-state';
import { createBoxEntries } from '../../domain/sampler-boxes';
import { useCatalogState, useFlavorIndex, useFlavorStates, useRecords } from '../../store/hooks';

export function useFlavorsWithStatus(status: Status) {
  const { flavorsById } = useFlavorIndex();
  const states = useFlavorStates();
  return useMemo(
    () => getFlavorsWithStatus(flavorsById, states, status),
    [flavorsById, states, status],
  );
}

export function useCardEntries() {
  const { cards } = useCatalogState().catalog;
  const flavorIndex = useFlavorIndex();
  const states = useFlavorStates();
  const unlocks = useRecords((state) => state.cardUnlock);
  return useMemo(
    () => createCardEntries(cards, { ...flavorIndex, states, unlocks }),
    [cards, flavorIndex, states, unlocks],
  );
}

export function useBoxEntries() {
  const { catalog } = useCatalogState();
  const { flavorsById } = useFlavorIndex();
  const states = useFlavorStates();
  return useMemo(
    () => createBoxEntries(catalog, flavorsById, states),
    [catalog, flavorsById, states],
  );
}
