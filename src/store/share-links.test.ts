import { offerUndo } from './flavor-actions';
import { loadRuntime } from './runtime';
import { publishSnapshot, revokeShareLinks, startShareLinkCleanup } from './share-links';
import { UNDO_DURATION_MS } from './toast-store';
import { buildLinkChange, buildRows, createSyncedDevices, syncInOrder } from '../../test/devices';
import { createTestRuntime } from '../../test/runtime';
import { buildSummerListChange, LIST_ID } from '../../test/tier-lists';

const SNAPSHOT = { name: 'Summer', rows: buildRows({ S: ['lipton-peach'] }), customFlavors: [] };
const LIST_DELETION = { kind: 'tierList', id: LIST_ID, values: null };
const SHARED_LIST = [buildSummerListChange(), buildLinkChange('first'), buildLinkChange('second')];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startTasks(runtime) {
  runtime.outbox.start();
  startShareLinkCleanup(runtime);
  return runtime;
}

async function restart({ services, writeQueue }) {
  await writeQueue.flush();
  jest.clearAllTimers();
  return startTasks(await loadRuntime(services));
}

const startRuntime = async (changes) => startTasks(await createTestRuntime({ changes }));
const waitPastUndo = () => jest.advanceTimersByTimeAsync(2 * UNDO_DURATION_MS);
const getSlugs = ({ records }) => [...records.getState().shareLink.keys()];
const getDeletedSlugs = ({ services }) =>
  services.api.deleteTierList.mock.calls.map(([slug]) => slug);

describe('publishSnapshot', () => {
  test('reuses the link of an unchanged list, also offline', async () => {
    const runtime = await createTestRuntime();
    const url = await publishSnapshot(runtime, LIST_ID, SNAPSHOT);
    runtime.services.api.isOffline = true;
    await expect(publishSnapshot(runtime, LIST_ID, { ...SNAPSHOT })).resolves.toBe(url);
  });

  test('adds a link for a changed list', async () => {
    const runtime = await createTestRuntime();
    await publishSnapshot(runtime, LIST_ID, SNAPSHOT);
    await publishSnapshot(runtime, LIST_ID, { ...SNAPSHOT, name: 'Winter' });
    expect(getSlugs(runtime)).toHaveLength(2);
  });

  test('does not reuse the link of another list with the same content', async () => {
    const runtime = await createTestRuntime();
    const url = await publishSnapshot(runtime, LIST_ID, SNAPSHOT);
    await expect(publishSnapshot(runtime, 'duplicate', SNAPSHOT)).resolves.not.toBe(url);
  });

  test('does not reuse a revoked link', async () => {
    const runtime = await createTestRuntime();
    const url = await publishSnapshot(runtime, LIST_ID, SNAPSHOT);
    revokeShareLinks(runtime, getSlugs(runtime));
    await expect(publishSnapshot(runtime, LIST_ID, SNAPSHOT)).resolves.not.toBe(url);
  });
});

describe('revokeShareLinks', () => {
  test('removes only the given links, with their tokens', async () => {
    const runtime = await startRuntime(SHARED_LIST);
    revokeShareLinks(runtime, ['first']);
    await runtime.outbox.flush();
    expect(runtime.services.api.deleteTierList.mock.calls).toEqual([['first', 'token-first']]);
    expect(getSlugs(runtime)).toEqual(['second']);
  });

  test('a removal that was queued offline is sent after a restart', async () => {
    const runtime = await startRuntime(SHARED_LIST);
    const { api } = runtime.services;
    api.isOffline = true;
    revokeShareLinks(runtime, ['first']);
    await runtime.outbox.flush();
    api.isOffline = false;
    api.deleteTierList.mockClear();
    await (await restart(runtime)).outbox.flush();
    expect(getDeletedSlugs(runtime)).toEqual(['first']);
  });
});

describe('startShareLinkCleanup', () => {
  test('revokes the links of a deleted list once Undo has expired', async () => {
    const runtime = await startRuntime(SHARED_LIST);
    runtime.records.write([LIST_DELETION]);
    await waitPastUndo();
    expect(getDeletedSlugs(runtime)).toEqual(['first', 'second']);
  });

  test('retains the links when Undo is pressed at the last moment', async () => {
    const runtime = await startRuntime(SHARED_LIST);
    await jest.advanceTimersByTimeAsync(UNDO_DURATION_MS / 2);
    const undoChanges = runtime.records.write([LIST_DELETION]);
    await jest.advanceTimersByTimeAsync(UNDO_DURATION_MS);
    runtime.records.write(undoChanges);
    await waitPastUndo();
    expect(getSlugs(runtime)).toEqual(['first', 'second']);
  });

  test.each([
    ['undo', ['first', 'second']],
    ['expire', []],
  ])('waits for an Undo toast that stays longer, until its %s', async (method, expectedSlugs) => {
    const runtime = await startRuntime(SHARED_LIST);
    offerUndo(runtime, 'Deleted', runtime.records.write([LIST_DELETION]));
    await waitPastUndo();
    runtime.toasts[method]();
    await jest.advanceTimersByTimeAsync(0);
    expect(getSlugs(runtime)).toEqual(expectedSlugs);
  });

  test('revokes the links of a list that was deleted just before a restart', async () => {
    const runtime = await startRuntime(SHARED_LIST);
    runtime.records.write([LIST_DELETION]);
    await restart(runtime);
    await waitPastUndo();
    expect(getDeletedSlugs(runtime)).toEqual(['first', 'second']);
  });

  async function syncDeletion() {
    const [phone, tablet] = (await createSyncedDevices(2)).devices;
    startTasks(tablet);
    phone.records.write(SHARED_LIST);
    const undoChanges = phone.records.write([LIST_DELETION]);
    await syncInOrder(phone, tablet);
    return { phone, tablet, undoChanges };
  }

  test('revokes the links of a list whose deletion arrives through sync', async () => {
    const { tablet } = await syncDeletion();
    await waitPastUndo();
    expect(getDeletedSlugs(tablet)).toEqual(['first', 'second']);
  });

  test('retains the links when the other device has undone its deletion', async () => {
    const { phone, tablet, undoChanges } = await syncDeletion();
    phone.records.write(undoChanges);
    await phone.sync.syncNow();
    await waitPastUndo();
    expect(getSlugs(tablet)).toEqual(['first', 'second']);
  });

  test('retains a link whose list is absent', async () => {
    const runtime = await startRuntime([buildLinkChange('first')]);
    await waitPastUndo();
    expect(getSlugs(runtime)).toEqual(['first']);
  });
});
