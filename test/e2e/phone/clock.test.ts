import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tallywalk/core';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible, pickDate, setSwitches, test } from '../support';
import { selectOption } from '../support/fieldActions';
import { getButton, getRow, getVisibleText } from '../support/inspectionActions';

test('reports a wrong clock, and makes an urgent order due in four hours', async ({
  openPhone,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server);
  const phone = await openPhone(scenario.creator);
  async function setClockError(errorMs) {
    await setSwitches(phone, { airplaneMode: true });
    await phone.clock.setSystemTime(Date.now() + errorMs);
    await setSwitches(phone, { airplaneMode: false });
  }
  const notice = getVisibleText(phone, "This phone's clock is 1 day behind");
  await setClockError(-DAY_MS);
  await expect(notice).toBeVisible();
  await expectAccessible(phone);

  await getButton(phone, 'Work orders').tap();
  await getButton(phone, 'New work order').tap();
  await phone.getByRole('textbox', { name: 'Title' }).fill('Burst pipe');
  await selectOption(phone, 'Site', scenario.site.name);
  await selectOption(phone, 'Assignee', scenario.assignee.name);
  await selectOption(phone, 'Priority', 'Urgent');
  await getButton(phone, 'Save').tap();
  const listOrders = async () => (await server.db.$client.query('table work_orders')).rows;
  await expect.poll(listOrders).toHaveLength(1);
  const dueInMs = new Date((await listOrders())[0].due_at).getTime() - Date.now();
  expect(Math.abs(dueInMs - 4 * HOUR_MS)).toBeLessThan(10 * MINUTE_MS);

  await getButton(phone, 'Back').tap();
  await expect(notice).toBeVisible();
  await setClockError(0);
  await expect(notice).toBeHidden();
});

test("keeps a due time that the phone's time zone skips", async ({ openPhone, server }) => {
  const scenario = await createWorkOrderScenario(server, { timeZone: 'America/Phoenix' });
  const order = await scenario.createOrder({ assigneeId: scenario.creator.id });
  const phone = await openPhone(scenario.creator, { timezoneId: 'America/Denver' });
  await getRow(phone, order.title).tap();
  await getButton(phone, 'Edit work order').tap();
  await getButton(phone, /^Due, /).tap();
  await pickDate(phone, '2027-03-14T02:30');
  await expect(getButton(phone, /^Due, .* 02:30$/)).toBeVisible();
  await getButton(phone, 'Save').tap();

  await expect
    .poll(() => scenario.getOrder(order))
    .toMatchObject({ dueAt: '2027-03-14T09:30:00.000Z' });
});
