import { createEmptyOrganisation } from '../../../support/factories';
import { expect, expectAccessible } from '../../support';
import { getBodyRows, test } from '../consoleFixtures';
import {
  chooseRowAction,
  clickButton,
  clickLink,
  expectFieldError,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
  putRecord,
  submitDialog,
} from './setupActions';

test('adds a site from pasted recipients, and marks what it lacks', async ({
  server,
  openConsole,
}) => {
  const organisation = await createEmptyOrganisation(server);
  const rule = await organisation.createEscalationRule();
  const page = await openConsole(organisation.admin, '/sites');
  await expect(page.getByText('No sites yet')).toBeVisible();

  await clickButton(page, 'Add site');
  await fillFields(page, { Recipients: 'ana@example.org; ben.example.org' });
  await clickButton(page, 'Save');
  await expectFieldError(getField(page, 'Name'), /Enter a name/);
  await expectFieldError(getField(page, 'Recipients'), /“ben.example.org” isn’t an address/);
  await page.keyboard.press('Escape');
  await expectUsablePage(page);
  await expect(getField(page, 'Recipients')).toHaveValue('ana@example.org; ben.example.org');
  await submitDialog(page, { Name: 'Depot', Recipients: '' });

  await clickLink(page, 'All sites');
  await expect(getBodyRows(page, 'Sites')).toHaveText([/Depot.*No areas.*No recipients.*No rule/]);
  await expectUsablePage(page);
  await clickButton(page, 'Add site');
  await fillFields(page, { Name: ' depot' });
  await clickButton(page, 'Save');
  await expectFieldError(getField(page, 'Name'), /Another site has this name/);
  await clickButton(page, 'Cancel');
  await expect(page.getByRole('button', { name: 'Add site' })).toBeFocused();

  await clickLink(page, 'Depot');
  await clickButton(page, 'Edit site');
  await getField(page, 'Escalation rule').selectOption(rule.name);
  await submitDialog(page, { Recipients: 'Reyes, Ana <Ana@Example.org>; ben@example.org' });
  expect((await fetchSetupData(server, organisation)).sites).toMatchObject([
    { recipientEmails: ['ana@example.org', 'ben@example.org'], escalationRuleId: rule.id },
  ]);
});

test('edits areas, and archives and restores them and their site', async ({
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, `/sites/${organisation.site.id}`);
  const rows = getBodyRows(page, 'Areas');
  await chooseRowAction(page, 'Test area', 'Edit');
  await expectAccessible(page);
  await submitDialog(page, { Name: 'Room 10', 'Code (optional)': 'a1' });
  await clickButton(page, 'Add area');
  await fillFields(page, { Name: 'Room 2', 'Code (optional)': 'A1' });
  await clickButton(page, 'Save');
  await expectFieldError(
    getField(page, 'Code (optional)'),
    /Another area of this site has this code/,
  );
  await submitDialog(page, { 'Code (optional)': '002' });
  await expect(rows).toHaveText([/Room 2\s*002/, /Room 10\s*a1/]);

  await chooseRowAction(page, 'Room 2 (002)', 'Archive');
  await expect(rows).toHaveText([/Room 10/]);
  await page.getByLabel('Show archived').check();
  await expectUsablePage(page);
  await chooseRowAction(page, 'Room 2 (002)', 'Restore');
  await expect(rows.first()).not.toContainText('Archived');

  await clickButton(page, 'Archive site');
  await expect(page.getByText('This site is archived')).toBeVisible();
  await page.reload();
  await clickButton(page, 'Restore site');
  await expect(page.getByText('This site is archived')).toBeHidden();
});

test("keeps another admin's changes when a site is edited or archived", async ({
  server,
  organisation,
  openConsole,
}) => {
  const { site } = organisation;
  const putSite = (changes) =>
    putRecord(server, organisation, `sites/${site.id}`, { ...site, ...changes });
  const page = await openConsole(organisation.admin, `/sites/${site.id}`);
  await clickButton(page, 'Edit site');
  await fillFields(page, { Name: 'Depot', Recipients: 'ana@example.org' });
  await putSite({ name: 'Yard', recipientEmails: ['ben@example.org'], archived: true });
  await clickButton(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Name: Yard');
  await expectUsablePage(page);
  await submitDialog(page);
  expect((await fetchSetupData(server, organisation)).sites).toMatchObject([
    { name: 'Depot', recipientEmails: ['ana@example.org', 'ben@example.org'], archived: true },
  ]);

  await putSite({ name: 'Gate', archived: true });
  await clickButton(page, 'Restore site');
  await expect(page.getByText('Gate is restored')).toBeVisible();
});

test('keeps the form after a lost reply, and a second attempt adds no duplicate', async ({
  server,
  organisation,
  openConsole,
  browserErrors,
}) => {
  const page = await openConsole(organisation.admin, '/sites');
  browserErrors.allowError(/ERR_FAILED/);
  await page.route('**/admin/sites/*', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await clickButton(page, 'Add site');
  await fillFields(page, { Name: 'Depot' });
  await clickButton(page, 'Save');
  await expect(page.getByText('The server can’t be reached')).toBeVisible();
  expect((await fetchSetupData(server, organisation)).sites).toHaveLength(2);
  await submitDialog(page);
  await expect(page.getByRole('heading', { name: 'Depot' })).toBeVisible();
  expect((await fetchSetupData(server, organisation)).sites).toHaveLength(2);
});

test('imports 5,000 pasted rows after a preview, then pages and searches them', async ({
  organisation,
  openConsole,
  context,
}) => {
  const page = await openConsole(organisation.admin, '/sites/import');
  const field = getField(page, 'Or paste the rows');
  const lines = Array.from(
    { length: 5000 },
    (_, index) => `Site ${index % 60}\tCafé ${index}\t0${index}`,
  );
  await context.grantPermissions(['clipboard-write']);
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ['Site\tArea\tCode', ...lines].join('\r\n'),
  );
  await field.focus();
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByText('60 new sites, 5,000 new areas')).toBeVisible();
  await clickButton(page, 'Import');
  await clickButton(page, 'Done');

  await clickButton(page, 'Next page');
  await expect(page.getByText('51–61 of 61')).toBeVisible();
  await fillFields(page, { 'Search sites': '59 SITE' });
  await expect(getBodyRows(page, 'Sites')).toHaveCount(1);
  await clickLink(page, 'Site 59');
  await expect(page.getByText('1–50 of 83')).toBeVisible();
  await fillFields(page, { 'Search areas': 'cafe 04979' });
  await expect(getBodyRows(page, 'Areas')).toHaveText([/Café 4979/]);
});
