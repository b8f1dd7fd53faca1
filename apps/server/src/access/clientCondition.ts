import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** Folds letter case, white space and apostrophes, as `getMatchKey` does when a site is saved. */
function selectMatchKey(text: SQL): SQL {
  return sql`lower(translate(regexp_replace(${text}, '[[:space:]]+', ' ', 'g'), '‘’', ''''''))`;
}

/** Matches the rows at the sites of the client `clientName`. Without a name there is no condition. */
export function matchClient(
  { orgId, siteId }: { orgId: SQLWrapper; siteId: SQLWrapper },
  clientName: string | null | undefined,
): SQL | undefined {
  if (!clientName) return undefined;
  return sql`(${orgId}, ${siteId}) in (
    select org_id, id from sites
    where ${selectMatchKey(sql`client_name`)} = ${selectMatchKey(sql`${clientName}::text`)})`;
}
