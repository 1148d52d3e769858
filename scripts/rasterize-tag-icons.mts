// Rasterizes the Fluent Emoji icons that the starter tags name into the PNG files that the server
// embeds. Run it after adding an icon name to tags.csv: node scripts/rasterize-tag-icons.mts
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { icons as iconSet } from '@iconify-json/fluent-emoji';
import { Resvg } from '@resvg/resvg-js';

const ICON_SIZE = 160;
const INTERNAL_DIRECTORY = join(import.meta.dirname, '../server/internal');
const TAGS_PATH = join(INTERNAL_DIRECTORY, 'seed/data/tags.csv');
const OUTPUT_DIRECTORY = join(INTERNAL_DIRECTORY, 'artwork/icons');

// The icon name is the last column and contains no comma.
function readIconNames(): Set<string> {
  const rows = readFileSync(TAGS_PATH, 'utf8').trim().split(/\r?\n/).slice(1);
  return new Set(rows.map((row) => row.slice(row.lastIndexOf(',') + 1)).filter(Boolean));
}

function rasterizeIcon(name: string): Buffer {
  const icon = iconSet.icons[name];
  if (!icon) {
    throw new Error(`Icon "${name}" in ${TAGS_PATH} is not in the Fluent Emoji set`);
  }
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 32 32">${icon.body}</svg>`;
  const options = {
    fitTo: { mode: 'width', value: ICON_SIZE },
    font: { loadSystemFonts: false },
  } as const;
  return new Resvg(svg, options).render().asPng();
}

for (const name of readIconNames()) {
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), rasterizeIcon(name));
}
