import { fillPlaceholders, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { PgDialect, type PgTable } from 'drizzle-orm/pg-core';
import type { QueryResultRow } from 'pg';
import type { Database, Queryable } from './database';

type PreparedStatement<Values, Row> = (placeholderValues: Values) => Promise<Row[]>;

/** Builds `insert into … select …` for every column, each from the placeholder of its field's name. */
export function buildPlaceholderInsert(table: PgTable): SQL {
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([field]) => sql.identifier(toSnakeCase(field)));
  const values = columns.map(([field, column]) => sql.param(sql.placeholder(field), column));
  return sql`insert into ${table} ${names} select ${sql.join(values, sql`, `)}`;
}

/** Compiles raw SQL with placeholders once, as Drizzle's `prepare` does for its query builders. */
export function prepareStatement<
  Values extends Record<string, unknown>,
  Row extends QueryResultRow,
>(db: Database, name: string, statement: SQL): PreparedStatement<Values, Row> {
  const { sql: text, params } = new PgDialect({ casing: 'snake_case' }).sqlToQuery(statement);
  return async (placeholderValues) => {
    const values = fillPlaceholders(params, placeholderValues);
    return (await db.$client.query<Row>({ name, text, values })).rows;
  };
}

/** Caches the statement of each pool or transaction, for a query whose callers hold no state. */
export function cacheStatement<Connection extends Queryable, Statement>(
  prepare: (db: Connection) => Statement,
): (db: Connection) => Statement {
  const statementByConnection = new WeakMap<Connection, Statement>();
  return (db) => {
    const statement = statementByConnection.get(db) ?? prepare(db);
    statementByConnection.set(db, statement);
    return statement;
  };
}
