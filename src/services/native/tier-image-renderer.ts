import logoSource from '../../../assets/icon.png';
import { renderPageWithSkia } from '../tier-image/skia-renderer';
import type { TierImageRenderer } from '../tier-image-renderer';

/** The first family exists on iOS, the second on Android. */
const SYSTEM_FONTS = { families: ['Helvetica Neue', 'sans-serif'] };

/** Inline requires defer loading Skia until the first page is rendered. */
export function createTierImageRenderer(): TierImageRenderer {
  return {
    renderPage: (content, signal) =>
      renderPageWithSkia(content, { fonts: SYSTEM_FONTS, logoSource }, signal),
  };
}
