import { sql, type SQL } from 'drizzle-orm';
import { matchAnyId } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import { inspections } from '../../db/schema';

const MAX_RARE_FAILURE_COUNT = 500;

/**
 * Matches by id the inspections in which `itemId` failed, or gives `undefined` where there are many.
 * The planner expects an item without statistics in 1 row of 200, so it would look for a page of them
 * in time order, and read the whole history where the item rarely fails.
 */
export async function matchRareFailures(
  db: Queryable,
  orgId: string,
  itemId: string,
): Promise<SQL | undefined> {
  // `materialized` hides the limit from the planner, and `<> '{}'` is the partial index's condition.
  const { rows } = await db.execute<{ id: string }>(sql`
    with failures as materialized (
      select id from inspections
      where org_id = ${orgId} and failing_item_ids <> '{}' and failing_item_ids @> array[${itemId}::uuid]
    )
    select id from failures limit ${MAX_RARE_FAILURE_COUNT + 1}`);
  const ids = rows.map(({ id }) => id);
  return ids.length > MAX_RARE_FAILURE_COUNT ? undefined : matchAnyId(inspections.id, ids);
}
