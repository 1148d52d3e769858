import { useRecords } from './hooks';
import type { TierList } from '../domain/records/record-kinds';
import { getLatestTimestamp, getRecordKey } from '../domain/records/stored-record';

export interface TierListEntry extends TierList {
  id: string;
  updatedAt: number;
}

/** All tier lists, the most recently edited first. */
export function useTierLists(): TierListEntry[] {
  const tierLists = useRecords((state) => state.tierList);
  const storedRecords = useRecords((state) => state.storedRecords);
  return [...tierLists]
    .map(([id, tierList]) => {
      const record = storedRecords.get(getRecordKey({ kind: 'tierList', id }));
      return { ...tierList, id, updatedAt: record ? getLatestTimestamp(record) : 0 };
    })
    .sort((left, right) => right.updatedAt - left.updatedAt || right.createdAt - left.createdAt);
}
