import { COLORS, getTileColor, TIER_COLORS } from './tokens';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const BACKGROUNDS = ['background', 'surface', 'raised'];
const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'favorite', 'success', 'danger'].flatMap((foreground) =>
    BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'danger'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['primary', 'primaryContainer'],
  ['onWarning', 'warning'],
  ['onInverseSurface', 'inverseSurface'],
  ['inversePrimary', 'inverseSurface'],
  ['onAccent', 'score'],
];

describe.each(['light', 'dark'])('WCAG AA in the %s scheme', (scheme) => {
  const colors = COLORS[scheme];

  test.each(TEXT_PAIRS)('%s text on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(Object.entries(TIER_COLORS))('text on tier %s', (_, tierColor) => {
    expect(getContrast(colors.onAccent, tierColor)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['#000000', '#FFFFFF'])('text on the tile of a %s tag', (tagColor) => {
    expect(getContrast(colors.text, getTileColor(tagColor, scheme))).toBeGreaterThanOrEqual(4.5);
  });

  test.each(BACKGROUNDS)('a control outline on %s', (background) => {
    expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
