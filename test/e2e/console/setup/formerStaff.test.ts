import { MINUTE_MS } from '@tallywalk/core';
import { createEmail } from '../../../support/factories';
import { expect, expectAccessible } from '../../support';
import { getBodyRows, getSelect, selectOption, test } from '../consoleFixtures';
import {
  chooseRowAction,
  clickButton,
  clickLink,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  putRecord,
  submitDialog,
} from './setupActions';

const getSessionStatus = async (server, user) =>
  (await server.request('GET', '/auth/session', { user })).status;

test('removes a user, with their work orders, score e-mails and sessions', async ({
  server,
  organisation,
  uploader,
  openConsole,
}) => {
  const { admin, assignee, supervisor } = organisation;
  const { id } = await uploader.uploadWorkOrder();
  for (const name of ['North Clinic', 'Harbour Office']) {
    await organisation.createSite({ name, recipientEmails: [assignee.email] });
  }
  const page = await openConsole(admin, '/users');
  await chooseRowAction(page, assignee.name, 'Remove');
  await expect(page.getByRole('dialog')).toContainText('Harbour Office, North Clinic');
  await expect(page.getByLabel('Stop sending them scores')).toBeChecked();
  await selectOption(page, 'Reassign to', supervisor.name);
  const signOutCheckbox = page.getByRole('checkbox', { name: 'Sign out everywhere' });
  await expect(signOutCheckbox).toHaveAccessibleDescription(/hasn’t sent won’t arrive/);
  await signOutCheckbox.check();
  await expectUsablePage(page);
  await submitDialog(page, {}, 'Remove');

  expect((await uploader.getWorkOrder(id)).assigneeId).toBe(supervisor.id);
  const { sites } = await fetchSetupData(server, organisation);
  expect(sites.flatMap((site) => site.recipientEmails)).toEqual([]);
  expect(await getSessionStatus(server, assignee)).toBe(401);
});

test('marks and filters the orders of a deactivated user, until they are handed over', async ({
  server,
  organisation,
  uploader,
  openConsole,
}) => {
  const { admin, assignee, supervisor } = organisation;
  await putRecord(server, organisation, `users/${assignee.id}`, { ...assignee, active: false });
  await uploader.uploadWorkOrder({ title: 'Fix the tap' });
  await uploader.uploadWorkOrder({ title: 'Paint the door', assigneeId: supervisor.id });
  const page = await openConsole(admin, '/work-orders');
  const rows = getBodyRows(page, 'Work orders');
  await expect(rows).toHaveCount(2);
  await page.getByLabel('Show only work that needs reassigning').click();
  await expect(rows).toHaveText([/Fix the tap.*Needs reassigning/]);
  await expectUsablePage(page);
  await clickLink(page, '#1 Fix the tap');
  await expect(getSelect(page, 'Assignee')).toHaveAccessibleDescription(/nobody is doing this/);

  await clickLink(page, 'Users');
  await chooseRowAction(page, assignee.name, 'Hand over');
  await selectOption(page, 'Reassign to', supervisor.name);
  await expectAccessible(page);
  await submitDialog(page, {}, 'Hand over');
  await clickLink(page, 'Work orders');
  await expect(rows).toContainText([supervisor.name, supervisor.name]);
  await expect(page.getByText(/needs reassigning/i)).toHaveCount(0);
});

test('signs out a user whose address is corrected, and invites the new address', async ({
  server,
  organisation,
  openConsole,
  waitForEmail,
}) => {
  const email = createEmail();
  const page = await openConsole(organisation.admin, '/users');
  await chooseRowAction(page, organisation.inspector.name, 'Edit');
  await fillFields(page, { 'E-mail': email });
  await expect(page.getByLabel('Sign them out, and invite the new address')).toBeChecked();
  await submitDialog(page);
  await expect(page.getByText(`An invitation is on its way to ${email}`)).toBeVisible();
  await waitForEmail(email, /invited/);
  expect(await getSessionStatus(server, organisation.inspector)).toBe(401);
});

test('sends a withheld score', async ({
  server,
  organisation,
  uploader,
  openConsole,
  waitForEmail,
}) => {
  const { admin, inspector, site } = organisation;
  const recipientEmails = [createEmail()];
  await putRecord(server, organisation, `sites/${site.id}`, { ...site, recipientEmails });
  await putRecord(server, organisation, `users/${inspector.id}`, { ...inspector, active: false });
  server.clock.advanceTime(MINUTE_MS);
  const { id } = await uploader.uploadInspection();
  const page = await openConsole(admin, `/inspections/${id}`);
  await expect(page.getByText('This score is waiting for an admin')).toBeVisible();
  await clickButton(page, 'Send the score');
  await submitDialog(page, {}, 'Send');
  await waitForEmail(recipientEmails[0], /Pass 100/);
  await expect(page.getByText('This score is waiting for an admin')).toBeHidden();
});

test('asks before archiving a site that has open work orders', async ({
  server,
  organisation,
  uploader,
  openConsole,
}) => {
  await uploader.uploadWorkOrder();
  const page = await openConsole(organisation.admin, `/sites/${organisation.site.id}`);
  await clickButton(page, 'Archive site');
  await expect(page.getByRole('dialog')).toContainText('It has 1 open work order.');
  expect((await fetchSetupData(server, organisation)).sites).toMatchObject([{ archived: false }]);
  await expectAccessible(page);
  await submitDialog(page, {}, 'Archive');
  await expect(page.getByText('This site is archived')).toBeVisible();
});

test("hands a site's requests over from a default assignee who has no open work", async ({
  openConsole,
  organisation,
  server,
}) => {
  const { admin, assignee, supervisor, createSite } = organisation;
  const { id } = await createSite({
    name: 'Depot',
    acceptsRequests: true,
    defaultAssigneeId: assignee.id,
  });
  const page = await openConsole(admin, '/users');

  await chooseRowAction(page, assignee.name, 'Deactivate');
  await expect(page.getByRole('dialog')).toContainText('Gets the requests of 1 siteDepot');
  await selectOption(page, 'Reassign to', supervisor.name);
  await submitDialog(page, {}, 'Deactivate');

  expect((await fetchSetupData(server, organisation)).sites).toContainEqual(
    expect.objectContaining({ id, defaultAssigneeId: supervisor.id }),
  );
});
