import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import type { TierImageRenderer } from '../../src/services/tier-image-renderer';

/** Skia's modules read CanvasKit when they are evaluated, so it has to load first. */
async function loadRenderer(): Promise<TierImageRenderer> {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { loadCanvasKitRenderer } = await import('./canvaskit-renderer');
  return loadCanvasKitRenderer();
}

export function createTierImageRenderer(): TierImageRenderer {
  let renderer: Promise<TierImageRenderer> | undefined;
  return {
    renderPage: async (content, signal) =>
      (await (renderer ??= loadRenderer())).renderPage(content, signal),
  };
}
