import { and, eq, sql, type Placeholder } from 'drizzle-orm';
import noop from 'lodash/noop.js';
import type { Database } from '../../db/database';
import { buildPlaceholderInsert, prepareStatement } from '../../db/preparedStatement';
import { photos } from '../../db/schema';
import { createFairQueue } from '../../fairQueue';
import { encodeThumbnail } from './imageEncoding';

/** A read holds several copies of the image, and one of libuv's threads for a first thumbnail. */
const MAX_CONCURRENT_READ_COUNT = 3;

type PhotoSize = 'thumbnail' | 'full' | null;

function matchPhoto(orgId: string | Placeholder, id: string | Placeholder) {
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

/** Returns a function that gives a stored photo's digest, or `undefined` for an unknown id. */
export function preparePhotoSha256Query(db: Database) {
  const query = db
    .select({ sha256: photos.sha256 })
    .from(photos)
    .where(matchPhoto(sql.placeholder('orgId'), sql.placeholder('id')))
    .prepare('select_photo_sha256');
  return async (orgId: string, id: string) => (await query.execute({ orgId, id }))[0]?.sha256;
}

/** The statement gives no row, and writes nothing, where the id exists. */
export function preparePhotoInsert(db: Database) {
  return prepareStatement<typeof photos.$inferSelect, { id: string }>(
    db,
    'insert_photo',
    sql`${buildPlaceholderInsert(photos)} on conflict do nothing returning id`,
  );
}
