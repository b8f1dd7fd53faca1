import { randomUUID } from 'node:crypto';
import { readPdf } from '../../support/reportFixtures';
import { expect, expectAccessible } from '../support';
import {
  createLargeReport,
  downloadFile,
  getBodyRows,
  getSelect,
  selectOption,
  test,
} from './consoleFixtures';
import { clickButton } from './setup/setupActions';

function getKeyMetric(page, label) {
  return page.getByRole('main').getByRole('link', { name: new RegExp(`^${label} `) });
}

const getLocationRows = (page) => getBodyRows(page, 'By site and area');

test('acceptance check 9: reports in the console', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  await uploader.uploadInspection({ ratings: [4, 3], ageDays: 20 });
  await uploader.uploadInspection({ ratings: [4, 4], ageDays: 10 });
  await uploader.uploadInspection({ ratings: [4, 5] });

  const page = await openConsole(organisation.admin);

  await expect(page.getByRole('button', { name: '30 days', pressed: true })).toBeVisible();
  await expect(getLocationRows(page)).toHaveText([/Test site.*80\.0/]);
  await expect(getKeyMetric(page, 'Average score')).toContainText('80.0');
  await expect(getKeyMetric(page, 'Pass rate')).toContainText('66.7%');
});

test('shows which site is declining, why, and the records behind each metric', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  const site = await organisation.createSite({ name: 'Harbour' });
  const kitchen = await organisation.createArea({ siteId: site.id, name: 'Kitchen' });
  const lobby = await organisation.createArea({ siteId: site.id, name: 'Lobby' });
  const attic = await organisation.createArea({ siteId: site.id, name: 'Attic' });
  await uploader.uploadInspection({ area: attic, submittedAt: '2020-03-10T12:00:00Z' });
  await organisation.createSite({ name: 'Depot' });
  await uploader.uploadInspection({ area: kitchen, ratings: [5, 4], ageDays: 40 });
  await uploader.uploadInspection({ area: kitchen, ratings: [5, 1], ageDays: 3 });
  await uploader.uploadInspection({ area: lobby, ratings: [4, 4] });
  await uploader.uploadInspection();
  await uploader.uploadWorkOrder({ siteId: site.id, title: 'Late job', dueInMinutes: -60 });
  await uploader.uploadWorkOrder({ siteId: site.id });

  const page = await openConsole(organisation.supervisor);
  const decliningSites = page.getByRole('region', { name: 'slipping' }).getByRole('listitem');
  await expect(decliningSites).toHaveText([
    /Harbour70\.020\.0 down.*Kitchen · 60\.0.*Item 2.*2 to do, 1 overdue/,
  ]);
  await expect(getKeyMetric(page, 'Average score')).toHaveText(
    /80\.010\.0 downPeriod before: 90\.0/,
  );
  await expect(getKeyMetric(page, 'Inspections')).toContainText('2 more');

  await page.getByRole('button', { name: 'Harbour' }).press('Enter');
  await expect(getLocationRows(page)).toHaveText([
    /Harbour.*70\.0/,
    /Kitchen.*60\.0/,
    /Lobby.*80\.0/,
    /Attic.*Not inspected.*10 Mar 2020/,
    /Test site.*100\.0/,
    /Depot.*Not inspected/,
  ]);
  const chart = page.getByRole('application', { name: 'Average score by day' });
  await expect(chart).toBeVisible();
  await expectAccessible(page);

  for (const [target, tableName, expectedRows] of [
    [getKeyMetric(page, 'Inspections'), 'Inspections', [/100\.0/, /80\.0/, /60\.0/]],
    [getKeyMetric(page, 'Pass rate'), 'Inspections', [/60\.0/]],
    [getLocationRows(page).filter({ hasText: 'Lobby' }), 'Inspections', [/80\.0/]],
    [getBodyRows(page, 'Items that fail most'), 'Inspections', [/60\.0/]],
    [getKeyMetric(page, 'Overdue work orders'), 'Work orders', [/Late job/]],
  ]) {
    await target.click();
    await expect(getBodyRows(page, tableName)).toHaveText(expectedRows);
    await page.goBack();
  }

  await chart.hover();
  await expect(page.getByText('1 inspection, 0.0% passed')).toBeVisible();
  await chart.click();
  await expect(getBodyRows(page, 'Inspections')).toHaveText([/60\.0/]);
  await page.goBack();
  await page.mouse.move(0, 0);
  await chart.focus();
  await page.keyboard.press('ArrowRight');
  await expect(page.getByRole('status').getByText('2 inspections, 100.0% passed')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(getBodyRows(page, 'Inspections')).toHaveText([/100\.0/, /80\.0/]);
  await page.goBack();
  await page.getByRole('button', { name: 'Show as table' }).click();
  await expect(getBodyRows(page, 'Average score by day')).toHaveText([/290\.0/, /160\.0/]);
});

