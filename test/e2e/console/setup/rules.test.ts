import { expect } from '../../support';
import { test } from '../consoleFixtures';
import {
  clickButton,
  expectFieldError,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
  submitDialog,
} from './setupActions';

test('reads an escalation rule back as a sentence', async ({
  server,
  organisation,
  openConsole,
}) => {
  const { admin, supervisor } = organisation;
  const page = await openConsole(admin, '/escalation-rules');
  const [firstLevel, secondLevel] = [1, 2].map((level) =>
    page.getByRole('group', { name: `Level ${level}` }),
  );
  await expect(page.getByText('No escalation rules yet')).toBeVisible();
  await clickButton(page, 'Add rule');
  await getField(firstLevel, 'People to e-mail').fill('super');
  await page.getByRole('option', { name: supervisor.name }).click();
  await fillFields(page, { Name: 'Standard' });
  await clickButton(page, 'Add level');
  await fillFields(secondLevel, { 'Overdue by': '0.5' });
  await clickButton(page, 'Save');
  await expectFieldError(getField(secondLevel, 'Overdue by'), /Must be later than level 1/);
  await expectUsablePage(page);

  await getField(secondLevel, 'Unit').selectOption('days');
  await submitDialog(page);
  const card = page.getByRole('region', { name: 'Standard' });
  await expect(card).toContainText(
    'When a work order is 1 hour overdue, e-mail Test supervisor; at 12 hours overdue, e-mail the admins.',
  );
  await expectUsablePage(page);
  expect((await fetchSetupData(server, organisation)).escalationRules[0].levels).toEqual([
    { afterMinutesOverdue: 60, notifyUserIds: [supervisor.id] },
    { afterMinutesOverdue: 720, notifyUserIds: [] },
  ]);

  await clickButton(page, 'Edit Standard');
  await clickButton(page, 'Remove level 1');
  await submitDialog(page);
  await expect(card).toContainText('When a work order is 12 hours overdue, e-mail the admins.');
});
