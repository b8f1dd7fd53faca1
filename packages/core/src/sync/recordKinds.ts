import { z } from 'zod';
import { userSchema } from '../accounts';
import { inspectionSchema, inspectionSummarySchema } from '../inspections';
import { scheduleSchema } from '../schedules';
import { areaSchema, escalationRuleSchema, siteSchema, templateSchema } from '../setup';
import { itemOrderSchema, workOrderSchema } from '../work-orders';

export interface KindDefinition {
  /** The kind's stored name: in the server's change log and, in camel case, the phone's cache. */
  entity: string;
  /** A field that is added needs a default, because a phone's older records are read with it. */
  schema: z.ZodType<{ id: string }>;
  /** For a kind that can leave a reader's scope: the feed's array of the ids that did. */
  removedField?: string;
}

/**
 * The kinds that bootstrap delivers whole, by their array in the replies. It reads them in this
 * order, so a kind must precede those that it refers to: every reference in a reply then resolves,
 * even if set-up changes while it is read.
 */
export const SETUP_KINDS = {
  schedules: { entity: 'schedule', schema: scheduleSchema, removedField: 'removedScheduleIds' },
  templates: { entity: 'template', schema: templateSchema },
  areas: { entity: 'area', schema: areaSchema },
  sites: { entity: 'site', schema: siteSchema },
  escalationRules: { entity: 'escalation_rule', schema: escalationRuleSchema },
  users: { entity: 'user', schema: userSchema },
} as const satisfies Record<string, KindDefinition>;

export const FEED_KINDS = {
  ...SETUP_KINDS,
  inspections: {
    entity: 'inspection',
    schema: z.union([inspectionSchema, inspectionSummarySchema]),
  },
  workOrders: {
    entity: 'work_order',
    schema: workOrderSchema,
    removedField: 'removedWorkOrderIds',
  },
  itemOrders: {
    entity: 'item_order',
    schema: itemOrderSchema,
    removedField: 'removedItemOrderIds',
  },
} as const satisfies Record<string, KindDefinition>;

export type SetupKind = keyof typeof SETUP_KINDS;
export type FeedKind = keyof typeof FEED_KINDS;
export type FeedRecord<Kind extends FeedKind> = z.output<(typeof FEED_KINDS)[Kind]['schema']>;

type FeedKindDefinition = (typeof FEED_KINDS)[FeedKind];
export type ChangeEntity = FeedKindDefinition['entity'];
export type RemovedField = Extract<FeedKindDefinition, { removedField: string }>['removedField'];

export const SETUP_KIND_NAMES = Object.keys(SETUP_KINDS) as SetupKind[];
export const FEED_KIND_NAMES = Object.keys(FEED_KINDS) as FeedKind[];

export function getRemovedField(kind: FeedKind): RemovedField | undefined {
  const definition = FEED_KINDS[kind];
  return 'removedField' in definition ? definition.removedField : undefined;
}

export const REMOVED_FIELDS = FEED_KIND_NAMES.flatMap((kind) => getRemovedField(kind) ?? []);

/** `siteById`, `areaById` and so on. */
export type SetupIndexes = {
  [Kind in SetupKind as Kind extends `${infer Name}s` ? `${Name}ById` : never]: ReadonlyMap<
    string,
    FeedRecord<Kind>
  >;
};

export function indexById<Entry extends { id: string }>(
  entries: readonly Entry[],
): Map<string, Entry> {
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export function createSetupIndexes(
  getIndex: (kind: SetupKind) => ReadonlyMap<string, { id: string }>,
): SetupIndexes {
  const entries = SETUP_KIND_NAMES.map((kind) => [`${kind.slice(0, -1)}ById`, getIndex(kind)]);
  return Object.fromEntries(entries) as SetupIndexes;
}
