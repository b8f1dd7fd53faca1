import {
  areaBodySchema,
  areaImportBodySchema,
  areaImportReplySchema,
  areaSchema,
  escalationRuleBodySchema,
  escalationRuleSchema,
  idParamsSchema,
  organisationBodySchema,
  organisationSchema,
  siteBodySchema,
  siteSchema,
  templateSchema,
  templateWriteSchema,
} from '@tallywalk/core';
import type { z } from 'zod';
import type { App, AppContext } from '../../context';
import { importAreas } from './importAreas';
import { addPrecondition } from './preconditions';
import { saveArea, saveEscalationRule, saveOrganisation, saveSite } from './setupWrites';
import { saveTemplate } from './templateWrites';

const config = { access: 'manageSetup' } as const;
const tags = ['Set-up'];

function createPutOptions<Shape extends z.ZodRawShape, Reply extends z.ZodObject>(
  summary: string,
  bodySchema: z.ZodObject<Shape>,
  reply: Reply,
) {
  const body = addPrecondition(bodySchema, reply);
  const schema = { tags, summary, params: idParamsSchema, body, response: { 200: reply } };
  return { config, schema };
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
    createPutOptions('Create a template or its next version', templateWriteSchema, templateSchema),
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
}
