import { deleteAllData } from './delete-data';
import { buildRatingChange, buildStateChange } from '../../../test/builders';
import {
  buildCreation,
  buildLinkChange,
  buildRows,
  createSyncedDevices,
  getState,
  syncInOrder,
} from '../../../test/devices';
import { selectBackupRecords } from '../../domain/backup/archive';
import { importBackup } from '../backup/import-backup';
import { LAST_PICK } from '../collection-actions';
import { offerUndo } from '../flavor-actions';
import { PENDING_OPERATIONS } from '../outbox';
import { addRecentlyViewed, RECENTLY_VIEWED } from '../preferences';
import { selectSettings } from '../record-store';
import { loadRuntime } from '../runtime';

let files, phone, tablet;

beforeEach(async () => {
  jest.useFakeTimers();
  const account = await createSyncedDevices(2);
  files = account.files;
  [phone, tablet] = account.devices;
  account.devices.forEach((device) => device.outbox.start());
});
afterEach(() => jest.useRealTimers());

const getRecordKeys = (device) => [...device.records.getState().storedRecords.keys()];

function setOnline({ services }, isOnline) {
  services.api.isOffline = !isOnline;
  services.cloud.failure = isOnline ? null : 'unreachable';
}

async function deleteOnPhone() {
  phone.services.clock.time += 60_000;
  await deleteAllData(phone);
  await jest.advanceTimersByTimeAsync(0);
}

describe('pressed offline on one of two synced devices', () => {
  beforeEach(async () => {
    phone.records.writeSettings({ community: true, deviceKey: 'secret-key' });
    phone.records.write([
      buildRatingChange('secret-flavor', 9),
      buildCreation('tierList', 'secret-list'),
      buildLinkChange('secret-link', 'secret-list'),
    ]);
    tablet.records.write([
      buildCreation('customFlavor', 'secret-custom', { photoFileNames: ['secret.jpg'] }),
    ]);
    tablet.services.photos.files.set('secret.jpg', new Uint8Array([1]));
    await syncInOrder(phone, tablet, phone);
    setOnline(phone, false);
    await deleteOnPhone();
  });

  async function reconnect() {
    setOnline(phone, true);
    phone.services.api.deleteAllRatings.mockClear();
    phone.services.api.deleteTierList.mockClear();
    await syncInOrder(phone, tablet, phone);
    await Promise.all([phone.outbox.flush(), tablet.outbox.flush()]);
    await Promise.all([phone.writeQueue.flush(), tablet.writeQueue.flush()]);
  }

  test('this device is empty at once', () => {
    expect(getRecordKeys(phone)).toEqual(['settings:shared']);
  });

  test('the key and the token outlast a restart until the server confirms', async () => {
    const restarted = await loadRuntime(phone.services);
    expect(restarted.deviceValues.get(PENDING_OPERATIONS)).toEqual(
      expect.arrayContaining([
        { type: 'deleteTierList', slug: 'secret-link', deleteToken: 'token-secret-link' },
        { type: 'deleteAllRatings', deviceKey: 'secret-key' },
      ]),
    );
  });

  test('after reconnecting, neither device stores anything', async () => {
    await reconnect();
    for (const { services } of [phone, tablet]) {
      expect([...services.storage.entries].join()).not.toContain('secret');
      expect(services.photos.files.size).toBe(0);
    }
  });

  test('after reconnecting, the cloud holds nothing', async () => {
    await reconnect();
    expect([...files.values()].join()).not.toContain('secret');
  });

  test('after reconnecting, the server has deleted the ratings and the link', async () => {
    await reconnect();
    const { api } = phone.services;
    expect(api.deleteAllRatings).toHaveBeenCalledWith('secret-key');
    expect(api.deleteTierList).toHaveBeenCalledWith('secret-link', 'token-secret-link');
  });

  test('a rating made after the deletion survives', async () => {
    phone.records.write([buildRatingChange('mango', 9)]);
    await reconnect();
    expect([...tablet.records.getState().flavorState.keys()]).toEqual(['mango']);
  });

  test('a later edit on the other device does not bring its list back', async () => {
    tablet.services.clock.time += 120_000;
    const values = { rows: buildRows({ S: ['mango'] }) };
    tablet.records.write([{ kind: 'tierList', id: 'secret-list', values }]);
    await reconnect();
    expect([phone, tablet].map(({ records }) => records.getState().tierList.size)).toEqual([0, 0]);
  });

  test('repeated later edits on the other device do not restore its list', async () => {
    const renameList = (name) => {
      tablet.services.clock.time += 120_000;
      tablet.records.write([{ kind: 'tierList', id: 'secret-list', values: { name } }]);
    };
    renameList('First');
    setOnline(phone, true);
    await syncInOrder(tablet, phone);
    renameList('Second');
    await reconnect();
    expect([phone, tablet].map(({ records }) => records.getState().tierList.size)).toEqual([0, 0]);
  });

  test('a later link on the other device is revoked with its list', async () => {
    tablet.services.clock.time += 120_000;
    tablet.records.write([buildLinkChange('late-link', 'secret-list')]);
    await reconnect();
    expect(tablet.services.api.deleteTierList).toHaveBeenCalledWith('late-link', 'token-late-link');
  });

  test('an earlier edit that the other device had not uploaded is deleted', async () => {
    tablet.services.clock.time += 30_000;
    tablet.records.write([buildRatingChange('mango', 9)]);
    await reconnect();
    expect([phone, tablet].map((device) => getState(device, 'mango'))).toEqual([
      undefined,
      undefined,
    ]);
  });
});

