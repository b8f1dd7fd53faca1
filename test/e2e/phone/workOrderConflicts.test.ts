import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible, setSwitches, test } from '../support';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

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

test('leads from a finding on a cancelled order to its inspection', async ({
  openPhone,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server);
  const { org, site, area } = scenario;
  const itemId = org.template.items[0].id;
  const workOrder = await scenario.createOrder({ inspectionId: crypto.randomUUID(), itemId });
  const phone = await openPhone(org.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await scenario.applyTransitions(scenario.creator, workOrder, 'cancel');
  await startInspection(phone, { ...org, site, area });
  await rateItems(phone, [0, 5]);
  await getButton(phone, 'Create work order for Item 1').tap();
  await getDialogButton(phone, 'Add my finding').tap();
  await submitInspection(phone);
  await getButton(phone, 'Home').tap();
  await setSwitches(phone, { airplaneMode: false });

  await expect(getVisibleText(phone, /nobody is fixing what you found/)).toBeVisible();
  await expectAccessible(phone);
  await getButton(phone, /^See the inspection/).tap();
  await expect(getButton(phone, 'Create work order for Item 1')).toBeVisible();
});
