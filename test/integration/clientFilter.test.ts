import { beforeAll, expect, it } from 'vitest';
import { decodeReply } from '../support/generatedReads';
import { CLIENT_NAME, createReviewScenario } from '../support/reviewScenario';
import { createTestServer } from '../support/testServer';

let scenario, siteSupervisor;
beforeAll(async () => {
  const server = await createTestServer();
  scenario = await createReviewScenario(server);
  const siteIds = [scenario.clinic.id, scenario.surgery.id];
  siteSupervisor = await scenario.org.createUser({ role: 'supervisor', name: 'Sam', siteIds });
  return server.close;
});

const readContent = async (path, query?, user?) =>
  decodeReply(await scenario.readPath(path, query, user));

it.each([
  '/reports',
  '/reports/overview',
  '/reports/failing-items',
  '/reports/workorders',
  '/reports/coverage',
  '/reports/coverage/export',
  '/reports/export',
  '/inspections',
  '/workorders',
  '/workorders/counts',
  '/workorders/export',
])("narrows %s to a client's sites, however the name is typed", async (path) => {
  const content = await readContent(path, { clientName: " elm's  TRUST" });
  expect(content).toEqual(await readContent(path, {}, siteSupervisor));
  expect(content).not.toEqual(await readContent(path));
});

it("finds nothing at a site that is not the client's", async () => {
  const query = { siteId: scenario.otherSite.id, clientName: CLIENT_NAME };
  expect(await readContent('/reports', query)).toMatchObject({ inspectionCount: 0, sites: [] });
  expect(await readContent('/reports/last-inspected', query)).toEqual({ areas: [] });
});

it("gives the last inspections of a client's areas without siteId, but needs one of the two", async () => {
  const path = '/reports/last-inspected';
  const listAreas = async (query) => (await readContent(path, query)).areas;
  const expected = [
    ...(await listAreas({ siteId: scenario.clinic.id })),
    ...(await listAreas({ siteId: scenario.surgery.id })),
  ];
  expect(expected).not.toEqual([]);
  expect(new Set(await listAreas({ clientName: CLIENT_NAME }))).toEqual(new Set(expected));
  await expect(scenario.readPath(path)).rejects.toThrow(/400.*siteId or clientName is required/);
});

it('compares December with November, without 31 October', async () => {
  const { previous } = await readContent('/reports', { clientName: CLIENT_NAME });
  expect(previous).toMatchObject({ from: '2026-11-01', to: '2026-11-30', inspectionCount: 3 });
});
