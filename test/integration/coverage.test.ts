import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { registerScheduleScenario } from '../support/scheduleScenario';

const scenario = registerScheduleScenario();
const { sendRequest, putSchedule, uploadInspection, getCoverage } = scenario;

const putArea = (area) => sendRequest('PUT', `/admin/areas/${area.id}`, area);

it('counts required inspections only, takes the percentage over ended periods, and clears a miss on a late upload', async () => {
  await putSchedule();
  for (const date of ['2027-01-04', '2027-01-05', '2027-01-10', '2027-01-19']) {
    await uploadInspection(scenario.ward, date);
  }
  const counts = { completedCount: 2, missedCount: 3, dueCount: 1, coveragePercent: 25 };
  expect(await getCoverage()).toMatchObject({ ...counts, sites: [counts] });
  expect(await getCoverage({ from: '2027-01-10', to: '2027-01-16' })).toMatchObject({
    completedCount: 1,
    missedCount: 1,
    dueCount: 0,
  });
  expect(await getCoverage({ from: '2027-01-20', to: '2027-01-20' })).toMatchObject({
    completedCount: 1,
    dueCount: 1,
    coveragePercent: null,
  });

  await uploadInspection(scenario.lobby, '2027-01-17');
  expect(await getCoverage()).toMatchObject({ missedCount: 2, coveragePercent: 50 });
});

it('rewrites no ended period, and counts a new area from the next one', async () => {
  const { ward, server } = scenario;
  await putSchedule();
  for (const [applyChange, dueCount] of [
    [() => putArea({ ...ward, id: randomUUID(), name: 'New ward' }), 2],
    [() => sendRequest('POST', '/admin/imports/areas', { text: 'Site,Area\nTest site,Attic' }), 2],
    [() => putArea({ ...ward, archived: true }), 1],
    [() => putArea(ward), 2],
    [() => putSchedule({ inspectionsPerArea: 2, startDate: '2026-12-07' }), 4],
    [() => putSchedule({ pauses: [{ from: '2027-01-01', to: '2027-01-24' }] }), 0],
  ]) {
    expect((await applyChange()).status).toBe(200);
    expect(await getCoverage(), String(applyChange)).toMatchObject({ missedCount: 4, dueCount });
  }
  server.clock.setTime('2027-01-25T00:00:00-05:00');
  expect(await getCoverage()).toMatchObject({ missedCount: 4, dueCount: 8 });
  await putSchedule({ archived: true });
  server.clock.setTime('2027-03-01T00:00:00-05:00');
  expect(await getCoverage()).toMatchObject({ missedCount: 4, dueCount: 0 });
});

it('excuses ended periods at one site with a reason, until that is withdrawn', async () => {
  const depot = await scenario.createOtherSite();
  await putSchedule({ siteIds: [scenario.org.site.id, depot.id] });
  await uploadInspection(scenario.ward, '2027-01-12');
  const path = `/schedules/${scenario.scheduleId}/excusals`;
  const excusal = {
    from: '2027-01-11',
    to: '2027-01-17',
    siteId: scenario.org.site.id,
    reason: 'Flood',
  };
  for (const fields of [{ to: '2027-01-24' }, { to: '2027-01-16' }, { reason: ' ' }]) {
    expect((await sendRequest('POST', path, { ...excusal, ...fields })).status).toBe(400);
  }
  await sendRequest('POST', path, excusal);
  const { excusals } = (await sendRequest('POST', path, excusal)).body;

  expect(excusals).toHaveLength(1);
  expect(await getCoverage()).toMatchObject({
    missedCount: 4,
    coveragePercent: 20,
    excusals: [{ ...excusal, excusedCount: 1 }],
  });
  const gridQuery = { scheduleId: scenario.scheduleId, search: 'Yard', limit: 1 };
  const { periods } = await getCoverage(gridQuery, undefined, '/reports/coverage/grid');
  expect(periods.map(({ missedCount }) => missedCount)).toEqual([3, 1, 0]);
  await sendRequest('DELETE', `${path}/${excusals[0].id}`);
  expect(await getCoverage()).toMatchObject({ missedCount: 5, excusals: [] });
});

it('narrows by site, client, template and schedule', async () => {
  const depot = await scenario.createOtherSite({ clientName: 'Westfield Ltd' });
  await putSchedule({ siteIds: [scenario.org.site.id, depot.id] });
  await putSchedule({ id: randomUUID(), sampleSize: 1 });
  for (const [query, missedCount] of [
    [{}, 8],
    [{ siteId: depot.id }, 2],
    [{ clientName: 'westfield LTD' }, 2],
    [{ clientName: 'Other' }, 0],
    [{ templateId: randomUUID() }, 0],
    [{ scheduleId: scenario.scheduleId }, 6],
  ]) {
    expect(await getCoverage(query), JSON.stringify(query)).toMatchObject({ missedCount });
  }
});

it('pages, searches and filters the grid, whose cells name their inspections', async () => {
  const { lobby, ward, scheduleId } = scenario;
  await putSchedule({ startDate: '2027-01-11' });
  const { body: inspection } = await uploadInspection(ward, '2027-01-12');
  const getGrid = (query) =>
    getCoverage({ scheduleId, ...query }, undefined, '/reports/coverage/grid');

  expect(await getGrid({ offset: 1, limit: 1 })).toMatchObject({
    periods: [{ from: '2027-01-11', to: '2027-01-17' }, { isRunning: true }],
    areaCount: 2,
    sites: [
      {
        cells: [{ completedCount: 1, requiredCount: 2 }, { completedCount: 0 }],
        areas: [
          {
            areaId: ward.id,
            cells: [{ state: 'done', latestInspection: { id: inspection.id } }, { state: 'due' }],
          },
        ],
      },
    ],
  });
  expect((await getGrid({ missedOnly: true })).sites[0].areas).toMatchObject([
    { areaId: lobby.id },
  ]);
  expect((await getGrid({ search: 'WARD' })).sites[0].areas).toMatchObject([{ areaId: ward.id }]);
});

it("marks a critical failure and a partial inspection in the grid's cell", async () => {
  const { org, ward, scheduleId } = scenario;
  const template = await org.createTemplate({ items: [{ isCritical: true }, {}] });
  await putSchedule({ templateId: template.id, startDate: '2027-01-11' });
  const submittedAt = '2027-01-12T12:00:00Z';
  const body = org.createInspectionBody({ area: ward, template, ratings: [0], submittedAt });
  await sendRequest('PUT', `/inspections/${randomUUID()}`, body);

  const grid = await getCoverage(
    { scheduleId, search: 'ward' },
    undefined,
    '/reports/coverage/grid',
  );

  expect(grid.sites[0].areas[0].cells[0].latestInspection).toMatchObject({
    failedCriticalItemIds: [template.items[0].id],
    isPartial: true,
  });
});

it('answers the widest range of a daily schedule, and limits the columns of its grid', async () => {
  await putSchedule({ periodUnit: 'day', startDate: '2026-01-20' });
  const query = { from: '1900-01-01', to: '9998-12-31', scheduleId: scenario.scheduleId };
  expect(await getCoverage(query)).toMatchObject({ missedCount: 730, dueCount: 2 });
  const { periods, isTruncated } = await getCoverage(query, undefined, '/reports/coverage/grid');
  expect([periods.length, periods.at(-1).to, isTruncated]).toEqual([92, '2027-01-20', true]);
});
