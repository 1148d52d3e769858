import { preventCardUnlocks } from './support/cards';
import { rateAsOtherDevice } from './support/community';
import { expect, test } from './support/fixtures';

const FLAVOR_ID = 'monster-mango-loco';
const FLAVOR_PATH = `/flavors/${FLAVOR_ID}`;
const SCORE_10 = ['Taste: Thumbs up'];
const SCORE_5 = ['Taste: Thumbs up', 'Aroma: Thumbs down'];

test.beforeEach(({ server }) => preventCardUnlocks(server));

const getCommunitySwitch = (page) => page.getByRole('switch', { name: /^Community/ });
const getAverage = (page) => page.getByLabel(/^Community average/);

async function countRatings(server) {
  const [{ count }] = await server.query('SELECT count(*)::int FROM community_ratings');
  return count;
}

async function selectTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

async function goBack(page) {
  await page.getByRole('button', { name: 'Back' }).click();
}

async function openFlavor(page, name) {
  await selectTab(page, 'Catalog');
  await page.getByRole('searchbox').fill(name);
  await page
    .getByRole('button', { name: new RegExp(`^${name}, `) })
    .first()
    .click();
}

async function rateFlavor(page, name, choices) {
  await openFlavor(page, name);
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  for (const choice of choices) await page.getByRole('radio', { name: choice }).click();
  await page.getByRole('button', { name: 'Save rating' }).click();
}

async function toggleCommunity(page) {
  await selectTab(page, 'More');
  await getCommunitySwitch(page).click();
}

test('acceptance check 9: recommendation reason', async ({ page, openApp }) => {
  await openApp();
  for (const [name, choices] of [
    ['Apple Alligator', SCORE_10],
    ['Baked Apple Boar', SCORE_10],
    ['Mango Loco', SCORE_5],
  ]) {
    await rateFlavor(page, name, choices);
    await goBack(page);
  }
  await selectTab(page, 'Charts');
  await page.getByText('Because you like apple').first().click();
  await expect(page.getByText('Apple', { exact: true }).last()).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Tried', exact: true })).not.toBeChecked();
});

test('acceptance check 10: community opt-out', async ({ page, server, openApp }) => {
  for (const score of [6, 7, 9]) await rateAsOtherDevice(server, FLAVOR_ID, score);
  await openApp();
  await toggleCommunity(page);
  await rateFlavor(page, 'Mango Loco', SCORE_10);
  await expect(page.getByLabel('Community average 8.0, 4 ratings')).toBeVisible();

  await goBack(page);
  await toggleCommunity(page);
  await expect.poll(() => countRatings(server)).toBe(3);
  await openFlavor(page, 'Mango Loco');
  await expect(page.getByLabel(/^Your score 10/)).toBeVisible();
  await expect(getAverage(page)).toBeHidden();
});

test('an offline opt-out deletes the rows after a restart', async ({ page, server, openApp }) => {
  await openApp();
  await toggleCommunity(page);
  await rateFlavor(page, 'Mango Loco', SCORE_10);
  await goBack(page);
  await expect.poll(() => countRatings(server)).toBe(1);

  await server.stop();
  await rateFlavor(page, 'Apple Alligator', SCORE_5);
  await goBack(page);
  await toggleCommunity(page);
  await expect(page.getByText(/^Deletion pending/)).toBeVisible();
  await openApp('/more');
  await expect(page.getByText(/^Deletion pending/)).toBeVisible();

  const writeRequests = [];
  page.on('request', (request) => {
    if (request.url().includes('/ratings')) writeRequests.push(request.method());
  });
  await server.start();
  await expect(page.getByText(/^Deletion pending/)).toBeHidden();
  expect(await countRatings(server)).toBe(0);
  expect(new Set(writeRequests)).toEqual(new Set(['DELETE']));
});

test('the average updates live, also after an outage', async ({ page, server, openApp }) => {
  for (const score of [6, 7, 8]) await rateAsOtherDevice(server, FLAVOR_ID, score);
  await openApp();
  await toggleCommunity(page);
  await expect(getCommunitySwitch(page)).toBeChecked();
  await openApp(FLAVOR_PATH);
  await expect(page.getByLabel('Community average 7.0, 3 ratings')).toBeVisible();
  await rateAsOtherDevice(server, FLAVOR_ID, 9);
  await expect(page.getByLabel('Community average 7.5, 4 ratings')).toBeVisible();

  await server.stop();
  await expect(getAverage(page)).toBeHidden();
  await server.start();
  await expect(getAverage(page)).toBeVisible();
  await rateAsOtherDevice(server, FLAVOR_ID, 10);
  await expect(page.getByLabel('Community average 8.0, 5 ratings')).toBeVisible();
});

test('opting in sends all 500 ratings of a collector', async ({ page, server, openApp }) => {
  // Prefetching 500 images that the server has yet to draw would take all of Chromium's connections.
  await page.route(`${server.url}/media/**`, (route) => route.abort());
  await openApp('/more', { demo: 'collector' });
  await getCommunitySwitch(page).click();
  await page.getByRole('button', { name: 'Turn on and share' }).click();
  await expect.poll(() => countRatings(server), { timeout: 90_000 }).toBe(500);
});
