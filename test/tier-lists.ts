import { RECORD_DEFAULTS } from '../src/domain/records/record-kinds';
import { TIERS } from '../src/domain/tier';

/** All six rows, from the flavor ids of the tiers that have any. */
export function buildRows(idsByTier = {}) {
  return TIERS.map((tier) => ({ tier, flavorIds: idsByTier[tier] ?? [] }));
}

/** A `RecordChange` that creates a tier list. Its name defaults to its id. */
export function buildTierListChange(id, idsByTier = {}, overrides = {}) {
  const values = { ...RECORD_DEFAULTS.tierList, name: id, rows: buildRows(idsByTier) };
  return { kind: 'tierList', id, values: { ...values, ...overrides } };
}
