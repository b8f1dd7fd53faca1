/** Copies every table, and returns the function that puts the copies back. */
export async function createBackup({ db }) {
  const runQuery = async (text) => (await db.$client.query(text)).rows;
  const tables = await runQuery(`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' group by table_name`);
  const names = tables.map((table) => table.name);
  const copies = names.map((name) => `create table backup.${name} as table ${name}`);
  await runQuery(`drop schema if exists backup cascade; create schema backup; ${copies.join(';')}`);
  // One statement inserts into every table, so foreign keys are checked only at its end.
  const inserts = tables.map(
    ({ name, columns }) =>
      `restored_${name} as (insert into ${name} (${columns}) select ${columns} from backup.${name})`,
  );
  return () => runQuery(`truncate ${names.join()}; with ${inserts.join()} select`);
}
