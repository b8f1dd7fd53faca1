import { createHash } from 'node:crypto';
import {
  addDays,
  createEmptyResult,
  getCalendarDay,
  getDayStartMs,
  MINUTE_MS,
  type InspectionBody,
  type TemplateItem,
} from '@tallywalk/core';
import range from 'lodash/range.js';
import round from 'lodash/round.js';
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

/** `fraction` is uniform in [0, 1). A fault is a low rating, or a reading above the limit. */
function createAnswerFields(item: TemplateItem, isFault: boolean, fraction: number) {
  if (item.type === 'number') {
    const offset = isFault ? 0.5 + 3 * fraction : -0.5 - 2.5 * fraction;
    return { value: round((item.maxValue ?? 0) + offset, 1) };
  }
  if (item.type !== 'rating')
    throw new Error(`item.type must be rating or number, got ${item.type}`);
  const { maxRating } = item;
  if (isFault) return { rating: Math.ceil(fraction * Math.max(maxRating - 2, 0)) };
  return { rating: maxRating - Number(maxRating > 1 && fraction < MINOR_FAULT_PROBABILITY) };
}

export function buildInspection(plan: InspectionPlan): InspectionBody {
  const { siteId, areaId, template, demoItems } = plan.location;
  const results = template.items.map((item, itemIndex) => {
    const { faultNote = '', faultFactor = 1 } = demoItems[itemIndex] ?? {};
    const seed = `${plan.seed} ${itemIndex}`;
    const isFault = getSeededFraction(seed) < plan.faultProbability * faultFactor;
    const fraction = getSeededFraction(`${seed} answer`);
    // Squaring makes the first reason the most frequent.
    const reason = item.failureReasons[Math.floor(fraction ** 2 * item.failureReasons.length)];
    return {
      ...createEmptyResult(item.id),
      ...createAnswerFields(item, isFault, fraction),
      ...(isFault && { note: faultNote, reasons: reason ? [reason] : [] }),
      answered: true,
    };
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
