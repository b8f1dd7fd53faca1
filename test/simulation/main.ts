import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import range from 'lodash/range.js';
import sum from 'lodash/sum.js';
import sumBy from 'lodash/sumBy.js';
import { z } from 'zod';
import { createSimulator } from './simulator';

const SEED_COUNT = 50;

const { values } = parseArgs({
  options: { seed: { type: 'string' }, seeds: { type: 'string' }, inspections: { type: 'string' } },
});
const countSchema = z.coerce.number().int().min(1);
const options = z
  .object({
    /** The first of `seeds` consecutive seeds. */
    seed: z.coerce.number().int().default(randomInt(1e9)),
    seeds: countSchema.default(values.seed === undefined ? SEED_COUNT : 1),
    inspections: countSchema.default(200),
  })
  .parse(values);

const results = [];
for (const seed of range(options.seed, options.seed + options.seeds)) {
  // A shared server would make each backup copy the earlier seeds, and a replay start at another time.
  const simulator = await createSimulator();
  try {
    results.push(await simulator.runSeed(seed, options.inspections));
    console.log(`Seed ${seed} passed (${results.length} of ${options.seeds})`);
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
  } finally {
    await simulator.close();
  }
}

const faultNames = new Set(results.flatMap((result) => Object.keys(result.countByFault)).sort());
const countByFault = Object.fromEntries(
  [...faultNames].map((name) => [name, sumBy(results, (result) => result.countByFault[name] ?? 0)]),
);
console.log({
  failedSeedCount: options.seeds - results.length,
  inspectionCount: sumBy(results, 'inspectionCount'),
  workOrderWriteCount: sumBy(results, 'workOrderWriteCount'),
  outdatedActionCount: sumBy(results, 'outdatedActionCount'),
  photoCount: sumBy(results, 'photoCount'),
  faultCount: sum(Object.values(countByFault)),
  countByFault,
});
