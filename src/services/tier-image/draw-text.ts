import {
  FontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkCanvas,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import type { Frame } from '../../domain/tier-image-layout';

/** Without `provider`, Skia uses the system's fonts and their fallbacks for every script. */
export interface Fonts {
  families: string[];
  provider?: SkTypefaceFontProvider;
}

interface TextOptions {
  color: string;
  fontSize: number;
  /** Text that overflows its frame shrinks to this size, and then ends with an ellipsis. */
  minFontSize?: number;
  align?: TextAlign;
}

const LINE_HEIGHT = 1.12;
const SHRINK_FACTOR = 0.92;
const UNLIMITED_WIDTH = 100_000;
const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08ff]/u;

/** Draws `text` in bold, centered vertically in `frame`. */
export function drawText(
  canvas: SkCanvas,
  fonts: Fonts,
  text: string,
  frame: Frame,
  { color, fontSize, minFontSize = fontSize, align = TextAlign.Center }: TextOptions,
): void {
  const singleLineText = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

  function buildParagraph(size: number, truncation?: { maxLines: number; ellipsis: string }) {
    const paragraphStyle = {
      ...truncation,
      textAlign: align,
      textDirection: RIGHT_TO_LEFT_START.test(text) ? TextDirection.RTL : TextDirection.LTR,
    };
    return Skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider)
      .pushStyle({
        color: Skia.Color(color),
        fontFamilies: fonts.families,
        fontSize: size,
        fontStyle: { weight: FontWeight.Bold },
        heightMultiplier: LINE_HEIGHT,
        halfLeading: true,
      })
      .addText(singleLineText)
      .build();
  }

  function fitParagraph() {
    for (let size = fontSize; size > minFontSize; size *= SHRINK_FACTOR) {
      const paragraph = buildParagraph(size);
      // Skia reports the width of the longest word only while no word is broken.
      paragraph.layout(UNLIMITED_WIDTH);
      if (paragraph.getMinIntrinsicWidth() > frame.width) continue;
      paragraph.layout(frame.width);
      if (paragraph.getHeight() <= frame.height) return paragraph;
    }
    const maxLines = Math.max(1, Math.floor(frame.height / (minFontSize * LINE_HEIGHT)));
    const paragraph = buildParagraph(minFontSize, { maxLines, ellipsis: '…' });
    paragraph.layout(frame.width);
    return paragraph;
  }

  const paragraph = fitParagraph();
  paragraph.paint(canvas, frame.x, frame.y + (frame.height - paragraph.getHeight()) / 2);
}
