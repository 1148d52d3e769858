import { readFileSync } from 'node:fs';

import { importBackup, pickBackup } from './backup/import-backup';
import { selectSettings } from './record-store';
import { buildRows, createSyncedServices } from '../../test/devices';
import { createFakeServices } from '../../test/fakes/services';
import { createTestRuntime } from '../../test/runtime';

const CREATED_AT = Date.parse('2027-04-08T12:00:00Z');

// Users' devices hold files like these. Add a migration instead of regenerating them.
const readFixture = (fileName) => readFileSync(`test/fixtures/format-1/${fileName}`);

function openStorage() {
  const services = createFakeServices();
  services.storage.entries = new Map(Object.entries(JSON.parse(readFixture('storage.json'))));
  return createTestRuntime({ services });
}

async function openCloudFile() {
  const files = new Map([['state-phone.json', readFixture('state-phone.json').toString()]]);
  const runtime = await createTestRuntime({ services: createSyncedServices(files) });
  await runtime.sync.syncNow();
  return runtime;
}

async function openBackup() {
  const runtime = await createTestRuntime();
  runtime.services.filePicker.selectFile(new Uint8Array(readFixture('backup.zip')));
  await importBackup(runtime, (await pickBackup(runtime)).backup, { restoresDeleted: false });
  return runtime;
}

const SYNCED_FORMATS = [
  ['storage', openStorage],
  ['cloud file', openCloudFile],
];
const ALL_FORMATS = [...SYNCED_FORMATS, ['backup', openBackup]];

test.each(ALL_FORMATS)('a version 1 %s yields the collection', async (_name, openFixture) => {
  const state = (await openFixture()).records.getState();
  expect(state.flavorState.get('monster-mango-loco')).toMatchObject({
    rating: { taste: 'up', aroma: 'up', value: 'up', sweet: 'right', sour: 'low' },
    triedAt: CREATED_AT,
    wishlist: true,
    inStock: true,
    favorite: true,
  });
  expect(state.customFlavor.get('custom')).toMatchObject({
    name: 'Dragon Fizz',
    brand: 'Homemade',
    category: 'syrup',
    tags: ['mango'],
    photoFileNames: ['photo.jpg'],
  });
  expect([...state.tierList.values()]).toMatchObject([
    {
      name: 'Summer',
      scope: { type: 'brand', brandId: 'monster' },
      rows: buildRows({ S: ['monster-mango-loco'] }),
      extraFlavorIds: ['custom'],
    },
  ]);
  expect(state.cardUnlock.get('first-sip').unlockedAt).toBe(CREATED_AT);
  expect(state.barcode.get('4006381333931').flavorId).toBe('custom');
});

test.each(ALL_FORMATS)('a version 1 %s keeps concurrent notes', async (_name, openFixture) => {
  const { storedRecords } = (await openFixture()).records.getState();
  const versions = storedRecords.get('flavorState:monster-mango-loco').fields.note;
  expect(versions.map((version) => version.value)).toEqual(['Süß 🥭', 'Best ice cold']);
});

test.each(SYNCED_FORMATS)(
  'a version 1 %s yields settings and links',
  async (_name, openFixture) => {
    const state = (await openFixture()).records.getState();
    expect(selectSettings(state)).toMatchObject({
      language: 'de',
      community: true,
      deviceKey: '00000000-0000-4000-8000-000000000001',
      resetAt: CREATED_AT + 1,
    });
    expect(state.shareLink.get('abcdefghij').deleteToken).toBe('token-abcdefghij');
  },
);

test('a version 1 backup yields its photo', async () => {
  const { services } = await openBackup();
  expect([...services.photos.files.get('photo.jpg')]).toEqual([255, 216, 255, 217]);
});
