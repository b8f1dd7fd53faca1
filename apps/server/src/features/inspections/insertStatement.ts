import { sql } from 'drizzle-orm';
import { buildChangeLogCtes } from '../../db/changeLog';
import type { Database } from '../../db/database';
import { buildPlaceholderInsert, prepareStatement } from '../../db/preparedStatement';
import { inspections } from '../../db/schema';
import { buildDeliveryInsert } from '../email/outbox';
import { selectScoreDeliveries } from '../email/scoreDeliveries';
import { buildSummaryEntryInsert } from '../email/summaryEntries';
import { buildAttachmentInsert } from '../photos/photoAttachments';
import { selectFormerInspectorDeliveries } from './formerInspectorEmail';

const { placeholder } = sql;

/** Every column is required, so a new one cannot be left unwritten. */
type InsertValues = typeof inspections.$inferSelect & {
  photoIds: string[];
  notifiesAdmins: boolean;
};

interface InsertOutcome {
  /** False when the id exists, in which case nothing was written. */
  isInserted: boolean;
  queuedCount: number;
  /** The addresses for which the score was queued. */
  recipientEmails: string[];
  /** The addresses whose next daily summary will have it. */
  summaryEmails: string[];
}

/**
 * Writes an inspection with its outbox rows, photo attachments and change, each from the SQL of the
 * feature that owns it. It gives no row, and writes nothing, unless the area is in the site. Unlike a
 * transaction, one statement keeps the change counter's lock from spanning a round trip.
 */
export function prepareInsertStatement(db: Database) {
  const inserted = sql`inserted`;
  const deliveries = sql`
    select * from scores where kind = 'score'
    union all ${selectFormerInspectorDeliveries(inserted, placeholder('notifiesAdmins'))}`;
  // The final SELECT counts each insert's rows, so that all of them run before the counter is locked.
  const statement = sql`
    with location as (
      select from areas
      where (org_id, id, site_id)
        = (${placeholder('orgId')}, ${placeholder('areaId')}, ${placeholder('siteId')})
    ),
    inserted as (
      ${buildPlaceholderInsert(inspections)} from location on conflict do nothing returning *
    ),
    scores as (${selectScoreDeliveries(inserted)}),
    summarised as (${buildSummaryEntryInsert(sql`scores`, placeholder('receivedAt'))}),
    queued as (${buildDeliveryInsert(deliveries, placeholder('receivedAt'))}),
    attached as (${buildAttachmentInsert('inspection', inserted, placeholder('photoIds'))}),
    changed (entity, entity_id) as (
      select 'inspection', id from inserted
      union all
      -- An order that arrived first now has its sourceItem.
      select 'work_order', work_orders.id from inserted
      join work_orders on (work_orders.org_id, inspection_id) = (inserted.org_id, inserted.id)
    ),
    ${buildChangeLogCtes(placeholder('orgId'), placeholder('siteId'))}
    select exists (select from inserted) as "isInserted",
      (select count(*) from queued)::int as "queuedCount",
      array(select "recipientEmail" from queued where kind = 'score') as "recipientEmails",
      array(select "recipientEmail" from summarised) as "summaryEmails",
      (select count(*) from attached)
    from location`;
  return prepareStatement<InsertValues, InsertOutcome>(db, 'insert_inspection', statement);
}
