import {
  failingItemsQuerySchema,
  failingItemsReplySchema,
  inspectionListQuerySchema,
  inspectionListReplySchema,
  inspectorsReplySchema,
  lastInspectedQuerySchema,
  lastInspectedReplySchema,
  onTimeQuerySchema,
  onTimeReportSchema,
  readingsQuerySchema,
  readingsReplySchema,
  reportOverviewQuerySchema,
  reportOverviewSchema,
  reportQuerySchema,
  reportReplySchema,
} from '@tallywalk/core';
import type { App, AppContext } from '../../context';
import { loadFailingItems } from './failingItemQueries';
import { loadReportScope } from '../inspections/inspectionFilters';
import { listInspections } from '../inspections/inspectionList';
import { loadOnTimeReport } from '../work-orders/onTimeReport';
import { loadInspectorReports } from './inspectorQueries';
import { loadReadings } from './readingQueries';
import { loadLastInspectedTimes, loadReport, loadReportOverview } from './reportQueries';

const DEFAULT_FAILING_ITEM_COUNT = 10;
const DEFAULT_PAGE_SIZE = 50;

export function registerReportRoutes(app: App, { db, clock }: AppContext): void {
  app.get(
    '/reports',
    {
      config: { access: 'useConsole', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: 'Get the metrics of a date range, by site, area and day',
        querystring: reportQuerySchema,
        response: { 200: reportReplySchema },
      },
    },
    async ({ user, query }) => loadReport(db, await loadReportScope(db, user), query),
  );

  app.get(
    '/reports/overview',
    {
      config: { access: 'useConsole', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: 'Get the report as the console shows it, with area labels and rankings',
        querystring: reportOverviewQuerySchema,
        response: { 200: reportOverviewSchema },
      },
    },
    async ({ user, query }) => loadReportOverview(db, await loadReportScope(db, user), query),
  );

  app.get(
    '/reports/failing-items',
    {
      config: { access: 'useConsole', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: 'List the template items that fail most in a date range',
        querystring: failingItemsQuerySchema,
        response: { 200: failingItemsReplySchema },
      },
    },
    async ({ user, query: { limit = DEFAULT_FAILING_ITEM_COUNT, ...query } }) => ({
      items: await loadFailingItems(db, await loadReportScope(db, user), query, limit),
    }),
  );

  app.get(
    '/reports/inspectors',
    {
      config: { access: 'readTeamReport', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: "Get each inspector's count, average score and median duration in a date range",
        querystring: reportQuerySchema,
        response: { 200: inspectorsReplySchema },
      },
    },
    async ({ user, query }) => ({
      inspectors: await loadInspectorReports(db, await loadReportScope(db, user), query),
    }),
  );

  app.get(
    '/reports/readings',
    {
      config: { access: 'useConsole', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: "Get an area's readings in a date range, with a series for each number item",
        querystring: readingsQuerySchema,
        response: { 200: readingsReplySchema },
      },
    },
    async ({ user, query }) => loadReadings(db, await loadReportScope(db, user), query),
  );

  app.get(
    '/reports/workorders',
    {
      config: { access: 'useConsole', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: 'Get the on-time figures of the work orders that were due in a date range',
        querystring: onTimeQuerySchema,
        response: { 200: onTimeReportSchema },
      },
    },
    async ({ user, query }) =>
      loadOnTimeReport({ db, clock }, await loadReportScope(db, user), query),
  );

  app.get(
    '/reports/last-inspected',
    {
      config: { access: 'useConsole', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: 'Get the time at which each area of a site or a client was last inspected',
        querystring: lastInspectedQuerySchema,
        response: { 200: lastInspectedReplySchema },
      },
    },
    async ({ user, query }) => loadLastInspectedTimes(db, await loadReportScope(db, user), query),
  );

  app.get(
    '/inspections',
    {
      config: { access: 'useConsole' },
      schema: {
        tags: ['Reports'],
        summary: 'List inspections, newest first',
        querystring: inspectionListQuerySchema,
        response: { 200: inspectionListReplySchema },
      },
    },
    async ({ user, query: { cursor, limit = DEFAULT_PAGE_SIZE, ...filter } }) =>
      listInspections(db, await loadReportScope(db, user), filter, { cursor, limit }),
  );
}
