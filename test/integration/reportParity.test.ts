import { randomUUID } from 'node:crypto';
import {
  addDays,
  calculateLocalReport,
  getCalendarDay,
  getDayStartMs,
  getPreviousDateRange,
  HOUR_MS,
} from '@tallywalk/core';
import fc from 'fast-check';
import countBy from 'lodash/countBy.js';
import moment from 'moment-timezone';
import { expect, it, onTestFinished } from 'vitest';
import * as schema from '../../apps/server/src/db/schema';
import { createEmptyOrganisation } from '../support/factories';
import { createTestServer } from '../support/testServer';

// Changes at midnight, by 30 minutes, by 2 hours and by a whole day, and the extreme offsets.
const UNUSUAL_TIME_ZONES = [
  'America/Havana',
  'America/Santiago',
  'Asia/Beirut',
  'Australia/Lord_Howe',
  'Antarctica/Troll',
  'Pacific/Apia',
  'Pacific/Chatham',
  'Pacific/Kiritimati',
  'Etc/GMT+12',
];

/** A time zone and the date of one of its clock changes, if it has any. */
const clockChangeArbitrary = fc
  .oneof(fc.constantFrom(...UNUSUAL_TIME_ZONES), fc.constantFrom(...moment.tz.names()))
  .chain((timeZone) => {
    const timesMs = moment.tz
      .zone(timeZone)
      .untils.filter((timeMs) => timeMs > Date.UTC(2011, 11) && timeMs < Date.UTC(2030, 0));
    return fc
      .constantFrom(...timesMs, Date.UTC(2024, 1, 29))
      .map((timeMs) => ({ timeZone, date: getCalendarDay(timeMs, timeZone) }));
  });

it('gives the same report on the phone and in SQL, for any inspections, time zone and clock change', async () => {
  const server = await createTestServer();
  onTestFinished(server.close);
  const organisation = await createEmptyOrganisation(server);
  const templates = [
    await organisation.createTemplate({ areaTypes: ['Ward'] }),
    await organisation.createTemplate(),
  ];
  const templateIds = templates.map(({ id }) => id);
  const sites = [];
  const areas = [];
  for (const siteIndex of [0, 1, 2]) {
    const site = await organisation.createSite({
      name: `Site ${siteIndex}`,
      archived: siteIndex === 0,
    });
    sites.push(site);
    for (const [index, name] of ['Room 2', 'Room 10'].entries()) {
      const groupName = index < siteIndex ? 'Floor 1' : null;
      const fields = { typeName: index === 0 ? 'ward' : null, archived: index + siteIndex === 3 };
      areas.push(await organisation.createArea({ siteId: site.id, name, groupName, ...fields }));
    }
  }

  const sampleArbitrary = fc.record({
    area: fc.constantFrom(...areas),
    templateId: fc.constantFrom(...templateIds),
    scoreTenths: fc.integer({ min: 0, max: 1000 }),
    passed: fc.boolean(),
    dayOffset: fc.integer({ min: -3, max: 3 }),
    timeOffsetMs: fc.oneof(
      fc.constantFrom(0, -1, HOUR_MS, -HOUR_MS, HOUR_MS - 1),
      fc.noBias(fc.integer({ min: -3 * HOUR_MS, max: 24 * HOUR_MS })),
    ),
  });
  const filterArbitrary = fc.record({
    fromOffset: fc.constantFrom(-400, -2, -1, 0),
    toOffset: fc.constantFrom(0, 1, 2, 400),
    siteId: fc.constantFrom('', '', sites[0].id, sites[1].id),
    templateId: fc.constantFrom('', '', templateIds[0]),
  });

  await fc.assert(
    fc.asyncProperty(
      clockChangeArbitrary,
      fc.array(sampleArbitrary, { minLength: 1, maxLength: 50, size: 'max' }),
      filterArbitrary,
      async ({ timeZone, date }, samples, { fromOffset, toOffset, ...filter }) => {
        const inspections = samples.map(({ area, dayOffset, timeOffsetMs, ...fields }) => ({
          ...fields,
          siteId: area.siteId,
          areaId: area.id,
          scorePercent: fields.scoreTenths / 10,
          submittedAt: new Date(
            getDayStartMs(addDays(date, dayOffset), timeZone) + timeOffsetMs,
          ).toISOString(),
        }));
        await server.db.update(schema.organisations).set({ timeZone });
        await server.db.delete(schema.inspections);
        await server.db.insert(schema.inspections).values(
          inspections.map((inspection) => ({
            ...inspection,
            orgId: organisation.id,
            id: randomUUID(),
            inspectorId: organisation.inspector.id,
            templateVersion: 1,
            startedAt: inspection.submittedAt,
            receivedAt: inspection.submittedAt,
            answeredCount: 0,
            failingItemIds: [],
            results: [],
          })),
        );

        const query = { ...filter, from: addDays(date, fromOffset), to: addDays(date, toOffset) };
        const { body } = await server.request('GET', `/reports?${new URLSearchParams(query)}`, {
          user: organisation.admin,
        });
        const source = { inspections, sites, areas, templates, timeZone };
        const { inspections: _, ...localReport } = calculateLocalReport(source, query);
        const previousReport = calculateLocalReport(source, {
          ...query,
          ...getPreviousDateRange(query),
        });
        expect(body).toMatchObject(localReport);
        expect(body.previous.averageScore).toBe(previousReport.averageScore);

        // Both share getZonedRange, so moment checks the days independently.
        const expectedDates = inspections
          .filter((inspection) =>
            Object.entries(filter).every(([name, id]) => !id || inspection[name] === id),
          )
          .map((inspection) => getCalendarDay(inspection.submittedAt, timeZone))
          .filter((day) => day >= query.from && day <= query.to);
        expect(Object.fromEntries(body.days.map((day) => [day.date, day.inspectionCount]))).toEqual(
          countBy(expectedDates),
        );
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});
