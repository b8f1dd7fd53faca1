import {
  formatProgress,
  formatResult,
  formatScore,
  getResultNotices,
  needsAttention,
  type ItemFix,
} from '@tallywalk/core';
import compact from 'lodash/compact.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import {
  createAttentionItems,
  createDocumentItem,
  type DocumentChip,
  type DocumentItem,
} from './documentItems';
import type { InspectionView } from './inspectionView';

export interface DocumentSection {
  heading: string;
  scoreText: string | null;
  items: DocumentItem[];
}

/** The text and order of an inspection report, which the PDF and the recipient's page lay out. */
export interface InspectionDocument {
  title: string;
  organisationName: string;
  heading: string;
  subheading: string;
  score: { percent: number; text: string; band: DocumentChip };
  fields: [label: string, value: string][];
  notices: DocumentChip[];
  sections: DocumentSection[];
  /** Head an item's own photos and those of its fix, where it has the latter. */
  photoHeadings: { before: string; after: string };
}

/**
 * What needs attention comes first. A template's own sections repeat those items without their
 * evidence, so that each section's score can be followed.
 */
function createSections({ i18n, evaluation }: InspectionView, fixes: ItemFix[]): DocumentSection[] {
  const { t } = i18n;
  const [attentionOutcomes, otherOutcomes] = partition(evaluation.outcomes, needsAttention);
  const [fixedItems, unfixedItems] = partition(
    createAttentionItems(i18n, attentionOutcomes, keyBy(fixes, 'itemId')),
    (item) => item.fix?.chip.tone === 'success',
  );
  const attentionSections = [
    { heading: t('server.inspectionReport.needsAttention'), scoreText: null, items: unfixedItems },
    { heading: t('server.inspectionReport.fixedItems'), scoreText: null, items: fixedItems },
  ].filter(({ items }) => items.length > 0);
  if (evaluation.sections.every(({ heading }) => heading === null)) {
    const headingName = attentionOutcomes.length > 0 ? 'otherItems' : 'allItems';
    const items = otherOutcomes.map((outcome) => createDocumentItem(i18n, outcome));
    const heading = t(`server.inspectionReport.${headingName}`);
    return compact([...attentionSections, items.length > 0 && { heading, scoreText: null, items }]);
  }
  const templateSections = evaluation.sections.map(({ heading, score, outcomes }) => ({
    heading: heading ?? t('server.inspectionReport.otherItems'),
    scoreText: score && formatScore(score.scorePercent),
    items: outcomes.map((outcome) => ({
      ...createDocumentItem(i18n, outcome),
      ...(needsAttention(outcome) && { reasons: '', note: '', photoIds: [] }),
    })),
  }));
  return [...attentionSections, ...templateSections];
}

function createStatusNotices({ i18n, isInternal, voiding }: InspectionView): DocumentChip[] {
  const { t, formatFullTime } = i18n;
  return compact<DocumentChip>([
    voiding && {
      tone: 'warning',
      text: [
        t('common.voiding.byline', {
          name: voiding.authorName,
          time: formatFullTime(voiding.voidedAt),
        }),
        t('common.voiding.reason', { reason: voiding.reason }),
        t('common.voiding.effect'),
      ].join('\n'),
    },
    isInternal && { tone: 'primary', text: t('common.internalUse.notice') },
  ]);
}

export function createInspectionDocument(
  view: InspectionView,
  fixes: ItemFix[] = [],
): InspectionDocument {
  const { i18n, evaluation, passed, passThreshold } = view;
  const { t } = i18n;
  const { answeredCount } = evaluation;
  const itemCount = evaluation.outcomes.length;
  const count = evaluation.failingItemIds.length;
  const progress =
    count > 0
      ? t('server.inspectionReport.progressWithFailures', { answeredCount, itemCount, count })
      : formatProgress(i18n, answeredCount, itemCount);
  return {
    title: t('server.inspectionReport.title', { location: view.locationName }),
    organisationName: view.organisationName,
    heading: view.areaLabel,
    subheading: compact([view.siteName, view.groupName]).join(' · '),
    score: {
      percent: view.scorePercent,
      text: formatScore(view.scorePercent),
      band: view.voiding
        ? { text: t('common.voiding.voided'), tone: 'warning' }
        : {
            text: formatResult(i18n, { ...evaluation, passed }),
            tone: passed ? 'success' : 'error',
          },
    },
    fields: [
      [t('server.inspectionReport.fields.inspection'), view.templateName],
      [t('server.inspectionReport.fields.inspector'), view.inspectorLabel],
      [t('server.inspectionReport.fields.submitted'), i18n.formatFullTime(view.submittedAt)],
      [
        t('server.inspectionReport.fields.passMark'),
        t('server.inspectionReport.passMark', { passThreshold }),
      ],
      [t('server.inspectionReport.fields.items'), progress],
    ],
    notices: [...createStatusNotices(view), ...getResultNotices(i18n, evaluation)],
    sections: createSections(view, fixes),
    photoHeadings: { before: t('common.proof.before'), after: t('common.proof.after') },
  };
}
