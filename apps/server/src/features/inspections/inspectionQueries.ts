import {
  ApiError,
  combineEmailStatuses,
  projectInspection,
  projectInspectionSummary,
  type Inspection,
  type InspectionSummary,
} from '@tallywalk/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import type { AccessScope } from '../../access/accessScope';
import { matchRecords } from '../../access/scopeConditions';
import type { Queryable } from '../../db/database';
import { inspections, templateVersions } from '../../db/schema';
import { addInspectorNames } from './inspectorNames';

type Recipients = Inspection['recipients'];

export const TEMPLATE_VERSION_JOIN = and(
  eq(templateVersions.orgId, inspections.orgId),
  eq(templateVersions.templateId, inspections.templateId),
  eq(templateVersions.version, inspections.templateVersion),
);

export const summaryColumns = {
  ...pick(inspections, 'id', 'orgId', 'siteId', 'areaId', 'templateId', 'templateVersion'),
  ...pick(inspections, 'inspectorId', 'startedAt', 'submittedAt', 'receivedAt'),
  ...pick(inspections, 'scoreTenths', 'passed', 'failedCriticalItemIds', 'isPartial'),
  ...pick(inspections, 'isScoreWithheld', 'isInternal', 'voidedAt', 'voidedById', 'voidReason'),
  // Drizzle omits table names in a single-table select, so the subquery spells them out.
  // An address has at most one pending or failed delivery of a score, and that is its latest.
  recipients: sql<Recipients>`(
    select coalesce(json_strip_nulls(json_agg(recipient)), '[]')
    from (
      select distinct on (recipient_email) recipient_email as email, delivery.status,
        nullif(delivery.status = 'pending' and error_code is not null, false) as "willRetry"
      from email_deliveries delivery
      where delivery.org_id = inspections.org_id
        and delivery.inspection_id = inspections.id
        and delivery.kind = 'score'
        and delivery.status <> 'skipped'
      order by recipient_email, delivery.status = 'sent'
    ) recipient
  )`,
};

const DAILY_SUMMARY_RECIPIENTS = sql<Recipients>`(
  select coalesce(json_strip_nulls(json_agg(recipient)), '[]')
  from (
    select entry.recipient_email as email, coalesce(delivery.status, 'pending') as status,
      nullif(delivery.status = 'pending' and error_code is not null, false) as "willRetry"
    from summary_entries entry
    left join email_deliveries delivery on delivery.id = entry.delivery_id
    where entry.org_id = inspections.org_id
      and entry.inspection_id = inspections.id
      and delivery.status is distinct from 'skipped'
  ) recipient
)`;

/** `null` in all but one row of each template version, since the items are most of a row. */
const FIRST_ROW_ITEMS: SQL<Inspection['items'] | null> = sql`
  case when row_number() over (partition by inspections.template_id, inspections.template_version) = 1
  then ${templateVersions.items} end`.mapWith(templateVersions.items);

type SummaryRow = Pick<
  typeof inspections.$inferSelect & { recipients: Recipients },
  keyof typeof summaryColumns
>;
type DetailRow = SummaryRow &
  Pick<Inspection, 'results' | 'items' | 'passThreshold'> & { summaryRecipients?: Recipients };

export function toInspectionSummary(row: SummaryRow): InspectionSummary {
  return {
    id: row.id,
    orgId: row.orgId,
    siteId: row.siteId,
    areaId: row.areaId,
    templateId: row.templateId,
    templateVersion: row.templateVersion,
    inspectorId: row.inspectorId,
    status: 'synced',
    startedAt: row.startedAt,
    submittedAt: row.submittedAt,
    scorePercent: row.scoreTenths / 10,
    passed: row.passed,
    failedCriticalItemIds: row.failedCriticalItemIds,
    isPartial: row.isPartial,
    emailStatus: combineEmailStatuses(row.recipients.map((recipient) => recipient.status)),
    voidedAt: row.voidedAt,
    voidReason: row.voidReason,
    updatedAt: row.voidedAt ?? row.receivedAt,
    ...(row.voidedById && { voidedById: row.voidedById }),
    ...(row.isInternal && { isInternal: true }),
    ...(row.isScoreWithheld && !row.voidedAt && { emailStatus: 'pending', isScoreWithheld: true }),
  };
}

export function toInspection(row: DetailRow): Inspection {
  const { results, items, passThreshold } = row;
  const summaryRecipients = row.summaryRecipients?.map((entry) => ({
    ...entry,
    isInSummary: true,
  }));
  const recipients = sortBy(unionBy(row.recipients, summaryRecipients, 'email'), 'email');
  return Object.assign(toInspectionSummary(row), { results, items, passThreshold, recipients });
}

export async function listInspectionSummaries(db: Queryable, scope: AccessScope, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await db
    .select(summaryColumns)
    .from(inspections)
    .where(matchRecords(inspections, scope, ids));
  const summaries = rows.map((row) => projectInspectionSummary(scope, toInspectionSummary(row)));
  return addInspectorNames(db, scope, summaries);
}

export async function listInspectionDetails(db: Queryable, scope: AccessScope, ids: string[]) {
  if (ids.length === 0) return [];
  const rows = await db
    .select({
      ...summaryColumns,
      results: inspections.results,
      items: FIRST_ROW_ITEMS,
      passThreshold: templateVersions.passThreshold,
      summaryRecipients: DAILY_SUMMARY_RECIPIENTS,
    })
    .from(inspections)
    .innerJoin(templateVersions, TEMPLATE_VERSION_JOIN)
    .where(matchRecords(inspections, scope, ids));
  const getVersionKey = (row: SummaryRow) => `${row.templateId} ${row.templateVersion}`;
  const firstRowByVersion = keyBy(
    rows.filter(({ items }) => items),
    getVersionKey,
  );
  const details = rows.map((row) => {
    const items = firstRowByVersion[getVersionKey(row)]?.items;
    if (!items)
      throw new Error(`No row has the items of the template version ${getVersionKey(row)}`);
    return projectInspection(scope, toInspection({ ...row, items }));
  });
  return addInspectorNames(db, scope, details);
}

export async function getInspection(
  db: Queryable,
  scope: AccessScope,
  id: string,
): Promise<Inspection> {
  const [inspection] = await listInspectionDetails(db, scope, [id]);
  if (!inspection) throw new ApiError('not_found', `No inspection has the id ${id}`);
  return inspection;
}
