import { formatScore } from '../inspections';

export const NO_VALUE = '–';

export function formatAverage(averageScore: number | null): string {
  return averageScore === null ? NO_VALUE : formatScore(averageScore);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? NO_VALUE : `${formatScore(percent)}%`;
}

/** Subtracts values of one decimal without a floating-point remainder. `null` if either is. */
export function calculateChange(value: number | null, previousValue: number | null): number | null {
  if (value === null || previousValue === null) return null;
  return Math.round((value - previousValue) * 10) / 10;
}

export function formatSignedChange(change: number): string {
  if (change === 0) return formatScore(change);
  return `${change > 0 ? '+' : '−'}${formatScore(Math.abs(change))}`;
}
