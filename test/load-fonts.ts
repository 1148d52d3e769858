import { loadData, Skia, type DataSourceParam } from '@shopify/react-native-skia';

import type { Fonts } from '../src/services/tier-image/draw-text';

/** CanvasKit has no system fonts. Each of `sources` is the fallback of the preceding ones. */
export async function loadFonts(sources: DataSourceParam[]): Promise<Fonts> {
  const provider = Skia.TypefaceFontProvider.Make();
  const families = sources.map(async (source, index) => {
    const typeface = await loadData(source, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
    if (!typeface) throw new Error(`sources[${index}] is not a font`);
    const family = `family-${index}`;
    provider.registerFont(typeface, family);
    return family;
  });
  return { provider, families: await Promise.all(families) };
}
