import type { ItemResult, Priority, WorkOrderTransition } from '@tallywalk/core';
import type { DrawingName } from './photoDrawings';
import type { UserKey } from './users';

export interface DemoWorkOrder {
  title: string;
  description: string;
  areaCode: string;
  priority: Priority;
  creator: UserKey;
  assignee: UserKey;
  /** The due time is the priority's default. */
  createdHoursAgo: number;
  /** Counts `createdHoursAgo` from the latest monthly review's due time, instead of the present. */
  isBeforeReview?: boolean;
  /** The failing item of an inspection that is submitted with the order. `answer` defaults to a low rating. */
  finding?: { itemIndex: number; drawing: DrawingName; answer?: Partial<ItemResult> };
  updates?: {
    hoursLater: number;
    user: UserKey;
    transition?: WorkOrderTransition;
    note?: string;
    /** A completion's After photo. */
    drawing?: DrawingName;
  }[];
}

type PastOrder = [
  title: string,
  areaCode: string,
  priority: Priority,
  assignee: UserKey,
  createdDaysAgo: number,
  hoursToComplete: number,
];

/** Closed orders of the last month, for the on-time figures. */
const PAST_ORDERS: PastOrder[] = [
  ['Blocked toilet', 'HO-012', 'urgent', 'assignee', 26, 2],
  ['Refill soap dispensers', 'HO-012', 'normal', 'cleaner', 23, 5],
  ['Descale the hot tap', 'HO-104', 'low', 'assignee', 21, 70],
  ['Sharps bin is full', 'EC-01', 'urgent', 'cleaningLead', 19, 1],
  ['Loose cubicle lock', 'NS-C1', 'normal', 'assignee', 18, 170],
  ['Grease behind the servery', 'NS-A4', 'high', 'assignee', 14, 98],
  ['Gum on the carpet', 'RL-1', 'normal', 'cleaningLead', 12, 26],
  ['Smears on the entrance glass', 'HO-001', 'high', 'cleaner', 9, 3],
];

function createPastOrder(pastOrder: PastOrder): DemoWorkOrder {
  const [title, areaCode, priority, assignee, createdDaysAgo, hoursToComplete] = pastOrder;
  return {
    title,
    description: '',
    areaCode,
    priority,
    creator: 'supervisor',
    assignee,
    createdHoursAgo: createdDaysAgo * 24,
    updates: [
      { hoursLater: hoursToComplete - 0.5, user: assignee, transition: 'start' },
      {
        hoursLater: hoursToComplete,
        user: assignee,
        transition: 'complete',
        note: 'Done and checked.',
      },
      { hoursLater: hoursToComplete + 20, user: 'supervisor', transition: 'close' },
    ],
  };
}

/** The fixes that the client's review shows, with their Before and After photos. */
const REVIEWED_ORDERS: DemoWorkOrder[] = [
  {
    title: 'Fridge is too warm',
    description: 'The door seal has come away.',
    areaCode: 'HO-104',
    priority: 'urgent',
    creator: 'inspector',
    assignee: 'assignee',
    createdHoursAgo: 21 * 24 - 3,
    isBeforeReview: true,
    finding: {
      itemIndex: 2,
      drawing: 'warm-fridge',
      answer: { value: 8, reasons: ['Damaged seal'] },
    },
    updates: [
      { hoursLater: 1, user: 'assignee', transition: 'start' },
      {
        hoursLater: 3,
        user: 'assignee',
        transition: 'complete',
        note: 'Fitted a new seal.',
        drawing: 'cold-fridge',
      },
      { hoursLater: 24, user: 'inspector', transition: 'close' },
    ],
  },
  {
    title: 'Spill in reception',
    description: 'Coffee, by the planter.',
    areaCode: 'HO-001',
    priority: 'high',
    creator: 'inspector',
    assignee: 'cleaner',
    createdHoursAgo: 16 * 24 - 2,
    isBeforeReview: true,
    finding: { itemIndex: 0, drawing: 'spill' },
    updates: [
      { hoursLater: 0.5, user: 'cleaner', transition: 'start' },
      {
        hoursLater: 1,
        user: 'cleaner',
        transition: 'complete',
        note: 'Mopped and dried.',
        drawing: 'clean-floor',
      },
      { hoursLater: 24, user: 'inspector', transition: 'close' },
    ],
  },
];

export const DEMO_WORK_ORDERS: DemoWorkOrder[] = [
  ...REVIEWED_ORDERS,
  ...PAST_ORDERS.map(createPastOrder),
  {
    title: 'Fire door won’t close',
    description: 'The first-floor door stops about 10 cm short of the frame.',
    areaCode: 'HO-S1',
    priority: 'urgent',
    creator: 'inspector',
    assignee: 'assignee',
    // Due after 4 hours, so it passes level 1, at 60 minutes overdue, 3 minutes after loading.
    createdHoursAgo: 4.95,
    finding: { itemIndex: 1, drawing: 'fire-door' },
  },
  {
    title: 'Leak under the basin',
    description: 'The tap drips and the trap leaks. A wet floor sign is out.',
    areaCode: 'NS-C1',
    // An urgent order ignores working hours, so this one has escalated on any day of the week.
    priority: 'urgent',
    creator: 'secondInspector',
    assignee: 'assignee',
    createdHoursAgo: 28,
    finding: { itemIndex: 1, drawing: 'sink' },
    updates: [
      { hoursLater: 2, user: 'assignee', transition: 'start' },
      { hoursLater: 26, user: 'assignee', note: 'The trap is cracked. A new one is on order.' },
    ],
  },
  {
    title: 'Kitchen bin overflowing',
    description: 'Please empty it and add a lunchtime collection.',
    areaCode: 'HO-104',
    priority: 'high',
    creator: 'inspector',
    assignee: 'cleaner',
    createdHoursAgo: 0.6,
    finding: { itemIndex: 1, drawing: 'bin' },
  },
  {
    title: 'Coffee stain by the planter',
    description: 'It has dried into the grout.',
    areaCode: 'EC-01',
    priority: 'normal',
    creator: 'inspector',
    assignee: 'cleaningLead',
    createdHoursAgo: 27,
    finding: { itemIndex: 0, drawing: 'spill' },
    updates: [
      { hoursLater: 1, user: 'cleaningLead', transition: 'start' },
      {
        hoursLater: 2,
        user: 'cleaningLead',
        transition: 'complete',
        note: 'Scrubbed and sealed.',
        drawing: 'clean-floor',
      },
    ],
  },
  {
    title: 'Check the canteen after its deep clean',
    description: 'The school has asked for a second opinion.',
    areaCode: 'NS-A4',
    priority: 'normal',
    creator: 'supervisor',
    assignee: 'inspector',
    createdHoursAgo: 23,
  },
  {
    title: 'Replace flickering light panel',
    description: 'Above the desks by the window.',
    areaCode: 'RL-1',
    priority: 'low',
    creator: 'supervisor',
    assignee: 'assignee',
    createdHoursAgo: 240,
    updates: [
      { hoursLater: 47, user: 'assignee', transition: 'start' },
      { hoursLater: 48, user: 'assignee', transition: 'complete', note: 'Fitted a new driver.' },
      { hoursLater: 72, user: 'supervisor', transition: 'close' },
    ],
  },
  {
    title: 'Repaint scuffed wall',
    description: 'Chair marks along the back wall.',
    areaCode: 'HO-202',
    priority: 'low',
    creator: 'inspector',
    assignee: 'assignee',
    createdHoursAgo: 144,
    updates: [
      { hoursLater: 24, user: 'supervisor', transition: 'cancel', note: 'The refit covers this.' },
    ],
  },
];
