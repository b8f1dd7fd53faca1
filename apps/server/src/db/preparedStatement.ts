import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';
import type { Database } from './database';

type PreparedStatement<Values, Row> = (placeholderValues: Values) => Promise<Row[]>;

/** Compiles raw SQL with placeholders once, as Drizzle's `prepare` does for its query builders. */
export function prepareStatement<
  Values extends Record<string, unknown>,
  Row extends QueryResultRow,
>(db: Database, name: string, statement: SQL): PreparedStatement<Values, Row> {
  const { sql: text, params } = new PgDialect().sqlToQuery(statement);
  return async (placeholderValues) => {
    const values = fillPlaceholders(params, placeholderValues);
    return (await db.$client.query<Row>({ name, text, values })).rows;
  };
}
