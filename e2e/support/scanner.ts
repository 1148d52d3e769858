import { expect } from '@playwright/test';

/** Holds a barcode in front of the camera stand-in, once its preview runs. */
export async function scanBarcode(page, data, type = 'ean13') {
  await expect(page.getByTestId('camera-preview')).toBeVisible();
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('scan', { detail })), {
    type,
    data,
  });
}

/** Adds the image files at `paths` to the open custom flavor form. */
export async function addPhotos(page, t, paths) {
  await page.getByRole('button', { name: t('customFlavor.addPhoto') }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('customFlavor.choosePhotos') }).click();
  await (await fileChooser).setFiles(paths);
}
