import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible, setSwitches, test } from '../support';
import { getButton, getDialogButton, getRow, getVisibleText } from '../support/inspectionActions';

test('tells the assignee and the creator of work done offline on a cancelled order', async ({
  openPhone,
  server,
  waitForEmail,
}) => {
  const scenario = await createWorkOrderScenario(server);
  const workOrder = await scenario.createOrder();
  const phone = await openPhone(scenario.assignee);
  await getRow(phone, workOrder.title).tap();
  await setSwitches(phone, { airplaneMode: true });
  await scenario.applyTransitions(scenario.creator, workOrder, 'cancel');
  await getButton(phone, 'Start').tap();
  await getButton(phone, 'Complete').tap();
  await phone.getByRole('textbox', { name: 'What was done' }).fill('Closer arm replaced');
  await getDialogButton(phone, 'Complete').tap();
  await expect(getVisibleText(phone, 'Completed')).toBeVisible();
  await getButton(phone, 'Back').tap();
  await setSwitches(phone, { airplaneMode: false });

  await expect(
    getVisibleText(phone, 'No effect: it was already cancelled when this arrived.'),
  ).toBeVisible();
  await expectAccessible(phone);
  const email = await waitForEmail(scenario.creator.email, /^Work done on a cancelled order/);
  expect(email.text).toContain('Closer arm replaced');
  await expect(getVisibleText(phone, /1 pending/)).toBeHidden();

  await getButton(phone, /^See the work order/).tap();
  await expect(getVisibleText(phone, 'Your last status change')).toBeVisible();
  await expect(phone.getByRole('listitem').filter({ hasText: 'tried to complete' })).toContainText(
    /No effect.*Closer arm replaced/,
  );
  await getButton(phone, 'Back').tap();
  await getButton(phone, 'Work orders').waitFor();
  await expect(getButton(phone, /^See the work order/)).toHaveCount(0);
});
