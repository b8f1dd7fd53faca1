import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { registerScheduleScenario } from '../support/scheduleScenario';

const scenario = registerScheduleScenario();
const { sendRequest, putSchedule, uploadInspection, getCoverage, createOtherSite } = scenario;

async function readScheduleText(role, siteIds) {
  const user = await scenario.org.createUser({ role, siteIds });
  const query = '?from=2027-01-01&to=2027-01-31';
  const paths = [
    '/sync/bootstrap',
    `/reports/coverage${query}`,
    `/reports/coverage/export${query}`,
  ];
  const replies = await Promise.all(paths.map((path) => sendRequest('GET', path, undefined, user)));
  expect(replies.map(({ status }) => status)).toEqual([200, 200, 200]);
  return replies.map(({ bytes }) => bytes.toString()).join();
}

it('fills in the defaults, keeps an omitted field, and restores a default for null', async () => {
  const defaults = {
    periodLength: 1,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    endDate: null,
    areaIds: [],
    inspectionsPerArea: 1,
    sampleSize: null,
    inspectorId: null,
    pauses: [],
    archived: false,
  };
  expect((await putSchedule()).body).toMatchObject(defaults);
  const fields = {
    periodLength: 2,
    weekdays: [1],
    endDate: '2027-06-30',
    areaIds: [scenario.ward.id],
    inspectionsPerArea: 3,
    sampleSize: 4,
    inspectorId: scenario.org.inspector.id,
    pauses: [{ from: '2027-02-01', to: '2027-02-14' }],
    archived: true,
  };
  await putSchedule(fields);
  expect((await putSchedule()).body).toMatchObject(fields);
  const nulls = Object.fromEntries(Object.keys(fields).map((name) => [name, null]));
  expect((await putSchedule(nulls)).body).toMatchObject(defaults);
});

it('refuses invalid fields and unknown references', async () => {
  const { area } = await createOtherSite();
  for (const [fields, expectedStatus] of [
    [{ siteIds: [] }, 400],
    [{ periodLength: 0 }, 400],
    [{ weekdays: [0] }, 400],
    [{ startDate: '2027-02-30' }, 400],
    [{ endDate: '2027-01-03' }, 400],
    [{ pauses: [{ from: '2027-02-02', to: '2027-02-01' }] }, 400],
    [{ templateId: randomUUID() }, 422],
    [{ inspectorId: randomUUID() }, 422],
    [{ areaIds: [area.id] }, 422],
  ]) {
    const { status, body } = await putSchedule(fields);
    const [field] = Object.keys(fields);
    expect([status, body.error.details[0].path.split('.')[0]]).toEqual([expectedStatus, field]);
  }
});

it('shows a supervisor their own sites of a schedule, and needs them all for an edit', async () => {
  const { org } = scenario;
  const depot = await createOtherSite();
  const supervisor = await org.createUser({ role: 'supervisor', siteIds: [depot.id] });
  expect((await putSchedule({}, supervisor)).status).toBe(422);
  await putSchedule();
  expect((await putSchedule({ siteIds: [depot.id] }, supervisor)).status).toBe(404);
  await putSchedule({
    siteIds: [org.site.id, depot.id],
    areaIds: [scenario.ward.id, depot.area.id],
  });
  expect((await putSchedule({ siteIds: [depot.id] }, supervisor)).status).toBe(403);

  const { body } = await sendRequest('GET', '/sync/bootstrap', undefined, supervisor);
  expect(body.schedules).toMatchObject([{ siteIds: [depot.id], areaIds: [depot.area.id] }]);
  const otherReaders = [
    org.supervisor,
    await org.createUser({ role: 'client', siteIds: [depot.id] }),
  ];
  expect(body.schedules[0].isReadOnly).toBe(true);
  for (const reader of otherReaders) {
    const { schedules } = (await sendRequest('GET', '/sync/bootstrap', undefined, reader)).body;
    expect(schedules[0]).not.toHaveProperty('isReadOnly');
  }
  expect(await getCoverage({}, supervisor)).toMatchObject({ missedCount: 0, dueCount: 1 });
});

