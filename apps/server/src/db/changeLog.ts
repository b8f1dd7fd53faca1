import type { ChangeEntity } from '@tallywalk/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Transaction } from './database';

export interface Change {
  entity: ChangeEntity;
  entityId: string;
}

/**
 * Builds the last entries of a WITH list that defines `changed (entity, entity_id)`. They give each
 * of its rows its own counter value. The counter's row lock is held to commit, so an organisation's
 * values become visible in ascending order and a cursor never passes an uncommitted one.
 */
export function buildChangeLogCtes(
  orgId: string | Placeholder,
  inspectionSiteId: Placeholder | null = null,
): SQL {
  // An UPDATE that has waited for the lock initialises the whole statement again while it holds it.
  return sql`
    counter as (
      insert into change_counters (org_id, value)
      select ${orgId}, count(*) from changed having count(*) > 0
      on conflict (org_id) do update set value = change_counters.value + excluded.value
      returning org_id, value
    ),
    logged as (
      insert into changes (org_id, entity, entity_id, sequence, site_id)
      select org_id, entity, entity_id, value - count(*) over () + row_number() over (),
        case entity when 'inspection' then ${inspectionSiteId}::uuid end
      from counter, changed
      on conflict (org_id, entity, entity_id) do update set sequence = excluded.sequence
    )`;
}

/** `buildChangeLogCtes` for a list of changes, in which a record may repeat. */
export function buildChangeListCtes(orgId: string, changes: readonly Change[]): SQL {
  return sql`
    changed (entity, entity_id) as (
      select entity, entity_id
      from unnest(
        ${sql.param(changes.map((change) => change.entity))}::text[],
        ${sql.param(changes.map((change) => change.entityId))}::uuid[]
      ) with ordinality as input (entity, entity_id, position)
      group by entity, entity_id
      order by min(position)
    ),
    ${buildChangeLogCtes(orgId)}`;
}

/** Adds records to the change feed. It locks the counter, so it must be the last statement. */
export async function recordChanges(
  transaction: Transaction,
  orgId: string,
  changes: readonly Change[],
): Promise<void> {
  if (changes.length === 0) return;
  await transaction.execute(sql`with ${buildChangeListCtes(orgId, changes)} select`);
}
