import {
  calculateScore,
  combineEmailStatuses,
  HOUR_MS,
  inspectionBodySchema,
  isFailingRating,
  type ItemResult,
  type Score,
} from '@tallywalk/core';
import { type DraftRecord, isEmptyResult } from '../database/draftRepository';
import type { InspectionHeader, InspectionPayload } from '../database/syncItem';
import type { Draft, DraftProgress } from './state';

const STALE_DRAFT_AGE_MS = 12 * HOUR_MS;

interface SubmissionContext {
  score: Score;
  inspectorId: string;
  recipientEmails: readonly string[];
  submittedAt: string;
}

function calculateProgress({ template, results }: DraftRecord): DraftProgress {
  let answeredCount = 0;
  let failingCount = 0;
  let untouchedCount = 0;
  results.forEach((result, itemIndex) => {
    const maxRating = template.items[itemIndex]?.maxRating ?? 0;
    if (result.answered) answeredCount++;
    else if (isEmptyResult(result)) untouchedCount++;
    if (isFailingRating(result.rating, maxRating, template.passThreshold)) failingCount++;
  });
  return {
    score: calculateScore(
      template,
      results.filter((result) => result.answered),
    ),
    itemCount: results.length,
    answeredCount,
    failingCount,
    untouchedCount,
    firstUnratedIndex: results.findIndex((result) => !result.answered),
    hasEntries: untouchedCount < results.length,
  };
}

export function createOpenDraft(
  record: DraftRecord,
  fullMarksItemIds: readonly string[] = [],
): Draft {
  return { ...record, fullMarksItemIds, progress: calculateProgress(record), isSaved: true };
}

/** An item that the user changes after "Full marks" is theirs, so undo leaves it alone. */
export function changeResult(draft: Draft, itemId: string, changes: Partial<ItemResult>): Draft {
  const results = draft.results.map((result) =>
    result.itemId === itemId ? { ...result, ...changes } : result,
  );
  const fullMarksItemIds = draft.fullMarksItemIds.filter((id) => id !== itemId);
  return createOpenDraft({ ...draft, results }, fullMarksItemIds);
}

export function applyFullMarks(draft: Draft): Draft {
  const itemIds = draft.results.filter(isEmptyResult).map((result) => result.itemId);
  if (itemIds.length === 0) return draft;
  const results = draft.results.map((result, itemIndex) =>
    isEmptyResult(result)
      ? { ...result, rating: draft.template.items[itemIndex]?.maxRating ?? null, answered: true }
      : result,
  );
  return createOpenDraft({ ...draft, results }, itemIds);
}

export function undoFullMarks(draft: Draft): Draft {
  const itemIds = new Set(draft.fullMarksItemIds);
  const results = draft.results.map((result) =>
    itemIds.has(result.itemId) ? { ...result, rating: null, answered: false } : result,
  );
  return createOpenDraft({ ...draft, results });
}

export function isStaleDraft(draft: Draft, nowMs: number): boolean {
  return nowMs - Date.parse(draft.startedAt) > STALE_DRAFT_AGE_MS;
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
