import {
  formatBand,
  formatCount,
  formatFullTime,
  formatProgress,
  formatRating,
  formatScore,
  RECIPIENT_LINK_DAY_COUNT,
  type ItemOutcome,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { loadInspectionView } from './inspectionView';
import { renderEmail, type EmailBlock } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';

function buildFailingItemsBlock(outcomes: readonly ItemOutcome[]): EmailBlock {
  const items = outcomes
    .filter((outcome) => outcome.isFailing)
    .map((outcome) => {
      const photoCount = outcome.photoIds.length;
      const photoText = photoCount > 0 && `(${formatCount(photoCount, 'photo')} in the report)`;
      const text = compact([outcome.note, photoText]).join('\n');
      return { label: outcome.label, value: formatRating(outcome), text };
    });
  return items.length > 0
    ? { type: 'list', title: formatCount(items.length, 'failing item'), items }
    : { type: 'paragraph', text: 'No rated item needs attention.' };
}

export const renderScoreEmail: EmailRenderer = async ({ db, settings }, delivery) => {
  const { orgId, inspectionId, linkToken } = delivery;
  const view = inspectionId && (await loadInspectionView(db, orgId, inspectionId));
  if (!view) return 'obsolete';

  const { outcomes, answeredCount } = view;
  const scoreText = `${formatBand(view.passed)} ${formatScore(view.scorePercent)}`;
  const locationName = `${view.areaLabel}, ${view.siteName}`;
  const progressText =
    answeredCount < outcomes.length ? `\n${formatProgress(answeredCount, outcomes.length)}.` : '';
  return renderEmail({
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
        url: `${settings.publicUrl}/r/${linkToken}`,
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
