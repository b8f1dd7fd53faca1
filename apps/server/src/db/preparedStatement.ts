import { fillPlaceholders, type SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import { COLUMN_CASING, type Database } from './database';

/** Compiles raw SQL with placeholders once, as Drizzle's `prepare` does for its query builders. */
export function prepareStatement(db: Database, name: string, statement: SQL) {
  const { sql: text, params } = new PgDialect({ casing: COLUMN_CASING }).sqlToQuery(statement);
  return (placeholderValues: Record<string, unknown>) =>
    db.$client.query({ name, text, values: fillPlaceholders(params, placeholderValues) });
}
