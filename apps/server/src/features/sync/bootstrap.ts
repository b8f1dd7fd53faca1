import { Readable } from 'node:stream';
import { bootstrapReplySchema } from '@tallywalk/core';
import { and, gt } from 'drizzle-orm';
import chunk from 'lodash/chunk.js';
import { matchRecords } from '../../access/scopeConditions';
import type { Database } from '../../db/database';
import { createFairQueue } from '../../fairQueue';
import type { AuthenticatedUser } from '../auth/authenticator';
import { createInitialCursor, encodeCursor } from './cursor';
import { createFeedItem } from './feedPage';
import { getFeedState } from './feedState';
import { SETUP_SOURCES, type SetupSource } from './setupSources';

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

  async function listIds(
    user: AuthenticatedUser,
    { table }: SetupSource,
    afterId: string | undefined,
  ) {
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(and(matchRecords(table, user), afterId ? gt(table.id, afterId) : undefined))
      .orderBy(table.id)
      .limit(ID_PAGE_SIZE);
    return rows.map((row) => row.id);
  }

  async function serialiseBatch(
    user: AuthenticatedUser,
    { field, listRecords }: SetupSource,
    ids: string[],
  ) {
    const records = await listRecords(db, user, ids);
    return records.map((record) => createFeedItem(field, record).json).join(',');
  }

  async function* generateElements(
    user: AuthenticatedUser,
    source: SetupSource,
  ): AsyncGenerator<string> {
    let separator = '';
    let ids: string[] = [];
    do {
      ids = await runQuery(user.orgId, () => listIds(user, source, ids.at(-1)));
      for (const batchIds of chunk(ids, source.batchSize)) {
        const json = await runQuery(user.orgId, () => serialiseBatch(user, source, batchIds));
        if (json === '') continue;
        yield separator + json;
        separator = ',';
      }
    } while (ids.length === ID_PAGE_SIZE);
  }

  async function* generateChunks(user: AuthenticatedUser, header: object): AsyncGenerator<string> {
    yield JSON.stringify(header).slice(0, -1);
    for (const source of Object.values(SETUP_SOURCES)) {
      yield `,"${source.field}":[`;
      yield* generateElements(user, source);
      yield ']';
    }
    yield '}';
  }

  return async (user: AuthenticatedUser): Promise<Readable> => {
    const { organisation, epoch, sequence } = await getFeedState(db, user.orgId);
    const cursor = encodeCursor(createInitialCursor(epoch, sequence));
    const header = headerSchema.parse({ organisation, epoch, cursor });
    return Readable.from(generateChunks(user, header), { objectMode: false });
  };
}
