import Papa from 'papaparse';

import { createRatingsCsv } from './ratings-csv';
import { buildRatingChange, buildStateChange } from '../../../test/builders';
import { createTestRuntime } from '../../../test/runtime';
import { getFormatter } from '../../i18n/formatter';

const FLAVOR_ID = 'monster-mango-loco';

async function createCsv(changes, language = 'en') {
  const runtime = await createTestRuntime({ changes });
  await runtime.i18n.changeLanguage(language);
  return createRatingsCsv(runtime, getFormatter(language));
}

const parseRows = (csv) => Papa.parse(csv, { header: true }).data;

test('a row has the flavor, its score and its choices', async () => {
  expect(parseRows(await createCsv([buildRatingChange(FLAVOR_ID, 9)]))).toMatchObject([
    { Flavor: 'Mango Loco', 'Your score': '9.0', Sourness: 'Too little', Tried: '2027-04-08' },
  ]);
});

test('starts with a byte order mark', async () => {
  expect(await createCsv([])).toMatch(/^\uFEFFBrand,/);
});

test('uses semicolons where the decimal separator is a comma', async () => {
  expect(await createCsv([buildRatingChange(FLAVOR_ID, 9)], 'de')).toContain(';Energy;9,0;');
});

test('a note keeps its quotes, commas and line breaks', async () => {
  const note = 'Süß, "very"\nsweet';
  const [row] = parseRows(await createCsv([buildStateChange(FLAVOR_ID, { note })]));
  expect(row['Private note']).toBe(note);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1', '=1+1\nsecond line'])(
  'the note %j stays text',
  async (note) => {
    const [row] = parseRows(await createCsv([buildStateChange(FLAVOR_ID, { note })]));
    expect(row['Private note']).toBe(`'${note}`);
  },
);

test('a flavor whose marks were all removed has no row', async () => {
  const changes = [true, false].map((favorite) => buildStateChange(FLAVOR_ID, { favorite }));
  expect(parseRows(await createCsv(changes))).toEqual([]);
});
