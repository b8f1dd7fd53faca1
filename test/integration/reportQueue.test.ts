import times from 'lodash/times.js';
import { expect, it, onTestFinished } from 'vitest';
import { createTestOrganisation } from '../support/factories';
import { createTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const REPORT_COUNT = 15;

it('leaves connections to other calls while many slow reports wait, and answers them all', async () => {
  let arrivedCount = 0;
  const server = await createTestServer({
    configureApp: (app) => app.addHook('preHandler', async () => void arrivedCount++),
  });
  onTestFinished(server.close);
  const { supervisor, admin } = await createTestOrganisation(server);
  const pool = server.db.$client;
  const lockHolder = await pool.connect();
  await lockHolder.query('begin; lock table inspections');

  const replies = times(REPORT_COUNT, () =>
    server.request('GET', '/reports/failing-items?from=2000-01-01&to=2027-01-01', {
      user: supervisor,
    }),
  );
  try {
    await waitUntil(() => arrivedCount === REPORT_COUNT);
    expect((await server.request('GET', '/auth/session', { user: admin })).status).toBe(200);
    // The lock's connection, and one for each running report.
    await waitUntil(() => pool.totalCount - pool.idleCount === 3);
  } finally {
    await lockHolder.query('rollback');
    lockHolder.release();
  }

  expect((await Promise.all(replies)).map(({ status }) => status)).toEqual(
    Array(REPORT_COUNT).fill(200),
  );
});
