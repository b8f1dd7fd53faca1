import type { InspectionSummary } from './inspectionSchemas';

type Submission = Pick<InspectionSummary, 'submittedAt'>;

/** `submittedAt` must be in the form of `Date.toISOString`, which sorts as text. */
export function compareNewestFirst(left: Submission, right: Submission): number {
  if (left.submittedAt === right.submittedAt) return 0;
  return left.submittedAt < right.submittedAt ? 1 : -1;
}
