import type { FailingItem, ReportQuery } from '@tallywalk/core';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { createItemLabelLoader, type VersionReference } from '../inspections/itemLabels';

/** An item has the label of the latest template version that the matching inspections used. */
export async function loadFailingItems(
  db: Queryable,
  scope: ReportScope,
  query: ReportQuery,
  limit: number,
): Promise<FailingItem[]> {
  // The appended null counts each version's inspections in the same scan as its failures.
  // Items are grouped by template too, because a copied template can keep the original's item ids.
  const { rows } = await db.execute<FailingItem & VersionReference>(sql`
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
    ), reason_counts as materialized (
      select template_id, "itemId" as item_id, reason, count(*)
      from inspections, jsonb_to_recordset(failure_reasons) as failure ("itemId" uuid, reason text)
      where ${matchInspections(scope, query)} and failure_reasons <> '[]'
      group by 1, 2, 3
    )
    select
      template_id as "templateId",
      (select name from templates where org_id = ${scope.orgId} and id = template_id) as "templateName",
      max(version) as "templateVersion",
      item_id as "itemId",
      (array_agg(label order by version desc))[1] as label,
      sum(count)::int as "failedCount",
      sum(inspection_count)::int as "inspectionCount",
      (
        select coalesce(json_agg(json_build_object('reason', reason, 'count', count) order by count desc, reason), '[]')
        from reason_counts
        where (template_id, item_id) = (version_items.template_id, version_items.item_id)
      ) as reasons
    from version_items
    left join counts using (template_id, version, item_id)
    group by template_id, item_id
    having sum(count) > 0
    order by "failedCount" desc, "inspectionCount", label, "itemId"
    limit ${limit}`);
  const loadLabels = createItemLabelLoader(db, scope.orgId);
  const items: FailingItem[] = [];
  for (const { templateVersion, ...item } of rows) {
    const [label = item.label] = await loadLabels({ ...item, templateVersion }, [item.itemId]);
    items.push({ ...item, label });
  }
  return items;
}
