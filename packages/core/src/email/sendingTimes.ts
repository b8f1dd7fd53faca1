import { addDays, type DateRange } from '../reports';
import { moment } from '../time-zones/moment';

const SENDING_HOUR = 7;
/** Leaves phones two days to upload the month's last inspections. */
const REVIEW_DAY_OF_MONTH = 3;

function getSendingTimeOfDay(timeMs: number, timeZone: string) {
  return moment.tz(timeMs, timeZone).hour(SENDING_HOUR).startOf('hour');
}

/** Returns the last time at which daily summaries were due. */
export function getLatestSummaryTimeMs(nowMs: number, timeZone: string): number {
  const time = getSendingTimeOfDay(nowMs, timeZone);
  return (time.isAfter(nowMs) ? time.subtract(1, 'day') : time).valueOf();
}

/** Returns the last time at which monthly reviews were due. */
export function getLatestReviewTimeMs(nowMs: number, timeZone: string): number {
  const time = getSendingTimeOfDay(nowMs, timeZone).date(REVIEW_DAY_OF_MONTH);
  return (time.isAfter(nowMs) ? time.subtract(1, 'month') : time).valueOf();
}

/**
 * Returns the months whose reviews fell due after `lastRunDate` and up to `runDate`, oldest first.
 * With no `lastRunDate`, that is only the month before `runDate`.
 */
export function listReviewedMonths(runDate: string, lastRunDate: string | null): DateRange[] {
  const getMonthStart = (date: string) => date.replace(/\d+$/, '01');
  const to = addDays(getMonthStart(runDate), -1);
  const from = getMonthStart(to);
  const hasMissedRun = lastRunDate !== null && lastRunDate < from;
  return [...(hasMissedRun ? listReviewedMonths(from, lastRunDate) : []), { from, to }];
}
