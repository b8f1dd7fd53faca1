import {
  getDayStartMs,
  getFixStatus,
  type DateRange,
  type FixStatus,
  type InspectionFilter,
} from '@tallywalk/core';
import { sql, type SQL } from 'drizzle-orm';
import { matchSites } from '../../access/scopeConditions';
import { FIX_JOIN } from '../../access/sourceItemConditions';
import type { Queryable } from '../../db/database';
import { workOrders } from '../../db/schema';
import { matchInspections, type ReportScope } from '../inspections/inspectionFilters';
import { TEMPLATE_VERSION_JOIN } from '../inspections/inspectionQueries';
import { createItemLabelLoader, type VersionReference } from '../inspections/itemLabels';

const MAX_LISTED_FAULT_COUNT = 500;
/** With two photos each, this keeps the file under 10 MB whatever the photos show. */
const MAX_PICTURED_FAULT_COUNT = 15;

/** A failing answer or a critical failure, with only what a client may read. */
export type Fault = {
  siteId: string;
  areaId: string;
  foundAt: string;
  label: string;
  reasons: string[];
  note: string | null;
  reading: number | null;
  unit: string | null;
  photoId: string | null;
  isCritical: boolean;
  isUnanswered: boolean;
  /** The later faults that share this one's row of a list. */
  repeatCount: number;
  /** `null` with no work order. */
  fix: FixStatus | null;
};

export interface FaultList {
  faults: Fault[];
  /** The list's rows, including those past its limit. */
  totalCount: number;
  /** The faults found in the review's range, including repeats. */
  inRangeCount: number;
  /** The faults found before the review's range, including repeats. */
  earlierCount: number;
}

type FaultRow = Omit<Fault, 'fix' | 'label'> &
  Omit<FaultList, 'faults'> &
  VersionReference & {
    itemId: string;
    orders: Parameters<typeof getFixStatus>[0] | null;
  };

type FaultCounts = Record<
  'faultCount' | 'criticalCount' | 'fixedCriticalCount' | 'withoutOrderCount',
  number
>;

/** Selects a row for each fault. `is_open` is null where it has no work order. */
function selectFaults(scope: ReportScope, filter: InspectionFilter): SQL {
  // `source_id` repeats a part of `FIX_JOIN` as an equality, which keeps the join linear.
  const fixes = sql`
    select inspections.id, item_id, min(work_orders.id::text) as order_key,
      bool_or(completed_at is null) as is_open, bool_or(proof_photo_ids <> '{}') as has_proof,
      json_agg(json_build_object(
        'status', status, 'proofPhotoIds', proof_photo_ids,
        'completedAt', to_char(completed_at, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
      ) order by completed_at, work_orders.id) as orders
    from work_orders
    cross join unnest(linked_inspection_ids || inspection_id) as source_id
    join inspections on inspections.id = source_id and ${FIX_JOIN}
    where ${matchInspections(scope, filter)} and ${matchSites(scope, workOrders.siteId)}
      and status <> 'cancelled'
    group by 1, 2`;
  return sql`
    select id as inspection_id, item_id, area_id, submitted_at as found_at,
      item_id = any(failed_critical_item_ids) as is_critical, order_key, is_open, has_proof, orders
    from inspections
    cross join lateral (
      select distinct unnest(failing_item_ids || failed_critical_item_ids) as item_id
    ) as failed_items
    left join (${fixes}) as fixes using (id, item_id)
    where ${matchInspections(scope, filter)}`;
}

async function countFaults(
  db: Queryable,
  scope: ReportScope,
  range: DateRange,
): Promise<FaultCounts> {
  const {
    rows: [counts],
  } = await db.execute<FaultCounts>(sql`
    select count(*)::int as "faultCount",
      (count(*) filter (where is_critical))::int as "criticalCount",
      (count(*) filter (where is_critical and not is_open))::int as "fixedCriticalCount",
      (count(*) filter (where is_open is null))::int as "withoutOrderCount"
    from (${selectFaults(scope, range)}) as faults`);
  if (!counts) throw new Error('An aggregate query returned no row');
  return counts;
}

