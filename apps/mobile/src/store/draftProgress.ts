import {
  type BulkAction,
  calculateScore,
  evaluateInspection,
  isAnswerExpected,
  isEmptyResult,
  type ItemOutcome,
  type Score,
} from '@tallywalk/core';
import findLastIndex from 'lodash/findLastIndex.js';
import isEmpty from 'lodash/isEmpty.js';
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';
import type { DraftRecord } from '../database/draftRepository';
import { listApplicableIndexes, listUndoableIndexes } from './draftBulkActions';

export interface BulkCounts {
  applicableCount: number;
  undoableCount: number;
}

export interface SectionProgress {
  /** `null` for items outside any section. */
  heading: string | null;
  /** Indexes into `template.items`. */
  itemIndexes: readonly number[];
  answeredCount: number;
  scorePercent: number | null;
  bulkCounts: Record<BulkAction, BulkCounts>;
}

export interface DraftProgress {
  /** `null` until a scored item has an answer. A critical item counts once it is answered. */
  score: Score | null;
  failedCriticalItemIds: string[];
  isPartial: boolean;
  sections: readonly SectionProgress[];
  itemCount: number;
  /** N/A counts as an answer. */
  answeredCount: number;
  /** The unanswered items that make the inspection partial. */
  unratedCount: number;
  notApplicableCount: number;
  failingCount: number;
  noteCount: number;
  photoCount: number;
  /** An index into `template.items`, or -1 when no item is left. */
  firstUnratedIndex: number;
  /** Like `firstUnratedIndex`, but also stops at an optional item after the last answer. */
  resumeIndex: number;
  hasEntries: boolean;
}

const isAnswered = ({ answer }: ItemOutcome) => answer.type !== 'unanswered';
const isUnrated = (outcome: ItemOutcome) => !isAnswered(outcome) && isAnswerExpected(outcome.item);

function findResumeIndex(outcomes: readonly ItemOutcome[]): number {
  const lastAnsweredIndex = findLastIndex(outcomes, isAnswered);
  return outcomes.findIndex((outcome, index) => index > lastAnsweredIndex || isUnrated(outcome));
}

export function calculateProgress(record: DraftRecord): DraftProgress {
  const { template, results, readingTextByItemId } = record;
  const { outcomes, sections, isPartial, failingItemIds } = evaluateInspection(template, results);
  const answered = outcomes.filter(isAnswered);
  const bulkIndexes = new Set(record.bulkIndexes);

  function countBulkItems(action: BulkAction, itemIndexes: readonly number[]): BulkCounts {
    const sectionBulkIndexes = itemIndexes.filter((itemIndex) => bulkIndexes.has(itemIndex));
    return {
      applicableCount: listApplicableIndexes(record, action, itemIndexes).length,
      undoableCount: listUndoableIndexes(record, action, sectionBulkIndexes).length,
    };
  }

  return {
    score: calculateScore(answered, template.passThreshold),
    failedCriticalItemIds: answered
      .filter(({ isCriticalFailure }) => isCriticalFailure)
      .map(({ itemId }) => itemId),
    isPartial,
    sections: sections.map((section) => {
      const itemIndexes = range(section.startIndex, section.startIndex + section.outcomes.length);
      return {
        heading: section.heading,
        itemIndexes,
        answeredCount: section.outcomes.filter(isAnswered).length,
        scorePercent: section.score?.scorePercent ?? null,
        bulkCounts: {
          full_marks: countBulkItems('full_marks', itemIndexes),
          not_applicable: countBulkItems('not_applicable', itemIndexes),
        },
      };
    }),
    itemCount: results.length,
    answeredCount: answered.length,
    unratedCount: outcomes.filter(isUnrated).length,
    notApplicableCount: answered.filter(({ answer }) => answer.type === 'not_applicable').length,
    failingCount: failingItemIds.length,
    noteCount: sumBy(
      results,
      ({ note, staffNote }) => Number(!!note.trim()) + Number(!!staffNote.trim()),
    ),
    photoCount: sumBy(results, ({ photoIds }) => photoIds.length),
    firstUnratedIndex: outcomes.findIndex(isUnrated),
    resumeIndex: findResumeIndex(outcomes),
    hasEntries: !results.every(isEmptyResult) || !isEmpty(readingTextByItemId),
  };
}

/** Returns the section at `sectionIndex`, or without one every section. */
export function selectSections({ sections }: DraftProgress, sectionIndex?: number) {
  return sectionIndex === undefined ? sections : sections.slice(sectionIndex, sectionIndex + 1);
}
