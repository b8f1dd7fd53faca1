import { getCalendarDateRange } from '@tallywalk/core';
import { readPdf, uploadInspection } from '../../support/reportFixtures';
import { createImage } from '../../support/testImages';
import { expect, expectAccessible } from '../support';
import { downloadFile, getSelect, selectOption, test } from './consoleFixtures';
import { expectUsablePage } from './setup/setupActions';

test("filters by client and month, and downloads that client's review with the logo", async ({
  server,
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, '/reports');
  const getButton = (name) => page.getByRole('button', { name, exact: true });
  await expect(getSelect(page, 'Site')).toBeVisible();
  await expect(getSelect(page, 'Client')).toHaveCount(0);

  const { from } = getCalendarDateRange(
    'lastMonth',
    server.clock.getTimeMs(),
    organisation.timeZone,
  );
  for (const [name, clientName] of [
    ['Clinic', 'Elm Trust'],
    ['Surgery', 'Elm Trust'],
    ['Depot', 'Harbour'],
  ]) {
    const site = await organisation.createSite({ name, clientName });
    const area = await organisation.createArea({ siteId: site.id });
    await uploadInspection(server, organisation, { area, submittedAt: `${from}T12:00:00Z` });
  }
  await page.reload();
  await page.getByRole('link', { name: 'Organisation', exact: true }).click();
  const fileInput = page.locator('input[type=file]');
  const file = { name: 'logo.png', mimeType: 'image/png' };
  await fileInput.setInputFiles({ ...file, buffer: await createImage(300, 100).png().toBuffer() });
  await expect(page.getByRole('img', { name: 'Logo' })).toBeVisible();

  await page.getByRole('link', { name: 'Reports', exact: true }).click();
  await getButton('Client review').click();
  await getButton('Download PDF').click();
  await expect(page.getByText('Choose a client or a site')).toBeVisible();
  await expectAccessible(page);
  await getButton('Cancel').click();

  await getButton('Last month').click();
  await selectOption(page, 'Client', 'Elm Trust');
  await expect(page.getByRole('link', { name: /^Inspections 2 / })).toBeVisible();
  await getButton('Client review').click();
  const review = await readPdf(await downloadFile(getButton('Download PDF')));
  expect(review.text).toMatch(/^Monthly review .* Elm Trust 2 sites .* over 2 inspections/);
  expect(review.text).not.toContain('Depot');
  expect(review.imageCount).toBe(1);
  await expectUsablePage(page);
});
