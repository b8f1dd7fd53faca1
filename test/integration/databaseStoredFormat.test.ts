import { randomBytes, randomUUID } from 'node:crypto';
import { buildCreateWrite, buildNoteWrite, buildTransitionWrite, HOUR_MS } from '@tallywalk/core';
import mapKeys from 'lodash/mapKeys.js';
import omit from 'lodash/omit.js';
import snakeCase from 'lodash/snakeCase.js';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { workOrders } from '../../apps/server/src/db/schema';
import { runEscalations } from '../../apps/server/src/features/escalation/escalationJob';
import { createWriteContext, signIn } from '../support/factories';
import { createFeedReader } from '../support/feedReader';
import { sendDueEmails } from '../support/outbox';
import {
  expectNoCredentials,
  expectStoredReplies,
  restoreFixture,
} from '../support/storedFixtures';
import { HISTORY_CASES, replayHistory } from '../support/timelinessCases';

test('reads and continues a database written by release 1.0.0', async () => {
  const { server, replies } = await restoreFixture('1.0.0');
  await expectNoCredentials(server);

  const admin = replies['/sync/bootstrap'].users.find(({ role }) => role === 'admin');
  const user = await signIn(server, { ...admin });
  await expectStoredReplies(server, user, replies);

  const pages = await (await createFeedReader(server, user)).readPages();
  const [order] = pages.flatMap((page) => page.workOrders);
  expect(order).toMatchObject({ status: 'in_progress', escalationLevel: 1 });
  expect(pages.flatMap((page) => page.inspections)).toMatchObject([
    { scorePercent: 80, passed: true },
  ]);
  for (const query of ['', '?size=thumbnail']) {
    const { bytes } = await server.request('GET', `/photos/${order.photoIds[0]}${query}`, { user });
    expect(await sharp(bytes).metadata()).toMatchObject({ width: 64, height: 48 });
  }

  // One message for the note, and three for the escalation.
  expect(await sendDueEmails(server)).toMatchObject(
    Array(4).fill({ subject: expect.stringContaining(order.title) }),
  );

  server.clock.advanceTime(HOUR_MS);
  await runEscalations(server.context);
  const body = buildTransitionWrite(
    order,
    { transition: 'complete', note: 'Closer replaced' },
    createWriteContext(server),
  );
  await signIn(server, user);
  const completion = await server.request('PUT', `/workorders/${order.id}`, { user, body });
  expect(completion.body).toMatchObject({ status: 'completed', escalationLevel: 2 });
});

test('accepts the re-sends of release 1.0.0 with no conflict and no new template version', async () => {
  const { server, replies } = await restoreFixture('1.0.0');
  const { users, templates } = replies['/sync/bootstrap'];
  const inspection = Object.values(replies).find((reply) => reply.results);
  const putAs = async (userId, path, body) => {
    const user = await signIn(server, { ...users.find(({ id }) => id === userId) });
    return (await server.request('PUT', `${path}/${body.id}`, { user, body })).body;
  };

  expect(await putAs(inspection.inspectorId, '/inspections', inspection)).toMatchObject({
    results: inspection.results.map((result) => ({
      ...result,
      value: null,
      reasons: [],
      staffNote: '',
    })),
    items: inspection.items.map((item) => ({ ...item, type: 'rating', isCritical: false })),
    failedCriticalItemIds: [],
    isPartial: true,
  });
  const admin = users.find(({ role }) => role === 'admin');
  expect(await putAs(admin.id, '/admin/templates', templates[0])).toMatchObject(templates[0]);
});

