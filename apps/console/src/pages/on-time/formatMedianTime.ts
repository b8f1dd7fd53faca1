import { type I18n, MINUTE_MS, NO_VALUE, type OnTimeMetrics } from '@tallywalk/core';

export function formatMedianTime(
  { medianMinutesToComplete }: OnTimeMetrics,
  { formatDuration }: I18n,
): string {
  return medianMinutesToComplete === null
    ? NO_VALUE
    : formatDuration(medianMinutesToComplete * MINUTE_MS);
}
