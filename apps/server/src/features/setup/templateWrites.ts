import { isDeepStrictEqual } from 'node:util';
import {
  mergeTemplateWrite,
  templateBodySchema,
  type Template,
  type TemplateWrite,
} from '@tallywalk/core';
import sortBy from 'lodash/sortBy.js';
import { createOrganisationScope } from '../../access/accessScope';
import type { DatabaseContext } from '../../context';
import { recordChanges } from '../../db/changeLog';
import { templates, templateVersions } from '../../db/schema';
import { parseInput } from '../../http/errorHandler';
import { assertNoLostUpdate, type Precondition } from './preconditions';
import { updateScheduledAreas } from './scheduleRecords';
import { listTemplates, runSetupTransaction } from './setupQueries';

type TemplatePut = TemplateWrite &
  Pick<Template, 'orgId' | 'id'> &
  Precondition & {
    /** For a template that a restore lost: `recoverTemplateVersion` can fill the versions below it. */
    firstVersion?: number | null;
  };

/** Fields that depend on each other can only be checked once the stored values are filled in. */
function resolveTemplateWrite(stored: Template | undefined, write: TemplateWrite) {
  const body = parseInput(templateBodySchema, mergeTemplateWrite(stored, write));
  return { ...body, items: sortBy(body.items, 'order') };
}

/** A change to `items`, `passThreshold` or `isInternal` creates a version. Stored versions never change. */
export function saveTemplate(
  { db, clock }: DatabaseContext,
  { expected, firstVersion, orgId, id, ...write }: TemplatePut,
): Promise<Template> {
  return runSetupTransaction(db, orgId, async (transaction) => {
    const [stored] = await listTemplates(transaction, createOrganisationScope(orgId), [id]);
    const input = resolveTemplateWrite(stored, write);
    assertNoLostUpdate(stored, input, expected);
    const { passThreshold, items, isInternal, ...unversionedFields } = input;
    const content = { passThreshold, items, isInternal };
    const isSameContent = isDeepStrictEqual(stored, { ...stored, ...content });
    const version = stored ? stored.version + (isSameContent ? 0 : 1) : (firstVersion ?? 1);

    const row = { ...unversionedFields, orgId, id, version };
    await transaction
      .insert(templates)
      .values(row)
      .onConflictDoUpdate({ target: [templates.orgId, templates.id], set: row });
    if (!isSameContent) {
      await transaction
        .insert(templateVersions)
        .values({ orgId, templateId: id, version, ...content });
    }
    const scheduleChanges = await updateScheduledAreas(transaction, clock, orgId, {
      templateId: id,
    });
    await recordChanges(transaction, orgId, [
      { entity: 'template', entityId: id },
      ...scheduleChanges,
    ]);
    return { ...row, ...content };
  });
}
