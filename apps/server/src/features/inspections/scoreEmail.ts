import {
  formatBand,
  formatProgress,
  formatScore,
  hasCriticalFailure,
  RECIPIENT_LINK_DAY_COUNT,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import { createRecipientScope } from '../../access/accessScope';
import { renderEmail } from '../email/layout';
import type { EmailRenderer } from '../email/outbox';
import { findRecipientLocale } from '../email/recipientLocale';
import { findSkipReason } from '../email/recipientState';
import { loadInspectionView } from './inspectionView';
import { createRecipientLinks } from './recipientLinks';
import {
  buildFailingItemsBlock,
  buildNoticeBlocks,
  buildOtherAnswersBlock,
  buildSectionScoresBlock,
} from './scoreEmailBlocks';

export const renderScoreEmail: EmailRenderer = async (context, delivery) => {
  const { db } = context;
  const { orgId, inspectionId } = delivery;
  const [skipReason, readerLocale] = await Promise.all([
    findSkipReason(db, delivery.id),
    findRecipientLocale(db, delivery),
  ]);
  if (skipReason) return skipReason;
  const reader = { readerLocale };
  const scope = createRecipientScope(orgId);
  const view = inspectionId && (await loadInspectionView(db, scope, inspectionId, reader));
  if (!view || view.voiding) return 'obsolete';
  const { preferencesUrl, getReportUrl } = await createRecipientLinks(context, delivery, [view.id]);

  const { i18n, evaluation, passThreshold, siteName } = view;
  const { t } = i18n;
  const score = `${formatBand(i18n, view.passed)} ${formatScore(view.scorePercent)}`;
  const location = `${view.areaLabel}, ${siteName}`;
  const progress = formatProgress(i18n, evaluation.answeredCount, evaluation.outcomes.length);
  const isCritical = hasCriticalFailure(evaluation);
  const subjectName = isCritical ? 'criticalSubject' : 'subject';
  const completeness = evaluation.isPartial ? 'partial' : 'complete';
  const bannerLines = [
    isCritical
      ? t('server.scoreEmail.criticalRule')
      : t('server.scoreEmail.passMark', { passThreshold }),
    evaluation.isPartial && t('server.scoreEmail.partial', { progress }),
  ];
  return renderEmail(i18n, {
    to: delivery.recipientEmail,
    subject: t(`server.scoreEmail.${subjectName}.${completeness}`, { score, progress, location }),
    organisationName: view.organisationName,
    heading: location,
    blocks: [
      {
        type: 'banner',
        tone: view.passed ? 'success' : 'error',
        title: isCritical ? t('common.results.critical', { band: score }) : score,
        text: compact(bannerLines).join('\n'),
      },
      // Ahead of the notes, so that an address typed in one is never the first link.
      {
        type: 'button',
        label: t('server.scoreEmail.button'),
        url: getReportUrl(view.id),
      },
      ...buildNoticeBlocks(view),
      buildFailingItemsBlock(view),
      buildSectionScoresBlock(view),
      buildOtherAnswersBlock(view),
      {
        type: 'fields',
        fields: [
          [t('server.inspectionReport.fields.template'), view.templateName],
          [t('server.inspectionReport.fields.inspector'), view.inspectorLabel],
          [t('server.inspectionReport.fields.submitted'), i18n.formatFullTime(view.submittedAt)],
        ],
      },
    ],
    footer: t('server.scoreEmail.footer', { siteName, dayCount: RECIPIENT_LINK_DAY_COUNT }),
    preferencesUrl,
  });
};
