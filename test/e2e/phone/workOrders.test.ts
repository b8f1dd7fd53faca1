import { runEscalations } from '../../../apps/server/src/features/escalation/escalationJob';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible, pickDate, setSwitches, takePhoto, test } from '../support';
import { selectOption } from '../support/fieldActions';
import {
  getButton,
  getDialogButton,
  getNote,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
} from '../support/inspectionActions';

const getField = (phone, name) => phone.getByRole('textbox', { name });

test('acceptance check 6: Work order from a failed item', async ({
  openPhone,
  organisation,
  waitForEmail,
}) => {
  const { inspector, assignee, site, area } = organisation;
  const phone = await openPhone(inspector);
  await setSwitches(phone, { airplaneMode: true });
  await startInspection(phone, organisation);
  await rateItems(phone, [1, 0]);
  await getNote(phone, 1).fill('Left tap drips');
  await takePhoto(getButton(phone, 'Take a photo of Item 1'));
  await getButton(phone, /Photo 1 of 1/).waitFor();

  await getButton(phone, 'Create work order for Item 1').tap();
  await expect(getField(phone, 'Title')).toHaveValue('Item 1');
  await expect(getField(phone, 'Description')).toHaveValue('Left tap drips');
  await expect(getButton(phone, `Site, ${site.name}`)).toBeVisible();
  await expect(getButton(phone, `Area, ${area.name}`)).toBeVisible();
  await expect(getButton(phone, /Photo 1 of 1/)).toBeVisible();
  await expectAccessible(phone);
  await selectOption(phone, 'Assignee', assignee.name);
  await getButton(phone, 'Save').tap();

  // The site now has a last assignee, so the second order takes two taps.
  await getButton(phone, 'Create work order for Item 2').tap();
  await getButton(phone, 'Save').tap();
  await getButton(phone, 'Submit').waitFor();
  await expect(getButton(phone, /^Create work order/)).toHaveCount(0);

  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Work orders').tap();
  await expect(phone.getByRole('tab')).toHaveText(['Assigned to me', 'Created by me']);
  await phone.getByRole('tab', { name: 'Created by me' }).tap();
  await expect(getRow(phone, 'Open')).toHaveCount(2);
  await expectAccessible(phone);
  await getRow(phone, 'Item 1').tap();
  await expect(getVisibleText(phone, /^Nobody is told until it is sent/)).toBeVisible();

  await setSwitches(phone, { airplaneMode: false });
  expect((await waitForEmail(assignee.email, /Item 1/)).text).toContain('Left tap drips');
  await expect(getVisibleText(phone, 'Waiting for a signal')).toBeHidden();
});

test('acceptance check 7: Assignee flow', async ({ openPhone, server }) => {
  const scenario = await createWorkOrderScenario(server);
  const workOrder = await scenario.createOrder();
  const phone = await openPhone(scenario.assignee);
  await getRow(phone, workOrder.title).tap();
  await expect(getButton(phone, /^(Edit|Cancel) work order$/)).toHaveCount(0);
  await getButton(phone, 'Start').tap();
  await getButton(phone, 'Complete').tap();

  await getField(phone, 'What was done').fill('  ');
  await getDialogButton(phone, 'Complete').tap();
  await expect(phone.getByRole('alert')).toHaveText('Add a note saying what was done');
  await expectAccessible(phone);
  await getField(phone, 'What was done').fill('Closer arm replaced');
  await takePhoto(getDialogButton(phone, 'Add photo'));
  await getButton(phone, /Photo 1 of 1/).waitFor();
  await getDialogButton(phone, 'Complete').tap();

  await expect(getVisibleText(phone, 'Completed')).toBeVisible();
  await expect(phone.getByRole('listitem')).toHaveText([
    /^Created by Ines/,
    /^Seen by Abel/,
    /^Started by Abel/,
    /^Completed by Abel.*Closer arm replaced/,
  ]);
  await expect
    .poll(() => scenario.getOrder(workOrder))
    .toMatchObject({
      status: 'completed',
      completionNote: 'Closer arm replaced',
      photoIds: [expect.any(String)],
    });
});

test('acceptance check 8: Escalation', async ({ openPhone, server, waitForEmail }) => {
  const scenario = await createWorkOrderScenario(server);
  const workOrder = await scenario.createOverdueOrder(11);
  await runEscalations(server.context);

  const email = await waitForEmail(scenario.supervisor.email);
  expect(email.subject).toBe("Escalated to level 1: Fire door won't close (#1)");
  expect((await scenario.getOrder(workOrder)).escalationLevel).toBe(1);
  await expect
    .poll(async () => JSON.stringify(await scenario.getOrder(workOrder)))
    .not.toContain('pending');

  const phone = await openPhone(scenario.assignee);
  await getRow(phone, 'Escalated · level 1').tap();
  await expect(getVisibleText(phone, /^Goes to level 2 \(Mark\) after/)).toBeVisible();
  await expect(phone.getByRole('listitem')).toHaveText([
    /^Created/,
    /^Escalated to level 1.*Notified.*Sara/,
    /^Seen by Abel/,
  ]);
  await expectAccessible(phone);
});

