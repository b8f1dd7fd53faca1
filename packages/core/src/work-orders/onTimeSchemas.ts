import { z } from 'zod';
import { PRIORITIES } from './workOrderSchemas';

const onTimeMetricsSchema = z.object({
  onTimeCount: z.number(),
  lateCount: z.number(),
  /** `null` when no order counts. */
  onTimePercent: z.number().nullable(),
  /** Elapsed time from creation to the last completion. `null` when none of the orders is complete. */
  medianMinutesToComplete: z.number().nullable(),
  reopenedCount: z.number(),
});
export type OnTimeMetrics = z.infer<typeof onTimeMetricsSchema>;

/** Each list omits the entries for which no order counts. */
export const onTimeReportSchema = onTimeMetricsSchema.extend({
  /** Lowest percentage first. */
  sites: z.array(onTimeMetricsSchema.extend({ siteId: z.string() })),
  /** Urgent first. */
  priorities: z.array(onTimeMetricsSchema.extend({ priority: z.enum(PRIORITIES) })),
  /** Lowest percentage first. Empty for a client. */
  assignees: z.array(onTimeMetricsSchema.extend({ assigneeId: z.string() })),
});
export type OnTimeReport = z.infer<typeof onTimeReportSchema>;
