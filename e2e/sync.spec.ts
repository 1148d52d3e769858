import { preventCardUnlocks } from './support/cards';
import { readCloudTexts } from './support/cloud';
import { expect, test } from './support/fixtures';

const FLAVOR_PATH = '/flavors/monster-mango-loco';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getNoteField = (page) => page.getByRole('textbox', { name: 'Private note' });

/** A browser tab with its own storage. All tabs of a context share the stand-in cloud. */
async function createDevice(context, server, deviceName) {
  const page = await context.newPage();
  await preventCardUnlocks(server);

  async function open(path) {
    const options = { server: server.url, demo: 'empty', cloud: 'icloud', device: deviceName };
    await page.goto(`${path}?${new URLSearchParams(options)}`);
  }

  /** Opening the Sync screen syncs at once. */
  async function sync() {
    await open('/sync');
    await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  }

  return { page, open, sync };
}

async function writeNote({ page }, note) {
  await getNoteField(page).fill(note);
  await getNoteField(page).blur();
}

test('two devices merge a note and a favorite of the same flavor', async ({ context, server }) => {
  const phone = await createDevice(context, server, 'phone');
  const tablet = await createDevice(context, server, 'tablet');
  await phone.open(FLAVOR_PATH);
  await tablet.open(FLAVOR_PATH);
  await writeNote(phone, 'Best ice cold');
  await tablet.page.getByRole('checkbox', { name: 'Favorite' }).click();
  await expect
    .poll(async () => (await readCloudTexts(phone.page)).join())
    .toMatch(/(?=.*ice cold)(?=.*favorite)/);

  for (const { page, open } of [phone, tablet]) {
    await open(FLAVOR_PATH);
    await expect(getNoteField(page)).toHaveValue('Best ice cold');
    await expect(page.getByRole('checkbox', { name: 'Favorite' })).toBeChecked();
  }
});

test('Delete my data, pressed offline, empties both devices, the cloud and the server', async ({
  context,
  server,
}) => {
  test.slow();
  const countRatings = async () => (await server.query('SELECT FROM community_ratings')).length;
  const phone = await createDevice(context, server, 'phone');
  const tablet = await createDevice(context, server, 'tablet');
  await tablet.open(FLAVOR_PATH);
  await getButton(tablet.page, 'Rate').click();
  await tablet.page.getByRole('radio', { name: 'Taste: Thumbs up' }).click();
  await getButton(tablet.page, 'Save rating').click();
  await tablet.open('/more');
  await tablet.page.getByRole('switch', { name: /^Community/ }).click();
  await tablet.page.getByRole('dialog').getByRole('button').first().click();
  await expect.poll(countRatings).toBe(1);
  await tablet.sync();
  await phone.open('/more');
  await expect(phone.page.getByRole('switch', { name: /^Community/ })).toBeChecked();

  await getButton(phone.page, 'Delete my data').click();
  await context.setOffline(true);
  await getButton(phone.page, 'Delete everything').click();
  await expect(phone.page.getByRole('button', { name: /Delete my data, Pending/ })).toBeVisible();
  await context.setOffline(false);
  await expect(getButton(phone.page, 'Delete my data')).toBeVisible({ timeout: 40_000 });
  await tablet.sync();

  for (const { page, open } of [phone, tablet]) {
    await open('/backup');
    await expect(page.getByText('Nothing to back up yet')).toBeVisible();
  }
  expect((await readCloudTexts(phone.page)).join()).not.toMatch(/flavorState|deviceKey/);
  await expect.poll(countRatings).toBe(0);
});

test('a backup carries a collection to a device without sync', async ({ page, openApp }) => {
  await openApp('/backup', { demo: 'collection' });
  const ratingCount = page.getByRole('group', { name: /^Ratings: / });
  const expected = await ratingCount.getAttribute('aria-label');
  const download = page.waitForEvent('download');
  await getButton(page, 'Create backup').click();
  const backupPath = await (await download).path();

  await openApp('/backup', { device: 'new-phone' });
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Import backup').click();
  await (await fileChooser).setFiles(backupPath);
  await getButton(page, 'Import').click();
  await expect(page.getByRole('dialog', { name: 'Backup imported' })).toBeVisible();
  await getButton(page, 'Close').click();
  await expect(ratingCount).toHaveAccessibleName(expected);
});
