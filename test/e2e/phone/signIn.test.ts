import { randomUUID } from 'node:crypto';
import {
  expect,
  expectAccessible,
  restartPhone,
  setSwitches,
  signIn,
  submitSignIn,
  test,
} from '../support';
import {
  getButton,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

test('stays on Sign-in for empty fields, a wrong password and an account with no organisation', async ({
  openPhone,
  organisation,
}) => {
  const user = await organisation.createUser({ removed: true });
  const phone = await openPhone();
  await getButton(phone, 'Sign in').tap();
  await expect(phone.getByRole('alert')).toHaveText([
    'Enter an e-mail address or a username',
    'Enter your password',
  ]);

  await submitSignIn(phone, { ...user, password: randomUUID() });
  await expect(phone.getByRole('alert')).toContainText("Those details don't match");

  await submitSignIn(phone, user);
  await expect(getVisibleText(phone, 'No organisation linked to this account')).toBeVisible();
  await expect(phone.getByRole('textbox', { name: 'E-mail' })).toHaveValue(user.email);
  await expectAccessible(phone);
});

test('asks for the server address where the build has none, and remembers it', async ({
  openPhone,
  organisation,
  server,
}) => {
  const phone = await openPhone(null, { serverUrl: null });
  await submitSignIn(phone, organisation.inspector);
  await expect(phone.getByRole('alert')).toContainText('Enter an address like');

  await phone.getByRole('textbox', { name: 'Server address' }).fill(` ${server.url}/ `);
  await setSwitches(phone, { airplaneMode: true });
  await submitSignIn(phone, organisation.inspector);
  await expect(phone.getByRole('alert')).toContainText("Can't reach Tallywalk at this address");

  await setSwitches(phone, { airplaneMode: false });
  await signIn(phone, organisation.inspector);
  await restartPhone(phone);
  await expect(getVisibleText(phone, organisation.name)).toBeVisible();
});

test('sends a reset link from "Forgot password?"', async ({
  openPhone,
  organisation,
  waitForEmail,
}) => {
  const { email } = organisation.inspector;
  const phone = await openPhone();
  await phone.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await getButton(phone, 'Forgot password?').tap();
  await expect(phone.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
  await expectAccessible(phone);
  await getButton(phone, 'Send link').tap();

  expect((await waitForEmail(email)).text).toContain('/console/set-password#token=');
  await getButton(phone, 'Back to sign-in').waitFor();
  await expectAccessible(phone);
  await getButton(phone, 'Back to sign-in').tap();
  await expect(getButton(phone, 'Sign in')).toBeVisible();
});

test('keeps working with a revoked session, and syncs after signing in again', async ({
  openPhone,
  organisation,
  server,
}) => {
  const { admin, inspector } = organisation;
  const phone = await openPhone(inspector);
  await server.request('POST', `/admin/users/${inspector.id}/sign-out`, { user: admin });
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 5]);
  await submitInspection(phone);

  await getVisibleText(phone, 'Sign in again to sync').tap();
  await expect(phone.getByRole('textbox', { name: 'E-mail' })).toHaveValue(inspector.email);
  await expectAccessible(phone);
  await signIn(phone, inspector);
  await expect(getVisibleText(phone, 'Synced')).toBeVisible();
  await expect(getVisibleText(phone, 'Sign in again to sync')).toBeHidden();
});
