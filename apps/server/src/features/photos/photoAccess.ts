import { ApiError, hasSite, isStaff } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import difference from 'lodash/difference.js';
import map from 'lodash/map.js';
import type { AccessScope } from '../../access/accessScope';
import { matchRequestedProof } from '../../access/requestConditions';
import { matchRecords } from '../../access/scopeConditions';
import { matchAnyId } from '../../db/conditions';
import type { Queryable, Transaction } from '../../db/database';
import { cacheStatement } from '../../db/preparedStatement';
import { inspections, photoAttachments, photos, workOrders } from '../../db/schema';
import { matchProofPhoto, matchSourceItemPhoto } from '../../access/sourceItemConditions';
import { buildAttachmentInsert } from './photoAttachments';

type AttachmentKey = Pick<typeof photoAttachments.$inferInsert, 'entity' | 'entityId'>;

function matchPhotos({ orgId }: AccessScope, photoIds: string[]) {
  return and(eq(photos.orgId, orgId), matchAnyId(photos.id, photoIds));
}

function matchAttachedRecord(
  table: typeof inspections | typeof workOrders,
  entity: AttachmentKey['entity'],
) {
  return and(
    eq(photoAttachments.entity, entity),
    eq(table.orgId, photoAttachments.orgId),
    eq(table.id, photoAttachments.entityId),
  );
}

/**
 * A photo can be read by whoever may read a record, a source item or a fix that holds it. One that is in
 * no record, or in another's order at the user's site, is forbidden to all but its uploader. Any
 * other counts as missing.
 */
async function findUnusablePhotoIds(db: Queryable, scope: AccessScope, photoIds: string[]) {
  const rows = await db
    .select({
      id: photos.id,
      uploaderId: photos.uploaderId,
      entity: photoAttachments.entity,
      orderSiteId: workOrders.siteId,
      isInReadableRecord: sql<boolean | null>`${matchRecords(inspections, scope)}
        or ${matchRecords(workOrders, scope)} or ${matchSourceItemPhoto(scope, photos.id)}
        or ${matchRequestedProof(scope, photos.id)}
        or ${matchProofPhoto(scope, photos.id)}`,
    })
    .from(photos)
    .leftJoin(
      photoAttachments,
      and(eq(photoAttachments.orgId, photos.orgId), eq(photoAttachments.photoId, photos.id)),
    )
    .leftJoin(inspections, matchAttachedRecord(inspections, 'inspection'))
    .leftJoin(workOrders, matchAttachedRecord(workOrders, 'work_order'))
    .where(matchPhotos(scope, photoIds));

  const knownRows = rows.filter(
    ({ isInReadableRecord, entity, orderSiteId }) =>
      isInReadableRecord ||
      (isStaff(scope.role) && (entity === null || (orderSiteId && hasSite(scope, orderSiteId)))),
  );
  const readableRows = knownRows.filter(
    (row) => row.isInReadableRecord || row.uploaderId === scope.id,
  );
  const knownIds = map(knownRows, 'id');
  return {
    missingIds: difference(photoIds, knownIds),
    forbiddenId: difference(knownIds, map(readableRows, 'id'))[0],
  };
}

function createForbiddenError(photoId: string): ApiError {
  return new ApiError('forbidden', `Photo ${photoId} is in no record that the user may read`);
}

export async function assertPhotoReadable(
  db: Queryable,
  scope: AccessScope,
  photoId: string,
): Promise<void> {
  const { missingIds, forbiddenId } = await findUnusablePhotoIds(db, scope, [photoId]);
  if (missingIds.length > 0) throw new ApiError('not_found', `No photo has the id ${photoId}`);
  if (forbiddenId) throw createForbiddenError(forbiddenId);
}

const getOwnPhotosStatement = cacheStatement((db: Queryable) =>
  db
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        eq(photos.orgId, sql.placeholder('orgId')),
        sql`${photos.id} = any(${sql.placeholder('photoIds')}::uuid[])`,
        eq(photos.uploaderId, sql.placeholder('uploaderId')),
      ),
    )
    .prepare('select_own_photos'),
);

/** A write may attach only photos that its sender uploaded or may read. */
export async function assertPhotosAttachable(
  db: Queryable,
  scope: AccessScope,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const values = { orgId: scope.orgId, uploaderId: scope.id, photoIds };
  const ownPhotos = await getOwnPhotosStatement(db).execute(values);
  const otherIds = difference(photoIds, map(ownPhotos, 'id'));
  if (otherIds.length === 0) return;

  const { missingIds, forbiddenId } = await findUnusablePhotoIds(db, scope, otherIds);
  if (forbiddenId) throw createForbiddenError(forbiddenId);
  if (missingIds.length > 0) {
    throw new ApiError('photo_missing', 'Upload the photos in details.photoIds first', {
      photoIds: missingIds,
    });
  }
}

export async function attachPhotos(
  transaction: Transaction,
  scope: AccessScope,
  record: AttachmentKey,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await assertPhotosAttachable(transaction, scope, photoIds);
  const records = sql`(select ${scope.orgId}::uuid as org_id, ${record.entityId}::uuid as id)`;
  await transaction.execute(buildAttachmentInsert(record.entity, records, sql.param(photoIds)));
}
