import { preventCardUnlocks } from './support/cards';
import { expect, test } from './support/fixtures';
import { shareFirstLink } from './support/tier-sharing';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/i;
const NOTE = 'Only for my eyes';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const selectTab = (page, name) => page.getByRole('tab', { name }).first().click();

async function rateOpenFlavor(page) {
  await pressButton(page, 'Rate');
  await page.getByRole('radio', { name: 'Taste: Thumbs up' }).click();
  await pressButton(page, 'Save rating');
}

async function tourCatalog(page) {
  for (const name of ['Mango Loco', 'Apple Alligator', 'Baked Apple Boar']) {
    await page.getByRole('searchbox').fill(name);
    await page
      .getByRole('button', { name: new RegExp(`^${name}, `) })
      .first()
      .click();
    await rateOpenFlavor(page);
    if (name === 'Mango Loco') await pressButton(page, 'Add to collection');
    await page.getByRole('checkbox', { name: 'In stock' }).click();
    await page.getByRole('textbox', { name: 'Private note' }).fill(NOTE);
    await pressButton(page, 'Back');
  }
}

async function tourScanner(page) {
  await pressButton(page, 'Scan');
  await pressButton(page, 'Type code');
  await page.getByLabel('Digits under the barcode').fill('4006381333931');
  await pressButton(page, 'Find flavor');
  await page.getByRole('searchbox').fill('mango loco');
  await page.getByRole('button', { name: /^Mango Loco/ }).click();
  await pressButton(page, 'Confirm');
  await expect(page.getByText('Scanned barcode')).toBeVisible();
  await pressButton(page, 'Back');
}

async function tourCustomFlavor(page) {
  await page.getByRole('searchbox').fill('Zzyzx cordial');
  await pressButton(page, 'Create custom flavor');
  await pressButton(page, 'Save');
  await rateOpenFlavor(page);
  await pressButton(page, 'Back');
}

async function tourCollection(page) {
  await selectTab(page, 'Collection');
  await selectTab(page, 'Sampler boxes');
  await page.getByRole('button', { name: 'Add to stash' }).first().click();
  await selectTab(page, 'Cards');
  await selectTab(page, 'In stock');
  await page.getByRole('button', { name: 'What should I drink?' }).click();
  await pressButton(page, 'Back');
}

async function tourCharts(page) {
  await selectTab(page, /^Charts/);
  await expect(page.getByText(/^Because you like/).first()).toBeVisible();
  for (const name of ['Overall', 'By brand', 'By category']) await selectTab(page, name);
}

async function tourTiers(page) {
  await selectTab(page, 'Tiers');
  for (const name of ['New tier list', 'Create', 'Auto-fill']) await pressButton(page, name);
  await (await shareFirstLink(page)).close();
  await pressButton(page, 'Back');
}

async function tourMore(page) {
  await selectTab(page, 'More');
  for (const name of [/^Your taste profile/, /^Sync/, /^About/]) {
    await page.getByRole('button', { name }).click();
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Backup and export');
  await Promise.all([page.waitForEvent('download'), pressButton(page, 'Create backup')]);
}

test('with both switches off, a tour requests only the catalog, images and its share link', async ({
  page,
  server,
  openApp,
  baseURL,
}) => {
  test.slow();
  const requests = [];
  const socketUrls = [];
  // The preview's own origin serves what a phone has in its bundle.
  const isExternal = (url) => /^(http|ws)/.test(url) && new URL(url).host !== new URL(baseURL).host;
  page.on('request', (request) => isExternal(request.url()) && requests.push(request));
  page.on('websocket', (socket) => isExternal(socket.url()) && socketUrls.push(socket.url()));
  await preventCardUnlocks(server, { exceptId: 'first-sip' });

  await openApp('/', { demo: null });
  await pressButton(page, 'Skip');
  await tourCatalog(page);
  await tourCustomFlavor(page);
  await tourCollection(page);
  await tourCharts(page);
  await tourTiers(page);
  await tourMore(page);
  await openApp('/', { demo: null });
  await tourScanner(page);
  await page.waitForLoadState('networkidle');

  const routes = requests.map((request) =>
    `${request.method()} ${request.url().replace(server.url, '')}`
      .replace(/\?since=[^&]*$/, '')
      .replace(/\/media\/[^?]*$/, '/media'),
  );
  expect(new Set(routes)).toEqual(new Set(['GET /catalog', 'GET /media', 'POST /tierlists']));
  expect(routes.filter((route) => route === 'POST /tierlists')).toHaveLength(1);
  expect(socketUrls).toEqual([]);
  for (const request of requests) {
    const headersAndUrl = JSON.stringify([request.headers(), request.url()]);
    expect(headersAndUrl).not.toMatch(/x-device-key/i);
    expect(headersAndUrl).not.toMatch(UUID);
    expect(request.postData() ?? '').not.toContain(NOTE);
  }
});
