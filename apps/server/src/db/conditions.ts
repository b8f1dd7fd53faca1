import { addDays, getDayStartMs } from '@tallywalk/core';
import { and, gte, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Matches the row of `table` by its primary key. It applies no access scope. */
export function matchKey(
  table: { orgId: SQLWrapper; id: SQLWrapper },
  orgId: SQLWrapper | string,
  id: SQLWrapper | string,
): SQL {
  return sql`(${table.orgId} = ${orgId} and ${table.id} = ${id})`;
}

/** Like `inArray`, with one array parameter, so that any number of ids fits in a statement. */
export function matchAnyId(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Matches the times from the start of the day `from` to the end of the day `to`. */
export function matchDays(
  column: SQLWrapper,
  { from, to }: { from?: string; to?: string },
  timeZone: string,
): SQL | undefined {
  const getDayStart = (date: string) => new Date(getDayStartMs(date, timeZone)).toISOString();
  return and(
    from ? gte(column, getDayStart(from)) : undefined,
    to ? lt(column, getDayStart(addDays(to, 1))) : undefined,
  );
}
