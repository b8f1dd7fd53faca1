import { and, eq, sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, with one array parameter, so that any number of ids fits in a statement. */
export function matchAnyId(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}

/** Matches the organisation's rows: those in `ids`, or all where it is omitted. */
export function matchRecords(
  table: { orgId: Column; id: Column },
  orgId: string,
  ids?: readonly string[],
): SQL | undefined {
  return and(eq(table.orgId, orgId), ids && matchAnyId(table.id, ids));
}
