import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from './export-files';
import { importBackup, pickBackup } from './import-backup';
import { buildRatingChange, RATINGS_BY_SCORE } from '../../../test/builders';
import {
  buildCreation,
  buildLinkChange,
  createSyncedDevices,
  getState,
  syncInOrder,
} from '../../../test/devices';
import { MAX_BACKUP_BYTES } from '../../domain/backup/archive';
import { MAX_RECORD_FILE_BYTES } from '../../domain/records/record-file';
import { createResetRecord } from '../../domain/records/reset';
import { selectSettings } from '../record-store';
import { deleteAllData } from '../sync/delete-data';

const RECORDS_ENTRY = 'sipdex-backup.json';
const PHOTO = new Uint8Array([255, 216, 255, 1]);
const CUSTOM_FLAVOR = buildCreation('customFlavor', 'custom', { photoFileNames: ['photo.jpg'] });

let source, target;

beforeEach(async () => {
  [source, target] = (await createSyncedDevices(2)).devices;
  source.records.write([buildRatingChange('mango', 9), CUSTOM_FLAVOR]);
  source.services.photos.files.set('photo.jpg', PHOTO);
});

async function exportArchive(device) {
  await exportBackup(device);
  return device.services.sharing.shareFile.mock.lastCall[0].content;
}

function previewArchive(device, archive) {
  device.services.filePicker.selectFile(archive);
  return pickBackup(device);
}

async function importArchive(device, archive, restoresDeleted = false) {
  const { backup } = await previewArchive(device, archive);
  return importBackup(device, backup, { restoresDeleted });
}

function replaceEntries(archive, entries) {
  return zipSync({ ...unzipSync(archive), ...entries });
}

const readRecordText = (archive) => strFromU8(unzipSync(archive)[RECORDS_ENTRY]);

function replaceText(archive, pattern, replacement) {
  const text = readRecordText(archive).replace(pattern, replacement);
  return replaceEntries(archive, { [RECORDS_ENTRY]: strToU8(text) });
}

function insertRecords(archive, records) {
  return replaceText(archive, '"records":[', `"records":${JSON.stringify(records).slice(0, -1)},`);
}

test('another device gets the records and the photos', async () => {
  await importArchive(target, await exportArchive(source));
  expect(target.records.getState().storedRecords).toEqual(source.records.getState().storedRecords);
  expect(target.services.photos.files).toEqual(new Map([['photo.jpg', PHOTO]]));
});

test('importing twice keeps later ratings and creates no duplicates', async () => {
  const archive = await exportArchive(source);
  source.records.write([buildRatingChange('peach', 6), buildRatingChange('mango', 2)]);
  const expected = source.records.getState().storedRecords;
  await importArchive(source, archive);
  const summary = await importArchive(source, archive);
  expect(source.records.getState().storedRecords).toEqual(expected);
  expect(summary.changedCount).toBe(0);
});

test('a flavor whose photo is missing is imported, and the summary counts the photo', async () => {
  source.services.photos.files.clear();
  const summary = await importArchive(target, await exportArchive(source));
  expect(target.records.getState().customFlavor.has('custom')).toBe(true);
  expect(summary.missingPhotoCount).toBe(1);
});

test('a photo that cannot be written leaves the records unchanged', async () => {
  target.services.photos.writePhoto.mockRejectedValue(new Error('disk is full'));
  await expect(importArchive(target, await exportArchive(source))).rejects.toThrow('disk is full');
  expect(target.records.getState().storedRecords.size).toBe(0);
});

describe('a record that was deleted since the backup', () => {
  let archive;

  beforeEach(async () => {
    source.records.write([buildRatingChange('custom', 6)]);
    archive = await exportArchive(source);
    source.records.write([
      { kind: 'customFlavor', id: 'custom', values: null },
      { kind: 'flavorState', id: 'custom', values: null },
    ]);
    source.services.photos.files.clear();
  });

  test('is one item in the preview, together with its rating', async () => {
    expect((await previewArchive(source, archive)).deletedCount).toBe(1);
  });

  test('stays deleted by default', async () => {
    await importArchive(source, archive);
    expect(source.records.getState().customFlavor.size).toBe(0);
    expect(source.services.photos.files.size).toBe(0);
  });

  test('is restored on request, with its rating and photo', async () => {
    await importArchive(source, archive, true);
    expect(source.records.getState().customFlavor.get('custom')).toMatchObject(
      CUSTOM_FLAVOR.values,
    );
    expect(getState(source, 'custom').rating).toEqual(RATINGS_BY_SCORE[6]);
    expect(source.services.photos.files.get('photo.jpg')).toEqual(PHOTO);
  });
});

