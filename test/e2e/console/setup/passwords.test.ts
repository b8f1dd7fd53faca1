import { randomUUID } from 'node:crypto';
import { createEmail } from '../../../support/factories';
import { expect, expectAccessible, signIn } from '../../support';
import { test } from '../consoleFixtures';
import {
  choosePassword,
  clickButton,
  clickLink,
  expectFieldError,
  expectUsablePage,
  fillFields,
  findPasswordLink,
  getField,
  putRecord,
} from './setupActions';

test('resets a forgotten password once, and sends field staff to the phone app', async ({
  server,
  organisation,
  openConsole,
  waitForEmail,
}) => {
  const body = { email: organisation.inspector.email, password: randomUUID() };
  const page = await openConsole(null);
  await page.getByRole('link', { name: /^Forgot/ }).click();
  await clickButton(page, 'Send the link');
  await expectFieldError(getField(page, 'E-mail or username'), /Enter an e-mail address/);
  await expectUsablePage(page);
  await fillFields(page, { 'E-mail or username': body.email });
  await clickButton(page, 'Send the link');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await expectAccessible(page);

  const link = findPasswordLink((await waitForEmail(body.email)).text);
  await page.goto(link);
  await fillFields(page, { 'New password': 'short' });
  await clickButton(page, 'Save password');
  await expect(getField(page, 'New password')).toHaveAccessibleDescription(/Use at least 10/);
  await expect(getField(page, 'New password')).toHaveValue('short');
  await expectUsablePage(page);
  await choosePassword(page, link, body.password);
  await expect(page.getByRole('listitem')).toContainText(['Tallywalk app', server.url, body.email]);
  await expectUsablePage(page);
  expect((await server.request('POST', '/auth/login', { body })).status).toBe(200);

  await page.reload();
  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  await expectAccessible(page);
  await clickLink(page, 'Get a new link');
  await expect(page).toHaveURL(/forgot-password$/);
});

test("opens sign-in after a password is set in a browser that has an admin's session", async ({
  server,
  organisation,
  openConsole,
  waitForEmail,
}) => {
  const { email, name } = organisation.supervisor;
  const password = randomUUID();
  const page = await openConsole(organisation.admin);
  await server.request('POST', '/auth/password-reset', { body: { email } });
  await choosePassword(page, findPasswordLink((await waitForEmail(email)).text), password);

  await clickLink(page, 'Go to sign-in');
  await expect(page.getByRole('note')).toContainText('Test admin is signed in on this browser');
  await expectUsablePage(page);
  await signIn(page, { email, password });

  await expect(page.getByRole('banner')).toContainText(name);
  await expect(page.getByRole('link', { name: 'Users' })).toBeHidden();
});

test("shows an invitation's page in the invitee's language, whatever the browser's", async ({
  server,
  organisation,
  openConsole,
  waitForEmail,
}) => {
  const email = createEmail();
  const invitee = { name: 'Inés', email, role: 'assignee', active: true, locale: 'es' };
  await putRecord(server, organisation, `users/${randomUUID()}`, invitee);
  const page = await openConsole(null);
  await page.goto(findPasswordLink((await waitForEmail(email)).text));
  await expect(page.getByRole('heading', { name: 'Elija una contraseña' })).toBeVisible();
  await fillFields(page, { 'Contraseña nueva': randomUUID() });
  await clickButton(page, 'Guardar contraseña');
  await expect(page.getByRole('heading', { name: 'Se guardó su contraseña' })).toBeVisible();
});
