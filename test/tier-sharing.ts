import { buildFlavor } from './builders';
import { TIERS } from '../src/domain/tier';

export const LIST_ID = 'list-1';

/** All six rows, from flavor ids by tier. */
export function buildRows(idsByTier) {
  return TIERS.map((tier) => ({ tier, flavorIds: idsByTier[tier] ?? [] }));
}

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
  return { kind: 'tierList', id: LIST_ID, values: { name: 'Summer', rows: buildRows(idsByTier) } };
}

export function buildLinkChange(slug, tierListId = LIST_ID) {
  const values = { tierListId, url: `/t/${slug}`, deleteToken: `token-${slug}`, contentHash: '' };
  return { kind: 'shareLink', id: slug, values };
}

export function buildCustomFlavorChange(id, values = {}) {
  return { kind: 'customFlavor', id, values: { name: 'Yuzu', brand: 'Homemade', ...values } };
}
