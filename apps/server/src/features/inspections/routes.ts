import {
  acknowledgementSchema,
  hasSite,
  idParamsSchema,
  inspectionPutBodySchema,
  inspectionSchema,
  isActiveStaff,
  projectInspection,
  queuedEmailsReplySchema,
  voidBodySchema,
} from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { sendJson } from '../../http/serialisedJson';
import { createInspectionSerialiser } from './inspectionJson';
import { getInspection } from './inspectionQueries';
import { createInspectionWriter } from './inspectionWriter';
import { sendScore } from './sendScore';
import { voidInspection } from './voidInspection';

const tags = ['Inspections'];
/** About 70 items. For a smaller reply, compression nearly doubles the CPU time of an upload. */
const MIN_COMPRESSED_REPLY_BYTE_COUNT = 32 * 1024;

export function registerInspectionRoutes(app: App, context: AppContext): void {
  const storeInspection = createInspectionWriter(context);
  const serialiseUpload = createInspectionSerialiser();

  app.put(
    '/inspections/:id',
    {
      config: { access: 'runInspections', allowsInactiveUser: true },
      compress: { threshold: MIN_COMPRESSED_REPLY_BYTE_COUNT },
      schema: {
        tags,
        summary: "Submit an inspection, which e-mails its score to the site's recipients",
        params: idParamsSchema,
        body: inspectionPutBodySchema,
        response: { 200: z.union([inspectionSchema, acknowledgementSchema]) },
      },
    },
    async ({ user, params: { id }, body }, reply) => {
      const inspection = await storeInspection(user, id, body);
      const isReadable = isActiveStaff(user) && hasSite(user, inspection.siteId);
      if (!isReadable) return { id };
      return sendJson(reply, serialiseUpload(projectInspection(user, inspection)));
    },
  );

  app.get(
    '/inspections/:id',
    {
      config: { access: 'member' },
      schema: {
        tags,
        summary: 'Get an inspection with its results, template items and recipients',
        params: idParamsSchema,
        response: { 200: inspectionSchema },
      },
    },
    ({ user, params }) => getInspection(context.db, user, params.id),
  );

  app.post(
    '/inspections/:id/send-score',
    {
      config: { access: 'sendScores' },
      schema: {
        tags,
        summary: "E-mail an inspection's score to its site's current recipients",
        description: '`queuedCount` leaves out the recipients whose e-mail is already pending.',
        params: idParamsSchema,
        response: { 200: queuedEmailsReplySchema },
      },
    },
    async ({ user, params }) => ({ queuedCount: await sendScore(context, user, params.id) }),
  );

  app.post(
    '/inspections/:id/void',
    {
      config: { access: 'voidInspections' },
      schema: {
        tags,
        summary: 'Void an inspection, which takes it out of every figure and schedule',
        description: 'Those who were e-mailed it are told. A repeated call changes nothing.',
        params: idParamsSchema,
        body: voidBodySchema,
        response: { 200: inspectionSchema },
      },
    },
    ({ user, params, body }) => voidInspection(context, user, params.id, body.reason),
  );
}
