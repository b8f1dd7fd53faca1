import type { FailingItem, ReportQuery } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';

/** An item has the label of the latest template version that the matching inspections used. */
export async function loadFailingItems(
  db: Queryable,
  scope: ReportScope,
  query: ReportQuery,
  limit: number,
): Promise<FailingItem[]> {
  // The appended null counts each version's inspections in the same scan as its failures.
  // Items are grouped by template too, because a copied template can keep the original's item ids.
  const { rows } = await db.execute<FailingItem>(sql`
    with counts as (
      select template_id, template_version as version, item_id, count(*)
      from (
        select template_id, template_version, unnest(array_append(failing_item_ids, null)) as item_id
        from inspections where ${matchInspections(scope, query)}
      ) as failures
      group by 1, 2, 3
    ), version_items as (
      select template_id, version, item.id as item_id, item.label, count as inspection_count
      from counts
      join template_versions using (template_id, version)
      cross join jsonb_to_recordset(items) as item (id uuid, label text)
      where org_id = ${scope.orgId} and counts.item_id is null
    )
    select
      template_id as "templateId",
      (select name from templates where org_id = ${scope.orgId} and id = template_id) as "templateName",
      item_id as "itemId",
      (array_agg(label order by version desc))[1] as label,
      sum(count)::int as "failedCount",
      sum(inspection_count)::int as "inspectionCount"
    from version_items
    left join counts using (template_id, version, item_id)
    group by template_id, item_id
    having sum(count) > 0
    order by "failedCount" desc, "inspectionCount", label, "itemId"
    limit ${limit}`);
  return rows;
}
