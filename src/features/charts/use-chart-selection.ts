import { useState } from 'react';

import { CATEGORIES } from '../../domain/catalog';
import { calculateBrandProgress } from '../../domain/taste-profile';
import type { ChartFilter } from '../../services/api/api';
import { useFlavorIndex, useFlavorStates, useSettings } from '../../store/hooks';

export const CHART_TABS = ['overall', 'brand', 'category', 'own'] as const;

export type ChartTab = (typeof CHART_TABS)[number];
export type ChartSelection = ReturnType<typeof useChartSelection>;

/** The selected tab and its filter. Each tab keeps its own filter. */
export function useChartSelection() {
  const { community } = useSettings();
  const { brands, flavors } = useFlavorIndex();
  const states = useFlavorStates();
  const [selectedTab, setTab] = useState<ChartTab | null>(null);
  const [filtersByTab, setFiltersByTab] = useState<Partial<Record<ChartTab, ChartFilter>>>({});
  const tab = selectedTab ?? (community ? 'overall' : 'own');
  const rankedBrands =
    tab === 'brand'
      ? calculateBrandProgress(brands, flavors, states).map(({ brand }) => brand)
      : [];
  const defaultFilters: Record<ChartTab, ChartFilter> = {
    overall: {},
    brand: { brandId: rankedBrands[0]?.id },
    category: { category: CATEGORIES[0] },
    own: {},
  };
  return {
    tab,
    setTab,
    filter: filtersByTab[tab] ?? defaultFilters[tab],
    setFilter: (filter: ChartFilter) => setFiltersByTab({ ...filtersByTab, [tab]: filter }),
    /** On the brand tab, the brands that the user has tried most come first. */
    rankedBrands,
  };
}
