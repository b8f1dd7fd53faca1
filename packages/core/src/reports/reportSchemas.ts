import { z } from 'zod';
import { inspectionSummarySchema } from '../inspections';

const metricsSchema = z.object({
  inspectionCount: z.number(),
  /** `null` with no inspections, like `passRate`. */
  averageScore: z.number().nullable(),
  /** A percentage, rounded like a score. */
  passRate: z.number().nullable(),
});
export type ReportMetrics = z.infer<typeof metricsSchema>;

const areaReportSchema = metricsSchema.extend({
  areaId: z.string(),
  name: z.string(),
  lastInspectedAt: z.string(),
});
export type AreaReport = z.infer<typeof areaReportSchema>;

const groupReportSchema = metricsSchema.extend({
  /** `null` for the areas with no group. */
  groupName: z.string().nullable(),
  /** In walking order. */
  areaIds: z.array(z.string()),
});
export type GroupReport = z.infer<typeof groupReportSchema>;

const areaCountShape = {
  /** The areas that can be inspected now, and any others that were inspected in the range. */
  areaCount: z.number(),
  inspectedAreaCount: z.number(),
};

const areaAverageSchema = areaReportSchema
  .pick({ areaId: true, averageScore: true, inspectionCount: true })
  .extend({ siteId: z.string() });
export type AreaAverage = z.infer<typeof areaAverageSchema>;

const siteReportSchema = metricsSchema.extend({
  ...areaCountShape,
  siteId: z.string(),
  name: z.string(),
  /** The latest inspection up to the end of the range, which may be before its start. */
  lastInspectedAt: z.string().nullable(),
  /** Lowest average first. Omits areas with no inspections. */
  areas: z.array(areaReportSchema),
  /** Subtotals of `areas`, in walking order. Empty when none of them has a group. */
  groups: z.array(groupReportSchema),
});
export type SiteReport = z.infer<typeof siteReportSchema>;

const reportSchema = metricsSchema.extend({
  ...areaCountShape,
  /** Lowest average first, then the unarchived sites with no inspections. */
  sites: z.array(siteReportSchema),
  /** Oldest first. Omits days with no inspections. */
  days: z.array(metricsSchema.extend({ date: z.string() })),
});
/** What the phone and the server both calculate. */
export type Report = z.infer<typeof reportSchema>;

const comparedSiteSchema = siteReportSchema.extend({ previousAverageScore: z.number().nullable() });

export const reportReplySchema = reportSchema.extend({
  sites: z.array(comparedSiteSchema),
  /** As many whole calendar months as the range is, or else as many days, up to the day before `from`. */
  previous: metricsSchema.extend({ from: z.string(), to: z.string() }),
  /** Inspected in `previous` and not in the range, with their figures of `previous`. Lowest first. */
  skippedAreas: z.array(areaAverageSchema),
});
export type ReportReply = z.infer<typeof reportReplySchema>;

const rankedAreaSchema = areaAverageSchema.extend({ name: z.string() });
export type RankedArea = z.infer<typeof rankedAreaSchema>;

const areaOverviewSchema = areaReportSchema.partial({ lastInspectedAt: true });
export type AreaOverview = z.infer<typeof areaOverviewSchema>;

const siteOverviewSchema = comparedSiteSchema.extend({
  lowestArea: areaReportSchema.pick({ areaId: true, name: true, averageScore: true }).nullable(),
  /** Lowest average first, then the unarchived areas with no inspections. */
  areas: z.array(areaOverviewSchema),
});
export type SiteOverview = z.infer<typeof siteOverviewSchema>;

/** A report that can be shown without the set-up's areas. The `name` of an area is its label. */
export const reportOverviewSchema = reportReplySchema.extend({
  /** If true, each site's `areas` and `groups` are empty, and `skippedAreas` has only the lowest. */
  isAbridged: z.boolean(),
  hasGroups: z.boolean(),
  sites: z.array(siteOverviewSchema),
  lowestAreas: z.array(rankedAreaSchema),
  skippedAreas: z.array(rankedAreaSchema),
  skippedAreaCount: z.number(),
});
export type ReportOverview = z.infer<typeof reportOverviewSchema>;

/** Omits areas with no inspection up to the end of the day `to`. */
export const lastInspectedReplySchema = z.object({
  areas: z.array(areaReportSchema.pick({ areaId: true, lastInspectedAt: true })),
});
export type LastInspectedReply = z.infer<typeof lastInspectedReplySchema>;

const failingItemSchema = z.object({
  templateId: z.string(),
  templateName: z.string(),
  itemId: z.string(),
  label: z.string(),
  failedCount: z.number(),
  /** The inspections whose version of the template has this item. */
  inspectionCount: z.number(),
  /** Highest `count` first. One failure can have several reasons, or none. */
  reasons: z.array(z.object({ reason: z.string(), count: z.number() })),
});
export type FailingItem = z.infer<typeof failingItemSchema>;

/** Highest `failedCount` first. */
export const failingItemsReplySchema = z.object({ items: z.array(failingItemSchema) });
export type FailingItemsReply = z.infer<typeof failingItemsReplySchema>;

const inspectorReportSchema = metricsSchema.extend({
  userId: z.string(),
  /** From `startedAt` to `submittedAt`, rounded to a second. */
  medianDurationSeconds: z.number(),
  lastInspectedAt: z.string(),
});
export type InspectorReport = z.infer<typeof inspectorReportSchema>;

/** Highest `inspectionCount` first. Omits users with no inspections. */
export const inspectorsReplySchema = z.object({ inspectors: z.array(inspectorReportSchema) });
export type InspectorsReply = z.infer<typeof inspectorsReplySchema>;

const readingSeriesSchema = z.object({
  templateId: z.string(),
  itemId: z.string(),
  /** The label and the limits are those of the latest reading. */
  label: z.string(),
  unit: z.string().nullable(),
  minValue: z.number().nullable(),
  maxValue: z.number().nullable(),
  /** Oldest first. Each is judged by the limits of its own template version. */
  readings: z.array(
    z.object({
      inspectionId: z.string(),
      submittedAt: z.string(),
      value: z.number(),
      isFailing: z.boolean(),
    }),
  ),
});
export type ReadingSeries = z.infer<typeof readingSeriesSchema>;

export const readingsReplySchema = z.object({
  /** One for each number item and unit. */
  series: z.array(readingSeriesSchema),
  /** The range has more inspections than one reply covers, and the oldest are left out. */
  isTruncated: z.boolean(),
});
export type ReadingsReply = z.infer<typeof readingsReplySchema>;

const inspectionListEntrySchema = inspectionSummarySchema.extend({
  areaLabel: z.string().nullable(),
  itemCount: z.number(),
  answeredCount: z.number(),
  failingItemCount: z.number(),
});
export type InspectionListEntry = z.infer<typeof inspectionListEntrySchema>;

export const inspectionListReplySchema = z.object({
  /** Newest first. */
  inspections: z.array(inspectionListEntrySchema),
  /** `null` on the last page. */
  nextCursor: z.string().nullable(),
});
export type InspectionListReply = z.infer<typeof inspectionListReplySchema>;