it("tells only the phones of a schedule's sites that it was deleted", async () => {
  const { org, scheduleId } = scenario;
  await putSchedule();
  const users = [
    await org.createUser({ siteIds: [org.site.id] }),
    await org.createUser({ siteIds: [] }),
  ];
  for (const user of users) {
    user.cursor = (await sendRequest('GET', '/sync/bootstrap', undefined, user)).body.cursor;
  }

  await sendRequest('DELETE', `/schedules/${scheduleId}`);

  const replies = await Promise.all(
    users.map((user) => sendRequest('GET', `/sync/changes?since=${user.cursor}`, undefined, user)),
  );
  expect(replies.map(({ body }) => body.removedScheduleIds)).toEqual([[scheduleId], []]);
  expect(await getCoverage()).toMatchObject({ missedCount: 0, coveragePercent: null, sites: [] });
});

it("gives a phone each area's newest inspections of the running period, or of any date for a sample", async () => {
  for (const date of ['2027-01-18', '2027-01-19', '2027-01-20'])
    await uploadInspection(scenario.ward, date);
  await uploadInspection(scenario.lobby, '2026-03-01');
  async function listDates(fields) {
    await putSchedule(fields);
    const { body } = await sendRequest('GET', `/schedules/${scenario.scheduleId}/progress`);
    return body.inspections.map(({ submittedAt }) => submittedAt.slice(0, 10)).sort();
  }
  expect(await listDates({ inspectionsPerArea: 2 })).toEqual(['2027-01-19', '2027-01-20']);
  expect(await listDates({ sampleSize: 1 })).toEqual(['2026-03-01', '2027-01-20']);
});

it("leaves a former site's areas and excusals out of a supervisor's stale_record error", async () => {
  const { org, scheduleId } = scenario;
  const depot = await createOtherSite();
  const supervisor = await org.createUser({ role: 'supervisor', siteIds: [org.site.id] });
  await putSchedule({ siteIds: [org.site.id, depot.id] });
  const excusal = { from: '2027-01-10', to: '2027-01-10', siteId: depot.id, reason: 'Strike' };
  await sendRequest('POST', `/schedules/${scheduleId}/excusals`, excusal);
  await putSchedule();

  const { body, bytes } = await putSchedule({ name: 'New', expected: { name: 'Old' } }, supervisor);

  expect(body.error.code).toBe('stale_record');
  expect(bytes.toString()).not.toMatch(new RegExp(`Strike|${depot.id}|${depot.area.id}`));
});

it('shows each site only its own name and excusals of a schedule that moved between clients', async () => {
  const { org, scheduleId, server } = scenario;
  const depot = await createOtherSite();
  await putSchedule({ name: 'Acme weekly' });
  await putSchedule({ name: 'Borealis weekly', siteIds: [depot.id] });
  server.clock.setTime('2027-01-27T12:00:00-05:00');
  const excusal = { from: '2027-01-24', to: '2027-01-24', reason: 'Borealis was closed' };
  expect((await sendRequest('POST', `/schedules/${scheduleId}/excusals`, excusal)).status).toBe(
    200,
  );

  for (const [site, ownName, otherName] of [
    [org.site, 'Acme', 'Borealis'],
    [depot, 'Borealis', 'Acme'],
  ]) {
    const supervisorText = await readScheduleText('supervisor', [site.id]);
    expect(supervisorText).toContain(`${ownName} weekly`);
    expect(supervisorText).not.toContain(otherName);
    expect(await readScheduleText('client', [site.id])).not.toContain(otherName);
  }
});

it("shows a client a schedule's name only if all of its past and present sites are theirs", async () => {
  const { org } = scenario;
  const depot = await createOtherSite();
  const name = 'Acme and Borealis weekly';
  await putSchedule({ name, siteIds: [org.site.id, depot.id] });
  expect(await readScheduleText('client', [org.site.id, depot.id])).toContain(name);
  expect(await readScheduleText('supervisor', [depot.id])).toContain(name);

  for (const siteIds of [[org.site.id, depot.id], [org.site.id]]) {
    await putSchedule({ name, siteIds });
    for (const site of [org.site, depot]) {
      expect(await readScheduleText('client', [site.id])).not.toContain(name);
    }
  }
});

