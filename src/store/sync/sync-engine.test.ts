import { INITIAL_RETRY_DELAY_MS, SYNC_DELAY_MS } from './sync-engine';
import { buildRatingChange, buildStateChange, RATINGS_BY_SCORE } from '../../../test/builders';
import {
  buildCreation,
  buildRows,
  createSyncedDevices,
  getState,
  getStateFileName,
  syncInOrder,
} from '../../../test/devices';
import * as recordFile from '../../domain/records/record-file';
import { loadRuntime } from '../runtime';

let files, phone, tablet;

beforeEach(async () => {
  jest.useFakeTimers();
  const account = await createSyncedDevices(2);
  files = account.files;
  [phone, tablet] = account.devices;
});
afterEach(() => jest.useRealTimers());

const getFlavorIds = (device) => [...device.records.getState().flavorState.keys()].sort();

describe('two devices', () => {
  test.each(['phone', 'tablet'])(
    'offline ratings reach both if the %s syncs first',
    async (name) => {
      phone.records.write([buildRatingChange('mango', 9)]);
      tablet.records.write([buildRatingChange('peach', 2)]);
      await (name === 'phone'
        ? syncInOrder(phone, tablet, phone)
        : syncInOrder(tablet, phone, tablet));
      for (const device of [phone, tablet]) {
        expect(getState(device, 'mango').rating).toEqual(RATINGS_BY_SCORE[9]);
        expect(getState(device, 'peach').rating).toEqual(RATINGS_BY_SCORE[2]);
      }
    },
  );

  test('turning sync on for the first time yields the union', async () => {
    phone.records.write([buildRatingChange('mango', 9)]);
    tablet.records.write([buildRatingChange('peach', 2)]);
    tablet.services.cloud.failure = 'noConsent';
    await syncInOrder(phone, tablet);
    tablet.services.cloud.failure = null;
    await syncInOrder(tablet, phone);
    expect([phone, tablet].map(getFlavorIds)).toEqual([
      ['mango', 'peach'],
      ['mango', 'peach'],
    ]);
  });

  test('a note and a favorite on the same flavor both survive', async () => {
    phone.records.write([buildStateChange('mango', { note: 'Süß 🥭' })]);
    tablet.records.write([buildStateChange('mango', { favorite: true })]);
    await syncInOrder(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      expect(getState(device, 'mango')).toMatchObject({ note: 'Süß 🥭', favorite: true });
    }
  });

  test('merged records survive a restart', async () => {
    phone.records.write([buildRatingChange('mango', 9)]);
    await syncInOrder(phone, tablet);
    await tablet.writeQueue.flush();
    expect(getFlavorIds(await loadRuntime(tablet.services))).toEqual(['mango']);
  });
});

describe('a list that one device deletes and the other edits', () => {
  const rows = buildRows({ S: ['mango'] });
  const getLists = () =>
    [phone, tablet].map(({ records }) => records.getState().tierList.get('list'));

  async function deleteAndEdit({ deletionDelayMs, editDelayMs }) {
    phone.records.write([buildCreation('tierList', 'list')]);
    await syncInOrder(phone, tablet);
    phone.services.clock.time += deletionDelayMs;
    phone.records.write([{ kind: 'tierList', id: 'list', values: null }]);
    tablet.services.clock.time += editDelayMs;
    tablet.records.write([{ kind: 'tierList', id: 'list', values: { rows } }]);
  }

  test.each(['phone', 'tablet'])(
    'is restored by a later edit if the %s syncs first',
    async (name) => {
      await deleteAndEdit({ deletionDelayMs: 1_000, editDelayMs: 2_000 });
      await (name === 'phone'
        ? syncInOrder(phone, tablet, phone)
        : syncInOrder(tablet, phone, tablet));
      for (const list of getLists()) expect(list).toMatchObject({ name: 'Name of list', rows });
    },
  );

  test('stays deleted if the deletion is later', async () => {
    await deleteAndEdit({ deletionDelayMs: 2_000, editDelayMs: 1_000 });
    await syncInOrder(phone, tablet, phone);
    expect(getLists()).toEqual([undefined, undefined]);
  });
});

test.each([
  ['valid', (text) => text],
  ['damaged', (text) => text.slice(0, -20)],
])('an unchanged %s file is validated once', async (_name, alterText) => {
  phone.records.write([buildRatingChange('mango', 9)]);
  await syncInOrder(phone);
  files.set(getStateFileName(phone), alterText(files.get(getStateFileName(phone))));
  const parseRecordFile = jest.spyOn(recordFile, 'parseRecordFile');
  await syncInOrder(tablet);
  tablet.records.write([buildRatingChange('peach', 2)]);
  await syncInOrder(tablet, tablet);
  expect(parseRecordFile).toHaveBeenCalledTimes(1);
  parseRecordFile.mockRestore();
});

