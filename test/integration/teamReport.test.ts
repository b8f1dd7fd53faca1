import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { createTestOrganisation } from '../support/factories';
import { uploadInspection } from '../support/reportFixtures';
import { createTestClock } from '../support/testClock';
import { createTestServer } from '../support/testServer';

it("gives each inspector's figures at the reader's sites, without voided inspections", async () => {
  const server = await createTestServer({ clock: createTestClock('2027-01-07T20:00:00Z') });
  onTestFinished(server.close);
  const organisation = await createTestOrganisation(server);
  const { inspector, admin, site } = organisation;
  const otherArea = await organisation.createArea({
    siteId: (await organisation.createSite({ name: 'Other' })).id,
  });
  const uploadTimed = (durationSeconds, options) =>
    uploadInspection(server, organisation, {
      startedAt: server.clock.getTimestamp(-durationSeconds * 1000),
      ...options,
    });
  await uploadTimed(60, { ratings: [5, 5] });
  await uploadTimed(90, { ratings: [5, 4] });
  await uploadTimed(50_000, { ratings: [1, 0] });
  await uploadTimed(121, { area: otherArea });
  await uploadTimed(30, { area: otherArea, user: admin });
  const { id } = await uploadTimed(1, { ratings: [0, 0] });
  await server.db.execute(sql`update inspections set voided_at = now() where id = ${id}`);
  const listInspectors = async (user) =>
    (await server.request('GET', '/reports/inspectors?from=2027-01-07&to=2027-01-07', { user }))
      .body.inspectors;

  expect(await listInspectors(admin)).toMatchObject([
    { userId: inspector.id, inspectionCount: 4, averageScore: 75, medianDurationSeconds: 106 },
    { userId: admin.id, inspectionCount: 1, averageScore: 100, medianDurationSeconds: 30 },
  ]);
  const supervisor = await organisation.createUser({ role: 'supervisor', siteIds: [site.id] });
  expect(await listInspectors(supervisor)).toMatchObject([
    { userId: inspector.id, inspectionCount: 3, averageScore: 66.7, medianDurationSeconds: 90 },
  ]);
});
