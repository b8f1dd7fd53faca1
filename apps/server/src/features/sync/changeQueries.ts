import { FEED_KIND_NAMES, FEED_KINDS } from '@tallywalk/core';
import { and, eq, gt, isNull, or, sql, type SQL } from 'drizzle-orm';
import type { AccessScope } from '../../access/accessScope';
import { matchSites } from '../../access/scopeConditions';
import type { Queryable } from '../../db/database';
import { changes } from '../../db/schema';
import { getFeedSource } from './feedSources';

/** Evaluates an expression on the changed record's own row. A kind without one gives `fallback`. */
function selectFromChangedRecord(
  getExpression: (source: ReturnType<typeof getFeedSource>) => SQL | undefined,
  fallback: SQL,
): SQL {
  const branches = FEED_KIND_NAMES.flatMap((kind) => {
    const source = getFeedSource(kind);
    const { table } = source;
    const expression = getExpression(source);
    if (!expression) return [];
    return sql`when ${FEED_KINDS[kind].entity} then (
      select ${expression} from ${table}
      where ${table.orgId} = ${changes.orgId} and ${table.id} = ${changes.entityId})`;
  });
  return sql`case ${changes.entity} ${sql.join(branches, sql` `)} else ${fallback} end`;
}

const STORED_BYTE_COUNT = sql<number>`coalesce(${selectFromChangedRecord((source) => source.storedByteCount, sql`0`)}, 0)`;

/** Lists, in commit order, the changes that may concern `scope`. Loading them applies it in full. */
export function listChanges(
  db: Queryable,
  scope: AccessScope,
  { afterSequence, limit }: { afterSequence: number; limit: number },
) {
  const { orgId, siteId, entity, entityId, sequence } = changes;
  return db
    .select({ entity, entityId, sequence, storedByteCount: STORED_BYTE_COUNT })
    .from(changes)
    .where(
      and(
        eq(orgId, scope.orgId),
        gt(sequence, afterSequence),
        or(isNull(siteId), matchSites(scope, siteId)),
        selectFromChangedRecord((source) => source.matchChanged?.(scope), sql`true`),
      ),
    )
    .orderBy(sequence)
    .limit(limit);
}
