/** Runs `statement` with the organisation's id as `$1`. */
export async function runQuery({ server, organisation }, statement: string, ...values: unknown[]) {
  return (await server.db.$client.query(statement, [organisation.id, ...values])).rows;
}

export function selectRows(simulation, columns: string, tableName: string) {
  return runQuery(simulation, `select ${columns} from ${tableName} where org_id = $1`);
}
