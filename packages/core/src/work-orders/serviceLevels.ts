import {
  DEFAULT_DUE_MINUTES_BY_PRIORITY,
  type EscalationRule,
  type Organisation,
  type Site,
  type WorkingCalendar,
  type WorkingHours,
} from '../setup';
import type { Priority } from './workOrderSchemas';

export type RuleTerms = Pick<EscalationRule, 'levels' | 'dueMinutesByPriority' | 'workingHours'>;

/** What decides when the orders of one site are due, and when they escalate. */
export interface ServiceLevel extends RuleTerms {
  timeZone: string;
}

/** The part of the console's or the phone's set-up data that gives each site its rule. */
export interface RuleSetup {
  organisation: Pick<Organisation, 'timeZone' | 'defaultEscalationRuleId'>;
  siteById: Pick<ReadonlyMap<string, Site>, 'get'>;
  escalationRuleById: Pick<ReadonlyMap<string, EscalationRule>, 'get'>;
}

const TERMS_WITHOUT_RULE: RuleTerms = {
  levels: [],
  dueMinutesByPriority: DEFAULT_DUE_MINUTES_BY_PRIORITY,
  workingHours: null,
};

/** Returns the site's own rule, or else the organisation's default. */
export function findSiteRule(setup: RuleSetup, siteId: string | null): EscalationRule | undefined {
  const ownRuleId = setup.siteById.get(siteId ?? '')?.escalationRuleId;
  return setup.escalationRuleById.get(
    ownRuleId ?? setup.organisation.defaultEscalationRuleId ?? '',
  );
}

export function createServiceLevel(
  rule: RuleTerms | null | undefined,
  timeZone: string,
): ServiceLevel {
  return { ...(rule ?? TERMS_WITHOUT_RULE), timeZone };
}

export function getServiceLevel(setup: RuleSetup, siteId: string | null): ServiceLevel {
  return createServiceLevel(findSiteRule(setup, siteId), setup.organisation.timeZone);
}

/** An urgent order ignores the working hours. */
export function getPriorityHours(
  priority: Priority,
  workingHours: WorkingHours | null,
): WorkingHours | null {
  return priority === 'urgent' ? null : workingHours;
}

export function getWorkingCalendar(
  priority: Priority,
  { workingHours, timeZone }: WorkingCalendar,
): WorkingCalendar {
  return { workingHours: getPriorityHours(priority, workingHours), timeZone };
}
