import { and, eq, sql } from 'drizzle-orm';
import { buildChangeLogCtes } from '../../db/changeLog';
import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/preparedStatement';
import { areas, inspections, sites, templateVersions } from '../../db/schema';

const { placeholder } = sql;

/** Gives no row unless the area is in the site, and a `null` template for an unknown version. */
export function prepareReferenceQuery(db: Database) {
  const { items, passThreshold } = templateVersions;
  return db
    .select({ recipientEmails: sites.recipientEmails, template: { items, passThreshold } })
    .from(areas)
    .innerJoin(sites, and(eq(sites.orgId, areas.orgId), eq(sites.id, areas.siteId)))
    .leftJoin(
      templateVersions,
      and(
        eq(templateVersions.orgId, areas.orgId),
        eq(templateVersions.templateId, placeholder('templateId')),
        eq(templateVersions.version, placeholder('templateVersion')),
      ),
    )
    .where(
      and(
        eq(areas.orgId, placeholder('orgId')),
        eq(areas.id, placeholder('areaId')),
        eq(areas.siteId, placeholder('siteId')),
      ),
    )
    .prepare('select_inspection_references');
}

/**
 * Writes an inspection, its outbox rows, its photo attachments and its change, and gives one row.
 * For an id that exists it writes nothing and gives none. Being one statement makes it atomic, and
 * keeps the change counter's lock from spanning a round trip.
 */
export function prepareInsertStatement(db: Database) {
  const insertInspection = db
    .insert(inspections)
    .values({
      orgId: placeholder('orgId'),
      id: placeholder('id'),
      siteId: placeholder('siteId'),
      areaId: placeholder('areaId'),
      templateId: placeholder('templateId'),
      templateVersion: placeholder('templateVersion'),
      inspectorId: placeholder('inspectorId'),
      startedAt: placeholder('startedAt'),
      submittedAt: placeholder('submittedAt'),
      receivedAt: placeholder('receivedAt'),
      scoreTenths: placeholder('scoreTenths'),
      passed: placeholder('passed'),
      answeredCount: placeholder('answeredCount'),
      failingItemIds: placeholder('failingItemIds'),
      results: placeholder('results'),
    })
    .onConflictDoNothing();

  // The final SELECT reads `queued` and `attached`, so that both run before the counter is locked.
  const statement = sql`
    with inserted as (${insertInspection.getSQL()} returning org_id, id, received_at),
    queued as (
      insert into email_deliveries
        (org_id, kind, recipient_email, inspection_id, link_token, created_at, next_attempt_at)
      select org_id, 'score', email, id, link_token, received_at, received_at
      from inserted, unnest(
        ${placeholder('recipientEmails')}::text[], ${placeholder('linkTokens')}::text[]
      ) as recipient (email, link_token)
      returning id
    ),
    attached as (
      insert into photo_attachments (org_id, photo_id, entity, entity_id)
      select org_id, photo_id, 'inspection', id
      from inserted, unnest(${placeholder('photoIds')}::uuid[]) as photo_id
      returning photo_id
    ),
    changed (entity, entity_id) as (select 'inspection', id from inserted),
    ${buildChangeLogCtes(placeholder('orgId'))}
    select (select count(*) from queued), (select count(*) from attached) from inserted`;
  return prepareStatement(db, 'insert_inspection', statement);
}
