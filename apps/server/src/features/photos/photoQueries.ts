import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { photos } from '../../db/schema';

function matchPhoto(orgId: string, id: string) {
  return and(eq(photos.orgId, orgId), eq(photos.id, id));
}

/** Returns a JPEG, or `null` for an unknown id. The caller checks the right to read it. */
export async function loadPhotoImage(
  db: Queryable,
  orgId: string,
  id: string,
  size?: 'thumbnail' | 'full' | null,
): Promise<Buffer | null> {
  const [photo] = await db
    .select({ bytes: size === 'thumbnail' ? photos.thumbnail : photos.image })
    .from(photos)
    .where(matchPhoto(orgId, id));
  return photo?.bytes ?? null;
}

export async function findPhotoSha256(db: Queryable, orgId: string, id: string) {
  const [photo] = await db
    .select({ sha256: photos.sha256 })
    .from(photos)
    .where(matchPhoto(orgId, id));
  return photo?.sha256;
}
