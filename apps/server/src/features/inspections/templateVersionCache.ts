import { ApiError, type ScoringTemplate } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import { templateVersions } from '../../db/schema';

const MAX_CACHED_ITEM_COUNT = 20_000;

type VersionRow = typeof templateVersions.$inferSelect;
type VersionKey = Pick<VersionRow, 'orgId' | 'templateId' | 'version'>;
type VersionContent = Pick<VersionRow, keyof ScoringTemplate>;

async function loadVersion(
  db: Database,
  { orgId, templateId, version }: VersionKey,
): Promise<VersionContent> {
  const [row] = await db
    .select({ items: templateVersions.items, passThreshold: templateVersions.passThreshold })
    .from(templateVersions)
    .where(
      and(
        eq(templateVersions.orgId, orgId),
        eq(templateVersions.templateId, templateId),
        eq(templateVersions.version, version),
      ),
    );
  if (!row) {
    throw new ApiError('unknown_reference', `templateId ${templateId} has no version ${version}`);
  }
  return row;
}

/** Returns a getter of template versions. A version's content never changes, so no entry expires. */
export function createTemplateVersionCache(db: Database) {
  const cache = new LRUCache<string, VersionContent>({
    maxSize: MAX_CACHED_ITEM_COUNT,
    sizeCalculation: ({ items }) => items.length + 1,
  });

  return async (key: VersionKey): Promise<VersionContent> => {
    const cacheKey = `${key.orgId} ${key.templateId} ${key.version}`;
    const content = cache.get(cacheKey) ?? (await loadVersion(db, key));
    cache.set(cacheKey, content);
    return content;
  };
}
