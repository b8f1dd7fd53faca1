import {
  ApiError,
  clientRequestFormSchema,
  hasSite,
  pageQueryShape,
  requestListReplySchema,
  requestProgressSchema,
  siteFilterShape,
} from '@tallywalk/core';
import { z } from 'zod';
import { createOrganisationScope, type AccessScope } from '../../access/accessScope';
import type { App, AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { listAreas, listSites, loadReaderI18n } from '../setup/setupQueries';
import { receiveRequestForm } from './requestForm';
import type { RequestIntake } from './requestIntake';
import { listClientRequests } from './requestQueries';

const tags = ['Requests'];

/** Checks the location of a client's request, and returns the site's default assignee. */
async function getAssigneeId(
  db: Queryable,
  scope: AccessScope,
  { siteId, areaId }: { siteId: string; areaId?: string },
): Promise<string> {
  const [site] = await listSites(db, createOrganisationScope(scope.orgId), [siteId]);
  if (!site || !hasSite(scope, siteId)) {
    throw new ApiError('unknown_reference', 'siteId must name a site of the caller');
  }
  if (areaId && (await listAreas(db, scope, [areaId]))[0]?.siteId !== siteId) {
    throw new ApiError('unknown_reference', `areaId ${areaId} names no area of site ${siteId}`);
  }
  if (site.acceptsRequests && !site.archived && site.defaultAssigneeId) {
    return site.defaultAssigneeId;
  }
  throw new ApiError('forbidden', `Site ${siteId} accepts no requests`);
}

export function registerClientRoutes(app: App, { db }: AppContext, intake: RequestIntake): void {
  app.get(
    '/requests',
    {
      config: { access: 'makeRequests' },
      schema: {
        tags,
        summary: "List the caller's own requests, newest first",
        querystring: z.object({ ...siteFilterShape, ...pageQueryShape }),
        response: { 200: requestListReplySchema },
      },
    },
    ({ user, query }) => listClientRequests(db, user, query),
  );

  app.post(
    '/requests',
    {
      config: {
        access: 'makeRequests',
        formSchema: clientRequestFormSchema.extend({ photo: z.file().optional() }),
      },
      schema: {
        tags,
        summary: "Make a request at one of the caller's sites",
        response: { 200: requestProgressSchema },
      },
    },
    async (request) => {
      const { user } = request;
      const sender = { orgId: user.orgId, clientId: user.id };
      await intake.admitSubmission(sender);
      const { language } = await loadReaderI18n(db, user);
      const form = { schema: clientRequestFormSchema };
      const statusToken = await receiveRequestForm(request, form, async (values, photo) =>
        intake.submitRequest(sender, {
          ...values,
          ...sender,
          assigneeId: await getAssigneeId(db, user, values),
          requester: { name: user.name, email: user.email },
          language,
          photo,
        }),
      );
      const [progress] = (await listClientRequests(db, user, { limit: 1, statusToken })).requests;
      if (!progress) throw new Error(`The request of client ${user.id} was not stored`);
      return progress;
    },
  );
}
