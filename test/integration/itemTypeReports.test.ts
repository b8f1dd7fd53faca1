import { beforeAll, expect, it } from 'vitest';
import { createItemTypeFixture } from '../support/itemTypeFixtures';
import { uploadInspection } from '../support/reportFixtures';
import { createTestClock } from '../support/testClock';
import { createTestServer } from '../support/testServer';

const RANGE = 'from=2027-01-01&to=2027-01-31';

let server;
beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock('2027-01-20T12:00:00Z') });
  return server.close;
});

it('counts the reasons of failing answers only, most frequent first', async () => {
  const { organisation, template, createResults } = await createItemTypeFixture(server);
  for (const mirrors of [
    { rating: 0, reasons: ['Streaks', 'Dust'] },
    { rating: 1, reasons: ['Dust'] },
    { rating: 1 },
    { rating: 2, reasons: ['Streaks'] },
  ]) {
    await uploadInspection(server, organisation, { template, results: createResults({ mirrors }) });
  }

  const { body } = await server.request('GET', `/reports/failing-items?${RANGE}`, {
    user: organisation.admin,
  });

  expect(body.items).toMatchObject([
    { label: 'Freezer', failedCount: 4, reasons: [] },
    {
      label: 'Mirrors',
      failedCount: 3,
      reasons: [
        { reason: 'Dust', count: 2 },
        { reason: 'Streaks', count: 1 },
      ],
    },
  ]);
});

it('gives a subtotal for each group, over its inspections and in walking order', async () => {
  const { organisation } = await createItemTypeFixture(server);
  const areaIds = [];
  for (const [groupName, code, ratings] of [
    ['Floor 10', null, [1]],
    ['Floor 2', 'R10', [2]],
    ['Floor 2', 'R9', [5, 5]],
    [null, null, [3]],
  ]) {
    const area = await organisation.createArea({ siteId: organisation.site.id, groupName, code });
    areaIds.push(area.id);
    for (const rating of ratings)
      await uploadInspection(server, organisation, { area, ratings: [rating] });
  }

  const { body } = await server.request('GET', `/reports?${RANGE}`, { user: organisation.admin });

  expect(body.sites[0].groups).toMatchObject([
    {
      groupName: 'Floor 2',
      areaIds: [areaIds[2], areaIds[1]],
      inspectionCount: 3,
      averageScore: 80,
    },
    { groupName: 'Floor 10', areaIds: [areaIds[0]], averageScore: 20 },
    { groupName: null, areaIds: [areaIds[3]], averageScore: 60 },
  ]);
});

it("gives an area's readings oldest first, by their own version's limits and unit", async () => {
  const { organisation, template: firstVersion, itemIds } = await createItemTypeFixture(server);
  const { admin, area, site } = organisation;
  async function changeWaterItem(changes) {
    const body = {
      ...firstVersion,
      items: [firstVersion.items[0], { ...firstVersion.items[1], ...changes }],
    };
    return (await server.request('PUT', `/admin/templates/${body.id}`, { user: admin, body })).body;
  }
  const uploadReading = (template, date, value, options = {}) =>
    uploadInspection(server, organisation, {
      template,
      submittedAt: `${date}T09:00:00Z`,
      results: [
        { itemId: itemIds.mirrors, rating: 2 },
        { itemId: itemIds.water, value },
      ],
      ...options,
    });
  await uploadReading(await changeWaterItem({ maxValue: 50 }), '2027-01-05', 45);
  await uploadReading(await changeWaterItem({ unit: '°F', maxValue: 120 }), '2027-01-06', 110);
  await uploadReading(firstVersion, '2027-01-02', 45);
  await uploadReading(firstVersion, '2027-01-03', null);
  await uploadReading(firstVersion, '2026-12-31', 1);
  await uploadReading(firstVersion, '2027-01-04', 2, {
    area: await organisation.createArea({ siteId: site.id }),
  });
  const getReadings = async (user) =>
    (await server.request('GET', `/reports/readings?${RANGE}&areaId=${area.id}`, { user })).body;

  expect(await getReadings(admin)).toMatchObject({
    isTruncated: false,
    series: [
      { label: 'Hot water', unit: '°F', readings: [{ value: 110, isFailing: false }] },
      {
        unit: '°C',
        maxValue: 50,
        readings: [
          { submittedAt: '2027-01-02T09:00:00.000Z', value: 45, isFailing: true },
          { submittedAt: '2027-01-05T09:00:00.000Z', value: 45, isFailing: false },
        ],
      },
    ],
  });
  const outsider = await organisation.createUser({ role: 'supervisor', siteIds: [] });
  expect((await getReadings(outsider)).series).toEqual([]);
});
