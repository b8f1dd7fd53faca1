import { randomUUID } from 'node:crypto';
import { addDays, getCalendarDay } from '@tallywalk/core';
import { expect, expectAccessible } from '../support';
import { downloadFile, getBodyRows, test } from './consoleFixtures';
import {
  chooseRowAction,
  clickButton,
  clickLink,
  expectFieldError,
  expectUsablePage,
  fillFields,
  getField,
  submitDialog,
} from './setup/setupActions';

const getDate = (dayOffset) => addDays(getCalendarDay(Date.now(), 'UTC'), dayOffset);

test('makes a schedule that reads back as a sentence, with its misses and its pause', async ({
  openConsole,
  organisation,
  uploader,
}) => {
  const siteId = organisation.site.id;
  const theatre = await organisation.createArea({ siteId, name: 'Theatre 1', typeName: 'Theatre' });
  await organisation.createArea({ siteId, name: 'Theatre 2', typeName: 'Theatre' });
  await uploader.uploadInspection({ area: theatre, ageDays: 3 });
  const page = await openConsole(organisation.supervisor, '/schedules');
  const summary = page.getByRole('region', { name: 'What this asks for' });

  await clickButton(page, 'Add schedule');
  await expect(summary).toContainText('3 areas · About 13 inspections a month');
  await expect(page.getByRole('navigation')).not.toContainText('Coverage');
  await page.getByRole('radio', { name: 'Only some' }).check();
  await clickButton(page, 'Save schedule');
  await expectFieldError(getField(page, 'Name'), /Enter a name/);
  await expect(page.getByText('Choose at least one area')).toBeVisible();

  await page.getByPlaceholder('Find an area, a type or a floor').fill('theatre');
  await page.getByRole('option', { name: 'Theatre (all 2 areas)' }).click();
  await fillFields(page, { Name: 'Theatres', 'Starts on': getDate(-21) });
  await expect(summary).toContainText('Each chosen area once a week');
  await expect(summary).toContainText('5 inspections will count as missed');

  await clickButton(page, 'Add a pause');
  const pause = page.getByRole('group', { name: 'Pause 1' });
  await fillFields(pause, { 'Paused from': getDate(-14), 'Paused until': getDate(-10) });
  await expect(pause).toContainText('It covers no whole period');
  await fillFields(pause, { 'Paused until': getDate(-6) });
  await expect(pause).toContainText('It covers 1 period');
  await expect(summary).toContainText('3 inspections will count as missed');
  await expectUsablePage(page);
  await clickButton(page, 'Save schedule');
  await expect(getBodyRows(page, 'Schedules')).toHaveText([
    /Theatres.*About 9 inspections a month/,
  ]);
  await expectAccessible(page);

  await clickLink(page, 'Theatres');
  await fillFields(page, { 'Inspections of each area': '2' });
  await clickButton(page, 'Save schedule');
  await chooseRowAction(page, 'Theatres', 'Show coverage');
  await expect(page.getByRole('group', { name: 'Missed' })).toHaveText(/^Missed3Of 4 required/);
  await expect(page.getByRole('group', { name: 'Due now' })).toContainText('0 of 4 so far');

  await page.getByTitle('Your account').click();
  const morningEmailCheckbox = page.getByRole('checkbox', { name: /what was missed/ });
  await morningEmailCheckbox.click();
  await expect(page.getByText('The morning e-mail is off')).toBeVisible();
  await page.reload();
  await expect(morningEmailCheckbox).not.toBeChecked();
  await expectAccessible(page);
});

test('shows a schedule without its form to a supervisor who lacks one of its sites', async ({
  server,
  openConsole,
  organisation,
}) => {
  const depot = await organisation.createSite({ name: 'Depot' });
  const siteIds = [organisation.site.id];
  for (const fields of [
    { name: 'Own', siteIds },
    { name: 'Shared', siteIds: [...siteIds, depot.id] },
  ]) {
    const body = organisation.createScheduleBody({ startDate: getDate(0), ...fields });
    await server.request('PUT', `/schedules/${randomUUID()}`, { user: organisation.admin, body });
  }
  const supervisor = await organisation.createUser({ role: 'supervisor', siteIds });
  const page = await openConsole(supervisor, '/schedules');
  const main = page.getByRole('main');

  await clickButton(page, 'Actions for Shared');
  await expect(page.getByRole('menuitem')).toHaveText(['Show coverage']);
  await page.keyboard.press('Escape');
  await clickLink(page, 'Shared');
  await expect(page.getByRole('note')).toContainText('also covers sites that you don’t have');
  await expect(main).toContainText('Your sitesTest site');
  await expect(main).not.toContainText('Depot');
  await expect(main.getByRole('textbox')).toHaveCount(0);
  await expectUsablePage(page);

  await clickLink(page, 'All schedules');
  await clickLink(page, 'Own');
  await expect(getField(page, 'Name')).toHaveValue('Own');
});