describe('after Delete my data', () => {
  test('an import restores the records, on synced devices too', async () => {
    const archive = await exportArchive(source);
    await deleteAllData(source);
    await importArchive(source, archive);
    await syncInOrder(source, target, source);
    for (const device of [source, target]) {
      expect(getState(device, 'mango').rating).toEqual(RATINGS_BY_SCORE[9]);
    }
  });

  test('a rating made since then wins over the backup', async () => {
    const archive = await exportArchive(source);
    await deleteAllData(source);
    source.records.write([buildRatingChange('mango', 2)]);
    await importArchive(source, archive);
    expect(getState(source, 'mango').rating).toEqual(RATINGS_BY_SCORE[2]);
  });

  test.each([[[0, 1]], [[1, 0]]])('the newer of two backups wins in order %j', async (order) => {
    const archives = [await exportArchive(source)];
    source.records.write([buildRatingChange('mango', 2)]);
    archives.push(await exportArchive(source));
    await deleteAllData(source);
    for (const index of order) await importArchive(source, archives[index]);
    expect(getState(source, 'mango').rating).toEqual(RATINGS_BY_SCORE[2]);
  });
});

describe('privacy', () => {
  beforeEach(() => {
    source.records.writeSettings({ community: true, deviceKey: 'key-of-source' });
    source.records.write([buildLinkChange('link')]);
  });

  test('a backup holds no settings and no share links', async () => {
    expect(readRecordText(await exportArchive(source))).not.toMatch(/settings|key-of|token/i);
  });

  test('settings, links and a reset in a file are ignored', async () => {
    target.records.write([buildRatingChange('peach', 6)]);
    const reset = createResetRecord({ updatedAt: Date.UTC(2099, 0), replicaId: 'other' }, 'de');
    const records = [...source.records.getState().storedRecords.values(), reset];
    const expected = selectSettings(target.records.getState());
    await importArchive(target, insertRecords(await exportArchive(source), records));
    expect(selectSettings(target.records.getState())).toEqual(expected);
    expect(target.records.getState().shareLink.size).toBe(0);
    expect(getState(target, 'peach').rating).toEqual(RATINGS_BY_SCORE[6]);
  });

  test('a tombstone in a file deletes nothing', async () => {
    const archive = await exportArchive(source);
    await importArchive(target, archive);
    source.records.write([{ kind: 'customFlavor', id: 'custom', values: null }]);
    const tombstone = source.records.getState().storedRecords.get('customFlavor:custom');
    await importArchive(target, insertRecords(archive, [tombstone]));
    expect(target.records.getState().customFlavor.has('custom')).toBe(true);
  });
});

describe('refusal', () => {
  const createInflatingEntry = () => ({
    [RECORDS_ENTRY]: new Uint8Array(MAX_RECORD_FILE_BYTES + 1),
  });

  test.each([
    ['an empty file', 'foreign', () => new Uint8Array()],
    ['a photo', 'foreign', () => PHOTO],
    ['another archive', 'foreign', () => zipSync({ 'notes.txt': PHOTO })],
    ['another format', 'foreign', (zip) => replaceText(zip, 'sipdex-backup', 'other')],
    ['a truncated archive', 'damaged', (zip) => zip.slice(0, zip.length / 2)],
    ['truncated records', 'damaged', (zip) => replaceText(zip, /.{9}$/, '')],
    ['an invalid value', 'damaged', (zip) => replaceText(zip, '"up"', '"sideways"')],
    ['a path as a photo name', 'damaged', (zip) => replaceText(zip, 'photo.jpg', '../photo.jpg')],
    [
      'an extreme timestamp',
      'damaged',
      (zip) => replaceText(zip, /"updatedAt":\d+/, `"updatedAt":${2 ** 53 - 1}`),
    ],
    [
      'a newer format',
      'newerFormat',
      (zip) => replaceText(zip, /"formatVersion":\d+/, '"formatVersion":99'),
    ],
    [
      'an entry that inflates past the limit',
      'tooLarge',
      () => zipSync(createInflatingEntry(), { level: 1 }),
    ],
  ])('%s is refused as %s and changes nothing', async (_name, reason, createFile) => {
    const file = createFile(await exportArchive(source));
    await expect(importArchive(target, file)).rejects.toMatchObject({ reason });
    expect(target.records.getState().storedRecords.size).toBe(0);
    expect(target.services.photos.files.size).toBe(0);
  });

  test('an oversized file is refused without being read', async () => {
    const readBytes = jest.fn();
    target.services.filePicker.selectFile(PHOTO, { byteCount: MAX_BACKUP_BYTES + 1, readBytes });
    await expect(pickBackup(target)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('an entry outside the photo directory is not written', async () => {
    const entries = { 'photos/../../escape.jpg': PHOTO, '/escape.jpg': PHOTO };
    await importArchive(target, replaceEntries(await exportArchive(source), entries));
    expect([...target.services.photos.files.keys()]).toEqual(['photo.jpg']);
  });
});
