import type { ReportQuery, ReportReply } from '@tallywalk/core';
import { useQueryClient } from '@tanstack/react-query';
import { useSetupData } from '../../api/bootstrap';
import { createFailingItemsQuery, createLastInspectedQuery } from '../../api/reports';
import { PrintButton } from '../../components/PrintButton';
import { findDecliningSites, listSiteAreas } from './siteAnalysis';

interface ReportPrintButtonProps {
  query: ReportQuery;
  /** `undefined` until the report of `query` has loaded. */
  sites: ReportReply['sites'] | undefined;
}

/** Fills the query cache for the rows that are collapsed or on another page of the screen. */
export function ReportPrintButton({ query, sites }: ReportPrintButtonProps) {
  const queryClient = useQueryClient();
  const { areasBySiteId } = useSetupData();

  // Sequential, because a request's timeout also counts its time in the browser's queue.
  async function loadSiteDetails() {
    const { to, templateId } = query;
    for (const { siteId } of findDecliningSites(sites ?? [])) {
      await queryClient.fetchQuery(createFailingItemsQuery({ ...query, siteId }));
    }
    for (const site of sites ?? []) {
      const { siteId, lastInspectedAt } = site;
      const areas = listSiteAreas(site, areasBySiteId.get(siteId) ?? []);
      if (!lastInspectedAt || areas.every((area) => area.lastInspectedAt)) continue;
      await queryClient.fetchQuery(createLastInspectedQuery({ siteId, to, templateId }));
    }
  }

  return <PrintButton loadData={loadSiteDetails} isDisabled={!sites} />;
}
