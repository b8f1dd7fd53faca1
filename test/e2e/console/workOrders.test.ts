import { buildEditWrite, buildTransitionWrite } from '@tallywalk/core';
import { runEscalations } from '../../../apps/server/src/features/escalation/escalationJob';
import { createUploader } from '../../support/consoleRecords';
import { createTestOrganisation } from '../../support/factories';
import { expect, expectAccessible } from '../support';
import { getBodyRows, getSelect, selectOption, test } from './consoleFixtures';
import { clickButton } from './setup/setupActions';

async function createEscalatedOrder(server, organisation) {
  const rule = await organisation.createEscalationRule({
    levels: [
      { afterMinutesOverdue: 10, notifyUserIds: [organisation.supervisor.id] },
      { afterMinutesOverdue: 600, notifyUserIds: [organisation.admin.id] },
    ],
  });
  const site = await organisation.createSite({ name: 'Harbour', escalationRuleId: rule.id });
  const fields = { title: 'Fire door', siteId: site.id, dueInMinutes: -200 };
  const order = await createUploader(server, organisation).uploadWorkOrder(fields);
  await runEscalations(server.context);
  return order;
}

const getHistory = (page) => page.getByRole('region', { name: 'History' }).getByRole('listitem');

test('filters work orders', async ({ openConsole, server, organisation, uploader }) => {
  const cancelledOrder = await uploader.uploadWorkOrder({ title: 'Duplicate job' });
  await uploader.uploadWrite(cancelledOrder, buildTransitionWrite, { transition: 'cancel' });
  await createEscalatedOrder(server, organisation);
  await uploader.uploadWorkOrder({ title: 'Late job', dueInMinutes: -5 });
  await uploader.uploadWorkOrder({ title: 'New job', assigneeId: organisation.admin.id });
  const page = await openConsole(organisation.supervisor, '/work-orders?status=x&overdue=maybe');
  const rows = getBodyRows(page, 'Work orders');

  await expect(rows).toHaveText([/Fire door.*3 hours .*overdue.*Level 1/, /Late job/, /New job/]);
  await expect(page.getByText('3 to do, 2 overdue, 1 escalated')).toBeVisible();
  await expectAccessible(page);

  await clickButton(page, 'Overdue');
  await expect(rows).toHaveText([/Fire door/, /Late job/]);
  await clickButton(page, 'Escalated');
  await expect(rows).toHaveText([/Fire door/]);
  await clickButton(page, 'All');
  await expect(rows).toHaveCount(4);

  for (const [selectName, optionName, expectedRow] of [
    ['Status', 'Cancelled', /Duplicate job/],
    ['Site', 'Harbour', /Fire door/],
    ['Assignee', 'Test admin', /New job/],
  ] as const) {
    await selectOption(page, selectName, optionName);
    await expect(rows).toHaveText([expectedRow]);
    await page.getByRole('link', { name: 'Clear filters' }).click();
  }
});

