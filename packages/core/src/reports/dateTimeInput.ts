import { moment } from '../time-zones/moment';

const DATE_TIME_INPUT_FORMAT = 'YYYY-MM-DDTHH:mm';

/** `2027-01-07T09:31`, the value of a date and time input. */
export function formatDateTimeInput(time: string | number, timeZone: string): string {
  return moment.tz(new Date(time), timeZone).format(DATE_TIME_INPUT_FORMAT);
}

/** The inverse of `formatDateTimeInput`. Returns an ISO time, or `null` for invalid `text`. */
export function parseDateTimeInput(text: string, timeZone: string): string | null {
  const time = moment.tz(text, DATE_TIME_INPUT_FORMAT, true, timeZone);
  return time.isValid() ? time.toISOString() : null;
}
