import { ApiError, canReadWorkOrder } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import difference from 'lodash/difference.js';
import { matchAnyId } from '../../db/conditions';
import type { Queryable, Transaction } from '../../db/database';
import { photoAttachments, photos, workOrders } from '../../db/schema';
import type { AuthenticatedUser } from '../auth/authenticator';

type PhotoUser = Pick<AuthenticatedUser, 'id' | 'orgId' | 'role' | 'hasAllSites' | 'siteIds'>;

/** A photo can be read by its uploader, and by whoever may read a record that holds it. */
async function findUnusablePhotoIds(db: Queryable, user: PhotoUser, photoIds: string[]) {
  const rows = await db
    .select({
      id: photos.id,
      uploaderId: photos.uploaderId,
      entity: photoAttachments.entity,
      workOrder: {
        createdById: workOrders.createdById,
        assigneeId: workOrders.assigneeId,
        siteId: workOrders.siteId,
      },
    })
    .from(photos)
    .leftJoin(
      photoAttachments,
      and(eq(photoAttachments.orgId, photos.orgId), eq(photoAttachments.photoId, photos.id)),
    )
    .leftJoin(
      workOrders,
      and(eq(workOrders.orgId, photos.orgId), eq(workOrders.id, photoAttachments.entityId)),
    )
    .where(and(eq(photos.orgId, user.orgId), matchAnyId(photos.id, photoIds)));

  const storedIds = rows.map((row) => row.id);
  const readableIds = rows
    .filter(
      ({ uploaderId, entity, workOrder }) =>
        uploaderId === user.id ||
        entity === 'inspection' ||
        (workOrder !== null && canReadWorkOrder(user, workOrder)),
    )
    .map((row) => row.id);
  return {
    missingIds: difference(photoIds, storedIds),
    forbiddenId: difference(storedIds, readableIds)[0],
  };
}

function createForbiddenError(photoId: string): ApiError {
  return new ApiError('forbidden', `Photo ${photoId} is in no record that the user may read`);
}

export async function assertPhotoReadable(
  db: Queryable,
  user: PhotoUser,
  photoId: string,
): Promise<void> {
  const { missingIds, forbiddenId } = await findUnusablePhotoIds(db, user, [photoId]);
  if (missingIds.length > 0) throw new ApiError('not_found', `No photo has the id ${photoId}`);
  if (forbiddenId) throw createForbiddenError(forbiddenId);
}

/** A write may attach only photos that are uploaded and that its sender may read. */
export async function assertPhotosAttachable(
  db: Queryable,
  user: PhotoUser,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  const { missingIds, forbiddenId } = await findUnusablePhotoIds(db, user, photoIds);
  if (forbiddenId) throw createForbiddenError(forbiddenId);
  if (missingIds.length > 0) {
    throw new ApiError('photo_missing', 'Upload the photos in details.photoIds first', {
      photoIds: missingIds,
    });
  }
}

export async function attachPhotos(
  transaction: Transaction,
  user: PhotoUser,
  record: Pick<typeof photoAttachments.$inferInsert, 'entity' | 'entityId'>,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await assertPhotosAttachable(transaction, user, photoIds);
  await transaction
    .insert(photoAttachments)
    .values(photoIds.map((photoId) => ({ ...record, orgId: user.orgId, photoId })))
    .onConflictDoNothing();
}
