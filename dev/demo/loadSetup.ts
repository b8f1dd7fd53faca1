import { randomUUID } from 'node:crypto';
import {
  applyItemDefaults,
  type ServiceLevel,
  type Template,
  type TemplateItemInput,
} from '@tallywalk/core';
import mapValues from 'lodash/mapValues.js';
import type { AppContext } from '../../apps/server/src/context';
import type { AuthenticatedUser } from '../../apps/server/src/features/auth/authenticator';
import { createOrganisation } from '../../apps/server/src/features/auth/createOrganisation';
import { loadServiceLevel } from '../../apps/server/src/features/setup/serviceLevels';
import {
  saveArea,
  saveEscalationRule,
  saveOrganisation,
  saveSite,
} from '../../apps/server/src/features/setup/setupWrites';
import { saveTemplate } from '../../apps/server/src/features/setup/templateWrites';
import { assignSites, loadUsers } from './loadUsers';
import { DEMO_RULES, DEMO_SITES, type DemoSite } from './sites';
import { DEMO_TEMPLATES, type DemoItem, type DemoTemplate } from './templates';
import { DEMO_USERS, type UserKey } from './users';

/** A stored area, with the template that it is inspected against. */
export interface DemoLocation {
  site: DemoSite;
  siteId: string;
  serviceLevel: ServiceLevel;
  areaId: string;
  areaCode: string;
  template: Template;
  demoItems: DemoItem[];
}

export interface DemoSetup {
  timeZone: string;
  users: Record<UserKey, AuthenticatedUser>;
  locations: DemoLocation[];
}

function buildTemplate(orgId: string, demoTemplate: DemoTemplate): Template {
  const { name, passThreshold, maxRating, areaTypes = [] } = demoTemplate;
  const items = demoTemplate.items.map((item, order) => {
    return applyItemDefaults({ id: randomUUID(), maxRating, order, ...item } as TemplateItemInput);
  });
  return {
    id: randomUUID(),
    orgId,
    name,
    passThreshold,
    items,
    isInternal: false,
    areaTypes,
    version: 1,
    archived: false,
  };
}

export async function loadSetup(context: AppContext, timeZone: string): Promise<DemoSetup> {
  const { db } = context;
  const { organisation, admin } = await createOrganisation(db, {
    name: 'Larkfield Facilities',
    timeZone,
    adminName: DEMO_USERS.admin.name,
    adminEmail: DEMO_USERS.admin.email,
    adminPassword: null,
  });
  const { orgId } = admin;

  const users = await loadUsers(context, admin);

  const rules = mapValues(DEMO_RULES, ({ levels, ...rule }) => ({
    ...rule,
    id: randomUUID(),
    orgId,
    levels: levels.map(({ afterMinutesOverdue, notifyUsers }) => ({
      afterMinutesOverdue,
      notifyUserIds: notifyUsers.map((userKey) => users[userKey].id),
    })),
  }));
  for (const rule of Object.values(rules)) await saveEscalationRule(db, rule);
  await saveOrganisation(db, { ...organisation, defaultEscalationRuleId: rules.standard.id });

  const templates = mapValues(DEMO_TEMPLATES, (template) => buildTemplate(orgId, template));
  for (const template of Object.values(templates)) await saveTemplate(context, template);

  const locations: DemoLocation[] = [];
  const createRecord = () => ({ id: randomUUID(), orgId, archived: false });
  for (const site of DEMO_SITES) {
    const { id: siteId } = await saveSite(context, {
      ...createRecord(),
      name: site.name,
      clientName: site.clientName,
      recipientEmails: site.recipientEmails,
      recipientSettings: site.reviewRecipientEmail
        ? [{ email: site.reviewRecipientEmail, receivesMonthlyReport: true }]
        : [],
      escalationRuleId: site.rule && rules[site.rule].id,
      acceptsRequests: site.defaultAssignee !== undefined,
      defaultAssigneeId: site.defaultAssignee && users[site.defaultAssignee].id,
    });
    const serviceLevel = await loadServiceLevel(db, orgId, siteId);
    for (const [code, name, templateKey, typeName, groupName] of site.areas) {
      const { id: areaId } = await saveArea(context, {
        ...createRecord(),
        siteId,
        name,
        code,
        typeName,
        groupName,
      });
      const template = templates[templateKey];
      const demoItems = DEMO_TEMPLATES[templateKey].items;
      locations.push({ site, siteId, serviceLevel, areaId, areaCode: code, template, demoItems });
    }
  }
  await assignSites(context, users, locations);
  return { timeZone, users, locations };
}
