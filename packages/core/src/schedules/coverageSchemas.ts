import { z } from 'zod';
import { createParameterSchema, idSchema } from '../common';
import { reportQuerySchema } from '../reports';
import { excusalSchema } from './scheduleSchemas';

export const coverageQuerySchema = reportQuerySchema.safeExtend({
  scheduleId: createParameterSchema(idSchema),
});
export type CoverageQuery = z.infer<typeof coverageQuerySchema>;

/** Counts of required inspections. */
export const coverageMetricsSchema = z.object({
  /** Includes `runningCompletedCount`. */
  completedCount: z.number(),
  missedCount: z.number(),
  excusedCount: z.number(),
  /** What is outstanding in running periods. */
  dueCount: z.number(),
  runningCompletedCount: z.number(),
  /** Over ended periods only, and rounded like a score. `null` if they have nothing done or missed. */
  coveragePercent: z.number().nullable(),
});
export type CoverageMetrics = z.infer<typeof coverageMetricsSchema>;

export const coverageReplySchema = coverageMetricsSchema.extend({
  /** The sites that have a schedule, lowest coverage first. */
  sites: z.array(coverageMetricsSchema.extend({ siteId: z.string() })),
  /** Lowest coverage first. `dueOn` is the last day of the running period, if anything is due. */
  schedules: z.array(
    coverageMetricsSchema.extend({
      scheduleId: z.string(),
      name: z.string(),
      dueOn: z.string().nullable(),
    }),
  ),
  missedAreaCount: z.number(),
  /** The first 20 of those areas, highest `missedCount` first. */
  mostMissedAreas: z.array(z.object({ areaId: z.string(), missedCount: z.number() })),
  /** Those that excuse something in the report, oldest first, with the days of those periods. */
  excusals: z.array(
    excusalSchema.extend({
      scheduleId: z.string(),
      scheduleName: z.string(),
      excusedCount: z.number(),
    }),
  ),
});
export type Coverage = z.infer<typeof coverageReplySchema>;
