import { calculateMetrics, formatScore, type InspectionTotals } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import type { ServerI18n } from '../../i18n';
import type { EmailBlock } from '../email/layout';

/** For each list. It keeps a message near the 102 KB at which Gmail clips one. */
export const LISTED_ROW_COUNT = 40;

type ListItem = Extract<EmailBlock, { type: 'list' }>['items'][number];
export type SiteTotals = InspectionTotals & { name: string };

const calculateAverage = (totals: InspectionTotals) => calculateMetrics(totals).averageScore ?? 0;

/** Returns the name of the only site, or the count of several. */
export function formatLocation({ t }: ServerI18n, sites: { name: string }[]): string {
  const [site, otherSite] = sites;
  return site && !otherSite ? site.name : t('server.summaryEmail.sites', { count: sites.length });
}

export function formatCounts(
  { t }: ServerI18n,
  { inspectionCount, passedCount }: InspectionTotals,
) {
  const count = inspectionCount - passedCount;
  return {
    inspections: t('server.summaryEmail.inspections', { count: inspectionCount }),
    failures:
      count > 0
        ? t('server.summaryEmail.failures', { count })
        : t('server.summaryEmail.noFailures'),
  };
}

export function buildTotalsBanner(
  i18n: ServerI18n,
  totals: InspectionTotals,
  location: string,
): EmailBlock {
  return {
    type: 'banner',
    tone: 'primary',
    title: i18n.t('server.summaryEmail.counts', formatCounts(i18n, totals)),
    text: i18n.t('server.summaryEmail.average', {
      location,
      score: formatScore(calculateAverage(totals)),
    }),
  };
}

/** `entries` must have the lowest score first. */
export function buildList<Entry>(
  { t }: ServerI18n,
  listName: 'failed' | 'passed' | 'sites',
  entries: Entry[],
  createItem: (entry: Entry) => ListItem,
): EmailBlock[] {
  const count = entries.length - LISTED_ROW_COUNT;
  return compact([
    entries.length > 0 && {
      type: 'list',
      title: t(`server.summaryEmail.titles.${listName}`),
      valueColour: listName === 'failed' ? 'error' : 'text',
      items: entries.slice(0, LISTED_ROW_COUNT).map(createItem),
    },
    count > 0 && { type: 'paragraph', text: t('server.summaryEmail.omitted', { count }) },
  ]);
}

export function buildSiteList(i18n: ServerI18n, siteTotals: SiteTotals[]): EmailBlock[] {
  return buildList(i18n, 'sites', sortBy(siteTotals, calculateAverage, 'name'), (totals) => ({
    label: totals.name,
    value: formatScore(calculateAverage(totals)),
    text: i18n.t('server.summaryEmail.counts', formatCounts(i18n, totals)),
  }));
}
