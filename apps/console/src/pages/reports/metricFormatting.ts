import { formatScore, type I18n, MINUTE_MS, type OnTimeMetrics } from '@tallywalk/core';

export const NO_VALUE = '–';

export function formatAverage(averageScore: number | null): string {
  return averageScore === null ? NO_VALUE : formatScore(averageScore);
}

export function formatPassRate(passRate: number | null): string {
  return passRate === null ? NO_VALUE : `${formatScore(passRate)}%`;
}

export function formatMedianTime(
  { medianMinutesToComplete }: OnTimeMetrics,
  { formatDuration }: I18n,
): string {
  return medianMinutesToComplete === null
    ? NO_VALUE
    : formatDuration(medianMinutesToComplete * MINUTE_MS);
}

export function formatSignedChange(change: number): string {
  if (change === 0) return formatScore(change);
  return `${change > 0 ? '+' : '−'}${formatScore(Math.abs(change))}`;
}
