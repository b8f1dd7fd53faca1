import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { emailLinkTokens, type EmailDeliveryRow } from '../../db/schema';
import { createToken, hashToken } from '../auth/tokens';

/**
 * Creates the links of one message: to its recipient's choices, and to each of `inspectionIds`.
 * Only the tokens' hashes are stored, so that a database dump holds no working link.
 */
export async function createRecipientLinks(
  { db, clock, settings: { publicUrl } }: AppContext,
  { orgId, id: deliveryId }: EmailDeliveryRow,
  inspectionIds: string[] = [],
) {
  const preferencesToken = createToken();
  const tokenByInspectionId = new Map(inspectionIds.map((id) => [id, createToken()]));
  const row = { orgId, deliveryId, createdAt: getTimestamp(clock) };
  await db.insert(emailLinkTokens).values([
    { ...row, tokenHash: hashToken(preferencesToken), purpose: 'preferences' },
    ...Array.from(tokenByInspectionId, ([inspectionId, token]) => ({
      ...row,
      tokenHash: hashToken(token),
      inspectionId,
    })),
  ]);
  return {
    preferencesUrl: `${publicUrl}/preferences/${preferencesToken}`,
    getReportUrl: (inspectionId: string) =>
      `${publicUrl}/r/${tokenByInspectionId.get(inspectionId)}`,
  };
}
