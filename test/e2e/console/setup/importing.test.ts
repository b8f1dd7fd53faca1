import { randomUUID } from 'node:crypto';
import { writeWorkbook } from '@tallywalk/core/importing/files';
import times from 'lodash/times.js';
import { createOrganisation } from '../../../../apps/server/src/features/auth/createOrganisation';
import { createEmptyOrganisation, signIn } from '../../../support/factories';
import { expect, expectAccessible } from '../../support';
import { downloadFile, getBodyRows, test } from '../consoleFixtures';
import {
  clickButton,
  clickLink,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
  putRecord,
  submitDialog,
} from './setupActions';

const createCsv = (rows) => Buffer.from(rows.map((cells) => cells.join(';')).join('\r\n'));

async function chooseFile(page, name: string, buffer: Buffer) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Choose a file'),
  ]);
  await chooser.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

async function createAdminOnlyOrganisation(server) {
  const password = randomUUID();
  const { admin } = await createOrganisation(server.db, {
    name: 'Brightside',
    timeZone: 'Europe/London',
    adminName: 'Ada',
    adminEmail: 'ada@example.org',
    adminPassword: password,
  });
  return { admin: await signIn(server, { ...admin, password }) };
}

const expectImported = (page) =>
  expect(page.getByRole('heading', { name: 'Imported', exact: true })).toBeVisible({
    timeout: 90_000,
  });

test('sets up 40 sites, 400 areas, 3 templates and 150 users in at most 30 clicks', async ({
  server,
  openConsole,
  waitForEmail,
}) => {
  test.slow();
  const organisation = await createAdminOnlyOrganisation(server);
  const page = await openConsole(organisation.admin);
  const counter = await page.evaluateHandle(() => {
    const state = { clickCount: 0 };
    window.addEventListener('pointerdown', () => state.clickCount++, { capture: true });
    return state;
  });

  await clickLink(page, 'Import a room list');
  const areaRows = times(400, (index) => [
    `School ${index % 40}`,
    'County',
    `Floor ${index % 3}`,
    'Classroom',
    `0${index}`,
    'head@example.org',
  ]);
  const areaHeader = ['Building', 'Customer', 'Level', 'Room name', 'Room no.', 'Recipients'];
  await chooseFile(
    page,
    'rooms.xlsx',
    Buffer.from(writeWorkbook([['Room list'], areaHeader, ...areaRows, ['Total', '400']])),
  );
  await expect(page.getByText('40 new sites, 400 new areas')).toBeVisible();
  await clickButton(page, 'Import');

  await clickLink(page, 'create a template');
  await clickLink(page, 'Import');
  const itemRows = times(30, (index) => [
    index % 10 ? '' : `Checklist ${index}`,
    index % 5 ? '' : `Part ${index}`,
    `Surface ${index}`,
  ]);
  await chooseFile(
    page,
    'checklists.csv',
    createCsv([['Checklist', 'Section', 'Task'], ...itemRows]),
  );
  await clickButton(page, 'Import');

  await clickLink(page, 'invite your inspectors');
  await clickLink(page, 'Import');
  const userRows = times(150, (index) =>
    index < 10
      ? [`Person ${index}`, `p${index}@example.org`, 'Inspector', '']
      : [`Person ${index}`, '', 'Cleaner', `School ${index % 40}`],
  );
  await chooseFile(
    page,
    'staff.csv',
    createCsv([['Name', 'Email', 'Job title', 'Site'], ...userRows]),
  );
  await expect(page.getByText('10 people would get all sites: Person 0,')).toBeVisible();
  await clickButton(page, 'Import');
  await expect(page.getByRole('dialog', { name: 'Send 10 invitations?' })).toBeVisible();
  await expectAccessible(page);
  expect((await fetchSetupData(server, organisation)).users).toHaveLength(1);
  await clickButton(page, 'Import and invite');
  await expectImported(page);

  const passwordEntries = page
    .getByRole('region', { name: 'First passwords' })
    .getByRole('listitem');
  await expect(passwordEntries).toHaveCount(140);
  const [, email, password] = await passwordEntries
    .last()
    .getByRole('definition')
    .allTextContents();
  expect(
    (await server.request('POST', '/auth/login', { body: { email, password } })).body.user,
  ).toMatchObject({ name: 'Person 149', role: 'assignee', hasAllSites: false });
  await waitForEmail('p9@example.org');
  await clickButton(page, 'Done');
  await expectAccessible(page);
  await clickButton(page, 'Continue');
  await clickLink(page, 'Reports');
  await expect(page.getByText('4 of 6 done')).toBeVisible();
  await clickButton(page, 'Hide');
  await expect(page.getByRole('region', { name: 'Set up Tallywalk' })).toBeHidden();

  const { sites, areas, templates, users } = await fetchSetupData(server, organisation);
  expect([sites, areas, templates, users].map(({ length }) => length)).toEqual([40, 400, 3, 151]);
  // Choosing each of the three files takes two more clicks, in the system's dialog.
  expect((await counter.jsonValue()).clickCount + 6).toBeLessThanOrEqual(30);
});

