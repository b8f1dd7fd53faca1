// This entry point has no data. The package's own, which runs to the year 2499, is 700 kB.
import momentTimezone from 'moment-timezone/moment-timezone.js';
import { MINUTE_MS } from '../common/timeUnits';
import zoneData from './zoneData.json' with { type: 'json' };

function loadMoment() {
  momentTimezone.tz.load(zoneData);
  return momentTimezone;
}

// Not a re-export: core declares `sideEffects: false`, so a bundler would skip this module.
export const moment = loadMoment();

export function getZone(timeZone: string) {
  const zone = moment.tz.zone(timeZone);
  if (!zone) throw new Error(`timeZone must be an IANA name, got ${timeZone}`);
  return zone;
}

export function getUtcOffsetMs(zone: ReturnType<typeof getZone>, timeMs: number): number {
  // moment-timezone counts minutes west of UTC.
  return Math.round(0 - zone.utcOffset(timeMs) * MINUTE_MS);
}
