import { ApiError, idSchema, timestampSchema } from '@tallywalk/core';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

// Keyset paging for lists that are ordered by a time and an id, both in one direction.

const SEPARATOR = '_';
const cursorSchema = z.tuple([timestampSchema, idSchema]);

/** Matches the rows that follow `cursor`, or every row when there is none. */
export function matchAfterCursor(
  timeColumn: SQLWrapper,
  idColumn: SQLWrapper,
  cursor: string | undefined,
  { isAscending = false } = {},
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const { data } = cursorSchema.safeParse(cursor.split(SEPARATOR));
  if (!data) throw new ApiError('validation_failed', 'cursor must be the nextCursor of a page');
  const operator = isAscending ? sql`>` : sql`<`;
  return sql`(${timeColumn}, ${idColumn}) ${operator} (${data[0]}::timestamptz, ${data[1]}::uuid)`;
}

/** `rows` is the result of a query for `limit + 1` rows. */
export function splitPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  getTime: (row: Row) => string,
): { pageRows: Row[]; nextCursor: string | null } {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    pageRows: rows.slice(0, limit),
    nextCursor: lastRow ? getTime(lastRow) + SEPARATOR + lastRow.id : null,
  };
}
