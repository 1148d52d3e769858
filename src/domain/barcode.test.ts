import * as fc from 'fast-check';

import {
  formatBarcode,
  getAssignmentChange,
  getUnlinkChange,
  isStoreInternal,
  lookUpBarcode,
  normalizeBarcode,
  parseBarcodeRead,
  parseTypedBarcode,
} from './barcode';
import { createCatalogFlavors } from './flavor';
import { buildFlavor, NOW } from '../../test/builders';
import { buildStarterCatalog } from '../../test/catalogs';
import { assertProperty } from '../../test/properties';

const CODE = '0036000291452';
const mango = buildFlavor('mango', { barcodes: [CODE] });
const peach = buildFlavor('peach');
const FLAVORS = [mango, peach];

describe('parseBarcodeRead', () => {
  test.each([
    ['EAN-13', 'ean13', '4006381333931', '4006381333931'],
    ['UPC-A on Android', 'upc_a', '036000291452', CODE],
    ['UPC-A on iOS', 'ean13', '036000291452', CODE],
    ['UPC-A with a leading zero', 'ean13', CODE, CODE],
    ['EAN-8', 'ean8', '96385074', '0000096385074'],
    ['UPC-E ending in 0', 'upc_e', '04963406', '0049000006346'],
    ['UPC-E ending in 0', 'upc_e', '01201303', '0012000000133'],
    ['UPC-E ending in 1', 'upc_e', '04252614', '0042100005264'],
    ['UPC-E ending in 3', 'upc_e', '01234531', '0012300000451'],
    ['UPC-E ending in 4', 'upc_e', '01234543', '0012340000053'],
    ['UPC-E ending in 5', 'upc_e', '01234558', '0012345000058'],
  ])('stores %s (%s %s) as %s', (_, type, data, expected) => {
    expect(parseBarcodeRead({ type, data })).toBe(expected);
  });

  test.each([
    ['a wrong check digit', 'upc_a', '036000291453'],
    ['a UPC-E with a wrong check digit', 'upc_e', '04963407'],
    ['an EAN-8 reported as UPC-E', 'upc_e', '96385074'],
    ['letters', 'ean13', 'ABCDEFGHIJKLM'],
    ['no data', 'ean13', ''],
  ])('refuses %s', (_, type, data) => {
    expect(parseBarcodeRead({ type, data })).toBeNull();
  });

  test('the reported type decides for digits that are valid as UPC-E and as EAN-8', () => {
    expect(parseBarcodeRead({ type: 'ean8', data: '01234558' })).toBe('0000001234558');
  });
});

test('exactly one check digit is valid for any twelve digits', () => {
  const property = fc.property(fc.stringMatching(/^\d{12}$/), (digits) => {
    expect([...'0123456789'].filter((last) => normalizeBarcode(digits + last))).toHaveLength(1);
  });
  assertProperty(property);
});

describe('parseTypedBarcode', () => {
  test.each([
    ['0 36000-29145 2', { codes: [CODE] }],
    ['96385074', { codes: ['0000096385074'] }],
    ['01234558', { codes: ['0012345000058', '0000001234558'] }],
    ['036000291453', { error: 'checkDigit' }],
    ['3600029145', { error: 'length' }],
    ['00036000291452', { error: 'length' }],
    ['', { error: 'length' }],
  ])('parses "%s" as %j', (text, expected) => {
    expect(parseTypedBarcode(text)).toEqual(expected);
  });
});

test.each([
  ['0000020450489', true],
  ['0000001234558', true],
  ['0212345678909', true],
  ['0412345678903', true],
  ['2012345678903', true],
  ['0000096385074', false],
  ['0049000006346', false],
  ['4006381333931', false],
])('isStoreInternal(%s) is %s', (code, expected) => {
  expect(isStoreInternal(code)).toBe(expected);
});

test.each([
  ['4006381333931', '4 006381 333931'],
  [CODE, '0 36000 29145 2'],
  ['0000096385074', '9638 5074'],
])('formatBarcode(%s) is %s', (code, expected) => {
  expect(formatBarcode(code)).toBe(expected);
});

describe('lookUpBarcode', () => {
  test('an assignment overrides the catalog', () => {
    const assignments = new Map([[CODE, { flavorId: 'peach' }]]);
    expect(lookUpBarcode([CODE], FLAVORS, assignments).flavor).toBe(peach);
  });

  test('an unlinked catalog code has no flavor', () => {
    const assignments = new Map([[CODE, { flavorId: null }]]);
    expect(lookUpBarcode([CODE], FLAVORS, assignments).flavor).toBeUndefined();
  });

  test('the known one of two candidates wins', () => {
    const lookup = lookUpBarcode(['0000001234558', CODE], FLAVORS, new Map());
    expect(lookup).toEqual({ code: CODE, flavor: mango });
  });
});

describe('every barcode of the starter catalog finds its flavor', () => {
  const flavors = createCatalogFlavors(buildStarterCatalog());
  const entries = flavors.flatMap(({ id, barcodes }) => barcodes.map((code) => ({ id, code })));

  test.each([
    ['13 digits', 'ean13', ''],
    ['12 digits', 'upc_a', '0'],
    ['8 digits', 'ean8', '00000'],
  ])('read as %s', (_, type, padding) => {
    const applicable = entries.filter(({ code }) => code.startsWith(padding));
    const actualIds = applicable.map(({ code }) => {
      const parsedCode = parseBarcodeRead({ type, data: code.slice(padding.length) });
      return lookUpBarcode([parsedCode], flavors, new Map()).flavor?.id;
    });
    expect(applicable).not.toHaveLength(0);
    expect(actualIds).toEqual(applicable.map(({ id }) => id));
  });
});

test('assigning a code to its catalog flavor removes the override', () => {
  expect(getAssignmentChange(CODE, mango, NOW).values).toBeNull();
});

test('unlinking a code that the catalog lacks leaves no override', () => {
  expect(getUnlinkChange('4006381333931', FLAVORS, NOW).values).toBeNull();
});
