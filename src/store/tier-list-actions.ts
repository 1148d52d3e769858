import type { Runtime } from './runtime';
import { trackEvent } from './usage-events';
import { RECORD_DEFAULTS, type TierList } from '../domain/records/record-kinds';
import type { Tier } from '../domain/tier';
import { END_INDEX, MAX_TIER_LISTS, placeFlavor } from '../domain/tier-list';

export function canCreateTierList({ records }: Runtime): boolean {
  return records.getState().tierList.size < MAX_TIER_LISTS;
}

/** Returns the id of the new list, or null if `MAX_TIER_LISTS` lists exist. */
export function createTierList(
  runtime: Runtime,
  values: Pick<TierList, 'name'> & Partial<TierList>,
): string | null {
  if (!canCreateTierList(runtime)) return null;
  const { clock, random } = runtime.services;
  const id = random.createUuid();
  runtime.records.write([
    {
      kind: 'tierList',
      id,
      values: { ...RECORD_DEFAULTS.tierList, ...values, createdAt: clock.now() },
    },
  ]);
  trackEvent(runtime, 'tier_list_created');
  return id;
}

/** Returns the changes that undo the update. A deleted list stays deleted. */
export function updateTierList(
  { records }: Runtime,
  id: string,
  getUpdate: (tierList: TierList) => Partial<TierList>,
) {
  const tierList = records.getState().tierList.get(id);
  return tierList ? records.write([{ kind: 'tierList', id, values: getUpdate(tierList) }]) : [];
}

export function appendToTier(runtime: Runtime, id: string, flavorId: string, tier: Tier) {
  const { flavorsById } = runtime.flavors.getState();
  return updateTierList(runtime, id, ({ rows }) => ({
    rows: placeFlavor(rows, flavorId, { tier, index: END_INDEX }, flavorsById),
  }));
}

export function deleteTierList({ records }: Runtime, id: string) {
  return records.write([{ kind: 'tierList', id, values: null }]);
}
