import { dismissCardUnlocks } from '../support/cards';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const BACKUP_PATH = 'test/fixtures/format-1/backup.zip';

async function chooseFile({ page, openApp, t }, file) {
  await openApp('/backup');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('backup.import') }).click();
  await (await fileChooser).setFiles(file);
}

captureState('backup', async ({ page, openApp, t }) => {
  await openApp('/backup', { demo: 'collection' });
  await expect(page.getByText(t('backup.heading'))).toBeVisible();
});

captureState('backup-empty', async ({ page, openApp, t }) => {
  await openApp('/backup');
  await expect(page.getByText(t('backup.emptyHeading'))).toBeVisible();
});

captureState('backup-preview', async (context) => {
  await chooseFile(context, BACKUP_PATH);
  await expect(context.page.getByText('backup.zip')).toBeInViewport();
});

captureState('backup-imported', async (context) => {
  const { page, t } = context;
  await dismissCardUnlocks(page);
  await chooseFile(context, BACKUP_PATH);
  await page.getByRole('button', { name: t('backup.confirmImport'), exact: true }).click();
  await expect(page.getByRole('dialog', { name: t('backup.imported') })).toBeVisible();
});

captureState('backup-refused', async (context) => {
  await chooseFile(context, 'package.json');
  await expect(context.page.getByText(context.t('backup.importFailed'))).toBeVisible();
});
