import type {
  AreaAverage,
  Coverage,
  DateRange,
  FailureReasonCount,
  InspectionSummary,
  Report,
} from '@tallywalk/core';

export interface LocalReportFilter extends DateRange {
  templateId: string | null;
  siteId?: string | null;
}

/** Which of the organisation's inspections the phone holds. */
export type HistoryCoverage =
  | { type: 'complete' }
  /** `completeFrom` is `null` until one whole day has arrived. */
  | { type: 'downloading'; completeFrom: string | null }
  /** Earlier days exceed the limit of the cache. */
  | { type: 'truncated'; completeFrom: string };

export interface ReasonReport {
  counts: readonly FailureReasonCount[];
  /** Inspections whose template has reasons, and whose item results the phone does not hold. */
  uncountedInspectionCount: number;
}

export interface ScheduleCoverage extends Coverage {
  /** Ended periods reach beyond the phone's history, so only the running ones are counted. */
  omitsEndedPeriods: boolean;
}

export interface LocalReport {
  report: Report;
  reasons: ReasonReport;
  /** The inspections behind the metrics, newest first, unsent ones included. */
  inspections: readonly InspectionSummary[];
  /** `complete` if the phone holds every day of the range. */
  coverage: HistoryCoverage;
  /** `null` where nothing is scheduled, and until the history has been downloaded. */
  scheduleCoverage: ScheduleCoverage | null;
  /** Inspected in the period before and not in the range, lowest first. Empty unless `coverage` is complete. */
  skippedAreas: readonly AreaAverage[];
}

export interface ReportsState {
  historyCoverage: HistoryCoverage;
  getReport: (filter: LocalReportFilter) => LocalReport;
}
