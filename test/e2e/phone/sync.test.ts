import {
  expect,
  expectAccessible,
  restartPhone,
  setSwitches,
  signIn,
  takePhoto,
  test,
} from '../support';
import { selectOption } from '../support/fieldActions';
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
  await expect(getRow(phone, 'Lobby')).toContainText('Waiting for a signal');
  await expectAccessible(phone);
  await getButton(phone, 'Sign out').tap();
  await expect(phone.getByRole('dialog')).toContainText(/2 unsynced items.*Lobby.*Kitchen/);
  await expectAccessible(phone);

  await getDialogButton(phone, 'Sign out').tap();
  await getButton(phone, 'Sign in').waitFor();
  await setSwitches(phone, { airplaneMode: false });
  await signIn(phone, organisation.inspector);
  await getButton(phone, 'Sync and settings').tap();
  await expect(getVisibleText(phone, 'Nothing of yours is waiting to be sent.')).toBeVisible();
  await phone.getByRole('tab', { name: 'History' }).tap();
  await expect(getRow(phone, 'Synced')).toHaveCount(2);
  await expectAccessible(phone);
});

test('explains a refused record, and lets the user discard it or retry', async ({
  openPhone,
  organisation,
  server,
}) => {
  const phone = await openWithTwoPending(openPhone, organisation);
  const json = { error: { code: 'forbidden', message: 'injected by the test' } };
  await phone.route('**/inspections/*', (route) =>
    route.fulfill({ status: 403, headers: { 'access-control-allow-origin': '*' }, json }),
  );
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
  await expectAccessible(phone);
  await getDialogButton(phone, 'Discard').tap();
  await phone.unrouteAll();
  await getButton(phone, 'Retry Kitchen').tap();
  await expect(getVisibleText(phone, '0 pending')).toBeVisible();
  const { body } = await server.request('GET', '/inspections', { user: organisation.admin });
  expect(body.inspections).toHaveLength(1);
});

test('reopens a form after a kill behind the camera, and asks before dropping its photo', async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone(organisation.inspector);
  const titleField = phone.getByRole('textbox', { name: 'Title' });
  await startInspection(phone, organisation);
  await rateItems(phone, [1]);
  await getButton(phone, 'Create work order for Item 1').tap();
  await titleField.fill('Leak');
  await selectOption(phone, 'Assignee', organisation.assignee.name);
  await takePhoto(getButton(phone, 'Add photo'));
  await getButton(phone, /Photo 1 of 1/).waitFor();
  await Promise.all([phone.waitForEvent('filechooser'), getButton(phone, 'Add photo').click()]);
  await phone.getByRole('dialog', { name: 'Adding your photo' }).waitFor();
  await expectAccessible(phone);
  await restartPhone(phone);
  await expect(titleField).toHaveValue('Leak');

  await phone.route('**/photos/*', (route) =>
    route.fulfill({ status: 413, headers: { 'access-control-allow-origin': '*' } }),
  );
  await getButton(phone, 'Save').tap();
  await getButton(phone, 'Sync and settings').tap();
  await getButton(phone, 'Send without this photo').tap();
  await expect(phone.getByRole('dialog')).toContainText('Send “Leak” without this photo?');
  await expectAccessible(phone);
  await getDialogButton(phone, 'Send').tap();
  await expect(getVisibleText(phone, '0 pending')).toBeVisible();
});
