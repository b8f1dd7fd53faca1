import {
  formatBand,
  formatFullTime,
  formatProgress,
  formatAnswer,
  formatScore,
  type ItemOutcome,
} from '@tallywalk/core';
import { API_I18N } from '../../i18n';
import partition from 'lodash/partition.js';
import type { InspectionView } from './inspectionView';

/** Names a `PALETTE` colour that has a tint. */
type Tone = 'primary' | 'success' | 'warning' | 'error';

export interface DocumentChip {
  text: string;
  tone: Tone;
}

export interface DocumentItem extends Pick<ItemOutcome, 'label' | 'note' | 'photoIds'> {
  rating: DocumentChip;
}

/** The text and order of an inspection report, which the PDF and the recipient's page lay out. */
export interface InspectionDocument {
  title: string;
  organisationName: string;
  heading: string;
  subheading: string;
  score: { percent: number; text: string; band: DocumentChip };
  fields: [label: string, value: string][];
  sections: { heading: string; items: DocumentItem[] }[];
}

function createItem(outcome: ItemOutcome): DocumentItem {
  const { label, note, photoIds, answer, isFailing } = outcome;
  const tone = isFailing ? 'error' : answer.type === 'unanswered' ? 'warning' : 'primary';
  return { label, note, photoIds, rating: { text: formatAnswer(API_I18N, outcome), tone } };
}

export function createInspectionDocument(view: InspectionView): InspectionDocument {
  const [failingOutcomes, otherOutcomes] = partition(view.outcomes, 'isFailing');
  const progress = formatProgress(API_I18N, view.answeredCount, view.outcomes.length);
  const hasFailures = failingOutcomes.length > 0;
  return {
    title: `${view.areaLabel}, ${view.siteName}: inspection report`,
    organisationName: view.organisationName,
    heading: view.areaLabel,
    subheading: view.siteName,
    score: {
      percent: view.scorePercent,
      text: formatScore(view.scorePercent),
      band: { text: formatBand(API_I18N, view.passed), tone: view.passed ? 'success' : 'error' },
    },
    fields: [
      ['Inspection', view.templateName],
      ['Inspector', view.inspectorLabel],
      ['Submitted', formatFullTime(view.submittedAt, view.timeZone)],
      ['Pass mark', `${view.passThreshold} out of 100`],
      ['Items', hasFailures ? `${progress}, ${failingOutcomes.length} failing` : progress],
    ],
    sections: [
      { heading: 'Needs attention', items: failingOutcomes.map(createItem) },
      { heading: hasFailures ? 'Other items' : 'All items', items: otherOutcomes.map(createItem) },
    ].filter((section) => section.items.length > 0),
  };
}
