import * as fc from 'fast-check';

import { startCommunitySharing } from './community-sharing';
import { buildRatingChange, buildStateChange, NOW } from '../../../test/builders';
import { createFakeServices } from '../../../test/fakes/services';
import { createTestRuntime } from '../../../test/runtime';
import { calculateScore } from '../../domain/rating';
import { ApiError } from '../../services/api/api';
import { selectSettings } from '../record-store';

const FLAVOR_ID = 'monster-mango-loco';
const OTHER_FLAVOR_ID = 'lipton-peach';
const CODE = '4006381333931';
const STORE_INTERNAL_CODE = '0000020450489';

const buildSettingsChange = (values) => ({ kind: 'settings', id: 'shared', values });
const buildBarcodeChange = (id, flavorId) => ({
  kind: 'barcode',
  id,
  values: { flavorId, assignedAt: NOW },
});
const OPT_IN = buildSettingsChange({ community: true, deviceKey: 'key' });
const OPT_OUT = buildSettingsChange({ community: false });
const CUSTOM_FLAVOR = { kind: 'customFlavor', id: 'custom', values: { name: 'Elderflower' } };

/** Gives the fake API the server's state: a score or a flavor id by `<key>/<flavor id or code>`. */
function attachServerRows(api) {
  const rows = new Map();
  const setRow = (key, id, value) => rows.set(`${key}/${id}`, value);
  const deleteRow = (key, id) => rows.delete(`${key}/${id}`);
  const handlers = {
    putRating: setRow,
    submitBarcode: setRow,
    deleteRating: deleteRow,
    withdrawBarcode: deleteRow,
    deleteAllRatings: (key) => rows.forEach((_, id) => id.startsWith(`${key}/`) && rows.delete(id)),
  };
  for (const [method, handleRequest] of Object.entries(handlers)) {
    api[method].mockImplementation(async (...args) => {
      if (api.isOffline) throw new ApiError('Network Error', null);
      handleRequest(...args);
    });
  }
  return rows;
}

let stopTasks;

afterEach(() => stopTasks());