describe('a device that never syncs again', () => {
  beforeEach(async () => {
    tablet.records.writeSettings({ community: true, deviceKey: 'tablet-key' });
    tablet.records.write([buildRatingChange('mango', 9), buildLinkChange('tablet-link')]);
    await syncInOrder(tablet);
    await deleteOnPhone();
  });

  test('has its file removed', () => {
    expect([...files.values()].join()).not.toContain('mango');
  });

  test('has its link revoked', () => {
    expect(phone.services.api.deleteTierList.mock.calls).toEqual([
      ['tablet-link', 'token-tablet-link'],
    ]);
  });

  test('has its ratings deleted', () => {
    expect(phone.services.api.deleteAllRatings.mock.calls).toEqual([['tablet-key']]);
  });
});

test('a link that was never synced is revoked by the device that has it', async () => {
  tablet.records.write([buildLinkChange('local-link')]);
  await deleteOnPhone();
  await syncInOrder(tablet);
  await tablet.outbox.flush();
  expect(tablet.services.api.deleteTierList).toHaveBeenCalledWith('local-link', 'token-local-link');
});

test('records from a device with a fast clock are deleted too', async () => {
  tablet.services.clock.time += 86_400_000;
  tablet.records.write([buildRatingChange('mango', 9)]);
  await syncInOrder(tablet, phone);
  await deleteOnPhone();
  await syncInOrder(tablet);
  expect(getRecordKeys(tablet)).toEqual(['settings:shared']);
});

test('a damaged cloud file is removed', async () => {
  files.set('state-retired.json', '{"records":[{"id":"secret');
  await deleteOnPhone();
  expect(files.has('state-retired.json')).toBe(false);
});

test('recently viewed is cleared', async () => {
  addRecentlyViewed(phone.deviceValues, 'mango');
  await deleteOnPhone();
  expect(phone.deviceValues.get(RECENTLY_VIEWED)).toEqual([]);
});

test('unreadable records are removed', async () => {
  phone.services.storage.entries.set('record:flavorState:mango', '{');
  phone = await loadRuntime(phone.services);
  await deleteOnPhone();
  expect((await loadRuntime(phone.services)).records.unreadableCount).toBe(0);
});

test('the last random pick is cleared', async () => {
  phone.deviceValues.set(LAST_PICK, 'mango');
  await deleteOnPhone();
  expect(phone.deviceValues.get(LAST_PICK)).toBeNull();
});

test('the cached copies of shared files are removed on every device', async () => {
  await deleteOnPhone();
  await syncInOrder(tablet);
  for (const { services } of [phone, tablet]) {
    expect(services.sharing.removeSharedFiles).toHaveBeenCalledTimes(1);
  }
});

test('a photo that cannot be removed fails the deletion', async () => {
  phone.services.photos.files.set('secret.jpg', new Uint8Array([1]));
  jest.spyOn(phone.services.photos, 'removePhoto').mockRejectedValue(new Error('file is locked'));
  await expect(deleteAllData(phone)).rejects.toThrow('cannot remove 1 photos');
});

test('a reset that cannot be stored fails the deletion', async () => {
  jest.spyOn(phone.services.storage, 'multiSet').mockRejectedValue(new Error('disk is full'));
  await expect(deleteAllData(phone)).rejects.toThrow('cannot store resetAt');
});

describe('a backup imported on a device that does not know the reset', () => {
  let backup;

  beforeEach(() => {
    phone.records.write([buildRatingChange('mango', 9), buildCreation('tierList', 'list')]);
    const records = selectBackupRecords(phone.records.getState().storedRecords.values());
    backup = { records, photosByFileName: new Map() };
  });

  const importOnTablet = () => importBackup(tablet, backup, { restoresDeleted: false });

  test('reaches both devices if it was imported after the reset', async () => {
    await deleteOnPhone();
    tablet.services.clock.time += 120_000;
    await importOnTablet();
    await syncInOrder(tablet, phone);
    const expected = ['flavorState:mango', 'settings:shared', 'tierList:list'];
    for (const device of [phone, tablet]) expect(getRecordKeys(device).sort()).toEqual(expected);
  });

  test('is deleted if it was imported before the reset', async () => {
    await importOnTablet();
    await deleteOnPhone();
    await syncInOrder(tablet);
    await tablet.writeQueue.flush();
    expect([...tablet.services.storage.entries].join()).not.toContain('mango');
  });
});

test('an open Undo no longer restores anything', async () => {
  offerUndo(phone, 'Note removed', [buildStateChange('mango', { note: 'secret' })]);
  await deleteOnPhone();
  phone.toasts.undo();
  expect(getState(phone, 'mango')).toBeUndefined();
});

test('the language is kept', async () => {
  phone.records.writeSettings({ language: 'ca' });
  await deleteOnPhone();
  expect(selectSettings(phone.records.getState()).language).toBe('ca');
});
