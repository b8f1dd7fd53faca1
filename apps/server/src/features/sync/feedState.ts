import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { changeCounters, organisations } from '../../db/schema';

export type FeedState = Awaited<ReturnType<typeof getFeedState>>;

export async function getFeedState(db: Queryable, orgId: string) {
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
