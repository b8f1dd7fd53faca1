import { z } from 'zod';
import {
  createParameterSchema,
  createTextSchema,
  dateSchema,
  formatParameterSchema,
  idSchema,
  limitParameterSchema,
  LIMITS,
  rangeOrderCheck,
} from '../common';

/** A custom range, as the phone's and the console's forms take it. */
export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .check(rangeOrderCheck);

const idParameterSchema = createParameterSchema(idSchema);

/** Every report, list and export takes these. The server applies `clientName`; the phone has no use for it. */
export const siteFilterShape = {
  siteId: idParameterSchema,
  clientName: createParameterSchema(createTextSchema(LIMITS.nameLength)),
};

export const reviewQuerySchema = dateRangeSchema.safeExtend(siteFilterShape);
export type SiteFilter = Pick<z.infer<typeof reviewQuerySchema>, keyof typeof siteFilterShape>;

export const reportQuerySchema = dateRangeSchema.safeExtend({
  ...siteFilterShape,
  templateId: idParameterSchema,
});
export type ReportQuery = z.infer<typeof reportQuerySchema>;

export const reportOverviewQuerySchema = reportQuerySchema.safeExtend({
  /** The reply is abridged where the selected sites have more areas than this. */
  maxAreaCount: createParameterSchema(z.coerce.number().int().min(0)),
});
export type ReportOverviewQuery = z.infer<typeof reportOverviewQuerySchema>;

export const onTimeQuerySchema = dateRangeSchema.safeExtend(siteFilterShape);
export type OnTimeQuery = z.infer<typeof onTimeQuerySchema>;

export const failingItemsQuerySchema = reportQuerySchema.safeExtend({
  limit: limitParameterSchema,
});

export const readingsQuerySchema = reportQuerySchema.safeExtend({ areaId: idSchema });
export type ReadingsQuery = z.infer<typeof readingsQuerySchema>;

export const lastInspectedQuerySchema = z
  .object({
    ...siteFilterShape,
    to: dateSchema,
    templateId: idParameterSchema,
  })
  .refine(({ siteId, clientName }) => siteId ?? clientName, {
    path: ['siteId'],
    error: 'siteId or clientName is required',
  });
export type LastInspectedQuery = z.infer<typeof lastInspectedQuerySchema>;

const inspectionFilterSchema = z
  .object({
    from: createParameterSchema(dateSchema),
    to: createParameterSchema(dateSchema),
    ...siteFilterShape,
    areaId: idParameterSchema,
    templateId: idParameterSchema,
    inspectorId: idParameterSchema,
    band: createParameterSchema(z.enum(['pass', 'fail'])),
    /** Keeps the inspections in which this template item has a failing rating. */
    failingItemId: idParameterSchema,
  })
  .check(rangeOrderCheck);
export type InspectionFilter = z.infer<typeof inspectionFilterSchema>;

export const inspectionListQuerySchema = inspectionFilterSchema.safeExtend({
  cursor: createParameterSchema(z.string()),
  limit: limitParameterSchema,
});

const granularitySchema = z.enum(['inspection', 'item', 'answers']);
export type ExportGranularity = z.infer<typeof granularitySchema>;

export const exportQuerySchema = inspectionFilterSchema
  .safeExtend({
    granularity: createParameterSchema(granularitySchema),
    format: formatParameterSchema,
  })
  .refine(({ granularity, templateId }) => granularity !== 'answers' || templateId, {
    path: ['templateId'],
    error: 'templateId is required with granularity=answers',
  });
