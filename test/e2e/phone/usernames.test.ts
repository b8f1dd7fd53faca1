import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, setSwitches, signIn, test } from '../support';

async function createCleaner(server, { admin }) {
  const password = randomUUID();
  const body = { name: 'Rosa', username: 'rosa', role: 'assignee', active: true, password };
  const reply = await server.request('PUT', `/admin/users/${randomUUID()}`, { user: admin, body });
  return { ...reply.body, password };
}

const tapButton = (phone, name) => phone.getByRole('button', { name }).click();

test('signs in with a username, and changes the password once there is a signal', async ({
  server,
  organisation,
  openPhone,
}) => {
  const cleaner = await createCleaner(server, organisation);
  const phone = await openPhone();
  await phone.getByRole('textbox', { name: 'E-mail or username' }).fill('rosa');
  await tapButton(phone, 'Forgot password?');
  await tapButton(phone, 'Send link');
  await expect(phone.getByText('Ask your admin to give rosa a new password')).toBeVisible();
  await tapButton(phone, 'Back to sign-in');
  await signIn(phone, { email: 'Rosa ', password: cleaner.password });

  const password = randomUUID();
  const currentPasswordField = phone.getByLabel('Current password');
  await tapButton(phone, /Sync and settings/);
  await phone.getByRole('button', { name: /^Language, / }).waitFor();
  await expect(phone.getByText(/your e-mails/i)).toBeHidden();
  await tapButton(phone, 'Change password');
  await currentPasswordField.fill(randomUUID());
  await phone.getByLabel('New password').fill(password);
  await tapButton(phone, 'Save password');
  await expect(phone.getByText('This isn’t your current password')).toBeVisible();
  await expectAccessible(phone);

  await currentPasswordField.fill(cleaner.password);
  await setSwitches(phone, { airplaneMode: true });
  await tapButton(phone, 'Save password');
  await expect(phone.getByText('You need a signal to change your password.')).toBeVisible();
  await setSwitches(phone, { airplaneMode: false });
  await tapButton(phone, 'Save password');
  await expect(phone.getByText('Your password is changed')).toBeVisible();
  const body = { email: 'rosa', password };
  expect((await server.request('POST', '/auth/login', { body })).status).toBe(200);
});

test("tells an order's creator that its assignee has no e-mail", async ({
  server,
  organisation,
  openPhone,
}) => {
  const { inspector } = organisation;
  const cleaner = await createCleaner(server, organisation);
  const body = organisation.createWorkOrderBody({ assigneeId: cleaner.id });
  await server.request('PUT', `/workorders/${randomUUID()}`, { user: inspector, body });
  const phone = await openPhone(inspector);
  await tapButton(phone, /^Work orders/);
  await phone.getByRole('tab', { name: 'Created by me' }).click();
  await tapButton(phone, body.title);
  await expect(phone.getByText('No e-mail address for Rosa')).toBeVisible();
});
