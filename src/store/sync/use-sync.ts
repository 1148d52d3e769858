import { useEffect } from 'react';
import { useStore } from 'zustand';

import { LAST_SYNC } from './sync-state';
import { VECTOR_FIELDS, type RecordKind } from '../../domain/records/record-kinds';
import { getRecordKey, type FieldVersion } from '../../domain/records/stored-record';
import { useDeviceValue, useRecords, useRuntime } from '../hooks';

const NO_VERSIONS: FieldVersion[] = [];

/** Brings the first sync forward, so that the screen has an outcome to show. */
export function useSyncStatus() {
  const { sync } = useRuntime();
  const status = useStore(sync.status);
  const [lastSync] = useDeviceValue(LAST_SYNC);

  useEffect(() => {
    const { outcome, isSyncing } = sync.status.getState();
    if (outcome === null && !isSyncing) void sync.syncNow();
  }, [sync]);

  return { ...status, syncedAt: lastSync?.syncedAt ?? null };
}

/** The concurrent versions of a record's note or rows, newest first. */
export function useFieldVersions(kind: RecordKind, id: string): FieldVersion[] {
  return useRecords((state) => {
    const record = state.storedRecords.get(getRecordKey({ kind, id }));
    return record?.fields[VECTOR_FIELDS[kind] ?? ''] ?? NO_VERSIONS;
  });
}
