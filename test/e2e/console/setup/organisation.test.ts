import { expect } from '../../support';
import { getSelect, test } from '../consoleFixtures';
import {
  clickButton,
  clickLink,
  expectFieldError,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
  putRecord,
} from './setupActions';

test("changes the organisation's name and time zone", async ({
  server,
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, '/organisation');
  await getSelect(page, 'Time zone').fill('new york');
  await page.getByRole('option', { name: 'America/New York' }).click();
  await fillFields(page, { Name: ' ' });
  await clickButton(page, 'Save');
  await expectFieldError(getField(page, 'Name'), /Enter a name/);
  await expectUsablePage(page);

  await fillFields(page, { Name: 'Brightside' });
  await putRecord(server, organisation, 'organisation', { name: 'Northside', timeZone: 'UTC' });
  await clickButton(page, 'Save');
  await expect(page.getByText('Name: Northside')).toBeVisible();
  await clickButton(page, 'Save');
  await expect(page.getByText('Brightside is saved')).toBeVisible();
  await clickLink(page, 'Users');
  await expect(page).toHaveURL(/users$/);
  expect((await fetchSetupData(server, organisation)).organisation).toMatchObject({
    name: 'Brightside',
    timeZone: 'America/New_York',
  });
});

test.describe('in a browser in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test("finds a time zone by country, and defaults to the browser's", async ({
    organisation,
    openConsole,
  }) => {
    const page = await openConsole(organisation.admin, '/organisation');
    const field = getSelect(page, 'Time zone');
    await field.fill('Manchester');
    await page.getByRole('option', { name: 'Europe/London' }).click();
    await expect(field).toHaveValue('Europe/London');

    await field.fill('estocolmo');
    await expect(page.getByRole('listbox').getByRole('option')).toHaveText(['Europe/Stockholm']);
    await field.fill('united states');
    await page.getByRole('option', { name: 'America/New York' }).click();
    await clickButton(page, 'Use this browser’s time zone, Europe/London');
    await expect(field).toHaveValue('Europe/London');
  });
});
