import { loadDemoRatings } from '../support/community';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const DEMO = { demo: 'collection' };

const selectTab = ({ page, t }, tab) =>
  page.getByRole('tab', { name: t(`charts.tab.${tab}`) }).click();
const getFirstRow = ({ page, t }) =>
  page.getByRole('button', { name: t('charts.rank', { rank: 1 }) }).first();

async function openOptInNotice(context) {
  const { page, openApp, t } = context;
  await openApp('/charts', DEMO);
  await selectTab(context, 'overall');
  await page.getByRole('button', { name: t('charts.turnOnCommunity') }).click();
  return page.getByRole('button', { name: t('community.optInConfirm') });
}

async function optIn(context) {
  await (await openOptInNotice(context)).click();
}

async function openOverallChart(context) {
  await loadDemoRatings(context.server);
  await optIn(context);
  await expect(getFirstRow(context)).toBeVisible();
}

captureState('charts-overall', openOverallChart);

for (const tab of ['brand', 'category']) {
  captureState(`charts-${tab}`, async (context) => {
    await openOverallChart(context);
    await selectTab(context, tab);
    await expect(getFirstRow(context)).toBeVisible();
  });
}

captureState('charts-own', async (context) => {
  await context.openApp('/charts', DEMO);
  await expect(getFirstRow(context)).toBeVisible();
});

captureState('charts-no-ratings', async ({ page, openApp, t }) => {
  await openApp('/charts');
  await expect(page.getByText(t('charts.needsRatings'))).toBeVisible();
});

captureState('charts-community-off', async (context) => {
  await context.openApp('/charts', DEMO);
  await selectTab(context, 'overall');
});

captureState('charts-opt-in', async (context) => {
  await expect(await openOptInNotice(context)).toBeVisible();
});

captureState('charts-empty', async (context) => {
  await optIn(context);
  await expect(context.page.getByText(context.t('charts.emptyTitle'))).toBeVisible();
});

captureState('charts-loading', async (context) => {
  await context.page.route(`${context.server.url}/charts*`, () => {});
  await optIn(context);
  await expect(context.page.getByRole('progressbar')).toBeVisible();
});

captureState('charts-error', async (context) => {
  await context.page.route(`${context.server.url}/charts*`, (route) => route.abort());
  await optIn(context);
  await expect(context.page.getByText(context.t('charts.errorTitle'))).toBeVisible();
});

captureState('charts-offline', async (context) => {
  const { page, server, t } = context;
  await openOverallChart(context);
  await page.route(`${server.url}/charts*`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(t('charts.offline', { date: '' }))).toBeVisible();
});

captureState('flavor-community-average', async (context) => {
  const { page, t } = context;
  await openOverallChart(context);
  await getFirstRow(context).click();
  await expect(page.getByText(t('community.title'), { exact: true })).toBeVisible();
  await page
    .getByRole('heading', { name: t('charts.similar') })
    .evaluate((heading) => heading.scrollIntoView());
});

captureState('more-opt-out-pending', async (context) => {
  const { page, server, t } = context;
  await optIn(context);
  await server.stop();
  await page.getByRole('tab', { name: t('common.tabs.more') }).click();
  await page.getByRole('switch', { name: t('community.title') }).click();
  await expect(page.getByText(t('community.optOutPending'))).toBeVisible();
});
