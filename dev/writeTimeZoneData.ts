import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT_DIRECTORY } from './paths';
import { buildTimeZoneData } from './timeZoneData';

await writeFile(
  join(ROOT_DIRECTORY, 'packages/core/src/time-zones/zoneData.json'),
  `${JSON.stringify(buildTimeZoneData(), null, 2)}\n`,
);
