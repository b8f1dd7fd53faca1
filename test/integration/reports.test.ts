import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { inspections } from '../../apps/server/src/db/schema';
import { waitForBlockedQueries } from '../support/databaseFaults';
import { createTestOrganisation, type TestOrganisation } from '../support/factories';
import { uploadInspection } from '../support/reportFixtures';
import { createTestClock } from '../support/testClock';
import { createTestServer, type TestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const RANGE = { from: '2026-12-09', to: '2027-01-07' };

let server: TestServer;
beforeAll(async () => {
  server = await createTestServer({ clock: createTestClock('2027-01-07T20:00:00Z') });
  return server.close;
});

let organisation: TestOrganisation;
beforeEach(async () => {
  organisation = await createTestOrganisation(server, { timeZone: 'America/Toronto' });
});

const addInspection = (options = {}) => uploadInspection(server, organisation, options);

function requestReport(path, query = {}, user = organisation.supervisor) {
  return server.request('GET', `${path}?${new URLSearchParams({ ...RANGE, ...query })}`, { user });
}

async function listInspectionIds(query) {
  const { body } = await requestReport('/inspections', query);
  return body.inspections.map((inspection) => inspection.id);
}

describe('GET /reports', () => {
  it('averages the scores 70, 80 and 90 at one site as 80.0', async () => {
    for (const rating of [2, 3, 4]) await addInspection({ ratings: [5, rating] });

    const { body } = await requestReport('/reports', { templateId: '', siteId: '' });

    const metrics = { inspectionCount: 3, averageScore: 80, passRate: 66.7 };
    const lastInspectedAt = '2027-01-07T20:00:00.000Z';
    expect(body).toEqual({
      ...metrics,
      areaCount: 1,
      inspectedAreaCount: 1,
      skippedAreas: [],
      sites: [
        {
          ...metrics,
          areaCount: 1,
          inspectedAreaCount: 1,
          siteId: organisation.site.id,
          name: 'Test site',
          lastInspectedAt,
          previousAverageScore: null,
          groups: [],
          areas: [{ ...metrics, areaId: organisation.area.id, name: 'Test area', lastInspectedAt }],
        },
      ],
      days: [{ ...metrics, date: '2027-01-07' }],
      previous: {
        from: '2026-11-09',
        to: '2026-12-08',
        inspectionCount: 0,
        averageScore: null,
        passRate: null,
      },
    });
  });

  it('divides the range from the period before it at local midnight', async () => {
    await addInspection({ ratings: [0, 0], submittedAt: '2026-11-08T23:59:59.999-05:00' });
    await addInspection({ ratings: [3, 3], submittedAt: '2026-12-08T23:59:59.999-05:00' });
    await addInspection({ ratings: [5, 4], submittedAt: '2026-12-09T00:00:00.000-05:00' });

    expect((await requestReport('/reports')).body).toMatchObject({
      days: [{ date: '2026-12-09' }],
      sites: [{ averageScore: 90, previousAverageScore: 60 }],
      previous: { inspectionCount: 1, averageScore: 60, passRate: 0 },
    });
  });

  it('lists sites worst first, then unarchived sites with no inspections in the range', async () => {
    const addSite = async (name, archived, options) => {
      const site = await organisation.createSite({ name, archived });
      await addInspection({ area: await organisation.createArea({ siteId: site.id }), ...options });
    };
    const submittedAt = '2025-05-01T12:00:00.000Z';
    await addInspection();
    await addSite('Idle', false, { submittedAt });
    await addSite('Archived and idle', true, { submittedAt });
    await addSite('Archived and inspected', true, { ratings: [0, 0] });

    expect((await requestReport('/reports')).body.sites).toMatchObject([
      { name: 'Archived and inspected', averageScore: 0 },
      { name: 'Test site', averageScore: 100 },
      { name: 'Idle', averageScore: null, lastInspectedAt: submittedAt, areas: [] },
    ]);
  });

  it('counts the inspected areas, and lists those that only the period before inspected', async () => {
    const siteId = organisation.site.id;
    const theatre = await organisation.createArea({ siteId, typeName: 'Theatre' });
    const closedWard = await organisation.createArea({ siteId, archived: true });
    await organisation.createArea({ siteId, typeName: 'theatre', name: 'Never inspected' });
    const submittedAt = '2026-11-20T12:00:00Z';
    for (const area of [organisation.area, theatre, closedWard]) {
      await addInspection({ area, ratings: [5, 4], submittedAt });
    }
    await addInspection({ area: theatre, ratings: [4, 4], submittedAt });
    await addInspection();

    const counts = { areaCount: 3, inspectedAreaCount: 1 };
    expect((await requestReport('/reports')).body).toMatchObject({
      ...counts,
      sites: [counts],
      skippedAreas: [{ siteId, areaId: theatre.id, averageScore: 85, inspectionCount: 2 }],
    });
    const november = await requestReport('/reports', { from: '2026-11-01', to: '2026-11-30' });
    expect(november.body).toMatchObject({ areaCount: 4, inspectedAreaCount: 3 });
    const { id: templateId } = await organisation.createTemplate({ areaTypes: ['Theatre'] });
    const theatres = await requestReport('/reports', { templateId });
    expect(theatres.body).toMatchObject({ areaCount: 2, inspectedAreaCount: 0 });
  });

  it('abridges the overview above maxAreaCount, and keeps every figure', async () => {
    const siteId = organisation.site.id;
    for (let number = 1; number <= 21; number++) {
      const area = await organisation.createArea({ siteId, name: 'Room', code: `R${number}` });
      const ratings = number === 21 ? [1, 1] : [5, 5];
      await addInspection({ area, ratings, submittedAt: '2026-11-20T12:00:00Z' });
    }
    for (const code of ['B10', 'B9']) {
      const area = await organisation.createArea({ siteId, name: 'Bath', code, groupName: 'East' });
      await addInspection({ area, ratings: [2, 2] });
    }

    const overview = (await requestReport('/reports/overview', { maxAreaCount: 24 })).body;
    const abridged = (await requestReport('/reports/overview', { maxAreaCount: 23 })).body;

    expect(overview).toMatchObject({
      isAbridged: false,
      hasGroups: true,
      averageScore: 40,
      skippedAreaCount: 21,
      sites: [{ areaCount: 24, lowestArea: { name: 'Bath (B9)' } }],
    });
    expect(overview.sites[0].areas).toHaveLength(24);
    expect(overview.lowestAreas.map(({ name }) => name).sort()).toEqual([
      'Bath (B10)',
      'Bath (B9)',
    ]);
    expect(overview.skippedAreas).toHaveLength(21);
    expect(overview.skippedAreas[0]).toMatchObject({ name: 'Room (R21)', averageScore: 20 });
    expect((await requestReport('/reports/overview')).body).toEqual(overview);
    expect(abridged).toEqual({
      ...overview,
      isAbridged: true,
      sites: [{ ...overview.sites[0], areas: [], groups: [] }],
      skippedAreas: overview.skippedAreas.slice(0, 20),
    });
  });

  it('answers the widest range, with an inspection from a phone whose clock was far off', async () => {
    await addInspection({ submittedAt: '1969-12-31T23:00:00-05:00' });
    await addInspection();

    const { body } = await requestReport('/reports', { from: '1900-01-01', to: '9998-12-31' });

    expect(body.days).toMatchObject([{ date: '1969-12-31' }, { date: '2027-01-07' }]);
  });

  it('keeps its days equal to its total when an inspection commits between its queries', async () => {
    const { db } = server.context;
    const { id } = await addInspection();
    const [row] = await db.select().from(inspections).where(eq(inspections.id, id));

    const { pendingReply } = await db.transaction(async (transaction) => {
      // Blocks the query that reads areas, until the others have released their connections.
      await transaction.execute(sql`lock table areas`);
      await transaction.insert(inspections).values({ ...row, id: randomUUID() });
      const pendingReply = requestReport('/reports');
      await waitForBlockedQueries(db, 1);
      await waitUntil(() => db.$client.totalCount - db.$client.idleCount === 2);
      return { pendingReply };
    });

    expect((await pendingReply).body).toMatchObject({
      inspectionCount: 2,
      days: [{ inspectionCount: 2 }],
    });
  });
});

describe('GET /reports/last-inspected', () => {
  it('gives the latest matching inspection of each area of the site, up to the day `to`', async () => {
    const { site, area, template } = organisation;
    const otherSite = await organisation.createSite();
    const lastInspectedAt = '2025-05-01T12:00:00.000Z';
    const submittedAt = '2025-06-01T12:00:00Z';
    await addInspection({ submittedAt: '2024-01-01T12:00:00Z' });
    await addInspection({ submittedAt: lastInspectedAt });
    await addInspection({ submittedAt, template: await organisation.createTemplate() });
    await addInspection({
      submittedAt,
      area: await organisation.createArea({ siteId: otherSite.id }),
    });
    await addInspection();

    const query = { siteId: site.id, templateId: template.id, to: '2027-01-06' };
    const { body } = await requestReport('/reports/last-inspected', query);

    expect(body).toEqual({ areas: [{ areaId: area.id, lastInspectedAt }] });
  });
});

describe('GET /reports/failing-items', () => {
  it('counts an item out of the inspections whose template version has it', async () => {
    const { template, admin } = organisation;
    const [keptItem, removedItem] = template.items;
    await addInspection({ ratings: [1, 2] });
    await addInspection({ ratings: [0, null] });
    await addInspection({ ratings: [5, 5] });
    await addInspection({ ratings: [0, 0], submittedAt: '2026-01-01T00:00:00Z' });
    const items = [
      { ...keptItem, label: 'Renamed' },
      { ...removedItem, id: randomUUID(), label: 'Added' },
    ];
    const edit = await server.request('PUT', `/admin/templates/${template.id}`, {
      user: admin,
      body: { ...template, items },
    });
    await addInspection({ template: edit.body, ratings: [4, 3] });

    const { body } = await requestReport('/reports/failing-items');

    expect(body.items).toMatchObject([
      { label: 'Renamed', templateName: 'Test template', failedCount: 2, inspectionCount: 4 },
      { label: 'Added', failedCount: 1, inspectionCount: 1 },
      { label: 'Item 2', failedCount: 1, inspectionCount: 3 },
    ]);
    for (const { templateId, itemId, failedCount } of body.items) {
      expect(await listInspectionIds({ templateId, failingItemId: itemId })).toHaveLength(
        failedCount,
      );
    }
    expect((await requestReport('/reports/failing-items', { limit: 1 })).body.items).toHaveLength(
      1,
    );
  });

  it('separates templates that share an item id', async () => {
    const copy = await organisation.createTemplate({
      name: 'Copy',
      items: organisation.template.items,
    });
    for (const template of [copy, copy, organisation.template])
      await addInspection({ template, ratings: [0, 5] });

    expect((await requestReport('/reports/failing-items')).body.items).toMatchObject([
      { templateName: 'Copy', failedCount: 2, inspectionCount: 2 },
      { templateName: 'Test template', failedCount: 1, inspectionCount: 1 },
    ]);
  });
});

describe('GET /inspections', () => {
  it('pages newest first with no gap or repeat, across equal times and a new upload', async () => {
    const inspections = [];
    for (const hour of [10, 11, 11, 11, 11, 12]) {
      inspections.push(await addInspection({ submittedAt: `2027-01-05T${hour}:00:00Z` }));
    }

    const pages = [];
    for (let cursor = ''; cursor !== null; cursor = pages.at(-1).nextCursor) {
      pages.push((await requestReport('/inspections', { limit: 2, cursor })).body);
      await addInspection();
    }

    const getKey = ({ submittedAt, id }) => submittedAt + id;
    expect(pages).toHaveLength(3);
    expect(pages.flatMap((page) => page.inspections.map(getKey))).toEqual(
      inspections.map(getKey).sort().reverse(),
    );
  });

  it('narrows by each filter', async () => {
    const site = await organisation.createSite();
    const area = await organisation.createArea({ siteId: site.id });
    const template = await organisation.createTemplate();
    const user = organisation.supervisor;
    const passing = await addInspection({ submittedAt: '2020-01-01T12:00:00Z' });
    const failing = await addInspection({ area, template, user, ratings: [1, 5] });

    for (const [filter, expected] of [
      [{}, [failing, passing]],
      [{ siteId: site.id }, [failing]],
      [{ areaId: organisation.area.id }, [passing]],
      [{ templateId: template.id }, [failing]],
      [{ inspectorId: user.id }, [failing]],
      [{ band: 'pass' }, [passing]],
      [{ band: 'fail' }, [failing]],
      [{ failingItemId: template.items[1].id }, []],
      [{ from: '2020-01-02' }, [failing]],
      [{ to: '2020-01-01' }, [passing]],
    ]) {
      const ids = await listInspectionIds({ from: '', to: '', ...filter });
      expect(ids, JSON.stringify(filter)).toEqual(expected.map((inspection) => inspection.id));
    }
    expect((await requestReport('/inspections')).body.inspections).toMatchObject([
      { scorePercent: 60, passed: false, failingItemCount: 1, emailStatus: 'sent' },
    ]);
  });

  it.each([{ cursor: 'nonsense' }, { limit: 0 }, { limit: 201 }])(
    'returns 400 for %j',
    async (query) => {
      expect((await requestReport('/inspections', query)).status).toBe(400);
    },
  );
});

describe.each(['/reports', '/reports/failing-items', '/reports/export', '/inspections'])(
  'GET %s',
  (path) => {
    it('is for admins and supervisors only', async () => {
      const { admin, supervisor, inspector, assignee } = organisation;
      const replies = await Promise.all(
        [admin, supervisor, inspector, assignee, null].map((user) => requestReport(path, {}, user)),
      );
      expect(replies.map((reply) => reply.status)).toEqual([200, 200, 403, 403, 401]);
    });

    it('returns 400 that names a reversed range, an impossible date or a malformed id', async () => {
      for (const [name, value] of [
        ['to', '2026-12-08'],
        ['from', '2026-02-30'],
        ['siteId', 'north'],
      ]) {
        const { status, body } = await requestReport(path, { [name]: value });
        expect([status, body.error.details[0].path]).toEqual([400, name]);
      }
    });

    it("is not affected by another organisation's records, even with the same ids", async () => {
      await addInspection({ ratings: [1, 5] });
      const expected = (await requestReport(path)).bytes.toString();

      const other = await createTestOrganisation(server);
      await other.createSite({ ...organisation.site, name: 'Other' });
      await uploadInspection(server, other, {
        area: await other.createArea({
          ...organisation.area,
          name: 'Other',
          labelToken: randomUUID(),
        }),
        template: await other.createTemplate({ ...organisation.template, name: 'Other' }),
        ratings: [0, 0],
      });

      expect((await requestReport(path)).bytes.toString()).toBe(expected);
    });
  },
);
