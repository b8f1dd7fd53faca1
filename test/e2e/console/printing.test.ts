import times from 'lodash/times.js';
import { readPdf } from '../../support/reportFixtures';
import { expect } from '../support';
import { createLargeReport, getBodyRows, selectOption, test } from './consoleFixtures';
import { clickButton } from './setup/setupActions';

// Headless Chromium has no print dialog, so the calls are counted and the page is saved as a PDF.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.printCount = 0;
    window.print = () => void window.printCount++;
  }),
);

const getPrintCount = (page) => page.evaluate(() => window.printCount);
const readPrintout = async (page) => (await readPdf(await page.pdf({ format: 'A4' }))).text;

async function printPage(page, startPrint = () => clickButton(page, 'Print')) {
  const printCount = await getPrintCount(page);
  await startPrint();
  await expect.poll(() => getPrintCount(page)).toBe(printCount + 1);
  return readPrintout(page);
}

test('prints every work order that the filters select, under their count and filters', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  await Promise.all(
    times(205, (index) =>
      uploader.uploadWorkOrder({ title: `Job ${index}`, priority: index < 69 ? 'urgent' : 'low' }),
    ),
  );
  const page = await openConsole(organisation.supervisor, '/work-orders');
  await clickButton(page, 'Next page');
  await expect(page.getByText('Page 2')).toBeVisible();
  expect(await readPrintout(page)).toContain(
    'Page 2. The list’s other pages aren’t in this printout.',
  );

  const text = await printPage(page);
  expect(text).toContain('205 work orders');
  expect(text.match(/Job \d+/g).sort()).toEqual(times(205, (index) => `Job ${index}`).sort());
  await expect(getBodyRows(page, 'Work orders')).toHaveCount(50);

  await selectOption(page, 'Priority', 'Urgent');
  await expect(getBodyRows(page, 'Work orders')).toHaveText(Array(50).fill(/Urgent/));
  const urgentText = await printPage(page, () => page.keyboard.press('ControlOrMeta+p'));
  expect(urgentText).toContain(
    'To do · All sites · All assignees · Priority: Urgent 69 work orders',
  );
  expect(urgentText).not.toContain('205');
  expect(urgentText.match(/Job \d+/g)).toHaveLength(69);
});

test('prints every inspection, and nothing when the list fails to load or is too long', async ({
  openConsole,
  organisation,
  uploader,
  browserErrors,
}) => {
  browserErrors.allowError(/ERR_FAILED/);
  const [inspection] = await Promise.all(times(51, () => uploader.uploadInspection()));
  const page = await openConsole(organisation.supervisor, '/inspections');

  await page.route('/inspections?*limit=*', (route) => route.abort());
  await clickButton(page, 'Print');
  await expect(page.getByText('Nothing was printed. The server can’t be reached')).toBeVisible();
  const json = { inspections: Array(200).fill({ id: inspection.id }), nextCursor: 'next' };
  await page.route('/inspections?*limit=*', (route) => route.fulfill({ json }));
  await clickButton(page, 'Print');
  await expect(page.getByText('Nothing was printed. The list has over 5,000 rows')).toBeVisible();
  expect(await getPrintCount(page)).toBe(0);

  await page.unrouteAll();
  const text = await printPage(page);
  expect(text).toContain('51 inspections');
  expect(text.match(/Test area/g)).toHaveLength(51);
});

test('prints every declining site, day and area of a report', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  for (let number = 1; number <= 9; number++) {
    const { id: siteId } = await organisation.createSite({ name: `Depot ${number}` });
    const area = await organisation.createArea({ siteId, name: 'Bath', code: `X${number}` });
    await uploader.uploadInspection({ area, ageDays: 40 });
    await uploader.uploadInspection({ area, ratings: [5, 1], ageDays: number });
  }
  const rooms = await Promise.all(
    times(20, (index) =>
      organisation.createArea({ siteId: organisation.site.id, name: `Room ${index}` }),
    ),
  );
  await uploader.uploadInspection({ area: rooms[19], submittedAt: '2020-03-10T12:00:00Z' });
  const page = await openConsole(organisation.supervisor);
  await clickButton(page, 'Show as table');
  await expect(getBodyRows(page, 'Average score by day')).toHaveCount(7);

  const text = await printPage(page);

  expect(text.match(/Fails most: Item 2/g)).toHaveLength(9);
  expect(text.match(/ 1 60\.0 0\.0%/g)).toHaveLength(9);
  expect(text.match(/Bath \(X\d\) 60\.0/g)).toHaveLength(9);
  expect(text.match(/Room \d+ Not inspected/g)).toHaveLength(20);
  expect(text).toContain('Room 19 Not inspected – 0 10 Mar 2020');
  expect(text).not.toMatch(/…|other pages/);
  await expect(getBodyRows(page, 'By site and area')).toHaveCount(10);
});

test('prints every area of a large report, and says so where the browser’s menu cannot', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  await createLargeReport(organisation, uploader);
  const page = await openConsole(organisation.supervisor);
  await clickButton(page, 'Test site');
  await expect(getBodyRows(page, 'By site and area')).toHaveCount(3);

  const menuText = await readPrintout(page);
  expect(menuText).toContain('This printout has areas only for the sites that you opened.');
  expect(menuText).toContain('1–20 of 22. The list’s other pages aren’t in this printout.');
  expect(menuText).toContain('Test area Not inspected');

  const text = await printPage(page);
  expect(text.match(/Room \(R\d+\) Not inspected/g)).toHaveLength(499);
  expect(text.match(/Room \(R\d+\) Tower · 1 inspection/g)).toHaveLength(22);
  expect(text).not.toMatch(/…|printout/);
});
