import { useQuery } from '@tanstack/react-query';

import type { Services } from '../../../services/services';
import type { TierImageContent } from '../../../services/tier-image-renderer';
import { readPicture } from '../../../store/flavor-pictures';
import { useServices } from '../../../store/hooks';

/** On a connection that stalls, an uncached picture must not hold up the export. */
export const PICTURE_TIMEOUT_MS = 15_000;

type PageContent = Omit<TierImageContent, 'pictures'>;

async function renderTierImage(services: Services, content: PageContent, signal: AbortSignal) {
  const flavors = content.page.rows.flatMap((row) => row.tiles.map((tile) => tile.flavor));
  const timeout = new Promise<null>((resolve) => setTimeout(resolve, PICTURE_TIMEOUT_MS, null));
  const entries = flavors.map(async (flavor) => {
    const picture = readPicture(services, flavor).catch(() => null);
    return [flavor.id, await Promise.race([picture, timeout])] as const;
  });
  const pictures = new Map(await Promise.all(entries));
  return {
    ...(await services.tierImageRenderer.renderPage({ ...content, pictures }, signal)),
    isArtworkMissing: flavors.some((flavor) => !flavor.isCustom && !pictures.get(flavor.id)),
  };
}

/** Renders one page. Only the visible page stays in memory. */
export function useTierImage(content: PageContent) {
  const services = useServices();
  return useQuery({
    queryKey: ['tierImage', content],
    queryFn: ({ signal }) => renderTierImage(services, content, signal),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
}
