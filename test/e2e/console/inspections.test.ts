import { expect, expectAccessible } from '../support';
import { downloadFile, getBodyRows, getSelect, selectOption, test } from './consoleFixtures';

test('pages and filters inspections, and returns to the same page', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  const area = await organisation.createArea({ siteId: organisation.site.id, name: 'Kitchen' });
  const results = [{ itemId: organisation.template.items[0].id, rating: 1 }];
  await uploader.uploadInspection({ area, results, ageDays: 100 });
  await Promise.all(Array.from({ length: 50 }, () => uploader.uploadInspection()));
  const page = await openConsole(organisation.supervisor, '/inspections?band=x&cursor=x&areaId=1');
  const rows = getBodyRows(page, 'Inspections');

  await expect(rows).toHaveCount(50);
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(rows).toHaveText([/Kitchen.*20\.0Fail \(partial\)1 of 2 answered/]);
  await expectAccessible(page);

  await rows.click();
  await page.getByRole('main').getByRole('link', { name: 'Inspections', exact: true }).click();
  await expect(page.getByText('Page 2')).toBeVisible();

  await selectOption(page, 'Site', 'Test site');
  await expect(page.getByText('Page 1')).toBeVisible();
  await selectOption(page, 'Area', 'Kitchen');
  await expect(rows).toHaveText([/Kitchen/]);
  await selectOption(page, 'Result', 'Pass');
  await expect(page.getByText('No inspections match')).toBeVisible();
  await page.getByRole('button', { name: 'Clear site' }).press('Enter');
  await expect(rows).toHaveCount(50);
});

test('lists inspections and work orders without the areas, and loads those for a choice of area', async ({
  page,
  openConsole,
  organisation,
  uploader,
  browserErrors,
}) => {
  browserErrors.allowError(/ERR_FAILED/);
  const siteId = organisation.site.id;
  const area = await organisation.createArea({ siteId, name: 'Kitchen', code: 'K1' });
  await uploader.uploadInspection({ area });
  await uploader.uploadWorkOrder({ areaId: area.id });
  await page.route('/sync/bootstrap?kinds=areas', (route) => route.abort());

  await openConsole(organisation.supervisor, '/inspections');
  await expect(getBodyRows(page, 'Inspections')).toHaveText([/^Kitchen \(K1\)Test site/]);
  await page.getByRole('link', { name: 'Work orders' }).click();
  await expect(getBodyRows(page, 'Work orders')).toHaveText([/Test site · Kitchen \(K1\)/]);
  await page.getByRole('button', { name: 'New work order' }).click();
  await expect(getSelect(page, 'Area')).toHaveAccessibleDescription(/can’t be reached/);

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'New work order' }).click();
  await selectOption(page, 'Area', 'Kitchen (K1)');
  await expect(getSelect(page, 'Area')).toHaveValue('Kitchen (K1)');
});

test('shows an inspection with its photos, work orders, recipients and PDF', async ({
  openConsole,
  organisation,
  uploader,
  waitForEmail,
}) => {
  const site = await organisation.createSite({ recipientEmails: ['client@example.org'] });
  const area = await organisation.createArea({ siteId: site.id });
  const template = await organisation.createTemplate({ itemCount: 4 });
  const results = [
    { rating: 5, photoIds: [await uploader.uploadPhoto()] },
    { rating: 1, note: 'Tap drips', photoIds: [await uploader.uploadPhoto()] },
    { rating: null },
  ].map((result, index) => ({ ...result, itemId: template.items[index].id }));
  const inspection = await uploader.uploadInspection({ area, template, results });
  await uploader.uploadWorkOrder({ siteId: site.id, inspectionId: inspection.id });
  await uploader.uploadWorkOrder({ title: 'Unrelated job' });
  await waitForEmail('client@example.org');

  const page = await openConsole(organisation.supervisor, `/inspections/${inspection.id}`);
  const getEntries = (name) => page.getByRole('region', { name }).getByRole('listitem');
  await expect(page.getByRole('main')).toContainText(
    '60.0Fail (partial)Pass mark 80 · 3 of 4 answered',
  );
  await expect(getEntries('Items')).toHaveText([
    /5 \/ 5/,
    /Failing1 \/ 5Tap drips/,
    /N\/A/,
    /Not rated/,
  ]);
  await expect(getEntries('Work orders')).toHaveText([/Fix the tap.*Open/]);
  await expect(getEntries('Score e-mails')).toHaveText(['client@example.orgSent']);
  await expectAccessible(page);

  const thumbnail = page.getByRole('button', { name: 'Open photo 1 of Item 1' });
  const viewer = page.getByRole('dialog');
  await thumbnail.click();
  await expect(viewer.getByRole('button', { name: 'Close' })).toBeFocused();
  await page.keyboard.press('ArrowRight');
  await expect(viewer.getByRole('img', { name: 'Item 2' })).not.toHaveJSProperty('naturalWidth', 0);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(thumbnail).toBeFocused();

  await page.getByLabel('Failing only').check();
  await expect(getEntries('Items')).toHaveText([/Item 2/]);

  const pdf = await downloadFile(page.getByRole('button', { name: 'Download PDF' }));
  expect(pdf.subarray(0, 5).toString()).toBe('%PDF-');
});