test('keeps filters in the URL, exports what they select, and ignores invalid ones', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  const template = await organisation.createTemplate({ name: 'Café check', itemCount: 3 });
  await uploader.uploadInspection({
    template,
    ratings: [1, 2, 3],
    submittedAt: '2020-03-10T12:00:00Z',
  });
  await uploader.uploadInspection({ ratings: [3, 3], submittedAt: '2020-03-11T12:00:00Z' });
  await uploader.uploadInspection();

  const invalidQuery = `days=-1&from=2020-02-30&to=x&siteId=%00&templateId=${randomUUID()}`;
  const page = await openConsole(organisation.supervisor, `/reports?${invalidQuery}`);
  const averageScore = getKeyMetric(page, 'Average score');
  await expect(averageScore).toContainText('100.0');

  await page.getByRole('button', { name: 'Custom' }).click();
  await expectAccessible(page);
  await page.getByLabel('Last day').fill('2020-03-31');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('The last day must not be before the first day')).toBeVisible();
  await page.getByLabel('First day').fill('2020-03-01');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(averageScore).toContainText('50.0');

  await selectOption(page, 'Template', 'Café check');
  await expect(page).toHaveURL(
    `/console/reports?from=2020-03-01&to=2020-03-31&templateId=${template.id}`,
  );
  await page.reload();
  await expect(averageScore).toContainText('40.0');

  for (const [name, expectedRowCount] of [
    ['CSV: a row per inspection', 1],
    ['CSV: a row per item', 3],
  ] as const) {
    await page.getByRole('button', { name: 'Export' }).click();
    const csv = await downloadFile(page.getByRole('menuitem', { name }));
    const rows = csv.toString().trim().split('\n').slice(1);
    expect(rows).toEqual(Array(expectedRowCount).fill(expect.stringContaining('Café check')));
  }

  await page.getByRole('button', { name: '7 days' }).click();
  await expect(page.getByText('No inspections in this period')).toBeVisible();
  await page.getByRole('link', { name: 'Clear filters' }).click();
  await expect(averageScore).toContainText('100.0');
  await expect(getSelect(page, 'Template')).toHaveValue('');
});

test('pages and searches many sites, and prints them all', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  for (let number = 1; number <= 20; number++) {
    await organisation.createSite({ name: `Dépôt ${number}` });
    await organisation.createArea({ siteId: organisation.site.id, name: `Room ${number}` });
  }
  await uploader.uploadInspection();
  const page = await openConsole(organisation.supervisor);
  const rows = getLocationRows(page);

  await expect(rows).toHaveCount(12);
  await page.getByRole('button', { name: 'Next page' }).click();
  await expect(page.getByText('13–21 of 21')).toBeVisible();
  await page.getByRole('searchbox', { name: 'Find a site' }).fill('DEPOT 2');
  await expect(rows).toHaveText([/Dépôt 2/, /Dépôt 20/]);

  const { text, pageCount } = await readPdf(await page.pdf({ format: 'A4' }));
  expect(pageCount).toBeGreaterThan(1);
  expect(text.match(/Dépôt \d+/g)).toHaveLength(20);
  expect(text).toContain('Test organisation · All sites · All templates');
  expect(text).toMatch(/Printed \d+ \w+ \d{4}/);
  expect(text).not.toMatch(/Sign out|Export/);

  await page.getByRole('searchbox', { name: 'Find a site' }).fill('test');
  await rows.getByRole('link', { name: '100.0' }).click();
  await expect(getBodyRows(page, 'Inspections')).toHaveCount(1);
  await page.goBack();
  await expect(rows).toHaveText([/Test site/]);

  await getSelect(page, 'Site').fill('test');
  await expect(page.getByRole('option')).toHaveText(['Test site']);
  await page.keyboard.press('Enter');
  await page.getByRole('button', { name: 'More areas (6)' }).click();
  await expect(rows).toHaveCount(22);
});

test('loads the areas of a large report only as they are opened', async ({
  page,
  openConsole,
  organisation,
  uploader,
  browserErrors,
}) => {
  browserErrors.allowError(/ERR_FAILED/);
  const rooms = await createLargeReport(organisation, uploader);
  const responses = [];
  page.on('response', (response) => {
    if (response.request().resourceType() === 'fetch') responses.push(response);
  });
  await openConsole(organisation.admin);
  const rows = getLocationRows(page);
  await expect(rows).toHaveText([/Tower.*1 of 500 areas.*40\.0/, /Test site.*Not inspected/]);
  await expect(page.getByRole('region', { name: 'slipping' })).toContainText('Room (R1) · 40.0');
  const replyText = (await Promise.all(responses.map((response) => response.text()))).join();
  expect(rooms.filter(({ id }) => replyText.includes(id))).toHaveLength(21);

  await page.route('/reports/overview?*siteId=*', (route) => route.abort());
  await clickButton(page, 'Tower');
  const error = page.getByRole('alert').filter({ hasText: 'The areas didn’t load.' });
  await expect(error).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await uploader.uploadInspection({ area: rooms[0], ratings: [3, 3] });
  await clickButton(error, 'Try again');
  await expect(rows).toContainText([/Tower.*50\.0/, /Room \(R1\).*50\.0/, /R2.*Not inspected/]);
  await expect(page.getByRole('button', { name: 'More areas (485)' })).toBeVisible();

  const skippedCard = page.getByRole('region').filter({ hasText: '22 areas' });
  for (const summary of ['6–10', '11–15', '16–20', '21–22']) {
    await clickButton(skippedCard, 'Next areas');
    await expect(skippedCard).toContainText(`${summary} of 22`);
  }
  await expect(skippedCard.locator('tbody tr')).toHaveText([/Room.*100\.0/, /Room.*100\.0/]);
  await rows.getByRole('link', { name: '50.0' }).last().click();
  await expect(getSelect(page, 'Area')).toHaveValue('Room (R1)');
  await expect(getBodyRows(page, 'Inspections')).toHaveCount(2);
});
