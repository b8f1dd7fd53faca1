import {
  ApiError,
  exportQuerySchema,
  idParamsSchema,
  workOrderExportQuerySchema,
} from '@tallywalk/core';
import type { App, AppContext } from '../../context';
import { createFileResponseSchema } from '../../http/downloads';
import { getLanguagePreferences } from '../../http/languagePreferences';
import { loadReportScope } from '../inspections/inspectionFilters';
import { loadInspectionView } from '../inspections/inspectionView';
import { createInspectionTable } from './inspectionExport';
import { sendInspectionPdf } from './inspectionPdf';
import { createTableSender, TABLE_RESPONSE_SCHEMA } from './tableDownload';
import { createWorkOrderTable } from './workOrderExport';

export function registerExportRoutes(app: App, context: AppContext): void {
  const { db } = context;
  const sendTable = createTableSender();

  app.get(
    '/reports/export',
    {
      config: { access: 'useConsole', isReport: true },
      // Fastify answers HEAD by generating the whole body.
      exposeHeadRoute: false,
      schema: {
        tags: ['Reports'],
        summary: 'Download inspections as CSV or xlsx, with or without their answers',
        querystring: exportQuerySchema,
        response: TABLE_RESPONSE_SCHEMA,
      },
    },
    async ({ user, query: { granularity = 'inspection', format, ...filter } }, reply) => {
      const scope = await loadReportScope(db, user);
      const table = await createInspectionTable(db, scope, filter, granularity);
      return sendTable(reply, table, { format, from: filter.from, to: filter.to });
    },
  );

  app.get(
    '/workorders/export',
    {
      config: { access: 'manageAllWorkOrders', isReport: true },
      exposeHeadRoute: false,
      schema: {
        tags: ['Work orders'],
        summary: 'Download the work orders that a filter lists',
        querystring: workOrderExportQuerySchema,
        response: TABLE_RESPONSE_SCHEMA,
      },
    },
    async ({ user, query: { format, ...filter } }, reply) => {
      const table = createWorkOrderTable(context, await loadReportScope(db, user), filter);
      return sendTable(reply, table, { format });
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
