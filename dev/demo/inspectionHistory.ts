import { createHash } from 'node:crypto';
import {
  addDays,
  createEmptyResult,
  getCalendarDay,
  getDayStartMs,
  MINUTE_MS,
  type InspectionBody,
} from '@tallywalk/core';
import range from 'lodash/range.js';
import type { DemoLocation, DemoSetup } from './loadSetup';
import { DEMO_SITES } from './sites';

const HISTORY_DAY_COUNT = 90;
const FIRST_INSPECTION_MINUTE = 7 * 60;
const INSPECTION_WINDOW_MINUTES = 9 * 60;
const MINOR_FAULT_PROBABILITY = 0.18;

export interface InspectionPlan {
  location: DemoLocation;
  timeMs: number;
  faultProbability: number;
  seed: string;
}

/** Uniform in [0, 1), and the same for the same `seed`, so every load gives the same scores. */
function getSeededFraction(seed: string): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() / 2 ** 32;
}

export function buildInspection(plan: InspectionPlan): InspectionBody {
  const { siteId, areaId, template, demoItems } = plan.location;
  const results = template.items.map((item, itemIndex) => {
    if (item.type !== 'rating') return createEmptyResult(item.id);
    const { id, maxRating } = item;
    const { faultNote = '', faultFactor = 1 } = demoItems[itemIndex] ?? {};
    const faultProbability = plan.faultProbability * faultFactor;
    const fraction = getSeededFraction(`${plan.seed} ${itemIndex}`);
    const isFault = fraction < faultProbability;
    const rating = isFault
      ? Math.ceil((fraction / faultProbability) * (maxRating - 2))
      : maxRating - Number(fraction > 1 - MINOR_FAULT_PROBABILITY);
    return { ...createEmptyResult(id), rating, answered: true, note: isFault ? faultNote : '' };
  });
  return {
    siteId,
    areaId,
    templateId: template.id,
    templateVersion: template.version,
    startedAt: new Date(plan.timeMs - 6 * MINUTE_MS).toISOString(),
    submittedAt: new Date(plan.timeMs).toISOString(),
    results,
  };
}

/** Each site has one inspection a day, of its areas in turn. */
export function planInspections(
  { locations, timeZone }: DemoSetup,
  nowMs: number,
): InspectionPlan[] {
  const today = getCalendarDay(nowMs, timeZone);
  return DEMO_SITES.flatMap((site) => {
    const siteLocations = locations.filter((location) => location.site === site);
    return range(HISTORY_DAY_COUNT).flatMap((daysAgo) => {
      const location = siteLocations[daysAgo % siteLocations.length];
      const faultProbability = site.getFaultProbability(daysAgo);
      if (!location || faultProbability === null) return [];
      const seed = `${location.areaCode} ${daysAgo}`;
      const minute =
        FIRST_INSPECTION_MINUTE + Math.floor(getSeededFraction(seed) * INSPECTION_WINDOW_MINUTES);
      const timeMs = getDayStartMs(addDays(today, -daysAgo), timeZone) + minute * MINUTE_MS;
      return { location, timeMs, faultProbability, seed };
    });
  });
}