test('a supervisor creates, edits and cancels an order, and is asked before losing input', async ({
  openPhone,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server, { timeZone: 'Asia/Tokyo' });
  await scenario.org.createUser({ role: 'assignee', name: 'Omar' });
  const phone = await openPhone(scenario.supervisor);
  await getButton(phone, 'Work orders').tap();
  await expect(phone.getByRole('tab', { name: 'All' })).toBeVisible();
  await getButton(phone, 'New work order').tap();
  await getButton(phone, 'Save').tap();
  for (const message of ['Enter a title', 'Choose a site', 'Choose an assignee']) {
    await expect(getVisibleText(phone, message)).toBeVisible();
  }

  await getField(phone, 'Title').fill('Replace the light');
  expect(await getButton(phone, 'Dismiss').count()).toBe(0);
  await selectOption(phone, 'Site', 'Harbour Office');
  await getButton(phone, 'Assignee, Choose').tap();
  await expect(phone.getByRole('dialog')).toHaveAccessibleName('Assignee');
  await expectAccessible(phone);
  await getField(phone, 'Search').fill('nobody');
  await expect(phone.getByRole('radio')).toHaveCount(0);
  await expectAccessible(phone);
  await getButton(phone, 'Close').tap();
  await getButton(phone, 'Assignee, Choose').tap();
  await expect(phone.getByRole('radio', { name: 'Dora' })).toBeVisible();
  await getField(phone, 'Search').fill('ABE');
  await expect(phone.getByRole('radio')).toHaveCount(1);
  await phone.getByRole('radio').tap();
  await getButton(phone, /^Due, /).tap();
  await pickDate(phone, '2040-03-01T10:00');
  await selectOption(phone, 'Priority', 'Urgent');
  await getButton(phone, 'Back').tap();
  await getDialogButton(phone, 'Keep editing').tap();
  await getButton(phone, 'Save').tap();

  await getRow(phone, 'Replace the light').tap();
  await getButton(phone, 'Edit work order').tap();
  await selectOption(phone, 'Assignee', `Omar (${scenario.otherAssignee.email})`);
  await getButton(phone, 'Save').tap();
  await getButton(phone, 'Cancel work order').tap();
  await getDialogButton(phone, 'Cancel work order').waitFor();
  await expectAccessible(phone);
  await getDialogButton(phone, 'Cancel work order').tap();

  await expect(phone.getByRole('listitem')).toHaveText([
    /^Created/,
    /^Reassigned to Omar/,
    /^Cancelled/,
  ]);
  await expect
    .poll(
      async () =>
        (await scenario.sendRequest(scenario.admin, 'GET', '/workorders')).body.workOrders,
    )
    .toMatchObject([
      {
        status: 'cancelled',
        priority: 'urgent',
        assigneeId: scenario.otherAssignee.id,
        dueAt: '2040-03-01T01:00:00.000Z',
      },
    ]);
});

test('reopening an order that is past its due time offers a new one', async ({
  openPhone,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server);
  const workOrder = await scenario.createOverdueOrder(5);
  await scenario.applyTransitions(scenario.assignee, workOrder, 'start', 'complete');
  const phone = await openPhone(scenario.supervisor);
  await getButton(phone, 'Work orders').tap();
  await phone.getByRole('tab', { name: 'All' }).tap();
  await getRow(phone, workOrder.title).tap();
  await getButton(phone, 'Reopen').tap();
  await expect(getButton(phone, /^New due time, /)).toBeVisible();
  await getField(phone, 'Note (optional)').fill('It still sticks');
  await expectAccessible(phone);
  await getDialogButton(phone, 'Reopen').tap();
  await phone.getByRole('dialog').waitFor({ state: 'hidden' });
  await expect(getVisibleText(phone, /^(Reopened by Sara|It still sticks|History)$/)).toContainText(
    ['Reopened by Sara', 'It still sticks', 'History'],
  );

  await expect.poll(async () => (await scenario.getOrder(workOrder)).status).toBe('in_progress');
  expect(Date.parse((await scenario.getOrder(workOrder)).dueAt)).toBeGreaterThan(Date.now());
});

test('a completion is saved as a note when the order is cancelled or reassigned meanwhile', async ({
  openPhone,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server);
  const { creator, otherAssignee } = scenario;
  const conflicts = [
    {
      order: await scenario.createOrder({ title: 'Leak' }),
      changeOrder: (order) => scenario.applyTransitions(creator, order, 'cancel'),
      expectedText: 'This work order is now cancelled.',
    },
    {
      order: await scenario.createOrder({ title: 'Door' }),
      changeOrder: (order) => scenario.editOrder(creator, order, { assigneeId: otherAssignee.id }),
      expectedText: 'This work order has been given to someone else.',
    },
  ];
  const phone = await openPhone(scenario.assignee);

  for (const { order, changeOrder, expectedText } of conflicts) {
    await getRow(phone, order.title).tap();
    await setSwitches(phone, { airplaneMode: true });
    await getButton(phone, 'Start').tap();
    await getButton(phone, 'Complete').tap();
    await getField(phone, 'What was done').fill('Part replaced');
    await takePhoto(getDialogButton(phone, 'Add photo'));
    await getButton(phone, /Photo 1 of 1/).waitFor();
    await changeOrder(order);
    await setSwitches(phone, { airplaneMode: false });

    await expect(getVisibleText(phone, expectedText)).toBeVisible();
    await expectAccessible(phone);
    await getDialogButton(phone, 'Save').tap();
    await expect
      .poll(async () => (await scenario.getOrder(order)).events.at(-1))
      .toMatchObject({ type: 'note', text: 'Part replaced', photoIds: [expect.any(String)] });
    await getButton(phone, 'Back').tap();
  }
});
