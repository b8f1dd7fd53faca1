import { randomUUID } from 'node:crypto';
import { addDays, DAY_MS, getCalendarDay, HOUR_MS, LIMITS } from '@tallywalk/core';
import map from 'lodash/map.js';
import { afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { createTestOrganisation } from '../support/factories';
import { createFakeClock } from '../support/fakeClock';
import { fillDraft, getTarget, submitInspection } from '../support/phoneFixtures';
import { openPhone } from '../support/phoneScenario';
import { createTestServer } from '../support/testServer';
import { requestAs } from '../support/userRequests';

const TIME_ZONE = 'America/Toronto';
const clock = createFakeClock();
let server, org, rooms, scheduleId;

beforeAll(async () => {
  server = await createTestServer({ clock });
  return server.close;
});
beforeEach(async () => {
  org = await createTestOrganisation(server, { timeZone: TIME_ZONE });
  scheduleId = randomUUID();
  rooms = [];
  for (const name of ['A', 'B', 'C', 'D'])
    rooms.push(await org.createArea({ siteId: org.site.id, name }));
});
afterEach(() => vi.restoreAllMocks());

const getToday = () => getCalendarDay(clock.getTimeMs(), TIME_ZONE);
const getDueWork = (phone, today = getToday()) => phone.getDue().getDueWork(today);
const getDueCounts = (phone, today?) => map(getDueWork(phone, today), 'dueCount');
const getRoomTarget = (area) => getTarget({ ...org, area });

async function sendRequest(method, path, body?) {
  const reply = await requestAs(server, org.admin, method, path, body);
  expect(reply.status).toBeLessThan(300);
  return reply.body;
}

function putSchedule(fields = {}) {
  const body = org.createScheduleBody({ periodUnit: 'week', areaIds: map(rooms, 'id'), ...fields });
  return sendRequest('PUT', `/schedules/${scheduleId}`, body);
}

function uploadInspection(area, ageDays = 0) {
  const submittedAt = new Date(clock.getTimeMs() - ageDays * DAY_MS).toISOString();
  return sendRequest(
    'PUT',
    `/inspections/${randomUUID()}`,
    org.createInspectionBody({ area, submittedAt }),
  );
}

const voidInspection = (id) =>
  sendRequest('POST', `/inspections/${id}/void`, { reason: 'Wrong room' });

/** Syncs and restarts the phone, and compares its Due list and its report with the server's. */
async function expectServerFigures(phone, expectedDueCount, dayCount = 7) {
  phone.setAirplaneMode(false);
  await phone.getSync().syncNow();
  await clock.waitUntilIdle();
  phone.setAirplaneMode(true);
  await phone.launchApp();
  const range = { from: addDays(getToday(), 1 - dayCount), to: getToday() };
  const coverage = await sendRequest('GET', `/reports/coverage?${new URLSearchParams(range)}`);
  const localReport = phone.getReports().getReport({ ...range, templateId: null });
  expect([coverage.dueCount, ...getDueCounts(phone)]).toEqual([expectedDueCount, expectedDueCount]);
  expect(localReport.scheduleCoverage).toEqual({ ...coverage, omitsEndedPeriods: false });
  return { localReport, range };
}

test('agrees with the server over a period longer than its history, through edits and voids', async () => {
  vi.spyOn(LIMITS, 'cachedInspectionSummaryCount', 'get').mockReturnValue(2);
  await uploadInspection(rooms[0], 200);
  const newerInspection = await uploadInspection(rooms[0], 150);
  await uploadInspection(rooms[1], 100);
  await uploadInspection(rooms[2], 400);
  for (const ageDays of [1, 2]) await uploadInspection(org.area, ageDays);
  const phone = await openPhone(server, org.inspector);
  expect(phone.getReports().historyCoverage.type).toBe('truncated');

  const terms = { periodUnit: 'month', periodLength: 12, startDate: addDays(getToday(), -600) };
  await putSchedule(terms);
  await expectServerFigures(phone, 2);
  await expectServerFigures(await openPhone(server, org.supervisor), 2);
  await voidInspection(newerInspection.id);
  await expectServerFigures(phone, 2);
  await uploadInspection(rooms[1], 120);
  await expectServerFigures(phone, 2);
  await putSchedule({ ...terms, inspectionsPerArea: 2 });
  await expectServerFigures(phone, 5);

  const filter = { from: terms.startDate, to: getToday(), templateId: null };
  expect(phone.getReports().getReport(filter).scheduleCoverage).toMatchObject({
    omitsEndedPeriods: true,
    coveragePercent: null,
    dueCount: 5,
  });
});

test('counts an own inspection once, unsent or sent, until it is voided', async () => {
  await putSchedule({ inspectionsPerArea: 2 });
  const phone = await openPhone(server, org.inspector);
  phone.setAirplaneMode(true);
  const inspectionId = await submitInspection(phone, getRoomTarget(rooms[0]));
  expect(getDueCounts(phone)).toEqual([7]);
  await expectServerFigures(phone, 7);
  await voidInspection(inspectionId);
  const { localReport } = await expectServerFigures(phone, 8);
  expect(localReport.report.inspectedAreaCount).toBe(0);
});

test('starts the next period with no signal', async () => {
  await putSchedule();
  await uploadInspection(rooms[0]);
  const phone = await openPhone(server, org.inspector);
  await expectServerFigures(phone, 3);
  expect([4, 5].flatMap((dayCount) => getDueCounts(phone, addDays(getToday(), dayCount)))).toEqual([
    3, 4,
  ]);
});

test('reports the coverage, inspected areas and skipped areas that the server does', async () => {
  await putSchedule({ startDate: addDays(getToday(), -16) });
  for (const [index, ageDays] of [20, 12, 5, 0].entries())
    await uploadInspection(rooms[index], ageDays);
  const otherSite = await org.createSite();
  const phone = await openPhone(server, org.inspector);
  const { localReport, range } = await expectServerFigures(phone, 3, 14);

  const report = await sendRequest('GET', `/reports?${new URLSearchParams(range)}`);
  expect(localReport.scheduleCoverage.coveragePercent).toBe(25);
  expect(localReport.report).toMatchObject({ inspectedAreaCount: 3, areaCount: report.areaCount });
  expect(map(localReport.skippedAreas, 'areaId')).toEqual([rooms[0].id]);
  expect(localReport.skippedAreas).toEqual(report.skippedAreas);
  expect(phone.getReports().getReport({ ...range, siteId: otherSite.id })).toMatchObject({
    inspections: [],
    skippedAreas: [],
    scheduleCoverage: null,
  });
});

function getOpenedName(phone, { draftId }) {
  return phone.getSetup().areaById.get(phone.getDrafts().draftById.get(draftId).areaId).name;
}

async function submitAndOpenNext(phone, area) {
  phone.getRounds().submitDraft(await fillDraft(phone, getRoomTarget(area)));
  return phone.getRounds().openNextArea();
}

test('samples the areas inspected longest ago, and replaces a skipped one', async () => {
  for (const [index, ageDays] of [10, 30, 20].entries())
    await uploadInspection(rooms[index], ageDays);
  await putSchedule({ sampleSize: 2 });
  const phone = await openPhone(server, org.inspector);
  phone.setAirplaneMode(true);

  expect(getOpenedName(phone, phone.getRounds().startRound(getDueWork(phone)[0]))).toBe('B');
  expect(getOpenedName(phone, phone.getRounds().skipArea(rooms[1].id))).toBe('C');
  phone.getRounds().chooseArea(rooms[0].id);
  await phone.launchApp();
  expect(getOpenedName(phone, phone.getRounds().startRound(getDueWork(phone)[0]))).toBe('A');
  expect(phone.getRounds().getStep(getRoomTarget(rooms[0]), getToday())).toMatchObject({
    areaNumber: 1,
    areaCount: 2,
  });
  expect(getOpenedName(phone, await submitAndOpenNext(phone, rooms[0]))).toBe('D');
  expect((await submitAndOpenNext(phone, rooms[3])).outcome.inspectionIds).toHaveLength(2);
  expect(getDueWork(phone)).toEqual([]);
});

test('visits an area once in a round, omits what a colleague finished, and expires', async () => {
  await putSchedule({ inspectionsPerArea: 2 });
  const phone = await openPhone(server, org.inspector);
  phone.getRounds().startRound(getDueWork(phone)[0]);
  for (const area of [rooms[1], rooms[1], rooms[3], rooms[3]]) await uploadInspection(area);
  await expectServerFigures(phone, 4);

  expect(getOpenedName(phone, await submitAndOpenNext(phone, rooms[0]))).toBe('C');
  expect(await submitAndOpenNext(phone, rooms[2])).toHaveProperty('outcome');
  phone.getRounds().startRound(getDueWork(phone)[0]);
  phone.getRounds().skipArea(rooms[0].id);
  const previewRound = () => phone.getRounds().previewRound(getDueWork(phone)[0]);
  expect(previewRound()).toMatchObject({ area: { name: 'C' }, isStarted: true });
  phone.killApp();
  await clock.advanceTime(12 * HOUR_MS);
  await phone.launchApp();
  expect(previewRound()).toMatchObject({ area: { name: 'A' }, isStarted: false });
});
