import { createStore } from 'zustand/vanilla';

import type { RecordStorage } from './record-storage';
import {
  RECORD_DEFAULTS,
  RECORD_KINDS,
  SETTINGS_ID,
  type RecordKind,
  type RecordValues,
  type Settings,
} from '../domain/records/record-kinds';
import {
  getLatestTimestamp,
  getRecordKey,
  isDeleted,
  readValues,
  writeValues,
  type RecordChange,
  type StoredRecord,
} from '../domain/records/stored-record';
import type { Clock } from '../services/device';

/** The current values of all records that are not deleted, by kind and id. */
export type RecordMaps = { [Kind in RecordKind]: ReadonlyMap<string, RecordValues[Kind]> };

export interface RecordState extends RecordMaps {
  /** Every record with its timestamps, tombstones included, by `getRecordKey`. */
  storedRecords: ReadonlyMap<string, StoredRecord>;
}

export type RecordStore = ReturnType<typeof createRecordStore>;

export function selectSettings(state: RecordMaps): Settings {
  return state.settings.get(SETTINGS_ID) ?? RECORD_DEFAULTS.settings;
}

function isEmpty(record: StoredRecord): boolean {
  return Object.keys(record.fields).length === 0;
}

/** Copies only the maps that `records` touch, so that subscribers of other kinds do not run. */
function applyRecords(state: RecordState, records: readonly StoredRecord[]): RecordState {
  const storedRecords = new Map(state.storedRecords);
  const changedMaps: Partial<Record<RecordKind, Map<string, unknown>>> = {};
  for (const record of records) {
    const valuesById = (changedMaps[record.kind] ??= new Map<string, unknown>(state[record.kind]));
    if (isEmpty(record)) storedRecords.delete(getRecordKey(record));
    else storedRecords.set(getRecordKey(record), record);
    if (isEmpty(record) || isDeleted(record)) valuesById.delete(record.id);
    else valuesById.set(record.id, readValues(record));
  }
  return { ...state, ...(changedMaps as Partial<RecordMaps>), storedRecords };
}

export function createRecordStore(storage: RecordStorage, clock: Clock, replicaId: string) {
  const emptyMaps = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()]));
  const emptyState = { ...emptyMaps, storedRecords: new Map() } as unknown as RecordState;
  const store = createStore(() => applyRecords(emptyState, storage.records));
  let latestTimestamp = 0;
  let { unreadableCount } = storage;

  function observeTimestamps(records: readonly StoredRecord[]): void {
    for (const record of records) {
      latestTimestamp = Math.max(latestTimestamp, getLatestTimestamp(record));
    }
  }

  /** A time later than every timestamp seen, so that a slow clock still supersedes what it saw. */
  function createTimestamp(): number {
    latestTimestamp = Math.max(clock.now(), latestTimestamp + 1);
    return latestTimestamp;
  }

  /** Stores `records` with their own timestamps. A record without fields is removed. */
  function replaceRecords(records: readonly StoredRecord[]): void {
    if (records.length === 0) return;
    observeTimestamps(records);
    for (const record of records) {
      if (isEmpty(record)) storage.removeRecord(record);
      else storage.saveRecord(record);
    }
    store.setState((state) => applyRecords(state, records));
  }

  /** Applies `changes` together and returns the changes that undo them. */
  function write(changes: readonly RecordChange[]): RecordChange[] {
    const { storedRecords } = store.getState();
    const changedRecords = new Map<string, StoredRecord>();
    const undoChanges: RecordChange[] = [];
    const stamp = { updatedAt: createTimestamp(), replicaId };

    for (const { kind, id, values } of changes) {
      const key = getRecordKey({ kind, id });
      const previous = changedRecords.get(key) ?? storedRecords.get(key);
      if (!previous && values === null) continue;
      const base = previous ?? { kind, id, fields: {} };
      const { record, replacedValues } = writeValues(base, values, stamp);
      if (record === base) continue;
      changedRecords.set(key, record);
      // Flavor states and settings exist implicitly, so undoing their first write deletes nothing.
      const isImplicit = kind === 'flavorState' || kind === 'settings';
      const wasCreated = !isImplicit && (!previous || isDeleted(previous));
      undoChanges.unshift({ kind, id, values: wasCreated ? null : replacedValues });
    }

    replaceRecords([...changedRecords.values()]);
    return undoChanges;
  }

  observeTimestamps(storage.records);

  return {
    ...store,
    replicaId,
    get unreadableCount() {
      return unreadableCount;
    },
    removeUnreadableRecords(): void {
      storage.removeUnreadableRecords();
      unreadableCount = 0;
    },
    createTimestamp,
    replaceRecords,
    write,
    writeSettings: (values: Partial<Settings>) =>
      write([{ kind: 'settings', id: SETTINGS_ID, values }]),
  };
}
