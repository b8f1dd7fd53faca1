import { readPdf } from '../../support/reportFixtures';
import { expect, expectAccessible } from '../support';
import { downloadFile, getSelect, test } from './consoleFixtures';
import { clickButton } from './setup/setupActions';

test('lets a supervisor print the labels of their own sites that have areas', async ({
  openConsole,
  organisation,
}) => {
  const siteIds = [(await organisation.createSite({ name: 'Empty site' })).id];
  for (const [siteName, areaName] of [
    ['Clinic', 'Ward'],
    ['Depot', 'Yard'],
  ]) {
    const { id: siteId } = await organisation.createSite({ name: siteName });
    await organisation.createArea({ siteId, name: areaName });
    siteIds.push(siteId);
  }
  const supervisor = await organisation.createUser({ role: 'supervisor', siteIds });
  const page = await openConsole(supervisor, '/schedules');

  await clickButton(page, 'Print labels');
  await getSelect(page, 'Site').click();
  const options = page.getByRole('listbox').getByRole('option');
  await expect(options).toHaveText(['Clinic', 'Depot']);
  await options.last().click();
  await expectAccessible(page);
  const pdf = await downloadFile(page.getByRole('button', { name: 'Download PDF' }));

  expect((await readPdf(pdf)).text).toBe('Yard Depot');
});
