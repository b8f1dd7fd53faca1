import { MINUTE_MS } from '@tallywalk/core';
import { createEmail } from '../../support/factories';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, expectAccessible } from '../support';
import { test } from './consoleFixtures';

test("lets a supervisor send a score to the site's current recipients", async ({
  openConsole,
  organisation,
  server,
  smtp,
  uploader,
}) => {
  const { admin, supervisor, site } = organisation;
  const recipientEmails = ['info@gebäude.example', createEmail('mistyped')];
  smtp.refusedAddresses.add(recipientEmails[1]);
  const { id } = await uploader.uploadInspection();
  const setRecipients = (emails) =>
    server.request('PUT', `/admin/sites/${site.id}`, {
      user: admin,
      body: { ...site, recipientEmails: emails },
    });
  await setRecipients([createEmail('former')]);
  const page = await openConsole(supervisor, `/inspections/${id}`);
  await expect(page.getByText('This score hasn’t been e-mailed to anyone')).toBeVisible();
  await setRecipients(recipientEmails);

  await page.getByRole('button', { name: 'Send the score' }).click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText(recipientEmails);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(page.getByText('Will retry')).toBeVisible();
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  expect(smtp.getMessagesTo(recipientEmails[0])).toHaveLength(1);
});

test('shows a failed "Assigned to you" on its work order', async ({
  openConsole,
  server,
  smtp,
}) => {
  const { admin, assignee, createOrder, getOrder } = await createWorkOrderScenario(server);
  smtp.refusedAddresses.add(assignee.email);
  const order = await createOrder();
  const getFailure = async () => (await getOrder(order)).failedAssignmentEmail;
  await expect.poll(getFailure).toMatchObject({ willRetry: true });
  server.clock.advanceTime(15 * MINUTE_MS);
  await expect.poll(getFailure).toMatchObject({ willRetry: false });

  const page = await openConsole(admin, `/work-orders/${order.id}`);
  await expect(page.getByRole('alert', { name: 'Could not e-mail Abel' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Open the e-mail log' }).click();
  await expect(page.getByText(/Mailbox unavailable \(4 attempts\)/)).toBeVisible();
});
