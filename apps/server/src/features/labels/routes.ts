import {
  ApiError,
  areaSchema,
  getNaturalSortKey,
  hasSite,
  idParamsSchema,
  labelsQuerySchema,
  type LabelsQuery,
} from '@tallywalk/core';
import { and, eq, not } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { App, AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { areas } from '../../db/schema';
import { createFileResponseSchema } from '../../http/downloads';
import { listSites, loadReaderI18n } from '../setup/setupQueries';
import { sendLabelPdf } from './labelPdf';
import { replaceLabelToken } from './labelTokens';

const tags = ['Door labels'];

async function loadLabelledAreas(
  db: Queryable,
  scope: AccessScope,
  siteId: string,
  { areaIds, groupName }: LabelsQuery,
) {
  const [site] = hasSite(scope, siteId) ? await listSites(db, scope, [siteId]) : [];
  if (!site) throw new ApiError('not_found', `No site has the id ${siteId}`);
  const rows = await db
    .select()
    .from(areas)
    .where(and(matchRecords(areas, scope, areaIds), eq(areas.siteId, siteId), not(areas.archived)));
  // `groupAreas` groups by the same key.
  const groupKey = groupName && getNaturalSortKey(groupName);
  const matches = rows.filter(
    (area) => !groupKey || getNaturalSortKey(area.groupName ?? '') === groupKey,
  );
  if (matches.length === 0) {
    throw new ApiError('not_found', `No active area of site ${siteId} matches the query`);
  }
  return { site, areas: matches };
}

export function registerLabelRoutes(app: App, { db, settings }: AppContext): void {
  app.get(
    '/sites/:id/labels',
    {
      config: { access: 'printLabels' },
      schema: {
        tags,
        summary: "Download the door labels of a site's active areas as a PDF, in walking order",
        params: idParamsSchema,
        querystring: labelsQuerySchema,
        response: createFileResponseSchema('application/pdf'),
      },
    },
    async ({ user, params, query }, reply) => {
      const records = await loadLabelledAreas(db, user, params.id, query);
      const i18n = await loadReaderI18n(db, user);
      await sendLabelPdf(reply, i18n, { ...query, ...records, publicUrl: settings.publicUrl });
    },
  );

  app.post(
    '/admin/areas/:id/label-token',
    {
      config: { access: 'manageSetup' },
      schema: {
        tags,
        summary: "Replace an area's label token, so that its printed label stops working",
        params: idParamsSchema,
        response: { 200: areaSchema },
      },
    },
    ({ user, params }) => replaceLabelToken(db, user, params.id),
  );
}
