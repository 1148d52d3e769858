/**
 * @jest-environment @shopify/react-native-skia/jestEnv.js
 */
import '@shopify/react-native-skia/jestSetup';

import { readFileSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { renderPageWithSkia } from './skia-renderer';
import { buildFlavor } from '../../../test/builders';
import { loadFonts } from '../../../test/load-fonts';
import { buildFlavorRows } from '../../../test/tier-lists';
import { layOutTierImage } from '../../domain/tier-image-layout';

const FONT_NAMES = [
  'Inter-ExtraBold',
  'NotoSansHebrew-ExtraBold',
  'IBMPlexSansArabic-Bold',
  'NotoEmoji-Bold',
];
const LONG_TITLE = 'Wild Watermelon Weekend: my ranking of the whole summer 2027🥤';

const readBytes = (path) => new Uint8Array(readFileSync(path));

let resources;

beforeAll(async () => {
  // CanvasKit runs outside Jest's sandbox, so its `instanceof Array` rejects the sandbox's arrays.
  const OuterArray = CanvasKit.Matrix.identity().constructor;
  const { MakeRadialGradient } = CanvasKit.Shader;
  CanvasKit.Shader.MakeRadialGradient = (center, radius, colors, ...rest) =>
    MakeRadialGradient(center, radius, OuterArray.from(colors), ...rest);

  const sources = FONT_NAMES.map((name) => readBytes(`server/internal/typeset/fonts/${name}.ttf`));
  resources = { fonts: await loadFonts(sources), logoSource: readBytes('assets/icon.png') };
});

function createMagentaPicture() {
  const surface = Skia.Surface.Make(8, 8);
  surface.getCanvas().clear(Skia.Color('#FF00FF'));
  return surface.makeImageSnapshot().encodeToBytes();
}

/** Renders `page`, and returns the decoded image and the paragraphs that were drawn on it. */
async function renderPage(page, { title = 'Summer', pictures = new Map() } = {}) {
  const drawParagraph = jest.spyOn(CanvasKit.Canvas.prototype, 'drawParagraph');
  const content = { title, subtitle: '', page, pictures };
  const { bytes } = await renderPageWithSkia(content, resources, new AbortController().signal);
  const paragraphs = drawParagraph.mock.calls.map(([paragraph, , y]) => ({
    top: y,
    bottom: y + paragraph.getHeight(),
    lineCount: paragraph.getNumberOfLines(),
    isTruncated: paragraph.didExceedMaxLines(),
    missingCodePoints: paragraph.unresolvedCodepoints(),
  }));
  drawParagraph.mockRestore();
  return { image: Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)), paragraphs };
}

function layOutFlavor(name) {
  return layOutTierImage([{ tier: 'S', flavors: [buildFlavor('flavor', { name })] }], 'full')[0];
}

async function findMissingCodePoints(name) {
  const { paragraphs } = await renderPage(layOutFlavor(name), { title: name });
  return paragraphs.flatMap((paragraph) => paragraph.missingCodePoints);
}

test.each(['full', 'post', 'story'])('a %s export shows each of 150 pictures', async (format) => {
  const rows = buildFlavorRows({ S: 20, A: 60, B: 30, C: 20, D: 15, F: 5 });
  const picture = createMagentaPicture();
  const pictures = new Map(rows.flatMap((row) => row.flavors.map(({ id }) => [id, picture])));
  let visibleCount = 0;

  for (const page of layOutTierImage(rows, format)) {
    const { image } = await renderPage(page, { title: LONG_TITLE, pictures });
    const pixels = image.readPixels();
    for (const { frame } of page.rows.flatMap((row) => row.tiles)) {
      const offset = 4 * ((frame.y + 40) * image.width() + frame.x + 40);
      const [red, green, blue] = pixels.subarray(offset, offset + 3);
      if (red > 240 && green < 15 && blue > 240) visibleCount += 1;
    }
  }
  expect(visibleCount).toBe(150);
});

test.each([LONG_TITLE, 'W'.repeat(60)])('the title %s fits the header in full', async (title) => {
  const page = layOutFlavor('Peach');
  const { paragraphs } = await renderPage(page, { title });
  const rowsTop = page.rows[0].frame.y;
  const headerParagraphs = paragraphs.filter(({ top }) => top < rowsTop);
  expect(headerParagraphs.filter((text) => text.isTruncated || text.bottom > rowsTop)).toEqual([]);
});

test.each([LONG_TITLE, '<script>', '"><img', '👩‍👩‍👧 ❤️ 🇪🇸', 'משקאות קיץ', 'مشروبات الصيف', 'a\tb\nc'])(
  'the name %j has no missing glyph',
  async (name) => expect(await findMissingCodePoints(name)).toEqual([]),
);

test('a long word shrinks instead of breaking', async () => {
  const { paragraphs } = await renderPage(layOutFlavor('Wassermeloneneis'));
  expect(paragraphs.at(-1).lineCount).toBe(1);
});

test('a glyph that no font has is detected as missing', async () => {
  expect(await findMissingCodePoints('\u{13000}')).toContain(0x13000);
});

test('a task that is queued during the drawing can abort it', async () => {
  const [page] = layOutTierImage(buildFlavorRows({ S: 60 }), 'full');
  const controller = new AbortController();
  const getPicture = () => void setTimeout(() => controller.abort());
  const content = { title: 'Summer', subtitle: '', page, pictures: { get: getPicture } };
  await expect(renderPageWithSkia(content, resources, controller.signal)).rejects.toThrow(
    'signal aborted',
  );
});

test('an undecodable picture is drawn like an absent one', async () => {
  const page = layOutFlavor('Peach');
  const corrupt = await renderPage(page, { pictures: new Map([['flavor', Uint8Array.of(1, 2)]]) });
  const absent = await renderPage(page);
  expect(corrupt.image.encodeToBase64()).toBe(absent.image.encodeToBase64());
});
