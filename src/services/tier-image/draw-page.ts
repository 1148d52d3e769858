import { Skia, TextAlign, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import { drawGlow, drawImage, drawRounded, fillFrame } from './draw-shapes';
import { drawText, type Fonts } from './draw-text';
import type { Flavor } from '../../domain/flavor';
import { getInitials } from '../../domain/text';
import type { Frame, TierImageRow } from '../../domain/tier-image-layout';
import { COLORS, getTileColor, TIER_COLORS } from '../../theme/tokens';
import type { TierImageContent } from '../tier-image-renderer';

export interface Artboard {
  canvas: SkCanvas;
  fonts: Fonts;
}

const colors = COLORS.dark;

const LOGO_SIZE = 56;
const LOGO_GAP = 16;
const ROW_RADIUS = 26;
const TILE_RADIUS = 16;

/** As a fraction of the tile's height. */
const CAPTION_HEIGHT = 0.27;

/** Skia decodes and draws on the JavaScript thread, which has to handle taps in between. */
const TILES_PER_TASK = 12;

function drawBackground({ canvas }: Artboard, { width, height }: TierImageContent['page']) {
  fillFrame(canvas, { x: 0, y: 0, width, height }, colors.background);
  const glows = [
    { center: { x: 0, y: 0 }, color: colors.inversePrimary, opacity: 0.6 },
    { center: { x: width, y: height }, color: COLORS.light.favorite, opacity: 0.25 },
  ];
  for (const glow of glows) {
    // Only within its radius, because a gradient over a whole tall page is slow on the CPU.
    const frame = { x: 0, y: glow.center.y - width, width, height: 2 * width };
    drawGlow(canvas, frame, { ...glow, radius: width });
  }
}

function drawHeader({ canvas, fonts }: Artboard, content: TierImageContent, logo: SkImage) {
  const { x, y, width, height } = content.page.headerFrame;
  const logoFrame = { x, y, width: LOGO_SIZE, height: LOGO_SIZE };
  drawRounded(canvas, logoFrame, LOGO_SIZE / 4, () => drawImage(canvas, logo, logoFrame, 'cover'));

  const indent = LOGO_SIZE + LOGO_GAP;
  const lineFrame = { x: x + indent, y, width: width - indent, height: LOGO_SIZE };
  drawText(canvas, fonts, 'Sipdex', lineFrame, {
    color: colors.primary,
    fontSize: 34,
    align: TextAlign.Left,
  });
  drawText(canvas, fonts, content.subtitle, lineFrame, {
    color: colors.secondaryText,
    fontSize: 26,
    align: TextAlign.Right,
  });
  const titleFrame = { x, y: y + indent, width, height: height - indent };
  drawText(canvas, fonts, content.title, titleFrame, {
    color: colors.text,
    fontSize: 76,
    minFontSize: 30,
    align: TextAlign.Start,
  });
}

function drawPicture(
  { canvas, fonts }: Artboard,
  flavor: Flavor,
  bytes: Uint8Array | null | undefined,
  frame: Frame,
) {
  const image = bytes && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) {
    const style = { color: colors.text, fontSize: frame.width * 0.32 };
    drawText(canvas, fonts, getInitials(flavor.name), frame, style);
    return;
  }
  if (flavor.isCustom) drawImage(canvas, image, frame, 'cover');
  else drawImage(canvas, image, { ...frame, y: frame.y + 3, height: frame.height - 3 }, 'contain');
  // A page can hold 200 pictures, whose decoded pixels must not wait for garbage collection.
  image.dispose();
}

function drawTile(
  artboard: Artboard,
  flavor: Flavor,
  bytes: Uint8Array | null | undefined,
  frame: Frame,
) {
  const { canvas, fonts } = artboard;
  const { x, y, width } = frame;
  const captionHeight = Math.round(frame.height * CAPTION_HEIGHT);
  const pictureFrame = { x, y, width, height: frame.height - captionHeight };
  const captionFrame = { x, y: y + pictureFrame.height, width, height: captionHeight };

  drawRounded(canvas, frame, TILE_RADIUS, () => {
    fillFrame(canvas, frame, getTileColor(flavor.color, 'dark'));
    const center = { x: x + width / 2, y: y + pictureFrame.height / 2 };
    drawGlow(canvas, frame, { center, radius: width * 0.7, color: flavor.color, opacity: 0.4 });
    drawPicture(artboard, flavor, bytes, pictureFrame);
    fillFrame(canvas, captionFrame, colors.divider);
    drawText(
      canvas,
      fonts,
      flavor.name,
      { ...captionFrame, x: x + 5, width: width - 10 },
      { color: colors.text, fontSize: captionHeight * 0.39, minFontSize: captionHeight * 0.3 },
    );
  });
}

function drawRow({ canvas, fonts }: Artboard, row: TierImageRow) {
  drawRounded(canvas, row.frame, ROW_RADIUS, () => {
    fillFrame(canvas, row.frame, colors.surface);
    fillFrame(canvas, row.labelFrame, TIER_COLORS[row.tier]);
  });
  drawText(canvas, fonts, row.tier, row.labelFrame, { color: colors.onAccent, fontSize: 54 });
}

export async function drawPage(
  artboard: Artboard,
  content: TierImageContent,
  logo: SkImage,
  signal: AbortSignal,
): Promise<void> {
  const { page, pictures } = content;
  drawBackground(artboard, page);
  drawHeader(artboard, content, logo);
  page.rows.forEach((row) => drawRow(artboard, row));
  for (const [index, { flavor, frame }] of page.rows.flatMap((row) => row.tiles).entries()) {
    if (index % TILES_PER_TASK === 0) await new Promise((resolve) => setTimeout(resolve, 0, null));
    if (signal.aborted) throw new Error('signal aborted before the page was drawn');
    drawTile(artboard, flavor, pictures.get(flavor.id), frame);
  }
}