test('keeps a link that release 1.0.0 sent working, and stores only its hash', async () => {
  const token = randomBytes(32).toString('base64url');
  const { server } = await restoreFixture(
    '1.0.0',
    `update public.email_deliveries set link_token = '${token}'
     where recipient_email = 'client@example.org'`,
  );

  expect((await server.request('GET', `/r/${token}`)).status).toBe(200);
  const { rows } = await server.db.execute(
    'select t::text from email_deliveries t union all select t::text from email_link_tokens t',
  );
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('keeps a status that release 1.0.0 stored and a replay contradicts', async () => {
  // That release let a second start, made from an outdated copy, undo the completion.
  const transitions = [
    { fromStatus: 'in_progress', toStatus: 'completed', completionNote: 'Oiled' },
    { fromStatus: 'open', toStatus: 'in_progress' },
  ].map((fields) =>
    JSON.stringify({ ...fields, id: randomUUID(), at: '2026-06-01T09:21:00.000Z' }),
  );
  const { server, replies } = await restoreFixture(
    '1.0.0',
    `update public.work_orders set completion_note = 'Oiled', events = events
       || ((events -> 1) || '${transitions[0]}') || ((events -> 1) || '${transitions[1]}')`,
  );
  const admin = replies['/sync/bootstrap'].users.find(({ role }) => role === 'admin');
  const user = await signIn(server, { ...admin });
  const [order] = (await server.request('GET', '/workorders', { user })).body.workOrders;
  async function sendWrite(buildWrite, input) {
    const body = buildWrite(order, input, createWriteContext(server));
    return (await server.request('PUT', `/workorders/${order.id}`, { user, body })).body;
  }

  expect(order.status).toBe('in_progress');
  expect((await sendWrite(buildNoteWrite, { text: 'Still loose' })).status).toBe('in_progress');
  expect(
    await sendWrite(buildTransitionWrite, { transition: 'complete', note: 'Replaced' }),
  ).toMatchObject({ status: 'completed', completionNote: 'Replaced' });
});

test('derives accepted invitations and ended inspector roles from the data of release 1.0.0', async () => {
  const { server } = await restoreFixture(
    '1.0.0',
    `update public.users set password_hash = md5(random()::text) where role <> 'inspector';
     update public.email_deliveries set kind = 'invitation', status = 'sent'
       where kind = 'escalation' and recipient_email not like 'assignee%';
     update public.users set role = 'assignee' where role = 'inspector'`,
  );
  const listNames = async (condition) =>
    (await server.db.execute(`select name from users where ${condition}`)).rows;
  expect(await listNames('is_password_from_link')).toEqual([{ name: 'Test supervisor' }]);
  expect(await listNames('inspector_role_ended_at is not null')).toEqual([
    { name: 'Test inspector' },
  ]);
});

test('takes every site from the assignees of release 1.0.0, and accepts their queued work', async () => {
  const siteId = randomUUID();
  const { server, replies } = await restoreFixture(
    '1.0.0',
    `insert into public.sites (org_id, id, name, recipient_emails)
     select id, '${siteId}', 'Depot', '{}' from public.organisations`,
  );
  const { users, sites } = replies['/sync/bootstrap'];
  const user = await signIn(server, { ...users.find(({ role }) => role === 'assignee') });
  const { bootstrap, readInspectionIds } = await createFeedReader(server, user);

  for (const { role, hasAllSites } of bootstrap.users)
    expect(hasAllSites, role).toBe(role !== 'assignee');
  // The site of their one work order.
  expect(bootstrap.sites).toMatchObject([{ id: sites[0].id, recipientEmails: [] }]);
  expect(await readInspectionIds()).toEqual([]);

  const id = randomUUID();
  const fields = { title: 'Leak', priority: 'low', siteId, assigneeId: user.id };
  const body = buildCreateWrite(
    { ...fields, dueAt: server.clock.getTimestamp() },
    createWriteContext(server),
  );
  expect((await server.request('PUT', `/workorders/${id}`, { user, body })).body).toEqual({ id });
});

test('derives the on-time fields from the histories of release 1.0.0', async () => {
  const rows = HISTORY_CASES.map(([title, steps]) => {
    const order = replayHistory(steps);
    const events = order.events.map((event) => omit(event, 'hasEffect', 'statusBefore'));
    return mapKeys({ ...order, id: randomUUID(), title, events }, (_, field) => snakeCase(field));
  });
  const { server } = await restoreFixture(
    '1.0.0',
    `insert into public.work_orders
     select * from jsonb_populate_recordset(null::public.work_orders, '${JSON.stringify(rows)}')`,
  );
  const orders = await server.db.select().from(workOrders);
  for (const [title, , expected] of HISTORY_CASES) {
    expect(
      orders.find((order) => order.title === title),
      title,
    ).toMatchObject(expected);
  }
});

test('numbers the work orders of release 1.0.0 by age, and takes none of their photos as proof', async () => {
  const { server, replies } = await restoreFixture(
    '1.0.0',
    `insert into public.work_orders
     select copy.* from public.work_orders original, jsonb_populate_record(original, jsonb_build_object(
       'id', gen_random_uuid(), 'created_at', '2020-01-01Z', 'status', 'completed')) as copy`,
  );
  const admin = replies['/sync/bootstrap'].users.find(({ role }) => role === 'admin');
  const user = await signIn(server, { ...admin });
  const { workOrders } = (await server.request('GET', '/workorders', { user })).body;
  expect(workOrders).toMatchObject([
    { number: 2, seenAt: expect.any(String), completedAt: null },
    { number: 1, completedAt: expect.any(String), proofPhotoIds: [] },
  ]);
  const body = { ...workOrders[0], status: 'open', events: [] };
  const reply = await server.request('PUT', `/workorders/${crypto.randomUUID()}`, { user, body });
  expect(reply.body.number).toBe(3);
});

test('gives the planner statistics for the columns that it adds to release 1.0.0', async () => {
  const { server } = await restoreFixture('1.0.0');
  const { rows } = await server.db.execute(
    "select null_frac from pg_stats where (tablename, attname) = ('inspections', 'voided_at')",
  );
  expect(rows).toEqual([{ null_frac: 1 }]);
});
