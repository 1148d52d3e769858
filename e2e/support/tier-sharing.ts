import { expect } from './fixtures';
import { createI18n } from '../../src/i18n/create-i18n';

const translateToEnglish = createI18n('en').t;

/** The label of an option of the share sheet continues with its hint. */
export function getShareOption(page, label) {
  return page.getByRole('button', { name: `${label}, ` });
}

export function openShareSheet(page, t = translateToEnglish) {
  return page.getByRole('button', { name: t('tierSharing.share'), exact: true }).click();
}

/** Shares the open list, accepting the notice, and resolves to the tab that shows the link. */
export async function shareFirstLink(page, t = translateToEnglish) {
  await openShareSheet(page, t);
  await getShareOption(page, t('tierSharing.link.action')).click();
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: t('tierSharing.notice.confirm') }).click();
  return popup;
}

/** Publishes `snapshot` as another user would. */
export async function createLink(server, snapshot) {
  const response = await fetch(`${server.url}/tierlists`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(snapshot),
  });
  expect(response.ok).toBe(true);
  return response.json();
}
