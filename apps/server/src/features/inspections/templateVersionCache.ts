import { ApiError, type ScoringTemplate } from '@tallywalk/core';
import { and, eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/database';
import { templateVersions } from '../../db/schema';

const MAX_CACHED_ITEM_COUNT = 20_000;

/** Identifies the content of a `template_versions` row. */
export const TEMPLATE_CHECKSUM = sql<string>`jsonb_hash_extended(items, hashfloat8(pass_threshold))`;

type VersionRow = typeof templateVersions.$inferSelect;
type VersionKey = Pick<VersionRow, 'orgId' | 'templateId' | 'version'>;

export interface CachedVersion {
  template: Pick<VersionRow, keyof ScoringTemplate>;
  templateChecksum: string;
}

async function loadVersion(
  db: Database,
  { orgId, templateId, version }: VersionKey,
): Promise<CachedVersion> {
  const [row] = await db
    .select({
      template: { items: templateVersions.items, passThreshold: templateVersions.passThreshold },
      templateChecksum: TEMPLATE_CHECKSUM,
    })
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

/**
 * Returns a function that runs `write` with a template version, from memory where possible.
 * A version number can be used again after a restore or a failover. So `write` must refuse unless
 * `templateChecksum` is the stored one, and a refusal with a cached version is retried with a fresh one.
 */
export function createTemplateVersionCache(db: Database) {
  const cache = new LRUCache<string, CachedVersion>({
    maxSize: MAX_CACHED_ITEM_COUNT,
    sizeCalculation: ({ template }) => template.items.length + 1,
  });

  return async <Result>(key: VersionKey, write: (version: CachedVersion) => Promise<Result>) => {
    const cacheKey = `${key.orgId} ${key.templateId} ${key.version}`;
    const cachedVersion = cache.get(cacheKey);
    try {
      if (cachedVersion) return await write(cachedVersion);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
    }
    const storedVersion = await loadVersion(db, key);
    cache.set(cacheKey, storedVersion);
    return write(storedVersion);
  };
}
