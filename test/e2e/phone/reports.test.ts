import { addDays, getCalendarDay } from '@tallywalk/core';
import { createUploader } from '../../support/consoleRecords';
import { expect, expectAccessible, pickDate, setSwitches, test } from '../support';
import { selectOption } from '../support/fieldActions';
import {
  getButton,
  getRow,
  getVisibleText,
  rateItems,
  startInspection,
  submitInspection,
} from '../support/inspectionActions';

async function expectTotals(phone, averageScore, inspectionCount) {
  for (const name of [`Average score, ${averageScore}`, `Inspections, ${inspectionCount}`]) {
    await expect(phone.getByRole('group', { name, exact: true })).toBeVisible();
  }
}

test('acceptance check 9: Reports', async ({ openPhone, organisation, server }) => {
  const { uploadInspection } = createUploader(server, organisation);
  await uploadInspection({ ratings: [4, 3], ageDays: 20 });
  await uploadInspection({ ratings: [4, 4], ageDays: 10 });
  await uploadInspection({ ratings: [5, 4] });
  await uploadInspection({ ratings: [1, 1], ageDays: 40 });
  const phone = await openPhone(organisation.inspector);
  await getButton(phone, 'Reports').tap();

  await expect(phone.getByRole('tab', { selected: true })).toHaveText('30 days');
  await expect(getRow(phone, organisation.site.name)).toContainText(/3 inspections\s*80\.0/);
  await expect(getVisibleText(phone, 'Showing data on this device')).toBeVisible();
  await expectAccessible(phone);

  await phone.getByRole('tab', { name: '90 days' }).tap();
  await expectTotals(phone, '65.0', 4);
  await expect(phone.getByRole('group', { name: 'Pass rate, 50.0%' })).toBeVisible();
  await getRow(phone, '90.0 Pass').tap();
  await expect(getVisibleText(phone, '4 / 5')).toBeVisible();
});

test('counts an unsent inspection offline, by template and for a custom range', async ({
  openPhone,
  organisation,
  server,
}) => {
  const safetyTemplate = await organisation.createTemplate({ name: 'Safety' });
  await createUploader(server, organisation).uploadInspection({
    template: safetyTemplate,
    ratings: [3, 3],
    ageDays: 10,
  });
  const phone = await openPhone(organisation.inspector);
  await getRow(phone, '60.0 Fail').waitFor();
  await setSwitches(phone, { airplaneMode: true });
  await startInspection(phone, organisation);
  await rateItems(phone, [5, 5]);
  await submitInspection(phone);
  await getButton(phone, 'Home').tap();
  await getButton(phone, 'Reports').tap();
  await expectTotals(phone, '80.0', 2);

  await phone.getByRole('tab', { name: 'Custom' }).tap();
  await phone.getByRole('tab', { name: 'This month' }).tap();
  await expect(getRow(phone, '100.0 Pass')).toBeVisible();
  await phone.getByRole('tab', { name: 'Last month' }).tap();
  await expect(getRow(phone, '100.0 Pass')).toBeHidden();
  await phone.getByRole('tab', { name: '30 days' }).tap();
  await expect(getVisibleText(phone, '1 of 1 area inspected')).toHaveCount(2);

  await selectOption(phone, 'Template', 'Safety');
  await expectTotals(phone, '60.0', 1);

  await phone.getByRole('tab', { name: 'Custom' }).tap();
  await getButton(phone, /^From, /).tap();
  await pickDate(phone, addDays(getCalendarDay(Date.now(), 'UTC'), -5));
  await expect(getVisibleText(phone, /^No inspections on these days/)).toBeVisible();
  await expectAccessible(phone);
});

test('"Show more" lists the remaining inspections on Home, and the remaining areas in Reports', async ({
  openPhone,
  organisation,
  server,
}) => {
  const { uploadInspection } = createUploader(server, organisation);
  for (let number = 1; number <= 7; number++) {
    const area = await organisation.createArea({
      siteId: organisation.site.id,
      name: `Room ${number}`,
    });
    await uploadInspection({ area, ratings: [5, 5], ageDays: number });
  }
  const phone = await openPhone(organisation.inspector);
  await expect(getRow(phone, '100.0 Pass')).toHaveCount(5);
  await getButton(phone, 'Show 2 more: Recent inspections').tap();
  await expect(getRow(phone, '100.0 Pass')).toHaveCount(7);
  await expect(getButton(phone, /more: Recent inspections$/)).toBeHidden();

  await getButton(phone, 'Reports').tap();
  const siteCard = getRow(phone, organisation.site.name)
    .and(phone.getByRole('button', { expanded: true }))
    .locator('..');
  await expect(siteCard.getByText(/^Room \d$/)).toHaveCount(5);
  await getButton(phone, 'Show 2 more').tap();
  await expect(siteCard.getByText(/^Room \d$/)).toHaveCount(7);
  await expect(getButton(phone, /^Show \d+ more$/)).toBeHidden();
  await expectAccessible(phone);
});

test('distinguishes areas and inspectors of one name, and searches a dropdown without punctuation', async ({
  openPhone,
  organisation,
  server,
}) => {
  const { uploadInspection } = createUploader(server, organisation);
  const user = await organisation.createUser({
    name: organisation.inspector.name,
    role: 'supervisor',
  });
  for (const [code, rating] of [
    ['X101', 5],
    ['X201', 3],
  ]) {
    const area = await organisation.createArea({
      siteId: organisation.site.id,
      name: 'Bath',
      code,
    });
    await uploadInspection({ area, user, ratings: [rating, rating] });
  }
  for (let number = 1; number <= 9; number++)
    await organisation.createTemplate({ name: `WD-${number}` });
  const phone = await openPhone(organisation.admin);
  await getButton(phone, 'Reports').tap();

  // Each label is in the site's card and in the list of inspections.
  await expect(getVisibleText(phone, 'Bath (X101)')).toHaveCount(2);
  await getRow(phone, 'Bath (X201)').tap();
  await expect(phone.getByText(`Test inspector (${user.email})`)).toBeVisible();

  await getButton(phone, 'Back').tap();
  await getButton(phone, /^Template, /).tap();
  await phone.getByRole('textbox').fill('wd2');
  await expect(phone.getByRole('radio')).toHaveText([/WD-2/]);
});
