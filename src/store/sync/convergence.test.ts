import * as fc from 'fast-check';

import { buildStateChange } from '../../../test/builders';
import {
  buildCreation,
  buildRows,
  createSyncedDevices,
  getState,
  syncInOrder,
} from '../../../test/devices';

const DEVICE_COUNT = 3;
const MAX_SKEW_MS = 86_400_000;

/**
 * Each edit writes a unique value to one field. `read` returns the field's versions, and
 * `keepsConcurrent` says whether all concurrent edits have to survive, or one of them.
 */
const FIELDS = {
  triedAt: {
    createValue: (serial) => serial,
    createChange: (triedAt) => buildStateChange('mango', { triedAt }),
    read: (device) => [getState(device, 'mango').triedAt],
  },
  note: {
    keepsConcurrent: true,
    createValue: (serial) => `note ${serial}`,
    createChange: (note) => buildStateChange('mango', { note }),
    read: (device) => readVersions(device, 'flavorState:mango', 'note'),
  },
  rows: {
    keepsConcurrent: true,
    createValue: (serial) => buildRows({ S: [`flavor-${serial}`] }),
    createChange: (rows) => ({ kind: 'tierList', id: 'list', values: { rows } }),
    read: (device) => readVersions(device, 'tierList:list', 'rows'),
  },
  // Deletes the record if it exists, and creates or restores it otherwise.
  exists: {
    createValue: (_serial, device) => !device.records.getState().barcode.has('code'),
    createChange: (exists) => ({
      kind: 'barcode',
      id: 'code',
      values: exists ? { flavorId: 'mango' } : null,
    }),
    read: (device) => [device.records.getState().barcode.has('code')],
  },
};

function readVersions(device, recordKey, fieldName) {
  const versions = device.records.getState().storedRecords.get(recordKey).fields[fieldName];
  return versions.map((version) => version.value);
}

const scenarioArbitrary = fc.record({
  skewsMs: fc.array(fc.integer({ min: -MAX_SKEW_MS, max: MAX_SKEW_MS }), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fc.array(
    fc.record({
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      elapsedMs: fc.nat(1000),
      action: fc.constantFrom(...Object.keys(FIELDS), 'sync', 'sync', 'failedUpload'),
    }),
    { minLength: 10, maxLength: 40, size: 'max' },
  ),
});

/** Runs a scenario, and tracks without timestamps which edits each edit was made in view of. */
async function runScenario({ skewsMs, steps }) {
  const { devices } = await createSyncedDevices(DEVICE_COUNT);
  devices.forEach((device, index) => (device.services.clock.time += skewsMs[index]));
  const knownEdits = devices.map(() => new Set());
  const uploadedEdits = new Set();
  const edits = [];

  for (const { deviceIndex, elapsedMs, action } of steps) {
    const device = devices[deviceIndex];
    const known = knownEdits[deviceIndex];
    devices.forEach(({ services }) => (services.clock.time += elapsedMs));
    if (action in FIELDS) {
      const value = FIELDS[action].createValue(edits.length + 1, device);
      const edit = { fieldName: action, value, predecessors: new Set(known) };
      device.records.write([FIELDS[action].createChange(value)]);
      edits.push(edit);
      known.add(edit);
      continue;
    }
    device.services.cloud.writeFailure = action === 'failedUpload' ? 'unreachable' : null;
    await device.sync.syncNow();
    uploadedEdits.forEach((edit) => known.add(edit));
    if (action === 'sync') known.forEach((edit) => uploadedEdits.add(edit));
  }

  devices.forEach(({ services }) => (services.cloud.writeFailure = null));
  await syncInOrder(...devices, ...devices);
  return { devices, edits };
}

const assertScenarios = (check) =>
  fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => check(await runScenario(scenario))),
    { seed: 11, numRuns: 100 },
  );

test('three devices with skewed clocks and failed uploads converge', () =>
  assertScenarios(({ devices }) => {
    const [first, ...others] = devices.map((device) => device.records.getState().storedRecords);
    for (const other of others) expect(other).toEqual(first);
  }));

test('an edit is replaced only by a later or, outside notes and rows, a concurrent edit', () =>
  assertScenarios(({ devices, edits }) => {
    for (const [fieldName, { keepsConcurrent, read }] of Object.entries(FIELDS)) {
      const fieldEdits = edits.filter((edit) => edit.fieldName === fieldName);
      if (fieldEdits.length === 0) continue;
      const expected = fieldEdits
        .filter((edit) => !fieldEdits.some((other) => other.predecessors.has(edit)))
        .map((edit) => edit.value);
      const actual = read(devices[0]);
      expect(expected).toEqual(expect.arrayContaining(actual));
      expect(actual).toHaveLength(keepsConcurrent ? expected.length : 1);
    }
  }));

test('of concurrent renames and deletions of a list, the last one holds on every device', () => {
  const actionsArbitrary = fc.array(fc.constantFrom('rename', 'delete'), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  });
  const orderArbitrary = fc.array(fc.nat(DEVICE_COUNT - 1), { maxLength: 6 });

  async function checkLastAction(actions, syncOrder) {
    const { devices } = await createSyncedDevices(DEVICE_COUNT);
    devices[0].records.write([buildCreation('tierList', 'list')]);
    await syncInOrder(...devices);
    devices.forEach(({ services, records }, index) => {
      services.clock.time += (index + 1) * 1000;
      const values = actions[index] === 'rename' ? { name: `name ${index}` } : null;
      records.write([{ kind: 'tierList', id: 'list', values }]);
    });
    await syncInOrder(...syncOrder.map((index) => devices[index]), ...devices, ...devices);

    const expected = actions.at(-1) === 'rename' ? `name ${DEVICE_COUNT - 1}` : undefined;
    for (const { records } of devices) {
      expect(records.getState().tierList.get('list')?.name).toBe(expected);
    }
  }

  return fc.assert(fc.asyncProperty(actionsArbitrary, orderArbitrary, checkLastAction), {
    seed: 11,
    numRuns: 100,
  });
});
