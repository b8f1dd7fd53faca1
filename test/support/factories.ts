import { randomUUID } from 'node:crypto';
import {
  addDays,
  applyItemDefaults,
  buildCreateWrite,
  DAY_MS,
  escalationRuleSchema,
  getCalendarDay,
  type Area,
  type EscalationRule,
  type Role,
  type Site,
  type Template,
  type TemplateItem,
} from '@tallywalk/core';
import { getTimestamp } from '../../apps/server/src/clock';
import type { AppContext } from '../../apps/server/src/context';
import { recordChanges } from '../../apps/server/src/db/changeLog';
import * as schema from '../../apps/server/src/db/schema';
import { createOrganisation } from '../../apps/server/src/features/auth/createOrganisation';
import { hashPassword } from '../../apps/server/src/features/auth/passwords';
import { createSession } from '../../apps/server/src/features/auth/sessions';

// One generated password for each process, because a hash takes tens of milliseconds.
const password = randomUUID();
let passwordHash: Promise<string> | undefined;

type FactoryContext = Pick<AppContext, 'db' | 'clock'>;
type UserOptions = {
  role?: Role;
  name?: string;
  email?: string;
  active?: boolean;
  removed?: boolean;
  /** Without it, staff of every role have all sites. */
  siteIds?: string[];
};
type TemplateOptions = Partial<Omit<Template, 'items'>> & {
  itemCount?: number;
  items?: Partial<TemplateItem>[];
};

export function createEmail(prefix = 'user') {
  return `${prefix}-${randomUUID().slice(0, 8)}@example.org`;
}

/** The last argument of core's work order write builders. */
export function createWriteContext({ clock }: Pick<FactoryContext, 'clock'>) {
  return { nowMs: clock.getTimeMs(), createId: randomUUID };
}

/** Returns functions that insert set-up records directly, and add them to the change feed. */
function createRecordFactories(context: FactoryContext, orgId: string) {
  async function insertRecord(entity, table, record, extraColumns = {}) {
    await context.db.transaction(async (transaction) => {
      const row = { ...record, orgId, ...extraColumns };
      await transaction.insert(table).values(row);
      if (entity === 'template') {
        await transaction.insert(schema.templateVersions).values({ ...row, templateId: row.id });
      }
      await recordChanges(transaction, orgId, [{ entity, entityId: record.id }]);
    });
    return record;
  }

  return {
    /** Returns the user with their `password`, `accessToken` and `refreshToken`. */
    async createUser({ role = 'inspector', removed = false, ...overrides }: UserOptions = {}) {
      const defaults = { name: `Test ${role}`, email: createEmail(role), active: !removed };
      const access = { role, hasAllSites: role !== 'client' && !overrides.siteIds, siteIds: [] };
      const user = { id: randomUUID(), orgId, ...access, ...defaults, ...overrides };
      await insertRecord('user', schema.users, user, {
        passwordHash: await (passwordHash ??= hashPassword(password)),
        deactivatedAt: user.active ? null : getTimestamp(context.clock),
        removed,
      });
      return signIn(context, { ...user, password });
    },

    createSite(overrides: Partial<Site> = {}): Promise<Site> {
      const defaults = {
        name: 'Test site',
        clientName: null,
        recipientEmails: [],
        recipientSettings: [],
        escalationRuleId: null,
        defaultAssigneeId: null,
        acceptsRequests: false,
      };
      const site = { id: randomUUID(), orgId, archived: false, ...defaults, ...overrides };
      return insertRecord('site', schema.sites, site);
    },

    createArea(overrides: Partial<Area> & Pick<Area, 'siteId'>): Promise<Area> {
      const area = {
        id: randomUUID(),
        name: 'Test area',
        code: null,
        groupName: null,
        typeName: null,
        labelToken: randomUUID(),
        archived: false,
      };
      return insertRecord('area', schema.areas, { ...area, ...overrides });
    },

    createTemplate({
      itemCount = 2,
      items,
      ...overrides
    }: TemplateOptions = {}): Promise<Template> {
      const defaults = {
        name: 'Test template',
        passThreshold: 80,
        version: 1,
        areaTypes: [],
        isInternal: false,
        archived: false,
      };
      return insertRecord('template', schema.templates, {
        id: randomUUID(),
        orgId,
        ...defaults,
        ...overrides,
        items: (items ?? Array<object>(itemCount).fill({})).map((item, index) =>
          applyItemDefaults({
            id: randomUUID(),
            label: `Item ${index + 1}`,
            maxRating: 5,
            weight: 1,
            order: index,
            ...item,
          }),
        ),
      });
    },

    createEscalationRule(overrides: Partial<EscalationRule> = {}): Promise<EscalationRule> {
      const rule = { id: randomUUID(), orgId, name: 'Test rule', levels: [], ...overrides };
      return insertRecord(
        'escalation_rule',
        schema.escalationRules,
        escalationRuleSchema.parse(rule),
      );
    },
  };
}

