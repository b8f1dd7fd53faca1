import { randomUUID } from 'node:crypto';
import {
  applyScheduleWrite,
  applySetupChange,
  calculateLocalCoverage,
  getCalendarDay,
  listRunningWork,
  scheduleBodySchema,
} from '@tallywalk/core';
import fc from 'fast-check';
import filter from 'lodash/filter.js';
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';
import Papa from 'papaparse';
import { expect, it, onTestFinished } from 'vitest';
import * as schema from '../../apps/server/src/db/schema';
import { countCoverageByBruteForce, getSiteCounts } from '../support/bruteForceCoverage';
import { createTestOrganisation, signIn } from '../support/factories';
import {
  AREA_COUNT,
  createInitialSetup,
  createScheduleWrite,
  getSiteIndex,
  listInspections,
  listStates,
  scheduleHistoryArbitrary,
  SITE_COUNT,
  TEMPLATE_COUNT,
} from '../support/scheduleArbitraries';
import { createTestServer } from '../support/testServer';

function createIds() {
  const counts = { sites: SITE_COUNT, areas: AREA_COUNT, templates: TEMPLATE_COUNT };
  return mapValues(counts, (count) => times(count, () => randomUUID()));
}

function replayInCore(history, ids) {
  return listStates(history).reduce((schedule, state) => {
    const setup = mapValues(ids, (kindIds, kind) =>
      state[kind].flatMap((fields, index) => ({
        ...fields,
        id: kindIds[index],
        siteId: ids.sites[getSiteIndex(index)],
      })),
    );
    const date = getCalendarDay(state.timeMs, history.timeZone);
    if (state.kind !== 'schedule') return applySetupChange(schedule, setup, date);
    const body = scheduleBodySchema.parse(createScheduleWrite(state.schedule, ids));
    return applyScheduleWrite(schedule, { ...body, id: 'schedule', orgId: 'org' }, setup, date);
  }, undefined);
}

it('gives the coverage and the due work of a brute-force count, for any history', () => {
  const ids = createIds();
  fc.assert(
    fc.property(scheduleHistoryArbitrary, (history) => {
      const { timeZone, range, nowMs } = history;
      const today = getCalendarDay(nowMs, timeZone);
      const inspections = listInspections(history, ids);
      const source = {
        schedules: [replayInCore(history, ids)],
        timeZone,
        today,
        readInspections: () => inspections,
        getInspectionTimes: (areaId, templateId) =>
          map(filter(inspections, { areaId, templateId }), 'submittedAt'),
      };
      const coverage = calculateLocalCoverage(source, range);
      expect(getSiteCounts(coverage, ids.sites)).toEqual(countCoverageByBruteForce(history));

      const sites = listRunningWork(source, () => true).map((work) => ({
        ...work,
        runningCompletedCount: work.completedCount,
      }));
      expect(getSiteCounts({ sites }, ids.sites)).toEqual(
        countCoverageByBruteForce(history, { from: today, to: today }),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('gives that count on the server, in its export and on a phone, for any history', async () => {
  const server = await createTestServer();
  onTestFinished(server.close);
  const { id: orgId, admin, template } = await createTestOrganisation(server);

  async function sendRequest(method, path, body?) {
    const reply = await server.request(method, path, { user: admin, body });
    expect(reply.status, String(reply.bytes)).toBe(200);
    return reply.body ?? String(reply.bytes);
  }

  function setTime(timeMs) {
    server.clock.setTime(timeMs);
    return signIn(server, admin);
  }

  async function replayOnServer(history, ids, scheduleId) {
    const putRecord = (kind, index, fields) =>
      sendRequest('PUT', `/admin/${kind}/${ids[kind][index]}`, {
        ...{
          sites: { recipientEmails: [] },
          areas: { siteId: ids.sites[getSiteIndex(index)] },
          templates: template,
        }[kind],
        name: ids[kind][index],
        ...fields,
      });
    await server.db.delete(schema.schedules);
    await server.db.update(schema.organisations).set({ timeZone: history.timeZone });
    for (const [kind, records] of Object.entries(createInitialSetup())) {
      for (const [index, fields] of records.entries()) await putRecord(kind, index, fields);
    }
    for (const { kind, index, fields, timeMs, schedule } of listStates(history)) {
      await setTime(timeMs);
      if (kind !== 'schedule') await putRecord(kind, index, fields);
      else await sendRequest('PUT', `/schedules/${scheduleId}`, createScheduleWrite(schedule, ids));
    }
    // Every inspection arrives late, after all of the edits.
    await setTime(history.nowMs);
    await server.db.insert(schema.inspections).values(
      listInspections(history, ids).map((inspection) => ({
        ...inspection,
        orgId,
        id: randomUUID(),
        inspectorId: admin.id,
        templateVersion: 1,
        startedAt: inspection.submittedAt,
        receivedAt: server.clock.getTimestamp(),
        scoreTenths: 1000,
        passed: true,
        answeredCount: 0,
        failingItemIds: [],
        results: [],
      })),
    );
  }

  await fc.assert(
    fc.asyncProperty(scheduleHistoryArbitrary, async (history) => {
      const { timeZone, range, nowMs } = history;
      const ids = createIds();
      await replayOnServer(history, ids, randomUUID());

      const query = new URLSearchParams(range);
      const coverage = await sendRequest('GET', `/reports/coverage?${query}`);
      expect(getSiteCounts(coverage, ids.sites)).toEqual(countCoverageByBruteForce(history));

      const { schedules } = await sendRequest('GET', '/sync/bootstrap');
      const readInspections = () => listInspections(history, ids);
      const source = {
        schedules,
        readInspections,
        timeZone,
        today: getCalendarDay(nowMs, timeZone),
      };
      expect(calculateLocalCoverage(source, range)).toEqual(coverage);

      const csv = await sendRequest('GET', `/reports/coverage/export?${query}`);
      const { data: rows } = Papa.parse(csv.trim(), { header: true, dynamicTyping: true });
      expect(['Done', 'Missed', 'Due'].map((column) => sumBy(rows, column))).toEqual([
        coverage.completedCount,
        coverage.missedCount,
        coverage.dueCount,
      ]);
    }),
    { seed: 2, numRuns: 25, endOnFailure: true },
  );
});
