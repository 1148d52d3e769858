import type { Runtime } from './runtime';
import { RECORD_DEFAULTS, type TierList } from '../domain/records/record-kinds';
import { MAX_TIER_LISTS } from '../domain/tier-list';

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
  return id;
}
