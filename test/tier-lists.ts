import { buildFlavor } from './builders';
import { buildRows } from './devices';
import { RECORD_DEFAULTS } from '../src/domain/records/record-kinds';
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

/** A `RecordChange` that creates a tier list. Its name defaults to its id. */
export function buildTierListChange(id, idsByTier = {}, overrides = {}) {
  const values = { ...RECORD_DEFAULTS.tierList, name: id, rows: buildRows(idsByTier) };
  return { kind: 'tierList', id, values: { ...values, ...overrides } };
}

/** A `RecordChange` that creates the list `LIST_ID`, named Summer. */
export function buildSummerListChange(
  idsByTier = { S: ['monster-mango-loco'], B: ['lipton-peach'] },
) {
  return buildTierListChange(LIST_ID, idsByTier, { name: 'Summer' });
}
