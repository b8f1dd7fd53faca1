import { countExcessCharacters, LIMITS } from '../common';
import { isAnswerExpected, type ItemResult } from '../items';
import { getItemOutcomes, type ItemOutcome } from './itemOutcomes';
import { calculateScore, type Score, type ScoringTemplate } from './scoring';

export interface SectionEvaluation {
  /** `null` for items outside any section. */
  heading: string | null;
  /** The index in the template of the section's first item. */
  startIndex: number;
  outcomes: ItemOutcome[];
  score: Score | null;
}

/** All that the phone, the console, e-mails, links, PDFs and exports say about an inspection. */
export interface InspectionEvaluation {
  /** `null` until a scored item has an answer other than N/A. */
  score: Score | null;
  /** One for each template item, in template order. */
  outcomes: ItemOutcome[];
  /** A template without sections has one, with no heading. */
  sections: SectionEvaluation[];
  /** N/A counts as an answer. */
  answeredCount: number;
  /** A scored or required item has no answer. An optional remark that is left out does not count. */
  isPartial: boolean;
  failingItemIds: string[];
  /** The critical items that are failing or unanswered. */
  failedCriticalItemIds: string[];
  notApplicableCriticalItemIds: string[];
}

function splitSections(outcomes: ItemOutcome[], passThreshold: number): SectionEvaluation[] {
  const startIndexes = outcomes.flatMap(({ item }, index) =>
    item.section === outcomes[index - 1]?.item.section ? [] : index,
  );
  return startIndexes.map((startIndex, sectionIndex) => {
    const sectionOutcomes = outcomes.slice(startIndex, startIndexes[sectionIndex + 1]);
    return {
      heading: outcomes[startIndex]?.item.section ?? null,
      startIndex,
      outcomes: sectionOutcomes,
      score: calculateScore(sectionOutcomes, passThreshold),
    };
  });
}

/** Evaluates a draft or a submitted inspection. An item with no result is unanswered. */
export function evaluateInspection(
  template: ScoringTemplate,
  results: readonly ItemResult[],
): InspectionEvaluation {
  const outcomes = getItemOutcomes(template, results);
  const unanswered = outcomes.filter(({ answer }) => answer.type === 'unanswered');
  const getItemIds = (predicate: (outcome: ItemOutcome) => boolean) =>
    outcomes.filter(predicate).map(({ itemId }) => itemId);
  return {
    score: calculateScore(outcomes, template.passThreshold),
    outcomes,
    sections: splitSections(outcomes, template.passThreshold),
    answeredCount: outcomes.length - unanswered.length,
    isPartial: unanswered.some(({ item }) => isAnswerExpected(item)),
    failingItemIds: getItemIds(({ isFailing }) => isFailing),
    failedCriticalItemIds: getItemIds(({ isCriticalFailure }) => isCriticalFailure),
    notApplicableCriticalItemIds: getItemIds(
      ({ item, answer }) => item.isCritical && answer.type === 'not_applicable',
    ),
  };
}

export type SubmitBlocker =
  | { errorCode: 'no_rated_items' }
  | { errorCode: 'answer_required' | 'photo_required' | 'note_too_long'; itemIndex: number };

function hasExcessText({ note, staffNote, answer }: ItemOutcome): boolean {
  const value = answer.type === 'text' || answer.type === 'signature' ? answer.value : '';
  return [note, staffNote, value].some(
    (text) => countExcessCharacters(text, LIMITS.noteLength) > 0,
  );
}

/** Returns the first thing that stops Submit. The server accepts a missing answer or photo. */
export function findSubmitBlocker({ outcomes, score }: InspectionEvaluation): SubmitBlocker | null {
  for (const [itemIndex, { missing }] of outcomes.entries()) {
    if (missing) return { errorCode: `${missing}_required`, itemIndex };
  }
  if (!score) return { errorCode: 'no_rated_items' };
  const itemIndex = outcomes.findIndex(hasExcessText);
  return itemIndex < 0 ? null : { errorCode: 'note_too_long', itemIndex };
}
