import type { DateRange, InspectionSummary, Report } from '@tallywalk/core';

export interface LocalReportFilter extends DateRange {
  templateId: string | null;
}

export interface LocalReport {
  report: Report;
  /** The inspections behind the metrics, newest first, unsent ones included. */
  inspections: readonly InspectionSummary[];
  /** The day from which the phone's data is complete, if the range starts before it; else `null`. */
  completeFrom: string | null;
}

export interface ReportsState {
  getReport: (filter: LocalReportFilter) => LocalReport;
}
