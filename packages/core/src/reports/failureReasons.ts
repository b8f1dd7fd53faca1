import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import { getItemOutcomes, type Inspection } from '../inspections';

export interface FailureReasonCount {
  /** Identifies the template, the item and the reason. */
  key: string;
  templateId: string;
  label: string;
  reason: string;
  count: number;
}

/** Highest `count` first. Pass `inspections` newest first, so that each item has its latest label. */
export function countFailureReasons(
  inspections: readonly Pick<Inspection, 'templateId' | 'items' | 'passThreshold' | 'results'>[],
): FailureReasonCount[] {
  const failures = inspections.flatMap(({ templateId, results, ...template }) =>
    getItemOutcomes(template, results).flatMap(({ itemId, distinctLabel, reasons }) =>
      reasons.map((reason) => ({
        key: `${templateId}/${itemId}/${reason}`,
        templateId,
        label: distinctLabel,
        reason,
      })),
    ),
  );
  const counts = Object.values(groupBy(failures, 'key')).flatMap((group) =>
    group.slice(0, 1).map((latest) => ({ ...latest, count: group.length })),
  );
  return orderBy(counts, ['count', 'label', 'reason'], ['desc']);
}
