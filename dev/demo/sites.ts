import type { EscalationRuleBody } from '@tallywalk/core';
import type { TemplateKey } from './templates';
import type { UserKey } from './users';

interface DemoRule extends Omit<EscalationRuleBody, 'levels'> {
  levels: { afterMinutesOverdue: number; notifyUsers: UserKey[] }[];
}

/** `standard` is the organisation's default. Its working day has 540 minutes. */
export const DEMO_RULES = {
  standard: {
    name: 'Standard',
    workingHours: { weekdays: [1, 2, 3, 4, 5], startTime: '08:00', endTime: '17:00', holidays: [] },
    dueMinutesByPriority: { urgent: 240, high: 540, normal: 1620, low: 2700 },
    levels: [
      { afterMinutesOverdue: 60, notifyUsers: ['supervisor'] },
      { afterMinutesOverdue: 540, notifyUsers: ['admin'] },
      { afterMinutesOverdue: 1620, notifyUsers: ['supervisor', 'admin'] },
    ],
  },
  clinical: {
    name: 'Clinical sites',
    levels: [
      { afterMinutesOverdue: 15, notifyUsers: ['supervisor'] },
      { afterMinutesOverdue: 240, notifyUsers: ['supervisor', 'admin'] },
    ],
  },
} satisfies Record<string, DemoRule>;

export interface DemoSite {
  name: string;
  clientName: string | null;
  recipientEmails: string[];
  /** One of `recipientEmails`. The server's first job run sends them a review, after the start. */
  reviewRecipientEmail?: string;
  /** `null` follows the default. */
  rule: keyof typeof DEMO_RULES | null;
  inspector: UserKey;
  /** With it, the site accepts requests. */
  defaultAssignee?: UserKey;
  /** The probability that an item gets a low rating, or `null` on a day without an inspection. */
  getFaultProbability(daysAgo: number): number | null;
  areas: [
    code: string,
    name: string,
    template: TemplateKey,
    typeName: string,
    groupName?: string,
  ][];
}

export const DEMO_SITES: DemoSite[] = [
  {
    name: 'Harbour Office',
    defaultAssignee: 'assignee',
    clientName: 'Harbour Insurance',
    recipientEmails: ['facilities@harbour.example', 'reception@harbour.example'],
    reviewRecipientEmail: 'facilities@harbour.example',
    rule: null,
    inspector: 'inspector',
    getFaultProbability: () => 0.06,
    areas: [
      ['HO-001', 'Reception', 'general', 'Reception', 'Floor 0'],
      ['HO-012', 'Ground floor washroom', 'washroom', 'Washroom', 'Floor 0'],
      ['HO-101', 'Open office', 'general', 'Office', 'Floor 1'],
      ['HO-104', 'Staff kitchen', 'kitchen', 'Kitchen', 'Floor 1'],
      ['HO-202', 'Meeting room 2', 'general', 'Office', 'Floor 2'],
      ['HO-210', 'Meeting room 10', 'general', 'Office', 'Floor 2'],
      ['HO-S1', 'East stairwell', 'safety', 'Corridor'],
    ],
  },
  {
    name: 'Elm Street Clinic',
    clientName: 'Elm Street Practice',
    recipientEmails: ['practice.manager@elmstreet.example'],
    rule: 'clinical',
    inspector: 'inspector',
    getFaultProbability: () => 0.015,
    areas: [
      ['EC-01', 'Waiting room', 'general', 'Reception'],
      ['EC-03', 'Consulting room 1', 'general', 'Consulting room'],
      ['EC-04', 'Consulting room 2', 'general', 'Consulting room'],
      ['EC-07', 'Patient washroom', 'washroom', 'Washroom'],
      ['EC-09', 'Rear corridor', 'safety', 'Corridor'],
    ],
  },
  {
    name: 'Northgate School',
    defaultAssignee: 'assignee',
    clientName: 'Northgate Council',
    recipientEmails: ['bursar@northgate.example'],
    rule: null,
    inspector: 'secondInspector',
    // Its scores have fallen over the last five weeks.
    getFaultProbability: (daysAgo) => Math.max(0.04, 0.32 - daysAgo * 0.008),
    areas: [
      ['NS-A1', 'Main hall', 'general', 'Hall', 'Block A'],
      ['NS-A4', 'Canteen', 'kitchen', 'Kitchen', 'Block A'],
      ['NS-B2', 'Classroom 2', 'general', 'Classroom', 'Block B'],
      ['NS-B11', 'Classroom 11', 'general', 'Classroom', 'Block B'],
      ['NS-C1', 'Changing rooms', 'washroom', 'Washroom', 'Block C'],
      ['NS-C5', 'Science corridor', 'safety', 'Corridor', 'Block C'],
    ],
  },
  {
    name: 'Riverside Library',
    clientName: 'Northgate Council',
    recipientEmails: ['buildings@riverside.example'],
    rule: null,
    inspector: 'supervisor',
    getFaultProbability: (daysAgo) => 0.03 + daysAgo * 0.001,
    areas: [
      ['RL-1', 'Reading room', 'general', 'Hall', 'Ground floor'],
      ['RL-2', 'Café', 'kitchen', 'Kitchen', 'Ground floor'],
      ['RL-3', 'Public washroom', 'washroom', 'Washroom', 'Ground floor'],
      ['RL-B', 'Basement archive', 'safety', 'Store', 'Basement'],
    ],
  },
  {
    name: 'Westfield Road Depot',
    clientName: null,
    recipientEmails: ['operations@depot.example'],
    rule: null,
    inspector: 'secondInspector',
    getFaultProbability: (daysAgo) => (daysAgo > 40 ? 0.08 : null),
    areas: [
      ['WD-1', 'Loading bay', 'safety', 'Store'],
      ['WD-2', 'Drivers’ kitchen', 'kitchen', 'Kitchen'],
      ['WD-3', 'Dispatch office', 'general', 'Office'],
    ],
  },
];
