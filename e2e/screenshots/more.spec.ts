import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

['rate', 'rank', 'privacy'].forEach((pageKey, pageIndex) => {
  captureState(`introduction-${pageKey}`, async ({ page, openApp, t }) => {
    await openApp('/', { demo: null });
    for (let index = 0; index < pageIndex; index++) {
      await page.getByRole('button', { name: t('introduction.next') }).click();
    }
    await expect(page.getByText(t(`introduction.${pageKey}.title`))).toBeInViewport({ ratio: 1 });
  });
});

captureState('more', async ({ page, openApp, t }) => {
  await openApp('/more', { demo: 'collection' });
  await expect(page.getByText(t('more.language'))).toBeVisible();
});

captureState('more-language', async ({ page, openApp, t }) => {
  await openApp('/more');
  await page.getByText(t('more.language')).click();
  await expect(page.getByRole('radio', { name: 'Nederlands' })).toBeInViewport();
});

captureState('about', async ({ page, openApp, t }) => {
  await openApp('/about');
  await expect(page.getByText(t('more.tagline'))).toBeVisible();
});
