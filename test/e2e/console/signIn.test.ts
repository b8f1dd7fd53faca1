import { createEmptyOrganisation } from '../../support/factories';
import { expect, expectAccessible, signIn, submitSignIn } from '../support';
import { getBodyRows, getSelect, test } from './consoleFixtures';

test('explains each refused sign-in', async ({ page, organisation }) => {
  await page.goto('/');
  await expect(page).toHaveURL('/console/');
  await expect(page).toHaveTitle('Sign in · Tallywalk');

  await submitSignIn(page, { email: '', password: '' });
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await expect(page.getByText('Enter your password')).toBeVisible();

  const refusals = [
    [{ ...organisation.admin, password: 'not the password' }, 'username or password is wrong'],
    [await organisation.createUser({ role: 'admin', active: false }), 'has been deactivated'],
    [await organisation.createUser({ removed: true }), 'No organisation linked to this account'],
    [organisation.inspector, 'Sign in to the Tallywalk app on your phone'],
  ] as const;
  for (const [user, expectedMessage] of refusals) {
    await submitSignIn(page, user);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
  expect(await page.context().cookies()).toEqual([]);
  await expectAccessible(page);
});

test('keeps a link through sign-in, and shows no data after sign-out', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  await uploader.uploadInspection({ ratings: [1, 1] });
  await uploader.uploadInspection();

  const page = await openConsole(organisation.supervisor, '/inspections?band=fail');
  await expect(getSelect(page, 'Result')).toHaveValue('Fail');
  await expect(getBodyRows(page, 'Inspections')).toHaveText([/20\.0/]);
  expect(await page.evaluate(() => document.cookie)).toBe('');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(/band=fail/);
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('keeps typed text over an expired session, for the same account only', async ({
  openConsole,
  server,
  organisation,
  uploader,
}) => {
  const order = await uploader.uploadWorkOrder();
  const page = await openConsole(organisation.supervisor, `/work-orders/${order.id}`);
  const addNoteButton = page.getByRole('button', { name: 'Add note' });

  async function submitNoteWithoutSession(text) {
    await page.getByLabel('New note').fill(text);
    await page.context().clearCookies();
    await addNoteButton.click();
    await expect(page.getByRole('dialog', { name: 'Sign in again' })).toBeVisible();
  }

  await submitNoteWithoutSession('Parts arrive on Monday');
  await expectAccessible(page);
  await signIn(page, organisation.supervisor);
  await addNoteButton.click();
  await expect(page.getByRole('listitem').last()).toContainText('Parts arrive on Monday');

  await submitNoteWithoutSession('Unsent text');
  await signIn(page, (await createEmptyOrganisation(server)).admin);
  await expect(page.getByRole('heading', { name: 'Work order not found' })).toBeVisible();
});
