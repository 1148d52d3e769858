import { Asset } from 'expo-asset';

import logo from '../../assets/icon.png';
import arabicFont from '../../server/internal/typeset/fonts/IBMPlexSansArabic-Bold.ttf';
import latinFont from '../../server/internal/typeset/fonts/Inter-ExtraBold.ttf';
import emojiFont from '../../server/internal/typeset/fonts/NotoEmoji-Bold.ttf';
import hebrewFont from '../../server/internal/typeset/fonts/NotoSansHebrew-ExtraBold.ttf';
import { renderPageWithSkia } from '../../src/services/tier-image/skia-renderer';
import type { TierImageRenderer } from '../../src/services/tier-image-renderer';
import { loadFonts } from '../../test/load-fonts';

const getUri = (assetId: number) => Asset.fromModule(assetId).uri;

/** The phone's drawing code, with the server's fonts in place of the system's. */
export async function loadCanvasKitRenderer(): Promise<TierImageRenderer> {
  const fonts = await loadFonts([latinFont, hebrewFont, arabicFont, emojiFont].map(getUri));
  return {
    renderPage: (content, signal) =>
      renderPageWithSkia(content, { fonts, logoSource: getUri(logo) }, signal),
  };
}
