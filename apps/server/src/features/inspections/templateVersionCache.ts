import { ApiError, type ScoringTemplate } from '@tallywalk/core';
import { and, eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import { templateVersions } from '../../db/schema';

const MAX_CACHED_ITEM_COUNT = 20_000;
// A version never changes, but its number can be used again after the database is restored.
const CACHE_TTL_MS = 10_000;

/** Returns a function that loads a template version, from memory during a burst of uploads. */
export function createTemplateVersionLoader(db: Database) {
  const cache = new LRUCache<
    string,
    Pick<typeof templateVersions.$inferSelect, keyof ScoringTemplate>
  >({
    maxSize: MAX_CACHED_ITEM_COUNT,
    sizeCalculation: (template) => template.items.length + 1,
    ttl: CACHE_TTL_MS,
  });

  return async (orgId: string, templateId: string, version: number) => {
    const key = `${orgId} ${templateId} ${version}`;
    const cachedTemplate = cache.get(key);
    if (cachedTemplate) return cachedTemplate;

    const [template] = await db
      .select({ items: templateVersions.items, passThreshold: templateVersions.passThreshold })
      .from(templateVersions)
      .where(
        and(
          eq(templateVersions.orgId, orgId),
          eq(templateVersions.templateId, templateId),
          eq(templateVersions.version, version),
        ),
      );
    if (!template) {
      throw new ApiError('unknown_reference', `templateId ${templateId} has no version ${version}`);
    }
    cache.set(key, template);
    return template;
  };
}
