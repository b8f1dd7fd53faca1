import { createServiceLevel, findSiteRule, type ServiceLevel } from '@tallywalk/core';
import { useSetup } from './userStores';

/** With no site chosen, returns that of the organisation's default rule. */
export function useServiceLevel(siteId: string | null): ServiceLevel {
  const rule = useSetup((state) => findSiteRule(state, siteId));
  const timeZone = useSetup((state) => state.organisation.timeZone);
  return createServiceLevel(rule, timeZone);
}
