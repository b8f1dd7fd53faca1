import {
  calculateScore,
  combineEmailStatuses,
  countExcessCharacters,
  HOUR_MS,
  inspectionBodySchema,
  isFailingRating,
  type ItemResult,
  LIMITS,
  type Score,
} from '@tallywalk/core';
import { type DraftRecord, isEmptyResult } from '../database/draftRepository';
import type { InspectionHeader, InspectionPayload } from '../database/syncItem';
import type { Draft, DraftProgress, SubmitProblem } from './draftsState';

const STALE_DRAFT_AGE_MS = 12 * HOUR_MS;

export const NO_ANSWER = { rating: null, answered: false } satisfies Partial<ItemResult>;

interface SubmissionContext {
  score: Score;
  inspectorId: string;
  recipientEmails: readonly string[];
  submittedAt: string;
}

function calculateProgress({ template, results }: DraftRecord): DraftProgress {
  const counts = {
    answeredCount: 0,
    notApplicableCount: 0,
    failingCount: 0,
    noteCount: 0,
    photoCount: 0,
    untouchedCount: 0,
  };
  results.forEach((result, itemIndex) => {
    const maxRating = template.items[itemIndex]?.maxRating ?? 0;
    if (result.answered) counts.answeredCount++;
    else if (isEmptyResult(result)) counts.untouchedCount++;
    if (result.answered && result.rating === null) counts.notApplicableCount++;
    if (isFailingRating(result.rating, maxRating, template.passThreshold)) counts.failingCount++;
    if (result.note.trim() !== '') counts.noteCount++;
    counts.photoCount += result.photoIds.length;
  });
  return {
    ...counts,
    score: calculateScore(
      template,
      results.filter((result) => result.answered),
    ),
    itemCount: results.length,
    firstUnratedIndex: results.findIndex((result) => !result.answered),
    hasEntries: counts.untouchedCount < results.length,
  };
}

export function createOpenDraft(record: DraftRecord): Draft {
  return { ...record, progress: calculateProgress(record), saveErrorCode: null };
}

/** An item that the user changes after "Full marks" is theirs, so undo leaves it alone. */
export function changeResult(draft: Draft, itemId: string, changes: Partial<ItemResult>): Draft {
  const results = draft.results.map((result) =>
    result.itemId === itemId ? { ...result, ...changes } : result,
  );
  const fullMarksIndexes = draft.fullMarksIndexes.filter(
    (itemIndex) => results[itemIndex]?.itemId !== itemId,
  );
  return createOpenDraft({ ...draft, results, fullMarksIndexes });
}

/** Adds to `fullMarksIndexes`, so undo also clears the ratings of an earlier call. */
export function applyFullMarks(draft: Draft): Draft {
  const fullMarksIndexes = [...draft.fullMarksIndexes];
  const results = draft.results.map((result, itemIndex) => {
    if (!isEmptyResult(result)) return result;
    fullMarksIndexes.push(itemIndex);
    return {
      ...result,
      rating: draft.template.items[itemIndex]?.maxRating ?? null,
      answered: true,
    };
  });
  return createOpenDraft({ ...draft, results, fullMarksIndexes });
}

export function undoFullMarks(draft: Draft): Draft {
  const itemIndexes = new Set(draft.fullMarksIndexes);
  const results = draft.results.map((result, itemIndex) =>
    itemIndexes.has(itemIndex) ? { ...result, ...NO_ANSWER } : result,
  );
  return createOpenDraft({ ...draft, results, fullMarksIndexes: [] });
}

export function isStaleDraft({ progress, updatedAt }: Draft, nowMs: number): boolean {
  return progress.hasEntries && nowMs - Date.parse(updatedAt) > STALE_DRAFT_AGE_MS;
}

export function findSubmitProblem({ progress, results }: Draft): SubmitProblem | null {
  if (!progress.score) return { errorCode: 'no_rated_items' };
  const itemIndex = results.findIndex(
    ({ note }) => countExcessCharacters(note, LIMITS.noteLength) > 0,
  );
  return itemIndex < 0 ? null : { errorCode: 'note_too_long', itemIndex };
}

/** Parses with the server's schema, so the phone cannot queue what the server would refuse. */
export function buildSubmission(
  { id, siteId, areaId, template, startedAt, results }: Draft,
  { score, inspectorId, recipientEmails, submittedAt }: SubmissionContext,
): { header: InspectionHeader; payload: InspectionPayload } {
  const { id: templateId, version: templateVersion, orgId, items, passThreshold } = template;
  const fields = { siteId, areaId, templateId, templateVersion, startedAt, submittedAt };
  const body = inspectionBodySchema.parse({ ...fields, results });
  const recipients = recipientEmails.map((email) => ({ email, status: 'pending' as const }));
  return {
    payload: { entity: 'inspection', body, items, passThreshold },
    header: {
      ...fields,
      id,
      orgId,
      inspectorId,
      status: 'submitted',
      scorePercent: score.scorePercent,
      passed: score.passed,
      emailStatus: combineEmailStatuses(recipients.map((recipient) => recipient.status)),
      recipients,
      updatedAt: submittedAt,
    },
  };
}
