import { dismissCardUnlocks } from './support/cards';
import { expect, test } from './support/fixtures';

const MANGO_LOCO = /^Mango Loco, Monster, Energy/;

async function openMangoLoco(page) {
  await page.getByRole('searchbox').fill('loco monster');
  await page.getByRole('button', { name: MANGO_LOCO }).click();
}

async function saveExampleRating(page) {
  await dismissCardUnlocks(page);
  await page.getByRole('button', { name: 'Rate', exact: true }).click();
  await page.getByRole('radio', { name: 'Taste: Thumbs up' }).click();
  await page.getByRole('radio', { name: 'Aroma: Thumbs down' }).click();
  await page.getByRole('radio', { name: 'Sweetness: Just right' }).click();
  await page.getByRole('button', { name: 'Save rating' }).click();
}

async function expectLoadedImage(container) {
  await expect(container.locator('img')).toHaveJSProperty('naturalWidth', 480);
}

test('acceptance check 1: score from a partial rating', async ({ page, openApp }) => {
  await openApp('/', { demo: null });
  await page.getByRole('button', { name: 'Skip' }).click();
  await openMangoLoco(page);
  await saveExampleRating(page);
  await expect(page.getByRole('checkbox', { name: 'Tried', exact: true })).toBeChecked();
  await expect(page.getByLabel(/^Your score 6\.7/)).toBeVisible();
});

test('acceptance check 2: manual search when offline', async ({ page, server, openApp }) => {
  await openApp();
  await openMangoLoco(page);
  await server.stop();
  await openApp();
  await page.getByRole('searchbox').fill('Mango Loco');
  await expect(page.getByRole('button', { name: MANGO_LOCO })).toBeVisible();
  await expect(page.getByText(/^Offline – catalog from \d+ \w+ \d{4}$/)).toBeVisible();
});

test('the starter catalog arrives with artwork', async ({ page, openApp }) => {
  await openApp();
  await expect(page.getByRole('heading', { name: '722 flavors' })).toBeVisible();
  await expectLoadedImage(page.getByRole('button', { name: /, Energy/ }).first());
});

test('a rating survives a restart without the server', async ({ page, server, openApp }) => {
  await openApp();
  await openMangoLoco(page);
  await saveExampleRating(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await server.stop();
  await openApp();
  await expect(page.getByRole('heading', { name: '722 flavors' })).toBeVisible();
  await page.getByRole('searchbox').fill('mango loco');
  await expect(
    page.getByRole('button', { name: /^Mango Loco.*Your score 6\.7, Tried/ }),
  ).toBeVisible();
});

test('a brand and a flavor inserted with SQL appear after a refresh', async ({
  page,
  server,
  openApp,
}) => {
  await openApp();
  await openMangoLoco(page);
  await server.query(`INSERT INTO brands (id, name) VALUES ('fizzco', 'Fizzco')`);
  await server.query(
    `INSERT INTO flavors (id, brand_id, name, category, tags)
     VALUES ('fizzco-moon-melon', 'fizzco', 'Moon Melon', 'energy', '{melon}')`,
  );
  await openApp();
  await page.getByRole('button', { name: 'Brand', exact: true }).click();
  await page.getByRole('searchbox', { name: 'Search brands' }).fill('fizzco');
  await page.getByRole('checkbox', { name: 'Fizzco' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('heading', { name: '1 flavor' })).toBeVisible();
  await expectLoadedImage(page.getByRole('button', { name: /^Moon Melon, Fizzco/ }));
});

test('the fixed catalog stands in for the server', async ({ page, server, openApp }) => {
  await server.stop();
  await openApp('/', { catalog: 'fixed' });
  await expect(page.getByRole('button', { name: MANGO_LOCO })).toBeVisible();
});
