import { openRecordStorage } from './record-storage';
import { loadRuntime } from './runtime';
import { buildRatingChange, buildStateChange } from '../../test/builders';
import { createFakeServices } from '../../test/fakes/services';
import { createTestRuntime } from '../../test/runtime';

const COLA_KEY = 'record:flavorState:cola';
const TWO_RATINGS = [buildRatingChange('cola', 9), buildRatingChange('lime', 2)];

async function loadWithEditedRecord(editText) {
  const { services } = await createTestRuntime({ changes: TWO_RATINGS });
  const text = editText(services.storage.entries.get(COLA_KEY));
  services.storage.entries.set(COLA_KEY, text);
  return { text, ...(await loadRuntime(services)) };
}

describe.each([
  ['truncated', (text) => text.slice(0, 40)],
  ['of a newer format', (text) => text.replace('"formatVersion":1', '"formatVersion":2')],
  ['with an invalid value', (text) => text.replace('"up"', '"sideways"')],
])('a record %s', (_, editText) => {
  test('is reported', async () => {
    const { records } = await loadWithEditedRecord(editText);
    expect(records.unreadableCount).toBe(1);
  });

  test('does not affect other records', async () => {
    const { records } = await loadWithEditedRecord(editText);
    expect([...records.getState().flavorState.keys()]).toEqual(['lime']);
  });

  test('is kept when the same flavor is edited', async () => {
    const { text, records, writeQueue, services } = await loadWithEditedRecord(editText);
    records.write([buildStateChange('cola', { favorite: true })]);
    await writeQueue.flush();
    expect([...services.storage.entries.values()]).toContain(text);
  });
});

test('a migration that fails halfway writes nothing', async () => {
  const { services, writeQueue } = await createTestRuntime({ changes: TWO_RATINGS });
  const expected = new Map(services.storage.entries);
  function migrate(record) {
    if (record.id === 'lime') throw new Error('migration failed');
    return record;
  }
  const { unreadableCount } = openRecordStorage(services.storage.entries, writeQueue, [migrate]);
  await writeQueue.flush();
  expect({ unreadableCount, entries: services.storage.entries }).toEqual({
    unreadableCount: 1,
    entries: expected,
  });
});

test('a migration converts an older record when it is read', async () => {
  const { services, writeQueue } = await createTestRuntime({ changes: [TWO_RATINGS[0]] });
  const migrate = (record) => ({ ...record, id: 'renamed' });
  const { records } = openRecordStorage(services.storage.entries, writeQueue, [migrate]);
  expect(records).toMatchObject([{ id: 'renamed' }]);
});

test('unreadable storage fails the launch instead of starting empty', async () => {
  const services = createFakeServices();
  services.storage.multiGet = () => Promise.reject(new Error('disk I/O error'));
  await expect(loadRuntime(services)).rejects.toThrow('disk I/O error');
});
