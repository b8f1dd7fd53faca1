import {
  combineEmailStatuses,
  countExcessCharacters,
  evaluateInspection,
  getBulkAnswer,
  HOUR_MS,
  inspectionBodySchema,
  isEmptyResult,
  type ItemResult,
  LIMITS,
  type Score,
  toAnswerFields,
} from '@tallywalk/core';
import type { DraftRecord } from '../database/draftRepository';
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
  const { outcomes, score, answeredCount, failingItemIds } = evaluateInspection(template, results);
  const counts = {
    answeredCount,
    notApplicableCount: outcomes.filter(({ answer }) => answer.type === 'not_applicable').length,
    failingCount: failingItemIds.length,
    noteCount: results.filter(({ note }) => note.trim() !== '').length,
    photoCount: results.flatMap(({ photoIds }) => photoIds).length,
    untouchedCount: results.filter(isEmptyResult).length,
  };
  return {
    ...counts,
    score,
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
    const item = draft.template.items[itemIndex];
    const answer = item && getBulkAnswer('full_marks', item, result);
    if (!answer) return result;
    fullMarksIndexes.push(itemIndex);
    return { ...result, ...toAnswerFields(answer) };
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
