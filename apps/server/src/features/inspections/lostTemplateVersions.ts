import { and, eq, gt } from 'drizzle-orm';
import sortBy from 'lodash/sortBy.js';
import type { Queryable } from '../../db/database';
import { templates, templateVersions } from '../../db/schema';

/**
 * Stores `row` if a restore lost its version, and otherwise does nothing. Versions rise by 1 except
 * at `reset-sync-epoch` and at a template's `firstVersion`, so only a restore leaves a number unused
 * below the latest.
 */
export async function recoverTemplateVersion(
  db: Queryable,
  row: typeof templateVersions.$inferSelect,
): Promise<void> {
  const { orgId, templateId, version } = row;
  const laterVersionCount = await db.$count(
    templates,
    and(eq(templates.orgId, orgId), eq(templates.id, templateId), gt(templates.version, version)),
  );
  if (version < 1 || laterVersionCount === 0) return;
  await db
    .insert(templateVersions)
    .values({ ...row, items: sortBy(row.items, 'order') })
    .onConflictDoNothing();
}
