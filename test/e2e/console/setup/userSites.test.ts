import { randomUUID } from 'node:crypto';
import { sites } from '../../../../apps/server/src/db/schema';
import { expect, expectAccessible } from '../../support';
import { getBodyRows, test } from '../consoleFixtures';
import {
  chooseRowAction,
  clickButton,
  expectFieldError,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
  putRecord,
  submitDialog,
} from './setupActions';

async function pickOption(page, selectName, query, optionName) {
  await page.getByRole('combobox', { name: selectName }).fill(query);
  await page.getByRole('option', { name: optionName }).click();
}

test('adds a supervisor with a username and some of 2,000 sites', async ({
  server,
  organisation,
  openConsole,
}) => {
  await server.db.insert(sites).values(
    Array.from({ length: 2000 }, (_, index) => ({
      ...organisation.site,
      id: randomUUID(),
      name: `Building ${index}`,
      clientName: index < 3 ? 'Northgate Council' : null,
    })),
  );
  const password = randomUUID();
  const page = await openConsole(organisation.admin, '/users');
  await clickButton(page, 'Add user');
  await page.getByLabel('Give them a username').check();
  await fillFields(page, { Name: 'Rosa', Username: 'rosa@nights', Password: password });
  await clickButton(page, 'Save');
  await expectFieldError(getField(page, 'Username'), /can’t contain @/);

  await expect(page.getByRole('radio', { name: 'All sites' })).toBeChecked();
  await getField(page, 'Role').selectOption('Assignee');
  await pickOption(page, 'Their sites', 'northgate', 'Every site of Northgate Council (3)');
  await pickOption(page, 'Their sites', '1999', 'Building 1999');
  await getField(page, 'Name').focus();
  await getField(page, 'Role').selectOption('Supervisor');
  await expectUsablePage(page);
  await submitDialog(page, { Username: ' Rosa.Nights' });
  await expect(getBodyRows(page, 'Users').filter({ hasText: 'rosa.nights' })).toContainText(
    'Building 0 and 3 more',
  );

  await openConsole({ email: 'ROSA.nights', password });
  await expect(getBodyRows(page, 'By site and area')).toHaveCount(4);
});

test("edits a site's client and people, and keeps a site that another admin gave meanwhile", async ({
  server,
  organisation,
  openConsole,
}) => {
  const { site } = organisation;
  const otherSite = await organisation.createSite({
    name: 'Library',
    clientName: 'Northgate Council',
  });
  const cleaner = await organisation.createUser({ name: 'Rosa', role: 'assignee', siteIds: [] });
  const client = await organisation.createUser({ name: 'Owen', role: 'client' });
  const page = await openConsole(organisation.admin, `/sites/${site.id}`);
  await clickButton(page, 'Edit site');
  await page.getByRole('combobox', { name: 'Client' }).fill('northgate  COUNCIL');
  await submitDialog(page);
  await expect(page.getByText('Client: Northgate Council', { exact: true })).toBeVisible();

  await clickButton(page, 'Add people');
  await pickOption(page, 'People', 'ros', 'Rosa');
  await pickOption(page, 'People', 'client', 'Owen');
  await page.keyboard.press('Tab');
  await putRecord(server, organisation, `users/${cleaner.id}`, {
    ...cleaner,
    siteIds: [otherSite.id],
  });
  await expectAccessible(page);
  await submitDialog(page, {}, 'Add');
  await expect(getBodyRows(page, 'People')).toHaveText([/Owen.*Client/, /Rosa.*Assignee/]);
  await expectUsablePage(page);

  await chooseRowAction(page, 'Owen', 'Remove from this site');
  await expect(getBodyRows(page, 'People')).toHaveCount(1);
  const { users } = await fetchSetupData(server, organisation);
  const getSiteIds = ({ id }) => users.find((user) => user.id === id).siteIds;
  expect([getSiteIds(cleaner), getSiteIds(client)]).toEqual([[otherSite.id, site.id], []]);
});
