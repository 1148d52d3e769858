import * as fc from 'fast-check';

import { indexById } from './catalog';
import { createCatalogFlavors } from './flavor';
import { createFlavorSearch } from './search';
import { buildFlavor } from '../../test/builders';
import { buildStarterCatalog } from '../../test/catalogs';
import { assertProperty } from '../../test/properties';

const catalog = buildStarterCatalog();
const starterFlavors = createCatalogFlavors(catalog);

function createSearch({ language = 'en', localBarcodes = new Map() } = {}) {
  return createFlavorSearch({ tagsById: indexById(catalog.tags), language, localBarcodes });
}

function searchNames(query, { flavors = starterFlavors, ...context } = {}) {
  return createSearch(context)(query, flavors).map((flavor) => flavor.name);
}

test.each([
  ['lion’s', /Lion's Lemonade/],
  ["lion's", /Lion's Lemonade/],
  ['lions', /Lion's Lemonade/],
  ['grune', /Grüne/],
  ['gruene', /Grüne/],
  ['GRÜNE', /Grüne/],
  ['weisse', /Weiße Schoko/],
  ['pina', /Piña Colada/],
  ['acai', /Açaí/],
  ['redbull blue', /Blue Edition/],
  ['loco monster', /Mango Loco/],
  ['watermelom', /Watermelon/],
])('%s finds %s in the starter catalog', (query, expected) => {
  expect(searchNames(query)).toContainEqual(expect.stringMatching(expected));
});

test.each([
  ['the Catalan middle dot', 'colleccio', 'Col·lecció'],
  ['an umlaut for its spelled-out form', 'müller', 'Mueller'],
  ['the end of a compound', 'beere', 'Erdbeere'],
  ['a script without case', '抹茶', '抹茶ラテ'],
  ['a missing letter', 'stawberry', 'Strawberry'],
  ['an extra letter', 'strawbberry', 'Strawberry'],
  ['swapped letters', 'srtawberry', 'Strawberry'],
])('tolerates %s', (_, query, name) => {
  expect(searchNames(query, { flavors: [buildFlavor(name)] })).toEqual([name]);
});

test.each([
  ['a word that matches nothing', 'mango xyzzy'],
  ['a typo in a word of four letters', 'mngo'],
  ['two typos', 'mamgu'],
])('finds nothing for %s', (_, query) => {
  expect(searchNames(query, { flavors: [buildFlavor('Mango')] })).toEqual([]);
});

test('an exact match suppresses typo matches', () => {
  expect(searchNames('lemon', { flavors: [buildFlavor('Demon'), buildFlavor('Lemon')] })).toEqual([
    'Lemon',
  ]);
});

test('a name that starts with the query ranks first, then other names, then tags', () => {
  const flavors = [
    buildFlavor('Sunrise', { tags: ['mango'] }),
    buildFlavor('El Mango'),
    buildFlavor('Mango'),
  ];
  expect(searchNames('mango', { flavors })).toEqual(['Mango', 'El Mango', 'Sunrise']);
});

test('tags are searched in the current language', () => {
  const flavors = [buildFlavor('Alligator', { tags: ['apple'] })];
  expect(searchNames('poma', { flavors, language: 'ca' })).toEqual(['Alligator']);
});

test('a barcode is found without its leading zero', () => {
  const flavors = [buildFlavor('Cola', { barcodes: ['0036000291452'] }), buildFlavor('Lime')];
  expect(searchNames('036000291452', { flavors })).toEqual(['Cola']);
});

test('a local barcode assignment overrides the catalog', () => {
  const flavors = [buildFlavor('Cola', { barcodes: ['0036000291452'] }), buildFlavor('Lime')];
  const localBarcodes = new Map([['0036000291452', { flavorId: 'Lime' }]]);
  expect(searchNames('0036000291452', { flavors, localBarcodes })).toEqual(['Lime']);
});

test('every flavor is found by its brand and name, in any word order', () => {
  const search = createSearch();
  const flavorAndWords = fc.constantFrom(...starterFlavors).chain((flavor) => {
    const words = `${flavor.brandName} ${flavor.name}`.split(' ');
    return fc.tuple(fc.constant(flavor), fc.shuffledSubarray(words, { minLength: words.length }));
  });
  assertProperty(
    fc.property(flavorAndWords, ([flavor, words]) =>
      search(words.join(' '), starterFlavors).includes(flavor),
    ),
  );
});

test('no query yields a flavor twice', () => {
  const search = createSearch();
  assertProperty(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 6 }), (query) => {
      const results = search(query, starterFlavors);
      return new Set(results).size === results.length;
    }),
  );
});
