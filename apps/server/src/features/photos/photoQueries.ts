import { and, eq } from 'drizzle-orm';
import noop from 'lodash/noop.js';
import type { Database, Queryable } from '../../db/database';
import { photos } from '../../db/schema';
import { createFairQueue } from '../../fairQueue';
import { encodeThumbnail } from './imageEncoding';

/** A read holds several copies of the image, and one of libuv's threads for a first thumbnail. */
const MAX_CONCURRENT_READ_COUNT = 3;

type PhotoSize = 'thumbnail' | 'full' | null;

function matchPhoto(orgId: string, id: string) {
  return and(eq(photos.orgId, orgId), eq(photos.id, id));
}

/**
 * Returns a JPEG, or `null` for an unknown id. The caller checks the right to read it. A thumbnail
 * is created and stored at its first read.
 */
export async function loadPhotoImage(
  db: Database,
  orgId: string,
  id: string,
  size?: PhotoSize,
): Promise<Buffer | null> {
  async function loadColumn(column: 'image' | 'thumbnail') {
    const [photo] = await db
      .select({ bytes: photos[column] })
      .from(photos)
      .where(matchPhoto(orgId, id));
    return photo?.bytes ?? null;
  }

  if (size !== 'thumbnail') return loadColumn('image');
  const storedThumbnail = await loadColumn('thumbnail');
  if (storedThumbnail) return storedThumbnail;

  const image = await loadColumn('image');
  if (!image) return null;
  const thumbnail = await encodeThumbnail(image);
  // The column is a cache, so a database that refuses writes still serves thumbnails.
  await db.update(photos).set({ thumbnail }).where(matchPhoto(orgId, id)).catch(noop);
  return thumbnail;
}

/** Returns `loadPhotoImage` with a concurrency limit, for a route. */
export function createPhotoLoader(db: Database) {
  const runRead = createFairQueue({ concurrency: MAX_CONCURRENT_READ_COUNT });
  return (orgId: string, id: string, size?: PhotoSize) =>
    runRead(orgId, () => loadPhotoImage(db, orgId, id, size));
}

export async function findPhotoSha256(db: Queryable, orgId: string, id: string) {
  const [photo] = await db
    .select({ sha256: photos.sha256 })
    .from(photos)
    .where(matchPhoto(orgId, id));
  return photo?.sha256;
}
