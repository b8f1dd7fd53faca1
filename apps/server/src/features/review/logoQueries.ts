import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import { organisationLogos } from '../../db/schema';

export async function findLogo(db: Queryable, orgId: string): Promise<Buffer | null> {
  const [logo] = await db
    .select()
    .from(organisationLogos)
    .where(eq(organisationLogos.orgId, orgId));
  return logo?.image ?? null;
}

export async function saveLogo(db: Queryable, orgId: string, image: Buffer): Promise<void> {
  await db
    .insert(organisationLogos)
    .values({ orgId, image })
    .onConflictDoUpdate({ target: organisationLogos.orgId, set: { image } });
}

export async function deleteLogo(db: Queryable, orgId: string): Promise<void> {
  await db.delete(organisationLogos).where(eq(organisationLogos.orgId, orgId));
}
