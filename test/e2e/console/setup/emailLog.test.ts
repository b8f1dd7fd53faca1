import { expect } from '../../support';
import { getBodyRows, test } from '../consoleFixtures';
import { clickButton, clickLink, expectUsablePage } from './setupActions';

test('shows why e-mails failed, raises a banner, and sends one or all again', async ({
  smtp,
  organisation,
  openConsole,
}) => {
  const { email } = organisation.admin;
  const page = await openConsole(organisation.admin, '/emails');
  const rows = getBodyRows(page, 'E-mails');
  const banner = page.getByText('couldn’t be sent');
  await expect(page.getByText('No e-mails yet')).toBeVisible();

  smtp.refusedAddresses.add(email);
  for (const rowCount of [1, 2, 3]) {
    await clickButton(page, 'Send a test e-mail');
    await expect(rows).toHaveCount(rowCount);
  }
  await expect(rows).toHaveText(Array(3).fill(/Mailbox unavailable.*Failed/));
  await expectUsablePage(page);
  await clickLink(page, 'Templates');
  await expect(banner).toContainText('3 e-mails');
  await expectUsablePage(page);

  smtp.refusedAddresses.clear();
  await clickLink(page, 'See why');
  await clickButton(rows.first(), `Send again to ${email}`);
  await expect(rows).toHaveCount(2);
  await clickButton(page, 'Send all failed again');
  await expect(rows).toHaveText(Array(3).fill(/Sent$/));
  expect(smtp.getMessagesTo(email)).toHaveLength(3);
  await clickLink(page, 'Templates');
  await expect(page.getByRole('heading', { name: 'Templates' })).toBeVisible();
  await expect(banner).toBeHidden();
});
