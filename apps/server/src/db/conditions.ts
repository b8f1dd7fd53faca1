import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Like `inArray`, with one array parameter, so that any number of ids fits in a statement. */
export function matchAnyId(column: SQLWrapper, ids: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(ids)}::uuid[])`;
}
