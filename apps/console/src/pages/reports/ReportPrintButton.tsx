import { useQueryClient } from '@tanstack/react-query';
import {
  createFailingItemsQuery,
  createLastInspectedQuery,
  createReportQuery,
  type LoadedReport,
} from '../../api/reports';
import { PrintButton } from '../../components/PrintButton';
import { findDecliningSites } from './siteAnalysis';

interface ReportPrintButtonProps {
  /** `undefined` until the report of the current filters has loaded. */
  report: LoadedReport | undefined;
  onLoaded: (unabridgedReport: LoadedReport | undefined) => void;
}

/** Loads the rows that are abridged, collapsed or on another page of the screen. */
export function ReportPrintButton({ report, onLoaded }: ReportPrintButtonProps) {
  const queryClient = useQueryClient();

  // Sequential, because a request's timeout also counts its time in the browser's queue.
  async function loadSiteDetails({ query, sites }: LoadedReport) {
    const { to, templateId } = query;
    for (const { siteId } of findDecliningSites(sites)) {
      await queryClient.fetchQuery(createFailingItemsQuery({ ...query, siteId }));
    }
    for (const { siteId, lastInspectedAt, areas } of sites) {
      if (!lastInspectedAt || areas.every((area) => area.lastInspectedAt)) continue;
      await queryClient.fetchQuery(createLastInspectedQuery({ siteId, to, templateId }));
    }
  }

  async function loadUnabridgedReport() {
    const unabridgedReport = report?.isAbridged
      ? await queryClient.fetchQuery(createReportQuery(report.query))
      : report;
    if (unabridgedReport) await loadSiteDetails(unabridgedReport);
    return unabridgedReport;
  }

  return <PrintButton loadData={loadUnabridgedReport} onLoaded={onLoaded} isDisabled={!report} />;
}
