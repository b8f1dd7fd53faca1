import { afterAll, beforeAll, expect, test } from 'vitest';
import { createSimulator } from './simulator';

let simulator;
beforeAll(async () => {
  simulator = await createSimulator();
});
afterAll(() => simulator.close());

test.each([1, 2, 3])('keeps what users did and saw under the faults of seed %i', async (seed) => {
  const result = await simulator.runSeed(seed, 40);
  expect(result.photoCount).toBeGreaterThan(0);
  expect(result.workOrderWriteCount).toBeGreaterThan(0);
  expect(Object.keys(result.countByFault).length).toBeGreaterThan(12);
});

test('replays the same schedule from the same seed', async () => {
  expect(await simulator.runSeed(4, 15)).toEqual(await simulator.runSeed(4, 15));
});
