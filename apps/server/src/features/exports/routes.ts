import { Readable } from 'node:stream';
import {
  ApiError,
  exportQuerySchema,
  idParamsSchema,
  workOrderExportQuerySchema,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import type { App, AppContext } from '../../context';
import { getLanguagePreferences } from '../../http/languagePreferences';
import { loadReportScope } from '../inspections/inspectionFilters';
import { loadInspectionView } from '../inspections/inspectionView';
import { generateCsv } from './csvExport';
import { createFileResponseSchema, setAttachmentName } from '../../http/downloads';
import { sendInspectionPdf } from './inspectionPdf';
import { generateWorkOrderCsv } from './workOrderExport';

export function registerExportRoutes(app: App, context: AppContext): void {
  const { db } = context;

  app.get(
    '/reports/export',
    {
      config: { access: 'useConsole' },
      // Fastify answers HEAD by generating the whole body.
      exposeHeadRoute: false,
      schema: {
        tags: ['Reports'],
        summary: 'Download inspections as CSV, with a row for each inspection or for each item',
        querystring: exportQuerySchema,
        response: createFileResponseSchema('text/csv'),
      },
    },
    async ({ user, query: { granularity = 'inspection', ...filter } }, reply) => {
      const scope = await loadReportScope(db, user);
      const baseName = compact([
        granularity === 'item' ? 'Inspection items' : 'Inspections',
        filter.from && `from ${filter.from}`,
        filter.to && `to ${filter.to}`,
      ]).join(' ');
      return setAttachmentName(reply, `${baseName}.csv`)
        .type('text/csv; charset=utf-8')
        .send(Readable.from(generateCsv(db, scope, filter, granularity), { objectMode: false }));
    },
  );

  app.get(
    '/workorders/export',
    {
      config: { access: 'manageAllWorkOrders' },
      exposeHeadRoute: false,
      schema: {
        tags: ['Work orders'],
        summary: 'Download the work orders that a filter lists',
        querystring: workOrderExportQuerySchema,
        response: createFileResponseSchema('text/csv'),
      },
    },
    async ({ user, query }, reply) => {
      const chunks = generateWorkOrderCsv(context, await loadReportScope(db, user), query);
      return setAttachmentName(reply, 'Work orders.csv')
        .type('text/csv; charset=utf-8')
        .send(Readable.from(chunks, { objectMode: false }));
    },
  );

  app.get(
    '/inspections/:id/pdf',
    {
      config: { access: 'useConsole' },
      schema: {
        tags: ['Reports'],
        summary: 'Download an inspection as a PDF, with its photos',
        params: idParamsSchema,
        response: createFileResponseSchema('application/pdf'),
      },
    },
    async (request, reply) => {
      const { user, params } = request;
      const reader = getLanguagePreferences(request, user.locale);
      const view = await loadInspectionView(db, user, params.id, reader);
      if (!view) throw new ApiError('not_found', `No inspection has the id ${params.id}`);
      await sendInspectionPdf(db, reply, view);
    },
  );
}
