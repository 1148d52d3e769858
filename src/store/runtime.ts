import { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import { loadCatalogStore, type CatalogStore } from './catalog-store';
import { createDeviceValueStore, type DeviceValueStore } from './device-values';
import { createFlavorStore, type FlavorStore } from './flavor-store';
import { createOutbox, type Outbox } from './outbox';
import { openRecordStorage } from './record-storage';
import { createRecordStore, selectSettings, type RecordStore } from './record-store';
import { createSyncEngine, type SyncEngine } from './sync/sync-engine';
import { createToastStore, type ToastStore } from './toast-store';
import { createWriteQueue, type WriteQueue } from './write-queue';
import { resolveLanguage } from '../domain/language';
import { createI18n } from '../i18n/create-i18n';
import type { Services } from '../services/services';
import type { KeyValueStorage } from '../services/storage';

const REPLICA_ID_FILE_NAME = 'replica-id';

/** The services and the loaded stores of one running app. */
export interface Runtime {
  services: Services;
  writeQueue: WriteQueue;
  records: RecordStore;
  deviceValues: DeviceValueStore;
  catalog: CatalogStore;
  flavors: FlavorStore;
  outbox: Outbox;
  toasts: ToastStore;
  /** For server reads other than the catalog. */
  queryClient: QueryClient;
  i18n: i18n;
  sync: SyncEngine;
}

async function readAllEntries(storage: KeyValueStorage): Promise<Map<string, string>> {
  const entries = await storage.multiGet(await storage.getAllKeys());
  return new Map(entries.filter((entry): entry is [string, string] => entry[1] !== null));
}

/** The id is in the cache directory, so that restoring a device backup does not clone it. */
async function loadReplicaId({ cacheFiles, random }: Services): Promise<string> {
  const storedId = await cacheFiles.getItem(REPLICA_ID_FILE_NAME);
  if (storedId) return storedId;
  const replicaId = random.createUuid();
  // A full disk must not prevent the launch; the next launch then creates another id.
  await cacheFiles.setItem(REPLICA_ID_FILE_NAME, replicaId).catch(() => {});
  return replicaId;
}

export function getAppLanguage({ records, services }: Pick<Runtime, 'records' | 'services'>) {
  const { language } = selectSettings(records.getState());
  return resolveLanguage(language, services.device.getLanguageTags());
}

/** Reads everything that is stored. Rejects, having changed no record, if storage is unreadable. */
export async function loadRuntime(services: Services): Promise<Runtime> {
  const [entries, replicaId, catalog] = await Promise.all([
    readAllEntries(services.storage),
    loadReplicaId(services),
    loadCatalogStore(services),
  ]);
  const writeQueue = createWriteQueue(services.storage);
  const deviceValues = createDeviceValueStore(entries, writeQueue);
  const recordStorage = openRecordStorage(entries, writeQueue);
  const records = createRecordStore(recordStorage, services.clock, replicaId);

  const stores = {
    services,
    writeQueue,
    records,
    deviceValues,
    catalog,
    flavors: createFlavorStore(catalog, records),
    outbox: createOutbox(services.api, deviceValues, writeQueue),
    toasts: createToastStore(),
    queryClient: new QueryClient({ defaultOptions: { queries: { retry: false } } }),
    i18n: createI18n(getAppLanguage({ records, services })),
  };
  return { ...stores, sync: createSyncEngine(stores) };
}
