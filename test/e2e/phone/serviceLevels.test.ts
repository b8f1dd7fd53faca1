import { OFFICE_TERMS } from '../../support/serviceLevelFixtures';
import { createWorkOrderScenario } from '../../support/workOrderScenario';
import { expect, setSwitches, test } from '../support';
import { getButton, getDialogButton, getRow, getVisibleText } from '../support/inspectionActions';

const MINUTES_PER_WEEK = 7 * 24 * 60;

test('counts working time overdue, and calls an offline completion late', async ({
  openPhone,
  server,
}) => {
  const { org, assignee, createOverdueOrder } = await createWorkOrderScenario(server);
  const rule = await org.createEscalationRule({
    workingHours: { ...OFFICE_TERMS.workingHours, holidays: [] },
    levels: [
      { afterMinutesOverdue: 6 * OFFICE_TERMS.dueMinutesByPriority.high, notifyUserIds: [] },
    ],
  });
  const site = await org.createSite({ escalationRuleId: rule.id });
  const order = await createOverdueOrder(MINUTES_PER_WEEK + 1, { siteId: site.id, areaId: null });
  const phone = await openPhone(assignee);
  await getRow(phone, order.title).tap();
  await expect(getVisibleText(phone, '5 working days overdue')).toBeVisible();
  await expect(getVisibleText(phone, /^Goes to level 1 \(Test admin\) after/)).toBeVisible();

  await setSwitches(phone, { airplaneMode: true });
  await getButton(phone, 'Start').tap();
  await getButton(phone, 'Complete').tap();
  await phone.getByRole('textbox', { name: 'What was done' }).fill('Closer replaced');
  await getDialogButton(phone, 'Complete').tap();
  await expect(getVisibleText(phone, 'Completed late')).toBeVisible();
  await expect(getVisibleText(phone, /^Due .* · 5 working days.* late$/)).toBeVisible();
});
