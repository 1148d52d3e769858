import { readCloudTexts, writeCloudFile } from '../support/cloud';
import { expect } from '../support/fixtures';
import { captureState } from '../support/screenshots';

const DEMO = { demo: 'collection' };

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

for (const [name, cloud, headlineKey] of [
  ['sync-up-to-date', 'icloud', 'sync.upToDate'],
  ['sync-off', null, 'sync.off'],
  ['sync-consent', 'drive', 'sync.off'],
  ['sync-offline', 'offline', 'sync.failed'],
  ['sync-full', 'full', 'sync.failed'],
  ['sync-downloading', 'downloading', 'sync.incomplete'],
]) {
  captureState(name, async ({ page, openApp, t }) => {
    await openApp('/sync', { cloud });
    await expect(page.getByRole('heading', { name: t(headlineKey), exact: true })).toBeVisible();
  });
}

/** Syncs the demo collection, then adds a second device's concurrent edit of the first `fieldName`. */
async function createConflict({ page, openApp, t }, fieldName, editValue) {
  await openApp('/sync', { ...DEMO, cloud: 'icloud' });
  await expect(page.getByRole('heading', { name: t('sync.upToDate') })).toBeVisible();
  const file = JSON.parse((await readCloudTexts(page))[0]);
  const record = file.records.find(({ fields }) => fields[fieldName]);
  const [{ value, updatedAt: localTime }] = record.fields[fieldName];
  const updatedAt = localTime - 3_600_000;
  const version = {
    value: editValue(value),
    updatedAt,
    replicaId: 'tablet',
    vector: { tablet: updatedAt },
  };
  const records = [{ ...record, fields: { [fieldName]: [version] } }];
  await writeCloudFile(page, 'state-tablet.json', JSON.stringify({ ...file, records }));
  return record.id;
}

captureState('note-conflict', async (context) => {
  const { page, openApp, t } = context;
  const flavorId = await createConflict(context, 'note', () => 'Too sweet when it gets warm.');
  await openApp(`/flavors/${flavorId}`);
  await getButton(page, t('sync.conflict.keepBoth')).scrollIntoViewIfNeeded();
});

captureState('tier-conflict', async (context) => {
  const demoteBestFlavors = (rows) =>
    rows.map(({ tier, flavorIds }, index) => ({
      tier,
      flavorIds: [
        ...flavorIds.slice(index < 2 ? 1 : 0),
        ...(index === 3 ? [rows[0].flavorIds[0], rows[1].flavorIds[0]] : []),
      ],
    }));
  await context.openApp(`/tiers/${await createConflict(context, 'rows', demoteBestFlavors)}`);
  await expect(context.page.getByText(context.t('sync.conflict.listTitle'))).toBeInViewport();
});

captureState('delete-data-confirmation', async ({ page, openApp, t }) => {
  await openApp('/more');
  await getButton(page, t('sync.deletion.action')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

captureState('delete-data-pending', async ({ page, openApp, t }) => {
  await openApp('/more', { cloud: 'icloud' });
  await expect(page.getByText(t('sync.synced.now'))).toBeVisible();
  await openApp('/more', { cloud: 'offline' });
  await getButton(page, t('sync.deletion.action')).click();
  await getButton(page, t('sync.deletion.confirm')).click();
  await expect(page.getByText(t('sync.deletion.done'))).toBeVisible();
  await expect(page.getByText(t('sync.deletion.done'))).toBeHidden();
  await page.getByText(t('sync.deletion.pendingCloud')).scrollIntoViewIfNeeded();
});