async function launchDevice(changes = []) {
  const services = createFakeServices();
  const rows = attachServerRows(services.api);
  const device = {
    services,
    api: services.api,
    async launch() {
      device.runtime = await createTestRuntime({ services });
      const subscriptions = [startCommunitySharing(device.runtime), device.runtime.outbox.start()];
      stopTasks = () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    async restart() {
      stopTasks();
      await device.runtime.outbox.flush();
      await device.runtime.writeQueue.flush();
      await device.launch();
    },
    async write(...newChanges) {
      const undoChanges = device.runtime.records.write(newChanges);
      await device.runtime.outbox.flush();
      return undoChanges;
    },
    async getServerRows() {
      await device.runtime.outbox.flush();
      return Object.fromEntries(rows);
    },
  };
  await device.launch();
  await device.write(...changes);
  return device;
}

test('nothing is sent while community is off', async () => {
  const device = await launchDevice([
    buildRatingChange(FLAVOR_ID, 9),
    buildBarcodeChange(CODE, FLAVOR_ID),
  ]);
  expect(await device.getServerRows()).toEqual({});
});

test('opting in sends the existing scores and barcodes', async () => {
  const device = await launchDevice([
    buildRatingChange(FLAVOR_ID, 0),
    buildBarcodeChange(CODE, FLAVOR_ID),
  ]);
  await device.write(OPT_IN);
  expect(await device.getServerRows()).toEqual({
    [`key/${FLAVOR_ID}`]: 0,
    [`key/${CODE}`]: FLAVOR_ID,
  });
});

test('the first opt-in creates the device key', async () => {
  const device = await launchDevice([buildRatingChange(FLAVOR_ID, 9)]);
  await device.write(buildSettingsChange({ community: true }));
  const { deviceKey } = selectSettings(device.runtime.records.getState());
  expect(device.api.putRating.mock.calls).toEqual([[deviceKey, FLAVOR_ID, 9]]);
  expect(deviceKey).toHaveLength(36);
});

test.each([
  ['the score of a custom flavor', buildRatingChange('custom', 9)],
  ['the barcode of a custom flavor', buildBarcodeChange(CODE, 'custom')],
  ['a store-internal code', buildBarcodeChange(STORE_INTERNAL_CODE, FLAVOR_ID)],
  ['a note', buildStateChange(FLAVOR_ID, { note: 'Private' })],
])('%s is never sent', async (_, change) => {
  const device = await launchDevice([OPT_IN, CUSTOM_FLAVOR, change]);
  expect(await device.getServerRows()).toEqual({});
});

test('undoing the removal of a rating sends it again', async () => {
  const device = await launchDevice([OPT_IN, buildRatingChange(FLAVOR_ID, 9)]);
  const undoChanges = await device.write(buildStateChange(FLAVOR_ID, { rating: null }));
  expect(await device.getServerRows()).toEqual({});
  await device.write(...undoChanges);
  expect(await device.getServerRows()).toEqual({ [`key/${FLAVOR_ID}`]: 9 });
});

test('neither another rating nor a restart repeats a score', async () => {
  const device = await launchDevice([OPT_IN, buildRatingChange(FLAVOR_ID, 9)]);
  await device.write(buildRatingChange(OTHER_FLAVOR_ID, 5));
  await device.restart();
  await device.getServerRows();
  expect(device.api.putRating).toHaveBeenCalledTimes(2);
});

test('an offline opt-out sends only the deletion after a restart', async () => {
  const device = await launchDevice([OPT_IN, buildRatingChange(FLAVOR_ID, 9)]);
  device.api.isOffline = true;
  await device.write(buildRatingChange(OTHER_FLAVOR_ID, 5));
  await device.write(OPT_OUT);
  await device.restart();
  await device.runtime.outbox.flush();
  device.api.putRating.mockClear();
  device.api.isOffline = false;
  expect(await device.getServerRows()).toEqual({});
  expect(device.api.putRating).not.toHaveBeenCalled();
});

test('the rows move to the key that wins a merge', async () => {
  const device = await launchDevice([OPT_IN, buildRatingChange(FLAVOR_ID, 9)]);
  await device.write(buildSettingsChange({ deviceKey: 'winner' }));
  expect(await device.getServerRows()).toEqual({ [`winner/${FLAVOR_ID}`]: 9 });
});

test('a reset deletes the rows and then forgets the key', async () => {
  const device = await launchDevice([buildRatingChange(FLAVOR_ID, 9)]);
  await device.write(buildSettingsChange({ community: true, deviceKey: 'secret' }));
  await device.write(buildSettingsChange({ community: false, deviceKey: null }));
  await device.runtime.writeQueue.flush();
  expect(await device.getServerRows()).toEqual({});
  expect([...device.services.storage.entries.values()].join()).not.toContain('secret');
});

test('a synced rating is sent once the catalog has its flavor', async () => {
  const device = await launchDevice([OPT_IN, buildRatingChange('new-flavor', 9)]);
  const { catalog } = device.api;
  device.api.catalog = { ...catalog, flavors: [{ ...catalog.flavors[0], id: 'new-flavor' }] };
  await device.runtime.catalog.refresh();
  expect(await device.getServerRows()).toEqual({ 'key/new-flavor': 9 });
});

test('losing the catalog cache withdraws nothing', async () => {
  const device = await launchDevice([OPT_IN, buildRatingChange(FLAVOR_ID, 9)]);
  device.services.documentFiles.files.clear();
  device.api.getCatalog.mockRejectedValue(new ApiError('Service Unavailable', 503));
  await device.restart();
  expect(await device.getServerRows()).toEqual({ [`key/${FLAVOR_ID}`]: 9 });
});

describe('after any sequence of changes, outages and restarts', () => {
  const flavorId = fc.constantFrom(FLAVOR_ID, OTHER_FLAVOR_ID, 'custom');
  const change = fc.oneof(
    fc.tuple(flavorId, fc.constantFrom(0, 5, 10)).map((args) => buildRatingChange(...args)),
    flavorId.map((id) => buildStateChange(id, { rating: null })),
    fc.option(flavorId).map((id) => buildBarcodeChange(CODE, id)),
    fc.boolean().map((community) => buildSettingsChange({ community })),
    fc.constantFrom('key', 'other', null).map((deviceKey) => buildSettingsChange({ deviceKey })),
  );
  const step = fc.record({
    change,
    isOffline: fc.boolean(),
    action: fc.constantFrom('continue', 'flush', 'restart'),
  });

  function getExpectedRows(state) {
    const { community, deviceKey } = selectSettings(state);
    const scores = [...state.flavorState].map(([id, { rating }]) => [id, calculateScore(rating)]);
    const barcodes = [...state.barcode].map(([code, barcode]) => [code, barcode.flavorId]);
    const rows = [...scores, ...barcodes]
      .filter((row) => community && !row.includes(null) && !row.includes('custom'))
      .map(([id, value]) => [`${deviceKey}/${id}`, value]);
    return Object.fromEntries(rows);
  }

  test('the server holds exactly what the records share', async () => {
    const property = fc.asyncProperty(fc.array(step, { minLength: 6 }), async (steps) => {
      const device = await launchDevice([OPT_IN, CUSTOM_FLAVOR]);
      for (const { change: nextChange, isOffline, action } of steps) {
        device.api.isOffline = isOffline;
        device.runtime.records.write([nextChange]);
        if (action === 'flush') await device.runtime.outbox.flush();
        if (action === 'restart') await device.restart();
      }
      await device.runtime.outbox.flush();
      device.api.isOffline = false;
      const actual = await device.getServerRows();
      stopTasks();
      expect(actual).toEqual(getExpectedRows(device.runtime.records.getState()));
    });
    await fc.assert(property, { seed: 1, numRuns: 60 });
  }, 60_000);
});
