import {
  hasPermission,
  hasSite,
  isStaff,
  type FeedKind,
  type FeedRecord,
  type SetupKind,
} from '@tallywalk/core';
import { or, sql, type SQL } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import {
  matchAnySite,
  matchEverAssigned,
  matchRecords,
  type ScopedTable,
} from '../../access/scopeConditions';
import type { Queryable } from '../../db/database';
import {
  areas,
  escalationRules,
  inspections,
  schedules,
  sites,
  templates,
  users,
  workOrders,
} from '../../db/schema';
import { listUsers } from '../users/userQueries';
import { listInspectionDetails } from '../inspections/inspectionQueries';
import { listSchedules } from '../setup/scheduleRecords';
import { listAreas, listEscalationRules, listSites, listTemplates } from '../setup/setupQueries';
import { listItemOrders, matchFormerSites, matchItemOrders } from '../work-orders/itemOrders';
import { loadWorkOrders } from '../work-orders/workOrderQueries';
import { MAX_BATCH_STORED_BYTE_COUNT } from './recordBatches';

const TEMPLATE_BATCH_SIZE = 2;

export interface FeedSource<Entry> {
  table: ScopedTable;
  /** Returns those of `ids` that `scope` may read, as it may see them. */
  listRecords: (db: Queryable, scope: AccessScope, ids: string[]) => Promise<Entry[]>;
  /** For a kind with large records: the size of a row, by which its changes are batched. */
  storedByteCount?: SQL<number>;
  /**
   * For a kind with many records: the rows whose changes concern `scope`, including those that have
   * left it. The others then do not count towards a page's row limit.
   */
  matchChanged?: (scope: AccessScope) => SQL | undefined;
  /** Returns the records that `scope` may read only because of `record`. They are sent with it. */
  getReferences?(record: Entry, scope: AccessScope): Partial<Record<SetupKind, string | null>>;
}

interface SetupSource<Entry> extends FeedSource<Entry> {
  /** The records that bootstrap holds in memory at once: about 200 KB of large ones. */
  batchSize: number;
}

/** Matches the readable orders, and those that a reassignment or a move may have taken away. */
function matchChangedOrders(scope: AccessScope) {
  return or(
    matchRecords(workOrders, scope),
    hasPermission(scope.role, 'manageAllWorkOrders') ? matchFormerSites(scope) : undefined,
    matchEverAssigned(scope.id),
    // After a restore, the first sender counts as the creator until the creation arrives again.
    sql`${workOrders.writes} @> ${JSON.stringify([{ userId: scope.id }])}::jsonb`,
  );
}

/** An excusal of all sites may be about another client. Reports give a client those that applied. */
async function listFeedSchedules(db: Queryable, scope: AccessScope, ids: string[]) {
  const records = await listSchedules(db, scope, ids);
  return isStaff(scope.role) ? records : records.map((record) => ({ ...record, excusals: [] }));
}

/** How the server reads each of core's `FEED_KINDS`. */
export const FEED_SOURCES = {
  schedules: {
    table: schedules,
    listRecords: listFeedSchedules,
    batchSize: 10,
    storedByteCount: sql<number>`pg_column_size(${schedules.memberships})`,
    matchChanged: (scope) => matchAnySite(scope, schedules.feedSiteIds),
  },
  templates: {
    table: templates,
    listRecords: listTemplates,
    batchSize: TEMPLATE_BATCH_SIZE,
    storedByteCount: sql<number>`${MAX_BATCH_STORED_BYTE_COUNT / TEMPLATE_BATCH_SIZE}::int`,
  },
  areas: {
    table: areas,
    listRecords: listAreas,
    batchSize: 1000,
    matchChanged: (scope) => matchRecords(areas, scope),
  },
  sites: {
    table: sites,
    listRecords: listSites,
    batchSize: 100,
    getReferences: (site) => ({ escalationRules: site.escalationRuleId }),
  },
  escalationRules: { table: escalationRules, listRecords: listEscalationRules, batchSize: 100 },
  users: { table: users, listRecords: listUsers, batchSize: 500 },
  inspections: {
    table: inspections,
    listRecords: listInspectionDetails,
    // PostgreSQL knows a column's size without reading its value.
    storedByteCount: sql<number>`pg_column_size(${inspections.results})`,
  },
  workOrders: {
    table: workOrders,
    listRecords: loadWorkOrders,
    storedByteCount: sql<number>`pg_column_size(${workOrders.events}) + pg_column_size(${workOrders.writes})`,
    matchChanged: matchChangedOrders,
    getReferences: ({ siteId, areaId }, scope) =>
      hasSite(scope, siteId) ? {} : { sites: siteId, areas: areaId },
  },
  itemOrders: {
    table: workOrders,
    listRecords: listItemOrders,
    matchChanged: (scope) => matchItemOrders(scope, { includesMoved: true }),
  },
} satisfies {
  [Kind in FeedKind]: Kind extends SetupKind
    ? SetupSource<FeedRecord<Kind>>
    : FeedSource<FeedRecord<Kind>>;
};

export function getFeedSource(kind: FeedKind): FeedSource<FeedRecord<FeedKind>> {
  return FEED_SOURCES[kind];
}
