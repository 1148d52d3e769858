import { expect } from '../support/fixtures';
import { showKeyboard } from '../support/keyboard';
import { captureState } from '../support/screenshots';

const openRatedFlavor = (openApp) => openApp('/flavors/monster-mango-loco', { demo: 'collection' });

captureState('flavor-note-keyboard', async ({ page, openApp, t }) => {
  await openRatedFlavor(openApp);
  const note = page.getByRole('textbox', { name: t('flavor.note') });
  await note.click();
  await showKeyboard(page);
  await expect(note).toBeInViewport({ ratio: 0.9 });
});

captureState('flavor-untry-confirmation', async ({ page, openApp, t }) => {
  await openRatedFlavor(openApp);
  await page.getByRole('checkbox', { name: t('flavor.status.tried') }).click();
  await page.getByRole('button', { name: t('rating.remove') }).click({ trial: true });
});

captureState('flavor-rating-removed', async ({ page, openApp, t }) => {
  await openRatedFlavor(openApp);
  await page.getByRole('button', { name: t('flavor.editRating') }).click();
  await page.getByRole('button', { name: t('rating.remove') }).click();
  await page.getByRole('button', { name: t('common.undo') }).click({ trial: true });
});

captureState('brand-search-keyboard', async ({ page, openApp, t }) => {
  await openApp();
  await page.getByRole('button', { name: t('common.brand'), exact: true }).click();
  await page.getByRole('searchbox', { name: t('common.searchBrands') }).fill('mo');
  await showKeyboard(page);
  await page.getByRole('button', { name: t('common.done') }).click({ trial: true });
});
