import {
  applyWrite,
  assignee,
  buildEdit,
  buildTransition,
  createOrder,
  getTime,
  otherAssignee,
  supervisor,
} from './workOrderFixtures';

// Each history starts with a Normal order for `assignee`, created at minute 0 and due at minute 60.

const createEdit =
  (minute, changes, sender = supervisor) =>
  (order) =>
    applyWrite(order, sender, buildEdit(order, changes, minute));

/** `status` is that of the sender's outdated copy. */
const createTransition =
  (minute, transition, { status = undefined, ...input } = {}) =>
  (order) =>
    applyWrite(
      order,
      supervisor,
      buildTransition({ ...order, status: status ?? order.status }, transition, minute, input),
    );

const createCompletion = (minute) => [
  createTransition(minute - 1, 'start'),
  createTransition(minute, 'complete'),
];

const HANDOVER = { assigneeId: otherAssignee.id, priority: 'low' };
const UNCHANGED = {
  countedDueAt: getTime(60),
  countedAssigneeId: assignee.id,
  countedPriority: 'normal',
  wasReopened: false,
};

export const replayHistory = (steps) =>
  steps.reduce((order, applyStep) => applyStep(order), createOrder());

/** A title, the steps of a history, and the result of `getTimeliness` for it. */
export const HISTORY_CASES = [
  ['never changed', []],
  [
    'moved before it was due',
    [createEdit(59, { dueAt: getTime(300) })],
    { countedDueAt: getTime(300) },
  ],
  ['moved after it was due', [createEdit(61, { dueAt: getTime(300) })]],
  [
    'moved in time, and then twice too late',
    [30, 200, 400].map((minute) => createEdit(minute, { dueAt: getTime(minute + 100) })),
    { countedDueAt: getTime(130) },
  ],
  [
    'moved by a deactivated user',
    [createEdit(30, { ...HANDOVER, dueAt: getTime(300) }, { ...supervisor, active: false })],
  ],
  ['cancelled before it was due', [createTransition(59, 'cancel')], { countedDueAt: null }],
  ['cancelled after it was due', [createTransition(61, 'cancel')]],
  [
    'moved too late, and then cancelled',
    [createEdit(61, { dueAt: getTime(300) }), createTransition(62, 'cancel')],
  ],
  [
    'completed, and then cancelled from an outdated copy',
    [...createCompletion(20), createTransition(30, 'cancel', { status: 'open' })],
  ],
  [
    'handed over before it was due',
    [createEdit(59, HANDOVER)],
    { countedAssigneeId: otherAssignee.id, countedPriority: 'low' },
  ],
  ['handed over after it was due', [createEdit(61, HANDOVER), ...createCompletion(70)]],
  ['handed over after an early completion', [...createCompletion(20), createEdit(30, HANDOVER)]],
  [
    'given a due time before its creation',
    [createEdit(30, { ...HANDOVER, dueAt: getTime(-10) })],
    { countedDueAt: getTime(-10) },
  ],
  [
    'reopened with more time after it was due',
    [...createCompletion(20), createTransition(90, 'reopen', { dueAt: getTime(300) })],
    { wasReopened: true },
  ],
  [
    'closed, and then reopened from an outdated copy',
    [
      ...createCompletion(20),
      createTransition(30, 'close'),
      createTransition(40, 'reopen', { status: 'completed' }),
    ],
  ],
].map(([title, steps, changes = {}]) => [title, steps, { ...UNCHANGED, ...changes }]);