describe('unusable files', () => {
  test.each([
    ['truncated', (text) => text.slice(0, -20), 'damaged'],
    ['foreign', () => '{"hello":1}', 'damaged'],
    [
      'newer-format',
      (text) => text.replace('"formatVersion":1', '"formatVersion":99'),
      'newerFormat',
    ],
  ])('a %s file is reported and changes nothing', async (_name, alterText, skipReason) => {
    phone.records.write([buildRatingChange('mango', 9)]);
    tablet.records.write([buildRatingChange('peach', 2)]);
    await syncInOrder(phone);
    const text = alterText(files.get(getStateFileName(phone)));
    files.set(getStateFileName(phone), text);
    await syncInOrder(tablet);
    expect(tablet.sync.status.getState().skipReasons).toEqual([skipReason]);
    expect(getFlavorIds(tablet)).toEqual(['peach']);
    expect(files.get(getStateFileName(phone))).toBe(text);
  });

  test('a missing file deletes nothing and is written again', async () => {
    phone.records.write([buildRatingChange('mango', 9)]);
    await syncInOrder(phone);
    files.clear();
    await syncInOrder(phone, tablet);
    expect(getFlavorIds(tablet)).toEqual(['mango']);
  });

  test('a device does not overwrite its own file before it is downloaded', async () => {
    await syncInOrder(phone);
    phone.services.cloud.undownloadedNames.add(getStateFileName(phone));
    phone.records.write([buildRatingChange('mango', 9)]);
    await syncInOrder(phone);
    expect(phone.services.cloud.writeFile).toHaveBeenCalledTimes(1);
  });

  test('a record that is unreadable on the device is restored from the cloud', async () => {
    phone.records.write([buildRatingChange('mango', 9)]);
    await syncInOrder(phone);
    phone.services.storage.entries.set('record:flavorState:mango', '{');
    const restarted = await loadRuntime(phone.services);
    await syncInOrder(restarted);
    expect(getState(restarted, 'mango').rating).toEqual(RATINGS_BY_SCORE[9]);
  });
});

describe('scheduling', () => {
  async function startEngine() {
    const stopEngine = phone.sync.start();
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS);
    return stopEngine;
  }

  test('the launch does not wait for the cloud', async () => {
    phone.sync.start();
    await jest.advanceTimersByTimeAsync(SYNC_DELAY_MS - 1);
    expect(phone.services.cloud.listFileNames).not.toHaveBeenCalled();
  });

  test('syncs shortly after the launch', async () => {
    await startEngine();
    expect(phone.sync.status.getState().outcome).toBe('synced');
  });

  test('a burst of changes is uploaded once', async () => {
    await startEngine();
    phone.services.cloud.writeFile.mockClear();
    phone.records.write([buildRatingChange('mango', 9)]);
    phone.records.write([buildRatingChange('peach', 2)]);
    await jest.advanceTimersByTimeAsync(10 * SYNC_DELAY_MS);
    expect(phone.services.cloud.writeFile).toHaveBeenCalledTimes(1);
  });

  test('returning to the foreground fetches changes', async () => {
    await startEngine();
    tablet.records.write([buildRatingChange('peach', 2)]);
    await syncInOrder(tablet);
    phone.services.device.setForeground(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(getFlavorIds(phone)).toEqual(['peach']);
  });

  test('leaving the foreground uploads a change at once', async () => {
    await startEngine();
    phone.records.write([buildRatingChange('mango', 9)]);
    phone.services.device.setForeground(false);
    await jest.advanceTimersByTimeAsync(0);
    expect(files.get(getStateFileName(phone))).toContain('mango');
  });

  test('an unchanged state is not uploaded again after a restart', async () => {
    phone.records.write([buildRatingChange('peach', 2), buildRatingChange('mango', 9)]);
    await syncInOrder(phone);
    const { storage } = phone.services;
    storage.entries = new Map([...storage.entries].reverse());
    await syncInOrder(await loadRuntime(phone.services));
    expect(phone.services.cloud.writeFile).toHaveBeenCalledTimes(1);
  });

  test('a sync does not start while another runs', async () => {
    phone.services.cloud.writeFile.mockReturnValueOnce(new Promise(() => {}));
    await startEngine();
    void phone.sync.syncNow();
    await jest.advanceTimersByTimeAsync(0);
    expect(phone.services.cloud.listFileNames).toHaveBeenCalledTimes(1);
  });

  test('a failed upload is the status, although the listing succeeded', async () => {
    phone.services.cloud.writeFailure = 'full';
    await syncInOrder(phone);
    expect(phone.sync.status.getState().outcome).toBe('full');
  });

  test('a failed sync is retried', async () => {
    phone.services.cloud.failure = 'unreachable';
    await startEngine();
    phone.services.cloud.failure = null;
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);
    expect(phone.sync.status.getState().outcome).toBe('synced');
  });

  test('a file that was not downloaded is merged by the retry', async () => {
    tablet.records.write([buildRatingChange('peach', 2)]);
    await syncInOrder(tablet);
    phone.services.cloud.undownloadedNames.add(getStateFileName(tablet));
    await startEngine();
    phone.services.cloud.undownloadedNames.clear();
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);
    expect(getFlavorIds(phone)).toEqual(['peach']);
  });

  test('stopping cancels the retry', async () => {
    phone.services.cloud.failure = 'unreachable';
    const stopEngine = await startEngine();
    stopEngine();
    await jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS);
    expect(phone.services.cloud.listFileNames).toHaveBeenCalledTimes(1);
  });
});
