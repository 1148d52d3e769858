import { countFlavors, resolveRows } from '../../../domain/tier-list';
import { useFlavorIndex, useRecords } from '../../../store/hooks';

/** The list as the editor shows it, without ids that this device does not know. */
export function useResolvedList(tierListId: string) {
  const list = useRecords((state) => state.tierList.get(tierListId));
  const { flavorsById } = useFlavorIndex();
  if (!list) return null;
  const rows = resolveRows(list.rows, flavorsById);
  return { id: tierListId, name: list.name, rows, flavorCount: countFlavors(rows) };
}

export type ResolvedList = NonNullable<ReturnType<typeof useResolvedList>>;
