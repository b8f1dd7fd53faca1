import { randomUUID } from 'node:crypto';
import { getAppSchemeUrl } from '@tallywalk/core';
import { expect, expectAccessible, openLink, signIn, test } from '../support';
import { getButton, getDialogButton, getVisibleText } from '../support/inspectionActions';

const OTHER_SERVER_URL = 'https://other.invalid';

test("a work order's e-mail opens it after the server is confirmed, and a later link waits for a dialog", async ({
  openPhone,
  organisation,
  page,
  server,
  waitForEmail,
}) => {
  const { admin, assignee } = organisation;
  const body = organisation.createWorkOrderBody({ title: 'Leaking tap' });
  await server.request('PUT', `/workorders/${randomUUID()}`, { user: admin, body });
  const { text } = await waitForEmail(assignee.email, /Leaking tap/);
  await page.goto(/http\S+\/app\/\S+/.exec(text)[0]);
  const appUrl = await page.getByRole('link', { name: 'Open in Tallywalk' }).getAttribute('href');
  await expectAccessible(page);

  const phone = await openPhone(null, { serverUrl: null });
  await openLink(phone, appUrl);
  await expect(phone.getByRole('dialog')).toContainText(server.url);
  await expectAccessible(phone);
  await getDialogButton(phone, 'Use this server').tap();
  await signIn(phone, assignee);
  await expect(getVisibleText(phone, 'Leaking tap')).toBeVisible();

  await getButton(phone, /^Add (a )?note/).tap();
  await expect(phone.getByRole('dialog')).toBeVisible();
  await expectAccessible(phone);
  await openLink(phone, `${server.url}/app/sync`);
  await expect(getButton(phone, 'Sign out')).toBeHidden();
  await getDialogButton(phone, 'Back').tap();
  await expect(getButton(phone, 'Sign out')).toBeVisible();

  await openLink(phone, getAppSchemeUrl(OTHER_SERVER_URL, '/app/sign-in'));
  await expect(getVisibleText(phone, 'This link is for another Tallywalk server.')).toBeVisible();
});

test('a link changes the server only after a confirmation, and then clears the password', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(null, { serverUrl: null });
  const [addressField, passwordField] = [/^Server address/, /^Password/].map((label) =>
    phone.getByLabel(label),
  );
  const url = getAppSchemeUrl(OTHER_SERVER_URL, '/app/sign-in');
  await addressField.fill(server.url);
  await passwordField.fill(randomUUID());

  await openLink(phone, url);
  await getDialogButton(phone, 'Cancel').tap();
  await expect(addressField).toHaveValue(server.url);

  await openLink(phone, url);
  await getDialogButton(phone, 'Use this server').tap();
  await expect(addressField).toHaveValue(OTHER_SERVER_URL);
  await expect(passwordField).toHaveValue('');
});
