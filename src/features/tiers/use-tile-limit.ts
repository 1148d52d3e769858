import { useDeferredValue } from 'react';

import { countFlavors, type FlavorRow } from '../../domain/tier-list';

/** Enough to fill the screen of a large phone. */
const FIRST_PAINT_TILE_COUNT = 45;

/**
 * Returns a function for the maximum number of tiles to mount in `rows[rowIndex]`. The first render
 * gets one screen of tiles; the rest follow in a background render.
 */
export function useTileLimit(rows: readonly FlavorRow[]) {
  const totalLimit = useDeferredValue(Infinity, FIRST_PAINT_TILE_COUNT);
  return (rowIndex: number) => Math.max(0, totalLimit - countFlavors(rows.slice(0, rowIndex)));
}
