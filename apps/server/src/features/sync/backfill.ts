import {
  addDays,
  DAY_MS,
  getCalendarDay,
  LIMITS,
  projectInspectionSummary,
  type InspectionSummary,
} from '@tallywalk/core';
import { and, desc, gt, notInArray, or, sql } from 'drizzle-orm';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';
import { matchRecords } from '../../access/scopeConditions';
import { getTimestamp, type Clock } from '../../clock';
import type { Queryable } from '../../db/database';
import { inspections, workOrders } from '../../db/schema';
import type { AuthenticatedUser } from '../auth/authenticator';
import {
  listInspectionDetails,
  summaryColumns,
  toInspectionSummary,
} from '../inspections/inspectionQueries';
import { listItemOrders, matchItemOrders } from '../work-orders/itemOrders';
import { loadWorkOrders } from '../work-orders/workOrderQueries';
import type { Cursor } from './cursor';
import { createFeedItem, MAX_PAGE_ROW_COUNT, type FeedEntry } from './feedPage';
import { FEED_SOURCES } from './feedSources';
import { splitIntoBatches } from './recordBatches';

/** The records whose sizes are read in one query, before any of them is loaded in full. */
const SIZE_QUERY_ROW_COUNT = 200;

type HistoryPosition = NonNullable<Cursor['history']>;

function listNextWorkOrders(
  db: Queryable,
  clock: Clock,
  user: AuthenticatedUser,
  afterId: string | null,
) {
  const retentionStart = getTimestamp(clock, -LIMITS.cachedFinalWorkOrderDayCount * DAY_MS);
  return db
    .select({ id: workOrders.id, storedByteCount: FEED_SOURCES.workOrders.storedByteCount })
    .from(workOrders)
    .where(
      and(
        or(matchRecords(workOrders, user), matchItemOrders(user)),
        afterId === null ? undefined : gt(workOrders.id, afterId),
        or(
          notInArray(workOrders.status, ['closed', 'cancelled']),
          gt(workOrders.updatedAt, retentionStart),
        ),
      ),
    )
    .orderBy(workOrders.id)
    .limit(SIZE_QUERY_ROW_COUNT);
}

/** Yields the existing work orders that the user's phone holds. */
export async function* readExistingWorkOrders(
  db: Queryable,
  clock: Clock,
  user: AuthenticatedUser,
  start: Cursor['workOrders'],
): AsyncGenerator<FeedEntry> {
  if (start === null) return;
  for (let { afterId } = start; ;) {
    const rows = await listNextWorkOrders(db, clock, user, afterId);
    for (const batch of splitIntoBatches(rows)) {
      const ids = batch.map((row) => row.id);
      const orders = await loadWorkOrders(db, user, ids);
      const itemOrders = await listItemOrders(db, user, ids);
      const items = [
        ...orders.map((order) => createFeedItem('workOrders', order)),
        ...itemOrders.map((order) => createFeedItem('itemOrders', order)),
      ];
      const itemsById = groupBy(items, 'id');
      for (afterId of ids)
        yield { items: itemsById[afterId], position: { workOrders: { afterId } } };
    }
    if (rows.length < SIZE_QUERY_ROW_COUNT) break;
  }
  yield { position: { workOrders: null } };
}

/** Yields some of the inspections that follow the position, and none after the oldest. */
async function* readNextInspections(
  db: Queryable,
  user: AuthenticatedUser,
  { before, deliveredCount }: HistoryPosition,
): AsyncGenerator<InspectionSummary> {
  const { submittedAt, id } = inspections;
  const detailCount = LIMITS.cachedInspectionDetailCount - deliveredCount;
  const rows = await db
    .select({ ...summaryColumns, storedByteCount: FEED_SOURCES.inspections.storedByteCount })
    .from(inspections)
    .where(
      and(
        matchRecords(inspections, user),
        before ? sql`(${submittedAt}, ${id}) < (${before.submittedAt}, ${before.id})` : undefined,
      ),
    )
    .orderBy(desc(submittedAt), desc(id))
    .limit(detailCount > 0 ? Math.min(detailCount, SIZE_QUERY_ROW_COUNT) : MAX_PAGE_ROW_COUNT + 1);

  if (detailCount <= 0) {
    yield* rows.map((row) => projectInspectionSummary(user, toInspectionSummary(row)));
    return;
  }
  for (const batch of splitIntoBatches(rows)) {
    const ids = batch.map((row) => row.id);
    yield* sortBy(await listInspectionDetails(db, user, ids), (detail) => ids.indexOf(detail.id));
  }
}

/** Yields past inspections, newest first, to the end of the day that fills a phone's cache. */
export async function* readHistory(
  db: Queryable,
  user: AuthenticatedUser,
  timeZone: string,
  start: Cursor['history'],
): AsyncGenerator<FeedEntry> {
  if (start === null || start.isTruncated) return;
  for (let history = start; ;) {
    const previousHistory = history;
    for await (const inspection of readNextInspections(db, user, history)) {
      const { submittedAt, id } = inspection;
      const { before, deliveredCount } = history;
      const isTruncated =
        before !== null &&
        deliveredCount >= LIMITS.cachedInspectionSummaryCount &&
        getCalendarDay(submittedAt, timeZone) < getCalendarDay(before.submittedAt, timeZone);
      history = { before: { submittedAt, id }, deliveredCount: deliveredCount + 1, isTruncated };
      if (isTruncated) {
        yield { position: { history } };
        return;
      }
      yield { items: [createFeedItem('inspections', inspection)], position: { history } };
    }
    if (history === previousHistory) break;
  }
  yield { position: { history: null } };
}

/** The day of the position itself may be incomplete, so this is the day after it. */
export function getHistoryCompleteFrom(
  history: Cursor['history'],
  clock: Clock,
  timeZone: string,
): string | null {
  if (history === null) return null;
  return addDays(getCalendarDay(history.before?.submittedAt ?? clock.getTimeMs(), timeZone), 1);
}
