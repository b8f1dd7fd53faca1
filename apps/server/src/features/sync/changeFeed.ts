import { ApiError, type BootstrapReply, type ChangesReply } from '@tallywalk/core';
import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context';
import type { Queryable } from '../../db/database';
import { changeCounters, organisations } from '../../db/schema';
import { listUsers } from '../accounts/userQueries';
import type { AuthenticatedUser } from '../auth/authenticator';
import { listAreas, listEscalationRules, listSites, listTemplates } from '../setup/setupQueries';
import { getHistoryCompleteFrom, readExistingWorkOrders, readHistory } from './backfill';
import { createInitialCursor, encodeCursor, isBackfillComplete, type Cursor } from './cursor';
import { fillPage, type FeedEntry } from './feedPage';
import { readLiveChanges } from './liveChanges';

/** One snapshot for a whole reply, so that its records and its cursor agree. */
const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

type FeedContext = Pick<AppContext, 'db' | 'clock'>;
type FeedState = Awaited<ReturnType<typeof getFeedState>>;

async function getFeedState(db: Queryable, orgId: string) {
  const [state] = await db
    .select({
      organisation: organisations,
      epoch: changeCounters.epoch,
      sequence: changeCounters.value,
    })
    .from(changeCounters)
    .innerJoin(organisations, eq(organisations.id, changeCounters.orgId))
    .where(eq(changeCounters.orgId, orgId))
    .prepare('select_feed_state')
    .execute();
  if (!state) throw new Error(`Organisation ${orgId} has no change counter`);
  return state;
}

export function readBootstrap({ db }: FeedContext, orgId: string): Promise<BootstrapReply> {
  return db.transaction(async (snapshot) => {
    const { organisation, epoch, sequence } = await getFeedState(snapshot, orgId);
    return {
      organisation,
      sites: await listSites(snapshot, orgId),
      areas: await listAreas(snapshot, orgId),
      templates: await listTemplates(snapshot, orgId),
      users: await listUsers(snapshot, orgId),
      escalationRules: await listEscalationRules(snapshot, orgId),
      epoch,
      cursor: encodeCursor(createInitialCursor(epoch, sequence)),
    };
  }, SNAPSHOT);
}

/** Returns the next page: live changes, then existing work orders, then past inspections. */
export async function readChanges(
  { db, clock }: FeedContext,
  user: AuthenticatedUser,
  since: Cursor,
): Promise<ChangesReply> {
  async function* readEntries(snapshot: Queryable, { organisation }: FeedState) {
    yield* readLiveChanges(snapshot, user, since.sequence);
    yield* readExistingWorkOrders(snapshot, clock, user, since.workOrders);
    yield* readHistory(snapshot, organisation, since.history);
  }

  async function buildReply(
    { organisation, epoch }: FeedState,
    entries: AsyncIterable<FeedEntry> | [],
  ): Promise<ChangesReply> {
    const { records, cursor, hasMore } = await fillPage(since, entries);
    return {
      ...records,
      organisation,
      epoch,
      cursor: encodeCursor(cursor),
      historyCompleteFrom: getHistoryCompleteFrom(cursor.history, clock, organisation.timeZone),
      hasMore,
    };
  }

  // Most pulls find nothing new, which one query shows without a transaction.
  if (isBackfillComplete(since)) {
    const state = await getFeedState(db, user.orgId);
    if (state.epoch === since.epoch && state.sequence === since.sequence)
      return buildReply(state, []);
  }

  return db.transaction(async (snapshot) => {
    const state = await getFeedState(snapshot, user.orgId);
    // A cursor is ahead of the counter after a restore without `reset-sync-epoch`.
    if (state.epoch !== since.epoch || state.sequence < since.sequence) {
      throw new ApiError('cursor_expired', 'since has expired; call /sync/bootstrap again');
    }
    return buildReply(state, readEntries(snapshot, state));
  }, SNAPSHOT);
}
