import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createFairQueue } from './fairQueue';

it('serves keys in turn', async () => {
  const runTask = createFairQueue({ concurrency: 1 });
  let startOrder = '';
  await Promise.all([...'aaaaabbc'].map((key) => runTask(key, async () => (startOrder += key))));
  expect(startOrder).toBe('abcabaaa');
});

it('limits the running tasks, in all and for each key', async () => {
  const runTask = createFairQueue({ concurrency: 3, concurrencyPerKey: 2 });
  let startOrder = '';
  for (const key of 'aaabbc') void runTask(key, () => new Promise(() => (startOrder += key)));
  await setImmediate();
  expect(startOrder).toBe('aab');
});

it('continues after a task fails', async () => {
  const runTask = createFairQueue({ concurrency: 1 });
  const results = await Promise.allSettled([
    runTask('a', () => Promise.reject(new Error('Task failed'))),
    runTask('a', async () => 1),
  ]);
  expect(results).toMatchObject([{ reason: { message: 'Task failed' } }, { value: 1 }]);
});

it('refuses tasks past either capacity, except the first of a key', async () => {
  const capacity = { subject: 'tasks', countPerKey: 2, totalCount: 3 };
  const runTask = createFairQueue({ concurrency: 1, capacity });
  const results = await Promise.all(
    [...'aaaabbc'].map((key) => runTask(key, async () => key).catch(() => '-')),
  );
  expect(results.join('')).toBe('aaa-b-c');
});
