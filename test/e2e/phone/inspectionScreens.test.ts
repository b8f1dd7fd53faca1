import { randomUUID } from 'node:crypto';
import { createTestOrganisation } from '../../support/factories';
import { expect, expectAccessible, setSwitches, test } from '../support';
import { listUnusableControls } from '../support/accessibility';
import {
  getButton,
  getDialogButton,
  getRow,
  getVisibleText,
  rateItems,
} from '../support/inspectionActions';

const DISPLAY_MODES = [
  { name: 'at 390 pt', width: 390, height: 844, colorScheme: 'light', largeText: false },
  {
    name: 'at 320 pt, dark, 200% text',
    width: 320,
    height: 568,
    colorScheme: 'dark',
    largeText: true,
  },
] as const;

for (const { name, width, height, colorScheme, largeText } of DISPLAY_MODES) {
  test(`the inspection screens are accessible ${name}`, async ({ openPhone, server }) => {
    const recipientEmails = ['client@example.org'];
    const organisation = await createTestOrganisation(server, { itemCount: 10, recipientEmails });
    const phone = await openPhone(organisation.inspector, {
      viewport: { width, height },
      colorScheme,
      reducedMotion: 'reduce',
    });
    await setSwitches(phone, { airplaneMode: true, largeText });
    async function checkScreen(expectedText: string) {
      await expect(getVisibleText(phone, expectedText)).toBeVisible();
      await expectAccessible(phone);
      expect(await listUnusableControls(phone)).toEqual([]);
    }

    await getButton(phone, 'New inspection').tap();
    await checkScreen('Step 1 of 3: choose a site');
    await getRow(phone, organisation.site.name).tap();
    await getRow(phone, organisation.area.name).tap();
    await checkScreen(organisation.template.name);
    await getRow(phone, organisation.template.name).tap();
    await rateItems(phone, [1]);
    await getButton(phone, 'Filter items').tap();
    await checkScreen('Create work order');
    await getButton(phone, 'Submit').tap();
    await checkScreen('Submit this inspection?');
    await getDialogButton(phone, 'Submit').tap();
    await checkScreen('Nobody is told until it is sent');
    await getButton(phone, 'Home').tap();
    await checkScreen('1 pending');
  });
}

test('finds an area by name or code, and shows the result of its latest inspection', async ({
  openPhone,
  organisation,
  server,
}) => {
  const siteId = organisation.site.id;
  const area = await organisation.createArea({ siteId, name: 'Staff Café', code: 'B.02' });
  for (const name of ['Room 10', 'Room 2']) await organisation.createArea({ siteId, name });
  await server.request('PUT', `/inspections/${randomUUID()}`, {
    user: organisation.inspector,
    body: organisation.createInspectionBody({ area, ratings: [5, 1] }),
  });
  const phone = await openPhone(organisation.inspector);
  const areaRows = getButton(phone, /inspected/i);
  const searchField = phone.getByRole('textbox', { name: 'Search areas' });
  await expect(getRow(phone, '60.0 Fail')).toBeVisible();
  await getButton(phone, 'New inspection').tap();
  await getRow(phone, organisation.site.name).tap();

  await expect(areaRows).toHaveText([
    /^Staff Café.*Inspected .*60\.0 Fail/,
    /^Room 2Not inspected yet/,
    /^Room 10/,
    /^Test area/,
  ]);
  await expect(searchField).not.toBeFocused();
  await expectAccessible(phone);
  for (const query of ['CAFE', 'b.02']) {
    await searchField.fill('attic');
    await expect(getVisibleText(phone, /^No area matches/)).toBeVisible();
    await searchField.fill(query);
    await expect(areaRows).toHaveText([/^Staff Café/]);
  }
  await searchField.fill('room 2');
  await expect(areaRows).toHaveText([/^Room 2/]);
  // A barcode scanner sends the code and Enter before the list has rendered the new results.
  await searchField.evaluate((input: HTMLInputElement) => {
    input.select();
    document.execCommand('insertText', false, 'B.02');
    input.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
  });
  await getRow(phone, organisation.template.name).tap();
  await expect(phone.getByRole('heading', { name: 'Staff Café (B.02)' })).toBeVisible();
  await expect(getVisibleText(phone, 'Failed at the last visit')).toHaveCount(1);
  await expect(getVisibleText(phone, '2. Item 2').locator('..')).toContainText(
    'Failed at the last',
  );
});
