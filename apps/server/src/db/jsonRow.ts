import { sql, type Column, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';

/**
 * Selects `columns` as one JSON value. For a query of one row, pg and Drizzle take longer to describe
 * and map each column than this takes to parse.
 */
export function selectJsonRow<Columns extends Record<string, Column>>(
  columns: Columns,
): SQL<InferColumnsDataTypes<Columns>> {
  const entries = Object.entries(columns);
  return sql`json_build_array${Object.values(columns)}`.mapWith((values: unknown[]) => {
    const row: Record<string, unknown> = {};
    entries.forEach(([field, column], index) => {
      row[field] = values[index] === null ? null : column.mapFromDriverValue(values[index]);
    });
    return row as InferColumnsDataTypes<Columns>;
  });
}
