import { randomUUID } from 'node:crypto';
import { expect, expectAccessible } from '../../support';
import { getBodyRows, test } from '../consoleFixtures';
import {
  chooseRowAction,
  clickButton,
  expectFieldError,
  expectUsablePage,
  fillFields,
  getField,
  putRecord,
  submitDialog,
} from './setupActions';

const getUserRow = (page, name) => getBodyRows(page, 'Users').filter({ hasText: name });

test('invites a user, and gives another a first password', async ({
  server,
  smtp,
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, '/users');
  await clickButton(page, 'Add user');
  await fillFields(page, { Name: 'Ines', 'E-mail': organisation.assignee.email });
  await clickButton(page, 'Send invitation');
  await expectFieldError(getField(page, 'E-mail'), /Another account has this address/);
  await expectUsablePage(page);
  await submitDialog(page, { 'E-mail': 'ines@example.org' }, 'Send invitation');
  await expect(getUserRow(page, 'Ines')).toContainText('Invited');
  await chooseRowAction(page, 'Ines', 'Send the invitation again');
  await expect.poll(() => smtp.getMessagesTo('ines@example.org').length).toBe(2);

  const body = { email: 'abel@example.org', password: randomUUID() };
  await clickButton(page, 'Add user');
  await page.getByLabel('Set a first password').check();
  await submitDialog(page, { Name: 'Abel', 'E-mail': body.email, Password: body.password });
  await chooseRowAction(page, 'Abel', 'Edit');
  await getField(page, 'Role').selectOption('Assignee');
  await submitDialog(page);
  await expect(page.getByRole('button', { name: 'Actions for Abel' })).toBeFocused();
  await expectUsablePage(page);
  expect((await server.request('POST', '/auth/login', { body })).body.user.role).toBe('assignee');
});

test('signs a user out, and shows what their deactivation leaves open', async ({
  server,
  organisation,
  uploader,
  openConsole,
}) => {
  const { assignee } = organisation;
  await uploader.uploadWorkOrder({ title: 'Fix the tap' });
  await organisation.createEscalationRule({
    levels: [{ afterMinutesOverdue: 10, notifyUserIds: [assignee.id] }],
  });
  const page = await openConsole(organisation.admin, '/users');
  const row = getUserRow(page, assignee.name);
  await chooseRowAction(page, assignee.name, 'Sign out everywhere');
  await expectAccessible(page);
  await submitDialog(page, {}, 'Sign out everywhere');
  expect((await server.request('GET', '/sync/bootstrap', { user: assignee })).status).toBe(401);

  await chooseRowAction(page, assignee.name, 'Deactivate');
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    '#1 Fix the tap',
    'Test rule, level 1: nobody else on it gets e-mail, so the admins will be told',
  ]);
  await expectUsablePage(page);
  await putRecord(server, organisation, `users/${assignee.id}`, {
    ...assignee,
    role: 'supervisor',
  });
  await submitDialog(page, {}, 'Deactivate');
  await expect(row).toContainText(/Supervisor.*Deactivated/);

  await chooseRowAction(page, assignee.name, 'Remove');
  await submitDialog(page, {}, 'Remove');
  await expect(row).toBeHidden();
  await page.getByLabel('Show removed').check();
  await chooseRowAction(page, assignee.name, 'Reactivate');
  await expect(row).toContainText('Active');
});

test('refuses to lose the last admin', async ({ organisation, openConsole }) => {
  const page = await openConsole(organisation.admin, '/users');
  await chooseRowAction(page, organisation.admin.name, 'Remove');
  await clickButton(page, 'Remove');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('the only admin');
  await clickButton(page, 'Cancel');
  await chooseRowAction(page, organisation.admin.name, 'Edit');
  await getField(page, 'Role').selectOption('Supervisor');
  await clickButton(page, 'Save');
  await expectFieldError(getField(page, 'Role'), /the only admin/);

  await organisation.createUser({ role: 'admin' });
  await submitDialog(page);
  await expect(page.getByText('This page is for admins')).toBeVisible();
});

test('keeps an open dialog and its text over an expired session', async ({
  server,
  organisation,
  openConsole,
}) => {
  const { admin } = organisation;
  const page = await openConsole(admin, '/users');
  await clickButton(page, 'Add user');
  await fillFields(page, { Name: 'Ines', 'E-mail': 'ines@example.org' });
  await expect(getUserRow(page, admin.name)).toBeVisible();
  await server.request('POST', `/admin/users/${admin.id}/sign-out`, { user: admin });
  await clickButton(page, 'Send invitation');
  await fillFields(page, { Password: admin.password });
  await clickButton(page, 'Sign in');
  await clickButton(page, 'Send invitation');
  await expect(getUserRow(page, 'Ines')).toBeVisible();
});
