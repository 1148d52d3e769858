import * as fc from 'fast-check';

import { getDistinctVersions, mergeRecords } from './merge';
import { createResetRecord } from './reset';
import {
  getLatestTimestamp,
  getRecordKey,
  isDeleted,
  readValues,
  writeValues,
} from './stored-record';

const KEY = 'flavorState:mango';

/** The state after merging `right` into `left`. */
function mergeStates(left, right) {
  const merged = new Map(left);
  for (const record of mergeRecords(left, [...right.values()])) {
    if (Object.keys(record.fields).length === 0) merged.delete(getRecordKey(record));
    else merged.set(getRecordKey(record), record);
  }
  return merged;
}

function writeState(state, values, replicaId, updatedAt, id = 'mango') {
  const base = state.get(`flavorState:${id}`) ?? { kind: 'flavorState', id, fields: {} };
  const { record } = writeValues(base, values, { replicaId, updatedAt });
  return record === base ? state : new Map(state).set(getRecordKey(record), record);
}

function createResetState(updatedAt, replicaId = 'resetter') {
  const record = createResetRecord({ updatedAt, replicaId }, 'system');
  return new Map([[getRecordKey(record), record]]);
}

const createState = (...parameters) => writeState(new Map(), ...parameters);
const getNotes = (state) => state.get(KEY).fields.note.map((version) => version.value);

describe('laws', () => {
  const stepArbitrary = fc.record({
    replicaIndex: fc.nat(2),
    id: fc.constantFrom('mango', 'peach'),
    clockTime: fc.nat(30),
    action: fc.oneof(
      { weight: 4, arbitrary: fc.record({ values: fc.record({ note: fc.string() }) }) },
      { weight: 2, arbitrary: fc.record({ values: fc.record({ favorite: fc.boolean() }) }) },
      { weight: 1, arbitrary: fc.constant({ values: null }) },
      { weight: 3, arbitrary: fc.record({ sourceIndex: fc.nat(2) }) },
      { weight: 1, arbitrary: fc.constant({ isReset: true }) },
    ),
  });

  /** Three states with a shared history of edits, deletions, merges and resets. */
  const statesArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' }).map((steps) => {
    const states = [new Map(), new Map(), new Map()];
    for (const { replicaIndex, id, clockTime, action } of steps) {
      const state = states[replicaIndex];
      const replicaId = `replica-${replicaIndex}`;
      const latestTimestamp = Math.max(0, ...[...state.values()].map(getLatestTimestamp));
      const updatedAt = Math.max(clockTime, latestTimestamp + 1);
      const source = action.isReset
        ? createResetState(updatedAt, replicaId)
        : states[action.sourceIndex];
      states[replicaIndex] = source
        ? mergeStates(state, source)
        : writeState(state, action.values, replicaId, updatedAt, id);
    }
    return states;
  });

  const assertLaw = (check) =>
    fc.assert(fc.property(statesArbitrary, check), { seed: 7, numRuns: 500 });

  test('the merge is commutative', () => {
    assertLaw(([a, b]) => expect(mergeStates(a, b)).toEqual(mergeStates(b, a)));
  });

  test('the merge is associative', () => {
    assertLaw(([a, b, c]) =>
      expect(mergeStates(mergeStates(a, b), c)).toEqual(mergeStates(a, mergeStates(b, c))),
    );
  });

  test('the merge is idempotent: repeating it reports no change', () => {
    assertLaw(([a, b]) =>
      expect(mergeRecords(mergeStates(a, b), structuredClone([...b.values()]))).toEqual([]),
    );
  });
});

test('the later write of a field wins', () => {
  const merged = mergeStates(
    createState({ triedAt: 2 }, 'a', 20),
    createState({ triedAt: 1 }, 'b', 10),
  );
  expect(readValues(merged.get(KEY)).triedAt).toBe(2);
});

test('the greater replicaId wins a tie', () => {
  const merged = mergeStates(
    createState({ triedAt: 1 }, 'a', 10),
    createState({ triedAt: 2 }, 'b', 10),
  );
  expect(readValues(merged.get(KEY)).triedAt).toBe(2);
});

test('concurrent notes are both kept, the newest first', () => {
  const merged = mergeStates(
    createState({ note: 'old' }, 'a', 10),
    createState({ note: 'new' }, 'b', 20),
  );
  expect(getNotes(merged)).toEqual(['new', 'old']);
});

test('a note supersedes the note that it was based on', () => {
  const first = createState({ note: 'first' }, 'a', 10);
  const second = writeState(first, { note: 'second' }, 'b', 20);
  expect(getNotes(mergeStates(first, second))).toEqual(['second']);
});

test('a choice between concurrent notes supersedes both', () => {
  const conflict = mergeStates(
    createState({ note: 'old' }, 'a', 10),
    createState({ note: 'new' }, 'b', 20),
  );
  const resolved = writeState(conflict, { note: 'new' }, 'a', 30);
  expect(getNotes(mergeStates(conflict, resolved))).toEqual(['new']);
});

test('concurrent versions with equal values need no choice', () => {
  const merged = mergeStates(
    createState({ note: 'same' }, 'a', 10),
    createState({ note: 'same' }, 'b', 20),
  );
  expect(getDistinctVersions(merged.get(KEY).fields.note)).toHaveLength(1);
});

test('an older copy does not restore a deleted record', () => {
  const created = createState({ favorite: true }, 'a', 10);
  const deleted = writeState(created, null, 'a', 20);
  expect(isDeleted(mergeStates(deleted, created).get(KEY))).toBe(true);
});

test('a reset drops older fields and keeps newer ones', () => {
  const state = writeState(createState({ note: 'before' }, 'a', 10), { favorite: true }, 'a', 30);
  expect(Object.keys(mergeStates(state, createResetState(20)).get(KEY).fields)).toEqual([
    'favorite',
  ]);
});
