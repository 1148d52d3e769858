import { expect } from '../support/fixtures';
import { emulateKeyboard } from '../support/keyboard';
import { addPhotos } from '../support/scanner';
import { captureState } from '../support/screenshots';

const PHOTO_PATHS = ['assets/introduction/can.webp', 'assets/introduction/bottle.webp'];

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function fillForm({ page, openApp, t }, options = {}) {
  await openApp('/custom-flavor', options);
  await getButton(page, t('customFlavor.allBrands')).waitFor();
  await page.getByRole('textbox', { name: t('common.brand') }).fill('Monster');
  await page.getByRole('textbox', { name: t('customFlavor.name') }).fill('Mango Loco');
}

async function chooseTags({ page, t }) {
  await getButton(page, t('customFlavor.chooseTags')).click();
  for (const index of [1, 4])
    await page.getByRole('dialog').getByRole('checkbox').nth(index).click();
}

async function saveFlavor(app) {
  await fillForm(app);
  await getButton(app.page, app.t('common.save')).click();
}

captureState('custom-flavor-errors', async ({ page, openApp, t }) => {
  await openApp('/custom-flavor', { barcode: '4006381333931' });
  await getButton(page, t('customFlavor.allBrands')).waitFor();
  await page.getByRole('textbox', { name: t('common.brand') }).fill('mon');
  await getButton(page, t('common.save')).click();
  await expect(page.getByRole('alert')).toBeVisible();
});

captureState('custom-flavor-form', async (app) => {
  await fillForm(app);
  await chooseTags(app);
  await getButton(app.page, app.t('common.done')).click();
  await addPhotos(app.page, app.t, PHOTO_PATHS);
  await getButton(app.page, app.t('customFlavor.removePhoto', { position: 2 })).hover();
});

captureState('custom-flavor-keyboard', async (app) => {
  await fillForm(app);
  const brandField = app.page.getByRole('textbox', { name: app.t('common.brand') });
  await emulateKeyboard(app.page, brandField, 'mon');
});

captureState('custom-flavor-tags', async (app) => {
  await fillForm(app);
  await chooseTags(app);
});

captureState('custom-flavor-camera-denied', async (app) => {
  const { page, t } = app;
  await fillForm(app, { camera: 'blocked' });
  await getButton(page, t('customFlavor.addPhoto')).click();
  await getButton(page, t('customFlavor.takePhoto')).click();
  await getButton(page, t('scanner.openSettings')).hover();
});

captureState('custom-flavor-discard', async (app) => {
  await fillForm(app);
  await getButton(app.page, app.t('common.back')).click();
  await getButton(app.page, app.t('customFlavor.discard')).hover();
});

captureState('custom-flavor-detail', async (app) => {
  await saveFlavor(app);
  await getButton(app.page, app.t('common.delete')).hover();
});

captureState('custom-flavor-delete', async (app) => {
  await saveFlavor(app);
  await getButton(app.page, app.t('common.delete')).click();
  await getButton(app.page, app.t('customFlavor.deleteFlavor')).hover();
});

captureState('custom-flavor-merge', async (app) => {
  await saveFlavor(app);
  await getButton(app.page, app.t('customFlavor.mergeIntoCatalog')).click();
  await getButton(app.page, app.t('customFlavor.merge')).hover();
});
