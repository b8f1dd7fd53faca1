import {
  areaBodySchema,
  areaChangeSchema,
  areaImportBodySchema,
  areaImportReplySchema,
  areaSchema,
  escalationRuleBodySchema,
  escalationRuleSchema,
  idParamsSchema,
  locationBatchSchema,
  organisationBodySchema,
  organisationSchema,
  siteBodySchema,
  siteChangeSchema,
  siteSchema,
  templateSchema,
  templateWriteSchema,
} from '@tallywalk/core';
import { z } from 'zod';
import type { App, AppContext } from '../../context';
import { importAreas } from './importAreas';
import { changeAreas, changeSites, saveLocationBatch } from './locationBatches';
import { addPrecondition } from './preconditions';
import { saveArea, saveEscalationRule, saveOrganisation, saveSite } from './setupWrites';
import { saveTemplate } from './templateWrites';

const config = { access: 'manageSetup' } as const;
const tags = ['Set-up'];
/** Leaves room for later versions in a 32-bit integer. */
const MAX_FIRST_VERSION = 2_000_000_000;

function createPutOptions<Shape extends z.ZodRawShape, Reply extends z.ZodObject>(
  summary: string,
  bodySchema: z.ZodObject<Shape>,
  reply: Reply,
) {
  const body = addPrecondition(bodySchema, reply);
  const schema = { tags, summary, params: idParamsSchema, body, response: { 200: reply } };
  return { config, schema };
}

function createBatchOptions<Body extends z.ZodType>(summary: string, body: Body) {
  return { config, schema: { tags, summary, body, response: { 204: z.undefined() } } };
}

function registerBatchRoutes(app: App, context: AppContext): void {
  app.post(
    '/admin/imports/locations',
    createBatchOptions('Create or change many sites and areas', locationBatchSchema),
    async ({ user, body }, reply) => {
      await saveLocationBatch(context, user.orgId, body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/admin/changes/sites',
    createBatchOptions('Change the recipients, rule or client of many sites', siteChangeSchema),
    async ({ user, body }, reply) => {
      await changeSites(context, user.orgId, body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/admin/changes/areas',
    createBatchOptions('Change the group or type of many areas', areaChangeSchema),
    async ({ user, body }, reply) => {
      await changeAreas(context, user.orgId, body);
      return reply.code(204).send();
    },
  );
}

export function registerSetupRoutes(app: App, context: AppContext): void {
  const { db } = context;

  app.put(
    '/admin/organisation',
    {
      config,
      schema: {
        tags,
        summary: "Change the organisation's name, time zone, locale and default escalation rule",
        body: addPrecondition(organisationBodySchema, organisationSchema),
        response: { 200: organisationSchema },
      },
    },
    ({ user, body }) => saveOrganisation(db, { ...body, id: user.orgId }),
  );

  app.put(
    '/admin/sites/:id',
    createPutOptions('Create or replace a site', siteBodySchema, siteSchema),
    ({ user, params, body }) => saveSite(context, { ...body, ...params, orgId: user.orgId }),
  );

  app.put(
    '/admin/areas/:id',
    createPutOptions('Create or replace an area', areaBodySchema, areaSchema),
    ({ user, params, body }) => saveArea(context, { ...body, ...params, orgId: user.orgId }),
  );

  app.put(
    '/admin/templates/:id',
    createPutOptions(
      'Create a template or its next version',
      templateWriteSchema.extend({ firstVersion: z.int().min(1).max(MAX_FIRST_VERSION).nullish() }),
      templateSchema,
    ),
    ({ user, params, body }) => saveTemplate(context, { ...body, ...params, orgId: user.orgId }),
  );

  app.put(
    '/admin/escalation-rules/:id',
    createPutOptions(
      'Create or replace an escalation rule',
      escalationRuleBodySchema,
      escalationRuleSchema,
    ),
    ({ user, params, body }) => saveEscalationRule(db, { ...body, ...params, orgId: user.orgId }),
  );

  app.post(
    '/admin/imports/areas',
    {
      config,
      schema: {
        tags,
        summary: 'Create sites and areas from spreadsheet rows',
        body: areaImportBodySchema,
        response: { 200: areaImportReplySchema },
      },
    },
    ({ user, body }) => importAreas(context, user, body),
  );

  registerBatchRoutes(app, context);
}
