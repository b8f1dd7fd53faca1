import { sql } from 'drizzle-orm';
import { buildChangeLogCtes } from '../../db/changeLog';
import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/preparedStatement';
import { inspections } from '../../db/schema';

const { placeholder } = sql;

type InsertValues = typeof inspections.$inferInsert & {
  photoIds: string[];
  notifiesAdmins: boolean;
};

interface InsertOutcome {
  /** False when the id exists, in which case nothing was written. */
  isInserted: boolean;
  recipientEmails: string[];
}

/**
 * Writes an inspection with its outbox rows, photo attachments and change. It gives no row, and
 * writes nothing, unless the area is in the site. Being one statement makes it atomic, and keeps
 * the change counter's lock from spanning a round trip.
 */
export function prepareInsertStatement(db: Database) {
  // The final SELECT counts each insert's rows, so that all of them run before the counter is locked.
  const statement = sql`
    with location as (
      select areas.org_id, site_id, areas.id as area_id, recipient_emails
      from areas join sites on (sites.org_id, sites.id) = (areas.org_id, site_id)
      where areas.org_id = ${placeholder('orgId')}
        and areas.id = ${placeholder('areaId')}
        and site_id = ${placeholder('siteId')}
    ),
    inserted as (
      insert into inspections (
        org_id, site_id, area_id, id, inspector_id,
        template_id, template_version,
        started_at, submitted_at, received_at,
        score_tenths, passed, answered_count, is_score_withheld,
        failing_item_ids, results
      )
      select
        org_id, site_id, area_id, ${placeholder('id')}, ${placeholder('inspectorId')},
        ${placeholder('templateId')}, ${placeholder('templateVersion')},
        ${placeholder('startedAt')}, ${placeholder('submittedAt')}, ${placeholder('receivedAt')},
        ${placeholder('scoreTenths')}, ${placeholder('passed')}, ${placeholder('answeredCount')},
        ${placeholder('isScoreWithheld')},
        ${placeholder('failingItemIds')}, ${sql.param(placeholder('results'), inspections.results)}
      from location
      on conflict do nothing
      returning org_id, id, received_at, is_score_withheld
    ),
    queued as (
      insert into email_deliveries
        (org_id, kind, recipient_email, inspection_id, created_at, next_attempt_at)
      select inserted.org_id, 'score', email, id, received_at, received_at
      from inserted, location, unnest(recipient_emails) as email
      where not is_score_withheld
      returning id
    ),
    reported as (
      insert into email_deliveries
        (org_id, kind, recipient_email, user_id, inspection_id, created_at, next_attempt_at)
      select org_id, 'former_inspector', email, users.id, inserted.id, received_at, received_at
      from inserted join users using (org_id)
      where ${placeholder('notifiesAdmins')} and role = 'admin' and deactivated_at is null
      returning id
    ),
    attached as (
      insert into photo_attachments (org_id, photo_id, entity, entity_id)
      select org_id, photo_id, 'inspection', id
      from inserted, unnest(${placeholder('photoIds')}::uuid[]) as photo_id
      returning photo_id
    ),
    changed (entity, entity_id) as (
      select 'inspection', id from inserted
      union all
      -- An order that arrived first now has its sourceItem.
      select 'work_order', work_orders.id from inserted
      join work_orders on (work_orders.org_id, inspection_id) = (inserted.org_id, inserted.id)
    ),
    ${buildChangeLogCtes(placeholder('orgId'))}
    select exists (select from inserted) as "isInserted", recipient_emails as "recipientEmails",
      (select count(*) from queued), (select count(*) from reported), (select count(*) from attached)
    from location`;
  return prepareStatement<InsertValues, InsertOutcome>(db, 'insert_inspection', statement);
}
