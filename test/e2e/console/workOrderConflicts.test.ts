import { buildTransitionWrite } from '@tallywalk/core';
import { expect, expectAccessible } from '../support';
import { test } from './consoleFixtures';
import { clickButton } from './setup/setupActions';

test('keeps an order completed when it is cancelled from an outdated page', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  const order = await uploader.uploadWorkOrder();
  const page = await openConsole(organisation.admin, `/work-orders/${order.id}`);
  await clickButton(page, 'Cancel work order');
  await page.getByLabel('Note (optional)').fill('Reported twice');
  for (const transition of ['start', 'complete']) {
    const storedOrder = await uploader.getWorkOrder(order.id);
    await uploader.uploadWrite(storedOrder, buildTransitionWrite, { transition, note: 'Washer' });
  }
  await clickButton(page.getByRole('dialog'), 'Cancel work order');

  await expect(
    page.getByText('Somebody else changed the status first. The work order is completed.'),
  ).toBeVisible();
  await expect(page.getByRole('listitem').filter({ hasText: 'tried to cancel it' })).toContainText(
    'No effect: it was already completed when this arrived.Reported twice',
  );
  await expectAccessible(page);
});
