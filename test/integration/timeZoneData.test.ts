import packedData from 'moment-timezone/data/packed/latest.json';
import { expect, test } from 'vitest';
import { buildTimeZoneData } from '../../dev/timeZoneData';
import { moment } from '../../packages/core/src/time-zones/moment';
import zoneData from '../../packages/core/src/time-zones/zoneData.json';

const START_MS = Date.UTC(2000, 0, 1);
const END_MS = Date.UTC(2100, 0, 1);

function listOffsets(zone) {
  const transitionTimesMs = zone.untils.filter((timeMs) => timeMs > START_MS && timeMs < END_MS);
  return [START_MS, ...transitionTimesMs].map((timeMs) => `${timeMs} ${zone.utcOffset(timeMs)}`);
}

test('zoneData.json is what `npm run time-zones` writes from the installed moment-timezone', () => {
  expect(zoneData).toEqual(buildTimeZoneData());
});

test('every zone has the clock changes of the full database from 2000 to 2099', () => {
  for (const packedZone of packedData.zones) {
    const fullZone = new moment.tz.Zone(packedZone);
    expect(listOffsets(moment.tz.zone(fullZone.name)), fullZone.name).toEqual(
      listOffsets(fullZone),
    );
  }
});

test('every link has the clock changes of its zone', () => {
  for (const link of packedData.links) {
    const [zoneName, linkName] = link.split('|');
    expect(listOffsets(moment.tz.zone(linkName)), linkName).toEqual(
      listOffsets(moment.tz.zone(zoneName)),
    );
  }
});

test('every zone and link is listed under its own name', () => {
  const expectedNames = [
    ...packedData.zones.map((zone) => zone.split('|')[0]),
    ...packedData.links.map((link) => link.split('|')[1]),
  ].sort();

  expect(moment.tz.names().map((name) => moment.tz.zone(name).name)).toEqual(expectedNames);
});
