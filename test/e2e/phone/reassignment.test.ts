import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible, signIn, test } from '../support';
import { selectOption } from '../support/fieldActions';
import { getButton, getRow, getVisibleText } from '../support/inspectionActions';

test('marks and filters the orders of a deactivated user, until they are reassigned', async ({
  openPhone,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server);
  await scenario.createOrder({ title: 'Fix the tap' });
  await scenario.createOrder({ title: 'Paint the door', assigneeId: scenario.otherAssignee.id });
  await scenario.updateUser(scenario.assignee, { active: false });
  const phone = await openPhone(scenario.supervisor, { viewport: { width: 320, height: 640 } });
  await getButton(phone, 'Work orders').tap();
  await expect(getRow(phone, 'Fix the tap')).toContainText('Needs reassigning');
  await expect(getRow(phone, 'Paint the door')).not.toContainText('Needs reassigning');
  await expectAccessible(phone);
  await getButton(phone, 'Show only work to reassign').tap();
  await expect(getRow(phone, 'Paint the door')).toBeHidden();

  await getRow(phone, 'Fix the tap').tap();
  await expect(getVisibleText(phone, /^Abel is deactivated/)).toBeVisible();
  await getButton(phone, 'Edit work order').tap();
  await selectOption(phone, 'Assignee', 'Omar');
  await getButton(phone, 'Save').tap();
  await expect(getVisibleText(phone, 'Assigned to Omar')).toBeVisible();
  await getButton(phone, 'Back').tap();
  await expect(getRow(phone, 'Paint the door')).toBeVisible();
  await expect(getRow(phone, 'Fix the tap')).not.toContainText('Needs reassigning');
});

test('shows the tab with orders when the first download ends after the list opened', async ({
  openPhone,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server);
  await scenario.createOrder({ title: 'Fix the tap' });
  const phone = await openPhone();
  let releaseDownload;
  const downloadRelease = new Promise((resolve) => (releaseDownload = resolve));
  await phone.route('**/sync/changes*', (route) => downloadRelease.then(() => route.continue()));
  await signIn(phone, scenario.supervisor);
  await getButton(phone, 'Work orders').tap();
  await expect(phone.getByRole('tab', { selected: true })).toHaveText('Assigned to me');
  releaseDownload();
  await expect(phone.getByRole('tab', { selected: true })).toHaveText('All');
  await expect(getRow(phone, 'Fix the tap')).toBeVisible();
});
