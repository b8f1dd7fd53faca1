import { DAY_MS } from '@tallywalk/core';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect } from '../support';
import { test } from './consoleFixtures';
import { clickButton } from './setup/setupActions';

test.use({ timezoneId: 'America/Denver' });

test("uses neither the browser's clock nor its time zone", async ({
  openConsole,
  page,
  server,
}) => {
  const scenario = await createWorkOrderScenario(server, { timeZone: 'America/Phoenix' });
  const order = await scenario.createOverdueOrder(200);
  await page.clock.setSystemTime(Date.now() - DAY_MS);
  await openConsole(scenario.supervisor, `/work-orders/${order.id}`);
  await expect(page.getByRole('main').getByRole('status')).toHaveText(/^3 hours .*overdue/);

  await page.getByLabel('Due (Phoenix time)').fill('2027-03-14T02:30');
  await clickButton(page, 'Save changes');
  await expect
    .poll(() => scenario.getOrder(order))
    .toMatchObject({ dueAt: '2027-03-14T09:30:00.000Z' });
  await page.reload();
  await expect(page.getByLabel('Due (Phoenix time)')).toHaveValue('2027-03-14T02:30');
  await expect(page.getByLabel('Due (Phoenix time)')).toHaveAccessibleDescription(/14 Mar.* 02:30/);
});
