import type { Runtime } from './runtime';
import { subscribeDebounced } from './subscriptions';
import { hasUserData } from '../domain/flavor-state';
import type { Unsubscribe } from '../services/device';

const PREFETCH_DELAY_MS = 2_000;

/** Keeps the artwork of the user's flavors and of all cards in the disk cache, for offline use. */
export function startArtworkPrefetch({
  records,
  flavors,
  catalog,
  services,
}: Runtime): Unsubscribe {
  const cachedUrls = new Set<string>();

  async function prefetchArtwork() {
    const { flavorState, tierList } = records.getState();
    const flavorIds = new Set([
      ...[...flavorState].filter(([, state]) => hasUserData(state)).map(([id]) => id),
      ...[...tierList.values()].flatMap((list) => list.rows.flatMap((row) => row.flavorIds)),
      ...catalog.getState().catalog.cards.flatMap((card) => card.flavorId ?? []),
    ]);
    const urls = [...flavorIds]
      .flatMap((id) => flavors.getState().flavorsById.get(id)?.imageUrl ?? [])
      .map((imageUrl) => services.api.serverUrl + imageUrl)
      .filter((url) => !cachedUrls.has(url));
    if (urls.length > 0 && (await services.images.prefetchImages(urls))) {
      urls.forEach((url) => cachedUrls.add(url));
    }
  }

  return subscribeDebounced([records, catalog], PREFETCH_DELAY_MS, () => void prefetchArtwork());
}
