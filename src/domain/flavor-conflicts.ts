import { isPlaced } from './custom-flavor';
import { getDistinctVersions, type RecordsByKey } from './records/merge';
import { VECTOR_FIELDS, type TierList } from './records/record-kinds';
import { isDeleted, readValues, type StoredRecord } from './records/stored-record';

function hasConflict(record: StoredRecord): boolean {
  const versions = record.fields[VECTOR_FIELDS[record.kind] ?? ''] ?? [];
  return getDistinctVersions(versions).length > 1 && !isDeleted(record);
}

/** Whether the tier list `record` has `flavorId` in its pool or in any version of its rows. */
function containsFlavor(record: StoredRecord, flavorId: string): boolean {
  const { extraFlavorIds } = readValues(record) as TierList;
  return (
    extraFlavorIds.includes(flavorId) ||
    (record.fields.rows ?? []).some(({ value }) =>
      isPlaced({ rows: value as TierList['rows'] }, flavorId),
    )
  );
}

/**
 * A note or a tier list that deleting `customFlavorId`, or merging it into `targetId`, would write
 * while it has concurrent versions. The write would discard all but one, even after Undo.
 */
export function findBlockingConflict(
  records: RecordsByKey,
  customFlavorId: string,
  targetId?: string,
): StoredRecord | undefined {
  const isAffected = (record: StoredRecord) =>
    record.kind === 'tierList'
      ? containsFlavor(record, customFlavorId)
      : record.id === customFlavorId || record.id === targetId;
  return [...records.values()].find((record) => isAffected(record) && hasConflict(record));
}
