import {
  formatBand,
  formatCount,
  formatFullTime,
  formatProgress,
  formatAnswer,
  formatScore,
  RECIPIENT_LINK_DAY_COUNT,
  type ItemOutcome,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { createRecipientScope } from '../../access/accessScope';
import { getTimestamp } from '../../clock';
import type { AppContext } from '../../context';
import { emailLinkTokens, type EmailDeliveryRow } from '../../db/schema';
import { API_I18N } from '../../i18n';
import { createToken, hashToken } from '../auth/tokens';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { isRecipientRemoved } from '../email/scoreDeliveries';
import { loadInspectionView } from './inspectionView';

function buildFailingItemsBlock(outcomes: readonly ItemOutcome[]): EmailBlock {
  const items = outcomes
    .filter((outcome) => outcome.isFailing)
    .map((outcome) => {
      const photoCount = outcome.photoIds.length;
      const photoText = photoCount > 0 && `(${formatCount(photoCount, 'photo')} in the report)`;
      const text = compact([outcome.note, photoText]).join('\n');
      return { label: outcome.label, value: formatAnswer(API_I18N, outcome), text };
    });
  return items.length > 0
    ? { type: 'list', title: formatCount(items.length, 'failing item'), items }
    : { type: 'paragraph', text: 'No rated item needs attention.' };
}

/** Only the token's hash is stored, so that a database dump holds no working link. */
async function createRecipientLink(
  { db, clock, settings }: AppContext,
  { orgId, id: deliveryId }: EmailDeliveryRow,
): Promise<string> {
  const token = createToken();
  await db
    .insert(emailLinkTokens)
    .values({ tokenHash: hashToken(token), orgId, deliveryId, createdAt: getTimestamp(clock) });
  return `${settings.publicUrl}/r/${token}`;
}

export const renderScoreEmail: EmailRenderer = async (context, delivery) => {
  const { db } = context;
  const { orgId, inspectionId } = delivery;
  if (await isRecipientRemoved(db, delivery.id)) return 'recipient_removed';
  const view =
    inspectionId && (await loadInspectionView(db, createRecipientScope(orgId), inspectionId));
  if (!view) return 'obsolete';

  const { outcomes, answeredCount } = view;
  const scoreText = `${formatBand(API_I18N, view.passed)} ${formatScore(view.scorePercent)}`;
  const locationName = `${view.areaLabel}, ${view.siteName}`;
  const progressText =
    answeredCount < outcomes.length
      ? `\n${formatProgress(API_I18N, answeredCount, outcomes.length)}.`
      : '';
  return renderEmail(API_I18N, {
    to: delivery.recipientEmail,
    subject: `${scoreText}: ${locationName}`,
    organisationName: view.organisationName,
    heading: locationName,
    blocks: [
      {
        type: 'banner',
        tone: view.passed ? 'success' : 'error',
        title: scoreText,
        text: `The pass mark is ${view.passThreshold}.${progressText}`,
      },
      // Ahead of the notes, so that an address typed in one is never the first link.
      {
        type: 'button',
        label: 'Open the full report',
        url: await createRecipientLink(context, delivery),
      },
      buildFailingItemsBlock(outcomes),
      {
        type: 'fields',
        fields: [
          ['Template', view.templateName],
          ['Inspector', view.inspectorLabel],
          ['Submitted', formatFullTime(view.submittedAt, view.timeZone)],
        ],
      },
    ],
    footer: `You get this e-mail because you are on the recipient list for ${view.siteName}. The link needs no account, and works for ${RECIPIENT_LINK_DAY_COUNT} days.`,
  });
};
