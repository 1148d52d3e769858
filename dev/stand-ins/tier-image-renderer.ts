import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type { TierImageRenderer } from '../../src/services/tier-image-renderer';

/** Skia's modules read CanvasKit when they are evaluated, so it has to load first. */
async function loadRenderer(): Promise<TierImageRenderer> {
  const start = performance.now();
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { loadCanvasKitRenderer } = await import('./canvaskit-renderer');
  const renderer = await loadCanvasKitRenderer();
  performance.measure('skia-load', { start });
  return renderer;
}

export function createTierImageRenderer(): TierImageRenderer {
  let renderer: Promise<TierImageRenderer> | undefined;
  return {
    renderPage: async (content, signal) =>
      (await (renderer ??= loadRenderer())).renderPage(content, signal),
  };
}
