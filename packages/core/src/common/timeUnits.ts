export const SECOND_MS = 1000;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours. A calendar day with a clock change has another length. */
export const DAY_MS = 24 * HOUR_MS;

export const DAYS_PER_WEEK = 7;
