import { DAY_MS, HOUR_MS } from '@tallywalk/core';
import type { RateLimit } from '../../db/rateLimits';

export interface RequestSender {
  orgId: string;
  /** The first four are set for a door label, so that its floods never block a client. */
  labelToken?: string;
  siteId?: string;
  network?: string;
  email?: string;
  clientId?: string;
}

type LimitRule = [field: keyof RequestSender, maxCount: number, windowMs: number];

// docs/api.md states these. A label's are the lowest, so that it cannot use up the others.
const RULES_BY_UNIT = {
  /** Every form that is posted, counted before its body is read. */
  submissions: [
    ['labelToken', 60, HOUR_MS],
    ['network', 180, HOUR_MS],
    ['siteId', 600, HOUR_MS],
    ['clientId', 180, HOUR_MS],
  ],
  /** The forms that make an order, checked before their photo is decoded. */
  requests: [
    ['labelToken', 10, HOUR_MS],
    ['labelToken', 20, DAY_MS],
    ['email', 20, DAY_MS],
    ['network', 40, HOUR_MS],
    ['siteId', 60, HOUR_MS],
    ['siteId', 200, DAY_MS],
    ['clientId', 60, DAY_MS],
  ],
} satisfies Record<string, LimitRule[]>;

/** Every limit is counted within one organisation. */
export function getLimits(unit: keyof typeof RULES_BY_UNIT, sender: RequestSender): RateLimit[] {
  return RULES_BY_UNIT[unit]
    .filter(([field]) => sender[field])
    .map(([field, maxCount, windowMs]) => ({
      name: `${unit} for one ${field}`,
      subject: `${sender.orgId} ${sender[field]}`,
      maxCount,
      windowMs,
    }));
}