interface FaultSelection {
  filter: InspectionFilter;
  condition: SQL;
  /** Of the faults that share these columns, only the first one found is listed. */
  distinctColumns: SQL;
  limit: number;
  isNewestFirst?: boolean;
}

/** Critical faults are first. */
async function listFaults(
  db: Queryable,
  scope: ReportScope,
  range: DateRange,
  { filter, condition, distinctColumns, limit, isNewestFirst }: FaultSelection,
): Promise<FaultList> {
  const order = sql`is_critical desc, found_at ${isNewestFirst ? sql`desc` : sql`asc`}, inspection_id, item_id`;
  const startsAt = new Date(getDayStartMs(range.from, scope.timeZone)).toISOString();
  const { rows } = await db.execute<FaultRow>(sql`
    select total_count as "totalCount", in_range_count as "inRangeCount",
      earlier_count as "earlierCount", repeat_count as "repeatCount",
      inspections.template_id as "templateId", template_version as "templateVersion", item_id as "itemId",
      site_id as "siteId", listed.area_id as "areaId",
      to_json(found_at) as "foundAt", is_critical as "isCritical", orders,
      item_id <> all(failing_item_ids) as "isUnanswered", item->>'unit' as unit,
      jsonb_path_query_array(failure_reasons, '$[*] ? (@.itemId == $id).reason', variables) as reasons,
      jsonb_path_query_first(result, '$.value ? (@.type() == "number")') as reading,
      result->>'note' as note, result->'photoIds'->>0 as "photoId"
    from (
      select *, (count(*) over ())::int as total_count
      from (
        select distinct on (${distinctColumns}) *,
          (count(*) over (partition by ${distinctColumns}))::int - 1 as repeat_count,
          (count(*) filter (where found_at >= ${startsAt}) over ())::int as in_range_count,
          (count(*) filter (where found_at < ${startsAt}) over ())::int as earlier_count
        from (${selectFaults(scope, filter)}) as faults
        where ${condition} order by ${distinctColumns}, found_at, inspection_id
      ) as distinct_faults
      order by ${order} limit ${limit}
    ) as listed
    join inspections on inspections.org_id = ${scope.orgId} and inspections.id = inspection_id
    join template_versions on ${TEMPLATE_VERSION_JOIN}
    cross join jsonb_build_object('id', item_id) as variables
    cross join jsonb_path_query_first(items, '$[*] ? (@.id == $id)', variables) as item
    cross join jsonb_path_query_first(results, '$[*] ? (@.itemId == $id)', variables) as result
    order by ${order}`);
  const loadLabels = createItemLabelLoader(db, scope.orgId);
  const faults: Fault[] = [];
  for (const row of rows) {
    const {
      totalCount,
      inRangeCount,
      earlierCount,
      orders,
      templateId,
      templateVersion,
      itemId,
      ...fault
    } = row;
    const [label = ''] = await loadLabels(row, [itemId]);
    faults.push({ ...fault, label, fix: getFixStatus(orders ?? []) });
  }
  return {
    faults,
    totalCount: rows[0]?.totalCount ?? 0,
    inRangeCount: rows[0]?.inRangeCount ?? 0,
    earlierCount: rows[0]?.earlierCount ?? 0,
  };
}

/** Each fault has the present state of its fix, also where that changed after `range`. */
export async function loadFaults(db: Queryable, scope: ReportScope, range: DateRange) {
  return {
    ...(await countFaults(db, scope, range)),
    critical: await listFaults(db, scope, range, {
      filter: range,
      condition: sql`is_critical`,
      distinctColumns: sql`inspection_id, item_id`,
      limit: MAX_LISTED_FAULT_COUNT,
    }),
    open: await listFaults(db, scope, range, {
      filter: { to: range.to },
      condition: sql`is_open`,
      distinctColumns: sql`area_id, item_id`,
      limit: MAX_LISTED_FAULT_COUNT,
    }),
    pictured: await listFaults(db, scope, range, {
      filter: range,
      condition: sql`has_proof and not is_open`,
      distinctColumns: sql`order_key`,
      limit: MAX_PICTURED_FAULT_COUNT,
      isNewestFirst: true,
    }),
  };
}
