import { Readable } from 'node:stream';
import {
  coverageGridQuerySchema,
  coverageGridReplySchema,
  coverageQuerySchema,
  coverageReplySchema,
} from '@tallywalk/core';
import type { App, AppContext } from '../../context';
import { createFileResponseSchema, setAttachmentName } from '../../http/downloads';
import { loadReportScope } from '../inspections/inspectionFilters';
import { loadCoverageCsv } from './coverageExport';
import { loadCoverageGrid } from './coverageGrid';
import { loadCoverage } from './coverageQueries';

export function registerCoverageRoutes(app: App, context: AppContext): void {
  const { db } = context;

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
      config: { access: 'useConsole' },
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
      const chunks = await loadCoverageCsv(context, await loadReportScope(db, user), query);
      return setAttachmentName(reply, `Coverage from ${query.from} to ${query.to}.csv`)
        .type('text/csv; charset=utf-8')
        .send(Readable.from(chunks, { objectMode: false }));
    },
  );
}
