import type { Runtime } from './runtime';
import { subscribeDebounced } from './subscriptions';
import { hasUserData } from '../domain/flavor-state';
import type { Unsubscribe } from '../services/device';

const PREFETCH_DELAY_MS = 2_000;

function listArtworkUrls({ records, flavors, catalog, services }: Runtime): string[] {
  const { flavorState, tierList } = records.getState();
  const flavorIds = new Set([
    ...[...flavorState].filter(([, state]) => hasUserData(state)).map(([id]) => id),
    ...[...tierList.values()].flatMap((list) => list.rows.flatMap((row) => row.flavorIds)),
    ...catalog.getState().catalog.cards.flatMap((card) => card.flavorId ?? []),
  ]);
  return [...flavorIds]
    .flatMap((id) => flavors.getState().flavorsById.get(id)?.imageUrl ?? [])
    .map((imageUrl) => services.api.serverUrl + imageUrl);
}

/** Keeps the artwork of the user's flavors and of all cards in the disk cache, for offline use. */
export function startArtworkPrefetch(runtime: Runtime): Unsubscribe {
  const requestedUrls = new Set<string>();

  /** One at a time, so that the pictures on screen never wait behind hundreds of downloads. */
  async function prefetchArtwork() {
    for (const url of listArtworkUrls(runtime)) {
      if (requestedUrls.has(url)) continue;
      requestedUrls.add(url);
      if (!(await runtime.services.images.prefetchImage(url))) {
        requestedUrls.delete(url);
        return;
      }
    }
  }

  const stores = [runtime.records, runtime.catalog];
  return subscribeDebounced(stores, PREFETCH_DELAY_MS, () => void prefetchArtwork());
}
