import { expect, test } from './support/fixtures';
import { openScreen, SCREEN_PATHS } from './support/screens';
import { createLink } from './support/tier-sharing';

/** Texts that no language translates: product names, and what the demo collector typed. */
const UNTRANSLATED_TEXTS = [
  'Sipdex',
  'iCloud',
  'Summer 2027',
  'Road trip picks',
  'Late-night gaming',
  'Best ice cold. A bit heavy after half a can.',
];

const SELECT_CATALOG_NAMES = `
  SELECT name FROM flavors UNION SELECT name FROM brands UNION SELECT name FROM sampler_boxes`;

/** Runs in the page. Every text, accessibility label and placeholder. */
function readPageTexts() {
  return [...document.querySelectorAll('body *:not(script, style)')].flatMap((element) => [
    element.children.length === 0 ? element.textContent : '',
    element.getAttribute('aria-label') ?? '',
    element.getAttribute('placeholder') ?? '',
  ]);
}

async function readAllScreens(page, paths) {
  const texts = [];
  for (const path of paths) {
    await openScreen(page, path);
    texts.push(...(await page.evaluate(readPageTexts)));
  }
  await page.goto('/?widgets=show');
  await expect(page.getByRole('link').first()).toBeVisible();
  texts.push(...(await page.evaluate(readPageTexts)));
  await page.goto('/?widgets=hide');
  return new Set(texts);
}

test('acceptance check 11: language', async ({ page, server, openApp }) => {
  test.setTimeout(600_000);
  const rows = [{ tier: 'S', flavorIds: ['monster-mango-loco'] }];
  const { slug } = await createLink(server, { name: 'Summer 2027', rows });
  const paths = [...SCREEN_PATHS, `/t/${slug}`];
  await openApp('/', { demo: 'collection', cloud: 'icloud' });
  await expect(page.getByRole('searchbox')).toBeVisible();
  const englishTexts = await readAllScreens(page, paths);

  await openScreen(page, '/more');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Català' }).click();
  await expect(page.getByRole('tab', { name: 'Catàleg' })).toBeVisible();
  const catalanTexts = await readAllScreens(page, paths);

  const { tags } = await (await fetch(`${server.url}/catalog`)).json();
  const names = [
    ...UNTRANSLATED_TEXTS,
    ...(await server.query(SELECT_CATALOG_NAMES)).map((row) => row.name),
    ...tags.filter(({ label }) => label.ca === label.en).map(({ label }) => label.ca),
  ].sort((left, right) => right.length - left.length);
  const removeNames = (text) =>
    names.reduce((rest, name) => rest.replaceAll(name.toLowerCase(), ''), text.toLowerCase());
  const unchangedTexts = [...catalanTexts].filter((text) => englishTexts.has(text));
  expect(unchangedTexts.filter((text) => /\p{L}{3}/u.test(removeNames(text)))).toEqual([]);
});
