import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(({ openApp }) => openApp('/', { demo: null }));

test('Next scrolls the introduction to its second page', async ({ page }) => {
  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText('Rank them, collect them')).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Page 2 of 3')).toBeVisible();
});

test('scrolling the introduction to its end offers to start', async ({ page }) => {
  await page.getByText('Never forget a flavor').hover();
  await page.mouse.wheel(2 * page.viewportSize().width, 0);
  await expect(page.getByRole('button', { name: 'Start collecting' })).toBeVisible();
});
