import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { createStore } from 'zustand/vanilla';

import { applyCatalogChanges, EMPTY_CATALOG, type Catalog } from '../domain/catalog';
import type { Services } from '../services/services';

const QUERY_KEY = ['catalog'];
const REFRESH_INTERVAL_MS = 6 * 60 * 60 * 1000;

interface CachedCatalog {
  catalog: Catalog;
  /** The time of the last successful refresh; null before the first one. */
  syncedAt: number | null;
}

export interface CatalogState extends CachedCatalog {
  isRefreshing: boolean;
  /** Whether the last finished refresh failed. */
  isOffline: boolean;
}

export type CatalogStore = Awaited<ReturnType<typeof loadCatalogStore>>;

/**
 * The catalog has a query client of its own, saved only after a successful refresh, so that
 * neither a failed refresh nor any other query rewrites its file.
 */
export async function loadCatalogStore({
  api,
  clock,
  documentFiles,
}: Pick<Services, 'api' | 'clock' | 'documentFiles'>) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, networkMode: 'always', structuralSharing: false },
    },
  });
  const persister = createAsyncStoragePersister({
    storage: documentFiles,
    key: 'catalog.json',
    throttleTime: 0,
  });
  // An unreadable file is only a cache: the next refresh downloads the whole catalog.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(() => {});

  const store = createStore<CatalogState>(() => ({
    catalog: EMPTY_CATALOG,
    syncedAt: null,
    ...queryClient.getQueryData<CachedCatalog>(QUERY_KEY),
    isRefreshing: false,
    isOffline: false,
  }));

  async function fetchCatalog(): Promise<CachedCatalog> {
    const { catalog } = store.getState();
    const changes = await api.getCatalog(catalog.nextCursor || undefined);
    return { catalog: applyCatalogChanges(catalog, changes), syncedAt: clock.now() };
  }

  async function refresh(): Promise<void> {
    store.setState({ isRefreshing: true });
    try {
      const cached = await queryClient.fetchQuery({ queryKey: QUERY_KEY, queryFn: fetchCatalog });
      store.setState({ ...cached, isRefreshing: false, isOffline: false });
      await persistQueryClientSave({ queryClient, persister });
    } catch {
      store.setState({ isRefreshing: false, isOffline: true });
    }
  }

  async function refreshIfStale(): Promise<void> {
    const { syncedAt, isOffline } = store.getState();
    if (isOffline || clock.now() - (syncedAt ?? 0) >= REFRESH_INTERVAL_MS) await refresh();
  }

  return { ...store, refresh, refreshIfStale };
}
