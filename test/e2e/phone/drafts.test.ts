import type { Page } from '@playwright/test';
import { HOUR_MS } from '@tallywalk/core';
import { createTestOrganisation } from '../../support/factories';
import { expect, expectAccessible, restartPhone, setSwitches, takePhoto, test } from '../support';
import {
  getButton,
  getDialogButton,
  getNote,
  getRating,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
} from '../support/inspectionActions';

async function scrollUntilVisible(phone: Page, itemNumber: number, stepPx: number) {
  await phone.mouse.move(6, 400);
  await expect(async () => {
    await phone.mouse.wheel(0, stepPx);
    await expect(getNote(phone, itemNumber)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test('keeps each note on its item when the list recycles cards', async ({ openPhone, server }) => {
  const organisation = await createTestOrganisation(server, { itemCount: 60 });
  const phone = await openPhone(organisation.inspector);
  const listMountedNotes = () =>
    phone
      .getByRole('textbox')
      .evaluateAll((inputs: HTMLTextAreaElement[]) => inputs.flatMap((input) => input.value || []));
  await startInspection(phone, organisation);
  await getNote(phone, 1).fill('Left tap drips');

  await scrollUntilVisible(phone, 60, 5000);
  await expect(getNote(phone, 1)).toHaveCount(0);
  await phone.keyboard.type('stray');
  expect(await listMountedNotes()).toEqual([]);
  await getNote(phone, 60).fill('Door sticks');

  await scrollUntilVisible(phone, 1, -5000);
  await expect(getNote(phone, 1)).toHaveValue('Left tap drips');
  await scrollUntilVisible(phone, 60, 5000);
  await expect(getNote(phone, 60)).toHaveValue('Door sticks');
  expect(await listMountedNotes()).toEqual(['Door sticks']);
});

test('reopens a draft at its first unrated item after a restart', async ({ openPhone, server }) => {
  const organisation = await createTestOrganisation(server, { itemCount: 30 });
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 1, 5, 'N/A', 5, 0, 5, 5]);
  await getNote(phone, 9).fill('Check with the caretaker');

  await restartPhone(phone);
  await expect(getButton(phone, /^Continue/)).toContainText('8 of 30 answered');
  await getButton(phone, /^Continue/).tap();
  await expect(getVisibleText(phone, '9. Item 9')).toBeInViewport({ ratio: 1 });
  await expect(getRating(phone, 8, 5)).not.toBeInViewport();
  await expect(getNote(phone, 9)).toHaveValue('Check with the caretaker');
});

test('applies and undoes full marks, filters items and jumps to the first unrated', async ({
  openPhone,
  server,
}) => {
  const recipientEmails = ['client@example.org'];
  const organisation = await createTestOrganisation(server, { itemCount: 20, recipientEmails });
  const phone = await openPhone(organisation.inspector);
  const itemHeadings = phone.getByRole('heading', { level: 2 });
  await startInspection(phone, organisation);
  await getRating(phone, 1, 1).tap();
  await getRating(phone, 1, 1).tap();
  await getNote(phone, 2).fill('Locked today');

  await getButton(phone, 'Full marks for 18 left').tap();
  await expect(getRating(phone, 3, 5)).toBeChecked();
  await getButton(phone, 'Undo full marks').tap();
  await expect(getVisibleText(phone, '1 of 20 answered')).toBeVisible();
  await expect(getRating(phone, 1, 1)).toBeChecked();
  await getButton(phone, 'Full marks for 18 left').tap();

  await getButton(phone, 'Filter items').tap();
  await phone.getByRole('tab', { name: 'Unanswered 1' }).tap();
  await expect(itemHeadings).toHaveText(['2. Item 2']);
  await phone.getByRole('tab', { name: 'Failing 1' }).tap();
  await getRating(phone, 1, 4).tap();
  await expect(phone.getByRole('tab', { name: 'Failing 0' })).toBeVisible();
  await expect(itemHeadings).toHaveText(['1. Item 1']);

  await getButton(phone, 'Submit').tap();
  for (const text of ['98.9', '19 of 20 answered', 'Pass (partial)', ...recipientEmails]) {
    await expect(phone.getByRole('dialog')).toContainText(text);
  }
  await expect(phone.getByRole('dialog')).not.toContainText('failing');
  await getDialogButton(phone, 'Go to the first missing answer').tap();
  await expect(getNote(phone, 2)).toBeInViewport();
  await expect(getRating(phone, 1, 4)).not.toBeInViewport();
});

test('changes the template until something is entered, then offers deletion', async ({
  openPhone,
  organisation,
}) => {
  await organisation.createTemplate({ name: 'Fire safety', itemCount: 3 });
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await getButton(phone, 'Change template').tap();
  await getRow(phone, 'Fire safety').waitFor();
  await expectAccessible(phone);
  await getRow(phone, 'Fire safety').tap();
  await expect(getVisibleText(phone, '0 of 3 answered')).toBeVisible();

  await rateItems(phone, [5]);
  await expect(getButton(phone, 'Change template')).toBeHidden();
  await getButton(phone, 'Back').tap();
  await getButton(phone, /^Continue/).tap();
  await getButton(phone, 'Delete draft').tap();
  await getDialogButton(phone, 'Delete').tap();
  await expect(getButton(phone, 'New inspection')).toBeVisible();
  await expect(getButton(phone, /^Continue/)).toBeHidden();
});

test('asks before it continues a draft that is over 12 hours old', async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone(organisation.inspector);
  await setSwitches(phone, { airplaneMode: true });
  await startInspection(phone, organisation);
  await getNote(phone, 1).fill('Left tap drips');
  await takePhoto(getButton(phone, 'Take a photo of Item 1'));
  await getButton(phone, 'Photo 1 of 1').waitFor();
  await getButton(phone, 'Back').tap();
  await phone.clock.setSystemTime(Date.now() + 13 * HOUR_MS);
  const expectedContents = '0 of 2 answered · 1 note · 1 photo';

  await startInspection(phone, organisation);
  await expect(phone.getByRole('dialog')).toContainText(expectedContents);
  await expectAccessible(phone);
  await getDialogButton(phone, 'Start again').tap();
  await getDialogButton(phone, 'Delete draft').waitFor();
  await expectAccessible(phone);
  await getDialogButton(phone, 'Cancel').tap();
  await getDialogButton(phone, 'Continue').tap();
  await expect(getNote(phone, 1)).toHaveValue('Left tap drips');
  await getButton(phone, 'Back').tap();
  await getButton(phone, /^Continue/).tap();
  await getDialogButton(phone, 'Start again').tap();
  await expect(phone.getByRole('dialog', { name: /^Delete this draft/ })).toContainText(
    expectedContents,
  );
  await getDialogButton(phone, 'Delete draft').tap();
  await expect(getNote(phone, 1)).toHaveValue('');
});

test('undoes full marks after a restart, and clears a rating without moving the list', async ({
  openPhone,
  organisation,
}) => {
  const phone = await openPhone(organisation.inspector);
  await startInspection(phone, organisation);
  await rateItems(phone, [1]);
  await getButton(phone, 'Full marks for 1 left').tap();
  await restartPhone(phone);
  await getButton(phone, /^Continue/).tap();
  await getButton(phone, 'Undo full marks').tap();
  await expect(getVisibleText(phone, '1 of 2 answered')).toBeVisible();
  await expectAccessible(phone);

  const expectedBox = await getRating(phone, 2, 5).boundingBox();
  await getButton(phone, 'Clear the answer for Item 1').tap();
  await expect(getVisibleText(phone, '0 of 2 answered')).toBeVisible();
  await expect(getButton(phone, /^Clear the answer/)).toHaveCount(0);
  expect(await getRating(phone, 2, 5).boundingBox()).toEqual(expectedBox);
});

test('keeps a pasted note that is too long, and Submit goes to it', async ({
  openPhone,
  server,
}) => {
  const organisation = await createTestOrganisation(server, { itemCount: 30 });
  const phone = await openPhone(organisation.inspector);
  const longNote = 'Tap drips.'.repeat(203);
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 5]);
  await getNote(phone, 2).fill(longNote);
  await scrollUntilVisible(phone, 30, 5000);

  await getButton(phone, 'Submit').tap();
  await expect(
    getVisibleText(phone, '30 characters too long. The limit is 2000.'),
  ).toBeInViewport();
  await expect(getNote(phone, 2)).toHaveValue(longNote);
  await getNote(phone, 2).fill(longNote.slice(30));
  await getButton(phone, 'Submit').tap();
  await expect(getDialogButton(phone, 'Submit')).toBeVisible();
});
