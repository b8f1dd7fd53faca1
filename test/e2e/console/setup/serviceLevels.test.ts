import { expect } from '../../support';
import { getBodyRows, test } from '../consoleFixtures';
import {
  clickButton,
  clickLink,
  expectFieldError,
  expectUsablePage,
  fetchSetupData,
  fillFields,
  getField,
  submitDialog,
} from './setupActions';

const WARNING = 'Overdue work never escalates at 1 site: Test site.';

test('proposes the first rule as the default, and working days with working hours', async ({
  server,
  organisation,
  openConsole,
}) => {
  const page = await openConsole(organisation.admin, '/sites');
  await expect(page.getByText(WARNING)).toBeVisible();
  await clickLink(page, 'Set up escalation');
  await clickButton(page, 'Add rule');
  await expect(getField(page, 'Use as the default')).toBeChecked();
  await getField(page, 'Count working hours only').check();
  for (const [label, expectedDays] of Object.entries({ High: '1', Normal: '3', Low: '5' })) {
    await expect(getField(page, label)).toHaveValue(expectedDays);
  }
  const example = page.getByRole('dialog').getByRole('note');
  await expect(example).toContainText(
    /Created: Friday .+, 18:00Due: Wednesday .+, 17:00Level 1: Thursday .+, 09:30/,
  );
  await example.getByRole('combobox').selectOption('Urgent');
  await expect(example).toContainText(/Due: Friday .+, 22:00Level 1: Friday .+, 23:00/);

  await fillFields(page, { Name: 'Nights', From: '22:00', Until: '06:00' });
  await clickButton(page, 'Add holiday');
  await clickButton(page, 'Save');
  await expectFieldError(getField(page, 'Holiday 1'), /Enter the full date/);
  await fillFields(page, { 'Holiday 1': '2099-12-25' });
  await expectUsablePage(page);
  await submitDialog(page);

  const card = page.getByRole('region', { name: 'Nights' });
  await expect(card).toContainText('Used by 1 siteDefault');
  await expect(card).toContainText(
    'Urgent: 4 hours · High: 1 working day · Normal: 3 working days',
  );
  await expect(card).toContainText('22:00 to 06:00 · Next holiday: 25 December 2099');
  await expect(page.getByText(WARNING)).toBeHidden();
  expect((await fetchSetupData(server, organisation)).escalationRules).toMatchObject([
    {
      dueMinutesByPriority: { urgent: 240, high: 480, normal: 1440, low: 2400 },
      workingHours: {
        weekdays: [1, 2, 3, 4, 5],
        startTime: '22:00',
        endTime: '06:00',
        holidays: ['2099-12-25'],
      },
    },
  ]);

  await clickButton(page, 'Edit Nights');
  await getField(page, 'Use as the default').uncheck();
  await getField(page, 'Count working hours only').uncheck();
  await submitDialog(page);
  await expect(card).toContainText('Normal: 3 days · Low: 7 days');
  await expect(page.getByText(WARNING)).toBeVisible();
});

test('proposes an existing rule as the default while a site has none', async ({
  organisation,
  openConsole,
}) => {
  await organisation.createEscalationRule({
    name: 'Standard',
    levels: [{ afterMinutesOverdue: 60, notifyUserIds: [] }],
  });
  const page = await openConsole(organisation.admin, '/sites');
  await clickButton(page, 'Make it the default');
  await expect(getBodyRows(page, 'Sites')).toHaveText([/Standard \(default\)/]);
  await expect(page.getByText(WARNING)).toBeHidden();
});
