import type { DueWork, GetInspectionTimes } from '@tallywalk/core';

/** Counts the user's unsent inspections too. `today` is the organisation's calendar day. */
export interface DueState {
  /** The user's outstanding work, most pressing first. */
  getDueWork: (today: string) => readonly DueWork[];
  /** The running periods at a site, whoever's they are, finished ones too. */
  getSiteWork: (siteId: string, today: string) => readonly DueWork[];
  /** Newest first. Knows only the templates that are scheduled at the area's site. */
  getInspectionTimes: GetInspectionTimes;
}
