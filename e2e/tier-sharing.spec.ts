import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';

import { preventCardUnlocks } from './support/cards';
import { expect, test } from './support/fixtures';
import { createLink, getShareOption, openShareSheet, shareFirstLink } from './support/tier-sharing';

const DEMO = { demo: 'collection' };
const NAMES = [
  '<script>alert(1)</script>',
  '"><img src=x>',
  'Summer 🥤',
  'مشروبات الصيف',
  'משקאות',
];

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getStatuses = (urls) => Promise.all(urls.map(async (url) => (await fetch(url)).status));
const getTileLabels = (page) =>
  page.getByLabel(/tier, position/).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));

function createNamedLink(server, name) {
  return createLink(server, {
    name,
    rows: [{ tier: 'S', flavorIds: ['monster-mango-loco', 'custom-1'] }],
    customFlavors: [{ id: 'custom-1', name, brand: name }],
  });
}

/** Closes `sharePage` and resolves to its URL and the URL of its preview image. */
async function readLinkUrls(sharePage) {
  const previewUrl = await sharePage.locator('meta[property="og:image"]').getAttribute('content');
  const urls = [sharePage.url(), previewUrl];
  await sharePage.close();
  return urls;
}

async function selectListAction(page, actionName) {
  await page.getByRole('button', { name: /^Options for/ }).click();
  await getButton(page, actionName).click();
}

test.beforeEach(({ server }) => preventCardUnlocks(server));

test('acceptance check 6: share link preview', async ({ page, openApp }) => {
  await openApp('/tiers/demo-1', DEMO);
  const sharePage = await shareFirstLink(page);
  await expect(sharePage.getByRole('heading', { level: 1 })).toHaveText('Summer 2027');
  await expect(sharePage.locator('main h2')).toHaveText(['S', 'A', 'B', 'C', 'D', 'F']);
  await expect(sharePage.getByRole('region').first()).toContainText('Mango Loco');
  await expect(sharePage.getByRole('listitem')).toHaveCount(9);
});

test('deleting a list removes the links and previews of both versions', async ({
  page,
  openApp,
}) => {
  await openApp('/tiers/demo-1', DEMO);
  const firstUrls = await readLinkUrls(await shareFirstLink(page));

  await selectListAction(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Autumn 2027');
  await getButton(page, 'Save').click();
  await openShareSheet(page);
  const popup = page.waitForEvent('popup');
  await getShareOption(page, 'Share link').click();
  const urls = [...new Set([...firstUrls, ...(await readLinkUrls(await popup))])];
  expect(await getStatuses(urls)).toEqual([200, 200, 200, 200]);

  await selectListAction(page, 'Delete');
  await expect.poll(() => getStatuses(urls), { timeout: 40_000 }).toEqual([404, 404, 404, 404]);
});

test('Stop sharing takes effect when the server is back', async ({ page, server, openApp }) => {
  await openApp('/tiers/demo-1', DEMO);
  const urls = await readLinkUrls(await shareFirstLink(page));
  await server.stop();
  await openShareSheet(page);
  await getShareOption(page, 'Stop sharing').click();
  await getButton(page, 'Stop sharing').click();
  await expect(page.getByText('Sharing stops as soon as you’re back online')).toBeVisible();

  await server.start();
  await page.reload();
  await expect.poll(() => getStatuses(urls)).toEqual([404, 404]);
});

test('with the server stopped, the list is unchanged', async ({ page, server, openApp }) => {
  await openApp('/tiers/demo-1', DEMO);
  await expect.poll(() => getTileLabels(page)).toHaveLength(9);
  const tileLabels = await getTileLabels(page);
  await server.stop();
  await openShareSheet(page);
  await getShareOption(page, 'Share link').click();
  await getButton(page, 'Create link').click();
  await expect(page.getByText("Couldn't create link, try again")).toBeVisible();
  expect(await getTileLabels(page)).toEqual(tileLabels);
});

test('a link opened in the app can be saved as a copy', async ({ page, server, openApp }) => {
  const { slug } = await createNamedLink(server, 'Yuzu');
  await openApp(`/t/${slug}`, DEMO);
  await expect(getButton(page, 'Mango Loco, Monster, Your score 9.0')).toBeVisible();
  await getButton(page, 'Save a copy').click();
  await expect(page.getByLabel(/^Yuzu, .*S tier, position 2/)).toBeVisible();
});

test('the export downloads a story with the server stopped', async ({ page, server, openApp }) => {
  await openApp('/tiers/demo-1', DEMO);
  await openShareSheet(page);
  await server.stop();
  await getShareOption(page, 'Export image').click();
  await page.getByRole('radio', { name: 'Story' }).click();
  const download = page.waitForEvent('download', { timeout: 90_000 });
  await getButton(page, 'Share image').click({ timeout: 90_000 });

  const bytes = await readFile(await (await download).path());
  const size = await page.evaluate(async (base64) => {
    const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
    const { width, height } = await createImageBitmap(blob);
    return { width, height };
  }, bytes.toString('base64'));
  expect(size).toEqual({ width: 1080, height: 1920 });
});

test('Skia is not loaded before an export', async ({ page, openApp }) => {
  const urls = [];
  page.on('request', (request) => urls.push(request.url()));
  await openApp('/tiers/demo-1', DEMO);
  await openShareSheet(page);
  await expect(getShareOption(page, 'Export image')).toBeVisible();
  expect(urls.filter((url) => url.includes('canvaskit'))).toEqual([]);
});

test.describe('the share page', () => {
  test('shows names as text, also in its meta tags', async ({ page, server }) => {
    for (const name of NAMES) {
      await page.goto((await createNamedLink(server, name)).url);
      await expect(page.getByRole('heading', { level: 1 })).toHaveText(name);
      await expect(page.getByRole('listitem').last()).toContainText(`${name} ${name}`);
      await expect(page.locator('meta[property="og:title"]')).toHaveAttribute('content', name);
      await expect(page.locator('script, img[src="x"]')).toHaveCount(0);
    }
  });

  test('sets a right-to-left name from the right', async ({ page, server }) => {
    await page.goto((await createNamedLink(server, 'مشروبات الصيف')).url);
    await expect(page.getByRole('heading', { level: 1 })).toHaveCSS('direction', 'rtl');
  });

  for (const colorScheme of ['light', 'dark']) {
    test(`has no accessibility violations in ${colorScheme} mode`, async ({ page, server }) => {
      await page.emulateMedia({ colorScheme });
      const { url } = await createNamedLink(server, 'Summer');
      for (const pageUrl of [url, `${server.url}/t/abcdefghij`]) {
        await page.goto(pageUrl);
        expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
      }
    });
  }
});
