import { getDefaultDueAt, getServiceLevel, type Priority } from '@tallywalk/core';
import type { Databases } from '../database/partition';

const NO_ORGANISATION = { timeZone: 'UTC', defaultEscalationRuleId: null };

/** Returns the due time that the cached rule of the order's site allows from `startMs`. */
export function calculateDueAt(
  { work, cache }: Databases,
  { siteId, priority }: { siteId: string | null; priority: Priority },
  startMs: number,
): string {
  const setup = {
    organisation: work.account.getValue()?.organisation ?? NO_ORGANISATION,
    siteById: { get: cache.sites.getRecord },
    escalationRuleById: { get: cache.escalationRules.getRecord },
  };
  return getDefaultDueAt(priority, startMs, getServiceLevel(setup, siteId));
}
