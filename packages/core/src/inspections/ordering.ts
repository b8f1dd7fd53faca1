import { compareText } from '../common';
import type { InspectionSummary } from './inspectionSchemas';

type Submission = Pick<InspectionSummary, 'submittedAt'>;

/** `submittedAt` must be in the form of `Date.toISOString`, which sorts as text. */
export function compareNewestFirst(left: Submission, right: Submission): number {
  return compareText(right.submittedAt, left.submittedAt);
}