test('reassigns, reschedules and cancels an order from the escalation e-mail', async ({
  openConsole,
  server,
  waitForEmail,
}) => {
  const organisation = await createTestOrganisation(server, { timeZone: 'Asia/Tokyo' });
  const uploader = createUploader(server, organisation);
  const newAssignee = await organisation.createUser({ role: 'assignee', name: 'Omar' });
  await organisation.createUser({ role: 'assignee', name: 'Omar the former', active: false });
  const order = await createEscalatedOrder(server, organisation);
  const { text } = await waitForEmail(organisation.supervisor.email);

  const page = await openConsole(organisation.supervisor, text.match(/\/work-orders\/[\w-]+/)[0]);
  const notice = page.getByRole('main').getByRole('status');
  await expect(notice).toHaveText(
    /3 hours .*overdue, escalated to level 1Goes to level 2 \(Test admin\)/,
  );
  await expectAccessible(page);

  await getSelect(page, 'Assignee').fill('omar');
  await expect(page.getByRole('option')).toHaveText(['Omar']);
  await page.getByRole('option').click();
  await page.getByLabel('Due (Tokyo time)').fill('');
  await clickButton(page, 'Save changes');
  await expect(page.getByText('Enter the full date and time')).toBeVisible();

  await uploader.uploadWrite(order, buildEditWrite, { priority: 'urgent' });
  await page.getByLabel('Due (Tokyo time)').fill('2099-01-02T09:30');
  await clickButton(page, 'Save changes');

  await expect(notice).toHaveText(/Due 2 Jan 2099 09:30Goes to level 1/);
  await expect(getSelect(page, 'Priority')).toHaveValue('Urgent');
  await expect(getHistory(page)).toContainText(['Notified', 'Reassigned to Omar']);
  expect(await uploader.getWorkOrder(order.id)).toMatchObject({
    assigneeId: newAssignee.id,
    priority: 'urgent',
    dueAt: '2099-01-02T00:30:00.000Z',
    escalationLevel: 0,
  });

  await selectOption(page, 'Priority', 'Low');
  await clickButton(page, 'Save changes');
  await expect(getHistory(page).last()).toContainText('Priority set to Low');
  await clickButton(page, 'Cancel work order');
  await expectAccessible(page);
  await clickButton(page.getByRole('dialog'), 'Cancel work order');
  await expect(getHistory(page).last()).toContainText('Cancelled');
});

test('takes an order through each status, and updates the list', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  const order = await uploader.uploadWorkOrder({ dueInMinutes: -60 });
  const page = await openConsole(organisation.supervisor, '/work-orders');
  const dialog = page.getByRole('dialog');
  await page.getByRole('link', { name: order.title }).click();

  async function confirmTransition(name, note) {
    await dialog.locator('textarea').fill(note);
    await expectAccessible(page);
    await clickButton(dialog, `${name} work order`);
    await expect(dialog).toBeHidden();
  }

  await clickButton(page, 'Start');
  await clickButton(page, 'Complete');
  await dialog.getByLabel('What was done').fill('  ');
  await clickButton(dialog, 'Complete work order');
  await expect(dialog.getByLabel('What was done')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await confirmTransition('Complete', 'New washer');

  for (const [name, note] of [
    ['Reopen', 'Still drips'],
    ['Complete', 'New tap'],
    ['Close', ''],
  ]) {
    await clickButton(page.getByRole('main'), name);
    await confirmTransition(name, note);
    await expect(page.getByText('Work done')).toBeVisible({ visible: name !== 'Reopen' });
  }
  await expect(getHistory(page)).toContainText([
    /Created/,
    /Started/,
    /Completed.*New washer/,
    /Reopened.*Still drips/,
    /Completed.*New tap/,
    /Closed/,
  ]);
  await expect(getSelect(page, 'Assignee')).toBeHidden();
  expect(Date.parse((await uploader.getWorkOrder(order.id)).dueAt)).toBeGreaterThan(Date.now());

  await page.goBack();
  await expect(page.getByText('Nothing to do')).toBeVisible();
});

test('stores a note once when its reply is lost, and reports a lost status race', async ({
  openConsole,
  organisation,
  uploader,
  browserErrors,
}) => {
  browserErrors.allowError(/ERR_FAILED/);
  const order = await uploader.uploadWorkOrder();
  const page = await openConsole(organisation.supervisor, `/work-orders/${order.id}`);
  await page.getByLabel('New note').fill('Key is at reception');
  await page.getByRole('link', { name: 'Reports' }).click();
  await clickButton(page, 'Keep editing');
  await page.route(
    `/workorders/${order.id}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await clickButton(page, 'Add note');
  await expect(page.getByRole('alert')).toContainText('The server can’t be reached');
  expect((await uploader.getWorkOrder(order.id)).events).toHaveLength(2);
  await clickButton(page, 'Add note');
  await expect(page.getByLabel('New note')).toHaveValue('');
  await expect(getHistory(page)).toHaveText([/Created/, /Key is at reception/]);

  await uploader.uploadWrite(order, buildTransitionWrite, { transition: 'cancel' });
  await clickButton(page, 'Start');
  await expect(
    page.getByText('changed the status first. The work order is cancelled'),
  ).toBeVisible();
});
