import { Readable } from 'node:stream';
import {
  bootstrapReplySchema,
  projectOrganisation,
  SETUP_KIND_NAMES,
  type SetupKind,
} from '@tallywalk/core';
import { and, gt } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { matchRecords } from '../../access/scopeConditions';
import type { Database } from '../../db/database';
import { createFairQueue } from '../../fairQueue';
import type { AuthenticatedUser } from '../auth/authenticator';
import { createInitialCursor, encodeCursor } from './cursor';
import { createFeedItem } from './feedPage';
import { FEED_SOURCES } from './feedSources';
import { getFeedState } from './feedState';

const ID_PAGE_SIZE = 1000;
/** Leaves connections and event loop time to uploads when all phones bootstrap at once. */
const MAX_CONCURRENT_QUERY_COUNT = 2;

const headerSchema = bootstrapReplySchema.pick({ organisation: true, epoch: true, cursor: true });

/**
 * Returns a function that streams the JSON of a `BootstrapReply`. A reply holds one batch of records
 * in memory, and no database connection while its caller reads.
 *
 * It needs no snapshot. The cursor is read first, so the feed delivers whatever changes meanwhile.
 */
export function createBootstrapReader(db: Database) {
  const runQuery = createFairQueue({ concurrency: MAX_CONCURRENT_QUERY_COUNT });

  async function listIds(user: AuthenticatedUser, kind: SetupKind, afterId: string | undefined) {
    const { table } = FEED_SOURCES[kind];
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(and(matchRecords(table, user), afterId ? gt(table.id, afterId) : undefined))
      .orderBy(table.id)
      .limit(ID_PAGE_SIZE);
    return rows.map((row) => row.id);
  }

  async function serialiseBatch(user: AuthenticatedUser, kind: SetupKind, ids: string[]) {
    const records = await FEED_SOURCES[kind].listRecords(db, user, ids);
    return records.map((record) => createFeedItem(kind, record).json).join(',');
  }

  async function* generateElements(
    user: AuthenticatedUser,
    kind: SetupKind,
  ): AsyncGenerator<string> {
    let separator = '';
    let ids: string[] = [];
    do {
      ids = await runQuery(user.orgId, () => listIds(user, kind, ids.at(-1)));
      for (const batchIds of chunk(ids, FEED_SOURCES[kind].batchSize)) {
        const json = await runQuery(user.orgId, () => serialiseBatch(user, kind, batchIds));
        if (json === '') continue;
        yield separator + json;
        separator = ',';
      }
    } while (ids.length === ID_PAGE_SIZE);
  }

  async function* generateChunks(
    user: AuthenticatedUser,
    header: object,
    kinds: SetupKind[],
  ): AsyncGenerator<string> {
    yield JSON.stringify(header).slice(0, -1);
    for (const kind of SETUP_KIND_NAMES) {
      yield `,"${kind}":[`;
      if (kinds.includes(kind)) yield* generateElements(user, kind);
      yield ']';
    }
    yield '}';
  }

  return async (user: AuthenticatedUser, kinds = SETUP_KIND_NAMES): Promise<Readable> => {
    const { organisation, epoch, sequence } = await getFeedState(db, user.orgId);
    const cursor = encodeCursor(createInitialCursor(user, { epoch, sequence }));
    const header = headerSchema.parse({
      organisation: projectOrganisation(user, organisation),
      epoch,
      cursor,
    });
    return Readable.from(generateChunks(user, header, kinds), { objectMode: false });
  };
}
