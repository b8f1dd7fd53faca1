import { expect, it } from 'vitest';
import { OFFICE_TERMS } from '../../../../test/support/serviceLevelFixtures';
import {
  createFormatters,
  createOrder,
  getTime,
  getTimeMs,
  otherAssignee,
  supervisor,
  users,
} from '../../../../test/support/workOrderFixtures';
import { describeLateness, getDefaultDueAt } from './dueTimes';
import { describeNextEscalation } from './escalation';
import { createServiceLevel } from './serviceLevels';

const formatters = createFormatters('en');
const serviceLevel = {
  ...createServiceLevel(null, 'UTC'),
  levels: [
    { afterMinutesOverdue: 10, notifyUserIds: [supervisor.id, otherAssignee.id] },
    { afterMinutesOverdue: 60, notifyUserIds: [] },
  ],
};

it.each([
  [{}, 0, 'Goes to level 1 (Omar, Sara) after 10:10'],
  [{}, 71, 'Goes to level 1 (Omar, Sara) in the next few minutes'],
  [{ escalationLevel: 1 }, 71, 'Goes to level 2 (Ada) after 11:00'],
  [{ escalationLevel: 2 }, 200, null],
  [{ status: 'completed' }, 0, null],
])('describes the next level of %j at minute %i', (fields, minute, expectedText) => {
  const context = { ...formatters, users, nowMs: getTimeMs(minute) };
  expect(describeNextEscalation({ ...createOrder(), ...fields }, serviceLevel, context)).toBe(
    expectedText,
  );
});

it('calls an order overdue only after its due time, and while it is active', () => {
  expect(describeLateness(createOrder(), getTimeMs(60), serviceLevel, formatters)).toBeNull();
  expect(describeLateness(createOrder(), getTimeMs(71), serviceLevel, formatters)).toBe(
    '11 minutes overdue',
  );
  expect(
    describeLateness(createOrder('cancel'), getTimeMs(71), serviceLevel, formatters),
  ).toBeNull();
});

it.each([
  ['urgent', 4],
  ['high', 24],
  ['normal', 72],
  ['low', 168],
])('makes a %s order due in %i hours', (priority, hourCount) => {
  expect(getDefaultDueAt(priority, getTimeMs(0), serviceLevel)).toBe(getTime(hourCount * 60));
});

// The order is due on a Monday at 10:00, which is minute 60.
it.each([
  [{}, 100, '40 working minutes overdue', '40 minutos hábiles de retraso'],
  [{}, 900, '7 working hours overdue', '7 horas hábiles de retraso'],
  [{}, 1690, '1 working day 3 hours overdue', '1 día hábil 3 horas de retraso'],
  [{}, 11_770, '6 working days overdue', '6 días hábiles de retraso'],
  [{ priority: 'urgent' }, 11_770, '8 days overdue', '8 días de retraso'],
  [{ dueAt: getTime(480) }, 900, 'Overdue', 'Vencida'],
  [{ priority: 'urgent' }, 900, '14 hours overdue', '14 horas de retraso'],
  [{ status: 'closed', completedAt: getTime(60) }, 900, null, null],
  [
    { status: 'closed', completedAt: getTime(120) },
    900,
    '1 working hour late',
    '1 hora hábil después del plazo',
  ],
  [
    { status: 'completed', completedAt: getTime(120), dueAt: getTime(300) },
    400,
    'Was first due today 10:00',
    'Primer vencimiento: hoy 10:00',
  ],
])(
  'describes the lateness of %j at minute %i in working time',
  (fields, minute, ...expectedTexts) => {
    const order = { ...createOrder(), ...fields };
    const texts = ['en', 'es'].map((language) =>
      describeLateness(
        order,
        getTimeMs(minute),
        { ...serviceLevel, ...OFFICE_TERMS },
        createFormatters(language),
      ),
    );
    expect(texts).toEqual(expectedTexts);
  },
);
