import { expect } from '../support/fixtures';
import { emulateKeyboard } from '../support/keyboard';
import { scanBarcode } from '../support/scanner';
import { captureState } from '../support/screenshots';

const MANGO_CODE = '5060517888510';
const UNKNOWN_CODE = '4006381333931';

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

/** Goes through Catalog, whose Scan button appears once the catalog is loaded. */
async function openScanner({ page, openApp, t }, options = {}) {
  await openApp('/', options);
  await pressButton(page, t('catalog.scan'));
}

captureState('scanner', async (app) => {
  await openScanner(app);
  await expect(app.page.getByRole('switch')).toBeVisible();
});

for (const camera of ['denied', 'blocked', 'unavailable']) {
  captureState(`scanner-${camera}`, async (app) => {
    await openScanner(app, { camera });
    const title = app.t(camera === 'unavailable' ? 'scanner.failedTitle' : 'scanner.deniedTitle');
    await expect(app.page.getByRole('heading', { name: title })).toBeVisible();
  });
}

captureState('scanner-type-code', async (app) => {
  const { page, t } = app;
  await openScanner(app);
  await page.getByRole('switch').click();
  await pressButton(page, t('scanner.typeCode'));
  await page.getByLabel(t('scanner.codeLabel')).fill('036000291453');
  await pressButton(page, t('scanner.lookUp'));
});

captureState('scanner-type-code-keyboard', async (app) => {
  await openScanner(app);
  await pressButton(app.page, app.t('scanner.typeCode'));
  await emulateKeyboard(app.page, app.page.getByLabel(app.t('scanner.codeLabel')), '506051');
});

captureState('barcode-assign-keyboard', async (app) => {
  await openScanner(app);
  await scanBarcode(app.page, UNKNOWN_CODE);
  await emulateKeyboard(app.page, app.page.getByRole('searchbox'), 'mango');
});

captureState('scanner-search', async (app) => {
  await openScanner(app);
  await pressButton(app.page, app.t('scanner.search'));
  await app.page.getByRole('dialog').getByRole('searchbox').click();
  await app.page.keyboard.type('peach');
});

captureState('barcode-assign', async (app) => {
  await openScanner(app);
  await scanBarcode(app.page, UNKNOWN_CODE);
  await app.page.getByRole('searchbox').fill('mango');
});

captureState('barcode-confirm', async (app) => {
  await openScanner(app);
  await scanBarcode(app.page, UNKNOWN_CODE);
  await app.page.getByRole('searchbox').fill('mango loco');
  await app.page.getByRole('button', { name: /^Mango Loco/ }).click();
  await app.page.getByRole('button', { name: app.t('scanner.confirm') }).hover();
});

captureState('barcode-scanned', async (app) => {
  await openScanner(app);
  await scanBarcode(app.page, MANGO_CODE);
  await app.page.getByRole('button', { name: app.t('scanner.wrongFlavor') }).hover();
});

captureState('barcode-wrong-flavor', async (app) => {
  await openScanner(app);
  await scanBarcode(app.page, MANGO_CODE);
  await pressButton(app.page, app.t('scanner.wrongFlavor'));
  await app.page.getByRole('button', { name: app.t('scanner.unlink') }).hover();
});
