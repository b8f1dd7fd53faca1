import { scaleLinear } from '@visx/scale';
import range from 'lodash/range.js';

const MAX_DAY_INTERVAL_COUNT = 7;
const READING_INTERVAL_COUNT = 4;
const DAY_STEPS = [1, 2, 7, 14];

/** Returns evenly spaced ticks from below the lowest score to 100, at least 20 points in all. */
export function getScoreTicks(lowestScore: number): number[] {
  const step = lowestScore < 50 ? 20 : 10;
  return range(Math.min(80, Math.floor(lowestScore / step) * step), 101, step);
}

/** Returns round, evenly spaced ticks whose range includes all `values`. */
export function getReadingTicks(values: number[]): number[] {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const domain = lowest < highest ? [lowest, highest] : [lowest - 1, highest + 1];
  return scaleLinear({ domain, nice: READING_INTERVAL_COUNT }).ticks(READING_INTERVAL_COUNT);
}

/** Returns day indexes from 0, a whole number of days or weeks apart. */
export function getDayTicks(dayCount: number): number[] {
  const minimumStep = Math.ceil(dayCount / MAX_DAY_INTERVAL_COUNT);
  return range(0, dayCount, DAY_STEPS.find((step) => step >= minimumStep) ?? minimumStep);
}
