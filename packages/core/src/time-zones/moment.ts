// This entry point has no data. The package's own, which runs to the year 2499, is 700 kB.
import momentTimezone from 'moment-timezone/moment-timezone.js';
import zoneData from './zoneData.json' with { type: 'json' };

function loadMoment() {
  momentTimezone.tz.load(zoneData);
  return momentTimezone;
}

// Not a re-export: core declares `sideEffects: false`, so a bundler would skip this module.
export const moment = loadMoment();
