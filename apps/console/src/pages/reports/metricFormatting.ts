import { formatScore } from '@tallywalk/core';

export const NO_VALUE = '–';

export function formatAverage(averageScore: number | null): string {
  return averageScore === null ? NO_VALUE : formatScore(averageScore);
}

export function formatPassRate(passRate: number | null): string {
  return passRate === null ? NO_VALUE : `${formatScore(passRate)}%`;
}

export function formatSignedChange(change: number): string {
  if (change === 0) return formatScore(change);
  return `${change > 0 ? '+' : '−'}${formatScore(Math.abs(change))}`;
}
