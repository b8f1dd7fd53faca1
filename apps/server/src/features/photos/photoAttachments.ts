import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { photoAttachments } from '../../db/schema';

/** Builds the statement that attaches `photoIds` to each row `(org_id, id)` of `records`. */
export function buildAttachmentInsert(
  entity: typeof photoAttachments.$inferInsert.entity,
  records: SQL,
  photoIds: SQLWrapper,
): SQL {
  return sql`
    insert into photo_attachments (org_id, photo_id, entity, entity_id)
    select org_id, photo_id, ${entity}, id
    from ${records} as record, unnest(${photoIds}::uuid[]) as photo_id
    on conflict do nothing
    returning photo_id`;
}
