import { buildFlavor } from './builders';
import { buildCreation, buildRows } from './devices';
import { TIERS } from '../src/domain/tier';

export const LIST_ID = 'list';

/** All six rows with invented flavors, from their number by tier. */
export function buildFlavorRows(countsByTier) {
  return TIERS.map((tier) => ({
    tier,
    flavors: Array.from({ length: countsByTier[tier] ?? 0 }, (_, index) =>
      buildFlavor(`${tier}-${index}`),
    ),
  }));
}

/** A `RecordChange` that writes the list `LIST_ID`, named Summer. */
export function buildListChange(idsByTier = { S: ['monster-mango-loco'], B: ['lipton-peach'] }) {
  return buildCreation('tierList', LIST_ID, { name: 'Summer', rows: buildRows(idsByTier) });
}