test('explains a bad file, then imports the good rows of a corrected reading', async ({
  server,
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, '/sites/import');
  await chooseFile(page, 'large.csv', Buffer.alloc(21 * 1024 ** 2));
  await expect(page.getByRole('alert')).toContainText('over 20 MB');
  await chooseFile(page, 'rooms.xlsx', Buffer.from(writeWorkbook([['Site']])).subarray(0, 900));
  await expect(page.getByRole('alert')).toContainText('may be damaged');
  await expectAccessible(page);

  await chooseFile(
    page,
    'rooms.csv',
    Buffer.from('Room;Door\nCafé;007\nStore;1-02\n;2.10\nRoof;R', 'latin1'),
  );
  await getField(page, 'Text encoding').selectOption('windows-1252');
  await expect(page.getByText('Some characters can’t be read')).toBeHidden();
  await getField(page, 'Code').selectOption('1');
  await fillFields(page, { 'Site for all rows': 'Depot' });
  await getField(page, 'Include row 5').uncheck();
  await expect(getBodyRows(page, 'Preview')).toHaveText([
    /Room is empty.*Problem/,
    /Café \(007\).*New/,
    /Store \(1-02\).*New/,
    /Roof.*Left out/,
  ]);
  await expectUsablePage(page);
  await clickButton(page, 'Import');
  await expect(getBodyRows(page, '1 row wasn’t imported')).toHaveCount(1);
  expect((await fetchSetupData(server, organisation)).areas).toHaveLength(3);

  await clickButton(page, 'Back to the preview');
  await fillFields(page, { 'Site for all rows': 'Old depot' });
  await clickButton(page, 'Yes, it is the same site');
  await expect(page.getByText('Nothing to add or change')).toBeVisible();
});

test('continues after a lost reply, and reports an address that is taken elsewhere', async ({
  server,
  organisation,
  openConsole,
  browserErrors,
}) => {
  const { inspector } = organisation;
  await putRecord(server, organisation, `users/${inspector.id}`, {
    name: 'Ana Ruiz',
    role: 'inspector',
    active: true,
    username: 'ana.ruiz',
  });
  const page = await openConsole((await createEmptyOrganisation(server)).admin, '/users/import');
  browserErrors.allowError(/ERR_FAILED|409/);
  await page.route('**/admin/users/*', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await fillFields(page, {
    'Or paste the rows': `Name,E-mail,Role\nLi Wu,,Porter\nAna Ruiz,,porter\nBen,${inspector.email},`,
  });
  await clickButton(page, 'Preview');
  await getField(page, 'Role for “Porter”').selectOption('Assignee');
  await clickButton(page, 'Import');
  await clickButton(page, 'Import and invite');
  await clickButton(page, 'Try again');

  await expect(getBodyRows(page, '1 row wasn’t imported')).toHaveText([
    /Ben.*Another account has this address/,
  ]);
  await expect(
    page.getByRole('region', { name: 'First passwords' }).getByRole('listitem'),
  ).toHaveText([/li\.wuPassword/, /ana\.ruiz\d{3}/]);
  await expectUsablePage(page);
});

test('exports a template to a file that changes nothing when it is imported', async ({
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, '/templates');
  await clickButton(page, `Actions for ${organisation.template.name}`);
  const buffer = await downloadFile(page.getByRole('menuitem', { name: 'Export to Excel' }));
  await clickLink(page, 'Import');
  await chooseFile(page, 'export.xlsx', buffer);
  await expect(getBodyRows(page, 'Preview')).toHaveText(
    organisation.template.items.map(() => /Unchanged/),
  );
  await expectAccessible(page);
});

test('changes the selected sites, and the selected areas', async ({
  server,
  organisation,
  openConsole,
}) => {
  await Promise.all(
    ['Depot', 'Hall'].map((name) => organisation.createSite({ name, recipientEmails: [] })),
  );
  await organisation.createArea({ siteId: organisation.site.id, name: 'Yard' });
  const page = await openConsole(organisation.admin, '/sites');
  await getField(page, 'Select Depot').check();
  await getField(page, 'Select Hall').check();
  await clickButton(page, 'Change 2 sites');
  await expectAccessible(page);
  await submitDialog(page, { Recipients: 'Ana <ana@example.org>; ben@example.org' });
  await expect(getBodyRows(page, 'Sites')).toHaveText([
    /2 recipients/,
    /2 recipients/,
    /Test site/,
  ]);

  await clickLink(page, 'Test site');
  await getField(page, 'Select all 2').check();
  await clickButton(page, 'Change 2 areas');
  await getField(page, 'What to change').selectOption('typeName');
  await expectAccessible(page);
  await submitDialog(page, { Type: 'Outdoor' });
  expect((await fetchSetupData(server, organisation)).areas).toMatchObject(
    Array(2).fill({ typeName: 'Outdoor' }),
  );
});
