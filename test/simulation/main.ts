import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { createSimulator } from './simulator';

const SEED_COUNT = 50;

const { values } = parseArgs({
  options: { seed: { type: 'string' }, inspections: { type: 'string' } },
});
const options = z
  .object({
    seed: z.coerce.number().int().optional(),
    inspections: z.coerce.number().int().min(1).default(200),
  })
  .parse(values);
const seeds =
  options.seed === undefined
    ? Array.from({ length: SEED_COUNT }, () => randomInt(1e9))
    : [options.seed];

const simulator = await createSimulator();
const results = [];
try {
  for (const seed of seeds) {
    results.push(await simulator.runSeed(seed, options.inspections));
    console.log(`Seed ${seed} passed (${results.length} of ${seeds.length})`);
  }
} finally {
  await simulator.close();
}

const faultNames = new Set(results.flatMap((result) => Object.keys(result.countByFault)).sort());
const countByFault = Object.fromEntries(
  [...faultNames].map((name) => [name, sumBy(results, (result) => result.countByFault[name] ?? 0)]),
);
console.log({
  inspectionCount: sumBy(results, 'inspectionCount'),
  workOrderWriteCount: sumBy(results, 'workOrderWriteCount'),
  outdatedActionCount: sumBy(results, 'outdatedActionCount'),
  photoCount: sumBy(results, 'photoCount'),
  faultCount: sum(Object.values(countByFault)),
  countByFault,
});
