import packedData from 'moment-timezone/data/packed/latest.json' with { type: 'json' };
import moment from 'moment-timezone/moment-timezone-utils.js';

const FIRST_YEAR = 2000;
const LAST_YEAR = 2099;

/** Returns every zone, and every link as a copy of its zone. */
function unpackZones() {
  const zones = packedData.zones.map((zone) => moment.tz.unpack(zone));
  const links = packedData.links.map((link) => link.split('|') as [string, string]);
  return zones.flatMap((zone) => [
    zone,
    ...links.filter(([target]) => target === zone.name).map(([, name]) => ({ ...zone, name })),
  ]);
}

/**
 * Returns moment-timezone's data for those years, with the zones that are equal in them stored once.
 * Outside them, a zone keeps its nearest offset.
 */
export function buildTimeZoneData() {
  // The links are rebuilt, because moment-timezone cannot resolve a link to a zone that became a link.
  const { zones, links } = moment.tz.filterLinkPack(
    { version: packedData.version, zones: unpackZones(), links: [] },
    FIRST_YEAR,
    LAST_YEAR,
  );
  return { ...packedData, zones, links };
}
