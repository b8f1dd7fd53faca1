import packedData from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import moment from 'moment-timezone/moment-timezone-utils.js';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2099;

/** Returns moment-timezone's data for those years. Outside them, a zone keeps its nearest offset. */
export function buildTimeZoneData() {
  const zones = packedData.zones.map((zone) =>
    moment.tz.pack(moment.tz.filterYears(moment.tz.unpack(zone), FIRST_YEAR, LAST_YEAR)),
  );
  return { ...packedData, zones };
}
