import { DAY_MS, MINUTE_MS } from '@tallywalk/core';
import { getTimestamp } from '../../../apps/server/src/clock';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect } from '../support';
import { getBodyRows, test } from './consoleFixtures';
import { expectUsablePage } from './setup/setupActions';

test('leads a supervisor from Reports to the late work, and shows a client the figures alone', async ({
  server,
  openConsole,
}) => {
  const scenario = await createWorkOrderScenario(server);
  const { org, site, supervisor } = scenario;
  const createLateOrder = (title) =>
    scenario.createOverdueOrder((3 * DAY_MS) / MINUTE_MS, { title });
  await scenario.applyTransitions(
    supervisor,
    await createLateOrder('Loose lock'),
    'start',
    'complete',
  );
  await scenario.editOrder(supervisor, await createLateOrder('Leak'), {
    dueAt: getTimestamp(server.clock, DAY_MS),
    assigneeId: scenario.otherAssignee.id,
  });

  const page = await openConsole(supervisor, '/reports');
  await page.getByRole('link', { name: /^On time.*2 late/ }).click();
  await expect(getBodyRows(page, 'By site')).toHaveText([/^Harbour OfficeLate: 2 of/]);
  await expect(getBodyRows(page, 'By priority').last()).toHaveText(/^Normal.*0\.0%/);
  await expect(getBodyRows(page, 'By assignee')).toHaveText([/^Abel/]);
  await expect(getBodyRows(page, 'Work orders')).toHaveText([
    /Leak.*Was first due/,
    /Loose lock.*3 days late.*Completed late/,
  ]);
  await expectUsablePage(page);

  const client = await org.createUser({ role: 'client', siteIds: [site.id] });
  await scenario.sendRequest(client, 'PUT', '/account/preferences', { locale: 'es' });
  await openConsole(client, '/reports/on-time');
  await expect(getBodyRows(page, 'Por sitio')).toHaveText([/^Harbour OfficeCon retraso: 2 de/]);
  await expect(page.getByRole('table')).toHaveCount(2);
  await expectUsablePage(page);
});

test('shows a reopened order while none is due yet', async ({ server, openConsole }) => {
  const { supervisor, createOrder, applyTransitions } = await createWorkOrderScenario(server);
  const order = await createOrder({ dueAt: getTimestamp(server.clock, DAY_MS) });
  await applyTransitions(supervisor, order, 'start', 'complete', 'reopen');

  const dueDay = order.dueAt.slice(0, 10);
  const page = await openConsole(supervisor, `/reports/on-time?from=${dueDay}&to=${dueDay}`);
  await expect(getBodyRows(page, 'By site')).toHaveText([/Late: 0 of 0 .* Reopened: 1/]);
  await expectUsablePage(page);
});
