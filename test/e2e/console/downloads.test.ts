import { sql } from 'drizzle-orm';
import { expect } from '../support';
import { downloadFile, getBodyRows, getSelect, test } from './consoleFixtures';
import { clickButton } from './setup/setupActions';

function recordFileNames(page) {
  const fileNames = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));
  return fileNames;
}

const getCsvItem = (page) => page.getByRole('menuitem', { name: 'CSV: a row per inspection' });

test('saves no file for a PDF that fails or is cancelled, and one for a double click', async ({
  openConsole,
  organisation,
  uploader,
  browserErrors,
}) => {
  browserErrors.allowError(/503/);
  const area = await organisation.createArea({ siteId: organisation.site.id, name: 'Κουζίνα' });
  const { id } = await uploader.uploadInspection({ area, submittedAt: '2020-03-10T12:00:00Z' });
  const page = await openConsole(organisation.supervisor, `/inspections/${id}`);
  const fileNames = recordFileNames(page);
  const progress = page.getByText('Preparing your download');

  await page.route('**/pdf', () => undefined, { times: 1 });
  await clickButton(page, 'Download PDF');
  await clickButton(page, 'Cancel');
  await expect(progress).toBeHidden();
  await expect(page.getByRole('alert')).toBeHidden();

  const json = { error: { code: 'service_unavailable', message: 'The queue is full' } };
  await page.route('**/pdf', (route) => route.fulfill({ status: 503, json }), { times: 1 });
  await clickButton(page, 'Download PDF');
  await expect(page.getByRole('alert')).toContainText('The download failed. The server is busy');
  await expect(progress).toBeHidden();

  await page.getByRole('button', { name: 'Download PDF' }).dblclick();
  await expect.poll(() => fileNames).toEqual(['Inspection Test site Κουζίνα 2020-03-10.pdf']);
});

test('saves no file for a CSV that fails after its header row', async ({
  openConsole,
  server,
  organisation,
  uploader,
  browserErrors,
}) => {
  browserErrors.allowError(/net::ERR_/);
  await uploader.uploadInspection();
  const page = await openConsole(organisation.supervisor, '/inspections');
  const fileNames = recordFileNames(page);
  await expect(getBodyRows(page, 'Inspections')).toHaveCount(1);

  await clickButton(page, 'Export');
  // The transaction's table lock delays the export's query until the header row has arrived.
  await server.db.transaction(async (transaction) => {
    await transaction.execute(sql`alter table inspections rename started_at to renamed_column`);
    await Promise.all([page.waitForResponse('**/reports/export*'), getCsvItem(page).click()]);
  });

  await expect(page.getByRole('alert')).toContainText('The download failed');
  expect(fileNames).toEqual([]);
});

test('keeps the filter of a site that was added after the page loaded, in the CSV too', async ({
  openConsole,
  organisation,
  uploader,
  browserErrors,
}) => {
  browserErrors.allowError(/ERR_FAILED/);
  await uploader.uploadInspection();
  const page = await openConsole(organisation.supervisor);
  await expect(getBodyRows(page, 'By site and area')).toHaveCount(1);
  const site = await organisation.createSite({ name: 'Harbour' });
  const area = await organisation.createArea({ siteId: site.id, name: 'Quay' });
  await uploader.uploadInspection({ area, ratings: [1, 1] });

  await page.route('/sync/bootstrap?*', (route) => route.abort());
  await clickButton(page, '7 days');
  await getBodyRows(page, 'By site and area').getByRole('link', { name: '20.0' }).click();
  const error = page.getByRole('alert').filter({ hasText: 'This didn’t load' });
  await expect(error).toBeVisible();
  await expect(page.getByRole('button', { name: 'Export' })).toBeHidden();
  await page.unrouteAll();
  await clickButton(error, 'Try again');

  await expect(getSelect(page, 'Site')).toHaveValue('Harbour');
  await expect(getBodyRows(page, 'Inspections')).toHaveText([/QuayHarbour/]);
  await clickButton(page, 'Export');
  const csv = await downloadFile(getCsvItem(page));
  expect(csv.toString().trim().split('\n').slice(1)).toEqual([
    expect.stringContaining('Harbour,Quay'),
  ]);

  await uploader.uploadInspection({
    area: await organisation.createArea({ siteId: site.id, name: 'Pier' }),
  });
  await clickButton(page, '90 days');
  await expect(getBodyRows(page, 'Inspections')).toHaveText([/Pier/, /Quay/]);
});
