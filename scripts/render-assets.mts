/** Renders the app icons from assets/source and the illustrations from Fluent Emoji. */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { icons as fluentEmoji } from '@iconify-json/fluent-emoji';
import { Resvg } from '@resvg/resvg-js';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '..', 'assets');
const ICON_SIZE = 1024;
const ICON_CENTER = ICON_SIZE / 2;
const ILLUSTRATION_SIZE = 216;
const EMOJI_VIEW_BOX_SIZE = 32;
/** Fits the mark into Android's safe zone: a circle of 66 dp on a canvas of 108 dp. */
const ADAPTIVE_MARK_SCALE = 0.62;
const SPLASH_MARK_SCALE = 0.86;

const EMOJI_BY_ILLUSTRATION = {
  backup: 'floppy-disk',
  bookmark: 'bookmark',
  box: 'package',
  camera: 'camera',
  cards: 'joker',
  chart: 'bar-chart',
  cloud: 'sun-behind-cloud',
  dice: 'game-die',
  drink: 'cup-with-straw',
  error: 'adhesive-bandage',
  heart: 'red-heart',
  ice: 'ice',
  label: 'label',
  link: 'link',
  lock: 'locked',
  medal: 'sports-medal',
  offline: 'satellite-antenna',
  people: 'person-raising-hand',
  search: 'magnifying-glass-tilted-left',
  sparkles: 'sparkles',
  star: 'glowing-star',
  trophy: 'trophy',
};

function readSource(fileName: string): string {
  return readFileSync(path.join(ASSETS_DIRECTORY, 'source', fileName), 'utf8');
}

function createSvg(body: string, viewBoxSize: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${viewBoxSize} ${viewBoxSize}">${body}</svg>`;
}

function scaleLayer(layer: string, scale: number): string {
  const offset = ICON_CENTER * (1 - scale);
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${layer}</g>`;
}

function clipToCircle(layer: string): string {
  const circle = `<circle cx="${ICON_CENTER}" cy="${ICON_CENTER}" r="${ICON_CENTER}"/>`;
  return `<clipPath id="circle">${circle}</clipPath><g clip-path="url(#circle)">${layer}</g>`;
}

function writePng(fileName: string, svg: string, width: number): void {
  const outputPath = path.join(ASSETS_DIRECTORY, fileName);
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'width', value: width },
    font: { loadSystemFonts: false },
  });
  mkdirSync(path.dirname(outputPath), { recursive: true });
  writeFileSync(outputPath, renderer.render().asPng());
}

function renderIcons(): void {
  const background = readSource('background.svg');
  const mark = readSource('mark.svg');
  const bodyByFileName = {
    'icon.png': background + mark,
    'adaptive-icon.png': scaleLayer(mark, ADAPTIVE_MARK_SCALE),
    'monochrome-icon.png': scaleLayer(readSource('mark-monochrome.svg'), ADAPTIVE_MARK_SCALE),
    // The blue circle keeps the white card visible on a light splash background.
    'splash-icon.png': clipToCircle(background) + scaleLayer(mark, SPLASH_MARK_SCALE),
  };
  for (const [fileName, body] of Object.entries(bodyByFileName)) {
    writePng(fileName, createSvg(body, ICON_SIZE), ICON_SIZE);
  }
}

function renderIllustrations(): void {
  for (const [illustrationName, emojiName] of Object.entries(EMOJI_BY_ILLUSTRATION)) {
    const emoji = fluentEmoji.icons[emojiName];
    if (!emoji) {
      throw new Error(`emojiName "${emojiName}" is not in @iconify-json/fluent-emoji`);
    }
    const svg = createSvg(emoji.body, EMOJI_VIEW_BOX_SIZE);
    writePng(`illustrations/${illustrationName}.png`, svg, ILLUSTRATION_SIZE);
  }
}

renderIcons();
renderIllustrations();
