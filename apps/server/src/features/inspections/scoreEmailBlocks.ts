import { formatScore, getResultNotices } from '@tallywalk/core';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import type { ServerI18n } from '../../i18n';
import type { EmailBlock } from '../email/layout';
import { createAttentionItems, createDocumentItem, type DocumentItem } from './documentItems';
import type { InspectionView } from './inspectionView';

function createListItem({ t }: ServerI18n, item: DocumentItem) {
  const { label, caption, tags, answerChip, answerText, reasons, note, photoIds } = item;
  const lines = [
    compact([...tags.map((tag) => tag.text), caption]).join(' · '),
    answerText,
    reasons,
    note,
    photoIds.length > 0 && t('server.scoreEmail.photos', { count: photoIds.length }),
  ];
  return { label, value: answerChip?.text, text: compact(lines).join('\n') };
}

/** Returns one box for each tone that has notices. */
export function buildNoticeBlocks({ i18n, evaluation }: InspectionView): EmailBlock[] {
  const notices = getResultNotices(i18n, evaluation);
  return uniq(notices.map(({ tone }) => tone)).map((tone) => {
    const lines = notices.filter((notice) => notice.tone === tone).map(({ text }) => text);
    return { type: 'notice', tone, text: lines.join('\n\n') };
  });
}

export function buildFailingItemsBlock({ i18n, evaluation }: InspectionView): EmailBlock | false {
  const outcomes = evaluation.outcomes.filter(({ isFailing }) => isFailing);
  if (outcomes.length === 0) {
    // An unanswered critical item needs attention, and a notice names it.
    const text = i18n.t('server.scoreEmail.noFailingItems');
    return evaluation.failedCriticalItemIds.length === 0 && { type: 'paragraph', text };
  }
  return {
    type: 'list',
    title: i18n.t('server.scoreEmail.failingItems', { count: outcomes.length }),
    items: createAttentionItems(i18n, outcomes).map((item) => createListItem(i18n, item)),
  };
}

export function buildSectionScoresBlock({ i18n, evaluation }: InspectionView): EmailBlock | false {
  const items = evaluation.sections.flatMap(({ heading, score }) =>
    heading && score ? { label: heading, value: formatScore(score.scorePercent), text: '' } : [],
  );
  const title = i18n.t('server.scoreEmail.sectionScores');
  return items.length > 0 && { type: 'list', title, items, valueColour: 'text' };
}

/** Lists the readings, choices, texts and signatures that are not failing. */
export function buildOtherAnswersBlock({ i18n, evaluation }: InspectionView): EmailBlock | false {
  const items = evaluation.outcomes
    .filter(
      ({ item, answer, isFailing }) =>
        answer.type === item.type && item.type !== 'rating' && !isFailing,
    )
    .map((outcome) => createListItem(i18n, createDocumentItem(i18n, outcome)));
  const title = i18n.t('server.scoreEmail.otherAnswers');
  return items.length > 0 && { type: 'list', title, items, valueColour: 'text' };
}
