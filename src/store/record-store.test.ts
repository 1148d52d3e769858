import * as fc from 'fast-check';

import { loadRuntime } from './runtime';
import { buildRatingChange, buildStateChange, NOW } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/services';
import { assertProperty } from '../../test/properties';
import { createTestRuntime } from '../../test/runtime';

const LIST = { kind: 'tierList', id: 'list' };

const getFields = (records, key) => records.getState().storedRecords.get(key).fields;

test('records survive a restart', async () => {
  const { services, records } = await createTestRuntime({
    changes: [buildRatingChange('cola', 9)],
  });
  const restarted = await loadRuntime(services);
  expect(restarted.records.getState().flavorState).toEqual(records.getState().flavorState);
});

test('only a changed field gets a timestamp', async () => {
  const changes = [buildStateChange('cola', { favorite: true, wishlist: false })];
  const { records } = await createTestRuntime({ changes });
  expect(getFields(records, 'flavorState:cola')).toEqual({
    favorite: [{ value: true, updatedAt: NOW, replicaId: records.replicaId }],
  });
});

test('a timestamp exceeds the stored ones after the clock is set back', async () => {
  const { services } = await createTestRuntime({
    changes: [buildStateChange('cola', { note: 'a' })],
  });
  services.clock.time = NOW - 60_000;
  const { records } = await loadRuntime(services);
  records.write([buildStateChange('cola', { note: 'b' })]);
  expect(getFields(records, 'flavorState:cola').note[0].updatedAt).toBe(NOW + 1);
});

test('a deletion leaves a tombstone without user data', async () => {
  const changes = [
    { ...LIST, values: { name: 'Secret' } },
    { ...LIST, values: null },
  ];
  const { services } = await createTestRuntime({ changes });
  expect(
    JSON.parse(services.storage.entries.get('record:tierList:list')).record.fields,
  ).toMatchObject({
    name: [{ value: '' }],
    deleted: [{ value: true }],
  });
});

test('a change keeps the identity of other records', async () => {
  const { records } = await createTestRuntime({ changes: [buildRatingChange('cola', 9)] });
  const previous = records.getState().flavorState.get('cola');
  records.write([buildRatingChange('lime', 2)]);
  expect(records.getState().flavorState.get('cola')).toBe(previous);
});

test('the returned changes undo any write', async () => {
  const { records } = await createTestRuntime();
  const values = fc.record({ name: fc.string(), createdAt: fc.nat() }, { requiredKeys: [] });
  const change = fc.record({
    kind: fc.constant('tierList'),
    id: fc.constantFrom('a', 'b'),
    values: fc.option(values),
  });
  assertProperty(
    fc.property(fc.array(change), fc.array(change), (setupChanges, changes) => {
      records.write(setupChanges);
      const expected = records.getState().tierList;
      records.write(records.write(changes));
      expect(records.getState().tierList).toEqual(expected);
    }),
  );
});

test('an interruption at any write loses nothing that was saved before it', async () => {
  const services = createFakeServices();
  const { records, writeQueue } = await createTestRuntime({ services });
  const edits = [
    [buildRatingChange('cola', 9)],
    [buildStateChange('cola', { note: 'cold' }), { ...LIST, values: { name: 'Best' } }],
    [buildRatingChange('lime', 2)],
    [{ ...LIST, values: null }],
  ];
  for (const changes of edits) {
    const expected = records.getState().storedRecords;
    services.storage.isFull = true;
    records.write(changes);
    await writeQueue.flush();
    expect((await loadRuntime(services)).records.getState().storedRecords).toEqual(expected);
    services.storage.isFull = false;
    await writeQueue.flush();
  }
});