it("hides a schedule's name after another client's site left it without a scheduled area", async () => {
  const { org } = scenario;
  const depot = await createOtherSite();
  const fields = { name: 'Acme and Borealis weekly', areaIds: [depot.area.id] };
  await putSchedule({ ...fields, siteIds: [org.site.id, depot.id] });
  await putSchedule({ ...fields, siteIds: [depot.id] });

  expect(await readScheduleText('client', [depot.id])).not.toContain(fields.name);
  expect(await readScheduleText('client', [org.site.id, depot.id])).toContain(fields.name);
});

it('names a shared schedule after its template once the client may read that', async () => {
  const { org } = scenario;
  const depot = await createOtherSite();
  await putSchedule({ siteIds: [org.site.id, depot.id] });
  const client = await org.createUser({ role: 'client', siteIds: [depot.id] });
  expect((await getCoverage({}, client)).schedules).toMatchObject([
    { name: 'Scheduled inspections' },
  ]);

  await uploadInspection(depot.area, '2027-01-19');

  expect((await getCoverage({}, client)).schedules).toMatchObject([{ name: org.template.name }]);
});

it('shows a client the reason of an excusal of all sites only if it excused a miss of theirs', async () => {
  const { org, scheduleId } = scenario;
  const depot = await createOtherSite();
  await putSchedule({ siteIds: [org.site.id, depot.id] });
  await uploadInspection(depot.area, '2027-01-05');
  const excusal = { from: '2027-01-10', to: '2027-01-10', reason: 'Strike at Acme' };
  await sendRequest('POST', `/schedules/${scheduleId}/excusals`, excusal);

  expect(await readScheduleText('client', [org.site.id])).toContain(excusal.reason);
  expect(await readScheduleText('client', [depot.id])).not.toContain(excusal.reason);
});

it("does not grow a schedule with each of one day's edits", async () => {
  const membershipCounts = [];
  for (let index = 0; index < 8; index++) {
    const area = index % 2 === 0 ? scenario.ward : scenario.lobby;
    membershipCounts.push((await putSchedule({ areaIds: [area.id] })).body.memberships.length);
  }
  expect(membershipCounts).toEqual([1, 2, 3, 3, 3, 3, 3, 3]);
  expect(await getCoverage()).toMatchObject({ missedCount: 2, dueCount: 1 });
});

it('refuses to count more than a million periods of sites in one call', async () => {
  const rows = Array.from({ length: 110 }, (_, index) => `Branch ${index},Hall`);
  await sendRequest('POST', '/admin/imports/areas', { text: ['Site,Area', ...rows].join('\n') });
  const { sites } = (await sendRequest('GET', '/sync/bootstrap')).body;
  const fields = { siteIds: sites.map(({ id }) => id), periodUnit: 'day', startDate: '2000-01-01' };
  const { body: schedule } = await putSchedule(fields);

  for (const request of [
    ['POST', '/schedules/preview', schedule],
    ['GET', '/reports/coverage?from=2000-01-01&to=2027-01-31'],
    ['GET', '/reports/coverage/export?from=2000-01-01&to=2027-01-31'],
  ]) {
    const { status, body } = await sendRequest(...request);
    expect([status, body.error.details[0].message]).toEqual([
      400,
      'Choose fewer days or fewer sites',
    ]);
  }
  expect((await getCoverage()).dueCount).toBe(112);
});

it('refuses a new schedule at the limit, and still accepts an edit', async () => {
  await putSchedule();
  await scenario.server.db.$client.query(
    `insert into schedules
     select copy.* from schedules, generate_series(2, 10000) as copy_index,
       jsonb_populate_record(schedules, jsonb_build_object('id', md5(copy_index::text))) as copy
     where schedules.id = $1`,
    [scenario.scheduleId],
  );
  expect((await putSchedule({ id: randomUUID() })).status).toBe(400);
  expect((await putSchedule({ name: 'Edited' })).status).toBe(200);
});
