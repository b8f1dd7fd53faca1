import { randomUUID } from 'node:crypto';
import { expect } from '../../support';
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
  await expectFieldError(getField(page, 'E-mail'), /Enter an e-mail address/);
  await expectUsablePage(page);
  await fillFields(page, { 'E-mail': body.email });
  await clickButton(page, 'Send the link');
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();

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
  await clickLink(page, 'Get a new link');
  await expect(page).toHaveURL(/forgot-password$/);
});
