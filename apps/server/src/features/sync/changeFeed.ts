import type { Readable } from 'node:stream';
import { projectOrganisation } from '@tallywalk/core';
import type { DatabaseContext } from '../../context';
import type { Queryable } from '../../db/database';
import { createFairQueue } from '../../fairQueue';
import type { AuthenticatedUser } from '../auth/authenticator';
import { getHistoryCompleteFrom, readExistingWorkOrders, readHistory } from './backfill';
import { encodeCursor, isBackfillComplete, validateCursor, type Cursor } from './cursor';
import { fillPage, serialisePage, type FeedEntry } from './feedPage';
import { getFeedState, type FeedState } from './feedState';
import { createInspectionCaches } from './inspectionItems';
import { readLiveChanges } from './liveChanges';

/** One snapshot for a whole reply, so that its records and its cursor agree. */
const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;
/** Bounds memory when all phones pull at once, and leaves the other connections to uploads. */
const MAX_CONCURRENT_SNAPSHOT_COUNT = 4;

export function createChangeFeed({ db, clock }: DatabaseContext) {
  const inspectionCaches = createInspectionCaches();
  const runSnapshotRead = createFairQueue({ concurrency: MAX_CONCURRENT_SNAPSHOT_COUNT });
  const readSnapshot = <Result>(
    orgId: string,
    operation: (snapshot: Queryable) => Promise<Result>,
  ) => runSnapshotRead(orgId, () => db.transaction(operation, SNAPSHOT));

  /** Returns the next page as JSON: live changes, then existing work orders, then past inspections. */
  async function readChanges(user: AuthenticatedUser, since: Cursor): Promise<string | Readable> {
    async function* readEntries(snapshot: Queryable, { organisation, sequence }: FeedState) {
      yield* readLiveChanges(snapshot, inspectionCaches, user, { since, latestSequence: sequence });
      yield* readExistingWorkOrders(snapshot, clock, user, since.workOrders);
      yield* readHistory(snapshot, user, organisation.timeZone, since.history);
    }

    async function buildReply(state: FeedState, entries: AsyncIterable<FeedEntry> | []) {
      const { organisation, epoch } = state;
      const startCursor = validateCursor(since, user, state);
      const { items, cursor, hasMore } = await fillPage(startCursor, entries);
      const header = {
        organisation: projectOrganisation(user, organisation),
        epoch,
        cursor: encodeCursor(cursor),
        historyCompleteFrom: getHistoryCompleteFrom(cursor.history, clock, organisation.timeZone),
        hasMore,
      };
      return serialisePage(header, items);
    }

    // Most pulls find nothing new, which one query shows without a transaction.
    if (isBackfillComplete(since)) {
      const state = await getFeedState(db, user.orgId);
      if (state.sequence === since.sequence) return buildReply(state, []);
    }

    return readSnapshot(user.orgId, async (snapshot) => {
      const state = await getFeedState(snapshot, user.orgId);
      return buildReply(state, readEntries(snapshot, state));
    });
  }

  return { readChanges };
}
