import { getRecentDateRange, LIMITS } from '@tallywalk/core';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { workOrders } from '../../apps/server/src/db/schema';
import { createFakeClock } from '../support/fakeClock';
import {
  createWorkOrder,
  fillDraft,
  signInPhone,
  submitInspection,
} from '../support/phoneFixtures';
import { createPhoneScenario } from '../support/phoneScenario';
import { createTestServer } from '../support/testServer';

let server;
let scenario;

beforeAll(async () => {
  server = await createTestServer({ clock: createFakeClock() });
  scenario = await createPhoneScenario(server);
});
afterAll(() => server.close());

it("takes a voided inspection out of its author's and a colleague's figures", async () => {
  const { org, area, target, openPhone, syncPhone } = scenario;
  const earlierId = crypto.randomUUID();
  const range = getRecentDateRange(30, server.clock.getTimeMs(), 'UTC');
  await server.request('PUT', `/inspections/${earlierId}`, {
    user: org.inspector,
    body: org.createInspectionBody({ area, submittedAt: `${range.from}T15:00Z` }),
  });
  const phones = [await openPhone(org.inspector), await openPhone(org.supervisor)];
  const id = await submitInspection(phones[0], target, { ratings: [1, 1] });
  for (const phone of phones) {
    await syncPhone(phone);
    expect(phone.getInspections().getLastInspection(area.id).id).toBe(id);
  }

  await server.request('POST', `/inspections/${id}/void`, {
    user: org.supervisor,
    body: { reason: 'Wrong room' },
  });

  for (const phone of phones) {
    await syncPhone(phone);
    expect(phone.getReports().getReport(range).report).toMatchObject({
      inspectionCount: 1,
      averageScore: 100,
    });
    expect(phone.getInspections().getLastInspection(area.id).id).toBe(earlierId);
    expect(phone.getInspections().recentInspections[0]).toMatchObject({
      id,
      voidReason: 'Wrong room',
    });
  }
});

it('promises no e-mail of an inspection that was voided while its author was signed out', async () => {
  const { org, target, openPhone, syncPhone } = scenario;
  const email = 'ana@example.org';
  const site = await org.createSite();
  await server.request('PUT', `/admin/sites/${site.id}`, {
    user: org.admin,
    body: {
      name: 'Depot',
      recipientEmails: [email],
      recipientSettings: [{ email, deliveryMode: 'daily' }],
    },
  });
  const area = await org.createArea({ siteId: site.id });
  const phone = await openPhone(org.inspector);
  const id = await submitInspection(phone, { ...target, siteId: site.id, areaId: area.id });
  await syncPhone(phone);
  const getInspection = () => phone.getInspections().getInspection(id);
  expect(getInspection().recipients).toEqual([{ email, status: 'pending', isInSummary: true }]);
  await phone.getSession().signOut();
  await server.request('POST', `/inspections/${id}/void`, {
    user: org.supervisor,
    body: { reason: 'Wrong room' },
  });
  // History has item results and recipients only for the newest inspections.
  const limitSpy = vi.spyOn(LIMITS, 'cachedInspectionDetailCount', 'get').mockReturnValue(1);
  onTestFinished(() => limitSpy.mockRestore());
  await server.clock.advanceTime(1000);
  await server.request('PUT', `/inspections/${crypto.randomUUID()}`, {
    user: org.supervisor,
    body: org.createInspectionBody({ area }),
  });

  await signInPhone(phone, org.inspector);
  await syncPhone(phone);

  expect(getInspection()).toMatchObject({ voidReason: 'Wrong room', recipients: [] });
});

it('marks an order from an internal draft, which reaches the server first', async () => {
  const { org, target, openPhone, syncPhone } = scenario;
  const template = await org.createTemplate({ isInternal: true });
  const phone = await openPhone(org.inspector);
  const inspectionId = await fillDraft(
    phone,
    { ...target, templateId: template.id },
    { ratings: [0, 5] },
  );

  const id = createWorkOrder(phone, org, {
    siteId: target.siteId,
    inspectionId,
    itemId: template.items[0].id,
  });
  await syncPhone(phone);

  expect(await server.db.select().from(workOrders)).toMatchObject([
    { id, isInspectionInternal: true },
  ]);
});
