import { createEmail, createTestOrganisation } from '../../support/factories';
import { getRecipientLinkPath } from '../../support/outbox';
import { expect, expectAccessible, setSwitches, takePhoto, test } from '../support';
import { selectOption } from '../support/fieldActions';
import {
  getButton,
  getDialogButton,
  getNote,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

test('a failing item is reported once, fixed offline, and shown as fixed to the recipient', async ({
  openPhone,
  openConsole,
  page,
  server,
  smtp,
  waitForEmail,
}) => {
  const recipientEmail = createEmail('recipient');
  const org = await createTestOrganisation(server, { recipientEmails: [recipientEmail] });
  const colleague = await org.createUser({ role: 'inspector', name: 'Noor' });
  const client = await org.createUser({ role: 'client', siteIds: [org.site.id] });

  const phone = await openPhone(org.inspector);
  await startInspection(phone, org);
  await rateItems(phone, [1]);
  await getNote(phone, 1).fill('Left tap drips');
  await takePhoto(getButton(phone, 'Take a photo of Item 1'));
  await getButton(phone, /Photo 1 of 1/).waitFor();
  await getButton(phone, 'Create work order for Item 1').tap();
  await selectOption(phone, 'Assignee', org.assignee.name);
  await getButton(phone, 'Save').tap();
  await submitInspection(phone);
  await page.goto(getRecipientLinkPath(await waitForEmail(recipientEmail)));
  await expect(page.getByText('Being fixed')).toBeVisible();

  const colleaguePhone = await openPhone(colleague);
  await getRow(colleaguePhone, org.area.name).waitFor();
  await setSwitches(colleaguePhone, { airplaneMode: true });
  await startInspection(colleaguePhone, org);
  await expect(
    getVisibleText(colleaguePhone, /^#1\s·\sOpen\s·\sTest assignee\s·\sDue/),
  ).toBeVisible();
  await rateItems(colleaguePhone, [0]);
  await getNote(colleaguePhone, 1).fill('Now it runs');
  await getButton(colleaguePhone, 'Create work order for Item 1').tap();
  await getDialogButton(colleaguePhone, 'Add my finding').waitFor();
  await expectAccessible(colleaguePhone);
  await getDialogButton(colleaguePhone, 'Add my finding').tap();
  await getButton(colleaguePhone, '#1 Open: Item 1').tap();
  await expect(colleaguePhone.getByRole('dialog')).toContainText('A colleague created it.');
  await expectAccessible(colleaguePhone);
  await getDialogButton(colleaguePhone, 'Close').tap();
  await takePhoto(getButton(colleaguePhone, 'Take a photo of Item 1'));
  await getButton(colleaguePhone, /Photo 1 of 1/).waitFor();
  await setSwitches(colleaguePhone, { airplaneMode: false });
  // The finding and its later photo are two e-mails, which arrive in either order.
  for (const expectedText of ['Now it runs', '1 photo added']) {
    await smtp.waitForMessage(
      ({ to, subject, text }) =>
        to === org.assignee.email && subject.startsWith('New note') && text.includes(expectedText),
    );
  }
  await getButton(colleaguePhone, 'Back').tap();
  await getVisibleText(colleaguePhone, '0 pending').waitFor();

  const assigneePhone = await openPhone(org.assignee);
  await getRow(assigneePhone, 'Not seen yet').waitFor();
  await setSwitches(assigneePhone, { airplaneMode: true });
  await getButton(assigneePhone, 'Work orders').tap();
  await assigneePhone.getByRole('textbox', { name: 'Search by number or text' }).fill('#1');
  await getRow(assigneePhone, 'Item 1').tap();
  await expect(getVisibleText(assigneePhone, 'Seen by Test assignee')).toBeVisible();
  await getButton(assigneePhone, 'Start').tap();
  await getButton(assigneePhone, 'Complete').tap();
  await expect(
    getVisibleText(assigneePhone, /^The client, .* will see these photos/),
  ).toBeVisible();
  await assigneePhone.getByRole('textbox', { name: 'What was done' }).fill('Washer replaced');
  await takePhoto(getDialogButton(assigneePhone, 'Add photo'));
  await getDialogButton(assigneePhone, 'Photo 1 of 1').waitFor();
  await getDialogButton(assigneePhone, 'Complete').tap();
  await expect(getButton(assigneePhone, 'Before: 2 photos')).toBeVisible();
  await expect(getButton(assigneePhone, 'After: 1 photo')).toBeVisible();
  await expectAccessible(assigneePhone);
  await setSwitches(assigneePhone, { airplaneMode: false });
  await waitForEmail(org.inspector.email, /^Completed: Item 1 \(#1\)$/);

  await page.reload();
  await expect(page.getByText(/^Fixed on \d/)).toBeVisible();
  await expect(page.getByRole('figure', { name: 'After' }).getByRole('img')).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(page.getByText(/Needs attention|Washer replaced|Now it runs/)).toHaveCount(0);
  await expectAccessible(page);

  await openConsole(client, '/inspections');
  await page.getByRole('link', { name: org.area.name }).click();
  await expect(page.getByText(/^Fixed on \d/)).toBeVisible();

  await phone.reload();
  await expect(getVisibleText(phone, 'Waiting to be closed (1)')).toBeVisible();
  await getButton(phone, 'New inspection').tap();
  for (const { name } of [org.site, org.area, org.template])
    await getRow(phone, name).first().tap();
  await expect(
    getVisibleText(phone, /^#1 was fixed (today|yesterday)\. Is it still fine\?$/),
  ).toBeVisible();
});
