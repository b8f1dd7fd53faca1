import {
  coverageGridQuerySchema,
  coverageGridReplySchema,
  coverageQuerySchema,
  coverageReplySchema,
} from '@tallywalk/core';
import type { App, AppContext } from '../../context';
import { createFileResponseSchema } from '../../http/downloads';
import { createTableSender } from '../exports/tableDownload';
import { loadReportScope } from '../inspections/inspectionFilters';
import { loadCoverageTable } from './coverageExport';
import { loadCoverageGrid } from './coverageGrid';
import { loadCoverage } from './coverageQueries';

export function registerCoverageRoutes(app: App, context: AppContext): void {
  const { db } = context;
  const sendTable = createTableSender();

  app.get(
    '/reports/coverage',
    {
      config: { access: 'useConsole', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: 'Count the scheduled inspections that are done, missed and due in a date range',
        querystring: coverageQuerySchema,
        response: { 200: coverageReplySchema },
      },
    },
    async ({ user, query }) => loadCoverage(context, await loadReportScope(db, user), query),
  );

  app.get(
    '/reports/coverage/grid',
    {
      config: { access: 'useConsole', isReport: true },
      schema: {
        tags: ['Reports'],
        summary: "Get a page of one schedule's areas against its periods",
        querystring: coverageGridQuerySchema,
        response: { 200: coverageGridReplySchema },
      },
    },
    async ({ user, query }) => loadCoverageGrid(context, await loadReportScope(db, user), query),
  );

  app.get(
    '/reports/coverage/export',
    {
      config: { access: 'useConsole', isReport: true },
      // Fastify answers HEAD by generating the whole body.
      exposeHeadRoute: false,
      schema: {
        tags: ['Reports'],
        summary: 'Download coverage as CSV, with a row for each area and period',
        querystring: coverageQuerySchema,
        response: createFileResponseSchema('text/csv'),
      },
    },
    async ({ user, query }, reply) => {
      const table = await loadCoverageTable(context, await loadReportScope(db, user), query);
      return sendTable(reply, table, { from: query.from, to: query.to });
    },
  );
}
