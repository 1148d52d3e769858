import { ImageFormat, loadData, Skia, type DataSourceParam } from '@shopify/react-native-skia';

import { drawPage } from './draw-page';
import type { Fonts } from './draw-text';
import type { TierImage, TierImageContent } from '../tier-image-renderer';

const JPEG_QUALITY = 95;

export async function renderPageWithSkia(
  content: TierImageContent,
  { fonts, logoSource }: { fonts: Fonts; logoSource: DataSourceParam },
  signal: AbortSignal,
): Promise<TierImage> {
  const logo = await loadData(logoSource, (data) => Skia.Image.MakeImageFromEncoded(data));
  if (!logo) throw new Error('logoSource is not a decodable image');

  const { width, height } = content.page;
  // A CPU surface, because a page can be taller than the GPU's maximum texture size.
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`cannot allocate a surface of ${width} × ${height} pixels`);

  try {
    await drawPage({ canvas: surface.getCanvas(), fonts }, content, logo, signal);
    const snapshot = surface.makeImageSnapshot();
    const bytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
    const base64 = snapshot.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY);
    snapshot.dispose();
    return { bytes, dataUri: `data:image/jpeg;base64,${base64}` };
  } finally {
    surface.dispose();
    logo.dispose();
  }
}
