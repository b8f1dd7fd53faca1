import pLimit from 'p-limit';
import type { Database } from '../../db/database';
import { loadSharp } from '../photos/imageLibrary';
import { loadPhotoImage } from '../photos/photoQueries';

/** Leaves half of libuv's four threads to photo uploads. */
const PHOTO_CONCURRENCY = 2;
/** About 300 dots an inch at the printed size. */
const MAX_PHOTO_SIDE_PIXELS = 720;
/** Past this many photos they share the same pixel total, which bounds the file and the memory. */
const FULL_SIZE_PHOTO_COUNT = 120;
const THUMBNAIL_SOURCE_MAX_SIDE_PIXELS = 400;

/** Returns each photo at its printed size, under the file name `<id>.jpg`. */
export async function loadPdfPhotos(
  db: Database,
  orgId: string,
  photoIds: Set<string>,
): Promise<Record<string, Buffer>> {
  const scale = Math.min(1, Math.sqrt(FULL_SIZE_PHOTO_COUNT / photoIds.size));
  const sidePixels = Math.round(MAX_PHOTO_SIDE_PIXELS * scale);
  const size = sidePixels <= THUMBNAIL_SOURCE_MAX_SIDE_PIXELS ? 'thumbnail' : undefined;
  const sharp = await loadSharp();
  const entries = await pLimit(PHOTO_CONCURRENCY).map(photoIds, async (photoId) => {
    const image = await loadPhotoImage(db, orgId, photoId, size);
    if (!image) throw new Error(`No photo has the id ${photoId}`);
    const resizedImage = await sharp(image)
      .resize(sidePixels, sidePixels, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 75 })
      .toBuffer();
    return [`${photoId}.jpg`, resizedImage] as const;
  });
  return Object.fromEntries(entries);
}
