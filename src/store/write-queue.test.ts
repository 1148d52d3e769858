import { createWriteQueue } from './write-queue';
import { createFakeStorage } from '../../test/fakes/storage';

test('the writes of one synchronous block share one transaction', async () => {
  const storage = createFakeStorage();
  const multiSet = jest.spyOn(storage, 'multiSet');
  const queue = createWriteQueue(storage);
  queue.enqueue('a', '1');
  queue.enqueue('b', '2');
  await queue.flush();
  expect(multiSet.mock.calls).toEqual([
    [
      [
        ['a', '1'],
        ['b', '2'],
      ],
    ],
  ]);
});

test('a value queued during a write replaces the written one', async () => {
  const storage = createFakeStorage();
  const queue = createWriteQueue(storage);
  jest.spyOn(storage, 'multiSet').mockImplementationOnce(async () => queue.enqueue('a', '2'));
  queue.enqueue('a', '1');
  await queue.flush();
  await queue.flush();
  expect(storage.entries.get('a')).toBe('2');
});

test('a failed write is stored by the next flush', async () => {
  const storage = createFakeStorage();
  const queue = createWriteQueue(storage);
  storage.isFull = true;
  queue.enqueue('a', '1');
  await queue.flush();
  storage.isFull = false;
  await queue.flush();
  expect(storage.entries.get('a')).toBe('1');
});
