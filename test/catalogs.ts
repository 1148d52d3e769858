import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import { buildCatalogFlavor } from './builders';
import { foldText } from '../src/domain/text';

function readSeedFile(fileName) {
  const text = readFileSync(`server/internal/seed/data/${fileName}`, 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

const createId = (...names) => foldText(names.join(' ')).replaceAll(' ', '-');
const splitList = (text) => text.split('|').filter(Boolean);

/** The server's seed data, without cards, as a response of GET /catalog. */
export function buildStarterCatalog() {
  const rows = readSeedFile('flavors.csv');
  const brandNames = [...new Set(rows.map((row) => row.brand))];
  return {
    brands: brandNames.map((name) => ({ id: createId(name), name, logoUrl: null, active: true })),
    tags: readSeedFile('tags.csv').map(({ tag, en, de, es, nl, ca, color }) => ({
      id: tag,
      label: { en, de, es, nl, ca },
      color,
      iconUrl: null,
      active: true,
    })),
    flavors: rows.map((row) =>
      buildCatalogFlavor({
        id: createId(row.brand, row.name),
        brandId: createId(row.brand),
        name: row.name,
        category: row.category,
        limited: row.limited === 'true',
        tags: splitList(row.tags),
        barcodes: splitList(row.barcodes).map((code) => code.padStart(13, '0')),
      }),
    ),
    samplerBoxes: readSeedFile('sampler-boxes.csv').map((row) => ({
      id: createId(row.brand, row.name),
      brandId: createId(row.brand),
      name: row.name,
      flavorIds: splitList(row.flavor_names).map((name) => createId(row.brand, name)),
      active: true,
    })),
    cards: [],
    complete: true,
    nextCursor: '2027-01-01T00:00:00Z',
  };
}

/** The starter catalog `factor` times over. Each copy has its own ids and names, and no barcodes. */
export function buildLargeCatalog(factor) {
  const catalog = buildStarterCatalog();
  const { flavors } = catalog;
  const copies = Array.from({ length: flavors.length * (factor - 1) }, (_, index) => {
    const flavor = flavors[index % flavors.length];
    const extraWord =
      flavors[(index * 31 + Math.floor(index / 97)) % flavors.length].name.split(' ')[0];
    const name = `${flavor.name} ${extraWord}`;
    return { ...flavor, id: `${flavor.id}-${index}`, name, barcodes: [] };
  });
  return { ...catalog, flavors: [...flavors, ...copies] };
}

/** Eight flavors of three brands, few enough for a list to render all of them. */
export function buildSmallCatalog(overrides = {}) {
  const starter = buildStarterCatalog();
  const flavors = [
    ['monster', 'Mango Loco', { tags: ['mango', 'tropical'], barcodes: ['0036000291452'] }],
    ['monster', 'Pipeline Punch', { tags: ['passion-fruit', 'tropical'] }],
    ['monster', 'Green Apple', { tags: ['apple'] }],
    ['holy', 'Apple Alligator', { tags: ['apple', 'sour'], category: 'booster' }],
    [
      'holy',
      'Baked Apple Boar',
      { tags: ['apple', 'cinnamon'], category: 'booster', limited: true },
    ],
    ['holy', "Lion's Lemonade", { tags: ['mango', 'kiwi'], category: 'booster' }],
    ['lipton', 'Peach', { tags: ['peach', 'black-tea'], category: 'icedtea' }],
    ['lipton', 'Lemon', { tags: ['lemon', 'black-tea'], category: 'icedtea' }],
  ].map(([brandId, name, fields]) =>
    buildCatalogFlavor({ id: createId(brandId, name), brandId, name, ...fields }),
  );
  const brands = starter.brands.filter(({ id }) => flavors.some((flavor) => flavor.brandId === id));
  return { ...starter, brands, flavors, samplerBoxes: [], ...overrides };
}