test('shows coverage beside the average and as a grid, with what an admin excused', async ({
  server,
  openConsole,
  organisation,
  uploader,
}) => {
  const siteId = organisation.site.id;
  const rooms = [];
  for (let number = 1; number <= 13; number++) {
    const groupName = number <= 3 ? 'Floor 1' : 'Floor 2';
    rooms.push(await organisation.createArea({ siteId, name: `Room ${number}`, groupName }));
  }
  await uploader.uploadInspection({ area: rooms[0], ratings: [4, 3], ageDays: 10 });
  await uploader.uploadInspection({ area: rooms[1], ageDays: 3 });
  await uploader.uploadInspection({ area: rooms[1] });
  await uploader.uploadInspection({ area: rooms[2], ratings: [4, 4], ageDays: 40 });
  const body = organisation.createScheduleBody({
    name: 'Weekly audit',
    periodUnit: 'week',
    startDate: getDate(-14),
  });
  await server.request('PUT', `/schedules/${randomUUID()}`, { user: organisation.admin, body });

  const page = await openConsole(organisation.admin);
  const main = page.getByRole('main');
  await expect(main.getByRole('link', { name: /^Average score / })).toContainText(
    '2 of 14 areas inspected',
  );
  await expect(page.getByRole('region', { name: 'slipping' })).toContainText(
    'But 1 area from the period before was left out',
  );
  await expect(getBodyRows(page, 'Areas left out')).toHaveText([/Room 3.*80\.0/]);
  await expect(getBodyRows(page, 'Lowest areas')).toHaveText([/Room 1.*70\.0/, /Room 2.*100\.0/]);
  await main.getByRole('link', { name: /^Coverage 7\.1% 26 missed Now: 1 of 14 so far/ }).click();

  await clickButton(page, 'Excuse misses');
  await expect(page.getByText('This excuses 13 missed inspections.')).toBeVisible();
  await expectAccessible(page);
  await submitDialog(page, { Reason: 'Closed for repairs' }, 'Excuse');
  await expect(page.getByRole('group', { name: 'Missed' })).toHaveText(/^Missed1313 excused/);
  await clickLink(page, 'Reports');
  await expect(main.getByRole('link', { name: /^Coverage 13\.3%/ })).toContainText(
    '13 missed · 13 excused · Closed for repairs',
  );

  await openConsole(
    await organisation.createUser({ role: 'client', siteIds: [siteId] }),
    '/coverage',
  );
  await expect(getBodyRows(page, 'Excused')).toHaveText([/^Closed for repairs.*13$/]);
  await expect(main.getByRole('button', { name: /Excuse|Withdraw/ })).toHaveCount(0);
  const rows = getBodyRows(page, 'Weekly audit');
  await expect(rows).toHaveCount(18);
  await expectAccessible(page);
  const csv = await downloadFile(page.getByRole('button', { name: 'Export CSV' }));
  expect(String(csv).trim().split('\n')).toHaveLength(1 + 14 * 3);
  await page.getByRole('searchbox', { name: 'Find an area' }).fill('floor1');
  await expect(rows).toHaveText([
    /^Test site(1 of 14){3}$/,
    'Floor 1',
    'Room 170.0 FailExcusedDue',
    'Room 2Missed100.0 Pass100.0 Pass',
    'Room 3MissedExcusedDue',
  ]);
  await clickLink(rows, '70.0 Fail');
  await expect(page.getByRole('heading', { level: 1 })).toContainText('Room 1');

  await openConsole(organisation.admin, '/schedules');
  await chooseRowAction(page, 'Weekly audit', 'Delete');
  await expectAccessible(page);
  await submitDialog(page, {}, 'Delete');
  await expect(page.getByText('No schedules yet')).toBeVisible();
});

test('offers to excuse only periods with a miss, and refuses a site that missed nothing', async ({
  server,
  openConsole,
  organisation,
  uploader,
}) => {
  const depot = await organisation.createSite({ name: 'Depot' });
  const yard = await organisation.createArea({ siteId: depot.id });
  await uploader.uploadInspection({ ageDays: 3 });
  for (const ageDays of [3, 10]) await uploader.uploadInspection({ area: yard, ageDays });
  const body = organisation.createScheduleBody({
    siteIds: [organisation.site.id, depot.id],
    periodUnit: 'week',
    startDate: getDate(-14),
  });
  await server.request('PUT', `/schedules/${randomUUID()}`, { user: organisation.admin, body });
  const page = await openConsole(organisation.admin, '/coverage');
  const dialog = page.getByRole('dialog');
  async function selectSite(name) {
    await dialog.getByRole('combobox', { name: 'Site' }).click();
    await page.getByRole('option', { name }).click();
  }

  await clickButton(page, 'Excuse misses');
  await selectSite('Depot');
  await expect(dialog.getByRole('status')).toHaveText('This excuses 0 missed inspections.');
  await fillFields(dialog, { Reason: 'Flood' });
  await clickButton(dialog, 'Excuse');
  await expect(dialog).toContainText('Nothing was missed there');
  await selectSite('Test site');
  await expect(dialog.getByRole('status')).toHaveText('This excuses 1 missed inspection.');
  await expect(dialog).not.toContainText('Nothing was missed there');
  await submitDialog(page, {}, 'Excuse');

  await expect(page.getByRole('group', { name: 'Missed' })).toHaveText(/^Missed01 excused/);
});
