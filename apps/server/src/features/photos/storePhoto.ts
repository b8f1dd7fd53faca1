import { createHash } from 'node:crypto';
import { ApiError } from '@tallywalk/core';
import { clampTimestamp, getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { photos } from '../../db/schema';
import type { AuthenticatedUser } from '../auth/authenticator';
import { createPhotoEncoder } from './imageEncoding';
import { findPhotoSha256 } from './photoQueries';

/** Stores a photo once, however often it is sent. Returns the digest of `bytes`. */
export async function storePhoto(
  { db, clock }: Pick<AppContext, 'db' | 'clock'>,
  { orgId, id: uploaderId }: Pick<AuthenticatedUser, 'orgId' | 'id'>,
  { id, bytes, takenAt }: { id: string; bytes: Buffer; takenAt: string | null },
  encodePhoto = createPhotoEncoder(),
): Promise<string> {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  let storedSha256 = await findPhotoSha256(db, orgId, id);

  if (storedSha256 === undefined) {
    const now = getTimestamp(clock);
    const images = await encodePhoto(bytes);
    const { rowCount } = await db
      .insert(photos)
      .values({
        orgId,
        id,
        uploaderId,
        sha256,
        takenAt: clampTimestamp(takenAt ?? now, now),
        ...images,
      })
      .onConflictDoNothing();
    storedSha256 = rowCount === 1 ? sha256 : await findPhotoSha256(db, orgId, id);
  }

  if (storedSha256 !== sha256) {
    throw new ApiError('conflict', `Photo ${id} is already stored with other bytes`);
  }
  return sha256;
}
