import { expect, expectAccessible, setSwitches, signIn, test } from '../support';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

/** Submits one inspection in each of two new areas while offline, and opens Sync and settings. */
async function openWithTwoPending(openPhone, organisation) {
  const siteId = organisation.site.id;
  const areas = [
    await organisation.createArea({ siteId, name: 'Lobby' }),
    await organisation.createArea({ siteId, name: 'Kitchen' }),
  ];
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  for (const area of areas) {
    await startInspection(phone, { ...organisation, area });
    await rateItems(phone, [5, 5]);
    await submitInspection(phone);
    await getButton(phone, 'Home').tap();
  }
  await getButton(phone, 'Sync and settings').tap();
  return phone;
}

test('acceptance check 10: Sign-out warning', async ({ openPhone, organisation }) => {
  const phone = await openWithTwoPending(openPhone, organisation);
  await expect(getRow(phone, 'Lobby')).toContainText('Sends when there is a signal');
  await expectAccessible(phone);
  await getButton(phone, 'Sign out').tap();
  await expect(phone.getByRole('dialog')).toContainText(/2 unsynced items.*Lobby.*Kitchen/);

  await getDialogButton(phone, 'Sign out').tap();
  await getButton(phone, 'Sign in').waitFor();
  await setSwitches(phone, { airplaneMode: false });
  await signIn(phone, organisation.inspector);
  await getButton(phone, 'Sync and settings').tap();
  await expect(getVisibleText(phone, 'Everything on this phone has been sent.')).toBeVisible();
  await phone.getByRole('tab', { name: 'History' }).tap();
  await expect(getRow(phone, 'Sent')).toHaveCount(2);
});

test('explains a refused record, and lets the user discard it or retry', async ({
  openPhone,
  organisation,
  server,
}) => {
  const { password, ...inspector } = organisation.inspector;
  const setRole = (role) =>
    server.request('PUT', `/admin/users/${inspector.id}`, {
      user: organisation.admin,
      body: { ...inspector, role },
    });
  const phone = await openWithTwoPending(openPhone, organisation);
  await setRole('assignee');
  await setSwitches(phone, { airplaneMode: false });

  await expect(
    getVisibleText(phone, /^Your role doesn't allow this.*safe on your phone\.$/),
  ).toHaveCount(2);
  await expect(getVisibleText(phone, /403/)).toBeHidden();
  await getButton(phone, 'Details').last().tap();
  await expect(getVisibleText(phone, /403/)).toBeVisible();
  await expectAccessible(phone);

  await getButton(phone, 'Discard Lobby').tap();
  await expect(phone.getByRole('dialog')).toContainText('Discard “Lobby”?');
  await getDialogButton(phone, 'Discard').tap();
  await setRole('inspector');
  await getButton(phone, 'Retry Kitchen').tap();
  await expect(getVisibleText(phone, '0 pending')).toBeVisible();
  const { body } = await server.request('GET', '/inspections', { user: organisation.admin });
  expect(body.inspections).toHaveLength(1);
});
