import {
  findSiteRule,
  getRecentDateRange,
  indexById,
  MINUTE_MS,
  WORK_ORDER_STATUSES,
} from '@tallywalk/core';
import { extractText } from 'unpdf';
import { afterEach, beforeEach, expect, test } from 'vitest';
import {
  areas,
  inspections,
  organisations,
  users,
  workOrders,
} from '../../apps/server/src/db/schema';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { runRecipientEmailJob } from '../../apps/server/src/features/recipient-emails/recipientEmailJob';
import { loadDemoData } from '../../dev/demo/loadDemoData';
import { DEMO_USERS, getDemoLogin, LISTED_LOGINS } from '../../dev/demo/users';
import { createEmptyOrganisation } from '../support/factories';
import { sendDueEmails } from '../support/outbox';
import { createTestServer } from '../support/testServer';

let server;
beforeEach(async () => {
  server = await createTestServer();
});
afterEach(() => server.close());

const loadDemo = () => loadDemoData(server.database.url, 'America/Toronto');

async function sendReviews() {
  await runRecipientEmailJob(server.context);
  return (await sendDueEmails(server)).filter(({ attachments }) => attachments);
}

test('loads once, with a login for each role, no unsent e-mail, an order about to escalate and a review at each start', async () => {
  const startTimeMs = Date.now();
  expect([await loadDemo(), await loadDemo()]).toEqual([true, true]);

  expect(await server.db.$count(organisations)).toBe(1);
  for (const [, userKey] of LISTED_LOGINS) {
    const { role, siteNames } = DEMO_USERS[userKey];
    const reply = await server.request('POST', '/auth/login', { body: getDemoLogin(userKey) });
    expect(reply.body.user).toMatchObject({ role, hasAllSites: !siteNames });
    expect(reply.body.user.siteIds).toHaveLength(siteNames?.length ?? 0);
  }
  const orders = await server.db.select().from(workOrders);
  expect(new Set(orders.map(({ status }) => status))).toEqual(new Set(WORK_ORDER_STATUSES));
  expect(orders.find(({ status }) => status === 'in_progress').escalationLevel).toBe(2);

  const admin = (await server.request('POST', '/auth/login', { body: getDemoLogin('admin') })).body;
  const canteen = (await server.db.select().from(areas)).find(({ name }) => name === 'Canteen');
  const readingsPath = `/reports/readings?areaId=${canteen.id}&from=2000-01-01&to=2999-01-01`;
  const [{ readings }] = (await server.request('GET', readingsPath, { user: admin })).body.series;
  expect(canteen).toMatchObject({ groupName: 'Block A', typeName: 'Kitchen' });
  expect(new Set(readings.map(({ isFailing }) => isFailing))).toEqual(new Set([true, false]));

  const setup = (await server.request('GET', '/sync/bootstrap', { user: admin })).body;
  const indexes = {
    siteById: indexById(setup.sites),
    escalationRuleById: indexById(setup.escalationRules),
  };
  expect(setup.sites.filter(({ id }) => !findSiteRule({ ...setup, ...indexes }, id))).toEqual([]);

  const login = await server.request('POST', '/auth/login', { body: getDemoLogin('admin') });
  const range = getRecentDateRange(30, server.clock.getTimeMs(), 'America/Toronto');
  const coveragePath = `/reports/coverage?${new URLSearchParams(range)}`;
  const { body: coverage } = await server.request('GET', coveragePath, { user: login.body });
  expect(coverage.missedCount).toBeGreaterThan(0);
  expect(coverage.schedules.map(({ dueOn }) => dueOn)).toContain(range.to);

  server.clock.setTime(startTimeMs);
  expect(await runEscalations(server.context)).toBe(0);
  server.clock.advanceTime(5 * MINUTE_MS);
  expect(await sendDueEmails(server)).toEqual([]);
  expect(await runEscalations(server.context)).toBe(1);

  const reviews = await sendReviews();
  expect(reviews).toMatchObject([
    { to: 'facilities@harbour.example', attachments: [{ contentType: 'application/pdf' }] },
  ]);
  const pdf = new Uint8Array(reviews[0].attachments[0].content);
  expect((await extractText(pdf)).text.join()).toMatch(/Fridge temperature[^]*Before[^]*After/);

  await loadDemo();
  expect(await sendReviews()).toHaveLength(1);
});

test('adds nothing to a database that has an organisation', async () => {
  await createEmptyOrganisation(server);

  expect(await loadDemo()).toBe(false);
  expect(await server.db.$count(organisations)).toBe(1);
});

test('leaves the database empty when loading fails part-way', async () => {
  await server.db.execute('alter table inspections add check (passed)');

  await expect(loadDemo()).rejects.toThrow();

  for (const table of [organisations, users, inspections]) {
    expect(await server.db.$count(table)).toBe(0);
  }
});
