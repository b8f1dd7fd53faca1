import difference from 'lodash/difference.js';
import union from 'lodash/union.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { idSchema } from '../common';
import { areaBodySchema, siteBodySchema } from './locationSchemas';

/** Sites and areas to create or change. A stored one keeps its name, and each field left out. */
export const locationBatchSchema = z.object({
  sites: z.array(
    siteBodySchema
      .pick({ name: true, clientName: true, recipientEmails: true })
      .partial({ recipientEmails: true })
      .extend({ id: idSchema }),
  ),
  areas: z.array(
    areaBodySchema
      .pick({ siteId: true, name: true, code: true, groupName: true, typeName: true })
      .extend({ id: idSchema }),
  ),
});
export type LocationBatch = z.infer<typeof locationBatchSchema>;

const idsSchema = z.array(idSchema).min(1).overwrite(uniq);

export const RECIPIENT_OPERATIONS = ['add', 'remove', 'replace'] as const;

/** A field that is left out keeps each site's value. */
export const siteChangeSchema = z.object({
  ids: idsSchema,
  clientName: siteBodySchema.shape.clientName,
  escalationRuleId: idSchema.nullish(),
  recipients: z
    .object({
      operation: z.enum(RECIPIENT_OPERATIONS),
      emails: siteBodySchema.shape.recipientEmails,
    })
    .optional(),
});
export type SiteChange = z.infer<typeof siteChangeSchema>;

export const areaChangeSchema = areaBodySchema
  .pick({ groupName: true, typeName: true })
  .extend({ ids: idsSchema });
export type AreaChange = z.infer<typeof areaChangeSchema>;

export function applyRecipientOperation(
  storedEmails: string[],
  recipients: SiteChange['recipients'],
): string[] {
  if (!recipients) return storedEmails;
  const { operation, emails } = recipients;
  if (operation === 'replace') return emails;
  return operation === 'add' ? union(storedEmails, emails) : difference(storedEmails, emails);
}
