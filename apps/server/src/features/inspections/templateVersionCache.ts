import { ApiError, TEMPLATE_VERSION_MISSING, type ScoringTemplate } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../db/database';
import { templateVersions } from '../../db/schema';

const MAX_CACHED_ITEM_COUNT = 20_000;
/** Shorter than a failover, which can lose a version that this process has read. */
const CACHE_TTL_MS = 10_000;

type VersionRow = typeof templateVersions.$inferSelect;
type VersionKey = Pick<VersionRow, 'orgId' | 'templateId' | 'version'>;
type VersionContent = Pick<VersionRow, keyof ScoringTemplate | 'isInternal'>;

async function loadVersion(
  db: Queryable,
  { orgId, templateId, version }: VersionKey,
): Promise<VersionContent> {
  const { items, passThreshold, isInternal } = templateVersions;
  const [row] = await db
    .select({ items, passThreshold, isInternal })
    .from(templateVersions)
    .where(
      and(
        eq(templateVersions.orgId, orgId),
        eq(templateVersions.templateId, templateId),
        eq(templateVersions.version, version),
      ),
    );
  if (!row) {
    throw new ApiError('unknown_reference', `templateId ${templateId} has no version ${version}`, {
      reason: TEMPLATE_VERSION_MISSING,
    });
  }
  return row;
}

/** Returns a getter of template versions, from memory where possible. */
export function createTemplateVersionCache(db: Queryable) {
  const cache = new LRUCache<string, VersionContent>({
    ttl: CACHE_TTL_MS,
    maxSize: MAX_CACHED_ITEM_COUNT,
    sizeCalculation: ({ items }) => items.length + 1,
  });

  return async (key: VersionKey): Promise<VersionContent> => {
    const cacheKey = `${key.orgId} ${key.templateId} ${key.version}`;
    const cachedContent = cache.get(cacheKey);
    if (cachedContent) return cachedContent;
    const content = await loadVersion(db, key);
    cache.set(cacheKey, content);
    return content;
  };
}