/** Gives `user` new tokens, in place. Call it after moving the clock past their 15 minutes. */
export async function signIn<User extends Parameters<typeof createSession>[1]>(
  context: FactoryContext,
  user: User,
) {
  const { accessToken, refreshToken } = await createSession(context, user);
  return Object.assign(user, { accessToken, refreshToken });
}

/** Creates an organisation with a signed-in user of each role, and no other set-up. */
export async function createEmptyOrganisation(
  context: FactoryContext,
  { name = 'Test organisation', timeZone = 'UTC' } = {},
) {
  const { organisation, admin } = await createOrganisation(context.db, {
    name,
    timeZone,
    adminName: 'Test admin',
    adminEmail: createEmail('admin'),
    adminPassword: password,
  });
  const factories = createRecordFactories(context, organisation.id);
  return {
    ...organisation,
    ...factories,
    admin: await signIn(context, { ...admin, password }),
    supervisor: await factories.createUser({ role: 'supervisor' }),
    inspector: await factories.createUser({ role: 'inspector' }),
    assignee: await factories.createUser({ role: 'assignee' }),
  };
}

/** Like `createEmptyOrganisation`, with a site, an area and a template. */
export async function createTestOrganisation(
  context: FactoryContext,
  options: {
    name?: string;
    timeZone?: string;
    recipientEmails?: string[];
    itemCount?: number;
  } = {},
) {
  const organisation = await createEmptyOrganisation(context, options);
  const site = await organisation.createSite({ recipientEmails: options.recipientEmails ?? [] });
  const defaultArea = await organisation.createArea({ siteId: site.id });
  const defaultTemplate = await organisation.createTemplate({ itemCount: options.itemCount });

  /** `ratings` follow the template's items, and default to each `maxRating`. */
  function createInspectionBody({
    area = defaultArea,
    template = defaultTemplate,
    ratings = template.items.map((item): number | null => item.maxRating),
    submittedAt = getTimestamp(context.clock),
    ...overrides
  } = {}) {
    return {
      siteId: area.siteId,
      areaId: area.id,
      templateId: template.id,
      templateVersion: template.version,
      startedAt: submittedAt,
      submittedAt,
      results: ratings.map((rating, index) => ({ itemId: template.items[index].id, rating })),
      ...overrides,
    };
  }

  /** The write that creates an order for the organisation's assignee, due in a day. */
  function createWorkOrderBody(overrides = {}) {
    const fields = {
      title: 'Test order',
      description: '',
      priority: 'normal' as const,
      siteId: site.id,
      areaId: defaultArea.id,
      assigneeId: organisation.assignee.id,
      dueAt: getTimestamp(context.clock, DAY_MS),
      photoIds: [],
      ...overrides,
    };
    return buildCreateWrite(fields, createWriteContext(context));
  }

  /** A daily schedule of the default site and template, which started two days ago. */
  function createScheduleBody(overrides = {}) {
    return {
      name: 'Test schedule',
      templateId: defaultTemplate.id,
      siteIds: [site.id],
      periodUnit: 'day',
      startDate: addDays(getCalendarDay(context.clock.getTimeMs(), organisation.timeZone), -2),
      ...overrides,
    };
  }

  return {
    ...organisation,
    site,
    area: defaultArea,
    template: defaultTemplate,
    createInspectionBody,
    createScheduleBody,
    createWorkOrderBody,
  };
}

export type TestOrganisation = Awaited<ReturnType<typeof createTestOrganisation>>;
