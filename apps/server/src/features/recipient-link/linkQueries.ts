import { DAY_MS, RECIPIENT_LINK_DAY_COUNT } from '@tallywalk/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import { RELEASED_CONDITION } from '../../access/scopeConditions';
import { getTimestamp } from '../../clock';
import type { DatabaseContext } from '../../context';
import { matchKey } from '../../db/conditions';
import type { Queryable } from '../../db/database';
import {
  emailDeliveries,
  emailLinkTokens,
  inspections,
  photoAttachments,
  sites,
} from '../../db/schema';
import { hashToken } from '../auth/tokens';
import { listItemFixes } from '../work-orders/itemFixes';

interface LinkTarget {
  orgId: string;
  inspectionId: string;
  recipientEmail: string;
  voidedAt: string | null;
}

/** Finds nothing for a token that is unknown, expired, or whose recipient has left the site. */
export async function findLinkTarget(
  { db, clock }: DatabaseContext,
  token: string,
): Promise<LinkTarget | undefined> {
  const [target] = await db
    .select({
      orgId: inspections.orgId,
      inspectionId: inspections.id,
      recipientEmail: emailDeliveries.recipientEmail,
      voidedAt: inspections.voidedAt,
    })
    .from(emailLinkTokens)
    .innerJoin(emailDeliveries, eq(emailDeliveries.id, emailLinkTokens.deliveryId))
    .innerJoin(
      inspections,
      and(
        eq(inspections.orgId, emailDeliveries.orgId),
        eq(
          inspections.id,
          sql`coalesce(${emailLinkTokens.inspectionId}, ${emailDeliveries.inspectionId})`,
        ),
      ),
    )
    .innerJoin(sites, matchKey(sites, inspections.orgId, inspections.siteId))
    .where(
      and(
        eq(emailLinkTokens.tokenHash, hashToken(token)),
        eq(emailLinkTokens.purpose, 'report'),
        RELEASED_CONDITION,
        gt(emailLinkTokens.createdAt, getTimestamp(clock, -RECIPIENT_LINK_DAY_COUNT * DAY_MS)),
        sql`${emailDeliveries.recipientEmail} = any(${sites.recipientEmails})`,
      ),
    );
  return target;
}

/** Such a link does not expire, because an old e-mail must still let its reader unsubscribe. */
export async function findPreferencesOwner(db: Queryable, token: string) {
  const [owner] = await db
    .select({ orgId: emailDeliveries.orgId, email: emailDeliveries.recipientEmail })
    .from(emailLinkTokens)
    .innerJoin(emailDeliveries, eq(emailDeliveries.id, emailLinkTokens.deliveryId))
    .where(
      and(
        eq(emailLinkTokens.tokenHash, hashToken(token)),
        eq(emailLinkTokens.purpose, 'preferences'),
      ),
    );
  return owner;
}

export async function hasInspectionPhoto(
  db: Queryable,
  { orgId, inspectionId }: LinkTarget,
  photoId: string,
): Promise<boolean> {
  const attachmentCount = await db.$count(
    photoAttachments,
    and(
      eq(photoAttachments.orgId, orgId),
      eq(photoAttachments.photoId, photoId),
      eq(photoAttachments.entity, 'inspection'),
      eq(photoAttachments.entityId, inspectionId),
    ),
  );
  if (attachmentCount > 0) return true;
  const fixes = await listItemFixes(db, orgId, inspectionId);
  return fixes.some((fix) => fix.photoIds.includes(photoId));
}
