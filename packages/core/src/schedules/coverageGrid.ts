import { z } from 'zod';
import {
  createParameterSchema,
  createTextSchema,
  idSchema,
  LIMITS,
  pageQueryShape,
} from '../common';
import { inspectionSummarySchema } from '../inspections';
import { coverageQuerySchema } from './coverageSchemas';
import { storedRangeSchema } from './scheduleSchemas';
import type { PeriodTally } from './tallies';

export const MAX_GRID_PERIOD_COUNT = 92;

export const coverageGridQuerySchema = coverageQuerySchema.safeExtend({
  scheduleId: idSchema,
  search: createParameterSchema(createTextSchema(LIMITS.nameLength)),
  /** Keeps the areas that missed an inspection, and those of a site that missed its sample. */
  missedOnly: createParameterSchema(z.stringbool()),
  offset: createParameterSchema(z.coerce.number().int().min(0)),
  limit: pageQueryShape.limit,
});
export type CoverageGridQuery = z.infer<typeof coverageGridQuerySchema>;

const gridCellSchema = z.object({
  state: z.enum(['done', 'due', 'missed', 'excused']),
  /** 0 for an area in a sample, which only its site's cell counts. */
  requiredCount: z.number(),
  completedCount: z.number(),
});
export type GridCell = z.infer<typeof gridCellSchema>;

const areaCellSchema = gridCellSchema.extend({
  /** Extra ones included. */
  inspectionCount: z.number(),
  latestInspection: inspectionSummarySchema
    .pick({
      id: true,
      scorePercent: true,
      passed: true,
      failedCriticalItemIds: true,
      isPartial: true,
    })
    .nullable(),
});
export type AreaCell = z.infer<typeof areaCellSchema>;

/** One page of areas. Each `cells` follows `periods`, with `null` where there is nothing to show. */
export const coverageGridReplySchema = z.object({
  periods: z.array(
    storedRangeSchema.extend({
      templateId: z.string(),
      isRunning: z.boolean(),
      isSample: z.boolean(),
      /** On all pages, whatever `search` and `missedOnly` select. */
      missedCount: z.number(),
    }),
  ),
  /** The range has more than `MAX_GRID_PERIOD_COUNT` periods, and the oldest are left out. */
  isTruncated: z.boolean(),
  /** On all pages. */
  areaCount: z.number(),
  /** By name, each with its areas in walking order. A site's cells count all of its areas. */
  sites: z.array(
    z.object({
      siteId: z.string(),
      cells: z.array(gridCellSchema.nullable()),
      areas: z.array(z.object({ areaId: z.string(), cells: z.array(areaCellSchema.nullable()) })),
    }),
  ),
});
export type CoverageGrid = z.infer<typeof coverageGridReplySchema>;

function createCell(tally: PeriodTally, requiredCount: number, doneCount: number): GridCell {
  const state = doneCount >= requiredCount ? 'done' : tally.outstandingState;
  return { state, requiredCount, completedCount: Math.min(doneCount, requiredCount) };
}

export function createSiteCell(tally: PeriodTally): GridCell | null {
  const { requiredCount, completedCount } = tally;
  return requiredCount > 0 ? createCell(tally, requiredCount, completedCount) : null;
}

/** `inspections` are those of one scheduled area in the tally's period, oldest first. */
export function createAreaCell(
  tally: PeriodTally,
  inspections: readonly NonNullable<AreaCell['latestInspection']>[],
): AreaCell | null {
  const { sampleSize, inspectionsPerArea } = tally.period.terms;
  if (sampleSize !== null && inspections.length === 0) return null;
  return {
    ...createCell(tally, sampleSize === null ? inspectionsPerArea : 0, inspections.length),
    inspectionCount: inspections.length,
    latestInspection: inspections.at(-1) ?? null,
  };
}
