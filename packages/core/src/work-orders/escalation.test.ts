import { expect, it } from 'vitest';
import {
  createFormatters,
  createOrder,
  getTime,
  getTimeMs,
  otherAssignee,
  supervisor,
  users,
} from '../../../../test/support/workOrderFixtures';
import { describeOverdue, getDefaultDueAt } from './dueTimes';
import { describeNextEscalation } from './escalation';

const formatters = createFormatters('en');
const rule = {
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
  expect(describeNextEscalation({ ...createOrder(), ...fields }, rule, context)).toBe(expectedText);
});

it('calls an order overdue only after its due time, and while it is active', () => {
  expect(describeOverdue(createOrder(), getTimeMs(60), formatters)).toBeNull();
  expect(describeOverdue(createOrder(), getTimeMs(71), formatters)).toBe('11 minutes overdue');
  expect(describeOverdue(createOrder('cancel'), getTimeMs(71), formatters)).toBeNull();
});

it.each([
  ['urgent', 4],
  ['high', 24],
  ['normal', 72],
  ['low', 168],
])('makes a %s order due in %i hours', (priority, hourCount) => {
  expect(getDefaultDueAt(priority, getTimeMs(0))).toBe(getTime(hourCount * 60));
});
