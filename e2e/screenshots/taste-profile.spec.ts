import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const HEADINGS_BY_STATE = {
  'taste-profile': 'tasteProfile.title',
  'taste-profile-scores': 'tasteProfile.distribution',
  'taste-profile-progress': 'tasteProfile.categories',
};

for (const [stateName, headingKey] of Object.entries(HEADINGS_BY_STATE)) {
  captureState(stateName, async ({ page, openApp, t }) => {
    await openApp('/taste-profile', { demo: 'collection' });
    await page
      .getByRole('heading', { name: t(headingKey) })
      .evaluate((heading) => heading.parentElement.parentElement.scrollIntoView());
  });
}

captureState('taste-profile-empty', async ({ page, openApp, t }) => {
  await openApp('/taste-profile');
  await expect(page.getByText(t('tasteProfile.emptyTitle'))).toBeVisible();
});
