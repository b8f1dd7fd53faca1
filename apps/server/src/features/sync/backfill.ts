import { addDays, getCalendarDay, LIMITS, type InspectionSummary } from '@tallywalk/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import type { Queryable } from '../../db/database';
import { inspections } from '../../db/schema';
import type { AuthenticatedUser } from '../auth/authenticator';
import {
  listInspectionDetails,
  summaryColumns,
  toInspectionSummary,
} from '../inspections/inspectionQueries';
import { loadWorkOrderBackfill } from '../work-orders/workOrderFeed';
import type { Cursor } from './cursor';
import { createFeedItem, MAX_PAGE_ROW_COUNT, type FeedEntry } from './feedPage';
import { RECORD_BATCH_SIZE } from './liveChanges';

type HistoryPosition = NonNullable<Cursor['history']>;

/** Yields the existing work orders that the user's phone holds. */
export async function* readExistingWorkOrders(
  db: Queryable,
  clock: Clock,
  user: AuthenticatedUser,
  start: Cursor['workOrders'],
): AsyncGenerator<FeedEntry> {
  if (start === null) return;
  const limit = RECORD_BATCH_SIZE;
  for (let { afterId } = start; ;) {
    const batch = await loadWorkOrderBackfill(db, clock, user, { afterId, limit });
    for (const order of batch) {
      afterId = order.id;
      yield { item: createFeedItem('workOrders', order), position: { workOrders: { afterId } } };
    }
    if (batch.length < limit) break;
  }
  yield { position: { workOrders: null } };
}

async function loadHistoryBatch(
  db: Queryable,
  orgId: string,
  { before, deliveredCount }: HistoryPosition,
): Promise<InspectionSummary[]> {
  const { submittedAt, id } = inspections;
  const detailCount = LIMITS.cachedInspectionDetailCount - deliveredCount;
  const rows = await db
    .select(summaryColumns)
    .from(inspections)
    .where(
      and(
        eq(inspections.orgId, orgId),
        before ? sql`(${submittedAt}, ${id}) < (${before.submittedAt}, ${before.id})` : undefined,
      ),
    )
    .orderBy(desc(submittedAt), desc(id))
    .limit(detailCount > 0 ? Math.min(detailCount, RECORD_BATCH_SIZE) : MAX_PAGE_ROW_COUNT + 1);

  const detailIds = detailCount > 0 ? rows.map((row) => row.id) : [];
  const details = await listInspectionDetails(db, orgId, detailIds);
  const detailById = new Map(details.map((detail) => [detail.id, detail]));
  return rows.map((row) => detailById.get(row.id) ?? toInspectionSummary(row));
}

/** Yields past inspections, newest first, to the end of the day that fills a phone's cache. */
export async function* readHistory(
  db: Queryable,
  { id: orgId, timeZone }: { id: string; timeZone: string },
  start: Cursor['history'],
): AsyncGenerator<FeedEntry> {
  if (start === null || start.isTruncated) return;
  for (let history = start; ;) {
    const batch = await loadHistoryBatch(db, orgId, history);
    if (batch.length === 0) break;
    for (const inspection of batch) {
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
      yield { item: createFeedItem('inspections', inspection), position: { history } };
    }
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
